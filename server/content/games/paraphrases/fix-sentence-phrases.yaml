Nurses have a strong workload.:
  - Nurses have to cope with a heavy workload.
  - Nurses carry a huge workload.
  - Nurses face a demanding workload.
  - Nurses have a lot of work to do.
  - Nurses are overworked.
  - Nurses have a lot on their plate.
  - Nurses deal with a very heavy workload.
  - The workload for nurses is high.
  - Nurses have a massive amount of work.
I applied of three jobs this week.:
  - I sent off three job applications this week.
  - I submitted three job applications this week.
  - I put in three job applications this week.
  - I have applied for three positions this week.
  - I have applied for three roles this week.
  - This week I’ve put in for three jobs.
Who’s on charge of the budget?:
  - Who is responsible for the budget?
  - Who manages the budget?
  - Who handles the budget?
  - Who looks after the budget?
  - Who controls the budget?
  - Who is the person in charge of the budget?
Let’s fix it instead to pointing fingers.:
  - Let’s fix it rather than point fingers.
  - Let’s solve the problem instead of blaming each other.
  - Let’s sort it out and not blame anyone.
  - Let’s stop pointing fingers and fix it.
  - Rather than blaming anyone, let’s fix the issue.
  - Instead of assigning blame, let’s put it right.
  - Instead of pointing the finger, let’s fix the issue.
  - Instead of playing the blame game, let’s fix it.
A lots of work goes on behind the scenes.:
  - Lots of work happens behind the scenes.
  - Plenty of work is done behind the scenes.
  - A great deal of work takes place behind the scenes.
  - A huge amount of work goes on behind the scenes.
  - There is a lot of work going on behind the scenes.
  - Much of the work happens behind the scenes.
  - A lot of effort goes in behind the scenes.
We got rid from the old sofa.:
  - We threw out the old sofa.
  - We threw away our old couch.
  - We disposed of the old sofa.
  - We dumped our old couch.
  - We ditched the old sofa.
  - We cleared out the old sofa.
  - We tossed the old sofa.
  - We finally got rid of that old couch.
Sooner or latter you’ll have to tell her.:
  - Eventually you will need to tell her.
  - At some point you are going to have to tell her.
  - One day you will need to tell her.
  - In the end you are going to have to tell her.
  - You’ll have to let her know sooner or later.
  - You’ll have to break it to her eventually.
  - You’ll have to tell her sometime.
By the road, how’s your sister?:
  - Incidentally, how is your sister doing?
  - Anyway, how is your sister getting on?
  - By the way, how is your sister doing?
  - Oh, and before I forget, how is your sister getting on?
Everyone does mistakes.:
  - We all make mistakes.
  - Everybody makes errors.
  - Everyone gets things wrong sometimes.
  - Everyone slips up now and then.
  - Nobody is perfect.
  - Everyone messes up once in a while.
I did an appointment with the dentist.:
  - I booked a dental appointment.
  - I scheduled an appointment to see the dentist.
  - I arranged a visit to the dentist.
  - I set up a dental appointment.
  - I made a dentist’s appointment.
  - I got a dentist’s appointment.
  - I have booked a dentist’s appointment.
She does a living as a translator.:
  - She earns her living as a translator.
  - She supports herself by translating.
  - She earns money by working as a translator.
  - She works as a translator.
  - She translates for a living.
  - She makes her money from translation.
  - She pays the bills by working as a translator.
  - She earns her income from translation.
We got stuck in strong traffic.:
  - We were caught in a traffic jam.
  - We were held up by bad traffic.
  - We got stuck in a lot of traffic.
  - The traffic was so heavy that we got stuck.
  - Heavy traffic held us up.
  - We were trapped in heavy traffic.
  - We hit really bad traffic.
  - We ended up stuck in terrible traffic.
Please get on touch if anything changes.:
  - Please contact me if anything changes.
  - Please let us know if there are any changes.
  - Please reach out if anything changes.
  - Please drop me a line if there are any changes.
  - Should anything change, please get in touch.
  - If something changes, please be in touch.
  - If there’s any change, please tell me.
  - If something changes, please get in contact.
Let’s keep on touch after the conference.:
  - Let’s stay in touch after the conference.
  - We should keep in contact once the conference is over.
  - Let’s stay connected when the conference ends.
  - Let’s not lose touch after the conference.
  - Let’s stay in contact after the conference.
  - Let’s keep talking after the conference.
  - Let’s make sure we stay in touch once the conference has finished.
