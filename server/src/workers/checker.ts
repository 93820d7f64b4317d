export { splitSentences } from '../language/text/split-sentences';
