import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useServices } from '@/hooks/useServices';
import { useUserScope } from '@/hooks/useUserScope';
import type { DraftFields } from '@/stores/draftStore';

import { createDraftSaver, type DraftSaver } from './draftSaver';
import { draftSchema } from './draftSchema';

export interface OpenedDraft {
  id: string;
  fields: DraftFields;
  /** The stored version when the editor opened, or null for a new draft. */
  version: number | null;
}

/** Returns a form that saves itself after each edit, on backgrounding and on leaving. */
export function useDraftForm({ id, fields, version }: OpenedDraft): {
  form: UseFormReturn<DraftFields>;
  saver: DraftSaver;
} {
  const { drafts } = useUserScope();
  const { appLifecycle } = useServices();
  const form = useForm({ resolver: zodResolver(draftSchema), defaultValues: fields });
  const [saver] = useState(() =>
    createDraftSaver((values) => drafts.saveDraft(id, values, version ?? 0), version === null),
  );

  useEffect(() => {
    const unsubscribeFromForm = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => saver.scheduleSave({ ...values }),
    });
    const unsubscribeFromLifecycle = appLifecycle.subscribe(() => void saver.flushSave());
    return () => {
      unsubscribeFromForm();
      unsubscribeFromLifecycle();
      void saver.flushSave();
    };
  }, [appLifecycle, form, saver]);

  return { form, saver };
}
