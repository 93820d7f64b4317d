- id: finish-university
  patternId: literalTranslation
  match: 'i|he|she|we [finish~] the? PROPN+ university|institute|academy'
  suggestion: graduate~ from
  message: You “graduate from” a named university.
  phrase:
    term: graduate from
    definition: to complete a degree at
  example: I finished Kazan Federal University in 2019.
  corrected: I graduated from Kazan Federal University in 2019.
  counterExample: I finished university in 2019.

- id: become-to
  patternId: literalTranslation
  match: '[become~] to :base&VERB&:mostlyVerb'
  suggestion: come~
  message: For a gradual change before a verb, say “come to”. “Become” takes a noun or an adjective.
  phrase:
    term: come to
    definition: to start to feel or do something over time
  example: I became to enjoy the work.
  corrected: I came to enjoy the work.
  counterExample: I became a manager.

- id: feel-hard-to
  patternId: literalTranslation
  match: '[feel~ (@degreeAdverb? hard|difficult|easy)] to :base'
  suggestion: 'find~ it $1'
  unless:
    - 'it|this|that|which @midAdverb? feel~'
    - 'NOUN&!@personNoun @modal|@midAdverb? feel~'
  message: A person “finds it hard” to do something.
  phrase:
    term: find it hard to
    definition: to have difficulty doing something
  example: Some students feel hard to adapt.
  corrected: Some students find it hard to adapt.
  counterExample: It feels hard to believe.

- id: enter-hospital
  patternId: literalTranslation
  match: 'father|mother|he|she|i|wife|husband|son|daughter [entered] the? hospital $|,|and|last|for|because'
  suggestion: was admitted to
  message: A patient “is admitted to” hospital.
  phrase:
    term: be admitted to hospital
    definition: to be taken in as a patient
  example: My father entered hospital last week.
  corrected: My father was admitted to hospital last week.
  counterExample: My father entered the hospital car park.

- id: myself-as-introduction
  patternId: regionalPhrase
  match: '^ [myself] :name'
  suggestion: I am
  region: Indian English
  message: Elsewhere, people introduce themselves with “I am” or “my name is”.
  example: Myself Priya, from the sales team.
  corrected: I am Priya, from the sales team.
  counterExample: I wrote it myself.

- id: follows-attached
  patternId: literalTranslation
  rewrites:
    '^ [follows|follow attached|enclosed] the|my|our|a': I have attached
    '^ [in attachment|annex] ,? you can|will? find': attached
  message: 'In English the sender is usually the subject: “I have attached …”.'
  phrase:
    term: I have attached
    definition: used to point to a file sent with an email
  example: Follows attached my CV.
  corrected: I have attached my CV.
  counterExample: My CV is attached.

- id: all-the-days
  patternId: literalTranslation
  match: 'VERB|NOUN|it|there [all the (days|weeks|mornings|nights|weekends)] $|,'
  suggestion: 'every $1.singular'
  unless: 'count~|list~|remember~|of|for all the'
  message: For something that repeats, say “every day” or “every week”.
  phrase:
    term: every day
    definition: on each day
  example: I cycle to work all the days.
  corrected: I cycle to work every day.
  counterExample: I was there on all the days that you named.

- id: best-of-our-knowledge
  patternId: fixedExpression
  match: 'to [(my|our) best knowledge]'
  suggestion: 'the best of $1 knowledge'
  message: The fixed phrase is “to the best of our knowledge”.
  phrase:
    term: to the best of my knowledge
    definition: as far as I know
  example: To our best knowledge, this is new.
  corrected: To the best of our knowledge, this is new.
  counterExample: To our knowledge, this is new.

- id: in-a-first-time
  patternId: literalTranslation
  rewrites:
    '^ [in a first time|moment] ,': first
    '^ [in a second time|moment] ,': then
  message: To order steps, say “first” and “then”.
  example: In a first time, I will present the causes.
  corrected: First, I will present the causes.
  counterExample: For the first time, I presented the causes.

- id: have-as-objective
  patternId: literalTranslation
  match: '[have~ as|for an|its? objective|aim|goal|purpose] to'
  suggestion: aim~
  message: In English a study or a report simply “aims to” do something.
  phrase:
    term: aim to
    definition: to have as a purpose
  example: This report has for objective to present the results.
  corrected: This report aims to present the results.
  counterExample: This report has an objective tone.

- id: be-free
  patternId: literalTranslation
  match: 'i [have] free all|on|tomorrow|today|this|next'
  suggestion: am
  message: In English you “are” free at a time, or you “have” time off.
  example: I have free on Friday.
  corrected: I am free on Friday.
  counterExample: We have free parking.

- id: in-the-near
  patternId: literalTranslation
  match: 'NOUN [in the near] $|,'
  suggestion: nearby
  message: For “not far away”, say “nearby”.
  phrase:
    term: nearby
    definition: a short distance away
  example: There is a restaurant in the near.
  corrected: There is a restaurant nearby.
  counterExample: We will move in the near future.
