The buyer backed out at the last minute.:
  - The buyer withdrew from the deal at the last moment.
  - The purchaser withdrew from the sale at the final stage.
  - The buyer cancelled the purchase at the eleventh hour.
  - The purchaser decided not to proceed at the last moment.
  - The buyer withdrew the offer at the last minute.
  - The buyer declined to go ahead at the very last moment.
  - The buyer reneged on the agreement at the last minute.
  - The buyer withdrew from the transaction at the last minute.
They broke up last summer.:
  - They ended their relationship last summer.
  - They parted ways last summer.
  - They parted last summer.
  - Their relationship ended last summer.
  - Their relationship came to an end last summer.
  - They decided to separate last summer.
  - They brought their relationship to an end last summer.
  - The couple went their separate ways last summer.
By the way, how’s your sister?:
  - May I ask how your sister is doing?
  - Incidentally, may I enquire how your sister is keeping?
  - On another note, how is your sister?
  - On a separate matter, is your sister well?
  - On a different note, how has your sister been?
  - If I may ask, how is your sister faring?
We carried out a survey of 200 users.:
  - We surveyed 200 users.
  - We polled 200 users.
  - We undertook a survey of 200 users.
  - We performed a survey of 200 users.
  - A survey of 200 users was conducted.
  - A survey was administered to 200 users.
  - We administered a survey involving 200 users.
  - We completed a survey covering 200 participants.
  - We conducted a survey among 200 users.
We just chilled out at home.:
  - We simply rested at home.
  - We spent a quiet time at home.
  - We stayed and relaxed at home.
  - We spent the time relaxing at home.
  - We had a restful day at home.
  - We merely remained at home and rested.
  - We simply enjoyed some leisure time at home.
  - We merely took some time to unwind at home.
I came across an old photo.:
  - I found an old photograph.
  - I happened to find an old picture by chance.
  - I encountered an old photograph.
  - I happened upon an old picture by chance.
  - I unexpectedly discovered an old photograph.
  - I chanced upon an old photograph.
  - I accidentally found an old photograph.
  - I stumbled upon an old photograph.
She came up with a much simpler design.:
  - She developed a considerably simpler design.
  - She proposed a far simpler design.
  - She created a much more straightforward design.
  - She produced a far less complex design.
  - She conceived a considerably simpler design.
  - She designed a significantly simpler solution.
  - She formulated a substantially simpler design.
  - She suggested a much less complicated design.
  - She developed a design that was considerably simpler.
We’re cutting back on travel.:
  - We are reducing travel.
  - We are limiting our travel expenses.
  - We are decreasing our spending on travel.
  - We are lowering the amount we travel.
  - We are travelling less.
  - We are scaling down our travel.
  - We are minimising business travel.
  - We are curtailing our travel.
  - We are restricting business travel.
  - We are reducing the amount of travel that we undertake.
I’ll deal with the complaint myself.:
  - I will handle the complaint personally.
  - I will address the complaint myself.
  - I will respond to the complaint personally.
  - I will take care of the complaint myself.
  - I will resolve the complaint personally.
  - I will personally attend to the complaint.
  - I will take responsibility for the complaint.
  - I will manage the complaint.
  - I shall personally look into the complaint.
We have a full agenda, so let’s dive in.:
  - As we have a full agenda, let us begin.
  - We have a busy agenda, so let us get started.
  - As we have a lengthy agenda, let us proceed without delay.
  - We have a full agenda, so let us start immediately.
  - Our agenda is full, so I suggest that we begin.
  - Given our full agenda, let us commence.
  - As there is much to cover, we should start promptly.
  - Given our full agenda, let us make a start.
Drop by whenever you’re in town.:
  - Please feel free to visit us whenever you are in the area.
  - You are welcome to call on me when you are in town.
  - Please do pay us a visit any time you are in the city.
  - Do come and visit whenever you are in town.
  - I would be delighted to see you whenever you are visiting the city.
  - You are most welcome to stop by whenever you are in town.
