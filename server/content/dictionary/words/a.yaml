- term: abandon
  partOfSpeech: verb
  definition: to stop doing something before it is finished
  example: They abandoned the plan.

- term: abandon
  partOfSpeech: verb
  definition: to leave a person, place or thing for ever
  example: The crew abandoned the ship.

- term: ability
  partOfSpeech: noun
  definition: the skill or power to do something
  example: She has the ability to explain things simply.

- term: absence
  partOfSpeech: noun
  definition: the fact of not being somewhere or not existing
  example: In the absence of evidence, we can’t decide.

- term: absorb
  partOfSpeech: verb
  definition: to take in a liquid, gas, energy or information
  example: Trees absorb carbon dioxide.

- term: abstract
  partOfSpeech: noun
  definition: a short summary at the start of a paper
  example: Read the abstract first.

- term: abstract
  partOfSpeech: adjective
  definition: based on ideas rather than real things
  example: The idea is too abstract.

- term: abundant
  partOfSpeech: adjective
  definition: existing in large amounts
  example: The region has abundant water.

- term: academic
  partOfSpeech: adjective
  definition: connected with study at schools and universities
  example: Academic writing is usually formal.

- term: academic
  partOfSpeech: noun
  definition: someone who teaches or does research at a university
  example: The letter was signed by fifty academics.

- term: accelerate
  partOfSpeech: verb
  definition: to become or make something faster
  example: Growth accelerated in the spring.

- term: acceptance
  partOfSpeech: noun
  definition: the act of agreeing to or approving something
  example: The journal has a low acceptance rate.

- term: accessible
  partOfSpeech: adjective
  definition: easy to reach, use or understand
  example: The book is accessible to beginners.

- term: accommodate
  partOfSpeech: verb
  definition: to have space for someone, or meet their needs
  example: We can accommodate your request.

- term: accommodation
  partOfSpeech: noun
  definition: a place to live or stay
  example: Student accommodation is expensive.

- term: accompany
  partOfSpeech: verb
  definition: to go or happen together with someone or something
  example: Children must be accompanied by an adult.

- term: accordingly
  partOfSpeech: adverb
  definition: in a way that suits the situation; therefore
  example: Check the weather and dress accordingly.

- term: accountability
  partOfSpeech: noun
  definition: being responsible for your actions and having to explain them
  example: Voters want more accountability.

- term: accountable
  partOfSpeech: adjective
  definition: responsible for your actions and expected to explain them
  example: Managers are accountable for results.

- term: accumulate
  partOfSpeech: verb
  definition: to build up gradually
  example: Dust accumulates on the panels.

- term: accuracy
  partOfSpeech: noun
  definition: the quality of being correct and exact
  example: Check the accuracy of the data.

- term: accurate
  partOfSpeech: adjective
  definition: correct in every detail
  example: Are these figures accurate?

- term: achieve
  partOfSpeech: verb
  definition: to succeed in reaching a goal by effort
  example: We achieved all our targets.

- term: achievement
  partOfSpeech: noun
  definition: something good that you have done by effort
  example: Finishing the course was a real achievement.

- term: acid
  partOfSpeech: noun
  definition: a sour chemical that can burn or dissolve things
  example: Lemons contain citric acid.

- term: acknowledge
  partOfSpeech: verb
  definition: to accept or admit that something is true
  example: She acknowledged that she had made a mistake.

- term: acknowledge
  partOfSpeech: verb
  definition: to show that you have received or noticed something
  example: Please acknowledge this email.

- term: acquire
  partOfSpeech: verb
  definition: to buy or get something
  example: The firm acquired a smaller rival.

- term: acquire
  partOfSpeech: verb
  definition: to learn a skill gradually
  example: Children acquire language quickly.

- term: acquisition
  partOfSpeech: noun
  definition: the buying of a company, or the getting of something
  example: The acquisition cost two million dollars.

