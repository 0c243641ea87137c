import { GENERATE_DESCRIPTION } from '../../contracts/engineMessages';
import type { RpcEndpoint } from '../../contracts/rpc';
import { decimateModel } from '../geometry/decimateModel';
import type { ModelStore } from '../modelStore';
import { describeModel } from './describeModel';

export function registerDescriptionHandlers(
  page: RpcEndpoint,
  models: ModelStore,
): void {
  page.handle(GENERATE_DESCRIPTION, async ({ modelId }) => {
    const model = models.getModel(modelId);
    return describeModel(await decimateModel(model), model.measurements);
  });
}
