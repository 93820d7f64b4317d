import { fireEvent, screen } from '@testing-library/react-native';

import { createSignedInDevice, renderApp } from '@test/renderApp';
import { seedWord } from '@test/seedRecords';
import { fillField } from '@test/userActions';

const LONG_BODY = 'word '.repeat(2998);

/** React gives an element a new props object whenever its parent renders it again. */
function listUnrelatedProps() {
  return [
    screen.getByLabelText('Title'),
    screen.getByText('New draft'),
    screen.getByText('Essay'),
    screen.getByText('Saving'),
    screen.getByText('bring up'),
  ].map(({ props }) => props);
}

it('re-renders only the field and the counter on a keystroke in a long draft', async () => {
  const device = await createSignedInDevice();
  await seedWord(device, { term: 'bring up' });
  await renderApp(device, { name: 'Editor', params: { type: 'email' } });
  await fillField('Your text', LONG_BODY);
  fireEvent.changeText(screen.getByLabelText('Your text'), `${LONG_BODY} one`);
  const propsBefore = listUnrelatedProps();

  fireEvent.changeText(screen.getByLabelText('Your text'), `${LONG_BODY} one more`);

  expect(screen.getByText('3,000')).toBeOnTheScreen();
  expect(listUnrelatedProps().filter((props) => !propsBefore.includes(props))).toEqual([]);
});
