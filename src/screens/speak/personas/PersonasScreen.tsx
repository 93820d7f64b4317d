import { type ReactElement, useState } from 'react';

import type { Persona } from '@/api/personas';
import { CoinBadge } from '@/components/CoinBadge';
import { IconButton } from '@/components/IconButton';
import { PersonaPortrait } from '@/components/PersonaPortrait';
import { QueryContent } from '@/components/QueryContent';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UnlockSheet } from '@/components/UnlockSheet';
import { useCoinBalance } from '@/hooks/useAccount';
import { usePersonasQuery } from '@/hooks/usePersonas';
import type { UnlockableItem } from '@/hooks/useUnlock';
import type { ScreenProps } from '@/navigation/routes';

import { formatPersonaStyle } from '../speakWording';
import { MemorySheet } from './MemorySheet';
import { PersonaCard } from './PersonaCard';

const SKELETON_HEIGHTS = [130, 130, 130, 130];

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
      <QueryContent query={personasQuery} skeletonHeights={SKELETON_HEIGHTS}>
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
      {memoryPersona && (
        <MemorySheet persona={memoryPersona} onClose={() => setMemoryPersona(null)} />
      )}
      {personaToUnlock && (
        <UnlockSheet
          item={convertToUnlockableItem(personaToUnlock)}
          leading={<PersonaPortrait persona={personaToUnlock} size={60} />}
          onUnlocked={() => openScenarios(personaToUnlock)}
          onClose={() => setPersonaToUnlock(null)}
        />
      )}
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
