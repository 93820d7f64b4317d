import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** Shown above the buttons, where it cannot scroll away, for instance the error of a failed attempt. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactElement {
  const buttons = (
    <>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </>
  );

  return (
    <Sheet title={title} onClose={onCancel} footer={buttons}>
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
