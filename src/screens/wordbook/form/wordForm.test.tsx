import { act, screen, userEvent } from '@testing-library/react-native';

import { createSignedInDevice, renderApp } from '@test/renderApp';
import { seedWord } from '@test/seedRecords';
import { fillField, pressButton } from '@test/userActions';

const BANK_SENSES = [
  { definition: 'A business that keeps money.', example: 'I rang the bank.', partOfSpeech: 'noun' },
  { definition: 'The side of a river.', example: 'We sat on the bank.', partOfSpeech: 'noun' },
];

/** Opens the Wordbook with `terms` saved as known words from reading. */
async function openWordbook(...terms) {
  const device = await createSignedInDevice();
  device.backend.setHandler('POST', '/ai/define', ({ body: { term } }) => ({
    term,
    pronunciation: null,
    senses: term === 'bank' ? BANK_SENSES : [],
  }));
  for (const term of terms) {
    await seedWord(device, { term, sourceType: 'reading' }, { status: 'known' });
  }
  await renderApp(device, { name: 'Tabs', params: { screen: 'Wordbook' } });
  return device;
}

async function typeNewTerm(term) {
  await pressButton('Add a word');
  await fillField('Word or phrase', term);
}

async function renameWord(term, newTerm) {
  await pressButton(new RegExp(`^${term}`));
  await pressButton('Edit');
  await fillField('Word or phrase', newTerm);
  await pressButton('Save');
}

describe('adding', () => {
  it('lists a new word as struggling and due today', async () => {
    await openWordbook();
    await typeNewTerm('ballpark');

    await pressButton('Add');

    expect(await screen.findByText('1 struggling')).toBeOnTheScreen();
    expect(screen.getByText('1 due today')).toBeOnTheScreen();
  });

  it('works offline', async () => {
    const device = await openWordbook();
    await act(async () => device.services.setOnline(false));
    await typeNewTerm('ballpark');

    await pressButton('Add');

    expect(await screen.findByText('1 due today')).toBeOnTheScreen();
  });

  it.each([
    ['only punctuation', '?!', 'Type a word or a phrase.'],
    ['too long', 'a'.repeat(121), 'Keep it to 120 characters or fewer.'],
  ])('explains a term that is %s', async (_, term, expectedMessage) => {
    await openWordbook();
    await typeNewTerm(term);

    await pressButton('Add');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the typed text when the device cannot save it', async () => {
    const device = await openWordbook();
    await typeNewTerm('ballpark');
    device.services.storage.isFull = true;

    await pressButton('Add');

    expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Word or phrase')).toHaveDisplayValue('ballpark');
  });

  it('asks before it discards typed text', async () => {
    await openWordbook();
    await typeNewTerm('ballpark');

    await pressButton('Close');

    expect(await screen.findByText('Discard this word?')).toBeOnTheScreen();
  });
});

describe('the dictionary lookup', () => {
  it('fills in the first sense', async () => {
    await openWordbook();

    await typeNewTerm('bank');

    expect(await screen.findByDisplayValue(BANK_SENSES[0].definition)).toBeOnTheScreen();
  });

  it('fills in the sense that the learner chooses', async () => {
    await openWordbook();
    await typeNewTerm('bank');

    await userEvent.press(await screen.findByRole('radio', { name: /side of a river/ }));

    expect(screen.getByLabelText('Definition')).toHaveDisplayValue(BANK_SENSES[1].definition);
    expect(screen.getByLabelText('Example (optional)')).toHaveDisplayValue(BANK_SENSES[1].example);
  });

  it('keeps a definition that the learner typed', async () => {
    await openWordbook();
    await pressButton('Add a word');
    await fillField('Definition', 'Where my money is.');

    await fillField('Word or phrase', 'bank');

    await screen.findByText('Found in our dictionary.');
    expect(screen.getByLabelText('Definition')).toHaveDisplayValue('Where my money is.');
  });

  it('clears the suggested definition when the term changes', async () => {
    await openWordbook();
    await typeNewTerm('bank');
    await screen.findByDisplayValue(BANK_SENSES[0].definition);

    await fillField('Word or phrase', 'bank on');

    expect(screen.getByLabelText('Definition')).toHaveDisplayValue('');
  });
});

describe('a duplicate', () => {
  it('is recognized across case and apostrophe variants', async () => {
    await openWordbook('I’m in');
    await typeNewTerm("i'm in");

    await pressButton('Add');

    expect(await screen.findByText('Already in wordbook')).toBeOnTheScreen();
  });

  it('updates the source and keeps the progress', async () => {
    await openWordbook('ballpark');
    await typeNewTerm('Ballpark');
    await pressButton('Add');

    await pressButton('Open');

    expect(await screen.findByText('Added by you')).toBeOnTheScreen();
    expect(screen.getByText('Known')).toBeOnTheScreen();
  });

  it('is not a term that differs by an accent', async () => {
    await openWordbook('resume');
    await typeNewTerm('résumé');

    await pressButton('Add');

    expect(await screen.findByText('2 words')).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  it('returns to the entry under its new term', async () => {
    await openWordbook('ballpark');

    await renameWord('ballpark', 'ballpark figure');

    expect(await screen.findByRole('heading', { name: 'ballpark figure' })).toBeOnTheScreen();
  });

  it('says "Already in wordbook" for a saved term', async () => {
    await openWordbook('ballpark', 'rein in');

    await renameWord('ballpark', 'Rein In');

    expect(await screen.findByText('Already in wordbook')).toBeOnTheScreen();
  });
});
