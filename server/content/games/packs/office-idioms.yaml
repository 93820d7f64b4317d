- level: B1
  patternId: fixedExpression
  situation: You check that everyone agrees.
  sentence: Are we all [on the same page]?
  distractors: [on the same paper, in the same sheet]
  explanation: People “on the same page” understand a plan in the same way.
  phrase: { term: on the same page, definition: sharing the same understanding }

- level: B1
  patternId: fixedExpression
  situation: It is six o’clock.
  sentence: Let’s [call it a day].
  distractors: [name it a day, call it a date off]
  explanation: “Call it a day” ends the work for now.
  phrase: { term: call it a day, definition: to stop working }

- level: B1
  patternId: fixedExpression
  situation: You open a workshop.
  sentence: Let’s play a game to [break the ice].
  distractors: [cut the ice, break the snow]
  explanation: You “break the ice” to help strangers relax.
  phrase: { term: break the ice, definition: to help people feel relaxed }

- level: B1
  patternId: fixedExpression
  situation: You want updates.
  sentence: Please keep me [in the loop].
  distractors: [in the hoop, on the circle]
  explanation: Someone “in the loop” gets the news.
  phrase: { term: in the loop, definition: informed }

- level: B1
  patternId: fixedExpression
  situation: You plan a short call.
  sentence: Let’s [touch base] on Friday.
  distractors: [touch basis, feel base]
  explanation: To “touch base” is to talk briefly.
  phrase: { term: touch base, definition: to make quick contact }

- level: B1
  patternId: fixedExpression
  situation: A task was easy.
  sentence: The install was [a piece of cake].
  distractors: [a slice of bread, a bit of cake]
  explanation: Something very easy is “a piece of cake”.
  phrase: { term: a piece of cake, definition: very easy }

- level: B1
  patternId: fixedExpression
  situation: You start again.
  sentence: We had to rebuild the site [from scratch].
  distractors: [from the scratch, from itch]
  explanation: “From scratch” has no article.
  phrase: { term: from scratch, definition: from the very beginning }

- level: B1
  patternId: fixedExpression
  situation: You report good progress.
  sentence: The project is [on track] for June.
  distractors: [on rail, in track]
  explanation: A project “on track” is going as planned.
  phrase: { term: on track, definition: likely to succeed on time }

- level: B1
  patternId: fixedExpression
  situation: You go to lunch.
  sentence: Can you [keep an eye on] the inbox?
  distractors: [hold an eye on, keep a look at]
  explanation: You “keep an eye on” something that may need attention.
  phrase: { term: keep an eye on, definition: to watch }

- level: B1
  patternId: fixedExpression
  situation: You start a meeting.
  sentence: Let’s [get the ball rolling].
  distractors: [get the ball turning, make the ball rolling]
  explanation: You “get the ball rolling” when you start something.
  phrase: { term: get the ball rolling, definition: to start an activity }

- level: B2
  patternId: fixedExpression
  situation: You ask for a rough price.
  sentence: Can you give me a [ballpark figure]?
  distractors: [stadium figure, playground number]
  explanation: A “ballpark figure” is a rough estimate.
  phrase: { term: a ballpark figure, definition: a rough number }

- level: B2
  patternId: fixedExpression
  situation: A plan has failed.
  sentence: It’s back to the [drawing board].
  distractors: [painting board, drawing desk]
  explanation: You go “back to the drawing board” to plan again.
  phrase: { term: back to the drawing board, definition: starting again after a failure }

- level: B2
  patternId: fixedExpression
  situation: You insist on quality.
  sentence: We can’t [cut corners] on safety.
  distractors: [cut angles, slice corners]
  explanation: To “cut corners” is to save effort by doing a job badly.
  phrase: { term: cut corners, definition: to do something badly to save time or money }

- level: B2
  patternId: fixedExpression
  situation: You turn down a task.
  sentence: I’ve got a lot [on my plate] this week.
  distractors: [on my dish, in my bowl]
  explanation: Your work is “on your plate”.
  phrase: { term: have a lot on your plate, definition: to be very busy }

- level: B2
  patternId: fixedExpression
  situation: You welcome a colleague back.
  sentence: Let me bring you [up to speed].
  distractors: [up to velocity, on to speed]
  explanation: Someone “up to speed” has the latest information.
  phrase: { term: up to speed, definition: fully informed }

- level: B2
  patternId: fixedExpression
  situation: You praise a colleague.
  sentence: She always [goes the extra mile] for clients.
  distractors: [goes the extra metre, drives the added mile]
  explanation: To “go the extra mile” is to do more than is expected.
  phrase: { term: go the extra mile, definition: to make a special effort }

