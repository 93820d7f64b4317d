- term: hand in
  variants: [turn in]
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to give finished work to a teacher or manager
  example: I handed in my essay a day early.
  register: neutral
  level: B1
  goals: [study]

- term: hand out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to give something to each person
  example: The tutor handed out the reading list.
  register: neutral
  level: B1
  goals: [study, work]

- term: drop out
  variants: [drop out of]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to leave a course before finishing
  example: He dropped out after his first year.
  register: neutral
  level: B1
  goals: [study]

- term: brush up on
  variants: [brush up]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to refresh a skill that you have partly forgotten
  example: I need to brush up on my statistics.
  register: neutral
  level: B2
  goals: [study, work, exams]

- term: read up on
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to learn about something by reading
  example: Read up on the topic before the seminar.
  register: neutral
  level: B2
  goals: [study, work]

- term: look up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to search for information
  example: I looked the word up online.
  literalUse:
    cues: [sky, ceiling, star]
    example: She looked up at the sky.
  register: neutral
  level: B1
  goals: [study, dailyLife]

- term: catch up on
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to do something that you had no time for earlier
  example: I spent Sunday catching up on reading.
  register: neutral
  level: B1
  goals: [study, work, dailyLife]

- term: jot down
  variants: [note down, write down]
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to write something quickly so that you remember it
  example: Jot down any questions as you read.
  register: neutral
  level: B1
  goals: [study, work]

- term: write up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to write a full version from notes
  example: I still have to write up my results.
  register: neutral
  level: B2
  goals: [study, work]

- term: take in
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to understand and remember information
  example: There was too much to take in.
  register: neutral
  level: B2
  goals: [study]

- term: sink in
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to be slowly understood
  example: It took a while for the news to sink in.
  register: neutral
  level: B2
  goals: [study, dailyLife]

- term: skim through
  variants: [flick through, flip through]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to read or look through something quickly
  example: I skimmed through the chapter on the bus.
  register: neutral
  level: B2
  goals: [study]

- term: pore over
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to study something very carefully
  example: She pored over the data for weeks.
  register: neutral
  level: C1
  goals: [study]

- term: knuckle down
  variants: [buckle down]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to start working hard
  example: It’s time to knuckle down and revise.
  register: informal
  level: C1
  goals: [study, exams]

- term: scrape through
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to only just pass
  example: I scraped through my chemistry exam.
  register: informal
  level: C1
  goals: [study, exams]

- term: sail through
  variants: [breeze through]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to succeed easily
  example: She sailed through the oral exam.
  register: informal
  level: C1
  goals: [study, exams]

- term: major in
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to study something as your main subject
  example: He majored in economics.
  register: neutral
  level: B1
  goals: [study]

- term: mix up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to confuse two things
  example: I always mix up these two terms.
  register: neutral
  level: B1
  goals: [study, dailyLife]

- term: leave out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to not include something
  example: You left out the references.
  register: neutral
  level: B1
  goals: [study, work, exams]

- term: go through
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to check or explain something step by step
  example: Let’s go through the answers together.
  otherSenses:
    - definition: to experience something difficult
      example: She went through a hard time last year.
  literalUse:
    cues: [door, tunnel, gate]
    example: The train went through a tunnel.
  register: neutral
  level: B1
  goals: [study, work, dailyLife]

- term: touch on
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to mention something briefly
  example: The lecture touched on climate policy.
  register: neutral
  level: C1
  goals: [study, work, exams]

- term: elaborate on
  variants: [expand on]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to give more detail about something
  example: Could you elaborate on your second point?
  register: formal
  level: B2
  goals: [study, work, exams]

- term: draw on
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to use knowledge or experience
  example: The essay draws on recent research.
  register: formal
  level: C1
  goals: [study, exams]

- term: build on
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to use something as a base for more progress
  example: This study builds on earlier work.
  literalUse:
    cues: [land, site, hill]
    example: They built on the land.
  register: neutral
  level: B2
  goals: [study, work]

