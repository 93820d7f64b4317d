import type { TextSpan } from '@offcuff/domain';

import type { TapTarget } from './articleIndex';

/** What the learner tapped or long-pressed in the text. */
export type Selection = ({ type: 'term' } & TapTarget) | { type: 'sentence'; sentence: TextSpan };

/** `pageY` is the touch's position in the window, if a touch made the selection. */
export type SelectHandler = (selection: Selection, pageY?: number) => void;
