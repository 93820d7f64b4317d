- term: radiation
  partOfSpeech: noun
  definition: energy that travels as waves or particles, and can be harmful
  example: The suit protects against radiation.

- term: radical
  partOfSpeech: adjective
  definition: very new and different, or complete
  example: We need a radical change.

- term: radioactive
  partOfSpeech: adjective
  definition: giving out harmful radiation
  example: The waste stays radioactive for centuries.

- term: rally
  partOfSpeech: noun
  definition: a large public meeting in support of something
  example: Thousands joined the rally.

- term: rally
  partOfSpeech: noun
  definition: a rise in prices after a fall
  example: The stock market rally continued.

- term: rally
  partOfSpeech: verb
  definition: to recover, or come together in support
  example: Shares rallied in the afternoon.

- term: range
  partOfSpeech: noun
  definition: a set of different things of the same kind
  example: We sell a wide range of products.

- term: range
  partOfSpeech: noun
  definition: the limits between which something varies, or how far it can reach
  example: The car has a range of 400 kilometres.

- term: range
  partOfSpeech: verb
  definition: to vary between two limits
  example: Prices range from £10 to £50.

- term: ransomware
  partOfSpeech: noun
  definition: software that locks data until money is paid
  example: Ransomware shut the hospital’s systems.

- term: rate
  partOfSpeech: noun
  definition: how fast or how often something happens
  example: The unemployment rate fell.

- term: rate
  partOfSpeech: noun
  definition: a fixed amount that is charged or paid
  example: Interest rates are rising.

- term: rate
  partOfSpeech: verb
  definition: to judge how good something is
  example: How would you rate the service?

- term: ratio
  partOfSpeech: noun
  definition: how two amounts compare, shown as numbers
  example: The ratio of students to teachers is 20 to 1.

- term: rational
  partOfSpeech: adjective
  definition: based on reason, not emotion
  example: There must be a rational explanation.

- term: rationale
  partOfSpeech: noun
  definition: the reasons behind a decision
  example: What is the rationale for the change?

- term: reaction
  partOfSpeech: noun
  definition: what you feel or do because of something
  example: What was his reaction to the news?

- term: reaction
  partOfSpeech: noun
  definition: a change that happens when chemicals or the body meet a substance
  example: Heat speeds up the chemical reaction.

- term: reactor
  partOfSpeech: noun
  definition: a large machine that produces nuclear energy
  example: The plant has two reactors.

- term: readily
  partOfSpeech: adverb
  definition: easily or willingly
  example: The data is readily available.

- term: realistic
  partOfSpeech: adjective
  definition: sensible about what can really be done
  example: We need a realistic deadline.

- term: realistic
  partOfSpeech: adjective
  definition: looking or seeming real
  example: The game has realistic graphics.

- term: reasonable
  partOfSpeech: adjective
  definition: fair and sensible
  example: That’s a reasonable request.

- term: reasonable
  partOfSpeech: adjective
  definition: fairly good, or not too expensive
  example: The prices are reasonable.

- term: reassure
  partOfSpeech: verb
  definition: to make someone less worried
  example: The doctor reassured him.

- term: recall
  partOfSpeech: verb
  definition: to remember
  example: I don’t recall his name.

- term: recall
  partOfSpeech: verb
  definition: to ask for a faulty product to be returned
  example: The maker recalled 5,000 cars.

- term: recent
  partOfSpeech: adjective
  definition: from a short time ago
  example: A recent study found the opposite.

- term: recession
  partOfSpeech: noun
  definition: a period when the economy shrinks
  example: Many shops closed during the recession.

- term: recipient
  partOfSpeech: noun
  definition: someone who receives something
  example: Check the recipient before you press Send.

- term: recognition
  partOfSpeech: noun
  definition: praise or official acceptance
  example: She deserves recognition for her work.

- term: recognition
  partOfSpeech: noun
  definition: the act of knowing or identifying something
  example: The phone uses face recognition.

- term: recommend
  partOfSpeech: verb
  definition: to advise something, or say that it is good
  example: I recommend booking early.

