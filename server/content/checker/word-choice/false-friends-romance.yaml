- id: actual-current
  patternId: falseFriend
  match:
    - 'my|our [actual] job|position|employer|boss|role|address|company|provider|supplier|contract @phraseEnd|AUX'
    - 'the [actual] economic|political situation|crisis'
  suggestion: current
  message: “Actual” means real. For what exists now, say “current”.
  phrase:
    term: current
    definition: happening or existing now
  example: In my actual job, I manage five people.
  corrected: In my current job, I manage five people.
  counterExample: The actual cost was higher.

- id: actually-currently
  patternId: falseFriend
  match: '^ [actually] ,? i|we be~ working|living|studying at|in|as|for'
  suggestion: currently
  message: “Actually” means “in fact”. If you mean “at the moment”, say “currently”.
  example: Actually, I am working as a designer.
  corrected: Currently, I am working as a designer.
  counterExample: Actually, I disagree.

- id: in-the-actuality
  patternId: falseFriend
  rewrites:
    'in the actuality': at present
    'in|on the actual moment': at the moment
  message: For the present time, say “at present” or “at the moment”.
  example: In the actuality, most people work online.
  corrected: At present, most people work online.
  counterExample: In actuality, it failed.

- id: actualize-update
  patternId: falseFriend
  match: '[actualize~] @premodifier* data|file~|document~|software|list|information|website|report|system|database|status|cv'
  suggestion: update~
  message: To bring something up to date is to “update” it.
  example: I will actualize the file tonight.
  corrected: I will update the file tonight.
  counterExample: People want to actualize their potential.

- id: eventual-possible
  patternId: falseFriend
  match: 'any|for [eventual] questions|problems|changes|delays|errors|doubts|issues|mistakes'
  suggestion: possible
  message: “Eventual” means “in the end”. For something that may happen, say “possible”.
  example: Let me know about any eventual delays.
  corrected: Let me know about any possible delays.
  counterExample: She was the eventual winner.

- id: eventually-possibly
  patternId: falseFriend
  match: '^ could|can you [eventually] VERB'
  suggestion: possibly
  message: “Eventually” means “in the end”. In a polite request, you want “possibly”.
  example: Could you eventually send it today?
  corrected: Could you possibly send it today?
  counterExample: We could eventually expand.

- id: assist-attend
  patternId: falseFriend
  match:
    - '[assist~ to|at] @premodifier|each|every* @event'
    - '[assist~] the|a|this|your @event&!class~&!party&!course~ @phraseEnd'
  suggestion: attend~
  message: “Assist” means help. To be present is to “attend”.
  phrase:
    term: attend
    definition: to be present at an event
  example: I can’t assist to the meeting.
  corrected: I can’t attend the meeting.
  counterExample: She will assist the meeting chair.

- id: assistance-attendance
  patternId: falseFriend
  match:
    - '[assistance] be~ mandatory|compulsory|obligatory'
    - 'confirm~ @possessive [assistance]'
  suggestion: attendance
  message: “Assistance” is help. Being present is “attendance”.
  example: Please confirm your assistance by Monday.
  corrected: Please confirm your attendance by Monday.
  counterExample: Thank you for your assistance.

- id: attend-serve
  patternId: falseFriend
  match: '[attend~] the|our|@possessive? customers|clients @phraseEnd'
  suggestion: serve~
  message: Staff “serve” or “look after” customers.
  example: We attend customers in three languages.
  corrected: We serve customers in three languages.
  counterExample: We attend client meetings.

- id: realize-carry-out
  patternId: falseFriend
  match: '[realize~] a|an|some|several ADJ? study|studies|survey~|analysis|test~|experiment~|task~|interview~|investigation|audit @phraseEnd'
  suggestion: carry~ out
  message: “Realise” usually means “suddenly understand”. Work is “carried out”.
  phrase:
    term: carry out a study
    definition: to do a piece of research
  example: We realized a study on sleep.
  corrected: We carried out a study on sleep.
  counterExample: I realized a test was missing.

