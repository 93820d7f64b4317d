- term: rein in
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to bring something under control or limit it
  example: We need to rein in our travel spending.
  register: neutral
  level: C1
  goals: [work]
  isSeparable: true

- term: filter through
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to reach people or have an effect gradually
  example: The savings will take a year to filter through.
  register: neutral
  level: C1
  goals: [work]
  isIntransitive: true

- term: comb through
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to search something very carefully
  example: I combed through the contract for hidden fees.
  register: neutral
  level: C1
  goals: [work, study]

- term: in arrears
  kind: collocation
  partOfSpeech: adverb
  definition: late, or after the period that it covers
  example: Salaries are paid a month in arrears.
  register: formal
  level: C1
  goals: [work]

- term: make up for lost time
  kind: idiom
  partOfSpeech: verb
  definition: to do something quickly or often because you could not do it earlier
  example: We started late, so we had to make up for lost time.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: with a straight face
  kind: idiom
  partOfSpeech: adverb
  definition: without laughing, although what you say is absurd
  example: He asked for a double salary with a straight face.
  register: neutral
  level: C1
  goals: [dailyLife]

- term: hinge on
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to depend completely on something
  example: The whole deal hinges on one signature.
  register: neutral
  level: C1
  goals: [work, study]

- term: by a landslide
  kind: idiom
  partOfSpeech: adverb
  definition: by a very large number of votes
  example: She was elected by a landslide.
  register: neutral
  level: C1
  goals: [dailyLife]

- term: edge up
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to rise slightly
  example: Prices edged up again in March.
  register: neutral
  level: C1
  goals: [work]
  isIntransitive: true

- term: margin of error
  kind: jargon
  partOfSpeech: noun
  definition: the amount by which a result may be wrong
  example: The difference is within the margin of error.
  register: formal
  level: B2
  goals: [study, work]

- term: the luck of the draw
  kind: idiom
  partOfSpeech: noun
  definition: a result that depends only on chance
  example: Which examiner you get is the luck of the draw.
  register: informal
  level: C1
  goals: [dailyLife]

- term: by definition
  kind: collocation
  partOfSpeech: adverb
  definition: because of what something is
  example: A start-up is, by definition, a risk.
  register: formal
  level: C1
  goals: [study, exams]

- term: wishful thinking
  kind: collocation
  partOfSpeech: noun
  definition: believing something only because you want it to be true
  example: Finishing by June is wishful thinking.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: make headlines
  variants: [make the headlines]
  kind: collocation
  partOfSpeech: verb
  definition: to be an important story in the news
  example: The discovery made headlines around the world.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: next to nothing
  kind: idiom
  partOfSpeech: phrase
  definition: almost nothing
  example: The app costs next to nothing to run.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: in step with
  kind: idiom
  partOfSpeech: phrase
  definition: moving or changing at the same rate as something
  example: Wages have not risen in step with rents.
  register: neutral
  level: C1
  goals: [work, study]

- term: in unison
  kind: collocation
  partOfSpeech: adverb
  definition: all together, at the same moment
  example: The whole room answered in unison.
  register: formal
  level: C1
  goals: [dailyLife]

- term: turn something on its head
  kind: idiom
  partOfSpeech: verb
  definition: to make an idea or situation the opposite of what it was
  example: Her study turned the old theory on its head.
  register: neutral
  level: C1
  goals: [study, work]

- term: balancing act
  kind: idiom
  partOfSpeech: noun
  definition: the difficult task of meeting needs that conflict
  example: Work and study are a constant balancing act.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: hit upon
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to think of a good idea suddenly or by chance
  example: We hit upon the name over lunch.
  register: neutral
  level: C1
  goals: [work, study]

- term: come to light
  kind: idiom
  partOfSpeech: verb
  definition: to become known
  example: The error came to light during an audit.
  register: neutral
  level: C1
  goals: [work, study]

- term: put something down to
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to believe that something is caused by something else
  example: I put the mistake down to tiredness.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: bad apple
  kind: idiom
  partOfSpeech: noun
  definition: one dishonest person in a group
  example: The firm blamed a few bad apples.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: game the system
  kind: idiom
  partOfSpeech: verb
  definition: to use the rules unfairly to get what you want
  example: Some sellers game the system with fake reviews.
  register: informal
  level: C1
  goals: [work]

- term: breeding ground
  kind: idiom
  partOfSpeech: noun
  definition: a situation in which something bad develops easily
  example: Secrecy is a breeding ground for rumours.
  register: neutral
  level: C1
  goals: [study, work]

- term: think twice
  kind: idiom
  partOfSpeech: verb
  definition: to consider carefully before doing something
  example: I’d think twice before signing that.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: spring to mind
  variants: [come to mind]
  kind: idiom
  partOfSpeech: verb
  definition: to come into your thoughts immediately
  example: Two names spring to mind.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: rest assured
  kind: expression
  partOfSpeech: phrase
  definition: used to tell someone that they can be certain
  example: Rest assured that we are looking into it.
  register: formal
  level: C1
  goals: [work]

