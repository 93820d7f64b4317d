import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Stack';
import { LIGHT_TINTS } from '@/theme/colors';
import { RADII } from '@/theme/tokens';
import arunPortrait from '@assets/personas/arun.png';
import danielPortrait from '@assets/personas/daniel.png';
import theaPortrait from '@assets/personas/thea.png';

// The portraits are black line art, so their backgrounds stay light in the dark theme.
const PORTRAITS = [
  { source: danielPortrait, backgroundColor: LIGHT_TINTS.blue.background },
  { source: theaPortrait, backgroundColor: LIGHT_TINTS.gold.background },
  { source: arunPortrait, backgroundColor: LIGHT_TINTS.plum.background },
];

export function PersonaPreview(): ReactElement {
  return (
    <Row>
      <Row aria-hidden gap="tight">
        {PORTRAITS.map(({ source, backgroundColor }) => (
          <Image
            key={backgroundColor}
            source={source}
            style={[styles.portrait, { backgroundColor }]}
          />
        ))}
      </Row>
      <AppText variant="caption" color="textSecondary" style={styles.caption}>
        Speaking partners{'\n'}who remember you.
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  portrait: { width: 44, height: 44, borderRadius: RADII.chip },
  caption: { flex: 1 },
});
