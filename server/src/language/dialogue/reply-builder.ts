import { markQuestionAsked } from './agenda';
import {
  type AgendaQuestion,
  createHint,
  type DialogueReply,
  type DialogueState,
} from './dialogue-state';
import { sortByLeastRecent } from './recency';
import type { AnswerPhrase } from './scenario-plans';

/** Collects the sentences of one reply and the state that follows from saying them. */
export class ReplyBuilder {
  private readonly sentences: string[] = [];

  constructor(public state: DialogueState) {}

  /** Returns the alternative used least recently, or undefined if this conversation has used all. */
  findUnusedLine(alternatives: string[]): string | undefined {
    const unusedLines = alternatives.filter((line) => !this.state.usedLines.includes(line));
    return sortByLeastRecent(unusedLines, this.state.earlierLines, (line) => line)[0];
  }

  /** Says one unused alternative. Returns false, saying nothing, if there is none. */
  addLine(alternatives: string[]): boolean {
    const line = this.findUnusedLine(alternatives);
    if (line === undefined) {
      return false;
    }
    this.sentences.push(line);
    this.state = { ...this.state, usedLines: [...this.state.usedLines, line] };
    return true;
  }

  /** Like `addLine`, but repeats an alternative rather than saying nothing. */
  addRepeatableLine(alternatives: string[]): void {
    if (!this.addLine(alternatives)) {
      this.sentences.push(...alternatives.slice(0, 1));
    }
  }

  repeatOpenQuestion(): void {
    const { openQuestion, followUpKinds } = this.state;
    this.sentences.push(openQuestion?.text ?? '');
    this.state = { ...this.state, followUpKinds: [...followUpKinds, 'repeat'] };
  }

  askFollowUp(kind: string, text: string, phrase: AnswerPhrase): void {
    this.addLine([text]);
    const followUpKinds = [...this.state.followUpKinds, kind];
    this.state = { ...this.state, followUpKinds, openQuestion: { text, phrase } };
  }

  askPlannedQuestion(question: AgendaQuestion): void {
    if (this.state.introduction) {
      this.sentences.push(this.state.introduction);
    }
    this.sentences.push(question.text);
    this.state = markQuestionAsked(this.state, question);
  }

  buildReply(): DialogueReply {
    const { state } = this;
    const hint = state.openQuestion && createHint(state.openQuestion.phrase);
    return { text: this.sentences.join(' '), hint, state };
  }
}
