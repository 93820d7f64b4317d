- term: hang out
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to spend relaxed time with someone
  example: We hung out at the park all afternoon.
  register: informal
  level: B1
  goals: [dailyLife]

- term: hang on
  variants: [hold on]
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to wait for a moment
  example: Hang on, I’ll get my coat.
  register: informal
  level: B1
  goals: [dailyLife, work]

- term: hang up
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to end a phone call
  example: Don’t hang up, I’m still here.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: get along
  variants: [get along with, get on with]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to have a friendly relationship
  example: I get along with all my neighbours.
  register: neutral
  level: B1
  goals: [dailyLife, work]

- term: fall out
  variants: [fall out with]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to argue and stop being friends
  example: They fell out over money.
  literalUse:
    cues: [hair, tooth, pocket, window]
    example: My tooth fell out.
  register: informal
  level: B2
  goals: [dailyLife]

- term: make up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to invent a story or excuse
  example: He made the whole story up.
  otherSenses:
    - definition: to become friends again
      example: We argued, but we soon made up.
    - definition: to form a part of a whole
      example: Women make up half of the workforce.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: make up for
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to do something good to balance something bad
  example: I’ll cook dinner to make up for being late.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: break up
  variants: [split up]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to end a relationship
  example: They broke up last summer.
  otherSenses:
    - definition: to become hard to hear on a call
      example: Sorry, you’re breaking up, the line is bad.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: ask out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to invite someone on a date
  example: He finally asked her out.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: hit it off
  kind: idiom
  partOfSpeech: verb
  definition: to like each other at once
  example: We hit it off straight away.
  register: informal
  level: B2
  goals: [dailyLife]

- term: bump into
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to meet someone by chance
  example: I bumped into my old teacher.
  register: informal
  level: B2
  goals: [dailyLife]

- term: drop by
  variants: [stop by, pop in, drop in, swing by]
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to visit briefly
  example: Drop by whenever you’re in town.
  register: informal
  level: B2
  goals: [dailyLife, work]

- term: drop off
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to take someone or something to a place and leave
  example: I’ll drop the kids off at school.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: come over
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to visit someone’s home
  example: Come over for dinner on Friday.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: show up
  variants: [turn up]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to arrive or appear
  example: He showed up an hour late.
  register: neutral
  level: B1
  goals: [dailyLife, work]

- term: get together
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to meet socially
  example: Let’s get together next weekend.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: eat out
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to eat in a restaurant
  example: We eat out once a week.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: chip in
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to give some money or help
  example: We all chipped in for her present.
  register: informal
  level: B2
  goals: [dailyLife, work]

- term: splash out
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to spend a lot on something nice
  example: We splashed out on a good hotel.
  register: informal
  level: C1
  goals: [dailyLife]

- term: save up
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to keep money for something
  example: I’m saving up for a bike.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: rip off
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to charge someone far too much
  example: The taxi driver ripped us off.
  register: informal
  level: B2
  goals: [dailyLife]

- term: shop around
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to compare prices before buying
  example: Shop around before you renew your insurance.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: try on
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to put on clothes to see if they fit
  example: Can I try this on?
  register: neutral
  level: B1
  goals: [dailyLife]

- term: sell out
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to have none left to sell
  example: The tickets sold out in an hour.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: run out of
  variants: [run out]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to have none left
  example: We’ve run out of milk.
  register: neutral
  level: B1
  goals: [dailyLife, work]

- term: top up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to add more to something
  example: I need to top up my travel card.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: stock up
  variants: [stock up on]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to buy a lot for later
  example: We stocked up on coffee.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: throw away
  variants: [throw out]
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to get rid of something
  example: Don’t throw the receipt away.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: get rid of
  kind: expression
  partOfSpeech: verb
  definition: to remove something you do not want
  example: We got rid of the old sofa.
  register: neutral
  level: B1
  goals: [dailyLife, work]

