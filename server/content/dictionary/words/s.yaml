- term: sabotage
  partOfSpeech: noun
  definition: deliberate damage meant to stop something from working
  example: Police suspect sabotage.

- term: sabotage
  partOfSpeech: verb
  definition: to damage or spoil something on purpose
  example: Someone sabotaged the talks.

- term: safeguard
  partOfSpeech: verb
  definition: to protect
  example: The rules safeguard your data.

- term: safeguard
  partOfSpeech: noun
  definition: a rule or measure that protects
  example: There are safeguards against fraud.

- term: sag
  partOfSpeech: verb
  definition: to sink or become weaker
  example: Sales sagged in winter.

- term: salient
  partOfSpeech: adjective
  definition: most important or noticeable
  example: Summarise the salient points.

- term: sample
  partOfSpeech: noun
  definition: a small amount or group that is studied to learn about the whole
  example: The lab tested a blood sample.

- term: sanction
  partOfSpeech: noun
  definition: an official punishment, such as a ban on trade with a country
  example: They imposed sanctions on the regime.

- term: sanction
  partOfSpeech: verb
  definition: to officially allow something, or to punish someone
  example: The board sanctioned the deal.

- term: satellite
  partOfSpeech: noun
  definition: a machine that travels around the Earth to send or collect information
  example: The pictures come from a weather satellite.

- term: satellite
  partOfSpeech: noun
  definition: a moon
  example: Titan is a satellite of Saturn.

- term: scald
  partOfSpeech: verb
  definition: to burn with hot water or steam
  example: Don’t scald yourself on the kettle.

- term: scale
  partOfSpeech: noun
  definition: the size or level of something
  example: We didn’t realise the scale of the problem.

- term: scale
  partOfSpeech: noun
  definition: a range of numbers used for measuring
  example: Rate the pain on a scale of one to ten.

- term: scale
  partOfSpeech: verb
  definition: to grow, or make something grow, to a larger size
  example: The business model doesn’t scale.

- term: scarce
  partOfSpeech: adjective
  definition: hard to find because there is not enough
  example: Water is scarce in summer.

- term: scarcely
  partOfSpeech: adverb
  definition: almost not; hardly
  example: I could scarcely believe it.

- term: scarcity
  partOfSpeech: noun
  definition: a situation in which there is not enough of something
  example: Water scarcity is a growing problem.

- term: scenario
  partOfSpeech: noun
  definition: a situation that could happen
  example: In the worst scenario, we lose a month.

- term: sceptical
  partOfSpeech: adjective
  definition: doubting that something is true
  example: I’m sceptical about these claims.

- term: scheme
  partOfSpeech: noun
  definition: an official plan or system
  example: I joined the company pension scheme.

- term: scheme
  partOfSpeech: noun
  definition: a secret and dishonest plan
  example: It was a scheme to avoid tax.

- term: scholar
  partOfSpeech: noun
  definition: someone who studies a subject deeply
  example: She is a scholar of ancient history.

- term: scholarship
  partOfSpeech: noun
  definition: money given to a student to pay for study
  example: He won a scholarship to Oxford.

- term: scope
  partOfSpeech: noun
  definition: the range of things that a project or subject covers
  example: That is outside the scope of this report.

- term: scope
  partOfSpeech: noun
  definition: the opportunity to do something
  example: There is scope for improvement.

- term: scrutinise
  partOfSpeech: verb
  definition: to examine very carefully
  example: Lawyers scrutinised the contract.

- term: scrutiny
  partOfSpeech: noun
  definition: careful and critical examination
  example: The deal is under close scrutiny.

- term: secondary
  partOfSpeech: adjective
  definition: less important than something else
  example: Cost is a secondary issue.

- term: secondary
  partOfSpeech: adjective
  definition: connected with the education of children aged about 11 to 18
  example: He is at secondary school.

- term: sector
  partOfSpeech: noun
  definition: one part of the economy
  example: She works in the public sector.

- term: securities
  partOfSpeech: noun
  definition: investments such as shares and bonds
  example: The bank sold government securities.

- term: sediment
  partOfSpeech: noun
  definition: sand or mud that settles at the bottom of water
  example: The river carries sediment to the sea.

