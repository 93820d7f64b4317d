import { type Game, LEVELS } from '@offcuff/domain';
import { z } from 'zod';

import { readContentDirectory, readContentFile } from '../../../content-files';
import { TONES } from '../../../language/grading/rewrite-task';
import type { GamePack } from '../packs';
import {
  createFixWording,
  createPickWording,
  type LeveledItem,
  type SentenceParts,
} from './game-item';

const GAME_DIRECTORIES: Record<Game, string> = {
  fixSentence: 'fix-sentence',
  pickNatural: 'pick-natural',
  toneShift: 'tone-shift',
};
const WRITTEN_SOURCE = { source: 'written', origin: null } as const;
const ONE_BRACKETED_SPAN = /^[^[\]]*\[[^[\]]+\][^[\]]*$/;
const BRACKETED_TEXT = /(?<=\[)[^\]]+/g;
const BRACKET = /[[\]]/g;

const textSchema = z.string().min(1);
const textListSchema = z.tuple([textSchema], textSchema);
const sentencePartsSchema = z.string().regex(ONE_BRACKETED_SPAN).transform(splitAtBrackets);
const baseItemSchema = z.strictObject({
  level: z.enum(LEVELS),
  situation: textSchema,
  explanation: textSchema,
  phrase: z.strictObject({ term: textSchema, definition: textSchema }),
});

/** The brackets of `sentence` hold the fault, which each of `corrections` replaces. */
const fixSentenceSchema = baseItemSchema
  .extend({ patternId: textSchema, sentence: sentencePartsSchema, corrections: textListSchema })
  .transform(({ sentence, corrections, ...item }) => ({
    ...item,
    ...WRITTEN_SOURCE,
    ...createFixWording(sentence, corrections),
  }));

/** The brackets of `sentence` hold the natural option. */
const pickNaturalSchema = baseItemSchema
  .extend({
    patternId: textSchema,
    sentence: sentencePartsSchema,
    distractors: z.array(textSchema).length(2),
  })
  .transform(({ sentence, distractors, ...item }) => ({
    ...item,
    ...WRITTEN_SOURCE,
    ...createPickWording(sentence, distractors),
  }));

/** Each pair of brackets in `sentence` holds words that are in the wrong tone. */
const toneShiftSchema = baseItemSchema
  .extend({ targetTone: z.enum(TONES), sentence: textSchema, answers: textListSchema })
  .transform(({ sentence, answers, ...item }) => ({
    ...item,
    ...WRITTEN_SOURCE,
    game: 'toneShift' as const,
    patternId: item.targetTone === 'formal' ? 'tooCasual' : 'tooFormal',
    prompt: sentence.replace(BRACKET, ''),
    faults: [...(sentence.match(BRACKETED_TEXT) ?? [])],
    acceptedAnswers: answers,
    distractors: [],
    exampleSentence: answers[0],
  }));

const ITEM_SCHEMAS: Record<Game, z.ZodType<LeveledItem>> = {
  fixSentence: fixSentenceSchema,
  pickNatural: pickNaturalSchema,
  toneShift: toneShiftSchema,
};

export function readWrittenItems(game: Game): LeveledItem[] {
  const directory = `games/${GAME_DIRECTORIES[game]}`;
  return readContentDirectory(directory, z.array(ITEM_SCHEMAS[game])).flat();
}

export function readPackItems({ id, game }: GamePack): LeveledItem[] {
  return readContentFile(`games/packs/${id}.yaml`, z.array(ITEM_SCHEMAS[game]));
}

function splitAtBrackets(sentence: string): SentenceParts {
  const [before = '', target = '', after = ''] = sentence.split(BRACKET);
  return { before, target, after };
}
