- term: magnitude
  partOfSpeech: noun
  definition: great size or importance
  example: We didn’t grasp the magnitude of the task.

- term: maintain
  partOfSpeech: verb
  definition: to keep something at the same level or in good condition
  example: It’s hard to maintain this pace.

- term: maintain
  partOfSpeech: verb
  definition: to keep saying that something is true
  example: He maintains that he is innocent.

- term: maintenance
  partOfSpeech: noun
  definition: work that keeps something in good condition
  example: The site is closed for maintenance.

- term: majority
  partOfSpeech: noun
  definition: most of the people or things in a group
  example: The majority of staff agreed.

- term: manage
  partOfSpeech: verb
  definition: to succeed in doing something difficult
  example: We managed to finish on time.

- term: manage
  partOfSpeech: verb
  definition: to be in charge of people, money or work
  example: She manages a team of eight.

- term: management
  partOfSpeech: noun
  definition: the work of organising and controlling something
  example: Good time management is essential.

- term: management
  partOfSpeech: noun
  definition: the people who run a company
  example: Management has agreed to talks.

- term: mandate
  partOfSpeech: noun
  definition: the official authority or duty to do something
  example: The bank has a mandate to keep prices stable.

- term: mandate
  partOfSpeech: verb
  definition: to officially require something
  example: The law mandates equal pay.

- term: mandatory
  partOfSpeech: adjective
  definition: required by a law or rule
  example: The training is mandatory.

- term: manipulate
  partOfSpeech: verb
  definition: to control someone or something, often dishonestly
  example: He manipulated the figures.

- term: manipulate
  partOfSpeech: verb
  definition: to handle or change something with skill
  example: Scientists can manipulate genes.

- term: manufacture
  partOfSpeech: verb
  definition: to make goods in a factory
  example: The plant manufactures batteries.

- term: manufacturer
  partOfSpeech: noun
  definition: a company that makes goods in factories
  example: Contact the manufacturer for a replacement.

- term: manuscript
  partOfSpeech: noun
  definition: the text of a book or paper before it is published
  example: She sent her manuscript to a journal.

- term: manuscript
  partOfSpeech: noun
  definition: an old book written by hand
  example: The library holds medieval manuscripts.

- term: margin
  partOfSpeech: noun
  definition: the difference between cost and selling price
  example: Our profit margins are thin.

- term: margin
  partOfSpeech: noun
  definition: the amount by which someone wins or one figure differs from another
  example: She won by a narrow margin.

- term: margin
  partOfSpeech: noun
  definition: the empty space at the side of a page
  example: I wrote notes in the margin.

- term: marginal
  partOfSpeech: adjective
  definition: very small and not important
  example: The difference is marginal.

- term: marine
  partOfSpeech: adjective
  definition: connected with the sea
  example: Plastic harms marine life.

- term: marked
  partOfSpeech: adjective
  definition: easy to notice
  example: There was a marked improvement.

- term: markedly
  partOfSpeech: adverb
  definition: very noticeably
  example: The two groups differ markedly.

- term: mass
  partOfSpeech: noun
  definition: the amount of matter in an object
  example: The star has twice the mass of the Sun.

- term: mass
  partOfSpeech: noun
  definition: a large amount or number of something together
  example: We have a mass of data to sort.

- term: mass
  partOfSpeech: adjective
  definition: involving very many people or things
  example: The factory closure caused mass unemployment.

- term: massive
  partOfSpeech: adjective
  definition: extremely large
  example: The update made a massive difference.

- term: material
  partOfSpeech: noun
  definition: a substance that things are made from
  example: Wood is a cheap building material.

- term: material
  partOfSpeech: noun
  definition: information or documents used for a purpose
  example: The course material is online.

- term: materialise
  partOfSpeech: verb
  definition: to actually happen or appear
  example: The promised money never materialised.

- term: mature
  partOfSpeech: adjective
  definition: fully grown or developed, or sensible like an adult
  example: It’s a mature market with little growth.

- term: mature
  partOfSpeech: verb
  definition: to become fully grown or developed
  example: The cells take a week to mature.

- term: measure
  partOfSpeech: verb
  definition: to find the size, amount or speed of something
  example: We measured the room before buying a sofa.

