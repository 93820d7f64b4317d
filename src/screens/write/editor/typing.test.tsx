import { fireEvent, screen } from '@testing-library/react-native';

import { createSignedInDevice, renderApp } from '@test/renderApp';
import { fillField } from '@test/userActions';

const LONG_BODY = 'word '.repeat(2998);

/** React gives an element a new props object whenever its parent renders it again. */
function listUnrelatedProps() {
  return [
    screen.getByLabelText('Title'),
    screen.getByText('New draft'),
    screen.getByText('Essay'),
    screen.getByText('Saving'),
  ].map(({ props }) => props);
}

it('re-renders only the field and the counter on a keystroke in a long draft', async () => {
  await renderApp(await createSignedInDevice(), { name: 'Editor', params: { type: 'email' } });
  await fillField('Your text', LONG_BODY);
  fireEvent.changeText(screen.getByLabelText('Your text'), `${LONG_BODY} one`);
  const propsBefore = listUnrelatedProps();

  fireEvent.changeText(screen.getByLabelText('Your text'), `${LONG_BODY} one more`);

  expect(screen.getByText('3,000')).toBeOnTheScreen();
  expect(listUnrelatedProps().filter((props) => !propsBefore.includes(props))).toEqual([]);
});
