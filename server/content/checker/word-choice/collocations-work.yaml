- id: meet-a-deadline
  patternId: verbCollocation
  match: '[respect~|catch~|fulfill~|accomplish~] the|this|our|a|my|your|their|all? ADJ? deadline~ @phraseEnd'
  suggestion: meet~
  message: When you finish on time, you “meet” a deadline.
  phrase:
    term: meet a deadline
    definition: to finish on time
  example: We can’t respect the deadline.
  corrected: We can’t meet the deadline.
  counterExample: We respect the decision.

- id: miss-a-deadline
  patternId: verbCollocation
  match: '[lose~] the|@possessive|a <adjectives>? deadline|bus|train|flight|plane|class|meeting|lecture @phraseEnd'
  suggestion: miss~
  unless: 'train of'
  message: If you are too late for something, you “miss” it.
  phrase:
    term: miss a deadline
    definition: to not finish on time
  example: Sorry, I lost the bus.
  corrected: Sorry, I missed the bus.
  counterExample:
    - I lost my train of thought.
    - I lost my bus pass.

- id: meet-needs
  patternId: verbCollocation
  match: '[attend~|answer~|accomplish~] the|@possessive|customer ADJ? expectations|requirements of|$'
  suggestion: meet~
  message: You “meet” expectations and requirements.
  phrase:
    term: meet expectations
    definition: to be as good as people hoped
  example: The product doesn’t attend our expectations.
  corrected: The product doesn’t meet our expectations.
  counterExample: We attend their meetings.

- id: achieve-a-goal
  patternId: verbCollocation
  match:
    - '[get~|obtain~] @possessive|this|these ADJ? goal~|objective~|target~|aims $|,|and|by'
    - '[arrive~ to|at] @possessive <adjectives>? goal~|objective~'
  suggestion: achieve~
  message: You “achieve” or “reach” a goal.
  phrase:
    term: achieve a goal
    definition: to succeed in what you planned
  example: We worked hard to get our goals.
  corrected: We worked hard to achieve our goals.
  counterExample: Let’s get our goals straight.

- id: reach-an-agreement
  patternId: verbCollocation
  match:
    - '[arrive~|get~ to] a|an <adjectives>? agreement|consensus @phraseEnd'
    - '[find~] a|an <adjectives>? agreement with|on'
  suggestion: reach~
  message: You “reach” an agreement.
  phrase:
    term: reach an agreement
    definition: to agree after discussing
  example: We finally arrived to an agreement.
  corrected: We finally reached an agreement.
  counterExample: We found an agreement template.

- id: draw-a-conclusion
  patternId: verbCollocation
  match: '[take~|do~|make~|extract~] @premodifier* conclusion~ from|about|$|based'
  suggestion: draw~
  message: You “draw” a conclusion from evidence.
  phrase:
    term: draw a conclusion
    definition: to decide what the evidence shows
  example: It is too early to take conclusions.
  corrected: It is too early to draw conclusions.
  counterExample: That makes the conclusion weaker.

- id: solve-a-problem
  patternId: verbCollocation
  match: '[arrange~|repair~|regulate~] the|this|that|these|our|a <adjectives>? problem~|issue~ @phraseEnd'
  suggestion: fix~
  message: You “fix” or “solve” a problem.
  example: We need to arrange this problem today.
  corrected: We need to fix this problem today.
  counterExample: We arranged the problem sets by topic.

- id: cause-problems
  patternId: verbCollocation
  match: '[make~|provoke~] many|some|serious|big|several problems|delays|difficulties @phraseEnd'
  suggestion: cause~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: Things “cause” problems or delays.
  phrase:
    term: cause problems
    definition: to make things go wrong
  example: The update provoked serious problems.
  corrected: The update caused serious problems.
  counterExample: It makes some problems worse.

- id: earn-money
  patternId: verbCollocation
  match:
    - '[win~|gain~] a|an <adjectives>? salary|wage|living|income @phraseEnd'
    - '[gain~] more|much|enough|some? money @phraseEnd'
    - '[win~|gain~] SYM? NUM @currency? a|per|every hour|month|year|week'
    - '[gain~] a lot of money @phraseEnd'
  suggestion: earn~
  message: You “earn” money by working. You “win” it in a lottery.
  phrase:
    term: earn a living
    definition: to get the money you need by working
  example: Engineers win a good salary here.
  corrected: Engineers earn a good salary here.
  counterExample: She won a prize.