- term: measure
  partOfSpeech: noun
  definition: an official action taken to solve a problem
  example: The government announced new safety measures.

- term: measure
  partOfSpeech: noun
  definition: a way of judging or calculating something
  example: Test scores are only one measure of ability.

- term: mechanism
  partOfSpeech: noun
  definition: the way that a process works, or a system for doing something
  example: The mechanism behind the disease is unclear.

- term: mechanism
  partOfSpeech: noun
  definition: a set of moving parts in a machine
  example: The lock’s mechanism is broken.

- term: medieval
  partOfSpeech: adjective
  definition: from the period of about 1000 to 1450 in Europe
  example: The town has a medieval castle.

- term: medium
  partOfSpeech: adjective
  definition: in the middle in size or amount
  example: We are a medium company of 200 people.

- term: medium
  partOfSpeech: noun
  definition: a way of communicating or expressing something
  example: Email is a poor medium for bad news.

- term: membrane
  partOfSpeech: noun
  definition: a very thin layer that covers or separates parts of a living thing
  example: Every cell has a membrane.

- term: memorandum
  partOfSpeech: noun
  definition: an official written note; a memo
  example: She sent a memorandum to all staff.

- term: mentor
  partOfSpeech: noun
  definition: an experienced person who advises someone newer
  example: My mentor helped me to prepare.

- term: mentorship
  partOfSpeech: noun
  definition: guidance from a more experienced person
  example: New staff get mentorship.

- term: merely
  partOfSpeech: adverb
  definition: only, and nothing more
  example: I’m merely asking a question.

- term: merge
  partOfSpeech: verb
  definition: to join together into one
  example: The two teams will merge in June.

- term: merger
  partOfSpeech: noun
  definition: the joining of two companies into one
  example: The merger created the country’s largest bank.

- term: merit
  partOfSpeech: noun
  definition: a good quality or advantage
  example: Each plan has its merits.

- term: merit
  partOfSpeech: verb
  definition: to deserve
  example: The idea merits further study.

- term: metabolism
  partOfSpeech: noun
  definition: the way that the body turns food into energy
  example: Exercise speeds up your metabolism.

- term: method
  partOfSpeech: noun
  definition: a planned way of doing something
  example: We tried a new teaching method.

- term: methodology
  partOfSpeech: noun
  definition: the set of methods used in a study
  example: The paper explains its methodology.

- term: metric
  partOfSpeech: noun
  definition: a number used to measure performance
  example: Our key metric is repeat orders.

- term: metric
  partOfSpeech: adjective
  definition: using metres, litres and grams
  example: Most countries use the metric system.

- term: metrics
  partOfSpeech: noun
  definition: numbers used to measure performance
  example: We track three metrics every week.

- term: migrant
  partOfSpeech: noun
  definition: someone who moves to another place to live or work
  example: Many farms rely on migrants.

- term: migration
  partOfSpeech: noun
  definition: the movement of people or animals to another place
  example: Migration to the cities has increased.

- term: migration
  partOfSpeech: noun
  definition: the moving of data to a new system
  example: The database migration took all night.

- term: mimic
  partOfSpeech: verb
  definition: to copy the behaviour or look of something
  example: The drug mimics a natural hormone.

- term: mindset
  partOfSpeech: noun
  definition: a person’s usual way of thinking
  example: She has a positive mindset.

- term: minefield
  partOfSpeech: noun
  definition: a situation full of hidden problems
  example: Tax law is a minefield.

- term: minefield
  partOfSpeech: noun
  definition: an area where bombs are hidden in the ground
  example: Soldiers cleared the minefield.

- term: mineral
  partOfSpeech: noun
  definition: a natural substance found in rocks or in food, such as salt or iron
  example: Milk contains important minerals.

- term: minimal
  partOfSpeech: adjective
  definition: very small in amount
  example: The risk is minimal.

- term: minister
  partOfSpeech: noun
  definition: a senior politician who leads a government department
  example: The health minister resigned.

- term: minister
  partOfSpeech: noun
  definition: a priest in some Christian churches
  example: A minister led the church service.

- term: minority
  partOfSpeech: noun
  definition: a small part of a larger group
  example: Only a minority voted against.

