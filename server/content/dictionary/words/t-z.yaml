- term: tackle
  partOfSpeech: verb
  definition: to deal with a difficult problem
  example: The city is tackling air pollution.

- term: takeover
  partOfSpeech: noun
  definition: the buying of one company by another
  example: Shareholders approved the takeover.

- term: tangible
  partOfSpeech: adjective
  definition: real enough to be seen or measured
  example: We want tangible results.

- term: tariff
  partOfSpeech: noun
  definition: a tax on goods that come into a country
  example: They put a tariff on imported steel.

- term: tariff
  partOfSpeech: noun
  definition: a list of prices for a service
  example: I switched to a cheaper energy tariff.

- term: task
  partOfSpeech: noun
  definition: a piece of work that has to be done
  example: My first task was to update the website.

- term: technical
  partOfSpeech: adjective
  definition: connected with machines, systems or specialist knowledge
  example: We’re having technical problems.

- term: technique
  partOfSpeech: noun
  definition: a particular way of doing something that needs skill
  example: They used a new technique to date the bones.

- term: technology
  partOfSpeech: noun
  definition: machines, tools and methods that come from science
  example: New technology has changed how we work.

- term: teem
  partOfSpeech: verb
  definition: to be full of people or animals
  example: The river teems with fish.

- term: temporary
  partOfSpeech: adjective
  definition: lasting for only a short time
  example: It’s a temporary job.

- term: tend
  partOfSpeech: verb
  definition: to usually do something or be likely to
  example: I tend to work better in the morning.

- term: tendency
  partOfSpeech: noun
  definition: a habit of behaving or developing in a particular way
  example: He has a tendency to interrupt.

- term: tender
  partOfSpeech: noun
  definition: a formal offer to do work at a stated price
  example: Three firms submitted tenders.

- term: tender
  partOfSpeech: adjective
  definition: soft, gentle or painful to touch
  example: Cook the meat until it is tender.

- term: tension
  partOfSpeech: noun
  definition: a feeling of worry or lack of trust between people
  example: There is tension between the two teams.

- term: tension
  partOfSpeech: noun
  definition: how tightly something is stretched
  example: Check the tension of the rope.

- term: tentative
  partOfSpeech: adjective
  definition: not yet certain
  example: We have a tentative date for the launch.

- term: term
  partOfSpeech: noun
  definition: a word or phrase with a particular meaning
  example: “Bandwidth” is a technical term.

- term: term
  partOfSpeech: noun
  definition: a fixed period of time, such as part of a school year or a time in office
  example: The president is in her second term.

- term: term
  partOfSpeech: noun
  definition: one of the conditions of an agreement
  example: Read the terms of the contract carefully.

- term: term
  partOfSpeech: verb
  definition: to give something a particular name
  example: The period is often termed a golden age.

- term: terminate
  partOfSpeech: verb
  definition: to end something
  example: They terminated his contract.

- term: testimony
  partOfSpeech: noun
  definition: a formal statement of what someone knows, especially in court
  example: Her testimony convinced the jury.

- term: thankless
  partOfSpeech: adjective
  definition: difficult, and unlikely to bring any praise
  example: Taking the minutes is a thankless task.

- term: theoretical
  partOfSpeech: adjective
  definition: based on ideas rather than practice
  example: The risk is only theoretical.

- term: theory
  partOfSpeech: noun
  definition: an idea or set of ideas that explains something
  example: The data supports the theory.

- term: therapy
  partOfSpeech: noun
  definition: treatment for an illness, often over a long time
  example: She is having speech therapy.

- term: thereby
  partOfSpeech: adverb
  definition: in that way
  example: We cut waste, thereby saving money.

- term: therefore
  partOfSpeech: adverb
  definition: for that reason
  example: The data is old and therefore unreliable.

- term: thesis
  partOfSpeech: noun
  definition: a long piece of research written for a degree
  example: She is writing her thesis.

- term: thesis
  partOfSpeech: noun
  definition: the main claim of an argument
  example: State your thesis in the first paragraph.

