- id: per-my-last-email
  patternId: passiveAggression
  match: '^ [as? per my last|previous email|message]'
  suggestion: to recap
  draftTypes: [email]
  message: Many readers hear this as “can’t you read?” Just repeat the point.
  phrase:
    term: to recap
    definition: to repeat the main point briefly
  example: As per my last email, the deadline is Friday.
  corrected: To recap, the deadline is Friday.
  counterExample: My last email had a typo.

- id: as-i-already-said
  patternId: passiveAggression
  match:
    - 'as i have? already told you'
    - 'as i have? already said|explained|wrote|written|stated'
    - '^ [as i told you] ,'
  suggestion: as I mentioned
  draftTypes: [email]
  message: This tells the reader that you are annoyed to repeat yourself.
  phrase:
    term: as I mentioned
    definition: a neutral way to refer back
  example: As I already told you, the room is booked.
  corrected: As I mentioned, the room is booked.
  counterExample: As I said, the room is booked.

- id: as-you-should-know
  patternId: passiveAggression
  match: 'as you [should|must] know'
  suggestion: may
  draftTypes: [email]
  message: This suggests that the reader is ignorant.
  example: As you should know, the policy has changed.
  corrected: As you may know, the policy has changed.
  counterExample: You should know the result soon.

- id: with-all-due-respect
  patternId: passiveAggression
  match: '^ [with all due? respect ,]'
  suggestion: ''
  draftTypes: [email]
  message: This phrase warns that something disrespectful is coming.
  example: With all due respect, the plan is too costly.
  corrected: The plan is too costly.
  counterExample: Treat everyone with respect.

- id: obviously
  patternId: passiveAggression
  match: '^ [obviously|clearly ,?] you'
  suggestion: ''
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: This can make the reader feel stupid.
  example: Obviously, you need a password.
  corrected: You need a password.
  counterExample: The sign is clearly visible.

- id: how-many-times
  patternId: passiveAggression
  match: 'how many times do|must|should i'
  ifSentenceHas: 'ask|tell|repeat|say|remind|explain'
  draftTypes: [email]
  message: This shows anger and won’t get you a faster answer. Repeat the request with a date.
  example: How many times do I have to ask?
  corrected: Could you send it by Friday?
  counterExample: How many times did it fail?

- id: in-case-you-missed-it
  patternId: passiveAggression
  match: '^ [in case you missed|ignored it] ,'
  suggestion: just to follow up
  draftTypes: [email]
  audiences: [manager, client, professor]
  message: This can sound sarcastic. A simple follow-up is safer.
  phrase:
    term: just to follow up
    definition: a friendly way to start a reminder
  example: In case you missed it, the form is due today.
  corrected: Just to follow up, the form is due today.
  counterExample: Save it in case you miss it.

- id: last-time-asking
  patternId: passiveAggression
  match: 'this be~ the second|third|fourth|last time i|we be~|have|will? ask~|write~|remind~|tell~'
  draftTypes: [email]
  message: Counting reminders sounds like a threat. Say why you need it and by when.
  example: This is the third time I am asking.
  corrected: I need this by Friday to pay the supplier.
  counterExample: This is the third time I have visited.

- id: if-you-had-read
  patternId: passiveAggression
  match: 'if you had? read|bothered|listened to? my|the email|message|instructions|carefully'
  ifSentenceHas: 'would'
  draftTypes: [email]
  message: This is likely to offend. Give the information again, without comment.
  example: If you had read my email, you would know the date.
  corrected: The date is 4 May.
  counterExample: If you have read my email, thanks.

- id: thanks-for-finally
  patternId: passiveAggression
  match: 'for [finally] :gerund'
  suggestion: ''
  ifSentenceHas: 'thank|thanks'
  draftTypes: [email]
  message: “Finally” turns your thanks into a complaint.
  example: Thank you for finally replying.
  corrected: Thank you for replying.
  counterExample: We finally finished.

- id: whatever-you-say
  patternId: passiveAggression
  rewrites:
    '^ [whatever you say|want] $|,': that works for me
    '^ [do whatever|as you want|like|wish] $|,': I am happy to go with your choice
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: This sounds sulky, even if you mean to be flexible.
  phrase:
    term: that works for me
    definition: I am happy with that
  example: Whatever you want.
  corrected: That works for me.
  counterExample: Order whatever you want.

- id: let-me-remind-you
  patternId: passiveAggression
  match:
    - '^ [let me remind you] that'
    - '^ [i must? remind you] that'
  suggestion: just a reminder
  draftTypes: [email]
  message: This sounds like a telling-off.
  phrase:
    term: just a reminder
    definition: a light way to mention something again
  example: I remind you that the form is due today.
  corrected: Just a reminder that the form is due today.
  counterExample: I will remind you tomorrow.

- id: for-your-information
  patternId: passiveAggression
  match: '^ [for your information] , i|we already|did|have'
  suggestion: just so you know
  draftTypes: [email]
  message: Before a correction, this phrase sounds sharp.
  phrase:
    term: just so you know
    definition: a friendly way to share a fact
  example: For your information, I already sent it.
  corrected: Just so you know, I already sent it.
  counterExample: I attach it for your information.

- id: or-else
  patternId: passiveAggression
  match: 'otherwise ,? i|we will report|escalate|complain|sue'
  draftTypes: [email]
  audiences: [colleague, manager, professor]
  message: A threat makes people dig in. Explain the effect of the delay first.
  example: Otherwise I will report you.
  corrected: Without it, we will miss the launch.
  counterExample: Otherwise we will meet on Monday.
