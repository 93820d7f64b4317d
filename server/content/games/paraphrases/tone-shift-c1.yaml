The authors’ argument is all over the place and the data is kind of dodgy.:
  - The authors’ argument is incoherent, and the data is rather questionable.
  - The authors’ argument is disorganised, and their evidence is of doubtful quality.
  - The authors’ argument is poorly structured, and the data is not entirely reliable.
  - The authors’ argument is unfocused, and their evidence is somewhat dubious.
  - The authors’ argument lacks focus, and the reliability of the data is doubtful.
  - The authors’ argument lacks a clear structure, and the reliability of the data is doubtful.
  - The authors’ argument is inconsistent, and the data seems unreliable.
  - The authors’ reasoning is muddled, and the data is open to question.
  - The authors’ argument is difficult to follow, and the data is of questionable reliability.
We pulled the plug on the project because it was burning through cash.:
  - We terminated the project because it was too expensive.
  - The project was halted due to its high costs.
  - We decided to abandon the project as it was using up funds too quickly.
  - We terminated the project because of excessive spending.
  - We stopped the project because it was draining our budget.
  - We shut down the project because it was consuming funds at an unsustainable rate.
  - We withdrew from the project because it was depleting our financial resources.
  - We closed the project because it was losing too much money.
  - The project was cancelled on account of its unsustainable costs.
Off the top of my head, we’ll need like two million to expand.:
  - My initial estimate is that we will need about two million.
  - At a rough guess, the expansion will require roughly two million.
  - Without checking the figures, I would say that expanding will cost in the region of two million.
  - As a preliminary estimate, we would need approximately two million in order to expand.
  - Based on a rough calculation, we would require approximately two million to fund the expansion.
  - I would estimate that roughly two million will be needed for us to expand.
I don’t buy the idea that remote work kills productivity.:
  - I do not accept the argument that remote work damages productivity.
  - I am sceptical of the notion that working remotely lowers productivity.
  - I disagree with the view that working from home undermines productivity.
  - I am not persuaded by the claim that remote work is detrimental to productivity.
  - I doubt that remote work makes people less productive.
  - I do not believe that remote work makes people less productive.
  - I remain unconvinced that remote work diminishes productivity.
  - I do not agree that remote work has a negative effect on productivity.
  - I do not find it convincing that remote work decreases productivity.
  - I am unconvinced by the suggestion that remote working hurts productivity.
Your team dropped the ball on testing, and now we’re in a real mess.:
  - Your team failed to test adequately, and we are now in a difficult situation.
  - Your team neglected the testing, which has caused significant problems.
  - Your team mishandled the testing, and as a result we face serious difficulties.
  - Your team made errors in testing, and we are now in a difficult situation.
  - Inadequate testing by your team has put us in a very difficult position.
  - Your team did not carry out adequate testing, leaving us in a serious situation.
  - Your team failed to conduct proper testing, which has created considerable problems.
  - Your team fell short in its testing, leaving us in a serious situation.
Nobody has really figured out why the effect wears off.:
  - The reason why the effect declines over time is not yet understood.
  - Exactly why the effect weakens over time remains unknown.
  - The reason why the effect decreases over time has yet to be established.
  - Nobody has fully explained why the effect subsides.
  - No one has fully explained why the effect does not last.
  - It is not yet clear why the effect fades over time.
  - No satisfactory explanation has been found for why the effect gradually diminishes.
  - Researchers do not fully understand why the effect fades over time.
I’m totally snowed under, so the audit will have to wait.:
  - Owing to my current workload, the audit must be postponed.
  - As I am overwhelmed with work, the audit will need to be deferred.
  - Because I am fully occupied at the moment, the audit will have to be rescheduled.
  - I have too many commitments to carry out the audit at present.
  - I do not have the capacity to carry out the audit at present.
  - I am currently overloaded, so the audit must wait.
  - My schedule is extremely full, so the audit will have to be put on hold.
  - I have a great deal of work at present, so the audit must wait.
  - Due to an exceptionally heavy workload, I must put the audit on hold.
Knock ten percent off and you’ve got yourself a deal.:
  - If you lower the price by ten percent, we will accept your offer.
  - Provided that you offer a ten percent discount, we can reach an agreement.
  - With a ten percent reduction, we are prepared to sign.
  - We are willing to agree to the deal on condition that you reduce the price by ten percent.
  - Should you agree to a ten percent reduction, we would be pleased to accept.
  - If you could grant a ten percent discount, we will have an agreement.
  - Should you agree to a ten percent reduction, we can finalise the deal.
  - If you are able to reduce the price by ten percent, we will gladly accept.
