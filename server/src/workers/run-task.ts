import { workerData } from 'piscina';

import { type PoolName, TASK_MODULES } from './task-modules';

export interface TaskMessage {
  taskName: string;
  input: unknown;
}

type Tasks = Record<string, (input: unknown) => unknown>;

const tasks: object = await TASK_MODULES[workerData as PoolName]();

/** Runs one task in this thread. A null `message` only confirms that the module has loaded. */
export function runTask(message: TaskMessage | null): unknown {
  return message && (tasks as Tasks)[message.taskName]?.(message.input);
}
