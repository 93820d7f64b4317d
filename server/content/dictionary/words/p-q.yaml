- term: pace
  partOfSpeech: noun
  definition: the speed at which something happens
  example: The pace of change is fast.

- term: painstakingly
  partOfSpeech: adverb
  definition: with great care and effort
  example: They painstakingly checked every line.

- term: pandemic
  partOfSpeech: noun
  definition: a disease that spreads across the world
  example: Many shops closed during the pandemic.

- term: panel
  partOfSpeech: noun
  definition: a group of people chosen to discuss or judge something
  example: A panel of experts answered questions.

- term: panel
  partOfSpeech: noun
  definition: a flat piece that forms part of a surface or machine
  example: They put solar panels on the roof.

- term: paradigm
  partOfSpeech: noun
  definition: an accepted way of thinking about or doing something
  example: The discovery created a new paradigm.

- term: parameter
  partOfSpeech: noun
  definition: a limit or setting that controls how something works
  example: We changed one parameter at a time.

- term: parasite
  partOfSpeech: noun
  definition: a plant or animal that lives on another and feeds from it
  example: Malaria is caused by a parasite.

- term: participant
  partOfSpeech: noun
  definition: someone who takes part
  example: Each participant filled in a form.

- term: particle
  partOfSpeech: noun
  definition: a very small piece of matter
  example: The filter traps dust particles.

- term: particularly
  partOfSpeech: adverb
  definition: especially, or more than usual
  example: It was a particularly busy week.

- term: partnership
  partOfSpeech: noun
  definition: an arrangement in which people or organisations work together
  example: The school works in partnership with local firms.

- term: passage
  partOfSpeech: noun
  definition: a short part of a text
  example: Read the passage and answer the questions.

- term: passage
  partOfSpeech: noun
  definition: a narrow way through, or movement through something
  example: A passage leads to the garden.

- term: passage
  partOfSpeech: noun
  definition: the approval of a law
  example: Passage of the bill is not certain.

- term: patch
  partOfSpeech: noun
  definition: a small update that fixes a program
  example: Install the security patch.

- term: patch
  partOfSpeech: noun
  definition: a small area that is different from what is around it
  example: There is a patch of ice on the road.

- term: patent
  partOfSpeech: noun
  definition: the legal right to be the only maker of an invention
  example: They applied for a patent.

- term: pattern
  partOfSpeech: noun
  definition: the regular way in which something happens
  example: The data shows a clear pattern.

- term: pattern
  partOfSpeech: noun
  definition: a repeated design of shapes or colours
  example: The shirt has a flower pattern.

- term: pavement
  partOfSpeech: noun
  definition: the path beside a road for people to walk on
  example: Don’t cycle on the pavement.

- term: payment
  partOfSpeech: noun
  definition: an amount of money paid, or the act of paying
  example: The first payment is due in May.

- term: payroll
  partOfSpeech: noun
  definition: the list of a company’s employees and their pay
  example: We have fifty people on the payroll.

- term: peak
  partOfSpeech: noun
  definition: the highest point or level
  example: Sales reach their peak in December.

- term: peak
  partOfSpeech: noun
  definition: the top of a mountain
  example: Snow covered the peaks.

- term: peak
  partOfSpeech: verb
  definition: to reach the highest level
  example: Inflation peaked at ten per cent.

- term: peer
  partOfSpeech: noun
  definition: someone of the same age, job or level as you
  example: She is respected by her peers.

- term: peer
  partOfSpeech: verb
  definition: to look closely and with difficulty
  example: He peered at the screen.

- term: penalty
  partOfSpeech: noun
  definition: a punishment for breaking a rule or contract
  example: There is a penalty for late payment.

- term: penalty
  partOfSpeech: noun
  definition: a free shot given in a sport after a foul
  example: He scored from a penalty.

- term: pending
  partOfSpeech: adjective
  definition: waiting to be decided or finished
  example: Your application is still pending.

