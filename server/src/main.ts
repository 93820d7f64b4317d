import { systemClock } from './clock';
import { runCommand } from './commands/run-command';
import { parseConfig } from './config';
import { createContext } from './context';
import { createLogger } from './logger';
import { createProviders } from './providers/create-providers';
import { startServer, stopServerOnSignal } from './server';
import { createWorkers, startWorkers } from './workers/create-workers';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const context = await createContext({
    config,
    clock: systemClock,
    logger: createLogger(config.logLevel),
    providers: createProviders(config),
    workers: createWorkers(config.workerThreadCount),
  });
  await startWorkers(context.workers);

  const server = await startServer(context);
  stopServerOnSignal(server);
  context.logger.info({ port: server.port }, 'server listening');
});
