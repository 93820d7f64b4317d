import { rankPrompts } from './rankPrompts';

const PROMPTS = [
  { text: 'study C1', goals: ['study'], level: 'C1' },
  { text: 'work B2', goals: ['work'], level: 'B2' },
  { text: 'work C1', goals: ['work'], level: 'C1' },
];

function listRankedTexts(usedTexts) {
  const prompts = rankPrompts(PROMPTS, { level: 'C1', goals: ['work'] }, new Set(usedTexts));
  return prompts.map(({ text }) => text);
}

describe('rankPrompts', () => {
  it('prefers the goal to the exact level', () => {
    expect(listRankedTexts([])).toEqual(['work C1', 'work B2', 'study C1']);
  });

  it('puts a prompt that a draft has used last', () => {
    expect(listRankedTexts(['work C1']).at(-1)).toBe('work C1');
  });
});
