import { type ReactElement, useState } from 'react';

import type { Persona } from '@/api/personas';
import { CoinBadge } from '@/components/CoinBadge';
import { IconButton } from '@/components/IconButton';
import { PersonaPortrait } from '@/components/PersonaPortrait';
import { Presence } from '@/components/Presence';
import { QueryContent } from '@/components/QueryContent';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UnlockSheet } from '@/components/UnlockSheet';
import { useCoinBalance } from '@/hooks/useAccount';
import { usePersonasQuery } from '@/hooks/usePersonas';
import type { UnlockableItem } from '@/hooks/useUnlock';
import type { ScreenProps } from '@/navigation/routes';

import { ConversationCard } from '../history/ConversationCard';
import { PersonaListSkeleton } from '../SpeakSkeletons';
import { formatPersonaStyle } from '../speakWording';
import { useConversationsQuery } from '../useConversationQueries';
import { MemorySheet } from './MemorySheet';
import { PersonaCard } from './PersonaCard';

export function PersonasScreen({ navigation }: ScreenProps<'Personas'>): ReactElement {
  const personasQuery = usePersonasQuery();
  const coins = useCoinBalance();
  const [personaToUnlock, setPersonaToUnlock] = useState<Persona | null>(null);
  const [memoryPersona, setMemoryPersona] = useState<Persona | null>(null);

  function openScenarios(persona: Persona): void {
    setPersonaToUnlock(null);
    navigation.navigate('ScenarioPicker', { personaId: persona.id });
  }

  const header = (
    <ScreenHeader title="Speak">
      <CoinBadge coins={coins} />
      <IconButton
        icon="time-outline"
        label="Past conversations"
        onPress={() => navigation.navigate('ConversationHistory')}
      />
    </ScreenHeader>
  );

  return (
    <ScrollScreen header={header}>
      <UnfinishedConversation />
      <QueryContent query={personasQuery} skeleton={<PersonaListSkeleton count={5} />}>
        {(personas) =>
          personas.map((persona) => (
            <PersonaCard
              key={persona.id}
              persona={persona}
              onPress={() =>
                persona.isUnlocked ? openScenarios(persona) : setPersonaToUnlock(persona)
              }
              onMemoryPress={() => setMemoryPersona(persona)}
            />
          ))
        }
      </QueryContent>
      <Presence>
        {memoryPersona && (
          <MemorySheet persona={memoryPersona} onClose={() => setMemoryPersona(null)} />
        )}
      </Presence>
      <Presence>
        {personaToUnlock && (
          <UnlockSheet
            item={convertToUnlockableItem(personaToUnlock)}
            leading={<PersonaPortrait persona={personaToUnlock} size={60} />}
            onUnlocked={() => openScenarios(personaToUnlock)}
            onClose={() => setPersonaToUnlock(null)}
          />
        )}
      </Presence>
    </ScrollScreen>
  );
}

/** Shows the latest conversation if the learner left it, or lost the signal, part of the way in. */
function UnfinishedConversation(): ReactElement | null {
  const conversation = useConversationsQuery().data?.[0];
  const isUnfinished = conversation?.endedAt === null && conversation.userTurnCount > 0;
  return isUnfinished ? <ConversationCard conversation={conversation} /> : null;
}

function convertToUnlockableItem(persona: Persona): UnlockableItem {
  const { id, name, coinCost } = persona;
  return {
    itemType: 'persona',
    itemId: id,
    title: name,
    description: formatPersonaStyle(persona),
    coinCost,
  };
}
