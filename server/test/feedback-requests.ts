import { randomUUID } from 'node:crypto';

import type supertest from 'supertest';

import type { CheckRequest } from '../src/features/writing/schemas';
import type { TestUser } from './test-user';

export const FAULTY_EMAIL = `Hi Sam,

Great news 🎉🎉 we has a date. I would like to discuss about the launch with you this week. Could you send me the new plan by Friday?

Best regards,
Ana`;

/** Checks `FAULTY_EMAIL` as a new draft, unless `fields` say otherwise. */
export function requestCheck(user: TestUser, fields: Partial<CheckRequest> = {}): supertest.Test {
  const request = { draftId: randomUUID(), type: 'email', title: 'Launch', body: FAULTY_EMAIL };
  return user.api.post('/ai/feedback').send({ ...request, ...fields });
}
