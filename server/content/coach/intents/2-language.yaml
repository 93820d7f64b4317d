# Questions about a term or a sentence. The first five rules take questions that only look like one.

- id: pace
  cues: ['^ is|check my speaking? @pace']
  examples:
    - Is my pace natural?

- id: progress
  cues: ['^ check my @progress|streak', '^ is my english|writing|speaking * better|improving']
  examples:
    - I want to check my progress

- id: mistakes
  cues: ['^ @check my @mistake $']
  examples:
    - fix my mistakes

- id: email
  cues: ['^ @check my|an @email $']
  examples:
    - can you check my email

- id: essay
  cues: ['^ @check my|an @essay $']
  examples:
    - Please proofread my essay

- id: formalWording
  requires: [quotation]
  cues:
    [
      '@formal|@abrupt',
      '@acceptable|say|use|write * in|to|with|for @determiner _? @email|@essay|@superior',
    ]
  examples:
    - Is “no worries” too rude for a client?
    - can I write "cheers" in an email

- id: casualWording
  requires: [quotation]
  cues: ['more|something @casual', '@casual way|version', 'casually|informally']
  examples:
    - a casual way to say "I regret to inform you"

- id: casualWording
  cues:
    - '^ make|say|rewrite|write @this @text? sound? more? @casual {sentence} $'
    - '^ make|say|rewrite|write @this @text? sound? less formal {sentence} $'
    - '@casual way to|of say|saying {sentence} $'
  examples:
    - 'make this less formal: I am writing to enquire about dinner'

- id: formalWording
  cues:
    - '^ make|say|rewrite|write @this @text? sound? more? @formal {sentence} $'
    - '^ is|does @this @text? sound? too? @formal|@abrupt|@casual enough? {sentence} $'
    - '@formal way|version to|of say|saying|write? {sentence} $'
    - '^ more @formal {sentence} $'
    - 'how do|to|can|would i|you? say {sentence} more? @formal $'
    - '^ is it @acceptable to say|write|use {sentence} in|to @determiner _? @email|@essay|@superior $'
    - '^ can i say|write|use {sentence} in|to @determiner _? @email|@essay|@superior $'
    - '^ is {sentence} @acceptable in|for @determiner _? @email|@essay|@superior $'
    - '^ is {term} too? formal|informal|polite|@abrupt or? formal|informal? $'
  examples:
    - 'does this sound rude: send me the file now'
    - Is it ok to write Dear Sir in an email?
    - is touch base informal

- id: topic
  cues: ['@topic or|vs|versus|and * @topic']
  examples:
    - past simple vs present perfect

- id: compareTerms
  cues:
    - 'difference|different between|of? {term} and|or|vs {term} $'
    - '^ {term} vs|versus {term} $'
    - '^ how is|does {term} different|differ from|to|than {term} $'
    - '^ {term} and {term} what? is? the? difference $'
    - '^ are|is|do {term} and {term} mean? the? same|different|synonyms thing? $'
    - '^ is {term} the? same as|like|than {term} $'
    - 'when * use {term} and|or when? do? i? to? use? {term} $'
    - 'confuse|confusing|mix|mixing up? {word} and|with {word}'
    - '^ is it {word} or {word} $'
    - '^ {word} or {word} * $'
  examples:
    - What's the diference between affect and effect?
    - lend vs borrow
    - is job the same as work
    - I always confuse rise and raise
    - fewer or less?

- id: compareSentences
  cues:
    - '^ which|what one? is|sounds more? @correct|better {sentence} or {sentence} $'
    - '^ is|do|should it|i|you|we say|write? {sentence} or {sentence} $'
    - '^ {sentence} or {sentence} which one? is|sounds more? @correct|better $'
  examples:
    - Which is correct, "it depends of you" or "it depends on you"?
    - should i say make a mistake or do a mistake

