import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Dashboard } from '@/api/coach';
import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { Column, Row } from '@/components/Stack';
import { useDraftStatuses } from '@/hooks/useDraftStatuses';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUserScope } from '@/hooks/useUserScope';
import { PRACTICE_ICONS } from '@/theme/semanticTints';

import { needsConnection } from './offlinePractice';
import { describeGames, describeReading, describeSpeaking, describeWriting } from './tileSubtitles';

const TILES = [
  { title: 'Write', practiceType: 'writing', routeName: 'WritingTasks' },
  { title: 'Speak', practiceType: 'speaking', routeName: 'Personas' },
  { title: 'Read', practiceType: 'reading', routeName: 'Library' },
  { title: 'Games', practiceType: 'game', routeName: 'Games' },
] as const;

export function PracticeTiles({ dashboard }: { dashboard?: Dashboard }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowWindow();
  const drafts = useDraftStatuses();
  const positions = useStore(useUserScope().reading.state, (state) => state.positions);
  const subtitles = {
    writing: describeWriting(drafts),
    speaking: describeSpeaking(dashboard),
    reading: describeReading(dashboard, positions),
    game: describeGames(dashboard),
  };

  return (
    <Row isWrapping style={styles.grid}>
      {TILES.map(({ title, practiceType, routeName }) => {
        const isAvailable = isOnline || !needsConnection(practiceType);
        const subtitle = isAvailable ? subtitles[practiceType] : 'Needs connection';
        return (
          <PressableCard
            key={title}
            variant="tile"
            aria-label={`${title}, ${subtitle}`}
            onPress={() => navigation.navigate(routeName)}
            style={isNarrow ? styles.fullWidthTile : styles.tile}
          >
            <IconBox {...PRACTICE_ICONS[practiceType]} />
            <Column gap="none">
              <AppText variant="rowTitle">{title}</AppText>
              <AppText variant="caption" color={isAvailable ? 'textSecondary' : 'gold'}>
                {subtitle}
              </AppText>
            </Column>
          </PressableCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '40%' },
  fullWidthTile: { width: '100%' },
});