- term: recommendation
  partOfSpeech: noun
  definition: advice about what to do or choose
  example: The report makes five recommendations.

- term: reconcile
  partOfSpeech: verb
  definition: to make two different things agree, or end a quarrel
  example: It’s hard to reconcile the two accounts.

- term: recover
  partOfSpeech: verb
  definition: to get well or return to normal
  example: The economy is slowly recovering.

- term: recover
  partOfSpeech: verb
  definition: to get back something that was lost
  example: We recovered the deleted files.

- term: recovery
  partOfSpeech: noun
  definition: a return to health or to a normal state
  example: She made a full recovery.

- term: recruit
  partOfSpeech: verb
  definition: to find new people to join a company or study
  example: We’re recruiting two engineers.

- term: recruit
  partOfSpeech: noun
  definition: someone who has just joined
  example: New recruits get a week of training.

- term: reduce
  partOfSpeech: verb
  definition: to make something smaller or less
  example: We need to reduce costs.

- term: reduction
  partOfSpeech: noun
  definition: a fall or cut in size or amount
  example: There was a reduction in waiting times.

- term: redundant
  partOfSpeech: adjective
  definition: having lost your job because it is no longer needed
  example: Fifty workers were made redundant.

- term: redundant
  partOfSpeech: adjective
  definition: not needed because something else does the same job
  example: This paragraph is redundant.

- term: refer
  partOfSpeech: verb
  definition: to mention or be about something
  example: She referred to last year’s report.

- term: refer
  partOfSpeech: verb
  definition: to send someone to another person for help
  example: My doctor referred me to a specialist.

- term: referee
  partOfSpeech: noun
  definition: the person who controls a game
  example: The referee stopped the match.

- term: referee
  partOfSpeech: noun
  definition: someone who judges a paper or supports a job application
  example: Please name two referees.

- term: reference
  partOfSpeech: noun
  definition: a mention of something, or a source that you cite
  example: Add a reference for each quotation.

- term: reference
  partOfSpeech: noun
  definition: a letter about your character and work from someone who knows you
  example: My old boss wrote me a reference.

- term: referendum
  partOfSpeech: noun
  definition: a vote by all the people on one question
  example: They held a referendum on independence.

- term: refine
  partOfSpeech: verb
  definition: to improve something with small changes
  example: We refined the design after testing.

- term: refine
  partOfSpeech: verb
  definition: to make oil or sugar pure
  example: The plant refines crude oil.

- term: reflect
  partOfSpeech: verb
  definition: to show or be a sign of something
  example: The price reflects the quality.

- term: reflect
  partOfSpeech: verb
  definition: to think carefully
  example: Take time to reflect on the feedback.

- term: reflect
  partOfSpeech: verb
  definition: to send back light, heat or sound
  example: Snow reflects sunlight.

- term: reform
  partOfSpeech: noun
  definition: a change made to improve a system or law
  example: The government promised tax reform.

- term: reform
  partOfSpeech: verb
  definition: to change a system or law in order to improve it
  example: They plan to reform the pension system.

- term: refugee
  partOfSpeech: noun
  definition: someone who has had to leave their country to escape danger
  example: The town welcomed fifty refugees.

- term: refute
  partOfSpeech: verb
  definition: to prove that something is wrong
  example: New data refuted the claim.

- term: regard
  partOfSpeech: verb
  definition: to think of someone or something in a particular way
  example: She is regarded as the best in her field.

- term: regime
  partOfSpeech: noun
  definition: a government, especially one that is not democratic
  example: The military regime fell in 1985.

- term: regime
  partOfSpeech: noun
  definition: a system of rules or a fixed routine
  example: The country has a strict tax regime.

- term: region
  partOfSpeech: noun
  definition: a large area of a country or the world
  example: It is the poorest region of the country.

- term: region
  partOfSpeech: noun
  definition: a part of the body or of an object
  example: This region of the brain controls speech.

- term: register
  partOfSpeech: verb
  definition: to put a name on an official list
  example: You must register for the course.

- term: register
  partOfSpeech: verb
  definition: to show, record or notice something
  example: The scale registered no change.

