import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  createAnnotatedArticle,
  createArticle,
  createReadingDevice,
  openReader,
  renderReader,
  tapWord,
} from '@test/readingFixtures';
import { renderApp } from '@test/renderApp';
import { pressAndroidBackButton, pressButton } from '@test/userActions';

const itOnAndroid = Platform.OS === 'android' ? it : it.skip;

describe('the credit', () => {
  it('names the author, publisher and licence, and links to the original', async () => {
    await openReader(createAnnotatedArticle());

    expect(
      screen.getByText('By Ana Ruiz · Town Post · 4 May 2026 Licence: CC-BY-4.0'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Read the original' })).toBeOnTheScreen();
  });

  it('says that an explainer is not reporting', async () => {
    await openReader(createAnnotatedArticle({ isExplainer: true }));

    expect(screen.getByText(/written for Offcuff, not a news report/)).toBeOnTheScreen();
  });
});

describe('the Reader', () => {
  it('mounts only the paragraphs near the screen of a 10,000-word text', async () => {
    const paragraphTexts = Array.from({ length: 200 }, () => [`Start${' word'.repeat(49)}.`]);

    await openReader(createArticle(paragraphTexts));

    expect(screen.getAllByLabelText(/^Start/).length).toBeLessThan(25);
  });

  it('keeps the text size after a restart', async () => {
    const article = createArticle([['We met.', 'It rained.']]);
    const device = await openReader(article);
    await pressButton('Text size');
    await userEvent.press(screen.getByRole('radio', { name: 'Large' }));
    screen.unmount();

    await renderReader(device, article);

    expect(screen.getByText('We met. It rained.')).toHaveStyle({ fontSize: 20 });
  });

  it('reports reading practice on Finish', async () => {
    const { backend } = await openReader(createAnnotatedArticle());

    await pressButton('Finish');

    await waitFor(() =>
      expect(backend.sync.listData('practice')).toMatchObject([{ type: 'reading' }]),
    );
  });

  it('reports the finished article, so that the Coach does not suggest it', async () => {
    const { backend } = await openReader(createAnnotatedArticle());

    await pressButton('Finish');

    await waitFor(() => expect(backend.sync.listData('finishedArticle')).toHaveLength(1));
  });

  it('leaves by the Back button while a sheet is open', async () => {
    await openReader(createAnnotatedArticle());
    await tapWord('figures');
    await screen.findByText('A number.');

    await pressButton('Back');

    await waitFor(() => expect(screen.queryByText('The launch')).toBeNull());
  });

  itOnAndroid('closes only the open panel with the system back button', async () => {
    await openReader(createAnnotatedArticle());
    await tapWord('figures');
    await screen.findByText('A number.');

    await pressAndroidBackButton();

    expect(screen.queryByText('A number.')).not.toBeOnTheScreen();
    expect(screen.getByText('The launch')).toBeOnTheScreen();
  });

  it('says "Needs connection" offline for an article with no copy', async () => {
    const article = createAnnotatedArticle();
    const device = await openReader(createAnnotatedArticle());
    screen.unmount();
    device.services.setOnline(false);

    await renderApp(device, { name: 'Reader', params: { articleId: article.id } });

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  it('says so when the article has been removed', async () => {
    const device = await createReadingDevice([]);

    await renderApp(device, { name: 'Reader', params: { articleId: createAnnotatedArticle().id } });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
