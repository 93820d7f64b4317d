- term: e-commerce
  partOfSpeech: noun
  definition: buying and selling online
  example: E-commerce keeps growing.

- term: earnings
  partOfSpeech: noun
  definition: the money that a person or company makes
  example: The firm’s earnings rose by a fifth.

- term: ease
  partOfSpeech: verb
  definition: to become or make something less severe
  example: The new road eased traffic problems.

- term: ease
  partOfSpeech: noun
  definition: lack of difficulty
  example: She passed the test with ease.

- term: economic
  partOfSpeech: adjective
  definition: connected with trade, industry and money
  example: Economic growth has slowed.

- term: economise
  partOfSpeech: verb
  definition: to spend or use less
  example: We need to economise on travel.

- term: economy
  partOfSpeech: noun
  definition: the system of trade, industry and money in a country
  example: The economy grew by two per cent.

- term: ecosystem
  partOfSpeech: noun
  definition: all the living things in an area and how they depend on each other
  example: Coral reefs are fragile ecosystems.

- term: ecosystem
  partOfSpeech: noun
  definition: a network of connected companies or products
  example: The city has a strong start-up ecosystem.

- term: education
  partOfSpeech: noun
  definition: teaching and learning, especially in schools and universities
  example: Every child has a right to education.

- term: effective
  partOfSpeech: adjective
  definition: producing the result that you want
  example: The treatment is very effective.

- term: effective
  partOfSpeech: adjective
  definition: officially starting or in force
  example: The new prices are effective from Monday.

- term: effectively
  partOfSpeech: adverb
  definition: in a way that works well
  example: She communicates effectively.

- term: effectively
  partOfSpeech: adverb
  definition: in practice, although not officially
  example: The delay effectively ended the project.

- term: efficiency
  partOfSpeech: noun
  definition: the quality of working well without waste
  example: The changes improved fuel efficiency.

- term: efficient
  partOfSpeech: adjective
  definition: working well without wasting time, money or energy
  example: The new system is more efficient.

- term: effort
  partOfSpeech: noun
  definition: the energy that you use to do something
  example: Learning a language takes effort.

- term: effort
  partOfSpeech: noun
  definition: an attempt to achieve something
  example: They joined the effort to cut waste.

- term: elaborate
  partOfSpeech: verb
  definition: to give more detail
  example: Could you elaborate on that?

- term: elaborate
  partOfSpeech: adjective
  definition: having many careful details
  example: They made elaborate plans.

- term: element
  partOfSpeech: noun
  definition: one part of something
  example: Trust is a key element of the job.

- term: element
  partOfSpeech: noun
  definition: a basic chemical substance, such as oxygen or iron
  example: Hydrogen is the lightest element.

- term: elicit
  partOfSpeech: verb
  definition: to get a reaction or information from someone
  example: The question elicited a laugh.

- term: eligible
  partOfSpeech: adjective
  definition: allowed to do or have something because you meet the conditions
  example: You are eligible for a refund.

- term: eliminate
  partOfSpeech: verb
  definition: to get rid of something completely
  example: The change eliminates the need for paper.

- term: eliminate
  partOfSpeech: verb
  definition: to remove someone from a competition
  example: Spain was eliminated in the first round.

- term: elucidate
  partOfSpeech: verb
  definition: to make something clear
  example: The study helps to elucidate the cause.

- term: email
  partOfSpeech: noun
  definition: a message sent over the internet, or the system for sending them
  example: I sent you an email.

- term: email
  partOfSpeech: verb
  definition: to send someone a message over the internet
  example: Please email me the file.

- term: embellish
  partOfSpeech: verb
  definition: to add details, often untrue, to make a story better
  example: He tends to embellish his stories.

- term: embrace
  partOfSpeech: verb
  definition: to accept something eagerly
  example: The firm has embraced remote work.

- term: embrace
  partOfSpeech: verb
  definition: to hug
  example: They embraced at the airport.

- term: embryo
  partOfSpeech: noun
  definition: an animal or human in the first stage of growth before birth
  example: The embryo is five days old.

- term: emerge
  partOfSpeech: verb
  definition: to appear or become known
  example: New evidence has emerged.

- term: eminent
  partOfSpeech: adjective
  definition: famous and respected
  example: She is an eminent scientist.