- term: seed
  partOfSpeech: noun
  definition: the small part of a plant from which a new plant grows
  example: Plant the seeds in spring.

- term: seek
  partOfSpeech: verb
  definition: to try to find, get or achieve something
  example: You should seek legal advice.

- term: seize
  partOfSpeech: verb
  definition: to take something quickly or by force
  example: Police seized the documents.

- term: seldom
  partOfSpeech: adverb
  definition: rarely
  example: She seldom takes a day off.

- term: self-fulfilling
  partOfSpeech: adjective
  definition: becoming true because people expect it
  example: Fear of a shortage can be self-fulfilling.

- term: selfie
  partOfSpeech: noun
  definition: a photo that you take of yourself
  example: We took a selfie.

- term: seminar
  partOfSpeech: noun
  definition: a small class in which a topic is discussed
  example: We have a seminar every Tuesday.

- term: sensitive
  partOfSpeech: adjective
  definition: needing care because it is private or may upset people
  example: The file holds sensitive data.

- term: sensitive
  partOfSpeech: adjective
  definition: easily affected or upset
  example: These plants are sensitive to cold.

- term: sensor
  partOfSpeech: noun
  definition: a device that detects light, heat, movement or other changes
  example: A sensor turns the lights on.

- term: sequence
  partOfSpeech: noun
  definition: a set of things in a particular order
  example: Describe the sequence of events.

- term: series
  partOfSpeech: noun
  definition: several similar things that come one after another
  example: We held a series of meetings.

- term: series
  partOfSpeech: noun
  definition: a set of television or radio programmes
  example: I’m watching a crime series.

- term: server
  partOfSpeech: noun
  definition: a computer that provides data or services to others
  example: The server is down.

- term: server
  partOfSpeech: noun
  definition: a waiter or waitress
  example: Our server brought the bill.

- term: session
  partOfSpeech: noun
  definition: a period of time used for one activity
  example: The training session lasts an hour.

- term: setback
  partOfSpeech: noun
  definition: a problem that delays progress
  example: The project suffered a setback.

- term: setting
  partOfSpeech: noun
  definition: the place or situation in which something happens
  example: A classroom is the setting for most of our research.

- term: setting
  partOfSpeech: noun
  definition: a choice that controls how a device works
  example: You can change the setting later.

- term: settlement
  partOfSpeech: noun
  definition: an official agreement that ends a dispute
  example: They reached a settlement out of court.

- term: settlement
  partOfSpeech: noun
  definition: a place where people have come to live
  example: It is the oldest settlement on the island.

- term: severe
  partOfSpeech: adjective
  definition: very bad or serious
  example: The storm caused severe damage.

- term: shareholder
  partOfSpeech: noun
  definition: someone who owns shares in a company
  example: Shareholders will vote on the deal.

- term: shed
  partOfSpeech: verb
  definition: to get rid of something, or let it fall
  example: The firm will shed 200 jobs.

- term: shed
  partOfSpeech: noun
  definition: a small building for storing things
  example: The tools are in the shed.

- term: sheer
  partOfSpeech: adjective
  definition: used to stress how large or complete something is
  example: The sheer size of the task scared me.

- term: sheer
  partOfSpeech: adjective
  definition: very steep
  example: There is a sheer drop to the sea.

- term: shortage
  partOfSpeech: noun
  definition: a situation in which there is not enough of something
  example: There is a shortage of nurses.

- term: shortcoming
  partOfSpeech: noun
  definition: a fault or weakness
  example: The plan has several shortcomings.

- term: shortfall
  partOfSpeech: noun
  definition: the amount by which something is less than what is needed
  example: We face a shortfall of £2 million.

- term: shrink
  partOfSpeech: verb
  definition: to become or make something smaller
  example: The economy shrank last year.

- term: sidestep
  partOfSpeech: verb
  definition: to avoid a question or problem
  example: The minister sidestepped the question.

- term: significance
  partOfSpeech: noun
  definition: the importance or meaning of something
  example: Few people saw the significance of the discovery.

- term: significant
  partOfSpeech: adjective
  definition: large or important enough to matter
  example: There was a significant rise in costs.

- term: significantly
  partOfSpeech: adverb
  definition: by a large or important amount
  example: Prices have risen significantly.

