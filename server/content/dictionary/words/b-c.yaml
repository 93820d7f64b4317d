- term: backfire
  partOfSpeech: verb
  definition: to have the opposite effect to the one intended
  example: The plan backfired.

- term: background
  partOfSpeech: noun
  definition: a person’s education, experience and family
  example: She has a background in finance.

- term: background
  partOfSpeech: noun
  definition: the facts that explain a situation
  example: Let me give you some background.

- term: background
  partOfSpeech: noun
  definition: the part of a picture or scene behind the main thing
  example: Music was playing in the background.

- term: backlash
  partOfSpeech: noun
  definition: a strong angry reaction from many people
  example: The price rise caused a backlash.

- term: bacteria
  partOfSpeech: noun
  definition: very small living things, some of which cause disease
  example: Wash your hands to remove bacteria.

- term: balance
  partOfSpeech: noun
  definition: a state in which different things have the right amounts or importance
  example: It’s hard to find a balance between work and family.

- term: balance
  partOfSpeech: noun
  definition: the amount of money in an account
  example: Check your bank balance.

- term: balance
  partOfSpeech: verb
  definition: to give the right amount of attention to different things
  example: She balances work and study.

- term: ballot
  partOfSpeech: noun
  definition: a secret vote, or the paper used for it
  example: Members voted in a postal ballot.

- term: bank
  partOfSpeech: noun
  definition: a business that keeps, lends and pays interest on money
  example: The bank approved our loan.

- term: bank
  partOfSpeech: noun
  definition: the land along the side of a river
  example: We sat on the river bank.

- term: bankruptcy
  partOfSpeech: noun
  definition: the legal state of being unable to pay your debts
  example: The airline filed for bankruptcy.

- term: bargain
  partOfSpeech: noun
  definition: something bought for less than its usual price
  example: The coat was a bargain.

- term: bargain
  partOfSpeech: verb
  definition: to discuss a price or conditions to get a better deal
  example: Unions bargain with employers over pay.

- term: barrier
  partOfSpeech: noun
  definition: something that stops people from doing something or moving on
  example: Cost is the main barrier to study.

- term: baseline
  partOfSpeech: noun
  definition: a starting level that later results are compared with
  example: We measured a baseline in January.

- term: basic
  partOfSpeech: adjective
  definition: simplest and most necessary
  example: You need basic computer skills.

- term: basis
  partOfSpeech: noun
  definition: the facts or ideas that something is built on
  example: What is the basis for this claim?

- term: basis
  partOfSpeech: noun
  definition: how often or in what way something is done
  example: We meet on a weekly basis.

- term: belief
  partOfSpeech: noun
  definition: a feeling that something is true or right
  example: There is a common belief that sugar makes children lively.

- term: beneficial
  partOfSpeech: adjective
  definition: having a good effect
  example: Exercise is beneficial to health.

- term: benefit
  partOfSpeech: noun
  definition: a good effect or an advantage
  example: One benefit of cycling is better health.

- term: benefit
  partOfSpeech: noun
  definition: money or extras that you get from the state or an employer
  example: He claims unemployment benefit.

- term: benefit
  partOfSpeech: verb
  definition: to be helped by something, or to help someone
  example: Small firms will benefit from the change.

- term: bestow
  partOfSpeech: verb
  definition: to give an honour or gift
  example: The queen bestowed a title on him.

- term: bias
  partOfSpeech: noun
  definition: an unfair preference for or against someone or something
  example: The report shows political bias.

- term: bias
  partOfSpeech: noun
  definition: an error that pushes results in one direction
  example: A small sample can introduce bias.

- term: bid
  partOfSpeech: noun
  definition: an offer to pay a price or do work for a price
  example: Their bid for the contract failed.

- term: bid
  partOfSpeech: noun
  definition: an attempt to achieve something
  example: The city cut fares in a bid to reduce traffic.

- term: bid
  partOfSpeech: verb
  definition: to offer a price
  example: Three firms are bidding for the work.

- term: billion
  partOfSpeech: noun
  definition: a thousand million
  example: The bridge cost two billion euros.

- term: billion
  partOfSpeech: adjective
  definition: a thousand million
  example: About eight billion people live on Earth.

- term: bind
  partOfSpeech: verb
  definition: to join or stick things together
  example: The protein binds to the cell.

- term: bind
  partOfSpeech: verb
  definition: to make someone obey a promise or law
  example: The contract binds both parties.

- term: biodiversity
  partOfSpeech: noun
  definition: the variety of plants and animals in a place
  example: Farming has reduced biodiversity.

- term: blockchain
  partOfSpeech: noun
  definition: a shared digital record that is very hard to change
  example: The payment is stored on a blockchain.

- term: blustery
  partOfSpeech: adjective
  definition: with strong winds
  example: It was a cold, blustery day.

- term: bond
  partOfSpeech: noun
  definition: a loan to a government or company that investors can buy and sell
  example: She invests in government bonds.

- term: bond
  partOfSpeech: noun
  definition: a strong connection between people, or between atoms
  example: There is a close bond between the sisters.

