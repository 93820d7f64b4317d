- level: B1
  targetTone: formal
  situation: You chase a payment.
  sentence: You still haven’t paid, so [send the cash] [right now].
  answers:
    - Your payment is still outstanding, so please transfer the money promptly.
    - We have not yet received your payment. Could you please send it as soon as possible?
  explanation: Calling the payment “outstanding” avoids blame.
  phrase: { term: outstanding, definition: not yet paid }

- level: B1
  targetTone: formal
  situation: You return a product.
  sentence: This kettle is [rubbish] and [I want] my money back.
  answers:
    - I am not satisfied with this kettle and would like to request a refund.
    - This kettle is faulty, and I would like a refund.
  explanation: “Not satisfied” and “refund” are the words that shops act on.
  phrase: { term: request a refund, definition: to ask for your money back }

- level: B1
  targetTone: formal
  situation: You call in sick.
  sentence: I feel [like death], so I’m [skipping] work today.
  answers:
    - I am feeling unwell, so I will not be able to come to work today.
    - I am unwell, so I will not be able to come to work today.
    - I am feeling ill and will be absent from work today.
  explanation: “Unwell” says enough without details.
  phrase: { term: feel unwell, definition: to feel ill }

- level: B1
  targetTone: formal
  situation: You write to a noisy neighbour.
  sentence: Your music is [driving me nuts], [turn it down].
  answers:
    - Your music is rather loud. Would you mind lowering the volume?
    - Could you please lower the volume of your music, as it is disturbing me?
  explanation: “Would you mind” makes a complaint easy to accept.
  phrase: { term: lower the volume, definition: to make a sound quieter }

- level: B1
  targetTone: formal
  situation: You missed a client call.
  sentence: '[Whoops], I [totally] forgot our call this morning.'
  answers:
    - I apologise for missing our call this morning.
    - I am very sorry that I forgot our call this morning.
  explanation: Apologise first and keep it short.
  phrase: { term: apologise for, definition: a formal way to say sorry }

- level: B1
  targetTone: formal
  situation: You ask for a day off.
  sentence: I’m taking Friday off, [OK]? [Got stuff to do].
  answers:
    - Would it be possible to take Friday off? I have a personal matter to deal with.
    - May I take Friday off, as I have some personal commitments?
  explanation: Ask for leave instead of announcing it.
  phrase: { term: a personal matter, definition: something private }

- level: B1
  targetTone: casual
  situation: You remind a friend about money.
  sentence: '[I wish to remind you] that twenty pounds [remains outstanding].'
  answers:
    - Just a reminder, you still owe me twenty pounds.
    - Hey, don’t forget the twenty pounds you owe me.
  explanation: “Just a reminder” keeps it light.
  phrase: { term: just a reminder, definition: a gentle way to mention something again }

- level: B1
  targetTone: casual
  situation: You cancel on a friend.
  sentence: I [regret to inform you] that I [must] cancel our tennis match.
  answers:
    - Sorry, I’ve got to call our tennis match off.
    - Sorry, I’ve got to cancel our tennis match.
    - Sorry, I can’t make our tennis game.
  explanation: “Regret to inform you” sounds like very bad news.
  phrase: { term: call something off, definition: to cancel something }

- level: B1
  targetTone: casual
  situation: You broke a friend’s mug.
  sentence: I [sincerely apologise] for the [damage to] your mug.
  answers:
    - I’m so sorry I broke your mug.
    - Really sorry about your mug!
  explanation: “So sorry” sounds more sincere to a friend than formal words.
  phrase: { term: so sorry, definition: very sorry }

- level: B1
  targetTone: casual
  situation: You ask a flatmate to clean.
  sentence: You are [hereby] [requested] to clean the kitchen.
  answers:
    - Any chance you can tidy up the kitchen?
    - Could you clean the kitchen?
  explanation: A short question sounds like an equal, not an official.
  phrase: { term: tidy up, definition: to make a place neat }