We meet for lunch every now and then.:
  - We have lunch together from time to time.
  - We meet for lunch on occasion.
  - We have lunch together periodically.
  - We occasionally meet for lunch.
  - We sometimes meet for lunch.
  - We meet for lunch once in a while.
  - We meet for lunch on an occasional basis.
  - We meet for lunch at intervals.
  - We meet for lunch together on occasion.
We need to figure out why sales dropped.:
  - We must establish why sales declined.
  - We need to identify the reason for the fall in sales.
  - We must understand the cause of the decrease in sales.
  - We need to ascertain why sales declined.
  - It is necessary to investigate why sales have fallen.
  - We must discover what caused the drop in sales.
  - We need to determine the reasons behind the decline in sales.
Please fill out the form by Friday.:
  - Kindly complete the form by Friday.
  - Please complete and return the form no later than Friday.
  - Please ensure that you complete the form by Friday.
  - The form must be completed by Friday.
  - The form should be completed by Friday.
  - Would you kindly complete the form by Friday?
  - Please submit the completed form by Friday.
  - I would be grateful if you could complete the form by Friday.
I’ll get back to you by Friday.:
  - I will reply to you by Friday.
  - I will contact you no later than Friday.
  - I will provide you with an answer by Friday.
  - I will send you my response no later than Friday.
  - You will hear from me by Friday.
  - You will receive a reply by Friday.
  - I shall follow up with you by Friday.
  - I will be in contact by Friday.
  - I will provide a response by Friday.
It took me a week to get over the flu.:
  - I needed a week to recuperate from the flu.
  - It took me a week to make a full recovery from influenza.
  - My recovery from the flu took a week.
  - It was a week before I recovered from the flu.
  - It took me seven days to recover from influenza.
  - I required a week to recover fully from the flu.
Let’s get together next weekend.:
  - Shall we meet next weekend?
  - Would you like to gather next weekend?
  - Could we arrange to meet next weekend?
  - I suggest that we meet next weekend.
  - I propose that we meet next weekend.
  - Let us arrange a meeting next weekend.
  - I would be delighted if we could meet next weekend.
  - Let us meet next weekend.
I gave up sugar for a month.:
  - I stopped eating sugar for a month.
  - I refrained from consuming sugar for one month.
  - I avoided sugar for a month.
  - I did not consume sugar for one month.
  - I eliminated sugar for a month.
  - I cut sugar from my diet for a month.
  - I went without sugar for a month.
  - I ceased consuming sugar for a month.
Can we go over the figures once more?:
  - Could we examine the figures again?
  - May we revisit the numbers one more time?
  - Shall we check the figures once again?
  - Could we re-examine the numbers again?
  - Would it be possible to review the figures again?
  - Might we go through the figures once more?
  - Could we take another look at the figures?
  - Could we reassess the figures once more?
  - Could we please take another look at the figures?
I handed in my essay a day early.:
  - I submitted my essay one day before the deadline.
  - My essay was submitted a day ahead of schedule.
  - I delivered my essay a day in advance.
  - I submitted my essay one day before it was due.
  - I turned in my essay one day prior to the due date.
  - I submitted my essay one day ahead of the deadline.
We hung out at the park all afternoon.:
  - We spent the entire afternoon at the park.
  - We relaxed all afternoon in the park.
  - We spent the whole afternoon together at the park.
  - We passed the afternoon socialising in the park.
  - We spent time at the park throughout the afternoon.
  - We enjoyed ourselves in the park for the entire afternoon.
  - We remained at the park throughout the afternoon.
  - We spent all afternoon relaxing in the park.
What’s holding up the release?:
  - What is causing the delay to the release?
  - What is the reason for the delay in the release?
  - What is preventing the release?
  - What is impeding the release?
  - Why has the release been delayed?
  - Could you explain why the release is delayed?
  - What is responsible for the delayed release?
  - May I ask why the release has been postponed?
  - What is hindering the release?
  - May I ask what is causing the release to be delayed?
