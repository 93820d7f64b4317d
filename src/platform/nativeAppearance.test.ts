import { Appearance } from 'react-native';

import { nativeAppearance } from './nativeAppearance';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('maps the appearance %s to the color scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  nativeAppearance.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
