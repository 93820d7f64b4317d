According to me, the proposal underestimates the cost of training.:
  - I think the proposal underestimates the training costs.
  - I believe the proposal underestimates how much training will cost.
  - In my view, the proposal underestimates the training costs.
  - To my mind, the proposal’s estimate of training costs is too low.
  - Personally, I feel that the proposal underestimates the cost of training.
  - If you ask me, the proposal underestimates the cost of training.
  - From my point of view, the proposal underestimates the cost of training.
  - As far as I can see, the proposal underestimates what training will cost.
It is too early to take conclusions from such a small sample.:
  - It is too soon to reach any conclusions from such a small sample.
  - It is too early to conclude anything based on such a small sample.
  - We cannot draw conclusions yet from a sample this small.
  - We cannot draw conclusions yet because the sample is so small.
  - The sample is too small for us to draw conclusions yet.
  - It would be premature to draw firm conclusions from so small a sample.
  - With such a small sample, it’s premature to draw conclusions.
Not only they delivered early, but they also cut the price.:
  - They not only delivered early but also lowered the price.
  - They not only delivered ahead of schedule but also reduced the price.
  - They delivered early and cut the price as well.
  - They delivered early and dropped the price too.
  - As well as delivering early, they cut the price.
  - In addition to delivering early, they cut the price.
  - Besides delivering early, they cut the price.
We have set aside some money to cover eventual delays, though we expect none.:
  - We have put aside some money in case of delays, although we do not expect any.
  - We have reserved some money for any delays, but we do not anticipate any.
  - We have put by some money to cover unforeseen delays, even though we do not expect any.
  - We expect no delays, but we have set some funds aside just in case.
  - Although we aren’t expecting any delays, we have budgeted some money for them.
  - Although we don’t foresee any delays, we have kept back some money in case they happen.
The strike prevented us to ship the order on time.:
  - The strike kept us from sending the order on schedule.
  - The strike stopped us from dispatching the order on time.
  - Because of the strike, we could not ship the order on time.
  - Due to the strike, we were unable to ship the order on time.
  - The strike meant that we couldn’t ship the order on time.
  - The strike made it impossible to ship the order on time.
  - The order could not be shipped on time owing to the strike.
  - We failed to get the order out on time as a result of the strike.
  - We couldn’t get the order out on time because of the strike.
It is not worth to rewrite the whole system for one client.:
  - Rewriting the whole system for one client is not worth it.
  - Rewriting the entire system for a single customer is not worthwhile.
  - Rewriting the whole system for one client is not worth the effort.
  - There is no point in rewriting the whole system for just one client.
  - It makes no sense to rewrite the whole system for just one client.
  - One client does not justify rewriting the whole system.
  - It isn’t worth rebuilding the entire system for the sake of one client.
  - It isn’t worth the trouble to rewrite the whole system for the sake of one client.
  - It isn’t worthwhile to rewrite the entire system just for one client.
The authors provide heavy evidence that sleep improves memory.:
  - The authors present convincing evidence that sleep boosts memory.
  - The authors offer solid evidence that sleep enhances memory.
  - The authors give substantial evidence that sleep is good for memory.
  - The authors show convincingly that sleep improves memory.
  - The authors make a strong case that sleep improves memory.
  - The authors give powerful evidence that sleep benefits memory.
  - The authors provide robust evidence that memory improves with sleep.
  - The authors convincingly demonstrate that sleep benefits memory.
  - The authors provide persuasive evidence that sleep helps memory.
The salary is lower, but in the other hand the hours are flexible.:
  - The pay is lower, but the hours are flexible.
  - The salary is lower, but on the plus side the working hours are flexible.
  - Although the salary is lower, the hours are flexible.
  - Although the job pays less, it offers flexible hours.
  - The salary is lower; however, the hours are flexible.
  - The salary is lower, but then again you get flexible hours.
  - The salary is lower, but in return the hours are more flexible.
The programme consists in four modules and a dissertation.:
  - The course includes four modules plus a dissertation.
  - The programme is composed of four modules and a dissertation.
  - There are four modules and a dissertation in the programme.
