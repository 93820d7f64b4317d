import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ConversationOverview } from '@/api/conversations';
import { Badge } from '@/components/Badge';
import { LinkCard } from '@/components/LinkCard';
import { PersonaPortrait } from '@/components/PersonaPortrait';
import { usePersona } from '@/hooks/usePersonas';
import { useRelativeDate } from '@/hooks/useRelativeDate';
import { formatCount } from '@/wording/formatCount';
import { joinLabels } from '@/wording/joinLabels';

import { formatConversationTitle } from '../speakWording';

export function ConversationCard({
  conversation,
}: {
  conversation: ConversationOverview;
}): ReactElement {
  const navigation = useNavigation();
  const { id, personaId, scenario, status, startedAt, userTurnCount, averageWpm } = conversation;
  const persona = usePersona(personaId);
  const details = [
    useRelativeDate(startedAt),
    formatCount(userTurnCount, 'turn'),
    averageWpm !== null && `${averageWpm}\u00A0wpm`,
  ];

  return (
    <LinkCard
      leading={persona && <PersonaPortrait persona={persona} />}
      title={formatConversationTitle(scenario, persona)}
      subtitle={joinLabels(details)}
      trailing={status === 'ended' ? undefined : <Badge tint="gold" label="Unfinished" />}
      onPress={() => navigation.navigate('Transcript', { conversationId: id })}
    />
  );
}
