import { unparse } from 'papaparse';
import type { Item } from '@contracts/records';
import { splitIntoBatches } from '@/catalog/bulkSql';
import { indexById } from '@/catalog/records';
import type { Snapshot } from './snapshot';

const HEADER = [
  'Name',
  'Library',
  'Format',
  'Dimensions (mm)',
  'Volume (cm³)',
  'Rating',
  'Favorite',
  'Tags',
  'Print count',
];
/** Excel reads a file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a value that has several lines. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function serializeRows(rows: unknown[][]): string {
  return `${unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

function roundMeasurement(value: number | null): number | null {
  return value === null ? null : Number(value.toPrecision(6));
}

function joinDimensions({ dimX, dimY, dimZ }: Item): string {
  return dimX === null
    ? ''
    : [dimX, dimY, dimZ].map(roundMeasurement).join(' × ');
}

/** Yields the spreadsheet in chunks, with one row an item. */
export function* serializeCsv({
  libraries,
  items,
  tags,
  prints,
}: Snapshot): Generator<string> {
  const libraryById = indexById(libraries);
  const tagById = indexById(tags);
  const printCountByItemId = new Map<string, number>();
  for (const { itemId } of prints) {
    printCountByItemId.set(itemId, (printCountByItemId.get(itemId) ?? 0) + 1);
  }

  function createRow(item: Item): unknown[] {
    const tagNames = new Set(
      item.tagIds.flatMap(id => tagById.get(id)?.name ?? []),
    );
    return [
      item.name,
      libraryById.get(item.libraryId ?? '')?.name ?? 'Unfiled',
      item.format.toUpperCase(),
      joinDimensions(item),
      roundMeasurement(item.volume),
      item.rating,
      item.favorite ? 'Yes' : 'No',
      [...tagNames].join(';'),
      printCountByItemId.get(item.id) ?? 0,
    ];
  }

  yield BYTE_ORDER_MARK + serializeRows([HEADER]);
  for (const batch of splitIntoBatches(items)) {
    yield serializeRows(batch.map(createRow));
  }
}
