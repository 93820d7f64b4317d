import { trimTerm } from '@offcuff/domain';
import { useEffect, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { Schema } from '@/api/types';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useDefinitionQuery } from '../useDefinitionQuery';
import type { WordValues } from './useWordForm';

const LOOKUP_DELAY_MILLISECONDS = 600;
const SUGGESTED_FIELD_NAMES = ['definition', 'example'] as const;

type Sense = Schema<'Sense'>;

export type LookupState = 'idle' | 'loading' | 'unavailable' | 'unknown' | 'found';

interface SenseSuggestions {
  lookupState: LookupState;
  /** Empty while the definition is the learner's own, which a choice would overwrite. */
  senses: Sense[];
  selectedIndex: number;
  selectSense(index: number): void;
}

/** Looks the typed term up. With `shouldAutofill`, its first sense fills the empty fields. */
export function useSenseSuggestions(
  { control, getValues, setValue }: UseFormReturn<WordValues>,
  shouldAutofill: boolean,
): SenseSuggestions {
  const [typedTerm, definition] = useWatch({ control, name: ['term', 'definition'] });
  const { lookupState, senses } = useDebouncedLookup(trimTerm(typedTerm));

  useEffect(() => {
    if (!shouldAutofill || !senses) {
      return;
    }
    applySense({ getValues, setValue }, senses, senses[0]);
    // Once the term changes, the previous term's meaning must not be saved with it.
    return () => applySense({ getValues, setValue }, senses, undefined);
  }, [getValues, senses, setValue, shouldAutofill]);

  const foundSenses = senses ?? [];
  const selectedIndex = foundSenses.findIndex((sense) => sense.definition === definition);
  return {
    lookupState,
    senses: definition === '' || selectedIndex >= 0 ? foundSenses : [],
    selectedIndex,
    selectSense: (index) => applySense({ getValues, setValue }, foundSenses, foundSenses[index]),
  };
}

function useDebouncedLookup(term: string): { lookupState: LookupState; senses?: Sense[] } {
  const isOnline = useIsOnline();
  const [debouncedTerm, setDebouncedTerm] = useState(term);
  const { data, isError, isFetching } = useDefinitionQuery(debouncedTerm);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedTerm(term), LOOKUP_DELAY_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, [term]);

  const isCurrent = term === debouncedTerm;
  if (data && isCurrent) {
    return { lookupState: data.senses.length > 0 ? 'found' : 'unknown', senses: data.senses };
  }
  if (!isOnline || (isError && isCurrent)) {
    return { lookupState: 'unavailable' };
  }
  return { lookupState: isFetching || !isCurrent ? 'loading' : 'idle' };
}

/** Writes `sense` to each field that is empty or holds one of `senses`. Typed text is kept. */
function applySense(
  { getValues, setValue }: Pick<UseFormReturn<WordValues>, 'getValues' | 'setValue'>,
  senses: Sense[],
  sense: Sense | undefined,
): void {
  for (const name of SUGGESTED_FIELD_NAMES) {
    const value = getValues(name);
    if (value === '' || senses.some((candidate) => candidate[name] === value)) {
      setValue(name, sense?.[name] ?? '', { shouldDirty: true });
    }
  }
}
