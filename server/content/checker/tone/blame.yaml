- id: you-failed-to
  patternId: blame
  match: 'you [failed|neglected to] VERB'
  suggestion: did not
  draftTypes: [email]
  message: “Failed to” sounds like an accusation. Stick to what happened.
  example: You failed to attach the file.
  corrected: You did not attach the file.
  counterExample: The server failed to start.

- id: you-forgot
  patternId: blame
  match: '^ [you forgot to] attach|send|include|add|sign|mention'
  suggestion: I think you may have forgotten to
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: Stated as a fact, this points a finger. Leave room for doubt.
  example: You forgot to attach the file.
  corrected: I think you may have forgotten to attach the file.
  counterExample: In case you forgot to sign, here it is.

- id: your-fault
  patternId: blame
  match: '[it|this|that be~ ADV? your fault] $|,'
  suggestion: something went wrong here
  unless: 'not your'
  draftTypes: [email]
  message: Blame makes people defend themselves. Focus on the fix.
  example: This is your fault.
  corrected: Something went wrong here.
  counterExample: It is not your fault.

- id: you-made-a-mistake
  patternId: blame
  match: '^ [you have? made a|an mistake|error] in|on|with|$'
  suggestion: there seems to be a mistake
  draftTypes: [email]
  message: Describe the mistake without naming who made it.
  phrase:
    term: there seems to be a mistake
    definition: a tactful way to point out an error
  example: You made a mistake in the invoice.
  corrected: There seems to be a mistake in the invoice.
  counterExample: I made a mistake in the invoice.

- id: because-of-you
  patternId: blame
  match: 'because of [your mistake|error|delay|negligence]'
  suggestion: this problem
  draftTypes: [email]
  message: Pinning it on the reader rarely speeds up a fix.
  example: We lost a day because of your mistake.
  corrected: We lost a day because of this problem.
  counterExample: We won because of your help.

- id: why-didnt-you
  patternId: blame
  match:
    - '^ [why did|have not you] VERB'
    - '^ [why did|have you not] VERB'
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: This question sounds like an accusation. Try “Have you had a chance to…?”
  phrase:
    term: have you had a chance to
    definition: a polite way to ask if something is done
  example: Why didn’t you send the report?
  corrected: Have you had a chance to send the report?
  counterExample: Why don’t we meet on Monday?

- id: you-never
  patternId: blame
  match: '^ you [never] answer|reply|respond|listen|tell|send|read|check'
  draftTypes: [email]
  message: “Never” turns one problem into an attack on the person. Mention the specific case.
  example: You never answer my emails.
  corrected: I haven’t had a reply to Monday’s email.
  counterExample: You never know.

- id: you-always
  patternId: blame
  match:
    - '^ you [always] forget|ignore|change|miss|complain|interrupt'
    - '^ you be~ [always] late'
  draftTypes: [email]
  message: “Always” makes it about character. Mention the specific case.
  example: You are always late.
  corrected: The last two reports arrived late.
  counterExample: You are always welcome.

- id: you-still-have-not
  patternId: blame
  match: '^ [you still? have|did not replied|answered|responded|reply|answer|respond yet?] $|,'
  suggestion: I have not heard back yet
  draftTypes: [email]
  message: Say what you are missing, not what they failed to do.
  phrase:
    term: I haven’t heard back
    definition: I have had no reply
  example: You still haven’t replied.
  corrected: I have not heard back yet.
  counterExample: If you haven’t replied, please do.

- id: you-did-not-send
  patternId: blame
  match: '^ [you still? did|have not send|sent me|us?] the|your|any'
  suggestion: I have not yet received
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: Say what you haven’t received. It may not be their fault.
  example: You didn’t send me the contract.
  corrected: I have not yet received the contract.
  counterExample: If you didn’t send the form, do it now.

- id: you-should-have
  patternId: blame
  match: '^ [you should have] told|informed|asked|checked|warned|called|sent'
  suggestion: it would have helped if you had
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: This scolds the reader for something they can’t change now.
  example: You should have told me earlier.
  corrected: It would have helped if you had told me earlier.
  counterExample: You should have the file now.

- id: unacceptable
  patternId: blame
  match: 'be~ [totally|completely|absolutely|simply unacceptable]'
  suggestion: a serious concern
  draftTypes: [email]
  audiences: [manager, colleague, professor, client]
  message: Strong words can make the reader defensive. Say what the effect was and what you need.
  example: This delay is totally unacceptable.
  corrected: This delay is a serious concern.
  counterExample: The risk is acceptable.

- id: incompetent
  patternId: blame
  match:
    - 'you be~ ADV&!not? [incompetent|lazy|unprofessional|useless|careless|stupid|irresponsible]'
    - 'your team|staff|service be~ ADV&!not? [incompetent|lazy|unprofessional|useless|careless|stupid|irresponsible]'
  draftTypes: [email]
  message: A label like this ends cooperation. Describe what happened instead.
  example: Your team is incompetent.
  corrected: Your team has missed two deadlines.
  counterExample: The tool is useless without data.

- id: you-promised
  patternId: blame
  match: '^ [you promised that?] @subjectPronoun|the|to'
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: This sounds hurt and accusing. Try “My understanding was that…”.
  phrase:
    term: my understanding was that
    definition: a neutral way to recall an agreement
  example: You promised it would be ready.
  corrected: My understanding was that it would be ready.
  counterExample: I promised it would be ready.
