import { describe, expect, it } from 'vitest';

import type { Issue, Tips } from './schemas';
import { calculateAverageWpm, rankIssues, type UserTurn } from './top-issues';

const FLUENT_TEXT = 'We develop tools for small shops, and I lead the team.';
const WORDING = {
  original: 'depends of',
  suggestion: 'depends on',
  sentence: 'It depends on the date.',
  message: 'Use “on” after “depend”.',
  phrase: null,
};
const STRESS = { word: 'develop', display: 'de·VEL·op', isFromAudio: true };

function createTurn(
  text: string,
  speakingSeconds: number | null = null,
  tips: Partial<Tips> = {},
): UserTurn {
  const noTips = {
    turnId: '',
    wpm: null,
    fillerCount: 0,
    pronNotes: [],
    stress: null,
    naturalWording: null,
    usedGoalTerms: [],
    isSample: false,
  };
  return { text, speakingSeconds, tips: { ...noTips, ...tips } };
}

function findTopIssues(turns: UserTurn[]): Issue[] {
  return rankIssues(turns).topIssues;
}

describe('calculateAverageWpm', () => {
  it('divides total words by total seconds, leaving out typed turns', () => {
    const turns = [
      createTurn('word '.repeat(200), 60),
      createTurn('word '.repeat(10), 30),
      createTurn(FLUENT_TEXT),
    ];

    expect(calculateAverageWpm(turns)).toBe(140);
  });
});

describe('rankIssues', () => {
  it('ranks a mistake that the learner also writes above one said as often', () => {
    const writtenWording = { ...WORDING, original: 'informations', suggestion: 'information' };
    const turns = [
      createTurn(FLUENT_TEXT, null, { turnId: 'first', naturalWording: WORDING }),
      createTurn(FLUENT_TEXT, null, { turnId: 'second', naturalWording: writtenWording }),
    ];

    const { topIssues } = rankIssues(turns, new Map([['second', 1]]));

    expect(topIssues[0]?.title).toBe('informations → information');
  });

  it('invents no issue for fluent turns', () => {
    expect(findTopIssues([createTurn(FLUENT_TEXT, 5), createTurn(FLUENT_TEXT, 5)])).toEqual([]);
  });

  it('counts a repeated wording as one issue whose phrase is the correction', () => {
    const turn = createTurn(FLUENT_TEXT, null, { naturalWording: WORDING });

    expect(findTopIssues([turn, turn])).toMatchObject([
      {
        title: 'depends of → depends on',
        detail: expect.stringContaining('twice'),
        phrase: { term: 'depends on', example: WORDING.sentence },
      },
    ]);
  });

  it('notices a filler that opens answers', () => {
    const turn = createTurn(`Um, ${FLUENT_TEXT}`);

    expect(findTopIssues([turn, turn])).toMatchObject([{ title: '“Um” opens your answers' }]);
  });

  it('reports a stress hint from the audio with the learner’s sentence', () => {
    expect(findTopIssues([createTurn(FLUENT_TEXT, 5, { stress: STRESS })])).toMatchObject([
      { kind: 'stress', phrase: { term: 'develop', example: FLUENT_TEXT } },
    ]);
  });

  it('does not report a general stress tip', () => {
    const stress = { ...STRESS, isFromAudio: false };

    expect(findTopIssues([createTurn(FLUENT_TEXT, 5, { stress })])).toEqual([]);
  });

  it.each([
    { seconds: 10, title: 'On the slow side, at 66 wpm' },
    { seconds: 3, title: 'On the fast side, at 220 wpm' },
  ])('reports a pace outside the band: $title', ({ seconds, title }) => {
    expect(findTopIssues([createTurn(FLUENT_TEXT, seconds)])).toMatchObject([{ title }]);
  });

  it('reports consistently brief answers', () => {
    const turns = ['Yes.', 'I think so.', 'Not really.'].map((text) => createTurn(text));

    expect(findTopIssues(turns)).toMatchObject([{ kind: 'shortAnswers' }]);
  });

  it('reads tips stored by 0.1.0, which have no otherWordings', () => {
    const turn = createTurn(FLUENT_TEXT, null, { naturalWording: WORDING });

    expect(rankIssues([turn]).otherCorrections).toEqual([]);
  });

  it('returns at most three top issues', () => {
    const turn = createTurn('Um, we develop it.', 10, { naturalWording: WORDING, stress: STRESS });

    expect(findTopIssues([turn, turn, turn])).toHaveLength(3);
  });
});
