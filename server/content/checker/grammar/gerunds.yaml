- id: look-forward-to-gerund
  patternId: gerundOrInfinitive
  rewrites:
    'look~ forward to [(:base&:mostlyVerb|hear|meet|work|see|talk|speak|discuss|start|welcome)] !$&!of': '$1.gerund'
    'look~ forward [(:gerund)]': 'to $1'
    'look~ forward [for]': to
    'look~ forward [(@possessive)]': 'to $1'
    'look~ [for] to :gerund|hear|meet|see': forward
  message: In “look forward to”, “to” is a preposition, so a noun or an -ing form follows it.
  phrase:
    term: look forward to
    definition: to feel pleased about something that is going to happen
  example: I look forward to hear from you.
  corrected: I look forward to hearing from you.
  counterExample: I look forward to the launch.

- id: gerund-after-prepositional-to
  patternId: gerundOrInfinitive
  match:
    - 'i|we|he|she|they|you am|is|are|was|were not? @midAdverb? used|accustomed to [(work|live|speak|deal|get|drive|have|be|wake|travel|present|write|manage|eat)]'
    - 'get~ used to [(:base&VERB&!work|work)] !$'
    - 'be~ @midAdverb? committed|dedicated|devoted|opposed|addicted to [(:base&:mostlyVerb|improve|reduce|deliver)]'
    - 'object~|contribute~ to [(:base&:mostlyVerb)] @determiner|NOUN|ADJ'
    - 'in addition to [(:base&:mostlyVerb)]'
    - 'when it comes to [(:base&:mostlyVerb)]'
    - 'with a view to [(:base&VERB)]'
    - '@determiner ADJ? approach|key|alternative to [(solve|improve|learn|teach|achieve|build|manage)]'
    - 'prior to [(:base&:mostlyVerb)] @determiner|@objectPronoun|ADJ|NOUN'
    - '@personNoun|staff|PROPN is|are|was|were not? @midAdverb? used|accustomed to [(work|live|speak|deal|get|drive|have|be|wake|travel|receive|handle|do|use)]'
    - 'be~ accustomed to [(:base&VERB)]'
    - 'be~ open to [(discuss|relocate|work|negotiate|learn|try|consider)]'
    - 'admit~|confess~ to [(:base&:mostlyVerb)]'
    - 'dedication|addiction|objection to [(:base&:mostlyVerb)] @determiner|ADJ|:plural'
    - 'be~ ADV committed to [(:base&VERB|lower)] @possessive|the'
  suggestion: '$1.gerund'
  unless:
    - 'they are used to manage|write|get|drive|present|deal'
    - 'comes to travel|work|research $|,'
  message: Here “to” is a preposition, so the verb after it takes the -ing form.
  example: I am used to work under pressure.
  corrected: I am used to working under pressure.
  counterExample: I used to work in sales.

- id: for-with-base-verb
  patternId: gerundOrInfinitive
  match: '[for (:base&!:participle&:mostlyVerb&!@modal&!be&!like)] @determiner|@objectPronoun|about|ADJ|:plural'
  suggestion: 'to $1'
  unless:
    - 'thank~ you? _? _? for'
    - 'sorry|apologize~|apologies|responsible|grateful|reason~|famous|known|useful|essential|method|tool|way|blame~ for'
    - 'for do not'
    - 'work~|pay~|look~|ask~|wait~ for'
  message: To give the purpose of an action, use “to” and the base verb.
  example: We ran a survey for understand the problem.
  corrected: We ran a survey to understand the problem.
  counterExample: Thank you for understanding the problem.

