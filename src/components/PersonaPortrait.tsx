import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { Persona } from '@/api/personas';
import { LIGHT_TINTS } from '@/theme/colors';

interface PersonaPortraitProps {
  persona: Pick<Persona, 'portraitSvg' | 'tint'>;
  size?: number;
}

export function PersonaPortrait({ persona, size = 44 }: PersonaPortraitProps): ReactElement {
  // The portraits are black line art, so their backgrounds stay light in the dark theme.
  const backgroundColor = LIGHT_TINTS[persona.tint].background;

  return (
    <View aria-hidden style={[styles.frame, { borderRadius: size * 0.32, backgroundColor }]}>
      <SvgXml xml={persona.portraitSvg} width={size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
