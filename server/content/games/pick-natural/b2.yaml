- level: B2
  patternId: verbCollocation
  situation: You disagree in a planning meeting.
  sentence: I see your point, but I’d like to [push back on] the timeline.
  distractors: [press against, make resistance to]
  explanation: “Push back on” is a polite, everyday way to object to a plan at work.
  phrase: { term: push back on, definition: to object to a plan }

- level: B2
  patternId: fixedExpression
  situation: You need time to find an answer.
  sentence: Let me check and [get back to you] this afternoon.
  distractors: [return back you, come again to you]
  explanation: “Get back to you” promises a later reply.
  phrase: { term: get back to someone, definition: to reply later }

- level: B2
  patternId: verbCollocation
  situation: You report on a project.
  sentence: We’re [making progress], but slowly.
  distractors: [doing progress, taking progress]
  explanation: You “make” progress.
  phrase: { term: make progress, definition: to move closer to a goal }

- level: B2
  patternId: adjectiveCollocation
  situation: You explain why you are busy.
  sentence: We’re working to a very [tight deadline].
  distractors: [narrow deadline, thin deadline]
  explanation: A deadline that leaves little time is “tight”.
  phrase: { term: a tight deadline, definition: a time limit that is hard to meet }

- level: B2
  patternId: verbCollocation
  situation: You prepare for a conference.
  sentence: I’m [giving a talk] on battery design.
  distractors: [saying a talk, telling a talk]
  explanation: You “give” a talk or a presentation.
  phrase: { term: give a talk, definition: to speak to an audience }

- level: B2
  patternId: fixedExpression
  situation: You share what you know.
  sentence: '[As far as I know], the office is open on Monday.'
  distractors: [As long as I know, As much far I know]
  explanation: “As far as I know” shows that you could be wrong.
  phrase: { term: as far as I know, definition: 'I think so, but I am not certain' }

- level: B2
  patternId: verbCollocation
  situation: You end a long negotiation.
  sentence: I’m glad we could [reach an agreement].
  distractors: [arrive an agreement, touch an agreement]
  explanation: You “reach” or “come to” an agreement.
  phrase: { term: reach an agreement, definition: to agree after a discussion }

- level: B2
  patternId: fixedExpression
  situation: You remind the team of a limit.
  sentence: Please [bear in mind] that the budget is fixed.
  distractors: [carry in head, bear on mind]
  explanation: “Bear in mind” asks people to remember a fact.
  phrase: { term: bear in mind, definition: to remember and consider }

- level: B2
  patternId: verbCollocation
  situation: You meet an old friend.
  sentence: Let’s have coffee and [catch up].
  distractors: [catch on us, update up]
  explanation: Friends “catch up” by sharing their news.
  phrase: { term: catch up, definition: to share recent news }

- level: B2
  patternId: adjectiveCollocation
  situation: You give a forecast.
  sentence: It’s [highly unlikely] that prices will fall.
  distractors: [strongly unlikely, heavily unlikely]
  explanation: “Unlikely” goes with “highly”.
  phrase: { term: highly unlikely, definition: almost certain not to happen }

- level: B2
  patternId: verbCollocation
  situation: You praise a colleague.
  sentence: She [came up with] a brilliant solution.
  distractors: [came up to with, went up with]
  explanation: You “come up with” an idea.
  phrase: { term: come up with, definition: to think of }

- level: B2
  patternId: verbCollocation
  situation: You warn about a plan.
  sentence: If we wait, we [run the risk] of losing the client.
  distractors: [walk the risk, make the risk]
  explanation: You “run the risk of” something bad.
  phrase: { term: run the risk of, definition: to make a bad result possible }

- level: B2
  patternId: fixedExpression
  situation: You let a friend choose.
  sentence: Pizza or sushi? It’s [up to you].
  distractors: [on to you, up for you]
  explanation: “It’s up to you” hands over the choice.
  phrase: { term: it’s up to you, definition: you decide }

- level: B2
  patternId: verbCollocation
  situation: You recommend a scheme.
  sentence: You should [take advantage of] the free training.
  distractors: [make advantage of, take profit from]
  explanation: You “take advantage of” an opportunity.
  phrase: { term: take advantage of, definition: to use an opportunity }

- level: B2
  patternId: verbCollocation
  situation: You thank a volunteer.
  sentence: Your help really [made a difference].
  distractors: [did a difference, gave a difference]
  explanation: Something useful “makes” a difference.
  phrase: { term: make a difference, definition: to have a good effect }

- level: B2
  patternId: fixedExpression
  situation: You forgot a task.
  sentence: Sorry, it completely [slipped my mind].
  distractors: [slid my head, fell my mind]
  explanation: “It slipped my mind” is a gentle way to say that you forgot.
  phrase: { term: slip your mind, definition: to be forgotten }

- level: B2
  patternId: verbCollocation
  situation: You talk about your finals.
  sentence: I have to [sit an exam] in June.
  distractors: [stand an exam, make an exam]
  explanation: In British English you “sit” or “take” an exam.
  phrase: { term: sit an exam, definition: to take an exam }

- level: B2
  patternId: adjectiveCollocation
  situation: You describe a shop.
  sentence: They sell a [wide range] of laptops.
  distractors: [fat range, thick range]
  explanation: A range is “wide” or “narrow”.
  phrase: { term: a wide range of, definition: many different kinds of }

- level: B2
  patternId: verbCollocation
  situation: You call customer service.
  sentence: I’d like to [make a complaint] about my order.
  distractors: [do a complaint, say a complaint]
  explanation: You “make” a complaint.
  phrase: { term: make a complaint, definition: to say formally that you are unhappy }

- level: B2
  patternId: fixedExpression
  situation: You argue for quality.
  sentence: It costs more now, but it saves money [in the long run].
  distractors: [at the long run, in the far run]
  explanation: “In the long run” looks at the distant result.
  phrase: { term: in the long run, definition: over a long time }
