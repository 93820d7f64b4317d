/**
 * One thread pool per module, so that a slow task delays only tasks of its own kind. Each exported
 * function of a module is a task with one structured-cloneable argument.
 */
export const TASK_MODULES = {
  annotator: () => import('./annotator'),
  checker: () => import('./checker'),
  dictionary: () => import('./dictionary'),
  speech: () => import('./speech'),
  simplifier: () => import('./simplifier'),
};

export type PoolName = keyof typeof TASK_MODULES;