- id: save-time
  patternId: verbCollocation
  match: '[win~|economize~] a? lot? of? some|more|much? time @phraseEnd'
  suggestion: save~
  message: A quicker way “saves” time.
  phrase:
    term: save time
    definition: to do something more quickly
  example: This script will help us win time.
  corrected: This script will help us save time.
  counterExample: They win time trials.

- id: waste-time
  patternId: verbCollocation
  match: '[lose~] @possessive time @phraseEnd'
  suggestion: waste~
  message: When time is badly used, you “waste” it.
  example: I don’t want to lose your time.
  corrected: I don’t want to waste your time.
  counterExample: There is no time to lose.

- id: spend-time
  patternId: verbCollocation
  match: '[pass~] @possessive|a|the|some|more|much|NUM lot? of? ADJ? @freeTime with|in|at|on|:gerund'
  suggestion: spend~
  unless: 'pass~ the time|hours'
  message: You “spend” time somewhere or with someone.
  phrase:
    term: spend time
    definition: to use time doing something
  example: We passed two weeks in Italy.
  corrected: We spent two weeks in Italy.
  counterExample: We played cards to pass the time.

- id: take-time
  patternId: verbCollocation
  rewrites:
    'it|this|that [cost|spent] @objectPronoun a? lot? of? @number|much|some? @timeUnit|time to': took
    'it|this|that [costs|spends] @objectPronoun a? lot? of? @number|much|some? @timeUnit|time to': takes
  message: A task “takes” you time.
  example: It cost me three hours to finish.
  corrected: It took me three hours to finish.
  counterExample: It cost me ten euros.

- id: gain-knowledge
  patternId: verbCollocation
  match: '[learn~|study~] @premodifier* knowledge @phraseEnd'
  suggestion: gain~
  message: You “gain” knowledge, or you learn a subject.
  phrase:
    term: gain knowledge
    definition: to learn things
  example: Students learn a lot of knowledge at university.
  corrected: Students gain a lot of knowledge at university.
  counterExample: We study knowledge graphs.

- id: broaden-knowledge
  patternId: verbCollocation
  match: '[enlarge~|amplify~|open~] @possessive knowledge|horizons|vocabulary'
  suggestion: broaden~
  message: You “broaden” your knowledge or your horizons.
  phrase:
    term: broaden your horizons
    definition: to widen your experience
  example: Travel enlarges our horizons.
  corrected: Travel broadens our horizons.
  counterExample: Open your books.

- id: improve-skills
  patternId: verbCollocation
  match:
    - '[raise~|elevate~|grow~] @possessive english @phraseEnd'
    - '[grow~ up] @possessive english|skills|ability'
  suggestion: improve~
  message: You “improve” a skill or a language.
  example: I want to raise my English.
  corrected: I want to improve my English.
  counterExample: We raise our prices.

- id: raise-awareness
  patternId: verbCollocation
  match: '[rise~|arise~|arouse~] the? public? awareness'
  suggestion: raise~
  message: You “raise” awareness.
  phrase:
    term: raise awareness
    definition: to help more people know about an issue
  example: The campaign aims to arouse awareness of waste.
  corrected: The campaign aims to raise awareness of waste.
  counterExample: Awareness rose.

- id: play-a-role
  patternId: verbCollocation
  match: '[make~|do~|take~|act~] a|an very? important|key|vital|crucial|major|significant role in'
  suggestion: play~
  message: Something “plays” a role in a result.
  phrase:
    term: play a key role
    definition: to be an important cause or part
  example: Sleep takes an important role in learning.
  corrected: Sleep plays an important role in learning.
  counterExample: She took a new role in sales.