- term: tidy up
  variants: [clean up]
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to make a place neat
  example: I’ll tidy up before they arrive.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: move in
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to start living in a new home
  example: We moved in last week.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: settle in
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to get used to a new place
  example: How are you settling in?
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: settle down
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to start living a steady life, or to become calm
  example: They settled down near the coast.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: fit in
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to feel that you belong
  example: It took me a while to fit in.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: grow up
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to become an adult
  example: I grew up in a small town.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: take after
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to be like an older relative
  example: She takes after her father.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: look after
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to take care of
  example: Could you look after my cat?
  register: neutral
  level: B1
  goals: [dailyLife]

- term: look up to
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to admire someone
  example: I’ve always looked up to my aunt.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: look down on
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to think that you are better than someone
  example: He looks down on people who don’t read.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: put up with
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to accept something annoying
  example: I can’t put up with this noise.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: let down
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to disappoint someone
  example: I promise I won’t let you down.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: count on
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to trust someone to help
  example: You can always count on me.
  register: neutral
  level: B1
  goals: [dailyLife, work]

- term: cheer up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to become or make someone happier
  example: This song always cheers me up.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: calm down
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to become or make someone less upset
  example: Calm down and tell me what happened.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: freak out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to become or make someone very anxious
  example: Spiders freak me out.
  register: informal
  level: B2
  goals: [dailyLife]

- term: chill out
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to relax
  example: We just chilled out at home.
  register: informal
  level: B1
  goals: [dailyLife]

- term: open up
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to talk about your feelings, or to become available
  example: It took him years to open up.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: get over
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to recover from something
  example: It took me a week to get over the flu.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: get by
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to manage with just enough
  example: I know enough Spanish to get by.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: get away with
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to avoid being punished for something
  example: He never gets away with lying.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: get around to
  variants: [get round to]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to finally find time for something
  example: I haven’t got around to calling her.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: get used to
  kind: expression
  partOfSpeech: verb
  definition: to become familiar with something
  example: You’ll get used to the weather.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: give up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to stop trying or stop a habit
  example: I gave up sugar for a month.
  register: neutral
  level: B1
  goals: [dailyLife, study, work]

- term: cut down on
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to have less of something
  example: I’m cutting down on coffee.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: take up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to start a hobby
  example: She took up running last year.
  otherSenses:
    - definition: to use space or time
      example: Meetings take up most of my time.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: come down with
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to start to have an illness
  example: I think I’m coming down with a cold.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: wear out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to make someone very tired, or to use until damaged
  example: The kids wore me out.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: wear off
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to slowly stop having an effect
  example: The painkiller is wearing off.
  register: neutral
  level: C1
  goals: [dailyLife]

- term: doze off
  variants: [nod off]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to fall asleep without meaning to
  example: I dozed off on the train.
  register: informal
  level: B2
  goals: [dailyLife]

- term: sleep in
  variants: [have a lie-in]
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to stay in bed later than usual
  example: I love to sleep in on Sundays.
  literalUse:
    cues: [bed, tent, room, car, hotel]
    example: We slept in a tent.
  register: informal
  level: B2
  goals: [dailyLife]

- term: stay up
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to go to bed late
  example: We stayed up talking.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: set off
  variants: [head off]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to start a journey
  example: We set off at dawn.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: check out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to look at something interesting
  example: Check out this video.
  otherSenses:
    - definition: to pay and leave a hotel
      example: We must check out of the hotel by ten.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: end up
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to finally be in a place or situation
  example: We ended up staying all night.
  register: neutral
  level: B1
  goals: [dailyLife, work]

- term: turn out
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to happen in a certain way, or prove to be
  example: It turned out that she was right.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: find out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to learn a fact
  example: I just found out that I passed.
  register: neutral
  level: B1
  goals: [dailyLife, study, work]

- term: come across
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to find something by chance
  example: I came across an old photo.
  otherSenses:
    - definition: to seem to be a certain kind of person
      example: He comes across as shy.
  register: neutral
  level: B2
  goals: [dailyLife, study, work]

- term: carry on
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to continue
  example: Carry on, I’m listening.
  register: neutral
  level: B1
  goals: [dailyLife, work]

