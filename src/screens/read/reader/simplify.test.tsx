import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { FONTS } from '@/theme/tokens';
import { createErrorResponse } from '@test/fakeBackend';
import {
  createAnnotatedArticle,
  createArticle,
  HARD_SENTENCE,
  openReader,
  renderReader,
  SIMPLIFICATION,
  tapWord,
} from '@test/readingFixtures';
import { pressButton } from '@test/userActions';

const SIMPLER_SENTENCE = SIMPLIFICATION.simplifiedSentence;

async function simplifySentenceOf(word: string): Promise<void> {
  await userEvent.longPress(await screen.findByText(word));
  await pressButton('Simplify');
}

describe('Simplify', () => {
  it('Acceptance check 4: a long-press offers Simplify, and the result appears under the sentence', async () => {
    await openReader(createAnnotatedArticle());

    await simplifySentenceOf('corroborated');

    await screen.findByText(SIMPLER_SENTENCE);
    const [sentence, simplerSentence, nextSentence] = screen.getAllByText(
      /^(?:plan|supported|Nobody)$/,
    );
    expect(sentence).toHaveTextContent('plan');
    expect(simplerSentence).toHaveTextContent('supported');
    expect(nextSentence).toHaveTextContent('Nobody');
  });

  it('is offered by the word sheet too', async () => {
    const article = createAnnotatedArticle();
    const { backend } = await openReader(article);

    await tapWord('corroborated');
    await pressButton('Simplify sentence');

    await screen.findByText(SIMPLER_SENTENCE);
    expect(backend.findRequests('POST', '/ai/simplify')).toMatchObject([
      { body: { sentence: HARD_SENTENCE, articleId: article.id } },
    ]);
  });

  it.each([
    ['TalkBack', 'accessibilityAction'],
    ['VoiceOver', 'accessibilityTap'],
  ])('is reachable with a double tap in %s', async (_screenReader, eventName) => {
    await openReader(createAnnotatedArticle());

    fireEvent(screen.getByLabelText(/^We pushed it back/), eventName);
    await pressButton('Next sentence');
    await pressButton('Simplify');

    expect(await screen.findByText(SIMPLER_SENTENCE)).toBeOnTheScreen();
  });

  it('marks the changed words', async () => {
    await openReader(createAnnotatedArticle());

    await simplifySentenceOf('corroborated');

    expect(await screen.findByText('supported')).toHaveStyle({ fontFamily: FONTS.bold });
  });

  it('explains the hardest words of a sentence that stays unchanged', async () => {
    const { backend } = await openReader(createAnnotatedArticle());
    const hardWords = [{ term: 'corroborate', definition: 'to confirm' }];
    backend.setHandler('POST', '/ai/simplify', () => ({
      simplifiedSentence: HARD_SENTENCE,
      changes: [],
      hardWords,
    }));

    await simplifySentenceOf('corroborated');

    expect(await screen.findByText(/couldn’t make this simpler/)).toBeOnTheScreen();
    expect(screen.getByText('corroborate: to confirm')).toBeOnTheScreen();
  });

  it('accepts a sentence of 60 words', async () => {
    await openReader(createArticle([[`Yes${' yes'.repeat(59)}.`]]));

    await simplifySentenceOf('Yes');

    expect(await screen.findByText(SIMPLER_SENTENCE)).toBeOnTheScreen();
  });

  it('explains the limit for a sentence of 61 words', async () => {
    await openReader(createArticle([[`Yes${' yes'.repeat(60)}.`]]));

    await simplifySentenceOf('Yes');

    expect(await screen.findByText(/up to 60 words, and this one has 61/)).toBeOnTheScreen();
  });

  it('can be retried after a failure', async () => {
    const { backend } = await openReader(createAnnotatedArticle());
    backend.setHandler('POST', '/ai/simplify', () => createErrorResponse(502, 'providerFailed'));
    await simplifySentenceOf('corroborated');
    await screen.findByText('providerFailed');

    backend.setHandler('POST', '/ai/simplify', () => SIMPLIFICATION);
    await pressButton('Retry');

    expect(await screen.findByText(SIMPLER_SENTENCE)).toBeOnTheScreen();
  });

  it('shows a hidden result again without a second request', async () => {
    const { backend } = await openReader(createAnnotatedArticle());
    await simplifySentenceOf('corroborated');
    await screen.findByText(SIMPLER_SENTENCE);
    await pressButton('Hide simpler version');
    expect(screen.queryByText(SIMPLER_SENTENCE)).toBeNull();

    await simplifySentenceOf('corroborated');

    expect(screen.getByText(SIMPLER_SENTENCE)).toBeOnTheScreen();
    expect(backend.findRequests('POST', '/ai/simplify')).toHaveLength(1);
  });

  it('says "Needs connection" for a new request offline', async () => {
    const { services } = await openReader(createAnnotatedArticle());
    await act(async () => services.setOnline(false));

    await simplifySentenceOf('corroborated');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  it('repeats a request that had no connection when the connection returns', async () => {
    const { services } = await openReader(createAnnotatedArticle());
    await act(async () => services.setOnline(false));
    await simplifySentenceOf('corroborated');
    await screen.findByText('Needs connection');

    await act(async () => services.setOnline(true));

    expect(await screen.findByText(SIMPLER_SENTENCE)).toBeOnTheScreen();
  });

  it('keeps a result readable offline after a restart', async () => {
    const article = createAnnotatedArticle();
    const device = await openReader(article);
    await simplifySentenceOf('corroborated');
    await screen.findByText(SIMPLER_SENTENCE);
    screen.unmount();

    device.services.setOnline(false);
    await renderReader(device, article);

    expect(screen.getByText(SIMPLER_SENTENCE)).toBeOnTheScreen();
  });
});
