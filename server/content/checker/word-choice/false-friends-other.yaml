- id: become-get
  patternId: falseFriend
  match:
    - 'i|we have|will? not? [become~] a|an|the|your|no|some <adjectives>? email~|answer|reply|discount|refund|invoice|feedback|message|letter|salary @phraseEnd'
    - 'i|we have|will? not? [become~] so|too? many|several|lots|more ADJ? messages|emails|requests|calls|complaints|orders'
  suggestion: get~
  message: “Become” means turn into. When something is sent to you, you “get” it.
  example: I became an email from the bank.
  corrected: I got an email from the bank.
  counterExample: She became a manager.

- id: control-check
  patternId: falseFriend
  match:
    - 'please|you [control] the|these|my|this figures|numbers|invoice|calculation~|spelling|translation|document'
    - 'please|will|must|should [control] if'
    - 'could|can you [control] if|whether'
    - 'technician|i|we|he|she|team has|have|will [control~] them|it|everything $|,|and|again|yesterday'
  suggestion: check
  message: “Control” means have power over. To look for errors is to “check”.
  example: Please control the figures again.
  corrected: Please check the figures again.
  counterExample: We control the budget.

- id: chef-boss
  patternId: falseFriend
  match: 'my|our [chef]'
  suggestion: boss
  ifSentenceHas: 'office|report|project|meeting|salary|department|deadline'
  message: A “chef” cooks. The person you report to is your “boss”.
  example: My chef approved the report.
  corrected: My boss approved the report.
  counterExample: Our chef makes fresh pasta.

- id: handy-mobile
  patternId: falseFriend
  match: 'my|your|his|her [handy] $|,|number|is|was'
  suggestion: mobile
  message: “Handy” means useful. The phone is a “mobile” or a “cell phone”.
  example: Call me on my handy.
  corrected: Call me on my mobile.
  counterExample: Keep my handy guide nearby.

- id: beamer-projector
  patternId: falseFriend
  match: 'the|a [beamer] @phraseEnd|AUX'
  suggestion: projector
  message: The machine that shows slides is a “projector”.
  example: The beamer is broken.
  corrected: The projector is broken.
  counterExample: I made the slides with Beamer.

- id: home-office-work-from-home
  patternId: falseFriend
  rewrites:
    '[do~|make~ home office]': work~ from home
    '[be~ in home office]': be~ working from home
    'work~ [in home office]': from home
  unless: '@questionOpener do|does|did'
  message: A “home office” is a room. The arrangement is “working from home”.
  phrase:
    term: work from home
    definition: to do your job at home
  example: I do home office on Fridays.
  corrected: I work from home on Fridays.
  counterExample: My home office is small.

- id: termin-appointment
  patternId: falseFriend
  match: 'have~|make~|book~ a [termin|date] with|at the|my doctor|dentist|bank|lawyer'
  suggestion: appointment
  message: A “date” with someone is romantic. With a professional you have an “appointment”.
  example: I have a date with my dentist.
  corrected: I have an appointment with my dentist.
  counterExample: I have a date with Alex.

- id: provision-commission
  patternId: falseFriend
  match: 'get~|earn~|receive~ a NUM? percent|%? [provision] on|for each|every|sales'
  suggestion: commission
  message: A salesperson’s share is a “commission”.
  example: We earn a provision on every sale.
  corrected: We earn a commission on every sale.
  counterExample: The contract has a provision for delays.

- id: prospect-brochure
  patternId: falseFriend
  match: 'send~|print~|read~ @objectPronoun? a|our|the product [prospect]'
  suggestion: brochure
  message: A “prospect” is a possibility. The booklet is a “brochure”.
  example: I will send you our product prospect.
  corrected: I will send you our product brochure.
  counterExample: The prospect is exciting.

- id: consequent-consistent
  patternId: falseFriend
  match: 'be~ more|very [consequent] in|with|about|$'
  suggestion: consistent
  message: Someone who always acts the same way is “consistent”.
  example: We need to be more consequent with our rules.
  corrected: We need to be more consistent with our rules.
  counterExample: The consequent delay was costly.

- id: meaning-opinion
  patternId: falseFriend
  match:
    - 'in my [meaning] ,|@subjectPronoun'
    - 'what be~ your [meaning] about|on'
  suggestion: opinion
  message: Words have a “meaning”. People have an “opinion”.
  example: In my meaning, it is too late.
  corrected: In my opinion, it is too late.
  counterExample: You mistook my meaning.

- id: serious-reputable
  patternId: falseFriend
  match: '[unserious] company|offer|provider|website'
  suggestion: untrustworthy
  message: A business you can’t rely on is “untrustworthy”.
  example: It looks like an unserious company.
  corrected: It looks like an untrustworthy company.
  counterExample: It was an unserious remark.

