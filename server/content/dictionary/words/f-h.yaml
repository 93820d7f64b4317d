- term: fabrication
  partOfSpeech: noun
  definition: the inventing of false information
  example: The story was a complete fabrication.

- term: fabrication
  partOfSpeech: noun
  definition: the making of goods from materials
  example: The plant is used for chip fabrication.

- term: facilitate
  partOfSpeech: verb
  definition: to make something easier
  example: The app facilitates teamwork.

- term: facility
  partOfSpeech: noun
  definition: a building, room or service provided for a purpose
  example: The university has excellent sports facilities.

- term: factor
  partOfSpeech: noun
  definition: one of the things that affect a result
  example: Price was the main factor in our decision.

- term: faculty
  partOfSpeech: noun
  definition: a group of departments in a university, or its teachers
  example: She teaches in the law faculty.

- term: faculty
  partOfSpeech: noun
  definition: a natural ability
  example: He has all his mental faculties.

- term: failure
  partOfSpeech: noun
  definition: a lack of success
  example: The launch was a failure.

- term: failure
  partOfSpeech: noun
  definition: a situation in which something stops working or is not done
  example: A power failure closed the station.

- term: faintly
  partOfSpeech: adverb
  definition: slightly, or not strongly
  example: The idea seems faintly absurd.

- term: fairly
  partOfSpeech: adverb
  definition: quite, but not very
  example: The test was fairly easy.

- term: fairly
  partOfSpeech: adverb
  definition: in a way that treats people equally
  example: Everyone should be treated fairly.

- term: fallacy
  partOfSpeech: noun
  definition: a false idea or a fault in reasoning
  example: It’s a fallacy that busy means productive.

- term: feasible
  partOfSpeech: adjective
  definition: possible to do
  example: Is it feasible to finish by June?

- term: feature
  partOfSpeech: noun
  definition: an important or typical part of something
  example: The app has a useful search feature.

- term: feature
  partOfSpeech: verb
  definition: to include someone or something as an important part
  example: The film features two new actors.

- term: federal
  partOfSpeech: adjective
  definition: connected with the central government of a country made of states
  example: It is a federal law.

- term: fee
  partOfSpeech: noun
  definition: money that you pay for a service
  example: Tuition fees have gone up.

- term: fertiliser
  partOfSpeech: noun
  definition: a substance added to soil to help plants grow
  example: Farmers use too much fertiliser.

- term: fiasco
  partOfSpeech: noun
  definition: a complete and embarrassing failure
  example: The launch was a fiasco.

- term: fibre
  partOfSpeech: noun
  definition: a thin thread of material, such as cotton or glass
  example: Data travels along glass fibres.

- term: fibre
  partOfSpeech: noun
  definition: the part of plant food that helps digestion
  example: Beans are high in fibre.

- term: figure
  partOfSpeech: noun
  definition: a number, especially an official one
  example: The sales figures look good.

- term: figure
  partOfSpeech: noun
  definition: a well-known person
  example: She is a leading figure in science.

- term: figure
  partOfSpeech: noun
  definition: a numbered picture or chart in a text
  example: The results are shown in Figure 2.

- term: filter
  partOfSpeech: verb
  definition: to pass through gradually, or to remove unwanted parts
  example: The news slowly filtered through to staff.

- term: filter
  partOfSpeech: noun
  definition: a device or setting that removes unwanted things
  example: Change the water filter every month.

- term: finance
  partOfSpeech: noun
  definition: the management of money, or the money needed for a project
  example: She works in finance.

- term: finance
  partOfSpeech: verb
  definition: to provide the money for something
  example: A bank loan financed the new factory.

- term: financial
  partOfSpeech: adjective
  definition: connected with money
  example: The firm is in financial trouble.

- term: finding
  partOfSpeech: noun
  definition: a result of research or an investigation
  example: The findings were published in May.

- term: finite
  partOfSpeech: adjective
  definition: having a limit or end
  example: Oil is a finite resource.

