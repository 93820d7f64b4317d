import { z } from 'zod';

import type { ServerContext } from '../../context';
import { keepsNumbersAndNegation } from '../../language/simplifier/fidelity';
import { replaceInvalidCharacters } from '../../language/text/invalid-characters';
import type { LanguageModel } from '../../providers/language-model';
import { ProviderError } from '../../providers/provider-error';

export interface SimplifyEngine {
  version: string;
  simplifySentence(sentence: string): Promise<string>;
}

const MAX_REWRITE_LENGTH = 1500;
const MAX_OUTPUT_TOKENS = 400;
const TIMEOUT_MILLISECONDS = 12_000;

const rewriteSchema = z.object({ simplifiedSentence: z.string().min(1).max(MAX_REWRITE_LENGTH) });

/** Returns the language model's engine if one is configured, and otherwise the built-in one. */
export function selectEngine({
  providers,
  config,
  content,
  workers,
}: ServerContext): SimplifyEngine {
  const { languageModel } = providers;
  const { prompt, version } = content.simplify;
  if (languageModel === null) {
    return {
      version: `builtIn:${version}`,
      simplifySentence: (sentence) => workers.simplifier.runTask('simplifySentence', sentence),
    };
  }
  return {
    version: `languageModel:${config.languageModel?.modelName}:${version}`,
    simplifySentence: (sentence) => rewriteSentence(languageModel, prompt, sentence),
  };
}

async function rewriteSentence(
  languageModel: LanguageModel,
  instructions: string,
  sentence: string,
): Promise<string> {
  const { simplifiedSentence } = await languageModel.generateObject({
    taskName: 'simplify_sentence',
    instructions,
    input: { sentence },
    outputSchema: rewriteSchema,
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    timeoutMilliseconds: TIMEOUT_MILLISECONDS,
  });
  const rewrite = replaceInvalidCharacters(simplifiedSentence).trim();
  if (rewrite === '' || !keepsNumbersAndNegation(sentence, rewrite)) {
    throw new ProviderError('languageModel', 'invalidOutput');
  }
  return rewrite === sentence.trim() ? sentence : rewrite;
}