- term: thorough
  partOfSpeech: adjective
  definition: careful and complete
  example: They made a thorough check.

- term: threat
  partOfSpeech: noun
  definition: something that may cause harm
  example: Pollution is a threat to wildlife.

- term: threat
  partOfSpeech: noun
  definition: a statement that you will harm someone unless they do what you want
  example: He ignored their threats.

- term: threaten
  partOfSpeech: verb
  definition: to be likely to harm something
  example: Rising seas threaten the islands.

- term: threaten
  partOfSpeech: verb
  definition: to say that you will cause harm unless you get what you want
  example: The union threatened to strike.

- term: threshold
  partOfSpeech: noun
  definition: the level at which something starts to happen
  example: You pay tax above a certain threshold.

- term: thrive
  partOfSpeech: verb
  definition: to grow strongly or do very well
  example: Some people thrive under pressure.

- term: thus
  partOfSpeech: adverb
  definition: as a result, or in this way
  example: Costs fell, thus raising profits.

- term: timeframe
  partOfSpeech: noun
  definition: the period in which something should happen
  example: Two weeks is a tight timeframe.

- term: timeline
  partOfSpeech: noun
  definition: a plan or record of when things happen
  example: What’s the timeline for the move?

- term: tissue
  partOfSpeech: noun
  definition: the material that animals and plants are made of
  example: The scan shows damaged brain tissue.

- term: tissue
  partOfSpeech: noun
  definition: a piece of soft paper for wiping
  example: She handed me a tissue.

- term: tolerate
  partOfSpeech: verb
  definition: to accept or survive something unpleasant
  example: We don’t tolerate bullying.

- term: toll
  partOfSpeech: noun
  definition: the number of deaths or the harm that something causes
  example: The death toll rose to twelve.

- term: toll
  partOfSpeech: noun
  definition: money paid to use a road or bridge
  example: There’s a toll on the motorway.

- term: tone
  partOfSpeech: noun
  definition: the attitude that your words or voice show
  example: The tone of the email was too blunt.

- term: tone
  partOfSpeech: noun
  definition: the quality of a sound or colour
  example: The room is painted in warm tones.

- term: toxic
  partOfSpeech: adjective
  definition: poisonous
  example: The factory released toxic gas.

- term: toxic
  partOfSpeech: adjective
  definition: very unpleasant and harmful to people
  example: She left a toxic workplace.

- term: trace
  partOfSpeech: verb
  definition: to find where something came from or has gone
  example: We traced the error to a faulty cable.

- term: trace
  partOfSpeech: noun
  definition: a very small amount or sign
  example: Tests found traces of lead.

- term: trait
  partOfSpeech: noun
  definition: a quality of a person or living thing
  example: Honesty is her best trait.

- term: trajectory
  partOfSpeech: noun
  definition: the path that something follows as it moves or develops
  example: The company is on an upward trajectory.

- term: transaction
  partOfSpeech: noun
  definition: one act of buying, selling or moving money
  example: There is a fee for each transaction.

- term: transfer
  partOfSpeech: verb
  definition: to move someone or something from one place to another
  example: I’ll transfer the money today.

- term: transfer
  partOfSpeech: noun
  definition: a move from one place or person to another
  example: You can pay by bank transfer.

- term: transform
  partOfSpeech: verb
  definition: to change something completely
  example: The internet transformed shopping.

- term: transformative
  partOfSpeech: adjective
  definition: causing a major change, usually for the better
  example: The course was transformative.

- term: transition
  partOfSpeech: noun
  definition: a change from one state to another
  example: The transition to clean energy will take years.

- term: transitory
  partOfSpeech: adjective
  definition: lasting only a short time
  example: They thought that inflation was transitory.

- term: transmission
  partOfSpeech: noun
  definition: the passing on of a disease or a signal
  example: Masks reduce transmission of the virus.

- term: transmit
  partOfSpeech: verb
  definition: to send a signal, or pass on a disease
  example: Mosquitoes transmit malaria.

