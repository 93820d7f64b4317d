import { saveImportedArticle } from '../features/articles/library-writer';
import { IMPORT_LIMITS } from '../importer/limits';
import { parseImportArguments } from '../importer/parse-arguments';
import { printProgress } from '../importer/print-progress';
import { runImport } from '../importer/run-import';
import { runDatabaseCommand } from './run-command';

await runDatabaseCommand(async (database) => {
  // npm runs scripts in the package's directory, and passes the caller's as INIT_CWD.
  const inputs = parseImportArguments(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  const progressEvents = runImport(inputs, {
    fetchUrl: fetch,
    limits: IMPORT_LIMITS,
    saveArticle: (article) => saveImportedArticle(database, article),
  });
  const counts = await printProgress(progressEvents, console.log);
  if (counts.failed > 0) {
    process.exitCode = 1;
  }
});
