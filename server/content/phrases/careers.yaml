- term: learn the ropes
  variants: [know the ropes]
  kind: idiom
  partOfSpeech: verb
  definition: to learn how a job is done
  example: It took me a month to learn the ropes.
  register: neutral
  level: B2
  goals: [work]

- term: show someone the ropes
  kind: idiom
  partOfSpeech: verb
  definition: to teach someone how a job is done
  example: Kim will show you the ropes.
  register: neutral
  level: B2
  goals: [work]

- term: onboarding
  kind: jargon
  partOfSpeech: noun
  definition: the process of helping a new employee or customer start
  example: Onboarding takes about two weeks.
  register: neutral
  level: B2
  goals: [work]

- term: get your foot in the door
  variants: [get a foot in the door]
  kind: idiom
  partOfSpeech: verb
  definition: to get a first chance in a company or field
  example: An internship gets your foot in the door.
  register: neutral
  level: C1
  goals: [work]

- term: climb the ladder
  variants: [climb the corporate ladder, climb the career ladder]
  kind: idiom
  partOfSpeech: verb
  definition: to move to more senior jobs
  example: She climbed the ladder quickly.
  literalUse:
    cues: [roof, paint, window]
    example: He climbed the ladder to the roof.
  register: neutral
  level: B2
  goals: [work]

- term: work your way up
  kind: idiom
  partOfSpeech: verb
  definition: to reach a senior job step by step
  example: He worked his way up from the warehouse.
  register: neutral
  level: B2
  goals: [work]

- term: glass ceiling
  kind: idiom
  partOfSpeech: noun
  definition: an unseen barrier that keeps a group from top jobs
  example: She broke through the glass ceiling.
  register: neutral
  level: C1
  goals: [work, exams]

- term: track record
  kind: idiom
  partOfSpeech: noun
  definition: someone’s past results
  example: He has a strong track record in sales.
  register: neutral
  level: B2
  goals: [work]

- term: hands-on
  kind: idiom
  partOfSpeech: adjective
  definition: involving real practice, or closely involved
  example: I have hands-on experience with payroll.
  register: neutral
  level: B2
  goals: [work]

- term: soft skills
  kind: collocation
  partOfSpeech: noun
  definition: abilities such as communication and teamwork
  example: Soft skills matter as much as coding.
  register: neutral
  level: B2
  goals: [work]

- term: transferable skills
  kind: collocation
  partOfSpeech: noun
  definition: abilities that are useful in many jobs
  example: Teaching gave me transferable skills.
  register: neutral
  level: B2
  goals: [work]

- term: team player
  kind: idiom
  partOfSpeech: noun
  definition: someone who works well with others
  example: We’re looking for a team player.
  register: neutral
  level: B1
  goals: [work]

- term: self-starter
  kind: idiom
  partOfSpeech: noun
  definition: someone who works well without being told what to do
  example: The role suits a self-starter.
  register: neutral
  level: C1
  goals: [work]

- term: go-getter
  kind: idiom
  partOfSpeech: noun
  definition: an energetic person who wants to succeed
  example: She’s a real go-getter.
  register: informal
  level: C1
  goals: [work]

- term: go-to person
  kind: idiom
  partOfSpeech: noun
  definition: the person everyone asks for help with something
  example: Ali is our go-to person for contracts.
  register: informal
  level: B2
  goals: [work]

- term: good fit
  kind: collocation
  partOfSpeech: noun
  definition: a person or thing that suits a role well
  example: I think she’d be a good fit for the team.
  register: neutral
  level: B2
  goals: [work]

- term: strong suit
  kind: idiom
  partOfSpeech: noun
  definition: something you are good at
  example: Public speaking isn’t my strong suit.
  register: neutral
  level: C1
  goals: [work]

- term: in your wheelhouse
  kind: idiom
  partOfSpeech: adjective
  definition: within your area of skill
  example: Data analysis is right in my wheelhouse.
  register: informal
  level: C1
  goals: [work]

