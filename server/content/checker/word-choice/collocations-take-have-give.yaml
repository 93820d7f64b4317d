- id: take-a-photo
  patternId: verbCollocation
  match: '[make~|do~] @premodifier* photo~|photograph~|selfie~|screenshot~ @phraseEnd'
  suggestion: take~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: You “take” a photo or a screenshot.
  phrase:
    term: take a screenshot
    definition: to save a picture of your screen
  example: I made a screenshot of the error.
  corrected: I took a screenshot of the error.
  counterExample: Light makes the photo sharper.

- id: take-a-break
  patternId: verbCollocation
  match: '[make~|do~] a|an <adjectives>? break|pause $|,|and|now|at|after|every|before|between'
  suggestion: take~
  message: You “take” a break.
  phrase:
    term: take a break
    definition: to stop working for a short time
  example: Let’s make a short break.
  corrected: Let’s take a short break.
  counterExample: He made a break for the door.

- id: take-a-walk
  patternId: verbCollocation
  match: '[make~|give~] a|an <adjectives>? walk|nap|stroll @phraseEnd'
  suggestion: take~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: You “take” a walk or a nap.
  example: We made a long walk after lunch.
  corrected: We took a long walk after lunch.
  counterExample: Rain makes a walk unpleasant.

- id: take-an-exam
  patternId: verbCollocation
  match:
    - '[make~] a|an|@possessive|the final|entrance? exam~ @phraseEnd'
    - '[present~] an|the|@possessive final|entrance? exam~ in|on|next|last|tomorrow'
  suggestion: take~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: Students “take” or “sit” an exam.
  phrase:
    term: take an exam
    definition: to answer the questions in an exam
  example: I have to make an exam on Friday.
  corrected: I have to take an exam on Friday.
  counterExample: Stress makes the exam harder.

- id: take-a-risk
  patternId: verbCollocation
  match: '[make~|do~] a|an <adjectives>? risk @phraseEnd'
  suggestion: take~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: You “take” a risk.
  phrase:
    term: take a risk
    definition: to do something that might go wrong
  example: We made a big risk with this launch.
  corrected: We took a big risk with this launch.
  counterExample: We did a risk assessment.

- id: take-a-step
  patternId: verbCollocation
  match:
    - '[do~] a|an|the <adjectives>? step forward|back|toward|towards'
    - '[make~] a step back'
  suggestion: take~
  unless: '@questionOpener do|does|did'
  message: You “take” a step forward or back.
  phrase:
    term: take a step back
    definition: to pause and look at the whole situation
  example: Let’s do a step back.
  corrected: Let’s take a step back.
  counterExample: Do the next step first.

- id: take-action
  patternId: verbCollocation
  match: '[make~|do~] ADJ? action~|measures|precautions to|against'
  suggestion: take~
  message: You “take” action, measures or precautions.
  phrase:
    term: take measures
    definition: to act in order to solve a problem
  example: The city must do urgent measures to cut traffic.
  corrected: The city must take urgent measures to cut traffic.
  counterExample: They make action films.

- id: take-a-look
  patternId: verbCollocation
  match: '[give~|throw~|make~] a|an <adjectives>? look at'
  suggestion: take~
  message: You “take” or “have” a look at something.
  phrase:
    term: take a look
    definition: to check something quickly
  example: Could you give a look at my draft?
  corrected: Could you take a look at my draft?
  counterExample: She gave a look of surprise.

- id: take-notes
  patternId: verbCollocation
  match: '[do~] @premodifier* notes during|in|at|while|$'
  suggestion: take~
  unless: '@questionOpener do|does|did'
  message: You “take” notes while you listen.
  example: Who is doing notes during the call?
  corrected: Who is taking notes during the call?
  counterExample: Do the notes help?

- id: take-into-account
  patternId: verbCollocation
  rewrites:
    '[have~|keep~] <object>? into account': take~
    'take~ <object>? [in] account|consideration': into
  message: The phrase is “take something into account”.
  phrase:
    term: take into account
    definition: to consider when deciding
  example: We must take in account the cost.
  corrected: We must take into account the cost.
  counterExample: Keep the money in account 12.

