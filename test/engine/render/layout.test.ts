import {
  computeContactShadow,
  CONTACT_SHADOW_SIZE,
} from '../../../engine/render/contactShadow';
import { fitHomeView, fitNamedViews } from '../../../engine/render/framing';
import { chooseGridSpacingMm } from '../../../engine/render/groundGrid';
import {
  choosePlateNumber,
  createLayout,
  forEachVertex,
} from '../../../engine/render/layout';
import { createMeshGeometry } from '../../../engine/render/meshGeometry';
import { projectPoint } from '../../support/projectPoint';
import { createBox, createCube, createTorus } from '../fixtures/meshes';
import { createModel } from '../fixtures/models';

const TWO_PLATES = createModel(createCube(), [
  { plateNumber: 3, scale: 2, offset: [300, 0, 0] },
  { plateNumber: 2 },
]);

function getOutline(layout, pose) {
  const points = [];
  forEachVertex(layout.meshCopies[0], (...point) =>
    points.push(projectPoint(point, pose, { width: 1, height: 1 })),
  );
  const [xRange, yRange] = ['x', 'y'].map(axis => {
    const values = points.map(point => point[axis]);
    return [Math.min(...values), Math.max(...values)];
  });
  return {
    span: Math.max(xRange[1] - xRange[0], yRange[1] - yRange[0]),
    center: [(xRange[0] + xRange[1]) / 2, (yRange[0] + yRange[1]) / 2],
  };
}

describe('plates', () => {
  it('opens a project on its first plate that holds geometry', () => {
    expect(choosePlateNumber(TWO_PLATES)).toBe(2);
  });

  it('opens a project on the requested plate', () => {
    expect(choosePlateNumber(TWO_PLATES, 3)).toBe(3);
  });

  it('shows a project with one plate whole', () => {
    expect(
      choosePlateNumber(createModel(createCube(), [{ plateNumber: 1 }])),
    ).toBeNull();
  });

  it('lays out only the instances of a plate', () => {
    const { halfSize, millimetersPerUnit } = createLayout(TWO_PLATES, 3);
    expect(2 * halfSize[0] * millimetersPerUnit).toBeCloseTo(40);
  });
});

it('has no layout for a model without instances', () => {
  expect(createLayout(createModel(createCube(), []), null)).toBeNull();
});

it('draws the copies of a repeated object from one geometry', () => {
  const geometries = createLayout(TWO_PLATES, null).meshCopies.map(
    createMeshGeometry,
  );
  expect(
    geometries.map(({ instanceCount, attributes }) => [
      instanceCount,
      attributes.position.count,
    ]),
  ).toEqual([[2, 36]]);
});

describe('framing', () => {
  it.each([
    ['a cube', createCube()],
    ['a torus', createTorus(24, 12)],
    ['a flat sheet', createBox([200, 200, 0])],
    ['a long rod', createBox([500, 2, 2])],
    ['a tall rod', createBox([2, 2, 500])],
    ['a microscopic cube', createCube(1e-4)],
    ['a cube far from the origin', createBox([20, 20, 20], [1e5, -1e5, 1e5])],
  ])('centers %s and fills 80%% of the tile', (_, mesh) => {
    const layout = createLayout(createModel(mesh), null);
    expect(getOutline(layout, fitHomeView(layout))).toEqual({
      span: expect.closeTo(0.8),
      center: [expect.closeTo(0.5, 1), expect.closeTo(0.5, 1)],
    });
  });

  it.each(['front', 'side', 'top'])('fits the %s view', viewName => {
    const layout = createLayout(createModel(createBox([60, 30, 45])), null);
    expect(
      getOutline(layout, fitNamedViews(layout)[viewName]).span,
    ).toBeCloseTo(0.8);
  });

  it('looks down more steeply on a flat part', () => {
    const [flatView, cubeView] = [createBox([80, 80, 2]), createCube()].map(
      mesh => fitHomeView(createLayout(createModel(mesh), null)),
    );
    expect(flatView.elevation).toBeGreaterThan(cubeView.elevation);
  });
});

describe('contact shadow', () => {
  const centerIndex = (CONTACT_SHADOW_SIZE * (CONTACT_SHADOW_SIZE + 1)) / 2;
  const computeShadow = mesh =>
    computeContactShadow(createLayout(createModel(mesh), null));

  it('is dark under a part', () => {
    expect(computeShadow(createCube())[centerIndex]).toBeGreaterThan(128);
  });

  it('leaves the hole of a ring clear', () => {
    expect(computeShadow(createTorus(24, 12))[centerIndex]).toBe(0);
  });

  it('ends inside its image for the longest part', () => {
    const firstRow = computeShadow(createBox([10, 500, 10])).subarray(
      0,
      CONTACT_SHADOW_SIZE,
    );
    expect(Math.max(...firstRow)).toBe(0);
  });
});

it.each([
  [0.5, 0.1],
  [17, 5],
  [40, 10],
  [90, 20],
  [5000, 1000],
])('gives a model of radius %d mm a grid of %d mm', (radiusMm, spacingMm) => {
  expect(chooseGridSpacingMm(radiusMm)).toBeCloseTo(spacingMm);
});
