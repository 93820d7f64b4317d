- term: push back
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to disagree with or resist a plan or request
  example: The designers pushed back on the idea.
  otherSenses:
    - definition: to move something to a later time
      example: Can we push the meeting back, given the new deadline?
  register: neutral
  level: B2
  goals: [work]

- term: circle back
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to return to a topic or person later
  example: Let’s circle back to pricing once we have the numbers.
  register: informal
  level: C1
  goals: [work]

- term: touch base
  kind: idiom
  partOfSpeech: verb
  definition: to talk briefly with someone to share news
  example: I’ll touch base with you after the client call.
  register: informal
  level: B2
  goals: [work]

- term: follow up
  variants: [follow up on, follow up with]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to contact someone again or take the next step on something
  example: I’m following up on the invoice I sent last week.
  register: neutral
  level: B1
  goals: [work]

- term: catch up
  variants: [catch up with]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to talk and share recent news
  example: Shall we catch up over coffee tomorrow?
  otherSenses:
    - definition: to reach the same point as others who are ahead
      example: Our rivals are catching up fast.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: bring up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to start talking about a subject
  example: Thanks for bringing that up.
  otherSenses:
    - definition: to look after a child until they are an adult
      example: She brought up three children on her own.
  register: neutral
  level: B1
  goals: [work, study, dailyLife]

- term: wrap up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to finish something
  example: Let’s wrap up, as we only have two minutes left.
  register: neutral
  level: B2
  goals: [work]

- term: kick off
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to start a meeting, project or event
  example: I’ll kick things off with a quick update.
  register: neutral
  level: B2
  goals: [work]

- term: go over
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to check or explain something carefully
  example: Can we go over the figures once more?
  literalUse:
    cues: [bridge, hill, fence, wall]
    example: We went over the bridge.
  register: neutral
  level: B1
  goals: [work, study]

- term: run through
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to explain or practise something quickly from start to finish
  example: Let me run through the agenda first.
  literalUse:
    cues: [park, forest, street, field, wood]
    example: The children ran through the park.
  register: neutral
  level: B2
  goals: [work]

- term: walk someone through
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to explain something to someone step by step
  example: Could you walk me through the proposal?
  register: neutral
  level: B2
  goals: [work]

- term: talk through
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to discuss something in detail
  example: Let’s talk it through before we decide.
  register: neutral
  level: B2
  goals: [work]

- term: weigh in
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to give your opinion in a discussion
  example: Priya, would you like to weigh in?
  register: neutral
  level: C1
  goals: [work]

- term: chime in
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to join a conversation with a comment
  example: Feel free to chime in if I miss anything.
  register: informal
  level: C1
  goals: [work]

- term: jump in
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to interrupt or join in quickly
  example: Sorry, can I jump in here?
  literalUse:
    cues: [pool, water, lake, river, sea]
    example: She jumped in the pool.
  register: informal
  level: B2
  goals: [work]

- term: speak up
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to say what you think, or to speak louder
  example: If you disagree, please speak up now.
  register: neutral
  level: B1
  goals: [work, study, dailyLife]

- term: point out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to draw attention to a fact
  example: Marta pointed out a gap in the plan.
  register: neutral
  level: B1
  goals: [work, study, exams]

- term: sum up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to state the main points briefly
  example: To sum up, we need more time and a smaller scope.
  register: neutral
  level: B1
  goals: [work, study, exams]

- term: move on
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to go to the next topic or stage
  example: Shall we move on to the next item?
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: call off
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to cancel something that was planned
  example: They called the meeting off at the last minute.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: put off
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to delay doing something
  example: We can’t keep putting this decision off.
  otherSenses:
    - definition: to make someone dislike something
      example: The long form puts customers off.
  register: neutral
  level: B1
  goals: [work, study, dailyLife]

- term: bring forward
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to move something to an earlier time
  example: Could we bring the review forward to Monday?
  register: neutral
  level: B2
  goals: [work]

