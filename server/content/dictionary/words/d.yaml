- term: dampen
  partOfSpeech: verb
  definition: to make a feeling or activity weaker
  example: High prices dampen demand.

- term: dampen
  partOfSpeech: verb
  definition: to make something slightly wet
  example: Dampen the cloth first.

- term: database
  partOfSpeech: noun
  definition: an organised store of information on a computer
  example: Your details are in our database.

- term: dataset
  partOfSpeech: noun
  definition: a collection of data for study
  example: The dataset covers ten years.

- term: dearly
  partOfSpeech: adverb
  definition: very much, or at great cost
  example: The mistake cost us dearly.

- term: debate
  partOfSpeech: noun
  definition: a discussion in which people give different opinions
  example: There is a debate about working from home.

- term: debate
  partOfSpeech: verb
  definition: to discuss something formally before deciding
  example: Parliament will debate the plan today.

- term: debt
  partOfSpeech: noun
  definition: money that is owed
  example: He paid off his debts.

- term: decarbonize
  partOfSpeech: verb
  definition: to stop or reduce the release of carbon gases
  example: We must decarbonize transport.

- term: decisive
  partOfSpeech: adjective
  definition: settling a result, or quick to decide
  example: Her vote was decisive.

- term: declare
  partOfSpeech: verb
  definition: to announce something officially
  example: The government declared an emergency.

- term: decline
  partOfSpeech: verb
  definition: to become less, lower or worse
  example: Sales have declined since June.

- term: decline
  partOfSpeech: verb
  definition: to say no politely
  example: He declined to comment.

- term: decline
  partOfSpeech: noun
  definition: a fall in amount or quality
  example: There was a sharp decline in profits.

- term: dedicated
  partOfSpeech: adjective
  definition: working hard because you care
  example: She is a dedicated teacher.

- term: dedicated
  partOfSpeech: adjective
  definition: used for only one purpose
  example: We have a dedicated support line.

- term: default
  partOfSpeech: noun
  definition: the setting that is used unless you change it
  example: Dark mode is the default.

- term: default
  partOfSpeech: noun
  definition: a failure to pay a debt
  example: The country is at risk of default.

- term: default
  partOfSpeech: verb
  definition: to fail to pay a debt
  example: The borrower defaulted on the loan.

- term: defendant
  partOfSpeech: noun
  definition: the person accused in a court case
  example: The defendant pleaded not guilty.

- term: deficiency
  partOfSpeech: noun
  definition: a lack of something that is needed
  example: She has an iron deficiency.

- term: deficit
  partOfSpeech: noun
  definition: the amount by which spending is greater than income
  example: The government is cutting the budget deficit.

- term: deficit
  partOfSpeech: noun
  definition: a lack of something that is needed
  example: A sleep deficit harms memory.

- term: define
  partOfSpeech: verb
  definition: to say exactly what something means or includes
  example: Define your terms in the introduction.

- term: degrade
  partOfSpeech: verb
  definition: to break down or become worse in quality
  example: Plastic degrades very slowly.

- term: degrade
  partOfSpeech: verb
  definition: to treat someone without respect
  example: The advert degrades women.

- term: degree
  partOfSpeech: noun
  definition: a qualification from a university
  example: She has a degree in physics.

- term: degree
  partOfSpeech: noun
  definition: a unit for measuring temperature or angles
  example: It was thirty degrees outside.

- term: degree
  partOfSpeech: noun
  definition: an amount or level of something
  example: The job involves a degree of risk.

- term: delay
  partOfSpeech: verb
  definition: to make something happen later than planned
  example: Fog delayed our flight.

- term: delay
  partOfSpeech: noun
  definition: a time when you have to wait longer than expected
  example: Sorry for the delay in replying.

- term: delegate
  partOfSpeech: verb
  definition: to give part of your work to someone else
  example: Good managers delegate.

- term: delegate
  partOfSpeech: noun
  definition: someone sent to a conference to represent a group
  example: Delegates from forty countries attended.

- term: deliberate
  partOfSpeech: adjective
  definition: done on purpose
  example: It was a deliberate choice.

- term: deliberately
  partOfSpeech: adverb
  definition: on purpose
  example: He deliberately ignored my email.

- term: delivery
  partOfSpeech: noun
  definition: the bringing of goods or services to people
  example: Delivery takes three days.

- term: delivery
  partOfSpeech: noun
  definition: the way that someone speaks in public
  example: The speech was good, but his delivery was flat.

- term: demand
  partOfSpeech: noun
  definition: people’s need or wish to buy or use something
  example: Demand for electric cars is growing.

- term: demand
  partOfSpeech: noun
  definition: a firm request
  example: The union’s main demand is higher pay.

