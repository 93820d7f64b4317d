import { AUDIENCES, DRAFT_TYPES, type FeedbackCategory } from '@offcuff/domain';
import { z } from 'zod';

import { readContentDirectory } from '../../../content-files';
import { loadPatterns } from '../patterns';

const RULE_DIRECTORIES = ['word-choice', 'grammar', 'tone'];

const textList = z.union([z.string().transform((text) => [text]), z.array(z.string())]);

const ruleSchema = z
  .strictObject({
    id: z.string().regex(/^[a-z0-9]+(?:-[a-z0-9]+)*$/),
    patternId: z.string(),
    match: textList.default([]),
    suggestion: z.string().optional(),
    rewrites: z.record(z.string(), z.string()).default({}),
    unless: textList.default([]),
    ifSentenceHas: textList.default([]),
    unlessSentenceHas: textList.default([]),
    draftTypes: z.array(z.enum(DRAFT_TYPES)).optional(),
    audiences: z.array(z.enum(AUDIENCES)).optional(),
    region: z.string().optional(),
    message: z.string().min(1),
    phrase: z.strictObject({ term: z.string(), definition: z.string() }).optional(),
    example: z.string(),
    corrected: z.string(),
    counterExample: textList,
  })
  .refine((rule) => rule.match.length + Object.keys(rule.rewrites).length > 0, {
    error: 'A rule needs match or rewrites',
  });

export interface RuleDefinition extends z.infer<typeof ruleSchema> {
  directory: string;
  category: FeedbackCategory;
}

/** Returns every rule in priority order: of two overlapping items, the earlier rule's is kept. */
export function loadRuleDefinitions(): RuleDefinition[] {
  const patterns = loadPatterns();
  return RULE_DIRECTORIES.flatMap((directory) =>
    readContentDirectory(`checker/${directory}`, z.array(ruleSchema))
      .flat()
      .map((rule) => {
        const category = patterns.get(rule.patternId)?.category;
        if (!category) {
          throw new Error(`Rule ${rule.id} has unknown patternId ${rule.patternId}`);
        }
        const regionNote = rule.region ? `This is standard in ${rule.region}. ` : '';
        return { ...rule, directory, category, message: regionNote + rule.message };
      }),
  );
}
