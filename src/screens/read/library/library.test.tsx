import { screen, userEvent } from '@testing-library/react-native';

import { loadReadingStore } from '@/stores/readingStore';
import { getUserKeyPrefix } from '@/sync/userStorage';
import { createErrorResponse } from '@test/fakeBackend';
import { createAnnotatedArticle, createReadingDevice } from '@test/readingFixtures';
import { renderApp, type TestDevice } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const launchArticle = createAnnotatedArticle();
const beesArticle = createAnnotatedArticle({
  title: 'Bees',
  source: 'academic',
  cefr: 'B1',
  isExplainer: true,
  publishedAt: '2026-01-01',
});

async function openLibrary(device: TestDevice): Promise<void> {
  await renderApp(device, { name: 'Library' });
}

/** Opens the Library, and waits until both articles have offline copies. */
async function openFullLibrary(): Promise<TestDevice> {
  const device = await createReadingDevice([launchArticle, beesArticle]);
  await openLibrary(device);
  await screen.findByRole('button', { name: /^Bees.*Saved offline/ });
  return device;
}

async function openLibraryWithHalfReadArticle(): Promise<void> {
  const device = await createReadingDevice([beesArticle]);
  const keyPrefix = getUserKeyPrefix(device.backend.account.id);
  const reading = await loadReadingStore(device.services.storage, keyPrefix);
  reading.savePosition(beesArticle, { progress: 0.5 });
  await openLibrary(device);
  await screen.findByRole('button', { name: /^Bees.*Saved offline/ });
}

async function restartOffline(device: TestDevice): Promise<void> {
  screen.unmount();
  device.services.setOnline(false);
  await openLibrary(device);
  await screen.findByText('Offline');
}

describe('the Library', () => {
  it('shows each article’s origin, level and reading time', async () => {
    await openFullLibrary();

    expect(screen.getByRole('button', { name: /^Bees/ })).toHaveTextContent(
      /Academic · Offcuff explainer.*B1 · Foundation.*4 min read/,
    );
  });

  it('filters by category', async () => {
    await openFullLibrary();

    await userEvent.press(screen.getByRole('radio', { name: 'Academic' }));

    expect(await screen.findByText('Bees')).toBeOnTheScreen();
    expect(screen.queryByText('The launch')).toBeNull();
  });

  it('loads the next page at the end of the list', async () => {
    const device = await createReadingDevice([launchArticle, beesArticle]);
    device.backend.setHandler('GET', '/articles', ({ query }) =>
      query.get('cursor') === 'second'
        ? { articles: [beesArticle], nextCursor: null }
        : { articles: [launchArticle], nextCursor: 'second' },
    );

    await openLibrary(device);

    expect(await screen.findByText('Bees')).toBeOnTheScreen();
  });

  it('suggests pasting a text when a category is empty', async () => {
    await openLibrary(await createReadingDevice([]));

    expect(await screen.findByRole('button', { name: 'Paste your text' })).toBeOnTheScreen();
  });

  it('can be retried after a failure', async () => {
    const device = await createReadingDevice([]);
    device.backend.setHandler('GET', '/articles', () => createErrorResponse(500, 'internal'));
    await openLibrary(device);
    await screen.findByText('That didn’t work');

    device.backend.setHandler('GET', '/articles', () => ({ articles: [], nextCursor: null }));
    await pressButton('Retry');

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });

  it('offers to continue an article, with the time left', async () => {
    await openLibraryWithHalfReadArticle();

    expect(
      screen.getByRole('button', { name: 'Continue reading Bees, 2 min left' }),
    ).toBeOnTheScreen();
  });

  it('marks a finished article and no longer offers to continue it', async () => {
    await openLibraryWithHalfReadArticle();
    await pressButton(/^Continue reading/);
    await screen.findByText('corroborated');

    await pressButton('Finish');

    expect(await screen.findByRole('button', { name: /^Bees.*Finished/ })).toBeOnTheScreen();
    expect(screen.queryByText('Continue reading')).toBeNull();
  });
});

describe('the learner’s own texts', () => {
  const pastedTexts = ['Paper', 'Report', 'Notes'].map((title) =>
    createAnnotatedArticle({ title, source: 'pasted' }),
  );

  it('come first in All, up to two of them', async () => {
    await openLibrary(await createReadingDevice([beesArticle, ...pastedTexts]));
    await screen.findByRole('button', { name: /^Bees.*Saved offline/ });

    const titles = screen.getAllByText(/^(?:Bees|Paper|Report|Notes)$/);

    expect(titles.map(({ props }) => props.children)).toEqual(['Paper', 'Report', 'Bees']);
  });

  it('are all listed after See all', async () => {
    await openLibrary(await createReadingDevice(pastedTexts));

    await pressButton('See all your texts');

    expect(await screen.findByRole('button', { name: /^Notes.*Saved offline/ })).toBeOnTheScreen();
  });

  it('stay in All offline once they have been read', async () => {
    const device = await createReadingDevice([beesArticle, ...pastedTexts]);
    await openLibrary(device);
    await screen.findByRole('button', { name: /^Bees.*Saved offline/ });
    await pressButton(/^Paper/);
    await pressButton('Finish');
    await screen.findByRole('button', { name: /^Paper.*Finished/ });

    await restartOffline(device);

    expect(screen.getByRole('button', { name: /^Paper/ })).toBeOnTheScreen();
  });
});

describe('the Library offline', () => {
  it('opens an article that was downloaded but never read', async () => {
    await restartOffline(await openFullLibrary());

    await pressButton(/^The launch/);

    expect(await screen.findByText('corroborated')).toBeOnTheScreen();
  });

  it('lists foundation articles first for a B1 learner', async () => {
    const device = await createReadingDevice([launchArticle, beesArticle]);
    device.backend.account.profile.level = 'B1';
    await openLibrary(device);
    await screen.findByRole('button', { name: /^Bees.*Saved offline/ });

    await restartOffline(device);

    expect(screen.getAllByRole('button', { name: /min read/ })[0]).toHaveTextContent(/Bees/);
  });
});
