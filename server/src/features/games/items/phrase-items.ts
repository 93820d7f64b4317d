import { z } from 'zod';

import { readContentFile } from '../../../content-files';
import type { Phrase } from '../../../language/phrases/phrase-entries';
import { capitalizeText } from '../../../language/text/letter-case';
import { type Confusion, createConfusionItems } from './confusion-items';
import { createFixWording, createPickWording, type LeveledItem } from './game-item';
import { compileTemplate, fillTemplate, getBaseWording, matchTemplate } from './wording-template';

const PHRASE_SOURCE = { source: 'phrase', origin: 'From the phrase bank' } as const;

const idiomSwapsSchema = z.record(z.string(), z.array(z.string()).length(2));
const formalEquivalentsSchema = z.record(z.string(), z.string());

/** Returns the items of all three games that the examples of `phrases` give. */
export function createPhraseItems(phrases: Phrase[], confusions: Confusion[]): LeveledItem[] {
  const confusionItems = phrases.flatMap(({ example, level }) =>
    createConfusionItems(confusions, { ...PHRASE_SOURCE, text: example }).map((item) => ({
      ...item,
      level,
    })),
  );
  return [...confusionItems, ...createIdiomItems(phrases), ...createToneItems(phrases)];
}

function createIdiomItems(phrases: Phrase[]): LeveledItem[] {
  const swaps = new Map(
    Object.entries(readContentFile('games/idiom-swaps.yaml', idiomSwapsSchema)),
  );
  return phrases
    .filter(({ kind }) => kind === 'idiom')
    .flatMap(({ term, definition, example, level }) => {
      // The first word is skipped because it is usually a verb, and the swaps are nouns.
      const keyword = term.split(' ').findLast((word, index) => index > 0 && swaps.has(word));
      const match = keyword && matchTemplate(compileTemplate(keyword), example);
      if (!match) {
        return [];
      }
      return {
        ...PHRASE_SOURCE,
        ...createPickWording(match, swaps.get(keyword) ?? []),
        level,
        patternId: 'fixedExpression',
        situation: `Which idiom means “${definition}”?`,
        explanation: `The idiom is “${term}”. A similar word won’t do.`,
        phrase: { term, definition },
      };
    });
}

/** Each example is used in one direction only, because one item would give the other away. */
function createToneItems(phrases: Phrase[]): LeveledItem[] {
  const equivalents = readContentFile('games/formal-equivalents.yaml', formalEquivalentsSchema);
  const phrasesByTerm = new Map(phrases.map((phrase) => [phrase.term, phrase]));

  return Object.entries(equivalents).map(([casualTemplate, formalTemplate], index) => {
    const casualTerm = getBaseWording(casualTemplate);
    const formalTerm = getBaseWording(formalTemplate);
    const phrase = phrasesByTerm.get(casualTerm);
    const match = phrase && matchTemplate(compileTemplate(casualTemplate), phrase.example);
    if (!match) {
      throw new Error(`content/games/formal-equivalents.yaml: no example holds ${casualTemplate}`);
    }
    const casual = { text: match.target, term: casualTerm };
    const formal = { text: fillTemplate(formalTemplate, match), term: formalTerm };
    const isToFormal = index % 2 === 0;
    const [from, to] = isToFormal ? [casual, formal] : [formal, casual];
    return {
      ...PHRASE_SOURCE,
      ...createFixWording({ ...match, target: from.text }, [to.text]),
      game: 'toneShift',
      targetTone: isToFormal ? 'formal' : 'casual',
      level: phrase.level,
      patternId: isToFormal ? 'tooCasual' : 'tooFormal',
      situation: `Find a more ${isToFormal ? 'formal' : 'relaxed'} way to say “${from.term}”.`,
      explanation: `“${capitalizeText(casualTerm)}” suits conversation. “${capitalizeText(formalTerm)}” suits formal writing.`,
      phrase: { term: to.term, definition: phrase.definition },
    };
  });
}
