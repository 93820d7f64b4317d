Hey, gimme a call about the order tomorrow.:
  - Please contact me by phone tomorrow to discuss the order.
  - I would be grateful if you could give me a call tomorrow concerning the order.
  - Would you be able to telephone me about the order tomorrow?
  - Would you be available to speak to me about the order tomorrow?
  - Would you mind telephoning me tomorrow with regard to the order?
  - I would appreciate a call tomorrow in relation to the order.
  - Could you kindly phone me tomorrow in connection with the order?
Thanks a ton for your help with my essay.:
  - I am very grateful for your support with my essay.
  - I am extremely grateful for the help you gave me with my essay.
  - I am very grateful for your guidance with my essay.
  - Thank you so much for helping me with my essay.
  - I would like to thank you sincerely for assisting me with my essay.
  - I am sincerely grateful for the assistance you provided with my essay.
I’m gonna be a bit late for the meeting.:
  - Please note that I will be slightly delayed for the meeting.
  - I regret to inform you that I am running a few minutes late for the meeting.
  - I expect to join the meeting a little later than planned.
  - I expect to arrive at the meeting slightly behind schedule.
  - Please accept my apologies, as I will be somewhat late for the meeting.
  - Unfortunately, I am going to be a little late to the meeting.
  - I would like to let you know that I will be arriving somewhat late to the meeting.
I want a room for two nights.:
  - I wish to make a reservation for two nights.
  - I would like to request a room for a two-night stay.
  - Do you have a room available for two nights?
  - Would it be possible to book a room for two nights?
  - I am writing to enquire about a room for two nights.
  - I am writing to request a room for two nights.
Oops, my bad, I sent you the wrong file.:
  - Please accept my apologies; I attached the wrong document.
  - My apologies; the file I sent was incorrect.
  - I regret that I sent you the wrong file in error.
  - I regret that the file I sent you was not the correct one.
  - I apologise for the error; I mistakenly sent you the wrong file.
  - I sincerely apologise for the confusion; I accidentally sent you the wrong file.
  - I apologise for the error; I inadvertently sent you the wrong file.
  - I must apologise, as I inadvertently forwarded the incorrect file to you.
The heating is busted, so come fix it.:
  - The heating has stopped working; could you send someone to repair it?
  - The heating is out of order; could you arrange for it to be fixed?
  - The heating has broken down; could you send an engineer?
  - The heating is faulty; could you send someone to repair it?
  - I would be grateful if you could repair the heating system, which is not functioning.
  - As the heating system is no longer functioning, please arrange for a technician to repair it.
  - Since the heating is out of order, please have it repaired as soon as possible.
  - The heating appears to be broken; please could you send a technician?
Yeah, Tuesday is cool with me.:
  - Yes, Tuesday is fine for me.
  - Certainly, Tuesday would be suitable for me.
  - Yes, Tuesday is acceptable for me.
  - Certainly, Tuesday would be perfect for me.
  - I am available on Tuesday.
  - I would be happy to meet on Tuesday.
  - Tuesday suits me perfectly.
  - I can confirm that Tuesday is convenient.
  - Tuesday would be ideal for me.
I don’t get this homework stuff.:
  - I am struggling to understand this homework.
  - I find it difficult to understand the assignment.
  - I am unable to understand this homework.
  - This assignment is unclear to me. Could you explain it?
  - This homework is not clear to me. Could you explain it?
  - I am not sure how to do this homework.
  - I am having trouble with this homework assignment.
  - I am having some difficulty making sense of the homework material.
  - I am afraid I am finding this homework rather confusing.
Dunno the price, I’ll ask my boss.:
  - I am not certain of the price, but I will consult my supervisor.
  - I do not have the cost, but I will confirm it with my manager.
  - I am unsure of the price, but I will find out from my supervisor.
  - I will need to ask my manager, as I do not know how much it costs.
  - I am afraid I am not aware of the price, but I shall enquire with my line manager.
  - I am afraid I cannot confirm the price, but I will speak to my superior.
  - I do not know the price at present, but I will check with my supervisor.
Hang on a sec, Ms Lee is on the phone.:
  - One moment, please; Ms Lee is currently on another call.
  - Please hold; Ms Lee is on the other line.
  - Please bear with me; Ms Lee is speaking on the telephone.
  - Could you wait briefly, as Ms Lee is taking a call?
  - Kindly wait a moment, as Ms Lee is busy with a call.
  - Would you please hold for a moment, as Ms Lee is taking another call?
  - Please hold the line for a moment, as Ms Lee is engaged on another call.
What’s the deal with the course fees?:
  - Could you clarify the course fees?
  - Could you provide details of the tuition fees?
  - Could you tell me more about the course fees?
  - Could you explain how the course fees work?
  - Could you explain the situation regarding the course fees?
  - I would like to know how much the course costs.
  - I would be grateful for some clarification regarding the course fees.
  - May I ask for further details regarding the course fees?
