# Words that learners overuse, with alternatives and what sets each apart.
- terms: [important, very important]
  explanation: '“Key” or “major” for everyday work, “significant” in an essay, and “crucial” or “essential” when things fail without it.'
- terms: [good, very good, great, nice]
  explanation: '“Solid” or “strong” for work, “excellent” or “impressive” for real praise, and “lovely” for people and places.'
- terms: [bad, very bad]
  explanation: '“Poor” for quality, “serious” for a problem, “harmful” for an effect, and “awful” in conversation.'
- terms: [big, very big, large]
  explanation: '“Major” for a change or a problem, “substantial” or “considerable” for an amount, and “huge” in conversation.'
- terms: [small, little]
  explanation: '“Minor” for a problem, “slight” for a change, “modest” for an amount, and “tiny” in conversation.'
- terms: [very, really]
  explanation: '“Highly” (likely, skilled), “deeply” (concerned) or “extremely”. One stronger word is often better: “exhausted” for “very tired”.'
- terms: [improve, make better]
  explanation: '“Strengthen” a skill or an argument, “refine” a design, “boost” a number, and “enhance” in formal writing.'
- terms: [problem]
  explanation: '“Issue” is softer, “challenge” is positive, “setback” is a delay, and “drawback” is a disadvantage.'
- terms: [think, i think, in my opinion]
  explanation: '“I’d say” or “It seems to me” in conversation, “In my view” at work, and “I would argue that” in an essay.'
- terms: [say, said]
  explanation: '“Mention” for something brief, “point out” for a fact, “argue” for an opinion, and “claim” when you doubt it.'
- terms: [show]
  explanation: '“Demonstrate” when it’s proved, “suggest” or “indicate” when it’s likely, and “reveal” when it was hidden.'
- terms: [get]
  explanation: '“Receive” a message, “obtain” a permit or a result, “gain” experience, and “become” before an adjective.'
- terms: [help]
  explanation: '“Give someone a hand” in conversation, “support” at work, and “assist” in formal writing.'
- terms: [but, however]
  explanation: '“However” or “That said” to start a sentence, “although” inside one, and “though” at the end in conversation.'
- terms: [also, and, moreover]
  explanation: '“In addition” in formal writing, “What’s more” for a stronger point, and “plus” or “as well” in conversation.'
- terms: [because]
  explanation: '“Since” or “as” before a clause, “due to” before a noun, and “given that” for something already known.'
- terms: [difficult, hard]
  explanation: '“Tricky” when it needs care, “tough” in conversation, “demanding” for a job, and “challenging” to sound positive.'
- terms: [interesting]
  explanation: '“Fascinating” for a subject, “intriguing” when it makes you curious, and “thought-provoking” for a talk or an article.'
- terms: [happy]
  explanation: '“Glad” or “pleased” at work, “delighted” for warmth in an email, and “thrilled” for big news.'
- terms: [a lot, a lot of, many]
  explanation: '“Plenty of” or “loads of” in conversation, and “numerous” or “a great deal of” in formal writing.'
