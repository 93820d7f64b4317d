- term: ahead of time
  kind: expression
  partOfSpeech: adverb
  definition: before it is needed
  example: Send the slides ahead of time.
  register: neutral
  level: B2
  goals: [work]

- term: at capacity
  variants: [at full capacity]
  kind: expression
  partOfSpeech: adjective
  definition: unable to take any more work
  example: The team is at capacity until May.
  register: neutral
  level: C1
  goals: [work]

- term: back of your mind
  kind: idiom
  partOfSpeech: noun
  definition: the part of your thoughts that you are not focusing on
  example: Keep the budget in the back of your mind.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: baked in
  variants: [baked into]
  kind: idiom
  partOfSpeech: adjective
  definition: already included as a basic part
  example: The discount is already baked in.
  register: informal
  level: C1
  goals: [work]

- term: balls in the air
  kind: idiom
  partOfSpeech: noun
  definition: tasks that you are handling at the same time
  example: I have too many balls in the air.
  register: informal
  level: C1
  goals: [work]

- term: beef up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to make something stronger
  example: We need to beef up security.
  register: informal
  level: C1
  goals: [work]

- term: big ask
  kind: idiom
  partOfSpeech: noun
  definition: a request that is hard to meet
  example: Finishing by Friday is a big ask.
  register: informal
  level: C1
  goals: [work]

- term: blow your own trumpet
  variants: [toot your own horn]
  kind: idiom
  partOfSpeech: verb
  definition: to praise yourself
  example: An interview is the time to blow your own trumpet.
  register: informal
  level: C1
  goals: [work]

- term: brain dump
  kind: jargon
  partOfSpeech: noun
  definition: a quick, unsorted record of all you know about something
  example: I’ll do a brain dump before I go on leave.
  register: informal
  level: C1
  goals: [work]

- term: break new ground
  kind: idiom
  partOfSpeech: verb
  definition: to do something that nobody has done before
  example: The study breaks new ground.
  register: neutral
  level: C1
  goals: [work, study, exams]

- term: bring someone on board
  variants: [get someone on board]
  kind: idiom
  partOfSpeech: verb
  definition: to get someone to join or support something
  example: We brought two designers on board.
  register: neutral
  level: B2
  goals: [work]

- term: buy into
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to believe in an idea
  example: The staff never bought into the plan.
  register: neutral
  level: C1
  goals: [work]

- term: buy time
  kind: idiom
  partOfSpeech: verb
  definition: to delay something so that you can prepare
  example: The extension will buy time for testing.
  register: neutral
  level: C1
  goals: [work]

- term: carve out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to make time or space for something with effort
  example: I carve out an hour a day for reading.
  register: neutral
  level: C1
  goals: [work]

- term: catch someone off guard
  kind: idiom
  partOfSpeech: verb
  definition: to surprise someone who is not prepared
  example: Her question caught me off guard.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: clear up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to explain or solve a confusion
  example: Let me clear up one misunderstanding.
  register: neutral
  level: B2
  goals: [work]

- term: close out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to finish something formally
  example: We closed out the quarter with a profit.
  register: neutral
  level: C1
  goals: [work]

- term: crack down on
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to start enforcing a rule strictly
  example: Finance is cracking down on late expenses.
  register: neutral
  level: C1
  goals: [work, exams]

- term: cross that bridge when we come to it
  variants: [cross that bridge]
  kind: idiom
  partOfSpeech: verb
  definition: to deal with a problem only if it happens
  example: We’ll cross that bridge when we come to it.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: cut it close
  variants: [cut it fine]
  kind: idiom
  partOfSpeech: verb
  definition: to leave very little spare time
  example: Sending it on Friday is cutting it close.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: dial back
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to make something less strong
  example: Let’s dial back the sales language.
  register: informal
  level: C1
  goals: [work]

- term: dive in
  variants: [dive into]
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to start something with energy
  example: We have a full agenda, so let’s dive in.
  literalUse:
    cues: [pool, sea, water, lake]
    example: She dived into the pool.
  register: informal
  level: B2
  goals: [work, study]

- term: double-book
  kind: jargon
  partOfSpeech: phrase
  definition: to arrange two things for the same time
  example: Please don’t double-book the meeting room.
  register: neutral
  level: B2
  goals: [work]

- term: drum up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to get support or business through effort
  example: We ran adverts to drum up interest.
  register: neutral
  level: C1
  goals: [work]

