- id: meet-criteria
  patternId: verbCollocation
  match: '[fill~|complete~|reach~|accomplish~|attend~|answer~] all? the|@possessive|these|those? ADJ* NOUN? criteria|criterion|requirement~|conditions|standards|expectations !NOUN'
  suggestion: meet~
  unless:
    - 'fill~ in|out'
    - 'complete~ all? the|@possessive? ADJ* NOUN? requirement~'
    - 'reach~ all? the|@possessive? ADJ* NOUN? standards'
  message: You “meet” criteria, conditions and expectations.
  example: Few candidates fill the criteria.
  corrected: Few candidates meet the criteria.
  counterExample: Please fill in the form.

- id: hold-an-event
  patternId: verbCollocation
  match:
    - '[make~|do~] a|an|the <adjectives>? election~|referendum|conference|workshop|seminar|webinar $|,|ADP|next|last'
    - '[celebrate~] a|an|the meeting|conference|election~|workshop|seminar|congress|summit $|,|ADP|next|last'
  suggestion: hold~
  rewrites:
    'meeting|conference|election~|workshop|seminar|congress|summit @modal? be~ [celebrated] in|on|at|next|last': held
  unless: 'make~ the _ ADJ'
  message: An organiser “holds” an event.
  example: We will make a workshop in June.
  corrected: We will hold a workshop in June.
  counterExample: That will make the workshop better.

- id: give-feedback
  patternId: verbCollocation
  match:
    - '[make~|do~|say~|tell~] me|us|you|them? some|any|@possessive? ADJ? feedback $|,|ADP|to'
    - '[make~|do~] me|us|you|them a ADJ? hint|tip|chance|demo|demonstration|lecture'
    - '[make~|put~] priority to|on'
  suggestion: give~
  message: You “give” feedback, a hint or a demonstration.
  example: Could you make some feedback on my draft?
  corrected: Could you give some feedback on my draft?
  counterExample: We make feedback easy.

- id: make-a-comment
  patternId: verbCollocation
  match: '[do~] a|an|some|any|the|many|several ADJ* comment~|announcement~|attempt~|recommendation~|comparison~|prediction~|reservation~|arrangement~|improvement~|adjustment~|correction~|request~|promise~|investment~|proposal~|distinction|statement~|discovery|exception~|modification~|purchase~ $|,|ADP|to|before'
  suggestion: make~
  unless:
    - '^ do~'
    - '@whWord do~'
  message: English uses “make” with this noun, not “do”.
  example: We did some improvements to the app.
  corrected: We made some improvements to the app.
  counterExample: Do the improvements help?

- id: take-measures
  patternId: verbCollocation
  match:
    - '[make~|do~] the initiative|lead|blame $|,|to|ADP'
    - '[make~|do~] some|any|all? ADJ* precautions|measures to|against|$'
    - '[make~|do~|give~] a|the <adjectives>? nap|shower|holiday|vacation $|,|ADP'
  suggestion: take~
  unless: '^ do~'
  message: English uses “take” with this noun.
  example: We must make measures to protect the data.
  corrected: We must take measures to protect the data.
  counterExample: These measures make a difference.

- id: raise-a-concern
  patternId: verbCollocation
  match: '[lift~|elevate~|arise~] a|an|some|the|this|@possessive? ADJ* concern~|question~|issue~|objection~|doubts|funds $|,|ADP|about'
  suggestion: raise~
  unless: 'NOUN|PRON&!@subjectPronoun arise~'
  message: You “raise” a concern, a question or an issue.
  example: She lifted a concern about the timeline.
  corrected: She raised a concern about the timeline.
  counterExample: She lifted the box.

- id: reduce-costs
  patternId: verbCollocation
  match: '[low|down|shorten~] the|our? costs|prices|expenses|budget $|,|by'
  suggestion: reduce~
  unless:
    - 'ADP low|down'
    - 'VERB down'
  ifSentenceHas: 'to|@modal low|down|shorten'
  message: You “reduce” or “cut” costs and prices.
  example: We need to shorten our costs.
  corrected: We need to reduce our costs.
  counterExample: We offer low prices.

- id: reach-a-consensus
  patternId: verbCollocation
  match: '[get~|take~] a|an|the <adjectives>? conclusion|consensus|compromise $|,|ADP|that'
  suggestion: reach~
  message: You “reach” a conclusion, a consensus or a compromise.
  example: We could not get a consensus.
  corrected: We could not reach a consensus.
  counterExample: We got a conclusion section written.

- id: attract-attention
  patternId: verbCollocation
  rewrites:
    '[call~|take~|pull~] @possessive|the attention $|,|because': catch~
    '[pull~|take~] your attention to': draw~
  message: Something “catches” your attention, and you “draw” someone’s attention to it.
  example: One result called my attention.
  corrected: One result caught my attention.
  counterExample: She called my attention to the error.

- id: miss-an-event
  patternId: verbCollocation
  match: '[lose~] the|my|our|his|her|a|an <adjectives>? train|bus|flight|plane|meeting|class|deadline|call|lecture|appointment $|,|ADP|because|and|this|yesterday'
  suggestion: miss~
  message: If you are too late for something, you “miss” it.
  example: I lost my flight this morning.
  corrected: I missed my flight this morning.
  counterExample: I lost my flight ticket.

- id: strong-with-abstract-noun
  patternId: adjectiveCollocation
  match: '[big|high|hard|heavy] evidence|argument|correlation|opinion~ $|,|ADP|that|to'
  suggestion: strong
  unless:
    - 'hard evidence'
    - 'high correlation|opinion~'
    - 'big argument'
  message: English describes evidence, arguments and links as “strong”.
  example: There is big evidence for this view.
  corrected: There is strong evidence for this view.
  counterExample: There is hard evidence for this view.

- id: high-with-measure
  patternId: adjectiveCollocation
  rewrites:
    '[big|large|strong|tall] quality|priority|temperature~|speed|probability|accuracy|unemployment|inflation|rate~ @phraseEnd|AUX': high
    '[small|little|weak] quality|priority|temperature~|speed|accuracy|unemployment|inflation @phraseEnd|AUX': low
  unless: 'a little'
  message: Levels and rates are “high” or “low”.
  example: This bug has big priority.
  corrected: This bug has high priority.
  counterExample: This is a big quality problem.

- id: fill-a-gap
  patternId: verbCollocation
  match:
    - '[cover~|complete~|full] a|the|this|these|that ADJ* NOUN? gap~ in'
    - '[cover~|complete~] a|the|this <adjectives>? vacancy|vacancies'
  suggestion: fill~
  message: You “fill” a gap or a vacancy.
  example: Our paper covers a gap in the research.
  corrected: Our paper fills a gap in the research.
  counterExample: The paper covers a wide area.

- id: academic-verb-collocations
  patternId: verbCollocation
  rewrites:
    '[give~|put~] some|new|more? light on': shed~
    '[make~|do~] a|the|this <adjectives>? hypothesis|theory that': propose~
    '[make~|do~|give~] emphasis|importance on': place~
    '[make~|do~] a|an <adjectives>? influence|effect on': have~
    '[take~|get~] a|an|the <adjectives>? advantage over': gain~
    '[make~|do~] the|a? ADJ? foundation~|groundwork for': lay~
    '[open~|make~] the way for': pave~
  message: 'Academic English has a fixed verb for this noun: shed light on, place emphasis on, lay the groundwork for.'
  example: These results give light on the cause.
  corrected: These results shed light on the cause.
  counterExample: These lamps give light to the room.