- term: activist
  partOfSpeech: noun
  definition: someone who works for political or social change
  example: Climate activists blocked the road.

- term: activity
  partOfSpeech: noun
  definition: something that you do for a purpose or for fun
  example: The centre offers outdoor activities.

- term: activity
  partOfSpeech: noun
  definition: a state in which things are happening
  example: Economic activity slowed in winter.

- term: actual
  partOfSpeech: adjective
  definition: real, rather than planned or believed
  example: The actual cost was much higher.

- term: acute
  partOfSpeech: adjective
  definition: very serious and often sudden
  example: There is an acute shortage of water.

- term: adapt
  partOfSpeech: verb
  definition: to change to suit a new situation
  example: We adapted quickly to remote work.

- term: adaptation
  partOfSpeech: noun
  definition: a change made to suit new conditions
  example: Farmers need help with adaptation to a warmer climate.

- term: adaptation
  partOfSpeech: noun
  definition: a film or play that is based on a book
  example: I saw a film adaptation of the novel.

- term: addition
  partOfSpeech: noun
  definition: something or someone that is added
  example: She is a great addition to the team.

- term: additional
  partOfSpeech: adjective
  definition: extra
  example: There is no additional charge.

- term: address
  partOfSpeech: verb
  definition: to deal with a problem or question
  example: The report addresses three issues.

- term: address
  partOfSpeech: verb
  definition: to speak or write to someone
  example: She addressed the conference.

- term: address
  partOfSpeech: noun
  definition: the details of where someone lives or gets mail
  example: What’s your email address?

- term: address
  partOfSpeech: noun
  definition: a formal speech
  example: The president gave a televised address.

- term: adequate
  partOfSpeech: adjective
  definition: good enough or large enough
  example: The room is adequate for our needs.

- term: adjacent
  partOfSpeech: adjective
  definition: next to something
  example: The car park is adjacent to the station.

- term: adjust
  partOfSpeech: verb
  definition: to change something slightly so that it works better
  example: We adjusted the schedule.

- term: adjust
  partOfSpeech: verb
  definition: to get used to a new situation
  example: It took me a month to adjust to the job.

- term: administration
  partOfSpeech: noun
  definition: the government of a country at a particular time
  example: The new administration raised taxes.

- term: administration
  partOfSpeech: noun
  definition: the work of organising a business or institution
  example: I spend too much time on administration.

- term: adopt
  partOfSpeech: verb
  definition: to start to use a method, plan or idea
  example: Many firms have adopted flexible hours.

- term: adopt
  partOfSpeech: verb
  definition: to legally become the parent of someone else’s child
  example: They adopted a baby girl.

- term: advance
  partOfSpeech: noun
  definition: a new discovery or improvement
  example: Advances in medicine help us to live longer.

- term: advance
  partOfSpeech: verb
  definition: to move forward or help something to develop
  example: The course will advance your career.

- term: advanced
  partOfSpeech: adjective
  definition: modern and highly developed, or at a high level
  example: She is taking an advanced course.

- term: advantage
  partOfSpeech: noun
  definition: something that helps you or makes one thing better than another
  example: Speaking Spanish is an advantage in this job.

- term: adverse
  partOfSpeech: adjective
  definition: harmful or unfavourable
  example: The drug has few adverse effects.

- term: advocate
  partOfSpeech: verb
  definition: to publicly support an idea
  example: She advocates a shorter working week.

- term: advocate
  partOfSpeech: noun
  definition: someone who publicly supports an idea or group
  example: He is an advocate for disabled people.

- term: affect
  partOfSpeech: verb
  definition: to cause a change in someone or something
  example: The strike affected thousands of passengers.

- term: affront
  partOfSpeech: noun
  definition: an insult
  example: He took the remark as an affront.

- term: agency
  partOfSpeech: noun
  definition: a government organisation with a particular job
  example: The space agency confirmed the launch.

- term: agency
  partOfSpeech: noun
  definition: a business that arranges a service for others
  example: I found the job through an agency.