- id: personal-staff
  patternId: falseFriend
  match: 'the|our [personal] be~|have~'
  suggestion: staff
  message: “Personal” means private. Employees are “staff” or “personnel”.
  example: The personal were very helpful.
  corrected: The staff were very helpful.
  counterExample: My personal view is different.

- id: overtake-take-over
  patternId: falseFriend
  match: '[overtake~] the|this|my|your|his|her project|task~|role|responsibility|costs|shift @phraseEnd'
  suggestion: take~ over
  message: “Overtake” means pass. To become responsible for something is to “take it over”.
  phrase:
    term: take over
    definition: to become responsible for something
  example: Anna will overtake the project in May.
  corrected: Anna will take over the project in May.
  counterExample: We will overtake the leader.

- id: oversee-overlook
  patternId: falseFriend
  match: 'sorry ,? i have? [oversee~] your|this|the email|message|mistake|error|attachment'
  suggestion: overlook~
  message: “Oversee” means supervise. If you didn’t notice something, you “overlooked” it.
  phrase:
    term: overlook
    definition: to fail to notice
  example: Sorry, I oversaw your email.
  corrected: Sorry, I overlooked your email.
  counterExample: I oversaw the project.

- id: spare-save
  patternId: falseFriend
  match: 'to|can|will|could [spare] money|energy|costs by|on|if'
  suggestion: save
  message: To use less of something is to “save” it.
  example: We can spare money by sharing a car.
  corrected: We can save money by sharing a car.
  counterExample: Can you spare a minute?

- id: learn-study-exam
  patternId: falseFriend
  match: '[learn~] for the|my|an|our|a exam~|test~|finals'
  suggestion: study~
  message: You “study” or “revise” for an exam. Learning is the result.
  example: I have to learn for my exams.
  corrected: I have to study for my exams.
  counterExample: I learn for fun.

- id: visit-attend-school
  patternId: falseFriend
  match:
    - 'i|we [visit~] a|the? english|language|evening course|class|classes @phraseEnd'
    - 'i|we [visit~] primary|secondary|high school @phraseEnd'
  suggestion: attend~
  message: You “visit” for a short time. As a student you “attend”.
  example: I visited a language course in Leeds.
  corrected: I attended a language course in Leeds.
  counterExample: I visited a school in Leeds.

- id: critic-criticism
  patternId: falseFriend
  match: 'constructive|much|some|negative [critic|critics] $|,|from|on|about'
  suggestion: criticism
  unless: 'some critics'
  message: A “critic” is a person. What they say is “criticism”.
  phrase:
    term: constructive criticism
    definition: comments that help you improve
  example: Thanks for the constructive critic.
  corrected: Thanks for the constructive criticism.
  counterExample: She is a film critic.

- id: receipt-recipe
  patternId: falseFriend
  match: 'a|the|this [receipt] for the|this|a? chocolate|apple? cake|soup|bread|pancakes|success|disaster'
  suggestion: recipe
  unlessSentenceHas: 'pay~|buy~|bought|refund|keep~'
  message: A “receipt” proves you paid. Cooking instructions are a “recipe”.
  phrase:
    term: a recipe for disaster
    definition: something very likely to go wrong
  example: That is a receipt for disaster.
  corrected: That is a recipe for disaster.
  counterExample: Keep the receipt for the taxi.

- id: accurate-neat
  patternId: falseFriend
  match: 'an|very [accurate] person|desk|room|handwriting'
  suggestion: tidy
  message: “Accurate” means correct. Someone well organised is “tidy” or “careful”.
  example: She is a very accurate person.
  corrected: She is a very tidy person.
  counterExample: It is a very accurate estimate.

- id: actual-relevant
  patternId: falseFriend
  match:
    - 'topic|problem|question|issue be~ very|still|more|really [actual] @phraseEnd|nowadays'
    - 'a very [actual] topic|problem|question|issue'
  suggestion: relevant
  message: “Actual” means real. Something that matters now is “relevant” or “topical”.
  phrase:
    term: topical
    definition: connected with what is happening now
  example: This topic is very actual today.
  corrected: This topic is very relevant today.
  counterExample: The actual problem is cost.

- id: perspective-promising
  patternId: falseFriend
  match: 'a very? [perspective] project|market|employee|candidate|area|direction|field'
  suggestion: promising
  message: “Perspective” is a point of view. Something with a good future is “promising”.
  phrase:
    term: promising
    definition: likely to succeed
  example: It is a very perspective market.
  corrected: It is a very promising market.
  counterExample: It is a new perspective.

- id: perspectives-prospects
  patternId: falseFriend
  match: 'career|job|promotion [perspectives]'
  suggestion: prospects
  message: Your chances of success are your “prospects”.
  phrase:
    term: career prospects
    definition: chances of future success at work
  example: The role has good career perspectives.
  corrected: The role has good career prospects.
  counterExample: We heard different perspectives.