- term: fintech
  partOfSpeech: noun
  definition: technology for banking and payments
  example: She works in fintech.

- term: fiscal
  partOfSpeech: adjective
  definition: connected with government taxes and spending, or with a financial year
  example: The minister defended her fiscal policy.

- term: flag
  partOfSpeech: verb
  definition: to point something out so that it gets attention
  example: Please flag any problems early.

- term: flag
  partOfSpeech: noun
  definition: a piece of cloth with the design of a country or group
  example: Flags hung from every window.

- term: flatter
  partOfSpeech: verb
  definition: to praise someone too much, or make something look better than it is
  example: The figures flatter the company.

- term: flaw
  partOfSpeech: noun
  definition: a fault or weakness
  example: There is a flaw in the argument.

- term: flee
  partOfSpeech: verb
  definition: to escape from danger
  example: Thousands fled the city.

- term: flexible
  partOfSpeech: adjective
  definition: able to change to suit the situation
  example: We have flexible working hours.

- term: flexible
  partOfSpeech: adjective
  definition: able to bend easily
  example: The tube is made of flexible plastic.

- term: flimsy
  partOfSpeech: adjective
  definition: thin and weak, or hard to believe
  example: That’s a flimsy excuse.

- term: flourish
  partOfSpeech: verb
  definition: to grow or develop well
  example: Small firms are flourishing here.

- term: flow
  partOfSpeech: noun
  definition: the steady movement of liquid, air, traffic, money or information
  example: The drug improves blood flow.

- term: flow
  partOfSpeech: verb
  definition: to move steadily and continuously
  example: The river flows through the city.

- term: fluctuate
  partOfSpeech: verb
  definition: to keep rising and falling
  example: Prices fluctuate from day to day.

- term: fluent
  partOfSpeech: adjective
  definition: able to speak a language easily and well
  example: He is fluent in French.

- term: forecast
  partOfSpeech: noun
  definition: a statement of what is likely to happen
  example: The sales forecast looks good.

- term: forecast
  partOfSpeech: verb
  definition: to say what is likely to happen
  example: Economists forecast slower growth.

- term: foreign
  partOfSpeech: adjective
  definition: from or connected with another country
  example: She speaks two foreign languages.

- term: formation
  partOfSpeech: noun
  definition: the process by which something is formed
  example: They study the formation of stars.

- term: formation
  partOfSpeech: noun
  definition: a shape or arrangement
  example: The coast has strange rock formations.

- term: former
  partOfSpeech: adjective
  definition: having had a position in the past, but not now
  example: I met a former colleague.

- term: former
  partOfSpeech: noun
  definition: the first of two things just mentioned
  example: Of tea and coffee, I prefer the former.

- term: formula
  partOfSpeech: noun
  definition: a rule written in letters and numbers, or a method that works
  example: There is no simple formula for success.

- term: formulate
  partOfSpeech: verb
  definition: to develop a plan or idea in detail
  example: We formulated a new strategy.

- term: formulation
  partOfSpeech: noun
  definition: the way that an idea is put into words or worked out
  example: That is a clearer formulation of the problem.

- term: formulation
  partOfSpeech: noun
  definition: a mixture made to a recipe, such as a medicine
  example: The drug has a new formulation.

- term: fossil
  partOfSpeech: noun
  definition: the remains of an ancient plant or animal in rock
  example: They found a dinosaur fossil.

- term: foster
  partOfSpeech: verb
  definition: to help something good to develop
  example: We try to foster teamwork.

- term: foster
  partOfSpeech: verb
  definition: to look after someone else’s child for a time
  example: They have fostered six children.

- term: foundation
  partOfSpeech: noun
  definition: the base that something is built on
  example: The course gives you a solid foundation in statistics.

- term: foundation
  partOfSpeech: noun
  definition: an organisation that gives money to good causes
  example: A private foundation paid for the study.

- term: fraction
  partOfSpeech: noun
  definition: a small part of something
  example: It costs a fraction of the usual price.

