import { randomUUID } from 'node:crypto';

import { GAMES, LEVELS } from '@offcuff/domain';
import { describe, expect, it } from 'vitest';

import { answerItem, getExpectedAnswer, playRound, startRound } from '../../../test/game-requests';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { listRecentRounds } from './history';

const DAY_MILLISECONDS = 24 * 60 * 60 * 1000;
const PACK_REQUEST = { game: 'fixSentence', packId: 'job-interviews' } as const;

const server = await setUpTestServer({ shouldLoadContent: true });

describe('a round', () => {
  it.each(GAMES)('of %s has five items and reveals no answer', async (game) => {
    const { items } = await startRound(await server.createLearner(), { game });

    expect(items).toHaveLength(5);
    expect(JSON.stringify(items)).not.toMatch(/acceptedAnswers|exampleSentence|explanation/);
  });

  it.each(GAMES.flatMap((game) => LEVELS.map((level) => [game, level] as const)))(
    'of %s at %s repeats no item in ten rounds',
    async (game, level) => {
      const learner = await server.createLearner({ level });
      const prompts = new Set<string>();

      for (let roundIndex = 0; roundIndex < 10; roundIndex += 1) {
        const { items } = await startRound(learner, { game });
        items.forEach(({ prompt }) => prompts.add(prompt));
      }

      expect(prompts.size).toBe(50);
    },
  );

  it('gives a B1 learner only B1 items', async () => {
    const { items } = await startRound(await server.createLearner({ level: 'B1' }), {
      game: 'toneShift',
    });

    const bankItems = server.context.content.itemBank.items;
    const levels = items.map(
      (item) => bankItems.find(({ prompt }) => prompt === item.prompt)?.level,
    );
    expect(new Set(levels)).toEqual(new Set(['B1']));
  });

  it('mixes written items with library sentences and phrase examples', async () => {
    const learner = await server.createLearner({ level: 'B1' });

    const { items } = await startRound(learner, { game: 'pickNatural' });

    expect(new Set(items.map(({ source }) => source))).toEqual(
      new Set(['written', 'library', 'phrase']),
    );
  });

  it('shuffles the natural option into every position', async () => {
    const learner = await server.createLearner();
    const positions = new Set<number | undefined>();

    for (let roundIndex = 0; roundIndex < 10; roundIndex += 1) {
      const round = await startRound(learner, { game: 'pickNatural' });
      for (const [index, { options }] of round.items.entries()) {
        positions.add(options?.indexOf(await getExpectedAnswer(server, round, index)));
      }
    }

    expect(positions).toEqual(new Set([0, 1, 2]));
  });

  it('counts as practice once it is finished', async () => {
    const learner = await server.createLearner();

    await playRound(server, learner, { game: 'pickNatural' });

    expect((await learner.api.get('/me')).body.profile).toMatchObject({ streakDays: 1, coins: 60 });
  });

  it('is listed in the history only when it is finished', async () => {
    const learner = await server.createLearner();
    await playRound(server, learner, { game: 'toneShift' });
    await startRound(learner, { game: 'fixSentence' });

    const rounds = await listRecentRounds(server.context.database, learner.id, 5);

    expect(rounds).toMatchObject([{ game: 'toneShift', correct: 5, coinsEarned: 10 }]);
  });
});

