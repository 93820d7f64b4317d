import type { LibraryArticleInput } from '../src/features/articles/library-writer';
import { IMPORT_LIMITS } from '../src/importer/limits';
import { parseImportArguments } from '../src/importer/parse-arguments';
import { printProgress } from '../src/importer/print-progress';
import { runImport } from '../src/importer/run-import';

// Takes the arguments of articles:import, but uses neither the database nor the network.

const MARKUP_OR_GARBLED_TEXT = /<\/?[a-z][^>]*>|&#?\w+;|\[(?:\d+|edit)\]|\uFFFD|â€|[^\P{Cc}\n]/iu;

let affectedArticleCount = 0;

async function inspectArticle(article: LibraryArticleInput): Promise<'imported'> {
  const text = [article.title, ...article.paragraphs].join('\n');
  if (MARKUP_OR_GARBLED_TEXT.test(text)) {
    affectedArticleCount += 1;
  }
  return 'imported';
}

const inputs = parseImportArguments(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
const progressEvents = runImport(inputs, {
  fetchUrl: () => Promise.reject(new Error('the evaluation does not use the network')),
  limits: IMPORT_LIMITS,
  saveArticle: inspectArticle,
});
await printProgress(progressEvents, console.log);
console.log(`${affectedArticleCount} imported with markup or a garbled character`);
