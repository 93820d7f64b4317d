- id: hope-you-are-fine
  patternId: literalTranslation
  match: 'hope you be~ [fine|good] $|,|and'
  suggestion: well
  draftTypes: [email]
  audiences: [manager, client, professor]
  message: In an email opener, the usual word is “well”.
  phrase:
    term: I hope you’re well
    definition: a friendly way to open an email
  example: I hope you are fine.
  corrected: I hope you are well.
  counterExample: I hope you are fine with this.

- id: i-write-you
  patternId: literalTranslation
  match: '^ i [write to? you] because|to|about|regarding|concerning|in'
  suggestion: am writing
  message: To give your reason for an email, say “I am writing”.
  phrase:
    term: I’m writing to
    definition: introduces the purpose of an email
  example: I write you because my order is late.
  corrected: I am writing because my order is late.
  counterExample: I will write to you soon.

- id: i-contact-you
  patternId: literalTranslation
  match: '^ i [contact you] because|to|about|regarding|concerning'
  suggestion: am contacting you
  message: For what you are doing now, say “I am contacting you”.
  example: I contact you about the invoice.
  corrected: I am contacting you about the invoice.
  counterExample: Can I contact you about it?

- id: dont-doubt-to
  patternId: literalTranslation
  rewrites:
    'do not [doubt] to': hesitate
    'do not [doubt|hesitate in] contact|ask|call': hesitate to
  message: The phrase is “don’t hesitate to”.
  example: Don’t doubt to contact me.
  corrected: Don’t hesitate to contact me.
  counterExample: I don’t doubt it.

- id: your-news
  patternId: literalTranslation
  rewrites:
    'forward to [your news] $': hearing from you
    '^ [waiting for? your news] $': I look forward to hearing from you
  audiences: [manager, client, professor, colleague]
  message: To ask for a reply, say “hearing from you”.
  example: I look forward to your news.
  corrected: I look forward to hearing from you.
  counterExample: Your news made my day.

- id: have-news-from
  patternId: literalTranslation
  match: 'have not [had|received|got news from]'
  suggestion: heard from
  message: When nobody has contacted you, you “haven’t heard from” them.
  phrase:
    term: hear from
    definition: to get a message from
  example: I haven’t had news from the supplier.
  corrected: I haven’t heard from the supplier.
  counterExample: We had news from Rome.

- id: good-continuation
  patternId: literalTranslation
  match:
    - '[have a good continuation] $'
    - '^ [good continuation] $'
  suggestion: all the best
  message: This wish doesn’t exist in English. Say “All the best”.
  phrase:
    term: all the best
    definition: a friendly way to say goodbye
  example: Have a good continuation.
  corrected: All the best.
  counterExample: It is a good continuation of the story.

- id: sorry-for-inconveniences
  patternId: literalTranslation
  match: 'for the|any [inconveniences|inconvenient|inconvenients|disturb] $|,|caused|this'
  suggestion: inconvenience
  message: The set phrase is “sorry for the inconvenience”.
  phrase:
    term: sorry for the inconvenience
    definition: a polite apology for causing trouble
  example: Sorry for the inconveniences.
  corrected: Sorry for the inconvenience.
  counterExample: Sorry for the inconvenient time.

- id: late-answer
  patternId: literalTranslation
  match: 'for the|my late|delayed [answer]'
  suggestion: reply
  message: An email gets a “reply”. A question gets an “answer”.
  phrase:
    term: sorry for the late reply
    definition: an apology for answering slowly
  example: Sorry for the late answer.
  corrected: Sorry for the late reply.
  counterExample: Thanks for the clear answer.

- id: availabilities
  patternId: literalTranslation
  match: '@possessive [availabilities]'
  suggestion: availability
  message: “Availability” is usually singular.
  example: Please send me your availabilities.
  corrected: Please send me your availability.
  counterExample: Please send me your availability.

- id: fix-a-meeting
  patternId: literalTranslation
  match: '[fix~] a|an meeting|call|appointment for|with|on|next|tomorrow|$'
  suggestion: set~ up
  message: To arrange a meeting, most people say “set up” or “schedule”.
  phrase:
    term: set up a meeting
    definition: to arrange a meeting
  example: Let’s fix a meeting for Monday.
  corrected: Let’s set up a meeting for Monday.
  counterExample: Let’s fix a bug.

