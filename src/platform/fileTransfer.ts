export interface FileTransferRequest {
  url: string;
  headers: Record<string, string>;
  /** The source or destination in PrivateStorage. */
  privatePath: string;
  /** Aborting stops the transfer and rejects its promise. The caller owns the timeout. */
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1, at least every few seconds while bytes move. */
  onProgress(fraction: number): void;
}

/**
 * Streams a private file over HTTP, without loading it into JavaScript memory. Both methods
 * resolve with the HTTP status code, whatever it is. They reject with FileAccessError when the
 * private file is the cause, and with any other error when no complete reply arrives.
 */
export interface FileTransfer {
  /** Sends the file as the raw body of a PUT. */
  uploadFile(request: FileTransferRequest): Promise<number>;
  /** Creates parent directories. Leaves a file at privatePath only after a complete 200 reply. */
  downloadFile(request: FileTransferRequest): Promise<number>;
}
