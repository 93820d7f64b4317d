import { z } from 'zod';

import type { TokenPair } from '@/api/auth';
import type { Services } from '@/platform/services';

/** iOS keeps the keychain after an uninstall, but not this key. */
const INSTALL_MARKER_KEY = 'installMarker';

const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

type TokenServices = Pick<Services, 'storage' | 'tokenStore'>;

/** Returns the tokens that this installation saved, and clears any that an earlier one left. */
export async function readStoredTokens({
  storage,
  tokenStore,
}: TokenServices): Promise<TokenPair | null> {
  if ((await storage.getItem(INSTALL_MARKER_KEY)) === null) {
    await tokenStore.clearTokens();
    return null;
  }
  const serializedTokens = await tokenStore.readTokens();
  return serializedTokens === null ? null : tokenPairSchema.parse(JSON.parse(serializedTokens));
}

export async function writeStoredTokens(
  { storage, tokenStore }: TokenServices,
  tokens: TokenPair,
): Promise<void> {
  await tokenStore.writeTokens(JSON.stringify(tokens));
  await storage.setItem(INSTALL_MARKER_KEY, 'true');
}

export async function clearStoredTokens({ storage, tokenStore }: TokenServices): Promise<void> {
  await tokenStore.clearTokens();
  await storage.removeItem(INSTALL_MARKER_KEY);
}
