# These cues are loose, so they come last.

- id: progress
  cues: ['my english|week|month', 'how|was * this|last week|month', 'how is it going']
  examples:
    - what do you think about my english
    - was this week good?

- id: checkSentence
  cues: ['^ {sentence} correct|natural|right $']
  examples:
    - I am living here since 2019. correct?

- id: advice
  cues: ['bye|goodbye|goodnight', 'see you', 'good night']
  advice:
    area: thanks
    text: Bye for now. A few minutes a day adds up.
  examples:
    - see you

- id: advice
  cues:
    [
      'thanks|thank|cheers',
      '^ ok|okay|great|cool|nice|perfect|awesome $',
      '^ got it $',
      '^ i see|understand $',
      'makes sense',
    ]
  advice:
    area: thanks
    text: Any time. Ask me whenever you’re unsure of something.
  examples:
    - thx!
    - ok got it

- id: greeting
  cues:
    [
      '^ hi|hello|hey|hiya|yo there? $',
      '^ good? morning|afternoon|evening $',
      '^ how are you doing? today? $',
      '^ i am back $',
    ]
  examples:
    - Hello coach

- id: sameQuestion
  requires: [lastSubject]
  cues: ['^ what|how about {term} $', '^ and|or {term} $']
  examples:
    - how about resilient

- id: pronounceTerm
  cues: ['how do|to|can? i|you? say {word} $']
  examples:
    - how do you say hierarchy

- id: advice
  cues: ['how do|to|can|would i|you|we? say']
  advice:
    area: outOfScope
    text: I can’t translate or word it for you. Have a go in English and ask me “Is this natural?”, and I’ll check it.
  examples:
    - how to say that I am late

# With no word from another subject in the message, a keyword or two is enough.
- id: progress
  requires: [familiarWords]
  cues:
    [
      'progress|improvement|improved|improving',
      'how was|did|many * i|my * @practise|@speaking|@writing',
    ]
  examples:
    - have I made much progress

- id: next
  requires: [familiarWords]
  cues:
    [
      'what|how * to|i|we|should * @practise',
      'help|want|need * @practise',
      'what * today|tonight $',
    ]
  examples:
    - what is a good thing to do now

- id: possibleTerm
  cues:
    - '^ explain? what is a|an? {term} $'
    - 'not|no understand|get|know the? @termKind* {term} $'
    - '^ explain me? {term} $'
    - '^ how do|to|can i|you? use {term} $'
    - '^ {term} $'
  examples:
    - What is a ballpark figure?
    - bite the bullet
    - I don’t understand cut corners

- id: possibleSentence
  cues: ['^ {sentence} $']
  examples:
    - The new office is more bigger than the one that we had before
