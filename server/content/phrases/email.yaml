- term: reach out
  variants: [reach out to]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to contact someone
  example: Feel free to reach out if you have questions.
  register: neutral
  level: B2
  goals: [work]

- term: get back to
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to reply to someone later
  example: I’ll get back to you by Friday.
  register: neutral
  level: B1
  goals: [work]

- term: get in touch
  kind: expression
  partOfSpeech: verb
  definition: to contact someone
  example: Please get in touch if anything changes.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: keep in touch
  variants: [stay in touch]
  kind: expression
  partOfSpeech: verb
  definition: to continue to talk or write to someone
  example: Let’s keep in touch after the conference.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: keep someone posted
  kind: idiom
  partOfSpeech: verb
  definition: to keep telling someone the latest news
  example: I’ll keep you posted on any changes.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: heads-up
  kind: idiom
  partOfSpeech: noun
  definition: a warning or notice in advance
  example: 'Just a heads-up: the office is closed on Monday.'
  register: informal
  level: B2
  goals: [work]

- term: fill someone in
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to tell someone what they have missed
  example: Can you fill me in on yesterday’s call?
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: fill out
  variants: [fill in]
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to complete a form
  example: Please fill out the form by Friday.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: fill in for
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to do someone’s job while they are away
  example: I’m filling in for Dana this week.
  register: neutral
  level: B2
  goals: [work]

- term: bring someone up to speed
  variants: [get someone up to speed]
  kind: idiom
  partOfSpeech: verb
  definition: to give someone the latest information
  example: Let me bring you up to speed on the project.
  register: neutral
  level: B2
  goals: [work]

- term: up to speed
  kind: idiom
  partOfSpeech: adjective
  definition: having the knowledge needed to work well
  example: It takes new hires a month to be fully up to speed.
  register: neutral
  level: B2
  goals: [work]

- term: drop someone a line
  variants: [drop someone a note]
  kind: idiom
  partOfSpeech: verb
  definition: to send someone a short message
  example: Drop me a line when you’re free.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: shoot someone an email
  variants: [shoot someone a message]
  kind: idiom
  partOfSpeech: verb
  definition: to send someone a quick message
  example: Shoot me an email with the details.
  register: informal
  level: C1
  goals: [work]

- term: ping
  kind: jargon
  partOfSpeech: verb
  definition: to send someone a short message
  example: Ping me when the build is ready.
  register: informal
  level: B2
  goals: [work]

- term: copy in
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to send someone a copy of an email
  example: I’ve copied Leo in so he has the background.
  register: neutral
  level: B2
  goals: [work]

- term: chase up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to remind someone about something that is late
  example: Could you chase up the missing invoice?
  register: informal
  level: B2
  goals: [work]

- term: pass on
  variants: [pass along]
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to give someone a message or thing that you received
  example: I’ll pass your feedback on to the team.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: send over
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to send something to someone
  example: I’ll send the slides over tonight.
  register: neutral
  level: B1
  goals: [work]

- term: look into
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to try to find out the facts about something
  example: Thanks for reporting this, we’re looking into it.
  literalUse:
    cues: [eye, mirror, camera, window, box]
    example: She looked into his eyes.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: look over
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to check something quickly
  example: Could you look over my draft?
  literalUse:
    cues: [shoulder, wall, fence]
    example: He looked over the fence.
  register: neutral
  level: B2
  goals: [work, study]

- term: look forward to
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to feel pleased about something that is going to happen
  example: I look forward to meeting you.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: sign off on
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to give official approval
  example: The director has to sign off on the budget.
  register: neutral
  level: B2
  goals: [work]

- term: sign off
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to approve something, or to end a message or working day
  example: Finance signed it off this morning.
  register: neutral
  level: B2
  goals: [work]

- term: sign-off
  kind: jargon
  partOfSpeech: noun
  definition: official approval
  example: We still need sign-off from legal.
  register: neutral
  level: B2
  goals: [work]

