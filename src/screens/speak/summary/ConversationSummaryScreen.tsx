import { COIN_REWARDS, CONVERSATION_LIMITS } from '@offcuff/domain';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CoinBadge } from '@/components/CoinBadge';
import { Notice } from '@/components/Notice';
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
      <SummaryStatistics title={title} persona={persona} summary={summary} />
      {summary.isSample && <SampleNotice />}
      {userTurnCount < minRewardedUserTurnCount && (
        <Notice
          tint="gold"
          icon="disc"
          message={`Take ${minRewardedUserTurnCount} turns next time to earn ${COIN_REWARDS.conversation} coins.`}
        />
      )}
      {userTurnCount > 0 && (
        <Section title="Top issues">
          {topIssues.map((issue, index) => (
            <IssueRow key={issue.title} issue={issue} index={index} source={source} />
          ))}
          {topIssues.length === 0 && (
            <AppText color="textSecondary">Nothing stood out this time. Nicely done.</AppText>
          )}
        </Section>
      )}
      {suggestedPhrases.length > 0 && (
        <Section title="Phrases to keep">
          {suggestedPhrases.map((phrase) => (
            <PhraseRow key={phrase.term} phrase={phrase} source={source} />
          ))}
        </Section>
      )}
      {persona && newMemoryNotes.length > 0 && (
        <Section title={`${persona.shortName} will remember`}>
          <MemoryNotes notes={newMemoryNotes} />
        </Section>
      )}
    </ScrollScreen>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
