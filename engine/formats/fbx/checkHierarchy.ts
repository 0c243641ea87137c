import { ModelFormatError } from '../../../contracts/analysis';
import { listProperties, type FbxDocument } from './fbxDocument';
import type { FbxRecord } from './fbxOutline';

function checkUnique(
  keys: unknown[],
  describeKey: (key: unknown) => string,
): void {
  const seenKeys = new Set();
  for (const key of keys) {
    if (seenKeys.has(key))
      throw new ModelFormatError('damagedFile', describeKey(key));
    seenKeys.add(key);
  }
}

function getId({ values }: FbxRecord): unknown {
  return values[0];
}

/** Refuses a scene whose shape depends on which of two conflicting records a reader prefers. */
export function checkHierarchy(document: FbxDocument): void {
  const models = document.listObjects('Model');
  const geometries = document.listObjects('Geometry');
  checkUnique(
    [...models, ...geometries].map(getId),
    id => `Object id ${id} is repeated`,
  );
  checkUnique(
    models.flatMap(model => document.listChildren(model)).map(getId),
    id => `Model ${id} has two parents`,
  );
  for (const model of models) {
    checkUnique(
      listProperties(model)
        .map(({ values }) => String(values[0]))
        .filter(name => name.startsWith('Lcl ')),
      name => `Model ${getId(model)} repeats property "${name}"`,
    );
  }
}
