import { Piscina } from 'piscina';

import { WORKER_ENTRY_PATH } from '../paths';
import type { TaskMessage } from './run-task';
import { type PoolName, TASK_MODULES } from './task-modules';

type TaskInput<Task> = Task extends (input: infer Input) => unknown ? Input : never;
type TaskOutput<Task> = Task extends (input: never) => infer Output ? Awaited<Output> : never;

interface WorkerPool<Tasks> {
  runTask<TaskName extends keyof Tasks & string>(
    taskName: TaskName,
    input: TaskInput<Tasks[TaskName]>,
  ): Promise<TaskOutput<Tasks[TaskName]>>;
  /** Starts the threads and resolves once one has loaded its module. */
  start(): Promise<void>;
}

export type Workers = {
  [Name in PoolName]: WorkerPool<Awaited<ReturnType<(typeof TASK_MODULES)[Name]>>>;
};

/** Creates a pool of `threadCount` threads per task module. A pool starts on first use. */
export function createWorkers(threadCount: number): Workers {
  const poolNames = Object.keys(TASK_MODULES);
  const entries = poolNames.map((poolName) => [poolName, createWorkerPool(poolName, threadCount)]);
  return Object.fromEntries(entries) as Workers;
}

export async function startWorkers(workers: Workers): Promise<void> {
  await Promise.all(Object.values(workers).map((pool) => pool.start()));
}

function createWorkerPool<Tasks>(poolName: string, threadCount: number): WorkerPool<Tasks> {
  let piscina: Piscina | undefined;

  function sendMessage<Output>(message: TaskMessage | null): Promise<Output> {
    piscina ??= new Piscina({
      filename: WORKER_ENTRY_PATH,
      name: 'runTask',
      workerData: poolName,
      minThreads: threadCount,
      maxThreads: threadCount,
    });
    return piscina.run(message);
  }

  return {
    runTask: (taskName, input) => sendMessage({ taskName, input }),
    start: () => sendMessage(null),
  };
}
