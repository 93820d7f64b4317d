- id: you-are-wrong
  patternId: bluntReply
  match: '^|,|and|but|so [you be~ ADV? wrong|mistaken] $|,'
  suggestion: I see it differently
  draftTypes: [email]
  message: This attacks the person. Talk about your own view instead.
  phrase:
    term: I see it differently
    definition: a polite way to disagree
  example: You are wrong.
  corrected: I see it differently.
  counterExample: Tell me if you are wrong.

- id: that-is-wrong
  patternId: bluntReply
  match: '^ [that|this be~ totally|completely|just? wrong|false|nonsense] $|,'
  suggestion: I am not sure that is right
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: A flat “wrong” can end the discussion. Leave room for a reply.
  example: That is wrong.
  corrected: I am not sure that is right.
  counterExample: This is the wrong file.

- id: i-disagree-totally
  patternId: bluntReply
  match: '^ [i totally|completely|absolutely disagree]'
  suggestion: I am afraid I do not agree
  draftTypes: [email]
  audiences: [manager, client, professor]
  message: Total disagreement can sound hostile in writing.
  example: I totally disagree with your plan.
  corrected: I am afraid I do not agree with your plan.
  counterExample: I totally agree.

- id: bad-idea
  patternId: bluntReply
  match: 'your|this|that idea|plan|proposal|suggestion|design be~ [ADV? bad|terrible|stupid|useless|ridiculous|awful] $|,'
  suggestion: not quite there yet
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: Harsh labels hurt and don’t help. Name the specific concern.
  phrase:
    term: not quite there yet
    definition: still needing some work
  example: Your proposal is terrible.
  corrected: Your proposal is not quite there yet.
  counterExample: The weather is terrible.

- id: makes-no-sense
  patternId: bluntReply
  match: 'your email|message|answer|plan|comment|request|explanation [makes no sense] $|,'
  suggestion: is not clear to me
  draftTypes: [email]
  message: This tells the reader they are being foolish. Make it about your understanding.
  example: Your explanation makes no sense.
  corrected: Your explanation is not clear to me.
  counterExample: Your explanation makes sense.

- id: not-my-problem
  patternId: bluntReply
  match: '[it|that|this be~ not my problem|job|business] $|,'
  suggestion: I may not be the best person for this
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: This sounds as if you don’t care. Point to someone who can help.
  phrase:
    term: I may not be the best person for this
    definition: a polite way to redirect a request
  example: That is not my job.
  corrected: I may not be the best person for this.
  counterExample: That is not my laptop.

- id: i-dont-care
  patternId: bluntReply
  match: 'i [do not care] $|,|which|when|where|whether'
  suggestion: do not mind
  draftTypes: [email]
  message: “I don’t care” sounds rude. “I don’t mind” means that either is fine.
  phrase:
    term: I don’t mind
    definition: either option is fine with me
  example: I don’t care which day we meet.
  corrected: I do not mind which day we meet.
  counterExample: I care about quality.

- id: i-have-no-time
  patternId: bluntReply
  match: '^ [i have no time] $|,|for|to'
  suggestion: I am afraid I do not have time
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: This sounds dismissive. Soften it, and offer another time.
  example: I have no time for this today.
  corrected: I am afraid I do not have time for this today.
  counterExample: I have no meetings today.

- id: it-is-impossible
  patternId: bluntReply
  match: '^ [it|this|that be~ impossible] $|,'
  suggestion: I am afraid that will not be possible
  draftTypes: [email]
  audiences: [manager, client, professor]
  message: A flat refusal closes the door. Soften it, then offer an alternative.
  phrase:
    term: I’m afraid that won’t be possible
    definition: a polite refusal
  example: That is impossible.
  corrected: I am afraid that will not be possible.
  counterExample: It is impossible to predict.

- id: i-refuse
  patternId: bluntReply
  match: '^ i|we [refuse to] VERB'
  suggestion: would prefer not to
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: “Refuse” is confrontational. You can say no more calmly.
  phrase:
    term: I’d prefer not to
    definition: a calm way to say no
  example: I refuse to work on Sunday.
  corrected: I would prefer not to work on Sunday.
  counterExample: The printer refuses to work.

- id: what-do-you-want
  patternId: bluntReply
  match: '^ [what do you want] $'
  suggestion: how can I help
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: This sounds irritated. Offer help instead.
  example: What do you want?
  corrected: How can I help?
  counterExample: What do you want to discuss?

- id: calm-down
  patternId: bluntReply
  match: '^ [please? calm down] $|,'
  suggestion: I understand your frustration
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: Being told to calm down makes most people angrier.
  phrase:
    term: I understand your frustration
    definition: shows that you take a complaint seriously
  example: Please calm down.
  corrected: I understand your frustration.
  counterExample: The market will calm down.

- id: you-dont-understand
  patternId: bluntReply
  match:
    - '^|,|and|but|so [you do not understand] $|,'
    - '^|,|and|but|so [you misunderstood me?] $|,'
  suggestion: I may not have explained this well
  draftTypes: [email]
  message: This blames the reader. Taking it on yourself keeps them listening.
  example: You don’t understand.
  corrected: I may not have explained this well.
  counterExample: Ask if you don’t understand.

- id: do-you-understand
  patternId: bluntReply
  match:
    - '^ [do you understand me?] $'
    - '^ [is that clear] $'
  suggestion: does that make sense
  draftTypes: [email]
  message: This sounds like a teacher telling someone off.
  phrase:
    term: does that make sense?
    definition: a friendly way to check understanding
  example: Do you understand?
  corrected: Does that make sense?
  counterExample: Do you understand Spanish?
