export { simplifySentence } from '../language/simplifier/simplify-sentence';
