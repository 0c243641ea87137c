import type { ModelErrorCode } from '@contracts/analysis';
import type {
  Item,
  Library,
  ModelFormat,
  PrintRecord,
  Tag,
} from '@contracts/records';
import type { FileReference } from '@/platform/fileAccess';

export interface RecordByType {
  library: Library;
  item: Item;
  tag: Tag;
  print: PrintRecord;
}

export type ItemStatus = 'ok' | 'missing' | 'unreadable';
export type ItemErrorCode = ModelErrorCode | 'readFailed';

/** The device-local state of an item. It never syncs. */
export interface ItemFile {
  itemId: string;
  /** Null for an item from another device that was not located on this one. */
  reference: FileReference | null;
  grantId: number | null;
  locationKey: string | null;
  /** The path where the file was last seen. */
  displayPath: string;
  observedSize: number | null;
  observedModifiedAtMs: number | null;
  isMissing: boolean;
  errorCode: ItemErrorCode | null;
  /** True while the item is in the analysis queue. */
  isQueued: boolean;
  /** The number of analysis attempts that started and did not finish. */
  attemptCount: number;
  /** A private path; see PrivateStorage. */
  thumbnailPath: string | null;
  /** The hash of the image at thumbnailPath, which can lag behind the record's. */
  thumbnailHash: string | null;
}

export interface CatalogItem extends Item {
  status: ItemStatus;
  isPrinted: boolean;
  isAnalysisPending: boolean;
  file: ItemFile;
}

export type ItemScope =
  | { kind: 'all' | 'favorites' | 'missing' | 'unfiled' }
  | { kind: 'library'; libraryId: string };

export type ItemSort = 'name' | 'dateAdded' | 'rating';

export interface ItemQuery {
  scope: ItemScope;
  sort: ItemSort;
  searchText?: string;
  /** An item must have every one of these tags. */
  tagIds?: string[];
  /** An item must have one of these formats; empty means any. */
  formats?: ModelFormat[];
  minimumRating?: number;
  isPrinted?: boolean;
  /** Restricts the list to the members of one group. */
  sourceDirectory?: string;
  /** Collapses the items of each source directory into one entry. */
  isGrouped?: boolean;
}

export interface ItemEntry {
  kind: 'item';
  key: string;
  item: CatalogItem;
}

export interface GroupEntry {
  kind: 'group';
  key: string;
  sourceDirectory: string;
  name: string;
  itemCount: number;
  previewItems: CatalogItem[];
}

export type GridEntry = ItemEntry | GroupEntry;

/** The sort key of the last entry of a page. */
export type PageCursor = (string | number)[];

export interface ItemPage {
  entries: GridEntry[];
  nextCursor: PageCursor | null;
}

export interface LibrarySummary extends Library {
  itemCount: number;
  previewItems: CatalogItem[];
}

export interface ScopeCounts {
  all: number;
  favorites: number;
  missing: number;
  unfiled: number;
}

/** One tag as the user sees it: offline devices can each create a tag with the same name. */
export interface TagSummary extends Tag {
  /** The IDs of all live tags with this name, `id` included. */
  ids: string[];
  itemCount: number;
}

/** Reverts an edit in one transaction, keeping unrelated edits that were made since. */
export type Undo = () => Promise<void>;