- term: pencil in
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to arrange a time that may still change
  example: I’ll pencil you in for Friday at ten.
  register: neutral
  level: C1
  goals: [work]

- term: set up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to arrange, create or prepare something
  example: I’ll set up a call for next week.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: dial in
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to join a meeting by phone or online
  example: Two colleagues are dialling in from Lisbon.
  register: neutral
  level: B2
  goals: [work]

- term: sit in on
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to attend a meeting or class without taking part
  example: Do you mind if I sit in on the interview?
  register: neutral
  level: C1
  goals: [work, study]

- term: sync up
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to meet briefly so that everyone has the same information
  example: Let’s sync up before the demo.
  register: informal
  level: C1
  goals: [work]

- term: check in
  variants: [check in with, check in on]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to contact someone to see how things are going
  example: I’m just checking in to see how the report is going.
  otherSenses:
    - definition: to register at a hotel or airport
      example: We checked in at the hotel around noon.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: drill down
  variants: [drill down into]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to look at something in more detail
  example: Let’s drill down into the regional numbers.
  register: neutral
  level: C1
  goals: [work]

- term: zoom out
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to look at the whole situation instead of the details
  example: If we zoom out, the trend is still positive.
  register: neutral
  level: C1
  goals: [work]

- term: hash out
  variants: [thrash out]
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to discuss something until you agree
  example: We hashed out the details over lunch.
  register: informal
  level: C1
  goals: [work]

- term: run over
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to last longer than planned
  example: Sorry I’m late, my last meeting ran over.
  otherSenses:
    - definition: to hit with a vehicle and drive over
      example: A van ran over my bike.
  register: neutral
  level: B2
  goals: [work]

- term: take something offline
  variants: [take offline]
  kind: idiom
  partOfSpeech: verb
  definition: to discuss something later, outside the meeting
  example: Let’s take this offline so we don’t hold everyone up.
  register: informal
  level: C1
  goals: [work]

- term: on the same page
  kind: idiom
  partOfSpeech: adjective
  definition: sharing the same understanding
  example: Before we start, let’s make sure we’re on the same page.
  register: neutral
  level: B2
  goals: [work]

- term: keep someone in the loop
  kind: idiom
  partOfSpeech: verb
  definition: to keep giving someone the latest information
  example: Please keep me in the loop on the contract.
  register: neutral
  level: B2
  goals: [work]

- term: in the loop
  kind: idiom
  partOfSpeech: adjective
  definition: informed about what is happening
  example: Is the finance team in the loop?
  register: neutral
  level: B2
  goals: [work]

- term: out of the loop
  kind: idiom
  partOfSpeech: adjective
  definition: not informed about what is happening
  example: I’ve been on leave, so I’m a bit out of the loop.
  register: neutral
  level: B2
  goals: [work]

- term: loop in
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to include someone in a conversation
  example: I’m looping in Sam, who manages the budget.
  register: informal
  level: C1
  goals: [work]

- term: get the ball rolling
  variants: [start the ball rolling, set the ball rolling]
  kind: idiom
  partOfSpeech: verb
  definition: to get something started
  example: I’ll send a first draft to get the ball rolling.
  register: informal
  level: B2
  goals: [work]

- term: put a pin in
  kind: idiom
  partOfSpeech: verb
  definition: to stop discussing something and return to it later
  example: Let’s put a pin in that until we hear from legal.
  register: informal
  level: C1
  goals: [work]

- term: table a discussion
  variants: [table the discussion]
  kind: collocation
  partOfSpeech: verb
  definition: in the US, to postpone a topic; in the UK, to bring it up
  example: We ran out of time and tabled the discussion.
  register: neutral
  level: C1
  goals: [work]

- term: the elephant in the room
  variants: [elephant in the room]
  kind: idiom
  partOfSpeech: noun
  definition: an obvious problem that nobody wants to mention
  example: 'Let’s address the elephant in the room: the budget.'
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: play devil’s advocate
  variants: [play the devil’s advocate]
  kind: idiom
  partOfSpeech: verb
  definition: to argue the opposite view in order to test an idea
  example: Let me play devil’s advocate for a moment.
  register: neutral
  level: C1
  goals: [work, study]

