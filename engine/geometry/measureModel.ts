import {
  ModelFormatError,
  type Measurements,
  type ModelAnalysis,
} from '../../contracts/analysis';
import { checkInstanceCount, checkTriangleCount } from '../limits';
import { getInstancedTriangleCount, type Model } from '../model';
import {
  createEmptyBounds,
  getDimensions,
  growBounds,
  type Bounds,
} from './bounds';
import { SurfaceMeter } from './surfaceMeter';
import { forEachWorldBatch } from './worldBatches';

type MeasuredFields = Pick<ModelAnalysis, 'measurements' | 'metadata'>;

const NO_MEASUREMENTS: Measurements = {
  dimensionsMm: null,
  surfaceAreaMm2: null,
  volumeCm3: null,
  isClosed: null,
  isVolumeApproximate: false,
  partCount: 0,
  triangleCount: 0,
};

function measureSurface(model: Model): MeasuredFields {
  const meter = new SurfaceMeter();
  const boundsByPlate = new Map<number, Bounds>();
  for (const { meshIndex, transform, plateNumber } of model.instances) {
    const mesh = model.meshes[meshIndex];
    if (mesh.primitive === 'points') continue;
    forEachWorldBatch(mesh, transform, corners => {
      meter.addTriangles(corners);
      if (plateNumber === undefined) return;
      const plateBounds = boundsByPlate.get(plateNumber) ?? createEmptyBounds();
      growBounds(plateBounds, corners);
      boundsByPlate.set(plateNumber, plateBounds);
    });
  }

  const metadata = model.metadata && {
    ...model.metadata,
    plates: model.metadata.plates.map(plate => {
      const bounds = boundsByPlate.get(plate.plateNumber);
      return bounds ? { ...plate, dimensionsMm: getDimensions(bounds) } : plate;
    }),
  };
  return {
    measurements: meter.getMeasurements(
      model.partCount,
      model.hasNegativeParts,
    ),
    metadata,
  };
}

function measurePointCloud({
  meshes,
  instances,
  partCount,
}: Model): Measurements {
  const bounds = createEmptyBounds();
  let pointCount = 0;
  for (const { meshIndex, transform } of instances) {
    pointCount += meshes[meshIndex].positions.length / 3;
    checkTriangleCount(Math.floor(pointCount / 3));
    forEachWorldBatch(meshes[meshIndex], transform, points =>
      growBounds(bounds, points),
    );
  }
  const dimensionsMm = getDimensions(bounds);
  if (!dimensionsMm.every(Number.isFinite)) {
    throw new ModelFormatError(
      'noGeometry',
      'The model has no triangles and no finite points',
    );
  }
  return { ...NO_MEASUREMENTS, dimensionsMm, partCount };
}

/** Returns the measurements of all instances, and the metadata with each plate's dimensions. */
export function measureModel(model: Model): MeasuredFields {
  const { instances, embeddedImage, metadata } = model;
  checkInstanceCount(instances.length);
  const triangleCount = getInstancedTriangleCount(model);
  checkTriangleCount(triangleCount);
  if (triangleCount > 0) return measureSurface(model);

  const isSlicedFile =
    embeddedImage !== null || Boolean(metadata?.plates.length);
  return {
    measurements: isSlicedFile ? NO_MEASUREMENTS : measurePointCloud(model),
    metadata,
  };
}