- term: boom
  partOfSpeech: noun
  definition: a period of fast growth
  example: The city is enjoying a building boom.

- term: boom
  partOfSpeech: verb
  definition: to grow fast
  example: Tourism began to boom in the 1960s.

- term: boost
  partOfSpeech: verb
  definition: to increase or improve something
  example: The advert boosted sales.

- term: boost
  partOfSpeech: noun
  definition: something that helps or improves
  example: The win gave her confidence a boost.

- term: borrowing
  partOfSpeech: noun
  definition: the taking of money as a loan
  example: The cost of borrowing has risen.

- term: borrowing
  partOfSpeech: noun
  definition: a word taken from another language
  example: “Café” is a borrowing from French.

- term: boundary
  partOfSpeech: noun
  definition: a line or limit between areas, or between what is and isn’t acceptable
  example: Set clear boundaries between work and home.

- term: branch
  partOfSpeech: noun
  definition: a local office or shop of a large company
  example: The bank is closing ten branches.

- term: branch
  partOfSpeech: noun
  definition: a part of a tree that grows from the trunk
  example: A bird sat on the branch.

- term: branch
  partOfSpeech: noun
  definition: one part of a subject or a government
  example: Algebra is a branch of maths.

- term: breach
  partOfSpeech: noun
  definition: the breaking of a law, an agreement or security
  example: The company reported a data breach.

- term: breach
  partOfSpeech: verb
  definition: to break a law, an agreement or a barrier
  example: They breached the contract.

- term: breakdown
  partOfSpeech: noun
  definition: a list that shows the separate parts of a total
  example: Send me a breakdown of the costs.

- term: breakdown
  partOfSpeech: noun
  definition: a failure of a machine, a system or someone’s health
  example: There was a breakdown in communication.

- term: breakthrough
  partOfSpeech: noun
  definition: an important discovery or success after long effort
  example: Scientists made a breakthrough in cancer research.

- term: breed
  partOfSpeech: verb
  definition: to produce young, or raise animals or plants
  example: They breed horses.

- term: breed
  partOfSpeech: verb
  definition: to cause a feeling or situation to develop
  example: Success can breed complacency.

- term: breed
  partOfSpeech: noun
  definition: a type of animal, such as a type of dog
  example: What breed is your dog?

- term: brevity
  partOfSpeech: noun
  definition: shortness, especially in speech or writing
  example: I’ll skip the details for brevity.

- term: brief
  partOfSpeech: adjective
  definition: short
  example: I’ll give a brief summary.

- term: brief
  partOfSpeech: verb
  definition: to give someone the information that they need
  example: She briefed the team on the plan.

- term: brief
  partOfSpeech: noun
  definition: a set of instructions for a piece of work
  example: The client sent us a design brief.

- term: broad
  partOfSpeech: adjective
  definition: including many different things, or general
  example: We offer a broad range of courses.

- term: broad
  partOfSpeech: adjective
  definition: wide
  example: He has broad shoulders.

- term: browser
  partOfSpeech: noun
  definition: a program for looking at websites
  example: Open the link in your browser.

- term: budget
  partOfSpeech: noun
  definition: the money that is available for something, or a plan for spending it
  example: The project is over budget.

- term: buffer
  partOfSpeech: noun
  definition: something extra that protects against harm or delay
  example: Add a week as a buffer.

- term: bug
  partOfSpeech: noun
  definition: a fault in a computer program
  example: We fixed the bug.

- term: bug
  partOfSpeech: noun
  definition: a small insect, or a minor illness
  example: I caught a stomach bug.

- term: built-up
  partOfSpeech: adjective
  definition: covered with buildings
  example: Drive slowly in built-up areas.

- term: bulk
  partOfSpeech: noun
  definition: the main part, or a large quantity
  example: The bulk of the work is done.

- term: burden
  partOfSpeech: noun
  definition: a heavy duty, cost or worry
  example: The tax burden falls on workers.

- term: cabinet
  partOfSpeech: noun
  definition: the most senior ministers in a government
  example: The cabinet meets on Tuesday.

- term: cabinet
  partOfSpeech: noun
  definition: a cupboard with shelves or drawers
  example: The files are in the cabinet.

- term: campaign
  partOfSpeech: noun
  definition: a planned series of actions to achieve a political or business aim
  example: They ran an advertising campaign.

- term: campaign
  partOfSpeech: verb
  definition: to work in an organised way for a change or for votes
  example: She campaigns for safer roads.

- term: candidate
  partOfSpeech: noun
  definition: someone who is trying to get a job, be elected or pass an exam
  example: We interviewed five candidates.

- term: candidate
  partOfSpeech: noun
  definition: something that may be suitable for a purpose
  example: This drug is a good candidate for trials.

- term: capability
  partOfSpeech: noun
  definition: the ability or power to do something
  example: The update adds new capabilities.

- term: capable
  partOfSpeech: adjective
  definition: able to do something, or good at your work
  example: She is capable of running the team.

- term: capacity
  partOfSpeech: noun
  definition: the amount that something can hold or produce
  example: The factory is working at full capacity.