- term: emission
  partOfSpeech: noun
  definition: gas, heat or light that is sent into the air
  example: We must cut carbon emissions.

- term: emit
  partOfSpeech: verb
  definition: to send out gas, light or sound
  example: Cars emit carbon dioxide.

- term: emoji
  partOfSpeech: noun
  definition: a small picture used in a message
  example: She replied with an emoji.

- term: emphasis
  partOfSpeech: noun
  definition: special importance given to something
  example: The course puts the emphasis on speaking.

- term: empirical
  partOfSpeech: adjective
  definition: based on observation or experiment, not theory
  example: There is little empirical evidence.

- term: employ
  partOfSpeech: verb
  definition: to pay someone to work for you
  example: The factory employs 300 people.

- term: employ
  partOfSpeech: verb
  definition: to use a method or tool
  example: They employed a new technique.

- term: employment
  partOfSpeech: noun
  definition: paid work
  example: She is looking for full-time employment.

- term: enable
  partOfSpeech: verb
  definition: to make something possible
  example: The grant enabled her to study abroad.

- term: enact
  partOfSpeech: verb
  definition: to make something a law
  example: The law was enacted in 2010.

- term: encompass
  partOfSpeech: verb
  definition: to include a wide range of things
  example: The role encompasses sales and marketing.

- term: encounter
  partOfSpeech: verb
  definition: to meet or experience something, often a problem
  example: We encountered a few problems.

- term: encounter
  partOfSpeech: noun
  definition: an unplanned meeting
  example: It began with a chance encounter.

- term: encourage
  partOfSpeech: verb
  definition: to give someone confidence or a reason to do something
  example: My boss encouraged me to apply.

- term: encourage
  partOfSpeech: verb
  definition: to make something more likely to happen
  example: Low prices encourage waste.

- term: encryption
  partOfSpeech: noun
  definition: the coding of data so that others cannot read it
  example: Encryption keeps your messages private.

- term: endorse
  partOfSpeech: verb
  definition: to say publicly that you support something
  example: The board endorsed the plan.

- term: endorsement
  partOfSpeech: noun
  definition: a public statement of support
  example: The plan won the board’s endorsement.

- term: endure
  partOfSpeech: verb
  definition: to suffer something for a long time, or to last
  example: They endured years of hardship.

- term: enforce
  partOfSpeech: verb
  definition: to make people obey a law or rule
  example: The police enforce the speed limit.

- term: enforcement
  partOfSpeech: noun
  definition: the work of making people obey a law
  example: Enforcement of the rules is weak.

- term: engage
  partOfSpeech: verb
  definition: to interest someone, or take an active part in something
  example: Good teachers engage their students.

- term: enhance
  partOfSpeech: verb
  definition: to improve something
  example: The update enhances security.

- term: ensure
  partOfSpeech: verb
  definition: to make certain that something happens
  example: Please ensure that the door is locked.

- term: entail
  partOfSpeech: verb
  definition: to involve something as a necessary part
  example: What does the job entail?

- term: enterprise
  partOfSpeech: noun
  definition: a business, or a large project
  example: The fund supports small enterprises.

- term: enterprising
  partOfSpeech: adjective
  definition: good at thinking of new ways to succeed
  example: An enterprising student sold her notes online.

- term: entity
  partOfSpeech: noun
  definition: something that exists separately, such as an organisation
  example: The two firms are separate legal entities.

- term: entrench
  partOfSpeech: verb
  definition: to make something so firm that it is hard to change
  example: The system can entrench inequality.

- term: entrepreneur
  partOfSpeech: noun
  definition: someone who starts a business
  example: She is a successful entrepreneur.

- term: environment
  partOfSpeech: noun
  definition: the natural world of air, water, land and living things
  example: Plastic harms the environment.

- term: environment
  partOfSpeech: noun
  definition: the conditions that you live or work in
  example: We have a friendly working environment.

- term: environmental
  partOfSpeech: adjective
  definition: connected with the natural world and its protection
  example: The mine caused environmental damage.

- term: enzyme
  partOfSpeech: noun
  definition: a protein that speeds up a chemical reaction in a living thing
  example: Enzymes in the stomach break down food.

- term: epidemic
  partOfSpeech: noun
  definition: the fast spread of a disease among many people
  example: The city faced a cholera epidemic.

