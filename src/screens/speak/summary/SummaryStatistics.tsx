import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ConversationSummary } from '@/api/conversations';
import type { Persona } from '@/api/personas';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PersonaPortrait } from '@/components/PersonaPortrait';
import { Column, Row } from '@/components/Stack';
import { Statistic } from '@/components/Statistic';
import { SPACING } from '@/theme/tokens';

interface SummaryStatisticsProps {
  title: string;
  persona: Persona | undefined;
  summary: ConversationSummary;
}

export function SummaryStatistics({
  title,
  persona,
  summary,
}: SummaryStatisticsProps): ReactElement {
  const { userTurnCount, averageWpm, fillerCount, usedGoalTerms, farewell } = summary;
  const appearance = {
    color: 'onFeatured',
    labelColor: 'onFeaturedSecondary',
    style: styles.statistic,
  } as const;
  const quotedTerms = usedGoalTerms.map((term) => `“${term}”`).join(' and ');

  return (
    <Card variant="featured" style={styles.card}>
      <Row>
        {persona && <PersonaPortrait persona={persona} />}
        <Column gap="none" isFlexible>
          <AppText role="heading" variant="heading" color="onFeatured">
            {title}
          </AppText>
          <AppText variant="caption" color="onFeaturedSecondary">
            {quotedTerms ? `You used ${quotedTerms} on your own.` : `“${farewell}”`}
          </AppText>
        </Column>
      </Row>
      <Row gap="tight" style={styles.statistics}>
        <Statistic
          {...appearance}
          value={userTurnCount}
          label={userTurnCount === 1 ? 'turn' : 'turns'}
        />
        <Statistic
          {...appearance}
          value={averageWpm}
          label={averageWpm === null ? 'no spoken turns' : 'average wpm'}
        />
        <Statistic
          {...appearance}
          value={fillerCount}
          label={fillerCount === 1 ? 'filler' : 'fillers'}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.section },
  statistics: { alignItems: 'flex-start' },
  statistic: { flexGrow: 1, flexShrink: 1 },
});
