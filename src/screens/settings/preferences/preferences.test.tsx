import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';
import { createSignedInDevice, renderApp, type TestDevice } from '@test/renderApp';
import { pressButton } from '@test/userActions';

async function openSettings(device?: TestDevice) {
  const openedDevice = device ?? (await createSignedInDevice());
  await renderApp(openedDevice, { name: 'Settings' });
  await screen.findByText(/system settings|Tap to allow/);
  return openedDevice;
}

async function pressOption(role: 'radio' | 'checkbox' | 'link', name: RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

describe('level and goals', () => {
  it('shows a level that was saved offline', async () => {
    const { services } = await openSettings();
    await act(async () => services.setOnline(false));

    await pressButton(/^Level/);
    await pressOption('radio', /^B2/);
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'B2 · Upper-intermediate' }),
    ).toBeOnTheScreen();
  });

  it('syncs an added goal', async () => {
    const { backend } = await openSettings();

    await pressButton(/^Goals/);
    await pressOption('checkbox', /^Exams/);
    await pressButton('Save');

    await waitFor(() =>
      expect(backend.sync.listData('settings')).toEqual([
        { level: 'C1', goals: ['work', 'exams'] },
      ]),
    );
  });

  it('cannot be saved with no goal', async () => {
    await openSettings();

    await pressButton(/^Goals/);
    await pressOption('checkbox', /^Work/);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('reports a failed save', async () => {
    const { services } = await openSettings();
    await pressButton(/^Level/);
    services.storage.isFull = true;

    await pressButton('Save');

    expect(await screen.findByText(/^That wasn’t saved/)).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  it('follows the system at first', async () => {
    await openSettings();

    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
    expect(screen.getByText('Settings')).toHaveStyle({ color: LIGHT_COLORS.text });
  });

  it('sets the theme and the native color scheme', async () => {
    const { services } = await openSettings();

    await pressOption('radio', /^Dark/);

    expect(screen.getByText('Settings')).toHaveStyle({ color: DARK_COLORS.text });
    expect(services.nativeAppearance.setAppearance).toHaveBeenLastCalledWith('dark');
  });

  it('is kept after a restart', async () => {
    const device = await openSettings();
    await pressOption('radio', /^Dark/);
    screen.unmount();

    await openSettings(device);

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

describe('the microphone row', () => {
  async function openWithPermission(permission: 'denied' | 'undetermined') {
    const device = await createSignedInDevice();
    device.services.microphone.permission = permission;
    return (await openSettings(device)).services;
  }

  it('links a denied permission to the system settings', async () => {
    const { microphone } = await openWithPermission('denied');

    await pressOption('link', /^Not allowed/);

    expect(microphone.openSettings).toHaveBeenCalledTimes(1);
  });

  it('shows a permission that was granted in the system settings', async () => {
    const services = await openWithPermission('denied');
    await screen.findByText(/^Not allowed/);
    await act(async () => services.setAppActive(false));
    services.microphone.permission = 'granted';

    await act(async () => services.setAppActive(true));

    expect(await screen.findByText(/^Allowed/)).toBeOnTheScreen();
  });

  it('asks for a permission that was never requested', async () => {
    await openWithPermission('undetermined');

    await pressButton(/^Not set up/);

    expect(await screen.findByText(/^Allowed/)).toBeOnTheScreen();
  });
});