- term: minority
  partOfSpeech: noun
  definition: a group whose race, religion or language differs from most people’s in a country
  example: The law protects ethnic minorities.

- term: misconduct
  partOfSpeech: noun
  definition: unacceptable behaviour at work
  example: He was dismissed for misconduct.

- term: misleading
  partOfSpeech: adjective
  definition: giving a wrong idea
  example: The headline is misleading.

- term: mission
  partOfSpeech: noun
  definition: an important job or journey that people or machines are sent on
  example: They are planning a mission to Mars.

- term: mission
  partOfSpeech: noun
  definition: the main purpose of an organisation
  example: Our mission is to make learning easy.

- term: mitigate
  partOfSpeech: verb
  definition: to make something bad less serious
  example: We took steps to mitigate the risk.

- term: mode
  partOfSpeech: noun
  definition: a way of operating or doing something
  example: Put your phone in flight mode.

- term: model
  partOfSpeech: noun
  definition: a simplified description of a system, used to explain or predict
  example: Climate models predict more storms.

- term: model
  partOfSpeech: noun
  definition: one type of a product, or a small copy of something
  example: This is our latest model.

- term: model
  partOfSpeech: noun
  definition: a good example to copy
  example: The school is a model for others.

- term: model
  partOfSpeech: noun
  definition: a person who wears clothes for photos or shows
  example: She worked as a fashion model.

- term: moderate
  partOfSpeech: adjective
  definition: neither large nor small; not extreme
  example: We expect moderate growth.

- term: modest
  partOfSpeech: adjective
  definition: not very large
  example: There was a modest rise in sales.

- term: modest
  partOfSpeech: adjective
  definition: not talking much about your own success
  example: She is modest about her achievements.

- term: modify
  partOfSpeech: verb
  definition: to change something slightly
  example: We modified the design.

- term: molecular
  partOfSpeech: adjective
  definition: connected with molecules
  example: She studies molecular biology.

- term: molecule
  partOfSpeech: noun
  definition: the smallest unit of a substance, made of atoms joined together
  example: A water molecule has three atoms.

- term: momentum
  partOfSpeech: noun
  definition: the force that keeps something moving or developing
  example: The campaign is gaining momentum.

- term: monetary
  partOfSpeech: adjective
  definition: connected with a country’s money and interest rates
  example: The central bank sets monetary policy.

- term: monitor
  partOfSpeech: verb
  definition: to watch something over time for changes
  example: We monitor the system day and night.

- term: monitor
  partOfSpeech: noun
  definition: a computer screen
  example: I use two monitors.

- term: monopoly
  partOfSpeech: noun
  definition: complete control of a market by one company
  example: The firm has a monopoly on rail travel.

- term: moreover
  partOfSpeech: adverb
  definition: also; used to add a stronger point
  example: Moreover, the data is out of date.

- term: mortality
  partOfSpeech: noun
  definition: the number of deaths in a group or period
  example: Infant mortality has fallen.

- term: mortgage
  partOfSpeech: noun
  definition: a loan for buying a home
  example: We have a 25-year mortgage.

- term: motion
  partOfSpeech: noun
  definition: movement
  example: The motion of the boat made me sick.

- term: motion
  partOfSpeech: noun
  definition: a formal proposal that is voted on
  example: The motion was passed by ten votes.

- term: mount
  partOfSpeech: verb
  definition: to increase gradually
  example: Pressure is mounting on the minister.

- term: mount
  partOfSpeech: verb
  definition: to organise an event or campaign
  example: They mounted a legal challenge.

- term: mount
  partOfSpeech: verb
  definition: to fix something onto a surface
  example: The camera is mounted on the wall.

- term: movement
  partOfSpeech: noun
  definition: a change of position or place
  example: The camera detects movement.

- term: movement
  partOfSpeech: noun
  definition: a group of people who work for the same aim
  example: She joined the peace movement.

- term: multiple
  partOfSpeech: adjective
  definition: more than one; many
  example: I tried multiple times.

- term: municipal
  partOfSpeech: adjective
  definition: connected with the government of a town or city
  example: She works at the municipal library.

- term: mutation
  partOfSpeech: noun
  definition: a change in a gene
  example: One mutation can cause the disease.

