import type { z } from 'zod';

import type { UserTransaction } from '../accounts/user-transaction';
import type { Mutation, RecordHandler } from './record-handler';
import { findRecordHandler } from './record-handlers';
import { mutationSchema } from './schemas';

const UNSUPPORTED_REASON = 'This change isn’t supported. Try updating the app.';

export interface ValidMutation {
  handler: RecordHandler;
  mutation: Mutation<unknown>;
}

/** Returns the parsed mutation with its handler, or a user-facing reason to reject it. */
export async function validateMutation(
  transaction: UserTransaction,
  deviceId: string,
  input: unknown,
): Promise<ValidMutation | { reason: string }> {
  const envelope = mutationSchema.safeParse(input).data;
  const handler = envelope && findRecordHandler(envelope.type);
  if (!envelope || !handler?.saveRecords || !handler.idSchema.safeParse(envelope.id).success) {
    return { reason: UNSUPPORTED_REASON };
  }
  if (envelope.data === null) {
    return handler.deleteRecords
      ? { handler, mutation: { ...envelope, data: null, deviceId } }
      : { reason: UNSUPPORTED_REASON };
  }

  const { data, error } = handler.dataSchema.safeParse(envelope.data);
  if (error) {
    return { reason: describeInvalidData(error) };
  }
  const reason = await handler.findRejectionReason?.(transaction, { id: envelope.id, data });
  return reason ? { reason } : { handler, mutation: { ...envelope, data, deviceId } };
}

function describeInvalidData({ issues: [issue] }: z.ZodError): string {
  const fieldName = String(issue?.path[0] ?? 'content')
    .replaceAll(/[A-Z]/g, ' $&')
    .toLowerCase();
  return issue?.code === 'too_big' && issue.origin === 'string'
    ? `The ${fieldName} is longer than ${issue.maximum.toLocaleString('en-GB')} characters.`
    : `The ${fieldName} isn’t valid.`;
}
