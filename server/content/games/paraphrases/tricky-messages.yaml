You still haven’t paid, so send the cash right now.:
  - As your payment is overdue; please settle the amount immediately.
  - Our records show that the invoice remains unpaid; please pay without delay.
  - We have yet to receive your payment; please transfer the funds at your earliest convenience.
  - Could you please settle the outstanding balance promptly?
  - We would be grateful if you could make the overdue payment immediately.
  - Your account remains unpaid, so we ask that you remit the amount due immediately.
  - Payment has not yet been made, so please arrange payment as a matter of urgency.
This kettle is rubbish and I want my money back.:
  - This kettle is of poor quality, and I wish to be refunded.
  - The kettle does not work properly, so I am requesting a full refund.
  - I am disappointed with this kettle, and I would like my money returned.
  - This kettle is unsatisfactory, and I wish to be refunded.
  - I would like to return this defective kettle for a refund.
  - As this kettle is not of satisfactory quality, I would like a full refund.
  - As this kettle is substandard, I would like to be reimbursed.
  - As this kettle has not met my expectations, I would like a full refund.
  - I am unhappy with the quality of this kettle and would appreciate a refund.
I feel like death, so I’m skipping work today.:
  - I am feeling very unwell, so I cannot come into the office today.
  - I am not well, so I will be taking sick leave today.
  - I am seriously ill, so I am unable to work today.
  - I am feeling very unwell, so I need to take the day off today.
  - Due to illness, I will not be attending work today.
  - Unfortunately, I am too unwell to come to work today.
  - I regret that I am not well enough to attend work today.
  - I regret to say that I am too ill to come in to work today.
Your music is driving me nuts, turn it down.:
  - Would you kindly reduce the volume of your music? I find it very distracting.
  - Could you play your music more quietly? It is bothering me.
  - I would appreciate it if you could turn your music down, as it is too loud.
  - Please keep the volume low, as the noise is causing a disturbance.
  - Would you mind turning down your music, as it is rather disruptive?
  - Could I ask you to lower your music, as it is making it hard to concentrate?
Whoops, I totally forgot our call this morning.:
  - Please accept my apologies; our call this morning completely slipped my mind.
  - I sincerely apologise; our call this morning escaped my attention.
  - I apologise for forgetting about our scheduled call this morning.
  - I apologise for having overlooked our call this morning.
  - I apologise for failing to join our scheduled call this morning.
  - I am so sorry that I missed our call this morning.
  - I am truly sorry that I overlooked our call this morning.
  - I am terribly sorry that I neglected to attend our call this morning.
I’m taking Friday off, OK? Got stuff to do.:
  - I would like to request leave on Friday to attend to some personal matters.
  - I would like to take a day off on Friday for personal reasons.
  - I would like to request a day of annual leave on Friday as I have other commitments.
  - Would it be acceptable if I took Friday off? I have some errands to run.
  - Would it be all right if I took Friday off? I have some things to take care of.
  - May I have your permission to be absent on Friday, as I have personal business to attend to?
  - I would like to take leave on Friday, as I have a prior engagement.
I wish to remind you that twenty pounds remains outstanding.:
  - Don’t forget, you still owe me twenty quid.
  - Remember, you still owe me £20.
  - Just so you know, you still owe me twenty quid.
  - You haven’t paid me back that twenty quid yet.
  - I’m still waiting for that twenty quid.
  - Quick reminder that you still need to pay me back the twenty pounds.
  - Hey, remember that you still owe me that twenty quid.
  - Hey, any chance I could get that twenty quid back?
I regret to inform you that I must cancel our tennis match.:
  - Sorry, I have to call off our tennis game.
  - Bad news, I need to bail on tennis.
  - I’m gutted, I have to pull out of our tennis game.
  - Sorry, I can’t play tennis after all.
  - Sorry, our tennis match is off.
  - I hate to say it, but I’ve got to back out of our tennis match.
  - I’m really sorry, but I’m going to have to skip our tennis match.
  - Sorry, but I’ve got to call off our game of tennis.
I sincerely apologise for the damage to your mug.:
  - Sorry for breaking your mug!
  - So sorry for damaging your mug!
  - My bad for wrecking your mug!
  - Sorry for chipping your mug!
  - I feel awful about your mug, sorry.
  - I feel terrible about your mug, sorry.
  - Oops, sorry I messed up your mug.
  - I’m really sorry I ruined your mug.
  - Sorry about what happened to your mug.
You are hereby requested to clean the kitchen.:
  - Can you give the kitchen a clean, please?
  - Would you clean up the kitchen, please?
  - Can you sort the kitchen out, please?
  - Mind cleaning the kitchen?
  - Please tidy the kitchen.
  - I need you to clean the kitchen.
  - Do me a favour and clean the kitchen.
  - Could you give me a hand and clean the kitchen?
