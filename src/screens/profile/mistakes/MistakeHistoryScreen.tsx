import { Fragment, type ReactElement } from 'react';

import type { MistakeGroup } from '@/api/progress';
import { Card } from '@/components/Card';
import { QueryContent } from '@/components/QueryContent';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton, SkeletonTile } from '@/components/Skeleton';

import { useProgress } from '../useProgress';
import { MistakeRows } from './MistakeRows';

const SKELETON = (
  <Skeleton count={3}>
    <SkeletonTile iconSize={0} hasButton />
  </Skeleton>
);

const SECTIONS: { status: MistakeGroup['status']; title: string }[] = [
  { status: 'recurring', title: 'Recurring' },
  { status: 'seenOnce', title: 'Seen once' },
  { status: 'fixed', title: 'Fixed' },
];

/** It has at most one row per pattern, which is short enough for a plain scroll view. */
export function MistakeHistoryScreen(): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader title="Your mistakes" />}>
      <QueryContent query={useProgress()} skeleton={SKELETON}>
        {({ mistakeGroups }) =>
          SECTIONS.map(({ status, title }) => {
            const groups = mistakeGroups.filter((group) => group.status === status);
            return (
              groups.length > 0 && (
                <Fragment key={status}>
                  <SectionHeading title={title} />
                  <Card>
                    <MistakeRows groups={groups} />
                  </Card>
                </Fragment>
              )
            );
          })
        }
      </QueryContent>
    </ScrollScreen>
  );
}
