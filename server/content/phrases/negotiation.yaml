- term: meet someone halfway
  kind: idiom
  partOfSpeech: verb
  definition: to give up part of what you want in order to agree
  example: If you lower the price, we’ll meet you halfway.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: common ground
  kind: idiom
  partOfSpeech: noun
  definition: opinions or interests that both sides share
  example: We found common ground on delivery dates.
  register: neutral
  level: B2
  goals: [work, exams]

- term: middle ground
  kind: idiom
  partOfSpeech: noun
  definition: a position between two opposite ones
  example: Is there a middle ground we could both accept?
  register: neutral
  level: B2
  goals: [work]

- term: win-win
  kind: idiom
  partOfSpeech: adjective
  definition: good for both sides
  example: Remote work has been a win-win for us.
  register: neutral
  level: B2
  goals: [work]

- term: deal-breaker
  variants: [dealbreaker]
  kind: idiom
  partOfSpeech: noun
  definition: something that makes you refuse an agreement
  example: The long commute was a deal-breaker.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: sticking point
  kind: idiom
  partOfSpeech: noun
  definition: an issue that prevents agreement
  example: Salary is the only sticking point.
  register: neutral
  level: C1
  goals: [work]

- term: on the table
  kind: idiom
  partOfSpeech: adjective
  definition: offered or available for discussion
  example: Our offer is still on the table.
  literalUse:
    cues: [book, plate, cup, key, food, dinner, glass, phone, laptop, bag]
    example: Your keys are on the table.
  register: neutral
  level: B2
  goals: [work]

- term: off the table
  kind: idiom
  partOfSpeech: adjective
  definition: no longer being considered
  example: A pay cut is off the table.
  literalUse:
    cues: [fall, knock, plate, cup, cat]
    example: The cup fell off the table.
  register: neutral
  level: B2
  goals: [work]

- term: bring something to the table
  kind: idiom
  partOfSpeech: verb
  definition: to offer a useful skill or benefit
  example: What would you bring to the table?
  register: neutral
  level: B2
  goals: [work]

- term: leave money on the table
  kind: idiom
  partOfSpeech: verb
  definition: to get less than you could have
  example: If you don’t negotiate, you leave money on the table.
  register: neutral
  level: C1
  goals: [work]

- term: put your cards on the table
  variants: [lay your cards on the table]
  kind: idiom
  partOfSpeech: verb
  definition: to be open about what you want
  example: Let me put my cards on the table.
  register: neutral
  level: C1
  goals: [work]

- term: drive a hard bargain
  kind: idiom
  partOfSpeech: verb
  definition: to be tough when negotiating
  example: You drive a hard bargain, but we accept.
  register: neutral
  level: C1
  goals: [work]

- term: close a deal
  variants: [seal a deal]
  kind: collocation
  partOfSpeech: verb
  definition: to complete a business agreement
  example: We closed the deal on Friday.
  register: neutral
  level: B2
  goals: [work]

- term: strike a deal
  variants: [cut a deal]
  kind: collocation
  partOfSpeech: verb
  definition: to reach an agreement
  example: The two firms struck a deal overnight.
  register: neutral
  level: C1
  goals: [work]

- term: reach an agreement
  variants: [come to an agreement]
  kind: collocation
  partOfSpeech: verb
  definition: to agree after discussion
  example: We reached an agreement on price.
  register: neutral
  level: B1
  goals: [work]

- term: reach a compromise
  kind: collocation
  partOfSpeech: verb
  definition: to agree by each giving up something
  example: After two hours they reached a compromise.
  register: neutral
  level: B2
  goals: [work]

- term: make a concession
  kind: collocation
  partOfSpeech: verb
  definition: to give up something to help reach agreement
  example: Both sides made small concessions.
  register: formal
  level: C1
  goals: [work]

- term: make an offer
  kind: collocation
  partOfSpeech: verb
  definition: to say what you are willing to pay or give
  example: They made a generous offer.
  register: neutral
  level: B1
  goals: [work]

- term: done deal
  kind: idiom
  partOfSpeech: noun
  definition: something that is finally decided
  example: It’s not a done deal until they sign.
  register: informal
  level: B2
  goals: [work]

- term: sweeten the deal
  kind: idiom
  partOfSpeech: verb
  definition: to make an offer more attractive
  example: They added free delivery to sweeten the deal.
  register: informal
  level: C1
  goals: [work]

- term: wiggle room
  kind: idiom
  partOfSpeech: noun
  definition: freedom to change something a little
  example: Is there any wiggle room on the price?
  register: informal
  level: C1
  goals: [work]

- term: bargaining chip
  kind: idiom
  partOfSpeech: noun
  definition: something you can offer to gain an advantage
  example: The patent is our best bargaining chip.
  register: neutral
  level: C1
  goals: [work]

