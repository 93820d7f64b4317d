import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { FONTS } from '@/theme/tokens';
import { splitByTerm } from '@/wording/splitByTerm';

import { AppText } from './AppText';

interface ExampleTextProps {
  sentence: string;
  term: string;
  align?: TextStyle['textAlign'];
}

/** A quoted sentence with `term` in bold. */
export function ExampleText({ sentence, term, align }: ExampleTextProps): ReactElement {
  return (
    <AppText variant="prose" color="textSecondary" align={align} style={styles.sentence}>
      {splitByTerm(`“${sentence}”`, term).map(({ text, isTerm }, index) => (
        <Text key={index} style={isTerm && styles.term}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  sentence: { lineHeight: 26 },
  term: { fontFamily: FONTS.serifBold },
});
