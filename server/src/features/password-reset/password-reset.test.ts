import { PASSWORD_RESET_LIMITS } from '@offcuff/domain';
import { describe, expect, it, vi } from 'vitest';

import { dumpDatabase } from '../../../test/dump-database';
import { FakeMailer } from '../../../test/fake-mailer';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { TEST_PASSWORD } from '../../../test/test-user';
import { deleteExpiredRows } from '../../cleanup';

const { codeLength, codeLifetimeMinutes, maxAttemptCount, maxMailsPerHour } = PASSWORD_RESET_LIMITS;
const NEW_PASSWORD = 'a brand new password';
const WRONG_CODE = 'x'.repeat(codeLength);
const UNKNOWN_EMAIL = 'nobody@example.com';
const MINUTE_MILLISECONDS = 60_000;

const mailer = new FakeMailer();
const server = await setUpTestServer({ providers: { mailer } });
const serverWithoutMailer = await setUpTestServer();

function postRequest(email: string, { api } = server) {
  return api.post('/auth/password-reset/request').send({ email });
}

/** Requests a reset, and returns the code of the newest mail to `email`. */
async function requestCode(email: string) {
  await postRequest(email).expect(204);
  await server.context.backgroundTasks.waitUntilIdle();
  return mailer.listMailsTo(email).at(-1)?.text.match(/^\d+$/m)?.[0] ?? '';
}

function confirmReset(email: string, code: string, password = NEW_PASSWORD) {
  return server.api.post('/auth/password-reset/confirm').send({ email, code, password });
}

function logIn(email: string, password: string) {
  return server.api.post('/auth/login').send({ email, password });
}

function repeatConcurrently<Result>(count: number, action: () => PromiseLike<Result>) {
  return Promise.all(Array.from({ length: count }, action));
}

describe('a reset request', () => {
  it('finds the account whatever the letter case of the email', async () => {
    const { email } = await server.createUser();

    await requestCode(` ${email.toUpperCase()} `);

    expect(mailer.listMailsTo(email)).toHaveLength(1);
  });

  it('succeeds for an unknown email, and mails nothing', async () => {
    await requestCode(UNKNOWN_EMAIL);

    expect(mailer.listMailsTo(UNKNOWN_EMAIL)).toEqual([]);
  });

  it('is answered without waiting for the mail server', async () => {
    const { email } = await server.createUser();
    let acceptMail = () => {};
    const delivery = new Promise<void>((resolve) => (acceptMail = resolve));
    vi.spyOn(mailer, 'sendMail').mockReturnValueOnce(delivery);

    const response = await postRequest(email);
    acceptMail();
    await server.context.backgroundTasks.waitUntilIdle();

    expect(response.status).toBe(204);
  });

  it('logs a mail failure without the email', async () => {
    const { email } = await server.createUser();
    mailer.enqueueFailure();

    await requestCode(email);

    expect(server.logLines.join()).toContain('mailer.unavailable');
    expect(server.logLines.join()).not.toContain(email);
  });

  it('stops mailing an account at the hourly limit', async () => {
    const { email } = await server.createUser();

    await repeatConcurrently(maxMailsPerHour + 3, () => requestCode(email));

    expect(mailer.listMailsTo(email)).toHaveLength(maxMailsPerHour);
  });

  it('mails again an hour after the limit', async () => {
    const { email } = await server.createUser();
    await repeatConcurrently(maxMailsPerHour, () => requestCode(email));
    server.clock.advanceBy(60 * MINUTE_MILLISECONDS);

    await requestCode(email);

    expect(mailer.listMailsTo(email)).toHaveLength(maxMailsPerHour + 1);
  });

  it('is refused when no mailer is configured', async () => {
    const response = await postRequest(UNKNOWN_EMAIL, serverWithoutMailer);

    expect(response.body.code).toBe('passwordResetUnavailable');
  });
});

describe('a reset', () => {
  it('replaces the password', async () => {
    const { email } = await server.createUser();

    await confirmReset(email, await requestCode(email)).expect(200);

    expect((await logIn(email, NEW_PASSWORD)).status).toBe(200);
    expect((await logIn(email, TEST_PASSWORD)).status).toBe(401);
  });

  it('signs the user in', async () => {
    const { id, email } = await server.createUser();

    const { body: tokens } = await confirmReset(email, await requestCode(email));

    const response = await server.api.get('/me').auth(tokens.accessToken, { type: 'bearer' });
    expect(response.body.id).toBe(id);
  });

  it('revokes the tokens of every earlier session', async () => {
    const { email, api, refreshToken } = await server.createUser();

    await confirmReset(email, await requestCode(email)).expect(200);

    expect((await api.get('/me')).status).toBe(401);
    expect((await server.api.post('/auth/refresh').send({ refreshToken })).status).toBe(401);
  });

  it('leaves other users signed in', async () => {
    const { email } = await server.createUser();
    const otherUser = await server.createUser();

    await confirmReset(email, await requestCode(email)).expect(200);

    expect((await otherUser.api.get('/me')).status).toBe(200);
  });

  it('refuses a short password', async () => {
    const { email } = await server.createUser();

    const response = await confirmReset(email, await requestCode(email), 'short');

    expect(response.body.code).toBe('invalidInput');
  });

  it('refuses an unknown email exactly as it refuses a wrong code', async () => {
    const { email } = await server.createUser();
    await requestCode(email);

    const { status, text } = await confirmReset(email, WRONG_CODE);

    expect(await confirmReset(UNKNOWN_EMAIL, WRONG_CODE)).toMatchObject({ status, text });
  });
});

describe('a code', () => {
  it('works once, even for concurrent requests', async () => {
    const { email } = await server.createUser();
    const code = await requestCode(email);

    const responses = await repeatConcurrently(3, () => confirmReset(email, code));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('expires', async () => {
    const { email } = await server.createUser();
    const code = await requestCode(email);

    server.clock.advanceBy(codeLifetimeMinutes * MINUTE_MILLISECONDS);

    expect((await confirmReset(email, code)).body.code).toBe('invalidResetCode');
  });

  it('is superseded by a newer one', async () => {
    const { email } = await server.createUser();
    const firstCode = await requestCode(email);

    await requestCode(email);

    expect((await confirmReset(email, firstCode)).status).toBe(400);
  });

  it.each([
    [maxAttemptCount - 1, 200],
    [maxAttemptCount, 400],
  ])('after %i wrong attempts gets status %i', async (attemptCount, expectedStatus) => {
    const { email } = await server.createUser();
    const code = await requestCode(email);

    await repeatConcurrently(attemptCount, () => confirmReset(email, WRONG_CODE));

    expect((await confirmReset(email, code)).status).toBe(expectedStatus);
  });

  it('does not work for another account', async () => {
    const owner = await server.createUser();
    const otherUser = await server.createUser();
    await requestCode(otherUser.email);

    const response = await confirmReset(otherUser.email, await requestCode(owner.email));

    expect(response.status).toBe(400);
  });

  it('is stored only as a hash', async () => {
    const code = await requestCode((await server.createUser()).email);

    const dump = await dumpDatabase(server.context.database);

    expect(dump.password_reset_codes?.join()).not.toContain(code);
  });

  it('is deleted by the cleanup once it has expired', async () => {
    await requestCode((await server.createUser()).email);
    server.clock.advanceBy(3 * 60 * MINUTE_MILLISECONDS);

    await deleteExpiredRows(server.context);

    expect((await dumpDatabase(server.context.database)).password_reset_codes).toEqual([]);
  });
});
