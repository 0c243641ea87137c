import { RpcPeer } from '../contracts/rpcPeer';
import { registerConversionHandlers } from './convert/conversionHandlers';
import { registerDescriptionHandlers } from './describe/descriptionHandlers';
import { PING_WORKER } from './internalMessages';
import { registerModelHandlers } from './modelHandlers';
import { ModelStore } from './modelStore';

const page = new RpcPeer(message => self.postMessage(message));
const models = new ModelStore();

self.addEventListener('message', event => page.receiveMessage(event.data));

page.handle(PING_WORKER, () => null);
registerModelHandlers(page, models);
registerConversionHandlers(page, models);
registerDescriptionHandlers(page, models);
