- id: its-and-it-is
  patternId: soundAlikeWord
  rewrites:
    '[its] a|an|the|not|been|going|because|too|my|your|our': it's
    '<clauseStart> [its] @degreeAdverb? ADJ to|that|for|$|,': it's
    'ADP&!as&!like&!because&!since&!than&!if&!before&!after&!until [it is&:contracted] ADJ* NOUN': its
    '[it is&:contracted] own': its
    'VERB&!@reportingVerb&!guess&!suppose [it is&:contracted] NOUN&:mostlyNoun&!time&!@timeNoun&!fun $|,|ADP': its
    'as|if|when|because|but|that|think [its] possible|necessary|important|true|ready|too|to $|,|to|that|ADJ': it's
    'do~|did|done|try~|at|on|reach~|meet~|change~|lose~|lost [it is&:contracted] best|job|target~|goal~|name|way|peak': its
    'VERB&!@reportingVerb&!guess&!suppose [it is&:contracted] :superlative|main|first|new NOUN $|,|ADP': its
  message: “It’s” means “it is”. “Its” means “belonging to it”.
  example: I think its a good plan.
  corrected: I think it's a good plan.
  counterExample: The plan has its risks.

- id: their-and-there
  patternId: soundAlikeWord
  rewrites:
    '[their] is|are|was|were|will|has': there
    'ADP&!from&!in&!over&!out&!up&!down&!on&!around [there] ADJ? NOUN&:mostlyNoun&!@timeNoun': their
    'in|on|from|VERB&!go~&!get~&!be~&!work~&!live~&!stay~ [there] own|lives|life|jobs|children|ideas|opinions|families|products': their
    '[your] a|an|the|not|going': you're
    '^ [your] welcome|right $|,': you're
    'for|of|about|with [you are&:contracted] NOUN': your
    'for|of|about|with|in|on [you] help|time|email|reply|message|patience|support|feedback|response|understanding|attention|opinion $|,|and|ADP': your
    '[whose] going|been|coming': who's
    'manage~|spend~|waste~|enjoy~|use~|lose~|share~|improve~ [there] time|money|skills|work|knowledge': their
    'show~|sell~|make~|do~|in|of|for|with [there] product~|way|own|free|family|parents|friends|studies|future|life !AUX': their
    'send~|give~|tell~|show~ me|us [you are&:contracted] email|phone|name|number|address|opinion|feedback|:mostlyNoun': your
    '^|VERB&!@reportingVerb|ADP [you are&:contracted] ADJ? @alwaysCountable|email|name|team|order|account': your
    '^ [who is&:contracted] :canBeNoun is|are|was this|that|it|these': whose
    'VERB|ADP|is|are|was|were|be [their] $': there
  unless: 'as|than there'
  message: 'These words sound alike but mean different things: there, their; your, you’re.'
  example: Thank you for you patience.
  corrected: Thank you for your patience.
  counterExample: There is a room for you.

- id: affect-and-effect
  patternId: soundAlikeWord
  rewrites:
    '@modal|not|negatively|directly|seriously|to [effect] @possessive|the|us|me|them|people|you': affect
    'it|this|which [effects] @possessive|the|us|me|them|people': affects
    'be~ ADV? [effected] by': affected
    'an|the|no|positive|negative|significant|side|big [affect] on|of|$|,': effect
    'the|positive|negative|side [affects] on|of|$|,': effects
  unless: 'effect the? change~|transfer|transition'
  message: “Affect” is usually the verb, and “effect” is the noun.
  example: The delay will effect our launch.
  corrected: The delay will affect our launch.
  counterExample: The delay had no effect on our launch.

