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

import { PersonaListSkeleton } from '../SpeakSkeletons';
import { formatPersonaStyle } from '../speakWording';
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