- term: agenda
  partOfSpeech: noun
  definition: a list of things to discuss at a meeting
  example: What’s on the agenda today?

- term: agenda
  partOfSpeech: noun
  definition: the aims that a person or group wants to achieve
  example: Housing is high on the political agenda.

- term: aggressive
  partOfSpeech: adjective
  definition: angry and ready to attack
  example: The customer became aggressive.

- term: aggressive
  partOfSpeech: adjective
  definition: forceful and determined to succeed
  example: We set aggressive sales targets.

- term: agreement
  partOfSpeech: noun
  definition: a promise or arrangement that people make together
  example: The two firms signed an agreement.

- term: agreement
  partOfSpeech: noun
  definition: the state of having the same opinion
  example: We are in agreement on the price.

- term: aim
  partOfSpeech: noun
  definition: what you hope to achieve
  example: The aim of the study is to compare two methods.

- term: aim
  partOfSpeech: verb
  definition: to plan or hope to achieve something
  example: We aim to reply within a day.

- term: aim
  partOfSpeech: verb
  definition: to direct something at a person, group or target
  example: The book is aimed at beginners.

- term: air conditioning
  partOfSpeech: noun
  definition: a system that cools the air in a building or car
  example: The office has no air conditioning.

- term: algorithm
  partOfSpeech: noun
  definition: a set of steps that a computer follows to solve a problem
  example: An algorithm chooses which posts you see.

- term: algorithmic
  partOfSpeech: adjective
  definition: done or decided by a set of computer rules
  example: The feed is algorithmic.

- term: allegation
  partOfSpeech: noun
  definition: a claim, not yet proved, that someone did wrong
  example: He denies the allegations.

- term: alleged
  partOfSpeech: adjective
  definition: said to be true, but not proved
  example: The alleged thief was arrested.

- term: allegedly
  partOfSpeech: adverb
  definition: according to a claim that is not proved
  example: He allegedly stole the money.

- term: alleviate
  partOfSpeech: verb
  definition: to make pain or a problem less severe
  example: The drug alleviates the symptoms.

- term: allocate
  partOfSpeech: verb
  definition: to give time, money or work for a particular purpose
  example: We allocated two days to testing.

- term: allocation
  partOfSpeech: noun
  definition: an amount given for a purpose, or the sharing out of it
  example: The allocation of funds was unfair.

- term: allowance
  partOfSpeech: noun
  definition: an amount of money or of something that you are allowed
  example: Staff get a travel allowance.

- term: alter
  partOfSpeech: verb
  definition: to change
  example: We had to alter our plans.

- term: alternate
  partOfSpeech: verb
  definition: to keep changing from one thing to another and back
  example: We alternate between two offices.

- term: alternate
  partOfSpeech: adjective
  definition: every second one
  example: I work on alternate Saturdays.

- term: alternative
  partOfSpeech: noun
  definition: something that you can choose instead
  example: The train is a good alternative to flying.

- term: alternative
  partOfSpeech: adjective
  definition: able to be used instead of something else
  example: We found an alternative route.

- term: ambiguity
  partOfSpeech: noun
  definition: the state of having more than one possible meaning
  example: Avoid ambiguity in contracts.

- term: ambiguous
  partOfSpeech: adjective
  definition: having more than one possible meaning
  example: The wording is ambiguous.

- term: ambitious
  partOfSpeech: adjective
  definition: wanting to succeed, or aiming at something difficult
  example: It’s an ambitious target.

- term: ameliorate
  partOfSpeech: verb
  definition: to make a bad situation better
  example: The reforms should ameliorate poverty.

- term: amend
  partOfSpeech: verb
  definition: to change a law or document slightly
  example: We amended the contract.

- term: amendment
  partOfSpeech: noun
  definition: a change to a law or document
  example: They proposed an amendment to the bill.

- term: analysis
  partOfSpeech: noun
  definition: a careful study of something in order to understand it
  example: Our analysis of the data found two errors.