- term: penetrate
  partOfSpeech: verb
  definition: to get into or through something
  example: Light cannot penetrate deep water.

- term: pension
  partOfSpeech: noun
  definition: regular money paid to someone who has retired
  example: She lives on her pension.

- term: perceive
  partOfSpeech: verb
  definition: to see or think of something in a particular way
  example: Silence can be perceived as rude.

- term: percentage
  partOfSpeech: noun
  definition: an amount expressed as a part of 100
  example: What percentage of staff work remotely?

- term: perception
  partOfSpeech: noun
  definition: the way that people see or understand something
  example: Public perception of the company has changed.

- term: perform
  partOfSpeech: verb
  definition: to do a task or action
  example: The tests are performed every day.

- term: perform
  partOfSpeech: verb
  definition: to work or do something well or badly
  example: The team performed well under pressure.

- term: perform
  partOfSpeech: verb
  definition: to act, sing or play for an audience
  example: The band performs tonight.

- term: performance
  partOfSpeech: noun
  definition: how well a person, company or machine does something
  example: His performance at work has improved.

- term: performance
  partOfSpeech: noun
  definition: a play, concert or other show
  example: The performance starts at eight.

- term: periodically
  partOfSpeech: adverb
  definition: from time to time
  example: Check your settings periodically.

- term: perishable
  partOfSpeech: adjective
  definition: going bad quickly
  example: Milk is highly perishable.

- term: permit
  partOfSpeech: verb
  definition: to allow something
  example: Smoking is not permitted here.

- term: permit
  partOfSpeech: noun
  definition: an official document that allows you to do something
  example: You need a work permit.

- term: persist
  partOfSpeech: verb
  definition: to continue to exist or to try
  example: If the problem persists, call us.

- term: persistent
  partOfSpeech: adjective
  definition: continuing for a long time, or refusing to give up
  example: He has a persistent cough.

- term: personnel
  partOfSpeech: noun
  definition: the people who work for an organisation
  example: Only authorised personnel may enter.

- term: perspective
  partOfSpeech: noun
  definition: a way of thinking about something
  example: Try to see it from the customer’s perspective.

- term: pesticide
  partOfSpeech: noun
  definition: a chemical that kills insects that harm crops
  example: Pesticides can kill bees.

- term: petition
  partOfSpeech: noun
  definition: a request to those in power, signed by many people
  example: Thousands signed the petition.

- term: pharmaceutical
  partOfSpeech: adjective
  definition: connected with making medicines
  example: He works for a pharmaceutical company.

- term: phase
  partOfSpeech: noun
  definition: one stage of a process
  example: The project is in its final phase.

- term: phenomenon
  partOfSpeech: noun
  definition: something that happens and can be observed
  example: Remote work is not a new phenomenon.

- term: pioneer
  partOfSpeech: noun
  definition: one of the first people to do something
  example: She was a pioneer of computer science.

- term: pioneer
  partOfSpeech: verb
  definition: to be the first to develop something
  example: The hospital pioneered the treatment.

- term: pipeline
  partOfSpeech: noun
  definition: a long pipe that carries oil or gas
  example: The gas pipeline crosses three countries.

- term: pipeline
  partOfSpeech: noun
  definition: the series of stages that projects, sales or data pass through
  example: We have ten deals in the sales pipeline.

- term: pitch
  partOfSpeech: noun
  definition: a short talk that tries to sell an idea or product
  example: She gave a five-minute sales pitch.

- term: pitch
  partOfSpeech: noun
  definition: a field for playing sport
  example: The players ran onto the pitch.

- term: pitch
  partOfSpeech: noun
  definition: how high or low a sound is
  example: The pitch of his voice rose.

- term: pitch
  partOfSpeech: verb
  definition: to present an idea in order to win support
  example: We pitched the idea to investors.

- term: pitfall
  partOfSpeech: noun
  definition: a hidden danger or common mistake
  example: Here are three pitfalls to avoid.

