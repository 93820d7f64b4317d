import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { createStylesHook } from '@/theme/theme';
import { FONTS } from '@/theme/tokens';

export function CorrectionExample(): ReactElement {
  const styles = useStyles();

  return (
    <Card>
      <AppText variant="overline" color="textMuted">
        You wrote
      </AppText>
      <AppText variant="prose">
        I will <Text style={styles.original}>revert to you</Text> by Friday.
      </AppText>
      <Divider />
      <AppText variant="overline" color="green">
        A colleague would say
      </AppText>
      <AppText variant="prose">
        I’ll <Text style={styles.correction}>get back to you</Text> by Friday.
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook(({ tints }) => ({
  original: {
    color: tints.blue.foreground,
    backgroundColor: tints.blue.background,
    textDecorationLine: 'underline',
  },
  correction: { fontFamily: FONTS.serifBold },
}));
