import type { ServerContext } from '../../context';
import { runUserTransaction } from '../accounts/user-transaction';
import { applyMutations } from './apply-mutations';
import { RECORD_HANDLERS } from './record-handlers';
import type { MutationResult } from './schemas';
import { validateMutation, type ValidMutation } from './validate-mutation';

/** Applies the valid mutations in one transaction. Returns one result per mutation, in order. */
export function pushMutations(
  context: Pick<ServerContext, 'database' | 'clock'>,
  userId: string,
  { deviceId, mutations }: { deviceId: string; mutations: unknown[] },
): Promise<MutationResult[]> {
  return runUserTransaction(context, userId, async (transaction) => {
    const results: MutationResult[] = [];
    const validMutations: (ValidMutation & { index: number })[] = [];
    for (const [index, input] of mutations.entries()) {
      const validation = await validateMutation(transaction, deviceId, input);
      if ('reason' in validation) {
        results[index] = { status: 'rejected', reason: validation.reason };
      } else {
        validMutations.push({ ...validation, index });
      }
    }

    for (const handler of RECORD_HANDLERS) {
      const mutationsByIndex = new Map(
        validMutations
          .filter((validMutation) => validMutation.handler === handler)
          .map(({ index, mutation }) => [index, mutation]),
      );
      for (const [index, result] of await applyMutations(transaction, handler, mutationsByIndex)) {
        results[index] = result;
      }
    }
    return results;
  });
}
