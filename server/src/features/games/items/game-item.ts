import { type Game, GAME_PROMPT_GAP, type Level } from '@offcuff/domain';

import type { Phrase } from '../../../language/checker/checker-item';
import type { RewriteTask } from '../../../language/grading/rewrite-task';

export const ITEM_SOURCES = ['written', 'phrase', 'library', 'mistake'] as const;
export type ItemSource = (typeof ITEM_SOURCES)[number];

export interface GameItem extends RewriteTask {
  game: Game;
  source: ItemSource;
  /** Tells the learner where a generated item came from. */
  origin: string | null;
  patternId: string;
  situation: string;
  /** The unnatural options of a `pickNatural` item. */
  distractors: string[];
  /** The whole natural sentence. It also identifies the item in a learner's history. */
  exampleSentence: string;
  explanation: string;
  phrase: Phrase;
}

export interface LeveledItem extends GameItem {
  level: Level;
}

/** A sentence, split around the words that an item is about. */
export interface SentenceParts {
  before: string;
  target: string;
  after: string;
}

type ItemWording = Pick<
  GameItem,
  | 'game'
  | 'prompt'
  | 'faults'
  | 'acceptedAnswers'
  | 'targetTone'
  | 'distractors'
  | 'exampleSentence'
>;

function replaceTarget({ before, after }: SentenceParts, replacement: string): string {
  return before + replacement + after;
}

/** `parts.target` is the fault. */
export function createFixWording(
  parts: SentenceParts,
  [correction, ...otherCorrections]: [string, ...string[]],
): ItemWording {
  const exampleSentence = replaceTarget(parts, correction);
  return {
    game: 'fixSentence',
    prompt: replaceTarget(parts, parts.target),
    faults: [parts.target],
    acceptedAnswers: [
      exampleSentence,
      ...otherCorrections.map((otherCorrection) => replaceTarget(parts, otherCorrection)),
    ],
    targetTone: null,
    distractors: [],
    exampleSentence,
  };
}

/** `parts.target` is the natural option. */
export function createPickWording(parts: SentenceParts, distractors: string[]): ItemWording {
  return {
    game: 'pickNatural',
    prompt: replaceTarget(parts, GAME_PROMPT_GAP),
    faults: [],
    acceptedAnswers: [parts.target],
    targetTone: null,
    distractors,
    exampleSentence: replaceTarget(parts, parts.target),
  };
}