The new rules will not effect existing customers.:
  - The new regulations will not have any impact on current customers.
  - Existing customers will not be affected by the new rules.
  - Existing customers will be unaffected by the new rules.
  - The new rules won’t impact our current customers.
  - The new rules make no difference to existing clients.
  - The new rules won’t change anything for existing customers.
It is high time we will update our security policy.:
  - We really need to update our security policy.
  - It is time to revise our security policy.
  - We really should update our security policy.
  - It’s about time we updated our security policy.
  - An update to our security policy is long overdue.
  - Our security policy is overdue for an update.
  - It is high time that we revised our security policy.
  - It is high time to update our security policy.
  - We are long overdue for an update to our security policy.
Several engineers have lifted concerns about the deadline.:
  - A number of engineers have expressed concern about the deadline.
  - Some engineers are worried about the deadline.
  - Several engineers have said that they are concerned about the deadline.
  - Concerns about the deadline have been raised by several engineers.
  - Several engineers have flagged worries about the deadline.
Medical records are sensible data and must be encrypted.:
  - Medical records contain sensitive information, so they must be encrypted.
  - Medical records are confidential, so they need to be encrypted.
  - Medical records contain sensitive information, so they require encryption.
  - Because medical records are sensitive, they have to be encrypted.
Most earlier studies emphasise on the role of income.:
  - Most previous studies highlight the role of income.
  - The majority of earlier studies place emphasis on the importance of income.
  - Most prior studies focus on the role of income.
  - The majority of previous studies underline the importance of income.
  - The role of income is stressed in most earlier research.
  - Most past studies draw attention to the part that income plays.
The client renewed the contract, what surprised everyone.:
  - To everyone’s surprise, the client renewed the contract.
  - Everyone was surprised that the client renewed the contract.
  - It surprised everybody when the client renewed the contract.
  - The client renewed the contract, which came as a surprise to everyone.
  - The client renewed the contract, which nobody expected.
  - Everyone was taken aback when the client renewed the contract.
Our forecast takes in account the rising cost of energy.:
  - Our forecast factors in rising energy costs.
  - Our forecast accounts for the increase in energy prices.
  - Our forecast allows for rising energy costs.
  - Our forecast reflects the increase in energy prices.
  - Our forecast considers rising energy costs.
  - Our forecast takes the rising cost of energy into account.
  - In our forecast, we have taken the rising cost of energy into consideration.
  - The rising cost of energy is built into our forecast.
  - Higher energy costs are included in our forecast.
  - Our forecast makes allowance for the rising cost of energy.
We are committed to reduce our emissions by 2030.:
  - We have pledged to cut our emissions by 2030.
  - We have made a commitment to lower our emissions by 2030.
  - We are determined to reduce our emissions by 2030.
  - We have promised to cut our emissions by 2030.
  - We are dedicated to cutting emissions by 2030.
  - We are firmly committed to lowering our emissions by 2030.
  - We are fully committed to bringing down our emissions by 2030.
  - We have committed ourselves to bringing down our emissions by 2030.
The prototype failed to fill the expectations of our investors.:
  - The prototype did not live up to our investors’ expectations.
  - The prototype fell short of our investors’ expectations.
  - The prototype didn’t meet our investors’ expectations.
  - The prototype failed to satisfy our investors’ expectations.
  - The prototype was not as good as our investors had expected.
  - The prototype was not as good as our investors had hoped.
  - Our investors were disappointed by the prototype.
  - The prototype did not match what our investors expected.
The report lacks of a clear recommendation.:
  - The report does not include a clear recommendation.
  - The report doesn’t make a clear recommendation.
  - The report fails to give a clear recommendation.
  - The report does not offer a clear recommendation.
  - There is no clear recommendation in the report.
  - A clear recommendation is missing from the report.
  - The report has no clear recommendation.
  - The report contains no clear recommendation.
  - The report stops short of making a clear recommendation.
I would rather you not to share these figures with the press.:
  - I would prefer you not to share these figures with the press.
  - I would prefer it if you didn’t share these numbers with the media.
  - I would prefer that you did not disclose these figures to the press.
  - Please do not give these figures to the press.
  - Please keep these figures from the press.
  - I’d rather these figures were not shared with the press.
  - Please don’t pass these figures on to the press.
  - I would prefer that you not reveal these figures to the press.
