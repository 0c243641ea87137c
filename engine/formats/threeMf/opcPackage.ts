import { ModelFormatError } from '../../../contracts/analysis';
import type { ByteSource } from '../../io/byteSource';
import { openZipArchive, type ZipArchive } from '../../io/zipArchive';
import type { ZipEntry } from '../../io/zipDirectory';
import { XmlParser, type XmlHandlers } from './xmlParser';

const MAX_BUFFERED_PART_SIZE = 64 * 2 ** 20;
const ESCAPE_SEQUENCES = /(%[\da-f]{2})+/gi;

function decodeEscapes(escapes: string): string {
  const bytes = Uint8Array.from(escapes.slice(1).split('%'), digits =>
    parseInt(digits, 16),
  );
  return new TextDecoder().decode(bytes);
}

/** Part names are URIs that ignore letter case; some writers use backslashes or omit the first slash. */
export function normalizePartName(name: string): string {
  const path = name.replaceAll('\\', '/').replace(/^(\.?\/)+/, '');
  return path
    .replace(ESCAPE_SEQUENCES, decodeEscapes)
    .normalize()
    .toLowerCase();
}

/** The parts of an Open Packaging Conventions archive, the container of 3MF. */
export class OpcPackage {
  private readonly entries: Map<string, ZipEntry>;

  private constructor(private readonly archive: ZipArchive) {
    this.entries = new Map(
      archive.entries.map(entry => [normalizePartName(entry.name), entry]),
    );
  }

  static async open(source: ByteSource): Promise<OpcPackage> {
    return new OpcPackage(await openZipArchive(source));
  }

  get partNames(): string[] {
    return [...this.entries.keys()];
  }

  hasPart(name: string): boolean {
    return this.entries.has(normalizePartName(name));
  }

  streamPart(name: string): AsyncIterable<Uint8Array> {
    const entry = this.entries.get(normalizePartName(name));
    if (!entry)
      throw new ModelFormatError(
        'damagedFile',
        `The package has no part ${name}`,
      );
    return this.archive.streamEntry(entry);
  }

  /** Returns null when the part is absent. */
  async readPart(name: string): Promise<Uint8Array | null> {
    const entry = this.entries.get(normalizePartName(name));
    return entry ? this.archive.readEntry(entry, MAX_BUFFERED_PART_SIZE) : null;
  }

  /** Returns an empty string when the part is absent. */
  async readText(name: string): Promise<string> {
    const bytes = await this.readPart(name);
    return bytes ? new TextDecoder().decode(bytes) : '';
  }

  /** Calls no handler when the part is absent or empty. */
  async parseXml(name: string, handlers: XmlHandlers): Promise<void> {
    const text = await this.readText(name);
    if (text.trim() === '') return;
    const parser = new XmlParser(name, handlers);
    parser.write(text);
    parser.close();
  }

  /** Returns the package's first target of each relationship type, keyed by the type's last segment. */
  async readRelationships(): Promise<Map<string, string>> {
    const targets = new Map<string, string>();
    await this.parseXml('_rels/.rels', {
      onOpen({ attributes: { Type = '', Target } }) {
        const kind = Type.slice(Type.lastIndexOf('/') + 1).toLowerCase();
        if (Target && !targets.has(kind)) targets.set(kind, Target);
      },
    });
    return targets;
  }
}
