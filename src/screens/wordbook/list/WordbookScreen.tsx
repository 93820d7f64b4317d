import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { Screen, ScrollScreen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { SyncNotice } from '@/components/SyncNotice';
import { useWords } from '@/hooks/useWords';

import { EmptyWordbook } from '../EmptyWordbook';
import { WordList } from './WordList';

export function WordbookScreen(): ReactElement {
  const navigation = useNavigation();
  const entries = useWords();

  const header = (
    <>
      <TabHeader title="Wordbook">
        <IconButton
          icon="compass-outline"
          label="Discover"
          onPress={() => navigation.navigate('Discover')}
        />
        <IconButton
          icon="add"
          label="Add a word"
          onPress={() => navigation.navigate('WordForm', {})}
        />
      </TabHeader>
      <SyncNotice />
    </>
  );

  return entries.length === 0 ? (
    <ScrollScreen header={header}>
      <EmptyWordbook />
    </ScrollScreen>
  ) : (
    <Screen header={header}>
      <WordList entries={entries} />
    </Screen>
  );
}