- term: transparency
  partOfSpeech: noun
  definition: openness about how things are done
  example: We need more transparency on pay.

- term: transparent
  partOfSpeech: adjective
  definition: open and honest
  example: The process should be fair and transparent.

- term: transparent
  partOfSpeech: adjective
  definition: clear enough to see through
  example: The box has a transparent lid.

- term: treatment
  partOfSpeech: noun
  definition: medical care for an illness or injury
  example: He is having treatment for cancer.

- term: treatment
  partOfSpeech: noun
  definition: the way that someone or something is dealt with
  example: All staff deserve equal treatment.

- term: treaty
  partOfSpeech: noun
  definition: a formal agreement between countries
  example: They signed a peace treaty.

- term: trend
  partOfSpeech: noun
  definition: a general direction of change
  example: There is a trend towards remote work.

- term: trial
  partOfSpeech: noun
  definition: a test of whether something works or is safe
  example: The drug is in clinical trials.

- term: trial
  partOfSpeech: noun
  definition: the process in which a court decides whether someone is guilty
  example: The murder trial starts on Monday.

- term: trigger
  partOfSpeech: verb
  definition: to make something start
  example: The news triggered a fall in prices.

- term: trigger
  partOfSpeech: noun
  definition: something that makes a reaction start
  example: Stress is a common trigger for headaches.

- term: trivial
  partOfSpeech: adjective
  definition: not important, or very easy
  example: It’s a trivial mistake.

- term: tuition
  partOfSpeech: noun
  definition: teaching, or the money paid for it
  example: Tuition fees have risen.

- term: tumble
  partOfSpeech: verb
  definition: to fall quickly
  example: Prices tumbled last week.

- term: tumour
  partOfSpeech: noun
  definition: a lump of cells that grow in an abnormal way
  example: Surgeons removed the tumour.

- term: turbine
  partOfSpeech: noun
  definition: a machine whose blades are turned by wind, water or steam to make power
  example: The wind turbines are offshore.

- term: turnover
  partOfSpeech: noun
  definition: the total sales of a business in a period
  example: The firm has an annual turnover of £5 million.

- term: turnover
  partOfSpeech: noun
  definition: the rate at which staff leave and are replaced
  example: Staff turnover is high.

- term: typically
  partOfSpeech: adverb
  definition: usually
  example: Delivery typically takes two days.

- term: ubiquitous
  partOfSpeech: adjective
  definition: found everywhere
  example: Smartphones are now ubiquitous.

- term: ultimate
  partOfSpeech: adjective
  definition: final, or greatest
  example: Our ultimate goal is to open a shop.

- term: ultimately
  partOfSpeech: adverb
  definition: in the end
  example: Ultimately, it’s your decision.

- term: unanimous
  partOfSpeech: adjective
  definition: agreed by everyone
  example: The vote was unanimous.

- term: uncertainty
  partOfSpeech: noun
  definition: a situation in which you cannot be sure what is true or will happen
  example: There is uncertainty about the company’s future.

- term: underestimate
  partOfSpeech: verb
  definition: to think that something is smaller or easier than it is
  example: We underestimated the cost.

- term: undergo
  partOfSpeech: verb
  definition: to experience a change, test or treatment
  example: She underwent surgery last week.

- term: underlying
  partOfSpeech: adjective
  definition: real or basic, although not easy to see
  example: We must find the underlying cause.

- term: undermine
  partOfSpeech: verb
  definition: to make something weaker gradually
  example: The scandal undermined public trust.

- term: underpin
  partOfSpeech: verb
  definition: to support or form the basis of something
  example: Trust underpins every team.

- term: understandably
  partOfSpeech: adverb
  definition: for reasons that are easy to understand
  example: She was understandably upset.

- term: understate
  partOfSpeech: verb
  definition: to make something seem smaller than it is
  example: The figures understate the problem.

- term: undertake
  partOfSpeech: verb
  definition: to start or agree to do a piece of work
  example: The team undertook a review of safety.

