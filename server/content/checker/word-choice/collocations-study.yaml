- id: collect-data
  patternId: verbCollocation
  match: '[recollect~|recompile~] the|more|some|all? ADJ? data|evidence|samples|responses $|,|from|on|through|by|using|in'
  suggestion: collect~
  message: You “collect” or “gather” data. To “recollect” is to remember.
  phrase:
    term: collect data
    definition: to bring it together for study
  example: We recollected the data from ten schools.
  corrected: We collected the data from ten schools.
  counterExample: I recollect the day.

- id: conduct-interviews
  patternId: verbCollocation
  match: '[realize~|effectuate~|effect~|execute~] @premodifier* interview~|questionnaire~|poll~|trial~|investigation~ @phraseEnd'
  suggestion: conduct~
  message: You “conduct” interviews or a trial.
  phrase:
    term: conduct an interview
    definition: to carry it out
  example: We effectuated ten interviews with nurses.
  corrected: We conducted ten interviews with nurses.
  counterExample: I realised the interview was over.

- id: provide-evidence
  patternId: verbCollocation
  match: '[bring~|make~] @premodifier* evidence|proof that|for|of'
  suggestion: provide~
  message: You “provide” evidence.
  phrase:
    term: provide evidence
    definition: to give facts that support an idea
  example: The study brings strong evidence that it works.
  corrected: The study provides strong evidence that it works.
  counterExample: It makes the evidence weaker.

- id: support-a-claim
  patternId: verbCollocation
  match: '[sustain~|lean~] this|the|our|their|my hypothesis|hypotheses|claim~|theory|idea @phraseEnd'
  suggestion: support~
  message: Evidence “supports” a claim or a theory.
  phrase:
    term: support a claim
    definition: to help to show that it is true
  example: The data sustain this hypothesis.
  corrected: The data support this hypothesis.
  counterExample: We sustain the growth.

- id: pose-a-question
  patternId: verbCollocation
  match:
    - '[do~|make~] a|an <adjectives>? research question @phraseEnd'
    - '[do~] the following question~'
  suggestion: ask~
  message: You “ask” or “pose” a question.
  phrase:
    term: pose a question
    definition: to raise it for discussion
  example: We do the following question.
  corrected: We ask the following question.
  counterExample: We answer the following question.

- id: address-an-issue
  patternId: verbCollocation
  match: '[abord~|board~|attack~|affront~|treat~] this|the|these|that ADJ? issue~|question|topic $|,|in|by|of'
  suggestion: address~
  message: You “address” or “deal with” an issue.
  phrase:
    term: address an issue
    definition: to deal with it
  example: We affront this issue in chapter two.
  corrected: We address this issue in chapter two.
  counterExample: We treat this issue as urgent.

- id: draw-a-distinction
  patternId: verbCollocation
  match: '[put~|do~] a|an <adjectives>? distinction|parallel|analogy between|with'
  suggestion: draw~
  message: You “draw” a distinction or a parallel.
  phrase:
    term: draw a distinction
    definition: to show how two things differ
  example: She puts a clear distinction between them.
  corrected: She draws a clear distinction between them.
  counterExample: She sees a parallel with Rome.

- id: gain-insight
  patternId: verbCollocation
  match: '[take~|win~|make~|catch~] a|an|some|more? ADJ? insight~|understanding into|of'
  suggestion: gain~
  message: You “gain” insight or understanding.
  phrase:
    term: gain insight
    definition: to come to understand
  example: We took a better understanding of users.
  corrected: We gained a better understanding of users.
  counterExample: It takes understanding.

- id: develop-skills
  patternId: verbCollocation
  match: '[increase~|raise~|rise~|enlarge~|elevate~] @possessive <adjectives>? NOUN? skills @phraseEnd'
  suggestion: improve~
  message: You “improve” or “develop” skills.
  phrase:
    term: improve your skills
    definition: to get better at something
  example: I want to increase my writing skills.
  corrected: I want to improve my writing skills.
  counterExample: We use our skills.

- id: acquire-skills
  patternId: verbCollocation
  match: '[obtain~|win~|take~|earn~] new|more|practical|valuable|useful ADJ? skills|knowledge $|,|and|in|about|from'
  suggestion: gain~
  message: You “gain” or “acquire” skills and knowledge.
  phrase:
    term: gain skills
    definition: to learn to do things
  example: I won new skills in this job.
  corrected: I gained new skills in this job.
  counterExample: It takes new skills to lead.

- id: earn-a-degree
  patternId: verbCollocation
  match: '[make~|win~] a|an|@possessive <adjectives>? degree|diploma|master|mba in|at'
  suggestion: do~
  message: You “do” a degree while you study, and “get” it at the end.
  phrase:
    term: do a degree
    definition: to study for it
  example: I made a degree in law.
  corrected: I did a degree in law.
  counterExample: It makes a degree useful.

- id: defend-a-thesis
  patternId: verbCollocation
  match: '[sustain~|protect~] my|his|her doctoral|phd? thesis|dissertation in|last|next|on :name|@timeUnit'
  suggestion: defend~
  message: At the final exam, you “defend” a thesis.
  phrase:
    term: defend a thesis
    definition: to answer the examiners’ questions on it
  example: I will sustain my thesis in June.
  corrected: I will defend my thesis in June.
  counterExample: The data support my thesis.

- id: fail-an-exam
  patternId: verbCollocation
  match: '[suspend~|lose~|fall~|reprove~] the|my|an|his|her|two ADJ? exam~ $|,|because|and|last|twice'
  suggestion: fail~
  message: If you do not pass an exam, you “fail” it.
  phrase:
    term: fail an exam
    definition: to not pass it
  example: I lost the exam twice.
  corrected: I failed the exam twice.
  counterExample: I passed the exam.