- level: B2
  targetTone: formal
  situation: You turn down a job.
  sentence: '[Thanks but no thanks], I [got] a better job.'
  answers:
    - Thank you, but I must decline the offer, as I have accepted another position.
    - Thank you for the offer, but I have accepted another position.
    - I appreciate the offer, but I must decline, as I have found a more suitable role.
  explanation: Thank them, and leave out the comparison.
  phrase: { term: decline, definition: to say no politely }

- level: B2
  targetTone: formal
  situation: You ask for a pay rise.
  sentence: I [reckon] I deserve [a whole lot] more money.
  answers:
    - I would like to discuss a salary review.
    - I would like to discuss an increase in my salary.
    - I believe that I deserve a significantly higher salary.
  explanation: Asking to discuss it opens a conversation.
  phrase: { term: a salary review, definition: a talk about changing your pay }

- level: B2
  targetTone: formal
  situation: You follow up with a client.
  sentence: '[Hello?] Did you [even] read my proposal?'
  answers:
    - Have you had a chance to read my proposal?
    - I was wondering whether you have been able to review my proposal.
  explanation: “Have you had a chance” assumes that they are busy, not careless.
  phrase: { term: have you had a chance to, definition: a polite way to ask if something is done }

- level: B2
  targetTone: formal
  situation: You correct a manager.
  sentence: '[Nope], your numbers are [way off].'
  answers:
    - I believe there is an error in your numbers.
    - I am afraid your figures may be incorrect.
    - Your figures do not appear to be accurate.
  explanation: “I believe” gives the other person room to check.
  phrase: { term: I believe, definition: a soft way to state a fact }

- level: B2
  targetTone: formal
  situation: You resign.
  sentence: I’m [outta here] at the end of March.
  answers:
    - I am writing to resign from my position at the end of March.
    - I will be leaving the company at the end of March.
  explanation: A resignation states the fact and the date.
  phrase: { term: resign from, definition: to tell your employer that you are leaving }

- level: B2
  targetTone: formal
  situation: You question a mark.
  sentence: '[How come] I got such a [lousy] grade for my essay?'
  answers:
    - I would appreciate some feedback on the low mark for my essay.
    - Could you explain why I received such a low grade for my essay?
  explanation: Asking for feedback shows that you want to improve.
  phrase: { term: I would appreciate, definition: a polite way to ask for something }

- level: B2
  targetTone: casual
  situation: You nudge a teammate.
  sentence: I am [still awaiting] your [response] [regarding] the logo.
  answers:
    - Any thoughts on the logo yet?
    - Just checking in, I’m still waiting to hear back about the logo.
  explanation: “Any thoughts on” nudges without pressure.
  phrase: { term: any thoughts on, definition: used to ask for an opinion }

- level: B2
  targetTone: casual
  situation: You say no to a teammate.
  sentence: I [lack the capacity] to [undertake] another task [at present].
  answers:
    - I can’t take on another task right now.
    - Sorry, I’ve got too much on for another task at the moment.
  explanation: “Take on” and “right now” are the spoken forms.
  phrase: { term: take on, definition: to accept work }

- level: B2
  targetTone: casual
  situation: You make up with a friend.
  sentence: I [deeply regret] the [remarks] I made yesterday.
  answers:
    - I feel bad about the things I said yesterday.
    - I’m really sorry about what I said yesterday.
  explanation: Plain words make an apology personal.
  phrase: { term: feel bad about, definition: to be sorry for }

- level: B2
  targetTone: casual
  situation: You point out a typo to a teammate.
  sentence: '[I must draw your attention to] an [inaccuracy] in the title.'
  answers:
    - Heads up, there’s a mistake in the title.
    - Just spotted a little typo in the title.
  explanation: “Heads up” flags a problem in a helpful way.
  phrase: { term: heads up, definition: a friendly warning }

