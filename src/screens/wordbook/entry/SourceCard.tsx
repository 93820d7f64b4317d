import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { LinkCard } from '@/components/LinkCard';
import { RowContent } from '@/components/RowContent';
import { useDrafts } from '@/hooks/useDrafts';
import { useRelativeDate } from '@/hooks/useRelativeDate';
import type { WordEntry } from '@/stores/wordEntry';
import { PRACTICE_ICONS } from '@/theme/semanticTints';

import { describeSource, WORD_SOURCE_LABELS } from '../wordbookWording';

const MANUAL_ICON = { icon: 'add', tint: 'blue' } as const;

export function SourceCard({ entry }: { entry: WordEntry }): ReactElement {
  const { sourceType, sourceTitle, addedDate } = entry;
  const openSource = useSourceLink(entry);
  const date = useRelativeDate(addedDate);
  const rowProps = {
    title: describeSource(entry),
    subtitle: sourceTitle ? `${WORD_SOURCE_LABELS[sourceType]} · ${date}` : date,
    leading: <IconBox {...(sourceType === 'manual' ? MANUAL_ICON : PRACTICE_ICONS[sourceType])} />,
    maxLineCount: 2,
  };

  return openSource ? (
    <LinkCard {...rowProps} onPress={openSource} />
  ) : (
    <Card variant="tile">
      <RowContent {...rowProps} />
    </Card>
  );
}

/** Returns a function that opens the entry's source, or null if there is none to open. */
function useSourceLink({ sourceType, sourceId }: WordEntry): (() => void) | null {
  const navigation = useNavigation();
  const hasDraft = useDrafts().some(({ id }) => id === sourceId);
  if (!sourceId) {
    return null;
  }
  switch (sourceType) {
    case 'reading':
      return () => navigation.navigate('Reader', { articleId: sourceId });
    case 'speaking':
      return () => navigation.navigate('Transcript', { conversationId: sourceId });
    case 'writing':
      return hasDraft ? () => navigation.navigate('Editor', { draftId: sourceId }) : null;
    case 'manual':
      return null;
  }
}