- term: demand
  partOfSpeech: verb
  definition: to ask for something firmly
  example: She demanded an explanation.

- term: demand
  partOfSpeech: verb
  definition: to need a lot of time, effort or skill
  example: The job demands patience.

- term: demanding
  partOfSpeech: adjective
  definition: needing a lot of effort or attention
  example: It’s a demanding job.

- term: demographic
  partOfSpeech: adjective
  definition: connected with the age, income and other facts of a population
  example: Ageing is a major demographic change.

- term: demographic
  partOfSpeech: noun
  definition: a group of people of similar age or background
  example: The app targets a younger demographic.

- term: demonstrate
  partOfSpeech: verb
  definition: to show clearly that something is true or how it works
  example: The study demonstrates a clear link.

- term: demonstrate
  partOfSpeech: verb
  definition: to protest in public
  example: Students demonstrated against the fees.

- term: denote
  partOfSpeech: verb
  definition: to mean or be a sign of something
  example: A star denotes a required field.

- term: density
  partOfSpeech: noun
  definition: how closely packed something is
  example: The city has a high population density.

- term: deny
  partOfSpeech: verb
  definition: to say that something is not true
  example: He denied taking the money.

- term: deny
  partOfSpeech: verb
  definition: to refuse to let someone have something
  example: She was denied a visa.

- term: depict
  partOfSpeech: verb
  definition: to show or describe something
  example: The film depicts life in the 1950s.

- term: deplete
  partOfSpeech: verb
  definition: to use up most of something
  example: Fishing has depleted the stocks.

- term: deploy
  partOfSpeech: verb
  definition: to put people, equipment or software into use
  example: We deploy the update tonight.

- term: deport
  partOfSpeech: verb
  definition: to force someone to leave a country
  example: He was deported last year.

- term: deposit
  partOfSpeech: noun
  definition: money paid in advance, or put into a bank
  example: We paid a deposit on the flat.

- term: deposit
  partOfSpeech: noun
  definition: a natural layer of a substance in rock or on a surface
  example: The region has large deposits of coal.

- term: deposit
  partOfSpeech: verb
  definition: to put money or material somewhere
  example: She deposited the cheque.

- term: depression
  partOfSpeech: noun
  definition: an illness that makes you feel very sad for a long time
  example: Exercise can help with depression.

- term: depression
  partOfSpeech: noun
  definition: a long period when the economy is very weak
  example: Millions lost their jobs in the depression.

- term: deputy
  partOfSpeech: noun
  definition: the person who is second in charge
  example: She is the deputy director.

- term: derive
  partOfSpeech: verb
  definition: to get something from a source, or come from it
  example: The word derives from Latin.

- term: describe
  partOfSpeech: verb
  definition: to say what someone or something is like
  example: Can you describe the problem?

- term: design
  partOfSpeech: verb
  definition: to plan how something will look or work
  example: The course is designed for beginners.

- term: design
  partOfSpeech: noun
  definition: the way that something is planned and made
  example: I like the design of this app.

- term: detain
  partOfSpeech: verb
  definition: to keep someone in prison or stop them from leaving
  example: Police detained two men.

- term: detect
  partOfSpeech: verb
  definition: to notice or discover something that is hard to see
  example: The sensor detects smoke.

- term: deter
  partOfSpeech: verb
  definition: to make someone decide not to do something
  example: High prices deter buyers.

- term: deteriorate
  partOfSpeech: verb
  definition: to become worse
  example: His health deteriorated.

- term: determine
  partOfSpeech: verb
  definition: to find out the facts about something
  example: Tests will determine the cause.

- term: determine
  partOfSpeech: verb
  definition: to control or decide what something will be
  example: Your score determines your level.

- term: determined
  partOfSpeech: adjective
  definition: firmly decided to do something
  example: She is a determined student.

- term: detrimental
  partOfSpeech: adjective
  definition: harmful
  example: Stress is detrimental to health.

- term: develop
  partOfSpeech: verb
  definition: to create something new over time
  example: They are developing a new vaccine.

- term: develop
  partOfSpeech: verb
  definition: to grow or become more advanced
  example: Her confidence developed quickly.

- term: develop
  partOfSpeech: verb
  definition: to start to have an illness or a problem
  example: Some patients develop a rash.

- term: developer
  partOfSpeech: noun
  definition: someone who creates software
  example: She is a web developer.

- term: developer
  partOfSpeech: noun
  definition: a company that builds on land
  example: A property developer bought the site.

- term: development
  partOfSpeech: noun
  definition: the process of growing, improving or creating something
  example: She works in software development.

- term: development
  partOfSpeech: noun
  definition: a new event that changes a situation
  example: Have there been any developments in the case?

- term: development
  partOfSpeech: noun
  definition: a group of new buildings
  example: They live on a housing development.

