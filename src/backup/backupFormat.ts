import { z } from 'zod';
import {
  itemSchema,
  librarySchema,
  printSchema,
  tagSchema,
  type Item,
  type Library,
  type PrintRecord,
  type Tag,
} from '@contracts/records';
import type { ItemFile } from '@/catalog/types';

export const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE = 256_000_000;

const fileBookmarkSchema = z.object({
  bookmark: z.string(),
  relativePath: z.string().nullable(),
  locationKey: z.string().nullable(),
});
export type FileBookmark = z.infer<typeof fileBookmarkSchema>;

/** Some JSON tools rewrite timestamps with an offset; records hold them in UTC. */
export const backupTimestampSchema = z.iso
  .datetime({ offset: true })
  .transform(text =>
    text.endsWith('Z') ? text : new Date(text).toISOString(),
  );
const updatedAt = backupTimestampSchema;
const createdAt = backupTimestampSchema;

export const BACKUP_RECORD_SCHEMAS = {
  libraries: librarySchema.extend({ updatedAt, createdAt }),
  items: itemSchema.extend({
    updatedAt,
    createdAt,
    fileModifiedAt: backupTimestampSchema,
    fileBookmark: z.string().default(''),
  }),
  tags: tagSchema.extend({ updatedAt }),
  prints: printSchema.extend({ updatedAt }),
};

export interface BackupItem extends Item {
  /** An encoded FileBookmark; empty for an item that has no file on the exporting device. */
  fileBookmark: string;
}

export interface Backup {
  exportedAt: string;
  libraries: Library[];
  items: BackupItem[];
  tags: Tag[];
  prints: PrintRecord[];
}

export function encodeFileBookmark({
  reference,
  locationKey,
}: ItemFile): string {
  return reference ? JSON.stringify({ ...reference, locationKey }) : '';
}

/** Returns null for an empty or foreign value; the item is then restored as missing. */
export function decodeFileBookmark(
  encodedBookmark: string,
): FileBookmark | null {
  try {
    return fileBookmarkSchema.parse(JSON.parse(encodedBookmark));
  } catch {
    return null;
  }
}
