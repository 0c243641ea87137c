import type { RecordType } from '@contracts/records';
import type { Catalog, Transaction } from './catalog';
import { getRecords } from './records';
import type { RecordByType, Undo } from './types';
import { saveEdits } from './writeRecords';

export type Revert = (tx: Transaction) => Promise<void>;

/** Returns the fields to set, or null to leave the record alone. */
type CreatePatch<Shape> = (record: Shape) => Partial<Shape> | null;

/**
 * Saves a patch of each record as a user's edit, skipping records that it would not change.
 * Returns a function that restores the patched fields, and no others.
 */
export async function patchRecords<Type extends RecordType>(
  tx: Transaction,
  type: Type,
  ids: readonly string[],
  createPatch: CreatePatch<RecordByType[Type]>,
): Promise<Revert> {
  type Shape = RecordByType[Type];
  const patchedRecords: Shape[] = [];
  const inversePatchById = new Map<string, Partial<Shape>>();
  for (const record of await getRecords(tx.db, type, ids)) {
    const patch: Partial<Shape> = createPatch(record) ?? {};
    const changedFields = (Object.keys(patch) as (keyof Shape)[]).filter(
      field => patch[field] !== undefined && patch[field] !== record[field],
    );
    if (changedFields.length > 0) {
      patchedRecords.push({ ...record, ...pickFields(patch, changedFields) });
      inversePatchById.set(record.id, pickFields(record, changedFields));
    }
  }
  await saveEdits(tx, type, patchedRecords);

  return async revertTx => {
    await patchRecords(
      revertTx,
      type,
      [...inversePatchById.keys()],
      record => inversePatchById.get(record.id) ?? null,
    );
  };
}

function pickFields<Shape>(
  source: Partial<Shape>,
  fields: (keyof Shape)[],
): Partial<Shape> {
  return Object.fromEntries(
    fields.map(field => [field, source[field]]),
  ) as Partial<Shape>;
}

/** Runs edit in one transaction; the returned Undo runs its reverts in another. */
export async function writeUndoably(
  catalog: Catalog,
  edit: (tx: Transaction) => Promise<Revert[]>,
): Promise<Undo> {
  const reverts = await catalog.write(edit);
  return () =>
    catalog.write(async tx => {
      for (const revert of reverts) {
        await revert(tx);
      }
    });
}

export function deleteRecords(
  tx: Transaction,
  type: RecordType,
  ids: readonly string[],
): Promise<Revert> {
  return patchRecords(tx, type, ids, () => ({ deleted: true }));
}
