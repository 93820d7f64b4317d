import { getPracticeRecordId } from '@offcuff/domain';
import { act, screen, userEvent } from '@testing-library/react-native';

import { createSignedInDevice, renderApp } from '@test/renderApp';
import { seedRecord, seedWord } from '@test/seedRecords';
import { pressButton } from '@test/userActions';

const TODAY = '2027-03-01';

/** Returns a device on which `terms` are due, in that order. */
async function createDevice(terms, schedule = undefined) {
  const device = await createSignedInDevice();
  device.services.setNow(`${TODAY}T12:00:00Z`);
  for (const [index, term] of terms.entries()) {
    await seedWord(device, { term, createdAt: new Date(index).toISOString() }, schedule);
  }
  return device;
}

async function startReview(terms, schedule = undefined) {
  const device = await createDevice(terms, schedule);
  await renderApp(device, { name: 'Review' });
  return device;
}

async function answerCard(label) {
  await pressButton('Show answer');
  await pressButton(new RegExp(`^${label},`));
}

describe('a card', () => {
  it('hides the answer until it is tapped', async () => {
    await startReview(['rein in']);
    expect(screen.queryByText('The meaning of rein in.')).toBeNull();

    await userEvent.press(screen.getByText('rein in'));

    expect(screen.getByText('The meaning of rein in.')).toBeOnTheScreen();
  });

  it('shows the next interval of each answer', async () => {
    await startReview(['rein in'], { status: 'known', ease: 2.3, intervalDays: 4 });

    await pressButton('Show answer');

    for (const name of ['Forgot, again today', 'Unsure, 1 day', 'Know, 9 days']) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it.each([
    ['Know', 'success'],
    ['Unsure', 'warning'],
    ['Forgot', 'error'],
  ])('plays a haptic for %s', async (label, expectedEffect) => {
    const device = await startReview(['rein in', 'push back']);

    await answerCard(label);

    await screen.findByText('push back');
    expect(device.services.haptics.playEffect).toHaveBeenCalledWith(expectedEffect);
  });

  it('stays in view with an error when its answer cannot be saved', async () => {
    const device = await startReview(['rein in', 'push back']);
    device.services.storage.isFull = true;

    await answerCard('Know');

    expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByText('rein in')).toBeOnTheScreen();
  });
});

describe('a session', () => {
  it('repeats a forgotten card at its end', async () => {
    await startReview(['rein in', 'push back']);

    await answerCard('Forgot');
    await screen.findByText('push back');
    await answerCard('Know');

    expect(await screen.findByText('rein in')).toBeOnTheScreen();
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('restores the card and its status on Undo', async () => {
    await startReview(['rein in', 'push back'], { status: 'known' });
    await answerCard('Forgot');
    await screen.findByText('push back');

    await pressButton('Undo last answer');

    expect(await screen.findByText('rein in')).toBeOnTheScreen();
    expect(screen.getByText('Known')).toBeOnTheScreen();
  });

  it('takes at most 20 cards', async () => {
    await startReview(Array.from({ length: 21 }, (_, index) => `term ${index}`));

    expect(await screen.findByText('1 of 20')).toBeOnTheScreen();
  });

  it('names the next date when nothing is due', async () => {
    await startReview(['rein in'], { nextReview: '2027-03-05' });

    expect(await screen.findByText('Your next review is on Friday 5 March.')).toBeOnTheScreen();
  });
});

describe('finishing', () => {
  it('earns 5 coins', async () => {
    await startReview(['rein in']);

    await answerCard('Know');

    expect(await screen.findByLabelText('5 coins earned')).toBeOnTheScreen();
  });

  it('lists each word with its new status', async () => {
    await startReview(['rein in']);

    await answerCard('Know');

    await screen.findByText('Review complete');
    expect(screen.getByText('rein in')).toBeOnTheScreen();
    expect(screen.getByText('Half-known')).toBeOnTheScreen();
  });

  it('shows the streak that the review started', async () => {
    await startReview(['rein in']);

    await answerCard('Know');

    expect(await screen.findByRole('heading', { name: '1-day streak' })).toBeOnTheScreen();
  });

  it('shows the coins as pending while offline', async () => {
    const device = await startReview(['rein in']);
    await act(async () => device.services.setOnline(false));

    await answerCard('Know');

    expect(await screen.findByText('Pending until you’re back online')).toBeOnTheScreen();
  });

  it('earns nothing the second time on one date', async () => {
    const device = await createDevice(['rein in']);
    const data = { type: 'review', date: TODAY };
    await seedRecord(device, { type: 'practice', id: getPracticeRecordId(data), data });
    await renderApp(device, { name: 'Review' });

    await answerCard('Know');

    expect(await screen.findByText('You’ve already earned today’s coins')).toBeOnTheScreen();
  });
});