- term: capacity
  partOfSpeech: noun
  definition: the ability to do something
  example: Children have a great capacity for learning.

- term: capital
  partOfSpeech: noun
  definition: money used to start or run a business
  example: They raised capital from investors.

- term: capital
  partOfSpeech: noun
  definition: the city where a country’s government is
  example: Lima is the capital of Peru.

- term: capture
  partOfSpeech: verb
  definition: to record or express something accurately
  example: The photo captures the mood of the day.

- term: capture
  partOfSpeech: verb
  definition: to catch or take control of someone or something
  example: Police captured the thief.

- term: carbon
  partOfSpeech: noun
  definition: a chemical element found in coal and all living things; often short for carbon dioxide
  example: We must cut carbon emissions.

- term: cascade
  partOfSpeech: noun
  definition: a series of events in which each causes the next
  example: One fault set off a cascade of failures.

- term: cascade
  partOfSpeech: noun
  definition: a small waterfall
  example: A cascade fell over the rocks.

- term: casualty
  partOfSpeech: noun
  definition: someone killed or injured in a war or accident
  example: There were no casualties.

- term: catalyst
  partOfSpeech: noun
  definition: something that causes or speeds up a change
  example: The crisis was a catalyst for reform.

- term: causal
  partOfSpeech: adjective
  definition: in which one thing causes another
  example: There is no causal link.

- term: caution
  partOfSpeech: noun
  definition: care taken to avoid danger or mistakes
  example: Treat these figures with caution.

- term: caution
  partOfSpeech: verb
  definition: to warn
  example: Experts caution that it is too early to tell.

- term: cautious
  partOfSpeech: adjective
  definition: careful to avoid risk
  example: Investors remain cautious.

- term: caveat
  partOfSpeech: noun
  definition: a warning that limits what has been said
  example: I agree, with one caveat.

- term: cease
  partOfSpeech: verb
  definition: to stop
  example: The company ceased trading in May.

- term: ceasefire
  partOfSpeech: noun
  definition: an agreement to stop fighting
  example: The ceasefire began at midnight.

- term: cell
  partOfSpeech: noun
  definition: the smallest living unit of an animal or plant
  example: Red blood cells carry oxygen.

- term: cell
  partOfSpeech: noun
  definition: a small room in a prison
  example: He spent a night in a police cell.

- term: cell
  partOfSpeech: noun
  definition: a device that produces electricity
  example: The roof is covered in solar cells.

- term: censorship
  partOfSpeech: noun
  definition: the official removal of ideas from books, films or news
  example: Journalists protested against censorship.

- term: chain
  partOfSpeech: noun
  definition: a group of shops or hotels with the same owner
  example: It is the biggest supermarket chain in the country.

- term: chain
  partOfSpeech: noun
  definition: a series of connected things or events
  example: The strike broke the supply chain.

- term: chain
  partOfSpeech: noun
  definition: a line of connected metal rings
  example: The gate was locked with a chain.

- term: challenge
  partOfSpeech: noun
  definition: something difficult that tests your ability
  example: Finding staff is our biggest challenge.

- term: challenge
  partOfSpeech: verb
  definition: to question whether something is true, right or legal
  example: They challenged the decision in court.

- term: challenge
  partOfSpeech: verb
  definition: to invite someone to compete or to try something hard
  example: The job challenges me every day.

- term: challenging
  partOfSpeech: adjective
  definition: difficult in an interesting way
  example: It’s a challenging job.

- term: characteristic
  partOfSpeech: noun
  definition: a typical quality or feature
  example: Curiosity is a characteristic of good scientists.

- term: characteristic
  partOfSpeech: adjective
  definition: typical of someone or something
  example: She answered with characteristic honesty.

- term: chatbot
  partOfSpeech: noun
  definition: a program that holds a conversation
  example: A chatbot answered my question.

- term: chemical
  partOfSpeech: noun
  definition: a substance used in or made by chemistry
  example: The plant releases a chemical when it is attacked.

- term: chemical
  partOfSpeech: adjective
  definition: connected with chemistry
  example: Heat starts the chemical reaction.

- term: chip
  partOfSpeech: noun
  definition: a tiny electronic part inside a computer or phone
  example: The phone has a faster chip.

- term: chip
  partOfSpeech: noun
  definition: a thin piece of fried potato
  example: We had fish and chips.

- term: chronic
  partOfSpeech: adjective
  definition: lasting a long time and hard to cure or solve
  example: She has chronic back pain.

- term: circumstance
  partOfSpeech: noun
  definition: a fact or condition that affects a situation
  example: It depends on the circumstances.

- term: citation
  partOfSpeech: noun
  definition: a mention of a source in a piece of writing
  example: Every claim needs a citation.

- term: cite
  partOfSpeech: verb
  definition: to mention something as a source, example or reason
  example: Remember to cite your sources.

- term: civil
  partOfSpeech: adjective
  definition: connected with the ordinary people of a country, not the army or church
  example: They fought for civil rights.