- term: fraction
  partOfSpeech: noun
  definition: a number such as ½ or ¾
  example: Write the answer as a fraction.

- term: fragile
  partOfSpeech: adjective
  definition: easily broken or damaged
  example: The peace is fragile.

- term: framework
  partOfSpeech: noun
  definition: a set of rules or ideas that something is built on
  example: The law provides a framework for data protection.

- term: frequency
  partOfSpeech: noun
  definition: how often something happens
  example: Storms are increasing in frequency.

- term: frequency
  partOfSpeech: noun
  definition: the number of times that a sound or radio wave repeats each second
  example: Dogs hear sounds of a higher frequency.

- term: fuel
  partOfSpeech: noun
  definition: a substance that is burned for heat or power
  example: Fuel prices have risen.

- term: fuel
  partOfSpeech: verb
  definition: to make something stronger or worse
  example: The news fuelled fears of job cuts.

- term: function
  partOfSpeech: noun
  definition: the purpose or job of something
  example: The function of the heart is to pump blood.

- term: function
  partOfSpeech: verb
  definition: to work in the correct way
  example: I can’t function without coffee.

- term: fund
  partOfSpeech: noun
  definition: an amount of money kept for a purpose
  example: They set up a fund for flood victims.

- term: fund
  partOfSpeech: verb
  definition: to provide the money for something
  example: The study was funded by a charity.

- term: fundamental
  partOfSpeech: adjective
  definition: basic and very important
  example: There is a fundamental problem with the plan.

- term: funds
  partOfSpeech: noun
  definition: money that is available to spend
  example: The project ran out of funds.

- term: furthermore
  partOfSpeech: adverb
  definition: also; used to add another point
  example: Furthermore, the method is cheap.

- term: gain
  partOfSpeech: verb
  definition: to get something useful or get more of something
  example: She gained experience in her first job.

- term: gain
  partOfSpeech: noun
  definition: an increase or improvement
  example: The party made gains in the north.

- term: galaxy
  partOfSpeech: noun
  definition: a huge group of stars
  example: Our galaxy is the Milky Way.

- term: gap
  partOfSpeech: noun
  definition: a difference between groups or amounts
  example: The pay gap is closing.

- term: gap
  partOfSpeech: noun
  definition: an empty space, or something that is missing
  example: There is a gap in my knowledge.

- term: gather
  partOfSpeech: verb
  definition: to collect things or information
  example: We gathered data from ten schools.

- term: gather
  partOfSpeech: verb
  definition: to come together in a group
  example: A crowd gathered outside.

- term: gene
  partOfSpeech: noun
  definition: a piece of DNA that controls a feature of a living thing
  example: Scientists found the gene for eye colour.

- term: generally
  partOfSpeech: adverb
  definition: usually, or by most people
  example: The plan was generally well received.

- term: generate
  partOfSpeech: verb
  definition: to produce or create something
  example: Wind farms generate electricity.

- term: generation
  partOfSpeech: noun
  definition: all the people of about the same age
  example: The younger generation reads news online.

- term: generation
  partOfSpeech: noun
  definition: a stage in the development of a product
  example: This is the next generation of batteries.

- term: generation
  partOfSpeech: noun
  definition: the production of energy or income
  example: Coal is still used for power generation.

- term: genetic
  partOfSpeech: adjective
  definition: connected with genes, or passed on from parents
  example: It is a genetic disease.

- term: genome
  partOfSpeech: noun
  definition: the complete set of genes in a living thing
  example: They mapped the human genome.

- term: genuine
  partOfSpeech: adjective
  definition: real and sincere
  example: She has a genuine interest in people.

- term: geology
  partOfSpeech: noun
  definition: the study of rocks, or the rocks of an area
  example: She studies the geology of Iceland.

- term: global
  partOfSpeech: adjective
  definition: involving the whole world
  example: Climate change is a global problem.