- id: set-a-goal
  patternId: verbCollocation
  match: '[put~] @premodifier* goal~|target~|deadline~ for|$'
  suggestion: set~
  unless: 'put~ the'
  message: You “set” a goal or a deadline.
  phrase:
    term: set a deadline
    definition: to decide when something must be finished
  example: Let’s put a deadline for this.
  corrected: Let’s set a deadline for this.
  counterExample: Put the deadline in the calendar.

- id: set-an-example
  patternId: verbCollocation
  match: '[give~|show~|make~] a good|bad example to|for @possessive|children|others|the'
  suggestion: set~
  message: When others copy your behaviour, you “set” an example.
  phrase:
    term: set an example
    definition: to behave in a way others can copy
  example: Parents should show a good example for their children.
  corrected: Parents should set a good example for their children.
  counterExample: She gave a good example of this.

- id: place-an-order
  patternId: verbCollocation
  match: '[do~|pass~|realize~] a|an|the|@possessive <adjectives>? order for|with|online|$|yesterday|last'
  suggestion: place~
  unless:
    - 'for approval|review|processing'
    - '@questionOpener do|does|did'
  message: A customer “places” an order.
  phrase:
    term: place an order
    definition: to ask a company to supply something
  example: We passed an order for ten laptops.
  corrected: We placed an order for ten laptops.
  counterExample: We passed the order to the warehouse.

- id: start-a-business
  patternId: verbCollocation
  match: '[mount~|make~] @possessive own business|company|startup @phraseEnd'
  suggestion: start~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: You “start” or “set up” a business.
  phrase:
    term: set up a business
    definition: to start a company
  example: She wants to make her own company.
  corrected: She wants to start her own company.
  counterExample: She runs her own company.

- id: fill-in-a-form
  patternId: verbCollocation
  match:
    - '[fill~ up] the|this|a|@possessive attached|application? form~|questionnaire|survey|application'
    - '[fill~] the|this|a attached|application? form~|questionnaire $|and|before|by|below'
  suggestion: fill~ in
  message: You “fill in” or “fill out” a form. You fill up a tank.
  phrase:
    term: fill in a form
    definition: to write your details on a form
  example: Please fill up the form.
  corrected: Please fill in the form.
  counterExample: Please fill the form in.

- id: turn-on-a-device
  patternId: verbCollocation
  match: '[open~] the|@possessive light~|tv|television|radio|microphone|mic|camera|heating @phraseEnd'
  suggestion: turn~ on
  message: Lights and devices are “turned on”.
  example: Could you open the lights?
  corrected: Could you turn on the lights?
  counterExample: Open the TV guide.

- id: turn-off-a-device
  patternId: verbCollocation
  match: '[close~] the|@possessive light~|tv|television|radio|microphone|mic|camera|heating|phone @phraseEnd'
  suggestion: turn~ off
  message: Lights and devices are “turned off”.
  example: Please close your microphone.
  corrected: Please turn off your microphone.
  counterExample: Close the phone case.

- id: keep-a-promise
  patternId: verbCollocation
  match: '[hold~|accomplish~|respect~|maintain~] @possessive|a promise~|word @phraseEnd'
  suggestion: keep~
  message: You “keep” a promise.
  phrase:
    term: keep your word
    definition: to do what you promised
  example: They didn’t hold their promise.
  corrected: They didn’t keep their promise.
  counterExample: The method holds promise.

- id: follow-rules
  patternId: verbCollocation
  match: '[accomplish~|fulfill~] the|these|all|@possessive <adjectives>? rules|instructions|guidelines @phraseEnd'
  suggestion: follow~
  message: You “follow” rules and instructions.
  example: Everyone must accomplish the rules.
  corrected: Everyone must follow the rules.
  counterExample: We accomplished the task.

- id: commit-a-crime
  patternId: verbCollocation
  match:
    - '[make~|do~] a|an|many|more? ADJ? crimes|fraud|murder @phraseEnd'
    - '[make~|do~] a|an <adjectives>? crime @phraseEnd'
  suggestion: commit~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: People “commit” crimes.
  phrase:
    term: commit a crime
    definition: to do something illegal
  example: He made a serious crime.
  corrected: He committed a serious crime.
  counterExample: They make crime dramas.

