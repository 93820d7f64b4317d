import { SETTINGS_RECORD_ID } from '@offcuff/domain';
import { z } from 'zod';

import type { UserTransaction } from '../accounts/user-transaction';
import { profileSettingsSchema } from '../profiles/schemas';
import { findProfile, type ProfileSettings, saveProfileSettings } from '../profiles/service';
import { defineRecordHandler } from './record-handler';

export const settingsHandler = defineRecordHandler({
  type: 'settings',
  idSchema: z.literal(SETTINGS_RECORD_ID),
  dataSchema: profileSettingsSchema.pick({ level: true, goals: true }),
  maxPullCount: 2000,
  async readRecords(database, userId) {
    const profile = await findProfile(database, userId);
    return new Map(
      profile ? [[SETTINGS_RECORD_ID, { level: profile.level, goals: profile.goals }]] : [],
    );
  },
  async findRejectionReason({ database, userId }) {
    return (await findProfile(database, userId)) ? null : 'Choose your level and goals first.';
  },
  saveRecords: updateProfile,
});

/** Separate from the settings, so that travelling never overwrites an edit of the goals. */
export const timeZoneHandler = defineRecordHandler({
  type: 'timeZone',
  idSchema: z.literal(SETTINGS_RECORD_ID),
  dataSchema: profileSettingsSchema.pick({ timeZone: true }),
  maxPullCount: 2000,
  async readRecords(database, userId) {
    const profile = await findProfile(database, userId);
    return new Map(profile ? [[SETTINGS_RECORD_ID, { timeZone: profile.timeZone }]] : []);
  },
  saveRecords: updateProfile,
});

/** Does nothing before onboarding, which supplies every setting itself. */
async function updateProfile(
  transaction: UserTransaction,
  [record]: { data: Partial<ProfileSettings> }[],
): Promise<void> {
  const profile = await findProfile(transaction.database, transaction.userId);
  if (profile) {
    const { level, goals, timeZone } = profile;
    await saveProfileSettings(transaction, { level, goals, timeZone, ...record?.data });
  }
}
