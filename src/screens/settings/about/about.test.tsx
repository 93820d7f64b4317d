import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createErrorResponse } from '@test/fakeBackend';
import { createSignedInDevice, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const NO_PROVIDERS = {
  hasLanguageModel: false,
  hasTranscriber: false,
  hasSpeaker: false,
  hasMailer: false,
};
const PROVIDER_PHRASES = {
  hasLanguageModel: /to an AI language model/,
  hasTranscriber: /to a speech recognition service/,
  hasSpeaker: /to a voice service/,
  hasMailer: /to a mail service/,
};

async function openPrivacy(capabilitiesResponse: () => unknown) {
  const device = await createSignedInDevice();
  device.backend.setHandler('GET', '/capabilities', capabilitiesResponse);
  await renderApp(device, { name: 'Settings' });
  await pressButton(/^Privacy/);
}

function listNamedProviders() {
  return Object.entries(PROVIDER_PHRASES)
    .filter(([, phrase]) => screen.queryByText(phrase))
    .map(([capability]) => capability);
}

describe('the privacy screen', () => {
  it.each(Object.keys(NO_PROVIDERS))('names only the provider of %s', async (capability) => {
    await openPrivacy(() => ({ ...NO_PROVIDERS, [capability]: true }));
    await screen.findByText('Your text');

    expect(listNamedProviders()).toEqual([capability]);
  });

  it('makes no claim about providers until they are known', async () => {
    await openPrivacy(() => createErrorResponse(503, 'unavailable'));
    await screen.findByRole('button', { name: 'Retry' });

    expect(screen.queryByText('Your text')).toBeNull();
  });
});

it('opens the page of a credited work', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp(await createSignedInDevice(), { name: 'Settings' });
  await pressButton(/^Licences and credits/);

  await userEvent.press(screen.getByRole('link', { name: 'Harper' }));

  expect(openURL).toHaveBeenCalledWith('https://github.com/automattic/harper');
});