- term: spell out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to explain something very clearly
  example: The contract spells out who pays for what.
  register: neutral
  level: B2
  goals: [work]

- term: flag up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to draw attention to a possible problem
  example: Thanks for flagging that up so early.
  register: neutral
  level: B2
  goals: [work]

- term: hear back
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to receive a reply
  example: I haven’t heard back from the supplier yet.
  register: neutral
  level: B1
  goals: [work]

- term: fire off
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to write and send something quickly
  example: He fired off an angry reply and regretted it.
  register: informal
  level: C1
  goals: [work]

- term: close the loop
  kind: idiom
  partOfSpeech: verb
  definition: to confirm that a matter is finished
  example: 'Just closing the loop: the refund has been paid.'
  register: neutral
  level: C1
  goals: [work]

- term: for your information
  variants: [FYI]
  kind: expression
  partOfSpeech: phrase
  definition: used to share something that needs no action
  example: For your information, the server will be down tonight.
  register: neutral
  level: B1
  goals: [work]

- term: as soon as possible
  variants: [ASAP]
  kind: expression
  partOfSpeech: adverb
  definition: at the earliest time you can
  example: Please call me as soon as possible.
  register: neutral
  level: B1
  goals: [work]

- term: end of day
  variants: [by the end of the day, EOD, close of business, COB, close of play, end of play]
  kind: jargon
  partOfSpeech: phrase
  definition: the end of the working day
  example: Can you send it by end of day?
  register: neutral
  level: B2
  goals: [work]

- term: out of office
  variants: [OOO, out of the office]
  kind: expression
  partOfSpeech: adjective
  definition: away from work and not answering messages
  example: I’m out of office until the ninth.
  register: neutral
  level: B1
  goals: [work]

- term: ETA
  kind: jargon
  partOfSpeech: noun
  definition: 'estimated time of arrival: when something should arrive or be ready'
  example: What’s the ETA on the fix?
  register: neutral
  level: B2
  goals: [work]

- term: TBD
  variants: [TBC, to be confirmed]
  kind: jargon
  partOfSpeech: phrase
  definition: not decided yet
  example: The venue is still TBD.
  register: neutral
  level: B2
  goals: [work]

- term: TLDR
  kind: jargon
  partOfSpeech: phrase
  definition: 'too long, didn’t read: introduces a very short summary'
  example: The TLDR is that the launch is on track.
  register: informal
  level: C1
  goals: [work]

- term: at your earliest convenience
  kind: expression
  partOfSpeech: adverb
  definition: as soon as you reasonably can
  example: Please reply at your earliest convenience.
  register: formal
  level: C1
  goals: [work]

- term: please find attached
  kind: expression
  partOfSpeech: phrase
  definition: used to say that a file comes with an email
  example: Please find attached the signed contract.
  register: formal
  level: B1
  goals: [work]

- term: as per
  kind: expression
  partOfSpeech: phrase
  definition: according to
  example: As per our agreement, payment is due in May.
  register: formal
  level: C1
  goals: [work]

- term: per my last email
  kind: expression
  partOfSpeech: phrase
  definition: as I already wrote; often sounds annoyed
  example: Per my last email, the deadline is Friday.
  register: formal
  level: C1
  goals: [work]

- term: with regard to
  variants: [in regard to]
  kind: expression
  partOfSpeech: phrase
  definition: about
  example: I am writing with regard to your application.
  register: formal
  level: B2
  goals: [work, exams]

- term: on behalf of
  variants: [on someone’s behalf]
  kind: expression
  partOfSpeech: phrase
  definition: as the representative of
  example: On behalf of the team, thank you.
  register: formal
  level: B2
  goals: [work]

- term: further to
  kind: expression
  partOfSpeech: phrase
  definition: following an earlier message or talk
  example: Further to our call, here is the quote.
  register: formal
  level: C1
  goals: [work]

- term: in due course
  kind: expression
  partOfSpeech: adverb
  definition: at the right time in the future
  example: We will contact you in due course.
  register: formal
  level: C1
  goals: [work]

