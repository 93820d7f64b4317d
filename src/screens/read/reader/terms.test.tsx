import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { LIGHT_TINTS } from '@/theme/colors';
import {
  createAnnotatedArticle,
  createReadingDevice,
  HARD_SENTENCE,
  openReader,
  renderReader,
  tapWord,
} from '@test/readingFixtures';
import type { TestDevice } from '@test/renderApp';
import { seedWord } from '@test/seedRecords';
import { pressButton } from '@test/userActions';

const article = createAnnotatedArticle();

async function expectSyncedWords({ backend }: TestDevice, expectedWords: object[]): Promise<void> {
  await waitFor(() => expect(backend.sync.listData('word')).toMatchObject(expectedWords));
}

async function openReaderOffline(): Promise<TestDevice> {
  const device = await openReader(article);
  await act(async () => device.services.setOnline(false));
  return device;
}

describe('the word sheet', () => {
  it('shows the definition, example and pronunciation', async () => {
    await openReader(article);

    await tapWord('figures');

    expect(await screen.findByText('A number.')).toBeOnTheScreen();
    expect(screen.getByText('“Sales figures rose.”')).toBeOnTheScreen();
    expect(screen.getByText('noun · /ˈfɪɡjɚ/')).toBeOnTheScreen();
  });

  it('says the word aloud', async () => {
    const { services } = await openReader(article);
    await tapWord('figures');

    await pressButton('Listen');

    expect(services.speechSynthesizer.speakText).toHaveBeenCalledWith('figure');
  });

  it.each(['pushed', 'back'])('selects the whole phrase from "%s"', async (word) => {
    await openReader(article);

    await tapWord(word);

    expect(await screen.findByRole('heading', { name: 'push back' })).toBeOnTheScreen();
  });

  it('narrows a phrase to the tapped word', async () => {
    await openReader(article);
    await tapWord('back');

    await pressButton('Just “back”');

    expect(await screen.findByRole('heading', { name: 'back' })).toBeOnTheScreen();
  });

  it('says so when the dictionary lacks the word', async () => {
    await openReader(article);

    await tapWord('Nobody');

    expect(await screen.findByText(/isn’t in our dictionary/)).toBeOnTheScreen();
  });

  it('defines a harder word offline from the glossary', async () => {
    await openReaderOffline();

    await tapWord('corroborated');

    expect(await screen.findByText('To support with evidence.')).toBeOnTheScreen();
  });

  it('opens from the sentence sheet, for screen readers', async () => {
    await openReaderOffline();
    await userEvent.longPress(screen.getByText('plan'));

    await pressButton('corroborated');

    expect(await screen.findByRole('heading', { name: 'corroborate' })).toBeOnTheScreen();
  });
});

describe('Add', () => {
  it('saves the base form with the article as its source', async () => {
    const device = await openReader(article);
    await tapWord('figures');
    await screen.findByText('A number.');

    await pressButton('Add');

    await expectSyncedWords(device, [
      { term: 'figure', definition: 'A number.', sourceType: 'reading', sourceId: article.id },
    ]);
  });

  it('saves the chosen sense, with the sentence as its example if it has none', async () => {
    const device = await openReader(article);
    await tapWord('figures');
    await pressButton('1 other meaning');
    await userEvent.press(screen.getByRole('radio', { name: 'A diagram.' }));

    await pressButton('Add');

    await expectSyncedWords(device, [{ definition: 'A diagram.', example: HARD_SENTENCE }]);
  });

  it('says "Already in wordbook" for a saved word', async () => {
    const device = await createReadingDevice([article]);
    await seedWord(device, { term: 'Figure' });
    await renderReader(device, article);
    await tapWord('figures');

    await pressButton('Add');

    expect(await screen.findByText('Already in wordbook')).toBeOnTheScreen();
  });

  it('saves any word offline, and defines it after reconnecting', async () => {
    const device = await openReaderOffline();
    device.backend.setHandler('POST', '/ai/define', () => ({
      term: 'plan',
      pronunciation: null,
      senses: [{ partOfSpeech: 'noun', definition: 'An intention.', example: '' }],
    }));
    await tapWord('plan');
    await pressButton('Add');
    await screen.findByText('Added to your wordbook');

    await act(async () => device.services.setOnline(true));

    await expectSyncedWords(device, [{ term: 'plan', definition: 'An intention.' }]);
  });

  it('keeps the sheet open and says so if the phone cannot save', async () => {
    const { services } = await openReaderOffline();
    await tapWord('plan');
    services.storage.isFull = true;

    await pressButton('Add');

    expect(await screen.findByText(/wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
  });
});

describe('a saved word', () => {
  it('is tinted by its status', async () => {
    const device = await createReadingDevice([article]);
    await seedWord(device, { term: 'corroborate' }, { status: 'halfKnown' });

    await renderReader(device, article);

    expect(screen.getByText('corroborated')).toHaveStyle({
      backgroundColor: LIGHT_TINTS.gold.background,
    });
  });
});