- term: account for
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to explain something, or to make up a share of it
  example: Transport accounts for a fifth of emissions.
  register: formal
  level: B2
  goals: [study, work, exams]

- term: stem from
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to be caused by
  example: Many errors stem from poor planning.
  register: formal
  level: C1
  goals: [study, exams]

- term: result in
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to cause something
  example: The change resulted in fewer accidents.
  register: neutral
  level: B1
  goals: [study, exams]

- term: lead to
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to cause something to happen later
  example: Lack of sleep can lead to mistakes.
  literalUse:
    cues: [path, road, door, stairs]
    example: The path leads to the beach.
  register: neutral
  level: B1
  goals: [study, exams]

- term: bring about
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to make something happen
  example: The law brought about real change.
  register: formal
  level: B2
  goals: [study, exams]

- term: consist of
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to be made of
  example: The exam consists of three parts.
  register: neutral
  level: B1
  goals: [study, exams]

- term: refer to
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to mention or mean something
  example: The term refers to unpaid work.
  register: neutral
  level: B1
  goals: [study, exams]

- term: rely on
  variants: [depend on]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to need or trust something
  example: The method relies on honest answers.
  register: neutral
  level: B1
  goals: [study, work, dailyLife, exams]

- term: focus on
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to give most attention to
  example: This chapter focuses on housing.
  register: neutral
  level: B1
  goals: [study, work, exams]

- term: set out
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to explain something in order, or to begin with an aim
  example: The introduction sets out the argument.
  register: formal
  level: B2
  goals: [study, exams]

- term: boil down to
  variants: [come down to]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to have as the main point
  example: The debate boils down to cost.
  register: neutral
  level: C1
  goals: [study, work, exams]

- term: bear out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to show that something is true
  example: The data bear out this claim.
  register: formal
  level: C1
  goals: [study, exams]

- term: single out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to choose one for special attention
  example: The examiner singled out her essay for praise.
  register: neutral
  level: C1
  goals: [study, work]

- term: stand for
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to be a short form of, or to represent
  example: What does this abbreviation stand for?
  register: neutral
  level: B1
  goals: [study]

- term: delve into
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to examine something deeply
  example: The book delves into the causes of the war.
  register: formal
  level: C1
  goals: [study]

- term: grapple with
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to try hard to deal with something difficult
  example: Cities are grappling with rising rents.
  register: formal
  level: C1
  goals: [study, exams]

- term: gloss over
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to avoid discussing a problem properly
  example: The paper glosses over its small sample.
  register: neutral
  level: C1
  goals: [study, work]

- term: pull an all-nighter
  kind: idiom
  partOfSpeech: verb
  definition: to stay up all night working
  example: I pulled an all-nighter to finish the essay.
  register: informal
  level: B2
  goals: [study]

- term: hit the books
  kind: idiom
  partOfSpeech: verb
  definition: to start studying hard
  example: Exams start Monday, so I’d better hit the books.
  register: informal
  level: B2
  goals: [study, exams]

- term: learn something by heart
  variants: [know something by heart]
  kind: idiom
  partOfSpeech: verb
  definition: to memorise something exactly
  example: We had to learn the poem by heart.
  register: neutral
  level: B1
  goals: [study, exams]

- term: with flying colours
  variants: [with flying colors]
  kind: idiom
  partOfSpeech: adverb
  definition: with a very high result
  example: She passed with flying colours.
  register: neutral
  level: B2
  goals: [study, exams]

- term: draw a blank
  kind: idiom
  partOfSpeech: verb
  definition: to be unable to remember or find something
  example: I drew a blank on the last question.
  register: informal
  level: C1
  goals: [study, exams]

- term: ring a bell
  kind: idiom
  partOfSpeech: verb
  definition: to sound familiar
  example: The name rings a bell.
  register: informal
  level: B2
  goals: [study, dailyLife]

- term: rack your brain
  variants: [rack your brains]
  kind: idiom
  partOfSpeech: verb
  definition: to try very hard to remember or think
  example: I racked my brain for an example.
  register: informal
  level: C1
  goals: [study, dailyLife]

