import { z } from 'zod';

import { defineRoute } from '../../http/define-route';
import { localDateSchema } from '../../http/schemas';
import { deleteUser } from '../accounts/service';
import { profileSettingsSchema } from '../profiles/schemas';
import { findProfile } from '../profiles/service';
import { completeOnboarding, createProfileView } from './service';

const profileSchema = profileSettingsSchema
  .extend({
    coins: z.int(),
    streakDays: z.int(),
    lastActiveDate: localDateSchema.nullable(),
    recentPracticeDates: z.array(localDateSchema),
  })
  .meta({ id: 'Profile' });

const getMeRoute = defineRoute(
  {
    operationId: 'getMe',
    summary: 'Get the account, whose profile is null until onboarding is finished',
    method: 'get',
    path: '/me',
    access: 'user',
    response: z
      .object({ id: z.uuid(), email: z.string(), profile: profileSchema.nullable() })
      .meta({ id: 'Account' }),
  },
  async ({ context, user }) => {
    const profile = await findProfile(context.database, user.id);
    return { ...user, profile: profile && (await createProfileView(context, profile)) };
  },
);

const saveProfileRoute = defineRoute(
  {
    operationId: 'saveProfile',
    summary: 'Create the profile with its starting coins, or replace its settings',
    method: 'post',
    path: '/me/profile',
    access: 'user',
    body: profileSettingsSchema,
    response: profileSchema,
  },
  async ({ context, user, body }) =>
    createProfileView(context, await completeOnboarding(context, user.id, body)),
);

const deleteMeRoute = defineRoute(
  {
    operationId: 'deleteMe',
    summary: 'Delete the account and all of its records',
    method: 'delete',
    path: '/me',
    access: 'user',
  },
  async ({ context, user }) => {
    await deleteUser(context.database, user.id);
    context.events.emit('userDeleted', user.id);
  },
);

export const meRoutes = [getMeRoute, saveProfileRoute, deleteMeRoute];
