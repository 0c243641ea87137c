import { AbortError } from '@contracts/rpc';
import { RpcPeer } from '@contracts/rpcPeer';
import { convertFile } from '@/conversion/convertFile';
import { createEngineClient } from '@/engineClient/engineClient';
import { createVirtualFileAccess } from '../../dev/standIns/virtualFileAccess';
import { VirtualFileSystem } from '../../dev/standIns/virtualFileSystem';
import { VirtualPrivateStorage } from '../../dev/standIns/virtualPrivateStorage';
import { registerConversionHandlers } from '../../engine/convert/conversionHandlers';
import { registerModelHandlers } from '../../engine/modelHandlers';
import { ModelStore } from '../../engine/modelStore';
import { createTorus } from '../engine/fixtures/meshes';
import { toPolygons } from '../engine/fixtures/polygons';
import { measureScene } from '../engine/fixtures/readScene';
import { writeObj } from '../engine/fixtures/sceneFiles';

/** 24,000 triangles, whose STL file takes two chunks. */
const TORUS_OBJ = writeObj(toPolygons(createTorus(240, 50)));

/** Connects the app's client to the worker's real handlers, without a page between them. */
function setUpConversion(content = TORUS_OBJ) {
  const fileSystem = new VirtualFileSystem();
  const privateStorage = new VirtualPrivateStorage(fileSystem);
  const fileAccess = createVirtualFileAccess(fileSystem, privateStorage);
  const client = createEngineClient(fileAccess);
  const { engineConnection } = client;
  const worker = new RpcPeer(message =>
    setImmediate(() =>
      engineConnection.receiveMessage(JSON.stringify(message)),
    ),
  );
  const models = new ModelStore();
  registerModelHandlers(worker, models);
  registerConversionHandlers(worker, models);
  engineConnection.attachHost({
    postMessage: json => worker.receiveMessage(JSON.parse(json)),
  });
  engineConnection.receiveMessage(JSON.stringify({ kind: 'ready' }));

  const displayPath = '/Models/ring.v2.obj';
  fileSystem.writeFile(displayPath, content);
  const reference = {
    bookmark: fileSystem.grantAccess(displayPath).bookmark,
    relativePath: null,
  };
  const item = { id: 'ring', format: 'obj', file: { reference, displayPath } };
  return {
    fileSystem,
    privateStorage,
    models,
    appendFile: jest.spyOn(privateStorage, 'appendFile'),
    convert: (options?) =>
      convertFile(
        { ...client, fileAccess, privateStorage },
        item,
        'stl',
        options,
      ),
  };
}

it('streams the whole output into a private file named after the source', async () => {
  const { convert, privateStorage } = setUpConversion();

  const { fileName, privatePath } = await convert();

  const bytes = Buffer.from(
    await privateStorage.readFile(privatePath, 'base64'),
    'base64',
  );
  expect([fileName, await measureScene('stl', bytes)]).toEqual([
    'ring.v2.stl',
    await measureScene('obj', TORUS_OBJ),
  ]);
});

it('releases the model afterward', async () => {
  const { convert, models } = setUpConversion();

  await convert();

  expect(() => models.getModel('1')).toThrow('not loaded');
});

it('leaves no file when it is canceled between two chunks', async () => {
  const { convert, privateStorage, appendFile } = setUpConversion();
  const controller = new AbortController();

  const conversion = convert({
    signal: controller.signal,
    onProgress: () => appendFile.mock.calls.length === 2 && controller.abort(),
  });

  await expect(conversion).rejects.toBeInstanceOf(AbortError);
  await expect(
    privateStorage.readFile(appendFile.mock.calls[0][0], 'base64'),
  ).rejects.toMatchObject({ code: 'notFound' });
});

it('rejects with the error of a failed write', async () => {
  const { convert, fileSystem } = setUpConversion();
  fileSystem.isStorageFull = true;

  await expect(convert()).rejects.toMatchObject({ code: 'storageFull' });
});

it('refuses a point cloud', async () => {
  await expect(
    setUpConversion('v 0 0 0\nv 1 1 1').convert(),
  ).rejects.toMatchObject({ code: 'noGeometry' });
});
