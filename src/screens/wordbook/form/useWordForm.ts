import { zodResolver } from '@hookform/resolvers/zod';
import { getTermKey, WORD_LIMITS } from '@offcuff/domain';
import { useMutation } from '@tanstack/react-query';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useServices } from '@/hooks/useServices';
import { useUserScope } from '@/hooks/useUserScope';
import type { WordEntry } from '@/stores/wordEntry';
import type { AddWordResult, EditWordResult } from '@/stores/wordStore';
import { formatNumber } from '@/wording/formatCount';

const NO_TERM_MESSAGE = 'Type a word or a phrase.';

function defineLimitedText(maxLength: number): z.ZodString {
  return z.string().max(maxLength, `Keep it to ${formatNumber(maxLength)} characters or fewer.`);
}

const wordSchema = z.object({
  term: defineLimitedText(WORD_LIMITS.maxTermLength).refine(
    (term) => getTermKey(term) !== '',
    NO_TERM_MESSAGE,
  ),
  definition: defineLimitedText(WORD_LIMITS.maxDefinitionLength),
  example: defineLimitedText(WORD_LIMITS.maxExampleLength),
});
export type WordValues = z.output<typeof wordSchema>;

interface WordForm {
  fields: UseFormReturn<WordValues>;
  submitForm(): void;
  isSubmitting: boolean;
  submitError: Error | null;
  /** The id of the entry once it is saved. A rename changes it. */
  savedId: string | null;
  /** The id of the entry that already has the submitted term. */
  duplicateId: string | null;
}

/** Edits `entry`, or else adds a word that starts as `initialTerm`. */
export function useWordForm(entry: WordEntry | undefined, initialTerm = ''): WordForm {
  const { words } = useUserScope();
  const { haptics } = useServices();
  const fields = useForm({
    resolver: zodResolver(wordSchema),
    defaultValues: {
      term: entry?.term ?? initialTerm,
      definition: entry?.definition ?? '',
      example: entry?.example ?? '',
    },
  });
  const term = useWatch({ control: fields.control, name: 'term' });

  const { mutate, data, variables, isPending, error } = useMutation({
    mutationFn: (values: WordValues): Promise<AddWordResult | EditWordResult> =>
      entry ? words.editWord(entry.id, values) : words.addWord({ ...values, sourceType: 'manual' }),
    onSuccess({ outcome }) {
      if (outcome === 'invalid') {
        fields.setError('term', { message: NO_TERM_MESSAGE });
      } else {
        haptics.playEffect(outcome === 'duplicate' ? 'warning' : 'success');
      }
    },
  });

  return {
    fields,
    submitForm: () => void fields.handleSubmit((values) => mutate(values))(),
    isSubmitting: isPending,
    submitError: error,
    savedId: data?.outcome === 'added' || data?.outcome === 'saved' ? data.id : null,
    duplicateId: data?.outcome === 'duplicate' && variables?.term === term ? data.id : null,
  };
}
