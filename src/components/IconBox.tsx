import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TintName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

import { Icon, type IconName } from './Icon';

export const DEFAULT_ICON_BOX_SIZE = 40;
export const ICON_BOX_RADIUS_RATIO = 0.35;

interface IconBoxProps {
  icon: IconName;
  tint: TintName;
  size?: number;
}

export function IconBox({ icon, tint, size = DEFAULT_ICON_BOX_SIZE }: IconBoxProps): ReactElement {
  const backgroundColor = useTheme().tints[tint].background;

  return (
    <View
      style={[
        styles.box,
        { width: size, height: size, borderRadius: size * ICON_BOX_RADIUS_RATIO, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
