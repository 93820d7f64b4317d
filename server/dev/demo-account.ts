import type { ServerContext } from '../src/context';
import { signUp } from '../src/features/accounts/service';
import { authenticateAccessToken } from '../src/features/accounts/sessions';
import { completeOnboarding } from '../src/features/me/service';
import { ApiError } from '../src/http/api-error';

export const DEMO_CREDENTIALS = { email: 'demo@offcuff.test', password: 'offcuff-demo' };

/** Creates the demo account unless it exists. */
export async function seedDemoAccount(context: ServerContext): Promise<void> {
  try {
    const { accessToken } = await signUp(context, DEMO_CREDENTIALS);
    const user = await authenticateAccessToken(context, accessToken);
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    await completeOnboarding(context, user.id, { level: 'C1', goals: ['work'], timeZone });
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'emailTaken')) {
      throw error;
    }
  }
}
