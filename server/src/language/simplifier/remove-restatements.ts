import { isCapitalized } from '../text/letter-case';
import { getZipfFrequency } from '../text/word-frequency';
import { GRAMMAR } from './grammar';
import { containsAny, hasCapital, hasTag, parseWords } from './words';

/** A bracket after a word, with no figure in it. */
const PARENTHESIS_WITHOUT_FIGURE = /(?<=[\p{L}"”]) \(([^()\d]*)\)/gu;
const RESTATEMENT_MARKER =
  /^(?:i\. ?e\.|e\. ?g\.|that is,|such as|for example|for instance|see|especially|particularly|also called|also known as|literally) /;
const QUOTED_TERM = /^(?:or |literally )?["“'‘]\p{Ll}[\p{Ll} -]*["”'’]$/u;
const LIST_LABEL = /^\p{L}{1,3}$/u;
const PRONUNCIATION = /^(?:pronounced|IPA)\b/;
const MIN_ENGLISH_ZIPF = 3.5;
const MAX_SYNONYM_WORD_COUNT = 3;

/** Removes the brackets that only give an example, another term or a foreign form of what precedes them. */
export function removeRestatements(statement: string): string {
  return statement.replace(
    PARENTHESIS_WITHOUT_FIGURE,
    (parenthesis, remark: string, offset: number) => {
      const followsName = /\p{Lu}\S*$/u.test(statement.slice(0, offset));
      return isForeignForm(remark) || (!followsName && isRestatement(remark)) ? '' : parenthesis;
    },
  );
}

function isRestatement(remark: string): boolean {
  const words = parseWords(remark);
  const isSynonym =
    words.length <= MAX_SYNONYM_WORD_COUNT &&
    !LIST_LABEL.test(remark) &&
    hasTag(words.at(-1), 'NOUN') &&
    words.every((word) => hasTag(word, 'NOUN', 'ADJ'));
  const mustBeKept =
    containsAny(words, [...GRAMMAR.negations, ...GRAMMAR.hedges]) ||
    words.some((word) => hasTag(word, 'NUM') || hasCapital(word));
  return (isSynonym || RESTATEMENT_MARKER.test(remark) || QUOTED_TERM.test(remark)) && !mustBeKept;
}

/** A pronunciation, another script, a quoted foreign title, or the punctuation that is left of one. */
function isForeignForm(remark: string): boolean {
  const hasNoLatinLetter = !/[\p{Script=Latin}\p{S}%]/u.test(remark) && !/[!?.…]/.test(remark);
  const terms = remark.match(/\p{L}+/gu) ?? [];
  const foreignTerms = terms.filter(
    (term) => !isCapitalized(term) && getZipfFrequency(term) < MIN_ENGLISH_ZIPF,
  );
  return (
    hasNoLatinLetter ||
    PRONUNCIATION.test(remark) ||
    (/^["“]/.test(remark) && foreignTerms.length > terms.length / 2)
  );
}
