import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ConversationPhrase, ConversationSummary } from '@/api/conversations';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { RowContent } from '@/components/RowContent';
import { Column, Row } from '@/components/Stack';
import type { TintName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { AddPhraseButton, type PhraseSource } from '../AddPhraseButton';

type Issue = ConversationSummary['topIssues'][number];

const ISSUE_TINTS: Record<Issue['kind'], TintName> = {
  wording: 'red',
  fillers: 'gold',
  stress: 'blue',
  pace: 'plum',
  shortAnswers: 'green',
};

interface IssueRowProps {
  issue: Issue;
  /** The position among the top issues, from 1. Other issues have none. */
  rank?: number;
  source: PhraseSource;
}

export function IssueRow({
  issue: { kind, title, detail, phrase },
  rank,
  source,
}: IssueRowProps): ReactElement {
  const tint = ISSUE_TINTS[kind];
  const backgroundColor = useTheme().tints[tint].background;

  return (
    <Row style={styles.issue}>
      {rank !== undefined && (
        <View style={[styles.rank, { backgroundColor }]}>
          <AppText variant="label" color={tint}>
            {rank}
          </AppText>
        </View>
      )}
      <Column gap="none" isFlexible>
        <Row gap="none">
          <AppText variant="rowTitle" style={styles.issueTitle}>
            {title}
          </AppText>
          {phrase && (
            <Row gap="none" style={styles.issueActions}>
              {kind === 'stress' && <DrillButton variant="plain" phrase={phrase} />}
              <AddPhraseButton variant="plain" phrase={phrase} source={source} />
            </Row>
          )}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </Column>
    </Row>
  );
}

interface PhraseRowProps {
  phrase: ConversationPhrase;
  source: PhraseSource;
}

export function PhraseRow({ phrase, source }: PhraseRowProps): ReactElement {
  return (
    <RowContent
      title={phrase.term}
      subtitle={phrase.definition}
      trailing={
        <Row gap="small">
          <DrillButton phrase={phrase} />
          <AddPhraseButton phrase={phrase} source={source} />
        </Row>
      }
    />
  );
}

interface DrillButtonProps {
  phrase: ConversationPhrase;
  variant?: 'plain';
}

function DrillButton({ phrase: { term, example }, variant }: DrillButtonProps): ReactElement {
  const navigation = useNavigation();

  return (
    <IconButton
      variant={variant}
      icon="mic-outline"
      label={`Say it: ${term}`}
      onPress={() => navigation.navigate('PronunciationDrill', { text: example || term })}
    />
  );
}

const styles = StyleSheet.create({
  issue: { alignItems: 'flex-start' },
  issueTitle: { flex: 1 },
  // The touch targets overflow the title's line, which leaves the full width to the detail.
  issueActions: { marginVertical: -SPACING.sibling },
  rank: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
  },
});
