import {
  addDaysToDate,
  getCurrentStreak,
  getLocalDate,
  type LocalDate,
  SETTINGS_RECORD_ID,
} from '@offcuff/domain';

import type { ServerContext } from '../../context';
import { runUserTransaction } from '../accounts/user-transaction';
import { awardCoins } from '../coins/service';
import { listPracticeDates } from '../practice/service';
import {
  type Profile,
  type ProfileSettings,
  requireProfile,
  saveProfileSettings,
} from '../profiles/service';
import { markRecordsChanged } from '../sync/record-versions';

const RECENT_PRACTICE_DAY_COUNT = 14;

interface ProfileView extends Profile {
  recentPracticeDates: LocalDate[];
}

/** Saves the settings, and grants the starting coins the first time. */
export function completeOnboarding(
  context: ServerContext,
  userId: string,
  settings: ProfileSettings,
): Promise<Profile> {
  return runUserTransaction(context, userId, async (transaction) => {
    await saveProfileSettings(transaction, settings);
    await markRecordsChanged(transaction, 'settings', [SETTINGS_RECORD_ID]);
    await markRecordsChanged(transaction, 'timeZone', [SETTINGS_RECORD_ID]);
    await awardCoins(transaction, 'welcome', 'welcome');
    return requireProfile(transaction.database, userId);
  });
}

/** Returns `profile` as of the user's today. */
export async function createProfileView(
  { database, clock }: ServerContext,
  profile: Profile,
): Promise<ProfileView> {
  const today = getLocalDate(clock.getNow(), profile.timeZone);
  const startDate = addDaysToDate(today, -RECENT_PRACTICE_DAY_COUNT);
  return {
    ...profile,
    streakDays: getCurrentStreak(profile, today),
    recentPracticeDates: await listPracticeDates(database, profile.authUserId, startDate),
  };
}
