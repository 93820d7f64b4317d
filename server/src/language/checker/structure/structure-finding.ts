import type { OutlineSentence } from './draft-outline';
import type { AdviceId } from './structure-content';

export interface StructureFinding {
  adviceId: AdviceId;
  /** The sentence that receives the highlight. */
  sentence: OutlineSentence;
  /** Text to add before or after `sentence`, when that alone resolves the finding. */
  insertion?: { position: 'before' | 'after'; text: string };
}
