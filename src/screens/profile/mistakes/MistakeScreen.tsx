import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { fetchMistakeDetail, type MistakeGroup } from '@/api/progress';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonRow, SkeletonText } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import { useOpenPractice } from '@/hooks/useOpenPractice';
import { useUserScope } from '@/hooks/useUserScope';
import type { ScreenProps } from '@/navigation/routes';
import { CATEGORY_TINTS, PRACTICE_ICONS } from '@/theme/semanticTints';
import { CATEGORY_LABELS } from '@/wording/labels';

import { describeAbsence, describeFrequency } from './mistakeWording';
import { OccurrenceCard } from './OccurrenceCard';

const SKELETON = (
  <Skeleton count={3}>
    <Card>
      <SkeletonText variant="overline" width="40%" />
      <SkeletonText variant="prose" lineCount={2} />
      <SkeletonRow iconSize={0} />
    </Card>
  </Skeleton>
);

export function MistakeScreen({ route }: ScreenProps<'Mistake'>): ReactElement {
  const { patternId, title } = route.params;
  const { api } = useUserScope();
  const openPractice = useOpenPractice();
  const query = useQuery({
    queryKey: ['mistakeDetail', patternId],
    queryFn: () => fetchMistakeDetail(api, patternId),
  });
  const target = query.data?.group.practiceTarget;
  const footer = target && (
    <Button
      label="Practise this"
      icon={PRACTICE_ICONS[target.practiceType].icon}
      onPress={() => openPractice(target)}
    />
  );

  return (
    <ScrollScreen header={<ScreenHeader title={title} />} footer={footer}>
      <QueryContent query={query} skeleton={SKELETON}>
        {({ group, occurrences }) => (
          <>
            <GroupSummary group={group} />
            {occurrences.map((occurrence) => (
              <OccurrenceCard
                key={occurrence.id}
                occurrence={occurrence}
                tint={CATEGORY_TINTS[group.category]}
              />
            ))}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function GroupSummary({ group }: { group: MistakeGroup }): ReactElement {
  return (
    <>
      <Row isWrapping>
        <Badge tint={CATEGORY_TINTS[group.category]} label={CATEGORY_LABELS[group.category]} />
        <AppText variant="caption" color="textSecondary">
          {describeFrequency(group)}
        </AppText>
      </Row>
      {group.status === 'fixed' && (
        <Notice
          tint="green"
          icon="checkmark-circle-outline"
          title="Fixed"
          message={`${describeAbsence(group)}.`}
        />
      )}
    </>
  );
}