- term: comfort zone
  kind: idiom
  partOfSpeech: noun
  definition: the situations in which you feel safe
  example: The role pushed me out of my comfort zone.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: wear many hats
  variants: [wear a lot of hats, wear multiple hats]
  kind: idiom
  partOfSpeech: verb
  definition: to have several different roles
  example: In a startup you wear many hats.
  register: neutral
  level: C1
  goals: [work]

- term: go the extra mile
  kind: idiom
  partOfSpeech: verb
  definition: to make more effort than expected
  example: She always goes the extra mile for clients.
  register: neutral
  level: B2
  goals: [work]

- term: go above and beyond
  kind: idiom
  partOfSpeech: verb
  definition: to do much more than your job requires
  example: Thank you for going above and beyond.
  register: neutral
  level: B2
  goals: [work]

- term: pull your weight
  kind: idiom
  partOfSpeech: verb
  definition: to do your fair share of work
  example: Everyone has to pull their weight.
  register: neutral
  level: B2
  goals: [work]

- term: pick up the slack
  variants: [take up the slack]
  kind: idiom
  partOfSpeech: verb
  definition: to do work that someone else has left
  example: We picked up the slack while he was away.
  register: neutral
  level: C1
  goals: [work]

- term: roll up your sleeves
  kind: idiom
  partOfSpeech: verb
  definition: to get ready to work hard
  example: Let’s roll up our sleeves and fix it.
  register: neutral
  level: B2
  goals: [work]

- term: step up to the plate
  kind: idiom
  partOfSpeech: verb
  definition: to take responsibility when it is needed
  example: Someone has to step up to the plate.
  register: informal
  level: C1
  goals: [work]

- term: hold the fort
  variants: [hold down the fort]
  kind: idiom
  partOfSpeech: verb
  definition: to look after things while someone is away
  example: Can you hold the fort while I’m at lunch?
  register: informal
  level: C1
  goals: [work]

- term: have a lot on your plate
  variants: [have too much on your plate, have enough on your plate]
  kind: idiom
  partOfSpeech: verb
  definition: to have a lot to deal with
  example: I have a lot on my plate this week.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: on your plate
  kind: idiom
  partOfSpeech: adjective
  definition: among the tasks you must deal with
  example: What’s on your plate today?
  literalUse:
    cues: [food, eat, dinner, vegetable]
    example: Eat the food on your plate.
  register: informal
  level: B2
  goals: [work]

- term: have your hands full
  kind: idiom
  partOfSpeech: verb
  definition: to be very busy
  example: She has her hands full with the audit.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: snowed under
  kind: idiom
  partOfSpeech: adjective
  definition: having far too much work
  example: I’m snowed under with applications.
  register: informal
  level: C1
  goals: [work]

- term: swamped
  kind: jargon
  partOfSpeech: adjective
  definition: extremely busy
  example: Sorry, I’m swamped today.
  register: informal
  level: B2
  goals: [work]

- term: tied up
  kind: idiom
  partOfSpeech: adjective
  definition: busy and not available
  example: I’m tied up until four.
  literalUse:
    cues: [rope, boat, dog]
    example: The boat was tied up.
  register: neutral
  level: B2
  goals: [work]

- term: spread yourself too thin
  variants: [stretch yourself too thin]
  kind: idiom
  partOfSpeech: verb
  definition: to try to do too many things at once
  example: Don’t spread yourself too thin.
  register: neutral
  level: C1
  goals: [work]

- term: stretched thin
  variants: [spread thin]
  kind: idiom
  partOfSpeech: adjective
  definition: having too much to do with too little
  example: The support team is stretched thin.
  register: neutral
  level: C1
  goals: [work]

- term: burn out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to become exhausted from too much work
  example: She burned out after two years of overtime.
  register: neutral
  level: B2
  goals: [work]

- term: burn the midnight oil
  kind: idiom
  partOfSpeech: verb
  definition: to work late into the night
  example: We burned the midnight oil to finish the bid.
  register: neutral
  level: C1
  goals: [work, study]

