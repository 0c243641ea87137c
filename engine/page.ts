import { connectPage } from './pageConnections';
import { registerRenderHandlers } from './render/renderHandlers';

const { app, worker } = connectPage();
registerRenderHandlers(app, worker);