- term: face time
  kind: jargon
  partOfSpeech: noun
  definition: time spent with someone in person
  example: I get little face time with my boss.
  register: informal
  level: C1
  goals: [work]

- term: fall back on
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to use something when other things fail
  example: We have savings to fall back on.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: first pass
  kind: jargon
  partOfSpeech: noun
  definition: a first quick attempt
  example: Here’s my first pass at the copy.
  register: neutral
  level: C1
  goals: [work]

- term: from the get-go
  kind: idiom
  partOfSpeech: adverb
  definition: from the beginning
  example: Involve legal from the get-go.
  register: informal
  level: C1
  goals: [work]

- term: from the ground up
  kind: idiom
  partOfSpeech: adverb
  definition: completely, starting with the basics
  example: We rebuilt the team from the ground up.
  register: neutral
  level: C1
  goals: [work]

- term: get across
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to make an idea understood
  example: The chart gets the message across.
  literalUse:
    cues: [river, road, street]
    example: We got across the river.
  register: neutral
  level: B2
  goals: [work, study]

- term: get ahead
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to be successful in your career
  example: You need contacts to get ahead.
  register: neutral
  level: B2
  goals: [work]

- term: get a handle on
  kind: idiom
  partOfSpeech: verb
  definition: to start to understand or control something
  example: We need to get a handle on costs.
  register: informal
  level: C1
  goals: [work]

- term: get the green light
  variants: [give the green light, give someone the green light]
  kind: idiom
  partOfSpeech: verb
  definition: to get or give permission to start
  example: We got the green light from the board.
  register: neutral
  level: B2
  goals: [work]

- term: give someone a heads-up
  kind: idiom
  partOfSpeech: verb
  definition: to warn someone in advance
  example: Thanks for giving me a heads-up.
  register: informal
  level: B2
  goals: [work]

- term: get up to speed
  kind: idiom
  partOfSpeech: verb
  definition: to learn what you need in order to work well
  example: It took me a week to get up to speed.
  register: neutral
  level: B2
  goals: [work]

- term: go south
  variants: [go sideways, go pear-shaped]
  kind: idiom
  partOfSpeech: verb
  definition: to start to go wrong
  example: The talks went south after lunch.
  literalUse:
    cues: [bird, winter, drive, road]
    example: The birds go south in winter.
  register: informal
  level: C1
  goals: [work]

- term: go to bat for
  kind: idiom
  partOfSpeech: verb
  definition: to defend or support someone
  example: My manager went to bat for me.
  register: informal
  level: C1
  goals: [work]

- term: ground rules
  kind: idiom
  partOfSpeech: noun
  definition: basic rules agreed at the start
  example: Let’s set some ground rules.
  register: neutral
  level: B2
  goals: [work]

- term: growing pains
  kind: idiom
  partOfSpeech: noun
  definition: problems that come with getting bigger
  example: Every startup has growing pains.
  register: neutral
  level: C1
  goals: [work]

- term: gut feeling
  variants: [gut instinct]
  kind: idiom
  partOfSpeech: noun
  definition: a strong belief that is not based on facts
  example: My gut feeling is that they’ll accept.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: hammer out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to reach an agreement after long discussion
  example: They hammered out a deal overnight.
  register: neutral
  level: C1
  goals: [work]

- term: have the bandwidth
  variants: [have bandwidth]
  kind: expression
  partOfSpeech: verb
  definition: to have enough time and energy for something
  example: Do you have the bandwidth to help?
  register: informal
  level: C1
  goals: [work]

- term: head start
  kind: idiom
  partOfSpeech: noun
  definition: an advantage from starting early
  example: I came in early to get a head start.
  register: neutral
  level: B2
  goals: [work]

- term: in a bind
  kind: idiom
  partOfSpeech: adjective
  definition: in a difficult situation
  example: The cancellation left us in a bind.
  register: informal
  level: C1
  goals: [work]

- term: in limbo
  kind: idiom
  partOfSpeech: adjective
  definition: waiting, with no decision made
  example: The project has been in limbo for months.
  register: neutral
  level: C1
  goals: [work]

- term: in the driver’s seat
  variants: [in the driving seat]
  kind: idiom
  partOfSpeech: adjective
  definition: in control
  example: The buyer is in the driver’s seat.
  literalUse:
    cues: [car, taxi, van]
    example: He sat in the driver’s seat of the car.
  register: neutral
  level: C1
  goals: [work]