- id: gerund-after-preposition
  patternId: gerundOrInfinitive
  match:
    - 'of|in|for|by|about|without|from|at|on|with|before|after [(:base&!:participle&!:canBeNoun&!:canBeAdjective&VERB&!@modal|be|do|have)] !@auxiliary|been'
    - 'of|for|by|about|without|from|before|after|in [(:base&:mostlyVerb&!@modal&!like&!:canBeAdjective)] a|an|the|@possessive|me|us|them|him|it|this|these'
    - 'without|before|after|by|about|of [(check|use|test|review|change|share|answer|update|work|study|travel|start|finish|contact|sign)] a|an|the|@possessive|me|us|them|him'
    - 'instead of [(:base&VERB)]'
    - 'thank~ you? for [(:base&:mostlyVerb|help|contact|share|reply|answer|reach)] @determiner|@objectPronoun|out'
    - 'without|before|after|of [to (:base&VERB)]'
    - 'after|before|without|by [(give|take|make|get|go|come|leave|see|think|know|say|buy|pay|choose|read|write|spend|ask|try|lose|eat)]'
    - 'without [(worry|check|wait|stop|look|use)] $|about|for|at|it'
    - 'good|bad at|in [to (:base&VERB)]'
    - 'good|bad|better at [(:base&VERB)] with|@determiner|ADJ|:plural'
    - '^ how|what about [(:base&VERB)] @determiner'
    - 'competent|interested|experienced|skilled|successful in [(:base&VERB&:mostlyVerb)] :plural|@determiner'
    - 'from|besides|without|before|after|by|of|about [(:base&!:participle&VERB&!:mostlyNoun&!:mostlyAdjective&!@modal&!like&!back&!have&!do)] a|an|the|@possessive|me|us|them|him|it'
    - 'thank~ you? for [(come|listen|wait|read|join|understand|ask|call|write|report|try|watch)] $|,|to|this|me|us'
  suggestion: '$1.gerund'
  unless:
    - 'VERB in|on|about|by|before|after have|do'
    - 'NOUN @subjectPronoun VERB+ ADP :base'
    - 'ADP :base @determiner ADJ* NOUN+ AUX'
    - 'to :base ADP be|do|have'
    - 'in turn'
    - 'for|on|after|before|of download|upload|install|commit|merge|deploy|receive|submit|save $|,'
    - 'do not'
    - 'without fail|pay'
    - 'in use'
    - 'advantage|care|rid|sure|use of to'
    - '@subjectPronoun have|has|had? VERB for find|know|think|say|have'
  message: After a preposition, a verb takes the -ing form.
  example: Please check the figures before send the report.
  corrected: Please check the figures before sending the report.
  counterExample:
    - The people we work with have left.
    - The file is ready for download.

- id: gerund-after-verb
  patternId: gerundOrInfinitive
  match:
    - '@takesGerund [to (:base)]'
    - 'suggest~|recommend~|consider~ [to (:base)]'
    - 'keep~ on? [to (:base&VERB&:mostlyVerb)]'
    - 'give~ up [to (:base&:mostlyVerb)]'
    - 'would|do you mind [(:base&VERB)]'
    - 'avoid~|enjoy~ [(:base&:mostlyVerb&!:participle)] @determiner|@objectPronoun|ADP'
    - 'can not help|stand [to (:base)]'
    - 'involve~|include~|admit~|mention~|justify~ [to (:base&VERB&:mostlyVerb)]'
    - 'do not mind [to (:base)]'
    - 'end~|ended up [to (:base)]'
    - '@subjectPronoun|NOUN&!@determiner keep~&VERB [(@presentVerb&!:mostlyNoun&!:canBeAdjective&!track&!watch&!pace&!count&!like&!back&!hold&!touch&!note&!guard&!score&!faith&!company&!time)] @determiner|@objectPronoun|ADP|$'
    - 'stopped|quit|stop [to (smoke)] last|$|NUM'
    - 'recommend~|suggest~|consider~|stop~|finish~|avoid~|enjoy~|justify~ [(@baseVerb&!:canBeNoun&!:canBeAdjective&!have&!do&!be|go|use)] to|@determiner|@objectPronoun|ADP'
  suggestion: '$1.gerund'
  unless:
    - 'be~ not? ADV? recommended|suggested|considered|delayed|postponed|finished|denied|imagined|missed to'
    - 'NOUN|PRON&!@subjectPronoun|ADV considered|recommended to be|have'
    - '@determiner|ADJ|of|in|at|best NOUN? risk~|delay~|practice~|mind|finish|miss'
    - 'considered to be|have'
    - 'NOUN @subjectPronoun recommend~|suggest~|consider~|enjoy~'
    - 'be~ not? ADV? involved|included|admitted|mentioned to'
    - 'NOUN involved|included|mentioned to'
    - 'and mind'
  message: This verb is followed by the -ing form, not by “to”.
  example: We should avoid to make the same mistake.
  corrected: We should avoid making the same mistake.
  counterExample: It is recommended to restart the server.

