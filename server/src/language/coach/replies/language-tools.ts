import type { Audience } from '@offcuff/domain';

import type { Workers } from '../../../workers/create-workers';
import type { CheckerItem } from '../../checker/checker-item';
import type { TermDefinition } from '../../dictionary/term-definition';

/** The analysis that needs a worker thread. */
export interface LanguageTools {
  defineTerm(term: string): Promise<TermDefinition>;
  /** Checks grammar and word choice. */
  checkText(text: string): Promise<CheckerItem[]>;
  /** Checks tone too, as in one line of an email to `audience`. */
  checkEmail(text: string, audience: Audience): Promise<CheckerItem[]>;
}

export function createLanguageTools({ checker, dictionary }: Workers): LanguageTools {
  return {
    defineTerm: (term) => dictionary.runTask('defineTerm', { term }),
    checkText: (text) => checker.runTask('checkText', { text, mode: 'writing' }),
    async checkEmail(body, audience) {
      const { items } = await checker.runTask('checkDraft', { body, type: 'email', audience });
      return items.filter(({ category }) => category !== 'structure');
    },
  };
}