- term: mutual
  partOfSpeech: adjective
  definition: felt or done by both sides
  example: The team is built on mutual respect.

- term: namely
  partOfSpeech: adverb
  definition: used to say exactly what you mean
  example: We have one problem, namely time.

- term: narrative
  partOfSpeech: noun
  definition: a story, or a way of explaining events
  example: The data doesn’t fit the official narrative.

- term: nation
  partOfSpeech: noun
  definition: a country and its people
  example: The talks involve twenty nations.

- term: native
  partOfSpeech: adjective
  definition: belonging to a place by birth or nature
  example: Her native language is Polish.

- term: neglect
  partOfSpeech: verb
  definition: to give too little care or attention to something
  example: Don’t neglect your health.

- term: negligible
  partOfSpeech: adjective
  definition: too small to matter
  example: The cost is negligible.

- term: negotiate
  partOfSpeech: verb
  definition: to discuss something in order to reach an agreement
  example: She negotiated a higher salary.

- term: negotiation
  partOfSpeech: noun
  definition: formal talks to reach an agreement
  example: The pay negotiations lasted a month.

- term: network
  partOfSpeech: noun
  definition: a system of connected things, computers or people
  example: The rail network needs repairs.

- term: network
  partOfSpeech: verb
  definition: to meet people who may help you in your work
  example: Conferences are a good place to network.

- term: neuron
  partOfSpeech: noun
  definition: a nerve cell, which carries messages in the brain and body
  example: The brain has billions of neurons.

- term: nevertheless
  partOfSpeech: adverb
  definition: despite that
  example: It was risky; nevertheless, we went ahead.

- term: niche
  partOfSpeech: noun
  definition: a small, specialised part of a market or environment
  example: They found a niche in the market.

- term: nonetheless
  partOfSpeech: adverb
  definition: despite that
  example: The task is hard but nonetheless possible.

- term: norm
  partOfSpeech: noun
  definition: the usual or expected way of behaving
  example: Remote work is now the norm.

- term: notable
  partOfSpeech: adjective
  definition: important enough to be noticed
  example: There is one notable exception.

- term: notably
  partOfSpeech: adverb
  definition: especially
  example: Some countries, notably Japan, are ageing fast.

- term: notion
  partOfSpeech: noun
  definition: an idea or belief
  example: I reject the notion that talent is fixed.

- term: notorious
  partOfSpeech: adjective
  definition: famous for something bad
  example: The road is notorious for accidents.

- term: notoriously
  partOfSpeech: adverb
  definition: in a way that is well known and bad
  example: The exam is notoriously hard.

- term: novel
  partOfSpeech: adjective
  definition: new and original
  example: They tried a novel approach.

- term: novel
  partOfSpeech: noun
  definition: a long written story
  example: She is reading a novel.

- term: novelty
  partOfSpeech: noun
  definition: the quality of being new and unusual
  example: The novelty soon wore off.

- term: nuance
  partOfSpeech: noun
  definition: a small difference in meaning or feeling
  example: Translation can lose nuance.

- term: nuclear
  partOfSpeech: adjective
  definition: using the energy released from atoms
  example: France relies on nuclear power.

- term: nuclear
  partOfSpeech: adjective
  definition: connected with the centre of an atom or a cell
  example: They studied the cell’s nuclear membrane.

- term: numerous
  partOfSpeech: adjective
  definition: many
  example: There are numerous examples.

- term: nutrient
  partOfSpeech: noun
  definition: a substance in food or soil that living things need
  example: The soil is rich in nutrients.

- term: nutrition
  partOfSpeech: noun
  definition: the food that you eat and how it affects your health
  example: Good nutrition helps children to learn.

- term: objective
  partOfSpeech: noun
  definition: something that you plan to achieve
  example: Our main objective is to cut costs.

- term: objective
  partOfSpeech: adjective
  definition: based on facts, not feelings
  example: We need an objective assessment.

- term: obligation
  partOfSpeech: noun
  definition: something that you must do by law or duty
  example: You are under no obligation to buy.

- term: oblige
  partOfSpeech: verb
  definition: to make someone do something because of a rule or duty
  example: The law obliges firms to publish accounts.

