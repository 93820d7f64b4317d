import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import {
  clearPersonaMemory,
  fetchPersonaMemory,
  type Persona,
  PERSONAS_QUERY_KEY,
} from '@/api/personas';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { Sheet } from '@/components/Sheet';
import { Skeleton, SkeletonText } from '@/components/Skeleton';
import { useToast } from '@/hooks/useToast';
import { useUserScope } from '@/hooks/useUserScope';

import { MemoryNotes } from '../MemoryNotes';

const SKELETON = (
  <Skeleton count={2}>
    <SkeletonText width="75%" />
  </Skeleton>
);

interface MemorySheetProps {
  persona: Persona;
  onClose(): void;
}

export function MemorySheet({
  persona: { id, shortName },
  onClose,
}: MemorySheetProps): ReactElement {
  const { api, queryClient } = useUserScope();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const notesQuery = useQuery({
    queryKey: [...PERSONAS_QUERY_KEY, id, 'memory'],
    queryFn: () => fetchPersonaMemory(api, id),
    // Cleared notes must not reappear from the cache.
    gcTime: 0,
  });
  const clearMutation = useMutation({
    mutationFn: () => clearPersonaMemory(api, id),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: PERSONAS_QUERY_KEY });
      onClose();
      showToast({ message: `${shortName} has forgotten your past talks` });
    },
  });

  const footer = isConfirming ? (
    <>
      <Button
        label="Yes, forget everything"
        variant="destructive"
        isLoading={clearMutation.isPending}
        onPress={clearMutation.mutate}
      />
      <Button label="Cancel" variant="secondary" onPress={() => setIsConfirming(false)} />
    </>
  ) : (
    <>
      <Button label="Done" onPress={onClose} />
      <Button label="Clear memory" variant="text" onPress={() => setIsConfirming(true)} />
    </>
  );

  return (
    <Sheet
      title={isConfirming ? 'Clear this memory?' : `${shortName} remembers`}
      onClose={onClose}
      footer={footer}
    >
      <AppText color="textSecondary">
        {isConfirming
          ? `${shortName} will start afresh next time. Your transcripts stay.`
          : 'These notes shape your next talk.'}
      </AppText>
      {!isConfirming && (
        <QueryContent query={notesQuery} skeleton={SKELETON}>
          {(notes) => <MemoryNotes notes={[...notes].reverse()} />}
        </QueryContent>
      )}
      {isConfirming && clearMutation.error && <ErrorNotice error={clearMutation.error} />}
    </Sheet>
  );
}
