import { type Game, GAME_PROMPT_GAP } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';

import type { GameItem } from '@/api/games';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { MAX_FONT_SCALES, MaxFontScaleContext } from '@/theme/fontScale';
import { createStylesHook } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';
import { GAME_LABELS } from '@/wording/labels';

const SOURCE_ICONS: Partial<Record<GameItem['source'], IconName>> = {
  library: 'newspaper-outline',
  phrase: 'bookmark-outline',
  mistake: 'person-outline',
};

interface ItemPromptProps {
  game: Game;
  item: GameItem;
  /** Fills the gap of a `pickNatural` prompt. */
  gapText: string | undefined;
}

export function ItemPrompt({ game, item, gapText }: ItemPromptProps): ReactElement {
  const { situation, targetTone, source, origin } = item;
  const sourceIcon = SOURCE_ICONS[source];

  return (
    <>
      <Column gap="small">
        <AppText variant="overline" color="textMuted">
          {GAME_LABELS[game]}
          {targetTone && (
            <AppText variant="overline" color="plum">{` · Make it ${targetTone}`}</AppText>
          )}
        </AppText>
        <AppText role="heading" variant="statistic">
          {situation}
        </AppText>
      </Column>
      <Card>
        <Sentence item={item} gapText={gapText} />
        {origin && sourceIcon && (
          <Row gap="tight">
            <Icon name={sourceIcon} size={14} color="textMuted" />
            <Column isFlexible>
              <AppText variant="caption" color="textMuted">
                {origin}
              </AppText>
            </Column>
          </Row>
        )}
      </Card>
    </>
  );
}

/** The sentence alone, which leaves a small phone room for the keyboard or the answer panel. */
export function CompactPrompt({ item, gapText }: Omit<ItemPromptProps, 'game'>): ReactElement {
  const styles = useStyles();

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALES.bar}>
      <Sentence item={item} gapText={gapText} style={styles.compactPrompt} />
    </MaxFontScaleContext>
  );
}

interface SentenceProps extends Omit<ItemPromptProps, 'game'> {
  style?: TextStyle;
}

function Sentence({ item: { prompt, options }, gapText, style }: SentenceProps): ReactElement {
  const styles = useStyles();
  if (!options) {
    return (
      <AppText variant="prose" style={style}>
        {prompt}
      </AppText>
    );
  }
  const [before, after] = prompt.split(GAME_PROMPT_GAP);

  return (
    <AppText variant="prose" aria-label={`${before}${gapText ?? 'blank'}${after}`} style={style}>
      {before}
      <Text style={gapText ? styles.filledGap : styles.emptyGap}>
        {gapText ?? GAME_PROMPT_GAP.repeat(2)}
      </Text>
      {after}
    </AppText>
  );
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  compactPrompt: { marginHorizontal: SPACING.tight, fontSize: 16, lineHeight: 24 },
  emptyGap: { color: colors.textMuted, backgroundColor: colors.panel },
  filledGap: {
    color: tints.green.foreground,
    backgroundColor: tints.green.background,
    textDecorationLine: 'underline',
  },
}));