- id: pretend-intend
  patternId: falseFriend
  match: 'study|paper|project|essay|report|article|proposal|research [pretend~] to'
  suggestion: aim~
  rewrites:
    'i|we [pretend~] to move|study|travel|apply|start|continue|finish|return|visit|improve|buy': intend~
  message: “Pretend” means to act as if something were true. For a purpose, say “aim” or “intend”.
  example: This study pretends to explain the gap.
  corrected: This study aims to explain the gap.
  counterExample: He pretends to listen.

- id: sensible-sensitive
  patternId: falseFriend
  match:
    - '[sensible] data|information|topic~|issue~|skin|documents'
    - 'be~ ADV? [sensible] to ADJ? noise|light|criticism|changes|price|temperature|errors'
  suggestion: sensitive
  message: “Sensible” means wise. Private or easily affected things are “sensitive”.
  phrase:
    term: sensitive data
    definition: information that must be kept private
  example: The file contains sensible data.
  corrected: The file contains sensitive data.
  counterExample: That is a sensible plan.

- id: sympathetic-friendly
  patternId: falseFriend
  match: 'a very? [sympathetic] guy|girl|colleague|waiter|atmosphere|place|restaurant'
  suggestion: friendly
  message: “Sympathetic” means caring about someone’s troubles. For pleasant, say “friendly”.
  example: He is a very sympathetic guy.
  corrected: He is a very friendly guy.
  counterExample: She was sympathetic when I was ill.

- id: comprehensive-understanding
  patternId: falseFriend
  match:
    - 'for being so? [comprehensive] with me|us'
    - 'you|thanks|advance for your [comprehension]'
  suggestion: understanding
  message: “Comprehensive” means complete. A patient reader is “understanding”.
  phrase:
    term: thank you for your understanding
    definition: a polite close after giving bad news
  example: Thank you for your comprehension.
  corrected: Thank you for your understanding.
  counterExample: It is a comprehensive guide.

- id: formation-training
  patternId: falseFriend
  match:
    - 'professional|academic|vocational|online|internal [formation] @phraseEnd|AUX'
    - '[formation] course~|session~'
    - 'planning|schedule|dates|cost|content of the [formation] $|,'
  suggestion: training
  rewrites:
    '@possessive [formation] and experience': education
    'about|with my [formation] $|,|and': education
  message: Learning for a job is “training”. “Formation” is how something takes shape.
  example: New staff need professional formation.
  corrected: New staff need professional training.
  counterExample: We study cloud formation.

- id: stage-internship
  patternId: falseFriend
  match: 'do~|did|finish~|complete~ a|my [stage] at|in|with'
  suggestion: internship
  unless: '@questionOpener do|does|did'
  message: A period of work experience is an “internship”.
  example: I did my stage at a bank.
  corrected: I did my internship at a bank.
  counterExample: We are at a stage in the project.

- id: career-degree
  patternId: falseFriend
  match: 'study~ a|the|my|this [career] @phraseEnd'
  suggestion: degree
  message: Your “career” is your working life. At university you study for a “degree”.
  phrase:
    term: do a degree
    definition: to study at university
  example: I studied my career in Madrid.
  corrected: I studied my degree in Madrid.
  counterExample: I began my career in Madrid.

- id: notes-grades
  patternId: falseFriend
  match: 'get~|obtain~ good|bad|high|low|better|excellent [notes] in|at|on'
  suggestion: grades
  message: Your results are “grades” or “marks”. “Notes” are what you write down.
  example: She got good notes in maths.
  corrected: She got good grades in maths.
  counterExample: She took good notes in maths.

- id: approve-pass
  patternId: falseFriend
  match: 'i|we|students have~? [approve~] the|my|all exam~ @phraseEnd'
  suggestion: pass~
  message: To succeed in an exam is to “pass” it.
  example: I approved the exam in June.
  corrected: I passed the exam in June.
  counterExample: I approved the budget.

- id: library-bookshop
  patternId: falseFriend
  match: 'buy~ <object> at|in|from the|a [library] @phraseEnd'
  suggestion: bookshop
  message: A library lends books. You buy them in a “bookshop”.
  example: I bought this book at the library.
  corrected: I bought this book at the bookshop.
  counterExample: I borrowed this book from the library.

