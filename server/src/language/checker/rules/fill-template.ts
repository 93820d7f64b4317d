import type { Word } from '../words/analyze-sentence';
import { inflectLike, WORD_CONVERSIONS } from '../words/word-forms';
import type { PatternMatch } from './match-pattern';
import { INFLECTION_MARK } from './token-pattern';

const PLACEHOLDER = /\$(\d)(?:\.([a-z][A-Za-z]+))?|([a-z]+)~(\d)?/g;
const CONTRACTION_PART = /^(?:n't|'(?:m|re|ve|ll|d|s)|ca|wo)$/;

/** Replaces `$1`, `$1.gerund`, `make~` and `make~1` in a rule's suggestion or message. */
export function fillTemplate(template: string, match: PatternMatch, words: Word[]): string {
  function fillCapture(captureNumber: string, conversionName: string | undefined): string {
    const { marks } = match;
    const capturedWords = words.slice(marks[`(${captureNumber}`], marks[`)${captureNumber}`]);
    return joinWords(capturedWords, conversionName);
  }

  function fillInflection(lemma: string, captureNumber: string | undefined): string {
    const modelIndex = match.marks[captureNumber ? `(${captureNumber}` : INFLECTION_MARK];
    const model = modelIndex === undefined ? undefined : words[modelIndex];
    return model ? inflectLike(lemma, model, words.slice(0, modelIndex)) : lemma;
  }

  return template.replace(
    PLACEHOLDER,
    (_placeholder, capture?: string, conversion?: string, lemma?: string, model?: string) =>
      capture ? fillCapture(capture, conversion) : fillInflection(lemma ?? '', model),
  );
}

function joinWords(words: Word[], conversionName: string | undefined): string {
  const texts = words.map((word, index) => {
    const previousWord = words[index - 1];
    if (previousWord) {
      return (previousWord.end < word.start ? ' ' : '') + word.text;
    }
    if (conversionName) {
      return convertWord(word, conversionName);
    }
    return getMovableText(word, words[1]);
  });
  return texts.join('');
}

function convertWord(word: Word, conversionName: string): string {
  const convert = WORD_CONVERSIONS[conversionName];
  if (!convert) {
    throw new Error(`Unknown word conversion .${conversionName}`);
  }
  return convert(word);
}

/** Returns `word` as it is written away from its sentence start and from its contraction. */
function getMovableText(word: Word, nextWord: Word | undefined): string {
  if (CONTRACTION_PART.test(word.lowercase) && nextWord?.start !== word.end) {
    return word.normal;
  }
  const keepsCapitals =
    word.isName || word.partOfSpeech === 'PROPN' || /^I$|.\p{Lu}/u.test(word.text);
  return keepsCapitals ? word.text : word.lowercase;
}
