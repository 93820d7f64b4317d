import type { ReactElement } from 'react';

import type { ConversationPhrase } from '@/api/conversations';
import { SavePhraseButton } from '@/components/SavePhraseButton';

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
  return (
    <SavePhraseButton variant={variant} phrase={{ ...phrase, ...source, sourceType: 'speaking' }} />
  );
}
