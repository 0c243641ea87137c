import type { ModelFormat } from '../../contracts/records';
import { readAbc } from './abc/readAbc';
import { readFbx } from './fbx/readFbx';
import { createBufferedReader, type ModelReader } from './modelReader';
import { readObj } from './obj/readObj';
import { readPly } from './ply/readPly';
import { readStl } from './stl/readStl';
import { readThreeMf } from './threeMf/readThreeMf';
import { readUsdz } from './usdz/readUsdz';

/** The readers that run in the worker. Every other format is read in the page. */
export const WORKER_READERS: Partial<Record<ModelFormat, ModelReader>> = {
  stl: readStl,
  '3mf': readThreeMf,
  usdz: readUsdz,
  obj: createBufferedReader(readObj),
  ply: createBufferedReader(readPly),
  fbx: createBufferedReader(readFbx),
  abc: createBufferedReader(readAbc),
};
