import { describe, expect, it } from 'vitest';

import { createChecker } from '../checker/checker';
import { createRewriteGrader } from './rewrite-grader';
import type { RewriteTask } from './rewrite-task';

const gradeRewrite = createRewriteGrader(await createChecker());

const FIX_TASK: RewriteTask = {
  prompt: 'We can’t discuss about the new budget on Friday.',
  faults: ['discuss about'],
  acceptedAnswers: ['We can’t discuss the new budget on Friday.'],
  targetTone: null,
};
const FORMAL_TASK: RewriteTask = {
  prompt: 'Hey, you guys need to sort out the invoice.',
  faults: ['Hey', 'guys', 'sort out'],
  acceptedAnswers: ['Could you please correct the invoice?'],
  targetTone: 'formal',
};
const CASUAL_TASK: RewriteTask = {
  prompt: 'Kindly inform me when the class commences.',
  faults: ['Kindly', 'inform me', 'commences'],
  acceptedAnswers: ['Let me know when the class starts.'],
  targetTone: 'casual',
};

describe('a fix', () => {
  it('is refused when it rewords around the faulty verb', async () => {
    const task: RewriteTask = {
      prompt: 'Could you do an exception?',
      faults: ['you do an'],
      acceptedAnswers: ['Could you make an exception?'],
      targetTone: null,
    };

    const { reason } = await gradeRewrite({ task, answer: 'Would you please do an exception?' });

    expect(reason).toBe('“do” still seems to need changing.');
  });

  it('is refused when it changes only small words around the fault', async () => {
    const task = {
      prompt: 'She holds the diploma of a baker.',
      faults: ['the diploma of a baker'],
      acceptedAnswers: ['She holds a baking qualification.'],
      targetTone: null,
    };

    const { reason } = await gradeRewrite({ task, answer: 'She holds a diploma of a baker.' });

    expect(reason).toBe('“the diploma of a baker” still needs to change.');
  });

  it.each([
    ['case, spacing and punctuation', '  WE CAN’T discuss   the new budget on friday'],
    ['a contraction', 'We cannot discuss the new budget on Friday.'],
    ['a synonym', 'We can’t talk about the new budget on Friday.'],
    ['a phrasal verb', 'We won’t be able to go over the new budget on Friday.'],
    ['word order', 'On Friday we can’t discuss the new budget.'],
  ])('is accepted when it differs by %s', async (_, answer) => {
    expect(await gradeRewrite({ task: FIX_TASK, answer })).toEqual({
      isCorrect: true,
      reason: null,
    });
  });

  it.each([
    ['is empty', ' ?! '],
    ['is unchanged', 'we cannot discuss about the new budget on Friday'],
    ['keeps the fault', 'Sadly we can’t discuss about the new budget on Friday.'],
    ['swaps the fault for another', 'We can’t discuss on the new budget on Friday.'],
    ['misspells a word', 'We can’t discuss the new budgit on Friday.'],
    ['drops an article', 'We can’t discuss new budget on Friday.'],
    ['has a wrong verb form', 'We are unable to talking about the new budget on Friday.'],
    ['has a bare verb after “be”', 'We are not discuss the new budget on Friday.'],
    [
      'has a bare verb after “be” and an adverb',
      'We are not currently discuss the new budget on Friday.',
    ],
    ['has a verb that disagrees', 'We is unable to go over the new budget on Friday.'],
    ['drops the negation', 'We can discuss the new budget on Friday.'],
    ['has a base form after “have”', 'We have not discuss the new budget on Friday.'],
    ['has a plural after “a”', 'We can’t talk about a new budgets on Friday.'],
    ['changes the day', 'We can’t discuss the new budget on Monday.'],
    ['changes the topic', 'We can’t discuss the new logo on Friday.'],
    ['changes the action', 'We can’t approve the new budget on Friday.'],
    ['uses an opposite', 'We can’t discuss the old budget on Friday.'],
    ['scrambles the words', 'Budget the Friday discuss on we new cannot.'],
    ['is in another language', 'No podemos hablar del presupuesto el viernes.'],
  ])('is refused when it %s', async (_, answer) => {
    expect(await gradeRewrite({ task: FIX_TASK, answer })).toMatchObject({ isCorrect: false });
  });
});

