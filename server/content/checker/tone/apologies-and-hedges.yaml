- id: so-so-sorry
  patternId: overApology
  match: '[so|very|really|terribly|extremely ,? so|very|really|terribly|extremely+] sorry'
  suggestion: very
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: One intensifier is enough. More can sound anxious rather than sincere.
  example: I am really very sorry for the delay.
  corrected: I am very sorry for the delay.
  counterExample: I am very sorry for the delay.

- id: sorry-for-my-english
  patternId: overApology
  match:
    - 'sorry for|about my bad|poor|terrible? english @phraseEnd'
    - 'excuse|forgive my bad|poor|terrible? english @phraseEnd'
  draftTypes: [email, prompt]
  message: There is no need to apologise for your English. Leave this out and let your message speak.
  example: Sorry for my bad English.
  corrected: Thanks for reading.
  counterExample: Sorry for my late reply.

- id: sorry-to-waste-time
  patternId: overApology
  match: '^ [i? am? so|very? sorry for wasting|taking your precious|valuable? time] $|,'
  suggestion: thank you for your time
  draftTypes: [email, prompt]
  message: Thanks sound more confident than an apology, and feel better to receive.
  phrase:
    term: thank you for your time
    definition: a polite close after asking for help
  example: Sorry for wasting your time.
  corrected: Thank you for your time.
  counterExample: Sorry for the wrong time.

- id: sorry-for-disturbing
  patternId: overApology
  match: 'sorry [for disturbing you?] $|,|but|again'
  suggestion: to bother you
  draftTypes: [email, prompt]
  message: In an email, the usual light apology is “sorry to bother you”.
  phrase:
    term: sorry to bother you
    definition: a polite way to start a request
  example: Sorry for disturbing you, but I have a question.
  corrected: Sorry to bother you, but I have a question.
  counterExample: Sorry for disturbing the class.

- id: please-forgive-me
  patternId: overApology
  match: '^ [please forgive me] for'
  suggestion: I am sorry
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: “Forgive” is for serious wrongs. A simple apology fits better at work.
  example: Please forgive me for the late reply.
  corrected: I am sorry for the late reply.
  counterExample: I hope she will forgive me.

- id: thousand-apologies
  patternId: overApology
  rewrites:
    'a thousand|million apologies': my apologies
    'i apologize [a thousand|million times]': ''
  draftTypes: [email, prompt]
  message: This sounds theatrical. Apologise once, then say what you will do.
  example: A thousand apologies for the delay.
  corrected: My apologies for the delay.
  counterExample: We sold a thousand copies.

- id: stupid-question
  patternId: overApology
  match: 'a|this|my [stupid|silly|dumb] question'
  suggestion: quick
  draftTypes: [email]
  message: Don’t put your question down before you have asked it.
  example: I have a stupid question.
  corrected: I have a quick question.
  counterExample: It was a silly mistake.

- id: double-apology
  patternId: overApology
  match: 'sorry|apologize for _* _* [sorry|apologize]'
  draftTypes: [email, prompt]
  message: You apologise twice in one sentence. Once is stronger.
  example: I apologise for the delay and I am sorry for the trouble.
  corrected: I apologise for the delay.
  counterExample: I am sorry for the delay.

- id: i-am-ashamed
  patternId: overApology
  match: 'i be~|feel~ [so|very|deeply? ashamed] for|about|that'
  suggestion: sorry
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: “Ashamed” is very heavy for a work slip.
  example: I am deeply ashamed about the typo.
  corrected: I am sorry about the typo.
  counterExample: He was ashamed.

- id: precious-time
  patternId: overApology
  match: 'your [precious|valuable] time'
  suggestion: ''
  draftTypes: [email]
  message: “Your time” is polite enough. The extra word can sound like flattery.
  example: Thank you for your precious time.
  corrected: Thank you for your time.
  counterExample: We lost valuable time.

- id: humbly
  patternId: overApology
  match:
    - 'i|we [humbly] ask|apologize|suggest|submit'
    - 'my [humble] request|suggestion'
  suggestion: ''
  draftTypes: [email, prompt]
  message: This much humility can sound uneasy. Plain politeness is enough.
  example: I humbly suggest a later date.
  corrected: I suggest a later date.
  counterExample: She spoke humbly.