- term: gloomy
  partOfSpeech: adjective
  definition: without hope, or dark
  example: The forecast is gloomy.

- term: goal
  partOfSpeech: noun
  definition: something that you hope to achieve
  example: Our goal is to halve waiting times.

- term: goal
  partOfSpeech: noun
  definition: a point scored in football or a similar game
  example: He scored two goals.

- term: governance
  partOfSpeech: noun
  definition: the way an organisation or country is controlled
  example: Good governance builds trust.

- term: gradually
  partOfSpeech: adverb
  definition: slowly, over time
  example: Her English gradually improved.

- term: grammar
  partOfSpeech: noun
  definition: the rules for forming words and sentences
  example: Her grammar is excellent.

- term: grant
  partOfSpeech: noun
  definition: money given by an organisation for a purpose
  example: She won a research grant.

- term: grant
  partOfSpeech: verb
  definition: to officially give or allow something
  example: They granted him a visa.

- term: gravity
  partOfSpeech: noun
  definition: the force that pulls things towards a planet or each other
  example: Gravity is weaker on the Moon.

- term: gravity
  partOfSpeech: noun
  definition: seriousness
  example: He didn’t see the gravity of the situation.

- term: grid
  partOfSpeech: noun
  definition: the network that carries electricity
  example: The solar farm feeds power into the grid.

- term: grid
  partOfSpeech: noun
  definition: a pattern of straight lines that form squares
  example: The streets form a grid.

- term: grievance
  partOfSpeech: noun
  definition: a complaint about unfair treatment
  example: She raised a grievance with her manager.

- term: grim
  partOfSpeech: adjective
  definition: unpleasant and worrying
  example: The outlook is grim.

- term: gripping
  partOfSpeech: adjective
  definition: very exciting
  example: It was a gripping final.

- term: gross
  partOfSpeech: adjective
  definition: total, before tax or costs are taken off
  example: My gross salary is £40,000.

- term: gross
  partOfSpeech: adjective
  definition: very bad, or disgusting
  example: It was a gross error.

- term: growth
  partOfSpeech: noun
  definition: an increase in size, amount or economic activity
  example: The economy returned to growth last year.

- term: growth
  partOfSpeech: noun
  definition: the process by which a living thing gets bigger
  example: Plants need light for healthy growth.

- term: grudgingly
  partOfSpeech: adverb
  definition: unwillingly
  example: He grudgingly admitted that I was right.

- term: guarantee
  partOfSpeech: verb
  definition: to promise or make certain that something will happen
  example: We guarantee delivery within two days.

- term: guarantee
  partOfSpeech: noun
  definition: a firm promise, often to repair or replace a product
  example: The laptop has a two-year guarantee.

- term: guideline
  partOfSpeech: noun
  definition: official advice on how to do something
  example: Follow the safety guidelines.

- term: habitat
  partOfSpeech: noun
  definition: the natural home of an animal or plant
  example: Forests are the tiger’s habitat.

- term: hack
  partOfSpeech: verb
  definition: to get into a computer system without permission
  example: Someone hacked my account.

- term: hack
  partOfSpeech: noun
  definition: a clever trick, or an attack on a computer system
  example: Here’s a useful hack for saving time.

- term: hail
  partOfSpeech: verb
  definition: to praise something publicly
  example: The deal was hailed as a breakthrough.

- term: hail
  partOfSpeech: noun
  definition: small balls of ice that fall like rain
  example: Hail damaged the crops.

- term: halt
  partOfSpeech: verb
  definition: to stop
  example: The strike halted production.

- term: halt
  partOfSpeech: noun
  definition: a stop
  example: Work came to a halt.

- term: hardware
  partOfSpeech: noun
  definition: the physical parts of a computer
  example: The hardware is five years old.

- term: hardware
  partOfSpeech: noun
  definition: tools and materials for the home
  example: He bought nails at the hardware shop.

- term: harness
  partOfSpeech: verb
  definition: to control and use a source of power
  example: The dam harnesses the power of the river.