Heads up, we’re ditching the old payroll system in April.:
  - Please be advised that we are retiring the old payroll system in April.
  - We would like to inform you that the current payroll system will be phased out in April.
  - This is to give you advance notice that we will stop using the old payroll system in April.
  - Please be advised that the existing payroll system will no longer be used from April.
  - Please note that the old payroll system will be withdrawn in April.
  - Please note that the old payroll system is being decommissioned in April.
  - Kindly note that the old payroll system is being withdrawn in April.
Further to our conversation, I have amended the contract accordingly.:
  - Like we said, I’ve tweaked the contract.
  - After we talked, I’ve changed the contract.
  - As we agreed, I’ve fixed the contract.
  - Following our chat, I’ve edited the contract.
  - I’ve made the changes we talked about to the contract.
  - I’ve made the changes we spoke about to the contract.
  - I’ve gone ahead and updated the contract based on what we talked about.
  - I’ve sorted out the contract after our talk.
I harbour certain reservations regarding the new schedule.:
  - I’m not sold on the new schedule.
  - I’m not convinced about the new timetable.
  - I’m not totally happy with the new schedule.
  - I’m not too keen on the new timetable.
  - I have some concerns about the new schedule.
  - I’m a bit iffy about the new schedule.
  - I’m kind of unsure about the new schedule.
  - I’ve got mixed feelings about the new schedule.
  - I’ve got some worries about the new schedule.
  - I’ve got my doubts about the new schedule.
  - I’ve got a couple of issues with the new schedule.
  - I’m a little nervous about the new schedule.
We have yet to ascertain what precipitated the crash.:
  - We still don’t know what caused the crash.
  - We haven’t worked out why the crash happened.
  - We still have no idea what was behind the crash.
  - We haven’t found out yet what made it crash.
  - We’re still trying to figure out what set off the crash.
  - We still can’t tell what triggered the crash.
  - We still aren’t sure what led to the crash.
  - We still haven’t got to the bottom of what triggered the crash.
  - We still haven’t got a clue why it crashed.
I would be obliged if you could keep me apprised of any developments.:
  - Keep me updated if anything happens.
  - Give me a shout if anything new comes up.
  - Just tell me if anything happens.
  - Fill me in if anything new comes up.
  - Could you let me know how things go?
  - Keep me up to date on what’s going on.
  - It’d be great if you could keep me in the loop.
  - Just drop me a line if there are any updates.
  - Keep me in the know if there’s any news.
Notwithstanding the inclement weather, the trip proved most agreeable.:
  - The weather was terrible, but we had a great time on the trip.
  - The weather was rubbish, but the trip was still lovely.
  - The weather sucked, but we really enjoyed the trip.
  - The weather wasn’t great, but the trip turned out really nice.
  - We had a blast on the trip, even with the bad weather.
  - The weather was lousy, but the trip ended up being great.
  - The weather was horrible, but the trip was still a blast.
  - The weather was miserable, but the trip went really well.
It would be prudent to deliberate prior to accepting the offer.:
  - You’d better think about it before you say yes to the offer.
  - Maybe have a think before you accept the offer.
  - It’s a good idea to mull it over before taking the offer.
  - It’d be smart to give it some thought before you say yes to the offer.
  - Don’t rush into the offer, think it through first.
  - Don’t jump at the offer, think it through first.
  - You might want to think twice before you go for the offer.
  - You should probably think carefully before you agree to the offer.
  - You might want to weigh things up before you go for the offer.
  - I’d take some time to think before saying yes to the offer.
I propose that we adjourn and reconvene on Thursday.:
  - Let’s wrap up and carry on on Thursday.
  - Let’s take a break and get back together on Thursday.
  - Let’s leave it there and catch up again on Thursday.
  - Let’s stop for now and come back to it on Thursday.
  - Why don’t we finish here and meet up again on Thursday?
  - Let’s call it quits for now and regroup on Thursday.
  - Let’s break for today and pick this up again on Thursday.
  - Let’s knock off for now and regroup on Thursday.
  - Let’s stop here for today and get together again on Thursday.
Our expenditure on takeaways has become untenable.:
  - Our takeaway spending is out of control.
  - What we spend on takeaways has got out of hand.
  - Our takeaway habit is getting ridiculous.
  - Takeaways are costing us a fortune.
  - We’re blowing too much cash on takeaways.
  - We can’t afford all these takeaways any more.
  - We really need to stop spending so much on takeaways.
  - We spend a ridiculous amount on takeaways.
  - We are splashing out way too much on takeaways.
  - We’re wasting way too much money on takeaways.
The error is of negligible consequence, so there is no cause for concern.:
  - It’s only a small mistake, so no worries.
  - The mistake doesn’t really matter, so there’s no need to worry.
  - It’s a minor slip, so don’t sweat it.
  - The error’s not a big deal, so don’t stress.
  - Relax, the mistake hardly matters.
  - It’s such a tiny mistake, so don’t panic.
  - The error is nothing major, so no need to freak out.
  - The mistake isn’t serious, so don’t worry about it.