- term: register
  partOfSpeech: noun
  definition: an official list
  example: Sign the register at reception.

- term: register
  partOfSpeech: noun
  definition: how formal or informal language is
  example: This word belongs to a formal register.

- term: regression
  partOfSpeech: noun
  definition: a statistical method for finding how one value depends on others
  example: We ran a regression on the data.

- term: regression
  partOfSpeech: noun
  definition: a return to an earlier, worse state
  example: The update caused a regression.

- term: regulate
  partOfSpeech: verb
  definition: to control an activity with rules, or keep a process steady
  example: The government regulates the banks.

- term: regulation
  partOfSpeech: noun
  definition: an official rule, or control by rules
  example: The building meets fire regulations.

- term: regulator
  partOfSpeech: noun
  definition: an official body that controls an industry
  example: The regulator fined the water company.

- term: regulatory
  partOfSpeech: adjective
  definition: connected with official rules for an industry
  example: The drug needs regulatory approval.

- term: reinforce
  partOfSpeech: verb
  definition: to make an idea, habit or structure stronger
  example: The results reinforce our view.

- term: reiterate
  partOfSpeech: verb
  definition: to say something again
  example: She reiterated her support.

- term: reject
  partOfSpeech: verb
  definition: to refuse to accept something or someone
  example: They rejected our offer.

- term: relate
  partOfSpeech: verb
  definition: to be connected with something
  example: The question relates to last week’s lecture.

- term: relate
  partOfSpeech: verb
  definition: to understand how someone feels
  example: I can relate to that.

- term: relative
  partOfSpeech: adjective
  definition: measured by comparison with something else
  example: We discussed the relative costs of the two plans.

- term: relative
  partOfSpeech: noun
  definition: a member of your family
  example: We visited relatives in Leeds.

- term: relatively
  partOfSpeech: adverb
  definition: fairly, when compared with other things
  example: The test was relatively easy.

- term: relentless
  partOfSpeech: adjective
  definition: never stopping or becoming weaker
  example: The pressure was relentless.

- term: relevant
  partOfSpeech: adjective
  definition: connected with what is being discussed or done
  example: List your relevant experience.

- term: reliable
  partOfSpeech: adjective
  definition: able to be trusted to work well or be correct
  example: We need reliable data.

- term: relief
  partOfSpeech: noun
  definition: the good feeling when worry or pain ends
  example: It was a relief to finish the exam.

- term: relief
  partOfSpeech: noun
  definition: money, food or other help for people in need
  example: They sent disaster relief to the island.

- term: reluctant
  partOfSpeech: adjective
  definition: not willing
  example: He was reluctant to ask for help.

- term: rely
  partOfSpeech: verb
  definition: to need or trust someone or something
  example: We rely on volunteers.

- term: remarkable
  partOfSpeech: adjective
  definition: unusual and impressive
  example: She made remarkable progress.

- term: remedy
  partOfSpeech: noun
  definition: a way of solving a problem or curing an illness
  example: There is no simple remedy.

- term: remedy
  partOfSpeech: verb
  definition: to put something right
  example: We must remedy the situation.

- term: remote
  partOfSpeech: adjective
  definition: far from towns or other people
  example: They live in a remote village.

- term: remote
  partOfSpeech: adjective
  definition: done from a distance, using technology
  example: Remote work suits me.

- term: remote
  partOfSpeech: adjective
  definition: very unlikely
  example: There is a remote chance of rain.

- term: remove
  partOfSpeech: verb
  definition: to take something away
  example: Please remove my name from the list.

- term: render
  partOfSpeech: verb
  definition: to cause something to become a certain way
  example: The flood rendered the road useless.

- term: render
  partOfSpeech: verb
  definition: to produce an image on a screen
  example: The page takes a second to render.

- term: renew
  partOfSpeech: verb
  definition: to make a contract or document continue for longer
  example: I need to renew my passport.

- term: renew
  partOfSpeech: verb
  definition: to begin something again with new energy
  example: They renewed their calls for reform.

- term: renewable
  partOfSpeech: adjective
  definition: coming from a natural source that does not run out
  example: Wind is a renewable source of energy.

