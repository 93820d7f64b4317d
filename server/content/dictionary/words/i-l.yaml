- term: ideal
  partOfSpeech: adjective
  definition: perfect for the purpose
  example: She is the ideal candidate.

- term: ideal
  partOfSpeech: noun
  definition: a principle or standard that you try to reach
  example: They believe in democratic ideals.

- term: identify
  partOfSpeech: verb
  definition: to find or recognise what or who something is
  example: We identified three main risks.

- term: illicit
  partOfSpeech: adjective
  definition: not allowed by law or custom
  example: Police seized illicit drugs.

- term: illustrate
  partOfSpeech: verb
  definition: to make something clear with an example
  example: This case illustrates the problem.

- term: illustrate
  partOfSpeech: verb
  definition: to add pictures to a book
  example: She illustrates children’s books.

- term: immediate
  partOfSpeech: adjective
  definition: happening without delay
  example: We need an immediate answer.

- term: immediate
  partOfSpeech: adjective
  definition: nearest in time, place or relationship
  example: Tell your immediate manager.

- term: imminent
  partOfSpeech: adjective
  definition: about to happen
  example: A decision is imminent.

- term: immune
  partOfSpeech: adjective
  definition: protected against a disease, or connected with that protection
  example: Sleep helps your immune system.

- term: immune
  partOfSpeech: adjective
  definition: not affected by something
  example: No company is immune to a recession.

- term: impact
  partOfSpeech: noun
  definition: a strong effect
  example: The change had a big impact on sales.

- term: impact
  partOfSpeech: noun
  definition: the force of one object hitting another
  example: The glass broke on impact.

- term: impact
  partOfSpeech: verb
  definition: to have a strong effect on something
  example: The strike will impact deliveries.

- term: impactful
  partOfSpeech: adjective
  definition: having a strong effect
  example: It was an impactful talk.

- term: impair
  partOfSpeech: verb
  definition: to weaken an ability
  example: Lack of sleep impairs memory.

- term: impeccable
  partOfSpeech: adjective
  definition: perfect, with no faults
  example: Her English is impeccable.

- term: impede
  partOfSpeech: verb
  definition: to slow or block progress
  example: Snow impeded the rescue.

- term: implement
  partOfSpeech: verb
  definition: to put a plan or system into action
  example: We will implement the changes in June.

- term: implication
  partOfSpeech: noun
  definition: a possible future effect
  example: The findings have implications for teachers.

- term: implication
  partOfSpeech: noun
  definition: something suggested but not said
  example: I resent the implication that I was careless.

- term: implicit
  partOfSpeech: adjective
  definition: suggested but not stated
  example: There was an implicit threat in his words.

- term: imply
  partOfSpeech: verb
  definition: to suggest something without saying it directly
  example: Are you implying that I lied?

- term: import
  partOfSpeech: verb
  definition: to buy goods from another country
  example: Japan imports most of its oil.

- term: import
  partOfSpeech: noun
  definition: a product bought from another country, or the buying of it
  example: There is a tax on steel imports.

- term: impose
  partOfSpeech: verb
  definition: to force people to accept a rule, tax or punishment
  example: The city imposed a ban on cars.

- term: improve
  partOfSpeech: verb
  definition: to become or make something better
  example: My English has improved.

- term: inadequate
  partOfSpeech: adjective
  definition: not good enough or large enough
  example: The training was inadequate.

- term: inbox
  partOfSpeech: noun
  definition: the place where your new emails arrive
  example: My inbox is full.

- term: incentive
  partOfSpeech: noun
  definition: something that encourages you to act
  example: The bonus is an incentive to sell more.

- term: incentivize
  partOfSpeech: verb
  definition: to give someone a reason or reward to do something
  example: Bonuses incentivize staff.

- term: incidence
  partOfSpeech: noun
  definition: how often something, usually bad, happens
  example: The incidence of asthma is rising.

- term: incident
  partOfSpeech: noun
  definition: an event, especially a bad or unusual one
  example: Police are investigating the incident.

- term: income
  partOfSpeech: noun
  definition: money that you receive from work or investments
  example: Families on low incomes get help.

- term: inconclusive
  partOfSpeech: adjective
  definition: not giving a clear answer
  example: The results were inconclusive.

- term: incorporate
  partOfSpeech: verb
  definition: to include something as a part
  example: We incorporated your feedback.

- term: increase
  partOfSpeech: verb
  definition: to become or make something bigger in amount
  example: Sales increased by ten per cent.

- term: increase
  partOfSpeech: noun
  definition: a rise in amount or number
  example: Staff asked for a pay increase.

