/** Safari has these methods from 18.2 and Chromium from 140. */
interface NativeBase64 {
  fromBase64?(text: string): Uint8Array<ArrayBuffer>;
  prototype: { toBase64?(this: Uint8Array): string };
}

const {
  fromBase64,
  prototype: { toBase64 },
} = Uint8Array as NativeBase64;

/** Stays well below the argument limit of String.fromCharCode. */
const ENCODE_BATCH_SIZE = 8192;

export function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  if (fromBase64) return fromBase64(text);
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

export function encodeBase64(bytes: Uint8Array): string {
  if (toBase64) return toBase64.call(bytes);
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += ENCODE_BATCH_SIZE) {
    binary += String.fromCharCode(
      ...bytes.subarray(offset, offset + ENCODE_BATCH_SIZE),
    );
  }
  return btoa(binary);
}
