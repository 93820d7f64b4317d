import { COIN_REWARDS, CONVERSATION_LIMITS } from '@offcuff/domain';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CoinBadge } from '@/components/CoinBadge';
import { IconBox } from '@/components/IconBox';
import { Notice } from '@/components/Notice';
import { Reveal } from '@/components/Reveal';
import { RowContent } from '@/components/RowContent';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { usePersona } from '@/hooks/usePersonas';
import type { ScreenProps } from '@/navigation/routes';

import { MemoryNotes } from '../MemoryNotes';
import { SampleNotice } from '../SampleNotice';
import { formatConversationTitle } from '../speakWording';
import { IssueRow, PhraseRow } from './SummaryRows';
import { SummaryStatistics } from './SummaryStatistics';

const { minRewardedUserTurnCount } = CONVERSATION_LIMITS;

export function ConversationSummaryScreen({
  navigation,
  route,
}: ScreenProps<'ConversationSummary'>): ReactElement {
  const { summary } = route.params;
  const { userTurnCount, coinsEarned, topIssues, suggestedPhrases, newMemoryNotes } = summary;
  const { otherCorrections = [] } = summary;
  const persona = usePersona(summary.personaId);
  const title = formatConversationTitle(summary.scenario, persona);
  const source = { sourceId: summary.conversationId, sourceTitle: title };

  const header = (
    <ScreenHeader title="Summary" leadingAction="close">
      {coinsEarned > 0 && <CoinBadge coins={coinsEarned} isReward />}
    </ScreenHeader>
  );

  return (
    <ScrollScreen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
      <Reveal>
        <SummaryStatistics title={title} persona={persona} summary={summary} />
      </Reveal>
      {summary.isSample && <SampleNotice />}
      {userTurnCount < minRewardedUserTurnCount && (
        <Notice
          tint="gold"
          icon="disc"
          message={`Take ${minRewardedUserTurnCount} turns to earn ${COIN_REWARDS.conversation} coins.`}
        />
      )}
      {userTurnCount > 0 && (
        <Section title="Top issues" order={1}>
          {topIssues.map((issue, index) => (
            <IssueRow key={issue.title} issue={issue} rank={index + 1} source={source} />
          ))}
          {topIssues.length === 0 && (
            <RowContent
              leading={<IconBox icon="checkmark" tint="green" />}
              title="Nicely done"
              subtitle="Nothing stood out this time."
            />
          )}
        </Section>
      )}
      {otherCorrections.length > 0 && (
        <Section title="More corrections" order={2}>
          {otherCorrections.map((issue) => (
            <IssueRow key={issue.title} issue={issue} source={source} />
          ))}
        </Section>
      )}
      {suggestedPhrases.length > 0 && (
        <Section title="Phrases to keep" order={3}>
          {suggestedPhrases.map((phrase) => (
            <PhraseRow key={phrase.term} phrase={phrase} source={source} />
          ))}
        </Section>
      )}
      {persona && newMemoryNotes.length > 0 && (
        <Section title={`${persona.shortName} will remember`} order={4}>
          <MemoryNotes notes={newMemoryNotes} />
        </Section>
      )}
    </ScrollScreen>
  );
}

interface SectionProps {
  title: string;
  order: number;
  children: ReactNode;
}

function Section({ title, order, children }: SectionProps): ReactElement {
  return (
    <Reveal order={order}>
      <Card>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {children}
      </Card>
    </Reveal>
  );
}
