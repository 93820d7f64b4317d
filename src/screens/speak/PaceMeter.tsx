import { TARGET_WPM } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Stack';
import { createStylesHook } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { describePace } from './speakWording';

const SCALE_WPM = { min: 60, max: 230 };
const TRACK_HEIGHT = 8;
const MARKER_SIZE = 16;

interface PaceMeterProps {
  wpm: number;
  /** True if the words were not counted in the learner's own speech. */
  isSample?: boolean;
}

/** Shows `wpm` against the target band. */
export function PaceMeter({ wpm, isSample }: PaceMeterProps): ReactElement {
  const styles = useStyles();
  const target = `target ${TARGET_WPM.min}–${TARGET_WPM.max}`;

  return (
    <Column
      accessible
      aria-label={`${isSample ? 'Sample: ' : ''}${wpm} words per minute, ${target}. ${describePace(wpm)}.`}
      gap="tight"
      isFlexible
    >
      <View style={styles.caption}>
        <AppText variant="label">{wpm} wpm</AppText>
        {isSample && (
          <AppText variant="caption" color="plum">
            sample
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {target}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={styles.band} />
        <View style={[styles.marker, { left: getScaleWidth(SCALE_WPM.min, wpm) }]} />
      </View>
    </Column>
  );
}

function getScaleWidth(startWpm: number, endWpm: number): DimensionValue {
  const share = (endWpm - startWpm) / (SCALE_WPM.max - SCALE_WPM.min);
  return `${100 * Math.min(1, Math.max(0, share))}%`;
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
  track: {
    height: TRACK_HEIGHT,
    marginVertical: 2,
    justifyContent: 'center',
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.track,
  },
  band: {
    height: TRACK_HEIGHT,
    marginLeft: getScaleWidth(SCALE_WPM.min, TARGET_WPM.min),
    width: getScaleWidth(TARGET_WPM.min, TARGET_WPM.max),
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: tints.green.foreground,
    opacity: 0.5,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
}));
