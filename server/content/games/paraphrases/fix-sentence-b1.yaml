Can we discuss about the budget tomorrow?:
  - Could we talk through the budget tomorrow?
  - Shall we have a chat about the budget tomorrow?
  - Could we look at the budget tomorrow?
  - Are you free tomorrow to discuss the budget?
  - Do you have time tomorrow to run through the budget?
  - Would tomorrow be a good time to talk about the budget?
  - Can we meet tomorrow to review the budget?
  - Could we sit down tomorrow and go through the budget?
I did a mistake in the last question.:
  - I got the last question wrong.
  - I answered the final question incorrectly.
  - I slipped up on the last question.
  - I messed up on the last question.
  - There was a mistake in my answer to the final question.
  - I made a slip on the final question.
  - I went wrong on the final question.
  - I made an error when answering the last question.
I am agree with your plan for the new website.:
  - I support your plan for the new website.
  - I am in favour of your plan for the new site.
  - I am on board with your plan for the new website.
  - I am happy with your plan for the new site.
  - Your plan for the new website sounds good to me.
  - I like your plan for the new website.
  - I approve of your idea for the new website.
  - I think you’re right with your proposal for the new website.
  - I’m all for your plan for the new website.
Could you send me some informations about the evening course?:
  - Could you send me more information on the evening class?
  - I would like to get some information about the evening course.
  - I would like to receive some information about the evening course.
  - Could you give me details of the evening course?
  - Could you tell me more about the evening course?
  - Could you email me some info on the evening course?
I live here since three years.:
  - I moved here three years ago.
  - I came here three years ago.
  - It has been three years since I moved here.
  - This has been my home for the past three years.
  - This has been my home for the last three years.
  - I’ve lived in this place for three years now.
It depends of the weather on Saturday.:
  - That depends on what the weather is like on Saturday.
  - It all depends on how the weather turns out on Saturday.
  - It is dependent on Saturday’s weather.
  - It comes down to Saturday’s weather.
  - We will have to see what the weather does on Saturday.
  - It all hinges on the weather on Saturday.
Can you explain me the problem again?:
  - Could you go over the problem one more time?
  - Could you walk me through the issue once more?
  - Could you talk me through the problem again?
  - Would you mind explaining the problem again?
  - Could you run through the problem with me again?
Could you borrow me your charger for an hour?:
  - Could I borrow your charger for an hour?
  - Can I use your charger for an hour?
  - May I borrow your charger for an hour?
  - Would you mind lending me your charger for an hour?
  - Would you mind if I borrowed your charger for an hour?
  - Could you let me have your charger for an hour?
  - Is it OK if I borrow your charger for an hour?
  - Is it OK if I borrow your charger for an hour or so?
I look forward to meet you next week.:
  - I am looking forward to seeing you next week.
  - I am excited to meet you next week.
  - I can’t wait to meet you next week.
  - It will be great to meet you next week.
  - It will be a pleasure to meet you next week.
  - I’m really looking forward to our meeting next week.
My daughter has six years and loves school.:
  - My six-year-old daughter loves school.
  - My daughter, who is six, really enjoys going to school.
  - My daughter is six and she adores school.
  - My daughter is six years old and likes school a lot.
  - My daughter is six years old and is really happy at school.
Let’s make a photo in front of the castle.:
  - Let’s get a picture in front of the castle.
  - We should snap a photo in front of the castle.
  - Shall we take a picture in front of the castle?
  - Why don’t we take a picture outside the castle?
  - How about a photo in front of the castle?
  - How about a picture with the castle in the background?
  - Let’s have our picture taken in front of the castle.
Sorry, I lost the bus this morning.:
  - Sorry, I didn’t catch my bus this morning.
  - Sorry, I didn’t manage to catch the bus this morning.
  - Sorry, I was too late for my bus this morning.
  - I apologise, the bus left without me this morning.
  - Sorry, I didn’t make it to the bus in time this morning.
  - Apologies, I missed the bus earlier this morning.
The second flat is more cheaper than the first one.:
  - The second flat costs less than the first.
  - The second apartment is less expensive than the first.
  - The second flat is more affordable than the first.
  - The first flat is more expensive than the second one.
  - The first flat costs more than the second one.
  - The second flat is not as expensive as the first.
  - Compared with the first flat, the second is cheaper.
  - The second flat has a lower price than the first.
  - The second flat works out cheaper than the first.
Do you know where is the meeting room?:
  - Could you tell me where the meeting room is?
  - Can you tell me how to get to the meeting room?
  - Where can I find the meeting room?
  - Do you know the way to the meeting room?
  - Do you happen to know where the meeting room is located?
  - Any idea where the meeting room is exactly?
Maria is very good in solving problems.:
  - Maria is great at solving problems.
  - Maria excels at problem-solving.
  - Maria has a real talent for solving problems.
  - Maria is an excellent problem solver.
  - Maria is a very good problem solver.
  - Maria solves problems very well.
  - Maria has a knack for solving problems.
  - Maria has a gift for finding solutions.
  - Maria is brilliant at solving problems.
  - Maria is really skilled at solving problems.
I was so boring that I left the lecture early.:
  - The lecture was so boring that I left early.
  - The lecture was so dull that I left early.
  - The lecture bored me so much that I left early.
  - I left the lecture early because I was so bored.
  - I walked out of the lecture early because I found it so boring.
  - I got so bored that I left the lecture before the end.
  - I felt so bored that I left the lecture before it finished.
  - The lecture was so tedious that I left before the end.
The people in my team is very friendly.:
  - Everyone on my team is really friendly.
  - Everybody in my team is very nice.
  - My teammates are very friendly.
  - My team members are very friendly.
  - My colleagues are very friendly.
  - I work with a very friendly team.
She said me that the shop closes at six.:
  - She said that the shop shuts at six.
  - She mentioned that the store closes at six.
  - She let me know that the shop shuts at six.
  - According to her, the shop closes at six o’clock.
  - She told me the shop’s closing time is six.
I am waiting you outside the station.:
  - I am outside the station, waiting for you.
  - I am standing outside the station, waiting for you.
  - I am in front of the station, waiting for you.
  - I’m waiting outside the station for you.
  - I’m here outside the station, waiting for you.
  - You’ll find me waiting outside the station.
I have sent the invoice to the client yesterday.:
  - I emailed the client the invoice yesterday.
  - I sent the customer the invoice yesterday.
  - The invoice was sent to the client yesterday.
  - The invoice went out to the client yesterday.
  - I sent the client their invoice yesterday.
I will call you when I will arrive at the library.:
  - I will ring you as soon as I get to the library.
  - I will give you a call once I reach the library.
  - I will phone you when I am at the library.
  - When I get to the library, I’ll give you a ring.
  - I’ll call you when I arrive at the library.
  - I’ll phone you when I arrive at the library.
  - I’ll give you a call the moment I arrive at the library.
We are making a party for Anna on Friday.:
  - We are hosting a party for Anna on Friday.
  - We are organising a party for Anna this Friday.
  - We are holding a party for Anna on Friday.
  - We are planning a party for Anna this Friday.
  - We’re throwing Anna a party on Friday.
  - We’re putting on a party for Anna on Friday.