- term: side effect
  kind: collocation
  partOfSpeech: noun
  definition: an extra result that was not intended
  example: Less traffic was a welcome side effect.
  register: neutral
  level: B1
  goals: [dailyLife, study]

- term: conjure up
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to make a picture or idea appear in your mind
  example: The word conjures up long summer evenings.
  register: neutral
  level: C1
  goals: [study, dailyLife]
  isSeparable: true

- term: seal of approval
  kind: idiom
  partOfSpeech: noun
  definition: a sign that someone important accepts something
  example: The plan has the director’s seal of approval.
  register: neutral
  level: C1
  goals: [work]

- term: out of hand
  kind: idiom
  partOfSpeech: adverb
  definition: immediately and without discussion; with “get”, out of control
  example: They rejected our offer out of hand.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: through gritted teeth
  kind: idiom
  partOfSpeech: adverb
  definition: while hiding that you are angry or unwilling
  example: He apologised through gritted teeth.
  register: neutral
  level: C1
  goals: [dailyLife, work]

- term: tone down
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to make something less strong or less likely to offend
  example: Could you tone down the last paragraph?
  register: neutral
  level: B2
  goals: [work, study]
  isSeparable: true

- term: drag on
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to continue for too long
  example: The meeting dragged on until seven.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: put your finger on
  kind: idiom
  partOfSpeech: verb
  definition: to identify exactly what is wrong or different
  example: Something is off, but I can’t put my finger on it.
  register: neutral
  level: C1
  goals: [dailyLife, work]

- term: slip through the net
  kind: idiom
  partOfSpeech: verb
  definition: to be missed by a system that should have caught it
  example: A few faulty units slipped through the net.
  register: neutral
  level: C1
  goals: [work]

- term: have a soft spot for
  kind: idiom
  partOfSpeech: verb
  definition: to be especially fond of someone or something
  example: I have a soft spot for old bookshops.
  register: informal
  level: B2
  goals: [dailyLife]

- term: pan out
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to develop in a particular way
  example: Let’s see how the first week pans out.
  register: informal
  level: C1
  goals: [work, dailyLife]
  isIntransitive: true

- term: as it happens
  kind: expression
  partOfSpeech: phrase
  definition: used to add a fact that is surprising or convenient
  example: As it happens, I’m free on Friday.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: weigh down
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to make someone or something heavy or slow
  example: Old debts are weighing the company down.
  register: neutral
  level: C1
  goals: [dailyLife]
  isSeparable: true

- term: riddled with
  kind: collocation
  partOfSpeech: adjective
  definition: full of something bad
  example: The first draft was riddled with errors.
  register: neutral
  level: C1
  goals: [work, study]

- term: tear down
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to destroy a building on purpose
  example: They tore down the old cinema.
  register: neutral
  level: B2
  goals: [dailyLife]
  isSeparable: true

- term: wind up
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to close a business or bring something to an end; also, to end up somewhere
  example: The partners wound up the company last year.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: fall into a trap
  variants: [fall into the trap]
  kind: idiom
  partOfSpeech: verb
  definition: to make a mistake that is easy to make
  example: It’s easy to fall into a trap when data confirms your view.
  register: neutral
  level: B2
  goals: [study, work]

- term: in all likelihood
  kind: expression
  partOfSpeech: phrase
  definition: very probably
  example: In all likelihood, the price will rise.
  register: formal
  level: C1
  goals: [study, work, exams]

- term: the same goes for
  kind: expression
  partOfSpeech: phrase
  definition: what was just said is also true of something else
  example: Book flights early, and the same goes for hotels.
  register: neutral
  level: B2
  goals: [dailyLife, work, exams]

- term: throw caution to the wind
  kind: idiom
  partOfSpeech: verb
  definition: to stop being careful and take a risk
  example: We threw caution to the wind and bought the house.
  register: neutral
  level: C1
  goals: [dailyLife]

- term: carry weight
  kind: idiom
  partOfSpeech: verb
  definition: to be respected and have influence
  example: Her opinion carries weight with the board.
  register: neutral
  level: C1
  goals: [work, study]

- term: come unstuck
  kind: idiom
  partOfSpeech: verb
  definition: to fail or get into difficulty
  example: The plan came unstuck when the supplier closed.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: at face value
  kind: idiom
  partOfSpeech: adverb
  definition: as true, without checking
  example: Don’t take those figures at face value.
  register: neutral
  level: C1
  goals: [study, work]

- term: fall by the wayside
  kind: idiom
  partOfSpeech: verb
  definition: to fail or be abandoned before the end
  example: Most of my resolutions fall by the wayside in February.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: the chances are
  kind: expression
  partOfSpeech: phrase
  definition: it is likely
  example: The chances are that they’ve already left.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: cut off
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to stop a supply or break a connection
  example: The storm cut off the island for two days.
  register: neutral
  level: B1
  goals: [dailyLife, work]
  isSeparable: true

- term: soak up
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to take in liquid, heat or an atmosphere
  example: We sat outside and soaked up the sun.
  register: neutral
  level: B2
  goals: [dailyLife]
  isSeparable: true