- term: signify
  partOfSpeech: verb
  definition: to mean or be a sign of something
  example: A red light signifies danger.

- term: similar
  partOfSpeech: adjective
  definition: almost the same
  example: Our results were similar to theirs.

- term: simulate
  partOfSpeech: verb
  definition: to copy real conditions, usually with a computer
  example: The program simulates a flight.

- term: simulation
  partOfSpeech: noun
  definition: a copy of a real situation, used for study or training
  example: We ran a computer simulation.

- term: simultaneously
  partOfSpeech: adverb
  definition: at the same time
  example: Both events took place simultaneously.

- term: site
  partOfSpeech: noun
  definition: a place where something is, happened or is being built
  example: Helmets must be worn on the building site.

- term: site
  partOfSpeech: noun
  definition: a website
  example: The site was down for an hour.

- term: skew
  partOfSpeech: verb
  definition: to make results unbalanced or inaccurate
  example: One large order can skew the average.

- term: skill
  partOfSpeech: noun
  definition: the ability to do something well, gained by practice
  example: She has strong writing skills.

- term: skillset
  partOfSpeech: noun
  definition: the range of skills that someone has
  example: The role needs a broad skillset.

- term: slash
  partOfSpeech: verb
  definition: to reduce something by a lot
  example: The airline slashed its prices.

- term: slump
  partOfSpeech: noun
  definition: a sudden large fall
  example: There was a slump in house prices.

- term: slump
  partOfSpeech: verb
  definition: to fall suddenly by a lot
  example: Profits slumped last year.

- term: smartphone
  partOfSpeech: noun
  definition: a mobile phone that runs apps and uses the internet
  example: Most people pay by smartphone.

- term: sneer
  partOfSpeech: verb
  definition: to speak or smile in a way that shows no respect
  example: It’s easy to sneer at beginners.

- term: soar
  partOfSpeech: verb
  definition: to rise very quickly or fly high
  example: Energy prices soared.

- term: social media
  partOfSpeech: noun
  definition: websites and apps where people share posts
  example: The story spread on social media.

- term: socket
  partOfSpeech: noun
  definition: the place in a wall where you plug in a device
  example: Is there a socket near the desk?

- term: socket
  partOfSpeech: noun
  definition: a hollow that something fits into
  example: The ball of the hip sits in a socket.

- term: software
  partOfSpeech: noun
  definition: computer programs
  example: We develop accounting software.

- term: soil
  partOfSpeech: noun
  definition: the top layer of earth, in which plants grow
  example: The soil here is very dry.

- term: solar
  partOfSpeech: adjective
  definition: connected with the Sun, or using its energy
  example: We installed solar panels.

- term: sole
  partOfSpeech: adjective
  definition: only
  example: She is the sole owner.

- term: solely
  partOfSpeech: adverb
  definition: only
  example: He is solely responsible.

- term: solid
  partOfSpeech: adjective
  definition: hard or firm, not liquid or gas
  example: The lake was solid ice.

- term: solid
  partOfSpeech: adjective
  definition: good and able to be trusted
  example: We have solid evidence.

- term: solution
  partOfSpeech: noun
  definition: a way of solving a problem
  example: We found a simple solution.

- term: solution
  partOfSpeech: noun
  definition: a liquid with a substance dissolved in it
  example: Rinse the lenses in a salt solution.

- term: somewhat
  partOfSpeech: adverb
  definition: a little, or fairly
  example: The results were somewhat surprising.

- term: sophisticated
  partOfSpeech: adjective
  definition: advanced and complex
  example: The lab uses sophisticated equipment.

- term: sophisticated
  partOfSpeech: adjective
  definition: knowing a lot about culture and the world
  example: She has sophisticated tastes.

- term: sovereignty
  partOfSpeech: noun
  definition: a country’s power to govern itself
  example: Both states claim sovereignty over the island.

- term: sparingly
  partOfSpeech: adverb
  definition: in small amounts
  example: Use exclamation marks sparingly.

- term: spark
  partOfSpeech: verb
  definition: to make something start suddenly
  example: The remark sparked a debate.

- term: spark
  partOfSpeech: noun
  definition: a tiny piece of burning material or flash of electricity
  example: A spark started the fire.

