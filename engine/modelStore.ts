import { ModelFormatError, type Measurements } from '../contracts/analysis';
import type { Model } from './model';

export interface MeasuredModel extends Model {
  measurements: Measurements;
}

/** The worker's loaded models, by modelId. */
export class ModelStore {
  private readonly models = new Map<string, MeasuredModel>();

  addModel(modelId: string, model: MeasuredModel): void {
    this.models.set(modelId, model);
  }

  getModel(modelId: string): MeasuredModel {
    const model = this.models.get(modelId);
    if (!model) {
      throw new ModelFormatError(
        'engineCrashed',
        `modelId ${modelId} is not loaded`,
      );
    }
    return model;
  }

  deleteModel(modelId: string): void {
    this.models.delete(modelId);
  }
}
