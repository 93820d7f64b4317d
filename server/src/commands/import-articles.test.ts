import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { describe, expect, it } from 'vitest';

import { writeTemporaryFile } from '../../test/import-harness';
import { SAMPLE_PARAGRAPHS } from '../../test/sample-articles';
import { setUpTestServer } from '../../test/set-up-test-server';

const COMMAND_PATH = fileURLToPath(new URL('import-articles.ts', import.meta.url));

const server = await setUpTestServer();

async function importRecord(record: object): Promise<string> {
  const line = JSON.stringify({ body: SAMPLE_PARAGRAPHS.join('\n\n'), ...record });
  const options = ['--publisher', 'Town Post', '--license', 'CC0-1.0'];
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', COMMAND_PATH, ...options, writeTemporaryFile(line)],
    { env: { DATABASE_URL: server.context.config.databaseUrl } },
  );
  return stdout;
}

describe('articles:import', () => {
  it('adds nothing when it is repeated', async () => {
    await importRecord({ title: 'A library of tools' });

    const output = await importRecord({ title: 'A library of tools' });

    expect(output).toContain('[1/1] unchanged: A library of tools');
  });

  it('updates the article that has the same URL', async () => {
    const record = { source: 'business', url: 'https://post.example/tools' };
    await importRecord({ ...record, title: 'First title' });

    await importRecord({ ...record, title: 'Corrected title' });

    const learner = await server.createLearner();
    const { body } = await learner.api.get('/articles').query({ source: 'business' });
    expect(body.articles).toMatchObject([{ title: 'Corrected title', minutes: 1 }]);
  });
});
