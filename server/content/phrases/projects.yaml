- term: roll out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to make something new available step by step
  example: We’re rolling the update out next week.
  register: neutral
  level: B2
  goals: [work]

- term: rollout
  variants: [roll-out]
  kind: jargon
  partOfSpeech: noun
  definition: the step-by-step introduction of something new
  example: The rollout begins in Spain.
  register: neutral
  level: B2
  goals: [work]

- term: ramp up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to increase activity or output
  example: We need to ramp up production before winter.
  register: neutral
  level: C1
  goals: [work]

- term: scale up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to make something bigger
  example: If the pilot works, we’ll scale it up.
  register: neutral
  level: B2
  goals: [work]

- term: scale back
  variants: [scale down]
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to make something smaller than it was or was planned
  example: They scaled back their hiring plans.
  register: neutral
  level: B2
  goals: [work]

- term: wind down
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to bring something slowly to an end
  example: We’re winding down the old service.
  otherSenses:
    - definition: to relax after work or stress
      example: I read to wind down in the evening.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: phase out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to stop using something gradually
  example: Paper forms are being phased out.
  register: neutral
  level: C1
  goals: [work]

- term: phase in
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to introduce something gradually
  example: The new rules will be phased in over a year.
  register: neutral
  level: C1
  goals: [work]

- term: carry out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to do a task, test or plan
  example: We carried out a survey of 200 users.
  register: neutral
  level: B1
  goals: [work, study, exams]

- term: follow through
  variants: [follow through on]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to finish what you started or promised
  example: He has good ideas but rarely follows through.
  register: neutral
  level: C1
  goals: [work]

- term: take on
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to accept work or responsibility
  example: I can’t take on another project right now.
  otherSenses:
    - definition: to employ someone
      example: We took on two trainees in the spring.
    - definition: to start to have a quality or appearance
      example: The word has taken on a new meaning.
  register: neutral
  level: B2
  goals: [work]

- term: take over
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to take control of something
  example: Mei will take over the account in May.
  register: neutral
  level: B1
  goals: [work]

- term: hand over
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to give responsibility for something to someone else
  example: I’ll hand the project over before I leave.
  register: neutral
  level: B2
  goals: [work]

- term: hand off
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to pass work to the next person or team
  example: Design hands it off to engineering on Monday.
  register: neutral
  level: C1
  goals: [work]

- term: handover
  variants: [handoff]
  kind: jargon
  partOfSpeech: noun
  definition: the passing of work to someone else
  example: I’ve written notes for the handover.
  register: neutral
  level: B2
  goals: [work]

- term: come up with
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to think of an idea or plan
  example: She came up with a much simpler design.
  register: neutral
  level: B1
  goals: [work, study, dailyLife]

- term: figure out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to understand or solve something by thinking
  example: We need to figure out why sales dropped.
  register: neutral
  level: B1
  goals: [work, study, dailyLife]

- term: work out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to find an answer or calculate something
  example: I can’t work out what went wrong.
  otherSenses:
    - definition: to end well
      example: I hope the new job works out.
    - definition: to exercise
      example: I work out at the gym twice a week.
  register: neutral
  level: B1
  goals: [work, study, dailyLife]

- term: sort out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to solve a problem or organise something
  example: I’ll sort out the booking today.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: iron out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to solve small remaining problems
  example: We have a few details to iron out.
  register: neutral
  level: C1
  goals: [work]

- term: flesh out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to add more detail to an idea
  example: Can you flesh out the second option?
  register: neutral
  level: C1
  goals: [work, study]

- term: map out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to plan something in detail
  example: Let’s map out the next six months.
  register: neutral
  level: B2
  goals: [work, study]

- term: lay out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to explain or arrange something clearly
  example: The report lays out three options.
  register: neutral
  level: B2
  goals: [work, study]

- term: draw up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to prepare a document or plan
  example: Our lawyer will draw up the contract.
  register: neutral
  level: B2
  goals: [work]

- term: put together
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to prepare something by collecting its parts
  example: I’ve put together a short summary.
  register: neutral
  level: B1
  goals: [work]

- term: nail down
  variants: [pin down]
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to decide or identify something exactly
  example: We need to nail down a date.
  register: informal
  level: C1
  goals: [work]

