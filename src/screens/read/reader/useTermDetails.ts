import { getTermKey } from '@offcuff/domain';
import { useQuery } from '@tanstack/react-query';

import { defineTerm } from '@/api/dictionary';
import { useUserScope } from '@/hooks/useUserScope';

import {
  type ArticleIndex,
  getBaseForm,
  getSpanText,
  getTargetText,
  type GlossaryEntry,
  type TapTarget,
} from './articleIndex';

export type Sense = Pick<GlossaryEntry, 'partOfSpeech' | 'definition' | 'example'>;

export interface TermDetails {
  /** The base form. */
  term: string;
  pronunciation: string | null;
  senses: Sense[];
  isLoading: boolean;
  error: Error | null;
  retryLookup(): void;
}

/** Returns the article's glossary entry at once, then the dictionary's senses for this sentence. */
export function useTermDetails(index: ArticleIndex, target: TapTarget): TermDetails {
  const { api } = useUserScope();
  const request = {
    term: getTargetText(target),
    sentence: getSpanText(index.article, target.sentence),
  };
  const query = useQuery({
    queryKey: ['definition', request],
    queryFn: () => defineTerm(api, request),
    staleTime: Infinity,
  });

  const glossaryEntry = index.glossaryByKey.get(getTermKey(request.term));
  const offlineDetails = {
    term: getBaseForm(index, request.term),
    pronunciation: glossaryEntry?.pronunciation ?? null,
    senses: glossaryEntry ? [glossaryEntry] : [],
  };
  return {
    ...(query.data ?? offlineDetails),
    isLoading: query.isFetching,
    error: query.error,
    retryLookup: () => void query.refetch(),
  };
}