- term: civil
  partOfSpeech: adjective
  definition: polite but not friendly
  example: Let’s keep the discussion civil.

- term: civilian
  partOfSpeech: noun
  definition: someone who is not in the army or police
  example: Many civilians fled the city.

- term: clarify
  partOfSpeech: verb
  definition: to make something clearer
  example: Could you clarify what you mean?

- term: classify
  partOfSpeech: verb
  definition: to put things into groups by type
  example: The books are classified by subject.

- term: climate
  partOfSpeech: noun
  definition: the usual weather in a place
  example: Spain has a warm climate.

- term: climate
  partOfSpeech: noun
  definition: the general situation or mood
  example: Jobs are scarce in this economic climate.

- term: clinical
  partOfSpeech: adjective
  definition: connected with treating or testing real patients
  example: The drug is in clinical trials.

- term: closely
  partOfSpeech: adverb
  definition: carefully, or with a strong connection
  example: We work closely with schools.

- term: cloud
  partOfSpeech: noun
  definition: a white or grey mass of water drops in the sky, or a mass of dust or gas
  example: Dark clouds covered the sun.

- term: cloud
  partOfSpeech: noun
  definition: computers on the internet that store data and run programs
  example: My photos are stored in the cloud.

- term: coalition
  partOfSpeech: noun
  definition: a group of parties or organisations that work together
  example: The two parties formed a coalition.

- term: coax
  partOfSpeech: verb
  definition: to persuade gently
  example: We coaxed him into speaking.

- term: cognitive
  partOfSpeech: adjective
  definition: connected with thinking and understanding
  example: Sleep improves cognitive skills.

- term: coherent
  partOfSpeech: adjective
  definition: clear and logically connected
  example: Your essay needs a coherent argument.

- term: cohort
  partOfSpeech: noun
  definition: a group of people studied together, or who start at the same time
  example: We followed a cohort of 500 children.

- term: coincide
  partOfSpeech: verb
  definition: to happen at the same time
  example: My trip coincides with the conference.

- term: collaboration
  partOfSpeech: noun
  definition: working together with others
  example: The book is a collaboration between two labs.

- term: collapse
  partOfSpeech: verb
  definition: to fall down or fail suddenly
  example: The talks collapsed on Friday.

- term: collapse
  partOfSpeech: noun
  definition: a sudden fall or failure
  example: The bank’s collapse shocked the markets.

- term: colonial
  partOfSpeech: adjective
  definition: connected with one country’s rule over another
  example: The city has many colonial buildings.

- term: combat
  partOfSpeech: verb
  definition: to try to stop something bad
  example: The law aims to combat fraud.

- term: combat
  partOfSpeech: noun
  definition: fighting in a war
  example: He was injured in combat.

- term: combine
  partOfSpeech: verb
  definition: to join or mix things together
  example: The job combines teaching and research.

- term: commercial
  partOfSpeech: adjective
  definition: connected with business and making a profit
  example: The film was a commercial success.

- term: commercial
  partOfSpeech: noun
  definition: an advert on television or radio
  example: I saw it in a TV commercial.

- term: commission
  partOfSpeech: noun
  definition: an official group that studies or controls something
  example: A commission will investigate the crash.

- term: commission
  partOfSpeech: noun
  definition: money paid to a seller for each sale
  example: Agents earn five per cent commission.

- term: commission
  partOfSpeech: verb
  definition: to formally ask and pay someone to make or do something
  example: The council commissioned a report.

- term: commit
  partOfSpeech: verb
  definition: to promise to do something or to give time or money to it
  example: We can’t commit to a date yet.

- term: commit
  partOfSpeech: verb
  definition: to do something illegal or wrong
  example: He committed a crime.

- term: commitment
  partOfSpeech: noun
  definition: a promise to do something, or the will to work hard at it
  example: We made a commitment to cut waste.

- term: commitment
  partOfSpeech: noun
  definition: something that you have agreed to do and that takes your time
  example: I can’t come because of other commitments.

- term: committee
  partOfSpeech: noun
  definition: a group of people chosen to make decisions or study a subject
  example: The committee meets once a month.

- term: commodity
  partOfSpeech: noun
  definition: a basic product that is bought and sold, such as oil or wheat
  example: Commodity prices have fallen.

- term: communication
  partOfSpeech: noun
  definition: the sharing of information or ideas
  example: Good communication prevents mistakes.

- term: community
  partOfSpeech: noun
  definition: the people who live in one area or share an interest
  example: The library serves the local community.

- term: comparable
  partOfSpeech: adjective
  definition: similar in size, amount or quality
  example: The two flats are comparable in price.

- term: compare
  partOfSpeech: verb
  definition: to look at how things are the same or different
  example: Compare the prices before you buy.

- term: comparison
  partOfSpeech: noun
  definition: the act of looking at how things are the same or different
  example: The report makes a comparison between the two cities.

- term: compatible
  partOfSpeech: adjective
  definition: able to work or exist together
  example: The app is compatible with older phones.

- term: compel
  partOfSpeech: verb
  definition: to force someone to do something
  example: The law compels firms to publish the data.

