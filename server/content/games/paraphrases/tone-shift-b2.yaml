We messed up the invoice, but we’ll sort it out today.:
  - There was a mistake on the invoice, but we will rectify it today.
  - The invoice contained an error, and we will put it right today.
  - Our invoice was incorrect, but we will send a corrected version today.
  - We apologise for the invoicing error, which will be fixed today.
  - Unfortunately, we issued an incorrect invoice, but it will be amended today.
  - We have identified an error in the invoice, but we will address the matter today.
  - We regret the error in the invoice and will have it corrected today.
Any chance I can hand in my essay a couple of days late?:
  - Could I submit my essay a few days after the deadline?
  - Might I be allowed to submit my essay two days late?
  - Would you allow me to submit my essay a few days later than planned?
  - I was wondering whether I could have a short extension for my essay.
  - I was wondering whether I could have a two-day extension for my essay.
  - Would you be willing to accept my essay two days past the due date?
  - Would it be acceptable to submit my essay two days after the deadline?
  - I would like to ask whether I might submit my essay two days after the deadline.
Sales went through the roof after we kicked off the campaign.:
  - Sales soared once the campaign began.
  - Sales grew dramatically after the campaign was launched.
  - Sales rose considerably once the campaign began.
  - The launch of the campaign was followed by a sharp rise in sales.
  - The launch of the campaign led to a substantial increase in sales.
  - Following the launch of the campaign, sales surged.
  - After the campaign commenced, sales rose substantially.
  - Following the launch of the campaign, sales increased dramatically.
  - Sales increased enormously once we had started the campaign.
Where on earth is our delivery? We’ve been waiting for ages.:
  - We have been waiting a considerable time for our delivery; could you confirm its status?
  - We have been waiting a long while for our order; could you tell us when it will arrive?
  - We have been waiting a considerable time for our delivery; could you advise us of its whereabouts?
  - I am writing to enquire about our delivery, which is long overdue.
  - I am writing to enquire about our delivery, which has still not arrived.
  - Could you please update us on the status of our delivery? We have been waiting for quite some time.
  - Could you let us know when to expect our delivery? We have been waiting for a considerable period.
Loads of kids spend way too much time online.:
  - Numerous children spend far too long online.
  - A great many young people spend excessive time using the internet.
  - A significant number of children spend far too long online.
  - Excessive internet use is common among children.
  - A considerable number of children spend far too much time online.
  - A large proportion of children spend an excessive number of hours online.
  - Many young people devote an excessive amount of time to online activities.
No way can we finish the project by June.:
  - Completing the project by June is not feasible.
  - Finishing the project by June is not realistic.
  - Completing the project by June is impossible.
  - We cannot complete the project by June.
  - We are unable to deliver the project by the June deadline.
  - It will be impossible for us to complete the project by June.
  - Regrettably, there is no possibility of completing the project by June.
  - I am afraid we are not in a position to finish the project by June.
  - It will unfortunately not be feasible for us to complete the project by June.
Just checking if you guys got my application.:
  - I would like to check whether my application has been received.
  - I wanted to confirm whether my application has reached you.
  - I am writing to enquire whether my application arrived safely.
  - Could you confirm receipt of my application?
  - Have you received my application?
  - I am writing to follow up and confirm that you have received my application.
  - I am contacting you to verify that you have received my application.
  - I would be grateful if you could confirm that my application has arrived.
We’ll dig into the problem and ping you on Friday.:
  - We will examine the matter and update you on Friday.
  - We will review the issue in detail and be in touch on Friday.
  - We will examine the matter and report back to you on Friday.
  - You will hear from us on Friday, once we have investigated the problem.
Your quote is way too pricey for us.:
  - Your quotation is considerably above our budget.
  - The price you quoted is beyond our budget.
  - Your quotation is well over our budget.
  - The price you quoted is too high for our budget.
  - Unfortunately, we cannot afford the price you have quoted.
  - Unfortunately, your quote is more than we are able to pay.
  - Your quote is significantly more expensive than we can afford.
  - We find your quotation too costly.
  - Your price is outside our budget.
  - I regret that your quotation is rather higher than our budget allows.
