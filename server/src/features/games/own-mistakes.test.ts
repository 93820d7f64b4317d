import { describe, expect, it } from 'vitest';

import { requestCheck } from '../../../test/feedback-requests';
import { answerItem, startRound } from '../../../test/game-requests';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { runUserTransaction } from '../accounts/user-transaction';
import { listCorrectedMistakes } from '../mistakes/corrected-mistakes';
import { setMistakesIgnored } from '../mistakes/service';

const OWN_SENTENCE = 'We has to discuss about the launch this week.';
const BODY = `Hi Sam,\n\n${OWN_SENTENCE} Could you send me the new plan by Friday?\n\nBest regards,\nAna`;

const server = await setUpTestServer();

async function createLearnerWithMistakes() {
  const learner = await server.createLearner();
  await requestCheck(learner, { body: BODY }).expect(200);
  const mistakes = await listCorrectedMistakes(server.context.database, {
    userId: learner.id,
    count: 10,
    maxSentenceLength: 200,
  });
  const patternId = mistakes.find(({ suggestion }) => suggestion !== 'have')?.patternId;
  return { learner, mistakes, patternId };
}

async function answerOwnSentence(answer: string) {
  const { learner, patternId } = await createLearnerWithMistakes();
  const round = await startRound(learner, { game: 'fixSentence', patternId });
  const itemIndex = round.items.findIndex(({ prompt }) => prompt === OWN_SENTENCE);
  return (await answerItem(learner, round, itemIndex, answer).expect(200)).body;
}

describe('the learner’s own sentence', () => {
  it('is in the next round once, with its origin', async () => {
    const { learner } = await createLearnerWithMistakes();

    const { items } = await startRound(learner, { game: 'fixSentence' });

    expect(items.filter(({ source }) => source === 'mistake')).toMatchObject([
      { prompt: OWN_SENTENCE, origin: 'From your writing' },
    ]);
  });

  it('is counted in the menu', async () => {
    const { learner } = await createLearnerWithMistakes();

    expect((await learner.api.get('/games')).body.mistakeItemCount).toBe(1);
  });

  it('returns in a round on its pattern, even if it was just played', async () => {
    const { learner, patternId } = await createLearnerWithMistakes();
    await startRound(learner, { game: 'fixSentence' });

    const { items } = await startRound(learner, { game: 'fixSentence', patternId });

    expect(items.map(({ prompt }) => prompt)).toContain(OWN_SENTENCE);
  });

  it('has an example answer with all of its mistakes corrected', async () => {
    const { expectedAnswer } = await answerOwnSentence('');

    expect(expectedAnswer).toBe('We have to discuss the launch this week.');
  });

  it('can be fixed in other words than the suggestion', async () => {
    const { isCorrect } = await answerOwnSentence('We need to talk about the launch this week.');

    expect(isCorrect).toBe(true);
  });

  it('is left out once its mistakes are ignored', async () => {
    const { learner, mistakes } = await createLearnerWithMistakes();
    for (const { sourceId, occurrenceKey } of mistakes) {
      await runUserTransaction(server.context, learner.id, (transaction) =>
        setMistakesIgnored(transaction, { sourceId, occurrenceKeys: [occurrenceKey] }, true),
      );
    }

    const { items } = await startRound(learner, { game: 'fixSentence' });

    expect(items.map(({ source }) => source)).not.toContain('mistake');
  });

  it('never reaches another learner', async () => {
    const { patternId } = await createLearnerWithMistakes();

    const { items } = await startRound(await server.createLearner(), {
      game: 'fixSentence',
      patternId,
    });

    expect(items.map(({ source }) => source)).not.toContain('mistake');
  });
});

describe('a round on a pattern', () => {
  it('is filled with items of that pattern', async () => {
    const { items: bankItems, ruleItems } = server.context.content.itemBank;
    const request = { game: 'fixSentence', patternId: 'falseFriend' } as const;

    const { items } = await startRound(await server.createLearner(), request);

    const patternPrompts = [...bankItems, ...ruleItems]
      .filter(({ patternId }) => patternId === request.patternId)
      .map(({ prompt }) => prompt);
    expect(patternPrompts).toEqual(expect.arrayContaining(items.map(({ prompt }) => prompt)));
  });

  it('is refused for an unknown pattern', async () => {
    const learner = await server.createLearner();

    const response = await learner.api
      .post('/ai/games')
      .send({ game: 'fixSentence', patternId: 'x' });

    expect(response.status).toBe(404);
  });
});