- term: in the dark
  kind: idiom
  partOfSpeech: adjective
  definition: not told about something
  example: Staff were kept in the dark about the sale.
  literalUse:
    cues: [night, light, see, room, glow]
    example: Cats can see in the dark.
  register: neutral
  level: B2
  goals: [work]

- term: in the trenches
  kind: idiom
  partOfSpeech: adjective
  definition: doing the hard daily work
  example: She spent ten years in the trenches of customer support.
  literalUse:
    cues: [war, soldier]
    example: Soldiers lived in the trenches.
  register: informal
  level: C1
  goals: [work]

- term: keep the lights on
  kind: idiom
  partOfSpeech: verb
  definition: to do the basic work that keeps a business running
  example: Half our budget just keeps the lights on.
  register: informal
  level: C1
  goals: [work]

- term: keep your head above water
  kind: idiom
  partOfSpeech: verb
  definition: to only just manage
  example: I’m barely keeping my head above water.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: keep something under wraps
  kind: idiom
  partOfSpeech: verb
  definition: to keep something secret
  example: Keep the design under wraps until May.
  register: neutral
  level: C1
  goals: [work]

- term: lay of the land
  variants: [lie of the land]
  kind: idiom
  partOfSpeech: noun
  definition: how a situation is at present
  example: Spend your first week getting the lay of the land.
  register: neutral
  level: C1
  goals: [work]

- term: let something slide
  kind: idiom
  partOfSpeech: verb
  definition: to not react to a fault
  example: I’ll let it slide this time.
  register: informal
  level: C1
  goals: [work]

- term: make or break
  kind: idiom
  partOfSpeech: adjective
  definition: deciding complete success or failure
  example: This quarter is make or break for us.
  register: neutral
  level: C1
  goals: [work]

- term: make the cut
  kind: idiom
  partOfSpeech: verb
  definition: to be good enough to be chosen
  example: Only three ideas made the cut.
  register: informal
  level: C1
  goals: [work]

- term: mission-critical
  kind: expression
  partOfSpeech: adjective
  definition: essential for an organisation to work
  example: Payments are mission-critical.
  register: neutral
  level: C1
  goals: [work]

- term: net-net
  kind: jargon
  partOfSpeech: phrase
  definition: the final result once everything is counted
  example: Net-net, we saved money.
  register: informal
  level: C1
  goals: [work]

- term: next steps
  kind: collocation
  partOfSpeech: noun
  definition: the things to do after this
  example: Let’s agree on next steps.
  register: neutral
  level: B1
  goals: [work]

- term: off the hook
  kind: idiom
  partOfSpeech: adjective
  definition: free from a duty or from blame
  example: Sam will present, so you’re off the hook.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: on the hook
  kind: idiom
  partOfSpeech: adjective
  definition: responsible for doing or paying for something
  example: We’re on the hook for any repairs.
  register: informal
  level: C1
  goals: [work]

- term: on thin ice
  kind: idiom
  partOfSpeech: adjective
  definition: close to serious trouble
  example: He’s on thin ice after missing the meeting.
  literalUse:
    cues: [skate, lake, pond]
    example: Never skate on thin ice.
  register: neutral
  level: C1
  goals: [work]

- term: on your toes
  kind: idiom
  partOfSpeech: adjective
  definition: alert and ready
  example: New rivals keep us on our toes.
  register: neutral
  level: C1
  goals: [work]

- term: open-door policy
  kind: collocation
  partOfSpeech: noun
  definition: a manager’s habit of being available to talk
  example: I have an open-door policy.
  register: neutral
  level: C1
  goals: [work]

- term: optics
  kind: jargon
  partOfSpeech: noun
  definition: how something looks to the public
  example: Bonuses after layoffs would be bad optics.
  register: neutral
  level: C1
  goals: [work]

- term: par for the course
  kind: idiom
  partOfSpeech: adjective
  definition: normal, though not good
  example: Delays are par for the course here.
  register: informal
  level: C1
  goals: [work]

- term: parking lot
  kind: jargon
  partOfSpeech: noun
  definition: a list of topics to discuss later
  example: Let’s add that topic to the parking lot.
  literalUse:
    cues: [car, drive, truck]
    example: I left my car in the parking lot.
  register: informal
  level: C1
  goals: [work]

