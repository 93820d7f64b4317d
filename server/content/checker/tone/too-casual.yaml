- id: essay-gonna
  patternId: tooCasual
  rewrites:
    'gonna': going to
    'wanna': want to
    'gotta': have to
    'kinda': rather
  draftTypes: [essay]
  message: This is how the words sound in speech. Write them out in full.
  example: Prices are gonna rise.
  corrected: Prices are going to rise.
  counterExample: Prices are going to rise.

- id: email-gonna
  patternId: tooCasual
  rewrites:
    'gonna': going to
    'wanna': want to
    'kinda': rather
    'dunno': do not know
  draftTypes: [email]
  audiences: [manager, client, professor]
  message: This spelling is too casual for this reader.
  example: We are gonna ship on Monday.
  corrected: We are going to ship on Monday.
  counterExample: We are going to ship on Monday.

- id: text-abbreviations
  patternId: tooCasual
  rewrites:
    'pls|plz': please
    'thx|thnx': thanks
    'btw': by the way
    'tmrw': tomorrow
    'coz|cuz': because
  draftTypes: [email]
  audiences: [manager, client, professor]
  message: Text-message spelling can look careless here.
  example: Send it today, pls.
  corrected: Send it today, please.
  counterExample: Send it today, please.

- id: text-u
  patternId: tooCasual
  match: 'thank|can|could|see|if|to|for [u&:lowercase]'
  suggestion: you
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: Write “you” in full for this reader.
  example: Thank u for the update.
  corrected: Thank you for the update.
  counterExample: Thank you for the update.

- id: lol
  patternId: tooCasual
  match: 'lol|lmao|haha|hahaha|omg'
  draftTypes: [email]
  audiences: [client, professor]
  message: Chat laughter can seem unprofessional here. Leave it out.
  example: I forgot the file lol.
  corrected: I forgot the file.
  counterExample: I forgot the file.

- id: swearing
  patternId: tooCasual
  match: 'damn|crap|crappy|shit|shitty|fuck|fucking|wtf|bullshit'
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: Swearing is risky in writing, because messages get forwarded.
  example: The damn server is down.
  corrected: The server is down.
  counterExample: The dam is full.

- id: essay-kids
  patternId: tooCasual
  rewrites:
    'kids': children
    'a [kid]': child
  draftTypes: [essay]
  message: “Kids” is conversational. Essays use “children”.
  example: Many kids own a phone.
  corrected: Many children own a phone.
  counterExample: Many children own a phone.

- id: essay-guys
  patternId: tooCasual
  match: 'some|many|these|those|most [guys]'
  suggestion: people
  draftTypes: [essay]
  message: “Guys” is too casual for an essay.
  example: Some guys prefer to work alone.
  corrected: Some people prefer to work alone.
  counterExample: Some people prefer to work alone.

- id: essay-stuff
  patternId: tooCasual
  match:
    - '[and stuff] $|,'
    - 'and stuff|things like that'
  suggestion: and so on
  draftTypes: [essay]
  message: This is vague and chatty. Better still, name one more example.
  example: They study maths, physics and stuff like that.
  corrected: They study maths, physics and so on.
  counterExample: They stuff the envelopes.

- id: essay-tons-of
  patternId: tooCasual
  rewrites:
    '[tons|loads|heaps of] :plural': many
    '[a bunch of] people|reasons|problems|ideas|studies': several
  unless: 'NUM|of|many tons'
  draftTypes: [essay]
  message: This quantity word is too informal for an essay.
  example: There are tons of reasons for this.
  corrected: There are many reasons for this.
  counterExample: The ship carried 40 tons of apples.

- id: essay-super
  patternId: tooCasual
  match: 'be~ [super|pretty] ADJ&!much'
  suggestion: very
  draftTypes: [essay]
  message: This intensifier belongs in conversation.
  example: The results are super clear.
  corrected: The results are very clear.
  counterExample: The village is pretty.

- id: essay-awesome
  patternId: tooCasual
  match: 'be~ ADV? [awesome|cool] $|,|because'
  suggestion: impressive
  unlessSentenceHas: 'weather|water|air|climate|temperature|night'
  draftTypes: [essay]
  message: This is too casual for an essay. Say what is good about it.
  example: The new technology is awesome.
  corrected: The new technology is impressive.
  counterExample: Store it somewhere cool.

- id: essay-sucks
  patternId: tooCasual
  match: 'it|this|that|system [sucks] $|,|because'
  suggestion: is inadequate
  draftTypes: [essay]
  message: This slang will cost you marks.
  example: The current system sucks.
  corrected: The current system is inadequate.
  counterExample: The pump sucks air in.

- id: essay-anyway
  patternId: tooCasual
  rewrites:
    '^ [anyway|anyways] ,': in any case
    '^ [by the way] ,': incidentally
  draftTypes: [essay]
  message: This sounds like chatting. Use a written linking phrase.
  example: Anyway, the costs are high.
  corrected: In any case, the costs are high.
  counterExample: They built it anyway.

