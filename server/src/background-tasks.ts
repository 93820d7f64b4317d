import type { Logger } from './logger';

/** Work that continues after its request has been answered. */
export interface BackgroundTasks {
  /** Starts `task` and logs its failure under `taskName`. */
  startTask(taskName: string, task: () => Promise<void>): void;
  /** Resolves once no task is running. */
  waitUntilIdle(): Promise<void>;
}

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const runningTasks = new Set<Promise<void>>();

  return {
    startTask(taskName, task) {
      const promise = task()
        .catch((error: unknown) => logger.error({ err: error, taskName }, 'background task failed'))
        .finally(() => runningTasks.delete(promise));
      runningTasks.add(promise);
    },
    async waitUntilIdle() {
      while (runningTasks.size > 0) {
        await Promise.all(runningTasks);
      }
    },
  };
}
