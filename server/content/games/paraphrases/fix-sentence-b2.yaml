We made a research on how customers use the app.:
  - We researched how customers use the app.
  - We studied how people use our app.
  - We looked into how customers use the app.
  - We investigated how people use our app.
  - We conducted a study of the way customers use the app.
  - We ran a study into the way customers use the app.
  - We did some research into how our customers interact with the app.
  - We carried out some research on how users interact with the app.
I suggest you to talk to the finance team first.:
  - You should talk to the finance team first.
  - I advise you to speak to the finance team first.
  - It would be a good idea to talk to the finance team first.
  - I recommend speaking to the finance team first.
  - I suggest checking with the finance team first.
  - Why don’t you talk to finance first?
  - I think you should consult the finance team first.
  - You might want to have a word with the finance team first.
  - It’s best to consult the finance team first.
  - My advice is to speak with the finance team first.
I am actually working on two projects, but that will change in May.:
  - At the moment I am working on two projects, but that will change in May.
  - Right now I have two projects, but this will change in May.
  - For now I am working on two projects, but the situation will change in May.
  - I’m juggling two projects at present, although that is going to change in May.
  - I’m presently handling two projects, but that’s changing in May.
Despite of the delay, the client was happy with the result.:
  - Although there was a delay, the client was pleased with the result.
  - Even though it was late, the client was satisfied with the outcome.
  - Although we were delayed, the client was happy with the result.
  - The client liked the result in spite of the delay.
  - The client was delighted with the result despite the hold-up.
Please send me your comments until Thursday.:
  - Please let me have your comments by Thursday.
  - Could you get me your feedback no later than Thursday?
  - I need your comments by Thursday at the latest, please.
  - Please make sure I have your comments by Thursday.
  - Please submit your comments by Thursday.
I could not assist to the conference because I was ill.:
  - I was unable to attend the conference because I was sick.
  - I couldn’t go to the conference due to illness.
  - I couldn’t make it to the conference as I was unwell.
  - I missed the conference because I was sick.
  - Illness prevented me from attending the conference.
  - Illness kept me from attending the conference.
  - I was ill, so I had to miss the conference.
  - I wasn’t well, so I couldn’t take part in the conference.
I am not used to work from home every day.:
  - I haven’t got used to working remotely daily.
  - Working from home every day is still new to me.
  - Working from home every day is not something I am used to.
  - I don’t usually work from home every day, so I am not used to it.
  - I don’t normally work from home every day, so I am not used to it.
  - I’m still not in the habit of working from home every day.
Thank you for all the feedbacks on my first chapter.:
  - Thanks for all your comments on my first chapter.
  - Thank you for all the feedback you gave me on my opening chapter.
  - I really appreciate all your feedback on chapter one.
  - I am grateful for all your feedback on chapter one.
  - Many thanks for all of your notes on my first chapter.
The driver was delayed by strong traffic near the airport.:
  - The driver was held up by heavy traffic near the airport.
  - The driver got stuck in a traffic jam close to the airport.
  - The driver was late because of congestion around the airport.
  - Heavy traffic near the airport delayed the driver.
  - Bad traffic near the airport slowed down the driver.
  - Because of heavy traffic near the airport, the driver was running late.
  - As there was a lot of traffic near the airport, the driver arrived late.
If we would have known about the bug, we would have delayed the launch.:
  - Had we known about the bug, we would have postponed the launch.
  - Had we been aware of the bug, we would have pushed back the launch.
  - Had we known about the bug, we would have put off the launch.
  - We would have delayed the launch if we had known there was a bug.
  - If we’d been told about the bug, we would have held back the launch.
Please remember me to book the room for Monday.:
  - Please don’t let me forget to book the room for Monday.
  - Please give me a reminder to reserve the room for Monday.
  - Please make sure I remember to book the room for Monday.
  - Could you remind me to reserve the room for Monday?
  - Please remind me that I need to book the room for Monday.
The update allows to export reports as spreadsheets.:
  - The update enables users to export reports to spreadsheets.
  - With the update, you can export reports as spreadsheets.
  - Thanks to the update, reports can be exported as spreadsheets.
  - The update allows users to export reports in spreadsheet format.
  - The update gives you the option to export reports in spreadsheet format.
  - The update adds the ability to export reports in spreadsheet format.
  - The update means you can now export reports as spreadsheets.
We are five in the design team.:
  - The design team has five people.
  - Our design team consists of five members.
  - The design team is made up of five people.
  - There are five people on the design team.
  - We are a design team of five.
  - Five of us work in the design team.
  - Five people make up the design team.
There was a sharp increase of sales in March.:
  - Sales rose sharply in March.
  - Sales increased dramatically in March.
  - Sales went up sharply in March.
  - Sales grew dramatically in March.
  - March saw a sharp rise in sales.
  - March saw a steep jump in sales.
  - Sales shot up in March.
  - There was a big increase in sales in March.
  - There was a significant surge in sales in March.
  - There was a sudden spike in sales in March.
  - Sales climbed steeply in March.
I am knowing Daniel since university.:
  - Daniel and I have known each other since university.
  - Daniel and I have been friends since we were at university.
  - Daniel and I have known each other since our university days.
  - I first met Daniel at university and have known him ever since.
  - Daniel and I go back to our university days.
  - I have known Daniel since we studied together at university.
You should put attention to the details in the contract.:
  - You should look closely at the details in the contract.
  - You need to focus on the details of the contract.
  - You should take note of the details in the contract.
  - You need to pay close attention to the details of the contract.
  - Make sure you read the contract details carefully.
  - You ought to check the contract details carefully.
  - You should look carefully at the details of the contract.
  - You should be careful with the fine print in the contract.
  - You should go through the details of the contract.
  - You should keep a close eye on the details in the contract.
The landlord plans to rise the rent in January.:
  - The landlord is planning to increase the rent in January.
  - The landlord intends to put the rent up in January.
  - The landlord is going to increase the rent in January.
  - The landlord is planning a rent increase for January.
  - The landlord wants to raise the rent in January.
  - The landlord is going to hike the rent in January.
  - Our landlord is planning to put up the rent in January.
The outage was happened during the night.:
  - The outage occurred overnight.
  - The outage took place at night.
  - The outage happened in the night.
  - There was an outage during the night.
Is there a possibility to pay in three instalments?:
  - Can I pay in three instalments?
  - Could I pay in three instalments?
  - Would it be possible to pay in three instalments?
  - Can I split the payment into three instalments?
  - Could I spread the cost over three instalments?
  - Do you accept payment in three instalments?
  - Is it OK to pay in three separate payments?
  - Am I allowed to pay in three instalments?
Although the sample was small, but the results were clear.:
  - The sample was small, but the results were clear.
  - The sample was small, yet the findings were clear.
  - Despite the small sample size, the results were clear.
  - Even though the sample was small, the results were clear.
  - While the sample was small, it gave clear results.