- term: firm up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to make plans definite
  example: Let’s firm up the details next week.
  register: neutral
  level: C1
  goals: [work]

- term: narrow down
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to reduce the number of choices
  example: We’ve narrowed it down to two suppliers.
  register: neutral
  level: B2
  goals: [work, study]

- term: rule out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to decide that something is not possible
  example: We can’t rule out further delays.
  register: neutral
  level: B2
  goals: [work, study, exams]

- term: break down
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to divide something into smaller parts
  example: Let’s break the work down into steps.
  otherSenses:
    - definition: to stop working or fail
      example: My car broke down on the motorway.
    - definition: to separate a substance into simpler parts
      example: Enzymes break down food in the body.
  register: neutral
  level: B1
  goals: [work, study, dailyLife]

- term: fall behind
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to make less progress than needed
  example: We fell behind during the holidays.
  register: neutral
  level: B1
  goals: [work, study]

- term: fall through
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to fail to happen
  example: The deal fell through at the last minute.
  literalUse:
    cues: [ice, roof, floor, hole]
    example: He fell through the ice.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: hold up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to delay something
  example: What’s holding up the release?
  otherSenses:
    - definition: to stay strong or true when tested
      example: The theory holds up well under testing.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: hold off
  variants: [hold off on]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to wait before doing something
  example: Let’s hold off on hiring until June.
  register: neutral
  level: B2
  goals: [work]

- term: go ahead
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to start or continue, often with permission
  example: The launch will go ahead as planned.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: go-ahead
  kind: jargon
  partOfSpeech: noun
  definition: permission to start
  example: We got the go-ahead this morning.
  register: neutral
  level: B2
  goals: [work]

- term: press on
  variants: [press ahead, push ahead]
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to continue in spite of difficulty
  example: We decided to press on without them.
  register: neutral
  level: C1
  goals: [work]

- term: pull off
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to succeed at something difficult
  example: I can’t believe we pulled it off.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: pull together
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to work as a team, or to collect things into one
  example: Everyone pulled together to finish on time.
  register: neutral
  level: C1
  goals: [work]

- term: pitch in
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to help with a shared task
  example: If we all pitch in, we’ll be done by five.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: step in
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to become involved in order to help
  example: The manager stepped in to calm things down.
  literalUse:
    cues: [puddle, mud]
    example: I stepped in a puddle.
  register: neutral
  level: B2
  goals: [work]

- term: step up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to take responsibility, or to increase effort
  example: She really stepped up when her boss was ill.
  register: neutral
  level: B2
  goals: [work]

- term: step back
  variants: [take a step back]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to pause and think about the whole situation
  example: Let’s step back and ask what users need.
  register: neutral
  level: B2
  goals: [work]

- term: deal with
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to take action on a problem or person
  example: I’ll deal with the complaint myself.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: run into
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to meet a problem unexpectedly
  example: We ran into a few technical problems.
  otherSenses:
    - definition: to meet someone by chance
      example: I ran into an old friend at the station.
  literalUse:
    cues: [room, kitchen, sea, garden]
    example: The dog ran into the kitchen.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: crop up
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to appear unexpectedly
  example: Call me if any problems crop up.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: come up
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to happen unexpectedly or be mentioned
  example: Something urgent has come up.
  literalUse:
    cues: [stairs, hill, sun, ladder]
    example: He came up the stairs.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: work around
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to find a way to continue despite a problem
  example: We can work around the missing data.
  register: neutral
  level: B2
  goals: [work]

- term: keep up with
  variants: [keep up]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to move or learn as fast as someone or something else
  example: It’s hard to keep up with demand.
  register: neutral
  level: B1
  goals: [work, study, dailyLife]

- term: stay on top of
  variants: [keep on top of]
  kind: idiom
  partOfSpeech: verb
  definition: to remain in control of your tasks
  example: I use a list to stay on top of my email.
  register: neutral
  level: B2
  goals: [work, study]

- term: farm out
  variants: [contract out]
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to pay someone outside to do work
  example: We farm out the translation work.
  register: neutral
  level: C1
  goals: [work]

- term: tick off
  variants: [check off, cross off]
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to mark a task as done
  example: I ticked off three tasks before lunch.
  register: neutral
  level: B2
  goals: [work]

