import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';

export function OutcomeIcon({ isCorrect }: { isCorrect: boolean }): ReactElement {
  return (
    <View accessible role="img" aria-label={isCorrect ? 'Right' : 'Wrong'}>
      <Icon
        name={isCorrect ? 'checkmark-circle' : 'close-circle'}
        size={24}
        color={isCorrect ? 'green' : 'red'}
      />
    </View>
  );
}