- term: on the tip of your tongue
  kind: idiom
  partOfSpeech: adjective
  definition: almost remembered
  example: The word is on the tip of my tongue.
  register: neutral
  level: B2
  goals: [study, dailyLife]

- term: read between the lines
  kind: idiom
  partOfSpeech: verb
  definition: to find a meaning that is not stated
  example: If you read between the lines, the author disagrees.
  register: neutral
  level: B2
  goals: [study, work, dailyLife]

- term: scratch the surface
  kind: idiom
  partOfSpeech: verb
  definition: to deal with only a small part of a subject
  example: One lecture can only scratch the surface.
  register: neutral
  level: C1
  goals: [study, exams]

- term: educated guess
  kind: idiom
  partOfSpeech: noun
  definition: a guess based on some knowledge
  example: If you’re unsure, make an educated guess.
  register: neutral
  level: B2
  goals: [study, exams]

- term: crash course
  kind: idiom
  partOfSpeech: noun
  definition: a short, intense course
  example: I took a crash course in Python.
  register: neutral
  level: B2
  goals: [study, work]

- term: take notes
  kind: collocation
  partOfSpeech: verb
  definition: to write down the main points
  example: I take detailed notes in every lecture.
  register: neutral
  level: B1
  goals: [study, work]

- term: sit an exam
  variants: [take an exam]
  kind: collocation
  partOfSpeech: verb
  definition: to do an exam
  example: We sit our final exams in June.
  register: neutral
  level: B1
  goals: [study, exams]

- term: attend a lecture
  kind: collocation
  partOfSpeech: verb
  definition: to go to a university talk
  example: Over a hundred students attended the lecture.
  register: neutral
  level: B1
  goals: [study]

- term: give a presentation
  variants: [give a talk]
  kind: collocation
  partOfSpeech: verb
  definition: to speak to an audience about a topic
  example: I’m giving a short presentation on Friday.
  register: neutral
  level: B1
  goals: [study, work]

- term: conduct research
  variants: [do research]
  kind: collocation
  partOfSpeech: verb
  definition: to study something in order to find new facts
  example: They conducted extensive research on sleep.
  register: formal
  level: B2
  goals: [study, exams]

- term: conduct an experiment
  variants: [run an experiment]
  kind: collocation
  partOfSpeech: verb
  definition: to do a scientific test
  example: We conducted three experiments.
  register: neutral
  level: B2
  goals: [study]

- term: collect data
  variants: [gather data]
  kind: collocation
  partOfSpeech: verb
  definition: to get information for study
  example: We collected the data over six months.
  register: neutral
  level: B1
  goals: [study, work]

- term: test a hypothesis
  kind: collocation
  partOfSpeech: verb
  definition: to check whether an idea is true
  example: The study tests this hypothesis.
  register: formal
  level: B2
  goals: [study]

- term: draw a conclusion
  variants: [reach a conclusion]
  kind: collocation
  partOfSpeech: verb
  definition: to decide what is true from the facts
  example: It’s too early to draw firm conclusions.
  register: neutral
  level: B2
  goals: [study, exams]

- term: jump to conclusions
  kind: idiom
  partOfSpeech: verb
  definition: to decide too quickly, without the facts
  example: Let’s not jump to conclusions.
  register: neutral
  level: B2
  goals: [study, dailyLife]

- term: cite a source
  kind: collocation
  partOfSpeech: verb
  definition: to say where information came from
  example: Remember to cite your sources.
  register: neutral
  level: B2
  goals: [study]

- term: raise a question
  kind: collocation
  partOfSpeech: verb
  definition: to make people think about an issue
  example: The results raise several questions.
  register: neutral
  level: B2
  goals: [study, exams]

- term: raise awareness
  kind: collocation
  partOfSpeech: verb
  definition: to help more people know about something
  example: The campaign raises awareness of diabetes.
  register: neutral
  level: B2
  goals: [study, exams]

- term: play a role
  variants: [play a part]
  kind: collocation
  partOfSpeech: verb
  definition: to have an effect on something
  example: Diet plays a key role in health.
  register: neutral
  level: B1
  goals: [study, exams]

