import { packColor } from '../scene/colors';
import { getOrCreate } from '../scene/getOrCreate';
import type { MeshAttribute } from '../scene/polygonMesh';
import {
  findChild,
  findInput,
  listChildren,
  type ColladaDocument,
} from './colladaDocument';
import type { Primitive } from './colladaPrimitives';

/** Unlike readNumbers, accepts any word: a damaged color does not make a model unreadable. */
function readComponents(element: Element | undefined): number[] {
  const text = element?.textContent ?? '';
  return text.replaceAll(',', '.').trim().split(/\s+/).map(Number);
}

/** Returns the diffuse color that an instance binds to each material symbol. Textures are separate files. */
export function readBoundColors(
  document: ColladaDocument,
  instance: Element,
): Map<string | null, number> {
  const colorsBySymbol = new Map<string | null, number>();
  const bindings = findChild(instance, 'bind_material', 'technique_common');
  for (const binding of listChildren(bindings, 'instance_material')) {
    const material = document.findTarget(binding, 'target', 'material');
    const color = document
      .findTarget(findChild(material, 'instance_effect'), 'url', 'effect')
      ?.querySelector('diffuse > color');
    if (color) {
      colorsBySymbol.set(
        binding.getAttribute('symbol'),
        packColor(readComponents(color)),
      );
    }
  }
  return colorsBySymbol;
}

/** Returns a color per corner, if every primitive has them on its corners or on the shared vertices. */
export function readVertexColors(
  document: ColladaDocument,
  vertices: Element | undefined,
  primitives: Primitive[],
): MeshAttribute | undefined {
  const componentsBySource = new Map<Element, number[]>();
  const values: number[] = [];
  for (const { element, vertexIndices, colorIndices } of primitives) {
    const input = findInput(colorIndices ? element : vertices, 'COLOR');
    const source = document.findTarget(input, 'source', 'source');
    if (!source) return undefined;
    const components = getOrCreate(componentsBySource, source, () =>
      readComponents(findChild(source, 'float_array')),
    );
    const accessor = findChild(source, 'technique_common', 'accessor');
    const stride = Number(accessor?.getAttribute('stride') ?? 3);
    for (const index of colorIndices ?? vertexIndices) {
      for (let channel = 0; channel < 3; channel++)
        values.push(components[index * stride + channel] ?? 1);
    }
  }
  // Exporters write white vertex colors to leave the material's color unchanged.
  const isPainted = values.some(component => component < 1);
  return isPainted ? { scope: 'corner', values, stride: 3 } : undefined;
}
