import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { DURATIONS } from '@/theme/tokens';

import { Presence } from './Presence';

function renderRemovedChild({ isMotionReduced }: { isMotionReduced: boolean }): void {
  jest
    .spyOn(jest.requireMock('react-native-reanimated'), 'useReducedMotion')
    .mockReturnValue(isMotionReduced);
  render(
    <Presence>
      <Text>Sheet</Text>
    </Presence>,
  );
  screen.rerender(<Presence>{null}</Presence>);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps a removed child during its exit', () => {
  renderRemovedChild({ isMotionReduced: false });

  expect(screen.getByText('Sheet')).toBeOnTheScreen();
});

it('unmounts a removed child after its exit', () => {
  renderRemovedChild({ isMotionReduced: false });

  act(() => jest.advanceTimersByTime(DURATIONS.exit));

  expect(screen.queryByText('Sheet')).toBeNull();
});

it('keeps a child that is added during an exit', () => {
  renderRemovedChild({ isMotionReduced: false });

  screen.rerender(
    <Presence>
      <Text>Next sheet</Text>
    </Presence>,
  );
  act(() => jest.advanceTimersByTime(DURATIONS.exit));

  expect(screen.getByText('Next sheet')).toBeOnTheScreen();
});

it('unmounts a removed child at once when motion is reduced', () => {
  renderRemovedChild({ isMotionReduced: true });

  expect(screen.queryByText('Sheet')).toBeNull();
});
