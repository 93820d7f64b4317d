import { countWords } from '@offcuff/domain';

import { detachNotes } from './detach-notes';
import { keepsNumbersAndNegation } from './fidelity';
import { replaceWords } from './lexicon/replace-words';
import { removeRestatements } from './remove-restatements';
import { reorderWords } from './reorder-words';
import { splitClauses } from './split-clauses';

/** A quotation that starts with a capital. A mark may be missing, since it can span sentences. */
const QUOTED_SENTENCE = /^((?:[^"“”]*[\s:])?["“]|)(\p{Lu}[^"“”]*)((?:["”](?!\w)[^"“”]*)?)$/u;
const MIN_QUOTED_SENTENCE_WORD_COUNT = 10;
const FINAL_PUNCTUATION = /[.,;:!?…]*$/;

/** Returns a plainer version of one sentence, or `sentence` itself if no rule is sure to apply. */
export function simplifySentence(sentence: string): string {
  const text = sentence.trim().replace(/\s+/g, ' ');
  // A note can only follow a sentence that ends with a full stop.
  const { mainText, notes } = text.endsWith('.')
    ? detachNotes(text)
    : { mainText: text, notes: [] };
  const simplified = [simplifyQuotation(mainText) ?? simplifyStatement(mainText), ...notes].join(
    ' ',
  );
  return simplified !== text && keepsNumbersAndNegation(text, simplified) ? simplified : sentence;
}

/** Simplifies inside the quotation marks, so that every part stays attributed to its speaker. */
function simplifyQuotation(text: string): string | null {
  const [, before = '', quotation = '', after = ''] = QUOTED_SENTENCE.exec(text) ?? [];
  return countWords(quotation) < MIN_QUOTED_SENTENCE_WORD_COUNT
    ? null
    : before + simplifyStatement(quotation) + after;
}

function simplifyStatement(text: string): string {
  const statement = text.replace(FINAL_PUNCTUATION, '');
  const punctuation = text.slice(statement.length);
  const parts = punctuation.includes('?')
    ? [statement]
    : splitClauses(removeRestatements(statement)).map(reorderWords);
  return parts.map(replaceWords).reduce(joinStatements) + punctuation;
}

function joinStatements(first: string, second: string): string {
  const endsInAbbreviation = first.endsWith('.');
  return `${first}${endsInAbbreviation ? '' : '.'} ${second}`;
}
