- id: have-importance
  patternId: verbCollocation
  match: '[have~ a big|great|high|huge importance] in|for|to|$'
  suggestion: be~ very important
  message: “Is very important” is simpler and more natural.
  example: Technology has a big importance in our lives.
  corrected: Technology is very important in our lives.
  counterExample: It has great potential.

- id: in-the-last-years
  patternId: literalTranslation
  match: '[in|during|over the last|latest years] @phraseEnd&!of|@subjectPronoun|AUX|NOUN|many|there|the'
  suggestion: in recent years
  message: Without a number, say “in recent years”.
  phrase:
    term: in recent years
    definition: over the past few years
  example: In the last years, prices have risen.
  corrected: In recent years, prices have risen.
  counterExample: In the last years of his life, he painted.

- id: bring-problems
  patternId: verbCollocation
  match: '[bring~] many|some|serious|several|more|a lot? of? problems|troubles|difficulties|damage|harm|inconvenience @phraseEnd'
  suggestion: cause~
  rewrites:
    'this|it|that|which [bring~|carry~] to many|some|serious|several|more|higher|lower|a|an ADJ? problem~|cost~|increase|loss|result~|situation|reduction': lead~
  unless:
    - 'problems|difficulties to the|my|our|your|light'
    - 'problems with it'
  message: Problems and damage are usually “caused”.
  example: Tourism brings many problems.
  corrected: Tourism causes many problems.
  counterExample: Tourism brings many benefits.

- id: solve-a-situation
  patternId: verbCollocation
  match: '[solve~] this|the|that|a <adjectives>? situation|conflict|dispute|complaint~ @phraseEnd'
  suggestion: resolve~
  message: You “solve” a problem, but you “resolve” a situation or a dispute.
  phrase:
    term: resolve a dispute
    definition: to end a disagreement
  example: We need to solve this situation.
  corrected: We need to resolve this situation.
  counterExample: We need to solve this problem.

- id: get-knowledge
  patternId: verbCollocation
  match: '[get~|touch~] a? lot? of? more|new|some|much? knowledge @phraseEnd'
  suggestion: gain~
  unless: 'have~ got'
  message: The usual verbs are “gain” and “acquire”.
  example: People can get knowledge from books.
  corrected: People can gain knowledge from books.
  counterExample: We get knowledge workers.

- id: on-the-one-side
  patternId: fixedExpression
  match: '^ [on the? one side] ,|@subjectPronoun'
  suggestion: on the one hand
  message: For the first of two views, say “on the one hand”.
  example: On the one side, it saves time.
  corrected: On the one hand, it saves time.
  counterExample: It is printed on one side.

- id: personal-point-of-view
  patternId: literalTranslation
  match: '^ [in|on|under] my|our personal|own|humble point of view'
  suggestion: from
  message: You see things “from” a point of view.
  example: In my personal point of view, it is fair.
  corrected: From my personal point of view, it is fair.
  counterExample: In my personal life, I am tidy.

- id: inconvenients
  patternId: falseFriend
  rewrites:
    'inconvenients': drawbacks
    'advantages and|than [inconveniences]': disadvantages
  message: The opposite of an advantage is a “drawback” or “disadvantage”.
  phrase:
    term: drawback
    definition: a disadvantage
  example: The plan has two inconvenients.
  corrected: The plan has two drawbacks.
  counterExample: The time is inconvenient.

- id: table-resumes
  patternId: falseFriend
  match: 'table|figure|section|chapter|report|paper NUM? [resumes] the'
  suggestion: summarises
  message: “Resume” means start again. You want “summarise”.
  example: Table 2 resumes the data.
  corrected: Table 2 summarises the data.
  counterExample: The trial resumes on Monday.

- id: defend-that
  patternId: falseFriend
  match: '[defend~|sustain~] that @subjectPronoun|the|there|this|people'
  suggestion: argue~
  message: Writers “argue” or “maintain” that something is true.
  phrase:
    term: argue that
    definition: to give reasons for believing that
  example: Several authors defend that it is true.
  corrected: Several authors argue that it is true.
  counterExample: We defend that decision.

- id: affirm-that
  patternId: falseFriend
  match: 'authors|researchers|people|experts|studies [affirm~] that'
  suggestion: claim~
  message: “Affirm” is very solemn. For reported views, use “claim” or “state”.
  example: Some experts affirm that it is safe.
  corrected: Some experts claim that it is safe.
  counterExample: The court affirmed the ruling.