- term: underway
  partOfSpeech: adjective
  definition: already started
  example: The work is underway.

- term: uniform
  partOfSpeech: adjective
  definition: the same in every part or case
  example: The temperature is uniform.

- term: uniform
  partOfSpeech: noun
  definition: special clothes worn by all members of a group
  example: Nurses wear a uniform.

- term: union
  partOfSpeech: noun
  definition: an organisation of workers that protects their rights
  example: The union called a strike.

- term: union
  partOfSpeech: noun
  definition: a group of countries or things joined together
  example: The two states formed a union.

- term: unique
  partOfSpeech: adjective
  definition: unlike anything else
  example: Each user has a unique number.

- term: unison
  partOfSpeech: noun
  definition: “in unison” means together, at the same time
  example: They all answered in unison.

- term: unlikely
  partOfSpeech: adjective
  definition: probably not going to happen or be true
  example: It’s unlikely to rain.

- term: unprecedented
  partOfSpeech: adjective
  definition: never having happened before
  example: Demand reached unprecedented levels.

- term: unscrupulous
  partOfSpeech: adjective
  definition: dishonest and unfair in order to get what you want
  example: Unscrupulous sellers hide the fees.

- term: unveil
  partOfSpeech: verb
  definition: to show or announce something for the first time
  example: The firm unveiled its new phone.

- term: upfront
  partOfSpeech: adjective
  definition: honest and direct; paid in advance
  example: Be upfront about the cost.

- term: upgrade
  partOfSpeech: verb
  definition: to change to something newer or better
  example: We upgraded our software.

- term: upgrade
  partOfSpeech: noun
  definition: a change to something newer or better
  example: The system needs an upgrade.

- term: uphold
  partOfSpeech: verb
  definition: to support a law, principle or decision
  example: The court upheld the ban.

- term: urban
  partOfSpeech: adjective
  definition: in a town or city
  example: Most people now live in urban areas.

- term: urge
  partOfSpeech: verb
  definition: to advise someone strongly to do something
  example: Doctors urged people to stay at home.

- term: urge
  partOfSpeech: noun
  definition: a strong wish to do something
  example: I had a sudden urge to laugh.

- term: utilise
  partOfSpeech: verb
  definition: to use
  example: The system utilises solar power.

- term: utility
  partOfSpeech: noun
  definition: a service such as water, gas or electricity, or the company that supplies it
  example: The rent includes utility bills.

- term: utility
  partOfSpeech: noun
  definition: usefulness
  example: I doubt the utility of this test.

- term: vacancy
  partOfSpeech: noun
  definition: a job or room that is available
  example: We have a vacancy for a designer.

- term: vaccine
  partOfSpeech: noun
  definition: a medicine that trains the body to fight a disease
  example: There is a new flu vaccine.

- term: valid
  partOfSpeech: adjective
  definition: officially acceptable
  example: The ticket is valid for a month.

- term: valid
  partOfSpeech: adjective
  definition: based on good reasons
  example: That’s a valid point.

- term: validate
  partOfSpeech: verb
  definition: to check or show that something is correct
  example: The results were validated by a second team.

- term: value
  partOfSpeech: noun
  definition: how much something is worth, or how useful it is
  example: The value of the house has doubled.

- term: value
  partOfSpeech: noun
  definition: a belief about what is right and important
  example: We share the same values.

- term: value
  partOfSpeech: noun
  definition: a number or amount in a calculation
  example: Enter a value between 1 and 10.

- term: value
  partOfSpeech: verb
  definition: to think that someone or something is important
  example: I value your opinion.

- term: vanish
  partOfSpeech: verb
  definition: to disappear suddenly or completely
  example: The file had vanished.

- term: vanishingly
  partOfSpeech: adverb
  definition: extremely, of something small or rare
  example: The risk is vanishingly small.

- term: variable
  partOfSpeech: noun
  definition: something that can change and affect a result
  example: Age was the most important variable.

- term: variable
  partOfSpeech: adjective
  definition: often changing
  example: The quality is variable.

