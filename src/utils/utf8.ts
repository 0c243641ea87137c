// Hermes has no TextDecoder and no JIT: a JavaScript loop over the bytes takes about a third of a
// second per megabyte. These functions chain built-ins, which run natively.

/** Hermes provides these, which React Native's types leave out. */
declare function atob(base64: string): string;
declare function btoa(binary: string): string;

/** Matches a surrogate pair, or else a lone surrogate, which encodeURIComponent rejects. */
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
/** A lead byte and fewer continuation bytes than it announces. */
const INCOMPLETE_SEQUENCE =
  /([\xC2-\xDF]|[\xE0-\xEF][\x80-\xBF]?|[\xF0-\xF4][\x80-\xBF]{0,2})$/;
const MAX_INCOMPLETE_LENGTH = 3;

/** Returns the UTF-8 bytes of text as base64. */
export function encodeUtf8Base64(text: string): string {
  const wellFormedText = text.replace(SURROGATES, match =>
    match.length === 2 ? match : '\uFFFD',
  );
  return btoa(unescape(encodeURIComponent(wellFormedText)));
}

/**
 * Returns a function that decodes consecutive base64 chunks of UTF-8. It holds back a character
 * that a chunk boundary splits, keeps a byte order mark, and throws URIError for invalid bytes.
 */
export function createUtf8Decoder(): (base64Chunk: string) => string {
  let pendingBytes = '';
  return base64Chunk => {
    const bytes = pendingBytes + atob(base64Chunk);
    const tail = bytes.slice(-MAX_INCOMPLETE_LENGTH);
    pendingBytes = INCOMPLETE_SEQUENCE.exec(tail)?.[0] ?? '';
    return decodeURIComponent(
      escape(bytes.slice(0, bytes.length - pendingBytes.length)),
    );
  };
}