- term: compelling
  partOfSpeech: adjective
  definition: very convincing or interesting
  example: She made a compelling case.

- term: compensate
  partOfSpeech: verb
  definition: to pay someone for a loss, or balance a bad effect
  example: The airline compensated us for the delay.

- term: compensation
  partOfSpeech: noun
  definition: money paid for a loss or injury
  example: She received compensation for the accident.

- term: compensation
  partOfSpeech: noun
  definition: the pay and benefits of a job
  example: The role offers generous compensation.

- term: compete
  partOfSpeech: verb
  definition: to try to be more successful than others
  example: Small shops can’t compete with supermarkets.

- term: competent
  partOfSpeech: adjective
  definition: having enough skill to do something well
  example: He is a competent manager.

- term: competition
  partOfSpeech: noun
  definition: a situation in which people or companies try to do better than each other
  example: Competition for jobs is tough.

- term: competition
  partOfSpeech: noun
  definition: an event that people try to win
  example: She won a writing competition.

- term: competitive
  partOfSpeech: adjective
  definition: involving strong competition, or eager to win
  example: It’s a very competitive market.

- term: competitive
  partOfSpeech: adjective
  definition: as good or as cheap as what others offer
  example: We offer a competitive salary.

- term: competitor
  partOfSpeech: noun
  definition: a company or person that competes with another
  example: Our competitors charge less.

- term: complacency
  partOfSpeech: noun
  definition: satisfaction that stops you from seeing risks or trying harder
  example: There is no room for complacency.

- term: complaint
  partOfSpeech: noun
  definition: a statement that you are not satisfied
  example: We received a complaint about the noise.

- term: complement
  partOfSpeech: verb
  definition: to go well with something and make it better
  example: Her skills complement mine.

- term: complete
  partOfSpeech: verb
  definition: to finish something
  example: We completed the project on time.

- term: complete
  partOfSpeech: adjective
  definition: having all its parts, or total
  example: Here is the complete list.

- term: complex
  partOfSpeech: adjective
  definition: having many connected parts and hard to understand
  example: It’s a complex problem.

- term: complex
  partOfSpeech: noun
  definition: a group of connected buildings or parts
  example: They built a sports complex.

- term: compliance
  partOfSpeech: noun
  definition: the obeying of rules or laws
  example: She checks compliance with safety rules.

- term: complication
  partOfSpeech: noun
  definition: something that makes a situation or illness harder to deal with
  example: There is one further complication.

- term: comply
  partOfSpeech: verb
  definition: to obey a rule or request
  example: All products must comply with the law.

- term: component
  partOfSpeech: noun
  definition: one part of a machine, system or whole
  example: Sleep is a key component of health.

- term: compound
  partOfSpeech: noun
  definition: a chemical substance made of two or more elements
  example: Water is a compound of hydrogen and oxygen.

- term: compound
  partOfSpeech: noun
  definition: a group of buildings inside a wall or fence
  example: Guards stood outside the embassy compound.

- term: compound
  partOfSpeech: verb
  definition: to make a problem worse
  example: Bad weather compounded the delays.

- term: comprehensive
  partOfSpeech: adjective
  definition: including everything that is needed
  example: The guide is clear and comprehensive.

- term: comprise
  partOfSpeech: verb
  definition: to consist of, or to form
  example: The course comprises six modules.

- term: compromise
  partOfSpeech: noun
  definition: an agreement in which each side gives up something
  example: We reached a compromise on the price.

- term: compromise
  partOfSpeech: verb
  definition: to accept less than you wanted in order to agree
  example: Both sides had to compromise.

- term: compromise
  partOfSpeech: verb
  definition: to weaken something or put it at risk
  example: The leak compromised security.

- term: compulsory
  partOfSpeech: adjective
  definition: required by a rule
  example: Maths is compulsory until 16.

- term: concede
  partOfSpeech: verb
  definition: to admit unwillingly that something is true or that you have lost
  example: He conceded that the plan had failed.

- term: concentration
  partOfSpeech: noun
  definition: the ability to give something all your attention
  example: Noise breaks my concentration.

- term: concentration
  partOfSpeech: noun
  definition: the amount of a substance in a liquid, gas or place
  example: The water has a high concentration of salt.

- term: concept
  partOfSpeech: noun
  definition: an idea of what something is or how it works
  example: The concept is simple.

- term: concession
  partOfSpeech: noun
  definition: something that you give up in order to reach an agreement
  example: Both sides made concessions.

- term: concise
  partOfSpeech: adjective
  definition: short and clear
  example: Keep your emails concise.

- term: conclude
  partOfSpeech: verb
  definition: to decide that something is true after considering the facts
  example: The study concludes that the drug is safe.

- term: conclude
  partOfSpeech: verb
  definition: to end or complete something
  example: She concluded her talk with a question.

- term: conclusion
  partOfSpeech: noun
  definition: an opinion reached after considering the facts
  example: We came to the same conclusion.

- term: conclusion
  partOfSpeech: noun
  definition: the final part of something
  example: Sum up your points in the conclusion.

