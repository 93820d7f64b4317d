import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@test/fakeBackend';
import { createTokenPair } from '@test/fixtures';
import { createSignedOutDevice, renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

const EMAIL = 'ana@example.com';
const PASSWORD = 'a brand new password';
const REQUEST_PATH = '/auth/password-reset/request';
const CONFIRM_PATH = '/auth/password-reset/confirm';

async function openSignIn({ hasMailer }: { hasMailer: boolean }) {
  const device = createSignedOutDevice();
  const { backend } = device;
  backend.setHandler('GET', '/capabilities', () => ({ hasMailer }));
  backend.setHandler('POST', REQUEST_PATH, () => undefined);
  backend.setHandler('POST', CONFIRM_PATH, () => createTokenPair(backend.account.id));
  await renderApp(device);
  await pressButton('Sign in');
  return device;
}

async function openEmailStep() {
  const device = await openSignIn({ hasMailer: true });
  await fillField('Email', EMAIL);
  await pressButton('Forgot your password?');
  return device;
}

async function openCodeStep() {
  const device = await openEmailStep();
  await pressButton('Send code');
  return device;
}

async function submitCode(code: string) {
  await fillField('Code', code);
  await fillField('New password', PASSWORD);
  await pressButton('Save and sign in');
}

describe('password reset', () => {
  it('is not offered when the server has no mailer', async () => {
    const { backend } = await openSignIn({ hasMailer: false });
    await waitFor(() => expect(backend.findRequests('GET', '/capabilities')).toHaveLength(1));
    await fillField('Email', EMAIL);

    expect(screen.queryByText('Forgot your password?')).toBeNull();
  });

  it('requests a code for the email that was typed at sign-in', async () => {
    const { backend } = await openCodeStep();

    await screen.findByText('Check your inbox');
    expect(backend.findRequests('POST', REQUEST_PATH)).toMatchObject([{ body: { email: EMAIL } }]);
  });

  it('needs a connection to request a code', async () => {
    const { services } = await openEmailStep();
    await act(async () => services.setOnline(false));

    await pressButton('Send code');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  it('signs in with a code that was pasted with spaces', async () => {
    const { backend } = await openCodeStep();

    await submitCode(' 1234 5678 ');

    await screen.findByLabelText('Home tab');
    expect(backend.findRequests('POST', CONFIRM_PATH)).toMatchObject([
      { body: { email: EMAIL, code: '12345678', password: PASSWORD } },
    ]);
  });

  it('explains an incomplete code', async () => {
    await openCodeStep();

    await submitCode('1234');

    expect(await screen.findByText('Enter the 8 digits from the email.')).toBeOnTheScreen();
  });

  it('shows a refusal and keeps the typed password', async () => {
    const { backend } = await openCodeStep();
    backend.setHandler('POST', CONFIRM_PATH, () =>
      createErrorResponse(400, 'invalidResetCode', 'Wrong code.'),
    );

    await submitCode('12345678');

    expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(PASSWORD);
  });

  it('requests a new code', async () => {
    const { backend } = await openCodeStep();

    await pressButton('Send a new code');

    await screen.findByText(/^Use the newest code/);
    expect(backend.findRequests('POST', REQUEST_PATH)).toHaveLength(2);
  });
});
