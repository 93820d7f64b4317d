import { z } from 'zod';

import { readContentDirectory } from '../../../content-files';
import { createFixWording, createPickWording, type GameItem } from './game-item';
import {
  compileTemplate,
  fillTemplate,
  getBaseWording,
  matchTemplate,
  type TemplateMatch,
} from './wording-template';

const confusionSchema = z
  .strictObject({
    natural: z.string().regex(/^[a-z~ ]+$/),
    distractors: z.tuple([z.string(), z.string()]),
    patternId: z.string(),
    explanation: z.string(),
    definition: z.string(),
  })
  .transform((confusion) => ({ ...confusion, template: compileTemplate(confusion.natural) }));

/** A natural wording, and two ways in which learners get it wrong. */
export type Confusion = z.infer<typeof confusionSchema>;

interface SampleSentence extends Pick<GameItem, 'source' | 'origin'> {
  text: string;
}

export function readConfusions(): Confusion[] {
  return readContentDirectory('games/confusions', z.array(confusionSchema)).flat();
}

/** Returns a `fixSentence` and a `pickNatural` item for the first confusion that `sample` holds. */
export function createConfusionItems(confusions: Confusion[], sample: SampleSentence): GameItem[] {
  for (const confusion of confusions) {
    const match = matchTemplate(confusion.template, sample.text);
    if (match) {
      return createItemPair(confusion, match, sample);
    }
  }
  return [];
}

function createItemPair(
  { natural, distractors, patternId, explanation, definition }: Confusion,
  match: TemplateMatch,
  { source, origin }: SampleSentence,
): GameItem[] {
  const fault = fillTemplate(distractors[0], match);
  const phrase = { term: getBaseWording(natural), definition };
  const details = { source, origin, patternId, explanation, phrase };
  return [
    {
      ...details,
      ...createFixWording({ ...match, target: fault }, [match.target]),
      situation: 'One phrase here sounds wrong.',
    },
    {
      ...details,
      ...createPickWording(match, [fault, fillTemplate(distractors[1], match)]),
      situation: 'Which words fit the gap?',
    },
  ];
}