- term: renewables
  partOfSpeech: noun
  definition: energy sources that do not run out, such as wind and sun
  example: Renewables supply half our power.

- term: replace
  partOfSpeech: verb
  definition: to take the place of something, or put a new thing in its place
  example: We replaced the old servers.

- term: replicate
  partOfSpeech: verb
  definition: to copy something, or repeat a study to check it
  example: Other teams could not replicate the result.

- term: reportedly
  partOfSpeech: adverb
  definition: according to what people say
  example: The firm is reportedly for sale.

- term: represent
  partOfSpeech: verb
  definition: to speak or act officially for someone
  example: A lawyer will represent the family.

- term: represent
  partOfSpeech: verb
  definition: to be or amount to something
  example: This represents a third of our sales.

- term: represent
  partOfSpeech: verb
  definition: to be a sign or picture of something
  example: Each dot represents one person.

- term: representative
  partOfSpeech: noun
  definition: a person chosen to speak or act for others
  example: A union representative joined the meeting.

- term: representative
  partOfSpeech: adjective
  definition: typical of a larger group
  example: We interviewed a representative sample.

- term: reproduce
  partOfSpeech: verb
  definition: to have young, or to make a copy of something
  example: Bacteria reproduce quickly.

- term: reproduce
  partOfSpeech: verb
  definition: to make the same result happen again
  example: I can’t reproduce the bug.

- term: require
  partOfSpeech: verb
  definition: to need something
  example: The job requires good English.

- term: require
  partOfSpeech: verb
  definition: to officially order someone to do something
  example: The law requires drivers to have insurance.

- term: requirement
  partOfSpeech: noun
  definition: something that is needed or officially demanded
  example: A degree is a requirement for this job.

- term: resemble
  partOfSpeech: verb
  definition: to look or be like something
  example: The robot resembles a dog.

- term: reserve
  partOfSpeech: noun
  definition: a supply kept for when it is needed
  example: The country has large oil reserves.

- term: reserve
  partOfSpeech: noun
  definition: an area where wildlife is protected
  example: We walked through a nature reserve.

- term: reserve
  partOfSpeech: verb
  definition: to book or keep something for a person or purpose
  example: I reserved a table for two.

- term: resident
  partOfSpeech: noun
  definition: someone who lives in a place
  example: Local residents complained about the noise.

- term: resign
  partOfSpeech: verb
  definition: to give up your job
  example: The director resigned on Monday.

- term: resilience
  partOfSpeech: noun
  definition: the ability to recover from difficulty
  example: The economy showed resilience.

- term: resilient
  partOfSpeech: adjective
  definition: able to recover quickly from difficulty
  example: The economy has proved resilient.

- term: resistance
  partOfSpeech: noun
  definition: refusal to accept something
  example: The plan met resistance from staff.

- term: resistance
  partOfSpeech: noun
  definition: the ability not to be harmed by a drug or disease
  example: Resistance to antibiotics is growing.

- term: resolution
  partOfSpeech: noun
  definition: a formal decision made by a vote
  example: The council passed a resolution.

- term: resolution
  partOfSpeech: noun
  definition: the solving of a problem or disagreement
  example: We hope for a quick resolution of the dispute.

- term: resolution
  partOfSpeech: noun
  definition: how much detail an image or screen shows
  example: The camera takes photos in high resolution.

- term: resolve
  partOfSpeech: verb
  definition: to solve a problem or end a disagreement
  example: The issue has been resolved.

- term: resource
  partOfSpeech: noun
  definition: something that can be used, such as money, staff, information or natural materials
  example: We don’t have the resources for this project.

- term: respectively
  partOfSpeech: adverb
  definition: in the same order as the things just mentioned
  example: Ana and Tom scored 80 and 75 respectively.

- term: respond
  partOfSpeech: verb
  definition: to answer or react
  example: She responded within an hour.

- term: respondent
  partOfSpeech: noun
  definition: someone who answers a survey
  example: Half of the respondents were students.

- term: response
  partOfSpeech: noun
  definition: an answer or a reaction
  example: We had a good response to the advert.

