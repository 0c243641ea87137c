import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import type { ModelFormat, RecordType } from '@contracts/records';
import type { ItemErrorCode } from './types';

const booleanColumn = () => integer({ mode: 'boolean' }).notNull();

/** A synced record is stored whole, as the JSON that contracts/records.ts validates. */
function createRecordTable(name: string) {
  return sqliteTable(name, {
    id: text().primaryKey(),
    deleted: booleanColumn(),
    record: text({ mode: 'json' }).notNull(),
  });
}

export const libraries = createRecordTable('libraries');
export const tags = createRecordTable('tags');
export const items = createRecordTable('items');
export const prints = createRecordTable('prints');

/** Derived: one narrow row per live item, with the values that lists filter and sort by. */
export const itemIndex = sqliteTable(
  'item_index',
  {
    id: text().primaryKey(),
    libraryId: text(),
    format: text().$type<ModelFormat>().notNull(),
    favorite: booleanColumn(),
    /** The ranks are negated, so that every sort is ascending and pages by one row value. */
    dateRank: integer().notNull(),
    ratingRank: integer().notNull(),
    sortName: text().notNull(),
    contentHash: text(),
    isMissing: booleanColumn().default(false),
    /** True while the item is queued and its file is present. */
    isAnalyzable: booleanColumn().default(false),
    sourceDirectory: text().notNull().default(''),
    foldedName: text().notNull(),
    foldedNotes: text().notNull(),
  },
  table => [
    index('item_name').on(table.sortName, table.id),
    index('item_date').on(table.dateRank, table.sortName, table.id),
    index('item_rating').on(table.ratingRank, table.sortName, table.id),
    index('item_library_name').on(table.libraryId, table.sortName, table.id),
    index('item_library_date').on(
      table.libraryId,
      table.dateRank,
      table.sortName,
      table.id,
    ),
    index('item_library_rating').on(
      table.libraryId,
      table.ratingRank,
      table.sortName,
      table.id,
    ),
    index('item_favorite')
      .on(table.favorite)
      .where(sql`favorite = 1`),
    index('item_missing')
      .on(table.isMissing)
      .where(sql`isMissing = 1`),
    index('item_analyzable')
      .on(table.dateRank, table.sortName, table.id)
      .where(sql`isAnalyzable = 1`),
    index('item_directory').on(table.sourceDirectory),
    index('item_content')
      .on(table.contentHash)
      .where(sql`contentHash is not null`),
  ],
);

/** Derived: the tagIds of live items. */
export const itemTags = sqliteTable(
  'item_tags',
  { itemId: text().notNull(), tagId: text().notNull() },
  table => [
    primaryKey({ columns: [table.itemId, table.tagId] }),
    index('item_tags_tag').on(table.tagId, table.itemId),
  ],
);

/** Derived: one row per tombstone of a merged duplicate. */
export const itemMerges = sqliteTable('item_merges', {
  mergedItemId: text().primaryKey(),
  keptItemId: text().notNull(),
});

/** Derived: one row per live print. For a print of a merged duplicate, itemId is the kept item. */
export const printIndex = sqliteTable(
  'print_index',
  {
    id: text().primaryKey(),
    itemId: text().notNull(),
    printedOn: text().notNull(),
    updatedAtMs: integer().notNull(),
  },
  table => [
    index('print_item').on(table.itemId),
    index('print_date').on(table.printedOn, table.updatedAtMs),
  ],
);

/** Device-local: one row per picked file or directory. */
export const grants = sqliteTable(
  'grants',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    bookmark: text().notNull(),
    isDirectory: booleanColumn(),
    /** The directory was picked only to receive a file, so a rescan does not list it. */
    isOutputOnly: booleanColumn().default(false),
    /** The destination of the files that a rescan finds. */
    libraryId: text(),
  },
  table => [uniqueIndex('grant_bookmark').on(table.bookmark)],
);

/** Device-local: one row per item, tombstones included. See ItemFile. */
export const itemFiles = sqliteTable(
  'item_files',
  {
    itemId: text().primaryKey(),
    grantId: integer(),
    relativePath: text(),
    locationKey: text(),
    displayPath: text().notNull(),
    observedSize: integer(),
    observedModifiedAtMs: integer(),
    isMissing: booleanColumn().default(true),
    errorCode: text().$type<ItemErrorCode>(),
    isQueued: booleanColumn().default(false),
    attemptCount: integer().notNull().default(0),
    thumbnailPath: text(),
    thumbnailHash: text(),
  },
  table => [
    index('file_location').on(table.locationKey),
    index('file_grant').on(table.grantId),
  ],
);

/** The latest local change of each record, committed together with the record. */
export const localChanges = sqliteTable(
  'local_changes',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
  },
  table => [uniqueIndex('change_record').on(table.id, table.type)],
);

/** Values that must commit together with records, such as the sync cursor. */
export const stateValues = sqliteTable('state_values', {
  key: text().primaryKey(),
  value: text().notNull(),
});

/** The thumbnail of each item that the server is known to hold. */
export const syncedThumbnails = sqliteTable('synced_thumbnails', {
  itemId: text().primaryKey(),
  thumbnailHash: text().notNull(),
});