- id: augmentation
  patternId: falseFriend
  match: 'an|the [augmentation|increment of] the? prices|price|costs|sales|salary|salaries|number|demand|temperature'
  suggestion: increase in
  message: When a figure goes up, there is an “increase in” it.
  example: We saw an augmentation of prices.
  corrected: We saw an increase in prices.
  counterExample: We use data augmentation.

- id: augment-increase
  patternId: falseFriend
  match: 'prices|costs|sales|demand|number|population have|has? [augment~|increment~] @phraseEnd'
  suggestion: increase~
  message: Figures “increase” or “rise”.
  example: Prices have augmented since May.
  corrected: Prices have increased since May.
  counterExample: The loop increments the counter.

- id: diminution
  patternId: falseFriend
  match: 'a|the [diminution of] the? prices|costs|sales|number|demand'
  suggestion: decrease in
  message: When a figure goes down, there is a “decrease in” it.
  example: We saw a diminution of sales.
  corrected: We saw a decrease in sales.
  counterExample: We saw a decrease in sales.

- id: obtained-results
  patternId: wordiness
  match: 'the [obtained] results|data|values'
  suggestion: ''
  message: “The results” is enough. If you keep “obtained”, it goes after the noun.
  example: The obtained results confirm it.
  corrected: The results confirm it.
  counterExample: The results obtained confirm it.

- id: capacities-skills
  patternId: falseFriend
  match: 'develop~|improve~ @possessive [capacities]'
  suggestion: abilities
  message: What a person can do is their “abilities” or “skills”.
  example: Games help children develop their capacities.
  corrected: Games help children develop their abilities.
  counterExample: The plants increased their capacities.

- id: strike-a-balance
  patternId: verbCollocation
  match: '[make~|do~] a|the <adjectives>? balance between'
  suggestion: strike~
  message: You “strike” or “find” a balance.
  phrase:
    term: strike a balance
    definition: to give fair attention to two things
  example: We should make a balance between work and life.
  corrected: We should strike a balance between work and life.
  counterExample: We made a balance sheet.

- id: have-an-influence
  patternId: verbCollocation
  match: '[make~|do~|cause~ (a|an <adjectives>? influence|effect) to|for]'
  suggestion: have~ $1 on
  message: Things “have” an influence “on” someone.
  example: TV can make a bad influence to children.
  corrected: TV can have a bad influence on children.
  counterExample: TV has an influence on children.

- id: face-up-problem
  patternId: fixedExpression
  match: 'face~ [up] this|the|these|that|a|many problem~|challenge~|fact~'
  suggestion: up to
  message: The phrase is “face up to”.
  phrase:
    term: face up to
    definition: to accept and deal with something difficult
  example: We must face up this problem.
  corrected: We must face up to this problem.
  counterExample: Place the card face up.

- id: meet-problems
  patternId: verbCollocation
  match: '[meet~] a? lot? of? some|many|several|any? problem~|difficulties|trouble @phraseEnd'
  suggestion: run~ into
  message: You “run into” or “encounter” problems.
  phrase:
    term: run into problems
    definition: to start having difficulties
  example: We met some problems during testing.
  corrected: We ran into some problems during testing.
  counterExample: We met some people.

- id: causes-that
  patternId: literalTranslation
  match: 'this|it|which [cause~|make~|provoke~] that @subjectPronoun|people|the|many'
  suggestion: mean~
  unless: 'make~ that the'
  message: Before “that” and a result, use “means”.
  example: This causes that people lose their jobs.
  corrected: This means that people lose their jobs.
  counterExample: This causes that problem.

- id: achieve-success
  patternId: verbCollocation
  rewrites:
    '[get~|obtain~] great|more? success in|$|,': achieve~
    '[make~ a big|great|huge success] in|$|,': be~ very successful
  message: You “achieve” success, or you “are successful”.
  example: Hard work helps you get success.
  corrected: Hard work helps you achieve success.
  counterExample: She made a success of it.

- id: high-problem
  patternId: adjectiveCollocation
  match: 'a|an very? [high|strong|heavy] problem|mistake|challenge @phraseEnd'
  suggestion: serious
  message: Problems are “serious” or “big”.
  example: This is a high problem.
  corrected: This is a serious problem.
  counterExample: This is a high wall.

