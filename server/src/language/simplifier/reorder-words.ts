import { makeActive } from './reorderings/active-voice';
import { moveHowever } from './reorderings/inner-however';
import { moveLongOpener } from './reorderings/time-openers';
import { parseWords } from './words';

/** Puts one statement into the order of plain speech: the link, the agent, then the rest. */
export function reorderWords(statement: string): string {
  const linkedStatement = moveHowever(parseWords(statement)) ?? statement;
  const words = parseWords(linkedStatement);
  return makeActive(words) ?? moveLongOpener(words) ?? linkedStatement;
}
