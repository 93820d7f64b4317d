- id: formation-in-training-context
  patternId: falseFriend
  match:
    - '@timePlural of [formation]'
    - 'receive~|attend~|complete~|offer~|provide~|need~|follow~|take~|organize~|get~ @determiner? ADJ* [formation] !of'
  suggestion: training
  message: “Formation” means the way something is formed. Learning a job is “training”.
  phrase:
    term: training
    definition: the process of learning the skills for a job
  example: The company offers formation to new staff.
  corrected: The company offers training to new staff.
  counterExample: We studied the formation of clouds.

- id: fabric-as-place
  patternId: falseFriend
  match:
    - 'at|in|to|visit~|open~|close~|build~ the|a|our|their|its|this ADJ* [(fabric|fabrics)] in|near|outside :name'
    - 'produced|manufactured|assembled|made|workers|production in|at our|their|its ADJ* [(fabric|fabrics)]'
  suggestion: factory~1
  message: “Fabric” is cloth. The place where goods are made is a “factory”.
  phrase:
    term: factory
    definition: a building where goods are made
  example: They opened a fabric in Porto.
  corrected: They opened a factory in Porto.
  counterExample: They chose a fabric in dark blue.

- id: comprehensible-comprehensive
  patternId: falseFriend
  match: '[comprehensible] list|overview|review|survey|range|insurance|analysis|study|coverage|training|package|set'
  suggestion: comprehensive
  message: “Comprehensible” means easy to understand. “Comprehensive” means complete.
  phrase:
    term: comprehensive
    definition: including everything that is needed
  example: The report gives a comprehensible overview of the market.
  corrected: The report gives a comprehensive overview of the market.
  counterExample: The instructions are barely comprehensible.

- id: profit-from-opportunity
  patternId: literalTranslation
  match: '[profit~ from] this|the opportunity|occasion to'
  suggestion: take~
  message: English “takes” an opportunity to do something, or “takes advantage” of it.
  phrase:
    term: take this opportunity
    definition: to use this moment to do something
  example: I want to profit from this opportunity to say thank you.
  corrected: I want to take this opportunity to say thank you.
  counterExample: Investors profit from this trend.

- id: actual-for-current
  patternId: falseFriend
  match: 'the|our|my|its|their [actual] version|president|government|director|ceo|manager|system|supplier|schedule|policy|situation|status|state|salary|prices|model'
  suggestion: current
  ifSentenceHas: 'previous|former|old|new|next|future|replace~|upgrade~|now|moment|outdated|expires|last'
  message: “Actual” means real. For what exists now, use “current”.
  phrase:
    term: current
    definition: existing or happening now
  example: Our actual system is slower than the old one.
  corrected: Our current system is slower than the old one.
  counterExample: The actual cost was higher than the estimate.

- id: eventual-for-possible
  patternId: falseFriend
  match: 'any|avoid|prevent|for|about [eventual] problems|questions|errors|delays|changes|mistakes|issues|risks|costs|doubts|comments'
  suggestion: possible
  message: “Eventual” means happening in the end. For something that may happen, use “possible”.
  phrase:
    term: possible
    definition: that may happen
  example: Tell us about eventual delays.
  corrected: Tell us about possible delays.
  counterExample: She was the eventual winner.

- id: control-for-check
  patternId: falseFriend
  rewrites:
    '[control~] that|whether|if @subjectPronoun|the|all|everything|there': check~
    'to|please|you|will|must|should [control] the|these|this|all|@possessive ADJ* NOUN? figures|invoices|passports|tickets|calculations|spelling|results|answers|homework|totals': check
  unless:
    - '@determiner|ADJ|NOUN|of control~'
    - 'can|not control'
  message: To “control” is to have power over something. To make sure that it is right is to “check”.
  phrase:
    term: check
    definition: to make sure that something is correct
  example: Someone should control that the totals match.
  corrected: Someone should check that the totals match.
  counterExample: We cannot control whether it rains.

- id: realize-for-carry-out
  patternId: falseFriend
  match: 'study|survey|experiment~|analysis|test~|interview~|research|inspection|audit be~ [realized]'
  suggestion: carried out
  message: To “realise” is to become aware of something. Work is “carried out”.
  phrase:
    term: carry out
    definition: to do a task or a piece of research
  example: The survey was realised in May.
  corrected: The survey was carried out in May.
  counterExample: Her dream was realised in May.

- id: the-same-after-verb
  patternId: datedPhrase
  match:
    - 'pay|process|forward|return|submit|update|correct|rectify|verify|deliver|discuss|receive~|expedite|resolve [the same] $|,|on|by|at|to|today|tomorrow|soon|shortly|immediately|asap'
    - 'regarding|about|for [the same] $'
  suggestion: it
  ifSentenceHas: 'invoice|document|report|file|form|order|payment|issue|request|application|letter|attached|kindly'
  region: Indian English
  message: Elsewhere, “it” sounds more natural than “the same”.
  example: I have the form and will return the same today.
  corrected: I have the form and will return it today.
  counterExample: Both plans cost the same.
