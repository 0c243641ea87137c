import { desc, eq, type SQL } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import {
  createPrintFormSchema,
  type PrintFormValues,
} from '@contracts/printForm';
import type { PrintRecord } from '@contracts/records';
import { toCalendarDate } from '@/utils/calendarDate';
import type { Catalog, Database, Transaction } from './catalog';
import { getLiveRecord } from './records';
import { printIndex, prints } from './schema';
import { foldText } from './textKeys';
import type { Undo } from './types';
import { deleteRecords, patchRecords, writeUndoably } from './undoableEdits';
import { saveEdits } from './writeRecords';

const SUGGESTION_COUNT = 8;
const SUGGESTION_HISTORY_LENGTH = 200;

/** Most recent first, so the first of each list comes from the last print. */
export interface PrintSuggestions {
  printers: string[];
  filaments: string[];
}

async function selectPrints(
  db: Database,
  condition: SQL | undefined,
  limit = -1,
): Promise<PrintRecord[]> {
  const rows = await db
    .select({ record: prints.record })
    .from(printIndex)
    .innerJoin(prints, eq(prints.id, printIndex.id))
    .where(condition)
    .orderBy(desc(printIndex.printedOn), desc(printIndex.updatedAtMs))
    .limit(limit);
  return rows.map(row => row.record as PrintRecord);
}

/** Returns an item's prints, newest first. */
export function listPrints(
  catalog: Catalog,
  itemId: string,
): Promise<PrintRecord[]> {
  return catalog.read(db => selectPrints(db, eq(printIndex.itemId, itemId)));
}

function listDistinctNames(names: string[]): string[] {
  const foldedNames = names.map(foldText);
  return names
    .filter((_name, index) => foldedNames.indexOf(foldedNames[index]) === index)
    .slice(0, SUGGESTION_COUNT);
}

export async function getPrintSuggestions(
  catalog: Catalog,
): Promise<PrintSuggestions> {
  const history = await catalog.read(db =>
    selectPrints(db, undefined, SUGGESTION_HISTORY_LENGTH),
  );
  return {
    printers: listDistinctNames(history.map(print => print.printer)),
    filaments: listDistinctNames(history.map(print => print.filament)),
  };
}

function parsePrintInput(
  tx: Transaction,
  input: PrintFormValues,
  savedDate?: string,
): PrintFormValues {
  return createPrintFormSchema(toCalendarDate(tx.nowMs), savedDate).parse(
    input,
  );
}

export function createPrint(
  catalog: Catalog,
  { itemId, ...input }: PrintFormValues & { itemId: string },
): Promise<PrintRecord> {
  return catalog.write(async tx => {
    await getLiveRecord(tx.db, 'item', itemId);
    const id = createUuid();
    await saveEdits(tx, 'print', [
      { ...parsePrintInput(tx, input), id, itemId, deleted: false },
    ]);
    return getLiveRecord(tx.db, 'print', id);
  });
}

export function updatePrint(
  catalog: Catalog,
  printId: string,
  input: PrintFormValues,
): Promise<void> {
  return catalog.write(async tx => {
    const { printedOn } = await getLiveRecord(tx.db, 'print', printId);
    await patchRecords(tx, 'print', [printId], () =>
      parsePrintInput(tx, input, printedOn),
    );
  });
}

export function deletePrint(catalog: Catalog, printId: string): Promise<Undo> {
  return writeUndoably(catalog, async tx => [
    await deleteRecords(tx, 'print', [printId]),
  ]);
}
