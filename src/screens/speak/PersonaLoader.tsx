import type { ReactElement } from 'react';

import type { Persona } from '@/api/personas';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { usePersonasQuery } from '@/hooks/usePersonas';

import { PersonaListSkeleton } from './SpeakSkeletons';

interface PersonaLoaderProps {
  personaId: string;
  /** Returns the whole screen. */
  children(persona: Persona): ReactElement;
}

/** Shows a loading or error screen until the persona is known, which it usually is from the cache. */
export function PersonaLoader({ personaId, children }: PersonaLoaderProps): ReactElement {
  const personasQuery = usePersonasQuery();
  const persona = personasQuery.data?.find(({ id }) => id === personaId);
  if (persona) {
    return children(persona);
  }

  return (
    <ScrollScreen header={<ScreenHeader title="Speak" />}>
      <QueryContent query={personasQuery} skeleton={<PersonaListSkeleton count={1} />}>
        {() => (
          <EmptyState
            icon="person-outline"
            tint="red"
            title="No longer available"
            message="Go back and choose someone else to talk to."
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
