import { loadTestStores } from '@test/loadTestStores';
import { createSignedInDevice } from '@test/renderApp';
import { seedWord } from '@test/seedRecords';

const CONTENT = { term: 'push back', definition: 'To object.', example: '' };

/** Returns stores whose wordbook holds `push back`, new and due on 1 October 2026. */
async function loadStoresWithWord() {
  const device = await createSignedInDevice();
  device.services.setNow('2026-10-01T09:00:00Z');
  const id = await seedWord(device, CONTENT);
  const { words, records } = await loadTestStores(device);
  const listWords = () => words.selectEntries(records.store.getState());
  return { services: device.services, words, id, listWords };
}

describe('addWord', () => {
  it('starts an entry as struggling and due today', async () => {
    const { words, listWords } = await loadStoresWithWord();

    await words.addWord({ term: ' “leverage,” ', sourceType: 'reading' });

    expect(listWords()).toContainEqual(
      expect.objectContaining({ term: 'leverage', status: 'struggling', nextReview: '2026-10-01' }),
    );
  });

  it('updates only the source of a duplicate and keeps its progress', async () => {
    const { words, id, listWords } = await loadStoresWithWord();
    await words.answerReview(id, 'know');

    const result = await words.addWord({
      term: 'PUSH\u00A0Back',
      definition: 'Other.',
      sourceType: 'reading',
    });

    expect(result).toEqual({ outcome: 'duplicate', id });
    expect(listWords()).toMatchObject([{ ...CONTENT, sourceType: 'reading', status: 'halfKnown' }]);
  });

  it('adds a term once on a double tap', async () => {
    const { words } = await loadStoresWithWord();
    const addWord = () => words.addWord({ term: 'leverage', sourceType: 'manual' });

    const results = await Promise.all([addWord(), addWord()]);

    expect(results.map(({ outcome }) => outcome)).toEqual(['added', 'duplicate']);
  });

  it.each(['', ' ?! ', '\uD83D', 'a'.repeat(121)])('refuses the term %j', async (term) => {
    const { words } = await loadStoresWithWord();

    expect(await words.addWord({ term, sourceType: 'manual' })).toEqual({ outcome: 'invalid' });
  });

  it('shortens a long example without splitting an emoji', async () => {
    const { words, listWords } = await loadStoresWithWord();

    await words.addWord({ term: 'party', example: '🎉'.repeat(600), sourceType: 'reading' });

    expect(listWords().map(({ example }) => example)).toContain(`${'🎉'.repeat(499)}…`);
  });
});

describe('editWord', () => {
  it('keeps the schedule of a renamed entry', async () => {
    const { words, id, listWords } = await loadStoresWithWord();
    await words.answerReview(id, 'know');

    await words.editWord(id, { ...CONTENT, term: 'push back on' });

    expect(listWords()).toMatchObject([{ term: 'push back on', status: 'halfKnown' }]);
  });

  it('changes nothing when a rename collides with a saved term', async () => {
    const { words, id, listWords } = await loadStoresWithWord();
    await words.addWord({ term: 'leverage', sourceType: 'manual' });
    const entries = listWords();

    const result = await words.editWord(id, { ...CONTENT, term: 'Leverage' });

    expect(result.outcome).toBe('duplicate');
    expect(listWords()).toEqual(entries);
  });

  it('keeps the id when only the letter case changes', async () => {
    const { words, id } = await loadStoresWithWord();

    expect(await words.editWord(id, { ...CONTENT, term: 'Push Back' })).toEqual({
      outcome: 'saved',
      id,
    });
  });
});

describe('deleteWord', () => {
  it('restores the entry and its progress on undo', async () => {
    const { words, id, listWords } = await loadStoresWithWord();
    await words.answerReview(id, 'know');
    const undoDeletion = await words.deleteWord(id);

    await undoDeletion();

    expect(listWords()).toMatchObject([{ ...CONTENT, status: 'halfKnown' }]);
  });

  it('resets the progress of a term that is added again', async () => {
    const { words, id, listWords } = await loadStoresWithWord();
    await words.answerReview(id, 'know');
    await words.deleteWord(id);

    await words.addWord({ ...CONTENT, sourceType: 'manual' });

    expect(listWords()).toMatchObject([{ status: 'struggling' }]);
  });
});

describe('answerReview', () => {
  it('reaches known after Know on two due dates', async () => {
    const { services, words, id, listWords } = await loadStoresWithWord();
    await words.answerReview(id, 'know');
    services.setNow('2026-10-02T09:00:00Z');

    await words.answerReview(id, 'know');

    expect(listWords()).toMatchObject([{ status: 'known', nextReview: '2026-10-04' }]);
  });

  it('leaves the schedule alone when the entry is not due', async () => {
    const { words, id, listWords } = await loadStoresWithWord();
    await words.answerReview(id, 'know');

    await words.answerReview(id, 'know');

    expect(listWords()).toMatchObject([{ status: 'halfKnown', nextReview: '2026-10-02' }]);
  });

  it('restores the previous schedule on undo', async () => {
    const { words, id, listWords } = await loadStoresWithWord();
    await words.answerReview(id, 'forgot');
    const undoAnswer = await words.answerReview(id, 'know');

    await undoAnswer();

    expect(listWords()).toMatchObject([
      { status: 'struggling', ease: 1.8, nextReview: '2026-10-01' },
    ]);
  });

  it('writes one storage key', async () => {
    const { services, words, id } = await loadStoresWithWord();
    const multiSet = jest.spyOn(services.storage, 'multiSet');

    await words.answerReview(id, 'know');

    expect(multiSet.mock.calls.flatMap(([entries]) => entries)).toHaveLength(1);
  });
});
