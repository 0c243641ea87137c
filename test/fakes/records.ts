import { v4 as createUuid } from 'uuid';
import {
  itemSchema,
  type Item,
  type Library,
  type PrintRecord,
  type Tag,
} from '@contracts/records';

const TIMESTAMP = '2026-01-01T00:00:00.000Z';

function buildVersionFields() {
  return { id: createUuid(), updatedAt: TIMESTAMP, deleted: false };
}

export function buildLibrary(fields: Partial<Library> = {}): Library {
  return {
    ...buildVersionFields(),
    name: 'Parts',
    icon: 'box',
    sortOrder: 0,
    createdAt: TIMESTAMP,
    ...fields,
  };
}

export function buildTag(fields: Partial<Tag> = {}): Tag {
  return { ...buildVersionFields(), name: 'PETG', color: 'blue', ...fields };
}

export function buildPrint(
  fields: Partial<PrintRecord> & { itemId: string },
): PrintRecord {
  return {
    ...buildVersionFields(),
    printer: 'P1',
    filament: 'PETG',
    quality: 4,
    printedOn: '2026-01-01',
    note: '',
    ...fields,
  };
}

const BASE_ITEM = itemSchema.parse({
  ...buildVersionFields(),
  libraryId: null,
  name: 'cube',
  format: 'stl',
  lastKnownPath: '/Models/cube.stl',
  fileSize: 684,
  fileModifiedAt: TIMESTAMP,
  dimX: null,
  dimY: null,
  dimZ: null,
  surfaceArea: null,
  volume: null,
  partCount: 0,
  densityGcm3: 1.24,
  description: null,
  descriptionState: 'none',
  notes: '',
  tagIds: [],
  rating: 0,
  favorite: false,
  cloudCopyPath: null,
  createdAt: TIMESTAMP,
});

export function buildItem(fields: Partial<Item> = {}): Item {
  return { ...BASE_ITEM, id: createUuid(), ...fields };
}
