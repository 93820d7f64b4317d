import { type Game, GAME_PROMPT_GAP } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { GameItem } from '@/api/games';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { createStylesHook } from '@/theme/theme';
import { FONTS, SPACING } from '@/theme/tokens';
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
  const { situation, prompt, options, targetTone, source, origin } = item;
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
        {options ? (
          <GapSentence prompt={prompt} gapText={gapText} />
        ) : (
          <AppText variant="prose">{prompt}</AppText>
        )}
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

/** Leaves room for the field above the keyboard of a small phone. */
export function CompactPrompt({ prompt }: { prompt: string }): ReactElement {
  return (
    <AppText color="textSecondary" style={useStyles().compactPrompt}>
      {prompt}
    </AppText>
  );
}

function GapSentence({ prompt, gapText }: { prompt: string; gapText?: string }): ReactElement {
  const styles = useStyles();
  const [before, after] = prompt.split(GAME_PROMPT_GAP);

  return (
    <AppText variant="prose" aria-label={`${before}${gapText ?? 'blank'}${after}`}>
      {before}
      <Text style={gapText ? styles.filledGap : styles.emptyGap}>
        {gapText ?? GAME_PROMPT_GAP.repeat(2)}
      </Text>
      {after}
    </AppText>
  );
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  compactPrompt: { marginHorizontal: SPACING.tight, fontFamily: FONTS.serif },
  emptyGap: { color: colors.textMuted, backgroundColor: colors.panel },
  filledGap: {
    color: tints.green.foreground,
    backgroundColor: tints.green.background,
    textDecorationLine: 'underline',
  },
}));
