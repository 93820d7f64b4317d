import { makeActive } from './reorderings/active-voice';
import { moveHowever } from './reorderings/inner-however';
import { undoInversion } from './reorderings/inversion';
import { moveTimeOpener } from './reorderings/time-openers';
import { parseWords } from './words';

/** Puts each of `statements` into the order of plain speech: the link, the agent, then the rest. */
export function reorderStatements(statements: string[]): string[] {
  // `This` and `They` in the next statement refer to the present ending.
  return statements.map((statement, index) =>
    /^(?:This|These|They|There,) /.test(statements[index + 1] ?? '')
      ? statement
      : reorderWords(statement),
  );
}

function reorderWords(statement: string): string {
  const linkedStatement = moveHowever(parseWords(statement)) ?? statement;
  const words = parseWords(linkedStatement);
  return makeActive(words) ?? moveTimeOpener(words) ?? undoInversion(words) ?? linkedStatement;
}