- id: reunion-meeting
  patternId: falseFriend
  rewrites:
    'work|team|weekly|business|project|sales [reunion~]': meeting~
    'a [reunion] with the|my|our client~|boss|manager|supplier~': meeting
  message: A “reunion” is for people who haven’t met for years. At work you have a “meeting”.
  example: I have a reunion with the client.
  corrected: I have a meeting with the client.
  counterExample: We had a family reunion.

- id: compromise-commitment
  patternId: falseFriend
  match:
    - 'another|previous|prior [compromise] at|on|that|$|,'
    - '@possessive [compromise] with|to quality|customers|sustainability|excellence'
  suggestion: commitment
  message: A “compromise” is a middle way. A promise or an appointment is a “commitment”.
  phrase:
    term: a prior commitment
    definition: something you already agreed to do
  example: Sorry, I have a previous compromise.
  corrected: Sorry, I have a previous commitment.
  counterExample: We reached a compromise.

- id: compromised-committed
  patternId: falseFriend
  match: 'be~ ADV? [compromised with] the|this|our|my|their project|company|team|work|quality|job'
  suggestion: committed to
  message: “Compromised” means weakened. Dedicated people are “committed to” something.
  example: We are compromised with this project.
  corrected: We are committed to this project.
  counterExample: The server was compromised with malware.

- id: discuss-argue
  patternId: falseFriend
  match: 'a [strong|violent discussion]'
  suggestion: heated argument
  message: A “discussion” is calm. An angry one is an “argument”.
  phrase:
    term: a heated argument
    definition: an angry disagreement
  example: They had a strong discussion about money.
  corrected: They had a heated argument about money.
  counterExample: They had a long discussion.

- id: doubt-question
  patternId: falseFriend
  rewrites:
    'have~ a|one|another quick|small|little? [doubt] about|regarding|on|$|:|,': question
    'if you have any [doubt~] ,|$|please': questions
    'have~ two|three [doubts] about|regarding|on|:|$': questions
    'have~ a? few|some|several|two [doubts] regarding|on': questions
  unless: 'doubt about whether'
  region: Indian English
  message: A “doubt” suggests you don’t believe something. If you want information, you have a “question”.
  example: I have a doubt about the invoice.
  corrected: I have a question about the invoice.
  counterExample: I have no doubt about it.

- id: resume-summarize
  patternId: falseFriend
  rewrites:
    '^ [to resume] ,': to sum up
    '^ [in resume] ,?': in short
    '[resume~] the main|key points|ideas|findings': summarize~
  message: “Resume” means to start again. To give the main points is to “sum up”.
  phrase:
    term: to sum up
    definition: used before giving the main points
  example: To resume, the plan works.
  corrected: To sum up, the plan works.
  counterExample: We will resume work on Monday.

- id: resume-summary
  patternId: falseFriend
  match: 'a brief|short|quick? [resume] of the|our|this'
  suggestion: summary
  message: A short version is a “summary”. A résumé is a CV.
  example: Here is a short resume of the meeting.
  corrected: Here is a short summary of the meeting.
  counterExample: Please send a short resume.

- id: support-stand
  patternId: falseFriend
  match:
    - 'can|could not [support] him|her|it|the|this noise|heat|cold? anymore'
    - 'can|could not [support] the|this noise|heat|cold|smell|pain @phraseEnd'
  suggestion: stand
  message: “Support” means help. If something is unbearable, you can’t “stand” it.
  phrase:
    term: can’t stand
    definition: to strongly dislike
  example: I can’t support the noise.
  corrected: I can’t stand the noise.
  counterExample: I can’t support the proposal.

- id: demand-ask
  patternId: falseFriend
  match: 'i|we [demand~] him|her|you|them if|whether'
  suggestion: ask~
  rewrites:
    'i|we have? [demand~] a|an quote|estimate|appointment|extension|information': ask~ for
  message: “Demand” is very forceful in English. The neutral verb is “ask”.
  example: I demanded him if he was free.
  corrected: I asked him if he was free.
  counterExample: We demanded a refund.