- id: maybe-perhaps
  patternId: hedging
  match:
    - 'maybe|perhaps|possibly [maybe|perhaps|possibly]'
    - 'maybe|perhaps @subjectPronoun could|might|may [possibly|perhaps|maybe]'
  suggestion: ''
  draftTypes: [email, essay, prompt]
  message: One hedge is polite. Two make you sound unsure.
  example: Maybe we could possibly meet on Monday.
  corrected: Maybe we could meet on Monday.
  counterExample: Maybe we could meet on Monday.

- id: i-think-maybe
  patternId: hedging
  match: 'i think|guess|feel that? [maybe|perhaps] @subjectPronoun might|could|may'
  suggestion: ''
  draftTypes: [email, essay, prompt]
  message: Three hedges in a row hide your point.
  example: I think maybe we could try again.
  corrected: I think we could try again.
  counterExample: I think we could try again.

- id: just-wondering-maybe
  patternId: hedging
  match:
    - 'wondering if|whether [maybe|perhaps|possibly]'
    - 'wondering if|whether you could|might|would [maybe|perhaps]'
  suggestion: ''
  draftTypes: [email, prompt]
  message: “I was wondering” is already gentle, so the extra hedge can go.
  phrase:
    term: I was wondering if
    definition: a gentle way to start a request
  example: I was wondering if maybe you could help.
  corrected: I was wondering if you could help.
  counterExample: I was wondering if you could help.

- id: kind-of-sort-of
  patternId: hedging
  match: 'i|we [kind|sort of] think|feel|need|want|disagree|agree'
  suggestion: ''
  draftTypes: [email, essay]
  message: This makes your view sound half-hearted.
  example: I kind of think we should wait.
  corrected: I think we should wait.
  counterExample: What kind of plan is it?

- id: no-expert
  patternId: hedging
  match:
    - '^ [i be~ no|not an? expert ,? but]'
    - '^ [i may|might|could be totally|completely? wrong ,? but] i think'
  suggestion: ''
  draftTypes: [email, prompt]
  message: This invites the reader to ignore what follows.
  example: I am no expert, but the totals look high.
  corrected: The totals look high.
  counterExample: I am not an expert in tax.

- id: just-my-opinion
  patternId: hedging
  match:
    - '^ [this|it be~ just|only my humble? opinion|idea ,? but]'
    - 'in my [humble] opinion'
  suggestion: ''
  draftTypes: [email, essay, prompt]
  message: Your view is worth giving without an excuse.
  example: It is just my opinion, but we should wait.
  corrected: We should wait.
  counterExample: It is my opinion.

- id: might-possibly
  patternId: hedging
  match: 'may|might [possibly|perhaps|probably] VERB|be'
  suggestion: ''
  draftTypes: [essay]
  message: “May” and “might” already express doubt.
  example: This might possibly explain the result.
  corrected: This might explain the result.
  counterExample: This might explain the result.

- id: seems-to-maybe
  patternId: hedging
  rewrites:
    'seem~|appear~ to [possibly|perhaps|maybe]': ''
    'it [may|might seem] that perhaps|maybe': seems
  draftTypes: [essay]
  message: One hedge is enough for a careful claim.
  example: The data seems to perhaps support this.
  corrected: The data seems to support this.
  counterExample: The data seems to support this.

- id: double-softener
  patternId: hedging
  match:
    - 'if possible [,? if you can|could] ,|$'
    - 'if you do not mind [,? if possible]'
  suggestion: ''
  draftTypes: [email, prompt]
  message: Two softeners together make the request easy to ignore.
  example: Send it today if possible, if you can.
  corrected: Send it today if possible.
  counterExample: Send it today if possible.

- id: maybe-try
  patternId: hedging
  match: 'i will [maybe|perhaps] try to'
  suggestion: ''
  draftTypes: [email, prompt]
  message: This sounds as if it won’t happen. Say what you can commit to.
  example: I will maybe try to finish today.
  corrected: I will try to finish today.
  counterExample: I will try to finish today.