- term: equilibrium
  partOfSpeech: noun
  definition: a state of balance
  example: Supply and demand are in equilibrium.

- term: equity
  partOfSpeech: noun
  definition: the value of shares in a company or property
  example: Early staff were given equity.

- term: equity
  partOfSpeech: noun
  definition: fairness
  example: The policy aims for equity in education.

- term: equivalent
  partOfSpeech: adjective
  definition: equal in value, amount or meaning
  example: One mile is equivalent to 1.6 kilometres.

- term: equivalent
  partOfSpeech: noun
  definition: something with the same value or purpose
  example: The word has no equivalent in English.

- term: erode
  partOfSpeech: verb
  definition: to wear away or weaken gradually
  example: Inflation erodes savings.

- term: erosion
  partOfSpeech: noun
  definition: the slow wearing away of soil, rock or something valued
  example: Trees prevent soil erosion.

- term: eruption
  partOfSpeech: noun
  definition: an explosion of a volcano, or a sudden outburst
  example: The eruption covered the town in ash.

- term: essential
  partOfSpeech: adjective
  definition: completely necessary
  example: Good English is essential for this job.

- term: essentially
  partOfSpeech: adverb
  definition: basically
  example: The two plans are essentially the same.

- term: establish
  partOfSpeech: verb
  definition: to start an organisation, a system or a relationship
  example: The firm was established in 1990.

- term: establish
  partOfSpeech: verb
  definition: to find out or prove a fact
  example: Police are trying to establish the cause.

- term: estate
  partOfSpeech: noun
  definition: an area of land with houses or factories on it
  example: They live on a housing estate.

- term: estate
  partOfSpeech: noun
  definition: all that someone owns, especially when they die
  example: He left his estate to charity.

- term: estimate
  partOfSpeech: verb
  definition: to guess an amount using the facts that you have
  example: We estimate that the work will take a month.

- term: estimate
  partOfSpeech: noun
  definition: a careful guess at an amount or cost
  example: Can you give me a rough estimate?

- term: evacuate
  partOfSpeech: verb
  definition: to move people away from danger
  example: Police evacuated the building.

- term: evaluate
  partOfSpeech: verb
  definition: to judge how good or useful something is
  example: We evaluated three suppliers.

- term: evaporate
  partOfSpeech: verb
  definition: to turn from a liquid into a gas
  example: The water soon evaporated.

- term: evaporate
  partOfSpeech: verb
  definition: to disappear gradually
  example: My confidence evaporated.

- term: evidence
  partOfSpeech: noun
  definition: facts or signs that show that something is true
  example: There is no evidence that it works.

- term: evident
  partOfSpeech: adjective
  definition: easy to see
  example: It was evident that she was tired.

- term: evolution
  partOfSpeech: noun
  definition: the slow change of living things over many generations
  example: Darwin explained evolution.

- term: evolution
  partOfSpeech: noun
  definition: gradual development
  example: The book follows the evolution of the internet.

- term: evolve
  partOfSpeech: verb
  definition: to develop gradually
  example: The role has evolved over time.

- term: exacerbate
  partOfSpeech: verb
  definition: to make a problem worse
  example: The drought exacerbated food shortages.

- term: examine
  partOfSpeech: verb
  definition: to look at or study something carefully
  example: The report examines the causes of the fire.

- term: exceed
  partOfSpeech: verb
  definition: to be more than an amount or limit
  example: Costs must not exceed the budget.

- term: exception
  partOfSpeech: noun
  definition: something that a rule does not cover
  example: There is one exception to the rule.

- term: excess
  partOfSpeech: noun
  definition: more of something than is needed or allowed
  example: An excess of salt is bad for you.

- term: excess
  partOfSpeech: adjective
  definition: more than is needed or allowed
  example: You pay for excess baggage.

- term: excessive
  partOfSpeech: adjective
  definition: too much
  example: The fees are excessive.

- term: exchange
  partOfSpeech: noun
  definition: the giving of one thing in return for another
  example: We had a useful exchange of ideas.

- term: exchange
  partOfSpeech: noun
  definition: a market where shares or currencies are traded
  example: The firm is listed on the stock exchange.

- term: exchange
  partOfSpeech: verb
  definition: to give something and get something similar back
  example: We exchanged phone numbers.