- term: species
  partOfSpeech: noun
  definition: a type of animal or plant whose members can breed together
  example: Many species of bird nest here.

- term: specific
  partOfSpeech: adjective
  definition: exact and detailed, or relating to one particular thing
  example: Can you give a specific example?

- term: specifically
  partOfSpeech: adverb
  definition: for one particular purpose, or in exact terms
  example: The course is designed specifically for nurses.

- term: specify
  partOfSpeech: verb
  definition: to state something exactly
  example: Please specify a date.

- term: specimen
  partOfSpeech: noun
  definition: an example of a plant, animal or substance that is studied
  example: The museum has thousands of specimens.

- term: spectrum
  partOfSpeech: noun
  definition: a complete range between two opposites
  example: Voters across the political spectrum agree.

- term: spectrum
  partOfSpeech: noun
  definition: the range of colours or waves that light and other energy divide into
  example: Red is at one end of the spectrum.

- term: speculate
  partOfSpeech: verb
  definition: to guess without knowing the facts
  example: I don’t want to speculate about the cause.

- term: speculation
  partOfSpeech: noun
  definition: guessing without knowing the facts
  example: There is speculation that she will resign.

- term: speculation
  partOfSpeech: noun
  definition: risky buying and selling in the hope of quick profit
  example: Property speculation pushed prices up.

- term: sponsor
  partOfSpeech: noun
  definition: a company or person that pays for an event or supports someone
  example: The bank is our main sponsor.

- term: sponsor
  partOfSpeech: verb
  definition: to support an event or person with money or official backing
  example: My employer sponsored my visa.

- term: spur
  partOfSpeech: verb
  definition: to make something happen, or encourage someone to act
  example: Low rates spurred investment.

- term: squander
  partOfSpeech: verb
  definition: to waste money, time or a chance
  example: They squandered their early lead.

- term: stability
  partOfSpeech: noun
  definition: the state of being steady and not likely to change
  example: Businesses need political stability.

- term: stable
  partOfSpeech: adjective
  definition: steady and not likely to change
  example: Prices have stayed stable.

- term: stake
  partOfSpeech: noun
  definition: a share in a business, or an interest in its success
  example: She owns a small stake in the company.

- term: stake
  partOfSpeech: noun
  definition: what you may win or lose in a risky situation
  example: The stakes are high in this election.

- term: stance
  partOfSpeech: noun
  definition: a publicly stated opinion or position
  example: What is their stance on tax?

- term: standard
  partOfSpeech: noun
  definition: a level of quality that people expect
  example: The work was of a high standard.

- term: standard
  partOfSpeech: adjective
  definition: normal or usual
  example: This is our standard contract.

- term: statistic
  partOfSpeech: noun
  definition: a number that gives a fact about a group
  example: The statistics show that crime has fallen.

- term: status
  partOfSpeech: noun
  definition: the state of a process at a particular time
  example: What’s the status of my order?

- term: status
  partOfSpeech: noun
  definition: a person’s legal or social position
  example: Doctors have high status.

- term: steep
  partOfSpeech: adjective
  definition: rising or falling sharply
  example: There was a steep rise in rents.

- term: stem
  partOfSpeech: verb
  definition: to come from or be caused by something
  example: The problem stems from poor planning.

- term: stem
  partOfSpeech: verb
  definition: to stop something from spreading or increasing
  example: They acted to stem the losses.

- term: stem
  partOfSpeech: noun
  definition: the long, thin part of a plant
  example: Cut the stems before putting the roses in water.

- term: stereotype
  partOfSpeech: noun
  definition: a fixed, often wrong idea about a type of person
  example: The film challenges stereotypes.

- term: stimulate
  partOfSpeech: verb
  definition: to make something grow or become more active
  example: Tax cuts may stimulate the economy.

- term: stimulus
  partOfSpeech: noun
  definition: something that causes activity or a reaction
  example: The government announced an economic stimulus.

- term: stock
  partOfSpeech: noun
  definition: shares in a company
  example: He invests in technology stocks.

- term: stock
  partOfSpeech: noun
  definition: the goods that a shop or company has available
  example: That size is out of stock.

- term: stockpile
  partOfSpeech: verb
  definition: to collect a large supply for the future
  example: Shoppers stockpiled rice.

