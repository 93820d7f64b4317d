import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { MistakeOccurrence } from '@/api/progress';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { useRelativeDate } from '@/hooks/useRelativeDate';
import type { TintName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

const SOURCE_LABELS = { writing: 'You wrote', speaking: 'You said' };

interface OccurrenceCardProps {
  occurrence: MistakeOccurrence;
  tint: TintName;
}

export function OccurrenceCard({ occurrence, tint }: OccurrenceCardProps): ReactElement {
  const { sourceType, sentence, start, end, suggestion, message, createdAt } = occurrence;
  const { foreground: color, background: backgroundColor } = useTheme().tints[tint];
  const dateLabel = useRelativeDate(createdAt);

  return (
    <Card>
      <Column gap="tight">
        <AppText variant="overline" color="textMuted">
          {SOURCE_LABELS[sourceType]} · {dateLabel}
        </AppText>
        <AppText variant="prose">
          {sentence.slice(0, start)}
          <Text style={[styles.fault, { color, backgroundColor }]}>
            {sentence.slice(start, end)}
          </Text>
          {sentence.slice(end)}
        </AppText>
      </Column>
      <Divider />
      <Column gap="tight">
        {suggestion !== null && (
          <Row gap="small">
            <Icon name="checkmark-circle" size={18} color="green" />
            <AppText variant="rowTitle" style={styles.suggestion}>
              {suggestion.trim() === '' ? 'Leave it out' : `Use “${suggestion.trim()}”`}
            </AppText>
          </Row>
        )}
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  fault: { textDecorationLine: 'underline' },
  suggestion: { flex: 1 },
});
