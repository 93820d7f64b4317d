- id: until-by
  patternId: confusedWords
  match:
    - 'send~|submit~|finish~|complete~|deliver~|return~|pay~|confirm~|sign~ @objectPronoun? <object>? back? [until|till] @weekday|tomorrow|next|noon|tonight|@month'
    - 'send~|submit~|finish~|complete~|deliver~|return~|pay~|confirm~|sign~ @objectPronoun? <object>? [until|till] the end of'
    - 'ready|done|finished [until|till] @weekday|tomorrow|next|noon'
    - 'let me|us know [until|till] @weekday|tomorrow|noon'
  suggestion: by
  unlessSentenceHas: 'not|never|wait~|postpone~|delay~|hold~|keep~|unable|nobody|no|rent|salary|every|can'
  message: For a deadline, use “by”. “Until” means that something continues up to that time.
  phrase:
    term: by Friday
    definition: on or before Friday
  example: Please send the report until Friday.
  corrected: Please send the report by Friday.
  counterExample:
    - I can’t send the report until Friday.
    - We work until Friday.

- id: by-until
  patternId: confusedWords
  match: 'stay~|wait~|valid here? [by] @weekday|tomorrow|midnight'
  suggestion: until
  message: When something continues up to a time, use “until”.
  example: The offer is valid by Friday.
  corrected: The offer is valid until Friday.
  counterExample: Please reply by Friday.

- id: after-in
  patternId: confusedWords
  match: 'will :base <object>? back? [after] NUM @timePlural $'
  suggestion: in
  ifSentenceHas: '^ i|we will'
  message: To count forward from now, use “in”.
  example: I will call you after ten minutes.
  corrected: I will call you in ten minutes.
  counterExample: He left after ten minutes.

- id: at-last-finally
  patternId: confusedWords
  match:
    - '^ [at last] , i|we would|want|will'
    - '^ [at last] , the|there|it is|are|can'
  suggestion: finally
  message: “At last” shows relief after a wait. For your last point, say “finally”.
  example: At last, I would like to thank the team.
  corrected: Finally, I would like to thank the team.
  counterExample: At last, the train arrived.

- id: at-first-first
  patternId: confusedWords
  match:
    - '^ [at first] , i|we would like'
    - '^ [at first] , i|we|let want|will|me|need'
  suggestion: first
  message: “At first” means things changed later. For step one, say “first”.
  example: At first, I would like to thank you.
  corrected: First, I would like to thank you.
  counterExample: At first, I was nervous.

- id: at-the-end-in-the-end
  patternId: confusedWords
  match: '^ [at] the end , i|we|they|he|she decided|chose|agreed|managed'
  suggestion: in
  message: For a final result, say “in the end”. “At the end” needs “of something”.
  phrase:
    term: in the end
    definition: finally, after everything
  example: At the end, we decided to wait.
  corrected: In the end, we decided to wait.
  counterExample: At the end of May, we decided.

- id: in-time-on-time
  patternId: confusedWords
  match: 'always|never be~|arrive~|start~? [in] time $|,'
  suggestion: on
  message: “On time” means punctual. “In time” means early enough for something.
  phrase:
    term: on time
    definition: at the planned time
  example: The trains are always in time.
  corrected: The trains are always on time.
  counterExample: We arrived in time for lunch.

- id: lastly-lately
  patternId: confusedWords
  match: 'have~ been ADV? ADJ [lastly] $'
  suggestion: lately
  message: “Lastly” introduces a final point. “Lately” means recently.
  example: I have been very busy lastly.
  corrected: I have been very busy lately.
  counterExample: Lastly, check the date.

- id: hardly-hard
  patternId: confusedWords
  match: 'work~|study~|try~|train~ very|so|really? [hardly] $|,|to|on|for|and|every'
  suggestion: hard
  message: “Hardly” means almost not. With effort is “hard”.
  example: We worked very hardly on this.
  corrected: We worked very hard on this.
  counterExample: We hardly worked on this.

- id: lately-late
  patternId: confusedWords
  match: 'arrive~|come~|start~|finish~ too|very [lately]'
  suggestion: late
  message: “Lately” means recently. After the right time is “late”.
  example: The parcel arrived too lately.
  corrected: The parcel arrived too late.
  counterExample: I have been busy lately.

