import { act, screen } from '@testing-library/react-native';

import { createAnnotatedArticle, createReadingDevice, openReader } from '@test/readingFixtures';
import { renderApp, type TestDevice } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

const pastedText = createAnnotatedArticle({ source: 'pasted', url: null });

async function fillForm(body: string): Promise<TestDevice> {
  const device = await createReadingDevice([pastedText]);
  device.backend.setHandler('POST', '/pasted-texts', () => pastedText);
  await renderApp(device, { name: 'PasteText' });
  await fillField('Text', body);
  return device;
}

describe('pasting a text', () => {
  it('opens it in the Reader', async () => {
    await fillForm(pastedText.body);

    await pressButton('Start reading');

    expect(await screen.findByText('Only you can see this text.')).toBeOnTheScreen();
  });

  it.each([
    ['no words', ' … ', 'Paste the text that you want to read.'],
    ['10,001 words', 'word '.repeat(10_001), 'That’s 1 word too many. Try it in two parts.'],
  ])('refuses %s without a request', async (_name, body, expectedMessage) => {
    const { backend } = await fillForm(body);

    await pressButton('Start reading');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(backend.findRequests('POST', '/pasted-texts')).toEqual([]);
  });

  it('keeps the text and says "Needs connection" offline', async () => {
    const { services } = await fillForm(pastedText.body);
    await act(async () => services.setOnline(false));

    await pressButton('Start reading');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Text')).toHaveDisplayValue(pastedText.body);
  });

  it('adds what was copied to the end of the text', async () => {
    const { services } = await fillForm('Page one.');
    jest.mocked(services.sharing.readCopiedText).mockResolvedValue('Page two.');

    await pressButton('Paste what you copied');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Page one. Page two.');
  });

  it('says so when nothing was copied', async () => {
    await fillForm('Page one.');

    await pressButton('Paste what you copied');

    expect(await screen.findByText(/^Nothing to paste/)).toBeOnTheScreen();
  });

  it('asks before discarding the text', async () => {
    await fillForm(pastedText.body);

    await pressButton('Close');

    expect(await screen.findByText('Discard this text?')).toBeOnTheScreen();
  });
});

describe('deleting a pasted text', () => {
  it('removes it from the server and from the phone', async () => {
    const { backend, services } = await openReader(pastedText);
    backend.setHandler('DELETE', '/pasted-texts/{id}', () => undefined);
    await pressButton('Delete text');

    await pressButton('Delete');

    await screen.findByText('Text deleted');
    expect(backend.findRequests('DELETE', '/pasted-texts/{id}')).toHaveLength(1);
    expect([...services.storage.entries].join()).not.toContain(pastedText.id);
  });
});
