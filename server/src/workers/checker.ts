import { createChecker } from '../language/checker/checker';
import { createRewriteGrader } from '../language/grading/rewrite-grader';

export const { checkDraft, checkText } = await createChecker();

export const gradeRewrite = createRewriteGrader({ checkText });
