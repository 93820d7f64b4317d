import { getTermKey } from '@offcuff/domain';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useSaveWord } from '@/hooks/useSaveWord';
import { useWordsByTermKey } from '@/hooks/useWords';
import type { NewWord } from '@/stores/wordStore';

import { Button } from './Button';
import { IconButton } from './IconButton';

interface SavePhraseButtonProps {
  /** Null disables the button, which keeps its neighbors in place. */
  phrase: NewWord | null;
  /** `secondary` and `plain` are the variants of an `IconButton`. */
  variant?: 'labeled' | 'secondary' | 'plain';
  /** Applies to the `labeled` variant. */
  style?: StyleProp<ViewStyle>;
}

/** Adds `phrase` to the wordbook. Its bookmark is filled while the phrase is there. */
export function SavePhraseButton({
  phrase,
  variant = 'secondary',
  style,
}: SavePhraseButtonProps): ReactElement {
  const saveWord = useSaveWord();
  const term = phrase?.term ?? '';
  const isSaved = useWordsByTermKey().has(getTermKey(term));
  const icon = isSaved ? 'bookmark' : 'bookmark-outline';
  const accessibilityLabel = `${isSaved ? 'Saved' : 'Save'} phrase: ${term}`;
  const savePhrase = (): void => {
    if (phrase) {
      saveWord(phrase);
    }
  };

  return variant === 'labeled' ? (
    <Button
      variant="secondary"
      icon={icon}
      label={isSaved ? 'Saved' : 'Save phrase'}
      accessibilityLabel={accessibilityLabel}
      isDisabled={!phrase}
      onPress={savePhrase}
      style={style}
    />
  ) : (
    <IconButton
      variant={variant}
      icon={icon}
      label={accessibilityLabel}
      isDisabled={!phrase}
      onPress={savePhrase}
    />
  );
}