- id: specially-especially
  patternId: confusedWords
  match: ', [specially] when|if|in|for|the|because|with|during'
  suggestion: especially
  rewrites:
    '[especial] day|occasion|offer|thanks|person|place|event|moment': special
  message: To single something out, use “especially”.
  example: It is hard, specially in winter.
  corrected: It is hard, especially in winter.
  counterExample: It was specially made.

- id: economic-economical
  patternId: confusedWords
  match: '[economical] growth|crisis|situation|development|policy|problems|system|impact|reasons'
  suggestion: economic
  message: “Economical” means cheap to run. For the economy, use “economic”.
  example: The country faces an economical crisis.
  corrected: The country faces an economic crisis.
  counterExample: It is an economical car.

- id: economical-economic
  patternId: confusedWords
  match: 'more|very [economic] @phraseEnd'
  suggestion: economical
  unlessSentenceHas: 'political|social|cultural'
  message: Something that saves money is “economical”.
  example: The train is more economic than flying.
  corrected: The train is more economical than flying.
  counterExample: We need more economic growth.

- id: classic-classical
  patternId: confusedWords
  rewrites:
    '[classic] music': classical
    'a [classical] mistake|example|case': classic
  message: Mozart is “classical”. A typical example is “classic”.
  example: It is a classical mistake.
  corrected: It is a classic mistake.
  counterExample: I enjoy classical music.

- id: historic-historical
  patternId: confusedWords
  match: '[historic] data|trends @phraseEnd'
  suggestion: historical
  message: “Historic” usually means important in history. Data from the past is “historical”.
  example: We used historic data.
  corrected: We used historical data.
  counterExample: It was a historic victory.

- id: politic-political
  patternId: confusedWords
  match: '[politic] party|parties|system|situation|issues|reasons'
  suggestion: political
  message: The adjective is “political”.
  example: The politic situation is tense.
  corrected: The political situation is tense.
  counterExample: It would be politic to wait.

- id: politics-policy
  patternId: confusedWords
  match:
    - 'company|privacy|refund|pricing|return|security [politic|politics] be~|say~|state~|allow~'
    - 'new|our|strict [politic] @phraseEnd'
  suggestion: policy
  unless: 'politics are|were|say|allow|state'
  message: A set of rules is a “policy”. “Politics” is about power.
  phrase:
    term: company policy
    definition: the official rules of a company
  example: Please read our new politic on travel.
  corrected: Please read our new policy on travel.
  counterExample: I avoid office politics.

- id: bored-boring
  patternId: confusedWords
  match: 'i be~ very|so|really? [boring] in|at|with|during|of'
  suggestion: bored
  message: You feel “bored”. The thing that causes it is “boring”.
  example: I was boring during the lecture.
  corrected: I was bored during the lecture.
  counterExample: The lecture was boring.

- id: stressed-stressful
  patternId: confusedWords
  rewrites:
    'i|we be~|feel~ ADV? [stressful]': stressed
    'a|an ADV? [stressed] job|week|day|situation|time|period': stressful
    'he|she|they|people|students be~|feel~ ADV? [stressful] about|because|when|$': stressed
  unless: 'they be~ ADV? stressful'
  message: People are “stressed”. Situations are “stressful”.
  example: I feel very stressful before exams.
  corrected: I feel very stressed before exams.
  counterExample: It was a stressful week.

- id: tired-tiring
  patternId: confusedWords
  match: 'a|an ADV? [tired] day|week|trip|journey|job'
  suggestion: tiring
  message: You feel “tired” after something “tiring”.
  example: It was a very tired day.
  corrected: It was a very tiring day.
  counterExample: He is a tired man.

- id: alone-lonely
  patternId: confusedWords
  match: 'live~|work~|travel~ [lonely] @phraseEnd'
  suggestion: alone
  message: “Lonely” is a sad feeling. Without other people is “alone”.
  example: I prefer to work lonely.
  corrected: I prefer to work alone.
  counterExample: I sometimes feel lonely.

- id: beside-besides
  patternId: confusedWords
  match:
    - '^ [beside] ,'
    - '^ [beside] that|this ,'
  suggestion: besides
  message: “Beside” means next to. “Besides” means in addition.
  example: Beside that, it is cheaper.
  corrected: Besides that, it is cheaper.
  counterExample: Sit beside me.