- term: increasingly
  partOfSpeech: adverb
  definition: more and more
  example: It is increasingly hard to find staff.

- term: increment
  partOfSpeech: noun
  definition: one of a series of small increases or steps
  example: Pay rises in annual increments.

- term: incur
  partOfSpeech: verb
  definition: to have to pay a cost because of what you did
  example: Late payments incur a fee.

- term: independent
  partOfSpeech: adjective
  definition: not controlled by or depending on others
  example: An independent expert checked the figures.

- term: index
  partOfSpeech: noun
  definition: a number that shows how prices or other values change
  example: The price index rose by one per cent.

- term: index
  partOfSpeech: noun
  definition: an alphabetical list at the back of a book
  example: Look it up in the index.

- term: indicate
  partOfSpeech: verb
  definition: to show or suggest that something is true
  example: The results indicate a small improvement.

- term: indication
  partOfSpeech: noun
  definition: a sign that something is true or will happen
  example: There is no indication of a leak.

- term: indicator
  partOfSpeech: noun
  definition: a sign or figure that shows what a situation is like
  example: Sales are a good indicator of confidence.

- term: indifferent
  partOfSpeech: adjective
  definition: not caring either way
  example: He seemed indifferent to the result.

- term: indigenous
  partOfSpeech: adjective
  definition: having lived in a place from the earliest times
  example: The land belongs to indigenous people.

- term: individual
  partOfSpeech: noun
  definition: one person, not a group
  example: Each individual gets one vote.

- term: individual
  partOfSpeech: adjective
  definition: single and separate from others
  example: We looked at each individual case.

- term: induce
  partOfSpeech: verb
  definition: to cause something to happen
  example: The drug can induce sleep.

- term: induce
  partOfSpeech: verb
  definition: to persuade
  example: Nothing would induce me to go back.

- term: industrial
  partOfSpeech: adjective
  definition: connected with factories and industry
  example: It is an old industrial town.

- term: industry
  partOfSpeech: noun
  definition: all the companies that make one kind of product or offer one kind of service
  example: She works in the car industry.

- term: industry
  partOfSpeech: noun
  definition: the production of goods in factories
  example: Heavy industry has left the region.

- term: inequality
  partOfSpeech: noun
  definition: an unfair difference in money or opportunity between groups
  example: Income inequality has grown.

- term: inevitable
  partOfSpeech: adjective
  definition: certain to happen
  example: Some delays are inevitable.

- term: infallible
  partOfSpeech: adjective
  definition: never wrong
  example: No test is infallible.

- term: infection
  partOfSpeech: noun
  definition: an illness caused by bacteria or a virus
  example: She has an ear infection.

- term: infer
  partOfSpeech: verb
  definition: to reach an opinion from the evidence
  example: What can we infer from these results?

- term: inflation
  partOfSpeech: noun
  definition: a general rise in prices
  example: Inflation fell to three per cent.

- term: influence
  partOfSpeech: noun
  definition: the power to affect people or events
  example: Her teacher had a big influence on her.

- term: influence
  partOfSpeech: verb
  definition: to affect how someone thinks or something develops
  example: Reviews influence what we buy.

- term: influencer
  partOfSpeech: noun
  definition: a person whose online posts affect what others buy or think
  example: The brand paid an influencer.

- term: infrastructure
  partOfSpeech: noun
  definition: the basic systems that a country or company needs, such as roads, power and networks
  example: The country is investing in infrastructure.

- term: ingenuity
  partOfSpeech: noun
  definition: cleverness at finding new solutions
  example: The plan shows real ingenuity.

- term: inherent
  partOfSpeech: adjective
  definition: existing as a natural part of something
  example: There are risks inherent in any investment.

- term: inhibit
  partOfSpeech: verb
  definition: to slow down or stop a process
  example: The drug inhibits the growth of bacteria.

- term: initial
  partOfSpeech: adjective
  definition: first, or at the beginning
  example: My initial reaction was surprise.

- term: initially
  partOfSpeech: adverb
  definition: at first
  example: Initially, I didn’t like the idea.

- term: initiate
  partOfSpeech: verb
  definition: to start a process
  example: They initiated talks in March.

- term: initiative
  partOfSpeech: noun
  definition: a new plan to solve a problem
  example: The city launched a cycling initiative.

- term: initiative
  partOfSpeech: noun
  definition: the ability to act without being told what to do
  example: We want people who show initiative.

- term: innovation
  partOfSpeech: noun
  definition: a new idea or method, or the creating of them
  example: The company is known for innovation.