- term: deviate
  partOfSpeech: verb
  definition: to move away from what is usual or planned
  example: Don’t deviate from the plan.

- term: deviation
  partOfSpeech: noun
  definition: a difference from what is normal or planned
  example: Report any deviation from the plan.

- term: device
  partOfSpeech: noun
  definition: a small machine or piece of equipment
  example: The app works on any device.

- term: devise
  partOfSpeech: verb
  definition: to invent a plan or method
  example: They devised a simple test.

- term: diabetes
  partOfSpeech: noun
  definition: a disease in which there is too much sugar in the blood
  example: People with diabetes may need insulin.

- term: diagnose
  partOfSpeech: verb
  definition: to find out what illness or fault someone or something has
  example: He was diagnosed with asthma.

- term: diagnosis
  partOfSpeech: noun
  definition: a doctor’s judgement of what illness someone has
  example: Early diagnosis saves lives.

- term: differentiate
  partOfSpeech: verb
  definition: to see or make a difference between things
  example: Good service differentiates us from our rivals.

- term: digital
  partOfSpeech: adjective
  definition: using computers or the internet
  example: We moved to digital payments.

- term: dilemma
  partOfSpeech: noun
  definition: a difficult choice
  example: 'I faced a dilemma: stay or leave.'

- term: dimension
  partOfSpeech: noun
  definition: one side of a situation
  example: The problem has a political dimension.

- term: dimension
  partOfSpeech: noun
  definition: a measurement such as length or height
  example: What are the room’s dimensions?

- term: diminish
  partOfSpeech: verb
  definition: to become or make something smaller or less important
  example: Her influence has diminished.

- term: diplomacy
  partOfSpeech: noun
  definition: the managing of relations between countries
  example: They settled the dispute through diplomacy.

- term: diplomacy
  partOfSpeech: noun
  definition: skill in dealing with people without upsetting them
  example: Giving feedback takes diplomacy.

- term: diplomat
  partOfSpeech: noun
  definition: an official who represents their country abroad
  example: Diplomats met in Geneva.

- term: discipline
  partOfSpeech: noun
  definition: a subject of study
  example: The project brings together several disciplines.

- term: discipline
  partOfSpeech: noun
  definition: self-control, or the training of people to follow rules
  example: Working from home takes discipline.

- term: disclose
  partOfSpeech: verb
  definition: to make information known
  example: The price was not disclosed.

- term: discount
  partOfSpeech: noun
  definition: an amount taken off the usual price
  example: Students get a discount.

- term: discount
  partOfSpeech: verb
  definition: to decide that something is unlikely or unimportant
  example: We can’t discount that possibility.

- term: discourage
  partOfSpeech: verb
  definition: to make someone less willing to do something
  example: High fees discourage students from applying.

- term: discovery
  partOfSpeech: noun
  definition: something found or learned for the first time
  example: It was an important discovery.

- term: discrepancy
  partOfSpeech: noun
  definition: a difference between things that should be the same
  example: There is a discrepancy in the figures.

- term: discrimination
  partOfSpeech: noun
  definition: unfair treatment of a person or group
  example: The law bans age discrimination.

- term: discussion
  partOfSpeech: noun
  definition: a talk in which people share ideas or opinions
  example: We had a long discussion about the budget.

- term: disease
  partOfSpeech: noun
  definition: an illness
  example: Heart disease is common.

- term: dismiss
  partOfSpeech: verb
  definition: to refuse to take an idea seriously
  example: He dismissed the report as nonsense.

- term: dismiss
  partOfSpeech: verb
  definition: to make someone leave their job
  example: She was dismissed for theft.

- term: disorder
  partOfSpeech: noun
  definition: an illness of the mind or body
  example: He has a sleep disorder.

- term: disorder
  partOfSpeech: noun
  definition: confusion, or violent public behaviour
  example: Police were called to stop the disorder.

- term: disparity
  partOfSpeech: noun
  definition: an unfair or large difference
  example: There is a disparity in pay.

- term: displace
  partOfSpeech: verb
  definition: to force someone or something out of their usual place
  example: The war displaced millions of people.

- term: dispute
  partOfSpeech: noun
  definition: a serious disagreement
  example: The pay dispute led to a strike.

- term: dispute
  partOfSpeech: verb
  definition: to say that something is not true or valid
  example: The company disputes these figures.

- term: disrupt
  partOfSpeech: verb
  definition: to stop something from continuing normally
  example: Snow disrupted train services.

- term: disruption
  partOfSpeech: noun
  definition: an interruption to what normally happens
  example: The strike caused major disruption.

- term: dissertation
  partOfSpeech: noun
  definition: a long essay written for a degree
  example: My dissertation is due in May.