I look forward for meeting you.:
  - I am looking forward to seeing you.
  - I can’t wait to meet you.
  - I am excited to meet you.
  - It will be a pleasure to meet you.
  - I really look forward to our meeting.
  - I’m keen to meet you.
Please call me as soon than possible.:
  - Please ring me as soon as you can.
  - Please give me a call at your earliest convenience.
  - Please phone me the moment you can.
  - Please ring me right away.
  - Please call me at the first opportunity.
  - Please phone me immediately.
  - Please give me a ring asap.
  - Please phone me as quickly as possible.
On the meantime, please use the old link.:
  - Meanwhile, please use the old link.
  - For now, please keep using the previous link.
  - Until then, please use the old link.
  - For the time being, please keep using the previous link.
In the other hand, cities offer more jobs.:
  - However, there are more jobs in cities.
  - By contrast, cities provide more job opportunities.
  - Then again, cities have more employment.
  - On the flip side, cities have more work available.
  - Conversely, cities offer better job prospects.
  - That said, cities have more work available.
Like a result, prices fell.:
  - Consequently, prices dropped.
  - Because of this, prices went down.
  - Therefore, prices decreased.
  - This led to a fall in prices.
  - This caused prices to drop.
  - So, prices came down.
  - For that reason, prices declined.
  - As a consequence, prices came down.
  - Prices came down as a consequence.
On addition, the scheme creates jobs.:
  - Moreover, the scheme generates employment.
  - What is more, the programme provides new jobs.
  - On top of that, the scheme creates employment.
  - Furthermore, the programme generates new jobs.
  - The scheme also creates jobs.
  - The scheme creates jobs as well.
  - Additionally, the scheme leads to new jobs.
  - Besides that, the scheme brings employment.
  - As well as this, the scheme gives people work.
  - On top of this, the scheme provides work for people.
Some fruits, by instance mangoes, travel badly.:
  - Some fruits, such as mangoes, do not travel well.
  - Certain fruits, like mangoes, travel poorly.
  - Some fruits, for example mangoes, are hard to transport.
  - Some fruits, mangoes for example, don’t cope well with transport.
  - Some fruits, including mangoes, spoil in transit.
With other words, the plan failed.:
  - Put simply, the plan did not work.
  - To put it another way, the plan was a failure.
  - That is to say, the plan was unsuccessful.
  - In short, the plan failed.
  - Basically, the plan didn’t succeed.
  - Simply put, the plan didn’t work out.
  - To put it bluntly, the plan fell through.
Despite of the cost, demand is high.:
  - Although it is expensive, demand is high.
  - Even though the cost is high, demand remains strong.
  - Although it costs a lot, demand is high.
  - Demand is high despite the price.
  - Demand is high regardless of the cost.
  - Despite the high price, there is a lot of demand.
  - Even with the cost, demand is still strong.
  - There’s strong demand in spite of the high cost.
On conclusion, both sides have merit.:
  - To conclude, both sides have valid points.
  - To sum up, there is merit on both sides.
  - All in all, each side has its strengths.
  - Overall, both arguments have value.
  - In summary, both sides make good points.
  - Ultimately, there is something to be said for both sides.
  - To summarise, both sides make good points.
From my point of sight, the rule is unfair.:
  - In my opinion, the rule is unfair.
  - From my perspective, the rule is not fair.
  - As I see it, the rule is unjust.
  - I don’t think the rule is fair.
  - I think the rule is unfair.
  - I feel that the rule is unfair.
  - If you ask me, the rule is unfair.
  - Personally, I believe the rule is unfair.
Most people are on favour of the ban.:
  - Most people support the ban.
  - The majority of people back the ban.
  - Most people agree with the ban.
  - The majority of people approve of the ban.
  - Most people are for the ban.
  - The majority favour the ban.
  - Most people are behind the ban.
  - The ban is supported by most people.
  - The ban has the support of most people.
In average, adults sleep seven hours.:
  - The average adult sleeps seven hours a night.
  - Adults typically sleep seven hours a night.
  - Adults usually sleep for seven hours a night.
  - Adults get an average of seven hours of sleep.
  - Adults sleep for about seven hours on average.
  - A typical adult gets seven hours of sleep.