- id: checkSentence
  cues:
    - '^ can i say something $'
    - '^ is|are|does|do @this|my? @text? sound|sounds? @correct|@acceptable @correct? english? $'
    - '^ @check @this|my|a|the @text? for? me? $'
    - '^ is|are|does|do @this|my @text? sound|sounds? @correct|@acceptable @correct? english? to? say|write? {sentence} $'
    - '^ @this @text? is|sounds @correct {sentence} $'
    - '^ @check|improve @this|my|the @text|grammar for? me|please? {sentence} $'
    - '^ grammar|spell? @check @this|me? for? me|please? {sentence} $'
    - '^ can|could|should|do|would i|we|you|natives|people say {sentence} $'
    - '^ do|does|would a? native|natives speaker|speakers? say {sentence} $'
    - '^ what is wrong with|in @this? @text? {sentence} $'
    - '^ any mistake|mistakes|errors in? @this? @text? {sentence} $'
    - '^ {sentence} is|does @this @text? sound? @correct|@acceptable $'
    - '^ {sentence} @correct or @correct|not $'
    - '^ {sentence} can i say @this $'
    - '^ is|does {sentence} sound? @correct english? $'
  examples:
    - Is this sentence natural?
    - 'is this corect: I am agree with you'
    - is this sentance naturel "we discussed about it"
    - Does it sound ok to say we discussed about the plan?
    - Can I say “I did a mistake”?
    - She go to work every day. Is that right?
    - Hi, please check this sentence - I look forward to hear from you
    - Is "I have 30 years" correct?
    - What's wrong with I am living here since 2019

- id: defineTerm
  cues:
    - 'meaning|definition of|for the? @termKind* {term} $'
    - 'said|says|saying|wrote|writes|heard|saw|read {term} what does|is? @this @mean? $'
    - '^ {term} what does? @this @mean $'
    - 'what does? @this|a @termKind? @mean $'
    - 'what * @mean when|by * say|says|write {term} $'
    - 'what does|do|is? it? @mean|stands of|by|to|for? the? @termKind* {term} $'
    - 'what does|do|is? the? @termKind* {term} @mean'
    - '^ define|meaning the? @termKind* {term} $'
    - 'what do you mean by {term} $'
    - 'know|explain|understand the @termKind {term} $'
    - '^ how do|to|can i|you? use the @termKind @termKind? {term} $'
    - 'use {term} in a sentence $'
    - 'example|examples|sentence of|with|for the? @termKind* {term} $'
    - '^ {term} meaning|means|definition $'
  examples:
    - What does “touch base” mean?
    - what means push back
    - whats the meening of the idiom cut corners
    - wat does ballpark mean in a meeting?
    - circle back meaning
    - do you know the word resilient
    - My boss said on the same page, what does it mean?
    - What does this phrase mean?
    - give me an example with bring up

- id: synonyms
  cues:
    - 'synonym|synonyms|alternative|alternatives of|for|to the? @termKind? {term} $'
    - 'another|other|better|different|stronger word|words for|than {term} $'
    - 'say|use|write instead of {term} $'
    - '^ {term} synonym|synonyms $'
    - 'how else * say {term} $'
  examples:
    - a better word for big
    - what to write instead of "I think"

- id: checkSentence
  cues:
    - 'better|natural|nicer|correct|another way to|of say|saying|write {sentence} $'
    - 'how do|to|can|would i|you? say {sentence} more? naturally|correctly|better $'
  examples:
    - What is a more natural way to say "I have a doubt"?
    - how can i say it depends of you more naturally

- id: pronounceTerm
  cues:
    - 'how do|to|can|should? i|you? pronounce the? @termKind* {term} $'
    - 'how is the? @termKind* {term} pronounced $'
    - 'pronunciation|stress of|in|for the? @termKind* {term} $'
    - '^ pronounce {term} $'
  examples:
    - How do I pronounce colleague?
    - how is "hierarchy" pronounced

- id: checkSentence
  requires: [quotation]
  cues: ['@correct|@acceptable|@mistake']
  examples:
    - my colleague wrote "please advice", that's wrong no?