- term: burn the candle at both ends
  kind: idiom
  partOfSpeech: verb
  definition: to tire yourself by doing too much
  example: You can’t keep burning the candle at both ends.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: work-life balance
  kind: collocation
  partOfSpeech: noun
  definition: a healthy split between work and the rest of life
  example: I moved for a better work-life balance.
  register: neutral
  level: B1
  goals: [work]

- term: heavy workload
  kind: collocation
  partOfSpeech: noun
  definition: a large amount of work to do
  example: Nurses have a heavy workload.
  register: neutral
  level: B1
  goals: [work, study]

- term: nine-to-five
  kind: idiom
  partOfSpeech: adjective
  definition: with regular office hours
  example: I didn’t want a nine-to-five job.
  register: neutral
  level: B2
  goals: [work]

- term: work from home
  variants: [WFH]
  kind: expression
  partOfSpeech: verb
  definition: to do your job at home
  example: I work from home on Fridays.
  register: neutral
  level: B1
  goals: [work]

- term: time off
  kind: collocation
  partOfSpeech: noun
  definition: time away from work
  example: I’m taking some time off in July.
  register: neutral
  level: B1
  goals: [work]

- term: annual leave
  variants: [paid time off, PTO]
  kind: collocation
  partOfSpeech: noun
  definition: paid holiday from work
  example: I have five days of annual leave left.
  register: neutral
  level: B2
  goals: [work]

- term: call in sick
  kind: expression
  partOfSpeech: verb
  definition: to tell your employer that you are too ill to work
  example: Two people called in sick today.
  register: neutral
  level: B1
  goals: [work]

- term: clock in
  variants: [clock out]
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to record the time you start or finish work
  example: We clock in at seven.
  register: neutral
  level: B2
  goals: [work]

- term: knock off
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to stop work for the day
  example: I usually knock off at five.
  register: informal
  level: C1
  goals: [work]

- term: slack off
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to work less hard than you should
  example: People slack off before the holidays.
  register: informal
  level: B2
  goals: [work, study]

- term: lay off
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to end someone’s job because there is not enough work
  example: The factory laid off fifty workers.
  register: neutral
  level: B2
  goals: [work]

- term: let someone go
  kind: expression
  partOfSpeech: verb
  definition: to dismiss someone from a job
  example: They had to let two people go.
  register: neutral
  level: B2
  goals: [work]

- term: get the sack
  variants: [get the axe, get the boot]
  kind: idiom
  partOfSpeech: verb
  definition: to be dismissed from a job
  example: He got the sack for lying.
  register: informal
  level: B2
  goals: [work]

- term: make someone redundant
  variants: [made redundant]
  kind: expression
  partOfSpeech: verb
  definition: to end someone’s job because it is no longer needed
  example: The bank made her redundant in May.
  register: neutral
  level: B2
  goals: [work]

- term: hand in your notice
  variants: [give notice, give your notice]
  kind: expression
  partOfSpeech: verb
  definition: to tell your employer that you are leaving
  example: I handed in my notice yesterday.
  register: neutral
  level: B2
  goals: [work]

- term: notice period
  kind: collocation
  partOfSpeech: noun
  definition: the time you must work after resigning
  example: My notice period is one month.
  register: neutral
  level: B2
  goals: [work]

- term: step down
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to leave an important job
  example: The chair will step down in June.
  register: neutral
  level: B2
  goals: [work]

- term: jump ship
  kind: idiom
  partOfSpeech: verb
  definition: to leave for another employer
  example: Three engineers jumped ship last month.
  register: informal
  level: C1
  goals: [work]

- term: burn your bridges
  variants: [burn bridges]
  kind: idiom
  partOfSpeech: verb
  definition: to damage relationships so that you cannot go back
  example: Leave politely and don’t burn your bridges.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: land a job
  kind: collocation
  partOfSpeech: verb
  definition: to succeed in getting a job
  example: She landed a great job in Berlin.
  register: informal
  level: B2
  goals: [work]

- term: apply for
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to ask formally for a job or place
  example: I applied for three jobs this week.
  register: neutral
  level: B1
  goals: [work, study]

- term: cover letter
  variants: [covering letter]
  kind: collocation
  partOfSpeech: noun
  definition: a letter sent with a job application
  example: Keep your cover letter to one page.
  register: neutral
  level: B1
  goals: [work]