- term: dissolve
  partOfSpeech: verb
  definition: to mix into a liquid and disappear
  example: Sugar dissolves in water.

- term: dissolve
  partOfSpeech: verb
  definition: to officially end a parliament, company or marriage
  example: The president dissolved parliament.

- term: distil
  partOfSpeech: verb
  definition: to pick out the most important ideas
  example: The book distils years of research.

- term: distil
  partOfSpeech: verb
  definition: to purify a liquid by boiling it and collecting the steam
  example: They distil whisky here.

- term: distinct
  partOfSpeech: adjective
  definition: clearly different or easy to notice
  example: There are two distinct groups.

- term: distinction
  partOfSpeech: noun
  definition: a clear difference
  example: There is a distinction between price and value.

- term: distinction
  partOfSpeech: noun
  definition: excellence, or a very high mark
  example: She passed with distinction.

- term: distinguish
  partOfSpeech: verb
  definition: to see or show the difference between things
  example: It’s hard to distinguish fact from opinion.

- term: distort
  partOfSpeech: verb
  definition: to change the shape or truth of something
  example: The article distorts the facts.

- term: distortion
  partOfSpeech: noun
  definition: a change that makes something untrue or unclear
  example: The article is a distortion of the facts.

- term: distribute
  partOfSpeech: verb
  definition: to share things out or supply them to many places
  example: They distributed food to families.

- term: distribution
  partOfSpeech: noun
  definition: the supplying of goods to many places, or the way that something is spread
  example: The distribution of wealth is uneven.

- term: diverse
  partOfSpeech: adjective
  definition: including many different kinds
  example: We have a diverse team.

- term: diversity
  partOfSpeech: noun
  definition: the presence of many different kinds of people or things
  example: The company values diversity.

- term: divert
  partOfSpeech: verb
  definition: to send something in a different direction or to a different use
  example: Traffic was diverted.

- term: dividend
  partOfSpeech: noun
  definition: a share of a company’s profit paid to its shareholders
  example: The company raised its dividend.

- term: division
  partOfSpeech: noun
  definition: one of the main parts of a large organisation
  example: She runs the sales division.

- term: division
  partOfSpeech: noun
  definition: the separation of something into parts or opposing groups
  example: There are deep divisions in the party.

- term: domain
  partOfSpeech: noun
  definition: an area of knowledge or activity
  example: She is an expert in this domain.

- term: domain
  partOfSpeech: noun
  definition: the name of a website
  example: We registered a new domain.

- term: domestic
  partOfSpeech: adjective
  definition: inside one country, not international
  example: Domestic flights are cheaper.

- term: domestic
  partOfSpeech: adjective
  definition: connected with the home or family
  example: They share the domestic chores.

- term: dominant
  partOfSpeech: adjective
  definition: strongest or most important
  example: English is the dominant language of science.

- term: dominate
  partOfSpeech: verb
  definition: to be the most powerful or noticeable in something
  example: Two companies dominate the market.

- term: dose
  partOfSpeech: noun
  definition: the amount of a medicine taken at one time
  example: Take one dose every morning.

- term: downturn
  partOfSpeech: noun
  definition: a period when business is weaker
  example: Sales fell during the downturn.

- term: draft
  partOfSpeech: noun
  definition: an early version of a piece of writing
  example: Send me a first draft by Monday.

- term: draft
  partOfSpeech: verb
  definition: to write an early version of something
  example: I’ll draft a reply.

- term: dramatic
  partOfSpeech: adjective
  definition: sudden, large and easy to notice
  example: There was a dramatic fall in prices.

- term: dramatically
  partOfSpeech: adverb
  definition: suddenly and by a large amount
  example: Sales rose dramatically.

- term: drawback
  partOfSpeech: noun
  definition: a disadvantage
  example: The main drawback is the cost.

- term: drone
  partOfSpeech: noun
  definition: an aircraft with no pilot on board
  example: A drone filmed the flood.

- term: drought
  partOfSpeech: noun
  definition: a long period with little or no rain
  example: The drought ruined the harvest.

- term: dubious
  partOfSpeech: adjective
  definition: probably not honest, true or good
  example: He made some dubious claims.

- term: dubious
  partOfSpeech: adjective
  definition: not sure
  example: I’m dubious about the plan.

- term: duly
  partOfSpeech: adverb
  definition: as expected or as required
  example: The parcel duly arrived on Monday.

- term: durable
  partOfSpeech: adjective
  definition: lasting a long time
  example: The bag is light and durable.

- term: dynamic
  partOfSpeech: adjective
  definition: full of energy, or always changing
  example: It’s a dynamic industry.

- term: dynamic
  partOfSpeech: noun
  definition: the way that people or things affect each other
  example: A new boss changes the team dynamic.
