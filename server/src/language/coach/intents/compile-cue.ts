import type { WordSpan } from '@offcuff/domain';

type WordClasses = Record<string, string[]>;

const ANY_WORD = '(?:\\S+ )';
const NUMBER = '\\d\\S*';

const PLACEHOLDER_PATTERNS: Record<string, string> = {
  '*': `${ANY_WORD}{0,5}`,
  _: ANY_WORD,
  '_?': `${ANY_WORD}?`,
  '{word}': `(${ANY_WORD})`,
  '{term}': `(${ANY_WORD}{1,7}?)`,
  '{sentence}': `(${ANY_WORD}+)`,
};

/**
 * Compiles a cue of `content/coach/intents/`. The result matches the output of `joinCueWords`, and
 * has one group per element in braces.
 */
export function compileCue(cue: string, wordClasses: WordClasses): RegExp {
  const elements = cue.split(' ').map((element) => compileElement(element, wordClasses));
  return new RegExp(`(?<!\\S)${elements.join('')}`, 'd');
}

/** Returns the lowercase `words`, each followed by one space. */
export function joinCueWords(words: WordSpan[]): string {
  return words.map(({ text }) => `${text} `).join('');
}

function compileElement(element: string, wordClasses: WordClasses): string {
  if (element === '^') {
    return `^${compileChoice('@preamble', wordClasses)}*?`;
  }
  if (element === '$') {
    return `${compileChoice('@closing', wordClasses)}*$`;
  }
  if (element.startsWith('{@')) {
    return `(${compileChoice(element.slice(1, -1), wordClasses)})`;
  }
  const choice = element.replace(/[?*]$/, '');
  const quantifier = element.slice(choice.length);
  return PLACEHOLDER_PATTERNS[element] ?? compileChoice(choice, wordClasses) + quantifier;
}

function compileChoice(choice: string, wordClasses: WordClasses): string {
  const words = choice.split('|').flatMap((alternative) => {
    const classWords = alternative.startsWith('@')
      ? wordClasses[alternative.slice(1)]
      : [alternative === '#' ? NUMBER : alternative];
    if (!classWords) {
      throw new Error(`Unknown word class ${alternative} in a Coach cue`);
    }
    return classWords;
  });
  return `(?:(?:${words.join('|')}) )`;
}