- term: upper hand
  kind: idiom
  partOfSpeech: noun
  definition: more power than the other side
  example: Buyers have the upper hand this year.
  register: neutral
  level: C1
  goals: [work]

- term: play hardball
  kind: idiom
  partOfSpeech: verb
  definition: to be very tough in order to get what you want
  example: Their lawyers decided to play hardball.
  register: informal
  level: C1
  goals: [work]

- term: stand your ground
  variants: [hold your ground]
  kind: idiom
  partOfSpeech: verb
  definition: to refuse to change your position
  example: She stood her ground and got the raise.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: draw the line
  kind: idiom
  partOfSpeech: verb
  definition: to set a limit on what you will accept
  example: I draw the line at working weekends.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: back down
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to stop demanding something
  example: Neither side would back down.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: back out
  variants: [back out of]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to decide not to do what you agreed
  example: The buyer backed out at the last minute.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: back up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to support a person or claim
  example: Can you back that up with data?
  otherSenses:
    - definition: to make a spare copy of computer files
      example: Back up your files before the update.
  register: neutral
  level: B1
  goals: [work, study, exams]

- term: pull out
  variants: [pull out of]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to stop taking part in something
  example: Two sponsors have pulled out.
  literalUse:
    cues: [pocket, drawer, phone, wallet]
    example: He pulled out his wallet.
  register: neutral
  level: B2
  goals: [work]

- term: walk away
  variants: [walk away from]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to leave a deal or situation
  example: Be ready to walk away if the price is wrong.
  register: neutral
  level: B2
  goals: [work]

- term: give in
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to finally agree after resisting
  example: They gave in and extended the warranty.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: hold out for
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to wait for something better and refuse less
  example: She’s holding out for a better offer.
  register: neutral
  level: C1
  goals: [work]

- term: settle for
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to accept less than you wanted
  example: Don’t settle for the first offer.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: turn down
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to refuse an offer or request
  example: He turned the job down.
  otherSenses:
    - definition: to reduce the sound or heat
      example: Could you turn the music down?
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: win over
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to persuade someone to support you
  example: The demo won them over.
  register: neutral
  level: B2
  goals: [work]

- term: talk someone into
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to persuade someone to do something
  example: She talked me into applying.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: come around
  variants: [come round]
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to slowly change your mind and agree
  example: He was against it, but he’ll come around.
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: put forward
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to suggest an idea or person
  example: Three proposals were put forward.
  register: formal
  level: B2
  goals: [work, study, exams]

- term: weigh up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to compare the good and bad sides
  example: We’re still weighing up our options.
  register: neutral
  level: B2
  goals: [work, dailyLife, exams]

- term: think over
  variants: [mull over]
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to consider something carefully
  example: Take a few days to think it over.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: think through
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to consider all the results of something
  example: We haven’t really thought this through.
  register: neutral
  level: B2
  goals: [work, study]

- term: sleep on it
  kind: idiom
  partOfSpeech: verb
  definition: to wait until the next day before deciding
  example: Let me sleep on it and call you tomorrow.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: lock in
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to fix a price or arrangement so it cannot change
  example: Sign today to lock in this rate.
  register: neutral
  level: C1
  goals: [work]

- term: throw in
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to add something for free
  example: They threw in a year of support.
  register: informal
  level: C1
  goals: [work]

- term: water down
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to make a plan or statement weaker
  example: The proposal was watered down.
  register: neutral
  level: C1
  goals: [work]

- term: opt out
  variants: [opt out of]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to choose not to take part
  example: You can opt out at any time.
  register: neutral
  level: B2
  goals: [work]

- term: opt in
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to choose to take part
  example: Customers must opt in to receive emails.
  register: neutral
  level: B2
  goals: [work]

- term: on board
  kind: idiom
  partOfSpeech: adjective
  definition: agreeing with a plan or part of a team
  example: Is everyone on board with the change?
  literalUse:
    cues: [ship, plane, passenger, flight, crew, aircraft, boat]
    example: There were ninety passengers on board.
  register: neutral
  level: B2
  goals: [work]

- term: take something on board
  kind: idiom
  partOfSpeech: verb
  definition: to accept and consider an idea or criticism
  example: We’ll take your comments on board.
  register: neutral
  level: C1
  goals: [work]

- term: give and take
  kind: idiom
  partOfSpeech: noun
  definition: willingness on both sides to compromise
  example: Every partnership needs some give and take.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: trade-off
  variants: [tradeoff]
  kind: jargon
  partOfSpeech: noun
  definition: a balance in which you lose one thing to gain another
  example: There’s a trade-off between speed and cost.
  register: neutral
  level: B2
  goals: [work, study, exams]

