import type { Game } from '@offcuff/domain';
import { act, screen } from '@testing-library/react-native';

import type { AnswerResult, GameItem, GameMenu } from '@/api/games';
import { FONTS } from '@/theme/tokens';
import { createErrorResponse } from '@test/fakeBackend';
import { createSignedInDevice, renderApp } from '@test/renderApp';
import { fillField, openKeyboard, pressButton } from '@test/userActions';

const ANSWERS_PATH = '/games/{roundId}/answers';
const FAULTY_SENTENCE = 'I did a mistake.';
const NATURAL_SENTENCE = 'I made a mistake.';
const PACK = {
  id: 'job-interviews',
  title: 'Job interviews',
  description: 'Polish your answers.',
  game: 'fixSentence',
  coinCost: 30,
  itemCount: 30,
  isUnlocked: false,
} as const;

function createItem(game: Game, id: string): GameItem {
  const wording =
    game === 'pickNatural'
      ? { prompt: 'I ____ a mistake.', options: ['did', 'made', 'took'] }
      : { prompt: FAULTY_SENTENCE };
  return {
    ...wording,
    id,
    situation: `Situation ${id}`,
    targetTone: game === 'toneShift' ? 'formal' : null,
    source: 'mistake',
    origin: 'From your writing',
  };
}

function gradeAnswer(game: Game, answer: string): AnswerResult {
  const expectedAnswer = game === 'pickNatural' ? 'made' : NATURAL_SENTENCE;
  const isCorrect = answer === expectedAnswer;
  return {
    isCorrect,
    reason: isCorrect ? null : 'That says something else.',
    expectedAnswer,
    explanation: 'You make a mistake.',
    phrase: { term: 'make a mistake', definition: 'to be wrong', example: NATURAL_SENTENCE },
    coinsEarned: isCorrect ? 2 : 0,
  };
}

async function createGameDevice(game: Game = 'fixSentence', menu: Partial<GameMenu> = {}) {
  const device = await createSignedInDevice();
  const { backend } = device;
  backend.setHandler('GET', '/games', () => ({ packs: [PACK], mistakeItemCount: 0, ...menu }));
  backend.setHandler('POST', '/ai/games', () => ({
    roundId: 'round',
    items: [createItem(game, 'one'), createItem(game, 'two')],
  }));
  backend.setHandler('POST', ANSWERS_PATH, ({ body }) =>
    gradeAnswer(game, (body as { answer: string }).answer),
  );
  return device;
}

async function openRound(game: Game) {
  const device = await createGameDevice(game);
  await renderApp(device, { name: 'GameRound', params: { game } });
  await screen.findByText('Situation one');
  return device;
}

async function checkRewrite(text: string) {
  await fillField('Your version', text);
  await pressButton('Check');
}

describe('the menu', () => {
  it('counts the sentences from the learner’s own mistakes', async () => {
    await renderApp(await createGameDevice('fixSentence', { mistakeItemCount: 3 }), {
      name: 'Games',
    });

    expect(await screen.findByText(/3 sentences from your writing/)).toBeOnTheScreen();
  });

  it('offers to unlock a locked pack', async () => {
    await renderApp(await createGameDevice(), { name: 'Games' });

    await pressButton(/Job interviews/);

    expect(await screen.findByRole('button', { name: 'Unlock for 30 coins' })).toBeOnTheScreen();
  });

  it('starts a round of an unlocked pack', async () => {
    const device = await createGameDevice('fixSentence', {
      packs: [{ ...PACK, isUnlocked: true }],
    });
    await renderApp(device, { name: 'Games' });

    await pressButton(/Job interviews/);
    await screen.findByText('Situation one');

    expect(device.backend.findRequests('POST', '/ai/games')).toMatchObject([
      { body: { game: 'fixSentence', packId: PACK.id } },
    ]);
  });

  it('says that games need a connection', async () => {
    const device = await createGameDevice();
    await renderApp(device, { name: 'Games' });
    await screen.findByText(PACK.title);

    await act(async () => device.services.setOnline(false));

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });
});

describe('a round of a locked pack', () => {
  it('says that the pack is locked', async () => {
    const device = await createGameDevice();
    device.backend.setHandler('POST', '/ai/games', () => createErrorResponse(403, 'packLocked'));

    await renderApp(device, { name: 'GameRound', params: { game: PACK.game, packId: PACK.id } });

    expect(await screen.findByText('This pack is locked')).toBeOnTheScreen();
  });
});

