import { type ReactElement } from 'react';
import { useStore } from 'zustand';

import { StorageError } from '@/api/errors';
import { AppText } from '@/components/AppText';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Icon } from '@/components/Icon';
import { ErrorNotice } from '@/components/Notice';
import { Row } from '@/components/Stack';

import type { DraftSaver } from './draftSaver';

const INDICATORS = {
  saving: { label: 'Saving', icon: 'ellipsis-horizontal-circle', color: 'textSecondary' },
  saved: { label: 'Saved', icon: 'checkmark-circle', color: 'textSecondary' },
  failed: { label: 'Not saved', icon: 'alert-circle', color: 'red' },
} as const;

export function SaveIndicator({ saver }: { saver: DraftSaver }): ReactElement | null {
  const state = useStore(saver.stateStore);
  if (state === 'empty') {
    return null;
  }
  const { label, icon, color } = INDICATORS[state];

  return (
    <Row gap="tight">
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

/** After a failed save, explains it and asks before the user leaves the screen. */
export function SaveFailureGuard({ saver }: { saver: DraftSaver }): ReactElement | null {
  const hasFailed = useStore(saver.stateStore, (state) => state === 'failed');

  if (!hasFailed) {
    return null;
  }
  return (
    <>
      <ErrorNotice error={new StorageError()} onRetry={() => void saver.flushSave()} />
      <DiscardGuard
        isActive
        title="Leave without saving?"
        message="Your latest changes couldn’t be saved. Copy your text first if you need it."
      />
    </>
  );
}