- term: stick to
  variants: [stick with]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to continue with something and not change
  example: Let’s stick to the plan.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: mess up
  variants: [screw up]
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to do something badly
  example: I messed up the booking.
  register: informal
  level: B2
  goals: [dailyLife, work]

- term: show off
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to try to impress people
  example: He’s always showing off.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: miss out
  variants: [miss out on]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to lose a chance to enjoy something
  example: Book now so you don’t miss out.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: watch out
  variants: [look out]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to be careful
  example: Watch out for ice on the steps.
  literalUse:
    cues: [window]
    example: She looked out of the window.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: do without
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to manage without something
  example: I can’t do without my phone.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: feel like
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to want something
  example: I feel like a walk.
  otherSenses:
    - definition: to seem to be
      example: It feels like summer.
  register: informal
  level: B1
  goals: [dailyLife]

- term: grow on
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to become more liked over time
  example: This song is growing on me.
  literalUse:
    cues: [tree, plant]
    example: Apples grow on trees.
  register: informal
  level: C1
  goals: [dailyLife]

- term: tell off
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to speak angrily to someone for doing wrong
  example: She told me off for being late.
  register: informal
  level: B2
  goals: [dailyLife]

- term: zone out
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to stop paying attention
  example: Sorry, I zoned out for a second.
  register: informal
  level: C1
  goals: [dailyLife, study]

- term: under the weather
  kind: idiom
  partOfSpeech: adjective
  definition: slightly ill
  example: I’m feeling a bit under the weather.
  register: informal
  level: B2
  goals: [dailyLife, work]

- term: piece of cake
  kind: idiom
  partOfSpeech: noun
  definition: something very easy
  example: The test was a piece of cake.
  literalUse:
    cues: [eat, chocolate, slice, coffee, tea, birthday]
    example: I ate a piece of cake.
  register: informal
  level: B1
  goals: [dailyLife, exams]

- term: cost an arm and a leg
  kind: idiom
  partOfSpeech: verb
  definition: to be very expensive
  example: That sofa cost an arm and a leg.
  register: informal
  level: B2
  goals: [dailyLife]

- term: break the bank
  kind: idiom
  partOfSpeech: verb
  definition: to cost more than you can afford
  example: A weekend away won’t break the bank.
  register: informal
  level: B2
  goals: [dailyLife, work]

- term: make ends meet
  kind: idiom
  partOfSpeech: verb
  definition: to have just enough money to live
  example: Many families struggle to make ends meet.
  register: neutral
  level: B2
  goals: [dailyLife, exams]

- term: once in a blue moon
  kind: idiom
  partOfSpeech: adverb
  definition: very rarely
  example: I eat meat once in a blue moon.
  register: informal
  level: B2
  goals: [dailyLife]

- term: out of the blue
  kind: idiom
  partOfSpeech: adverb
  definition: suddenly and unexpectedly
  example: She called me out of the blue.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: over the moon
  kind: idiom
  partOfSpeech: adjective
  definition: extremely happy
  example: He’s over the moon about the baby.
  register: informal
  level: B2
  goals: [dailyLife]

- term: fed up
  kind: idiom
  partOfSpeech: adjective
  definition: annoyed and bored with something
  example: I’m fed up with this rain.
  register: informal
  level: B1
  goals: [dailyLife]

- term: take a rain check
  kind: idiom
  partOfSpeech: verb
  definition: to say no now but suggest another time
  example: Can I take a rain check on dinner?
  register: informal
  level: C1
  goals: [dailyLife]

- term: call it a night
  kind: idiom
  partOfSpeech: verb
  definition: to stop and go home or to bed
  example: I’m tired, so I’ll call it a night.
  register: informal
  level: B2
  goals: [dailyLife]

- term: hit the road
  kind: idiom
  partOfSpeech: verb
  definition: to start a journey
  example: It’s late, we should hit the road.
  register: informal
  level: B2
  goals: [dailyLife]

