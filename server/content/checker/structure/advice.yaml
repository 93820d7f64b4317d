missing-greeting:
  patternId: emailGreeting
  message: Open with a greeting, and add the reader’s name if you know it. Without one, a first email can feel abrupt.

missing-sign-off:
  patternId: emailSignOff
  message: The email stops suddenly. End with a short sign-off, then your name.

missing-purpose:
  patternId: emailPurpose
  message: What should the reader do next? End with a clear request, such as “Could you confirm by Friday?”, or say that no reply is needed.

late-purpose:
  patternId: emailPurpose
  message: Your reason for writing only appears here. Busy readers skim, so put it in the first two sentences and give the background after it.

long-paragraph:
  patternId: paragraphing
  message: This paragraph is long. Start a new one around here, so that each paragraph makes one point.

missing-connectors:
  patternId: linkingIdeas
  message: Your sentences sit side by side. Show how they relate, with links such as “because”, “however” or “for example”.

stacked-connectors:
  patternId: linkingIdeas
  message: Three sentences in a row open by adding a point, which reads like a list. Drop one of the linking words, or develop a point before you move on.

missing-conclusion:
  patternId: essayConclusion
  message: The essay ends without a conclusion. Add a sentence or two that gives your answer, perhaps starting with “On balance” or “Overall”.

long-sentence:
  patternId: sentenceLength
  message: This sentence is long enough to lose the reader. Split it where a new idea starts.

short-sentences:
  patternId: sentenceLength
  message: Several short sentences in a row sound choppy. Join two of them with “because”, “which” or “so”.

repeated-opener:
  patternId: repeatedOpeners
  message: Several sentences in a row start the same way. Join two of them, or open this one with a time, a reason or a different subject.
