import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { AppText } from '@/components/AppText';

/** The first size that fits is used, so that a word is not broken on a narrow phone. */
const LARGE_SIZES = [
  { variant: 'display', maxWordLength: 12, maxTermLength: 20 },
  { variant: 'title', maxWordLength: 15, maxTermLength: 40 },
] as const;

interface TermHeadingProps {
  term: string;
  align?: TextStyle['textAlign'];
}

export function TermHeading({ term, align }: TermHeadingProps): ReactElement {
  return (
    <AppText role="heading" variant={chooseVariant(term)} align={align}>
      {term}
    </AppText>
  );
}

function chooseVariant(term: string): 'display' | 'title' | 'statistic' {
  const wordLength = Math.max(...term.split(' ').map(({ length }) => length));
  const size = LARGE_SIZES.find(
    ({ maxWordLength, maxTermLength }) =>
      wordLength <= maxWordLength && term.length <= maxTermLength,
  );
  return size?.variant ?? 'statistic';
}