Please find attached the slides for your perusal.:
  - I’ve sent the slides so you can take a look.
  - Here are the slides for you to look through.
  - I’ve sent the slides if you want a quick look.
  - Slides are attached, have a read.
  - Check out the slides I’ve attached.
  - I’ve popped the slides in here so you can have a look through.
  - Here are the slides for you to flick through.
  - I’ve popped the slides in here to look at when you get a chance.
I shall endeavour to complete the report by noon.:
  - I’ll try and get the report finished by noon.
  - I’ll aim to wrap up the report by midday.
  - I’ll try to have the report ready by lunchtime.
  - I’ll try and get the report finished by twelve.
  - I should have the report done by noon.
  - I’ll try my best to get the report wrapped up by noon.
  - I’ll see if I can finish the report by noon.
  - I’ll do what I can to have the report done by noon.
  - I’ll give it my best shot to finish the report by noon.
Would it be feasible to postpone our dinner until Sunday?:
  - Could we put dinner off till Sunday?
  - Mind if we do dinner on Sunday instead?
  - Is it OK if we shift dinner to Sunday?
  - How about we have dinner on Sunday instead?
  - Can we reschedule dinner for Sunday?
  - Would it work to bump dinner to Sunday?
  - Could we make dinner Sunday?
  - Is it cool if we push dinner to Sunday?
Should you require further assistance, do not hesitate to contact me.:
  - If you need a hand, just shout.
  - If you need anything else, drop me a line.
  - If you need more help, get in touch.
  - If you need a hand, feel free to message me.
  - Need more help? Just give me a call.
  - Need more help? Just reach out.
  - Just holler if you need any more help.
  - Don’t be shy to ask if you need anything else.
  - Hit me up if you need any more help.
  - Just let me know if there’s anything else I can help with.
I concur with your assessment of the new design.:
  - I feel the same about the new design.
  - You’re spot on about the new design.
  - I think the same as you about the new design.
  - We’re on the same page about the new design.
  - I totally agree with what you said about the new design.
  - I totally agree with your take on the new design.
  - You’re totally right about the new design.
  - I’m on the same page as you about the new design.
  - I couldn’t agree more about the new design.
I have been exceedingly occupied with my examinations.:
  - I’ve been snowed under with exams.
  - I’ve been super busy with my exams.
  - I’ve been flat out with exams.
  - I’ve been up to my ears with my exams.
  - I’ve been tied up with exams.
  - My exams have kept me really busy.
  - I’ve had loads on with exams.
  - I’ve been crazy busy with exams lately.
  - I’ve been buried with exams recently.
  - I’ve been rushed off my feet with exams lately.
  - I’ve been slammed with exams recently.
It has come to my attention that the dishwasher is malfunctioning.:
  - The dishwasher’s acting up.
  - I’ve noticed the dishwasher is on the blink.
  - Turns out the dishwasher is not working properly.
  - Seems like the dishwasher is bust.
  - Something’s wrong with the dishwasher.
  - I heard the dishwasher has packed up.
  - Just so you know, the dishwasher’s broken down.
  - Hey, the dishwasher has stopped working.
  - Just so you know, the dishwasher’s on the fritz.
  - Hey, I just found out the dishwasher’s not working right.
Allow me to extend my congratulations on your new position.:
  - Congratulations on your new job!
  - Nice one on landing the new role!
  - Way to go on your new gig!
  - So happy for you about the new job, congrats!
  - Huge congrats on scoring the new job!
  - Good for you on landing the new job!
  - Well done on scoring the new job!
  - Congrats, great news about the new job!
I will reimburse you for the tickets at the earliest opportunity.:
  - I’ll pay you for the tickets asap.
  - I’ll get the money to you for the tickets as soon as possible.
  - I’ll send you the cash for the tickets the first chance I get.
  - I’ll settle up with you for the tickets really soon.
  - I’ll get you back for the tickets the moment I can.
  - I’ll give you the money back for the tickets first thing.
  - I’ll square up with you for the tickets as quick as I can.