- id: population-large
  patternId: adjectiveCollocation
  match:
    - 'population|number|amount be~ very|too|so? [much|many] $|,'
    - 'the @amount of <nounPhrase> be~ very|too|so|quite? [big|much|many] $|,'
  suggestion: large
  message: A population or a number is “large”.
  example: The population is very much.
  corrected: The population is very large.
  counterExample: The population is much smaller.

- id: salary-low
  patternId: adjectiveCollocation
  match: 'salary|salaries|income|wages|price~|cost~ be~ very|too|so [few|little|less] @phraseEnd'
  suggestion: low
  message: Salaries and prices are “low”.
  example: My salary is too few.
  corrected: My salary is too low.
  counterExample: My salary is a little higher.

- id: make-a-study
  patternId: verbCollocation
  match: '[make~] a|an <adjectives>? study about|on|among|with'
  suggestion: carry~ out
  message: Researchers “carry out” or “conduct” a study.
  phrase:
    term: conduct a study
    definition: to do a piece of research
  example: They made a study on sleep.
  corrected: They carried out a study on sleep.
  counterExample: They made a study plan.

- id: studies-were-made
  patternId: verbCollocation
  match: 'studies|study|researches|tests have|has? be~ ADV? [made] on|about|in|by|to|$'
  suggestion: carried out
  message: Studies and tests are “carried out”.
  example: Many studies have been made on this topic.
  corrected: Many studies have been carried out on this topic.
  counterExample: The study was made public.

- id: do-your-job
  patternId: falseFriend
  match: '[realize~|effectuate~] the|a|some|these calculation~|measurement~|operation~|simulation~ $|,|with|using|on|in'
  suggestion: perform~
  message: Calculations and measurements are “performed” or “done”.
  example: We realized the measurements in May.
  corrected: We performed the measurements in May.
  counterExample: We realized the measurement was wrong.

- id: touch-a-topic
  patternId: verbCollocation
  match: '[treat~|touch~] the|this|a|that|these topic~|theme~ of|in|$'
  suggestion: cover~
  message: A text “covers” or “deals with” a topic.
  phrase:
    term: deal with
    definition: to be about a subject
  example: This chapter treats the topic of migration.
  corrected: This chapter covers the topic of migration.
  counterExample: We touch on this topic later.

- id: paper-talks-about
  patternId: verbCollocation
  match: 'paper|study|essay|thesis|article|chapter [speak~|talk~|treat~ about]'
  suggestion: discuss~
  message: A text “discusses” or “examines” a topic.
  example: This paper speaks about remote work.
  corrected: This paper discusses remote work.
  counterExample: She speaks about remote work.

- id: deepen-topic
  patternId: literalTranslation
  match:
    - 'to [deepen in|into|on]'
    - 'to [deepen] this|the topic|subject|issue|question'
  suggestion: explore
  message: To study something further is to “explore” it.
  example: I would like to deepen this topic.
  corrected: I would like to explore this topic.
  counterExample: I want to deepen my knowledge.

- id: problematic-noun
  patternId: falseFriend
  match: 'the|this|a [problematic] of|is|was|$'
  suggestion: problem
  message: “Problematic” is an adjective. The noun is “problem” or “issue”.
  example: We study the problematic of waste.
  corrected: We study the problem of waste.
  counterExample: The plan is problematic.

- id: thematic-noun
  patternId: falseFriend
  match: 'the|this|a [thematic] of|is|was|$'
  suggestion: topic
  message: “Thematic” is an adjective. The noun is “topic” or “theme”.
  example: The thematic of the talk is energy.
  corrected: The topic of the talk is energy.
  counterExample: We used thematic analysis.

- id: scientific-noun
  patternId: falseFriend
  rewrites:
    'scientifics': scientists
    'a [scientific] $|,|who': scientist
  message: The person is a “scientist”.
  example: Many scientifics agree.
  corrected: Many scientists agree.
  counterExample: It is a scientific fact.

- id: determined-certain
  patternId: falseFriend
  match: 'a [determined] number|amount|period|type|kind|age of|$'
  suggestion: certain
  message: “Determined” describes a person who won’t give up. You want “certain” or “specific”.
  example: Wait for a determined period of time.
  corrected: Wait for a certain period of time.
  counterExample: She is a determined student.

- id: contaminate-pollute
  patternId: falseFriend
  match: 'air|noise|light [contamination]'
  suggestion: pollution
  message: For dirty air or too much noise, the word is “pollution”.
  example: Air contamination is a problem in cities.
  corrected: Air pollution is a problem in cities.
  counterExample: Food contamination is rare.