- id: principle-principal
  patternId: confusedWords
  match: 'the|our|my [principle] reason~|aim~|goal~|cause~|problem~|investigator|source'
  suggestion: principal
  message: “Principal” means main. A “principle” is a rule or belief.
  example: The principle reason is cost.
  corrected: The principal reason is cost.
  counterExample: The principle is simple.

- id: in-principle
  patternId: confusedWords
  match: 'in [principal] ,|$'
  suggestion: principle
  message: The phrase is “in principle”.
  phrase:
    term: in principle
    definition: as a general idea, before the details
  example: We agree in principal.
  corrected: We agree in principle.
  counterExample: It is common in principal cities.

- id: amount-number
  patternId: confusedWords
  match: 'the|a <adjectives>? [amount] of people|students|employees|users|customers|cars|errors|participants|visitors|applications'
  suggestion: number
  unless:
    - "people|students|users|customers 's"
    - "amount of _ 's"
  message: For things you can count, use “number”.
  example: The amount of users has doubled.
  corrected: The number of users has doubled.
  counterExample: The amount of work has doubled.

- id: last-latest
  patternId: confusedWords
  match: 'the [last] news|technology|trends|developments'
  suggestion: latest
  unless: 'last news NOUN'
  message: The newest is the “latest”. “Last” can mean final.
  phrase:
    term: the latest
    definition: the most recent
  example: Have you seen the last news?
  corrected: Have you seen the latest news?
  counterExample: It was the last day.

- id: last-latest-deadline
  patternId: confusedWords
  match: '@weekday|tomorrow [at last|latest] $'
  suggestion: at the latest
  ifSentenceHas: 'by'
  message: For a final deadline, say “at the latest”.
  phrase:
    term: at the latest
    definition: and no later than that
  example: I need it by Friday at latest.
  corrected: I need it by Friday at the latest.
  counterExample: It is Friday at last.

- id: next-nearest
  patternId: confusedWords
  match: 'where be~ the [next] pharmacy|bank|hospital|supermarket|atm'
  suggestion: nearest
  message: The closest one is the “nearest”.
  example: Where is the next pharmacy?
  corrected: Where is the nearest pharmacy?
  counterExample: Where is the next meeting?

- id: other-else
  patternId: confusedWords
  match: 'something|anything|someone|anyone|nothing|nobody [other] $|,|to'
  suggestion: else
  message: After “something” or “anyone”, use “else”.
  example: Do you need anything other?
  corrected: Do you need anything else?
  counterExample: It is nothing other than luck.

- id: as-like-role
  patternId: confusedWords
  match:
    - 'work~ [like] a|an @profession @phraseEnd'
    - 'describe~|see~|regard~|know~ me|him|her|myself [like] a|an'
  suggestion: as
  message: For your real job, use “as”. “Like” makes a comparison.
  phrase:
    term: work as
    definition: to have a job as
  example: I work like an engineer.
  corrected: I work as an engineer.
  counterExample: I work like a machine.

- id: as-like-comparison
  patternId: confusedWords
  match: 'look~|sound~|seem~|feel~ [as] a|an <adjectives>? NOUN @phraseEnd'
  suggestion: like
  unless: 'feel~ as'
  message: After “look” or “sound”, compare with “like”.
  example: That sounds as a good plan.
  corrected: That sounds like a good plan.
  counterExample: It sounds as if you agree.

- id: too-very
  patternId: confusedWords
  match:
    - 'thank you [too] much'
    - 'i be~ [too] happy|glad|grateful|excited to|for|that'
  suggestion: so
  unless: 'too excited to'
  message: “Too” means more than is good. For a warm emphasis, use “so” or “very”.
  example: Thank you too much for your help.
  corrected: Thank you so much for your help.
  counterExample: It costs too much.

- id: opportunity-possibility
  patternId: confusedWords
  match: 'there be~ a|an [opportunity] of rain|delay|failure|error'
  suggestion: chance
  message: An “opportunity” is always good. For a risk, say “chance”.
  example: There is an opportunity of rain.
  corrected: There is a chance of rain.
  counterExample: There is an opportunity to grow.

- id: reason-cause
  patternId: confusedWords
  match: 'the main? [reason] of the|this|these ADJ? problem~|accident|error|delay|failure|fire'
  suggestion: cause
  message: Say “the cause of” or “the reason for”.
  phrase:
    term: root cause
    definition: the basic reason for a problem
  example: We found the reason of the problem.
  corrected: We found the cause of the problem.
  counterExample: We found the reason for the delay.

