- id: submit-an-application
  patternId: verbCollocation
  match: '[present~|deposit~|put~] @premodifier* application~|resignation|bid|tender|claim $|,|for|before|by'
  suggestion: submit~
  message: You “submit” an application, a bid or a claim.
  phrase:
    term: submit an application
    definition: to send it in officially
  example: I deposited my application before Friday.
  corrected: I submitted my application before Friday.
  counterExample: She presented the application to the board.

- id: file-a-complaint
  patternId: verbCollocation
  match:
    - '[present~|deposit~] a|an <adjectives>? lawsuit|patent @phraseEnd'
    - '[present~|deposit~] a|an <adjectives>? complaint @phraseEnd'
  suggestion: file~
  message: You “file” a complaint, a lawsuit or a patent.
  phrase:
    term: file a complaint
    definition: to make it officially
  example: They deposited a complaint against us.
  corrected: They filed a complaint against us.
  counterExample: They presented a plan.

- id: chair-a-meeting
  patternId: verbCollocation
  match: '[preside~|animate~|command~] the|a|this|our ADJ? meeting|workshop|session|discussion @phraseEnd'
  suggestion: lead~
  message: You “lead” or “chair” a meeting.
  phrase:
    term: lead a meeting
    definition: to be in charge of it
  example: She animated the workshop yesterday.
  corrected: She led the workshop yesterday.
  counterExample: She directed the film.

- id: call-a-meeting
  patternId: verbCollocation
  match: '[convoke~|convocate~] a|an|the <adjectives>? meeting'
  suggestion: call~
  message: In everyday business English, you “call” a meeting.
  phrase:
    term: call a meeting
    definition: to ask people to attend one
  example: We convoked a meeting.
  corrected: We called a meeting.
  counterExample: We convened a meeting.

- id: cancel-an-order
  patternId: verbCollocation
  match: '[annul~|anulate~|annulate~] the|my|our|your|this|a|an order|meeting|booking|reservation|flight|subscription|appointment'
  suggestion: cancel~
  message: You “cancel” an order or a booking. A court “annuls” a marriage or a law.
  phrase:
    term: cancel an order
    definition: to say that you no longer want it
  example: Please annul my order.
  corrected: Please cancel my order.
  counterExample: The court annulled the law.

- id: issue-an-invoice
  patternId: verbCollocation
  match:
    - '[emit~] a|an <adjectives>? invoice|certificate|receipt|statement|refund @phraseEnd'
    - '[emit~] the|your ADJ? invoice|certificate|receipt|ticket'
  suggestion: issue~
  message: You “issue” an invoice or a certificate. Things “emit” light or gas.
  phrase:
    term: issue an invoice
    definition: to produce and send it officially
  example: We will emit an invoice tomorrow.
  corrected: We will issue an invoice tomorrow.
  counterExample: The lamp emits a warm light.

- id: run-a-business
  patternId: verbCollocation
  match: '[conduct~] a|@possessive own? small|family|successful? company|shop|restaurant|startup @phraseEnd'
  suggestion: run~
  message: You “run” a company or a shop.
  phrase:
    term: run a company
    definition: to manage it
  example: She conducts a small company.
  corrected: She runs a small company.
  counterExample: She drives a company car.

- id: run-a-risk
  patternId: verbCollocation
  match: '[pass~|suffer~|make~] the risk of :gerund'
  suggestion: run~
  message: You “run the risk” of something.
  phrase:
    term: run the risk
    definition: to be in a situation where something bad may happen
  example: We pass the risk of losing them.
  corrected: We run the risk of losing them.
  counterExample: We pass the risk on.

- id: take-an-online-course
  patternId: verbCollocation
  match: '[make~|realize~] a|an|this|some|several online|intensive|short|advanced|free? course~ in|on|at|to|last|about'
  suggestion: take~
  message: As a student, you “take” or “do” a course.
  phrase:
    term: take a course
    definition: to study it
  example: I realized an online course in design.
  corrected: I took an online course in design.
  counterExample: It makes a course harder.

