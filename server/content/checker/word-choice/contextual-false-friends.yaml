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
  match: 'project|work|study|survey|experiment~|analysis|test~|interview~|research|inspection|audit be~ [realized]'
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

- id: sensible-data
  patternId: falseFriend
  rewrites:
    'data|information|topic|subject|issue|documents|files|details|records be~ @degreeAdverb|highly? [sensible]': sensitive
    'highly|commercially|politically|culturally [sensible]': sensitive
    'sounds|seems|be~ a? @degreeAdverb? [sensitive] decision|idea|choice|solution|plan': sensible
  message: “Sensible” means showing good judgement. Private or delicate things are “sensitive”.
  example: This information is highly sensible.
  corrected: This information is highly sensitive.
  counterExample: That plan is sensible.

- id: concurrent-competitor
  patternId: falseFriend
  match: '@possessive|main|biggest|direct|strong|our|the ADJ* [(concurrent|concurrents)] AUX|VERB&!:gerund&!:participle|$|,|ADP'
  suggestion: competitor~1
  message: “Concurrent” means happening at the same time. A rival company is a “competitor”.
  phrase:
    term: competitor
    definition: a company that sells to the same customers
  example: Our biggest concurrent has cut its prices.
  corrected: Our biggest competitor has cut its prices.
  counterExample: The concurrent sessions start at two.

- id: invented-romance-word
  patternId: falseFriend
  rewrites:
    '[evidentiate~|evidenciate~]': highlight~
    '[planificate~|planify~]': plan~
    '[planification]': planning
    '[explicate~] to|why|how': explain~
    '[constate~|constatate~]': note~
    '[effectuate~] a|the payment|transfer|change': make~
    '[concretize~]': finalize~
    '[valorize~|valorate~]': value~
    '[potentiate~|potenciate~] @possessive': strengthen~
    '[recopilate~]': collect~
    '[comprobate~]': check~
    '[solicitate~]': request~
    '[confortable]': comfortable
    '[responsability]': responsibility
    '[aportation~]': contribution~
    '[capacitation]': training
    '[conformated]': formed
    '[determinated]': determined
    '[implicate~] that': imply~
    '[expose~] @possessive|the ideas|arguments|results|opinion|findings': present~
  message: This looks like a word in other languages, but English uses a different one here.
  example: The figures evidentiate the need for change.
  corrected: The figures highlight the need for change.
  counterExample: The figures expose a weakness.

- id: compliment-for-complement
  patternId: confusedWords
  rewrites:
    'NOUN&!@personNoun|they|which|that|to|will [compliment~] each|one other|another': complement~
    'NOUN&!@personNoun&!@collective|which|to|will|would [compliment~] the|our|this|these|existing ADJ* NOUN? data|results|findings|study|analysis|approach|method~|skills|services|products|work|research|course|system': complement~
    'skills|methods|approaches|data be~ [complimentary]': complementary
  unless: 'compliment~ _* on'
  message: To “compliment” is to praise. To “complement” is to add to something and complete it.
  phrase:
    term: complement
    definition: to add to something in a way that improves it
  example: The two methods compliment each other.
  corrected: The two methods complement each other.
  counterExample: She complimented our work.

- id: academic-confusables
  patternId: confusedWords
  rewrites:
    'results|data|findings|study|evidence [infer~] that': imply~
    '[precede~] with|to the|our|payment|checkout': proceed~
    '[insure~] that': ensure~
    '[illicit] a|an|the|more response~|feedback|reaction|information': elicit
    '@determiner|ADJ [(incidence|incidences)] happened|occurred': incident~1
    '[in site|insite] into': insight
    '[formally] known as': formerly
    '[discreet] values|units|categories|steps|variables': discrete
    '[personnel] opinion|information|life|experience|reasons': personal
    '[moral] of the team|staff|employees': morale
    'team|staff|employee [moral] $|,|AUX': morale
    '[stationary] supplies|shop|order': stationery
    '[device~&VERB] a plan|strategy|method|way': devise~
    '[sight~|site~&VERB] a|the|several|your source~|study|studies|reference~': cite~
  message: These two words look alike, but they have different meanings.
  example: Please insure that the door is locked.
  corrected: Please ensure that the door is locked.
  counterExample: Please insure the car.

- id: number-of-us
  patternId: literalTranslation
  rewrites:
    '[we are (NUM)] in|on|at the|our|this|my': there are $1 of us
    '[we were (NUM)] in|on|at the|our|this|my': there were $1 of us
  unless: 'are|were :year'
  message: To say how many people are in a group, English says “there are five of us”.
  example: We are four in the design team.
  corrected: There are four of us in the design team.
  counterExample: We are four days late.