- term: pithy
  partOfSpeech: adjective
  definition: short, clear and clever
  example: She made a pithy remark.

- term: placebo
  partOfSpeech: noun
  definition: a treatment with no active medicine, used for comparison in trials
  example: Half of the patients got a placebo.

- term: plague
  partOfSpeech: verb
  definition: to cause trouble again and again
  example: The project was plagued by delays.

- term: plague
  partOfSpeech: noun
  definition: a deadly disease that spreads fast
  example: The plague killed millions.

- term: plant
  partOfSpeech: noun
  definition: a living thing with leaves and roots
  example: Water the plants once a week.

- term: plant
  partOfSpeech: noun
  definition: a factory or power station
  example: The car plant employs 2,000 workers.

- term: platform
  partOfSpeech: noun
  definition: a website, app or system on which others build, sell or publish online
  example: The platform has a million users.

- term: platform
  partOfSpeech: noun
  definition: the place where you wait for a train, or a raised surface to stand on
  example: The train leaves from platform two.

- term: plausible
  partOfSpeech: adjective
  definition: likely to be true
  example: That’s a plausible explanation.

- term: pledge
  partOfSpeech: verb
  definition: to promise formally
  example: The government pledged to cut emissions.

- term: pledge
  partOfSpeech: noun
  definition: a formal promise
  example: They kept their election pledge.

- term: plummet
  partOfSpeech: verb
  definition: to fall very fast
  example: Sales plummeted in January.

- term: plunge
  partOfSpeech: verb
  definition: to fall suddenly and a long way
  example: Shares plunged on Monday.

- term: podcast
  partOfSpeech: noun
  definition: a series of audio programmes on the internet
  example: I listen to a podcast on the bus.

- term: policy
  partOfSpeech: noun
  definition: an official plan or set of rules
  example: What is your refund policy?

- term: policy
  partOfSpeech: noun
  definition: an insurance contract
  example: My policy covers theft.

- term: policymaker
  partOfSpeech: noun
  definition: a person who decides the plans of a government or organisation
  example: Policymakers disagree on rates.

- term: poll
  partOfSpeech: noun
  definition: a survey of what people think
  example: A recent poll puts her ahead.

- term: poll
  partOfSpeech: noun
  definition: voting in an election
  example: The polls close at ten.

- term: pollster
  partOfSpeech: noun
  definition: a person or firm that runs opinion polls
  example: The pollsters got it wrong.

- term: pollution
  partOfSpeech: noun
  definition: harmful substances in the air, water or soil
  example: Traffic causes air pollution.

- term: popularise
  partOfSpeech: verb
  definition: to make something known and liked by many people
  example: The book popularised the idea.

- term: population
  partOfSpeech: noun
  definition: all the people or animals that live in an area
  example: The city has a population of two million.

- term: portfolio
  partOfSpeech: noun
  definition: a collection of investments, products or examples of your work
  example: Bring your portfolio to the interview.

- term: portion
  partOfSpeech: noun
  definition: a part of something, or an amount of food for one person
  example: A large portion of the budget goes on rent.

- term: portray
  partOfSpeech: verb
  definition: to show or describe someone in a particular way
  example: The media portrayed him as a hero.

- term: pose
  partOfSpeech: verb
  definition: to cause a problem or danger
  example: The chemicals pose a risk to health.

- term: pose
  partOfSpeech: verb
  definition: to ask a question
  example: The study poses a simple question.

- term: pose
  partOfSpeech: verb
  definition: to sit or stand for a picture
  example: The team posed for a photo.

- term: posit
  partOfSpeech: verb
  definition: to suggest that something is true, as a basis for discussion
  example: Researchers posit that sleep fixes memories.

- term: postulate
  partOfSpeech: verb
  definition: to suggest a theory as a starting point
  example: They postulate a link between the two.

- term: potent
  partOfSpeech: adjective
  definition: powerful
  example: Money is a potent incentive.