- term: variation
  partOfSpeech: noun
  definition: a difference or change in amount or form
  example: There is wide variation in prices.

- term: variety
  partOfSpeech: noun
  definition: a range of different things
  example: We offer a variety of courses.

- term: variety
  partOfSpeech: noun
  definition: one type of a plant or thing
  example: This variety of apple is very sweet.

- term: various
  partOfSpeech: adjective
  definition: several and different
  example: We tried various methods.

- term: vary
  partOfSpeech: verb
  definition: to be different in different cases
  example: Prices vary from shop to shop.

- term: vast
  partOfSpeech: adjective
  definition: extremely large
  example: The vast majority agreed.

- term: velocity
  partOfSpeech: noun
  definition: speed in a particular direction
  example: They measured the wind’s velocity.

- term: vendor
  partOfSpeech: noun
  definition: a company or person that sells something
  example: We compared three software vendors.

- term: venture
  partOfSpeech: noun
  definition: a new business or project that involves risk
  example: The two firms started a joint venture.

- term: venture
  partOfSpeech: verb
  definition: to go somewhere or try something risky
  example: Few tourists venture this far north.

- term: verbatim
  partOfSpeech: adverb
  definition: in exactly the same words
  example: She quoted him verbatim.

- term: verdict
  partOfSpeech: noun
  definition: a court’s decision, or an opinion after testing something
  example: The jury reached a verdict.

- term: verify
  partOfSpeech: verb
  definition: to check that something is true
  example: We could not verify the claim.

- term: versatile
  partOfSpeech: adjective
  definition: able to do or be used for many things
  example: It’s a versatile tool.

- term: version
  partOfSpeech: noun
  definition: one form of something that exists in several forms
  example: Download the latest version.

- term: vessel
  partOfSpeech: noun
  definition: a ship or large boat
  example: A fishing vessel rescued them.

- term: vessel
  partOfSpeech: noun
  definition: a tube that carries blood in the body
  example: Smoking damages blood vessels.

- term: veteran
  partOfSpeech: noun
  definition: someone with long experience, or who has served in the armed forces
  example: She is a veteran of the tech industry.

- term: viable
  partOfSpeech: adjective
  definition: able to work or succeed
  example: The project is not financially viable.

- term: violate
  partOfSpeech: verb
  definition: to break a law, an agreement or someone’s rights
  example: The company violated safety rules.

- term: virtual
  partOfSpeech: adjective
  definition: done or existing on a computer, not in a physical place
  example: We held a virtual meeting.

- term: virtual
  partOfSpeech: adjective
  definition: almost complete
  example: Traffic came to a virtual stop.

- term: virtually
  partOfSpeech: adverb
  definition: almost
  example: The two plans are virtually identical.

- term: virtually
  partOfSpeech: adverb
  definition: online, not in person
  example: We met virtually.

- term: virus
  partOfSpeech: noun
  definition: a tiny thing that infects living cells and causes disease
  example: The virus spreads through the air.

- term: virus
  partOfSpeech: noun
  definition: a program that damages a computer
  example: The attachment contained a virus.

- term: vital
  partOfSpeech: adjective
  definition: extremely important or necessary
  example: Sleep is vital for health.

- term: vocabulary
  partOfSpeech: noun
  definition: all the words that someone knows or a language has
  example: Reading builds your vocabulary.

- term: volatile
  partOfSpeech: adjective
  definition: likely to change suddenly
  example: Oil prices are volatile.

- term: volume
  partOfSpeech: noun
  definition: the total amount of something
  example: The volume of traffic has doubled.

- term: volume
  partOfSpeech: noun
  definition: how loud a sound is
  example: Turn the volume down.

- term: volume
  partOfSpeech: noun
  definition: one book in a series
  example: The history fills three volumes.

- term: voluntary
  partOfSpeech: adjective
  definition: done by choice, or without pay
  example: Attendance is voluntary.