- id: cabinet-office
  patternId: falseFriend
  match: "in|to the|my|his|her director|manager|doctor|professor 's [cabinet]"
  suggestion: office
  ifSentenceHas: 'meet~|go~|come~|wait~|sit~'
  message: A “cabinet” is a cupboard. The room is an “office”.
  example: We met in the director’s cabinet.
  corrected: We met in the director’s office.
  counterExample: It is in the filing cabinet.

- id: decide-solve
  patternId: falseFriend
  match: '[decide~] this|the|these|that|our|a problem~ @phraseEnd|quickly'
  suggestion: solve~
  message: You “solve” a problem.
  example: We must decide this problem quickly.
  corrected: We must solve this problem quickly.
  counterExample: They decided the problem was minor.

- id: pretend-apply
  patternId: falseFriend
  match: '[pretend~ for|on|to] the|this|a position|job|role|post'
  suggestion: apply~ for
  message: “Pretend” means to fake. You “apply for” a job.
  example: I would like to pretend for this position.
  corrected: I would like to apply for this position.
  counterExample: Let’s pretend for a moment.

- id: technique-equipment
  patternId: falseFriend
  match: 'buy~|repair~|install~ new|the|some? office|household|computer [technique|technics]'
  suggestion: equipment
  message: A “technique” is a method. Machines are “equipment”.
  example: We need to buy new office technique.
  corrected: We need to buy new office equipment.
  counterExample: We learned a new technique.

- id: salaryman-office-worker
  patternId: falseFriend
  match: 'a [salaryman]'
  suggestion: office worker
  message: Outside Japan, people say “office worker”.
  example: My brother is a salaryman.
  corrected: My brother is an office worker.
  counterExample: My brother has a good salary.

- id: claim-complaint
  patternId: falseFriend
  rewrites:
    'customer [claim] about': complaint
    'customer [claims] about': complaints
    'receive~|get~|got a [claim] from a|the|our customer|guest|user about': complaint
  message: When customers are unhappy, they make a “complaint”. A “claim” asks for money.
  example: We got a customer claim about the noise.
  corrected: We got a customer complaint about the noise.
  counterExample: We filed an insurance claim.

- id: hand-phone
  patternId: falseFriend
  match:
    - '@possessive|a [hand phone]'
    - 'handphone'
  suggestion: mobile phone
  region: Singapore and Malaysia
  message: Elsewhere, people say “mobile phone” or “cell phone”.
  example: I lost my handphone.
  corrected: I lost my mobile phone.
  counterExample: Hand me the phone.

- id: notebook-laptop
  patternId: falseFriend
  match: 'note pc'
  suggestion: laptop
  message: A portable computer is a “laptop”.
  example: Please bring your note PC.
  corrected: Please bring your laptop.
  counterExample: Please note the PC number.

- id: cunning-cheating
  patternId: falseFriend
  match: '[cunning] in|on|during the|an? exam~|test~'
  suggestion: cheating
  message: “Cunning” means sly. Copying in an exam is “cheating”.
  example: He was caught cunning in the exam.
  corrected: He was caught cheating in the exam.
  counterExample: It was a cunning plan.

- id: promise-plans
  patternId: falseFriend
  match: 'have~ [a|another promise] with'
  suggestion: plans
  message: An arrangement to meet someone is “plans”. A “promise” is a vow.
  phrase:
    term: have plans
    definition: to have already arranged to do something
  example: I have a promise with a friend tonight.
  corrected: I have plans with a friend tonight.
  counterExample: I made a promise to a friend.

- id: condition-feeling
  patternId: falseFriend
  match: '[my condition be~ not good] today'
  suggestion: I am not feeling well
  message: “My condition” sounds like a long-term illness. Say how you feel.
  phrase:
    term: under the weather
    definition: slightly ill
  example: My condition is not good today.
  corrected: I am not feeling well today.
  counterExample: My condition is stable.

- id: challenge-try
  patternId: falseFriend
  match: 'want|like|decided|going to [challenge] a|the? new things|job|marathon|sport'
  suggestion: try
  message: You “challenge” a person or an idea. You “try” something new.
  example: I want to challenge new things.
  corrected: I want to try new things.
  counterExample: I want to challenge this decision.

- id: skill-up
  patternId: falseFriend
  match: 'to [level|skill up] my|our english'
  suggestion: improve
  message: For skills, the everyday verb is “improve”.
  example: I want to skill up my English.
  corrected: I want to improve my English.
  counterExample: I want to level up in the game.

- id: play-with-friends
  patternId: falseFriend
  match: 'i|we [play~] with my|our? colleagues|coworkers|classmates|friends at|in a|the bar|pub|mall|cafe|restaurant'
  suggestion: hang~ out
  message: Children “play” together. Adults “hang out”.
  phrase:
    term: hang out
    definition: to spend relaxed time with people
  example: I played with my friends at the mall.
  corrected: I hung out with my friends at the mall.
  counterExample: I played with my friends in a band.
