import { generateSampleFiles } from '../../dev/sampleCatalog/sampleFiles';
import { analyzeModel } from '../../engine/analyzeModel';
import { WORKER_READERS } from '../../engine/formats/workerReaders';
import { createMemorySource } from '../../engine/io/byteSource';

it('generates only closed meshes', async () => {
  const openPaths = [];
  for (const { path, bytes } of await generateSampleFiles()) {
    const format = path.split('.').at(-1);
    const { measurements } = await analyzeModel(
      createMemorySource(bytes),
      format,
      WORKER_READERS[format],
    );
    if (!measurements.isClosed) openPaths.push(path);
  }
  expect(openPaths).toEqual([]);
});