- term: restore
  partOfSpeech: verb
  definition: to bring something back to its earlier or normal state
  example: Power was restored within an hour.

- term: restrict
  partOfSpeech: verb
  definition: to limit something
  example: Access is restricted to staff.

- term: restriction
  partOfSpeech: noun
  definition: a rule that limits something
  example: There are restrictions on parking.

- term: restructure
  partOfSpeech: verb
  definition: to organise a company or system in a new way
  example: The firm is restructuring its sales team.

- term: resume
  partOfSpeech: verb
  definition: to start again after a pause
  example: Talks will resume on Monday.

- term: resume
  partOfSpeech: noun
  definition: a summary of your education and work; a CV
  example: Send your resume and a cover letter.

- term: retail
  partOfSpeech: noun
  definition: the selling of goods to the public in shops
  example: He works in retail.

- term: retain
  partOfSpeech: verb
  definition: to keep something or someone
  example: It’s hard to retain good staff.

- term: retrieve
  partOfSpeech: verb
  definition: to get something back, or get stored information
  example: We retrieved the files from the backup.

- term: reveal
  partOfSpeech: verb
  definition: to show or make known something that was hidden
  example: The survey revealed a surprising result.

- term: revelation
  partOfSpeech: noun
  definition: a surprising fact that becomes known
  example: The revelation shocked the public.

- term: revenue
  partOfSpeech: noun
  definition: the money that a company or government receives
  example: Most of our revenue comes from subscriptions.

- term: reverse
  partOfSpeech: verb
  definition: to change something to its opposite
  example: The court reversed the decision.

- term: reverse
  partOfSpeech: verb
  definition: to drive backwards
  example: She reversed into the space.

- term: reverse
  partOfSpeech: noun
  definition: the opposite
  example: In fact, the reverse is true.

- term: review
  partOfSpeech: verb
  definition: to examine something again to see whether it should change
  example: We review salaries every year.

- term: review
  partOfSpeech: noun
  definition: a careful examination of a situation or piece of work
  example: The policy is under review.

- term: review
  partOfSpeech: noun
  definition: an article that gives an opinion of a book, film or product
  example: The film got excellent reviews.

- term: revise
  partOfSpeech: verb
  definition: to change something in order to improve or correct it
  example: We revised our forecast.

- term: revise
  partOfSpeech: verb
  definition: to study again before an exam
  example: I’m revising for my finals.

- term: revive
  partOfSpeech: verb
  definition: to make something active or strong again
  example: The plan aims to revive the economy.

- term: rhyme
  partOfSpeech: verb
  definition: to end with the same sound
  example: “Tough” does not rhyme with “though”.

- term: rhyme
  partOfSpeech: noun
  definition: a word with the same final sound as another, or a short poem
  example: Can you find a rhyme for “orange”?

- term: riddled
  partOfSpeech: adjective
  definition: full of something bad, or full of holes
  example: The essay was riddled with errors.

- term: rigid
  partOfSpeech: adjective
  definition: stiff, or not able to be changed
  example: The rules are too rigid.

- term: rigorous
  partOfSpeech: adjective
  definition: careful, thorough and exact
  example: The drug went through rigorous testing.

- term: rival
  partOfSpeech: noun
  definition: a person or company that competes with another
  example: We are cheaper than our main rival.

- term: robust
  partOfSpeech: adjective
  definition: strong and unlikely to fail
  example: We need a more robust system.

- term: role
  partOfSpeech: noun
  definition: the job or purpose that someone or something has
  example: Diet plays a role in heart disease.

- term: role
  partOfSpeech: noun
  definition: an actor’s part in a play or film
  example: She got the leading role.

- term: roughly
  partOfSpeech: adverb
  definition: about, not exactly
  example: It takes roughly an hour.

- term: ruling
  partOfSpeech: noun
  definition: an official decision by a court or judge
  example: The court’s ruling is final.

- term: ruling
  partOfSpeech: adjective
  definition: in control of a country
  example: The ruling party lost the election.

- term: rural
  partOfSpeech: adjective
  definition: in the countryside
  example: Rural areas have fewer doctors.
