- level: C1
  targetTone: formal
  situation: You review a paper.
  sentence: The authors’ argument is [all over the place] and the data is [kind of] [dodgy].
  answers:
    - The authors’ argument lacks coherence and the data is somewhat unreliable.
    - The authors’ argument is poorly organised and the data appears questionable.
  explanation: Academic criticism names the fault precisely and hedges a little.
  phrase: { term: lack coherence, definition: to have parts that do not fit together }

- level: C1
  targetTone: formal
  situation: You brief the board.
  sentence: We [pulled the plug on] the project because it was [burning through cash].
  answers:
    - We discontinued the project owing to its excessive costs.
    - We cancelled the project because it was too costly.
    - We ended the project because it was consuming too much money.
  explanation: “Discontinue” and “owing to” keep the news factual.
  phrase: { term: owing to, definition: because of }

- level: C1
  targetTone: formal
  situation: You write to an investor.
  sentence: '[Off the top of my head], we’ll need [like] two million to expand.'
  answers:
    - As a rough estimate, we will need approximately two million to expand.
    - I estimate that we will require around two million for the expansion.
  explanation: “As a rough estimate” marks a guess without sounding careless.
  phrase: { term: a rough estimate, definition: a figure that is not exact }

- level: C1
  targetTone: formal
  situation: You respond to a proposal.
  sentence: I [don’t buy] the idea that remote work [kills] productivity.
  answers:
    - I am not convinced that remote work reduces productivity.
    - I question the claim that remote work harms productivity.
  explanation: “I am not convinced” disagrees and invites evidence.
  phrase: { term: I am not convinced, definition: I doubt it }

- level: C1
  targetTone: formal
  situation: You write to a partner company.
  sentence: Your team [dropped the ball] on testing, and now we’re [in a real mess].
  answers:
    - Your team did not complete the testing properly, which has left us in a difficult position.
    - There were shortcomings in your team’s testing, and we now face serious problems.
  explanation: Describing the effect is firmer than an idiom of blame.
  phrase: { term: in a difficult position, definition: having a problem with no easy answer }

- level: C1
  targetTone: formal
  situation: You write a thesis chapter.
  sentence: Nobody has [really] [figured out] why the effect [wears off].
  answers:
    - It remains unclear why the effect diminishes.
    - Researchers have not yet established why the effect fades.
    - No one has determined why the effect disappears.
  explanation: “It remains unclear” is the standard way to name a gap in research.
  phrase: { term: it remains unclear, definition: nobody knows yet }

- level: C1
  targetTone: formal
  situation: You decline extra work from a director.
  sentence: I’m [totally] [snowed under], so the audit [will have to wait].
  answers:
    - I have a very heavy workload, so I will need to postpone the audit.
    - I am extremely busy at present, so the audit will have to be delayed.
  explanation: Giving your workload as the reason sounds responsible.
  phrase: { term: heavy workload, definition: a lot of work to do }

- level: C1
  targetTone: formal
  situation: You negotiate with a vendor.
  sentence: '[Knock] ten percent [off] and [you’ve got yourself] a deal.'
  answers:
    - If you can reduce the price by ten percent, we would be happy to proceed.
    - We would accept the agreement with a ten percent discount.
  explanation: A condition with “would” keeps the offer open and polite.
  phrase: { term: be happy to proceed, definition: to be ready to continue }

- level: C1
  targetTone: formal
  situation: You announce a change to staff.
  sentence: '[Heads up], we’re [ditching] the old payroll system in April.'
  answers:
    - Please note that we will discontinue the old payroll system in April.
    - Please be aware that the old payroll system will be replaced in April.
  explanation: “Please note” flags news in an announcement.
  phrase: { term: please note, definition: used to draw attention to a fact }

- level: C1
  targetTone: casual
  situation: You message a teammate.
  sentence: '[Further to] our conversation, I have [amended] the contract [accordingly].'
  answers:
    - I’ve updated the contract like we discussed.
    - After our chat, I made those changes to the contract.
  explanation: “Like we discussed” links back without legal wording.
  phrase: { term: like we discussed, definition: as we agreed when we talked }

- level: C1
  targetTone: casual
  situation: You chat after a meeting.
  sentence: I [harbour] [certain reservations] [regarding] the new schedule.
  answers:
    - I’m not so sure about the new schedule.
    - I’ve got a few doubts about the new schedule.
    - I’m a bit worried about the new schedule.
  explanation: “Not so sure about” is the everyday way to show doubt.
  phrase: { term: not so sure about, definition: having doubts about }

- level: C1
  targetTone: casual
  situation: You explain a bug to a friend.
  sentence: We have [yet to ascertain] what [precipitated] the crash.
  answers:
    - We still haven’t figured out what caused the crash.
    - We don’t know yet why it crashed.
  explanation: “Figure out” is the spoken form of “ascertain”.
  phrase: { term: figure out, definition: to find the answer by thinking }

- level: C1
  targetTone: casual
  situation: You ask a colleague to keep you informed.
  sentence: I [would be obliged] if you could keep me [apprised] of any [developments].
  answers:
    - Keep me posted if anything changes.
    - Let me know if there’s any news.
    - Can you keep me in the loop?
  explanation: “Keep me posted” asks for updates in three words.
  phrase: { term: keep someone posted, definition: to give someone the latest news }

- level: C1
  targetTone: casual
  situation: You tell a friend about a trip.
  sentence: '[Notwithstanding] the [inclement] weather, the trip [proved] [most agreeable].'
  answers:
    - We had a really good trip even though the weather was awful.
    - The weather was bad, but the trip was great.
    - Despite the rotten weather, the trip was a lot of fun.
  explanation: “Even though” is the spoken form of “notwithstanding”.
  phrase: { term: even though, definition: despite the fact that }

- level: C1
  targetTone: casual
  situation: You advise a friend.
  sentence: '[It would be prudent] to [deliberate] [prior to] accepting the offer.'
  answers:
    - I’d sleep on it before saying yes to the offer.
    - You should think it over before you take the offer.
  explanation: “Sleep on it” means to wait a day before you decide.
  phrase: { term: sleep on it, definition: to wait until tomorrow before deciding }

- level: C1
  targetTone: casual
  situation: You wrap up a team call.
  sentence: I [propose] that we [adjourn] and [reconvene] on Thursday.
  answers:
    - How about we call it a day and meet again on Thursday?
    - Let’s stop here and pick it up on Thursday.
  explanation: “How about” makes a suggestion among equals.
  phrase: { term: call it a day, definition: to stop working for now }

- level: C1
  targetTone: casual
  situation: You talk to a flatmate about money.
  sentence: Our [expenditure] on takeaways has [become] [untenable].
  answers:
    - We’re spending way too much on takeaways.
    - We can’t keep spending this much money on takeaways.
  explanation: A verb such as “spend” is lighter than an abstract noun.
  phrase: { term: way too much, definition: far more than is good }

- level: C1
  targetTone: casual
  situation: You reassure a colleague.
  sentence: The error is [of negligible consequence], so [there is no cause for concern].
  answers:
    - The mistake is no big deal, so don’t worry.
    - It’s just a tiny error, nothing to worry about.
  explanation: “No big deal” makes a problem feel small.
  phrase: { term: no big deal, definition: not important }