- term: concrete
  partOfSpeech: adjective
  definition: definite and based on real facts
  example: Give me a concrete example.

- term: concrete
  partOfSpeech: noun
  definition: a hard building material made from cement
  example: The floor is made of concrete.

- term: condemn
  partOfSpeech: verb
  definition: to say strongly that something is wrong
  example: Leaders condemned the attack.

- term: conduct
  partOfSpeech: verb
  definition: to organise and carry out an activity
  example: They conducted a survey of 500 people.

- term: conduct
  partOfSpeech: verb
  definition: to let heat or electricity pass through
  example: Copper conducts electricity well.

- term: conduct
  partOfSpeech: noun
  definition: the way that someone behaves
  example: He was dismissed for poor conduct.

- term: confer
  partOfSpeech: verb
  definition: to give a title, right or advantage
  example: A degree confers status.

- term: confer
  partOfSpeech: verb
  definition: to discuss something before deciding
  example: I need to confer with my team.

- term: confidence
  partOfSpeech: noun
  definition: belief in your own ability, or trust in someone or something
  example: Practice builds confidence.

- term: confident
  partOfSpeech: adjective
  definition: sure of yourself, or sure that something will happen
  example: I’m confident that we’ll finish on time.

- term: confirm
  partOfSpeech: verb
  definition: to say or show that something is definitely true or arranged
  example: Please confirm your booking.

- term: conflict
  partOfSpeech: noun
  definition: a serious disagreement or a war
  example: She is good at handling conflict in the team.

- term: conflict
  partOfSpeech: verb
  definition: to be different in a way that cannot both be right or happen
  example: The two reports conflict.

- term: confront
  partOfSpeech: verb
  definition: to face and deal with a difficult problem or person
  example: We must confront the problem now.

- term: conjure
  partOfSpeech: verb
  definition: to make something appear, or bring a picture to mind
  example: The word conjures up images of the sea.

- term: consecutive
  partOfSpeech: adjective
  definition: following one after another with no break
  example: Sales rose for three consecutive months.

- term: consensus
  partOfSpeech: noun
  definition: agreement among all or most of a group
  example: We reached a consensus on the date.

- term: consequence
  partOfSpeech: noun
  definition: a result, often a bad one
  example: The mistake had serious consequences.

- term: consequently
  partOfSpeech: adverb
  definition: as a result
  example: He missed the train and consequently the meeting.

- term: conservation
  partOfSpeech: noun
  definition: the protection of nature or of old buildings and objects
  example: She works in wildlife conservation.

- term: conservative
  partOfSpeech: adjective
  definition: not liking change
  example: He has conservative views.

- term: conservative
  partOfSpeech: adjective
  definition: deliberately low, to be safe
  example: That is a conservative estimate.

- term: considerable
  partOfSpeech: adjective
  definition: large in amount
  example: It took considerable effort.

- term: considerably
  partOfSpeech: adverb
  definition: by a large amount
  example: The new model is considerably faster.

- term: consideration
  partOfSpeech: noun
  definition: careful thought
  example: Your proposal is under consideration.

- term: consideration
  partOfSpeech: noun
  definition: something to think about when deciding
  example: Cost is an important consideration.

- term: consist
  partOfSpeech: verb
  definition: to be made of particular parts
  example: The exam consists of three papers.

- term: consistent
  partOfSpeech: adjective
  definition: always behaving or happening in the same way
  example: Her work is of a consistent quality.

- term: consistent
  partOfSpeech: adjective
  definition: in agreement with other facts or ideas
  example: The results are consistent with earlier studies.

- term: consistently
  partOfSpeech: adverb
  definition: always in the same way
  example: She consistently meets her deadlines.

- term: constant
  partOfSpeech: adjective
  definition: happening all the time, or staying the same
  example: Keep the oven at a constant temperature.

- term: constituency
  partOfSpeech: noun
  definition: an area that elects one member of parliament
  example: She visits her constituency every week.

- term: constitute
  partOfSpeech: verb
  definition: to be or make up something
  example: Women constitute half of the staff.

- term: constitution
  partOfSpeech: noun
  definition: the basic laws of a country
  example: The constitution protects free speech.

- term: constraint
  partOfSpeech: noun
  definition: something that limits what you can do
  example: We have tight time constraints.

- term: construct
  partOfSpeech: verb
  definition: to build or create something
  example: The dam was constructed in 1960.

- term: construction
  partOfSpeech: noun
  definition: the work of building something
  example: Construction of the bridge begins in May.

- term: constructive
  partOfSpeech: adjective
  definition: helpful and meant to improve things
  example: Thank you for the constructive feedback.

- term: consult
  partOfSpeech: verb
  definition: to ask someone for advice or their opinion
  example: Consult a lawyer before signing.

- term: consultation
  partOfSpeech: noun
  definition: the process of asking for opinions or advice before deciding
  example: The council held a public consultation.

- term: consume
  partOfSpeech: verb
  definition: to use, eat or drink something
  example: The heater consumes a lot of power.

