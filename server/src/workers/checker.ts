import { createChecker } from '../language/checker/checker';

export const { checkDraft, checkText } = await createChecker();
