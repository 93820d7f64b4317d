import { conjugateBe } from '../verbs';
import { joinWords, startsWithPhrase, type Word } from '../words';

interface Link {
  phrase: string;
  /** The words after `phrase`. */
  rest: Word[];
  opener: string;
  /** `opener` followed by `rest`. */
  sentence: string;
}

/** Returns the first entry of `openersByPhrase` that `words` start with. */
export function findLink(
  openersByPhrase: Record<string, string>,
  words: Word[],
  isPast: boolean,
): Link | null {
  const entry = Object.entries(openersByPhrase).find(([phrase]) => startsWithPhrase(words, phrase));
  // `SO` in `SO 2` is a symbol.
  if (entry === undefined || /^\p{Lu}{2}/u.test(words[0]?.text ?? '')) {
    return null;
  }
  const [phrase, template] = entry;
  const rest = words.slice(phrase.split(' ').length);
  const opener = template.replace('BE', conjugateBe(false, isPast));
  return { phrase, rest, opener, sentence: `${opener} ${joinWords(rest)}` };
}
