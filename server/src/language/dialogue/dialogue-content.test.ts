import { SCENARIOS } from '@offcuff/domain';
import { describe, expect, it } from 'vitest';

import { content, personas } from '../../../test/play-dialogue';
import { analyzeAnswer } from './analyze-answer';
import type { Signal } from './dialogue-content';
import { extractMemoryNotes } from './facts';
import { findQuestionForm, findQuestionTopic } from './questions';
import { findSubjectQuestions } from './subjects';
import { tokenizeWords } from './tokenize-words';

const topicNames = content.topics.map(({ topic }) => topic);

describe('signals', () => {
  it.each(Object.entries(content.signals))(
    '%s matches its example only',
    (name, { example, counterExample }) => {
      expect(analyzeAnswer(content, example).hasSignal(name as Signal)).toBe(true);
      expect(analyzeAnswer(content, counterExample).hasSignal(name as Signal)).toBe(false);
    },
  );
});

describe('topics', () => {
  it.each(content.topics)('$example is about $topic', ({ topic, example }) => {
    expect(findQuestionTopic(content, tokenizeWords(example))).toBe(topic);
  });
});

describe('question forms', () => {
  it.each(content.questionForms)('$name matches its example only', (form) => {
    expect(findQuestionForm(content, tokenizeWords(form.example))).toBe(form);
    expect(findQuestionForm(content, tokenizeWords(form.counterExample))).not.toBe(form);
  });
});

describe('subjects', () => {
  it.each(content.subjects)('matches $example but not $counterExample', (subject) => {
    const findQuestions = (text: string) =>
      findSubjectQuestions(
        { ...content, subjects: [subject] },
        subject.scenarios[0],
        tokenizeWords(text),
      );

    expect(findQuestions(subject.example)).toHaveLength(1);
    expect(findQuestions(subject.counterExample)).toEqual([]);
  });
});

describe('facts', () => {
  it.each(content.factRules)('$kind matches its example only', ({ example, counterExample }) => {
    expect(extractMemoryNotes(content, tokenizeWords(example.text))).toEqual([example.note]);
    expect(extractMemoryNotes(content, tokenizeWords(counterExample))).toEqual([]);
  });

  it.each([
    ['i moved to amsterdam', 'You live in Amsterdam.'],
    ['i am from brazil', 'You’re from Brazil.'],
    ['i work in marketing', 'You work in marketing.'],
  ])('capitalizes only a place name in “%s”', (text, note) => {
    expect(extractMemoryNotes(content, tokenizeWords(text))).toEqual([note]);
  });
});

describe.each(SCENARIOS)('the %s scenario', (scenario) => {
  const questions = content.plans[scenario].stages.flatMap((stage) => stage.questions);
  const scenarioPersonas = personas.filter(({ scenarios }) => scenarios.includes(scenario));

  it('has at least 25 distinct questions', () => {
    expect(new Set(questions.map(({ text }) => text)).size).toBeGreaterThanOrEqual(25);
  });

  it('has a free persona', () => {
    expect(scenarioPersonas.map(({ coinCost }) => coinCost)).toContain(0);
  });

  it('has only topics that each of its personas can answer', () => {
    const topics = questions.flatMap(({ topic }) => topic ?? []);

    for (const { answers } of scenarioPersonas) {
      expect(Object.keys(answers)).toEqual(expect.arrayContaining(topics));
    }
  });
});

describe('personas', () => {
  it.each(personas)('$id answers only known topics', ({ answers }) => {
    expect(topicNames).toEqual(expect.arrayContaining(Object.keys(answers)));
  });

  it('each have their own voice', () => {
    expect(new Set(personas.map(({ voice }) => voice)).size).toBe(personas.length);
  });
});