- term: have an impact
  variants: [have an effect]
  kind: collocation
  partOfSpeech: verb
  definition: to change or influence something
  example: Tourism has a huge impact on the coast.
  register: neutral
  level: B1
  goals: [study, work, exams]

- term: pose a threat
  variants: [pose a risk]
  kind: collocation
  partOfSpeech: verb
  definition: to be a possible danger
  example: Plastic poses a serious threat to sea life.
  register: formal
  level: B2
  goals: [study, exams]

- term: pose a challenge
  kind: collocation
  partOfSpeech: verb
  definition: to be difficult to deal with
  example: An ageing population poses new challenges.
  register: formal
  level: C1
  goals: [study, exams]

- term: tackle a problem
  kind: collocation
  partOfSpeech: verb
  definition: to make a real effort to solve something
  example: Governments must tackle the problem together.
  register: neutral
  level: B2
  goals: [study, work, exams]

- term: take measures
  variants: [take steps]
  kind: collocation
  partOfSpeech: verb
  definition: to act in order to achieve something
  example: The city took urgent measures to cut traffic.
  register: formal
  level: B2
  goals: [study, work, exams]

- term: meet a requirement
  kind: collocation
  partOfSpeech: verb
  definition: to have or do what is needed
  example: Applicants must meet all the requirements.
  register: formal
  level: B2
  goals: [study, work, exams]

- term: make a distinction
  variants: [draw a distinction]
  kind: collocation
  partOfSpeech: verb
  definition: to show how two things differ
  example: We must make a clear distinction between cause and effect.
  register: formal
  level: C1
  goals: [study, exams]

- term: make an assumption
  kind: collocation
  partOfSpeech: verb
  definition: to accept something as true without proof
  example: The model makes two assumptions.
  register: neutral
  level: B2
  goals: [study, work]

- term: gain insight
  kind: collocation
  partOfSpeech: verb
  definition: to get a deeper understanding
  example: Interviews helped us gain valuable insight.
  register: formal
  level: C1
  goals: [study, exams]

- term: strike a balance
  kind: collocation
  partOfSpeech: verb
  definition: to give fair weight to two things
  example: Students must strike a balance between work and rest.
  register: neutral
  level: C1
  goals: [study, work, exams]

- term: bridge the gap
  kind: idiom
  partOfSpeech: verb
  definition: to reduce the difference between two things
  example: The course bridges the gap between theory and practice.
  register: neutral
  level: C1
  goals: [study, exams]

- term: broaden your horizons
  kind: idiom
  partOfSpeech: verb
  definition: to widen your knowledge and experience
  example: Studying abroad broadened my horizons.
  register: neutral
  level: B2
  goals: [study, exams]

- term: shed light on
  variants: [cast light on]
  kind: idiom
  partOfSpeech: verb
  definition: to help to explain something
  example: The letters shed light on her early life.
  register: formal
  level: C1
  goals: [study, exams]

- term: cast doubt on
  kind: idiom
  partOfSpeech: verb
  definition: to make something seem less certain
  example: New evidence casts doubt on the theory.
  register: formal
  level: C1
  goals: [study, exams]

- term: call something into question
  kind: idiom
  partOfSpeech: verb
  definition: to give reasons to doubt something
  example: The findings call this view into question.
  register: formal
  level: C1
  goals: [study, exams]

- term: give rise to
  kind: idiom
  partOfSpeech: verb
  definition: to cause something
  example: The policy gave rise to protests.
  register: formal
  level: C1
  goals: [study, exams]

- term: take something into account
  variants: [take something into consideration]
  kind: idiom
  partOfSpeech: verb
  definition: to consider something when deciding
  example: We took age into account.
  register: neutral
  level: B2
  goals: [study, work, exams]

- term: take something for granted
  kind: idiom
  partOfSpeech: verb
  definition: to fail to value something, or to assume it is true
  example: We take clean water for granted.
  register: neutral
  level: B2
  goals: [study, dailyLife, exams]

