import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { MistakeGroup } from '@/api/progress';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { PressableSurface } from '@/components/PressableSurface';
import { RowContent } from '@/components/RowContent';
import { Row } from '@/components/Stack';
import { useOpenPractice } from '@/hooks/useOpenPractice';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { describeAbsence, describeFrequency } from './mistakeWording';

/** With less room than this at the normal text size, Practise moves to the next line. */
const MIN_LINK_WIDTH = 110;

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
  const minWidth = MIN_LINK_WIDTH * useWindowDimensions().fontScale;
  const isFixed = status === 'fixed';

  return (
    <Row isWrapping>
      <PressableSurface
        isFlat
        accessibilityHint="Shows your own sentences"
        onPress={() => navigation.navigate('Mistake', { patternId, title })}
        style={[styles.link, { minWidth }]}
      >
        <RowContent
          title={title}
          subtitle={isFixed ? describeAbsence(group) : describeFrequency(group)}
          trailing={isFixed && <Badge tint="green" label="Fixed" />}
        />
      </PressableSurface>
      {!isFixed && (
        <Button
          isCompact
          variant="secondary"
          label="Practise"
          accessibilityLabel={`Practise ${title}`}
          onPress={() => openPractice(practiceTarget)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