- term: peel back the layers
  variants: [peel the onion]
  kind: idiom
  partOfSpeech: verb
  definition: to examine a problem level by level
  example: Once we peeled back the layers, the cause was simple.
  register: neutral
  level: C1
  goals: [work]

- term: play catch-up
  kind: idiom
  partOfSpeech: verb
  definition: to try to reach others after falling behind
  example: We’ve been playing catch-up all year.
  register: informal
  level: C1
  goals: [work]

- term: pull out all the stops
  kind: idiom
  partOfSpeech: verb
  definition: to make every possible effort
  example: We pulled out all the stops for the launch.
  register: informal
  level: C1
  goals: [work]

- term: put your foot down
  kind: idiom
  partOfSpeech: verb
  definition: to refuse firmly
  example: She put her foot down about weekend work.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: put your heads together
  kind: idiom
  partOfSpeech: verb
  definition: to solve a problem as a group
  example: Let’s put our heads together after lunch.
  register: neutral
  level: B2
  goals: [work]

- term: put something to bed
  kind: idiom
  partOfSpeech: verb
  definition: to finish dealing with something
  example: Let’s put this issue to bed today.
  literalUse:
    cues: [child, baby, kid, son, daughter]
    example: I put the baby to bed.
  register: informal
  level: C1
  goals: [work]

- term: raise a red flag
  kind: idiom
  partOfSpeech: verb
  definition: to warn that something may be wrong
  example: The auditor raised a red flag.
  register: neutral
  level: B2
  goals: [work]

- term: rally the troops
  kind: idiom
  partOfSpeech: verb
  definition: to gather and encourage a team
  example: The director flew in to rally the troops.
  register: informal
  level: C1
  goals: [work]

- term: rat race
  kind: idiom
  partOfSpeech: noun
  definition: the tiring competition for money and status
  example: They left the rat race to run a farm.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: reality check
  kind: idiom
  partOfSpeech: noun
  definition: a reminder of how things really are
  example: The sales figures were a reality check.
  register: neutral
  level: B2
  goals: [work]

- term: right off the bat
  kind: idiom
  partOfSpeech: adverb
  definition: immediately
  example: We agreed right off the bat.
  register: informal
  level: C1
  goals: [work]

- term: rubber-stamp
  kind: jargon
  partOfSpeech: phrase
  definition: to approve something without real checks
  example: The board will just rubber-stamp the plan.
  register: neutral
  level: C1
  goals: [work]

- term: run with it
  kind: idiom
  partOfSpeech: verb
  definition: to take an idea and develop it yourself
  example: I like the concept, so run with it.
  register: informal
  level: C1
  goals: [work]

- term: run a tight ship
  kind: idiom
  partOfSpeech: verb
  definition: to manage things strictly and well
  example: Our office manager runs a tight ship.
  register: neutral
  level: C1
  goals: [work]

- term: sing from the same hymn sheet
  kind: idiom
  partOfSpeech: verb
  definition: to all give the same message
  example: We must all sing from the same hymn sheet.
  register: informal
  level: C1
  goals: [work]

- term: shoot down
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to reject an idea firmly
  example: My idea was shot down at once.
  literalUse:
    cues: [plane, aircraft, drone, missile]
    example: The plane was shot down.
  register: informal
  level: C1
  goals: [work]

- term: slam dunk
  kind: idiom
  partOfSpeech: noun
  definition: something certain to succeed
  example: The renewal should be a slam dunk.
  register: informal
  level: C1
  goals: [work]

- term: square the circle
  kind: idiom
  partOfSpeech: verb
  definition: to do something that seems impossible
  example: Cutting costs while growing means squaring the circle.
  register: neutral
  level: C1
  goals: [work]

- term: stay in your lane
  kind: idiom
  partOfSpeech: verb
  definition: to keep to your own responsibilities
  example: He told me to stay in my lane.
  register: informal
  level: C1
  goals: [work]

- term: steep learning curve
  kind: collocation
  partOfSpeech: noun
  definition: a lot to learn in a short time
  example: The first month was a steep learning curve.
  register: neutral
  level: B2
  goals: [work, study]

- term: take a back seat
  kind: idiom
  partOfSpeech: verb
  definition: to become less important or less active
  example: Design took a back seat to speed.
  register: neutral
  level: C1
  goals: [work]