- term: analyst
  partOfSpeech: noun
  definition: someone whose job is to study data and explain it
  example: Analysts expect prices to fall.

- term: analytics
  partOfSpeech: noun
  definition: the study of data to find patterns
  example: Our analytics show more visitors.

- term: ancestry
  partOfSpeech: noun
  definition: the people or origins that someone or something comes from
  example: She has Irish ancestry.

- term: anecdote
  partOfSpeech: noun
  definition: a short story about something that really happened
  example: He began with a funny anecdote.

- term: announce
  partOfSpeech: verb
  definition: to tell people something officially
  example: The company announced its results today.

- term: annual
  partOfSpeech: adjective
  definition: happening once a year, or covering one year
  example: The annual report comes out in April.

- term: anomaly
  partOfSpeech: noun
  definition: something that differs from what is normal
  example: We found an anomaly in the data.

- term: antibiotic
  partOfSpeech: noun
  definition: a medicine that kills bacteria
  example: The doctor gave me antibiotics.

- term: anticipate
  partOfSpeech: verb
  definition: to expect something and prepare for it
  example: We don’t anticipate any delays.

- term: antidote
  partOfSpeech: noun
  definition: something that stops the effect of a poison or of something bad
  example: Sleep is the best antidote to stress.

- term: antiquity
  partOfSpeech: noun
  definition: ancient times, or great age
  example: The custom dates from antiquity.

- term: app
  partOfSpeech: noun
  definition: a program for a phone or computer
  example: I downloaded a banking app.

- term: apparent
  partOfSpeech: adjective
  definition: easy to see or understand
  example: It soon became apparent that we were lost.

- term: apparent
  partOfSpeech: adjective
  definition: seeming to be true, but perhaps not
  example: The apparent calm did not last.

- term: appeal
  partOfSpeech: noun
  definition: a request to a court to change a decision
  example: He lost his appeal.

- term: appeal
  partOfSpeech: noun
  definition: an urgent request for help or money
  example: The charity made an appeal for blankets.

- term: appeal
  partOfSpeech: noun
  definition: the quality that makes people like something
  example: I can see the appeal of living by the sea.

- term: appeal
  partOfSpeech: verb
  definition: to be attractive to someone
  example: The idea doesn’t appeal to me.

- term: appeal
  partOfSpeech: verb
  definition: to ask for help, or ask a court to change a decision
  example: She appealed against the fine.

- term: appliance
  partOfSpeech: noun
  definition: a machine used in the home, such as a fridge
  example: Turn off appliances at night.

- term: application
  partOfSpeech: noun
  definition: a formal request for a job, a course or permission
  example: Send your application by Friday.

- term: application
  partOfSpeech: noun
  definition: a practical use of an idea or discovery
  example: The research has applications in medicine.

- term: application
  partOfSpeech: noun
  definition: a computer program
  example: Close the application and restart.

- term: apply
  partOfSpeech: verb
  definition: to ask formally for a job, a course or permission
  example: I applied for three jobs.

- term: apply
  partOfSpeech: verb
  definition: to affect or be relevant to someone or something
  example: The rule applies to all staff.

- term: apply
  partOfSpeech: verb
  definition: to use an idea or method in a situation
  example: We applied the same method to new data.

- term: appoint
  partOfSpeech: verb
  definition: to choose someone for a job
  example: They appointed a new director.

- term: appraisal
  partOfSpeech: noun
  definition: a meeting or report that judges someone’s work or something’s value
  example: I have my annual appraisal today.

- term: apprenticeship
  partOfSpeech: noun
  definition: a period of working to learn a skilled job
  example: He did an apprenticeship in engineering.

- term: approach
  partOfSpeech: noun
  definition: a way of dealing with something
  example: We need a different approach to the problem.

- term: approach
  partOfSpeech: verb
  definition: to come nearer in distance or time
  example: The deadline is approaching.

