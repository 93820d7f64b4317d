import { randomUUID } from 'node:crypto';

import { DRAFT_LIMITS } from '@offcuff/domain';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { requestCheck } from '../../../test/feedback-requests';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { createDraftMutation, sendMutations } from '../../../test/sync-mutations';
import type { TestUser } from '../../../test/test-user';

const server = await setUpTestServer();

const DRAFT_ID = randomUUID();

/** Returns a learner with the maximum number of drafts, one of which is `DRAFT_ID`. */
async function createLearnerAtQuota(): Promise<TestUser> {
  const learner = await server.createLearner();
  await sendMutations(learner, [createDraftMutation({ id: DRAFT_ID })]);
  await server.context.database.execute(sql`
    insert into writing_drafts (user_id, id, type, title, body, word_count)
    select ${learner.id}, gen_random_uuid(), 'email', '', '', 0
    from generate_series(2, ${DRAFT_LIMITS.maxDraftCount})
  `);
  return learner;
}

it('rejects a new draft past the quota', async () => {
  const learner = await createLearnerAtQuota();

  expect(await sendMutations(learner, [createDraftMutation({})])).toMatchObject([
    { status: 'rejected', reason: expect.stringContaining('too many drafts') },
  ]);
});

it('applies an edit at the quota', async () => {
  const learner = await createLearnerAtQuota();
  const edit = { ...createDraftMutation({ id: DRAFT_ID, body: 'Edited' }), updatedAt: 2 };

  expect(await sendMutations(learner, [edit])).toEqual([{ status: 'applied' }]);
});

it('makes room for one draft per deletion', async () => {
  const learner = await createLearnerAtQuota();
  const deletion = { type: 'draft', id: DRAFT_ID, data: null, updatedAt: 2 };

  const results = await sendMutations(learner, [
    deletion,
    createDraftMutation({}),
    createDraftMutation({}),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['applied', 'applied', 'rejected']);
});

it('refuses to check a new draft past the quota', async () => {
  const learner = await server.createLearner();
  await server.context.database.execute(sql`
    insert into draft_checks (user_id, draft_id, version, status, is_full_review, body,
      input_digest, lease_expires_at, first_word_count, first_item_count, first_checked_at)
    select ${learner.id}, gen_random_uuid(), 1, 'reviewed', false, '', '', now(), 0, 0, now()
    from generate_series(1, ${DRAFT_LIMITS.maxDraftCount})
  `);

  expect(await requestCheck(learner)).toMatchObject({
    status: 409,
    body: { code: 'tooManyDrafts' },
  });
});