- term: take the bull by the horns
  kind: idiom
  partOfSpeech: verb
  definition: to face a problem directly
  example: She took the bull by the horns and called him.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: take the reins
  variants: [take the helm]
  kind: idiom
  partOfSpeech: verb
  definition: to take control
  example: Her deputy takes the reins in May.
  register: neutral
  level: C1
  goals: [work]

- term: take something to the next level
  kind: idiom
  partOfSpeech: verb
  definition: to make something much better
  example: This hire will take our design to the next level.
  register: informal
  level: B2
  goals: [work]

- term: talk shop
  kind: idiom
  partOfSpeech: verb
  definition: to talk about work in your free time
  example: Let’s not talk shop at dinner.
  register: informal
  level: C1
  goals: [work]

- term: tee up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to prepare something so that it is ready to start
  example: I’ll tee up the discussion with two slides.
  register: informal
  level: C1
  goals: [work]

- term: tick all the boxes
  variants: [check all the boxes]
  kind: idiom
  partOfSpeech: verb
  definition: to meet every requirement
  example: This candidate ticks all the boxes.
  register: informal
  level: B2
  goals: [work]

- term: too many cooks
  kind: idiom
  partOfSpeech: phrase
  definition: so many people are involved that the work suffers
  example: The design failed because of too many cooks.
  register: informal
  level: C1
  goals: [work]

- term: touch and go
  kind: idiom
  partOfSpeech: adjective
  definition: very uncertain
  example: It was touch and go until the last day.
  register: informal
  level: C1
  goals: [work]

- term: trim the fat
  kind: idiom
  partOfSpeech: verb
  definition: to remove unnecessary costs
  example: We need to trim the fat from this budget.
  register: informal
  level: C1
  goals: [work]

- term: under pressure
  kind: expression
  partOfSpeech: adjective
  definition: facing stress or strong demands
  example: I work well under pressure.
  register: neutral
  level: B1
  goals: [work]

- term: under your belt
  kind: idiom
  partOfSpeech: adjective
  definition: already achieved or experienced
  example: She has three launches under her belt.
  register: neutral
  level: C1
  goals: [work]

- term: up for grabs
  kind: idiom
  partOfSpeech: adjective
  definition: available for anyone to try to get
  example: Two senior roles are up for grabs.
  register: informal
  level: C1
  goals: [work]

- term: up the ante
  variants: [raise the stakes]
  kind: idiom
  partOfSpeech: verb
  definition: to increase the risk or demands
  example: Our rival upped the ante with a price cut.
  register: neutral
  level: C1
  goals: [work]

- term: up your game
  variants: [step up your game, raise your game]
  kind: idiom
  partOfSpeech: verb
  definition: to improve your performance
  example: We have to up our game on support.
  register: informal
  level: B2
  goals: [work]

- term: window of opportunity
  kind: idiom
  partOfSpeech: noun
  definition: a short time in which you can act
  example: We have a small window of opportunity.
  register: neutral
  level: C1
  goals: [work]

- term: move up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to rise to a higher level or position
  example: She moved up to team leader.
  otherSenses:
    - definition: to change something to an earlier time
      example: Can we move the meeting up to Monday?
  register: neutral
  level: B2
  goals: [work]

- term: table this
  variants: [table it, table that]
  kind: expression
  partOfSpeech: verb
  definition: in the US, to leave a topic for later; in the UK, to bring it up for discussion
  example: Let’s table this until next week.
  register: neutral
  level: C1
  goals: [work]

- term: park it
  variants: [park that]
  kind: expression
  partOfSpeech: verb
  definition: to leave a topic for later
  example: Good point, but let’s park it for now.
  literalUse:
    cues: [car, van, bike, garage, street]
    example: I’ll park it in the garage.
  register: informal
  level: C1
  goals: [work]

- term: call a meeting
  kind: collocation
  partOfSpeech: verb
  definition: to ask people to come to a meeting
  example: The director called an urgent meeting.
  register: neutral
  level: B2
  goals: [work]

- term: take the floor
  kind: idiom
  partOfSpeech: verb
  definition: to start speaking in a meeting
  example: Our guest will now take the floor.
  register: formal
  level: C1
  goals: [work]

- term: put something on hold
  kind: idiom
  partOfSpeech: verb
  definition: to pause something until later
  example: We’ve put hiring on hold.
  register: neutral
  level: B2
  goals: [work]

- term: put something on the back burner
  kind: idiom
  partOfSpeech: verb
  definition: to leave something until later because it is less urgent
  example: Let’s put the redesign on the back burner.
  register: neutral
  level: C1
  goals: [work]

