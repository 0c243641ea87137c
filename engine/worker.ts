import { RpcPeer } from '../contracts/rpcPeer';
import { PING_WORKER } from './internalMessages';
import { registerModelHandlers } from './modelHandlers';
import { ModelStore } from './modelStore';

const page = new RpcPeer(message => self.postMessage(message));
const models = new ModelStore();

self.addEventListener('message', event => page.receiveMessage(event.data));

page.handle(PING_WORKER, () => null);
registerModelHandlers(page, models);