- id: break-the-law
  patternId: verbCollocation
  match: '[destroy~|hurt~|damage~|jump~|transgress~] the|a|these law|rules $|,|and|by|if'
  suggestion: break~
  message: You “break” a law or a rule.
  phrase:
    term: break the rules
    definition: to not obey them
  example: They jumped the rules.
  corrected: They broke the rules.
  counterExample: They changed the rules.

- id: pass-a-law
  patternId: verbCollocation
  match: '[put~|set~|do~] a new? law|laws against|that|to'
  suggestion: introduce~
  message: A government “introduces” or “passes” a law.
  phrase:
    term: introduce a law
    definition: to bring it into use
  example: They should put a law against it.
  corrected: They should introduce a law against it.
  counterExample: They broke a law.

- id: harm-the-environment
  patternId: verbCollocation
  match: '[injure~|spoil~|prejudice~] the environment $|,|and|by|because'
  suggestion: harm~
  message: Things “harm” or “damage” the environment.
  phrase:
    term: harm the environment
    definition: to have a bad effect on nature
  example: Cars injure the environment.
  corrected: Cars harm the environment.
  counterExample: Trees help the environment.

- id: reduce-emissions
  patternId: verbCollocation
  match: '[diminish~|low|descend~] the|our|their? costs|pollution|emissions|traffic|unemployment $|,|by|and|in'
  suggestion: reduce~
  message: The usual verb for making something smaller is “reduce”.
  phrase:
    term: reduce emissions
    definition: to make them smaller
  example: We must diminish emissions.
  corrected: We must reduce emissions.
  counterExample: Its value diminished.

- id: form-an-opinion
  patternId: verbCollocation
  match: '[make~|do~|build~] @possessive|an own? opinion~ $|,|about|on'
  suggestion: form~
  message: You “form” an opinion.
  phrase:
    term: form an opinion
    definition: to decide what you think
  example: People should make their own opinion.
  corrected: People should form their own opinion.
  counterExample: Make your opinion known.

- id: form-a-habit
  patternId: verbCollocation
  match: '[make~|take~|catch~] good|bad|healthy|new habits $|,|and|in|at'
  suggestion: develop~
  message: You “develop” or “form” habits.
  phrase:
    term: develop a habit
    definition: to start doing something regularly
  example: Children take good habits at home.
  corrected: Children develop good habits at home.
  counterExample: It makes good habits easier.

- id: face-consequences
  patternId: verbCollocation
  match: '[pay~|meet~|receive~] the|serious consequences $|,|of|for'
  suggestion: face~
  message: You “face” or “suffer” the consequences.
  phrase:
    term: face the consequences
    definition: to accept the bad results
  example: They will pay the consequences.
  corrected: They will face the consequences.
  counterExample: We studied the consequences.

- id: make-a-claim
  patternId: verbCollocation
  match: '[do~|say~|tell~] a|an|this|that ADJ? argument|claim|observation|generalization|judgment|point $|,|about|that|against'
  suggestion: make~
  unless:
    - '@questionOpener do~'
  message: You “make” an argument, a claim or a point.
  phrase:
    term: make a point
    definition: to state an idea or an opinion
  example: She did a good point about cost.
  corrected: She made a good point about cost.
  counterExample: Does this argument hold?

- id: give-a-reason
  patternId: verbCollocation
  match: '[say~|tell~|put~] a|an|some|several|two|three ADJ? reason~|explanation~|description $|,|for|of|why'
  suggestion: give~
  message: You “give” a reason or an explanation.
  phrase:
    term: give a reason
    definition: to say why
  example: He said two reasons for the delay.
  corrected: He gave two reasons for the delay.
  counterExample: He said the reason was cost.

- id: give-an-answer
  patternId: verbCollocation
  match: '[make~|do~|say~] me|us|you|them a|an|the <adjectives>? answer|explanation|overview|estimate|opportunity|warning @phraseEnd'
  suggestion: give~
  message: You “give” someone an answer or an explanation.
  phrase:
    term: give an overview
    definition: to describe the main points
  example: Can you make us an overview?
  corrected: Can you give us an overview?
  counterExample: It made me an expert.

- id: have-an-argument
  patternId: verbCollocation
  match: '[make~|do~] a|an <adjectives>? fight|quarrel|debate|dispute with'
  suggestion: have~
  message: You “have” a fight or a debate with someone.
  phrase:
    term: have a debate
    definition: to discuss opposing views
  example: I made a long debate with him.
  corrected: I had a long debate with him.
  counterExample: We won a debate.

- id: attach-importance
  patternId: verbCollocation
  match: '[give~|put~] a? lot? of? great|much|high importance to'
  suggestion: attach~
  message: The usual phrase is “attach importance to”.
  phrase:
    term: attach importance to
    definition: to think that something matters
  example: They give great importance to safety.
  corrected: They attach great importance to safety.
  counterExample: They stress the importance of safety.

- id: have-effects-on
  patternId: verbCollocation
  match: '[bring~|give~|make~ (a|an|many|some? ADJ effect~|impact~|influence~) to]'
  suggestion: 'have~ $1 on'
  message: Something “has an effect on” someone.
  phrase:
    term: have an effect on
    definition: to change or influence
  example: It can bring negative effects to children.
  corrected: It can have negative effects on children.
  counterExample: It brings good news to us.

- id: high-level-of
  patternId: adjectiveCollocation
  match: 'have~ a ADJ level [in] @language'
  suggestion: of
  message: You have a level “of” English.
  example: She has a high level in English.
  corrected: She has a high level of English.
  counterExample: She has a degree in English.
