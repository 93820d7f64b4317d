import { WORD_LIMITS } from '@offcuff/domain';
import { z } from 'zod';

import { readContentText } from '../../content-files';
import { PARTS_OF_SPEECH } from '../../language/dictionary/sense';
import type { RankedSense, TermLookup } from '../../language/dictionary/term-definition';
import type { LanguageModel } from '../../providers/language-model';

const INSTRUCTIONS = readContentText('prompts/define-term.md');
const MAX_OUTPUT_TOKENS = 300;
const TIMEOUT_MILLISECONDS = 10_000;

const newSenseSchema = z.object({
  term: z.string().min(1).max(WORD_LIMITS.maxTermLength),
  partOfSpeech: z.enum(PARTS_OF_SPEECH),
  definition: z.string().min(1).max(WORD_LIMITS.maxDefinitionLength),
  example: z.string().max(WORD_LIMITS.maxExampleLength),
});

/** Returns the senses of `lookup`, led by the one that the model chose or wrote. */
export async function rankSensesWithModel(
  languageModel: LanguageModel,
  { term, senses }: TermLookup,
  sentence: string,
): Promise<RankedSense[]> {
  const choices = senses.map(({ term, partOfSpeech, definition }, index) => ({
    id: `sense${index + 1}`,
    term,
    partOfSpeech,
    definition,
  }));
  const senseIds = choices.map(({ id }) => id);

  const { senseId, newSense } = await languageModel.generateObject({
    taskName: 'define_term',
    instructions: INSTRUCTIONS,
    input: { term, sentence, senses: choices },
    outputSchema: z.object({
      senseId: senseIds.length > 0 ? z.enum(senseIds).nullable() : z.null(),
      newSense: newSenseSchema.nullable(),
    }),
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    timeoutMilliseconds: TIMEOUT_MILLISECONDS,
  });

  const chosenSense = senses.find((_, index) => senseIds[index] === senseId);
  if (chosenSense) {
    return [chosenSense, ...senses.filter((sense) => sense !== chosenSense)];
  }
  if (newSense) {
    const pronunciation = senses.find((sense) => sense.term === newSense.term)?.pronunciation;
    return [{ ...newSense, pronunciation: pronunciation ?? null }, ...senses];
  }
  return senses;
}