- term: pay rise
  variants: [pay raise]
  kind: collocation
  partOfSpeech: noun
  definition: an increase in salary
  example: I asked for a pay rise.
  register: neutral
  level: B1
  goals: [work]

- term: performance review
  kind: collocation
  partOfSpeech: noun
  definition: a meeting about how well you do your job
  example: My performance review is next week.
  register: neutral
  level: B2
  goals: [work]

- term: constructive feedback
  variants: [constructive criticism]
  kind: collocation
  partOfSpeech: noun
  definition: comments meant to help you improve
  example: Thanks for the constructive feedback.
  register: neutral
  level: B2
  goals: [work, study]

- term: room for improvement
  kind: idiom
  partOfSpeech: noun
  definition: the possibility of being better
  example: It’s good, but there’s room for improvement.
  register: neutral
  level: B2
  goals: [work, study]

- term: line manager
  kind: collocation
  partOfSpeech: noun
  definition: the person directly in charge of you
  example: Ask your line manager first.
  register: neutral
  level: B2
  goals: [work]

- term: direct report
  kind: jargon
  partOfSpeech: noun
  definition: someone you manage directly
  example: She has six direct reports.
  register: neutral
  level: C1
  goals: [work]

- term: report to
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to have someone as your manager
  example: I report to the head of sales.
  literalUse:
    cues: [police]
    example: It was reported to the police.
  register: neutral
  level: B2
  goals: [work]

- term: in charge of
  kind: expression
  partOfSpeech: adjective
  definition: responsible for
  example: Who’s in charge of the budget?
  register: neutral
  level: B1
  goals: [work]

- term: head up
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to lead a team or department
  example: She heads up our research unit.
  literalUse:
    cues: [stairs, hill, north, mountain]
    example: We headed up the hill.
  register: neutral
  level: C1
  goals: [work]

- term: headcount
  kind: jargon
  partOfSpeech: noun
  definition: the number of people employed
  example: We can’t increase headcount this year.
  register: neutral
  level: C1
  goals: [work]

- term: micromanage
  kind: jargon
  partOfSpeech: verb
  definition: to control every small detail of someone’s work
  example: Good managers don’t micromanage.
  register: neutral
  level: C1
  goals: [work]

- term: higher-up
  kind: idiom
  partOfSpeech: noun
  definition: a more senior person in an organisation
  example: The higher-ups haven’t decided yet.
  register: informal
  level: C1
  goals: [work]

- term: above your pay grade
  kind: idiom
  partOfSpeech: adjective
  definition: too senior a matter for you to decide
  example: That decision is above my pay grade.
  register: informal
  level: C1
  goals: [work]

- term: office politics
  kind: collocation
  partOfSpeech: noun
  definition: the struggle for power among colleagues
  example: I try to stay out of office politics.
  register: neutral
  level: B2
  goals: [work]

- term: side hustle
  kind: idiom
  partOfSpeech: noun
  definition: extra paid work outside your main job
  example: Photography is my side hustle.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: dead-end job
  kind: collocation
  partOfSpeech: noun
  definition: a job with no chance of progress
  example: He felt stuck in a dead-end job.
  register: neutral
  level: B2
  goals: [work]

- term: big shoes to fill
  kind: idiom
  partOfSpeech: phrase
  definition: a high standard set by the person before you
  example: Her successor has big shoes to fill.
  register: neutral
  level: C1
  goals: [work]

- term: throw someone in at the deep end
  variants: [throw someone in the deep end]
  kind: idiom
  partOfSpeech: verb
  definition: to give someone a hard task with no preparation
  example: They threw me in at the deep end.
  register: neutral
  level: C1
  goals: [work]

- term: out of your depth
  variants: [in over your head]
  kind: idiom
  partOfSpeech: adjective
  definition: in a situation too difficult for you
  example: I felt out of my depth in the first week.
  register: neutral
  level: C1
  goals: [work, study]