- term: take a deep dive
  variants: [do a deep dive]
  kind: idiom
  partOfSpeech: verb
  definition: to look at a subject in great detail
  example: Today we’ll take a deep dive into pricing.
  register: neutral
  level: B2
  goals: [work, study]

- term: get down to brass tacks
  kind: idiom
  partOfSpeech: verb
  definition: to start discussing the basic practical facts
  example: 'Let’s get down to brass tacks: what will it cost?'
  register: informal
  level: C1
  goals: [work]

- term: take point
  kind: idiom
  partOfSpeech: verb
  definition: to lead a task
  example: Jo will take point on the audit.
  register: informal
  level: C1
  goals: [work]

- term: hands are tied
  kind: idiom
  partOfSpeech: phrase
  definition: someone cannot act because of rules or orders
  example: I’d like to help, but my hands are tied.
  register: neutral
  level: B2
  goals: [work]

- term: devil’s advocate
  kind: idiom
  partOfSpeech: noun
  definition: someone who argues the opposite view to test an idea
  example: Every team needs a devil’s advocate.
  register: neutral
  level: C1
  goals: [work, study]

- term: water under the bridge
  kind: idiom
  partOfSpeech: phrase
  definition: a past problem that no longer matters
  example: That argument is water under the bridge.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: at a crossroads
  kind: idiom
  partOfSpeech: adjective
  definition: at the point where a big decision must be made
  example: The company is at a crossroads.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: go the distance
  kind: idiom
  partOfSpeech: verb
  definition: to continue until the very end
  example: We need a partner who will go the distance.
  register: neutral
  level: C1
  goals: [work]

- term: ahead of the pack
  kind: idiom
  partOfSpeech: adjective
  definition: more successful than your rivals
  example: Innovation keeps us ahead of the pack.
  register: neutral
  level: C1
  goals: [work]

- term: behind the curve
  kind: idiom
  partOfSpeech: adjective
  definition: slower than others to change
  example: We’re behind the curve on automation.
  register: neutral
  level: C1
  goals: [work]

- term: strike while the iron is hot
  kind: idiom
  partOfSpeech: verb
  definition: to act while you have a good chance
  example: They’re keen, so strike while the iron is hot.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: sit tight
  kind: idiom
  partOfSpeech: verb
  definition: to wait and take no action
  example: Sit tight until we hear from legal.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: stand by
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to be ready, or to keep supporting a person or decision
  example: I stand by my decision.
  literalUse:
    cues: [door, window, wall]
    example: He stood by the door.
  register: neutral
  level: B2
  goals: [work]

- term: break the news
  kind: idiom
  partOfSpeech: verb
  definition: to tell someone something important, often bad
  example: Who’s going to break the news to the team?
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: go down the drain
  kind: idiom
  partOfSpeech: verb
  definition: to be wasted
  example: Months of work went down the drain.
  literalUse:
    cues: [water, sink]
    example: The water went down the drain.
  register: informal
  level: C1
  goals: [work]

- term: up in arms
  kind: idiom
  partOfSpeech: adjective
  definition: angry and protesting
  example: Staff are up in arms about the new rota.
  register: neutral
  level: C1
  goals: [work]

- term: in full swing
  kind: idiom
  partOfSpeech: adjective
  definition: at the busiest stage
  example: The campaign is in full swing.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: on the back foot
  kind: idiom
  partOfSpeech: adjective
  definition: at a disadvantage and having to defend yourself
  example: Their price cut put us on the back foot.
  register: neutral
  level: C1
  goals: [work]

- term: go off the rails
  kind: idiom
  partOfSpeech: verb
  definition: to go badly out of control
  example: The meeting went off the rails.
  register: informal
  level: C1
  goals: [work]

- term: sweep something under the rug
  variants: [sweep something under the carpet]
  kind: idiom
  partOfSpeech: verb
  definition: to hide a problem instead of solving it
  example: We can’t sweep these complaints under the rug.
  register: neutral
  level: C1
  goals: [work]

- term: keep your ear to the ground
  kind: idiom
  partOfSpeech: verb
  definition: to stay informed about what is happening
  example: I’ll keep my ear to the ground for openings.
  register: neutral
  level: C1
  goals: [work]

