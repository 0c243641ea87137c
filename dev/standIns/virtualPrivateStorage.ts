import { fromByteArray, toByteArray } from 'base64-js';
import { FileAccessError } from '@/platform/fileAccess';
import type { PrivateStorage, TextEncoding } from '@/platform/privateStorage';
import type { VirtualFileSystem } from './virtualFileSystem';

export async function encodeBase64(content: Blob): Promise<string> {
  return fromByteArray(new Uint8Array(await content.arrayBuffer()));
}

function decodeContent(content: string, encoding: TextEncoding): BlobPart {
  return encoding === 'base64' ? (toByteArray(content) as BlobPart) : content;
}

/** The app's own files, as blobs keyed by private path. */
export class VirtualPrivateStorage implements PrivateStorage {
  private readonly uris = new WeakMap<Blob, string>();

  constructor(
    private readonly fileSystem: VirtualFileSystem,
    readonly blobs = new Map<string, Blob>(),
  ) {}

  getBlob(privatePath: string): Blob {
    const blob = this.blobs.get(privatePath);
    if (!blob) {
      throw new FileAccessError(
        'notFound',
        `privatePath ${privatePath} does not exist`,
      );
    }
    return blob;
  }

  setBlob(privatePath: string, blob: Blob): void {
    this.fileSystem.assertFreeSpace();
    this.blobs.set(privatePath, blob);
  }

  async writeFile(
    privatePath: string,
    content: string,
    encoding: TextEncoding,
  ): Promise<void> {
    this.setBlob(privatePath, new Blob([decodeContent(content, encoding)]));
  }

  async appendFile(
    privatePath: string,
    content: string,
    encoding: TextEncoding,
  ): Promise<void> {
    const existing = this.blobs.get(privatePath) ?? '';
    this.setBlob(
      privatePath,
      new Blob([existing, decodeContent(content, encoding)]),
    );
  }

  async readFile(privatePath: string, encoding: TextEncoding): Promise<string> {
    const blob = this.getBlob(privatePath);
    if (encoding === 'base64') {
      return encodeBase64(blob);
    }
    // Like the phone's reader, this keeps a byte order mark.
    return new TextDecoder('utf-8', { ignoreBOM: true }).decode(
      await blob.arrayBuffer(),
    );
  }

  async getFileSize(privatePath: string): Promise<number> {
    return this.getBlob(privatePath).size;
  }

  async readChunk(
    privatePath: string,
    offset: number,
    byteCount: number,
  ): Promise<string> {
    return encodeBase64(
      this.getBlob(privatePath).slice(offset, offset + byteCount),
    );
  }

  async deletePath(privatePath: string): Promise<void> {
    for (const path of [...this.blobs.keys()]) {
      if (path === privatePath || path.startsWith(`${privatePath}/`)) {
        this.blobs.delete(path);
      }
    }
  }

  getUri(privatePath: string): string {
    const blob = this.blobs.get(privatePath) ?? new Blob();
    const uri = this.uris.get(blob) ?? URL.createObjectURL(blob);
    this.uris.set(blob, uri);
    return uri;
  }
}
