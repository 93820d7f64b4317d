import type { WordStatus } from '@offcuff/domain';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { WORD_STATUS_TINTS } from '@/theme/semanticTints';
import { WORD_STATUS_LABELS } from '@/wording/labels';

export function StatusBadge({ status }: { status: WordStatus }): ReactElement {
  return <Badge label={WORD_STATUS_LABELS[status]} tint={WORD_STATUS_TINTS[status]} />;
}