- term: vulnerability
  partOfSpeech: noun
  definition: a weakness that can be attacked or harmed
  example: The update fixes a security vulnerability.

- term: vulnerable
  partOfSpeech: adjective
  definition: easily harmed
  example: Older people are more vulnerable to flu.

- term: wage
  partOfSpeech: noun
  definition: the money that a worker is paid by the hour or week
  example: The minimum wage rises in April.

- term: warrant
  partOfSpeech: verb
  definition: to be a good enough reason for something
  example: The problem warrants further study.

- term: warrant
  partOfSpeech: noun
  definition: a legal document that lets police act
  example: Police had a search warrant.

- term: wavelength
  partOfSpeech: noun
  definition: the distance between one wave of light or sound and the next
  example: Blue light has a short wavelength.

- term: weave
  partOfSpeech: verb
  definition: to make cloth from threads, or join things into a whole
  example: She weaves real stories into her talks.

- term: webinar
  partOfSpeech: noun
  definition: a talk or class held online
  example: Sign up for our free webinar.

- term: website
  partOfSpeech: noun
  definition: a set of pages on the internet
  example: The details are on our website.

- term: weigh
  partOfSpeech: verb
  definition: to have or measure a particular weight
  example: The parcel weighs two kilos.

- term: weigh
  partOfSpeech: verb
  definition: to consider something carefully before deciding
  example: We weighed the risks against the benefits.

- term: weigh
  partOfSpeech: verb
  definition: to hold something back or worry someone
  example: High prices weigh on growth.

- term: welfare
  partOfSpeech: noun
  definition: health, safety and happiness
  example: The charity works for animal welfare.

- term: welfare
  partOfSpeech: noun
  definition: money and help that the state gives to people in need
  example: Spending on welfare has risen.

- term: well-off
  partOfSpeech: adjective
  definition: having plenty of money
  example: Her parents are fairly well-off.

- term: wellbeing
  partOfSpeech: noun
  definition: the state of being healthy and happy
  example: Sleep matters for your wellbeing.

- term: wholesale
  partOfSpeech: adjective
  definition: connected with selling goods in large amounts to businesses
  example: Wholesale gas prices have fallen.

- term: widespread
  partOfSpeech: adjective
  definition: happening in many places or among many people
  example: There is widespread support for the idea.

- term: withdraw
  partOfSpeech: verb
  definition: to take something back, or stop taking part
  example: He withdrew his application.

- term: withdraw
  partOfSpeech: verb
  definition: to take money out of a bank account
  example: I withdrew fifty pounds.

- term: withstand
  partOfSpeech: verb
  definition: to be strong enough not to be damaged by something
  example: The bridge can withstand earthquakes.

- term: wording
  partOfSpeech: noun
  definition: the exact words used
  example: Can we change the wording of this sentence?

- term: workflow
  partOfSpeech: noun
  definition: the series of steps in a piece of work
  example: The tool speeds up our workflow.

- term: workforce
  partOfSpeech: noun
  definition: all the people who work in a company or country
  example: Half of the workforce is part-time.

- term: workload
  partOfSpeech: noun
  definition: the amount of work that you have to do
  example: My workload has doubled.

- term: workshop
  partOfSpeech: noun
  definition: a class in which people learn by discussing and practising
  example: I went to a writing workshop.

- term: workshop
  partOfSpeech: noun
  definition: a room where things are made or repaired
  example: The car is in the workshop.

- term: workspace
  partOfSpeech: noun
  definition: a place or area for working
  example: I keep my workspace tidy.

- term: wrestle
  partOfSpeech: verb
  definition: to struggle with something difficult, or to fight by holding someone
  example: We wrestled with the problem for weeks.

- term: yield
  partOfSpeech: verb
  definition: to produce a result, profit or crop
  example: The study yielded useful results.

- term: yield
  partOfSpeech: verb
  definition: to stop resisting
  example: The minister yielded to pressure.

- term: yield
  partOfSpeech: noun
  definition: the amount that a crop or an investment produces
  example: Wheat yields fell after the drought.