Thanks but no thanks, I got a better job.:
  - I am grateful for your offer; however, I have secured a position that suits me better.
  - Thank you for the opportunity; however, I have been offered a better role elsewhere.
  - I am grateful for your offer; however, I have decided to take another job.
  - Thank you, but I will not be accepting your offer, as I have received a better one.
  - Thank you, but I must respectfully turn down your offer, as I have received a better one.
  - While I appreciate your offer, I have chosen to accept another opportunity.
  - Although I am grateful for the offer, I have taken up a position elsewhere.
I reckon I deserve a whole lot more money.:
  - I feel that my work merits a substantial pay rise.
  - I believe that my contribution justifies considerably higher compensation.
  - I feel that my performance warrants a significant salary increase.
  - In my opinion, I should be paid considerably more.
  - I believe I am entitled to a substantially higher salary.
  - I believe that I have earned a considerable raise.
  - I believe a considerable increase in my pay would be justified.
Hello? Did you even read my proposal?:
  - May I ask whether you have had the opportunity to look at my proposal?
  - Could you confirm that you have had time to consider my proposal?
  - I wanted to check whether you have read my proposal.
  - I am writing to follow up on my proposal and ask if you have reviewed it.
  - Have you had an opportunity to review my proposal yet?
  - I wonder if you have found time to read my proposal.
Nope, your numbers are way off.:
  - Unfortunately your figures are significantly inaccurate.
  - I am sorry, but your calculations seem to contain serious errors.
  - Unfortunately your figures are not right.
  - I must disagree, as your figures are considerably mistaken.
  - I believe your figures are substantially incorrect.
  - Your calculations appear to be wrong by a considerable margin.
  - Your numbers differ significantly from the correct figures.
I’m outta here at the end of March.:
  - My last day will be at the end of March.
  - My employment will end at the end of March.
  - I will be stepping down at the end of March.
  - I intend to depart at the end of March.
  - My resignation takes effect at the end of March.
  - Please accept this as notice that I am leaving my role at the end of March.
  - I will be resigning at the end of March.
  - I shall leave my post with effect from the end of March.
  - I will be departing from the organisation at the end of March.
  - I wish to give notice that I shall be leaving at the end of March.
How come I got such a lousy grade for my essay?:
  - May I ask why my essay received such a low mark?
  - I would like to understand why my essay was given such a poor grade.
  - Could you tell me why my essay was awarded such a disappointing result?
  - Could you clarify the reasons for my low essay grade?
  - I would be grateful if you could explain why my essay was marked so low.
  - I would be grateful if you could explain the poor grade I received for my essay.
I am still awaiting your response regarding the logo.:
  - Any news on the logo? I haven’t heard back from you.
  - Any update on the logo? I am still waiting.
  - Any word on the logo? I haven’t heard back from you.
  - You still haven’t got back to me about the logo.
  - I’m still waiting for your answer about the logo.
  - Still waiting on your reply about the logo.
  - Have you had a chance to get back to me about the logo?
  - Just wondering what you think about the logo.
I lack the capacity to undertake another task at present.:
  - I’m too busy for anything else right now.
  - I don’t have time to take on more at the moment.
  - I haven’t got the bandwidth for another job right now.
  - My plate’s full, so I can’t do anything else just now.
  - I’m swamped, so I can’t handle any more work just now.
  - I’ve got my hands full, so I can’t fit in anything else just now.
  - I just don’t have room for another task right now.
  - I can’t squeeze in another task at the minute.
  - I am too stretched to take on another task right now.
  - Sorry, I’m maxed out and can’t take on anything else right now.
I deeply regret the remarks I made yesterday.:
  - I wish I hadn’t said that yesterday.
  - I shouldn’t have said those things yesterday.
  - I feel awful about my comments yesterday.
  - I am so sorry for the stuff I said yesterday.
  - I feel terrible about what I said yesterday.
  - Sorry about the things I said yesterday.
  - I really regret what I said yesterday.
  - I was out of line with what I said yesterday.
I must draw your attention to an inaccuracy in the title.:
  - Just so you know, the title has a mistake in it.
  - By the way, something’s wrong in the title.
  - Hey, the title’s not quite right.
  - Just so you know, there’s an error in the title.
  - I noticed a slip in the title.
  - I wanted to point out a slip in the title.
  - I just want to flag a slip in the title.
  - Quick heads-up, the title’s wrong.
  - Just to let you know, there’s a small problem with the title.
  - Quick heads-up, you’ve got a typo in the title.
  - Hey, just noticed the title’s got an error in it.
That feature was never part of the deal, so cough up more.:
  - That feature was not in the original contract, so an additional fee will apply.
  - Our agreement does not cover that feature, so further payment will be required.
  - That feature falls outside our agreement, so we will need to charge extra.
  - We must ask you to pay more, since that feature was never agreed.
  - As that feature was not part of our original agreement, it will incur an additional cost.
  - Since the contract did not include that feature, an extra payment is necessary.
