import { ModelFormatError } from '../../../contracts/analysis';
import { ArrayBuilder } from '../../io/arrayBuilder';
import { END_OF_FILE, isWordByte, TextCursor } from '../../io/textCursor';

export function listChildren(
  parent: Element | undefined,
  ...names: string[]
): Element[] {
  const children: Element[] = [];
  for (
    let child = parent?.firstElementChild;
    child;
    child = child.nextElementSibling
  ) {
    if (names.includes(child.localName)) children.push(child);
  }
  return children;
}

/** Follows a path of element names, taking the first match at each step. */
export function findChild(
  parent: Element | undefined,
  ...path: string[]
): Element | undefined {
  return path.reduce((element, name) => listChildren(element, name)[0], parent);
}

export function findInput(
  parent: Element | undefined,
  semantic: string,
): Element | undefined {
  return listChildren(parent, 'input').find(
    input => input.getAttribute('semantic') === semantic,
  );
}

export function readNumbers(element: Element | undefined): Float64Array {
  const cursor = new TextCursor(
    new TextEncoder().encode(element?.textContent ?? ''),
  );
  const numbers = new ArrayBuilder(Float64Array, 16);
  while (cursor.skipWhitespace() !== END_OF_FILE) {
    numbers.push(cursor.readNumber());
    if (isWordByte(cursor.peekByte())) {
      throw new ModelFormatError(
        'damagedFile',
        `<${element?.localName}> has "${cursor.readWhile(isWordByte).slice(0, 24)}" in place of a number`,
      );
    }
  }
  return numbers.finish();
}

/** XML is UTF-8 unless a byte order mark says otherwise. */
function decodeXml(bytes: Uint8Array): string {
  const encoding = { 0xff: 'utf-16le', 0xfe: 'utf-16be' }[bytes[0]] ?? 'utf-8';
  return new TextDecoder(encoding).decode(bytes).replaceAll('\0', '').trim();
}

/** A COLLADA file's elements, with its `#id` links resolved. */
export class ColladaDocument {
  readonly root: Element;
  private readonly elementsByKey = new Map<string, Element>();

  constructor(bytes: Uint8Array) {
    const text = decodeXml(bytes);
    if (!text.includes('<COLLADA'))
      throw new ModelFormatError(
        'wrongFormat',
        'The file has no <COLLADA> element',
      );
    if (!text.includes('</COLLADA'))
      throw new ModelFormatError(
        'truncatedFile',
        'The file ends before </COLLADA>',
      );
    const xml = new DOMParser().parseFromString(text, 'application/xml');
    const parserError = xml.querySelector('parsererror');
    if (parserError)
      throw new ModelFormatError(
        'damagedFile',
        `The XML is malformed: ${parserError.textContent}`,
      );
    this.root = xml.documentElement;
    // Exporters reuse an id for elements of different kinds, so the key includes the kind.
    for (const element of Array.from(xml.querySelectorAll('[id]')).reverse()) {
      this.elementsByKey.set(
        `${element.localName}#${element.getAttribute('id')}`,
        element,
      );
    }
  }

  /** Returns the element, of one of the given names, that the attribute links to. */
  findTarget(
    link: Element | undefined,
    attributeName: string,
    ...names: string[]
  ): Element | undefined {
    const id = link?.getAttribute(attributeName)?.replace(/^#/, '');
    return names
      .map(name => this.elementsByKey.get(`${name}#${id}`))
      .find(Boolean);
  }

  getTarget(
    link: Element | undefined,
    attributeName: string,
    ...names: string[]
  ): Element {
    const target = this.findTarget(link, attributeName, ...names);
    if (target) return target;
    throw new ModelFormatError(
      'damagedFile',
      `<${names[0]}> "${link?.getAttribute(attributeName)}" is not in the file`,
    );
  }
}
