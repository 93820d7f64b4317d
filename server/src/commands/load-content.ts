import { loadContent } from '../content';
import { runDatabaseCommand } from './run-command';

await runDatabaseCommand(async (database) => {
  await loadContent(database);
  console.log('Content loaded.');
});
