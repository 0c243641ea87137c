interface FileInfo {
  name: string;
  fileSize: number;
}

/** The extension's WKScriptMessageHandlerWithReply; see ios/QuickLook/FileFeed.swift. */
interface FileMessageHandler {
  postMessage(message: { type: 'getInfo' }): Promise<FileInfo>;
  postMessage(message: {
    type: 'readChunk';
    offset: number;
    byteCount: number;
  }): Promise<string>;
}

declare const webkit: { messageHandlers: { file: FileMessageHandler } };

export function getFileInfo(): Promise<FileInfo> {
  return webkit.messageHandlers.file.postMessage({ type: 'getInfo' });
}

/** Returns up to byteCount bytes as base64; fewer only at the end of the file. */
export function readFileChunk(
  offset: number,
  byteCount: number,
): Promise<string> {
  return webkit.messageHandlers.file.postMessage({
    type: 'readChunk',
    offset,
    byteCount,
  });
}