- level: C1
  targetTone: formal
  situation: You push back on extra work.
  sentence: That feature [was never part of the deal], so [cough up] more.
  answers:
    - That feature is outside the agreed scope, so there would be an additional charge.
    - As that feature was not included in our agreement, it will cost extra.
  explanation: “Outside the agreed scope” points to the contract, not the person.
  phrase: { term: outside the agreed scope, definition: not part of the work that was agreed }

- level: C1
  targetTone: formal
  situation: You escalate a problem.
  sentence: I’m [sick of] [getting the runaround] from your support team.
  answers:
    - I am dissatisfied with the repeated delays from your support team.
    - I am disappointed that your support team has not given me a clear answer.
  explanation: “Dissatisfied” is strong in a formal complaint.
  phrase: { term: dissatisfied with, definition: not happy with }

- level: C1
  targetTone: formal
  situation: You answer a reviewer.
  sentence: The reviewer [totally] [missed the point of] our experiment.
  answers:
    - The reviewer may have misunderstood the purpose of our experiment.
    - We believe the reviewer has misinterpreted the aim of our experiment.
  explanation: “May have misunderstood” disagrees without insult.
  phrase: { term: may have misunderstood, definition: a polite way to say that someone is wrong }

- level: C1
  targetTone: formal
  situation: You announce a delay.
  sentence: The launch is [gonna] slip because our supplier [screwed up].
  answers:
    - The launch will be delayed owing to an error by our supplier.
    - Unfortunately, we must postpone the launch because of a problem with our supplier.
  explanation: The passive keeps the focus on the delay.
  phrase: { term: be delayed, definition: to happen later than planned }

- level: C1
  targetTone: formal
  situation: You end a contract.
  sentence: We’re [done with] your agency, so [forget about] renewing.
  answers:
    - We have decided not to renew our contract with your agency.
    - We will no longer be working with your agency and do not intend to renew.
  explanation: “We have decided” is final and courteous.
  phrase: { term: renew, definition: to continue an agreement for another period }

- level: C1
  targetTone: formal
  situation: You ask for credit.
  sentence: Tom [ripped off] my idea and [hogged] the credit.
  answers:
    - Tom used my idea without acknowledging my contribution.
    - I am concerned that Tom presented my idea as his own and received the credit.
  explanation: Stating what happened raises a complaint calmly.
  phrase: { term: acknowledge, definition: to say openly what someone has done }

- level: C1
  targetTone: casual
  situation: You disagree with a close colleague.
  sentence: '[With all due respect], I [beg to differ] [concerning] the pricing.'
  answers:
    - I see the pricing a bit differently.
    - Hmm, I don’t really agree about the pricing.
  explanation: Seeing it “a bit differently” disagrees without a fight.
  phrase:
    { term: a bit differently, definition: a gentle way to say that your view is not the same }

- level: C1
  targetTone: casual
  situation: You own up to a teammate.
  sentence: I [assume full responsibility] for the [oversight] in the budget.
  answers:
    - I missed that in the budget. That’s on me.
    - The mistake in the budget is on me.
    - My bad, I missed that in the budget.
    - That budget slip-up was my fault.
  explanation: “That’s on me” accepts blame in a relaxed way.
  phrase: { term: that’s on me, definition: it is my fault }

- level: C1
  targetTone: casual
  situation: You ask a friend for more time.
  sentence: '[Might I] [prevail upon you] to wait [a further] week for your book?'
  answers:
    - Is it OK if I keep your book for another week?
    - Can you wait one more week for your book?
  explanation: “Is it OK if” is the everyday way to ask.
  phrase: { term: is it OK if, definition: used to ask permission }

- level: C1
  targetTone: casual
  situation: You calm a teammate.
  sentence: '[I would urge you] to [refrain from] replying [in haste].'
  answers:
    - Maybe hold off on replying for a bit.
    - Don’t rush to reply.
    - Take your time before you answer.
  explanation: “Hold off” is friendly advice to wait.
  phrase: { term: hold off, definition: to wait before doing something }