Sorry, can I jump in here?:
  - Excuse me, may I interrupt here?
  - I apologise, may I add something at this point?
  - Pardon me, may I make a comment for a moment?
  - Excuse me, may I intervene briefly?
  - I apologise for interrupting, but may I say something?
  - Forgive the interruption, but may I contribute at this point?
  - Would you mind if I interjected here?
  - Pardon me, might I speak at this point?
You left out the references.:
  - You did not include the references.
  - You have omitted the references.
  - You neglected to include the references.
  - You failed to add the references.
  - The references are missing.
  - The references have been omitted.
  - The references were not included.
  - It appears that you have not included the references.
  - You seem to have overlooked the references.
  - You forgot to include the references.
  - You have failed to include the references.
Could you look after my cat?:
  - Would you be able to take care of my cat?
  - Would you be willing to care for my cat?
  - Could you please mind my cat?
  - Would you be so kind as to attend to my cat?
  - Would you mind taking care of my cat?
  - Might I ask you to take care of my cat?
  - I would be grateful if you could watch over my cat.
Could you look over my draft?:
  - Would you be able to read my draft?
  - Could you please examine my draft?
  - Would you kindly check my draft?
  - Would you be able to proofread my draft?
  - I would be grateful if you could review my draft.
  - Would you mind reviewing my draft?
  - Would you mind reading through my draft?
  - Would you mind taking a look at my draft?
  - Would you be so kind as to review my draft?
I always mix up these two terms.:
  - I constantly confuse these two terms.
  - I invariably confuse these two terms with each other.
  - I consistently confuse these two terms.
  - I always have difficulty distinguishing between these two terms.
  - I always mistake one of these terms for the other.
  - I frequently confuse these two terms.
  - I repeatedly mistake one of these terms for the other.
  - I continually confuse these two terms.
If we all pitch in, we’ll be done by five.:
  - If everyone helps, we will finish by five.
  - Provided that we all assist, the work will be complete by five o’clock.
  - If we all work together, we will have finished by five.
  - If each of us does our share, we will finish by five o’clock.
  - If everyone lends assistance, we should be finished by five.
  - If we all cooperate, we will complete the task by five.
  - If we each make a contribution, we should be finished by five.
  - If we each make a contribution, we shall be finished by five.
Let’s list the pros and cons.:
  - Let us list the benefits and drawbacks.
  - I suggest that we outline the strengths and weaknesses.
  - We should enumerate the arguments for and against.
  - Let us set out the advantages and disadvantages.
  - Let us consider the merits and drawbacks.
  - Let us identify the positive and negative aspects.
  - Let us compile a list of the merits and drawbacks.
I’ve put together a short summary.:
  - I have compiled a brief summary.
  - I have drafted a concise overview.
  - I have written a short summary.
  - I have produced a brief overview.
  - I have prepared a brief summary.
  - I have assembled a brief summary.
  - I have created a brief summary.
  - I have drawn up a brief summary.
We ran into a few technical problems.:
  - We experienced several technical difficulties.
  - We faced some technical issues.
  - We were confronted with a number of technical difficulties.
  - Several technical problems arose.
  - Several technical problems occurred.
  - We have encountered a small number of technical issues.
  - We met with a few technical obstacles.
  - We came up against a small number of technical issues.
  - We came up against a number of technical problems.
Let me run through the agenda first.:
  - Allow me to review the agenda first.
  - I would like to summarise the agenda before we begin.
  - I will present the agenda to begin with.
  - Allow me to give an overview of the agenda first.
  - I will begin by outlining the agenda.
  - First, allow me to go over the agenda.
  - Before we start, I would like to briefly outline the agenda.
  - Let me begin by reviewing the agenda.
