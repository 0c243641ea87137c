import { parseHexColor, UNPAINTED_COLOR } from '../../colors';
import type { PropertyGroup } from './modelPart';
import type { XmlElement } from './xmlParser';

function parseFirstInteger(list = ''): number {
  return parseInt(list, 10);
}

/** Collects the base materials, and the colors and textures of the materials extension. */
export class PropertyGroupReader {
  readonly groups = new Map<number, PropertyGroup>();
  private readonly texturePartNames = new Map<number, string | undefined>();
  private group: PropertyGroup | undefined;

  readElement({ name, attributes }: XmlElement): void {
    const { group } = this;
    const id = Number(attributes.id);
    switch (name) {
      case 'basematerials':
      case 'colorgroup':
        return this.openGroup(id, { kind: 'colors', colors: [] });
      case 'texture2dgroup':
        return this.openGroup(id, {
          kind: 'texture',
          partName: this.texturePartNames.get(Number(attributes.texid)),
          uvs: [],
        });
      case 'multiproperties':
        return this.openGroup(id, {
          kind: 'layers',
          groupId: parseFirstInteger(attributes.pids),
          propertyIndices: [],
        });
      case 'texture2d':
        this.texturePartNames.set(id, attributes.path);
        break;
      case 'base':
      case 'color':
        if (group?.kind !== 'colors') break;
        group.colors.push(
          parseHexColor(attributes.displaycolor ?? attributes.color) ??
            UNPAINTED_COLOR,
        );
        break;
      case 'tex2coord':
        if (group?.kind !== 'texture') break;
        group.uvs.push(Number(attributes.u) || 0, Number(attributes.v) || 0);
        break;
      case 'multi':
        if (group?.kind !== 'layers') break;
        group.propertyIndices.push(parseFirstInteger(attributes.pindices));
        break;
    }
  }

  private openGroup(id: number, group: PropertyGroup): void {
    this.group = group;
    this.groups.set(id, group);
  }
}