- id: take-responsibility
  patternId: verbCollocation
  match: '[make~] the? responsibility for'
  suggestion: take~
  message: You “take” responsibility for something.
  phrase:
    term: take responsibility
    definition: to accept that something is your job or your fault
  example: He should make responsibility for the delay.
  corrected: He should take responsibility for the delay.
  counterExample: We made responsibility a value.

- id: take-medicine
  patternId: verbCollocation
  match: '[eat~|drink~] @premodifier* medicine~|medication|pill~|antibiotics|painkillers @phraseEnd'
  suggestion: take~
  message: You “take” medicine, whether it is a pill or a liquid.
  example: I forgot to eat my medicine.
  corrected: I forgot to take my medicine.
  counterExample: I drank my tea.

- id: have-a-meeting
  patternId: verbCollocation
  match: '[make~|do~] a|an <adjectives>? meeting with|about|on|to|tomorrow|today|next|$'
  suggestion: have~
  unless:
    - '@questionOpener do|does|did'
  message: You “have” or “hold” a meeting.
  phrase:
    term: hold a meeting
    definition: to organise and run a meeting
  example: Can we make a short meeting tomorrow?
  corrected: Can we have a short meeting tomorrow?
  counterExample: Snacks make a meeting bearable.

- id: have-a-party
  patternId: verbCollocation
  match: '[make~|do~|celebrate~] a|an <adjectives>? birthday|farewell? party|barbecue|picnic @phraseEnd'
  suggestion: have~
  unless:
    - 'party of'
    - 'make~ _+ @resultAdjective @phraseEnd'
  message: You “have” or “throw” a party.
  phrase:
    term: throw a party
    definition: to organise a party
  example: We are making a party on Saturday.
  corrected: We are having a party on Saturday.
  counterExample: Music makes a party better.

- id: have-an-experience
  patternId: verbCollocation
  match: '[make~|live~] a|an|this|some|many ADV? ADJ? experience~ @phraseEnd'
  suggestion: have~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: You “have” an experience.
  example: I made a bad experience with that airline.
  corrected: I had a bad experience with that airline.
  counterExample: We make this experience simple.

- id: gain-experience
  patternId: verbCollocation
  match: '[make~|collect~|gather~|win~] more|some|valuable|practical|professional? experience in|with|as|abroad|$'
  suggestion: gain~
  message: You “gain” experience.
  phrase:
    term: gain experience
    definition: to learn by doing something
  example: I want to collect practical experience in marketing.
  corrected: I want to gain practical experience in marketing.
  counterExample: We collect experience points.

- id: have-a-discussion
  patternId: verbCollocation
  match: '[make~|do~] a|an <adjectives>? discussion|conversation|chat @phraseEnd'
  suggestion: have~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: You “have” a discussion or a conversation.
  example: We made a long discussion about prices.
  corrected: We had a long discussion about prices.
  counterExample: We made a discussion guide.

- id: have-a-meal
  patternId: verbCollocation
  match:
    - '[take~] @possessive|a|the? breakfast|lunch|dinner together'
    - '[take~] a coffee|beer|drink together|after|sometime'
    - '[take~] @possessive? breakfast|lunch|dinner with my|our|friends|colleagues'
  suggestion: have~
  message: For meals and drinks with people, “have” is the everyday verb.
  phrase:
    term: grab a coffee
    definition: to have a quick, informal coffee
  example: Shall we take a coffee together?
  corrected: Shall we have a coffee together?
  counterExample: I take lunch to work.

- id: have-a-dream
  patternId: verbCollocation
  match: '[see~|make~] a|an <adjectives>? dream|nightmare @phraseEnd'
  suggestion: have~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: In English you “have” a dream.
  example: I saw a strange dream last night.
  corrected: I had a strange dream last night.
  counterExample: They made a dream come true.

- id: have-an-accident
  patternId: verbCollocation
  match: '[make~|do~|meet~|get~] a|an <adjectives>? car|traffic? accident @phraseEnd'
  suggestion: have~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: You “have” an accident.
  example: He made a car accident on the way.
  corrected: He had a car accident on the way.
  counterExample: We made an accident report.

