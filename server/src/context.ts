import { EventEmitter } from 'node:events';

import type { Clock } from './clock';
import type { Config } from './config';
import { type Content, readContent } from './content';
import { connectDatabase, type PooledDatabase } from './db/database';
import { createRateLimiter, type RateLimiter } from './features/rate-limits/service';
import type { Logger } from './logger';
import type { Providers } from './providers/create-providers';
import { type BackgroundTasks, createBackgroundTasks } from './background-tasks';
import type { Workers } from './workers/create-workers';

/** What an entry point chooses. */
export interface ServerDependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  providers: Providers;
  workers: Workers;
}

/** The first argument of every service function that needs more than a database. */
export interface ServerContext extends ServerDependencies {
  database: PooledDatabase;
  content: Content;
  rateLimiter: RateLimiter;
  backgroundTasks: BackgroundTasks;
  /** Lets one feature react to another within this process. */
  events: EventEmitter<{ userDeleted: [userId: string] }>;
}

export async function createContext(dependencies: ServerDependencies): Promise<ServerContext> {
  const { config, logger } = dependencies;
  const database = await connectDatabase(config.databaseUrl, logger);
  return {
    ...dependencies,
    database,
    content: readContent(),
    rateLimiter: createRateLimiter(database, config),
    backgroundTasks: createBackgroundTasks(logger),
    events: new EventEmitter(),
  };
}