- id: look-alike-words
  patternId: confusedWord
  rewrites:
    '@modal|to|not|we|i|they [loose] @determiner|money|time|weight|customers|clients|it|them|interest': lose
    'be~ [to] late|expensive|difficult|busy|early|big|small|high|hard|slow $|,|to|for': too
    '[to] much|many NOUN|$': too
    '@takesInfinitive|need~|have~|able|going [too] :base&:mostlyVerb': to
    'everyone|everything|all|day [accept] for|me|@weekday': except
    '@modal|to|please [except] @determiner': accept
    'be~ [quiet] a|good|sure|difficult|interesting|expensive|different|easy|hard|high': quite
    'know|sure|decide|ask|check [weather] @subjectPronoun|to|or|the': whether
    'i|we [thing] that|it|we|you|this|so': think
    'i|we [though] that|it|you': thought
    'i|we|not [now] that|how|if': know
    'even [thought|tough] @subjectPronoun|the': though
    'go~|went|read~|look~ [trough|threw] the|it|@possessive': through
    'come~|came|email|message|hear~|heard|different|far [form] @personObject|the|@possessive|:name': from
    'fill~ in|out the|this [from]': form
    'to [by] a|an|some|new ADJ? car|house|ticket~|product~|things|laptop': buy
    'know|place|city [were] i|you|we|he|she|it VERB|AUX': where
    'we|they [where] :gerund|not|able|:participle&VERB': were
    '@modal|to|please [sent] @determiner|@objectPronoun': send
    '^ [lets] :base': let's
    '[everyday] $|,|at|for': every day
    '[every day] life|tasks|activities|language|problems $|,|AUX': everyday
    'it|this|that [maybe] ADJ|a|an|the|:participle': may be
    '^ [may be] @subjectPronoun': maybe
    '@subjectPronoun|NOUN [some times] VERB|AUX': sometimes
    '[(my|your|him|her|it) (self)] !NOUN&!ADJ': '$1$2'
    '[(them|our|your) (selves)]': '$1$2'
    'to|please|@modal [setup] @determiner': set up
    'to|please|@modal [login] to|with|$': log in
    'to|will|please [follow-up] on|with': follow up
    '^|,|so|and|but [lets] not': let's
    'its|is|was [to] expensive|difficult|late|hard|early $|,|and|to': too
    'study~|work~|go~|use~|practice~|exercise~ !be&!ADP&!DET* [everyday] while|because|and|in|to': every day
    '[i m]': I'm
    '@modal not [login]': log in
    '@modal not [setup] @determiner': set up
    '@modal not [loose] !and': lose
    'the|a|@possessive [hole] world|day|life|family|time|team|year|week|country|story|process': whole
    'NOUN|, [witch] is|was|are|were|i|we|you|has|can': which
    'very|so|really|am|was|were [exited] about|to|$|,': excited
    'very|so|really|an|more|most [exiting] !the': exciting
    '@possessive|quick|prompt|early [replay] $|,|to|soon': reply
    'the|my|our|at [fist] time|day|one|thing|step|place|of': first
    '^ [fist] of all': first
    'take~|have~|need~|lunch|coffee a? short? [brake] $|,|from|and|at': break
    'have~|has|had|we|i|was|is [planed]': planned
    'wear~|buy~|new|@possessive [cloths]': clothes
    'not|to|@modal [fell] very|so|really|that|like|happy|tired|good|better|comfortable': feel
    'ADP [theses] @pluralNoun': these
    'there|they|you|we [where] no|many|some|a|very|so': were
    '^|, [its] me|ok|okay|just|nothing|called|like|about|so': it's
    '^|, [it is&:contracted] NOUN&:mostlyNoun&!time&!@timeNoun :past&VERB&!:participle|is|was|has': its
    '^ [your] sincerely|faithfully|truly': yours
    '^|, [may be] it|this|that|the|there|because': maybe
    '!the [fore] the|a|an|me|you|this|example': for
    'very|so|too|is|are|a [cheep]': cheap
    'a|wide|great [verity] of': variety
    'heart|serious|infectious|a [decease~]': disease~
    'he|she|they|i|we|it [sad] that|to|,': said
    'tv|television|these|online|the [adds] are|on|for|and': ads
    'be~ not? [quiet] ADJ&:mostlyAdjective|often|well|right !NOUN': quite
    'be~ not? [to] :mostlyAdjective&!:base to|for': too
    'be~ not? [to] tired|busy|young|old|late|good to': too
    'i|we [except] @possessive|the|this NOUN': accept
  unless:
    - '!@finiteBe&!have~&!VERB to much|many'
    - 'lead~|led|due|access|apply~|go~|went|talk~|speak~|send~|sent|listen~|close|similar|open|exposed|according|thanks|appeal~|come~|came|give~|gave|happen~|amount~|relate~|refer~|contribute~|belong~|subject|available|known|important|used|seem~ to much|many'
    - ':participle|:past|:gerund|:thirdPerson to much|many'
    - 'the everyday'
    - 'i|we now that'
    - 'NOUN|PRON|ADJ , may be'
    - 'NOUN the adds'
  message: These words look or sound alike, but this sentence needs the other one.
  example: We don't want to loose this client.
  corrected: We don't want to lose this client.
  counterExample: The cable is loose.

- id: repeated-word
  patternId: repeatedWord
  match:
    - '[(the) the]'
    - '[(a|an) a|an] :lowercase'
    - '[(to) to] !:base'
    - '[(and) and]'
    - '[(of) of]'
    - '[(i) i]'
    - '[(we) we]'
    - '[(are) are] !ADJ&!the'
    - '[(will) will] :base'
    - '[(be) be]'
    - '[(with) with]'
    - '[(than) than]'
    - '[(for) for]'
    - '[(can) can] :base'
    - '[(they) they]'
    - '[(my) my]'
  suggestion: '$1'
  rewrites:
    '[(a|an) (@degreeAdverb) a|an] ADJ': '$1 $2'
  message: This word appears twice.
  example: Please read the the summary.
  corrected: Please read the summary.
  counterExample: I know that that is true.

- id: cannot-as-one-word
  patternId: wordBoundary
  match: '[can not&!:contracted] !only&!just'
  suggestion: cannot
  message: “Cannot” is normally written as one word.
  example: We can not meet on Friday.
  corrected: We cannot meet on Friday.
  counterExample: We can not only meet but also decide.

- id: doubled-intensifier
  patternId: repeatedWord
  rewrites:
    '[very very] ADJ|ADV': very
    '[really really] ADJ|ADV|VERB': really
  message: Saying it twice sounds like speech. Once is enough, or choose a stronger word.
  example: The feedback was very very positive.
  corrected: The feedback was very positive.
  counterExample: The feedback was very positive.