- id: have-an-effect
  patternId: verbCollocation
  rewrites:
    '[make~|give~|bring~|do~] a|an <adjectives>? effect|influence on': have~
    '[give~|bring~ (a|an? ADJ? impact|effect|influence) to]': have~ $1 on
  message: Things “have” an effect on something.
  phrase:
    term: have an effect on
    definition: to change or influence
  example: Noise gives a negative effect on sleep.
  corrected: Noise has a negative effect on sleep.
  counterExample: It gives an effect of depth.

- id: have-a-baby
  patternId: verbCollocation
  match: '[get~] a|an|@possessive first|second? baby @phraseEnd'
  suggestion: have~
  unless: 'have~ got'
  message: Parents “have” a baby.
  example: My sister is getting a baby in June.
  corrected: My sister is having a baby in June.
  counterExample: We got a baby monitor.

- id: have-fun
  patternId: verbCollocation
  match: '[make~|pass~|spend~] a very? good|great|nice|wonderful time @phraseEnd'
  suggestion: have~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: You “have” a good time.
  example: We passed a great time in Lisbon.
  corrected: We had a great time in Lisbon.
  counterExample: We spent a long time there.

- id: give-a-talk
  patternId: verbCollocation
  match:
    - '[hold~] a|an|@possessive <adjectives>? speech|presentation on|about'
    - '[say~|tell~|do~] a|an <adjectives>? speech'
  suggestion: give~
  unless:
    - '@questionOpener do|does|did'
  message: The speaker “gives” a talk or a presentation.
  phrase:
    term: give a talk
    definition: to speak to an audience
  example: I will hold a presentation on our results.
  corrected: I will give a presentation on our results.
  counterExample: They will hold a conference on trade.

- id: give-an-example
  patternId: verbCollocation
  match: '[put~|make~|say~|tell~] a|an|another|one example $|,|:|to'
  suggestion: give~
  message: You “give” an example.
  example: Let me make an example.
  corrected: Let me give an example.
  counterExample: They made an example of him.

- id: give-advice
  patternId: verbCollocation
  match: '[say~|tell~|make~] @objectPronoun? some|any? advice|feedback @phraseEnd'
  suggestion: give~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: You “give” advice and feedback.
  phrase:
    term: give feedback
    definition: to say what was good and what could improve
  example: Could you tell me some advice?
  corrected: Could you give me some advice?
  counterExample: We make feedback easy.

- id: give-an-opinion
  patternId: verbCollocation
  match: '[say~|tell~] @possessive <adjectives>? opinion~ @phraseEnd'
  suggestion: give~
  message: You “give” or “share” your opinion.
  example: Everyone can say their opinion.
  corrected: Everyone can give their opinion.
  counterExample: He said my opinion mattered.

- id: ask-a-question
  patternId: verbCollocation
  match: '[make~|do~] @objectPronoun? a|an|some|one|another|many|NUM few? ADJ? question~ @phraseEnd'
  suggestion: ask~
  unless: 'make~ _+ @resultAdjective @phraseEnd'
  message: In English you “ask” a question.
  example: Can I make you a question?
  corrected: Can I ask you a question?
  counterExample: Context makes a question clearer.

- id: pay-attention
  patternId: verbCollocation
  rewrites:
    '[put~|make~] more|much|special|close|enough? attention to|$': pay~
    '[put~ (more|much|special|close|enough? attention) on|in]': pay~ $1 to
  message: You “pay” attention to something.
  phrase:
    term: pay attention to
    definition: to watch or think about carefully
  example: We should put more attention to quality.
  corrected: We should pay more attention to quality.
  counterExample: It takes attention away from the work.

- id: pay-a-visit
  patternId: verbCollocation
  match: '[do~] a|an <adjectives>? visit|trip to'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: You “make” a visit or a trip.
  example: We did a short visit to the factory.
  corrected: We made a short visit to the factory.
  counterExample: We did a visit report.

- id: pay-a-compliment
  patternId: verbCollocation
  match: '[make~|do~|say~|tell~] @objectPronoun a|an <adjectives>? compliment'
  suggestion: pay~
  message: You “pay” someone a compliment.
  phrase:
    term: pay someone a compliment
    definition: to say something nice about them
  example: She made me a nice compliment.
  corrected: She paid me a nice compliment.
  counterExample: She made me a nice cake.
