import { getTermKey } from '@offcuff/domain';
import { v5 as createUuidV5 } from 'uuid';

/** Devices derive the same id, so two that add one term offline write the same record. */
export function getWordId(userId: string, term: string): string {
  return createUuidV5(getTermKey(term), userId);
}
