- id: do-research
  patternId: verbCollocation
  rewrites:
    '[make~ a research] @phraseEnd': do~ some research
    '[make~ a|an (ADJ) research] @phraseEnd': do~ some $1 research
    '[make~ (some|more|much|any|further|my|our|their|the|this?) researches] @phraseEnd': do~ $1 research
    '[make~] @premodifier&!a&!an&!of* research @phraseEnd': do~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: In English you “do” research, and it never takes “a” or a plural.
  phrase:
    term: do some research
    definition: to look for information about something
  example: I made a research on both.
  corrected: I did some research on both.
  counterExample: This tool makes research easier.

- id: do-homework
  patternId: verbCollocation
  rewrites:
    '[make~|write~] @premodifier* homework|housework|coursework @phraseEnd': do~
    '[make~ (@possessive|the) homeworks]': do~ $1 homework
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: Homework and housework go with “do”.
  example: I made my homework on the train.
  corrected: I did my homework on the train.
  counterExample: Music makes homework easier.

- id: do-business
  patternId: verbCollocation
  match: '[make~] ADJ? business with|in|abroad|together'
  suggestion: do~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: You “do” business with someone.
  phrase:
    term: do business with
    definition: to buy from or sell to
  example: We have made business with them for years.
  corrected: We have done business with them for years.
  counterExample: It makes business sense.

- id: do-a-favor
  patternId: verbCollocation
  match: '[make~|give~] @objectPronoun a|an <adjectives>? favor'
  suggestion: do~
  message: You “do” someone a favour.
  phrase:
    term: do someone a favour
    definition: to help someone
  example: Could you make me a favour?
  corrected: Could you do me a favour?
  counterExample: Could you make me a coffee?

- id: do-your-best
  patternId: verbCollocation
  rewrites:
    '[make~] @possessive very? best @phraseEnd': do~
    '[make~ the best] i|we can|could': do~ the best
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: The phrase is “do your best”.
  phrase:
    term: do your best
    definition: to try as hard as you can
  example: I will make my best to finish today.
  corrected: I will do my best to finish today.
  counterExample: We made our best offer.

- id: do-a-good-job
  patternId: verbCollocation
  match:
    - '[make~] a|an ADV? good|great|excellent|amazing|fantastic|bad|terrible|wonderful job @phraseEnd&!of'
    - '[make~] good|great|excellent work @phraseEnd'
    - '[make~ a] good|great|excellent work @phraseEnd'
  suggestion: do~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: You “do” a good job or good work.
  phrase:
    term: do a good job
    definition: to do something well
  example: You made a great job on the slides.
  corrected: You did a great job on the slides.
  counterExample: She made a good job of it.

- id: do-exercise
  patternId: verbCollocation
  match: '[make~] some|more|regular|physical? exercise~|yoga|gymnastics @phraseEnd'
  suggestion: do~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: Exercise goes with “do”.
  example: I try to make some exercise every day.
  corrected: I try to do some exercise every day.
  counterExample: Music makes exercise fun.

- id: do-sport
  patternId: verbCollocation
  match: '[make~|practice~] a? lot? of? some|more|any? sport~ @phraseEnd'
  suggestion: do~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: For sport in general, say “do sport” or “play sports”.
  example: I practise sport twice a week.
  corrected: I do sport twice a week.
  counterExample: They make sports equipment.

- id: do-an-experiment
  patternId: verbCollocation
  match:
    - '[make~] @premodifier* experiment~ @phraseEnd'
    - '[make~] some|several|many|more|a? few? tests in|on|with|yesterday|today|$'
  suggestion: run~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: Researchers “run” or “carry out” experiments.
  phrase:
    term: run an experiment
    definition: to carry out a scientific test
  example: We made three experiments last week.
  corrected: We ran three experiments last week.
  counterExample: Noise makes the experiment harder.

- id: do-a-survey
  patternId: verbCollocation
  match: '[make~] a|an <adjectives>? survey|investigation|audit|analysis|inspection @phraseEnd'
  suggestion: carry~ out
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: Surveys, audits and analyses are usually “carried out”.
  phrase:
    term: carry out
    definition: to do a planned piece of work
  example: We made a short survey among users.
  corrected: We carried out a short survey among users.
  counterExample: We made a survey form.

- id: do-a-test
  patternId: verbCollocation
  match: '[make~] some|more|several|further|many|NUM ADJ? tests|checks|simulations @phraseEnd'
  suggestion: run~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: You “run” tests and checks.
  example: We made some tests on the new server.
  corrected: We ran some tests on the new server.
  counterExample: Caching makes some tests faster.

- id: do-an-internship
  patternId: verbCollocation
  match:
    - '[make~|realize~] a|an|@possessive <adjectives>? internship|phd|doctorate|apprenticeship|mba @phraseEnd'
    - "[make~] a|@possessive master 's"
  suggestion: do~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: You “do” an internship or a degree.
  phrase:
    term: do an internship
    definition: to work somewhere for a short time to gain experience
  example: I made an internship in Berlin.
  corrected: I did an internship in Berlin.
  counterExample: The team made my internship enjoyable.

- id: take-a-course
  patternId: verbCollocation
  match:
    - '[make~] a|an|some ADJ|NOUN|PROPN course~|class~ @phraseEnd'
    - '[follow~] some|the? classes|lessons @phraseEnd'
    - '[follow~] a|an|some english|training|language|evening|online course~ @phraseEnd'
  suggestion: take~
  unless:
    - 'make~ _+ @resultAdjective @phraseEnd'
    - 'make~ a|an _ course~ correction~|change'
  message: As a student you “take” a course.
  phrase:
    term: take a course
    definition: to study a subject in a series of lessons
  example: I followed an English course last year.
  corrected: I took an English course last year.
  counterExample: We followed a course of action.

- id: do-damage
  patternId: verbCollocation
  match: '[make~] @premodifier* harm|damage @phraseEnd'
  suggestion: do~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: Harm and damage go with “do” or “cause”.
  phrase:
    term: do more harm than good
    definition: to make things worse instead of better
  example: The storm made a lot of damage.
  corrected: The storm did a lot of damage.
  counterExample: Rust makes the damage worse.

- id: do-the-shopping
  patternId: verbCollocation
  match: '[make~] the|some|@possessive? shopping|laundry|cleaning|ironing|washing-up @phraseEnd'
  suggestion: do~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: Household jobs go with “do”.
  example: I make the shopping on Saturdays.
  corrected: I do the shopping on Saturdays.
  counterExample: Apps make shopping easy.

- id: do-overtime
  patternId: verbCollocation
  match:
    - '[make~] some|much? overtime @phraseEnd'
    - '[make~] extra hours'
  suggestion: work~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: You “work” overtime or extra hours.
  phrase:
    term: work overtime
    definition: to work more than your normal hours
  example: I made overtime last week.
  corrected: I worked overtime last week.
  counterExample: We make overtime payments.

- id: do-a-task
  patternId: verbCollocation
  match: '[make~] this|that|these|the|@possessive task~|paperwork|chores $|before|by|until|today|tomorrow'
  suggestion: do~
  message: Tasks and paperwork go with “do”.
  example: I can make this task tomorrow.
  corrected: I can do this task tomorrow.
  counterExample: It makes this task simple.

- id: do-an-interview
  patternId: verbCollocation
  match: 'will|to|must [make|pass] a|an job? interview tomorrow|next|on|today'
  suggestion: have
  message: As a candidate you “have” an interview. To “pass” one means that you succeeded.
  example: I will pass an interview tomorrow.
  corrected: I will have an interview tomorrow.
  counterExample: We made an interview guide.