- term: stockpile
  partOfSpeech: noun
  definition: a large supply kept for the future
  example: The country has a stockpile of vaccines.

- term: straightforward
  partOfSpeech: adjective
  definition: simple and easy to understand
  example: The process is straightforward.

- term: strain
  partOfSpeech: noun
  definition: pressure that causes difficulty
  example: Hospitals are under strain.

- term: strain
  partOfSpeech: noun
  definition: a type of a virus, bacterium or plant
  example: A new strain of flu is spreading.

- term: strain
  partOfSpeech: verb
  definition: to put too much pressure on something
  example: A long dispute can strain relations.

- term: strategic
  partOfSpeech: adjective
  definition: done as part of a long-term plan, or important to one
  example: It was a strategic decision to enter India.

- term: strategy
  partOfSpeech: noun
  definition: a plan for achieving something over time
  example: We need a new marketing strategy.

- term: streaming
  partOfSpeech: noun
  definition: playing video or music directly from the internet
  example: Streaming has replaced discs.

- term: strenuous
  partOfSpeech: adjective
  definition: needing or showing great effort
  example: Avoid strenuous exercise.

- term: stress
  partOfSpeech: noun
  definition: worry and pressure caused by a difficult situation
  example: Exercise helps to reduce stress.

- term: stress
  partOfSpeech: noun
  definition: extra force on a syllable or an object
  example: The stress is on the first syllable.

- term: stress
  partOfSpeech: verb
  definition: to say strongly that something is important
  example: She stressed the need for care.

- term: striking
  partOfSpeech: adjective
  definition: very easy to notice
  example: There is a striking difference between the two groups.

- term: structure
  partOfSpeech: noun
  definition: the way that the parts of something are arranged
  example: Your essay has a clear structure.

- term: structure
  partOfSpeech: noun
  definition: something that has been built
  example: The tower is a steel structure.

- term: struggle
  partOfSpeech: verb
  definition: to find something very difficult
  example: Many students struggle with grammar.

- term: struggle
  partOfSpeech: noun
  definition: a long, hard effort
  example: Paying the rent is a struggle.

- term: sturdy
  partOfSpeech: adjective
  definition: strong and solid
  example: You need sturdy boots.

- term: subjective
  partOfSpeech: adjective
  definition: based on personal opinion
  example: Taste is subjective.

- term: submission
  partOfSpeech: noun
  definition: the handing in of a document, or the document itself
  example: The deadline for submissions is Friday.

- term: submit
  partOfSpeech: verb
  definition: to formally hand in a document or proposal
  example: Submit your essay by noon.

- term: subscription
  partOfSpeech: noun
  definition: a regular payment to use a service
  example: I cancelled my subscription.

- term: subsequent
  partOfSpeech: adjective
  definition: coming later
  example: Subsequent tests confirmed the result.

- term: subsequently
  partOfSpeech: adverb
  definition: later
  example: The decision was subsequently reversed.

- term: subsidiary
  partOfSpeech: noun
  definition: a company that is owned by a larger one
  example: She runs the French subsidiary.

- term: subsidy
  partOfSpeech: noun
  definition: money that a government pays to keep a price low or support an industry
  example: Farmers receive subsidies.

- term: substance
  partOfSpeech: noun
  definition: a type of solid, liquid or gas
  example: The substance is harmful to fish.

- term: substance
  partOfSpeech: noun
  definition: real importance or truth
  example: There is no substance to the rumour.

- term: substantial
  partOfSpeech: adjective
  definition: large in amount or importance
  example: We made substantial savings.

- term: substantially
  partOfSpeech: adverb
  definition: by a large amount
  example: Costs have risen substantially.

- term: substitute
  partOfSpeech: noun
  definition: something or someone used instead of another
  example: There is no substitute for practice.

- term: substitute
  partOfSpeech: verb
  definition: to use one thing instead of another
  example: You can substitute oil for butter.

- term: subtle
  partOfSpeech: adjective
  definition: small and not easy to notice
  example: There is a subtle difference in meaning.

- term: successive
  partOfSpeech: adjective
  definition: following one after another
  example: Profits fell for three successive years.

