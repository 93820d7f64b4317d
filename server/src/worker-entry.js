// Node 20 cannot start a worker from TypeScript. The build emits run-task.ts under this file's name.
import { tsImport } from 'tsx/esm/api';

export const { runTask } = await tsImport('./workers/run-task.ts', import.meta.url);