The cost of live keeps rising.:
  - Living costs keep going up.
  - The cost of living keeps increasing.
  - Living costs keep climbing.
  - The cost of living continues to rise.
  - The cost of living is constantly rising.
  - Life keeps getting more expensive.
  - The cost of living is going up all the time.
  - The cost of living is still on the rise.
  - The cost of living gets higher and higher.
  - Living is becoming more and more expensive.
We’re on a narrow budget this year.:
  - Our budget is tight this year.
  - Money is limited this year.
  - We have a small budget this year.
  - We don’t have much money to spend this year.
  - We have a very limited budget this year.
  - We’re on a strict budget this year.
  - We’re short of money this year.
  - We have to watch our budget closely this year.
The old lamps give off a lots of heat.:
  - The old lamps produce lots of heat.
  - The old lamps emit a great deal of heat.
  - The old lamps generate plenty of heat.
  - The old lamps put out lots of heat.
  - The old lamps get very hot.
I learned the opening by the heart.:
  - I memorised the opening.
  - I learnt the opening off by heart.
  - I committed the opening to memory.
  - I know the opening by heart.
  - I learned the opening from memory.
  - I learned the opening word for word.
They called the meeting off on the last minute.:
  - They cancelled the meeting at the last moment.
  - The meeting was called off at the eleventh hour.
  - They cancelled the meeting at very short notice.
  - The meeting was called off just before it was due to start.
  - They scrapped the meeting at the very last minute.
Before we start, let’s do sure we’re on the same page.:
  - Before we begin, let’s check that we all agree.
  - Before we get started, let’s ensure that we are aligned.
  - Before we begin, let’s confirm that we understand each other.
  - Before starting, let’s make sure everyone is on the same page.
  - Before we kick off, let’s make certain we have the same understanding.
Several people lifted concerns about security.:
  - A number of people voiced concerns about security.
  - Some people expressed worries about security.
  - Several people said they were worried about security.
  - Security concerns were raised by several people.
  - Several people brought up security concerns.
  - Several people flagged security issues.
  - Several people had concerns about security.
  - Quite a few people expressed concern over security.
We arrived an agreement on price.:
  - We agreed on the price.
  - We settled on a price.
  - We came to an agreement on the price.
  - We struck a deal on a price.
  - We arrived at an agreement on the price.
  - We came to terms on the price.
  - We made a deal on the price.
  - We finally agreed on the price.
  - We managed to reach a deal on the price.
The buyer backed out on the last minute.:
  - The buyer pulled out at the last moment.
  - The buyer withdrew at the eleventh hour.
  - The buyer dropped out of the deal at the very last second.
  - The buyer changed their mind at the last minute.
  - The buyer walked away at the last minute.
  - The buyer got cold feet at the last minute.
Let’s list the pros and contras.:
  - Let’s write down the advantages and disadvantages.
  - Let’s make a list of the pluses and minuses.
  - Let’s go through the benefits and drawbacks.
  - Let’s write down the arguments for and against.
  - Let’s weigh up the upsides and downsides.
  - Let’s list the positives and negatives.
  - Let’s weigh up the good and bad points.
There’s a lots of money at stake.:
  - A great deal of money is at stake.
  - A large sum of money is on the line.
  - Lots of money is at risk.
  - A huge amount of money is riding on this.
  - There is a large amount of money at stake.
  - There is a great deal of money involved.
  - There is plenty of money at stake.
The deal fell through on the last minute.:
  - The deal collapsed at the last moment.
  - The deal fell apart at the eleventh hour.
  - The deal broke down at the very last second.
  - At the last minute, the deal came to nothing.
We’re working to a narrow deadline.:
  - We have a very tight deadline.
  - We are on a strict deadline.
  - We are up against a short deadline.
  - We are working under a very tight deadline.
  - Our deadline is tight.
  - We don’t have much time before the deadline.
  - We’re working against the clock.
  - We have very little time to meet the deadline.
  - We’re working to a very tight schedule.
We finished two days ahead from schedule.:
  - We finished two days early.
  - We were done two days before the deadline.
  - We completed the work two days earlier than planned.
  - We finished two days sooner than expected.
  - We wrapped up two days ahead of time.
  - We got it done two days ahead of the deadline.
  - We completed it two days before it was due.
The building work is back of schedule.:
  - The building work is running late.
  - The construction work has fallen behind schedule.
  - The building work is delayed.
  - The construction work is taking longer than planned.
  - The construction is running behind.
  - The construction isn’t on schedule.
  - The construction is overdue.
  - The building work is lagging behind schedule.
