- id: infinitive-after-verb
  patternId: gerundOrInfinitive
  match:
    - 'decide~|refuse~|promise~|agree~|hope~|manage~|afford|fail~|expect~|pretend~|hesitate~|intend~|want~|plan~|offer~ [(:gerund&VERB&:mostlyVerb)] @determiner|@objectPronoun|ADP|$|ADV'
    - 'would like|love|prefer [(:gerund&VERB)]'
    - 'be~ not? allowed|asked|required|expected|supposed|encouraged|forced|advised|told|invited [(:gerund&VERB)]'
    - 'allow~|enable~|encourage~|ask~|force~|advise~|persuade~|remind~|want~ me|us|you|him|them [(:gerund&VERB)]'
    - '^ please? remember|forget [(:gerund&VERB)]'
    - 'do not forget [(:gerund&VERB)]'
    - 'be~ able|unable|willing|ready|eager [(:gerund&VERB)]'
    - 'be~ able|unable [of (:gerund)]'
    - 'ability|decision|attempt|willingness [of|for (:gerund&VERB)]'
    - 'can|could not? afford [(:gerund&VERB)]'
    - 'decide~|agree~|promise~|choose~|try~ not [(:gerund&VERB)]'
    - 'forgot|forgotten [(taking|bringing|sending|attaching|locking|calling|buying|paying|adding|telling|turning|mentioning)]'
  suggestion: 'to $1.base'
  unless:
    - '@determiner|ADJ|of|:name plan~|promise~|hope~|offer~'
    - 'would like :gerund&:canBeNoun ADP|$'
    - 'would love|prefer'
    - 'never forgot|forgotten'
    - 'not forgotten'
  message: This verb is followed by “to” and the base form.
  example: We decided postponing the launch.
  corrected: We decided to postpone the launch.
  counterExample: We enjoyed planning the launch.

- id: missing-to
  patternId: gerundOrInfinitive
  match:
    - 'want~|decide~|try~|refuse~|forget~|tend~ [(@baseVerb&!have&!do|be|go)] !of'
    - '@subjectPronoun|not need~|hope~|plan~|wish~ [(@baseVerb&!help)] @determiner|@objectPronoun|with|about'
    - 'would like [(@baseVerb|know|ask|discuss|thank|request|schedule|share)] !of'
    - 'able|unable|ought|supposed [(:base&VERB)]'
    - 'in order [(:base&:mostlyVerb)]'
    - '@takesObjectAndInfinitive&!expect&!tell me|us|him|them [(:base&VERB&!@modal&!like&!please)]'
    - 'do not hesitate [(:base)]'
    - 'feel free [(:base&VERB)]'
    - 'aim|goal|purpose|objective|plan|idea|job|task|step <prepositionalPhrase>? is|was [(:base&:mostlyVerb&!:participle&!:canBeAdjective&!like)] @determiner|ADJ|:plural|how|whether'
    - '@subjectPronoun prefer~ [(work|stay|meet|talk|use|wait|study|travel|go)] ADP|@determiner'
    - 'it is not? @degreeAdverb? important|necessary|possible|difficult|easy|better|hard|essential [(@baseVerb)] @determiner|@objectPronoun|ADP'
    - 'allow~|enable~|encourage~|force~|ask~ @personNoun&:plural [(@baseVerb&!have&!do)] @determiner|ADP|ADV'
    - 'have~ [(go|leave|wait|finish|submit|pay)] now|by|before|until'
    - 'know~|learn~|teach~|show~ <object>? how [(:base&VERB&:mostlyVerb|use)] @determiner|@objectPronoun'
    - 'it is not? @degreeAdverb? important|necessary|possible|difficult|easy|hard|essential for <person> [(@baseVerb)]'
    - '@subjectPronoun|not|@midAdverb need~|want~|hope~|plan~|like|try~|decide~ [(:base&!:participle&!@modal&!help&!:mostlyAdjective)] @particle @determiner|@objectPronoun'
    - '@subjectPronoun|not|@midAdverb need~|want~|hope~|plan~|try~|decide~|manage~|promise~|agree~|forget~ [(:base&!:participle&!@modal&!help&!access&!like&!:mostlyAdjective&!:mostlyNoun)] a|an|the|@possessive|me|us|them|him|you|it !@timeNoun&!next&!most&!AUX'
    - 'be~ not? @degreeAdverb? ready|happy|glad|sorry|willing|keen|going|about|pleased|hard|easy|allowed|nice [(:base&!:participle&!@modal&!like&!:mostlyNoun&!:canBeAdjective&!back&!please|meet)] a|an|the|@possessive|me|us|them|him|you|it|that'
    - 'no need [(@baseVerb|worry|rush|reinvent)]'
    - 'idea|sure|wonder~|explain~|decide~ how|where|what [(@baseVerb&!do&!have)] @determiner|@objectPronoun'
    - '@subjectPronoun have|has|had [(be|think|go|leave|wait|do|get|pay)] ADJ|ADP|ADV|$'
    - '<infinitiveLead> [(@baseVerb&!have&!do&!help&!please&!:canBeAdjective&!:canBeNoun|be)]'
    - '<infinitiveLead> [(:base&!:participle&!@modal&!like&!please&!back&!AUX&!:mostlyNoun&!:mostlyAdjective&!ADV&!ADP&!ADJ&!help&!access)] a|an|the|@possessive|me|us|them|him|out|off'
    - 'be~ not? sure how|what|where|when [(@baseVerb|do)] this|it|that|the'
    - '@subjectPronoun|not need~|want~ [(focus|work|talk|speak|go|look|think|listen)] on|to|about|at|with'
  suggestion: 'to $1'
  unless:
    - 'what|whatever|all|NOUN @subjectPronoun want~|need~|try~|decide~'
    - '@modal|do~ @subjectPronoun? have~ :base'
    - 'how|whether be|come|dare|sound'
    - '@determiner|ADJ need~|hope~|aim~|struggle~|promise~ :base'
    - 'if|when|as|are|is|once ready|able|expected|sorry|allowed|happy :base'
    - 'need~|want~ not? be'
    - '@whWord|that|which|NOUN @subjectPronoun have~ :base'
  message: Put “to” before the second verb.
  example: I would like know the price.
  corrected: I would like to know the price.
  counterExample: I need help with the price.

