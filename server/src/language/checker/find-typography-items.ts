import { z } from 'zod';

import { readContentFile } from '../../content-files';
import { capitalizeText } from '../text/letter-case';
import type { CheckerItem } from './checker-item';
import { isDictionaryWord } from './spelling/vocabulary';

const ruleSchema = z.strictObject({
  id: z.string(),
  patternId: z.string(),
  regex: z.string().transform((source) => new RegExp(source, 'gu')),
  /** May use the groups `$1` to `$9`. */
  replacement: z.string(),
  isCapitalized: z.boolean().default(false),
  message: z.string(),
  example: z.string(),
  corrected: z.string(),
  counterExample: z.string(),
});

/** Rules about spaces and capitals, which token patterns cannot see. */
export const typographyRules = readContentFile('checker/typography.yaml', z.array(ruleSchema));

export function findTypographyItems(paragraph: string): CheckerItem[] {
  return typographyRules.flatMap((rule) =>
    [...paragraph.matchAll(rule.regex)].flatMap((match) => {
      // A product name such as `npm` keeps its lowercase letter.
      if (rule.isCapitalized && !isDictionaryWord(match[0])) {
        return [];
      }
      const text = rule.replacement.replace(
        /\$(\d)/g,
        (_group, digit) => match[Number(digit)] ?? '',
      );
      return {
        start: match.index,
        end: match.index + match[0].length,
        category: 'grammar',
        message: rule.message,
        suggestion: rule.isCapitalized ? capitalizeText(text) : text,
        ruleId: rule.id,
        patternId: rule.patternId,
        phrase: null,
      };
    }),
  );
}