I can’t make it on Monday, so yeah, cancel my appointment.:
  - As I am unavailable on Monday, I would like to cancel my appointment.
  - As I am no longer able to attend on Monday, I wish to cancel my appointment.
  - As I am not available on Monday, I need to cancel my appointment.
  - Please cancel my Monday appointment, as I cannot keep it.
  - Unfortunately, Monday is no longer possible for me, so kindly cancel my appointment.
Would you care to join me for lunch today?:
  - Wanna have lunch with me today?
  - Do you wanna come for lunch with me today?
  - Want to get some lunch with me today?
  - How about lunch today?
  - Are you up for lunch today?
  - Are you free for lunch today?
  - Do you feel like lunch today?
  - Shall we grab a bite to eat together at lunch today?
  - Fancy grabbing lunch today?
  - Up for some lunch today?
  - Hey, you want to go for lunch with me today?
I wish to inform you that we require more milk.:
  - We’re running low on milk.
  - We’re nearly out of milk.
  - We’re running out of milk.
  - Heads up, we need to get some more milk.
  - By the way, we have to buy some more milk.
  - FYI, we could do with some more milk.
  - Just letting you know, we’ve run out of milk.
  - Oh, we need to pick up some milk.
  - Just letting you know, we need to grab more milk.
  - Hey, we’re short on milk.
Please accept my apologies for my late arrival.:
  - Sorry I got here late!
  - Sorry I turned up late!
  - Sorry for showing up so late!
  - Sorry I’m running late!
  - My bad, I’m late.
  - Sorry to keep you waiting.
  - Sorry I wasn’t on time.
I am most grateful for the birthday present.:
  - Cheers for my birthday present!
  - Thanks a million for the birthday gift!
  - Thanks loads for my birthday present!
  - Thanks a bunch for the birthday gift!
  - I love my birthday present, thank you!
  - Thanks for the awesome birthday present, I really appreciate it!
  - Thanks for the lovely birthday present, you’re the best!
  - Thanks for the awesome birthday present, it means a lot!
  - Thanks, the birthday present is amazing!
Kindly inform me when the class commences.:
  - Give me a shout when class kicks off.
  - Text me when the lesson starts.
  - Just tell me when class kicks off.
  - What time does class start?
  - Hey, ping me when the class gets going.
I purchased a new bicycle for the purpose of getting to work.:
  - I got myself a new bike so I can ride to work.
  - I picked up a new bike for my commute.
  - I bought a new bike to cycle to work.
  - I’ve got a new bike for work.
  - I got a new bike for riding to work.
  - I got a new bike so I could bike to work.
  - I got a new bike to commute on.
  - I grabbed a new bike so I can get to work.
Might I request your assistance with these boxes?:
  - Could you help me out with these boxes?
  - Can you lend me a hand with these boxes?
  - Could you help me carry these boxes?
  - Mind giving me a hand with these boxes?
  - Any chance of a hand with these boxes?
  - I could use a hand with these boxes.
  - Hey, could you help me move these boxes?
  - Can you help me shift these boxes?
  - Give us a hand with these boxes.
I regret that I am unable to attend your party.:
  - Sorry, but I won’t make your party.
  - I’m gutted, but I can’t be at your party.
  - It’s a shame, but I can’t go to your party.
  - Sorry, I’m going to have to miss your party.
  - I’m so sorry, I won’t be able to make your party.
  - Wish I could come, but I can’t make your party.
  - Sorry, there’s no way I can get to your party.
I must depart now, as my train leaves shortly.:
  - Gotta go, my train goes soon.
  - I’d better head off, my train is about to leave.
  - I need to dash, my train leaves in a minute.
  - I’ve got to get going, my train goes soon.
  - I’m off now, I’ve got a train to catch.
  - I’ve got to head out, my train’s going in a sec.
  - I’ve got to shoot off, my train’s almost here.
  - I’ve got to take off, my train’s leaving any minute.
  - I’d better get moving, my train’s about to go.
I found the film most enjoyable.:
  - I really enjoyed the movie.
  - I had a great time watching that film.
  - I thought the film was brilliant.
  - That film was awesome.
  - I thought the film was really good.
  - That film was great fun.
  - I thought the movie was fantastic.
  - I thought the film was amazing.
  - I thought the movie was loads of fun.
  - That movie was a blast!
May I enquire where you reside?:
  - Where’s your place?
  - Where are you living?
  - Where’s home for you?
  - Mind if I ask where you live?
  - Can I ask where you live?
I trust that you will recover in due course.:
  - Hope you’re back on your feet soon!
  - I’m sure you’ll be better in no time!
  - Hope you’re back on your feet before long!
  - I hope you get well soon.
  - Hope you’re on the mend soon.
  - You’ll bounce back soon.
  - Feel better soon!
  - Hope you get over it quickly!
  - Hope you’re back to normal soon!