- id: gain-trust
  patternId: verbCollocation
  match: '[obtain~|take~|catch~|conquer~] @possessive|the <adjectives>? trust|respect|loyalty $|,|of|and'
  suggestion: earn~
  message: You “earn” or “win” trust and respect.
  phrase:
    term: earn someone’s trust
    definition: to make them trust you by what you do
  example: We must conquer their trust.
  corrected: We must earn their trust.
  counterExample: We value their trust.

- id: build-a-relationship
  patternId: verbCollocation
  match: '[make~|do~|construct~] a|an? good|strong|close|better|long-term|lasting relationship~|rapport with|between'
  suggestion: build~
  message: You “build” a relationship.
  phrase:
    term: build a relationship
    definition: to develop it over time
  example: We made a strong relationship with them.
  corrected: We built a strong relationship with them.
  counterExample: It makes a good relationship harder.

- id: build-a-reputation
  patternId: verbCollocation
  match: '[make~|do~|construct~|take~] a|an good|strong|solid|excellent reputation @phraseEnd'
  suggestion: build~
  message: You “build” or “earn” a reputation.
  phrase:
    term: build a reputation
    definition: to become known for something
  example: They took a good reputation.
  corrected: They built a good reputation.
  counterExample: They have a good reputation.

- id: cover-costs
  patternId: verbCollocation
  match: '[support~] the|all|these|any ADJ? NOUN? costs|expenses @phraseEnd'
  suggestion: cover~
  message: You “cover” or “bear” costs.
  phrase:
    term: cover the costs
    definition: to pay for something
  example: We will support the travel expenses.
  corrected: We will cover the travel expenses.
  counterExample: We support the plan.

- id: exceed-expectations
  patternId: verbCollocation
  match: '[overcome~|overpass~|overtake~|superate~] all? @possessive|the|all expectations|budget|limit $|,|by|of|for|and'
  suggestion: exceed~
  message: To go beyond expectations or a limit is to “exceed” them.
  phrase:
    term: exceed expectations
    definition: to be better than people expected
  example: The results overcame our expectations.
  corrected: The results exceeded our expectations.
  counterExample: We overcame the problem.

- id: overcome-difficulties
  patternId: verbCollocation
  match: '[surpass~|exceed~|win~|overpass~|pass~] @premodifier* difficulties|obstacle~|barrier~|challenges|fear~ $|,|and|that'
  suggestion: overcome~
  message: You “overcome” a difficulty or an obstacle.
  phrase:
    term: overcome an obstacle
    definition: to deal with it successfully
  example: We surpassed many obstacles.
  corrected: We overcame many obstacles.
  counterExample: We surpassed the target.

- id: achieve-results
  patternId: verbCollocation
  match: '[make~|do~|take~] very? good|better|great|excellent|impressive results $|,|in|with|at|this|last'
  suggestion: achieve~
  unless:
    - '@questionOpener do~'
  message: You “get” or “achieve” results.
  phrase:
    term: achieve good results
    definition: to do well
  example: The team made good results this year.
  corrected: The team achieved good results this year.
  counterExample: It makes good results likely.

- id: express-concern
  patternId: verbCollocation
  match: '[say~|tell~|speak~|manifest~] @possessive <adjectives>? concern~|gratitude|interest|disappointment|appreciation|thanks|doubts $|,|about|for|in|to|with'
  suggestion: express~
  message: You “express” concern, interest or thanks.
  phrase:
    term: express concern
    definition: to say that you are worried
  example: I want to manifest my interest in the role.
  corrected: I want to express my interest in the role.
  counterExample: Tell my manager about it.

- id: offer-an-apology
  patternId: verbCollocation
  match: '[ask~ for? apologies|excuses] for|to'
  suggestion: apologize~
  message: To say sorry is to “apologise”.
  phrase:
    term: apologise for
    definition: to say sorry for something
  example: I ask apologies for the delay.
  corrected: I apologize for the delay.
  counterExample: I ask for patience.

- id: grant-access
  patternId: verbCollocation
  match: '[concede~] me|us|you|them? a|an|the? access|permission|extension|visa|loan|discount|scholarship'
  suggestion: grant~
  message: You “grant” or “give” permission. To “concede” is to admit defeat.
  phrase:
    term: grant permission
    definition: to allow something officially
  example: They conceded us an extension.
  corrected: They granted us an extension.
  counterExample: They conceded a goal.

