import type { ReactElement } from 'react';

import type { TurnTips } from '@/api/conversations';
import { Column } from '@/components/Stack';
import { joinLabels } from '@/wording/joinLabels';

import { AddPhraseButton, type PhraseSource } from './AddPhraseButton';
import { TipRow } from './TipRow';

type Wording = NonNullable<TurnTips['naturalWording']>;

interface WordingRowsProps {
  /** Most useful first. */
  wordings: Wording[];
  /** False shows the first corrected sentence only, with a count of the others. */
  showsAll: boolean;
  source: PhraseSource;
}

export function WordingRows({ wordings, showsAll, source }: WordingRowsProps): ReactElement {
  // A corrected sentence already has all of its corrections applied.
  const sentenceWordings = wordings.filter(
    (wording) => wordings.find(({ sentence }) => sentence === wording.sentence) === wording,
  );
  const shownWordings = showsAll ? sentenceWordings : sentenceWordings.slice(0, 1);
  const hiddenCount = sentenceWordings.length - shownWordings.length;
  const label = joinLabels(['More natural', hiddenCount > 0 && `${hiddenCount} more later`]);

  return (
    <Column gap="tight">
      {shownWordings.map(({ sentence, phrase }, index) => (
        <TipRow
          key={sentence}
          label={index === 0 ? label : undefined}
          text={sentence}
          emphases={wordings
            .filter((wording) => wording.sentence === sentence)
            .map(({ suggestion }) => suggestion)}
        >
          {phrase && <AddPhraseButton variant="plain" phrase={phrase} source={source} />}
        </TipRow>
      ))}
    </Column>
  );
}
