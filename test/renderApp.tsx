import { render, screen, waitFor } from '@testing-library/react-native';

import { AppProviders } from '@/AppProviders';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { StackParamList } from '@/navigation/routes';
import { writeStoredTokens } from '@/stores/storedTokens';

import { createFakeBackend, type FakeBackend } from './fakeBackend';
import { createFakeServices, type FakeServices } from './fakeServices';
import { createTokenPair } from './fixtures';

export interface TestDevice {
  backend: FakeBackend;
  services: FakeServices;
}

type InitialRoute = {
  [Name in keyof StackParamList]: { name: Name; params?: StackParamList[Name] };
}[keyof StackParamList];

export function createSignedOutDevice(): TestDevice {
  const backend = createFakeBackend();
  return { backend, services: createFakeServices(backend) };
}

export async function createSignedInDevice(): Promise<TestDevice> {
  const device = createSignedOutDevice();
  await writeStoredTokens(device.services, createTokenPair(device.backend.account.id));
  return device;
}

/** Launches the whole app on `device`, at `route` above the tabs. Unmount it to close the app. */
export async function renderApp({ services }: TestDevice, route?: InitialRoute): Promise<void> {
  const routesBelow = route?.name === 'Tabs' ? [] : [{ name: 'Tabs' }];
  render(
    <AppProviders services={services}>
      <AppNavigator initialState={route && { routes: [...routesBelow, route] }} />
    </AppProviders>,
  );
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
}