- term: knock out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to finish a task quickly
  example: I can knock out a draft by noon.
  otherSenses:
    - definition: to make someone unconscious, or remove them from a competition
      example: Our team was knocked out in the first round.
  register: informal
  level: C1
  goals: [work]

- term: churn out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to produce a lot quickly, without much care
  example: The agency churns out ten posts a day.
  register: informal
  level: C1
  goals: [work]

- term: double down
  variants: [double down on]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to commit even more strongly to something
  example: We’re doubling down on mobile this year.
  register: neutral
  level: C1
  goals: [work]

- term: zero in on
  variants: [home in on, hone in on]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to direct all your attention to one thing
  example: Let’s zero in on the biggest cost.
  register: neutral
  level: C1
  goals: [work]

- term: gear up
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to prepare for something big
  example: The team is gearing up for the launch.
  register: neutral
  level: C1
  goals: [work]

- term: line up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to arrange for something to be ready
  example: We’ve lined up three speakers.
  register: neutral
  level: B2
  goals: [work]

- term: free up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to make time, money or people available
  example: Automation frees up time for real work.
  register: neutral
  level: B2
  goals: [work]

- term: tie up loose ends
  variants: [tie up the loose ends]
  kind: idiom
  partOfSpeech: verb
  definition: to finish the last small tasks
  example: I’m tying up loose ends before my holiday.
  register: neutral
  level: C1
  goals: [work]

- term: meet a deadline
  kind: collocation
  partOfSpeech: verb
  definition: to finish something by the agreed time
  example: We worked late to meet the deadline.
  register: neutral
  level: B1
  goals: [work, study]

- term: miss a deadline
  kind: collocation
  partOfSpeech: verb
  definition: to fail to finish by the agreed time
  example: She has never missed a deadline.
  register: neutral
  level: B1
  goals: [work, study]

- term: tight deadline
  kind: collocation
  partOfSpeech: noun
  definition: a time limit that is hard to meet
  example: We’re working to a tight deadline.
  register: neutral
  level: B1
  goals: [work, study]

- term: ahead of schedule
  kind: expression
  partOfSpeech: adjective
  definition: earlier than planned
  example: We finished two days ahead of schedule.
  register: neutral
  level: B1
  goals: [work]

- term: behind schedule
  kind: expression
  partOfSpeech: adjective
  definition: later than planned
  example: The building work is behind schedule.
  register: neutral
  level: B1
  goals: [work]

- term: on track
  kind: idiom
  partOfSpeech: adjective
  definition: likely to succeed or finish as planned
  example: We’re on track to launch in March.
  register: neutral
  level: B1
  goals: [work, study]

- term: off track
  kind: idiom
  partOfSpeech: adjective
  definition: no longer following the plan
  example: The project went off track in the summer.
  register: neutral
  level: B2
  goals: [work]

- term: back on track
  kind: idiom
  partOfSpeech: adjective
  definition: following the plan again after a problem
  example: One good week will get us back on track.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: on hold
  kind: idiom
  partOfSpeech: adjective
  definition: paused until later
  example: The redesign is on hold for now.
  register: neutral
  level: B1
  goals: [work]

- term: in the pipeline
  variants: [in the works]
  kind: idiom
  partOfSpeech: adjective
  definition: being planned or prepared
  example: We have two new products in the pipeline.
  literalUse:
    cues: [oil, gas, leak]
    example: There is oil in the pipeline.
  register: neutral
  level: B2
  goals: [work]

- term: up and running
  kind: idiom
  partOfSpeech: adjective
  definition: working properly
  example: The new site is up and running.
  register: neutral
  level: B2
  goals: [work]

- term: up in the air
  kind: idiom
  partOfSpeech: adjective
  definition: not decided yet
  example: Our travel plans are still up in the air.
  literalUse:
    cues: [ball, throw, balloon, kite]
    example: He threw the ball up in the air.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: on the back burner
  variants: [back burner]
  kind: idiom
  partOfSpeech: adjective
  definition: left until later because it is less urgent
  example: We’ve put that idea on the back burner.
  register: neutral
  level: C1
  goals: [work]

- term: from scratch
  kind: idiom
  partOfSpeech: adverb
  definition: from the very beginning, using nothing that existed
  example: We rebuilt the app from scratch.
  register: neutral
  level: B2
  goals: [work, study, dailyLife]

