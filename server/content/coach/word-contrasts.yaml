# Pairs that learners confuse, and whose dictionary definitions do not show the difference.
- terms: [make, do]
  explanation: '“Make” is for creating or causing something: make a plan, a mistake, a call. “Do” is for tasks and work: do research, the dishes, your best.'
- terms: [affect, effect]
  explanation: '“Affect” is the verb: “The delay affects us.” “Effect” is the noun: “It had an effect on us.”'
- terms: [say, tell]
  explanation: 'You “tell” a person: “Tell me the date.” You “say” the words: “She said it was late.”'
- terms: [lend, borrow]
  explanation: 'You “lend” something to someone, and you “borrow” it from them.'
- terms: [since, for]
  explanation: '“Since” takes the starting point: since May. “For” takes the length of time: for three months.'
- terms: [by, until]
  explanation: '“By” gives a deadline: “Send it by Friday.” “Until” says how long something continues: “I’m away until Friday.”'
- terms: [during, while]
  explanation: '“During” takes a noun: during the meeting. “While” takes a clause: while we were talking.'
- terms: [fewer, less]
  explanation: '“Fewer” is for things you count: fewer bugs. “Less” is for amounts: less time.'
- terms: [much, many]
  explanation: '“Many” is for things you count: many people. “Much” is for amounts, mostly in questions and negatives: not much time.'
- terms: [remember, remind]
  explanation: 'You “remember” something yourself. Someone or something “reminds” you: “Remind me to call her.”'
- terms: [rise, raise]
  explanation: 'Things “rise” by themselves: prices rose. You “raise” something: we raised prices.'
- terms: [bring, take]
  explanation: 'You “bring” something towards the speaker or listener, and you “take” it somewhere else.'
- terms: [hear, listen]
  explanation: 'You “hear” without trying. You “listen to” something on purpose.'
- terms: [learn, teach]
  explanation: 'The student “learns”, and the teacher “teaches”: “She taught me to drive.”'
- terms: [job, work]
  explanation: 'A “job” is a position, and you can count it: a new job. “Work” is the activity, and is uncountable: a lot of work.'
- terms: [travel, trip]
  explanation: '“Travel” is a verb, or the activity in general. One journey and stay is “a trip”.'
- terms: [fun, funny]
  explanation: 'Something “fun” is enjoyable. Something “funny” makes you laugh.'
- terms: [actually, currently]
  explanation: '“Actually” means “in fact”. “Currently” means “at the moment”.'
- terms: [eventually, possibly]
  explanation: '“Eventually” means “in the end”: it does happen. “Possibly” means “perhaps”.'
- terms: [sensible, sensitive]
  explanation: 'A “sensible” person or plan shows good judgement. “Sensitive” means easily hurt, or needing care: sensitive data.'
- terms: [economic, economical]
  explanation: '“Economic” is about the economy: economic growth. “Economical” means that it saves money.'
- terms: [advice, advise]
  explanation: '“Advice” is the noun, and is uncountable: some advice. “Advise” is the verb.'
- terms: [although, despite]
  explanation: '“Although” takes a clause: although it rained. “Despite” takes a noun or -ing, with no “of”: despite the rain.'
- terms: [who, whom]
  explanation: '“Who” is fine almost everywhere. “Whom” is formal, and is needed only straight after a preposition: to whom.'
- terms: [will, would]
  explanation: '“Will” is for what you expect to happen. “Would” is for imagined situations and polite requests.'
- terms: [can, could]
  explanation: '“Can” states an ability or makes a direct request. “Could” is its past, and the more polite way to ask.'
