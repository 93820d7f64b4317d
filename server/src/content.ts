import type { Database } from './db/database';
import { clearArticleAnnotations, loadSeedArticles } from './features/articles/seed-articles';
import { readPhraseCatalog } from './features/dictionary/phrase-catalog';
import { type ItemBank, loadItemBank } from './features/games/items/item-bank';
import { type GamePack, readGamePacks } from './features/games/packs';
import { type Persona, readPersonas } from './features/personas/service';
import { readSimplifyContent, type SimplifyContent } from './features/simplify/content';
import { readWritingPrompts, type WritingPrompt } from './features/writing-prompts/service';
import { type IntentContent, loadIntentContent } from './language/coach/intents/intent-content';
import { loadWordNotes, type WordNotes } from './language/coach/word-notes';
import { type DialogueContent, loadDialogueContent } from './language/dialogue/dialogue-content';
import type { Phrase } from './language/phrases/phrase-entries';

/** The files of `content/` that the server keeps in memory. */
export interface Content {
  personas: Persona[];
  coachIntents: IntentContent;
  wordNotes: WordNotes;
  dialogue: DialogueContent;
  gamePacks: GamePack[];
  itemBank: ItemBank;
  phraseCatalog: Phrase[];
  simplify: SimplifyContent;
  writingPrompts: WritingPrompt[];
}

export function readContent(): Content {
  return {
    personas: readPersonas(),
    coachIntents: loadIntentContent(),
    wordNotes: loadWordNotes(),
    dialogue: loadDialogueContent(),
    gamePacks: readGamePacks(),
    itemBank: loadItemBank(),
    phraseCatalog: readPhraseCatalog(),
    simplify: readSimplifyContent(),
    writingPrompts: readWritingPrompts(),
  };
}

const CONTENT_LOADERS: ((database: Database) => Promise<void>)[] = [
  loadSeedArticles,
  clearArticleAnnotations,
];

/** Writes the files of `content/` that have a table into `database`. Safe to repeat. */
export async function loadContent(database: Database): Promise<void> {
  for (const loadTable of CONTENT_LOADERS) {
    await loadTable(database);
  }
}