- term: back to square one
  kind: idiom
  partOfSpeech: adverb
  definition: at the start again after a failure
  example: If they say no, we’re back to square one.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: back to the drawing board
  kind: idiom
  partOfSpeech: adverb
  definition: starting a new plan because the last one failed
  example: The test failed, so it’s back to the drawing board.
  register: neutral
  level: B2
  goals: [work]

- term: get off the ground
  variants: [get something off the ground]
  kind: idiom
  partOfSpeech: verb
  definition: to start successfully
  example: The business took a year to get off the ground.
  register: neutral
  level: C1
  goals: [work]

- term: hit the ground running
  kind: idiom
  partOfSpeech: verb
  definition: to work well from the very start
  example: We need someone who can hit the ground running.
  register: neutral
  level: C1
  goals: [work]

- term: cut corners
  kind: idiom
  partOfSpeech: verb
  definition: to do something badly to save time or money
  example: We never cut corners on safety.
  register: neutral
  level: B2
  goals: [work]

- term: reinvent the wheel
  kind: idiom
  partOfSpeech: verb
  definition: to waste time creating something that already exists
  example: Use the template, there’s no need to reinvent the wheel.
  register: neutral
  level: B2
  goals: [work]

- term: boil the ocean
  kind: idiom
  partOfSpeech: verb
  definition: to attempt something far too big
  example: Let’s fix one page first, not boil the ocean.
  register: informal
  level: C1
  goals: [work]

- term: move the needle
  kind: idiom
  partOfSpeech: verb
  definition: to make a noticeable difference
  example: Small discounts won’t move the needle.
  register: informal
  level: C1
  goals: [work]

- term: move the goalposts
  variants: [shift the goalposts]
  kind: idiom
  partOfSpeech: verb
  definition: to change the rules or targets unfairly
  example: The client keeps moving the goalposts.
  register: neutral
  level: C1
  goals: [work]

- term: low-hanging fruit
  kind: idiom
  partOfSpeech: noun
  definition: the easiest things to achieve
  example: Let’s start with the low-hanging fruit.
  register: neutral
  level: B2
  goals: [work]

- term: quick win
  kind: collocation
  partOfSpeech: noun
  definition: an improvement that is fast and easy to make
  example: Fixing the sign-up form is a quick win.
  register: neutral
  level: B2
  goals: [work]

- term: drop the ball
  kind: idiom
  partOfSpeech: verb
  definition: to make a mistake by failing to do your part
  example: We dropped the ball on that order.
  literalUse:
    cues: [dog, goalkeeper, pitch]
    example: The goalkeeper dropped the ball.
  register: informal
  level: B2
  goals: [work]

- term: on the ball
  kind: idiom
  partOfSpeech: adjective
  definition: quick to notice and deal with things
  example: Our new assistant is really on the ball.
  register: informal
  level: B2
  goals: [work]

- term: keep your eye on the ball
  kind: idiom
  partOfSpeech: verb
  definition: to stay focused on what matters most
  example: We must keep our eye on the ball until launch.
  register: informal
  level: C1
  goals: [work]

- term: the ball is in your court
  variants: [the ball’s in your court, ball is in your court]
  kind: idiom
  partOfSpeech: phrase
  definition: it is your turn to act or decide
  example: We’ve made our offer, so the ball is in their court.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: put out fires
  variants: [fight fires, put out a fire]
  kind: idiom
  partOfSpeech: verb
  definition: to deal with urgent problems instead of planned work
  example: I spent the whole day putting out fires.
  literalUse:
    cues: [firefighter, hose, forest, blaze]
    example: Firefighters put out fires in the forest.
  register: informal
  level: C1
  goals: [work]

- term: fire drill
  kind: jargon
  partOfSpeech: noun
  definition: a sudden urgent task that disrupts everything
  example: The board’s request turned into a fire drill.
  otherSenses:
    - definition: a practice of leaving a building safely in case of fire
      example: We all left the building for the fire drill.
  register: informal
  level: C1
  goals: [work]

- term: all hands on deck
  kind: idiom
  partOfSpeech: phrase
  definition: everyone is needed to help
  example: It’s all hands on deck until the release.
  register: informal
  level: C1
  goals: [work]

