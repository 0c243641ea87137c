import type { IHasher } from 'hash-wasm';

/**
 * A running hash that borrows a shared hasher for each update. A hasher of its own would be a
 * WebAssembly instance, which costs more than hashing a small file and is slow to be collected.
 */
export class StreamingHash {
  private state: Uint8Array;

  constructor(private readonly sharedHasher: IHasher) {
    this.state = sharedHasher.init().save();
  }

  update(bytes: Uint8Array): void {
    this.state = this.sharedHasher.load(this.state).update(bytes).save();
  }

  /** Returns the hash in hexadecimal. */
  digest(): string {
    return this.sharedHasher.load(this.state).digest();
  }
}