- id: fault-mistake
  patternId: confusedWords
  rewrites:
    'spelling|grammar|typing [fault~]': mistake~
    'make~ a|an|many|some <adjectives>? [(fault~)] @phraseEnd': mistake~1
  message: “Fault” is about blame or a defect. A slip is a “mistake”.
  example: I found two spelling faults.
  corrected: I found two spelling mistakes.
  counterExample: It was my fault.

- id: price-prize
  patternId: confusedWords
  match: 'win~ a|the first|second? [price] @phraseEnd'
  suggestion: prize
  message: You pay a “price”, but you win a “prize”.
  example: Our team won the first price.
  corrected: Our team won the first prize.
  counterExample: We won the price war.

- id: customer-costumer
  patternId: confusedWords
  rewrites:
    'costumer': customer
    'costumers': customers
  message: A “costumer” makes costumes. A buyer is a “customer”.
  example: The costumer asked for a refund.
  corrected: The customer asked for a refund.
  counterExample: The customer asked for a costume.

- id: stuff-staff
  patternId: confusedWords
  match:
    - '[stuff] member~|meeting~|training'
    - 'hotel|teaching|medical|sales [stuff] be~'
  suggestion: staff
  message: Employees are “staff”. “Stuff” means things.
  example: We have a stuff meeting at ten.
  corrected: We have a staff meeting at ten.
  counterExample: I left my stuff here.

- id: college-colleague
  patternId: confusedWords
  match: 'my|our|dear [(college~)] ,|and|from|who|said|told|will'
  suggestion: colleague~1
  unless:
    - 'at|in|to|of|from|for my|our college~'
    - 'our college'
    - 'college will? finish~|start~|end~|open~|close~|offer~'
  message: A “college” is a school. A co-worker is a “colleague”.
  example: My college will call you.
  corrected: My colleague will call you.
  counterExample: My college is in Leeds.

- id: house-home
  patternId: confusedWords
  match: 'go~|come~|get~|return~ back? [to? house] $|,|at|after|early|late'
  suggestion: home
  message: You go “home”, with no “to”.
  example: I went to house after work.
  corrected: I went home after work.
  counterExample: I went to the house.

- id: nature-countryside
  patternId: confusedWords
  match: 'in [the nature] $|,|and|with'
  suggestion: nature
  message: The natural world is “nature”, with no “the”.
  example: I love walking in the nature.
  corrected: I love walking in nature.
  counterExample: It is in the nature of the job.

- id: safety-security
  patternId: confusedWords
  match: '[security] belt~'
  suggestion: seat
  message: In a car you wear a “seat belt”.
  example: Fasten your security belt.
  corrected: Fasten your seat belt.
  counterExample: Show your security pass.

- id: apology-apologize
  patternId: confusedWords
  rewrites:
    'my|our sincere? [apologize|apologizes]': apologies
    'i|we [apology|apologies] for': apologize
  message: The verb is “apologise”. The noun is “apologies”.
  phrase:
    term: my apologies
    definition: a polite way to say sorry
  example: Please accept my apologize.
  corrected: Please accept my apologies.
  counterExample: I apologise for the delay.

- id: safe-safety
  patternId: confusedWords
  match: 'feel~|stay~ ADV? [safety] $|,|here|at|and'
  suggestion: safe
  message: “Safety” is the noun. The adjective is “safe”.
  example: I feel safety here.
  corrected: I feel safe here.
  counterExample: Our priority is safety.

- id: confidence-confident
  patternId: confusedWords
  match: 'i|we|you|they be~|feel~ not? ADV? [confidence] that|about|in|$|enough'
  suggestion: confident
  unless: 'feel~ confidence'
  message: “Confidence” is the noun. The adjective is “confident”.
  example: I am confidence that it will work.
  corrected: I am confident that it will work.
  counterExample: I have confidence in you.

- id: sometime-sometimes
  patternId: confusedWords
  match:
    - '^ [sometime] ,? i|we|it|people|they :base|:thirdPerson'
    - '@subjectPronoun|but|and|because [sometime] :base&VERB|:thirdPerson&VERB|@subjectPronoun|it'
  suggestion: sometimes
  unless: 'sometime ,? _ @modal'
  message: “Sometimes” means now and then. “Sometime” means at an unknown time.
  example: Sometime I work late.
  corrected: Sometimes I work late.
  counterExample: Let’s meet sometime.
