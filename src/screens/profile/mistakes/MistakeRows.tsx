import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MistakeGroup } from '@/api/progress';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { PressableSurface } from '@/components/PressableSurface';
import { RowContent } from '@/components/RowContent';
import { TitleRow } from '@/components/TitleRow';
import { useOpenPractice } from '@/hooks/useOpenPractice';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { describeAbsence, describeFrequency } from './mistakeWording';

export function MistakeRows({ groups }: { groups: MistakeGroup[] }): ReactElement[] {
  return groups.map((group, index) => (
    <Fragment key={group.patternId}>
      {index > 0 && <Divider />}
      <MistakeRow group={group} />
    </Fragment>
  ));
}

function MistakeRow({ group }: { group: MistakeGroup }): ReactElement {
  const navigation = useNavigation();
  const openPractice = useOpenPractice();
  const { patternId, title, status, practiceTarget } = group;
  const isFixed = status === 'fixed';
  const trailing = isFixed ? (
    <Badge tint="green" label="Fixed" />
  ) : (
    <Button
      isCompact
      variant="secondary"
      label="Practise"
      accessibilityLabel={`Practise ${title}`}
      onPress={() => openPractice(practiceTarget)}
    />
  );

  return (
    <TitleRow trailing={trailing}>
      <PressableSurface
        isFlat
        accessibilityHint="Shows your own sentences"
        onPress={() => navigation.navigate('Mistake', { patternId, title })}
        style={styles.link}
      >
        <RowContent
          title={title}
          subtitle={isFixed ? describeAbsence(group) : describeFrequency(group)}
        />
      </PressableSurface>
    </TitleRow>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
