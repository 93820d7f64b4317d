import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import type { Selection } from './selection';

/** Leaves the Reader even while a panel is open, unlike Android's back button. */
export const LEAVE_READER_ACTION = StackActions.pop();

export type ReaderPanel = Selection | { type: 'textSize' } | { type: 'deletion' };

interface ReaderPanelControls {
  panel: ReaderPanel | undefined;
  openPanel(panel: ReaderPanel): void;
  closePanel(): void;
}

/** Holds the one open panel. Android's back button closes it before it leaves the screen. */
export function useReaderPanel(): ReaderPanelControls {
  const navigation = useNavigation();
  const [panel, setPanel] = useState<ReaderPanel>();
  const closePanel = (): void => setPanel(undefined);

  usePreventRemove(panel !== undefined, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      closePanel();
    } else {
      navigation.dispatch(action);
    }
  });

  return { panel, openPanel: setPanel, closePanel };
}
