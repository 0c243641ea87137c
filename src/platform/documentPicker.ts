export interface PickedDocument {
  bookmark: string;
  name: string;
  /** Present when bookmark refers to a directory and the document is one file below it. */
  relativePath?: string;
}

export type PickResult<Selection> =
  | { outcome: 'picked'; selection: Selection }
  | { outcome: 'canceled' }
  | { outcome: 'refused' }
  /** Keeping access to the selection would exceed the system's grant limit. */
  | { outcome: 'tooManyFiles' };

/** The system pickers. Every bookmark grants long-term access. */
export interface DocumentPicker {
  pickFiles(): Promise<PickResult<PickedDocument[]>>;
  pickFile(): Promise<PickResult<PickedDocument>>;
  pickDirectory(): Promise<PickResult<PickedDocument>>;
}