- term: keep your finger on the pulse
  variants: [have your finger on the pulse]
  kind: idiom
  partOfSpeech: verb
  definition: to know the latest developments
  example: She keeps her finger on the pulse of the market.
  register: neutral
  level: C1
  goals: [work]

- term: ride out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to survive a hard period
  example: We have enough cash to ride out the slump.
  register: neutral
  level: C1
  goals: [work]

- term: pass up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to not take a chance
  example: The offer was too good to pass up.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: on the spot
  kind: idiom
  partOfSpeech: adverb
  definition: immediately, in that place
  example: They hired her on the spot.
  register: neutral
  level: B2
  goals: [work]

- term: circle up
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to gather for a quick talk
  example: Let’s circle up after the demo.
  register: informal
  level: C1
  goals: [work]

- term: double-click on
  kind: jargon
  partOfSpeech: phrase
  definition: to look at one point more closely; also to press a mouse button twice
  example: Can we double-click on that number?
  register: informal
  level: C1
  goals: [work]

- term: get the wrong end of the stick
  kind: idiom
  partOfSpeech: verb
  definition: to misunderstand completely
  example: I think you got the wrong end of the stick.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: think big
  kind: expression
  partOfSpeech: verb
  definition: to have ambitious plans
  example: Our founder tells us to think big.
  register: informal
  level: B2
  goals: [work]

- term: above and beyond
  kind: idiom
  partOfSpeech: adverb
  definition: more than is expected
  example: Her help was above and beyond.
  register: neutral
  level: B2
  goals: [work]

- term: rocket science
  kind: idiom
  partOfSpeech: noun
  definition: something very hard to understand
  example: Filing expenses isn’t rocket science.
  literalUse:
    cues: [nasa, engineer, space]
    example: NASA funds rocket science.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: burnout
  kind: jargon
  partOfSpeech: noun
  definition: exhaustion caused by too much work for too long
  example: Long hours often end in burnout.
  register: neutral
  level: B2
  goals: [work]

- term: upskill
  kind: jargon
  partOfSpeech: verb
  definition: to learn or teach new work skills
  example: We’re upskilling the support team.
  register: neutral
  level: C1
  goals: [work]

- term: offsite
  variants: [away day]
  kind: jargon
  partOfSpeech: noun
  definition: a team meeting held away from the office
  example: We’ll plan the year at the offsite.
  register: neutral
  level: C1
  goals: [work]

- term: cc
  kind: jargon
  partOfSpeech: phrase
  definition: to send someone a copy of an email
  example: Please cc me on your reply.
  register: neutral
  level: B1
  goals: [work]

- term: shelve
  kind: jargon
  partOfSpeech: verb
  definition: to decide not to continue with a plan for now
  example: The board shelved the project.
  register: neutral
  level: C1
  goals: [work]

- term: unpack
  kind: jargon
  partOfSpeech: verb
  definition: to explain an idea by looking at its parts
  example: Let’s unpack that argument.
  register: neutral
  level: C1
  goals: [work, study]

- term: huddle
  kind: jargon
  partOfSpeech: noun
  definition: a short informal team meeting
  example: We have a team huddle every morning.
  register: informal
  level: C1
  goals: [work]

- term: sync
  kind: jargon
  partOfSpeech: noun
  definition: a short meeting to share updates
  example: Let’s have a quick sync tomorrow.
  register: informal
  level: C1
  goals: [work]

- term: check-in
  kind: jargon
  partOfSpeech: noun
  definition: a short talk about how things are going
  example: We have a weekly check-in.
  register: neutral
  level: B2
  goals: [work]

- term: follow-up
  kind: jargon
  partOfSpeech: noun
  definition: a later message or action that continues an earlier one
  example: I’ll send a follow-up after the call.
  register: neutral
  level: B1
  goals: [work]

- term: catch-up
  kind: jargon
  partOfSpeech: noun
  definition: an informal meeting to share news
  example: Are you free for a catch-up on Friday?
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: wrap-up
  kind: jargon
  partOfSpeech: noun
  definition: a short summary at the end
  example: Here’s a wrap-up of today’s session.
  register: neutral
  level: B2
  goals: [work]

- term: ramp-up
  kind: jargon
  partOfSpeech: noun
  definition: a period of increasing activity or learning
  example: Expect a ramp-up of three months.
  register: neutral
  level: C1
  goals: [work]