- term: hit the sack
  variants: [hit the hay]
  kind: idiom
  partOfSpeech: verb
  definition: to go to bed
  example: I’m going to hit the sack.
  register: informal
  level: B2
  goals: [dailyLife]

- term: grab a bite
  kind: idiom
  partOfSpeech: verb
  definition: to eat something quickly
  example: Shall we grab a bite before the film?
  register: informal
  level: B2
  goals: [dailyLife]

- term: give someone a hand
  variants: [lend a hand]
  kind: idiom
  partOfSpeech: verb
  definition: to help someone
  example: Could you give me a hand with these bags?
  register: informal
  level: B1
  goals: [dailyLife, work]

- term: give someone a lift
  variants: [give someone a ride]
  kind: expression
  partOfSpeech: verb
  definition: to take someone somewhere in your car
  example: Can I give you a lift home?
  register: neutral
  level: B1
  goals: [dailyLife]

- term: give it a shot
  variants: [give it a go, give it a try]
  kind: idiom
  partOfSpeech: verb
  definition: to try something
  example: I’ve never skied, but I’ll give it a shot.
  register: informal
  level: B1
  goals: [dailyLife, work]

- term: pull someone’s leg
  kind: idiom
  partOfSpeech: verb
  definition: to tease someone with something untrue
  example: Relax, I’m just pulling your leg.
  register: informal
  level: B2
  goals: [dailyLife]

- term: get on someone’s nerves
  kind: idiom
  partOfSpeech: verb
  definition: to annoy someone
  example: That noise is getting on my nerves.
  register: informal
  level: B2
  goals: [dailyLife]

- term: drive someone crazy
  variants: [drive someone mad, drive someone up the wall]
  kind: idiom
  partOfSpeech: verb
  definition: to annoy someone very much
  example: This printer drives me crazy.
  register: informal
  level: B1
  goals: [dailyLife]

- term: spill the beans
  kind: idiom
  partOfSpeech: verb
  definition: to tell a secret
  example: Come on, spill the beans!
  register: informal
  level: B2
  goals: [dailyLife]

- term: let the cat out of the bag
  kind: idiom
  partOfSpeech: verb
  definition: to reveal a secret by mistake
  example: Dad let the cat out of the bag about the party.
  register: informal
  level: B2
  goals: [dailyLife]

- term: get something off your chest
  kind: idiom
  partOfSpeech: verb
  definition: to talk about something that has worried you
  example: I need to get this off my chest.
  register: neutral
  level: C1
  goals: [dailyLife]

- term: let off steam
  variants: [blow off steam]
  kind: idiom
  partOfSpeech: verb
  definition: to release stress or anger
  example: I run to let off steam.
  register: informal
  level: C1
  goals: [dailyLife]

- term: keep your fingers crossed
  variants: [fingers crossed]
  kind: idiom
  partOfSpeech: verb
  definition: to hope for good luck
  example: Keep your fingers crossed for me.
  register: informal
  level: B1
  goals: [dailyLife]

- term: take it easy
  kind: idiom
  partOfSpeech: verb
  definition: to relax and not do too much
  example: Take it easy this weekend.
  register: informal
  level: B1
  goals: [dailyLife]

- term: take your time
  kind: idiom
  partOfSpeech: verb
  definition: to not hurry
  example: Take your time, there’s no rush.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: kill time
  kind: idiom
  partOfSpeech: verb
  definition: to do something while you wait
  example: We killed time in a bookshop.
  register: informal
  level: B2
  goals: [dailyLife]

- term: lose track of
  kind: idiom
  partOfSpeech: verb
  definition: to stop knowing about something
  example: Sorry, I lost track of time.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: lose touch
  kind: idiom
  partOfSpeech: verb
  definition: to stop being in contact
  example: We lost touch after university.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: change your mind
  kind: idiom
  partOfSpeech: verb
  definition: to make a different decision
  example: I’ve changed my mind about the colour.
  register: neutral
  level: B1
  goals: [dailyLife, work]

