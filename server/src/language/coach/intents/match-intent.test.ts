import { describe, expect, it } from 'vitest';

import { TODAY } from '../../../../test/learner-summaries';
import { loadPatterns } from '../../checker/patterns';
import { suggestGame } from '../activities';
import { type Condition, loadIntentContent } from './intent-content';
import { type ChatState, matchIntent } from './match-intent';

const content = loadIntentContent();

/** Returns a chat whose last reply meets the `conditions`, and no others. */
function createChat(conditions: Condition[] = []): ChatState {
  const context = {
    id: conditions.includes('outcomeQuestion') ? 'outcomeQuestion' : 'unknown',
    subjects: conditions.includes('lastSubject') ? ['push back'] : [],
    repeatCount: 0,
    eventName: conditions.includes('lastEvent') ? 'interview' : undefined,
  } as const;
  const suggestion = conditions.includes('lastCard') ? suggestGame('toneShift') : null;
  return { today: TODAY, previousReplies: [{ text: '', context, suggestion }] };
}

describe('the intent content', () => {
  const examples = content.rules.flatMap((rule) =>
    rule.examples.map((example) => ({ ...rule, example })),
  );

  it.each(examples)('reads $example as $id', ({ example, id, advice, requires }) => {
    expect(matchIntent(content, example, createChat(requires))).toMatchObject({ id, advice });
  });

  it('names only known patterns in its topics', () => {
    const patternIds = content.topics.flatMap((topic) => topic.patternIds);

    expect([...loadPatterns().keys()]).toEqual(expect.arrayContaining(patternIds));
  });
});

describe('matchIntent', () => {
  it.each([
    ['What does “touch base” mean?', ['touch base']],
    ["what does 'it's up to you' mean", ["it's up to you"]],
    ['whats the meening of the idiom cut corners please', ['cut corners']],
    ['Is this natural: I’m agree with you.', ['I’m agree with you.']],
    ['Is this correct? I have an interview in Monday', ['I have an interview in Monday']],
    ['She go to work every day. Is that right?', ['She go to work every day.']],
    ['difference between lend and borrow', ['lend', 'borrow']],
    ['Is this sentence natural?', []],
  ])('finds the subject of "%s"', (message, subjects) => {
    expect(matchIntent(content, message, createChat()).subjects).toEqual(subjects);
  });

  it('does not correct a real word into a cue word', () => {
    const message = 'I am waiting at the station for the last train home';

    expect(matchIntent(content, message, createChat()).id).toBe('possibleSentence');
  });

  it('finds no intent in a message without words', () => {
    expect(matchIntent(content, '🎉 ???', createChat()).id).toBe('unknown');
  });
});
