- id: you-must
  patternId: bluntRequest
  match:
    - '^|,|and|but|so [you must] @requestVerb me|us'
    - '^|,|and|but|so [you must] send|reply|answer|approve|finish|fix|extend|confirm'
  suggestion: it would really help if you could
  draftTypes: [email]
  message: “You must” sounds like an order. Say what would help, and let the reader agree.
  phrase:
    term: it would really help if you could
    definition: a polite way to ask for something you need
  example: You must give us one more week.
  corrected: It would really help if you could give us one more week.
  counterExample: You must be tired after the trip.

- id: you-have-to
  patternId: bluntRequest
  match: '^ [you have|need to] @requestVerb'
  suggestion: please
  unlessSentenceHas: '?'
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: Telling the reader what they have to do can sound bossy. A request works better.
  example: You have to send the figures today.
  corrected: Please send the figures today.
  counterExample: Do you have to leave early?

- id: you-should
  patternId: bluntRequest
  match: '^ [you should] @requestVerb me|us|my|our'
  suggestion: it would be great if you could
  unlessSentenceHas: 'if'
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: To this reader, “you should” sounds like an instruction from above.
  phrase:
    term: it would be great if you could
    definition: a friendly way to ask
  example: You should send me the contract.
  corrected: It would be great if you could send me the contract.
  counterExample: You should receive it tomorrow.

- id: you-had-better
  patternId: bluntRequest
  match: '[you had|would better] :base|not'
  suggestion: it might be best to
  unless:
    - 'better not'
    - 'better results|luck|work|support|control|access'
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: “You’d better” sounds like a warning or a threat.
  phrase:
    term: it might be best to
    definition: a gentle way to give advice
  example: You had better check the figures.
  corrected: It might be best to check the figures.
  counterExample: You had better results last year.

- id: i-want-you-to
  patternId: bluntRequest
  match: '^ [i want|need you to] VERB'
  suggestion: I would be grateful if you could
  unless: 'to know|feel|have'
  draftTypes: [email]
  audiences: [manager, client, professor]
  message: This is how a boss gives orders. Soften it into a request.
  phrase:
    term: I’d be grateful if you could
    definition: a polite, formal request
  example: I want you to review my draft.
  corrected: I would be grateful if you could review my draft.
  counterExample: I want you to know that I care.

- id: i-want
  patternId: bluntRequest
  match:
    - '^ i [want] a|an|more|two|three'
    - '^ i [want] to take|have|get|change|receive|leave'
  suggestion: would like
  unless:
    - 'want to take this|a'
    - 'want to get back|your|this'
  draftTypes: [email]
  audiences: [manager, client, professor]
  message: “I want” can sound demanding here. “I would like” is the polite form.
  example: I want a day off on Friday.
  corrected: I would like a day off on Friday.
  counterExample: I want to thank you.

- id: i-demand
  patternId: bluntRequest
  match: 'i|we [demand] a|an|your ADJ? answer|reply|explanation|response|refund|apology'
  suggestion: would like
  draftTypes: [email]
  message: This verb starts a fight. You can be firm without it.
  example: I demand an explanation.
  corrected: I would like an explanation.
  counterExample: These tasks demand attention.

- id: i-expect-you
  patternId: bluntRequest
  match: '^ [i|we expect you to] VERB'
  suggestion: I would appreciate it if you could
  draftTypes: [email]
  message: “I expect you to” talks down to the reader.
  phrase:
    term: I’d appreciate it if you could
    definition: a polite but firm request
  example: I expect you to finish this today.
  corrected: I would appreciate it if you could finish this today.
  counterExample: I expect you are busy.

- id: i-expect-reply
  patternId: bluntRequest
  match: '^ i|we [expect] your|a|an ADJ? reply|answer|response|feedback'
  suggestion: would appreciate
  unlessSentenceHas: 'from'
  draftTypes: [email]
  message: “Expect” makes the reply sound like a duty.
  example: I expect your reply by Monday.
  corrected: I would appreciate your reply by Monday.
  counterExample: I expect a delay.

- id: send-me-imperative
  patternId: bluntRequest
  match: '^ [(send|give|forward)] me|us the|your|all|an|more|those|these'
  suggestion: please $1
  unlessSentenceHas: 'please|if|when|whenever|anytime|thanks'
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: A bare command can sound abrupt. Add “please”, or ask with “Could you”.
  example: Send me the report by noon.
  corrected: Please send me the report by noon.
  counterExample: Could you send me the report?

- id: fix-it-imperative
  patternId: bluntRequest
  match: '^ [(fix|correct|redo|finish|approve|sign|change|check|do)] it|this|that|these|my'
  suggestion: please $1
  unlessSentenceHas: 'please|if|out|whenever|and|?'
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: On its own this is an order. “Please” turns it into a request.
  example: Fix this before the demo.
  corrected: Please fix this before the demo.
  counterExample: Check this out.

- id: answer-me
  patternId: bluntRequest
  match: '^ [please? answer|reply|respond to? me]'
  suggestion: please let me know
  unless: 'me DET|this|@possessive'
  draftTypes: [email]
  message: “Answer me” sounds angry in English.
  example: Answer me by Friday.
  corrected: Please let me know by Friday.
  counterExample: Nobody answered me.

