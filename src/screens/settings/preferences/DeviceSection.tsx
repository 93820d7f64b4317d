import type { ReactElement } from 'react';

import { Divider } from '@/components/Divider';
import { IconBox } from '@/components/IconBox';
import { RowContent } from '@/components/RowContent';

import { SettingsCard } from '../SettingsCard';
import { AppearancePicker } from './AppearancePicker';
import { MicrophoneRow } from './MicrophoneRow';

export function DeviceSection(): ReactElement {
  return (
    <SettingsCard title="On this phone">
      <RowContent title="Appearance" leading={<IconBox icon="contrast-outline" tint="plum" />} />
      <AppearancePicker />
      <Divider />
      <MicrophoneRow />
    </SettingsCard>
  );
}
