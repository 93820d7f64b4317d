import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ConversationPhrase, ConversationSummary } from '@/api/conversations';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { RowContent } from '@/components/RowContent';
import { Row } from '@/components/Stack';
import type { TintName } from '@/theme/colors';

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
  index: number;
  source: PhraseSource;
}

export function IssueRow({
  issue: { kind, title, detail, phrase },
  index,
  source,
}: IssueRowProps): ReactElement {
  return (
    <RowContent
      leading={<Badge tint={ISSUE_TINTS[kind]} label={String(index + 1)} />}
      title={title}
      subtitle={detail}
      trailing={
        phrase && (
          <Row gap="small">
            {kind === 'stress' && <DrillButton phrase={phrase} />}
            <AddPhraseButton phrase={phrase} source={source} />
          </Row>
        )
      }
    />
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

function DrillButton({ phrase: { term, example } }: { phrase: ConversationPhrase }): ReactElement {
  const navigation = useNavigation();

  return (
    <IconButton
      icon="mic-outline"
      label={`Say it: ${term}`}
      onPress={() => navigation.navigate('PronunciationDrill', { text: example || term })}
    />
  );
}