- term: down to the wire
  kind: idiom
  partOfSpeech: adverb
  definition: until the very last moment
  example: The negotiations went down to the wire.
  register: informal
  level: C1
  goals: [work]

- term: at the eleventh hour
  variants: [eleventh hour]
  kind: idiom
  partOfSpeech: adverb
  definition: at the last possible moment
  example: They signed at the eleventh hour.
  register: neutral
  level: C1
  goals: [work]

- term: against the clock
  kind: idiom
  partOfSpeech: adverb
  definition: as fast as possible because time is short
  example: We’re working against the clock.
  register: neutral
  level: B2
  goals: [work]

- term: around the clock
  variants: [round the clock]
  kind: idiom
  partOfSpeech: adverb
  definition: all day and all night
  example: Support is available around the clock.
  register: neutral
  level: B2
  goals: [work]

- term: crunch time
  kind: idiom
  partOfSpeech: noun
  definition: the period of greatest pressure before a deadline
  example: It’s crunch time for the finance team.
  register: informal
  level: C1
  goals: [work]

- term: home stretch
  variants: [home straight]
  kind: idiom
  partOfSpeech: noun
  definition: the last part of a long task
  example: We’re in the home stretch now.
  register: neutral
  level: C1
  goals: [work]

- term: over the line
  variants: [across the finish line, over the finish line]
  kind: idiom
  partOfSpeech: adverb
  definition: to successful completion
  example: Thanks for helping to get the deal over the line.
  register: informal
  level: C1
  goals: [work]

- term: hit a snag
  kind: idiom
  partOfSpeech: verb
  definition: to meet a small unexpected problem
  example: We hit a snag with the payment provider.
  register: neutral
  level: C1
  goals: [work]

- term: hit a wall
  variants: [hit a brick wall]
  kind: idiom
  partOfSpeech: verb
  definition: to be unable to make more progress
  example: I’ve hit a wall with this analysis.
  literalUse:
    cues: [car, ball, van]
    example: The car hit a wall.
  register: informal
  level: C1
  goals: [work, study]

- term: bottleneck
  kind: jargon
  partOfSpeech: noun
  definition: the step that slows everything else down
  example: Approval is our biggest bottleneck.
  register: neutral
  level: B2
  goals: [work]

- term: blocker
  variants: [roadblock]
  kind: jargon
  partOfSpeech: noun
  definition: something that stops work from continuing
  example: Does anyone have any blockers today?
  register: neutral
  level: B2
  goals: [work]

- term: showstopper
  kind: jargon
  partOfSpeech: noun
  definition: a problem so serious that it stops a launch
  example: The bug is annoying but not a showstopper.
  register: informal
  level: C1
  goals: [work]

- term: stumbling block
  kind: idiom
  partOfSpeech: noun
  definition: something that prevents progress
  example: Cost is the main stumbling block.
  register: neutral
  level: C1
  goals: [work]

- term: teething problems
  variants: [teething troubles]
  kind: idiom
  partOfSpeech: noun
  definition: small problems at the start of something new
  example: The system had a few teething problems.
  register: neutral
  level: C1
  goals: [work]

- term: scope creep
  kind: jargon
  partOfSpeech: noun
  definition: the slow growth of a project beyond what was agreed
  example: Scope creep added two months to the project.
  register: neutral
  level: C1
  goals: [work]

- term: out of scope
  kind: expression
  partOfSpeech: adjective
  definition: not part of the agreed work
  example: Translation is out of scope for this phase.
  register: neutral
  level: B2
  goals: [work]

- term: deliverable
  kind: jargon
  partOfSpeech: noun
  definition: a piece of work that must be produced for someone
  example: The first deliverable is a prototype.
  register: neutral
  level: B2
  goals: [work]

- term: milestone
  kind: jargon
  partOfSpeech: noun
  definition: an important stage in a project
  example: We reached our first milestone on time.
  register: neutral
  level: B2
  goals: [work]

- term: roadmap
  variants: [road map]
  kind: jargon
  partOfSpeech: noun
  definition: a plan that shows what will be done and when
  example: Offline mode is on next year’s roadmap.
  register: neutral
  level: B2
  goals: [work]

- term: stakeholder
  kind: jargon
  partOfSpeech: noun
  definition: a person or group affected by a project
  example: We need to update the key stakeholders.
  register: neutral
  level: B2
  goals: [work]