- level: B2
  patternId: fixedExpression
  situation: Nothing is decided.
  sentence: The budget is still [up in the air].
  distractors: [up in the sky, high in the wind]
  explanation: Plans “up in the air” are undecided.
  phrase: { term: up in the air, definition: not yet decided }

- level: B2
  patternId: fixedExpression
  situation: You describe a new tool.
  sentence: It has a steep [learning curve].
  distractors: [learning hill, studying curve]
  explanation: A “steep learning curve” means a lot to learn quickly.
  phrase: { term: a learning curve, definition: the rate at which you must learn }

- level: B2
  patternId: fixedExpression
  situation: You wait for a client’s decision.
  sentence: The ball is [in their court] now.
  distractors: [in their pitch, on their field]
  explanation: When the ball is “in your court”, you must act next.
  phrase: { term: the ball is in your court, definition: it is your turn to act }

- level: B2
  patternId: fixedExpression
  situation: You suggest using an existing tool.
  sentence: There’s no need to [reinvent the wheel].
  distractors: [reinvent the tyre, rediscover the circle]
  explanation: To “reinvent the wheel” is to build what already exists.
  phrase: { term: reinvent the wheel, definition: to waste time making something that exists }

- level: C1
  patternId: fixedExpression
  situation: You pick the first tasks.
  sentence: Let’s start with the [low-hanging fruit].
  distractors: [low-growing fruit, short-hanging apples]
  explanation: “Low-hanging fruit” is the easiest gain.
  phrase: { term: low-hanging fruit, definition: the easiest things to achieve }

- level: C1
  patternId: fixedExpression
  situation: You doubt a small change.
  sentence: A new logo won’t [move the needle] on sales.
  distractors: [move the pin, push the nail]
  explanation: To “move the needle” is to have a noticeable effect.
  phrase: { term: move the needle, definition: to make a noticeable difference }

- level: C1
  patternId: fixedExpression
  situation: You postpone an idea.
  sentence: Let’s put that [on the back burner].
  distractors: [on the back oven, in the rear cooker]
  explanation: Work “on the back burner” waits until later.
  phrase: { term: on the back burner, definition: postponed for now }

- level: C1
  patternId: fixedExpression
  situation: A client changes the targets.
  sentence: They keep [moving the goalposts].
  distractors: [moving the goalkeepers, carrying the goalposts]
  explanation: To “move the goalposts” is to change the rules unfairly.
  phrase: { term: move the goalposts, definition: to change what is required }

- level: C1
  patternId: fixedExpression
  situation: Nobody mentions the layoffs.
  sentence: Let’s address the [elephant in the room].
  distractors: [elephant in the house, hippo in the room]
  explanation: “The elephant in the room” is the problem that everyone avoids.
  phrase: { term: the elephant in the room, definition: an obvious problem that nobody mentions }

- level: C1
  patternId: fixedExpression
  situation: You describe a good hire.
  sentence: She [hit the ground running].
  distractors: [hit the floor racing, beat the ground running]
  explanation: Someone who “hits the ground running” is effective at once.
  phrase: { term: hit the ground running, definition: to start work quickly and well }

- level: C1
  patternId: fixedExpression
  situation: You test an idea.
  sentence: Let me [play devil’s advocate] for a moment.
  distractors: [play devil’s lawyer, act demon’s advocate]
  explanation: You “play devil’s advocate” by arguing the other side.
  phrase: { term: play devil’s advocate, definition: to disagree in order to test an idea }

- level: C1
  patternId: fixedExpression
  situation: You accept a hard decision.
  sentence: We’ll have to [bite the bullet] and raise prices.
  distractors: [chew the bullet, bite the gun]
  explanation: To “bite the bullet” is to do something unpleasant at last.
  phrase: { term: bite the bullet, definition: to face something difficult }

- level: C1
  patternId: fixedExpression
  situation: A manager blames a junior.
  sentence: He [threw her under the bus] in the meeting.
  distractors: [threw her under the tram, dropped her below the bus]
  explanation: To “throw someone under the bus” is to blame them to save yourself.
  phrase: { term: throw someone under the bus, definition: to blame someone to protect yourself }

- level: C1
  patternId: fixedExpression
  situation: You limit a project’s scope.
  sentence: We don’t need to [boil the ocean] here.
  distractors: [cook the ocean, fry the sea]
  explanation: To “boil the ocean” is to attempt far too much.
  phrase: { term: boil the ocean, definition: to try an impossibly large task }
