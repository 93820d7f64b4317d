import { DEVICE_PRACTICE_TYPES, getLocalDate, getPracticeRecordId } from '@offcuff/domain';
import { z } from 'zod';

import { localDateSchema } from '../../http/schemas';
import { awardCoins } from '../coins/service';
import { recordPractice } from '../practice/service';
import { findProfile } from '../profiles/service';
import { defineRecordHandler } from './record-handler';

// The signs of `Etc` zones are inverted: these are UTC-12 and UTC+14.
const WESTERNMOST_TIME_ZONE = 'Etc/GMT+12';
const EASTERNMOST_TIME_ZONE = 'Etc/GMT-14';

const practiceSchema = z.object({ type: z.enum(DEVICE_PRACTICE_TYPES), date: localDateSchema });

/** Practice that is completed on the device. The id holds all of the record's data. */
export const practiceHandler = defineRecordHandler({
  type: 'practice',
  idSchema: z.templateLiteral([practiceSchema.shape.type, ':', localDateSchema]),
  dataSchema: practiceSchema,
  maxPullCount: 2000,
  async readRecords(_database, _userId, ids) {
    return new Map(
      ids.map((id) => {
        const [type, date] = id.split(':');
        return [id, practiceSchema.parse({ type, date })];
      }),
    );
  },
  async findRejectionReason({ database, userId, now }, { id, data }) {
    const profile = await findProfile(database, userId);
    if (id !== getPracticeRecordId(data)) {
      return 'The date isn’t valid.';
    }
    if (!profile || data.date < getLocalDate(profile.createdAt, WESTERNMOST_TIME_ZONE)) {
      return 'It’s dated before you signed up. Check the date on your phone.';
    }
    if (data.date > getLocalDate(now, EASTERNMOST_TIME_ZONE)) {
      return 'It’s dated in the future. Check the date on your phone.';
    }
    return null;
  },
  async saveRecords(transaction, records) {
    for (const { data } of records) {
      await recordPractice(transaction, data.type, data.date);
      if (data.type === 'review') {
        await awardCoins(transaction, 'review', data.date);
      }
    }
  },
});