- term: have second thoughts
  kind: idiom
  partOfSpeech: verb
  definition: to start to doubt a decision
  example: I’m having second thoughts about moving.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: cross your mind
  kind: idiom
  partOfSpeech: verb
  definition: to come into your thoughts
  example: It never crossed my mind to ask.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: speak your mind
  kind: idiom
  partOfSpeech: verb
  definition: to say honestly what you think
  example: She isn’t afraid to speak her mind.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: make the most of
  kind: idiom
  partOfSpeech: verb
  definition: to get as much as you can from something
  example: Let’s make the most of the sunshine.
  register: neutral
  level: B2
  goals: [dailyLife, exams]

- term: make yourself at home
  kind: idiom
  partOfSpeech: verb
  definition: to relax as if in your own home
  example: Come in and make yourself at home.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: make someone’s day
  kind: idiom
  partOfSpeech: verb
  definition: to make someone very happy
  example: Your message made my day.
  register: informal
  level: B2
  goals: [dailyLife]

- term: come in handy
  kind: idiom
  partOfSpeech: verb
  definition: to be useful
  example: That torch will come in handy.
  register: informal
  level: B2
  goals: [dailyLife]

- term: do the trick
  kind: idiom
  partOfSpeech: verb
  definition: to solve the problem
  example: A little oil should do the trick.
  register: informal
  level: B2
  goals: [dailyLife]

- term: go with the flow
  kind: idiom
  partOfSpeech: verb
  definition: to accept whatever happens
  example: I have no plans, I’ll go with the flow.
  register: informal
  level: B2
  goals: [dailyLife]

- term: wing it
  kind: idiom
  partOfSpeech: verb
  definition: to do something without preparing
  example: I lost my notes and had to wing it.
  register: informal
  level: C1
  goals: [dailyLife, work]

- term: take the plunge
  kind: idiom
  partOfSpeech: verb
  definition: to finally do something big or risky
  example: We took the plunge and bought a flat.
  register: neutral
  level: C1
  goals: [dailyLife]

- term: take something with a pinch of salt
  variants: [take something with a grain of salt]
  kind: idiom
  partOfSpeech: verb
  definition: to not fully believe something
  example: Take online reviews with a pinch of salt.
  register: neutral
  level: C1
  goals: [dailyLife, work]

- term: kill two birds with one stone
  kind: idiom
  partOfSpeech: verb
  definition: to achieve two things with one action
  example: Cycling to work kills two birds with one stone.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: bark up the wrong tree
  kind: idiom
  partOfSpeech: verb
  definition: to look for an answer in the wrong place
  example: If you think I did it, you’re barking up the wrong tree.
  register: informal
  level: C1
  goals: [dailyLife, work]

- term: put yourself in someone’s shoes
  kind: idiom
  partOfSpeech: verb
  definition: to imagine how someone else feels
  example: Put yourself in her shoes.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: benefit of the doubt
  kind: idiom
  partOfSpeech: noun
  definition: trust given although you are not sure
  example: Let’s give him the benefit of the doubt.
  register: neutral
  level: C1
  goals: [dailyLife, work]

- term: blessing in disguise
  kind: idiom
  partOfSpeech: noun
  definition: something that seems bad but turns out well
  example: Missing that train was a blessing in disguise.
  register: neutral
  level: C1
  goals: [dailyLife]

- term: last straw
  variants: [final straw]
  kind: idiom
  partOfSpeech: noun
  definition: the last of many problems, which makes you give up
  example: The broken heater was the last straw.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: best of both worlds
  kind: idiom
  partOfSpeech: noun
  definition: the advantages of two different things
  example: The suburbs offer the best of both worlds.
  register: neutral
  level: B2
  goals: [dailyLife, exams]

- term: not your cup of tea
  kind: idiom
  partOfSpeech: phrase
  definition: not something you enjoy
  example: Opera is not my cup of tea.
  register: informal
  level: B2
  goals: [dailyLife]

