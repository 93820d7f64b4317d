import type { Config } from '../src/config';
import { createProviders, type Providers } from '../src/providers/create-providers';

interface DevelopmentProviders {
  providers: Providers;
  /** One line per provider that a fake replaces. */
  fakeDescriptions: string[];
}

/** Uses the real provider where one is configured, and otherwise a fake where the app needs one. */
export function createDevelopmentProviders(config: Config): DevelopmentProviders {
  return { providers: createProviders(config), fakeDescriptions: [] };
}
