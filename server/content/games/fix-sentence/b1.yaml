- level: B1
  patternId: verbPreposition
  situation: You plan a call with a colleague.
  sentence: Can we [discuss about] the budget tomorrow?
  corrections: [discuss, talk about, go over]
  explanation: “Discuss” takes no preposition. You discuss something, or you talk about it.
  phrase: { term: talk something over, definition: to discuss something before you decide }

- level: B1
  patternId: verbCollocation
  situation: You tell your teacher about a test.
  sentence: I [did a mistake] in the last question.
  corrections: [made a mistake, made an error]
  explanation: In English you “make” a mistake.
  phrase: { term: make a mistake, definition: to do something wrong }

- level: B1
  patternId: verbForm
  situation: You reply in a team meeting.
  sentence: I [am agree] with your plan for the new website.
  corrections: [agree]
  explanation: “Agree” is a verb, so it needs no “am”.
  phrase: { term: agree with, definition: to have the same opinion as }

- level: B1
  patternId: uncountableNoun
  situation: You write to a language school.
  sentence: Could you send me [some informations] about the evening course?
  corrections: [some information, some details, information]
  explanation: “Information” has no plural. For one fact, say “a piece of information”.
  phrase: { term: a piece of information, definition: one fact or detail }

- level: B1
  patternId: tenseChoice
  situation: You meet a new neighbour.
  sentence: I [live here since] three years.
  corrections: [have lived here for, have been living here for]
  explanation: For something that started in the past and continues, use “have lived”, with “for” and a length of time.
  phrase: { term: for years, definition: during a long time }

- level: B1
  patternId: verbPreposition
  situation: A friend asks about your weekend trip.
  sentence: It [depends of] the weather on Saturday.
  corrections: [depends on, will depend on]
  explanation: “Depend” goes with “on”.
  phrase: { term: depend on, definition: to be decided by }

- level: B1
  patternId: verbPattern
  situation: You need help with a new tool.
  sentence: Can you [explain me the problem] again?
  corrections: [explain the problem to me, explain the problem]
  explanation: You explain something “to” someone.
  phrase: { term: explain something to someone, definition: to make something clear to a person }

- level: B1
  patternId: confusedWords
  situation: Your phone battery is empty.
  sentence: Could you [borrow me] your charger for an hour?
  corrections: [lend me, let me borrow, let me use]
  explanation: The owner “lends” a thing. The other person “borrows” it.
  phrase: { term: lend, definition: to give something for a short time }

- level: B1
  patternId: gerundOrInfinitive
  situation: You end an email to a client.
  sentence: I look [forward to meet] you next week.
  corrections: [forward to meeting, forward to seeing]
  explanation: After “look forward to”, use the -ing form.
  phrase: { term: look forward to, definition: to feel happy about something that will happen }

- level: B1
  patternId: literalTranslation
  situation: You talk about your family.
  sentence: My daughter [has six years] and loves school.
  corrections: [is six, is six years old]
  explanation: English gives age with “be”, not “have”.
  phrase: { term: years old, definition: used after a number to give an age }

- level: B1
  patternId: verbCollocation
  situation: You are on holiday with friends.
  sentence: Let’s [make a photo] in front of the castle.
  corrections: [take a photo, take a picture]
  explanation: You “take” a photo.
  phrase: { term: take a photo, definition: to use a camera }

- level: B1
  patternId: confusedWords
  situation: You explain why you are late.
  sentence: Sorry, I [lost the bus] this morning.
  corrections: [missed the bus, missed my bus]
  explanation: If the bus leaves without you, you “miss” it.
  phrase: { term: miss the bus, definition: to arrive too late for the bus }

- level: B1
  patternId: comparison
  situation: You compare two flats.
  sentence: The second flat is [more cheaper] than the first one.
  corrections: [cheaper, less expensive]
  explanation: “Cheaper” is already a comparison, so it needs no “more”.
  phrase: { term: far cheaper, definition: costing much less }

- level: B1
  patternId: indirectQuestion
  situation: You are new in the building.
  sentence: Do you know where [is the meeting room]?
  corrections: [the meeting room is]
  explanation: After “Do you know”, the subject comes before the verb.
  phrase: { term: do you happen to know, definition: a polite way to ask for information }

- level: B1
  patternId: adjectivePreposition
  situation: You describe a teammate.
  sentence: Maria is very [good in solving] problems.
  corrections: [good at solving, skilled at solving]
  explanation: You are good “at” an activity.
  phrase: { term: good at, definition: able to do something well }

- level: B1
  patternId: wordForm
  situation: You talk about a long lecture.
  sentence: '[I was so boring] that I left the lecture early.'
  corrections: [I was so bored]
  explanation: “Bored” is how you feel. “Boring” describes the thing that causes it.
  phrase: { term: bored stiff, definition: very bored }

- level: B1
  patternId: subjectVerbAgreement
  situation: You describe your new office.
  sentence: The [people in my team is] very friendly.
  corrections: [people in my team are, people on my team are]
  explanation: “People” is plural, so it takes “are”.
  phrase: { term: easy to get on with, definition: friendly and relaxed }

- level: B1
  patternId: confusedWords
  situation: You pass on a message.
  sentence: She [said me] that the shop closes at six.
  corrections: [told me, said, said to me]
  explanation: You “tell” a person. You “say” something.
  phrase: { term: tell someone that, definition: to give a person information }

- level: B1
  patternId: verbPreposition
  situation: You text a friend from the station.
  sentence: I am [waiting you] outside the station.
  corrections: [waiting for you]
  explanation: You wait “for” someone.
  phrase: { term: wait for, definition: to stay until someone or something comes }

- level: B1
  patternId: tenseChoice
  situation: You update your manager.
  sentence: I [have sent] the invoice to the client yesterday.
  corrections: [sent, emailed]
  explanation: With a finished time such as “yesterday”, use the past simple.
  phrase: { term: send an invoice, definition: to ask for payment in writing }

- level: B1
  patternId: conditional
  situation: You make plans with a classmate.
  sentence: I will call you when I [will arrive] at the library.
  corrections: [arrive, am]
  explanation: After “when”, use the present tense for the future.
  phrase: { term: as soon as, definition: immediately after }

- level: B1
  patternId: verbCollocation
  situation: You invite a colleague.
  sentence: We are [making a party] for Anna on Friday.
  corrections: [having a party, throwing a party, organising a party]
  explanation: You “have” or “throw” a party.
  phrase: { term: throw a party, definition: to organise a party }