- id: go-on-a-diet
  patternId: verbCollocation
  match: '[make~] a|an <adjectives>? diet @phraseEnd'
  suggestion: go~ on
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: You “go on” a diet.
  example: I need to make a diet.
  corrected: I need to go on a diet.
  counterExample: She made a diet plan.

- id: get-a-grade
  patternId: verbCollocation
  match: '[take~] a|an? good|bad|high|low|better grade~|mark~|score~ @phraseEnd'
  suggestion: get~
  message: You “get” a grade.
  example: She took a good grade in physics.
  corrected: She got a good grade in physics.
  counterExample: She took a good look.

- id: sign-a-contract
  patternId: verbCollocation
  match: '[firm~|subscribe~] the|a|this|@possessive contract|agreement|document @phraseEnd'
  suggestion: sign~
  unless: 'DET|ADJ|@possessive|NOUN firm~'
  message: You “sign” a contract.
  example: We will firm the contract tomorrow.
  corrected: We will sign the contract tomorrow.
  counterExample: We will firm up the contract.

- id: put-pressure
  patternId: verbCollocation
  match: '[give~|make~ (a? lot? of? much|more|great|big? pressure) to|on]'
  suggestion: put~ $1 on
  message: You “put” pressure on someone.
  phrase:
    term: put pressure on
    definition: to make someone feel they must do something
  example: Exams give a lot of pressure to students.
  corrected: Exams put a lot of pressure on students.
  counterExample: Exams put pressure on students.

- id: relieve-stress
  patternId: verbCollocation
  match: '[release~|relax~] @possessive|the? stress @phraseEnd'
  suggestion: relieve~
  message: You “relieve” or “reduce” stress.
  phrase:
    term: relieve stress
    definition: to make yourself feel less tense
  example: Running helps me release my stress.
  corrected: Running helps me relieve my stress.
  counterExample: Cells release stress hormones.

- id: attend-a-class
  patternId: verbCollocation
  match: '[listen~ to] the|a|@possessive? class|classes at|on|in|every|$'
  suggestion: attend~
  message: You “attend” or “go to” a class.
  example: I listen to classes every morning.
  corrected: I attend classes every morning.
  counterExample: I listen to class recordings.

- id: answer-the-phone
  patternId: verbCollocation
  match: '[attend~|respond~|reply~] the|@possessive phone @phraseEnd'
  suggestion: answer~
  message: You “answer” the phone.
  example: Nobody attended the phone.
  corrected: Nobody answered the phone.
  counterExample: I attended the phone meeting.

- id: tell-the-truth
  patternId: verbCollocation
  match:
    - '[say~] the truth|difference $|,|between|to|and'
    - '[say~] a|an <adjectives>? lie|joke|story $|,|to|and'
    - '[say~] lies|jokes $|,|to'
  suggestion: tell~
  message: You “tell” the truth, a lie, a joke or a story.
  phrase:
    term: tell the difference
    definition: to see how two things differ
  example: He always says the truth.
  corrected: He always tells the truth.
  counterExample: They say the truth hurts.

- id: catch-a-cold
  patternId: verbCollocation
  match: '[take~] a|the cold|flu @phraseEnd'
  suggestion: catch~
  message: You “catch” a cold.
  example: I took a cold last week.
  corrected: I caught a cold last week.
  counterExample: I took a cold shower.

- id: pose-a-threat
  patternId: verbCollocation
  match: '[suppose~|bring~] a|an <adjectives>? threat|danger|risk to'
  suggestion: pose~
  message: Something dangerous “poses” a threat or a risk.
  phrase:
    term: pose a threat
    definition: to be a possible danger
  example: Smog brings a serious threat to health.
  corrected: Smog poses a serious threat to health.
  counterExample: He made a threat to resign.

- id: test-a-hypothesis
  patternId: verbCollocation
  match: '[contrast~|control~] the|this|our ADJ? hypothesis|hypotheses @phraseEnd&!with'
  suggestion: test~
  message: You “test” a hypothesis.
  example: We used a survey to contrast the hypothesis.
  corrected: We used a survey to test the hypothesis.
  counterExample: We contrast this hypothesis with theirs.
