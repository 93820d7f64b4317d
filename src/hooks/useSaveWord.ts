import type { NewWord } from '@/stores/wordStore';

import { useServices } from './useServices';
import { useErrorToast, useToast } from './useToast';
import { useUserScope } from './useUserScope';

const OUTCOME_MESSAGES = {
  added: 'Added to your wordbook',
  duplicate: 'Already in wordbook',
  invalid: 'That’s too long to save as a phrase.',
};

/**
 * Returns a function that adds a word from another screen, and tells the user how it went. It calls
 * `onSaved` unless the write failed.
 */
export function useSaveWord(onSaved?: () => void): (word: NewWord) => void {
  const { words } = useUserScope();
  const { haptics } = useServices();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return (word) => {
    words.addWord(word).then(({ outcome }) => {
      haptics.playEffect(outcome === 'added' ? 'success' : 'warning');
      showToast({ message: OUTCOME_MESSAGES[outcome] });
      onSaved?.();
    }, showErrorToast);
  };
}