- term: potential
  partOfSpeech: adjective
  definition: possible in the future
  example: We met a potential customer.

- term: potential
  partOfSpeech: noun
  definition: the ability to develop or succeed in the future
  example: The idea has great potential.

- term: potentially
  partOfSpeech: adverb
  definition: possibly, in the future
  example: It is a potentially dangerous fault.

- term: practical
  partOfSpeech: adjective
  definition: connected with real situations rather than ideas
  example: The course gives practical advice.

- term: practical
  partOfSpeech: adjective
  definition: sensible and likely to work
  example: That isn’t a practical solution.

- term: pragmatic
  partOfSpeech: adjective
  definition: practical rather than following fixed ideas
  example: We took a pragmatic approach.

- term: precede
  partOfSpeech: verb
  definition: to come before
  example: A short talk preceded the film.

- term: precedent
  partOfSpeech: noun
  definition: an earlier case used as an example for later ones
  example: The ruling sets a precedent.

- term: precise
  partOfSpeech: adjective
  definition: exact
  example: I need the precise figures.

- term: predator
  partOfSpeech: noun
  definition: an animal that kills and eats other animals
  example: Wolves are predators.

- term: predicament
  partOfSpeech: noun
  definition: a difficult situation with no easy way out
  example: She explained her predicament to her boss.

- term: predict
  partOfSpeech: verb
  definition: to say what you think will happen
  example: Experts predict a cold winter.

- term: prediction
  partOfSpeech: noun
  definition: a statement about what you think will happen
  example: Her prediction turned out to be right.

- term: predominantly
  partOfSpeech: adverb
  definition: mostly
  example: The students are predominantly local.

- term: preliminary
  partOfSpeech: adjective
  definition: coming before the main or final thing
  example: These are only preliminary results.

- term: premise
  partOfSpeech: noun
  definition: an idea that an argument is based on
  example: The argument rests on a false premise.

- term: premises
  partOfSpeech: noun
  definition: the buildings and land of a business
  example: Smoking is banned on the premises.

- term: premium
  partOfSpeech: noun
  definition: an extra amount paid above the usual price
  example: People pay a premium for organic food.

- term: premium
  partOfSpeech: noun
  definition: a regular payment for insurance
  example: My car insurance premium went up.

- term: premium
  partOfSpeech: adjective
  definition: of higher quality and price
  example: We sell a premium version too.

- term: preposterous
  partOfSpeech: adjective
  definition: completely unreasonable
  example: That’s a preposterous claim.

- term: prescribe
  partOfSpeech: verb
  definition: to say what medicine a patient should have
  example: The doctor prescribed painkillers.

- term: prescribe
  partOfSpeech: verb
  definition: to state officially what must be done
  example: The law prescribes a fine.

- term: prescription
  partOfSpeech: noun
  definition: a doctor’s written order for medicine
  example: You need a prescription for this drug.

- term: presence
  partOfSpeech: noun
  definition: the fact of being in a place
  example: Tests showed the presence of lead.

- term: preserve
  partOfSpeech: verb
  definition: to keep something safe or unchanged
  example: They want to preserve the old town.

- term: prestigious
  partOfSpeech: adjective
  definition: greatly respected
  example: She won a prestigious award.

- term: presumably
  partOfSpeech: adverb
  definition: probably, as far as you can guess
  example: Presumably he missed the train.

- term: pretext
  partOfSpeech: noun
  definition: a false reason that hides the real one
  example: He left on the pretext of a phone call.

- term: prevail
  partOfSpeech: verb
  definition: to win in the end, or be the most common
  example: Common sense prevailed.

- term: prevalent
  partOfSpeech: adjective
  definition: common in a place or time
  example: The disease is prevalent in cities.

- term: prevent
  partOfSpeech: verb
  definition: to stop something from happening
  example: Regular checks prevent accidents.

- term: previous
  partOfSpeech: adjective
  definition: coming before this one
  example: In my previous job I managed a shop.