- term: give off
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to produce heat, light or a smell
  example: The old lamps give off a lot of heat.
  register: neutral
  level: B2
  goals: [study, dailyLife]

- term: make matters worse
  kind: collocation
  partOfSpeech: verb
  definition: to make a bad situation even more difficult
  example: Apologising by text only made matters worse.
  register: neutral
  level: B2
  goals: [dailyLife, work, exams]

- term: on top of that
  kind: expression
  partOfSpeech: phrase
  definition: in addition to what was just mentioned
  example: The flight was late, and on top of that they lost my bag.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: pump out
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to produce something in large amounts
  example: The studio pumps out three games a year.
  register: informal
  level: C1
  goals: [dailyLife, work]

- term: out of reach
  kind: collocation
  partOfSpeech: adjective
  definition: impossible to get or afford
  example: A flat in the centre is out of reach for most students.
  register: neutral
  level: B2
  goals: [dailyLife, exams]

- term: the catch is
  kind: expression
  partOfSpeech: phrase
  definition: used to introduce a hidden disadvantage
  example: It’s free, but the catch is that you have to queue.
  register: informal
  level: B2
  goals: [dailyLife, work]

- term: go missing
  kind: collocation
  partOfSpeech: verb
  definition: to become lost or disappear
  example: Two parcels went missing last week.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: settle on
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to choose something after considering the options
  example: We finally settled on a date.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: come out ahead
  kind: idiom
  partOfSpeech: verb
  definition: to end in a better position than before
  example: Even after the fees, we came out ahead.
  register: neutral
  level: C1
  goals: [work]

- term: room for error
  kind: collocation
  partOfSpeech: noun
  definition: the freedom to make a mistake without serious results
  example: The schedule leaves no room for error.
  register: neutral
  level: B2
  goals: [work]

- term: in good company
  kind: idiom
  partOfSpeech: adjective
  definition: in the same situation as other, respected people
  example: If you find this hard, you’re in good company.
  register: neutral
  level: C1
  goals: [dailyLife]

- term: bound to
  kind: collocation
  partOfSpeech: adjective
  definition: certain or very likely to do something
  example: There are bound to be a few questions.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: keep something to yourself
  kind: idiom
  partOfSpeech: verb
  definition: to tell nobody about something
  example: Please keep the news to yourself for now.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: get in the way
  kind: idiom
  partOfSpeech: verb
  definition: to stop something from happening easily
  example: Don’t let the details get in the way.
  register: neutral
  level: B1
  goals: [dailyLife, work]

- term: get your hopes up
  kind: idiom
  partOfSpeech: verb
  definition: to start to expect something good that may not happen
  example: Don’t get your hopes up until you see the offer.
  register: informal
  level: B2
  goals: [dailyLife]

- term: better off
  kind: collocation
  partOfSpeech: adjective
  definition: in a better situation
  example: You’d be better off taking the train.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: straight away
  variants: [right away]
  kind: collocation
  partOfSpeech: adverb
  definition: immediately
  example: I’ll send it straight away.
  register: neutral
  level: B1
  goals: [dailyLife, work]

- term: catch out
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to cause someone to make a mistake
  example: The last question caught me out.
  register: informal
  level: C1
  goals: [dailyLife, study]
  isSeparable: true

- term: slip up
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to make a small, careless mistake
  example: I slipped up and sent the old version.
  register: informal
  level: B2
  goals: [dailyLife, work]

- term: more or less
  kind: expression
  partOfSpeech: adverb
  definition: almost, or approximately
  example: The report is more or less finished.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: by heart
  kind: idiom
  partOfSpeech: adverb
  definition: so that you remember it exactly
  example: I learned the opening by heart.
  register: neutral
  level: B1
  goals: [study, exams]
  literalUse:
    cues: [disease, attack, failure]
    example: The damage was caused by heart disease.

- term: little by little
  kind: idiom
  partOfSpeech: adverb
  definition: slowly, in small steps
  example: Little by little, my listening improved.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: start over
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to begin again
  example: The file was lost, so we had to start over.
  register: neutral
  level: B1
  goals: [dailyLife, work]

- term: on purpose
  kind: collocation
  partOfSpeech: adverb
  definition: because you meant to, not by accident
  example: I left that page empty on purpose.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: now and then
  kind: idiom
  partOfSpeech: adverb
  definition: sometimes, but not often
  example: We still meet for coffee now and then.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: for a living
  kind: collocation
  partOfSpeech: adverb
  definition: as the job that you earn money from
  example: What do you do for a living?
  register: neutral
  level: B1
  goals: [dailyLife, work]

- term: slow down
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to go or do something less quickly
  example: Could you slow down a little?
  register: neutral
  level: B1
  goals: [dailyLife]
  isSeparable: true

- term: do the job
  kind: idiom
  partOfSpeech: verb
  definition: to be good enough for what you need
  example: It’s an old laptop, but it does the job.
  register: informal
  level: B1
  goals: [dailyLife, work]

- term: play tricks on
  kind: idiom
  partOfSpeech: verb
  definition: to make someone believe something that is not true
  example: My memory is playing tricks on me.
  register: neutral
  level: B2
  goals: [dailyLife]
