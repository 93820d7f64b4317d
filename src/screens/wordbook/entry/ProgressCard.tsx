import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ExampleText } from '@/components/ExampleText';
import { IconBox } from '@/components/IconBox';
import { RowContent } from '@/components/RowContent';
import { useToday } from '@/hooks/useToday';
import type { WordEntry } from '@/stores/wordEntry';
import { PRACTICE_ICONS } from '@/theme/semanticTints';

import { formatReviewDate, formatUseCount } from '../wordbookWording';

/** When the entry is next reviewed, and how the learner has used it. */
export function ProgressCard({ entry }: { entry: WordEntry }): ReactElement {
  const { term, nextReview, usage } = entry;
  const today = useToday();

  return (
    <Card variant="tile">
      <RowContent
        title="Next review"
        subtitle={`Due ${formatReviewDate(nextReview, today)}`}
        leading={<IconBox icon="calendar-outline" tint="gold" />}
      />
      <Divider />
      {usage ? (
        <>
          <RowContent
            title={formatUseCount(usage.useCount)}
            subtitle={usage.sourceType === 'writing' ? 'You last wrote' : 'You last said'}
            leading={<IconBox {...PRACTICE_ICONS[usage.sourceType]} />}
          />
          <ExampleText sentence={usage.sentence} term={term} />
        </>
      ) : (
        <RowContent
          title="Not used yet"
          subtitle="Try it in a draft or a conversation"
          leading={<IconBox icon="chatbubbles-outline" tint="plum" />}
        />
      )}
    </Card>
  );
}