- id: program-a-meeting
  patternId: literalTranslation
  match: '[program~|programme~] a|an|the|our meeting|call|appointment|interview|visit @phraseEnd'
  suggestion: schedule~
  message: You “program” a computer, but you “schedule” a meeting.
  phrase:
    term: schedule
    definition: to arrange for a particular time
  example: Can we program a call for Friday?
  corrected: Can we schedule a call for Friday?
  counterExample: We program a robot.

- id: make-you-a-call
  patternId: literalTranslation
  match: '[make~] you|me|him|her|them a call'
  suggestion: give~
  message: You “give” someone a call.
  phrase:
    term: give someone a call
    definition: to phone someone
  example: I will make you a call tomorrow.
  corrected: I will give you a call tomorrow.
  counterExample: I will make a call.

- id: make-a-summary
  patternId: verbCollocation
  match: '[make~] you|me|us a ADJ? summary|demo|presentation|tour|discount @phraseEnd'
  suggestion: give~
  message: You “give” someone a summary, a demo or a discount.
  example: Could you make me a summary?
  corrected: Could you give me a summary?
  counterExample: Could you make me a copy?

- id: make-a-training
  patternId: verbCollocation
  rewrites:
    '[make~ a training] @phraseEnd': run~ a training session
    '[make~ a brainstorming] @phraseEnd': have~ a brainstorming session
  message: One event is a “training session” or a “brainstorming session”.
  example: We need to make a training for new staff.
  corrected: We need to run a training session for new staff.
  counterExample: We made a training video.

- id: make-an-interview
  patternId: verbCollocation
  match: '[make~] a|an|some|several|NUM ADJ? interview~ with|of'
  suggestion: do~
  message: You “do” or “conduct” an interview.
  example: We made ten interviews with users.
  corrected: We did ten interviews with users.
  counterExample: We made an interview guide.

- id: make-a-review
  patternId: verbCollocation
  match: '[make~] a|an <adjectives>? review|check|follow-up|update|demo|workshop|translation @phraseEnd'
  suggestion: do~
  unless:
    - 'make~ a check out|payable|for|to'
    - 'make~ a|an thorough|careful|final|routine check|review'
  message: Pieces of work like this usually go with “do”.
  example: Could you make a quick check before we send it?
  corrected: Could you do a quick check before we send it?
  counterExample:
    - I will make a check list.
    - They made a thorough check.

- id: respect-the-delays
  patternId: falseFriend
  match: '[respect~ the|our delay~] @phraseEnd'
  suggestion: meet~ the deadline
  message: A “delay” is lateness. The date you must keep is the “deadline”.
  example: We worked hard to respect the delays.
  corrected: We worked hard to meet the deadline.
  counterExample: We regret the delays.

- id: advances-progress
  patternId: falseFriend
  match: 'you|us|me updated|informed|posted? about|of|on the|our|my [advances|advancement|evolution] $|,|of'
  suggestion: progress
  message: How a project is going is its “progress”.
  example: I will inform you about the advances.
  corrected: I will inform you about the progress.
  counterExample: We read about advances in medicine.

- id: my-responsible
  patternId: falseFriend
  match: 'my|our|your|their [responsible] $|,|AUX|said|told|asked|for|and'
  suggestion: manager
  message: “Responsible” isn’t a noun. Your boss is your “manager”.
  example: I sent it to my responsible.
  corrected: I sent it to my manager.
  counterExample: We value our responsible suppliers.

- id: precise-me
  patternId: falseFriend
  match: 'to|please|you|could [precise] me|us'
  suggestion: tell
  message: “Precise” isn’t a verb. Use “tell” or “specify”.
  example: Could you precise me the budget?
  corrected: Could you tell me the budget?
  counterExample: Be precise with me.

- id: could-not-assist
  patternId: falseFriend
  match: 'not be? able? to? [assist] $|,|because|tomorrow|today'
  suggestion: attend
  ifSentenceHas: 'meeting|class|event|party|conference|session|lecture'
  message: “Assist” means help. To be present is to “attend”.
  example: The meeting is at ten, but I can’t assist.
  corrected: The meeting is at ten, but I can’t attend.
  counterExample: I am sorry we could not assist.

