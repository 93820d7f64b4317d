- level: B1
  targetTone: formal
  situation: You write to a new client.
  sentence: '[Hey], [gimme] a call about the order tomorrow.'
  answers:
    - Could you please call me about the order tomorrow?
    - I would be grateful if you could telephone me tomorrow regarding the order.
  explanation: “Could you please” turns an order into a request.
  phrase: { term: could you please, definition: a polite way to ask for something }

- level: B1
  targetTone: formal
  situation: You thank your professor.
  sentence: '[Thanks a ton] for your help with my essay.'
  answers:
    - I really appreciate your assistance with my essay.
    - Thank you very much for your help with my essay.
  explanation: “Thank you very much” and “I appreciate” suit a teacher or a manager.
  phrase: { term: appreciate, definition: to be thankful for }

- level: B1
  targetTone: formal
  situation: You write to your manager.
  sentence: I’m [gonna] be [a bit] late for the meeting.
  answers:
    - I am afraid I will be slightly late for the meeting.
    - I apologise, but I will arrive a little late for the meeting.
  explanation: “Gonna” is for speech. “I am afraid” introduces bad news politely.
  phrase: { term: I am afraid, definition: a polite way to give bad news }

- level: B1
  targetTone: formal
  situation: You email a hotel.
  sentence: '[I want] a room for two nights.'
  answers:
    - I would like to book a room for two nights.
    - Could I please reserve a room for two nights?
  explanation: “I would like” is the polite form of “I want”.
  phrase: { term: I would like, definition: a polite way to say what you want }

- level: B1
  targetTone: formal
  situation: You reply to a customer.
  sentence: '[Oops], [my bad], I sent you the wrong file.'
  answers:
    - I apologise for sending you the wrong file.
    - I am sorry, I sent you the incorrect file by mistake.
  explanation: “My bad” is slang. With a customer, apologise in full.
  phrase: { term: I apologise for, definition: a formal way to say sorry }

- level: B1
  targetTone: formal
  situation: You write to your landlord.
  sentence: The heating is [busted], so [come fix it].
  answers:
    - The heating is not working, so could you please arrange a repair?
    - The heating is broken. Could you please come and repair it?
  explanation: Name the problem in neutral words, then ask.
  phrase: { term: arrange a repair, definition: to organise for something to be fixed }

- level: B1
  targetTone: formal
  situation: You answer an invitation from a director.
  sentence: '[Yeah], Tuesday is [cool] with me.'
  answers:
    - Yes, Tuesday suits me well.
    - Yes, Tuesday would be convenient for me.
    - Tuesday works well for me, thank you.
  explanation: “Suits me” and “is convenient” accept a time politely.
  phrase: { term: suit someone, definition: to be a good time for a person }

- level: B1
  targetTone: formal
  situation: You ask a teacher for help.
  sentence: I [don’t get] this homework [stuff].
  answers:
    - I am having difficulty understanding this assignment.
    - I am afraid I do not understand this homework.
  explanation: “Get” for “understand” and “stuff” are both casual.
  phrase: { term: have difficulty, definition: to find something hard }

- level: B1
  targetTone: formal
  situation: You reply to a customer’s question.
  sentence: '[Dunno] the price, I’ll ask my [boss].'
  answers:
    - I am not sure of the price, so I will check with my manager.
    - I do not know the price, but I will ask my manager.
  explanation: “I am not sure” and “check with” sound professional.
  phrase: { term: check with, definition: to ask someone who knows }

- level: B1
  targetTone: formal
  situation: You speak to a visitor at reception.
  sentence: '[Hang on a sec], Ms Lee is on the phone.'
  answers:
    - Would you mind waiting a moment? Ms Lee is on a call.
    - Please wait a moment, Ms Lee is on the phone.
  explanation: “A moment” is the polite version of “a sec”.
  phrase: { term: would you mind, definition: a very polite way to ask }

- level: B1
  targetTone: formal
  situation: You email a college.
  sentence: '[What’s the deal with] the course fees?'
  answers:
    - I would like to enquire about the course fees.
    - Could you give me some information about the course fees?
    - Could you please explain the course fees?
  explanation: “Enquire about” is a formal way to ask for information.
  phrase: { term: enquire about, definition: to ask for information on }

