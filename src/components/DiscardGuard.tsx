import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { Presence } from './Presence';

interface DiscardGuardProps {
  /** Whether the screen holds text that is not saved. */
  isActive: boolean;
  title: string;
  message?: string;
}

/** Asks before the user leaves a form. Replacing the screen, as a saved form may, is allowed. */
export function DiscardGuard({
  isActive,
  title,
  message = 'What you typed hasn’t been saved yet.',
}: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isActive, ({ data: { action } }) => {
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
    } else {
      setLeaveAction(action);
    }
  });

  return (
    <Presence>
      {leaveAction && (
        <ConfirmSheet
          title={title}
          message={message}
          confirmLabel="Discard"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={() => navigation.dispatch(leaveAction)}
          onCancel={() => setLeaveAction(null)}
        />
      )}
    </Presence>
  );
}