I’ll set up a call for next week.:
  - I will schedule a call for next week.
  - I will organise a telephone call for the coming week.
  - I will book a phone meeting for next week.
  - I shall arrange a telephone conversation next week.
  - I will make arrangements for a conference call next week.
He showed up an hour late.:
  - He arrived one hour behind schedule.
  - He was an hour late.
  - He arrived one hour after the agreed time.
  - He was an hour later than expected.
  - His arrival was delayed by an hour.
  - He was delayed by an hour.
  - He did not arrive until an hour after the scheduled time.
  - He appeared an hour late.
Sooner or later you’ll have to tell her.:
  - You will need to inform her at some point.
  - You will be obliged to tell her in due course.
  - You will have to notify her at some stage.
  - You will need to inform her in the end.
  - Ultimately, it will be necessary to inform her.
  - Inevitably, she will have to be told.
  - It is inevitable that you will have to inform her.
  - In time, you will need to let her know.
  - It is inevitable that you will have to disclose this to her.
The contract spells out who pays for what.:
  - The contract clearly states who is responsible for each cost.
  - The agreement stipulates which party pays for what.
  - The contract sets out who covers which expenses.
  - The agreement defines each party’s payment obligations.
  - The contract details who is responsible for each cost.
  - The contract explicitly specifies who bears which costs.
  - The contract clarifies which party is liable for each expense.
  - The contract makes clear how the costs are divided.
  - The contract outlines who bears which costs.
  - The contract clearly defines which party is responsible for which costs.
The manager stepped in to calm things down.:
  - The manager intervened in order to defuse the situation.
  - The manager took steps to restore calm.
  - The manager took action to ease the tension.
  - The manager interceded to de-escalate matters.
  - The manager intervened to calm the situation.
  - The manager intervened to settle the dispute.
  - The manager mediated to reduce tensions.
  - The manager intervened to resolve the conflict.
  - The manager mediated to restore order.
  - The manager intervened to bring the situation under control.
To sum up, we need more time and a smaller scope.:
  - In summary, we require additional time and a reduced scope.
  - In conclusion, we need more time and a narrower scope.
  - To conclude, we require additional time and a more limited scope.
  - In short, we need more time and a reduced scope.
  - To summarise, more time and a narrower scope are required.
  - Overall, we need extra time and must reduce the scope.
  - In brief, more time and a narrower scope are required.
Mei will take over the account in May.:
  - Mei will assume control of the account in May.
  - Mei will become responsible for the account from May.
  - Mei will take charge of the account in May.
  - Mei will begin managing the account from May.
  - Responsibility for the account will pass to Mei in May.
  - The account will be transferred to Mei in May.
  - Mei will be responsible for the account as of May.
  - Mei is to assume management of the account starting in May.
  - Mei will be in charge of the account as of May.
  - From May, Mei will be taking responsibility for the account.
It took a day to track down the bug.:
  - It took a day to identify the bug.
  - We needed a full day to find the source of the error.
  - It took a day to trace the defect.
  - We needed a full day to isolate the software fault.
  - Locating the bug took one day.
  - A whole day was required to pinpoint the bug.
  - It took an entire day to detect the error.
  - A whole day was required to discover the bug.
  - Identifying the cause of the bug required a whole day.
We’re still weighing up our options.:
  - We are still considering our options.
  - We are still assessing the alternatives.
  - We are still reviewing our options.
  - We are still in the process of evaluating the alternatives.
  - We are still deliberating over our options.
  - Our options are still under consideration.
  - We are continuing to examine the available options.
  - We have not yet finished assessing our options.
  - We are still comparing the available options.
  - We are still carefully considering the options available to us.
Let’s wrap up, as we only have two minutes left.:
  - Let us finish, since only two minutes remain.
  - We should bring the meeting to a close, as there are only two minutes remaining.
  - I suggest that we end here, because we have just two minutes left.
  - Let us draw to a close, since only two minutes remain.
  - Let us conclude now, given that we have only two minutes remaining.
  - I propose that we close the meeting, given that just two minutes are left.