- level: B1
  targetTone: formal
  situation: You cancel a visit to the dentist.
  sentence: I [can’t make it] on Monday, [so yeah], cancel my appointment.
  answers:
    - I am unable to attend on Monday, so please cancel my appointment.
    - I am unable to come on Monday, so please cancel my appointment.
    - Unfortunately, I cannot attend on Monday. Could you please cancel my appointment?
  explanation: “Unable to attend” is the formal version of “can’t make it”.
  phrase: { term: unable to attend, definition: not able to come }

- level: B1
  targetTone: casual
  situation: You text a friend.
  sentence: '[Would you care to] [join me for] lunch today?'
  answers:
    - Want to grab lunch today?
    - Do you want to get lunch today?
    - Fancy having lunch with me today?
  explanation: Between friends, “Want to grab lunch?” is friendly, not rude.
  phrase: { term: grab lunch, definition: 'to have a quick, relaxed lunch' }

- level: B1
  targetTone: casual
  situation: You text your flatmate.
  sentence: I [wish to inform you] that we [require] more milk.
  answers:
    - Just so you know, we need more milk.
    - Hey, we’re out of milk.
  explanation: “Just so you know” shares news without sounding like a letter.
  phrase: { term: just so you know, definition: used to share a small piece of news }

- level: B1
  targetTone: casual
  situation: You are late to meet a friend.
  sentence: '[Please accept my apologies] for my [late arrival].'
  answers:
    - Sorry I’m late!
    - Sorry for being late.
  explanation: A simple “sorry” is warmer between friends.
  phrase: { term: sorry I’m late, definition: a friendly apology when you arrive }

- level: B1
  targetTone: casual
  situation: You thank your sister.
  sentence: I am [most grateful] for the birthday present.
  answers:
    - Thanks so much for the birthday present!
    - Thanks a lot, I love the birthday gift!
  explanation: “Thanks so much” is warm and natural in a family.
  phrase: { term: thanks so much, definition: a warm way to say thank you }

- level: B1
  targetTone: casual
  situation: You message a classmate.
  sentence: '[Kindly] [inform me] when the class [commences].'
  answers:
    - Let me know when the class starts.
    - Can you tell me when class begins?
  explanation: “Let me know” and “start” are the everyday words.
  phrase: { term: let me know, definition: tell me }

- level: B1
  targetTone: casual
  situation: You chat with a neighbour.
  sentence: I [purchased] a new bicycle [for the purpose of] getting to work.
  answers:
    - I bought a new bike to get to work.
    - I got a new bike for getting to work.
  explanation: In conversation people “buy” or “get” things.
  phrase: { term: get to work, definition: to travel to your job }

- level: B1
  targetTone: casual
  situation: You ask your brother for help.
  sentence: '[Might I] [request your assistance] with these boxes?'
  answers:
    - Can you give me a hand with these boxes?
    - Can you help me with these boxes?
  explanation: “Give me a hand” is a friendly way to ask for help.
  phrase: { term: give someone a hand, definition: to help someone }

- level: B1
  targetTone: casual
  situation: You say no to a friend.
  sentence: I [regret that] I am [unable to attend] your party.
  answers:
    - Sorry, I can’t make it to your party.
    - Sorry, I can’t come to your party.
  explanation: “Can’t make it” is the usual friendly way to say no.
  phrase: { term: make it, definition: to be able to come }

- level: B1
  targetTone: casual
  situation: You leave a friend’s house.
  sentence: I [must depart] now, as my train leaves [shortly].
  answers:
    - I’ve got to go now, my train leaves soon.
    - I have to run, my train’s leaving in a bit.
  explanation: “I’ve got to go” is how people end a visit.
  phrase: { term: I’ve got to go, definition: I need to leave }

- level: B1
  targetTone: casual
  situation: You tell a friend about a film.
  sentence: I [found] the film [most enjoyable].
  answers:
    - I loved the film, it was so much fun.
    - I really liked the film.
    - The movie was great!
  explanation: “Loved” and “so much fun” show the same feeling in everyday words.
  phrase: { term: so much fun, definition: very enjoyable }

- level: B1
  targetTone: casual
  situation: You ask a new teammate.
  sentence: '[May I enquire] where you [reside]?'
  answers:
    - So, whereabouts do you live?
    - Where do you live?
  explanation: A direct question is natural in small talk.
  phrase: { term: whereabouts, definition: in which area }

- level: B1
  targetTone: casual
  situation: You text a friend who is ill.
  sentence: I [trust] that you will [recover] [in due course].
  answers:
    - Get well soon!
    - Hope you feel better soon!
  explanation: “Get well soon” is short and kind.
  phrase: { term: get well soon, definition: said to someone who is ill }
