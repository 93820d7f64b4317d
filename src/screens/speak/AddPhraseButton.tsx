import type { ReactElement } from 'react';

import type { ConversationPhrase } from '@/api/conversations';
import { IconButton } from '@/components/IconButton';
import { useSaveWord } from '@/hooks/useSaveWord';
import { useWordsByTermKey } from '@/hooks/useWords';
import { getTermKey } from '@offcuff/domain';

export interface PhraseSource {
  sourceId: string | null;
  sourceTitle: string;
}

interface AddPhraseButtonProps {
  phrase: ConversationPhrase;
  source: PhraseSource;
  variant?: 'secondary' | 'plain';
}

export function AddPhraseButton({ phrase, source, variant }: AddPhraseButtonProps): ReactElement {
  const saveWord = useSaveWord();
  const isSaved = useWordsByTermKey().has(getTermKey(phrase.term));

  return (
    <IconButton
      variant={variant}
      icon={isSaved ? 'checkmark' : 'add'}
      label={isSaved ? `${phrase.term} is in your wordbook` : `Add ${phrase.term} to wordbook`}
      onPress={() => saveWord({ ...phrase, ...source, sourceType: 'speaking' })}
    />
  );
}