- id: immediately
  patternId: bluntRequest
  match: '@requestVerb&:base @objectPronoun? <object>? [immediately|urgently] $'
  suggestion: as soon as you can
  ifSentenceHas:
    - 'please'
    - '^ @requestVerb'
    - 'you must|should'
  unlessSentenceHas: 'i|we will|shall|can'
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: This word puts a lot of pressure on the reader. If it is urgent, give the reason and a time.
  example: Please send the file immediately.
  corrected: Please send the file as soon as you can.
  counterExample: I will send the file immediately.

- id: right-now
  patternId: bluntRequest
  match: 'i|we need <object> [right now] $'
  suggestion: as soon as possible
  draftTypes: [email]
  audiences: [manager, client, professor]
  message: This can sound like a demand. Give a time and a reason if you can.
  example: I need the figures right now.
  corrected: I need the figures as soon as possible.
  counterExample: I am travelling right now.

- id: asap
  patternId: bluntRequest
  match: 'asap'
  suggestion: as soon as possible
  draftTypes: [email]
  audiences: [client, professor]
  message: “ASAP” can feel pushy to this reader. A real date is better still.
  example: Please confirm ASAP.
  corrected: Please confirm as soon as possible.
  counterExample: Please confirm by Friday.

- id: without-fail
  patternId: bluntRequest
  match: '[without fail] $'
  suggestion: ''
  ifSentenceHas: 'please|kindly|must'
  draftTypes: [email]
  message: This sounds as if you don’t trust the reader.
  example: Please send it by Monday without fail.
  corrected: Please send it by Monday.
  counterExample: She calls every week without fail.

- id: hurry-up
  patternId: bluntRequest
  match: '^ [please? hurry up] $|,'
  suggestion: this is quite urgent
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: “Hurry up” is what we say to children. Explain the urgency instead.
  example: Please hurry up.
  corrected: This is quite urgent.
  counterExample: We had to hurry up.

- id: you-are-requested
  patternId: bluntRequest
  match: '^ [you be~ hereby|kindly? requested|required|instructed to] VERB'
  suggestion: please
  draftTypes: [email]
  message: This sounds like an official order. A plain “please” is friendlier.
  example: You are requested to attend the meeting.
  corrected: Please attend the meeting.
  counterExample: You are welcome to attend.

- id: kindly-command
  patternId: bluntRequest
  match: '^ [kindly] VERB|@requestVerb'
  suggestion: please
  draftTypes: [email]
  message: “Kindly” is normal in South Asia and parts of Africa, but other readers may hear impatience.
  example: Kindly send the invoice.
  corrected: Please send the invoice.
  counterExample: She kindly sent the invoice.

- id: i-request-you
  patternId: bluntRequest
  match: '^ [i|we kindly|humbly? request you to] VERB'
  suggestion: I would be grateful if you could
  draftTypes: [email]
  message: This is common in Indian English, but it can sound like an order elsewhere.
  example: I request you to approve my leave.
  corrected: I would be grateful if you could approve my leave.
  counterExample: I sent a request to you.

- id: make-sure-you
  patternId: bluntRequest
  match: '^ [make sure that? you] VERB'
  suggestion: please
  unless: 'you are|have|do'
  draftTypes: [email]
  audiences: [manager, professor]
  message: To someone senior or a client, this sounds like a warning.
  example: Make sure you sign the form.
  corrected: Please sign the form.
  counterExample: I will make sure you get it.

- id: do-not-forget
  patternId: bluntRequest
  match: '^ [do not forget to] VERB'
  suggestion: please remember to
  draftTypes: [email]
  audiences: [manager, client, professor]
  message: This can suggest that the reader is forgetful.
  example: Don’t forget to sign my form.
  corrected: Please remember to sign my form.
  counterExample: I did not forget to sign.

- id: i-am-waiting
  patternId: bluntRequest
  match: '^ [i|we be~ still? waiting for] your ADJ? reply|answer|response|feedback $'
  suggestion: I look forward to
  draftTypes: [email]
  message: This sounds as if you are tapping your foot.
  example: I am waiting for your reply.
  corrected: I look forward to your reply.
  counterExample: I am waiting for the train.

- id: when-will-you
  patternId: bluntRequest
  match: '^ [when will you] @requestVerb'
  suggestion: when do you think you could
  draftTypes: [email]
  audiences: [manager, client, professor]
  message: This direct question can feel like pressure.
  phrase:
    term: when do you think you could
    definition: a gentle way to ask for a date
  example: When will you send the contract?
  corrected: When do you think you could send the contract?
  counterExample: When will you arrive?

- id: i-will-not-come
  patternId: bluntRequest
  match: '^ [i will not come] to work|class|the'
  suggestion: I am afraid I will not be able to come
  draftTypes: [email]
  audiences: [manager, client, professor]
  message: On its own this sounds like a refusal. Show that you regret it.
  phrase:
    term: I’m afraid
    definition: a polite way to introduce bad news
  example: I will not come to class tomorrow.
  corrected: I am afraid I will not be able to come to class tomorrow.
  counterExample: I will not forget.

- id: i-deserve
  patternId: bluntRequest
  match: '^ [i deserve] a|an better|higher'
  suggestion: I was hoping for
  draftTypes: [email]
  audiences: [manager, professor]
  message: “I deserve” puts the reader on the defensive. Ask how the decision was made.
  example: I deserve a higher grade.
  corrected: I was hoping for a higher grade.
  counterExample: You deserve a break.