- term: find your feet
  kind: idiom
  partOfSpeech: verb
  definition: to become confident in a new situation
  example: Give her time to find her feet.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: get the hang of
  kind: idiom
  partOfSpeech: verb
  definition: to learn how to do something
  example: You’ll soon get the hang of it.
  register: informal
  level: B2
  goals: [work, study, dailyLife]

- term: cut out for
  kind: idiom
  partOfSpeech: adjective
  definition: naturally suited to
  example: I’m not cut out for night shifts.
  register: neutral
  level: C1
  goals: [work]

- term: up to scratch
  variants: [up to par, up to snuff]
  kind: idiom
  partOfSpeech: adjective
  definition: good enough
  example: The first draft wasn’t up to scratch.
  register: informal
  level: C1
  goals: [work]

- term: knock it out of the park
  variants: [hit it out of the park]
  kind: idiom
  partOfSpeech: verb
  definition: to do something extremely well
  example: You knocked it out of the park today.
  register: informal
  level: C1
  goals: [work]

- term: pat on the back
  kind: idiom
  partOfSpeech: noun
  definition: praise for good work
  example: The team deserves a pat on the back.
  register: neutral
  level: B2
  goals: [work]

- term: shout-out
  kind: idiom
  partOfSpeech: noun
  definition: public thanks or praise
  example: A big shout-out to the support team.
  register: informal
  level: B2
  goals: [work]

- term: take credit
  variants: [take the credit]
  kind: collocation
  partOfSpeech: verb
  definition: to accept praise for something
  example: He took all the credit for my idea.
  register: neutral
  level: B2
  goals: [work]

- term: take the initiative
  kind: idiom
  partOfSpeech: verb
  definition: to act without waiting to be told
  example: She took the initiative and called the client.
  register: neutral
  level: B2
  goals: [work]

- term: pass the buck
  kind: idiom
  partOfSpeech: verb
  definition: to give your responsibility or blame to someone else
  example: Stop passing the buck and fix it.
  register: informal
  level: C1
  goals: [work]

- term: throw someone under the bus
  kind: idiom
  partOfSpeech: verb
  definition: to blame someone to protect yourself
  example: He threw his assistant under the bus.
  register: informal
  level: C1
  goals: [work]

- term: point fingers
  variants: [point the finger]
  kind: idiom
  partOfSpeech: verb
  definition: to blame people
  example: Let’s fix it instead of pointing fingers.
  register: neutral
  level: C1
  goals: [work]

- term: step on someone’s toes
  variants: [tread on someone’s toes]
  kind: idiom
  partOfSpeech: verb
  definition: to upset someone by interfering in their work
  example: I don’t want to step on your toes.
  register: neutral
  level: C1
  goals: [work]

- term: go over someone’s head
  kind: idiom
  partOfSpeech: verb
  definition: to go to someone’s manager instead of to them
  example: She went over my head to get approval.
  otherSenses:
    - definition: to be too hard for someone to understand
      example: The lecture went over my head.
  register: neutral
  level: C1
  goals: [work]

- term: breathe down someone’s neck
  kind: idiom
  partOfSpeech: verb
  definition: to watch someone too closely
  example: I can’t work with him breathing down my neck.
  register: informal
  level: C1
  goals: [work]

- term: rock the boat
  kind: idiom
  partOfSpeech: verb
  definition: to cause trouble by challenging how things are
  example: He’s new and doesn’t want to rock the boat.
  register: informal
  level: C1
  goals: [work]

- term: have someone’s back
  kind: idiom
  partOfSpeech: verb
  definition: to be ready to support someone
  example: Don’t worry, I have your back.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: cut someone some slack
  kind: idiom
  partOfSpeech: verb
  definition: to be less strict with someone
  example: Cut him some slack, it’s his first week.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: get off on the wrong foot
  variants: [start off on the wrong foot]
  kind: idiom
  partOfSpeech: verb
  definition: to start a relationship badly
  example: We got off on the wrong foot.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: clear the air
  kind: idiom
  partOfSpeech: verb
  definition: to end bad feeling by talking openly
  example: We had a coffee to clear the air.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: put in a good word
  kind: idiom
  partOfSpeech: verb
  definition: to recommend someone
  example: I’ll put in a good word for you.
  register: neutral
  level: C1
  goals: [work]