- id: purpose-infinitive
  patternId: gerundOrInfinitive
  rewrites:
    '[for to] :base': to
    'write~|call~|come~|go~|came|went|contact~ to? here|there|you? [for (ask~|inform~|see~|buy~|tell~|discuss~|learn~|study~|get~|confirm~|request~|apply~|meet~)] !$&!of': to $1.base
    'it is ADJ for @objectPronoun [(:gerund&VERB)]': to $1.base
  unless:
    - 'thank~|sorry|apologize~|responsible|grateful|reason _? _? _? for'
    - 'for calls|requests|studies|study|request'
    - 'wait~|look~|ask~|hope~ for to'
  message: To give the purpose of an action, use “to” and the base verb.
  example: I am writing for asking about the course.
  corrected: I am writing to ask about the course.
  counterExample: Thank you for asking about the course.

- id: used-to
  patternId: verbForm
  rewrites:
    '@subjectPronoun [use] to :base&VERB': used
    'did not [used] to': use
    'be~|get~ [use] to': used
  unless: 'NOUN|what|that|which @subjectPronoun use to'
  message: A past habit is “used to”, but after “did” it is “use to”.
  phrase:
    term: used to
    definition: did regularly in the past, but not now
  example: I use to work in sales.
  corrected: I used to work in sales.
  counterExample: This is the tool we use to track bugs.

- id: stop-to
  patternId: gerundOrInfinitive
  match: 'should|must|to|please stop [to (use|send|complain|worry|waste|blame|ignore|add|make)]'
  suggestion: '$1.gerund'
  message: “Stop doing” ends an activity. “Stop to do” means pausing in order to do it.
  example: We should stop to use the old system.
  corrected: We should stop using the old system.
  counterExample: We should stop to rest.

- id: parallel-gerunds
  patternId: verbForm
  match:
    - 'for|of|in|by|about|enjoy~ :gerund&VERB <nounPhrase>? and|or [to (:base&VERB)] @determiner'
    - 'responsible for :gerund <nounPhrase>? and [(:base&:mostlyVerb)] @determiner|:plural'
  suggestion: '$1.gerund'
  unless: 'to :base _* _? for|of|in|by|about :gerund'
  message: Verbs in one list keep the same form.
  example: I am responsible for planning events and manage the budget.
  corrected: I am responsible for planning events and managing the budget.
  counterExample: I want to start by planning events and to manage the budget.