- term: buy-in
  kind: jargon
  partOfSpeech: noun
  definition: people’s agreement and support for a plan
  example: We need buy-in from the sales team.
  register: neutral
  level: C1
  goals: [work]

- term: bandwidth
  kind: jargon
  partOfSpeech: noun
  definition: the time and energy to take on more work
  example: I don’t have the bandwidth for that this week.
  register: informal
  level: C1
  goals: [work]

- term: backlog
  kind: jargon
  partOfSpeech: noun
  definition: work that is waiting to be done
  example: We’re slowly clearing the backlog.
  register: neutral
  level: B2
  goals: [work]

- term: workaround
  kind: jargon
  partOfSpeech: noun
  definition: a temporary way to avoid a problem
  example: There’s a workaround until the fix is ready.
  register: neutral
  level: B2
  goals: [work]

- term: game plan
  kind: idiom
  partOfSpeech: noun
  definition: a plan for achieving something
  example: What’s our game plan for the pitch?
  register: neutral
  level: B2
  goals: [work]

- term: plan B
  kind: idiom
  partOfSpeech: noun
  definition: a second plan in case the first fails
  example: We need a plan B in case it rains.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: contingency plan
  kind: collocation
  partOfSpeech: noun
  definition: a plan for something that might go wrong
  example: Do we have a contingency plan for strikes?
  register: formal
  level: C1
  goals: [work]

- term: dry run
  variants: [trial run]
  kind: idiom
  partOfSpeech: noun
  definition: a practice before the real event
  example: Let’s do a dry run of the demo.
  register: neutral
  level: C1
  goals: [work]

- term: post-mortem
  variants: [postmortem]
  kind: jargon
  partOfSpeech: noun
  definition: a review of what happened after a project or failure
  example: We’ll hold a post-mortem on the outage.
  register: neutral
  level: C1
  goals: [work]

- term: lessons learned
  variants: [lessons learnt]
  kind: collocation
  partOfSpeech: noun
  definition: what an experience teaches you for next time
  example: The report ends with lessons learned.
  register: neutral
  level: B2
  goals: [work]

- term: best practice
  kind: collocation
  partOfSpeech: noun
  definition: the way of working that is accepted as best
  example: It’s best practice to test on real devices.
  register: neutral
  level: B2
  goals: [work]

- term: root cause
  kind: collocation
  partOfSpeech: noun
  definition: the basic reason for a problem
  example: We still haven’t found the root cause.
  register: neutral
  level: B2
  goals: [work]

- term: lead time
  kind: jargon
  partOfSpeech: noun
  definition: the time between ordering or starting and delivery
  example: The lead time for parts is six weeks.
  register: neutral
  level: C1
  goals: [work]

- term: turnaround time
  kind: jargon
  partOfSpeech: noun
  definition: the time it takes to complete a request
  example: Our turnaround time is two days.
  register: neutral
  level: C1
  goals: [work]

- term: work in progress
  variants: [WIP]
  kind: collocation
  partOfSpeech: noun
  definition: something that is not finished yet
  example: The slides are still a work in progress.
  register: neutral
  level: B2
  goals: [work, study]

- term: heavy lifting
  kind: idiom
  partOfSpeech: noun
  definition: the hardest part of the work
  example: The script does the heavy lifting.
  register: informal
  level: C1
  goals: [work]

- term: moving parts
  kind: idiom
  partOfSpeech: noun
  definition: the many separate things that make something complex
  example: This project has a lot of moving parts.
  register: neutral
  level: C1
  goals: [work]

- term: moving target
  kind: idiom
  partOfSpeech: noun
  definition: a goal that keeps changing
  example: The launch date is a moving target.
  register: neutral
  level: C1
  goals: [work]

- term: nuts and bolts
  kind: idiom
  partOfSpeech: noun
  definition: the basic practical details
  example: Let’s get into the nuts and bolts of the plan.
  register: neutral
  level: C1
  goals: [work]

- term: nitty-gritty
  kind: idiom
  partOfSpeech: noun
  definition: the most basic and important details
  example: Now for the nitty-gritty of the budget.
  register: informal
  level: C1
  goals: [work]