- term: pull strings
  kind: idiom
  partOfSpeech: verb
  definition: to use your contacts to get something
  example: He pulled strings to get the interview.
  register: neutral
  level: C1
  goals: [work]

- term: build rapport
  kind: collocation
  partOfSpeech: verb
  definition: to develop a friendly, trusting relationship
  example: Small talk helps you build rapport.
  register: neutral
  level: C1
  goals: [work]

- term: walk the talk
  variants: [walk the walk]
  kind: idiom
  partOfSpeech: verb
  definition: to do what you say should be done
  example: Leaders have to walk the talk.
  register: informal
  level: C1
  goals: [work]

- term: herd cats
  kind: idiom
  partOfSpeech: verb
  definition: to try to organise people who will not cooperate
  example: Scheduling this group is like herding cats.
  register: informal
  level: C1
  goals: [work]

- term: in silos
  variants: [in a silo]
  kind: idiom
  partOfSpeech: adjective
  definition: separately, without sharing information
  example: The teams work in silos.
  register: neutral
  level: C1
  goals: [work]

- term: behind the scenes
  kind: idiom
  partOfSpeech: adverb
  definition: out of public view
  example: A lot of work goes on behind the scenes.
  register: neutral
  level: B2
  goals: [work]

- term: in hot water
  kind: idiom
  partOfSpeech: adjective
  definition: in trouble
  example: The post landed him in hot water.
  literalUse:
    cues: [wash, soak, boil]
    example: Wash it in hot water.
  register: informal
  level: C1
  goals: [work]

- term: on the same wavelength
  kind: idiom
  partOfSpeech: adjective
  definition: thinking in a similar way
  example: My co-founder and I are on the same wavelength.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: in the same boat
  kind: idiom
  partOfSpeech: adjective
  definition: in the same difficult situation
  example: We’re all in the same boat.
  register: neutral
  level: B2
  goals: [work, study, dailyLife]

- term: heads down
  kind: idiom
  partOfSpeech: adjective
  definition: working with full concentration
  example: I’m heads down on the report today.
  register: informal
  level: C1
  goals: [work]

- term: on the right track
  kind: idiom
  partOfSpeech: adjective
  definition: doing something in a way likely to succeed
  example: Your draft is on the right track.
  register: neutral
  level: B2
  goals: [work, study]

- term: get your act together
  kind: idiom
  partOfSpeech: verb
  definition: to become better organised
  example: We need to get our act together before the audit.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: throw in the towel
  kind: idiom
  partOfSpeech: verb
  definition: to give up
  example: After three failures he threw in the towel.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: bend over backwards
  variants: [bend over backward]
  kind: idiom
  partOfSpeech: verb
  definition: to try extremely hard to help
  example: We bent over backwards for that client.
  register: informal
  level: C1
  goals: [work]

- term: get your head around
  variants: [wrap your head around, get your head round]
  kind: idiom
  partOfSpeech: verb
  definition: to manage to understand something difficult
  example: I can’t get my head around the new tax rules.
  register: informal
  level: C1
  goals: [work, study]

- term: get to grips with
  variants: [come to grips with]
  kind: idiom
  partOfSpeech: verb
  definition: to start to understand and deal with something
  example: I’m getting to grips with the software.
  register: neutral
  level: C1
  goals: [work, study]

- term: get to the bottom of
  kind: idiom
  partOfSpeech: verb
  definition: to find the real cause of something
  example: We’ll get to the bottom of this error.
  register: neutral
  level: B2
  goals: [work]

- term: align on
  variants: [get aligned]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to agree on a shared plan or view
  example: Let’s align on priorities first.
  register: neutral
  level: C1
  goals: [work]

- term: own up
  variants: [own up to]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to admit that you did something wrong
  example: He owned up to the mistake.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: water cooler
  kind: jargon
  partOfSpeech: noun
  definition: the place or time for casual office chat
  example: I miss the water cooler conversations.
  register: informal
  level: C1
  goals: [work]