- id: place-emphasis
  patternId: verbCollocation
  match: '[make~|do~] a|an? ADJ? emphasis on|in'
  suggestion: put~
  message: You “put” or “place” emphasis on something.
  phrase:
    term: put emphasis on
    definition: to treat as especially important
  example: We make strong emphasis on quality.
  corrected: We put strong emphasis on quality.
  counterExample: It makes the emphasis clear.

- id: launch-a-product
  patternId: verbCollocation
  match: '[throw~|lance~] a|an|the|our|its|their new? product~|campaign|app|website|service $|,|in|next|last|this'
  suggestion: launch~
  message: You “launch” a product or a campaign.
  phrase:
    term: launch a product
    definition: to start selling it
  example: We will throw a new product in May.
  corrected: We will launch a new product in May.
  counterExample: Do not throw the product away.

- id: hold-a-job
  patternId: verbCollocation
  match: '[occupy~] the|a|this role|job of|as|at'
  suggestion: hold~
  message: You “hold” a position or a job.
  phrase:
    term: hold a position
    definition: to have that job
  example: She occupies the job of director.
  corrected: She holds the job of director.
  counterExample: They occupy the top floor.

- id: meet-demand
  patternId: verbCollocation
  match: '[attend~|answer~|reach~] the|this|growing|customer ADJ? demand $|,|for|of'
  suggestion: meet~
  message: You “meet” demand.
  phrase:
    term: meet demand
    definition: to supply as much as people want
  example: We cannot attend the demand.
  corrected: We cannot meet the demand.
  counterExample: We measure the demand.

- id: meet-standards
  patternId: verbCollocation
  match: '[accomplish~|complete~|attend~|fill~] all? the|these|our|your ADJ? NOUN? standards|specifications|conditions $|,|of|for|and'
  suggestion: meet~
  message: You “meet” a standard or a condition.
  phrase:
    term: meet a standard
    definition: to be good enough for it
  example: It must accomplish the safety standards.
  corrected: It must meet the safety standards.
  counterExample: We set the standards.

- id: reach-a-compromise
  patternId: verbCollocation
  match: '[arrive~ to] a|an|the|this same? ADJ? decision|conclusion|solution|compromise|deal'
  suggestion: reach~
  message: You “reach” a decision or a conclusion.
  phrase:
    term: reach a decision
    definition: to decide after thought or discussion
  example: We arrived to a decision.
  corrected: We reached a decision.
  counterExample: We arrived at a decision.

- id: find-a-solution
  patternId: verbCollocation
  match: '[do~|take~] a|an <adjectives>? solution to|for'
  suggestion: find~
  message: You “find” a solution.
  phrase:
    term: find a solution
    definition: to solve a problem
  example: We must take a solution to this.
  corrected: We must find a solution to this.
  counterExample: Make a solution of salt.

- id: cause-inconvenience
  patternId: verbCollocation
  match: '[make~|give~|do~] you|us|them? any|some|much|such|great ADJ? inconvenience|confusion|disruption @phraseEnd'
  suggestion: cause~
  message: Something “causes” inconvenience or confusion.
  phrase:
    term: cause confusion
    definition: to make people unsure
  example: The change made some confusion.
  corrected: The change caused some confusion.
  counterExample: It makes any confusion worse.

- id: take-an-approach
  patternId: verbCollocation
  match: '[make~|do~] a|an different|new|similar|practical|flexible|cautious approach $|,|and|in|when'
  suggestion: take~
  unless:
    - '@questionOpener do~'
  message: You “take” an approach.
  phrase:
    term: take an approach
    definition: to deal with something in a certain way
  example: We did a different approach.
  corrected: We took a different approach.
  counterExample: We made an approach to the bank.

- id: take-an-opportunity
  patternId: verbCollocation
  match: '[catch~|profit~|hold~] the|this|that|every|an <adjectives>? opportunity|chance $|,|to|and'
  suggestion: take~
  message: You “take” or “seize” an opportunity.
  phrase:
    term: take an opportunity
    definition: to use it
  example: You should catch this opportunity.
  corrected: You should take this opportunity.
  counterExample: We missed the opportunity.