- term: consumer
  partOfSpeech: noun
  definition: a person who buys goods or services
  example: Consumers are spending less.

- term: consumption
  partOfSpeech: noun
  definition: the use of energy, food or goods, or the amount used
  example: We cut our energy consumption.

- term: contain
  partOfSpeech: verb
  definition: to have something inside or as a part
  example: The report contains several errors.

- term: contain
  partOfSpeech: verb
  definition: to stop something harmful from spreading
  example: Firefighters contained the blaze.

- term: container
  partOfSpeech: noun
  definition: a box, bottle or other object that holds things
  example: Keep it in a plastic container.

- term: container
  partOfSpeech: noun
  definition: a very large metal box for shipping goods
  example: The ship carries 20,000 containers.

- term: contaminate
  partOfSpeech: verb
  definition: to make something dirty or poisonous
  example: Chemicals contaminated the river.

- term: contemporary
  partOfSpeech: adjective
  definition: modern, or from the same time as something else
  example: I like contemporary art.

- term: contend
  partOfSpeech: verb
  definition: to argue that something is true
  example: Critics contend that the law is unfair.

- term: contend
  partOfSpeech: verb
  definition: to deal with a difficulty, or to compete
  example: We had to contend with bad weather.

- term: content
  partOfSpeech: noun
  definition: the ideas or material in a text, course or website
  example: The content of the talk was excellent.

- term: content
  partOfSpeech: noun
  definition: the amount of a substance that something contains
  example: The drink has a high sugar content.

- term: content
  partOfSpeech: adjective
  definition: satisfied
  example: She seems quite content.

- term: context
  partOfSpeech: noun
  definition: the situation or words around something that help to explain it
  example: The meaning depends on the context.

- term: contingency
  partOfSpeech: noun
  definition: something that may go wrong, or a plan or money kept for it
  example: We need a contingency plan.

- term: contractor
  partOfSpeech: noun
  definition: a person or firm hired to do a particular job
  example: We hired a contractor to build the site.

- term: contradict
  partOfSpeech: verb
  definition: to say or show the opposite of something
  example: The second study contradicts the first.

- term: contradictory
  partOfSpeech: adjective
  definition: saying opposite things
  example: We got contradictory advice.

- term: contrast
  partOfSpeech: noun
  definition: a clear difference between things
  example: There is a sharp contrast between the two cities.

- term: contrast
  partOfSpeech: verb
  definition: to compare things to show how they differ
  example: The essay contrasts two theories.

- term: contribute
  partOfSpeech: verb
  definition: to give money, time or ideas to something shared
  example: Everyone contributed to the discussion.

- term: contribute
  partOfSpeech: verb
  definition: to be one of the causes of something
  example: Stress contributes to heart disease.

- term: contribution
  partOfSpeech: noun
  definition: something that you give or do to help
  example: She made a big contribution to the project.

- term: controversial
  partOfSpeech: adjective
  definition: causing a lot of disagreement
  example: It was a controversial decision.

- term: controversy
  partOfSpeech: noun
  definition: strong public disagreement
  example: The decision caused controversy.

- term: conventional
  partOfSpeech: adjective
  definition: of the usual or traditional kind
  example: Electric cars cost more than conventional ones.

- term: conversely
  partOfSpeech: adverb
  definition: in the opposite way
  example: Conversely, low prices raise demand.

- term: convert
  partOfSpeech: verb
  definition: to change something into a different form or use
  example: They converted the barn into flats.

- term: convey
  partOfSpeech: verb
  definition: to communicate an idea or feeling
  example: It’s hard to convey tone in an email.

- term: conviction
  partOfSpeech: noun
  definition: a strong belief
  example: She spoke with conviction.

- term: conviction
  partOfSpeech: noun
  definition: a court’s decision that someone is guilty
  example: He has a conviction for fraud.

- term: coordinate
  partOfSpeech: verb
  definition: to organise people or activities so that they work together
  example: She coordinates the volunteers.

- term: cope
  partOfSpeech: verb
  definition: to deal successfully with something difficult
  example: How do you cope with stress?

- term: core
  partOfSpeech: noun
  definition: the central or most important part
  example: Trust is at the core of teamwork.

- term: core
  partOfSpeech: adjective
  definition: most important or most basic
  example: Software is our core business.

- term: coronavirus
  partOfSpeech: noun
  definition: a type of virus that causes illnesses such as COVID-19
  example: The coronavirus spread quickly.

- term: corporate
  partOfSpeech: adjective
  definition: connected with large companies
  example: She works in corporate law.

- term: correlate
  partOfSpeech: verb
  definition: to change together with something else
  example: Income correlates with health.

- term: correlation
  partOfSpeech: noun
  definition: a connection in which two things change together
  example: There is a correlation between income and health.

- term: correspond
  partOfSpeech: verb
  definition: to match or be equal to something
  example: The figures don’t correspond.

- term: correspond
  partOfSpeech: verb
  definition: to write to each other
  example: We corresponded for years.

- term: corroborate
  partOfSpeech: verb
  definition: to support a claim with more evidence
  example: Two witnesses corroborated her story.

