- id: primordial-essential
  patternId: falseFriend
  match: 'it be~ not? ADV? [primordial] to|that|for'
  suggestion: essential
  message: “Primordial” means “existing since the beginning of time”. For “very important”, say “essential”.
  phrase:
    term: essential
    definition: completely necessary
  example: It is primordial to act now.
  corrected: It is essential to act now.
  counterExample: Life began in a primordial sea.

- id: preoccupation-concern
  patternId: falseFriend
  rewrites:
    'a major|big|serious|growing|real [preoccupation] for': concern
    'be~ @degreeAdverb? [preoccupied] for|because': worried
  message: A “preoccupation” fills your thoughts. For something that worries people, say “concern” or “worried”.
  phrase:
    term: a major concern
    definition: something that worries people a lot
  example: Housing is a major preoccupation for families.
  corrected: Housing is a major concern for families.
  counterExample: He has a preoccupation with detail.

- id: communicable-person
  patternId: falseFriend
  match: '[communicable] person|people|and|man|woman|colleague'
  suggestion: sociable
  unless: 'communicable and non-communicable|infectious|chronic|noncommunicable'
  message: A “communicable” disease passes between people. A person is “sociable” or “a good communicator”.
  phrase:
    term: sociable
    definition: enjoying talking with other people
  example: I am a communicable person.
  corrected: I am a sociable person.
  counterExample: Flu is a communicable disease.

- id: interrogate-survey
  patternId: falseFriend
  match: 'i|we have? [interrogate~] NUM|the|our|some ADJ? employees|students|customers|users|participants|people'
  suggestion: survey~
  message: The police “interrogate” suspects. Researchers “survey” or “interview” people.
  phrase:
    term: survey
    definition: to ask many people the same questions
  example: We interrogated 300 employees.
  corrected: We surveyed 300 employees.
  counterExample: The police interrogated two people.

- id: globally-overall
  patternId: falseFriend
  match: '^ [globally] ,? the|our results|feedback|project|meeting|presentation is|are|was|were|went'
  suggestion: overall
  message: “Globally” means “all over the world”. For “on the whole”, say “overall”.
  phrase:
    term: overall
    definition: when everything is considered
  example: Globally, the results are good.
  corrected: Overall, the results are good.
  counterExample: Globally, temperatures are rising.

- id: revise-review
  patternId: falseFriend
  rewrites:
    'can|could you [revise] if|whether|that': check
    'i|we|to|please [revise~] if|whether': check~
  message: To “revise” is to change a text or to study for an exam. To make sure of something, you “check” it.
  example: Could you revise if the total is right?
  corrected: Could you check if the total is right?
  counterExample: Could you revise the introduction?

- id: present-someone
  patternId: falseFriend
  match:
    - '[present~] me|us|you|him|her to @possessive ADJ? @personNoun|family|parents|wife|husband'
    - 'me|to|i|will [present~] myself $|,|:'
  suggestion: introduce~
  unless: 'have|need|asked|told|required to present myself'
  message: When people meet for the first time, you “introduce” them.
  phrase:
    term: introduce
    definition: to tell people each other’s names when they first meet
  example: Let me present myself.
  corrected: Let me introduce myself.
  counterExample: She presented the plan to her boss.

- id: introduce-data
  patternId: falseFriend
  match:
    - '[introduce~] @possessive|the @typedInput in|into|twice|again|here|below|and'
    - '[introduce~] @possessive password|pin|username|credentials'
  suggestion: enter~
  unless: 'introduce~ the code|name|data|number|date|amount and|again|here|below'
  message: You “enter” information in a form or a device.
  phrase:
    term: enter your password
    definition: to type it in
  example: I introduced my password twice.
  corrected: I entered my password twice.
  counterExample: They introduced the code of conduct last year.

- id: contract-hire
  patternId: falseFriend
  match: '[contract~] NUM|a|an|more new|more ADJ? @personNoun&!team @phraseEnd'
  suggestion: hire~
  message: A company “hires” employees. It “contracts” an outside firm to do a job.
  phrase:
    term: hire
    definition: to give someone a job
  example: We contracted two new developers.
  corrected: We hired two new developers.
  counterExample: We contracted a firm to do the work.

- id: retire-money
  patternId: falseFriend
  match: '[retire~] some|the|@possessive? money|cash|funds'
  suggestion: withdraw~
  message: You “withdraw” money. People “retire” when they stop working.
  phrase:
    term: withdraw money
    definition: to take money out of a bank account
  example: I need to retire money from the bank.
  corrected: I need to withdraw money from the bank.
  counterExample: I need money to retire.

- id: quit-clothes
  patternId: falseFriend
  match: '[quit~] @possessive @clothing @phraseEnd'
  suggestion: take~ off
  message: You “take off” clothes. To “quit” is to leave a job or to stop a habit.
  phrase:
    term: take off
    definition: to remove something that you are wearing
  example: Please quit your shoes here.
  corrected: Please take off your shoes here.
  counterExample: She quit her job.

- id: postulate-apply
  patternId: falseFriend
  match: '[postulate~] for|to the|a|an|this ADJ? job|position|role|scholarship|vacancy'
  suggestion: apply~
  message: You “apply for” a job. To “postulate” is to put forward a theory.
  phrase:
    term: apply for
    definition: to ask formally for a job or a place
  example: I would like to postulate for the job.
  corrected: I would like to apply for the job.
  counterExample: Physicists postulate a new particle.

- id: implicated-involved
  patternId: falseFriend
  match: 'i|we be~ @degreeAdverb|more? [implicated] in the|this|@possessive ADJ? project~|work|team|community|job'
  suggestion: involved
  message: “Implicated” suggests a part in a crime. For taking part in something, say “involved”.
  phrase:
    term: be involved in
    definition: to take an active part in
  example: I am very implicated in the project.
  corrected: I am very involved in the project.
  counterExample: He was implicated in the fraud.

- id: exigent-demanding
  patternId: falseFriend
  match:
    - '@degreeAdverb [exigent]'
    - '[exigent] @personNoun'
  suggestion: demanding
  message: A person who expects a lot is “demanding”.
  phrase:
    term: demanding
    definition: expecting a lot of effort
  example: My boss is very exigent.
  corrected: My boss is very demanding.
  counterExample: The police cited exigent circumstances.

- id: retard-delay
  patternId: falseFriend
  match:
    - 'a|the|@possessive ADJ? [retard] of|in'
    - 'sorry|apologies|apologize~ for the|my|our [retard]'
  suggestion: delay
  message: For lateness, say “delay”. As a noun, “retard” is an offensive word.
  phrase:
    term: delay
    definition: the time by which something is late
  example: The train had a retard of ten minutes.
  corrected: The train had a delay of ten minutes.
  counterExample: The train had a delay.
