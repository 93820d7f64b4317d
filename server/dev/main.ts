import { systemClock } from '../src/clock';
import { runCommand } from '../src/commands/run-command';
import { parseConfig } from '../src/config';
import { loadContent } from '../src/content';
import { createContext } from '../src/context';
import { migrateDatabase } from '../src/db/migrate';
import { createLogger } from '../src/logger';
import { startServer, stopServerOnSignal } from '../src/server';
import { createWorkers, startWorkers } from '../src/workers/create-workers';
import { createDatabaseIfMissing, readDevelopmentEnvironment } from './databases';
import { DEMO_CREDENTIALS, seedDemoAccount } from './demo-account';
import { createDevelopmentProviders } from './providers';

await runCommand(async () => {
  const environment = readDevelopmentEnvironment();
  const config = parseConfig(environment);
  const { providers, fakeDescriptions } = createDevelopmentProviders(config);

  await createDatabaseIfMissing(config.databaseUrl);
  const context = await createContext({
    config,
    clock: systemClock,
    logger: createLogger(config.logLevel),
    providers,
    workers: createWorkers(config.workerThreadCount),
  });
  await migrateDatabase(context.database);
  await Promise.all([loadContent(context.database), startWorkers(context.workers)]);
  if (environment.SEED_DEMO_ACCOUNT === 'true') {
    await seedDemoAccount(context);
    console.log(`Test login: ${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}`);
  }

  const server = await startServer(context);
  stopServerOnSignal(server);
  console.log(`Offcuff server: http://localhost:${server.port}`);
  for (const description of fakeDescriptions) {
    console.log(`Stand-in: ${description}`);
  }
});
