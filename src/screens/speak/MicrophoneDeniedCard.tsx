import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { RowContent } from '@/components/RowContent';
import { useServices } from '@/hooks/useServices';

/** `children` is another way to continue. */
export function MicrophoneDeniedCard({ children }: { children?: ReactNode }): ReactElement {
  const { microphone } = useServices();

  return (
    <Card>
      <RowContent
        leading={<IconBox icon="mic-off-outline" tint="red" />}
        title="The microphone is off"
        subtitle="Offcuff needs it to hear your pace and pronunciation. It listens only while you record."
      />
      <Button label="Open settings" onPress={() => void microphone.openSettings()} />
      {children}
    </Card>
  );
}