- id: demand-request
  patternId: falseFriend
  match: 'for|to|of|received your [demand] $|,|of|and'
  suggestion: request
  message: A “demand” sounds aggressive. What a customer sends is a “request”.
  example: Thank you for your demand.
  corrected: Thank you for your request.
  counterExample: There is demand for it.

- id: delay-deadline
  patternId: falseFriend
  match: '[in|within the best|shortest|briefest delay~]'
  suggestion: as soon as possible
  message: A “delay” is always lateness in English. Say “as soon as possible”.
  example: I will reply in the best delays.
  corrected: I will reply as soon as possible.
  counterExample: Sorry for the delay.

- id: planning-schedule
  patternId: falseFriend
  match: 'send~|attach~|update~|share~|check~ @objectPronoun? the|a|my|our|your new|updated? [planning] for|of|$'
  suggestion: schedule
  message: “Planning” is the activity. The document is a “schedule” or a “plan”.
  example: I will send you the planning for next week.
  corrected: I will send you the schedule for next week.
  counterExample: Good planning saves time.

- id: agenda-calendar
  patternId: falseFriend
  match:
    - 'check~ my [agenda] @phraseEnd'
    - 'my [agenda] be~ ADV? full|free|busy'
  suggestion: calendar
  message: An “agenda” lists the topics of a meeting. Your appointments are in your “calendar” or “diary”.
  example: Let me check my agenda.
  corrected: Let me check my calendar.
  counterExample: Let me check the agenda.

- id: precise-specify
  patternId: falseFriend
  match: 'to|please|you|could|should|must [precise] the|that|which|what|if|whether|your|when|how'
  suggestion: specify
  message: “Precise” is only an adjective. The verb is “specify”.
  phrase:
    term: specify
    definition: to say exactly
  example: Could you precise the date?
  corrected: Could you specify the date?
  counterExample: Give me the precise date.

- id: precisions-details
  patternId: falseFriend
  match: 'more|some|further|any|these [precisions]'
  suggestion: details
  message: Extra information is “details”.
  example: I need more precisions about the role.
  corrected: I need more details about the role.
  counterExample: We need more precision.

- id: propose-offer
  patternId: falseFriend
  match: '[propose~] @objectPronoun a|an|some|the|two'
  suggestion: offer~
  message: You “offer” someone something. “Propose” can’t take a person like this.
  example: They proposed me a new role.
  corrected: They offered me a new role.
  counterExample: They proposed a new role.

- id: society-company
  patternId: falseFriend
  match: 'work~ for|in|at a|an <adjectives>? software|insurance|consulting|private|multinational [society]'
  suggestion: company
  message: A business is a “company”.
  example: I work for a software society.
  corrected: I work for a software company.
  counterExample: We live in a modern society.

- id: fabric-factory
  patternId: falseFriend
  match: 'work~ in|at a|the <adjectives>? car|shoe? [fabric] @phraseEnd'
  suggestion: factory
  message: “Fabric” is cloth. Things are made in a “factory”.
  example: My father works in a car fabric.
  corrected: My father works in a car factory.
  counterExample: She works in a fabric shop.

- id: important-large
  patternId: falseFriend
  match:
    - 'an [important] amount|number|quantity|sum|increase|decrease|delay of|in'
    - 'an [important] part|share|proportion|percentage of the emissions|budget|population|revenue|costs|income|market'
  suggestion: significant
  message: “Important” is about value, not size. Say “significant” or “large”.
  example: We lost an important amount of money.
  corrected: We lost a significant amount of money.
  counterExample: It is an important decision.

- id: interesting-attractive
  patternId: falseFriend
  match: '[interesting] price~|salary|discount~|rates @phraseEnd'
  suggestion: attractive
  message: A good price is “attractive” or “competitive”.
  phrase:
    term: a competitive price
    definition: a price as good as others or better
  example: They offered us an interesting price.
  corrected: They offered us an attractive price.
  counterExample: It is an interesting idea.

