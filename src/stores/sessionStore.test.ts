import { waitFor } from '@testing-library/react-native';

import { fetchAccount } from '@/api/account';
import { REQUEST_TIMEOUT_MILLISECONDS } from '@/api/client';
import { ConnectionError } from '@/api/errors';
import { getUserKeyPrefix } from '@/sync/userStorage';
import { createErrorResponse } from '@test/fakeBackend';
import { createSignedInDevice } from '@test/renderApp';

import { createSessionStore } from './sessionStore';

let store;

afterEach(() => {
  store.getState().userScope?.dispose();
  jest.useRealTimers();
});

async function restoreSession(device) {
  store = createSessionStore(device.services);
  await store.getState().restoreSession();
  return store.getState().userScope;
}

async function openSession() {
  const device = await createSignedInDevice();
  return { ...device, ...(await restoreSession(device)) };
}

async function refuseSession({ backend, api }, code) {
  backend.setHandler('GET', '/me', () => createErrorResponse(401, code));
  backend.setHandler('POST', '/auth/refresh', () => createErrorResponse(401, code));
  await fetchAccount(api).catch(() => undefined);
  await waitFor(() => expect(store.getState().userScope).toBeNull());
}

describe('token refresh', () => {
  it('is shared by concurrent 401s', async () => {
    const { backend, api, authSession } = await openSession();
    const refusedHeader = `Bearer ${await authSession.getAccessToken()}`;
    backend.setHandler('GET', '/me', ({ headers }) =>
      headers.get('Authorization') === refusedHeader
        ? createErrorResponse(401, 'unauthorized')
        : backend.account,
    );

    await Promise.all([fetchAccount(api), fetchAccount(api), fetchAccount(api)]);

    expect(backend.findRequests('POST', '/auth/refresh')).toHaveLength(1);
  });

  it('happens once on a device whose clock is a year ahead', async () => {
    const { backend, services, api } = await openSession();
    services.setNow(new Date(Date.now() + 365 * 86_400_000));

    await fetchAccount(api);
    await fetchAccount(api);

    expect(backend.findRequests('POST', '/auth/refresh')).toHaveLength(1);
  });

  it('does not store tokens that arrive after sign-out', async () => {
    const { services, authSession } = await openSession();

    const refresh = authSession.replaceAccessToken(await authSession.getAccessToken());
    await store.getState().signOut();
    await refresh;

    expect(await services.tokenStore.readTokens()).toBeNull();
  });
});

describe('a refused refresh', () => {
  it('keeps the stored records of the signed-out user', async () => {
    const session = await openSession();
    const key = `${getUserKeyPrefix(session.userId)}example`;
    await session.storage.setItem(key, 'text');

    await refuseSession(session, 'unauthorized');

    expect(session.services.storage.entries.get(key)).toBe('text');
  });

  it('erases the device when the account has been deleted', async () => {
    const session = await openSession();
    await session.storage.setItem(`${getUserKeyPrefix(session.userId)}example`, 'text');

    await refuseSession(session, 'accountDeleted');

    expect([...session.services.storage.entries.keys()]).toEqual([]);
  });
});

describe('a connection failure', () => {
  it('is reported after 15 seconds without an answer', async () => {
    const { backend, api } = await openSession();
    backend.setHandler('GET', '/me', () => new Promise(() => undefined));
    jest.useFakeTimers();

    const outcome = fetchAccount(api).catch((error) => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MILLISECONDS);

    expect(await outcome).toBeInstanceOf(ConnectionError);
  });

  it('includes a 401 that is not from our server', async () => {
    const { backend, api } = await openSession();
    backend.setHandler('GET', '/me', () => new Response('<html>', { status: 401 }));

    await expect(fetchAccount(api)).rejects.toBeInstanceOf(ConnectionError);
  });

  it('during a refresh keeps the session', async () => {
    const { services, authSession } = await openSession();
    services.setOnline(false);

    await authSession.replaceAccessToken(await authSession.getAccessToken()).catch(() => undefined);

    expect(store.getState().userScope).not.toBeNull();
  });
});

describe('a reinstall', () => {
  it('clears the token that the keychain kept', async () => {
    const device = await createSignedInDevice();
    device.services.storage.entries.clear();

    await restoreSession(device);

    expect(await device.services.tokenStore.readTokens()).toBeNull();
  });
});

describe('an exported file', () => {
  it('is deleted at launch', async () => {
    const { services } = await openSession();

    expect(services.fileSharing.deleteSharedFiles).toHaveBeenCalled();
  });

  it('is deleted at sign-out', async () => {
    const { services } = await openSession();
    services.fileSharing.deleteSharedFiles.mockClear();

    await store.getState().signOut();

    expect(services.fileSharing.deleteSharedFiles).toHaveBeenCalled();
  });
});
