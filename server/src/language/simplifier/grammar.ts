import { z } from 'zod';

import { readContentFile } from '../../content-files';

const wordListSchema = z.array(z.string().min(1)).min(1);
const rewritesSchema = z.record(z.string(), z.string());

/** The closed word classes that the rules consult. `grammar.yaml` explains each. */
export const GRAMMAR = readContentFile(
  'simplifier/grammar.yaml',
  z.strictObject({
    subjectPronouns: wordListSchema,
    objectPronouns: wordListSchema,
    possessives: wordListSchema,
    quantifiers: wordListSchema,
    pastAdverbs: wordListSchema,
    modals: wordListSchema,
    presentAuxiliaries: wordListSchema,
    pastAuxiliaries: wordListSchema,
    pluralAuxiliaries: wordListSchema,
    subordinators: wordListSchema,
    negations: wordListSchema,
    hedges: wordListSchema,
    conditions: wordListSchema,
    factiveVerbs: wordListSchema,
    movablePrepositions: wordListSchema,
    nonReferringWords: wordListSchema,
    reportingVerbs: wordListSchema,
    resultVerbs: wordListSchema,
    subjectVerbs: wordListSchema,
    stateParticiples: wordListSchema,
    eventParticiples: wordListSchema,
    personParticiples: wordListSchema,
    irregularPlurals: wordListSchema,
    partitiveNouns: wordListSchema,
    summaryNouns: wordListSchema,
    emptyNouns: wordListSchema,
    organizationNouns: wordListSchema,
    inanimateNouns: wordListSchema,
    clausePrepositions: wordListSchema,
    intensionalWords: wordListSchema,
    actionVerbs: wordListSchema,
    monthsAndDays: wordListSchema,
    clauseOpeners: wordListSchema,
    infinitiveVerbs: wordListSchema,
    exampleMarkers: wordListSchema,
    languages: wordListSchema,
    measureUnits: wordListSchema,
    placeNouns: wordListSchema,
    timeUnits: wordListSchema,
    purposeVerbs: wordListSchema,
    infinitiveHeads: wordListSchema,
    separableParticles: wordListSchema,
    clauseLinks: rewritesSchema,
    phraseLinks: wordListSchema,
    leadingClauseLinks: rewritesSchema,
  }),
);
