import { ModelFormatError } from '../../../contracts/analysis';
import { ByteScanner } from '../../io/byteScanner';
import {
  checkInflatedSize,
  checkInstanceCount,
  checkTriangleCount,
  MAX_BUFFERED_FILE_SIZE,
} from '../../limits';
import { IDENTITY_TRANSFORM } from '../../model';
import { GREATER_THAN } from './elementTokenizer';
import { MeshScanner } from './meshScanner';
import type { ModelObject, ModelPart, ObjectReference } from './modelPart';
import { PropertyGroupReader } from './propertyGroups';
import { XmlParser, type XmlElement } from './xmlParser';

/** Geometry other than triangles; a measurement without it would be of a partial model. */
const UNSUPPORTED_SHAPES = [
  'beam',
  'booleanshape',
  'displacementmesh',
  'levelset',
];

/** A shorter tag takes as long to parse, so it counts this many bytes toward the limit. */
const MIN_CHARGED_TAG_SIZE = 32;

/** What the parts of one package have used of the limits, which apply to their sum. */
export class PackageUsage {
  vertexCount = 0;
  triangleCount = 0;
  objectCount = 0;
  referenceCount = 0;
  /** The bytes outside vertex and triangle elements. */
  markupSize = 0;
}

/** Converts twelve numbers, the rows of a matrix for row vectors, to a column-major 4x4 matrix. */
function parseTransform(text: string | undefined): number[] {
  if (!text?.trim()) return IDENTITY_TRANSFORM;
  const values = text
    .trim()
    .split(/\s+/)
    .map(value => Number(value.replace(',', '.')));
  if (values.length !== 12 || !values.every(Number.isFinite)) {
    throw new ModelFormatError(
      'damagedFile',
      `transform "${text.slice(0, 200)}" is not twelve numbers`,
    );
  }
  return [0, 3, 6, 9].flatMap(row => [
    ...values.slice(row, row + 3),
    row === 9 ? 1 : 0,
  ]);
}

/** Hands mesh elements to a MeshScanner, and all other markup, tag by tag, to the XML parser. */
class ModelPartParser {
  private readonly scanner = new ByteScanner();
  private readonly decoder = new TextDecoder();
  private readonly propertyGroups = new PropertyGroupReader();
  private readonly xml: XmlParser;
  private readonly part: ModelPart = {
    unit: 'millimeter',
    metadata: new Map(),
    objects: new Map(),
    propertyGroups: this.propertyGroups.groups,
    buildItems: [],
  };
  private object: ModelObject | null = null;
  private mesh: MeshScanner | null = null;

  constructor(
    private readonly partName: string,
    private readonly usage: PackageUsage,
  ) {
    this.xml = new XmlParser(partName, {
      onOpen: element => this.openElement(element),
      onClose: (element, text) => this.closeElement(element, text),
    });
  }

  async parse(chunks: AsyncIterable<Uint8Array>): Promise<ModelPart> {
    await this.scanner.scanChunks(chunks, () => this.parseWindow());
    this.xml.close();
    return this.part;
  }

  private parseWindow(): void {
    while (this.scanMeshElements() && this.writeNextTag());
    const { usage, mesh } = this;
    checkTriangleCount(usage.triangleCount + (mesh?.triangleCount ?? 0));
    checkTriangleCount(
      Math.floor((usage.vertexCount + (mesh?.vertexCount ?? 0)) / 3),
    );
    checkInflatedSize(usage.markupSize, MAX_BUFFERED_FILE_SIZE);
  }

  /** Returns false when an element continues in the next window. */
  private scanMeshElements(): boolean {
    const elementName = this.xml.contentElementName;
    if (this.mesh && elementName === 'vertices')
      return this.mesh.scanVertices();
    if (this.mesh && elementName === 'triangles')
      return this.mesh.scanTriangles();
    return true;
  }

  /** Returns false when the window holds no further `>`. */
  private writeNextTag(): boolean {
    const { scanner } = this;
    const remainder = scanner.bytes.subarray(scanner.offset, scanner.end);
    const size = remainder.indexOf(GREATER_THAN) + 1;
    if (size === 0) return false;
    scanner.offset += size;
    this.usage.markupSize += Math.max(size, MIN_CHARGED_TAG_SIZE);
    this.xml.write(this.decoder.decode(remainder.subarray(0, size)));
    return true;
  }

  private openElement(element: XmlElement): void {
    const { name, attributes, parentName } = element;
    if (parentName === undefined) {
      if (name !== 'model') {
        throw new ModelFormatError(
          'wrongFormat',
          `${this.partName} has the root element ${name}, expected model`,
        );
      }
      this.part.unit = attributes.unit ?? this.part.unit;
    } else if (name === 'object' && parentName === 'resources') {
      checkInstanceCount(++this.usage.objectCount);
      this.object = {
        mesh: null,
        components: [],
        groupId: Number(attributes.pid),
        propertyIndex: Number(attributes.pindex ?? 0),
        metadata: new Map(),
      };
      this.part.objects.set(Number(attributes.id), this.object);
    } else if (name === 'mesh' && parentName === 'object') {
      this.mesh = new MeshScanner(this.scanner);
    } else if (name === 'component' && parentName === 'components') {
      this.object?.components.push(this.readReference(element));
    } else if (name === 'item' && parentName === 'build') {
      this.part.buildItems.push(this.readReference(element));
    } else if (this.mesh && (name === 'vertex' || name === 'triangle')) {
      throw new ModelFormatError(
        'damagedFile',
        `Unexpected ${name} element in ${parentName}`,
      );
    } else if (UNSUPPORTED_SHAPES.includes(name)) {
      throw new ModelFormatError(
        'unsupportedVariant',
        `The ${name} element of a 3MF extension is not supported`,
      );
    } else {
      this.propertyGroups.readElement(element);
    }
  }

  private closeElement(
    { name, attributes, parentName }: XmlElement,
    text: string,
  ): void {
    const { object, mesh, usage } = this;
    if (name === 'metadata' && attributes.name && text.trim()) {
      const owner = parentName === 'model' ? this.part : object;
      owner?.metadata.set(attributes.name.toLowerCase(), text.trim());
    } else if (name === 'mesh' && object && mesh) {
      usage.vertexCount += mesh.vertexCount;
      usage.triangleCount += mesh.triangleCount;
      object.mesh = mesh.finish();
      this.mesh = null;
    } else if (name === 'object') {
      this.object = null;
    }
  }

  private readReference({ attributes }: XmlElement): ObjectReference {
    checkInstanceCount(++this.usage.referenceCount);
    return {
      objectId: Number(attributes.objectid),
      partName: attributes.path || undefined,
      transform: parseTransform(attributes.transform),
    };
  }
}

export function parseModelPart(
  partName: string,
  chunks: AsyncIterable<Uint8Array>,
  usage: PackageUsage,
): Promise<ModelPart> {
  return new ModelPartParser(partName, usage).parse(chunks);
}