- term: sufficient
  partOfSpeech: adjective
  definition: enough
  example: We don’t have sufficient evidence.

- term: summit
  partOfSpeech: noun
  definition: a meeting of the leaders of several countries
  example: The climate summit opens today.

- term: summit
  partOfSpeech: noun
  definition: the top of a mountain
  example: We reached the summit at noon.

- term: superficial
  partOfSpeech: adjective
  definition: only on the surface; not thorough
  example: The report gives a superficial analysis.

- term: supplement
  partOfSpeech: verb
  definition: to add something in order to improve or complete
  example: She supplements her income by teaching.

- term: supplement
  partOfSpeech: noun
  definition: something extra that is added
  example: He takes vitamin supplements.

- term: supply
  partOfSpeech: noun
  definition: the amount of something that is available to use
  example: The town’s water supply is running low.

- term: supply
  partOfSpeech: verb
  definition: to provide something that is needed
  example: They supply parts to car makers.

- term: suppress
  partOfSpeech: verb
  definition: to stop something from growing, being felt or becoming known
  example: The drug suppresses the immune system.

- term: surface
  partOfSpeech: noun
  definition: the outside or top layer of something
  example: The robot landed on the surface of Mars.

- term: surface
  partOfSpeech: verb
  definition: to appear or become known
  example: Problems surfaced after the launch.

- term: surge
  partOfSpeech: noun
  definition: a sudden large increase
  example: There was a surge in demand.

- term: surge
  partOfSpeech: verb
  definition: to increase or move forward suddenly
  example: Prices surged overnight.

- term: surpass
  partOfSpeech: verb
  definition: to be better or greater than something
  example: Sales surpassed our expectations.

- term: surplus
  partOfSpeech: noun
  definition: an amount that is more than what is needed or spent
  example: The country has a trade surplus.

- term: surroundings
  partOfSpeech: noun
  definition: the place and conditions around you
  example: I work best in quiet surroundings.

- term: surveillance
  partOfSpeech: noun
  definition: the close watching of a person, place or disease
  example: The building is under video surveillance.

- term: survey
  partOfSpeech: noun
  definition: a set of questions put to many people to learn their opinions or habits
  example: Our survey shows that most staff are happy.

- term: survey
  partOfSpeech: noun
  definition: a detailed study of land, a building or the sky
  example: A survey of the coast found new reefs.

- term: survey
  partOfSpeech: verb
  definition: to ask many people questions, or to examine something as a whole
  example: We surveyed 200 customers.

- term: susceptible
  partOfSpeech: adjective
  definition: likely to be affected or harmed by something
  example: Children are susceptible to colds.

- term: suspend
  partOfSpeech: verb
  definition: to stop something officially for a time
  example: Flights were suspended.

- term: suspend
  partOfSpeech: verb
  definition: to make someone leave a job or school for a time as a punishment
  example: He was suspended for a week.

- term: suspend
  partOfSpeech: verb
  definition: to hang something
  example: A lamp was suspended from the ceiling.

- term: sustain
  partOfSpeech: verb
  definition: to keep something going for a long time
  example: We can’t sustain this pace.

- term: sustain
  partOfSpeech: verb
  definition: to suffer damage or injury
  example: He sustained minor injuries.

- term: sustainability
  partOfSpeech: noun
  definition: the ability to continue without harming the environment or using up resources
  example: Sustainability guides our design.

- term: sustainable
  partOfSpeech: adjective
  definition: able to continue for a long time without causing harm
  example: We need sustainable sources of energy.

- term: sweeping
  partOfSpeech: adjective
  definition: affecting many things, or too general
  example: The law makes sweeping changes.

- term: swiftly
  partOfSpeech: adverb
  definition: quickly
  example: The bank acted swiftly.

- term: syllable
  partOfSpeech: noun
  definition: a part of a word with one vowel sound
  example: “Water” has two syllables.

- term: symptom
  partOfSpeech: noun
  definition: a sign that you have an illness or a problem
  example: Fever is a common symptom.

- term: synthetic
  partOfSpeech: adjective
  definition: made by people from chemicals, not natural
  example: The jacket is made of synthetic fibres.

- term: systematic
  partOfSpeech: adjective
  definition: done in an organised, thorough way
  example: We need a systematic approach.