- term: corruption
  partOfSpeech: noun
  definition: dishonest behaviour by people in power
  example: The minister was accused of corruption.

- term: counter
  partOfSpeech: verb
  definition: to act or argue against something
  example: We need to counter these claims.

- term: counter
  partOfSpeech: noun
  definition: a long table where customers are served
  example: Please pay at the counter.

- term: course
  partOfSpeech: noun
  definition: a series of lessons
  example: I’m taking an English course.

- term: course
  partOfSpeech: noun
  definition: a way of acting, or the direction that something takes
  example: The prudent course is to wait.

- term: course
  partOfSpeech: noun
  definition: one part of a meal, or an area for a sport
  example: We had fish as the main course.

- term: coverage
  partOfSpeech: noun
  definition: the reporting of an event in the media
  example: The story got wide press coverage.

- term: coverage
  partOfSpeech: noun
  definition: the area or things that a service or insurance includes
  example: Mobile coverage is poor here.

- term: crackdown
  partOfSpeech: noun
  definition: strong official action to stop something
  example: Police began a crackdown on speeding.

- term: credibility
  partOfSpeech: noun
  definition: the quality of being trusted and believed
  example: The error damaged our credibility.

- term: credible
  partOfSpeech: adjective
  definition: able to be believed
  example: We need a credible plan.

- term: creditor
  partOfSpeech: noun
  definition: a person or company that is owed money
  example: The firm can’t pay its creditors.

- term: crisis
  partOfSpeech: noun
  definition: a time of great difficulty or danger
  example: The country faces an energy crisis.

- term: criterion
  partOfSpeech: noun
  definition: a standard used to judge or decide
  example: Price is the main criterion.

- term: critic
  partOfSpeech: noun
  definition: someone who says that a person or plan is bad or wrong
  example: Critics of the law say it is unfair.

- term: critic
  partOfSpeech: noun
  definition: someone whose job is to review books, films or food
  example: She is a film critic.

- term: critical
  partOfSpeech: adjective
  definition: extremely important or serious
  example: Timing is critical to the plan.

- term: critical
  partOfSpeech: adjective
  definition: saying that something is bad or wrong
  example: The report is critical of the police.

- term: critical
  partOfSpeech: adjective
  definition: judging ideas carefully
  example: The course teaches critical thinking.

- term: criticism
  partOfSpeech: noun
  definition: remarks that say what is bad about someone or something
  example: He doesn’t take criticism well.

- term: crop
  partOfSpeech: noun
  definition: a plant grown on farms, or the amount gathered in a season
  example: Rice is the main crop here.

- term: crowdfunding
  partOfSpeech: noun
  definition: raising money online from many people
  example: They paid for the film through crowdfunding.

- term: crucial
  partOfSpeech: adjective
  definition: extremely important
  example: The first week is crucial.

- term: crude
  partOfSpeech: adjective
  definition: in its natural state, not yet processed
  example: The price of crude oil rose.

- term: crude
  partOfSpeech: adjective
  definition: simple and not exact, or rude
  example: It’s a crude measure of success.

- term: cryptocurrency
  partOfSpeech: noun
  definition: digital money that no bank or state controls
  example: He trades cryptocurrency.

- term: culinary
  partOfSpeech: adjective
  definition: connected with cooking
  example: She showed off her culinary skills.

- term: cultivate
  partOfSpeech: verb
  definition: to grow crops, or develop a skill or relationship
  example: He cultivates good relations with clients.

- term: culture
  partOfSpeech: noun
  definition: the beliefs, customs and arts of a society
  example: I’m interested in Japanese culture.

- term: culture
  partOfSpeech: noun
  definition: the shared attitudes and habits of an organisation
  example: We have an open company culture.

- term: culture
  partOfSpeech: noun
  definition: cells or bacteria grown in a laboratory
  example: The cells were grown in culture.

- term: cumulative
  partOfSpeech: adjective
  definition: growing by being added together over time
  example: The cumulative effect is large.

- term: curb
  partOfSpeech: verb
  definition: to control or limit something harmful
  example: The bank raised rates to curb inflation.

- term: currency
  partOfSpeech: noun
  definition: the money that a country uses
  example: The currency of Japan is the yen.

- term: current
  partOfSpeech: adjective
  definition: happening or existing now
  example: I enjoy my current job.

- term: current
  partOfSpeech: noun
  definition: a flow of water, air or electricity
  example: The current carried the boat out to sea.

- term: currently
  partOfSpeech: adverb
  definition: at the present time
  example: I’m currently working on two projects.

- term: curriculum
  partOfSpeech: noun
  definition: the subjects taught in a school or course
  example: Coding is now on the curriculum.

- term: cybersecurity
  partOfSpeech: noun
  definition: the protection of computers and data
  example: Banks invest in cybersecurity.

- term: cycle
  partOfSpeech: noun
  definition: a series of events that repeats in the same order
  example: We studied the life cycle of a frog.

- term: cycle
  partOfSpeech: verb
  definition: to ride a bicycle
  example: I cycle to work.