- term: pros and cons
  kind: idiom
  partOfSpeech: noun
  definition: advantages and disadvantages
  example: Let’s list the pros and cons.
  register: neutral
  level: B1
  goals: [work, study, dailyLife, exams]

- term: fine print
  variants: [small print]
  kind: idiom
  partOfSpeech: noun
  definition: the details of a contract that are easy to miss
  example: Always read the fine print.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: no strings attached
  kind: idiom
  partOfSpeech: phrase
  definition: with no special conditions
  example: The trial is free, no strings attached.
  register: neutral
  level: C1
  goals: [work]

- term: in good faith
  kind: idiom
  partOfSpeech: adverb
  definition: with honest intentions
  example: We negotiated in good faith.
  register: formal
  level: C1
  goals: [work]

- term: non-starter
  kind: idiom
  partOfSpeech: noun
  definition: an idea with no chance of success
  example: A price rise is a non-starter.
  register: neutral
  level: C1
  goals: [work]

- term: split the difference
  kind: idiom
  partOfSpeech: verb
  definition: to agree on an amount halfway between two
  example: You say 80 and I say 100, so let’s split the difference.
  register: neutral
  level: C1
  goals: [work]

- term: take it or leave it
  kind: idiom
  partOfSpeech: phrase
  definition: this offer will not change
  example: That’s our final price, take it or leave it.
  register: informal
  level: B2
  goals: [work]

- term: ballpark figure
  variants: [ballpark estimate, ballpark]
  kind: idiom
  partOfSpeech: noun
  definition: a rough estimate
  example: Can you give me a ballpark figure?
  register: informal
  level: B2
  goals: [work]

- term: in the ballpark
  variants: [in the same ballpark]
  kind: idiom
  partOfSpeech: adjective
  definition: close to the right amount
  example: Your estimate is in the ballpark.
  register: informal
  level: C1
  goals: [work]

- term: level playing field
  kind: idiom
  partOfSpeech: noun
  definition: a situation that is fair for everyone
  example: Small firms just want a level playing field.
  register: neutral
  level: C1
  goals: [work]

- term: at stake
  kind: idiom
  partOfSpeech: adjective
  definition: at risk of being lost
  example: There’s a lot of money at stake.
  register: neutral
  level: B2
  goals: [work, exams]

- term: call the shots
  kind: idiom
  partOfSpeech: verb
  definition: to make the important decisions
  example: Who calls the shots on pricing?
  register: informal
  level: C1
  goals: [work]

- term: have a say
  kind: idiom
  partOfSpeech: verb
  definition: to be allowed to help decide
  example: Staff should have a say in the move.
  register: neutral
  level: B2
  goals: [work]

- term: make a case for
  variants: [make the case for]
  kind: expression
  partOfSpeech: verb
  definition: to give reasons in favour of something
  example: She made a case for hiring a designer.
  register: neutral
  level: C1
  goals: [work, study, exams]

- term: judgement call
  variants: [judgment call]
  kind: collocation
  partOfSpeech: noun
  definition: a decision based on your own opinion, as no rule applies
  example: Whether to refund is a judgement call.
  register: neutral
  level: C1
  goals: [work]

- term: keep your options open
  kind: idiom
  partOfSpeech: verb
  definition: to avoid deciding so that you can still choose
  example: I’m keeping my options open for now.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: hedge your bets
  kind: idiom
  partOfSpeech: verb
  definition: to reduce risk by supporting more than one option
  example: We hedged our bets and used two suppliers.
  register: neutral
  level: C1
  goals: [work]

- term: test the waters
  variants: [test the water]
  kind: idiom
  partOfSpeech: verb
  definition: to try something in a small way first
  example: We’ll test the waters with a short survey.
  register: neutral
  level: C1
  goals: [work]

- term: bite the bullet
  kind: idiom
  partOfSpeech: verb
  definition: to make yourself do something unpleasant
  example: We bit the bullet and replaced the system.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: get cold feet
  kind: idiom
  partOfSpeech: verb
  definition: to become too nervous to do what you planned
  example: The investor got cold feet.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: long shot
  kind: idiom
  partOfSpeech: noun
  definition: something unlikely to succeed
  example: It’s a long shot, but let’s ask.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: no-brainer
  kind: idiom
  partOfSpeech: noun
  definition: a very easy decision
  example: At that price, it’s a no-brainer.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: hard sell
  kind: idiom
  partOfSpeech: noun
  definition: something that is difficult to persuade people to accept
  example: Longer hours will be a hard sell.
  register: neutral
  level: C1
  goals: [work]

- term: pushback
  kind: jargon
  partOfSpeech: noun
  definition: resistance or disagreement
  example: We got some pushback on the new policy.
  register: neutral
  level: B2
  goals: [work]