- term: think outside the box
  variants: [think outside of the box, think out of the box]
  kind: idiom
  partOfSpeech: verb
  definition: to think in a new and creative way
  example: With this budget, we have to think outside the box.
  register: neutral
  level: B2
  goals: [work]

- term: food for thought
  kind: idiom
  partOfSpeech: noun
  definition: something worth thinking about carefully
  example: Your talk gave us plenty of food for thought.
  register: neutral
  level: B2
  goals: [work, study]

- term: off the top of your head
  kind: idiom
  partOfSpeech: adverb
  definition: from memory, without checking
  example: Off the top of my head, it was about forty users.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: off the cuff
  kind: idiom
  partOfSpeech: adverb
  definition: without preparing what you will say
  example: She answered every question off the cuff.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: get down to business
  kind: idiom
  partOfSpeech: verb
  definition: to start on the serious work
  example: Everyone’s here, so let’s get down to business.
  register: neutral
  level: B2
  goals: [work]

- term: cut to the chase
  kind: idiom
  partOfSpeech: verb
  definition: to get to the important point at once
  example: 'I’ll cut to the chase: we need two more people.'
  register: informal
  level: C1
  goals: [work]

- term: get to the point
  variants: [come to the point]
  kind: idiom
  partOfSpeech: verb
  definition: to say the most important thing without delay
  example: We’re short of time, so I’ll get to the point.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: beat around the bush
  variants: [beat about the bush]
  kind: idiom
  partOfSpeech: verb
  definition: to avoid saying something directly
  example: Don’t beat around the bush, just tell me the price.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: go off on a tangent
  kind: idiom
  partOfSpeech: verb
  definition: to start talking about something unrelated
  example: Sorry, I went off on a tangent there.
  register: neutral
  level: C1
  goals: [work, study]

- term: get sidetracked
  kind: expression
  partOfSpeech: verb
  definition: to be pulled away from the main topic or task
  example: We got sidetracked and never discussed hiring.
  register: neutral
  level: B2
  goals: [work, study]

- term: in the weeds
  variants: [into the weeds]
  kind: idiom
  partOfSpeech: adjective
  definition: caught up in small details
  example: We’re in the weeds now, so let’s step back.
  register: informal
  level: C1
  goals: [work]

- term: the big picture
  variants: [big picture, bigger picture]
  kind: idiom
  partOfSpeech: noun
  definition: the whole situation rather than the details
  example: Try to keep the big picture in mind.
  register: neutral
  level: B2
  goals: [work, study]

- term: bird’s-eye view
  variants: [helicopter view, '30,000-foot view']
  kind: idiom
  partOfSpeech: noun
  definition: a general view of a whole subject
  example: This slide gives a bird’s-eye view of the project.
  register: neutral
  level: C1
  goals: [work]

- term: deep dive
  kind: jargon
  partOfSpeech: noun
  definition: a detailed look at one subject
  example: Tomorrow we’ll do a deep dive into customer feedback.
  register: neutral
  level: B2
  goals: [work, study]

- term: action item
  variants: [action point]
  kind: jargon
  partOfSpeech: noun
  definition: a task that someone agrees to do after a meeting
  example: I’ll email the action items this afternoon.
  register: neutral
  level: B2
  goals: [work]

- term: takeaway
  variants: [key takeaway]
  kind: jargon
  partOfSpeech: noun
  definition: the main thing to learn or remember
  example: My key takeaway is that users want speed.
  otherSenses:
    - definition: a cooked meal that you buy and eat at home
      example: Let’s order a takeaway tonight.
  register: neutral
  level: B2
  goals: [work, study]

- term: hard stop
  kind: jargon
  partOfSpeech: noun
  definition: a time when you really must leave
  example: I have a hard stop at three.
  register: informal
  level: C1
  goals: [work]

