import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createErrorResponse } from '@test/fakeBackend';
import { createProfile } from '@test/fixtures';
import { createSignedInDevice, createSignedOutDevice, renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

async function submitCredentials(action, email, password) {
  await pressButton(action);
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton(action);
}

async function openOnboarding() {
  const device = await createSignedInDevice();
  device.backend.account.profile = null;
  device.backend.setHandler('POST', '/me/profile', ({ body }) => {
    device.backend.account.profile = createProfile(body);
    return device.backend.account.profile;
  });
  await renderApp(device);
  return device;
}

describe('sign-up', () => {
  it('leads to onboarding', async () => {
    const device = createSignedOutDevice();
    device.backend.account.profile = null;
    await renderApp(device);

    await submitCredentials('Create account', 'ana@example.com', 'long enough');

    expect(await screen.findByText('What’s your level?')).toBeOnTheScreen();
  });

  it('explains a short password beside its field', async () => {
    await renderApp(createSignedOutDevice());

    await submitCredentials('Create account', 'ana@example.com', 'short');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('announces a field error to screen readers', async () => {
    const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await renderApp(createSignedOutDevice());

    await submitCredentials('Create account', 'ana@example.com', 'short');

    await screen.findByRole('alert');
    expect(announceMessage).toHaveBeenCalledWith('Use at least 8 characters.');
  });

  it('sends one request when Go is pressed while it is waiting', async () => {
    const device = createSignedOutDevice();
    device.backend.setHandler('POST', '/auth/signup', () => new Promise(() => undefined));
    await renderApp(device);
    await submitCredentials('Create account', 'ana@example.com', 'long enough');
    await screen.findByRole('button', { name: 'Create account', busy: true });

    await userEvent.type(screen.getByLabelText('Password'), '', { submitEditing: true });

    expect(device.backend.findRequests('POST', '/auth/signup')).toHaveLength(1);
  });

  it('shows a duplicate email on the form', async () => {
    const device = createSignedOutDevice();
    device.backend.setHandler('POST', '/auth/signup', () =>
      createErrorResponse(409, 'emailTaken', 'This email already has an account.'),
    );
    await renderApp(device);

    await submitCredentials('Create account', 'ana@example.com', 'long enough');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This email already has an account.',
    );
  });
});

describe('sign-in', () => {
  it('takes a returning user to Home', async () => {
    await renderApp(createSignedOutDevice());

    await submitCredentials('Sign in', ' ana@example.com ', 'long enough');

    expect(await screen.findByLabelText('Home tab')).toBeOnTheScreen();
  });

  it('shows "Needs connection" offline', async () => {
    const device = createSignedOutDevice();
    device.services.setOnline(false);
    await renderApp(device);

    await submitCredentials('Sign in', 'ana@example.com', 'long enough');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  it('creates the profile with the level, the goals and the time zone', async () => {
    const { backend } = await openOnboarding();

    await userEvent.press(screen.getByRole('radio', { name: /C1/ }));
    await pressButton('Continue');
    await userEvent.press(await screen.findByRole('checkbox', { name: /Work/ }));
    await userEvent.press(screen.getByRole('checkbox', { name: /Exams/ }));
    await pressButton('Start with 50 coins');
    await screen.findByLabelText('Home tab');

    expect(backend.findRequests('POST', '/me/profile')).toMatchObject([
      { body: { level: 'C1', goals: ['work', 'exams'], timeZone: 'UTC' } },
    ]);
  });

  it('asks for a level when none is chosen', async () => {
    await openOnboarding();

    await pressButton('Continue');

    expect(await screen.findByText('Choose your level.')).toBeOnTheScreen();
  });

  it('keeps the level after going back to it', async () => {
    await openOnboarding();
    await userEvent.press(screen.getByRole('radio', { name: /B2/ }));
    await pressButton('Continue');

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: /B2/ })).toBeChecked();
  });

  it('asks for a goal when none is chosen', async () => {
    await openOnboarding();

    await userEvent.press(screen.getByRole('radio', { name: /B2/ }));
    await pressButton('Continue');
    await pressButton('Start with 50 coins');

    expect(await screen.findByText('Choose at least one goal.')).toBeOnTheScreen();
  });
});

describe('launch', () => {
  it('opens Home offline with the stored session', async () => {
    const device = await createSignedInDevice();
    await renderApp(device);
    screen.unmount();
    device.services.setOnline(false);

    await renderApp(device);

    expect(screen.getByLabelText('Home tab')).toBeOnTheScreen();
  });
});
