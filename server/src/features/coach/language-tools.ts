import type { LanguageTools } from '../../language/coach/replies/reply';
import type { Workers } from '../../workers/create-workers';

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