- term: put something into practice
  kind: idiom
  partOfSpeech: verb
  definition: to use an idea in real life
  example: Now put the theory into practice.
  register: neutral
  level: B2
  goals: [study, work, exams]

- term: put something into perspective
  variants: [put something in perspective]
  kind: idiom
  partOfSpeech: verb
  definition: to show how important something really is
  example: These figures put the problem into perspective.
  register: neutral
  level: C1
  goals: [study, exams]

- term: go hand in hand
  kind: idiom
  partOfSpeech: verb
  definition: to be closely connected
  example: Poverty and poor health go hand in hand.
  register: neutral
  level: C1
  goals: [study, exams]

- term: stand the test of time
  kind: idiom
  partOfSpeech: verb
  definition: to stay good or true for a long time
  example: Her theory has stood the test of time.
  register: neutral
  level: C1
  goals: [study, exams]

- term: make sense
  kind: expression
  partOfSpeech: verb
  definition: to be easy to understand or reasonable
  example: The second paragraph doesn’t make sense.
  register: neutral
  level: B1
  goals: [study, work, dailyLife]

- term: pay attention
  kind: collocation
  partOfSpeech: verb
  definition: to watch or listen carefully
  example: Pay close attention to the wording.
  register: neutral
  level: B1
  goals: [study, dailyLife]

- term: literature review
  kind: collocation
  partOfSpeech: noun
  definition: a summary of existing research on a topic
  example: My literature review covers forty papers.
  register: formal
  level: B2
  goals: [study]

- term: peer review
  kind: collocation
  partOfSpeech: noun
  definition: the checking of research by other experts
  example: The article is still in peer review.
  register: formal
  level: B2
  goals: [study]

- term: case study
  kind: collocation
  partOfSpeech: noun
  definition: a detailed study of one example
  example: We used Lagos as a case study.
  register: neutral
  level: B2
  goals: [study, work]

- term: first draft
  variants: [rough draft]
  kind: collocation
  partOfSpeech: noun
  definition: an early version of a piece of writing
  example: My first draft was far too long.
  register: neutral
  level: B1
  goals: [study, work]

- term: office hours
  kind: collocation
  partOfSpeech: noun
  definition: set times when a teacher is free to see students
  example: Come to my office hours on Tuesday.
  register: neutral
  level: B1
  goals: [study]

- term: tuition fees
  kind: collocation
  partOfSpeech: noun
  definition: money paid for teaching at a university
  example: Tuition fees have doubled.
  register: neutral
  level: B1
  goals: [study, exams]

- term: gap year
  kind: collocation
  partOfSpeech: noun
  definition: a year off before or after university
  example: I worked in Chile during my gap year.
  register: neutral
  level: B1
  goals: [study]

- term: critical thinking
  kind: collocation
  partOfSpeech: noun
  definition: judging ideas carefully and logically
  example: The course develops critical thinking.
  register: neutral
  level: B2
  goals: [study, exams]

- term: compelling evidence
  variants: [strong evidence]
  kind: collocation
  partOfSpeech: noun
  definition: facts that are very convincing
  example: There is compelling evidence for the link.
  register: formal
  level: C1
  goals: [study, exams]

- term: key factor
  kind: collocation
  partOfSpeech: noun
  definition: one of the most important causes
  example: Price is a key factor.
  register: neutral
  level: B1
  goals: [study, exams]

- term: vast majority
  kind: collocation
  partOfSpeech: noun
  definition: nearly all
  example: The vast majority of students passed.
  register: neutral
  level: B2
  goals: [study, exams]

- term: wide range
  kind: collocation
  partOfSpeech: noun
  definition: many different kinds
  example: The library offers a wide range of courses.
  register: neutral
  level: B1
  goals: [study, exams]

- term: vicious circle
  variants: [vicious cycle]
  kind: idiom
  partOfSpeech: noun
  definition: a situation in which problems keep causing each other
  example: Debt and stress form a vicious circle.
  register: neutral
  level: C1
  goals: [study, exams]
