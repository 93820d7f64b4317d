import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { Dashboard } from '@/api/coach';
import { createDashboard, MISTAKE_TARGET, REVIEW_SUGGESTION } from '@test/coachFixtures';
import { createProfile } from '@test/fixtures';
import { createAnnotatedArticle } from '@test/readingFixtures';
import { createSignedInDevice, renderApp, type TestDevice } from '@test/renderApp';
import { seedDraft, seedWord } from '@test/seedRecords';
import { pressButton } from '@test/userActions';

/** A Friday morning, after a four-day streak that ended on Thursday. */
async function createReturningDevice(dashboard: Partial<Dashboard> = {}): Promise<TestDevice> {
  const device = await createSignedInDevice();
  device.services.setNow('2026-03-13T09:00:00Z');
  device.backend.account.profile = createProfile({ streakDays: 4, lastActiveDate: '2026-03-12' });
  device.backend.setHandler('GET', '/coach/dashboard', () => createDashboard(dashboard));
  return device;
}

async function finishReview(): Promise<void> {
  await pressButton('Review');
  await pressButton('Show answer');
  await pressButton(/^Know/);
  await pressButton('Done');
}

describe('the Coach card', () => {
  it('invites a new learner to start without waiting for the server', async () => {
    const device = await createSignedInDevice();
    device.backend.setHandler('GET', '/coach/dashboard', () => new Promise(() => undefined));

    await renderApp(device);

    expect(await screen.findByText('Start your first practice')).toBeVisible();
  });

  it('opens the exact round that it suggests', async () => {
    const device = await createReturningDevice({
      suggestion: { ...REVIEW_SUGGESTION, target: MISTAKE_TARGET },
    });
    await renderApp(device);

    await pressButton('Start · 2 min');

    await waitFor(() =>
      expect(device.backend.findRequests('POST', '/ai/games')).toMatchObject([
        { body: { game: 'fixSentence', patternId: 'verbPreposition' } },
      ]),
    );
  });

  it('is still there after an offline restart', async () => {
    const device = await createReturningDevice();
    await renderApp(device);
    await screen.findByText('Review 8 words');
    screen.unmount();

    device.services.setOnline(false);
    await renderApp(device);

    expect(await screen.findByText('Review 8 words')).toBeVisible();
  });

  it('suggests writing while offline, in place of a game', async () => {
    const device = await createReturningDevice({
      suggestion: { ...REVIEW_SUGGESTION, headline: 'Prepositions', target: MISTAKE_TARGET },
    });
    await renderApp(device);
    await screen.findByText('Prepositions');

    act(() => device.services.setOnline(false));

    expect(await screen.findByText('Keep your English moving')).toBeVisible();
  });

  it('suggests the words that are due while offline, in place of a game', async () => {
    const device = await createReturningDevice({
      suggestion: { ...REVIEW_SUGGESTION, headline: 'Prepositions', target: MISTAKE_TARGET },
    });
    await seedWord(device, { term: 'push back' });
    await renderApp(device);
    await screen.findByText('Prepositions');

    act(() => device.services.setOnline(false));

    expect(await screen.findByText('Review 1 word')).toBeVisible();
  });

  it('stops suggesting a review that was finished offline', async () => {
    const device = await createReturningDevice();
    await seedWord(device, { term: 'push back' });
    await renderApp(device);
    await screen.findByText('Review 8 words');
    act(() => device.services.setOnline(false));

    await finishReview();

    expect(await screen.findByText('Keep your English moving')).toBeVisible();
  });

  it('is fetched again when Home regains focus', async () => {
    const device = await createReturningDevice();
    await renderApp(device);
    await screen.findByText('Review 8 words');
    await userEvent.press(screen.getByLabelText('Wordbook tab'));
    const suggestion = { ...REVIEW_SUGGESTION, headline: 'Review 3 words' };
    device.backend.setHandler('GET', '/coach/dashboard', () => createDashboard({ suggestion }));

    await userEvent.press(screen.getByLabelText('Home tab'));

    expect(await screen.findByText('Review 3 words')).toBeVisible();
  });
});

describe('Home', () => {
  it.each([
    ['09:00', 'Good morning'],
    ['12:00', 'Good afternoon'],
    ['02:00', 'Good evening'],
  ])('greets at %s with "%s"', async (time, greeting) => {
    const device = await createReturningDevice();
    device.services.setNow(`2026-03-13T${time}:00Z`);

    await renderApp(device);

    expect(await screen.findByRole('heading', { name: greeting })).toBeVisible();
  });

  it('describes each tile from the learner’s data', async () => {
    const device = await createReturningDevice({ latestWpm: 138, newestArticleIds: ['a', 'b'] });
    await seedDraft(device, { body: 'Hi Sam' });

    await renderApp(device);

    expect(await screen.findByRole('button', { name: /^Speak, Last pace 138/ })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Write, 1 draft in progress' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Read, 2 new articles' })).toBeVisible();
  });

  it('downloads the new articles that it announces', async () => {
    const article = createAnnotatedArticle({ title: 'Bees' });
    const device = await createReturningDevice({ newestArticleIds: [article.id] });
    device.backend.setHandler('GET', '/articles/{id}', () => article);
    await renderApp(device);
    await screen.findByRole('button', { name: 'Read, 1 new article' });
    act(() => device.services.setOnline(false));

    await pressButton(/^Read,/);

    expect(await screen.findByRole('button', { name: /^Bees.*Saved offline/ })).toBeVisible();
  });

  it('says which tiles need a connection while offline', async () => {
    const device = await createReturningDevice();
    await renderApp(device);
    await screen.findByText('Review 8 words');

    act(() => device.services.setOnline(false));

    expect(await screen.findByRole('button', { name: 'Speak, Needs connection' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Write, Emails and essays' })).toBeVisible();
  });

  it('announces going offline once, although other tabs are mounted', async () => {
    const device = await createReturningDevice();
    await renderApp(device);
    await userEvent.press(screen.getByLabelText('Wordbook tab'));
    await userEvent.press(screen.getByLabelText('Home tab'));
    const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await act(async () => device.services.setOnline(false));

    await screen.findByText('Offline');
    expect(announceMessage).toHaveBeenCalledTimes(1);
  });

  it('says that the streak needs practice today', async () => {
    await renderApp(await createReturningDevice());

    expect(await screen.findByText('Practise to keep it')).toBeVisible();
  });

  it('shows no streak after a missed day', async () => {
    const device = await createReturningDevice();
    device.services.setNow('2026-03-14T09:00:00Z');

    await renderApp(device);

    expect(await screen.findByLabelText(/^0-day streak/)).toBeVisible();
  });

  it('counts an offline review in the streak, the week and the pending coins', async () => {
    const device = await createReturningDevice();
    await seedWord(device, { term: 'push back', definition: 'To object.' });
    await renderApp(device);
    await screen.findByLabelText(/^4-day streak/);
    act(() => device.services.setOnline(false));

    await finishReview();

    expect(await screen.findByLabelText(/^5-day streak/)).toBeVisible();
    expect(screen.getByLabelText('Today: practised')).toBeVisible();
    expect(screen.getByLabelText(/^50 coins, 5 more pending/)).toBeVisible();
  });
});
