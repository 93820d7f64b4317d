import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { DockedPanel } from '@/components/DockedPanel';
import { IconBox } from '@/components/IconBox';
import { RowContent } from '@/components/RowContent';
import { useServices } from '@/hooks/useServices';

/** With `onChooseText`, it also offers to continue without the microphone. */
export function MicrophoneDeniedPanel({ onChooseText }: { onChooseText?(): void }): ReactElement {
  const { microphone } = useServices();
  const buttons = (
    <>
      <Button label="Open settings" onPress={() => void microphone.openSettings()} />
      {onChooseText && (
        <Button label="Use text-only chat" variant="secondary" onPress={onChooseText} />
      )}
    </>
  );

  return (
    <DockedPanel footer={buttons}>
      <RowContent
        leading={<IconBox icon="mic-off-outline" tint="red" />}
        title="The microphone is off"
        subtitle="Offcuff needs it to hear your pace and pronunciation. It listens only while you record."
      />
    </DockedPanel>
  );
}
