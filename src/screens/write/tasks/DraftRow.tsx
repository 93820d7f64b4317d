import type { DraftStatus } from '@offcuff/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PressableSurface } from '@/components/PressableSurface';
import { Row } from '@/components/Stack';
import type { DraftWithStatus } from '@/hooks/useDraftStatuses';
import { useRelativeDate } from '@/hooks/useRelativeDate';
import type { TintName } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';
import { formatCount } from '@/wording/formatCount';
import { joinLabels } from '@/wording/joinLabels';

import { DRAFT_TYPE_LABELS, formatDraftTitle } from '../labels';

const STATUS_BADGES: Record<DraftStatus, { label: string; tint: TintName }> = {
  draft: { label: 'Draft', tint: 'blue' },
  checking: { label: 'Checking', tint: 'gold' },
  reviewed: { label: 'Checked', tint: 'green' },
  failed: { label: 'Check failed', tint: 'red' },
};

interface DraftRowProps {
  draft: DraftWithStatus;
  onDelete(): void;
}

export function DraftRow({ draft, onDelete }: DraftRowProps): ReactElement {
  const navigation = useNavigation();
  const title = formatDraftTitle(draft);
  const details = [
    DRAFT_TYPE_LABELS[draft.type],
    formatCount(draft.wordCount, 'word'),
    useRelativeDate(draft.updatedAt),
  ];
  const routeName = draft.status === 'draft' ? 'Editor' : 'Feedback';

  return (
    <Card variant="tile" style={styles.card}>
      <PressableSurface
        isFlat
        style={styles.summary}
        onPress={() => navigation.navigate(routeName, { draftId: draft.id })}
      >
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <Row gap="small" isWrapping>
          <Badge {...STATUS_BADGES[draft.status]} />
          <AppText variant="caption" color="textSecondary">
            {joinLabels(details)}
          </AppText>
        </Row>
      </PressableSurface>
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={`Delete ${title}`}
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginTop: SPACING.sibling,
    padding: 0,
    paddingRight: SPACING.tight,
  },
  summary: { flex: 1, gap: SPACING.small, padding: SPACING.section, paddingRight: 0 },
});
