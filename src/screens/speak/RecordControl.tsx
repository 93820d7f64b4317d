import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { PressableSurface } from '@/components/PressableSurface';
import { Column, Row } from '@/components/Stack';
import { useServices } from '@/hooks/useServices';
import { createStylesHook, useColor } from '@/theme/theme';
import { MIN_TOUCH_SIZE, SHADOWS } from '@/theme/tokens';

import { formatDuration } from './speakWording';
import type { Recorder } from './useRecorder';

const BUTTON_SIZE = 80;
const RING_SIZE = 96;
const MAX_RING_GROWTH = 0.25;
/** A shorter press is a tap, which leaves the recording on until the next one. */
const MIN_HOLD_MILLISECONDS = 350;
/** A thumb drifts during a long answer, and must not end it by leaving the button. */
const PRESS_RETENTION_OFFSET = 400;
const COUNTDOWN_SECONDS = 15;
/** A screen reader cannot hold a button; its double tap toggles the recording. */
const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'Start or send the recording' }];

interface RecordControlProps {
  recorder: Recorder;
  /** Shown under the button between recordings. */
  idleCaption: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function RecordControl({
  recorder,
  idleCaption,
  isDisabled = false,
  isLoading = false,
  leading,
  trailing,
}: RecordControlProps): ReactElement {
  const styles = useStyles();
  const spinnerColor = useColor('onPrimary');
  const { clock } = useServices();
  const [isHeld, setIsHeld] = useState(false);
  const holdStartTimeRef = useRef(0);
  const isRecording = recorder.status === 'recording';
  const isBusy = isLoading || recorder.status === 'stopping';

  function toggleRecording(): void {
    if (isRecording) {
      recorder.finishRecording();
    } else if (!isDisabled && !isBusy) {
      recorder.startRecording();
    }
  }

  function handlePressIn(): void {
    holdStartTimeRef.current = clock.getNow().getTime();
    setIsHeld(true);
    toggleRecording();
  }

  function handlePressOut(): void {
    setIsHeld(false);
    if (clock.getNow().getTime() - holdStartTimeRef.current >= MIN_HOLD_MILLISECONDS) {
      recorder.finishRecording();
    }
  }

  return (
    <Column gap="tight">
      <Row style={styles.row}>
        <View style={styles.side}>
          {isRecording ? (
            <IconButton
              icon="trash-outline"
              label="Discard recording"
              onPress={recorder.cancelRecording}
            />
          ) : (
            leading
          )}
        </View>
        <View style={styles.buttonArea}>
          {isRecording && <LevelRing recorder={recorder} />}
          <PressableSurface
            aria-label={isRecording ? 'Send recording' : 'Record'}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={toggleRecording}
            onAccessibilityTap={toggleRecording}
            disabled={!isRecording && (isDisabled || isBusy)}
            pressRetentionOffset={PRESS_RETENTION_OFFSET}
            onPressIn={handlePressIn}
            onPress={() => setIsHeld(false)}
            onPressOut={handlePressOut}
            style={styles.button}
          >
            {isBusy ? (
              <ActivityIndicator color={spinnerColor} />
            ) : (
              <Icon
                name={isRecording && !isHeld ? 'arrow-up' : 'mic'}
                size={32}
                color="onPrimary"
              />
            )}
          </PressableSurface>
        </View>
        <View style={styles.side}>{trailing}</View>
      </Row>
      <AppText variant="caption" color="textSecondary" align="center">
        {isRecording ? describeRecording(recorder.remainingSeconds, isHeld) : idleCaption}
      </AppText>
    </Column>
  );
}

function LevelRing({ recorder: { inputLevel } }: { recorder: Recorder }): ReactElement {
  const styles = useStyles();
  const growth = useReducedMotion() ? 0 : MAX_RING_GROWTH;
  const levelStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + growth * inputLevel.get() }],
  }));

  return (
    <>
      <Animated.View style={[styles.ring, levelStyle]} />
      <View style={styles.ring} />
    </>
  );
}

function describeRecording(remainingSeconds: number, isHeld: boolean): string {
  const state =
    remainingSeconds <= COUNTDOWN_SECONDS
      ? `${formatDuration(remainingSeconds)} left`
      : 'Listening';
  return `${state} · ${isHeld ? 'release' : 'tap'} to send`;
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  row: { justifyContent: 'space-evenly' },
  side: { width: MIN_TOUCH_SIZE },
  buttonArea: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUTTON_SIZE / 2,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.primary,
  },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    backgroundColor: tints.blue.foreground,
    opacity: 0.16,
  },
}));
