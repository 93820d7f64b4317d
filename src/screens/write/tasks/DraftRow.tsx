import type { DraftStatus } from '@offcuff/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PressableSurface } from '@/components/PressableSurface';
import { Column, Row } from '@/components/Stack';
import type { DraftWithStatus } from '@/hooks/useDraftStatuses';
import { useRelativeDate } from '@/hooks/useRelativeDate';
import type { TintName } from '@/theme/colors';
import { FONTS, MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';
import { formatCount } from '@/wording/formatCount';
import { joinLabels } from '@/wording/joinLabels';

import { DRAFT_TYPE_LABELS, formatDraftTitle } from '../labels';

const EXCERPT_LENGTH = 120;

interface StatusBadge {
  label: string;
  tint: TintName;
}

const STATUS_BADGES: Record<DraftStatus, StatusBadge> = {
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
  const excerpt = draft.body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ').trim();
  const routeName = draft.status === 'draft' ? 'Editor' : 'Feedback';

  return (
    <Card variant="tile" style={styles.card}>
      <PressableSurface
        isFlat
        style={styles.summary}
        onPress={() => navigation.navigate(routeName, { draftId: draft.id })}
      >
        <Column gap="none" style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          {draft.title.trim() !== '' && excerpt !== '' && (
            <AppText color="textSecondary" numberOfLines={1} style={styles.excerpt}>
              {excerpt}
            </AppText>
          )}
        </Column>
        <Row gap="small" isWrapping>
          <Badge {...describeStatus(draft)} />
          <AppText variant="caption" color="textSecondary">
            {joinLabels(details)}
          </AppText>
        </Row>
      </PressableSurface>
      <View style={styles.deleteButton}>
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={`Delete ${title}`}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

function describeStatus({ status, openItemCount }: DraftWithStatus): StatusBadge {
  return status === 'reviewed' && openItemCount > 0
    ? { label: `${openItemCount} to review`, tint: 'plum' }
    : STATUS_BADGES[status];
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sibling, padding: 0 },
  summary: { gap: SPACING.small, padding: SPACING.section },
  text: { paddingRight: MIN_TOUCH_SIZE - SPACING.sibling },
  excerpt: { fontFamily: FONTS.serif },
  deleteButton: { position: 'absolute', top: SPACING.tight, right: SPACING.tight },
});
