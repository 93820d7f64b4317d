import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getPersona, personas, playDialogue } from '../../../test/play-dialogue';
import { splitSentences } from '../text/split-sentences';

const FULL_ANSWER =
  'For example, last year we changed the way that we plan, because it was slow, and as a result we saved 20 hours.';
const VAGUE_ANSWER = 'I always try hard to listen to people and to be careful with the details.';
const MAX_ANSWER_COUNT = 19;

const daniel = getPersona('daniel');
const thea = getPersona('thea');
const interview = { personaId: 'daniel', scenario: 'interview' } as const;
const smallTalk = { personaId: 'thea', scenario: 'smallTalk' } as const;
const pairings = personas.flatMap(({ id, scenarios }) =>
  scenarios.map((scenario) => ({ personaId: id, scenario })),
);

function repeatAnswer(answer: string, count: number): string[] {
  return Array.from({ length: count }, () => answer);
}

describe('follow-ups', () => {
  it('asks for more after a short answer, in the persona’s manner', () => {
    expect(playDialogue({ ...interview, answers: ['Not much.'] }).lastText).toBe(
      'I need more than that. What do you do at the moment, and how did you get there?',
    );
  });

  it.each([
    { element: 'reason', fullAnswerCount: 2, answer: VAGUE_ANSWER },
    { element: 'result', fullAnswerCount: 3, answer: 'I wrote a new guide for our support staff.' },
    { element: 'example', fullAnswerCount: 4, answer: VAGUE_ANSWER },
  ] as const)('asks for a missing $element', ({ element, fullAnswerCount, answer }) => {
    const answers = [...repeatAnswer(FULL_ANSWER, fullAnswerCount), answer];

    expect(daniel.followUps[element]).toContain(playDialogue({ ...interview, answers }).lastText);
  });

  it('asks for a figure if the persona insists on one', () => {
    const answers = [
      ...repeatAnswer(FULL_ANSWER, 3),
      'I rebuilt the search, and in the end it was much faster.',
    ];

    expect(daniel.followUps.figure).toContain(playDialogue({ ...interview, answers }).lastText);
  });

  it('asks about a subject that the learner named', () => {
    const { lastText } = playDialogue({
      ...interview,
      answers: ['These days I mostly run our payments migration.'],
    });

    expect(lastText).toContain('You mentioned your payments migration.');
  });

  it.each([
    { reason: 'tells of a past event', answer: 'I trained the new people on our support desk.' },
    {
      reason: 'has no experience',
      answer: 'To be honest, I have never thought about my strengths.',
    },
  ])('asks for no example if the learner $reason', ({ answer }) => {
    const answers = [...repeatAnswer(FULL_ANSWER, 4), answer];

    expect(daniel.followUps.example).not.toContain(
      playDialogue({ ...interview, answers }).lastText,
    );
  });

  it('does not call a brief answer too short if it names something', () => {
    expect(playDialogue({ ...interview, answers: ['I’m a data engineer.'] }).lastText).toBe(
      `${daniel.lines.neutral[0]} What do you do at the moment, and how did you get there?`,
    );
  });

  it('does not ask for a duration that the learner has just given', () => {
    const { lastText } = playDialogue({
      personaId: 'thea',
      scenario: 'custom',
      scenarioContext: 'A complaint to my landlord',
      answers: ['The heating in my flat has not worked for two weeks.'],
    });

    expect(lastText).not.toContain('When did');
  });

  it('does not probe for what the answer has anticipated', () => {
    const answers = [
      'We are slowly rebuilding the whole of the old checkout for the shop.',
      'Depends on the bank.',
    ];

    const { lastText } = playDialogue({ personaId: 'luis', scenario: 'meeting', answers });

    expect(lastText).toContain('What’s gone better than you expected?');
  });

  it('says when a role play is over', () => {
    const { replies } = playDialogue({
      personaId: 'thea',
      scenario: 'custom',
      scenarioContext: 'A complaint to my landlord',
      answers: repeatAnswer(FULL_ANSWER, 6),
    });

    expect(replies.map(({ text }) => text).join(' ')).toContain('step out of the role play');
  });

  it('moves on after a full answer', () => {
    expect(playDialogue({ ...interview, answers: [FULL_ANSWER] }).lastText).toContain(
      'Why are you interested in this position?',
    );
  });
});

