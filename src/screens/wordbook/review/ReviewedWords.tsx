import { Fragment, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { RowContent } from '@/components/RowContent';
import { SectionHeading } from '@/components/SectionHeading';
import { Column } from '@/components/Stack';
import { useToday } from '@/hooks/useToday';
import { useWords } from '@/hooks/useWords';

import { StatusBadge } from '../StatusBadge';
import { formatReviewDate } from '../wordbookWording';
import type { CardAnswer } from './reviewQueue';

/** Each word of a finished session, with its new status and its next review. */
export function ReviewedWords({ answers }: { answers: CardAnswer[] }): ReactElement {
  const today = useToday();
  const reviewedIds = new Set(answers.map(({ wordId }) => wordId));
  const entries = useWords().filter(({ id }) => reviewedIds.has(id));

  return (
    <Column>
      <SectionHeading title="Your words" />
      <Card variant="tile">
        {entries.map(({ id, term, status, nextReview }, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <RowContent
              title={term}
              subtitle={`Due ${formatReviewDate(nextReview, today)}`}
              trailing={<StatusBadge status={status} />}
              maxLineCount={2}
            />
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}