- term: previously
  partOfSpeech: adverb
  definition: before now, or before a time in the past
  example: She previously worked in Berlin.

- term: prey
  partOfSpeech: noun
  definition: an animal that is hunted by another
  example: The owl caught its prey.

- term: primarily
  partOfSpeech: adverb
  definition: mainly
  example: The app is primarily for teachers.

- term: primary
  partOfSpeech: adjective
  definition: main or most important
  example: Our primary goal is safety.

- term: primary
  partOfSpeech: adjective
  definition: connected with the education of young children
  example: She teaches at a primary school.

- term: prime
  partOfSpeech: adjective
  definition: main, or of the best kind
  example: Safety is our prime concern.

- term: principal
  partOfSpeech: adjective
  definition: main
  example: Our principal concern is safety.

- term: principal
  partOfSpeech: noun
  definition: the head of a school or college
  example: The principal welcomed the new students.

- term: principle
  partOfSpeech: noun
  definition: a basic rule or idea that explains or guides something
  example: The same principle applies to all cases.

- term: principle
  partOfSpeech: noun
  definition: a belief about what is right
  example: Lying is against my principles.

- term: printer
  partOfSpeech: noun
  definition: a machine that prints, or a person or firm that prints books
  example: The printer is out of paper.

- term: printing
  partOfSpeech: noun
  definition: the making of books or documents with a machine
  example: Printing made books cheap.

- term: prior
  partOfSpeech: adjective
  definition: earlier, or arranged before
  example: No prior experience is needed.

- term: prioritise
  partOfSpeech: verb
  definition: to treat something as more important than other things
  example: We must prioritise safety.

- term: priority
  partOfSpeech: noun
  definition: something that is more important than other things and must come first
  example: Safety is our top priority.

- term: privilege
  partOfSpeech: noun
  definition: a special right or advantage
  example: It was a privilege to work with her.

- term: proactively
  partOfSpeech: adverb
  definition: by acting before a problem appears
  example: We contact clients proactively.

- term: probability
  partOfSpeech: noun
  definition: how likely something is
  example: There is a high probability of rain.

- term: probe
  partOfSpeech: noun
  definition: a spacecraft or tool that collects information
  example: The probe sent back pictures of Jupiter.

- term: probe
  partOfSpeech: noun
  definition: an investigation
  example: Police opened a probe into the payments.

- term: probe
  partOfSpeech: verb
  definition: to investigate by asking or testing
  example: Reporters probed his past.

- term: procedure
  partOfSpeech: noun
  definition: the official or usual way of doing something
  example: Follow the safety procedure.

- term: procedure
  partOfSpeech: noun
  definition: a medical operation
  example: The procedure takes an hour.

- term: proceed
  partOfSpeech: verb
  definition: to continue or go ahead
  example: Shall we proceed with the order?

- term: process
  partOfSpeech: noun
  definition: a series of steps that lead to a result
  example: Applying for a visa is a slow process.

- term: process
  partOfSpeech: verb
  definition: to deal with information, requests or materials in a series of steps
  example: We process orders within a day.

- term: procurement
  partOfSpeech: noun
  definition: the buying of goods and services for an organisation
  example: She works in procurement.

- term: produce
  partOfSpeech: verb
  definition: to make, grow or create something
  example: The factory produces bicycles.

- term: produce
  partOfSpeech: verb
  definition: to cause a result
  example: The change produced no improvement.

- term: produce
  partOfSpeech: noun
  definition: fruit, vegetables and other food from farms
  example: The shop sells local produce.

- term: producer
  partOfSpeech: noun
  definition: a company or country that makes or grows something
  example: Brazil is the largest producer of coffee.

- term: producer
  partOfSpeech: noun
  definition: a person who organises the making of a film, show or record
  example: She is a television producer.

- term: product
  partOfSpeech: noun
  definition: something that is made to be sold
  example: We launch the new product in May.