- term: green light
  kind: idiom
  partOfSpeech: noun
  definition: permission to start
  example: The board gave us the green light.
  literalUse:
    cues: [traffic, driver, car]
    example: The driver waited for the green light.
  register: neutral
  level: B2
  goals: [work]

- term: red flag
  kind: idiom
  partOfSpeech: noun
  definition: a sign that something may be wrong
  example: Late payments are a red flag.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: red tape
  kind: idiom
  partOfSpeech: noun
  definition: official rules that cause delay
  example: There’s a lot of red tape in getting a permit.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: pull the plug
  kind: idiom
  partOfSpeech: verb
  definition: to stop a project or activity
  example: Investors pulled the plug after a year.
  register: informal
  level: C1
  goals: [work]

- term: pull the trigger
  kind: idiom
  partOfSpeech: verb
  definition: to finally commit to a decision
  example: We’re ready to pull the trigger on the new office.
  literalUse:
    cues: [gun, rifle, shoot]
    example: He raised the gun and pulled the trigger.
  register: informal
  level: C1
  goals: [work]

- term: jump the gun
  kind: idiom
  partOfSpeech: verb
  definition: to act too soon
  example: We jumped the gun by announcing the date.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: jump through hoops
  kind: idiom
  partOfSpeech: verb
  definition: to do many annoying things to get something
  example: We had to jump through hoops to get approval.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: kick the can down the road
  kind: idiom
  partOfSpeech: verb
  definition: to delay dealing with a problem
  example: Another extension just kicks the can down the road.
  register: informal
  level: C1
  goals: [work]

- term: throw a spanner in the works
  variants: [throw a wrench in the works]
  kind: idiom
  partOfSpeech: verb
  definition: to spoil a plan
  example: The strike threw a spanner in the works.
  register: informal
  level: C1
  goals: [work]

- term: put the cart before the horse
  kind: idiom
  partOfSpeech: verb
  definition: to do things in the wrong order
  example: Hiring before we have funding is putting the cart before the horse.
  register: neutral
  level: C1
  goals: [work]

- term: get your ducks in a row
  variants: [have your ducks in a row]
  kind: idiom
  partOfSpeech: verb
  definition: to get everything well organised
  example: Let’s get our ducks in a row before the audit.
  register: informal
  level: C1
  goals: [work]

- term: cover all the bases
  variants: [cover your bases, cover all bases]
  kind: idiom
  partOfSpeech: verb
  definition: to prepare for every possibility
  example: I booked two rooms to cover all the bases.
  register: informal
  level: C1
  goals: [work]

- term: dot the i’s and cross the t’s
  kind: idiom
  partOfSpeech: verb
  definition: to check every small detail
  example: We just need to dot the i’s and cross the t’s.
  register: neutral
  level: C1
  goals: [work]

- term: by the book
  kind: idiom
  partOfSpeech: adverb
  definition: exactly according to the rules
  example: Our auditor does everything by the book.
  register: neutral
  level: C1
  goals: [work]

- term: set in stone
  variants: [carved in stone]
  kind: idiom
  partOfSpeech: adjective
  definition: impossible to change
  example: The dates aren’t set in stone.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: play it by ear
  kind: idiom
  partOfSpeech: verb
  definition: to decide what to do as things happen
  example: I’m not sure how long it’ll take, so let’s play it by ear.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: on the fly
  kind: idiom
  partOfSpeech: adverb
  definition: while something is happening, without preparation
  example: We had to change the demo on the fly.
  register: informal
  level: C1
  goals: [work]

- term: ad hoc
  kind: expression
  partOfSpeech: adjective
  definition: done only when needed, without a plan
  example: We meet on an ad hoc basis.
  register: formal
  level: C1
  goals: [work]

- term: in the long run
  kind: idiom
  partOfSpeech: adverb
  definition: over a long period in the future
  example: Training saves money in the long run.
  register: neutral
  level: B1
  goals: [work, study, dailyLife, exams]

- term: down the line
  variants: [down the road]
  kind: idiom
  partOfSpeech: adverb
  definition: at some time in the future
  example: This could cause problems down the line.
  literalUse:
    cues: [walk, drive, live, shop]
    example: We walked down the road.
  register: neutral
  level: B2
  goals: [work]

