- level: B2
  targetTone: formal
  situation: You update a client.
  sentence: We [messed up] the invoice, but we’ll [sort it out] today.
  answers:
    - We made an error on the invoice, but we will correct it today.
    - We apologise for the mistake in the invoice and will resolve it today.
  explanation: “Error” and “correct” admit the problem calmly.
  phrase: { term: make an error, definition: a formal way to say that you got something wrong }

- level: B2
  targetTone: formal
  situation: You ask a professor for more time.
  sentence: '[Any chance] I can [hand in] my essay [a couple of] days late?'
  answers:
    - Would it be possible to submit my essay two days late?
    - May I request an extension of a few days for my essay?
  explanation: “Would it be possible” leaves room for a no.
  phrase: { term: would it be possible, definition: a polite way to ask for a favour }

- level: B2
  targetTone: formal
  situation: You write a report.
  sentence: Sales [went through the roof] after we [kicked off] the campaign.
  answers:
    - Sales rose sharply after we launched the campaign.
    - Sales increased significantly following the start of the campaign.
  explanation: Reports use plain verbs such as “rise” and “launch” instead of idioms.
  phrase: { term: rise sharply, definition: to increase quickly }

- level: B2
  targetTone: formal
  situation: You chase a supplier.
  sentence: '[Where on earth] is our delivery? We’ve been waiting [for ages].'
  answers:
    - Could you give us an update on our delivery? We have been waiting for some time.
    - Could you please tell us where our delivery is, as we have been waiting a long time?
  explanation: Asking for an update gets an answer without blame.
  phrase: { term: an update on, definition: the latest news about }

- level: B2
  targetTone: formal
  situation: You write an essay.
  sentence: '[Loads of] [kids] spend [way too much] time online.'
  answers:
    - A large number of young people spend an excessive amount of time on the internet.
    - Many children spend too much time online.
  explanation: Essays prefer “a large number of” and “young people”.
  phrase: { term: a large number of, definition: many }

- level: B2
  targetTone: formal
  situation: You disagree with a director.
  sentence: '[No way] can we finish the project by June.'
  answers:
    - I am afraid we will not be able to finish the project by June.
    - Unfortunately, it is not possible to complete the project by June.
    - It is unlikely that we can complete the project by June.
  explanation: “I am afraid” softens a firm no.
  phrase: { term: not be able to, definition: a softer way to say cannot }

- level: B2
  targetTone: formal
  situation: You email a recruiter.
  sentence: '[Just checking] if you [guys] [got] my application.'
  answers:
    - I am writing to ask whether you have received my application.
    - Could you please confirm that you received my application?
  explanation: “Confirm that you received” is standard in a follow-up.
  phrase: { term: I am writing to, definition: used to open a formal email }

- level: B2
  targetTone: formal
  situation: You reply to a complaint.
  sentence: We’ll [dig into] the problem and [ping] you on Friday.
  answers:
    - We will investigate the problem and contact you on Friday.
    - We will look into the issue and get back to you on Friday.
  explanation: “Investigate” and “contact” reassure a customer.
  phrase: { term: investigate, definition: to find out the facts about }

- level: B2
  targetTone: formal
  situation: You reject a quote.
  sentence: Your quote is [way too pricey] for us.
  answers:
    - Unfortunately, your quote exceeds our budget.
    - I am afraid your quote is too expensive for us.
    - Your quotation is higher than we can afford.
  explanation: Mentioning your budget avoids criticising their price.
  phrase: { term: exceed, definition: to be more than a limit }

- level: B2
  targetTone: casual
  situation: You message a close colleague.
  sentence: '[Please find attached] the slides [for your perusal].'
  answers:
    - Here are the slides, have a look.
    - I’ve attached the slides for you to check out.
  explanation: “Here are” is all that a teammate needs.
  phrase: { term: have a look, definition: to look at something quickly }

- level: B2
  targetTone: casual
  situation: You reply in the team chat.
  sentence: I [shall] [endeavour] to [complete] the report by noon.
  answers:
    - I’ll do my best to get the report done by noon.
    - I’ll try to finish the report by noon.
  explanation: “Do my best” and “get it done” are the everyday forms.
  phrase: { term: get something done, definition: to finish a task }

- level: B2
  targetTone: casual
  situation: You change plans with a friend.
  sentence: '[Would it be feasible] to [postpone] our dinner until Sunday?'
  answers:
    - Any chance we could push our dinner back to Sunday?
    - Can we move dinner to Sunday?
  explanation: “Move” and “push back” are the spoken words for “postpone”.
  phrase: { term: push something back, definition: to move something to a later time }

- level: B2
  targetTone: casual
  situation: You help a new teammate.
  sentence: '[Should you require] [further assistance], [do not hesitate to] contact me.'
  answers:
    - Give me a shout if you need anything else.
    - If you need any more help, just ask.
    - Let me know if you need more help.
  explanation: “Give me a shout” offers help in a relaxed way.
  phrase: { term: give someone a shout, definition: to contact someone }

- level: B2
  targetTone: casual
  situation: You agree with a teammate.
  sentence: I [concur] [with your assessment of] the new design.
  answers:
    - I’m with you on the new design.
    - I think you’re right about the new design.
    - I agree with you about the new design.
  explanation: “I’m with you” is an easy way to agree.
  phrase: { term: I’m with you, definition: I agree }

- level: B2
  targetTone: casual
  situation: You tell a friend about your week.
  sentence: I have been [exceedingly] [occupied] with my examinations.
  answers:
    - I’ve been swamped with exams.
    - I’ve been really busy with my exams.
  explanation: “Really busy” or “swamped” is what friends say.
  phrase: { term: swamped, definition: having too much to do }

- level: B2
  targetTone: casual
  situation: You text your flatmate.
  sentence: '[It has come to my attention] that the dishwasher is [malfunctioning].'
  answers:
    - Looks like the dishwasher is playing up.
    - I just noticed the dishwasher is broken.
    - Heads up, the dishwasher isn’t working.
  explanation: “Looks like” shares a discovery without sounding official.
  phrase: { term: play up, definition: to stop working properly }

- level: B2
  targetTone: casual
  situation: You congratulate a friend.
  sentence: '[Allow me to] [extend my congratulations] on your new [position].'
  answers:
    - Congrats on the new job!
    - Well done on getting your new job!
  explanation: “Congrats” is short and warm.
  phrase: { term: congrats, definition: congratulations }

- level: B2
  targetTone: casual
  situation: You split a bill with a friend.
  sentence: I will [reimburse] you for the tickets [at the earliest opportunity].
  answers:
    - I’ll pay you back for the tickets as soon as I can.
    - I’ll give you the money for the tickets soon.
  explanation: Friends “pay each other back”.
  phrase: { term: pay someone back, definition: to return money that you owe }