- term: innovative
  partOfSpeech: adjective
  definition: using new ideas
  example: It’s an innovative design.

- term: input
  partOfSpeech: noun
  definition: ideas or advice that someone contributes
  example: Thanks for your input.

- term: input
  partOfSpeech: noun
  definition: data, energy or materials put into a system
  example: The program checks every input.

- term: inquiry
  partOfSpeech: noun
  definition: an official investigation
  example: There will be an inquiry into the accident.

- term: inquiry
  partOfSpeech: noun
  definition: a request for information
  example: Thank you for your inquiry.

- term: insidious
  partOfSpeech: adjective
  definition: causing harm gradually without being noticed
  example: Bias can be insidious.

- term: insight
  partOfSpeech: noun
  definition: a clear understanding of something complex
  example: The study gives an insight into how babies learn.

- term: instance
  partOfSpeech: noun
  definition: one example or case of something
  example: There were several instances of fraud.

- term: institution
  partOfSpeech: noun
  definition: a large organisation such as a bank or university
  example: Financial institutions must follow strict rules.

- term: instrument
  partOfSpeech: noun
  definition: a tool or device for measuring or for careful work
  example: The telescope carries four scientific instruments.

- term: instrument
  partOfSpeech: noun
  definition: an object for making music
  example: Do you play an instrument?

- term: insulation
  partOfSpeech: noun
  definition: material that stops heat, sound or electricity from passing through
  example: Good insulation cuts heating bills.

- term: intake
  partOfSpeech: noun
  definition: the amount of food or drink that you take in
  example: Reduce your salt intake.

- term: intake
  partOfSpeech: noun
  definition: the group of people who join a school or company at one time
  example: This year’s intake is our largest.

- term: integral
  partOfSpeech: adjective
  definition: necessary as a part of the whole
  example: Testing is integral to our process.

- term: integrate
  partOfSpeech: verb
  definition: to combine things so that they work together
  example: The app integrates with your calendar.

- term: integrate
  partOfSpeech: verb
  definition: to become part of a group or society
  example: It takes time to integrate into a new country.

- term: integrity
  partOfSpeech: noun
  definition: honesty and strong principles
  example: She is known for her integrity.

- term: integrity
  partOfSpeech: noun
  definition: the state of being whole and undamaged
  example: We check the integrity of the data.

- term: intelligence
  partOfSpeech: noun
  definition: the ability to learn and understand
  example: The test claims to measure intelligence.

- term: intelligence
  partOfSpeech: noun
  definition: secret information about another country or group
  example: The intelligence services warned of an attack.

- term: intense
  partOfSpeech: adjective
  definition: very strong or extreme
  example: We’re under intense pressure.

- term: intensive
  partOfSpeech: adjective
  definition: involving a lot of work or resources in a short time
  example: I took an intensive English course.

- term: interact
  partOfSpeech: verb
  definition: to communicate with or affect each other
  example: The two drugs can interact.

- term: interaction
  partOfSpeech: noun
  definition: the way that people or things communicate with or affect each other
  example: Children learn through interaction.

- term: interface
  partOfSpeech: noun
  definition: the part of a program that a user sees, or the point where two systems meet
  example: The app has a simple interface.

- term: interim
  partOfSpeech: adjective
  definition: temporary, until something final is ready
  example: She is the interim director.

- term: internal
  partOfSpeech: adjective
  definition: inside an organisation, country or body
  example: This email is for internal use only.

- term: international
  partOfSpeech: adjective
  definition: involving more than one country
  example: She studies international trade.

- term: interpret
  partOfSpeech: verb
  definition: to decide what something means
  example: The data is hard to interpret.

- term: interpret
  partOfSpeech: verb
  definition: to translate speech as someone talks
  example: She interpreted for the visitors.

- term: interpretation
  partOfSpeech: noun
  definition: an explanation of what something means
  example: That is one interpretation of the results.

- term: interval
  partOfSpeech: noun
  definition: a period of time between events
  example: Trains leave at regular intervals.

- term: intervene
  partOfSpeech: verb
  definition: to get involved in order to change what happens
  example: The government intervened to save the bank.

- term: intervention
  partOfSpeech: noun
  definition: action taken to change or improve a situation
  example: Early intervention helps struggling readers.

- term: intricate
  partOfSpeech: adjective
  definition: having many small, connected details
  example: The watch has an intricate mechanism.

- term: intriguing
  partOfSpeech: adjective
  definition: very interesting because it is unusual
  example: That’s an intriguing idea.

- term: intuition
  partOfSpeech: noun
  definition: a feeling that something is true, without proof
  example: My intuition says that it will work.

