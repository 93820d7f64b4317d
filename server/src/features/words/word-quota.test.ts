import { WORD_LIMITS } from '@offcuff/domain';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/set-up-test-server';
import { createWordMutation, sendMutations } from '../../../test/sync-mutations';

const server = await setUpTestServer();

it('applies the word that fills the quota and rejects the next', async () => {
  const learner = await server.createLearner();
  await server.context.database.execute(sql`
    insert into word_entries (user_id, id, term, definition, example, source_type, added_date, created_at)
    select ${learner.id}, gen_random_uuid(), 'term', '', '', 'manual', current_date, now()
    from generate_series(2, ${WORD_LIMITS.maxEntryCount})
  `);

  const results = await sendMutations(learner, [
    createWordMutation(learner.id, { term: 'push back' }),
    createWordMutation(learner.id, { term: 'follow up' }),
  ]);

  expect(results).toMatchObject([
    { status: 'applied' },
    { status: 'rejected', reason: expect.stringContaining('wordbook is full') },
  ]);
});