- term: approach
  partOfSpeech: verb
  definition: to start to deal with a task, or to ask someone for something
  example: How would you approach this problem?

- term: appropriate
  partOfSpeech: adjective
  definition: right for the situation
  example: Jeans aren’t appropriate for the interview.

- term: approval
  partOfSpeech: noun
  definition: official permission
  example: We need approval from the board.

- term: approval
  partOfSpeech: noun
  definition: a good opinion of someone or something
  example: He wants his parents’ approval.

- term: approve
  partOfSpeech: verb
  definition: to officially agree to something
  example: My manager approved the budget.

- term: approve
  partOfSpeech: verb
  definition: to think that something is good or right
  example: Her parents don’t approve of the idea.

- term: arbitrary
  partOfSpeech: adjective
  definition: chosen without a clear reason
  example: The limit seems arbitrary.

- term: arguably
  partOfSpeech: adverb
  definition: used to say that there are good reasons to believe something
  example: She is arguably our best designer.

- term: argue
  partOfSpeech: verb
  definition: to give reasons for an opinion
  example: The author argues that cities need more trees.

- term: argue
  partOfSpeech: verb
  definition: to disagree angrily
  example: They often argue about money.

- term: argument
  partOfSpeech: noun
  definition: a set of reasons that support an opinion
  example: There is a strong argument for change.

- term: argument
  partOfSpeech: noun
  definition: an angry disagreement
  example: I had an argument with my landlord.

- term: arise
  partOfSpeech: verb
  definition: to happen or begin to exist
  example: Call me if any problems arise.

- term: arrangement
  partOfSpeech: noun
  definition: a plan or agreement about how something will happen
  example: I’ve made the travel arrangements.

- term: arrangement
  partOfSpeech: noun
  definition: the way that things are placed
  example: We changed the arrangement of the desks.

- term: arrears
  partOfSpeech: noun
  definition: money that is paid late; “in arrears” means after the time that it relates to
  example: He is two months in arrears with the rent.

- term: arrival
  partOfSpeech: noun
  definition: the act of reaching a place, or the start of something new
  example: Report to reception on arrival.

- term: artificial
  partOfSpeech: adjective
  definition: made by people, not natural
  example: The drink has no artificial colours.

- term: aspect
  partOfSpeech: noun
  definition: one part or side of a situation
  example: Which aspect of the job do you enjoy most?

- term: asphalt
  partOfSpeech: noun
  definition: the black material used for road surfaces
  example: The asphalt was too hot to touch.

- term: assemble
  partOfSpeech: verb
  definition: to put parts together
  example: The phones are assembled in Vietnam.

- term: assemble
  partOfSpeech: verb
  definition: to come or bring together in a group
  example: We assembled a team of experts.

- term: assert
  partOfSpeech: verb
  definition: to state firmly that something is true
  example: The author asserts that prices will fall.

- term: assess
  partOfSpeech: verb
  definition: to judge the quality, amount or importance of something
  example: We need to assess the risks.

- term: assessment
  partOfSpeech: noun
  definition: a judgement or test of someone or something
  example: The course ends with a written assessment.

- term: asset
  partOfSpeech: noun
  definition: something valuable that a person or company owns
  example: The firm sold assets to pay its debts.

- term: asset
  partOfSpeech: noun
  definition: a useful person or quality
  example: He is a real asset to the team.

- term: assign
  partOfSpeech: verb
  definition: to give someone a task, or give something a value
  example: The task was assigned to me.

- term: assist
  partOfSpeech: verb
  definition: to help
  example: A nurse assisted the doctor.

- term: assistance
  partOfSpeech: noun
  definition: help
  example: Do you need any assistance?

- term: associate
  partOfSpeech: verb
  definition: to connect one thing with another
  example: Smoking is associated with heart disease.

- term: associate
  partOfSpeech: noun
  definition: someone that you work or do business with
  example: He is a business associate.

