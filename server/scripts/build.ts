import { rmSync } from 'node:fs';

import { build } from 'esbuild';

rmSync('dist', { recursive: true, force: true });

await build({
  entryPoints: { main: 'src/main.ts', 'worker-entry': 'src/workers/run-task.ts' },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  sourcemap: true,
  format: 'esm',
  platform: 'node',
  target: 'node20.19',
  tsconfig: 'tsconfig.json',
  packages: 'external',
  // The domain package ships as TypeScript, which Node cannot load, so it is bundled.
  alias: { '@offcuff/domain': '../domain/src/index.ts' },
});