This project has a lots of moving parts.:
  - This project has many moving parts.
  - There are lots of moving parts in this project.
  - This project has plenty of moving parts.
  - This project is very complex.
  - This project involves many different elements.
There’s a lots of red tape in getting a permit.:
  - Getting a permit involves a great deal of bureaucracy.
  - Getting a permit requires lots of paperwork.
  - Getting a permit means plenty of red tape.
  - There’s so much bureaucracy involved in getting a permit.
  - You have to deal with a lot of red tape to obtain a permit.
Training saves money on the long run.:
  - In the long term, training saves money.
  - Over time, training cuts costs.
  - In the end, training pays for itself.
  - Ultimately, training saves money.
  - Training pays off financially in the long run.
  - Training is cost-effective in the long term.
  - Training reduces costs in the long run.
  - Over the long term, training helps save money.
I hold track of my hours in a spreadsheet.:
  - I track my hours in a spreadsheet.
  - I record my working hours in a spreadsheet.
  - I log my hours in a spreadsheet.
  - I keep a record of my working hours in a spreadsheet.
  - I use a spreadsheet to keep track of my hours.
  - I note down my hours in a spreadsheet.
  - I write down the hours I work in a spreadsheet.
  - I keep tabs on my hours in a spreadsheet.
  - I keep a log of my hours in a spreadsheet.
Don’t bite off more that you can chew.:
  - Don’t take on more than you can handle.
  - Don’t try to do more than you can manage.
  - Don’t commit to more than you can cope with.
  - Don’t take on too much.
  - Avoid taking on more than you can handle.
  - Don’t overcommit yourself.
  - Be careful not to bite off more than you can chew.
The exam consists on three parts.:
  - The exam has three parts.
  - The test is made up of three sections.
  - The exam is divided into three parts.
  - The test comprises three sections.
  - There are three parts to the exam.
  - The exam is split into three parts.
  - The exam contains three parts.
  - The exam is composed of three parts.
The method relies in honest answers.:
  - The method depends on honest answers.
  - The method is based on truthful responses.
  - The method requires honest answers.
  - The method needs truthful responses.
  - The method only works if people answer honestly.
  - Honest answers are essential to the method.
  - The method counts on people answering truthfully.
  - The method is dependent on people giving honest answers.
This chapter focuses at housing.:
  - This chapter is about housing.
  - This chapter concentrates on housing.
  - This chapter deals with housing.
  - This chapter looks at housing.
  - This chapter centres on housing.
  - The focus of this chapter is housing.
  - The main topic of this chapter is housing.
  - This chapter examines housing.
  - This chapter discusses housing.
  - This chapter is mainly concerned with housing.
  - Housing is the main subject of this chapter.
We had to learn the poem by the heart.:
  - We had to memorise the poem.
  - We were required to commit the poem to memory.
  - We needed to learn the poem off by heart.
The second paragraph doesn’t have sense.:
  - The second paragraph makes no sense.
  - The second paragraph is unclear.
  - The second paragraph is confusing.
  - The second paragraph is hard to follow.
  - The second paragraph isn’t logical.
  - I can’t understand the second paragraph.
  - The second paragraph doesn’t make any sense.
  - The second paragraph is difficult to understand.
  - The second paragraph is incoherent.
The library offers a fat range of courses.:
  - The library has a broad range of courses.
  - The library provides a wide variety of classes.
  - The library runs a large selection of courses.
  - Many different courses are available at the library.
  - All kinds of courses are available at the library.
  - The library offers a huge choice of courses.
  - The library offers lots of different courses.
  - The library offers a diverse array of courses.
  - You can choose from a wide range of courses at the library.
The design failed because from too many cooks.:
  - The design failed due to too many cooks.
  - The design failed because there were too many cooks.
  - The design failed because too many people were involved.
  - Too many cooks spoiled the design.
  - Too many cooks ruined the design.
  - The design didn’t work because of too many cooks.
  - The design was a failure as a result of too many cooks.
I work well below pressure.:
  - I perform well under pressure.
  - I cope well when I am under pressure.
  - I thrive in stressful situations.
  - I do good work under pressure.
  - I am good at working under pressure.
  - I handle pressure well.
  - I do my best work under pressure.
  - I’m effective under pressure.
  - I function well under pressure.