- term: back-to-back
  kind: expression
  partOfSpeech: adjective
  definition: one straight after another, with no break
  example: I’m in back-to-back meetings all morning.
  register: neutral
  level: B2
  goals: [work]

- term: one-on-one
  variants: [one-to-one]
  kind: jargon
  partOfSpeech: noun
  definition: a private meeting between two people, often with a manager
  example: Let’s discuss it in our next one-on-one.
  register: neutral
  level: B2
  goals: [work]

- term: all-hands
  variants: [all-hands meeting, town hall meeting]
  kind: jargon
  partOfSpeech: noun
  definition: a meeting for everyone in a company
  example: The merger was announced at the all-hands.
  register: neutral
  level: C1
  goals: [work]

- term: stand-up
  variants: [standup, daily stand-up]
  kind: jargon
  partOfSpeech: noun
  definition: a short daily team meeting about progress
  example: I’ll raise it at stand-up tomorrow.
  register: neutral
  level: B2
  goals: [work]

- term: kick-off meeting
  variants: [kickoff]
  kind: jargon
  partOfSpeech: noun
  definition: the first meeting of a project
  example: The kick-off meeting is on Monday.
  register: neutral
  level: B2
  goals: [work]

- term: take the minutes
  kind: expression
  partOfSpeech: verb
  definition: to write the official notes of a meeting
  example: Who’s taking the minutes today?
  register: neutral
  level: B2
  goals: [work]

- term: chair a meeting
  kind: collocation
  partOfSpeech: verb
  definition: to lead a meeting
  example: Ana will chair the meeting while I’m away.
  register: formal
  level: B2
  goals: [work]

- term: raise a concern
  kind: collocation
  partOfSpeech: verb
  definition: to say that you are worried about something
  example: Several people raised concerns about security.
  register: neutral
  level: B2
  goals: [work]

- term: reach a consensus
  kind: collocation
  partOfSpeech: verb
  definition: to arrive at an opinion that everyone accepts
  example: After an hour, we finally reached a consensus.
  register: formal
  level: C1
  goals: [work, study, exams]

- term: have the floor
  kind: idiom
  partOfSpeech: verb
  definition: to have the right to speak in a meeting
  example: Thank you, Omar, you have the floor.
  register: formal
  level: C1
  goals: [work]

- term: see eye to eye
  kind: idiom
  partOfSpeech: verb
  definition: to agree with someone
  example: We don’t always see eye to eye on design.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: agree to disagree
  kind: expression
  partOfSpeech: verb
  definition: to accept that you have different opinions
  example: I think we’ll have to agree to disagree.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: your two cents
  variants: [two cents’ worth]
  kind: idiom
  partOfSpeech: noun
  definition: your opinion, offered modestly
  example: That’s just my two cents.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: bounce something off
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to share an idea with someone to hear their opinion
  example: Can I bounce an idea off you?
  register: informal
  level: C1
  goals: [work]

- term: run something by someone
  variants: [run something past someone]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to tell someone a plan to get their opinion or approval
  example: Let me run it by my manager first.
  register: neutral
  level: B2
  goals: [work]

- term: pick someone’s brain
  variants: [pick someone’s brains]
  kind: idiom
  partOfSpeech: verb
  definition: to ask someone who knows a lot for ideas
  example: Could I pick your brain about pricing?
  register: informal
  level: C1
  goals: [work]

- term: piggyback on
  variants: [piggyback off]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to build on someone else’s idea or work
  example: To piggyback on Lena’s point, we also need training.
  register: informal
  level: C1
  goals: [work]

- term: think out loud
  variants: [think aloud]
  kind: expression
  partOfSpeech: verb
  definition: to say your thoughts as they come
  example: I’m just thinking out loud here.
  register: neutral
  level: B2
  goals: [work]

