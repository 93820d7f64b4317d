- level: B1
  patternId: verbCollocation
  situation: You need a rest at work.
  sentence: Let’s [take a break] and get some coffee.
  distractors: [make a break, do a pause]
  explanation: You “take” or “have” a break.
  phrase: { term: take a break, definition: to stop and rest }

- level: B1
  patternId: verbCollocation
  situation: You need help from a friend.
  sentence: Could you [do me a favour]?
  distractors: [make me a favour, give me a favour]
  explanation: You “do” someone a favour.
  phrase: { term: do someone a favour, definition: to help someone }

- level: B1
  patternId: verbCollocation
  situation: You phone the doctor.
  sentence: I’d like to [make an appointment] for Monday.
  distractors: [do an appointment, put an appointment]
  explanation: You “make” or “book” an appointment.
  phrase: { term: make an appointment, definition: to arrange a time to meet }

- level: B1
  patternId: adjectiveCollocation
  situation: You explain why you are wet.
  sentence: I got caught in [heavy rain] on the way here.
  distractors: [strong rain, big rain]
  explanation: Rain is “heavy” or “light”.
  phrase: { term: heavy rain, definition: a lot of rain }

- level: B1
  patternId: verbCollocation
  situation: You talk about your new city.
  sentence: It took me a while to [make friends] here.
  distractors: [do friends, build friends]
  explanation: You “make” friends.
  phrase: { term: make friends, definition: to become friendly with people }

- level: B1
  patternId: verbCollocation
  situation: You explain an idea.
  sentence: Does that [make sense]?
  distractors: [have sense, do sense]
  explanation: Something that is clear “makes” sense.
  phrase: { term: make sense, definition: to be easy to understand }

- level: B1
  patternId: fixedExpression
  situation: You say goodbye to a colleague.
  sentence: Good luck in Berlin, and [keep in touch]!
  distractors: [hold in touch, keep on touch]
  explanation: “Keep in touch” asks someone to write or call.
  phrase: { term: keep in touch, definition: to continue to write or call }

- level: B1
  patternId: fixedExpression
  situation: A friend thanks you.
  sentence: '[No problem], I was happy to help.'
  distractors: [Of nothing, For nothing]
  explanation: “No problem” is a relaxed reply to thanks.
  phrase: { term: no problem, definition: a friendly reply to thanks }

- level: B1
  patternId: verbCollocation
  situation: You feel ill.
  sentence: I think I’ve [caught a cold].
  distractors: [grabbed a cold, held a cold]
  explanation: You “catch” a cold.
  phrase: { term: catch a cold, definition: to become ill with a cold }

- level: B1
  patternId: verbCollocation
  situation: You talk about school.
  sentence: I have to [do my homework] before dinner.
  distractors: [make my homework, work my homework]
  explanation: You “do” homework.
  phrase: { term: do your homework, definition: to do the work that a teacher sets }

- level: B1
  patternId: fixedExpression
  situation: You apologise for an accident.
  sentence: Sorry, I didn’t do it [on purpose].
  distractors: [by purpose, in purpose]
  explanation: The opposite of “by accident” is “on purpose”.
  phrase: { term: on purpose, definition: because you wanted to }

- level: B1
  patternId: verbCollocation
  situation: You pick a different dish.
  sentence: Sorry, I’ve [changed my mind]. I’ll have the soup.
  distractors: [changed my head, turned my mind]
  explanation: When you decide differently, you “change your mind”.
  phrase: { term: change your mind, definition: to make a different decision }

- level: B1
  patternId: verbPreposition
  situation: You give directions.
  sentence: '[Get off] the bus at the next stop.'
  distractors: [Go off, Get down]
  explanation: You get “on” and “off” a bus or a train.
  phrase: { term: get off, definition: to leave a bus or train }

- level: B1
  patternId: verbCollocation
  situation: You are in a clothes shop.
  sentence: Can I [try on] this jacket?
  distractors: [prove on, test on]
  explanation: You “try on” clothes before you buy them.
  phrase: { term: try on, definition: to wear something to see if it fits }

- level: B1
  patternId: fixedExpression
  situation: A colleague is in a hurry.
  sentence: There’s no rush, so [take your time].
  distractors: [hold your time, get your time]
  explanation: “Take your time” tells someone not to hurry.
  phrase: { term: take your time, definition: do not hurry }

- level: B1
  patternId: verbCollocation
  situation: You raise your hand in class.
  sentence: Can I [ask a question]?
  distractors: [make a question, do a question]
  explanation: You “ask” a question.
  phrase: { term: ask a question, definition: to say that you want to know something }

- level: B1
  patternId: verbCollocation
  situation: You look in the fridge.
  sentence: We’ve [run out of] milk again.
  distractors: [walked out of, finished out of]
  explanation: When nothing is left, you have “run out”.
  phrase: { term: run out of, definition: to have no more of }

- level: B1
  patternId: verbCollocation
  situation: You want an honest answer.
  sentence: Please [tell the truth].
  distractors: [say the true, talk the truth]
  explanation: You “tell” the truth, a lie or a story.
  phrase: { term: tell the truth, definition: to say what really happened }

- level: B1
  patternId: timePreposition
  situation: You describe a good train service.
  sentence: The trains here always leave [on time].
  distractors: [at time, by time]
  explanation: “On time” means at the planned time.
  phrase: { term: on time, definition: not late }

- level: B1
  patternId: verbCollocation
  situation: Friends are going out.
  sentence: '[Have fun] at the concert!'
  distractors: [Do fun, Take fun]
  explanation: You “have” fun.
  phrase: { term: have fun, definition: to enjoy yourself }