describe('Pick the natural phrase', () => {
  it('rewards the natural option', async () => {
    const device = await openRound('pickNatural');

    await pressButton('made');

    expect(await screen.findByText('That’s the one')).toBeOnTheScreen();
    expect(device.services.haptics.playEffect).toHaveBeenCalledWith('success');
  });

  it('fills the gap with the natural option after a wrong choice', async () => {
    await openRound('pickNatural');

    await pressButton('did');

    expect(await screen.findByText(NATURAL_SENTENCE)).toBeOnTheScreen();
  });

  it('sends a choice that was made offline when the connection returns', async () => {
    const { services } = await openRound('pickNatural');
    await act(async () => services.setOnline(false));
    await pressButton('made');
    await screen.findByText('Waiting');

    await act(async () => services.setOnline(true));

    expect(await screen.findByText('That’s the one')).toBeOnTheScreen();
  });

  it('saves the phrase to the wordbook', async () => {
    await openRound('pickNatural');
    await pressButton('made');

    await pressButton('Save phrase: make a mistake');

    expect(await screen.findByText('Added to your wordbook')).toBeOnTheScreen();
  });

  it('ends with the score and the coins', async () => {
    await openRound('pickNatural');

    for (const buttonName of ['made', 'Next', 'took', 'Finish']) {
      await pressButton(buttonName);
    }

    expect(await screen.findByText('1 of 2 right')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 coins earned')).toBeOnTheScreen();
  });
});

describe('a rewrite', () => {
  it('cannot be checked until the sentence is changed', async () => {
    await openRound('fixSentence');

    expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  });

  it('says where its sentence came from', async () => {
    await openRound('fixSentence');

    expect(screen.getByText('From your writing')).toBeOnTheScreen();
  });

  it('names the target tone', async () => {
    await openRound('toneShift');

    expect(screen.getByText('Make it formal, and keep the meaning.')).toBeOnTheScreen();
  });

  it('gets a reason and an example answer when it is wrong', async () => {
    await openRound('fixSentence');

    await checkRewrite('I like cake.');

    expect(await screen.findByText('That says something else.')).toBeOnTheScreen();
    expect(screen.getByText(NATURAL_SENTENCE)).toBeOnTheScreen();
  });

  it('shows in bold what the example answer changes', async () => {
    await openRound('fixSentence');

    await pressButton('Show answer');

    expect(await screen.findByText('made')).toHaveStyle({ fontFamily: FONTS.serifBold });
  });

  it('can be retried after the grader fails', async () => {
    const { backend } = await openRound('fixSentence');
    backend.setHandler('POST', ANSWERS_PATH, () => createErrorResponse(502, 'providerFailed'));
    await checkRewrite(NATURAL_SENTENCE);
    await screen.findByText('Not graded');
    backend.setHandler('POST', ANSWERS_PATH, () => gradeAnswer('fixSentence', NATURAL_SENTENCE));

    await pressButton('Retry');

    expect(await screen.findByText('That works')).toBeOnTheScreen();
  });

  it('is kept when the connection drops', async () => {
    const device = await openRound('fixSentence');
    await act(async () => device.services.setOnline(false));

    await checkRewrite(NATURAL_SENTENCE);

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your version')).toHaveDisplayValue(NATURAL_SENTENCE);
  });

  it('can be retried once the app is back online', async () => {
    const { services } = await openRound('fixSentence');
    await act(async () => services.setOnline(false));
    await checkRewrite(NATURAL_SENTENCE);
    await screen.findByText('Needs connection');

    await act(async () => services.setOnline(true));

    expect(await screen.findByText('Back online')).toBeOnTheScreen();
  });

  it('offers only a new round after the old one has expired', async () => {
    const { backend } = await openRound('fixSentence');
    backend.setHandler('POST', ANSWERS_PATH, () => createErrorResponse(409, 'roundExpired'));

    await checkRewrite(NATURAL_SENTENCE);

    expect(await screen.findByRole('button', { name: 'New round' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Check' })).toBeNull();
  });

  it('keeps the sentence and drops the heading while the keyboard is open', async () => {
    await openRound('toneShift');

    await openKeyboard();

    expect(screen.getByText(FAULTY_SENTENCE)).toBeOnTheScreen();
    expect(screen.queryByText('Situation one')).not.toBeOnTheScreen();
  });

  it('is not discarded without a question', async () => {
    await openRound('toneShift');
    await fillField('Your version', 'I regret');

    await pressButton('Close');

    expect(await screen.findByText('Leave this round?')).toBeOnTheScreen();
  });
});