- term: put someone on the spot
  kind: idiom
  partOfSpeech: verb
  definition: to ask someone a hard question with no warning
  example: I don’t want to put you on the spot, but what’s your view?
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: read the room
  kind: idiom
  partOfSpeech: verb
  definition: to notice the mood of the people around you
  example: He read the room and skipped the joke.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: break the ice
  kind: idiom
  partOfSpeech: verb
  definition: to help people relax when they first meet
  example: She told a short story to break the ice.
  literalUse:
    cues: [lake, pond, frozen, ship, river]
    example: The ship broke the ice on the river.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: on mute
  kind: expression
  partOfSpeech: adjective
  definition: with your microphone turned off
  example: I think you’re on mute.
  register: neutral
  level: B1
  goals: [work]

- term: call it a day
  kind: idiom
  partOfSpeech: verb
  definition: to stop working for now
  example: We’re all tired, so let’s call it a day.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: bear with me
  kind: expression
  partOfSpeech: phrase
  definition: please be patient for a moment
  example: Bear with me while I find the file.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: correct me if I’m wrong
  kind: expression
  partOfSpeech: phrase
  definition: used to check something you believe is true
  example: Correct me if I’m wrong, but didn’t we agree on May?
  register: neutral
  level: B2
  goals: [work]

- term: going forward
  variants: [moving forward]
  kind: expression
  partOfSpeech: adverb
  definition: from now on
  example: Going forward, we’ll meet every other week.
  register: neutral
  level: B2
  goals: [work]

- term: at the end of the day
  kind: idiom
  partOfSpeech: adverb
  definition: when everything has been considered
  example: At the end of the day, the client decides.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: in a nutshell
  kind: idiom
  partOfSpeech: adverb
  definition: in very few words
  example: In a nutshell, sales are up and costs are down.
  register: neutral
  level: B2
  goals: [work, study, dailyLife]

- term: make up your mind
  variants: [make your mind up]
  kind: idiom
  partOfSpeech: verb
  definition: to decide
  example: I can’t make up my mind between the two offers.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: on the fence
  variants: [sit on the fence]
  kind: idiom
  partOfSpeech: adjective
  definition: not able or willing to choose a side
  example: I’m still on the fence about the redesign.
  literalUse:
    cues: [bird, cat, paint, garden]
    example: A bird landed on the fence.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: brainstorm
  kind: jargon
  partOfSpeech: verb
  definition: to suggest many ideas quickly as a group
  example: Let’s brainstorm some names for the product.
  register: neutral
  level: B1
  goals: [work, study]

- term: blue-sky thinking
  kind: jargon
  partOfSpeech: noun
  definition: creative thinking that ignores practical limits
  example: The workshop is a chance for some blue-sky thinking.
  register: neutral
  level: C1
  goals: [work]

- term: sounding board
  kind: idiom
  partOfSpeech: noun
  definition: a person you test your ideas on
  example: Thanks for being my sounding board.
  register: neutral
  level: C1
  goals: [work]

- term: show of hands
  kind: idiom
  partOfSpeech: noun
  definition: a vote in which people raise a hand
  example: Can I get a quick show of hands?
  register: neutral
  level: B2
  goals: [work]

- term: level-set
  variants: [level set]
  kind: jargon
  partOfSpeech: phrase
  definition: to make sure everyone starts with the same facts and expectations
  example: Let me level-set before we look at options.
  register: informal
  level: C1
  goals: [work]

- term: talking point
  kind: jargon
  partOfSpeech: noun
  definition: a topic or argument that you plan to mention
  example: I’ve prepared three talking points for the call.
  register: neutral
  level: B2
  goals: [work]

- term: go round in circles
  variants: [go around in circles, go in circles]
  kind: idiom
  partOfSpeech: verb
  definition: to keep discussing something without progress
  example: We’re going round in circles, so let’s vote.
  register: neutral
  level: B2
  goals: [work]

- term: hop on a call
  variants: [jump on a call]
  kind: expression
  partOfSpeech: verb
  definition: to have a quick phone or video conversation
  example: Do you have time to hop on a call?
  register: informal
  level: B2
  goals: [work]