- term: walkthrough
  variants: [walk-through]
  kind: jargon
  partOfSpeech: noun
  definition: a step-by-step explanation
  example: I’ll give you a walkthrough of the tool.
  register: neutral
  level: B2
  goals: [work]

- term: take its toll
  variants: [take a toll]
  kind: idiom
  partOfSpeech: verb
  definition: to cause harm over time
  example: Night shifts take their toll.
  register: neutral
  level: C1
  goals: [work, dailyLife, exams]

- term: per se
  kind: expression
  partOfSpeech: adverb
  definition: in itself
  example: The idea isn’t bad per se.
  register: formal
  level: C1
  goals: [work, study]

- term: rope in
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to persuade someone to help with something
  example: We roped in two designers to help.
  register: informal
  level: C1
  goals: [work]

- term: shore up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to support something that is weak
  example: The loan shored up the company’s finances.
  register: neutral
  level: C1
  goals: [work]

- term: stand in for
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to do someone’s job while they are away
  example: Can you stand in for me on Friday?
  register: neutral
  level: B2
  goals: [work]

- term: talk over
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to discuss something fully before deciding
  example: Let’s talk it over tomorrow.
  register: neutral
  level: B2
  goals: [work]

- term: golden handshake
  kind: jargon
  partOfSpeech: noun
  definition: a large payment to someone who is leaving a job
  example: The director left with a golden handshake.
  register: informal
  level: C1
  goals: [work]

- term: sell like hot cakes
  kind: idiom
  partOfSpeech: verb
  definition: to sell very quickly
  example: The new model is selling like hot cakes.
  register: informal
  level: B2
  goals: [work]

- term: smooth sailing
  variants: [plain sailing]
  kind: idiom
  partOfSpeech: noun
  definition: progress with no problems
  example: After the first week it was smooth sailing.
  register: informal
  level: C1
  goals: [work]

- term: the whole nine yards
  kind: idiom
  partOfSpeech: phrase
  definition: everything that is possible or available
  example: They want training, support, the whole nine yards.
  register: informal
  level: C1
  goals: [work]

- term: twist someone’s arm
  kind: idiom
  partOfSpeech: verb
  definition: to persuade someone who is unwilling
  example: I had to twist his arm to get him to speak.
  register: informal
  level: C1
  goals: [work]

- term: sign on the dotted line
  kind: idiom
  partOfSpeech: verb
  definition: to agree formally by signing a contract
  example: Read it all before you sign on the dotted line.
  register: informal
  level: C1
  goals: [work]

- term: top-down
  kind: jargon
  partOfSpeech: adjective
  definition: decided by the most senior people
  example: Staff disliked the top-down approach.
  register: neutral
  level: C1
  goals: [work]

- term: bottom-up
  kind: jargon
  partOfSpeech: adjective
  definition: starting with ordinary staff or with the details
  example: We prefer bottom-up planning.
  register: neutral
  level: C1
  goals: [work]

- term: save face
  kind: idiom
  partOfSpeech: verb
  definition: to avoid losing people’s respect
  example: The compromise let both sides save face.
  register: neutral
  level: C1
  goals: [work]

- term: set the bar
  kind: idiom
  partOfSpeech: verb
  definition: to fix the standard that others must reach
  example: Her talk set the bar for the rest of us.
  register: neutral
  level: C1
  goals: [work]

- term: level up
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to improve to a higher standard
  example: I want to level up my writing.
  register: informal
  level: C1
  goals: [work]

- term: carrot and stick
  kind: idiom
  partOfSpeech: noun
  definition: a mix of rewards and punishments
  example: The new policy is all carrot and stick.
  register: neutral
  level: C1
  goals: [work]

- term: dead end
  kind: idiom
  partOfSpeech: noun
  definition: a point from which no progress is possible
  example: The talks reached a dead end.
  register: neutral
  level: B2
  goals: [work]

- term: needle in a haystack
  kind: idiom
  partOfSpeech: noun
  definition: something that is almost impossible to find
  example: That bug was a needle in a haystack.
  register: informal
  level: C1
  goals: [work]

- term: time-consuming
  kind: collocation
  partOfSpeech: adjective
  definition: taking a lot of time
  example: Checking by hand is time-consuming.
  register: neutral
  level: B2
  goals: [work]

- term: white paper
  kind: jargon
  partOfSpeech: noun
  definition: an official report that explains a problem and proposes a solution
  example: We published a white paper on data security.
  register: formal
  level: C1
  goals: [work]