- id: profit-take-advantage
  patternId: falseFriend
  match: '[profit~ of] the|this|my|your|our'
  suggestion: take~ advantage of
  unless: 'DET|ADJ|@possessive|NOUN profit~'
  message: To use a chance is to “take advantage of” it.
  phrase:
    term: take advantage of
    definition: to make good use of
  example: I want to profit of this opportunity.
  corrected: I want to take advantage of this opportunity.
  counterExample: We made a profit of the same size.

- id: occasion-opportunity
  patternId: falseFriend
  match: 'have~|get~ the [occasion] to'
  suggestion: opportunity
  message: A chance to do something is an “opportunity”.
  example: I had the occasion to meet her.
  corrected: I had the opportunity to meet her.
  counterExample: It was a special occasion.

- id: deception-disappointment
  patternId: falseFriend
  rewrites:
    'be~ a big|great|huge|real [deception] for': disappointment
    'i|we be~ very|really [deceived]': disappointed
  message: “Deception” means lying. When something is worse than you hoped, it is a “disappointment”.
  example: The result was a big deception for us.
  corrected: The result was a big disappointment for us.
  counterExample: The scheme was a deception.

- id: experience-experiment
  patternId: falseFriend
  match: 'conduct~|perform~|run~ a|an|the|two|several ADJ? [(experience~)] in|on|with|$'
  suggestion: experiment~1
  message: A scientific test is an “experiment”.
  example: We conducted an experience in the lab.
  corrected: We conducted an experiment in the lab.
  counterExample: We had an experience in the lab.

- id: experimented-experienced
  patternId: falseFriend
  match: 'an|very|more|most|highly [experimented] NOUN|@phraseEnd'
  suggestion: experienced
  message: Someone with a lot of practice is “experienced”.
  example: We need an experimented engineer.
  corrected: We need an experienced engineer.
  counterExample: We experimented with colour.

- id: investigation-research
  patternId: falseFriend
  match: '[investigation] group~|project~|center~|paper~ at|on|in'
  suggestion: research
  message: Academic work is “research”. “Investigation” suggests a crime or an accident.
  example: I joined an investigation group at the university.
  corrected: I joined a research group at the university.
  counterExample: The police opened an investigation.

- id: conference-lecture
  patternId: falseFriend
  match: 'give~ a|an <adjectives>? [conference] on|about'
  suggestion: talk
  message: A “conference” is the whole event. One speaker gives a “talk”.
  example: She gave a conference on climate.
  corrected: She gave a talk on climate.
  counterExample: She attended a conference on climate.

- id: exposition-presentation
  patternId: falseFriend
  match: 'give~|prepare~|do~ a|an|my|our oral? [exposition] in|about|for|tomorrow'
  suggestion: presentation
  message: A talk to a class or team is a “presentation”.
  example: I have to prepare my exposition for Monday.
  corrected: I have to prepare my presentation for Monday.
  counterExample: The novel has a long exposition.

- id: inscription-registration
  patternId: falseFriend
  match: '[inscription] form|fee~|deadline|process|period'
  suggestion: registration
  message: An “inscription” is carved in stone. Signing up is “registration”.
  example: I paid the inscription fee.
  corrected: I paid the registration fee.
  counterExample: The inscription is in Latin.

- id: inscribe-enroll
  patternId: falseFriend
  match: 'to [inscribe myself? in|to|for] the|a|this|your course|class|program|workshop'
  suggestion: sign up for
  message: To join a course is to “sign up for” it.
  phrase:
    term: sign up for
    definition: to put your name down for something
  example: I would like to inscribe in the course.
  corrected: I would like to sign up for the course.
  counterExample: They want to inscribe the ring.

- id: publicity-advertising
  patternId: falseFriend
  match: 'a [publicity] on|for|in|about'
  suggestion: advert
  message: “Publicity” is public attention. A paid message is an “advert”.
  example: I saw a publicity on TV.
  corrected: I saw an advert on TV.
  counterExample: It was a publicity stunt.

- id: benefits-profits
  patternId: falseFriend
  match: 'net|gross|annual|quarterly [benefit~] of? NUM|SYM|rose|fell|increased'
  suggestion: profit
  message: The money a company makes is “profit”.
  example: Our quarterly benefit rose again.
  corrected: Our quarterly profit rose again.
  counterExample: The net benefit to society is clear.