- term: exclude
  partOfSpeech: verb
  definition: to leave something or someone out
  example: The price excludes tax.

- term: exclusive
  partOfSpeech: adjective
  definition: limited to one person or group
  example: The offer is exclusive to members.

- term: executive
  partOfSpeech: noun
  definition: a senior manager
  example: She is a marketing executive.

- term: executive
  partOfSpeech: adjective
  definition: having the power to make important decisions
  example: He is the executive director.

- term: exhibit
  partOfSpeech: verb
  definition: to show a quality, or show something in public
  example: The patients exhibited no symptoms.

- term: exhibit
  partOfSpeech: noun
  definition: an object or display in a museum
  example: Don’t touch the exhibits.

- term: existing
  partOfSpeech: adjective
  definition: present or in use now
  example: We will keep the existing system.

- term: expand
  partOfSpeech: verb
  definition: to become or make something larger
  example: The company is expanding into Asia.

- term: expansion
  partOfSpeech: noun
  definition: an increase in size or range
  example: The airport’s expansion was approved.

- term: expectation
  partOfSpeech: noun
  definition: what you believe or hope will happen
  example: The results were above our expectations.

- term: expenditure
  partOfSpeech: noun
  definition: the money that is spent
  example: Public expenditure on health has risen.

- term: expense
  partOfSpeech: noun
  definition: money that you spend on something
  example: The company pays my travel expenses.

- term: experiment
  partOfSpeech: noun
  definition: a scientific test
  example: The experiment lasted a week.

- term: experiment
  partOfSpeech: verb
  definition: to try new things to see what happens
  example: I’m experimenting with a new routine.

- term: expertise
  partOfSpeech: noun
  definition: special skill or knowledge
  example: We need her expertise in tax law.

- term: expire
  partOfSpeech: verb
  definition: to stop being valid
  example: My visa expires in June.

- term: explicit
  partOfSpeech: adjective
  definition: stated clearly and directly
  example: She gave explicit instructions.

- term: exploit
  partOfSpeech: verb
  definition: to use someone unfairly
  example: The firm exploited its workers.

- term: exploit
  partOfSpeech: verb
  definition: to make full use of something
  example: We should exploit this opportunity.

- term: explore
  partOfSpeech: verb
  definition: to examine an idea or possibility carefully
  example: The paper explores three explanations.

- term: explore
  partOfSpeech: verb
  definition: to travel around a place to learn about it
  example: We explored the old town.

- term: export
  partOfSpeech: verb
  definition: to sell goods to another country
  example: Chile exports copper.

- term: export
  partOfSpeech: noun
  definition: a product sold to another country, or the selling of it
  example: Exports rose in March.

- term: expose
  partOfSpeech: verb
  definition: to put someone in contact with something harmful or new
  example: Workers were exposed to dust.

- term: expose
  partOfSpeech: verb
  definition: to show something that was hidden
  example: The report exposed serious faults.

- term: exposure
  partOfSpeech: noun
  definition: contact with something harmful or new
  example: Long exposure to the sun damages skin.

- term: exposure
  partOfSpeech: noun
  definition: public attention
  example: The advert gave us good exposure.

- term: exposure
  partOfSpeech: noun
  definition: the risk of losing money
  example: The bank reduced its exposure to property.

- term: extend
  partOfSpeech: verb
  definition: to make something longer, larger or last longer
  example: Can we extend the deadline?

- term: extend
  partOfSpeech: verb
  definition: to reach or cover a distance or area
  example: The forest extends to the coast.

- term: extension
  partOfSpeech: noun
  definition: extra time or an extra part
  example: I asked for an extension on my essay.

- term: extensive
  partOfSpeech: adjective
  definition: large in amount or covering a wide area
  example: She has extensive experience in sales.

- term: extent
  partOfSpeech: noun
  definition: how large, serious or true something is
  example: We don’t yet know the extent of the damage.

- term: external
  partOfSpeech: adjective
  definition: from or on the outside
  example: We hired an external consultant.

- term: extinct
  partOfSpeech: adjective
  definition: no longer existing as a species
  example: The dodo is extinct.

- term: extract
  partOfSpeech: verb
  definition: to take something out of something else
  example: They extract oil from the seeds.

- term: extract
  partOfSpeech: noun
  definition: a short part of a text
  example: Read this extract from the novel.
