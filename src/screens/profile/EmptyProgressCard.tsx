import type { PracticeType } from '@offcuff/domain';
import type { ReactElement } from 'react';

import { IconBox } from '@/components/IconBox';
import { LinkCard } from '@/components/LinkCard';
import { PRACTICE_ICONS } from '@/theme/semanticTints';

interface EmptyProgressCardProps {
  /** The practice that fills the chart. */
  title: string;
  /** What the chart will show. */
  subtitle: string;
  practiceType: PracticeType;
  onPress(): void;
}

/** Takes the place of a chart that has no data yet. */
export function EmptyProgressCard({
  practiceType,
  ...linkProps
}: EmptyProgressCardProps): ReactElement {
  return <LinkCard {...linkProps} leading={<IconBox {...PRACTICE_ICONS[practiceType]} />} />;
}