- id: rentable-profitable
  patternId: falseFriend
  rewrites:
    'be~ not? ADV? [rentable] for|$|enough': profitable
    'the|its|our [rentability]': profitability
  message: Something that makes money is “profitable”.
  example: The project is not rentable.
  corrected: The project is not profitable.
  counterExample: The building has rentable space.

- id: responsible-manager
  patternId: falseFriend
  match: 'the [responsible of|for] the|this|our'
  suggestion: person in charge of
  message: “Responsible” isn’t a noun. Say “the person in charge of”.
  phrase:
    term: in charge of
    definition: responsible for
  example: She is the responsible of the project.
  corrected: She is the person in charge of the project.
  counterExample: She is responsible for the project.

- id: collaborators-employees
  patternId: falseFriend
  match: 'company|firm have~ NUM [collaborators]'
  suggestion: employees
  message: People who work for a company are its “employees”.
  example: Our company has 200 collaborators.
  corrected: Our company has 200 employees.
  counterExample: The paper has three collaborators.

- id: concurrence-competition
  patternId: falseFriend
  rewrites:
    'strong|fierce|tough|unfair [concurrence]': competition
    'our|their main|biggest? [concurrents]': competitors
  message: Business rivals are “competitors”, or “the competition”.
  example: We face strong concurrence in Asia.
  corrected: We face strong competition in Asia.
  counterExample: We need the concurrence of the board.

- id: competence-competition
  patternId: falseFriend
  match: 'fierce|tough|unfair [competence]'
  suggestion: competition
  message: “Competence” means skill. Rivalry is “competition”.
  example: There is fierce competence in this market.
  corrected: There is fierce competition in this market.
  counterExample: Nobody doubts her competence.

- id: exit-success
  patternId: falseFriend
  match: 'be~ a big|great|huge|total|complete [exit] $|,|and|with'
  suggestion: success
  message: An “exit” is a way out. A good result is a “success”.
  example: The event was a great exit.
  corrected: The event was a great success.
  counterExample: Take the next exit.

- id: molest-bother
  patternId: falseFriend
  match: 'sorry|want|like to|for [molest~] you'
  suggestion: bother~
  message: “Molest” means to abuse sexually. You want “bother”.
  phrase:
    term: sorry to bother you
    definition: a polite way to start a request
  example: Sorry to molest you.
  corrected: Sorry to bother you.
  counterExample: Sorry to interrupt you.

- id: record-remind
  patternId: falseFriend
  match: '[remember~] @objectPronoun to|that|about|of'
  suggestion: remind~
  unless:
    - 'remember~ it|her'
    - 'remember me to @possessive|:name'
  message: You “remember” something yourself, but you “remind” someone else.
  phrase:
    term: remind someone to
    definition: to help someone remember
  example: Please remember me to call her.
  corrected: Please remind me to call her.
  counterExample: I remember him from school.

- id: traduce-translate
  patternId: falseFriend
  rewrites:
    '[traduce~] <object> into|to|from': translate~
    'a|the [traduction]': translation
  message: To put something into another language is to “translate” it.
  example: Can you traduce it into English?
  corrected: Can you translate it into English?
  counterExample: Can you turn it into English?

- id: parents-relatives
  patternId: falseFriend
  match: 'my|our|his|her [familiars]'
  suggestion: relatives
  message: Members of your family are “relatives”.
  example: I visited my familiars in May.
  corrected: I visited my relatives in May.
  counterExample: The name is familiar.

- id: educated-polite
  patternId: falseFriend
  match: 'be~ not? very? [educated] to interrupt|shout|ask|say'
  suggestion: polite
  message: “Educated” is about schooling. Good manners are “polite”.
  example: It is not educated to interrupt.
  corrected: It is not polite to interrupt.
  counterExample: She was educated in Rome.

- id: large-long
  patternId: falseFriend
  match: 'a very? [large] time|journey|wait|speech @phraseEnd'
  suggestion: long
  message: “Large” is about size. For time or distance, say “long”.
  example: It was a large journey.
  corrected: It was a long journey.
  counterExample: It was a large time commitment.

