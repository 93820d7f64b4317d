import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { AppText } from '@/components/AppText';

/** Longer terms take a smaller size, so that a word is not broken on a narrow phone. */
const MAX_DISPLAY_LENGTH = 12;
const MAX_TITLE_LENGTH = 15;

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

function chooseVariant({ length }: string): 'display' | 'title' | 'statistic' {
  if (length <= MAX_DISPLAY_LENGTH) {
    return 'display';
  }
  return length <= MAX_TITLE_LENGTH ? 'title' : 'statistic';
}