- id: gerund-after-expression
  patternId: gerundOrInfinitive
  rewrites:
    'worth [to (:base)]': '$1.gerund'
    'be~ no use|point [to (:base)]': 'in $1.gerund'
    'have~ @determiner? difficulty|difficulties|trouble|problems [to (:base&!solve&!fix)]': '$1.gerund'
    'have~ a hard time [to (:base)]': '$1.gerund'
    'spend~ @determiner|much|more|too|NUM? ADJ|much|lot? of? time|@timePlural [to|for (:base&VERB|:gerund)]': '$1.gerund'
    'waste~ @possessive? time [to (:base)]': '$1.gerund'
    'be~ busy [to (:base)]': '$1.gerund'
    'feel~ like [to (:base)]': '$1.gerund'
    'spend~ @determiner|much|more|too|NUM|a? ADJ|much|lot? of? time|@timePlural [(@presentVerb&:mostlyVerb&!like)] @determiner|@objectPronoun|ADP': '$1.gerund'
    'risk~&VERB [to (be|become|lose)]': '$1.gerund'
  unless:
    - 'no use to'
    - 'problems to discuss|report|address|raise|consider|tackle|resolve|deal|sort|work $|,|with|out|on|through'
    - 'time to save'
  message: This expression is followed by the -ing form.
  example: It is worth to check the logs first.
  corrected: It is worth checking the logs first.
  counterExample:
    - I am too busy to join.
    - We have problems to discuss.

- id: preposition-and-gerund
  patternId: gerundOrInfinitive
  rewrites:
    'interested [to (:base&!know&!hear&!see&!learn&!find&!read&!note)]': 'in $1.gerund'
    'succeed~|persist~|specialize~ [to (:base&VERB)]': 'in $1.gerund'
    'insist~ [to (:base)]': 'on $1.gerund'
    'capable|incapable [to (:base)]': 'of $1.gerund'
    'responsible [to (:base&VERB)]': 'for $1.gerund'
    'in charge [to (:base)]': 'of $1.gerund'
    'apologize~ [to (:base&:mostlyVerb)]': 'for $1.gerund'
    'be~ thinking [to (:base)]': 'of $1.gerund'
    'dream~&VERB [to (:base)]': 'of $1.gerund'
    'prevent~|prohibit~|discourage~ <object> [to (:base)]': 'from $1.gerund'
    'prevented|prohibited|discouraged|banned [to (:base)]': 'from $1.gerund'
    'have~ @determiner? ADJ? experience [to (:base&!share&!do&!handle)]': 'in $1.gerund'
    'the purpose|idea|habit|risk [to (:base&:mostlyVerb)]': 'of $1.gerund'
    'be~ good|bad [to (solve|explain|manage|organize|write|speak)] ADJ? :plural': 'at $1.gerund'
    'thank~ you [to (:base&VERB)]': 'for $1.gerund'
    '^ thanks [to (:base&:mostlyVerb)]': 'for $1.gerund'
    'instead [to (:base&VERB)]': 'of $1.gerund'
    'focus~|concentrate~ [to (:base&:mostlyVerb)]': 'on $1.gerund'
    'be~ aimed [to (:base)]': 'at $1.gerund'
    'accuse~ <object> [to (:base)]': 'of $1.gerund'
    'stop~|keep~ me|us|him|them [to (:base)]': 'from $1.gerund'
    'be~ fed up [to (:base)]': 'with $1.gerund'
    'excuse me|us [to (:base)]': 'for $1.gerund'
    'sorry [for (bother|disturb|be|reply|answer|keep)]': 'for $1.gerund'
    'congratulations [to (:base&:mostlyVerb)]': 'on $1.gerund'
    'have~ no intention [to (:base)]': 'of $1.gerund'
    'in favor [to (:base)]': 'of $1.gerund'
    'consist~ [to (:base)]': 'of $1.gerund'
    'is|was a|no|the possibility [to (:base)]': 'of $1.gerund'
  unless:
    - 'it be~ good|bad|responsible'
    - 'the experience to'
    - 'VERB instead to'
    - 'thanks to :canBeNoun ADP'
    - 'for do not'
  message: This word takes a preposition and an -ing form, not “to” and a verb.
  example: I am interested to join your team.
  corrected: I am interested in joining your team.
  counterExample: I was interested to hear your news.
