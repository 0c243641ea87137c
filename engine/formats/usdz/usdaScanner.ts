import { ArrayBuilder } from '../../io/arrayBuilder';
import { END_OF_FILE, TextCursor } from '../../io/textCursor';
import type { ArcTarget, UsdValue } from './layer';

const QUOTES = ['"""', "'''", '"', "'"];
const CLOSING_BRACKETS: Record<string, string> = {
  '(': ')',
  '[': ']',
  '{': '}',
};
const CONSTANTS = new Map<string, UsdValue>([
  ['None', null],
  ['true', true],
  ['false', false],
]);
const NON_FINITE_NUMBERS = ['nan', 'inf', '-inf'];

function isNameByte(byte: number): boolean {
  return byte >= 0x80 || /[\w:.]/.test(String.fromCharCode(byte));
}

/** The tokens and values of USD's text format. */
export class UsdaScanner extends TextCursor {
  protected override acceptsDecimalComma = false;

  /** Moves past whitespace, comments and statement separators, and returns the next character. */
  peekCharacter(): string {
    for (;;) {
      const byte = this.skipWhitespace();
      if (byte === END_OF_FILE) return '';
      const character = String.fromCharCode(byte);
      if (character === ';' || character === ',') this.offset++;
      else if (character === '#' || this.skipText('//')) this.skipLine();
      else if (this.skipText('/*')) this.readUntil('*/');
      else return character;
    }
  }

  skipToken(token: string): boolean {
    this.peekCharacter();
    return this.skipText(token);
  }

  expectToken(token: string): void {
    if (!this.skipToken(token)) throw this.createError(`"${token}"`);
  }

  isAtString(): boolean {
    return QUOTES.includes(this.peekCharacter());
  }

  readName(): string {
    this.peekCharacter();
    const name = this.readWhile(isNameByte);
    if (!name) throw this.createError('a name');
    return this.skipToken('[]') ? `${name}[]` : name;
  }

  readString(): string {
    const quote = QUOTES.find(candidate => this.skipToken(candidate));
    if (!quote) throw this.createError('a string');
    let text = this.readUntil(quote);
    while (/(^|[^\\])(\\\\)*\\$/.test(text.slice(-16)))
      text += quote + this.readUntil(quote);
    return text;
  }

  /** Reads one item, a bracketed list of items, or None. */
  readList<Item>(readItem: () => Item): Item[] {
    if (this.skipToken('None')) return [];
    if (!this.skipToken('[')) return [readItem()];
    const items: Item[] = [];
    while (!this.skipToken(']')) items.push(readItem());
    return items;
  }

  readPrimPath(): string {
    this.expectToken('<');
    return this.readUntil('>');
  }

  /** Reads `@asset@</prim> (offset = 1)`, of which either path and the parameters are optional. */
  readArcTarget(): ArcTarget {
    const assetPath =
      this.peekCharacter() === '@' ? this.readAssetPath() : null;
    const primPath =
      assetPath === null || this.peekCharacter() === '<'
        ? this.readPrimPath()
        : '';
    if (this.peekCharacter() === '(') this.skipBlock();
    return { assetPath: assetPath ?? '', primPath };
  }

  /** A dictionary is skipped and read as null. */
  readValue(): UsdValue {
    const character = this.peekCharacter();
    if (character === '[' || character === '(') return this.readSequence();
    if (character !== '{') return this.readScalar();
    this.skipBlock();
    return null;
  }

  /** Moves past the bracket that comes next, its content and its closing bracket. */
  skipBlock(): void {
    const closingBrackets: string[] = [];
    do {
      const character = this.peekCharacter();
      if (character === '')
        throw this.createError(`"${closingBrackets.at(-1)}"`);
      if (this.isAtString() || character === '@' || character === '<') {
        this.readScalar();
        continue;
      }
      if (character in CLOSING_BRACKETS)
        closingBrackets.push(CLOSING_BRACKETS[character]);
      else if (character === closingBrackets.at(-1)) closingBrackets.pop();
      this.offset++;
    } while (closingBrackets.length > 0);
  }

  private readAssetPath(): string {
    const delimiter = this.skipToken('@@@') ? '@@@' : '@';
    if (delimiter === '@') this.expectToken('@');
    return this.readUntil(delimiter);
  }

  private readScalar(): null | boolean | number | string {
    const character = this.peekCharacter();
    const number = this.readNumber();
    if (!Number.isNaN(number)) return number;
    if (character === '@') return this.readAssetPath();
    if (character === '<') return this.readPrimPath();
    if (this.isAtString()) return this.readString();
    if (NON_FINITE_NUMBERS.some(text => this.skipText(text))) return NaN;
    const name = this.readName();
    return CONSTANTS.has(name) ? (CONSTANTS.get(name) as boolean | null) : name;
  }

  /** Flattens nested tuples and arrays. */
  private readSequence(): UsdValue {
    const numbers = new ArrayBuilder(Float64Array, 16);
    const strings: string[] = [];
    let depth = 0;
    do {
      const character = this.peekCharacter();
      if (
        character === '[' ||
        character === '(' ||
        character === ']' ||
        character === ')'
      ) {
        depth += character === '[' || character === '(' ? 1 : -1;
        this.offset++;
      } else if (character === '{') {
        this.skipBlock();
      } else {
        const value = this.readScalar();
        if (typeof value === 'string') strings.push(value);
        else numbers.push(Number(value));
      }
    } while (depth > 0);
    return strings.length > 0 ? strings : numbers.finish();
  }
}