- term: product
  partOfSpeech: noun
  definition: the result of a process
  example: The plan is the product of months of talks.

- term: production
  partOfSpeech: noun
  definition: the process of making or growing goods, or the amount made
  example: Oil production fell last year.

- term: production
  partOfSpeech: noun
  definition: a play, film or show
  example: We saw a new production of Hamlet.

- term: productivity
  partOfSpeech: noun
  definition: how much is produced in a given time
  example: Short breaks improve productivity.

- term: profile
  partOfSpeech: noun
  definition: a short description of a person or thing
  example: Update your online profile.

- term: profile
  partOfSpeech: noun
  definition: how much public attention someone gets
  example: The award raised her profile.

- term: profit
  partOfSpeech: noun
  definition: the money that a business has left after paying its costs
  example: The shop made a small profit.

- term: profound
  partOfSpeech: adjective
  definition: very great or deep
  example: The internet had a profound effect on work.

- term: programme
  partOfSpeech: noun
  definition: a show on television or radio
  example: I watched a programme about whales.

- term: programme
  partOfSpeech: noun
  definition: a planned set of activities or courses
  example: She joined a training programme.

- term: progress
  partOfSpeech: noun
  definition: improvement, or movement towards a goal
  example: We’re making good progress.

- term: progress
  partOfSpeech: verb
  definition: to develop or move forward
  example: The work is progressing well.

- term: prohibit
  partOfSpeech: verb
  definition: to officially forbid something
  example: The law prohibits smoking indoors.

- term: prominent
  partOfSpeech: adjective
  definition: important, well known or easy to see
  example: She is a prominent scientist.

- term: promising
  partOfSpeech: adjective
  definition: showing signs of future success
  example: The early results are promising.

- term: promote
  partOfSpeech: verb
  definition: to help something to grow or become popular
  example: The campaign promotes healthy eating.

- term: promote
  partOfSpeech: verb
  definition: to give someone a more senior job
  example: She was promoted to manager.

- term: promotion
  partOfSpeech: noun
  definition: a move to a more senior job
  example: He got a promotion last year.

- term: promotion
  partOfSpeech: noun
  definition: activity that advertises or supports something
  example: The shop is running a promotion on shoes.

- term: prompt
  partOfSpeech: verb
  definition: to cause someone to do something
  example: The complaints prompted a review.

- term: prompt
  partOfSpeech: adjective
  definition: quick, without delay
  example: Thank you for your prompt reply.

- term: prone
  partOfSpeech: adjective
  definition: likely to suffer from or do something
  example: The area is prone to flooding.

- term: proportion
  partOfSpeech: noun
  definition: a part or share of a whole
  example: A large proportion of staff work part-time.

- term: proposal
  partOfSpeech: noun
  definition: a plan that is suggested formally
  example: The board accepted our proposal.

- term: propose
  partOfSpeech: verb
  definition: to suggest a plan or an idea formally
  example: I propose that we meet weekly.

- term: prose
  partOfSpeech: noun
  definition: ordinary written language, not poetry
  example: She writes clear prose.

- term: prosecute
  partOfSpeech: verb
  definition: to officially charge someone with a crime in court
  example: Shoplifters will be prosecuted.

- term: prosecutor
  partOfSpeech: noun
  definition: a lawyer who tries to prove that someone is guilty
  example: The prosecutor asked for a long sentence.

- term: prospect
  partOfSpeech: noun
  definition: the chance or thought that something will happen
  example: There is little prospect of a deal.

- term: prospect
  partOfSpeech: noun
  definition: a chance of future success, or a possible customer
  example: The job has good career prospects.

- term: prospective
  partOfSpeech: adjective
  definition: likely or hoping to become something
  example: We met prospective clients.

- term: prosperity
  partOfSpeech: noun
  definition: the state of having money and success
  example: Trade brought prosperity to the town.

- term: protein
  partOfSpeech: noun
  definition: a substance that living things need to grow and work, found in meat, eggs and beans
  example: Lentils are high in protein.