- id: on-holidays
  patternId: fixedExpression
  match: 'be~|go~ on [holidays|vacations] @phraseEnd'
  suggestion: holiday
  message: The phrase is “on holiday”, or “on vacation” in American English.
  phrase:
    term: on holiday
    definition: away from work for a break
  example: I am on holidays until Monday.
  corrected: I am on holiday until Monday.
  counterExample: We close on holidays.

- id: see-you-in-next-week
  patternId: literalTranslation
  match: 'see you [in the next] week|month|@weekday $'
  suggestion: next
  message: Just say “next week”, with no “in the”.
  example: See you in the next week.
  corrected: See you next week.
  counterExample: See you in the next session.

- id: greetings-close
  patternId: literalTranslation
  match:
    - '^ [greetings] , :name $'
    - '^ [salutations] , :name $'
  suggestion: best regards
  draftTypes: [email]
  message: As a sign-off, “Greetings” sounds translated.
  example: Greetings, Pablo
  corrected: Best regards, Pablo
  counterExample: Greetings from Rome.

- id: ask-a-favor-of
  patternId: literalTranslation
  match: '[ask~ for? a favor to] you|him|her|them'
  suggestion: ask~ a favour of
  message: You ask a favour “of” someone, or “ask someone a favour”.
  phrase:
    term: ask a favour
    definition: to ask for help
  example: I want to ask a favour to you.
  corrected: I want to ask a favour of you.
  counterExample: Can I ask you a favour?

- id: goes-for-you
  patternId: literalTranslation
  match: '@weekday|time|date|that|it [go~] for you|me|us $'
  suggestion: work~
  ifSentenceHas: '@weekday|time|date'
  message: A time that suits you “works” for you.
  phrase:
    term: work for someone
    definition: to be convenient for someone
  example: Does Monday go for you?
  corrected: Does Monday work for you?
  counterExample: The same goes for you.

- id: pending-of
  patternId: literalTranslation
  match: 'i|we [be~ pending of] your'
  suggestion: be~ waiting for
  message: This is a translated formula. Say that you are “waiting for” it.
  example: We are pending of your approval.
  corrected: We are waiting for your approval.
  counterExample: It is pending your approval.

- id: give-me-a-return
  patternId: literalTranslation
  match: '[give~ me|us a return|comeback] on|about|by|$'
  suggestion: get~ back to me
  ifSentenceHas: 'please|could|can'
  unlessSentenceHas: 'investment|money'
  message: To ask for a reply, say “get back to me”.
  example: Please give me a return by Friday.
  corrected: Please get back to me by Friday.
  counterExample: It gives us a return of 5%.

- id: any-thing-let-me-know
  patternId: literalTranslation
  match: '^ [any doubt~|thing] ,'
  suggestion: if you have any questions
  message: This shortcut is a translation. Use a full “if” clause.
  example: Any doubt, let me know.
  corrected: If you have any questions, let me know.
  counterExample: Any doubt was removed.

- id: clear-doubts
  patternId: falseFriend
  match: '[clarify~|solve~ (@possessive|some|these|any|the) doubts] @phraseEnd'
  suggestion: answer~ $1 questions
  message: A “doubt” is a lack of belief. When people want information, you “answer their questions”.
  example: Thank you for solving my doubts.
  corrected: Thank you for answering my questions.
  counterExample: I have my doubts.

- id: in-the-loop
  patternId: fixedExpression
  match:
    - 'keep~ @objectPronoun [in loop]'
    - 'keep~ @objectPronoun [on the loop]'
  suggestion: in the loop
  message: The phrase is “in the loop”.
  phrase:
    term: keep someone in the loop
    definition: to keep someone informed
  example: Please keep me in loop.
  corrected: Please keep me in the loop.
  counterExample: Please keep me in the loop.

- id: many-works
  patternId: literalTranslation
  match: 'have~ [many|several works] to'
  suggestion: a lot of work
  message: Tasks are “work”, which has no plural.
  example: I have many works to do.
  corrected: I have a lot of work to do.
  counterExample: The gallery has many works by Goya.
