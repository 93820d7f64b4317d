import { type ReactElement, useState } from 'react';

import type { Persona } from '@/api/personas';
import { CoinBadge } from '@/components/CoinBadge';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useCoinBalance } from '@/hooks/useAccount';
import { usePersonasQuery } from '@/hooks/usePersonas';
import type { ScreenProps } from '@/navigation/routes';

import { MemorySheet } from './MemorySheet';
import { PersonaCard } from './PersonaCard';

const SKELETON_HEIGHTS = [130, 130, 130, 130];

export function PersonasScreen({ navigation }: ScreenProps<'Personas'>): ReactElement {
  const personasQuery = usePersonasQuery();
  const coins = useCoinBalance();
  const [memoryPersona, setMemoryPersona] = useState<Persona | null>(null);

  function openScenarios(persona: Persona): void {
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
      <QueryContent query={personasQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {(personas) =>
          personas.map((persona) => (
            <PersonaCard
              key={persona.id}
              persona={persona}
              onPress={() =>
                persona.isUnlocked ? openScenarios(persona) : navigation.navigate('Shop')
              }
              onMemoryPress={() => setMemoryPersona(persona)}
            />
          ))
        }
      </QueryContent>
      {memoryPersona && (
        <MemorySheet persona={memoryPersona} onClose={() => setMemoryPersona(null)} />
      )}
    </ScrollScreen>
  );
}