- term: intuitive
  partOfSpeech: adjective
  definition: easy to understand without being taught
  example: The app is very intuitive.

- term: inventory
  partOfSpeech: noun
  definition: the goods that a business has in stock, or a list of them
  example: We check the inventory every month.

- term: invest
  partOfSpeech: verb
  definition: to put money or time into something in order to get a benefit later
  example: They invested in new equipment.

- term: investment
  partOfSpeech: noun
  definition: money put into something in order to get a profit or benefit later
  example: The railways need more investment.

- term: investor
  partOfSpeech: noun
  definition: someone who puts money into a business to make a profit
  example: They pitched the idea to investors.

- term: invoice
  partOfSpeech: noun
  definition: a bill for goods or work
  example: Please pay the invoice within 30 days.

- term: involve
  partOfSpeech: verb
  definition: to include something as a necessary part
  example: The job involves a lot of travel.

- term: involve
  partOfSpeech: verb
  definition: to include someone in an activity
  example: We involve customers in the design.

- term: irrigation
  partOfSpeech: noun
  definition: the supplying of water to farmland
  example: The fields depend on irrigation.

- term: isolate
  partOfSpeech: verb
  definition: to separate one person or thing from others
  example: They isolated the virus in the lab.

- term: isolated
  partOfSpeech: adjective
  definition: far from other places or people
  example: They live in an isolated village.

- term: isolated
  partOfSpeech: adjective
  definition: happening only once
  example: It was an isolated incident.

- term: issue
  partOfSpeech: noun
  definition: a problem or an important topic
  example: We need to fix this issue today.

- term: issue
  partOfSpeech: noun
  definition: one edition of a magazine
  example: It’s in the March issue.

- term: issue
  partOfSpeech: verb
  definition: to officially give out or announce something
  example: The bank issued a warning.

- term: item
  partOfSpeech: noun
  definition: one thing in a list or group
  example: The next item on the agenda is hiring.

- term: journal
  partOfSpeech: noun
  definition: a magazine of academic research
  example: The study appeared in a medical journal.

- term: journal
  partOfSpeech: noun
  definition: a diary
  example: I keep a travel journal.

- term: jurisdiction
  partOfSpeech: noun
  definition: the legal power to decide cases, or the area where it applies
  example: The court has no jurisdiction abroad.

- term: justify
  partOfSpeech: verb
  definition: to give or be a good reason for something
  example: Can you justify the extra cost?

- term: keen
  partOfSpeech: adjective
  definition: very interested or eager
  example: I’m keen to start.

- term: kettle
  partOfSpeech: noun
  definition: a container or appliance for boiling water
  example: I’ll put the kettle on.

- term: knock-on
  partOfSpeech: adjective
  definition: happening as an indirect result
  example: The delay had a knock-on effect.

- term: laboratory
  partOfSpeech: noun
  definition: a room for scientific tests
  example: The samples went to a laboratory.

- term: labour
  partOfSpeech: noun
  definition: work, especially physical work, or the people who do it
  example: The cost of labour is rising.

- term: labour
  partOfSpeech: verb
  definition: to work hard or with difficulty
  example: They laboured for months on the report.

- term: lack
  partOfSpeech: noun
  definition: the state of not having enough of something
  example: The project failed for lack of money.

- term: lack
  partOfSpeech: verb
  definition: to not have enough of something
  example: He lacks confidence.

- term: landslide
  partOfSpeech: noun
  definition: an election win by a very large margin
  example: She won by a landslide.

- term: landslide
  partOfSpeech: noun
  definition: a fall of earth and rock down a hill
  example: A landslide blocked the road.

- term: languish
  partOfSpeech: verb
  definition: to be left without attention or progress for a long time
  example: The report languished in a drawer.

- term: largely
  partOfSpeech: adverb
  definition: mostly
  example: The delay was largely due to the weather.

- term: launch
  partOfSpeech: verb
  definition: to start a project or make a new product available
  example: We launch the app next week.

- term: launch
  partOfSpeech: verb
  definition: to send a rocket into space or a boat into water
  example: The rocket launches on Monday.

- term: launch
  partOfSpeech: noun
  definition: the start of a new product or project, or the sending of a rocket into space
  example: The launch was delayed by a week.

- term: lawsuit
  partOfSpeech: noun
  definition: a case that one person or company brings against another in court
  example: They filed a lawsuit against the maker.

- term: layer
  partOfSpeech: noun
  definition: one level or thickness of something, above or below another
  example: A layer of dust covered the desk.

- term: layoff
  partOfSpeech: noun
  definition: the ending of workers’ jobs because there is not enough work
  example: The company announced layoffs.

