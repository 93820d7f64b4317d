import { z } from 'zod';

import { readContentFile } from '../../content-files';

const wordListSchema = z.array(z.string().min(1)).min(1);
const rewritesSchema = z.record(z.string(), z.string());

function readGrammarFile<const Name extends string, Entry>(
  fileName: string,
  entrySchema: z.ZodType<Entry>,
  names: [Name, ...Name[]],
): Record<Name, Entry> {
  return readContentFile(`simplifier/grammar/${fileName}`, z.record(z.enum(names), entrySchema));
}

/** The word classes and links that the rules consult. The files explain those that need it. */
export const GRAMMAR = {
  ...readGrammarFile('function-words.yaml', wordListSchema, [
    'subjectPronouns',
    'objectPronouns',
    'anaphoricPronouns',
    'possessives',
    'quantifiers',
    'modals',
    'presentAuxiliaries',
    'pastAuxiliaries',
    'pluralAuxiliaries',
    'subordinators',
    'negations',
    'conditions',
    'movablePrepositions',
    'nonReferringWords',
    'clausePrepositions',
    'clauseOpeners',
    'exampleMarkers',
    'separableParticles',
    'connectives',
    'locationPrepositions',
  ]),
  ...readGrammarFile('verbs.yaml', wordListSchema, [
    'factiveVerbs',
    'reportingVerbs',
    'claimVerbs',
    'implicativeVerbs',
    'resultVerbs',
    'subjectVerbs',
    'stateParticiples',
    'eventParticiples',
    'personParticiples',
    'actionVerbs',
    'infinitiveVerbs',
    'purposeVerbs',
    'knowledgeVerbs',
    'changeVerbs',
    'listingVerbs',
    'locationVerbs',
    'evidenceVerbs',
    'namingParticiples',
    'transitivePasts',
    'causeVerbs',
  ]),
  ...readGrammarFile('nouns.yaml', wordListSchema, [
    'irregularPlurals',
    'partitiveNouns',
    'summaryNouns',
    'emptyNouns',
    'organizationNouns',
    'inanimateNouns',
    'monthsAndDays',
    'languages',
    'measureUnits',
    'placeNouns',
    'timeUnits',
    'linkedNouns',
    'personTitles',
    'agentNouns',
    'spaceNouns',
    'personNouns',
    'timeWords',
    'workNouns',
    'roleNouns',
  ]),
  ...readGrammarFile('modifiers.yaml', wordListSchema, [
    'pastAdverbs',
    'hedges',
    'intensionalWords',
    'infinitiveHeads',
    'asideAdjectives',
    'attitudeAdjectives',
    'movableAdverbs',
  ]),
  ...readGrammarFile('links.yaml', rewritesSchema, [
    'clauseLinks',
    'phraseLinks',
    'asideLinks',
    'comparisonLinks',
    'purposeLinks',
    'participleLinks',
    'leadingClauseLinks',
    'predicateLinks',
  ]),
};