- term: small talk
  kind: idiom
  partOfSpeech: noun
  definition: polite conversation about unimportant things
  example: We made small talk about the weather.
  register: neutral
  level: B1
  goals: [dailyLife, work]

- term: ups and downs
  kind: idiom
  partOfSpeech: noun
  definition: good and bad times
  example: Every friendship has its ups and downs.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: silver lining
  kind: idiom
  partOfSpeech: noun
  definition: a good side of a bad situation
  example: The silver lining is that we saved money.
  register: neutral
  level: C1
  goals: [dailyLife]

- term: down-to-earth
  kind: idiom
  partOfSpeech: adjective
  definition: practical and friendly, not proud
  example: She’s famous but very down-to-earth.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: in a rush
  variants: [in a hurry]
  kind: expression
  partOfSpeech: adjective
  definition: needing to be quick
  example: Sorry, I’m in a rush.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: in the nick of time
  kind: idiom
  partOfSpeech: adverb
  definition: just before it is too late
  example: We arrived in the nick of time.
  register: neutral
  level: C1
  goals: [dailyLife]

- term: on second thoughts
  variants: [on second thought]
  kind: expression
  partOfSpeech: adverb
  definition: after thinking again
  example: On second thoughts, I’ll have tea.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: for the time being
  kind: expression
  partOfSpeech: adverb
  definition: for now
  example: I’m staying with friends for the time being.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: sooner or later
  kind: expression
  partOfSpeech: adverb
  definition: at some time in the future
  example: Sooner or later you’ll have to tell her.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: every now and then
  variants: [once in a while, from time to time]
  kind: expression
  partOfSpeech: adverb
  definition: sometimes
  example: We meet for lunch every now and then.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: just in case
  kind: expression
  partOfSpeech: adverb
  definition: to be safe if something happens
  example: Take an umbrella, just in case.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: by the way
  kind: expression
  partOfSpeech: adverb
  definition: introduces a new topic
  example: By the way, how’s your sister?
  register: neutral
  level: B1
  goals: [dailyLife]

- term: to be honest
  kind: expression
  partOfSpeech: adverb
  definition: introduces your real opinion
  example: To be honest, I didn’t enjoy it.
  register: informal
  level: B1
  goals: [dailyLife, work]

- term: long story short
  variants: [to cut a long story short]
  kind: expression
  partOfSpeech: adverb
  definition: giving only the main point
  example: Long story short, we missed the flight.
  register: informal
  level: B2
  goals: [dailyLife]

- term: fair enough
  kind: expression
  partOfSpeech: phrase
  definition: used to accept what someone says as reasonable
  example: Fair enough, we’ll go tomorrow.
  register: informal
  level: B2
  goals: [dailyLife, work]

- term: no worries
  kind: expression
  partOfSpeech: phrase
  definition: that’s all right
  example: No worries, I can wait.
  register: informal
  level: B1
  goals: [dailyLife, work]

- term: never mind
  kind: expression
  partOfSpeech: phrase
  definition: it doesn’t matter
  example: Never mind, we’ll get the next bus.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: no big deal
  kind: expression
  partOfSpeech: phrase
  definition: not important or difficult
  example: It’s no big deal, I can redo it.
  register: informal
  level: B1
  goals: [dailyLife]

- term: it’s up to you
  variants: [up to you]
  kind: expression
  partOfSpeech: phrase
  definition: you can decide
  example: Pizza or curry, it’s up to you.
  register: neutral
  level: B1
  goals: [dailyLife, work]

- term: so far so good
  kind: expression
  partOfSpeech: phrase
  definition: things have gone well until now
  example: It’s my first week, and so far so good.
  register: informal
  level: B1
  goals: [dailyLife, work]

- term: easier said than done
  kind: idiom
  partOfSpeech: phrase
  definition: harder to do than to talk about
  example: Sleeping more is easier said than done.
  register: neutral
  level: B2
  goals: [dailyLife, work]