describe('an answer', () => {
  async function startFixRound() {
    const learner = await server.createLearner();
    const round = await startRound(learner, { game: 'fixSentence' });
    return { learner, round, expectedAnswer: await getExpectedAnswer(server, round, 0) };
  }

  it('earns 2 coins when it is correct, with a phrase to save', async () => {
    const { learner, round, expectedAnswer } = await startFixRound();

    const { body } = await answerItem(learner, round, 0, expectedAnswer.toUpperCase());

    expect(body).toMatchObject({ isCorrect: true, expectedAnswer, coinsEarned: 2 });
    expect(body.phrase.example).toBe(expectedAnswer);
  });

  it('is wrong when it is empty', async () => {
    const { learner, round } = await startFixRound();

    const { body } = await answerItem(learner, round, 0, '  ');

    expect(body).toMatchObject({ isCorrect: false, coinsEarned: 0 });
  });

  it('is wrong when it is about something else', async () => {
    const { learner, round } = await startFixRound();

    const { body } = await answerItem(learner, round, 0, 'Penguins cannot fly over volcanoes.');

    expect(body).toMatchObject({ isCorrect: false, reason: expect.any(String) });
  });

  it('cannot be replaced after the expected answer was shown', async () => {
    const { learner, round, expectedAnswer } = await startFixRound();
    await answerItem(learner, round, 0, '');

    const { body } = await answerItem(learner, round, 0, expectedAnswer);

    expect(body).toMatchObject({ isCorrect: false, coinsEarned: 0 });
  });

  it('pays once when it is sent several times at once', async () => {
    const { learner, round, expectedAnswer } = await startFixRound();

    await Promise.all([1, 2, 3].map(() => answerItem(learner, round, 0, expectedAnswer)));

    expect(await learner.getCoinBalance()).toBe(52);
  });

  it('is refused for another learner’s round', async () => {
    const { round, expectedAnswer } = await startFixRound();
    const stranger = await server.createLearner();

    await answerItem(stranger, round, 0, expectedAnswer).expect(404);

    expect(await stranger.getCoinBalance()).toBe(50);
  });

  it('is refused for an item of no round', async () => {
    const { learner, round } = await startFixRound();

    const response = await learner.api
      .post(`/games/${round.roundId}/answers`)
      .send({ itemId: randomUUID(), answer: 'Hello' });

    expect(response.status).toBe(404);
  });

  it('is refused above 500 characters', async () => {
    const { learner, round } = await startFixRound();

    const response = await answerItem(learner, round, 0, 'a'.repeat(501));

    expect(response.status).toBe(400);
  });

  it('pays nothing after a day', async () => {
    const { learner, round, expectedAnswer } = await startFixRound();
    server.clock.advanceBy(DAY_MILLISECONDS + 1);
    await learner.logIn();

    await answerItem(learner, round, 0, expectedAnswer).expect(409);

    expect(await learner.getCoinBalance()).toBe(50);
  });
});

describe('a pack', () => {
  async function createPackOwner() {
    const learner = await server.createLearner();
    await learner.api.post('/unlocks').send({ itemType: 'gamePack', itemId: PACK_REQUEST.packId });
    return learner;
  }

  it('is refused while it is locked', async () => {
    const learner = await server.createLearner();

    const { status, body } = await learner.api.post('/ai/games').send(PACK_REQUEST);

    expect([status, body.code]).toEqual([403, 'packLocked']);
  });

  it('is refused for another game', async () => {
    const learner = await createPackOwner();

    const { body } = await learner.api
      .post('/ai/games')
      .send({ ...PACK_REQUEST, game: 'toneShift' });

    expect(body.code).toBe('packGameMismatch');
  });

  it('repeats its oldest items only after all 30 were played', async () => {
    const learner = await createPackOwner();
    const rounds: Set<string>[] = [];

    for (let roundIndex = 0; roundIndex < 7; roundIndex += 1) {
      const { items } = await startRound(learner, PACK_REQUEST);
      rounds.push(new Set(items.map(({ prompt }) => prompt)));
    }

    expect(new Set(rounds.flatMap((prompts) => [...prompts])).size).toBe(30);
    expect(rounds[6]).toEqual(rounds[0]);
  });

  it('shows as unlocked in the menu', async () => {
    const learner = await createPackOwner();

    const { body } = await learner.api.get('/games');

    expect(body.packs).toMatchObject([
      { id: PACK_REQUEST.packId, itemCount: 30, isUnlocked: true },
      { isUnlocked: false },
      { isUnlocked: false },
    ]);
  });
});
