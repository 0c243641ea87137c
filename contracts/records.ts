import { z } from 'zod';

export const MODEL_FORMATS = [
  'usdz',
  'stl',
  'obj',
  'ply',
  'fbx',
  'dae',
  'abc',
  '3mf',
] as const;
export type ModelFormat = (typeof MODEL_FORMATS)[number];

export const TAG_COLORS = [
  'red',
  'orange',
  'amber',
  'lime',
  'green',
  'teal',
  'cyan',
  'blue',
  'indigo',
  'purple',
  'pink',
  'gray',
] as const;
export type TagColor = (typeof TAG_COLORS)[number];

/** Maximum lengths in UTF-16 code units, shared by the forms, backups and the server. */
export const TEXT_LIMITS = {
  libraryName: 60,
  tagName: 30,
  itemName: 255,
  printer: 100,
  filament: 100,
  path: 4096,
  longText: 20_000,
} as const;

/** At most nanosecond precision: the format alone allows a fraction of any length. */
const timestampSchema = z.iso.datetime().max(30);
const measurementSchema = z.number().nonnegative().nullable();
const pathSchema = z.string().max(TEXT_LIMITS.path);
const longTextSchema = z.string().max(TEXT_LIMITS.longText);
/** Restricted, since a hash becomes part of a file name. */
const hashSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .nullable();

const versionFields = {
  id: z.uuid(),
  updatedAt: timestampSchema,
  deleted: z.boolean(),
};

export const librarySchema = z.object({
  ...versionFields,
  name: z.string().min(1).max(TEXT_LIMITS.libraryName),
  icon: z.string().max(40),
  sortOrder: z.int(),
  createdAt: timestampSchema,
});
export type Library = z.infer<typeof librarySchema>;

export const tagSchema = z.object({
  ...versionFields,
  name: z.string().min(1).max(TEXT_LIMITS.tagName),
  color: z.enum(TAG_COLORS),
});
export type Tag = z.infer<typeof tagSchema>;

export const printSchema = z.object({
  ...versionFields,
  itemId: z.uuid(),
  printer: z.string().min(1).max(TEXT_LIMITS.printer),
  filament: z.string().min(1).max(TEXT_LIMITS.filament),
  quality: z.int().min(1).max(5),
  /** A calendar date (yyyy-MM-dd), independent of the time zone. */
  printedOn: z.iso.date(),
  note: longTextSchema,
});
export type PrintRecord = z.infer<typeof printSchema>;

export const MAX_PLATE_COUNT = 100;

const plateSchema = z.object({
  plateNumber: z.int().positive(),
  name: z.string().max(TEXT_LIMITS.itemName).nullable(),
  dimensionsMm: z.tuple([z.number(), z.number(), z.number()]).nullable(),
  printTimeSeconds: measurementSchema,
  slicedWeightGrams: measurementSchema,
});
export type Plate = z.infer<typeof plateSchema>;

/** What a model file states about itself. */
export const modelMetadataSchema = z.object({
  designer: z.string().max(TEXT_LIMITS.itemName).nullable(),
  license: z.string().max(TEXT_LIMITS.itemName).nullable(),
  plates: z.array(plateSchema).max(MAX_PLATE_COUNT),
});
export type ModelMetadata = z.infer<typeof modelMetadataSchema>;

/** The synced part of an item. The bookmark, status and thumbnail path are device-local. */
export const itemSchema = z.object({
  ...versionFields,
  libraryId: z.uuid().nullable(),
  name: z.string().min(1).max(TEXT_LIMITS.itemName),
  format: z.enum(MODEL_FORMATS),
  /** The path at import time; a hint for other devices. */
  lastKnownPath: pathSchema,
  fileSize: z.int().nonnegative(),
  fileModifiedAt: timestampSchema,
  dimX: measurementSchema,
  dimY: measurementSchema,
  dimZ: measurementSchema,
  surfaceArea: measurementSchema,
  volume: measurementSchema,
  partCount: z.int().nonnegative(),
  densityGcm3: z.number().positive(),
  description: longTextSchema.nullable(),
  descriptionState: z.enum(['none', 'pending', 'done', 'failed']),
  notes: longTextSchema,
  tagIds: z.array(z.uuid()).max(500),
  rating: z.int().min(0).max(5),
  favorite: z.boolean(),
  cloudCopyPath: pathSchema.nullable(),
  createdAt: timestampSchema,

  /** The path below the imported directory; null for a file that was picked alone. */
  relativePath: pathSchema.nullable().default(null),
  triangleCount: z.int().nonnegative().default(0),
  isVolumeApproximate: z.boolean().default(false),
  metadata: modelMetadataSchema.nullable().default(null),
  contentHash: hashSchema.default(null),
  thumbnailHash: hashSchema.default(null),
  isThumbnailCustom: z.boolean().default(false),
  isDescriptionEdited: z.boolean().default(false),
  uploadedCopyHash: hashSchema.default(null),
  /** Set on the tombstone of a duplicate, so that restore and rescan do not recreate it. */
  mergedIntoId: z.uuid().nullable().default(null),
  /** Incremented by background work, which leaves updatedAt unchanged. */
  analysisRevision: z.int().nonnegative().default(0),
});
export type Item = z.infer<typeof itemSchema>;

export const syncRecordSchema = z.discriminatedUnion('type', [
  librarySchema.extend({ type: z.literal('library') }),
  itemSchema.extend({ type: z.literal('item') }),
  tagSchema.extend({ type: z.literal('tag') }),
  printSchema.extend({ type: z.literal('print') }),
]);
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type RecordType = SyncRecord['type'];
