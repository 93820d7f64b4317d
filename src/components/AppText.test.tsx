import { render, screen } from '@testing-library/react-native';

import { AppText } from './AppText';
import { FixedBar } from './FixedBar';

it('lets body text double in size', () => {
  render(<AppText>Hello</AppText>);

  expect(screen.getByText('Hello')).toHaveProp('maxFontSizeMultiplier', 2);
});

it('limits the growth of text in a bar that does not scroll', () => {
  render(
    <FixedBar>
      <AppText>Hello</AppText>
    </FixedBar>,
  );

  expect(screen.getByText('Hello')).toHaveProp('maxFontSizeMultiplier', 1.35);
});
