import type { ServerContext } from '../../context';
import {
  createTermDefinition,
  type TermDefinition,
  type TermQuery,
} from '../../language/dictionary/term-definition';
import { rankSensesWithModel } from './model-senses';

/** Defines a term. A language model is asked only to choose a sense or to write a missing one. */
export async function defineTerm(
  context: ServerContext,
  query: TermQuery,
): Promise<TermDefinition> {
  const lookup = await context.workers.dictionary.runTask('lookUpTerm', query);
  const { languageModel } = context.providers;
  const sentence = query.sentence?.trim() ?? '';

  if (languageModel === null || (sentence === '' && lookup.senses.length > 0)) {
    return createTermDefinition(lookup);
  }
  const senses = await rankSensesWithModel(languageModel, lookup, sentence);
  return createTermDefinition({ ...lookup, senses });
}