- id: essay-well-opener
  patternId: tooCasual
  match:
    - '^ [well|okay|ok ,]'
    - '^ [you know ,]'
  suggestion: ''
  draftTypes: [essay]
  message: This is a spoken filler. Start with your point.
  example: Well, there are two reasons.
  corrected: There are two reasons.
  counterExample: Well water is often clean.

- id: essay-plus
  patternId: tooCasual
  match: '^ [plus] ,'
  suggestion: in addition
  draftTypes: [essay]
  message: “Plus” is informal as a linking word.
  example: Plus, it saves money.
  corrected: In addition, it saves money.
  counterExample: It costs ten plus tax.

- id: essay-big-deal
  patternId: tooCasual
  match: 'a [big|huge deal] $|,|for|because'
  suggestion: major issue
  ifSentenceHas: 'be~ not? a big|huge deal'
  draftTypes: [essay]
  message: This is conversational.
  example: Pollution is a big deal for cities.
  corrected: Pollution is a major issue for cities.
  counterExample: They signed a big deal with Sony.

- id: essay-figure-out
  patternId: tooCasual
  match: '[figure~ out] how|why|what|whether'
  suggestion: determine~
  draftTypes: [essay]
  message: A single verb sounds more academic.
  example: Researchers tried to figure out why it failed.
  corrected: Researchers tried to determine why it failed.
  counterExample: The figure shows why it failed.

- id: essay-believe-me
  patternId: tooCasual
  match: '^ [believe|trust me ,]'
  suggestion: ''
  draftTypes: [essay]
  message: An essay persuades with evidence, not with a promise.
  example: Believe me, it works.
  corrected: It works.
  counterExample: Few people believe me.

- id: client-no-worries
  patternId: tooCasual
  rewrites:
    '^ [no worries] $|,': that is no problem
    '^ [my bad] $|,': my mistake
  draftTypes: [email]
  audiences: [professor, client]
  message: This may be too relaxed for this reader.
  example: My bad, I sent the old file.
  corrected: My mistake, I sent the old file.
  counterExample: My bad knee hurts.

- id: client-yeah
  patternId: tooCasual
  rewrites:
    '^ [yeah|yep|yup] ,|$': yes
    '^ [nope|nah] ,|$': no
  draftTypes: [email]
  audiences: [professor, client]
  message: This is too casual for this reader.
  example: Yeah, Monday works.
  corrected: Yes, Monday works.
  counterExample: Yes, Monday works.

- id: client-you-guys
  patternId: tooCasual
  match: 'you [guys]'
  suggestion: ''
  draftTypes: [email]
  audiences: [professor, client]
  message: “You guys” is too familiar for this reader.
  example: Can you guys confirm the order?
  corrected: Can you confirm the order?
  counterExample: Can you confirm the order?

- id: client-screwed-up
  patternId: tooCasual
  match: 'i|we have? [screwed|messed up] $|,'
  suggestion: made a mistake
  draftTypes: [email]
  audiences: [professor, client]
  message: Own the mistake, but in calmer words.
  example: Sorry, we screwed up.
  corrected: Sorry, we made a mistake.
  counterExample: The wind messed up my hair.

- id: essay-everybody-knows
  patternId: overstatement
  match: '^ [everybody|everyone knows] that'
  suggestion: it is widely accepted
  draftTypes: [essay]
  message: A reader only needs one exception to doubt you. Make a claim you can defend.
  phrase:
    term: it is widely accepted that
    definition: most people agree that
  example: Everybody knows that exercise helps.
  corrected: It is widely accepted that exercise helps.
  counterExample: Not everyone knows that.

- id: essay-proves
  patternId: overstatement
  match: 'this|it|study|survey [definitely|clearly|absolutely proves]'
  suggestion: strongly suggests
  draftTypes: [essay]
  message: One study rarely proves anything. Academic writers claim a little less.
  phrase:
    term: strongly suggests
    definition: gives good evidence for
  example: This definitely proves that sleep matters.
  corrected: This strongly suggests that sleep matters.
  counterExample: This suggests that sleep matters.

- id: essay-hundred-percent
  patternId: overstatement
  match: 'be~ [100 %|percent] sure|true|certain|right|wrong'
  suggestion: ''
  unless: 'be~ not'
  draftTypes: [essay]
  message: Absolute certainty makes readers sceptical.
  example: This is 100% true.
  corrected: This is true.
  counterExample: Turnout was 100% in 2020.

- id: essay-since-dawn
  patternId: overstatement
  match: 'since the dawn|beginning of time|humanity|mankind|civilization'
  suggestion: for centuries
  draftTypes: [essay]
  message: This opener is a cliché. Start closer to your topic.
  example: Since the dawn of time, people have traded.
  corrected: For centuries, people have traded.
  counterExample: It has grown since the beginning of May.