- id: make-a-list
  patternId: verbCollocation
  match: '[do~] a|an <adjectives>? list|note|copy|reservation|mess|guess|wish $|,|of|about'
  suggestion: make~
  unless:
    - '@questionOpener do~'
  message: This noun goes with “make”, not “do”.
  phrase:
    term: make a list
    definition: to write one
  example: I did a list of the risks.
  corrected: I made a list of the risks.
  counterExample: Did the list help?

- id: do-a-calculation
  patternId: verbCollocation
  match: '[make~] @possessive|the <adjectives>? job|work|duty|duties|part well|properly|correctly|efficiently'
  suggestion: do~
  message: You “do” your job or your duty.
  phrase:
    term: do your job
    definition: to carry out your work
  example: She makes her job well.
  corrected: She does her job well.
  counterExample: It makes the job easier.

- id: get-a-promotion
  patternId: verbCollocation
  match: '[win~|obtain~] a promotion|raise $|,|at|last|next|after|in'
  suggestion: get~
  message: You “get” a promotion or a raise.
  phrase:
    term: get a promotion
    definition: to move to a higher job
  example: He won a raise last year.
  corrected: He got a raise last year.
  counterExample: He took a break.

- id: keep-track
  patternId: verbCollocation
  match: '[hold~|take~|carry~] track of'
  suggestion: keep~
  message: You “keep” track of something.
  phrase:
    term: keep track of
    definition: to stay informed about
  example: We take track of the costs.
  corrected: We keep track of the costs.
  counterExample: We lost track of time.

- id: waste-a-lot-of-time
  patternId: verbCollocation
  match: '[spoil~|throw~] a lot of time $|,|on|with|:gerund'
  suggestion: waste~
  message: To use time badly is to “waste” it.
  phrase:
    term: waste time
    definition: to use it badly
  example: We spoil a lot of time on email.
  corrected: We waste a lot of time on email.
  counterExample: We spend a lot of time on it.

- id: make-a-commitment
  patternId: verbCollocation
  match: '[take~] a|an <adjectives>? commitment to|with'
  suggestion: make~
  message: You “make” a commitment.
  phrase:
    term: make a commitment
    definition: to promise to do something
  example: We took a commitment to the client.
  corrected: We made a commitment to the client.
  counterExample: It takes commitment to finish.

- id: make-a-loss
  patternId: verbCollocation
  match: '[do~] a|an <adjectives>? loss|donation|deposit @phraseEnd'
  suggestion: make~
  unless:
    - '@questionOpener do|does|did'
  message: This noun goes with “make”, not “do”.
  phrase:
    term: make a loss
    definition: to spend more than you earn
  example: We did a loss last year.
  corrected: We made a loss last year.
  counterExample: Did a loss of data cause it?

- id: go-through-a-period
  patternId: verbCollocation
  match: '[pass~] through a|an <adjectives> moment|time|period|phase|situation'
  suggestion: go~
  message: You “go through” a difficult time.
  phrase:
    term: go through
    definition: to experience something difficult
  example: We are passing through a difficult period.
  corrected: We are going through a difficult period.
  counterExample: We passed through a small town.

- id: put-in-effort
  patternId: verbCollocation
  match: 'put~ more|much|extra|some|enough [efforts|effort] to :base'
  suggestion: effort in
  message: You “put effort in”, or “put effort into” something.
  phrase:
    term: put in effort
    definition: to work hard
  example: We must put more efforts to finish.
  corrected: We must put more effort in to finish.
  counterExample: We put more effort into it.

- id: put-under-pressure
  patternId: verbCollocation
  match: '[give~ (me|us|him|them) (a? lot? of? too|so? much|more? pressure)] @phraseEnd'
  suggestion: 'put~ $2 on $1'
  message: You “put pressure on” someone.
  phrase:
    term: put pressure on
    definition: to push someone to do something
  example: My boss gave me a lot of pressure.
  corrected: My boss put a lot of pressure on me.
  counterExample: It gave me a lot of pleasure.