describe('reactions', () => {
  it.each([
    { answer: 'Fine, thanks. And you?', expected: thea.answers.wellbeing },
    { answer: 'Hi!', expected: thea.lines.greeting[0] },
    { answer: 'Where are you from?', expected: thea.answers.home },
    { answer: 'Is the moon hollow?', expected: thea.lines.deflection[0] },
    { answer: 'It has been a really stressful day.', expected: thea.lines.negative[0] },
    { answer: 'My grandmother passed away on Sunday.', expected: thea.lines.sympathy[0] },
    { answer: 'I don’t know.', expected: thea.lines.unsure[0] },
    { answer: 'I just told you!', expected: thea.lines.alreadySaid[0] },
    { answer: 'It was stressful, but now it’s going well.', expected: thea.lines.positive[0] },
    { answer: 'Do you like hiking?', expected: 'I do, yes.' },
    { answer: 'Do you like cooking?', expected: thea.lines.dislike[0] },
    { answer: 'Have you ever been to Peru?', expected: 'No, I can’t say that I have.' },
    { answer: 'Is the food good here?', expected: thea.lines.deflection[0] },
    { answer: 'My day? Long and slow.', expected: thea.lines.neutral[0] },
    { answer: 'Sorry, what?', expected: thea.lines.repeat[0] },
    { answer: 'Could you speak more slowly?', expected: thea.lines.repeat[0] },
    { answer: 'Could you say that again?', expected: 'How’s your day going?' },
    { answer: 'zxq vrtp klmw', expected: thea.lines.unintelligible[0] },
  ])('responds to $answer', ({ answer, expected }) => {
    expect(playDialogue({ ...smallTalk, answers: [answer] }).lastText).toContain(expected);
  });

  it('praises a long answer that tells of an event and its outcome', () => {
    const answers = [`${FULL_ANSWER} Everyone was pleased.`];

    expect(playDialogue({ ...interview, answers }).lastText).toContain(daniel.lines.detailed[0]);
  });

  it('reacts neutrally to a long answer that says nothing specific', () => {
    const answers = [`${VAGUE_ANSWER} ${VAGUE_ANSWER} ${VAGUE_ANSWER}`];

    expect(playDialogue({ ...interview, answers }).lastText).toContain(daniel.lines.neutral[0]);
  });

  it('says when the last question has come', () => {
    const { lastText } = playDialogue({
      ...interview,
      answers: repeatAnswer(FULL_ANSWER, MAX_ANSWER_COUNT),
    });

    expect(lastText).toContain(daniel.lines.lastQuestion[0]);
  });

  it('gives a reply with no unfilled template to any answers', () => {
    const answers = fc.array(fc.oneof(fc.string({ unit: 'grapheme' }), fc.lorem()), {
      maxLength: MAX_ANSWER_COUNT,
    });

    fc.assert(
      fc.property(fc.constantFrom(...pairings), answers, (pairing, someAnswers) => {
        for (const { text } of playDialogue({ ...pairing, answers: someAnswers }).replies) {
          expect(text).toMatch(/^[^{}]+$/);
        }
      }),
    );
  });
});

describe('variety', () => {
  it.each(pairings)('$personaId repeats no question in a full $scenario', (pairing) => {
    for (const answer of ['Yes.', VAGUE_ANSWER, FULL_ANSWER]) {
      const { replies } = playDialogue({
        ...pairing,
        answers: repeatAnswer(answer, MAX_ANSWER_COUNT),
      });
      const questions = replies.map(({ text }) => splitSentences(text).at(-1)?.text);

      expect(questions).toEqual([...new Set(questions)]);
    }
  });

  it.each(pairings)('$personaId asks new questions in a second $scenario', (pairing) => {
    const answers = repeatAnswer(FULL_ANSWER, 8);
    const first = playDialogue({ ...pairing, answers });

    const second = playDialogue({
      ...pairing,
      answers,
      earlierConversations: [first.state.usedLines],
    });

    const firstTerms = first.state.askedPhrases.map(({ term }) => term);
    expect(second.state.askedPhrases.filter(({ term }) => firstTerms.includes(term))).toEqual([]);
  });

  it('does not ask for a fact that the persona remembers', () => {
    const answers = repeatAnswer(FULL_ANSWER, MAX_ANSWER_COUNT);

    const { state } = playDialogue({
      ...smallTalk,
      answers,
      memoryNotes: ['You work as a nurse.'],
    });

    expect(state.usedLines).not.toContain('What do you do for a living?');
  });
});

describe('a turn that is not an answer', () => {
  it('answers a question, then asks its own again', () => {
    expect(playDialogue({ ...interview, answers: ['What’s your name again?'] }).lastText).toBe(
      `${daniel.answers.name} ${daniel.lines.backToQuestion[0]} Tell me a little about yourself.`,
    );
  });

  it('moves on after a second question in a row', () => {
    const answers = ['What’s your name?', 'How big is the team?'];

    expect(playDialogue({ ...interview, answers }).lastText).toContain(
      'Why are you interested in this position?',
    );
  });

  it('waits when the learner asks for time', () => {
    expect(playDialogue({ ...smallTalk, answers: ['Hmm, let me think.'] }).lastText).toBe(
      thea.lines.waiting[0],
    );
  });

  it('explains a question with an example answer', () => {
    const { replies, lastText } = playDialogue({ ...interview, answers: ['What do you mean?'] });

    expect(lastText).toContain(replies[0]?.hint?.example);
  });

  it.each([
    'Sorry, bye!',
    'Thank you for your time, Thea.',
    'I have to run, my train leaves soon.',
    'Anyway, I really need to catch my train home now. It was a pleasure, bye!',
  ])('says goodbye to “%s”', (answer) => {
    expect(thea.lines.farewell).toContain(
      playDialogue({ ...smallTalk, answers: [answer] }).lastText,
    );
  });

  it.each(['I have to run the tests.', 'Hello, and thank you for your time.'])(
    'does not take “%s” for a goodbye',
    (answer) => {
      const { lastText } = playDialogue({ ...smallTalk, answers: [answer] });

      expect(thea.lines.farewell).not.toContain(lastText);
    },
  );

  it.each([
    { question: 'Do you remember where I’m from?', expected: 'You’re from Brazil.' },
    { question: 'What do you know about me?', expected: 'You enjoy cooking.' },
    { question: 'Do you remember where I live?', expected: thea.lines.forgotten[0] },
  ])('answers “$question” from its memory alone', ({ question, expected }) => {
    const memoryNotes = ['You’re from Brazil.', 'You enjoy cooking.'];

    const { lastText } = playDialogue({ ...smallTalk, memoryNotes, answers: [question] });

    expect(lastText).toContain(expected);
  });
});
