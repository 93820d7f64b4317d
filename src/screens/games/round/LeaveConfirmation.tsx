import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';

export function LeaveConfirmation({
  hasUnsentText,
}: {
  hasUnsentText: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsentText, ({ data: { action } }) => setLeaveAction(action));

  return (
    leaveAction && (
      <ConfirmSheet
        title="Leave this round?"
        message="The answer that you typed will be lost. You keep the coins that you earned."
        confirmLabel="Leave"
        cancelLabel="Keep playing"
        isDestructive
        onConfirm={() => navigation.dispatch(leaveAction)}
        onCancel={() => setLeaveAction(null)}
      />
    )
  );
}