- term: make progress
  kind: collocation
  partOfSpeech: verb
  definition: to get closer to finishing or improving
  example: We’ve made good progress this week.
  register: neutral
  level: B1
  goals: [work, study]

- term: make headway
  kind: collocation
  partOfSpeech: verb
  definition: to make progress with something difficult
  example: We’re finally making headway on the backlog.
  register: neutral
  level: C1
  goals: [work, study]

- term: take ownership
  kind: collocation
  partOfSpeech: verb
  definition: to accept full responsibility for something
  example: She took ownership of the problem.
  register: neutral
  level: B2
  goals: [work]

- term: take the lead
  kind: idiom
  partOfSpeech: verb
  definition: to take charge of something
  example: Raj will take the lead on hiring.
  register: neutral
  level: B2
  goals: [work]

- term: set a goal
  variants: [set a target]
  kind: collocation
  partOfSpeech: verb
  definition: to decide what you want to achieve
  example: We set ambitious goals for the year.
  register: neutral
  level: B1
  goals: [work, study]

- term: hit a target
  variants: [meet a target]
  kind: collocation
  partOfSpeech: verb
  definition: to achieve the result that was planned
  example: The team hit its target in November.
  register: neutral
  level: B2
  goals: [work]

- term: manage expectations
  kind: collocation
  partOfSpeech: verb
  definition: to make sure that people do not hope for too much
  example: We should manage their expectations about the date.
  register: neutral
  level: C1
  goals: [work]

- term: address an issue
  kind: collocation
  partOfSpeech: verb
  definition: to start dealing with a problem
  example: The update addresses several issues.
  register: formal
  level: B2
  goals: [work, study, exams]

- term: top priority
  kind: collocation
  partOfSpeech: noun
  definition: the most important thing to deal with
  example: Safety is our top priority.
  register: neutral
  level: B1
  goals: [work]

- term: keep track of
  kind: idiom
  partOfSpeech: verb
  definition: to stay informed about something as it changes
  example: I keep track of my hours in a spreadsheet.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: keep tabs on
  kind: idiom
  partOfSpeech: verb
  definition: to watch something carefully over time
  example: Can you keep tabs on the spending?
  register: informal
  level: C1
  goals: [work]

- term: keep an eye on
  kind: idiom
  partOfSpeech: verb
  definition: to watch something to make sure it is all right
  example: Keep an eye on the error rate.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: take stock
  kind: idiom
  partOfSpeech: verb
  definition: to stop and think carefully about a situation
  example: Let’s take stock before we spend more.
  register: neutral
  level: C1
  goals: [work]

- term: fast-track
  kind: jargon
  partOfSpeech: phrase
  definition: to make something happen sooner than usual
  example: We can fast-track your application.
  register: neutral
  level: C1
  goals: [work]

- term: streamline
  kind: jargon
  partOfSpeech: verb
  definition: to make a process simpler and faster
  example: We streamlined the approval process.
  register: neutral
  level: C1
  goals: [work]

- term: escalate
  kind: jargon
  partOfSpeech: verb
  definition: to pass a problem to someone more senior
  example: I’ll escalate the ticket to my manager.
  register: neutral
  level: B2
  goals: [work]

- term: take a stab at
  variants: [take a crack at, have a crack at]
  kind: idiom
  partOfSpeech: verb
  definition: to try to do something
  example: I’ll take a stab at the first draft.
  register: informal
  level: C1
  goals: [work]

- term: spin your wheels
  kind: idiom
  partOfSpeech: verb
  definition: to use effort without making progress
  example: We’ve been spinning our wheels for a week.
  register: informal
  level: C1
  goals: [work]

- term: drag your feet
  variants: [drag your heels]
  kind: idiom
  partOfSpeech: verb
  definition: to be slow on purpose
  example: The supplier is dragging its feet.
  register: neutral
  level: C1
  goals: [work]

- term: bogged down
  kind: idiom
  partOfSpeech: adjective
  definition: so caught up in something that you cannot progress
  example: Don’t get bogged down in details.
  register: neutral
  level: C1
  goals: [work, study]

- term: bite off more than you can chew
  kind: idiom
  partOfSpeech: verb
  definition: to take on more than you can manage
  example: Don’t bite off more than you can chew.
  register: informal
  level: B2
  goals: [work, dailyLife]
