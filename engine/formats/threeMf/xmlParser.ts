import { SaxesParser } from 'saxes';
import { ModelFormatError } from '../../../contracts/analysis';
import { checkNestingDepth } from '../../limits';

/** Faults that exporters commit in names and descriptions, and that leave the structure intact. */
const HARMLESS_FAULTS =
  /disallowed character|undefined entity|malformed character entity|XML declaration|duplicate attribute/;
const BARE_AMPERSAND = /&(?!#?\w+;)/g;

/** Element and attribute names have no namespace prefix, since exporters choose theirs freely. */
export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  parentName: string | undefined;
}

export interface XmlHandlers {
  onOpen(element: XmlElement): void;
  /** Receives the text since the element's last child. */
  onClose?(element: XmlElement, text: string): void;
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** A streaming parser of one XML part of a package. */
export class XmlParser {
  private readonly parser = new SaxesParser();
  private readonly openElements: XmlElement[] = [];
  private text = '';
  private isAfterMarkup = false;

  constructor(partName: string, { onOpen, onClose }: XmlHandlers) {
    const { parser, openElements } = this;
    parser.on('opentag', tag => {
      const attributes: XmlElement['attributes'] = {};
      for (const name in tag.attributes)
        attributes[removePrefix(name)] ??= tag.attributes[name];
      const element = {
        name: removePrefix(tag.name),
        attributes,
        parentName: openElements.at(-1)?.name,
      };
      checkNestingDepth(openElements.push(element));
      this.text = '';
      this.isAfterMarkup = true;
      onOpen(element);
    });
    parser.on('closetag', () => {
      const element = openElements.pop();
      this.isAfterMarkup = true;
      if (element) onClose?.(element, this.text);
    });
    parser.on('comment', () => (this.isAfterMarkup = true));
    parser.on('processinginstruction', () => (this.isAfterMarkup = true));
    parser.on('text', text => (this.text += text));
    parser.on('cdata', text => (this.text += text));
    parser.on('error', ({ message }) => {
      if (HARMLESS_FAULTS.test(message)) return;
      throw new ModelFormatError(
        'damagedFile',
        `${partName} is not well-formed XML: ${message}`,
      );
    });
  }

  /** The innermost open element's name, provided that the last write completed a tag or a comment. */
  get contentElementName(): string | undefined {
    return this.isAfterMarkup ? this.openElements.at(-1)?.name : undefined;
  }

  /** text must not end inside an entity reference. */
  write(text: string): void {
    this.isAfterMarkup = false;
    this.parser.write(text.replace(BARE_AMPERSAND, '&amp;'));
  }

  close(): void {
    this.parser.close();
  }
}