describe('a fix with several accepted answers', () => {
  const task: RewriteTask = {
    prompt: 'Phone to me when the parcel arrives.',
    faults: ['Phone to me'],
    acceptedAnswers: [
      'Phone me when the parcel arrives.',
      'Give me a ring once the parcel is delivered.',
      'Call me as soon as the parcel has turned up.',
    ],
    targetTone: null,
  };

  it('is accepted when it combines their wordings', async () => {
    const verdict = await gradeRewrite({
      task,
      answer: 'Give me a ring when the parcel turns up.',
    });

    expect(verdict.isCorrect).toBe(true);
  });

  it.each([
    [
      'drops an article that they all have',
      'Once parcel is delivered, please give me a ring.',
      /article/,
    ],
    [
      'has “will” in a time clause',
      'Give me a ring as soon as the parcel will turn up.',
      /present tense/,
    ],
    ['changes who is called', 'I will call you when the parcel arrives.', /who/],
    ['has an unknown verb in place of theirs', 'Phone me when the parcel explodes.', /not sure/],
  ])('is refused when it %s', async (_, answer, expectedReason) => {
    expect((await gradeRewrite({ task, answer })).reason).toMatch(expectedReason);
  });
});

/** Like an item from a library sentence or a learner's mistake, the task has no paraphrases. */
function createBareTask(correctSentence: string): RewriteTask {
  return {
    prompt: `On fact, ${correctSentence}`,
    faults: ['On fact'],
    acceptedAnswers: [`In fact, ${correctSentence}`],
    targetTone: null,
  };
}

describe('a fix with one accepted answer', () => {
  it.each([
    [
      'everyday synonyms',
      'the largest ships need new staff.',
      'the biggest ships require new employees.',
    ],
    ['one word for a phrase', 'we got rid of the bug.', 'we removed the bug.'],
    ['the passive', 'the manager praised the intern.', 'the intern was praised by the manager.'],
    ['the cause first', 'we left because it rained.', 'it rained, so we left.'],
    ['a verb for a noun', 'we reached an agreement on price.', 'we agreed on the price.'],
    ['a negated opposite', 'it is hard to stay fit.', 'it isn’t easy to stay fit.'],
    ['an optional “of”', 'he took all the credit.', 'he took all of the credit.'],
    ['a number in digits', 'we have five hundred users.', 'we have 500 users.'],
  ])('is accepted with %s', async (_, sentence, rewording) => {
    const verdict = await gradeRewrite({
      task: createBareTask(sentence),
      answer: `In fact, ${rewording}`,
    });

    expect(verdict).toEqual({ isCorrect: true, reason: null });
  });

  it.each([
    ['swaps the roles', 'they offered us a discount.', 'we offered them a discount.', /who/],
    ['has a new subject', 'I got a promotion.', 'my colleague got a promotion.', /“colleague”/],
    ['changes a possessive', 'my laptop is slow.', 'your laptop is slow.', /“your”/],
    [
      'swaps cause and effect',
      'we left because it rained.',
      'it rained because we left.',
      /“because”/,
    ],
    [
      'swaps a comparison',
      'the bus is cheaper than the train.',
      'the train is cheaper than the bus.',
      /“than”/,
    ],
    [
      'exchanges two words',
      'we export reports as slides.',
      'we export slides as reports.',
      /changed places/,
    ],
    ['has an opposite link', 'we met before lunch.', 'we met after lunch.', /“after”/],
    ['adds a negation', 'the plan is ready.', 'the plan is not ready.', /opposite/],
    ['changes a number', 'two hundred people came.', 'two thousand people came.', /number/],
    ['changes the tense', 'Anna will lead the project.', 'Anna led the project.', /tense/],
    [
      'replaces one word',
      'I missed the bus.',
      'I missed the plane.',
      /“plane” means the same as “bus”/,
    ],
    [
      'loses a part',
      'we sell bread and repair bicycles.',
      'bread is what we are selling.',
      /couldn’t find “repair”/,
    ],
    [
      'stops early',
      'the files are private and must be encrypted.',
      'the files are private.',
      /part about “encrypted”/,
    ],
    ['has a lookalike', 'we rewrote the whole plan.', 'we rewrote the hole plan.', /“whole”/],
  ])('is refused for its meaning when it %s', async (_, sentence, rewording, expectedReason) => {
    const { reason } = await gradeRewrite({
      task: createBareTask(sentence),
      answer: `In fact, ${rewording}`,
    });

    expect(reason).toMatch(expectedReason);
  });

  it.each([
    ['disagrees with its subject', 'the ships now carry grain.', 'the ships now carries grain.'],
    ['has a homophone', 'we think we’re on the same page.', 'we think were on the same page.'],
    ['has no verb', 'I am still on holiday.', 'I still on holiday.'],
    ['has another form of a word', 'you are tired and bored.', 'you are tired and boring.'],
    ['has another preposition', 'she took care of the booking.', 'she took care from the booking.'],
  ])('is refused for its grammar when it %s', async (_, sentence, rewording) => {
    const verdict = await gradeRewrite({
      task: createBareTask(sentence),
      answer: `In fact, ${rewording}`,
    });

    expect(verdict.isCorrect).toBe(false);
  });
});

