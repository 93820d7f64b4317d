import { describe, expect, it } from 'vitest';

import { loadPatterns } from '../checker/patterns';
import { detectIntent } from './detect-intent';
import { loadIntentContent } from './intent-content';

const content = loadIntentContent();

describe('the intent content', () => {
  const examples = content.intents.flatMap(({ id, examples }) =>
    examples.map((example) => [example, id] as const),
  );

  it.each(examples)('reads "%s" as %s', (example, id) => {
    expect(detectIntent(content, example).id).toBe(id);
  });

  it('names only known patterns in its topics', () => {
    const patternIds = content.topics.flatMap((topic) => topic.patternIds);

    expect([...loadPatterns().keys()]).toEqual(expect.arrayContaining(patternIds));
  });
});

describe('detectIntent', () => {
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
    expect(detectIntent(content, message).subjects).toEqual(subjects);
  });

  it('takes the next message as the sentence that a question left out', () => {
    const intent = detectIntent(content, 'I did a mistake in the meeting', 'Is this natural?');

    expect(intent).toMatchObject({
      id: 'checkSentence',
      subjects: ['I did a mistake in the meeting'],
    });
  });

  it('lets a new question replace one that had no sentence', () => {
    expect(detectIntent(content, 'How am I doing?', 'Is this natural?').id).toBe('progress');
  });

  it('does not correct a real word into a cue word', () => {
    expect(detectIntent(content, 'I am waiting at the station for the last train home').id).toBe(
      'unknown',
    );
  });

  it('finds no intent in a message without words', () => {
    expect(detectIntent(content, '🎉 ???').id).toBe('unknown');
  });
});