- term: oblige
  partOfSpeech: verb
  definition: to help someone by doing what they ask
  example: I’m happy to oblige.

- term: observation
  partOfSpeech: noun
  definition: the careful watching of something, or a fact noticed in this way
  example: The theory is based on observation.

- term: observation
  partOfSpeech: noun
  definition: a remark
  example: May I make an observation?

- term: observe
  partOfSpeech: verb
  definition: to watch or notice something
  example: We observed a change in behaviour.

- term: observe
  partOfSpeech: verb
  definition: to obey a rule or custom
  example: Please observe the speed limit.

- term: obsolete
  partOfSpeech: adjective
  definition: no longer used because something newer exists
  example: The technology is obsolete.

- term: obstacle
  partOfSpeech: noun
  definition: something that makes progress difficult
  example: Lack of money is the main obstacle.

- term: obtain
  partOfSpeech: verb
  definition: to get something, especially with effort
  example: You must obtain permission first.

- term: occur
  partOfSpeech: verb
  definition: to happen
  example: The error occurs when you log in.

- term: occur
  partOfSpeech: verb
  definition: to exist or be found somewhere
  example: The mineral occurs naturally in soil.

- term: offset
  partOfSpeech: verb
  definition: to balance one effect with an opposite one
  example: Higher sales offset the extra costs.

- term: offspring
  partOfSpeech: noun
  definition: the young of an animal, or someone’s children
  example: Parents pass genes to their offspring.

- term: omission
  partOfSpeech: noun
  definition: the leaving out of something, or the thing left out
  example: The report has one serious omission.

- term: omit
  partOfSpeech: verb
  definition: to leave something out
  example: You omitted the date.

- term: ongoing
  partOfSpeech: adjective
  definition: still continuing
  example: The investigation is ongoing.

- term: operate
  partOfSpeech: verb
  definition: to work, or to run a machine or business
  example: The company operates in ten countries.

- term: operate
  partOfSpeech: verb
  definition: to cut into someone’s body to treat them
  example: Surgeons operated on his knee.

- term: operator
  partOfSpeech: noun
  definition: a company that runs a service, or a person who works a machine
  example: The train operator apologised for the delay.

- term: opponent
  partOfSpeech: noun
  definition: someone who competes or argues against you
  example: She beat her opponent easily.

- term: opportunity
  partOfSpeech: noun
  definition: a chance to do something
  example: This job is a great opportunity.

- term: oppose
  partOfSpeech: verb
  definition: to disagree with a plan and try to stop it
  example: Residents oppose the new road.

- term: opposition
  partOfSpeech: noun
  definition: strong disagreement with a plan
  example: The plan met opposition from staff.

- term: opposition
  partOfSpeech: noun
  definition: the political parties that are not in government
  example: The opposition called for an election.

- term: optimal
  partOfSpeech: adjective
  definition: best possible
  example: What is the optimal team size?

- term: optimise
  partOfSpeech: verb
  definition: to make something work as well as possible
  example: We optimised the site for phones.

- term: optimistic
  partOfSpeech: adjective
  definition: expecting good things to happen
  example: I’m optimistic about the future.

- term: option
  partOfSpeech: noun
  definition: something that you can choose
  example: We have three options.

- term: option
  partOfSpeech: noun
  definition: in finance, the right to buy or sell shares at an agreed price
  example: Senior staff receive share options.

- term: orbit
  partOfSpeech: noun
  definition: the curved path of an object around a planet or star
  example: The satellite is in orbit.

- term: orbit
  partOfSpeech: verb
  definition: to travel around a planet or star
  example: The Moon orbits the Earth.

- term: organ
  partOfSpeech: noun
  definition: a part of the body with a particular job, such as the heart
  example: The liver is the largest internal organ.

- term: organ
  partOfSpeech: noun
  definition: a large keyboard instrument with pipes
  example: She plays the church organ.

- term: organic
  partOfSpeech: adjective
  definition: produced without artificial chemicals
  example: We buy organic vegetables.

- term: organic
  partOfSpeech: adjective
  definition: coming from living things, or containing carbon
  example: The rover found organic molecules.