- id: care-the-environment
  patternId: verbCollocation
  match: '[care~|cure~] the environment|planet'
  suggestion: look~ after
  message: You “look after” or “protect” the environment.
  phrase:
    term: look after
    definition: to take care of
  example: We must care the environment.
  corrected: We must look after the environment.
  counterExample: We care about the environment.

- id: enter-society
  patternId: literalTranslation
  match: '[enter~|step~|go~ into? the? society] $|,|after'
  suggestion: start~ working life
  message: In English, everyone is already in society. After university you “start work”.
  example: Students change when they enter society.
  corrected: Students change when they start working life.
  counterExample: We live in society.

- id: develop-ability
  patternId: verbCollocation
  match: '[train~] @possessive <adjectives>? ability|abilities|independence|creativity @phraseEnd'
  suggestion: develop~
  message: You “develop” an ability.
  example: Projects help students train their creativity.
  corrected: Projects help students develop their creativity.
  counterExample: We train our staff.

- id: improve-problem
  patternId: verbCollocation
  match: '[improve~] this|the|these ADJ? problem~ @phraseEnd'
  suggestion: address~
  message: You “improve” a situation, but you “address” or “reduce” a problem.
  phrase:
    term: address a problem
    definition: to start dealing with it
  example: We must improve this problem.
  corrected: We must address this problem.
  counterExample: We must improve the situation.

- id: achieve-a-dream
  patternId: verbCollocation
  match: '[get~|obtain~|complete~] @possessive dream~ $|,|of'
  suggestion: achieve~
  message: You “achieve” or “fulfil” a dream.
  example: She worked hard to complete her dream.
  corrected: She worked hard to achieve her dream.
  counterExample: She got her dream job.

- id: lead-a-life
  patternId: verbCollocation
  match: '[make~|do~|take~|carry~] a healthy|normal|quiet|busy|sedentary life @phraseEnd'
  suggestion: lead~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: You “lead” or “live” a certain kind of life.
  phrase:
    term: lead a healthy life
    definition: to live in a healthy way
  example: It is hard to make a healthy life.
  corrected: It is hard to lead a healthy life.
  counterExample: They made a new life abroad.

- id: adopt-a-habit
  patternId: verbCollocation
  match: '[take~] the|a habit of'
  suggestion: get~ into
  message: You “get into” the habit of doing something.
  phrase:
    term: get into the habit of
    definition: to start doing regularly
  example: I took the habit of walking.
  corrected: I got into the habit of walking.
  counterExample: I have a habit of walking.

- id: build-a-career
  patternId: verbCollocation
  match: '[do~] a|@possessive career in|at|as'
  suggestion: build~
  unless: '@questionOpener do|does|did'
  message: You “build” or “pursue” a career.
  example: I want to do my career in finance.
  corrected: I want to build my career in finance.
  counterExample: That made my career.

- id: make-part-of
  patternId: literalTranslation
  match: '[make~ part of] the|a|this|our|my team|group|project|company|family'
  suggestion: be~ part of
  message: You “are” part of a group.
  example: I want to make part of the team.
  corrected: I want to be part of the team.
  counterExample: We make part of the engine.

- id: take-place-happen
  patternId: fixedExpression
  match: 'meeting|event|conference|workshop|interview will? [have~ place]'
  suggestion: take~ place
  message: Events “take place”.
  phrase:
    term: take place
    definition: to happen as planned
  example: The meeting will have place on Monday.
  corrected: The meeting will take place on Monday.
  counterExample: The event has places left.

- id: suppose-mean
  patternId: falseFriend
  match: 'this|it|that|which will|would? [suppose~] a|an <adjectives>? problem|increase|cost|risk|challenge|change|saving'
  suggestion: mean~
  message: “Suppose” means think. For a consequence, use “mean” or “involve”.
  example: This would suppose a big change.
  corrected: This would mean a big change.
  counterExample: I suppose a change is due.

- id: result-turn-out
  patternId: falseFriend
  match: 'it|this|that [result~] ADV? difficult|easy|impossible|interesting|useful|expensive @phraseEnd'
  suggestion: prove~
  message: For how something turns out, use “prove” or “turn out”.
  phrase:
    term: turn out
    definition: to be in the end
  example: It resulted very difficult to hire.
  corrected: It proved very difficult to hire.
  counterExample: It resulted in delays.
