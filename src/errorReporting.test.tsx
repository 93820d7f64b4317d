import { useMutation, useQuery } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { type ReactElement, useState } from 'react';

import { ApiError, ConnectionError } from '@/api/errors';
import { AppProviders } from '@/AppProviders';
import { Button } from '@/components/Button';
import { createSignedOutDevice } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const DEFECT = new TypeError('undefined is not a function');

function FailingScreen() {
  const [shouldThrow, setShouldThrow] = useState(false);
  if (shouldThrow) {
    throw DEFECT;
  }
  return <Button label="Fail" onPress={() => setShouldThrow(true)} />;
}

function FailingQuery({ error }: { error: Error }) {
  const query = useQuery({
    queryKey: ['failing'],
    queryFn: () => Promise.reject(error),
    enabled: false,
  });
  return <Button label={query.isError ? 'Failed' : 'Fail'} onPress={query.refetch} />;
}

function FailingMutation({ error }: { error: Error }) {
  const mutation = useMutation({ mutationFn: () => Promise.reject(error) });
  return <Button label={mutation.isError ? 'Failed' : 'Fail'} onPress={mutation.mutate} />;
}

async function triggerFailure(element: ReactElement) {
  const { services } = createSignedOutDevice();
  render(<AppProviders services={services}>{element}</AppProviders>);
  await pressButton('Fail');
  return services.crashReporter;
}

describe('a render error', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('shows the error screen', async () => {
    await triggerFailure(<FailingScreen />);

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('is recorded', async () => {
    const crashReporter = await triggerFailure(<FailingScreen />);

    expect(crashReporter.recordError).toHaveBeenCalledWith(DEFECT);
  });

  it('offers a way back into the app', async () => {
    await triggerFailure(<FailingScreen />);

    await pressButton('Back to Home');

    expect(screen.getByRole('button', { name: 'Fail' })).toBeOnTheScreen();
  });
});

describe.each([
  ['query', FailingQuery],
  ['mutation', FailingMutation],
])('a failed %s', (_kind, FailingCall) => {
  it('is recorded if the error is unexpected', async () => {
    const crashReporter = await triggerFailure(<FailingCall error={DEFECT} />);
    await screen.findByText('Failed');

    expect(crashReporter.recordError).toHaveBeenCalledWith(DEFECT);
  });

  it.each([new ConnectionError('offline'), new ApiError(409, 'emailTaken', 'Taken')])(
    'is not recorded for %s',
    async (error) => {
      const crashReporter = await triggerFailure(<FailingCall error={error} />);
      await screen.findByText('Failed');

      expect(crashReporter.recordError).not.toHaveBeenCalled();
    },
  );
});
