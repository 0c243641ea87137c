/** A file that another app handed over through "Open with" or the share sheet. */
export interface IncomingFile {
  bookmark: string;
  /** Null when the sender supplied none. */
  name: string | null;
  mimeType: string | null;
}

export type IncomingRequest =
  /** A meshfolio:// URL. Any app or web page can send one. */
  | { kind: 'link'; url: string }
  /** An action that the user ran in Siri or Shortcuts; not yet validated. */
  | { kind: 'intent'; action: unknown }
  | { kind: 'file'; file: IncomingFile };

export interface IncomingRequests {
  /** Removes and returns the waiting requests, oldest first, including the launch request. */
  dequeueRequests(): Promise<IncomingRequest[]>;
  /** Reports that a request is waiting; returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** Makes an incoming file's bookmark permanent; returns false when the grant is temporary. */
  persistAccess(bookmark: string): Promise<boolean>;
}

export interface NamedEntity {
  id: string;
  name: string;
}

export interface Entities {
  items: NamedEntity[];
  libraries: NamedEntity[];
}

/** The names that Siri and Shortcuts offer as parameters. */
export interface EntityIndex {
  publishEntities(entities: Entities): Promise<void>;
}