- term: at short notice
  variants: [on short notice]
  kind: expression
  partOfSpeech: adverb
  definition: with little warning
  example: Thanks for coming in at short notice.
  register: neutral
  level: B2
  goals: [work]

- term: in the meantime
  kind: expression
  partOfSpeech: adverb
  definition: during the time before something happens
  example: In the meantime, please use the old link.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: let someone know
  kind: expression
  partOfSpeech: verb
  definition: to tell someone
  example: Let me know if Tuesday works.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: feel free
  kind: expression
  partOfSpeech: verb
  definition: used to say that someone is welcome to do something
  example: Feel free to edit the document.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: gentle reminder
  variants: [friendly reminder]
  kind: collocation
  partOfSpeech: noun
  definition: a polite message about something not yet done
  example: This is a gentle reminder that timesheets are due.
  register: neutral
  level: B2
  goals: [work]

- term: slip your mind
  kind: idiom
  partOfSpeech: verb
  definition: to be forgotten
  example: Sorry, it completely slipped my mind.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: fall through the cracks
  variants: [slip through the cracks]
  kind: idiom
  partOfSpeech: verb
  definition: to be forgotten or missed
  example: Your request fell through the cracks, and I apologise.
  register: neutral
  level: C1
  goals: [work]

- term: on your radar
  variants: [on the radar]
  kind: idiom
  partOfSpeech: adjective
  definition: among the things that you know about and are watching
  example: I just want to put this on your radar.
  register: neutral
  level: C1
  goals: [work]

- term: under the radar
  kind: idiom
  partOfSpeech: adverb
  definition: without being noticed
  example: The change went under the radar for weeks.
  register: neutral
  level: C1
  goals: [work]

- term: get your wires crossed
  kind: idiom
  partOfSpeech: verb
  definition: to misunderstand each other
  example: We got our wires crossed about the time.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: word of mouth
  kind: idiom
  partOfSpeech: noun
  definition: people telling each other about something
  example: Most clients find us by word of mouth.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: through the grapevine
  variants: [on the grapevine]
  kind: idiom
  partOfSpeech: adverb
  definition: from informal talk or rumour
  example: I heard through the grapevine that she’s leaving.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: point of contact
  kind: collocation
  partOfSpeech: noun
  definition: the person you should talk to about something
  example: Nina will be your main point of contact.
  register: neutral
  level: B2
  goals: [work]

- term: paper trail
  kind: idiom
  partOfSpeech: noun
  definition: written records that show what happened
  example: Confirm it by email so there’s a paper trail.
  register: neutral
  level: C1
  goals: [work]

- term: off the record
  kind: idiom
  partOfSpeech: adverb
  definition: not official and not to be repeated
  example: Off the record, I think the deal is dead.
  register: neutral
  level: C1
  goals: [work]

- term: for the record
  kind: idiom
  partOfSpeech: adverb
  definition: so that it is clearly known
  example: For the record, I voted against it.
  register: neutral
  level: C1
  goals: [work]

- term: bear in mind
  variants: [keep in mind, bear something in mind, keep something in mind]
  kind: idiom
  partOfSpeech: verb
  definition: to remember something when deciding or acting
  example: Bear in mind that prices go up in June.
  register: neutral
  level: B2
  goals: [work, study, dailyLife, exams]

- term: top of mind
  variants: [front of mind]
  kind: idiom
  partOfSpeech: adjective
  definition: the first thing someone is thinking about
  example: Security is top of mind for our customers.
  register: neutral
  level: C1
  goals: [work]

- term: double-check
  kind: jargon
  partOfSpeech: phrase
  definition: to check again to be sure
  example: Let me double-check the dates.
  register: neutral
  level: B1
  goals: [work, study, dailyLife]

- term: apologise for the inconvenience
  variants: [apologize for the inconvenience]
  kind: expression
  partOfSpeech: verb
  definition: to say sorry for causing trouble
  example: We apologise for the inconvenience.
  register: formal
  level: B1
  goals: [work]