- term: association
  partOfSpeech: noun
  definition: an organisation of people with the same job or interest
  example: She joined the teachers’ association.

- term: association
  partOfSpeech: noun
  definition: a connection between things
  example: The study found an association between sleep and memory.

- term: assumption
  partOfSpeech: noun
  definition: something that you accept as true without proof
  example: The plan is based on the assumption that prices will fall.

- term: assure
  partOfSpeech: verb
  definition: to tell someone that something is definitely true
  example: She assured me that it was safe.

- term: asylum
  partOfSpeech: noun
  definition: protection that a country gives to someone escaping danger at home
  example: She applied for asylum.

- term: atmosphere
  partOfSpeech: noun
  definition: the layer of gases around a planet
  example: Carbon dioxide builds up in the atmosphere.

- term: atmosphere
  partOfSpeech: noun
  definition: the mood of a place
  example: The office has a relaxed atmosphere.

- term: atom
  partOfSpeech: noun
  definition: the smallest unit of a chemical element
  example: Each carbon atom can form four bonds.

- term: attain
  partOfSpeech: verb
  definition: to reach or achieve something
  example: She attained the highest grade.

- term: attempt
  partOfSpeech: noun
  definition: an act of trying to do something
  example: She passed at the second attempt.

- term: attempt
  partOfSpeech: verb
  definition: to try to do something difficult
  example: He attempted to fix it himself.

- term: attend
  partOfSpeech: verb
  definition: to go to an event, a school or a class
  example: Fifty people attended the meeting.

- term: attribute
  partOfSpeech: verb
  definition: to say that something was caused or made by someone or something
  example: She attributes her success to luck.

- term: attribute
  partOfSpeech: noun
  definition: a quality or feature
  example: Patience is a key attribute of a good nurse.

- term: audacious
  partOfSpeech: adjective
  definition: very bold
  example: It was an audacious plan.

- term: audit
  partOfSpeech: noun
  definition: an official check of a company’s accounts or practices
  example: The audit found several errors.

- term: austerity
  partOfSpeech: noun
  definition: large cuts in government spending
  example: Years of austerity weakened public services.

- term: authentic
  partOfSpeech: adjective
  definition: real, not copied or false
  example: The restaurant serves authentic Thai food.

- term: authorities
  partOfSpeech: noun
  definition: the people or organisations officially in charge of a place
  example: The authorities closed the beach.

- term: authority
  partOfSpeech: noun
  definition: the official power to make decisions
  example: I don’t have the authority to sign this.

- term: authority
  partOfSpeech: noun
  definition: an official organisation with power in an area
  example: Contact your local authority.

- term: authority
  partOfSpeech: noun
  definition: a respected expert
  example: She is an authority on tax law.

- term: automate
  partOfSpeech: verb
  definition: to make machines or software do a job
  example: We automated the monthly report.

- term: autonomous
  partOfSpeech: adjective
  definition: able to act without outside control
  example: They are testing autonomous cars.

- term: autonomy
  partOfSpeech: noun
  definition: the freedom to make your own decisions
  example: I have a lot of autonomy in my job.

- term: average
  partOfSpeech: adjective
  definition: calculated by adding amounts and dividing by how many there are
  example: The average age of our staff is 34.

- term: average
  partOfSpeech: adjective
  definition: ordinary or typical
  example: The food was only average.

- term: average
  partOfSpeech: noun
  definition: the result of adding amounts and dividing by how many there are
  example: Prices rose by an average of four per cent.

- term: award
  partOfSpeech: noun
  definition: a prize
  example: The film won three awards.

- term: award
  partOfSpeech: verb
  definition: to officially give a prize, money or a contract
  example: The contract was awarded to a local firm.

- term: awareness
  partOfSpeech: noun
  definition: knowledge that something exists or matters
  example: The campaign raises awareness of diabetes.

- term: awash
  partOfSpeech: adjective
  definition: flooded, or having too much of something
  example: The market is awash with cheap phones.
