import fc from 'fast-check';
import { createUtf8Decoder, encodeUtf8Base64 } from '@/utils/utf8';

const textArbitrary = fc.string({ unit: 'binary' });

it("encodes like Node's Buffer", () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(encodeUtf8Base64(text)).toBe(Buffer.from(text).toString('base64'));
    }),
    { seed: 1 },
  );
});

it.each(['\uD83D', '\uDE00'])(
  'encodes the lone surrogate %j as the replacement character',
  surrogate => {
    expect(encodeUtf8Base64(`a${surrogate}`)).toBe(encodeUtf8Base64('a\uFFFD'));
  },
);

it('decodes the same text at every chunk size', () => {
  fc.assert(
    fc.property(
      textArbitrary,
      fc.integer({ min: 1, max: 7 }),
      (text, chunkSize) => {
        const bytes = Buffer.from(`é€${text}`);
        const decodeChunk = createUtf8Decoder();
        let decodedText = '';
        for (let offset = 0; offset < bytes.length; offset += chunkSize) {
          decodedText += decodeChunk(
            bytes.toString('base64', offset, offset + chunkSize),
          );
        }
        expect(decodedText).toBe(`é€${text}`);
      },
    ),
    { seed: 1 },
  );
});