- term: leading
  partOfSpeech: adjective
  definition: most important or most successful
  example: She is a leading expert on sleep.

- term: lease
  partOfSpeech: noun
  definition: a contract to rent a building or equipment
  example: We signed a two-year lease.

- term: legacy
  partOfSpeech: noun
  definition: something that remains from the past or is left by someone
  example: The debt is a legacy of the war.

- term: legislation
  partOfSpeech: noun
  definition: a law or a set of laws
  example: New legislation protects renters.

- term: legitimate
  partOfSpeech: adjective
  definition: reasonable, or allowed by law
  example: That’s a legitimate concern.

- term: lengthy
  partOfSpeech: adjective
  definition: long, often too long
  example: We had a lengthy discussion.

- term: lever
  partOfSpeech: noun
  definition: a handle that works a machine, or a way of influencing a situation
  example: Interest rates are the bank’s main lever.

- term: levy
  partOfSpeech: noun
  definition: an extra tax
  example: There is a levy on sugary drinks.

- term: levy
  partOfSpeech: verb
  definition: to officially charge a tax or fine
  example: The city levies a tax on hotel stays.

- term: liability
  partOfSpeech: noun
  definition: legal responsibility for damage or debt
  example: The firm denies liability for the accident.

- term: liability
  partOfSpeech: noun
  definition: a debt, or something that causes you problems
  example: Its liabilities exceed its assets.

- term: likelihood
  partOfSpeech: noun
  definition: the chance that something will happen
  example: There is little likelihood of rain.

- term: liken
  partOfSpeech: verb
  definition: to say that one thing is like another
  example: He likened the brain to a library.

- term: likewise
  partOfSpeech: adverb
  definition: in the same way
  example: She left early and I did likewise.

- term: limit
  partOfSpeech: noun
  definition: the most that is possible or allowed
  example: The speed limit is 50.

- term: limit
  partOfSpeech: verb
  definition: to stop something from going beyond an amount
  example: Please limit your talk to ten minutes.

- term: limitation
  partOfSpeech: noun
  definition: a weakness, or something that restricts what is possible
  example: One limitation of the study is its size.

- term: limited
  partOfSpeech: adjective
  definition: small in amount or number
  example: We have limited time.

- term: link
  partOfSpeech: noun
  definition: a connection between things or people
  example: There is a link between diet and sleep.

- term: link
  partOfSpeech: noun
  definition: something on a web page that takes you to another page
  example: Click the link below.

- term: link
  partOfSpeech: verb
  definition: to connect things, or show that they are connected
  example: The study links stress to poor sleep.

- term: liquidity
  partOfSpeech: noun
  definition: how easily a company or market can get cash
  example: Banks need enough liquidity.

- term: literature
  partOfSpeech: noun
  definition: novels, poems and plays
  example: She studies French literature.

- term: literature
  partOfSpeech: noun
  definition: the published research on a subject
  example: We reviewed the literature on sleep.

- term: livestock
  partOfSpeech: noun
  definition: farm animals
  example: The flood killed crops and livestock.

- term: livestream
  partOfSpeech: noun
  definition: a video sent over the internet as it happens
  example: The livestream starts at noon.

- term: loan
  partOfSpeech: noun
  definition: money that you borrow
  example: We took out a bank loan.

- term: lobby
  partOfSpeech: verb
  definition: to try to persuade politicians to act
  example: Farmers are lobbying for more support.

- term: lobby
  partOfSpeech: noun
  definition: the entrance hall of a building
  example: Let’s meet in the hotel lobby.

- term: lobby
  partOfSpeech: noun
  definition: a group that tries to influence politicians
  example: The oil lobby opposed the tax.

- term: lockdown
  partOfSpeech: noun
  definition: a period when people must stay at home or indoors
  example: Shops closed during the lockdown.

- term: login
  partOfSpeech: noun
  definition: the name and password that let you use a system
  example: I forgot my login.

- term: logistics
  partOfSpeech: noun
  definition: the practical organisation of moving goods or people
  example: He handles logistics for the event.

- term: longitudinal
  partOfSpeech: adjective
  definition: following the same people or things over a long time
  example: It is a longitudinal study of 500 children.

- term: lucrative
  partOfSpeech: adjective
  definition: producing a lot of money
  example: They won a lucrative contract.

- term: lunar
  partOfSpeech: adjective
  definition: connected with the Moon
  example: The robot landed on the lunar surface.

- term: lurch
  partOfSpeech: verb
  definition: to move or change suddenly and without control
  example: The firm lurched from one crisis to the next.
