import { connectPage } from './pageConnections';

connectPage();
