import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Stack';

import type { ConversationExit } from './useConversationExit';

interface FarewellActionsProps {
  exit: ConversationExit;
  onContinue(): void;
}

/** Takes the place of the answer controls once both speakers have said goodbye. */
export function FarewellActions({ exit, onContinue }: FarewellActionsProps): ReactElement {
  return (
    <Row isWrapping>
      <Button label="Keep talking" variant="secondary" onPress={onContinue} />
      <Button
        label="See summary"
        isLoading={exit.isEnding}
        onPress={exit.endConversation}
        style={styles.primaryAction}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  primaryAction: { flexGrow: 1 },
});