- id: particular-private
  patternId: falseFriend
  match: '[particular] lessons|classes|tutor|teacher at|with|for|$|twice|every'
  suggestion: private
  unless: 'this|that|these|those|a|any|one particular'
  message: One-to-one lessons are “private”.
  example: I take particular lessons twice a week.
  corrected: I take private lessons twice a week.
  counterExample: This particular teacher at school helped.

- id: consult-query
  patternId: falseFriend
  match: 'have~ a [consult] about|regarding'
  suggestion: question
  message: Something you want to ask is a “question” or a “query”.
  example: I have a consult about my order.
  corrected: I have a question about my order.
  counterExample: I will consult a lawyer.

- id: prejudice-harm
  patternId: falseFriend
  match: 'cause~ a? serious|great|big [prejudice~] to'
  suggestion: harm
  unless: 'cause~ a'
  message: “Prejudice” usually means unfair bias. Damage is “harm”.
  example: The leak caused serious prejudice to our brand.
  corrected: The leak caused serious harm to our brand.
  counterExample: We must fight prejudice.

- id: anticipate-bring-forward
  patternId: falseFriend
  match: 'can|could we|you [anticipate] the|our meeting|call|appointment|delivery'
  suggestion: bring forward
  rewrites:
    '@event|deadline|delivery|appointment @modal? be~|have~ been? [anticipated] to @weekday|tomorrow|:clockTime|@month': brought forward
  message: “Anticipate” means expect. To make something earlier is to “bring it forward”.
  phrase:
    term: bring forward
    definition: to move to an earlier time
  example: Can we anticipate the meeting to Monday?
  corrected: Can we bring forward the meeting to Monday?
  counterExample: We anticipate a delay.

- id: elaborate-prepare
  patternId: falseFriend
  match: '[elaborate~] a|an <adjectives>? report|plan|document|proposal|budget|list|strategy|questionnaire'
  suggestion: prepare~
  message: “Elaborate” means to add detail. You “prepare” or “draw up” a document.
  phrase:
    term: draw up
    definition: to prepare a plan or document
  example: We elaborated a detailed report.
  corrected: We prepared a detailed report.
  counterExample: Could you elaborate on that?

- id: dispose-have
  patternId: falseFriend
  match:
    - 'i|we|they|you [dispose~ of] enough|sufficient|little|limited'
    - 'hotel|flat|apartment|house|building|campus|room|school|university [dispose~ of] a|an|NUM ADJ* @facility|:plural&!waste'
  suggestion: have~
  message: “Dispose of” means throw away. You just want “have”.
  example: We dispose of enough time.
  corrected: We have enough time.
  counterExample: We dispose of waste safely.

- id: disponibility-availability
  patternId: falseFriend
  rewrites:
    'disponibility|disponibilities': availability
    'disponible': available
  message: The English words are “available” and “availability”.
  phrase:
    term: availability
    definition: the times when you are free
  example: Please send me your disponibility.
  corrected: Please send me your availability.
  counterExample: Please send me your availability.

- id: performant-person
  patternId: falseFriend
  match: 'a|an very? [performant] team|employee|company|student'
  suggestion: high-performing
  message: “Performant” is software jargon. People and teams are “high-performing”.
  example: We have a performant team.
  corrected: We have a high-performing team.
  counterExample: We need a performant database.

- id: sensibilize-raise-awareness
  patternId: falseFriend
  match: 'to [sensibilize]'
  suggestion: educate
  message: “Sensibilise” isn’t used in English. Say “educate” or “raise awareness”.
  example: We need to sensibilize the public.
  corrected: We need to educate the public.
  counterExample: We need to educate the public.

- id: informatics-computing
  patternId: falseFriend
  match: '[informatic] system~|problem~|department|tool~|skills'
  suggestion: computer
  message: “Informatic” isn’t used like this. Say “computer” or “IT”.
  example: We have an informatic problem.
  corrected: We have a computer problem.
  counterExample: She studies health informatics.