describe('a tone shift', () => {
  it('is refused when it drops the negation of the accepted answer closest to it', async () => {
    const task: RewriteTask = {
      prompt: 'I take a different view of the schedule.',
      faults: ['take a different view'],
      acceptedAnswers: [
        'I’m not with you on the schedule.',
        'I think you’re wrong on the schedule.',
      ],
      targetTone: 'casual',
    };

    const { reason } = await gradeRewrite({ task, answer: 'I’m with you on the schedule.' });

    expect(reason).toMatch(/opposite/);
  });

  it.each([
    [FORMAL_TASK, 'I would be grateful if you could amend the invoice.'],
    [CASUAL_TASK, 'Hey, can you tell me when the lesson begins?'],
  ])('is accepted in the learner’s own words (%#)', async (task, answer) => {
    expect(await gradeRewrite({ task, answer })).toMatchObject({ isCorrect: true });
  });

  it('names another form of the word in the wrong tone', async () => {
    const task: RewriteTask = {
      prompt: 'The chair will resign.',
      faults: ['resign'],
      acceptedAnswers: ['The chair is quitting.'],
      targetTone: 'casual',
    };

    const { reason } = await gradeRewrite({ task, answer: 'The chair will give her resignation.' });

    expect(reason).toBe('“resignation” still seems to need changing.');
  });

  it('names slang that replaced other slang', async () => {
    const verdict = await gradeRewrite({ task: FORMAL_TASK, answer: 'Fix the invoice, dude.' });

    expect(verdict.reason).toBe('“dude” sounds too casual here.');
  });

  it('names a phrasal verb that was only split', async () => {
    const answer = 'Could you please sort the invoice out?';

    const verdict = await gradeRewrite({ task: FORMAL_TASK, answer });

    expect(verdict.reason).toBe('“sort out” sounds too casual here.');
  });

  it('names a phrasal verb that replaced another', async () => {
    const answer = 'Could you please clear up the invoice?';

    const verdict = await gradeRewrite({ task: FORMAL_TASK, answer });

    expect(verdict.reason).toBe('“clear up” may still sound too casual here.');
  });

  it('names a formal word that is left', async () => {
    const verdict = await gradeRewrite({
      task: CASUAL_TASK,
      answer: 'Tell me when the class commences.',
    });

    expect(verdict.reason).toBe('“commences” sounds too formal here.');
  });

  it('is refused when the speaker and the listener trade places', async () => {
    const verdict = await gradeRewrite({
      task: FORMAL_TASK,
      answer: 'I will correct the invoice.',
    });

    expect(verdict.isCorrect).toBe(false);
  });
});
