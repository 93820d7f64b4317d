import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Stack';
import { useOpenPractice } from '@/hooks/useOpenPractice';
import { PRACTICE_ICONS } from '@/theme/semanticTints';

import { SuggestionSkeleton } from './HomeSkeletons';
import type { HomeSuggestion } from './offlinePractice';

export function SuggestionCard({ suggestion }: { suggestion?: HomeSuggestion }): ReactElement {
  const openPractice = useOpenPractice();

  if (!suggestion) {
    return <SuggestionSkeleton />;
  }
  const { headline, reason, minutes, target } = suggestion;
  return (
    <Card variant="featured">
      <Column gap="small">
        <AppText variant="overline" color="onFeaturedAccent">
          Your coach suggests
        </AppText>
        <AppText role="heading" variant="statistic" color="onFeatured">
          {headline}
        </AppText>
        <AppText color="onFeaturedSecondary">{reason}</AppText>
      </Column>
      <Button
        variant="onFeatured"
        icon={PRACTICE_ICONS[target.practiceType].icon}
        label={`Start · ${minutes} min`}
        onPress={() => openPractice(target)}
      />
    </Card>
  );
}