- term: better late than never
  kind: idiom
  partOfSpeech: phrase
  definition: it is better to do something late than not at all
  example: Here’s your card, better late than never.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: ring true
  kind: idiom
  partOfSpeech: verb
  definition: to seem to be true
  example: Her story rings true.
  register: neutral
  level: C1
  goals: [dailyLife]

- term: tell me about it
  kind: expression
  partOfSpeech: phrase
  definition: I know, because I have the same problem
  example: Tell me about it, my train was late too.
  register: informal
  level: C1
  goals: [dailyLife]

- term: I couldn’t agree more
  kind: expression
  partOfSpeech: phrase
  definition: I completely agree
  example: I couldn’t agree more about the parking.
  register: neutral
  level: B2
  goals: [dailyLife, work, exams]

- term: hang in there
  kind: expression
  partOfSpeech: phrase
  definition: don’t give up
  example: Hang in there, it’s nearly Friday.
  register: informal
  level: B2
  goals: [dailyLife]

- term: make a decision
  kind: collocation
  partOfSpeech: verb
  definition: to decide
  example: We need to make a final decision today.
  register: neutral
  level: B1
  goals: [dailyLife, work]

- term: make a mistake
  kind: collocation
  partOfSpeech: verb
  definition: to do something wrong
  example: Everyone makes mistakes.
  register: neutral
  level: B1
  goals: [dailyLife, study, work]

- term: make an effort
  kind: collocation
  partOfSpeech: verb
  definition: to try hard
  example: He made a real effort to be on time.
  register: neutral
  level: B1
  goals: [dailyLife, study]

- term: make a difference
  kind: collocation
  partOfSpeech: verb
  definition: to have a real effect
  example: Ten minutes a day makes a big difference.
  register: neutral
  level: B1
  goals: [dailyLife, work, exams]

- term: make an appointment
  variants: [book an appointment]
  kind: collocation
  partOfSpeech: verb
  definition: to arrange a time to see someone
  example: I made an appointment with the dentist.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: make a living
  variants: [earn a living]
  kind: collocation
  partOfSpeech: verb
  definition: to earn enough money to live
  example: She makes a living as a translator.
  register: neutral
  level: B2
  goals: [dailyLife, work, exams]

- term: do someone a favour
  variants: [do someone a favor]
  kind: expression
  partOfSpeech: verb
  definition: to do something to help someone
  example: Could you do me a favour?
  register: neutral
  level: B1
  goals: [dailyLife, work]

- term: take a break
  kind: collocation
  partOfSpeech: verb
  definition: to stop and rest for a short time
  example: Let’s take a short break.
  register: neutral
  level: B1
  goals: [dailyLife, study, work]

- term: take advantage of
  kind: expression
  partOfSpeech: verb
  definition: to use a chance, or to use someone unfairly
  example: Take advantage of the free classes.
  register: neutral
  level: B2
  goals: [dailyLife, work, exams]

- term: run errands
  variants: [run an errand]
  kind: collocation
  partOfSpeech: verb
  definition: to make short trips to do small jobs
  example: I spent Saturday running errands.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: catch a cold
  kind: collocation
  partOfSpeech: verb
  definition: to become ill with a cold
  example: I caught a bad cold last week.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: keep a promise
  kind: collocation
  partOfSpeech: verb
  definition: to do what you said you would
  example: She always keeps her promises.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: break a habit
  variants: [kick a habit]
  kind: collocation
  partOfSpeech: verb
  definition: to stop doing something you do regularly
  example: It’s hard to break old habits.
  register: neutral
  level: B2
  goals: [dailyLife]

- term: heavy traffic
  kind: collocation
  partOfSpeech: noun
  definition: a lot of vehicles on the road
  example: We got stuck in heavy traffic.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: rush hour
  kind: collocation
  partOfSpeech: noun
  definition: the busy time when people travel to or from work
  example: Avoid the motorway at rush hour.
  register: neutral
  level: B1
  goals: [dailyLife]

- term: running late
  kind: expression
  partOfSpeech: adjective
  definition: later than planned
  example: I’m running late, so start without me.
  register: neutral
  level: B1
  goals: [dailyLife, work]