- term: protocol
  partOfSpeech: noun
  definition: a set of rules for how something must be done
  example: Follow the safety protocol.

- term: prototype
  partOfSpeech: noun
  definition: a first model of a product, made for testing
  example: We built a prototype in a week.

- term: provide
  partOfSpeech: verb
  definition: to give someone something that they need
  example: The hotel provides free towels.

- term: provision
  partOfSpeech: noun
  definition: the supplying of a service or something needed
  example: The provision of childcare varies by region.

- term: provision
  partOfSpeech: noun
  definition: a rule in a law or contract
  example: The contract has a provision for sick pay.

- term: provoke
  partOfSpeech: verb
  definition: to cause a strong reaction
  example: The plan provoked anger.

- term: proxy
  partOfSpeech: noun
  definition: something that is measured or used in place of the real thing
  example: Test scores are a proxy for learning.

- term: proxy
  partOfSpeech: noun
  definition: someone who acts or votes for you
  example: You can vote by proxy.

- term: prudent
  partOfSpeech: adjective
  definition: sensible and careful to avoid risk
  example: It would be prudent to wait.

- term: publication
  partOfSpeech: noun
  definition: the act of publishing something
  example: The paper was accepted for publication.

- term: publication
  partOfSpeech: noun
  definition: a book, magazine or article
  example: She has ten publications.

- term: publish
  partOfSpeech: verb
  definition: to make a book, article or information available to the public
  example: The results were published online.

- term: purchase
  partOfSpeech: verb
  definition: to buy
  example: You can purchase tickets online.

- term: purchase
  partOfSpeech: noun
  definition: something that you buy, or the act of buying
  example: Keep the receipt as proof of purchase.

- term: pursue
  partOfSpeech: verb
  definition: to try to achieve something over a long time
  example: She wants to pursue a career in law.

- term: pursue
  partOfSpeech: verb
  definition: to chase
  example: Police pursued the car.

- term: qualification
  partOfSpeech: noun
  definition: an exam passed or a skill needed for a job
  example: She has a teaching qualification.

- term: qualification
  partOfSpeech: noun
  definition: a remark that limits a statement
  example: I agree, with one qualification.

- term: qualify
  partOfSpeech: verb
  definition: to meet the conditions for something, or pass the exams for a job
  example: You may qualify for a discount.

- term: qualify
  partOfSpeech: verb
  definition: to limit a statement so that it is less strong
  example: I should qualify that remark.

- term: qualitative
  partOfSpeech: adjective
  definition: based on descriptions rather than numbers
  example: We did qualitative interviews.

- term: quality
  partOfSpeech: noun
  definition: how good or bad something is
  example: The sound quality is poor.

- term: quality
  partOfSpeech: noun
  definition: a feature of a person or thing
  example: Patience is a useful quality in a teacher.

- term: quantify
  partOfSpeech: verb
  definition: to express something as a number
  example: The benefits are hard to quantify.

- term: quantitative
  partOfSpeech: adjective
  definition: based on numbers
  example: The quantitative results are in Table 2.

- term: quarterly
  partOfSpeech: adjective
  definition: happening every three months
  example: The quarterly results are out.

- term: query
  partOfSpeech: noun
  definition: a question, or a request for data
  example: Email us with any queries.

- term: questionnaire
  partOfSpeech: noun
  definition: a written list of questions for a survey
  example: Please fill in the questionnaire.

- term: quota
  partOfSpeech: noun
  definition: an official limit or target for an amount
  example: Each seller has a monthly quota.

- term: quote
  partOfSpeech: verb
  definition: to repeat someone’s exact words
  example: The article quotes the minister.

- term: quote
  partOfSpeech: noun
  definition: a statement of what a job will cost
  example: We got three quotes for the repair.

- term: quote
  partOfSpeech: noun
  definition: someone’s exact words, repeated
  example: The essay opens with a quote from Orwell.
