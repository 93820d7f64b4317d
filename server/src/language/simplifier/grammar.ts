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
    modals: wordListSchema,
    presentAuxiliaries: wordListSchema,
    pastAuxiliaries: wordListSchema,
    pluralAuxiliaries: wordListSchema,
    subordinators: wordListSchema,
    negations: wordListSchema,
    hedges: wordListSchema,
    conditions: wordListSchema,
    nonReferringWords: wordListSchema,
    reportingVerbs: wordListSchema,
    resultVerbs: wordListSchema,
    subjectVerbs: wordListSchema,
    stateParticiples: wordListSchema,
    eventParticiples: wordListSchema,
    irregularPlurals: wordListSchema,
    partitiveNouns: wordListSchema,
    inanimateNouns: wordListSchema,
    timeUnits: wordListSchema,
    purposeVerbs: wordListSchema,
    infinitiveHeads: wordListSchema,
    clausePrepositions: wordListSchema,
    intensionalWords: wordListSchema,
    actionVerbs: wordListSchema,
    monthsAndDays: wordListSchema,
    clauseOpeners: wordListSchema,
    infinitiveVerbs: wordListSchema,
    personParticiples: wordListSchema,
    placeNouns: wordListSchema,
    emptyNouns: wordListSchema,
    organizationNouns: wordListSchema,
    factiveVerbs: wordListSchema,
    movablePrepositions: wordListSchema,
    measureUnits: wordListSchema,
    exampleMarkers: wordListSchema,
    languages: wordListSchema,
    summaryNouns: wordListSchema,
    separableParticles: wordListSchema,
    clauseLinks: rewritesSchema,
    phraseLinks: wordListSchema,
    leadingClauseLinks: rewritesSchema,
  }),
);
