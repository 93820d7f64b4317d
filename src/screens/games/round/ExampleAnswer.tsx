import { findWords, getTermKey } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Stack';
import { createStylesHook } from '@/theme/theme';
import { FONTS, RADII, SPACING } from '@/theme/tokens';

interface ExampleAnswerProps {
  prompt: string;
  expectedAnswer: string;
}

/** Shows in bold the words of `expectedAnswer` that `prompt` does not have. */
export function ExampleAnswer({ prompt, expectedAnswer }: ExampleAnswerProps): ReactElement {
  const styles = useStyles();
  const promptKeys = new Set(findWords(prompt).map(({ text }) => getTermKey(text)));
  const newWords = findWords(expectedAnswer).filter(
    ({ text }) => !promptKeys.has(getTermKey(text)),
  );

  return (
    <Column gap="none" style={styles.box}>
      <AppText variant="overline" color="textMuted">
        Example answer
      </AppText>
      <AppText variant="prose" style={styles.sentence}>
        {newWords.map(({ text, start }, index) => (
          <Text key={start}>
            {expectedAnswer.slice(newWords[index - 1]?.end ?? 0, start)}
            <Text style={styles.newWord}>{text}</Text>
          </Text>
        ))}
        {expectedAnswer.slice(newWords.at(-1)?.end ?? 0)}
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    paddingHorizontal: SPACING.section,
    paddingVertical: SPACING.sibling,
    borderRadius: RADII.chip,
    backgroundColor: colors.panel,
  },
  sentence: { fontSize: 16, lineHeight: 25 },
  newWord: { fontFamily: FONTS.serifBold },
}));
