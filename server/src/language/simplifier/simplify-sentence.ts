import { countWords } from '@offcuff/domain';

import { type AnnotatedText, detachBracketedNotes } from './detach-notes';
import { detachSpeakerDescription } from './detach-speaker';
import { keepsNumbersAndNegation } from './fidelity';
import { replaceWords } from './lexicon/replace-words';
import { removeRestatements } from './remove-restatements';
import { reorderStatements } from './reorder-words';
import { replaceVerbPattern } from './replace-verb-patterns';
import { splitClauses } from './split-clauses';
import { splitQuotationIntroduction } from './splits/quotation-introductions';
import { parseWords } from './words';

/** A quotation that starts with a capital. A mark may be missing, since it can span sentences. */
const QUOTED_SENTENCE = /^((?:[^"“”]*[\s:])?["“]|)(\p{Lu}[^"“”]*)((?:["”](?!\w)[^"“”]*)?)$/u;
const MIN_QUOTED_SENTENCE_WORD_COUNT = 10;
/** Trying every boundary is cubic in the token count, and punctuation escapes the word limit. */
const MAX_TOKEN_COUNT = 110;
const FINAL_PUNCTUATION = /[.,;:!?…]*$/;

/** Returns a plainer version of one sentence, or `sentence` itself if no rule is sure to apply. */
export function simplifySentence(sentence: string): string {
  const text = sentence.trim().replace(/\s+/g, ' ');
  if (parseWords(text).length > MAX_TOKEN_COUNT) {
    return sentence;
  }
  const { mainText, notes } = detachNotes(text);
  const simplified = [simplifyQuotation(mainText) ?? simplifyStatement(mainText), ...notes].join(
    ' ',
  );
  return simplified !== text && keepsNumbersAndNegation(text, simplified) ? simplified : sentence;
}

/** A note cannot follow an unfinished sentence, or one whose quotation goes on. */
function detachNotes(text: string): AnnotatedText {
  const quotationMarkCount = text.match(/["“”]/g)?.length ?? 0;
  if (!/\.["”]?$/.test(text) || quotationMarkCount % 2 === 1) {
    return { mainText: text, notes: [] };
  }
  const speakerText = detachSpeakerDescription(text);
  const { mainText, notes } = detachBracketedNotes(speakerText.mainText);
  return { mainText, notes: [...speakerText.notes, ...notes] };
}

/** Simplifies inside the quotation marks, so that every part stays attributed to its speaker. */
function simplifyQuotation(text: string): string | null {
  const [, before = '', quotation = '', after = ''] = QUOTED_SENTENCE.exec(text) ?? [];
  return countWords(quotation) < MIN_QUOTED_SENTENCE_WORD_COUNT
    ? null
    : splitQuotationIntroduction(before) + simplifyStatement(quotation) + after;
}

function simplifyStatement(text: string): string {
  const statement = text.replace(FINAL_PUNCTUATION, '');
  const punctuation = text.slice(statement.length);
  const parts = punctuation.includes('?')
    ? [statement]
    : reorderStatements(splitClauses(removeRestatements(statement)));
  return parts.map(replaceVerbPattern).map(replaceWords).reduce(joinStatements) + punctuation;
}

function joinStatements(first: string, second: string): string {
  const isTerminated = /[.?!]["”’]?$/.test(first);
  return `${first}${isTerminated ? '' : '.'} ${second}`;
}
