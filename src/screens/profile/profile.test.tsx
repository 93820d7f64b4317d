import { screen, waitFor } from '@testing-library/react-native';

import type { MistakeOccurrence, Progress } from '@/api/progress';
import { createMistakeGroup, createProgress } from '@test/coachFixtures';
import { createErrorResponse } from '@test/fakeBackend';
import { createSignedInDevice, renderApp, type TestDevice } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const PROFILE_ROUTE = { name: 'Tabs', params: { screen: 'Profile' } } as const;

const OCCURRENCE: MistakeOccurrence = {
  id: 'occurrence',
  sourceType: 'speaking',
  sentence: 'It depends of the review.',
  start: 11,
  end: 13,
  suggestion: 'on',
  message: 'The verb “depend” takes “on”.',
  createdAt: '2026-03-12T09:00:00.000Z',
};

async function openProfile(progress: Partial<Progress> = {}): Promise<TestDevice> {
  const device = await createSignedInDevice();
  device.backend.setHandler('GET', '/progress', () => createProgress(progress));
  await renderApp(device, PROFILE_ROUTE);
  return device;
}

describe('Profile', () => {
  it.each(['Check a draft', 'Start a conversation', 'Find phrases to learn'])(
    'offers a new learner "%s" in place of a chart',
    async (title) => {
      await openProfile();

      expect(await screen.findByRole('button', { name: new RegExp(`^${title}`) })).toBeVisible();
    },
  );

  it('gives a chart’s values as text', async () => {
    await openProfile({
      issueRates: [
        { date: '2026-03-01', value: 6.1 },
        { date: '2026-03-12', value: 3.2 },
      ],
    });

    expect(
      await screen.findByLabelText('Issues per 100 words: 6.1 on 1 Mar, 3.2 on 12 Mar'),
    ).toBeVisible();
  });

  it('shows a first draft’s figure in place of a trend', async () => {
    await openProfile({ issueRates: [{ date: '2026-03-01', value: 6.1 }] });

    expect(await screen.findByText('6.1')).toBeVisible();
    expect(screen.queryByRole('img')).toBeNull();
  });

  it('shows one conversation’s pace against the target', async () => {
    await openProfile({ speakingPaces: [{ date: '2026-03-12', value: 138 }] });

    expect(await screen.findByText('138 wpm')).toBeVisible();
    expect(screen.getByText('Target 120–170')).toBeVisible();
  });

  it('starts a round on a recurring mistake', async () => {
    const { backend } = await openProfile({ mistakeGroups: [createMistakeGroup()] });

    await pressButton('Practise Prepositions after verbs');

    await waitFor(() =>
      expect(backend.findRequests('POST', '/ai/games')).toMatchObject([
        { body: { patternId: 'verbPreposition' } },
      ]),
    );
  });

  it('says why a mistake counts as fixed', async () => {
    await openProfile({
      mistakeGroups: [createMistakeGroup({ status: 'fixed', cleanDraftCount: 4 })],
    });

    expect(await screen.findByText('Not seen in your last 4 drafts')).toBeVisible();
  });

  it('shows the learner’s own sentences for a mistake', async () => {
    const group = createMistakeGroup();
    const { backend } = await openProfile({ mistakeGroups: [group] });
    backend.setHandler('GET', '/progress/mistakes/{patternId}', () => ({
      group,
      occurrences: [OCCURRENCE],
    }));

    await pressButton(/5 times in writing and speech/);

    expect(await screen.findByText('It depends of the review.')).toBeVisible();
  });

  it('loads the charts on Retry after a failure', async () => {
    const device = await createSignedInDevice();
    device.backend.setHandler('GET', '/progress', () => createErrorResponse(500, 'internal'));
    await renderApp(device, PROFILE_ROUTE);
    await screen.findByText('That didn’t work');
    device.backend.setHandler('GET', '/progress', () => createProgress());

    await pressButton('Retry');

    expect(await screen.findByText('Check a draft')).toBeVisible();
  });
});