- term: harvest
  partOfSpeech: noun
  definition: the gathering of crops, or the amount gathered
  example: It was a good harvest.

- term: harvest
  partOfSpeech: verb
  definition: to gather crops or other resources
  example: They harvest the grapes in September.

- term: hashtag
  partOfSpeech: noun
  definition: 'a word after the # sign that labels an online post'
  example: The hashtag was used all week.

- term: hazard
  partOfSpeech: noun
  definition: something that may be dangerous
  example: Loose cables are a safety hazard.

- term: healthcare
  partOfSpeech: noun
  definition: the services that look after people’s health
  example: Healthcare is free here.

- term: hedge
  partOfSpeech: verb
  definition: to protect yourself against a loss, or avoid giving a firm answer
  example: Airlines hedge against rising fuel prices.

- term: hedge
  partOfSpeech: noun
  definition: a row of bushes along the edge of a garden or field
  example: He cut the hedge.

- term: hence
  partOfSpeech: adverb
  definition: for this reason
  example: It’s handmade, hence the price.

- term: heritage
  partOfSpeech: noun
  definition: the traditions and buildings passed down from the past
  example: The castle is part of our heritage.

- term: heuristic
  partOfSpeech: noun
  definition: a simple rule that usually gives a good enough answer
  example: Price is a common heuristic for quality.

- term: hierarchy
  partOfSpeech: noun
  definition: a system in which people or things are ranked
  example: The company has a flat hierarchy.

- term: highlight
  partOfSpeech: verb
  definition: to draw attention to something
  example: The report highlights three risks.

- term: highlight
  partOfSpeech: noun
  definition: the best part of something
  example: The highlight of the trip was the food.

- term: highly
  partOfSpeech: adverb
  definition: very, or to a high level
  example: It is a highly competitive field.

- term: hinder
  partOfSpeech: verb
  definition: to make something more difficult
  example: Bad weather hindered the search.

- term: hinge
  partOfSpeech: verb
  definition: to depend completely on something
  example: The deal will hinge on the price.

- term: hinge
  partOfSpeech: noun
  definition: the joint on which a door swings
  example: The door’s hinge is loose.

- term: hippocampus
  partOfSpeech: noun
  definition: a part of the brain that forms new memories
  example: The hippocampus is active during sleep.

- term: historic
  partOfSpeech: adjective
  definition: important in history
  example: The two countries signed a historic agreement.

- term: historical
  partOfSpeech: adjective
  definition: connected with the past
  example: We compared it with historical data.

- term: hormone
  partOfSpeech: noun
  definition: a chemical that the body makes to control how it works
  example: Stress hormones raise your heart rate.

- term: host
  partOfSpeech: verb
  definition: to organise an event and provide the place for it
  example: Paris hosted the conference.

- term: host
  partOfSpeech: noun
  definition: a person or place that receives guests or presents a show
  example: Our host met us at the door.

- term: host
  partOfSpeech: noun
  definition: an animal or plant that a parasite or virus lives in
  example: The virus needs a living host.

- term: hostile
  partOfSpeech: adjective
  definition: unfriendly, or hard to live or work in
  example: The audience was hostile.

- term: household
  partOfSpeech: noun
  definition: the people who live together in one home
  example: Most households have internet access.

- term: housing
  partOfSpeech: noun
  definition: houses and flats for people to live in
  example: The city needs more affordable housing.

- term: humanitarian
  partOfSpeech: adjective
  definition: connected with helping people who are suffering
  example: They sent humanitarian aid.

- term: hurdle
  partOfSpeech: noun
  definition: a difficulty that you must get past
  example: The first hurdle is getting a visa.

- term: hydrogen
  partOfSpeech: noun
  definition: the lightest gas, which forms water with oxygen
  example: The bus runs on hydrogen.

- term: hypothesis
  partOfSpeech: noun
  definition: an idea that may explain something and can be tested
  example: The results support our hypothesis.
