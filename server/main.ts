import { inspect } from 'node:util';
import { parseConfig } from './config';
import { startServer } from './server';

async function runServer(): Promise<void> {
  const server = await startServer(parseConfig(process.env));
  await new Promise(resolve => {
    process.once('SIGINT', resolve);
    process.once('SIGTERM', resolve);
  });
  await server.stop();
}

runServer().catch((error: Error) => {
  // The AggregateError of a refused dual-stack connection has no message.
  console.error(`Meshfolio server: ${error.message || inspect(error)}`);
  process.exitCode = 1;
});