I’m sick of getting the runaround from your support team.:
  - I am frustrated by the lack of clear answers from your support team.
  - I am unhappy with the evasive responses from your support team.
  - I am disappointed by the unhelpful replies from your support team.
  - I am dissatisfied with being passed from one person to another by your support team.
  - I am frustrated with being repeatedly redirected by your support team.
  - Your support team has repeatedly failed to resolve my issue.
  - Your support team has repeatedly failed to provide a straight answer.
  - I am increasingly frustrated that your support team keeps avoiding my questions.
  - I am extremely dissatisfied with the lack of assistance from your support team.
  - I am increasingly frustrated at receiving no proper help from your support team.
  - I am displeased at being continually passed around by your support team.
The reviewer totally missed the point of our experiment.:
  - The reviewer appears to have overlooked the main objective of our experiment.
  - The reviewer did not grasp the purpose of our study.
  - The reviewer seems not to have understood the central aim of our experiment.
  - The reviewer has entirely misread the goal of our study.
  - The reviewer failed to understand the point of our experiment.
  - The reviewer has completely misunderstood the intention of our experiment.
  - The reviewer did not appreciate the rationale of our experiment.
The launch is gonna slip because our supplier screwed up.:
  - Due to a supplier error, the launch has been postponed.
  - Because of a mistake on the part of our supplier, the launch will take place later than planned.
  - As a result of a supplier error, the launch will be pushed back.
  - Our supplier made a mistake, so we expect a delay to the launch.
  - The launch is going to be late because our supplier made an error.
  - The launch is expected to be postponed because our supplier failed to deliver correctly.
  - The launch will fall behind schedule because our supplier made an error.
  - The launch will have to be rescheduled following an error made by our supplier.
We’re done with your agency, so forget about renewing.:
  - We are ending our relationship with your agency and will not be renewing.
  - We have decided to terminate our partnership with your agency and will not renew the contract.
  - We wish to discontinue our work with your agency and will not extend the agreement.
  - We no longer require your agency’s services, so the contract will not be renewed.
  - We have chosen to end our collaboration with your agency and have no plans to renew.
  - We have concluded our business with your agency and do not wish to renew our contract.
  - We have decided to end our partnership with your agency and will not renew.
Tom ripped off my idea and hogged the credit.:
  - Tom took my idea and claimed all the credit for it.
  - Tom copied my idea and took sole credit.
  - Tom appropriated my idea and accepted all the recognition himself.
  - Tom took full credit for an idea that was originally mine.
  - Tom claimed the recognition for an idea that was originally mine.
  - Tom used my idea without permission and claimed full credit for it.
  - Tom plagiarised my idea and took all the credit for it.
  - Tom presented my idea as his own and claimed full credit for it.
  - Tom passed off my idea as his own and took all the credit.
With all due respect, I beg to differ concerning the pricing.:
  - Sorry, but I disagree about the pricing.
  - No offence, but I don’t see it that way on the prices.
  - Honestly, I am not with you about the price.
  - Sorry, but I think you’re wrong on the pricing.
  - I’m not so sure you’re right about the pricing.
  - I’ve got to disagree with you on the pricing.
  - I’m going to have to push back on the pricing.
  - I have a different take on the pricing.
I assume full responsibility for the oversight in the budget.:
  - The budget mistake is totally my fault.
  - The budget mix-up was down to me.
  - The budget error is all on me.
  - I messed up the budget, sorry.
  - I take the blame for the mistake in the budget, sorry.
  - I own the mistake in the budget, sorry.
  - That budget mistake is my bad.
  - I’m the one who slipped up on the budget.
  - I’m to blame for the budget error.
Might I prevail upon you to wait a further week for your book?:
  - Mind waiting another week for your book?
  - Could you hang on one more week for your book?
  - Are you OK to wait an extra week for your book?
  - Any chance you could wait another week for your book?
  - Can I hang on to your book for one more week?
  - Can I give your book back in a week?
  - Would it be OK to wait another week for your book?
  - Do you mind holding on one more week for your book?
  - Could you give me an extra week with your book?
  - Would you be cool with waiting another week for your book?
I would urge you to refrain from replying in haste.:
  - Don’t reply too quickly.
  - Don’t fire off a reply.
  - Don’t answer in a hurry.
  - Don’t write back straight away.
  - Take a breath before you reply.
  - Slow down and think before you write back.
  - Wait a bit before you reply.
  - Sleep on it before you write back.
  - Try not to rush your answer.
  - Don’t be too quick to reply.
  - Don’t just shoot back a reply.
  - Think before you reply.
  - I wouldn’t answer right away.
