import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Divider } from '@/components/Divider';
import { IconBox } from '@/components/IconBox';

import { SettingsCard, SettingsRow } from '../SettingsCard';

export function AboutSection(): ReactElement {
  const navigation = useNavigation();

  return (
    <SettingsCard title="About Offcuff">
      <SettingsRow
        title="Privacy"
        subtitle="What’s stored and where it goes"
        leading={<IconBox icon="lock-closed-outline" tint="blue" />}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Divider />
      <SettingsRow
        title="Licences and credits"
        subtitle="The open work that we build on"
        leading={<IconBox icon="ribbon-outline" tint="gold" />}
        onPress={() => navigation.navigate('Credits')}
      />
    </SettingsCard>
  );
}
