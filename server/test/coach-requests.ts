import type { CoachMessage, CoachMessagePage } from '../src/features/coach/schemas';
import type { TestUser } from './test-user';

export async function askCoach(
  learner: TestUser,
  text: string,
  requestId?: string,
): Promise<CoachMessage> {
  return (await learner.api.post('/coach').send({ text, requestId }).expect(200)).body;
}

export async function listMessages(
  learner: TestUser,
  cursor?: string | null,
): Promise<CoachMessagePage> {
  return (await learner.api.get('/coach/messages').query({ cursor }).expect(200)).body;
}
