import { setImmediate } from 'node:timers/promises';
import { ModelFormatError } from '@contracts/analysis';
import { AbortError } from '@contracts/rpc';
import { RpcPeer } from '@contracts/rpcPeer';
import { OPEN_VIEWER, REPORT_CONTEXT_LOSS } from '@contracts/viewerMessages';
import { createEngineConnection } from '@/engineClient/engineConnection';
import { ViewerSession } from '@/engineClient/viewerSession';
import { FileAccessError } from '@/platform/fileAccess';

const SCENE = {
  views: { home: { azimuth: 0, elevation: 0, distance: 5, target: [0, 0, 0] } },
};

/** Connects a session to a page whose loadModel and OPEN_VIEWER the test supplies. */
function createSession({
  loadModel = async () => ({ modelId: '1' }),
  openViewer = () => SCENE,
  fileStat = { isPresent: true, isDownloaded: true, fileSize: 684 },
} = {}) {
  const engineConnection = createEngineConnection();
  const page = new RpcPeer(message =>
    engineConnection.receiveMessage(JSON.stringify(message)),
  );
  page.handle(OPEN_VIEWER, openViewer);
  engineConnection.attachHost({
    postMessage: json => page.receiveMessage(JSON.parse(json)),
  });
  engineConnection.receiveMessage('{"kind":"ready"}');

  const releaseModel = jest.fn();
  const session = new ViewerSession(
    {
      engineConnection,
      geometryAnalyzer: { loadModel, releaseModel },
      fileAccess: { statFiles: async () => [fileStat] },
    },
    {},
  );
  return {
    session,
    page,
    releaseModel,
    getState: () => session.store.getState().state,
  };
}

function loadUntilAborted(_source, { signal, onProgress }) {
  onProgress(0.5);
  return new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(new AbortError())),
  );
}

it('fails with missing for a file that is gone', async () => {
  const { session, getState } = createSession({
    fileStat: { isPresent: false },
  });
  await session.open({});
  expect(getState().failure).toEqual({ reason: 'missing' });
});

it('reports the progress of reading', async () => {
  const { session, getState } = createSession({ loadModel: loadUntilAborted });
  session.open({});
  await setImmediate();
  expect(getState()).toEqual({ status: 'loading', fraction: 0.45 });
});

it('stays canceled after the aborted load rejects', async () => {
  const { session, getState } = createSession({ loadModel: loadUntilAborted });
  const opening = session.open({});
  await setImmediate();
  session.cancel();
  await opening;
  expect(getState()).toEqual({ status: 'canceled' });
});

it("releases the worker's copy of the model once it is drawn", async () => {
  const { session, releaseModel } = createSession();
  await session.open({});
  expect(releaseModel).toHaveBeenCalledWith('1');
});

it.each([
  [new FileAccessError('notFound', ''), { reason: 'missing' }],
  [new FileAccessError('accessDenied', ''), { reason: 'missing' }],
  [new FileAccessError('ioFailure', ''), { reason: 'readFailed' }],
  [
    new ModelFormatError('truncatedFile', ''),
    { reason: 'unreadable', code: 'truncatedFile' },
  ],
  [new ModelFormatError('engineCrashed', ''), { reason: 'terminated' }],
])('classifies load error %#', async (error, failure) => {
  const { session, getState } = createSession({
    loadModel: () => Promise.reject(error),
  });
  await session.open({});
  expect(getState()).toEqual({ status: 'failed', failure });
});

it('fails with noGeometry for a file without a mesh', async () => {
  const { session, getState } = createSession({ openViewer: () => null });
  await session.open({});
  expect(getState().failure).toEqual({ reason: 'noGeometry' });
});

it('keeps the measurements when WebGL cannot start', async () => {
  const { session } = createSession({
    loadModel: async () => ({ modelId: '1', measurements: { partCount: 2 } }),
    openViewer: () =>
      Promise.reject(new Error('Error creating WebGL context.')),
  });
  await session.open({});
  expect(session.store.getState()).toEqual({
    state: { status: 'failed', failure: { reason: 'graphicsLost' } },
    analysis: { measurements: { partCount: 2 } },
  });
});

it('fails when the page loses its WebGL context', async () => {
  const { session, page, getState } = createSession();
  await session.open({});
  await page.call(REPORT_CONTEXT_LOSS, null);
  expect(getState().failure).toEqual({ reason: 'graphicsLost' });
});

it('fails when the page terminates', async () => {
  const { session, getState } = createSession();
  await session.open({});
  session.connection.reportTermination();
  expect(getState().failure).toEqual({ reason: 'terminated' });
});
