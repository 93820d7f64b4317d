import { expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/set-up-test-server';
import { fetchRecords, SECOND_DEVICE_ID, sendMutations } from '../../../test/sync-mutations';

const server = await setUpTestServer();

const SETTINGS_MUTATION = {
  type: 'settings',
  id: 'current',
  data: { level: 'B2', goals: ['study'] },
  updatedAt: 100,
};

it('sends the onboarding choices as the settings record', async () => {
  const learner = await server.createLearner({ level: 'B1', goals: ['exams'] });

  expect(await fetchRecords(learner, 'settings')).toMatchObject([
    { data: { level: 'B1', goals: ['exams'] } },
  ]);
});

it('keeps an earlier goals edit when another device reports a time zone', async () => {
  const learner = await server.createLearner();
  const data = { timeZone: 'Asia/Tokyo' };
  await sendMutations(
    learner,
    [{ type: 'timeZone', id: 'current', data, updatedAt: 200 }],
    SECOND_DEVICE_ID,
  );

  await sendMutations(learner, [SETTINGS_MUTATION]);

  const { body } = await learner.api.get('/me');
  expect(body.profile).toMatchObject({ level: 'B2', goals: ['study'], timeZone: 'Asia/Tokyo' });
});

it('rejects settings before onboarding', async () => {
  const user = await server.createUser();

  expect(await sendMutations(user, [SETTINGS_MUTATION])).toMatchObject([{ status: 'rejected' }]);
});
