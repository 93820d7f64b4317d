import type { Article } from '@/api/reading';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useUserScope } from '@/hooks/useUserScope';

const OUTCOME_MESSAGES = {
  added: 'Added to wordbook',
  duplicate: 'Already in wordbook',
  invalid: 'That’s too long for the wordbook.',
};

interface NewWord {
  term: string;
  definition: string | undefined;
  example: string;
}

/** Returns a function that saves a word from `article`, and calls `onSaved` unless that failed. */
export function useAddWord(article: Article, onSaved: () => void): (word: NewWord) => void {
  const { words } = useUserScope();
  const { haptics } = useServices();
  const showToast = useToast();

  return (word) => {
    words
      .addWord({ ...word, sourceType: 'reading', sourceId: article.id, sourceTitle: article.title })
      .then(
        ({ outcome }) => {
          haptics.playEffect(outcome === 'added' ? 'success' : 'warning');
          showToast({ message: OUTCOME_MESSAGES[outcome] });
          onSaved();
        },
        (error: Error) => showToast({ message: error.message }),
      );
  };
}
