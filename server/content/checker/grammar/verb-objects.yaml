- id: no-to-after-make
  patternId: verbPattern
  match:
    - 'let~ <object> [to] :base'
    - 'make~ <person> [to] :base&!be|be'
    - 'let me|us|him|her|them [to] !@determiner&!PROPN&!$'
    - 'help~ me|us|him|her|them [on|for|in] @bareVerb @objectPronoun|@determiner'
  suggestion: ''
  unless:
    - 'made <person> to'
    - 'make~ friends|@determiner ADJ* NOUN&!@personNoun'
  message: After “make” or “let” and a person, use the base verb with no “to”.
  example: My manager let me to leave early.
  corrected: My manager let me leave early.
  counterExample: We were made to wait.

- id: made-to
  patternId: verbPattern
  rewrites:
    'made me|us|him|them [to] :base': ''
    'make~|let~ me|us|him|them [(:thirdPerson&VERB|felt|thought|knew|realized)]': '$1.base'
    'help~ me|us|him|them [(:gerund&VERB)] !$': '$1.base'
    'make~|let~|help~ me|us|him|them [(:past&!:participle)]': '$1.base'
    'let~|help~ me|us|him|her|them [(knows|knowing|knew)]': '$1.base'
  message: After “make” or “let” and a person, use the base form of the verb.
  example: The feedback made me to rethink the design.
  corrected: The feedback made me rethink the design.
  counterExample: The feedback made me tired.

- id: suggest-someone-to
  patternId: verbPattern
  rewrites:
    'suggest~|recommend~|propose~ [me to] :base': that I
    'suggest~|recommend~|propose~ [us to] :base': that we
    'suggest~|recommend~|propose~ [them to] :base': that they
    'suggest~|propose~ [him to] :base': that he
    'suggest~|propose~ [her to] :base': that she
    'suggest~|recommend~|propose~ [you to] :base': that you
    'hope~ [you to] :base': you will
    'suggest~|recommend~|propose~ that <subject> [to] :base&VERB': ''
    'recommend~ [(everyone|everybody|people|anyone) to] :base': 'that $1'
  message: This verb is followed by a “that” clause, not by a person and “to”.
  example: I suggest you to call them first.
  corrected: I suggest that you call them first.
  counterExample: I advise you to call them first.

- id: want-that
  patternId: verbPattern
  rewrites:
    'want~|like [that you] :base': you to
    'want~ [that we] :base': us to
    'want~ [that they] :base': them to
    'want~ [that i] :base': me to
    'want~ [that he (:base|:thirdPerson)]': 'him to $1.base'
    'want~ [that she (:base|:thirdPerson)]': 'her to $1.base'
    'want~ [that (<nounPhrase>) (:base&VERB|:thirdPerson&VERB|is)]': '$1 to $2.base'
    'let~ [that (<subject>)] :base&VERB': '$1'
    'i|we need [that you] :base': you to
  unless:
    - 'that _ @modal'
    - '!would like that'
    - 'want~ that NOUN'
  message: English says “want someone to do” something, not “want that”.
  example: I want that you review the draft.
  corrected: I want you to review the draft.
  counterExample: I like that you ask questions.

- id: allow-without-object
  patternId: verbPattern
  match: 'allows|enables|permits|allow|enable [to] :base'
  suggestion: you to
  unless:
    - 'be~ allow~|enable~'
    - '@determiner ADJ? NOUN? permit~'
  message: 'Say who is able to do it: “allows you to…” or “allows us to…”.'
  example: This tool allows to track every change.
  corrected: This tool allows you to track every change.
  counterExample: We are allowed to work from home.

- id: explain-me
  patternId: verbPattern
  rewrites:
    'explain~|describe~ [(@personObject)] @whWord|that|about|whether|if': to $1
    'explain~|describe~|suggest~|propose~|recommend~ [(me|us|him|them) (@determiner ADJ* NOUN+)]': '$2 to $1'
    'explain~|describe~ [(you) (@determiner ADJ* NOUN+)]': '$2 to $1'
    'explain~ [(me|us|him|you) (this|it|that|everything)] $|again|,|ADP': '$2 to $1'
    'explain~ [(me|us|you)]': to $1
    'reply~|respond~|listen~|apologize~|complain~ [(me|us|him|them|you)] !@auxiliary&!VERB': to $1
  unless: '@determiner reply|response'
  message: 'With this verb, the person comes after “to”: explain something to someone.'
  example: Could you explain me how it works?
  corrected: Could you explain to me how it works?
  counterExample: Could you tell me how it works?

- id: say-and-tell
  patternId: confusedWord
  rewrites:
    '[say~] me|us|him|them': tell~
    '[say~ to] me|us|him|her|them to :base': tell~
    '[tell~] that @subjectPronoun|the|there': say~
    'tell~ [to] @personObject': ''
  unless:
    - 'be~|get~ not? ADV? told'
    - 'can|could not? tell that'
    - 'to tell that'
    - 'NOUN|it|that|this told to'
  message: You “tell someone” something, but you “say” something, or “say to someone”.
  example: She said me that the client was happy.
  corrected: She told me that the client was happy.
  counterExample: I was told that the client was happy.

- id: provide-someone-with
  patternId: verbPattern
  rewrites:
    'provide~|supply~ me|us|him|them|you [(a|an|the|some|more|any|further|all|@possessive|@uncountable)]': with $1
    'inform~|notify~|remind~ me|us|him|them [(the|@possessive)] ADJ* NOUN+ $|ADP': of $1
  message: 'This verb needs a preposition before the thing: provide someone with, inform someone of.'
  example: Could you provide us the details?
  corrected: Could you provide us with the details?
  counterExample: Could you send us the details?

- id: inform-without-object
  patternId: verbPattern
  match: 'to|@modal|@subjectPronoun inform~|assure~|notify~|remind~ [that] @subjectPronoun|the|there|@possessive'
  suggestion: you that
  unless: 'be~ informed|assured|notified|reminded'
  message: 'This verb needs a person after it: inform you that, assure you that.'
  example: I am writing to inform that we have moved.
  corrected: I am writing to inform you that we have moved.
  counterExample: We were informed that they had moved.

- id: appreciate-it-if
  patternId: verbPattern
  match: 'would @midAdverb|greatly|much? appreciate [if]'
  suggestion: it if
  message: “Appreciate” needs an object, so say “appreciate it if”.
  phrase:
    term: I would appreciate it if
    definition: a polite way to ask someone to do something
  example: I would appreciate if you could reply today.
  corrected: I would appreciate it if you could reply today.
  counterExample: I would be grateful if you could reply today.

- id: no-person-after-verb
  patternId: verbPattern
  match: 'confirm~|report~|mention~|announce~|clarify~|demonstrate~ [me|us] @determiner|if|whether|that|@whWord'
  suggestion: ''
  message: This verb is followed by the information, not by the person who receives it.
  example: Please confirm me the date.
  corrected: Please confirm the date.
  counterExample: They mentioned us in the post.

- id: provide-to-someone
  patternId: verbPattern
  match: 'provide~ [to (me|us|you|them|customers|clients|users|students)] a|an|the|some'
  suggestion: '$1 with'
  message: You “provide someone with” something.
  example: We provide to clients a full report.
  corrected: We provide clients with a full report.
  counterExample: We provide it to clients.

- id: ask-someone
  patternId: verbPattern
  match: 'ask~ [to] @personNoun|:name if|whether|for|to|about'
  suggestion: ''
  message: You “ask someone”, with no “to”.
  example: I asked to Maria for help.
  corrected: I asked Maria for help.
  counterExample: She asked to leave.