- term: organic
  partOfSpeech: adjective
  definition: happening naturally over time
  example: The firm prefers organic growth to takeovers.

- term: organism
  partOfSpeech: noun
  definition: a living thing
  example: Bacteria are very simple organisms.

- term: origin
  partOfSpeech: noun
  definition: where or how something began
  example: The origin of the word is unknown.

- term: outage
  partOfSpeech: noun
  definition: a period when power or a service is not working
  example: The outage lasted two hours.

- term: outbreak
  partOfSpeech: noun
  definition: the sudden start of a disease or of fighting
  example: There was an outbreak of measles.

- term: outcome
  partOfSpeech: noun
  definition: the final result
  example: We’re happy with the outcome of the talks.

- term: outlier
  partOfSpeech: noun
  definition: a value or case that is very different from the rest
  example: We removed one outlier from the data.

- term: outline
  partOfSpeech: verb
  definition: to describe the main points of something
  example: Let me outline the plan.

- term: outline
  partOfSpeech: noun
  definition: a description of the main points, or the shape of something
  example: Write an outline before you start the essay.

- term: outlook
  partOfSpeech: noun
  definition: what is likely to happen in the future
  example: The economic outlook is uncertain.

- term: outlook
  partOfSpeech: noun
  definition: your general attitude to life
  example: She has a positive outlook.

- term: output
  partOfSpeech: noun
  definition: the amount that a person, machine or economy produces
  example: Factory output rose in May.

- term: outright
  partOfSpeech: adjective
  definition: complete and open
  example: That is an outright lie.

- term: outright
  partOfSpeech: adverb
  definition: completely and openly
  example: They rejected the offer outright.

- term: outsource
  partOfSpeech: verb
  definition: to pay another company to do some of your work
  example: They outsource their customer support.

- term: outstanding
  partOfSpeech: adjective
  definition: extremely good
  example: She did an outstanding job.

- term: outstanding
  partOfSpeech: adjective
  definition: not yet paid or done
  example: Two invoices are still outstanding.

- term: outstrip
  partOfSpeech: verb
  definition: to become greater or faster than something
  example: Demand outstrips supply.

- term: outweigh
  partOfSpeech: verb
  definition: to be more important than something else
  example: The benefits outweigh the risks.

- term: overall
  partOfSpeech: adjective
  definition: including everything
  example: The overall cost was lower than expected.

- term: overall
  partOfSpeech: adverb
  definition: in general, considering everything
  example: Overall, the event was a success.

- term: overcast
  partOfSpeech: adjective
  definition: cloudy
  example: The sky was grey and overcast.

- term: overcome
  partOfSpeech: verb
  definition: to deal successfully with a difficulty
  example: She overcame her fear of public speaking.

- term: overlap
  partOfSpeech: verb
  definition: to cover part of the same area, time or subject
  example: Our working hours overlap.

- term: overlap
  partOfSpeech: noun
  definition: the part that two things share
  example: There is some overlap between the roles.

- term: overlook
  partOfSpeech: verb
  definition: to fail to notice something
  example: We overlooked one detail.

- term: overlook
  partOfSpeech: verb
  definition: to have a view of something from above
  example: The room overlooks the sea.

- term: overseas
  partOfSpeech: adverb
  definition: in or to a country across the sea
  example: He works overseas.

- term: overseas
  partOfSpeech: adjective
  definition: from or in a country across the sea
  example: We have many overseas students.

- term: oversee
  partOfSpeech: verb
  definition: to be in charge of work and check that it is done well
  example: She oversees three teams.

- term: overshoot
  partOfSpeech: verb
  definition: to go further or spend more than planned
  example: The project will overshoot its budget.

- term: overwhelm
  partOfSpeech: verb
  definition: to be too much for someone to deal with
  example: Calls overwhelmed the helpline.

- term: overwhelming
  partOfSpeech: adjective
  definition: very large or strong
  example: The evidence is overwhelming.

- term: oxygen
  partOfSpeech: noun
  definition: the gas in air that animals need to live
  example: Plants produce oxygen.

- term: ozone
  partOfSpeech: noun
  definition: a form of oxygen that blocks harmful sunlight high up, but pollutes the air near the ground
  example: The ozone layer is recovering.
