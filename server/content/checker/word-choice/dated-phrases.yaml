- id: please-find-attached
  patternId: datedPhrase
  match: '^ [please|kindly find attached|enclosed herewith?] the|my|our|a|an|your'
  suggestion: I have attached
  message: This is correct but stiff. Most people now just say what they have attached.
  phrase:
    term: I’ve attached
    definition: a natural way to mention a file
  example: Please find attached the report.
  corrected: I have attached the report.
  counterExample: I can’t find the attached report.

- id: attached-herewith
  patternId: datedPhrase
  match:
    - 'attach~|enclose~|send~ <object>? [herewith|hereby]'
    - 'i|we be~? [herewith] VERB'
  suggestion: ''
  message: “Herewith” belongs in legal documents. The sentence works without it.
  example: I am attaching herewith my CV.
  corrected: I am attaching my CV.
  counterExample: I am attaching my CV.

- id: i-hereby
  patternId: datedPhrase
  match: 'i|we [hereby] send|inform|request|attach|confirm|apply|would'
  suggestion: ''
  draftTypes: [email]
  message: “Hereby” sounds like a legal notice in an email.
  example: I hereby confirm the booking.
  corrected: I confirm the booking.
  counterExample: I hereby resign.

- id: as-per-your
  patternId: datedPhrase
  rewrites:
    'as per your request': as you requested
    'as per our discussion|conversation': as we discussed
  message: “As per” sounds like old office language.
  phrase:
    term: as we discussed
    definition: as we agreed when we talked
  example: As per our discussion, I will call Ana.
  corrected: As we discussed, I will call Ana.
  counterExample: It costs ten euros per person.

- id: please-be-informed
  patternId: datedPhrase
  match: '^ [please|kindly be informed|advised that]'
  suggestion: please note that
  message: This sounds like an official notice. “Please note” is lighter.
  example: Please be informed that the office is closed.
  corrected: Please note that the office is closed.
  counterExample: I want to be informed.

- id: this-is-to-inform
  patternId: datedPhrase
  match: '^ [this be~ to inform you] that|about'
  suggestion: I am writing to let you know
  message: This opener sounds like a form letter.
  example: This is to inform you that I will be away.
  corrected: I am writing to let you know that I will be away.
  counterExample: We will inform you.

- id: acknowledge-receipt
  patternId: datedPhrase
  match:
    - 'i|we [acknowledge the? receipt of] your'
    - 'i|we [be~ in receipt of] your'
  suggestion: have received
  message: This is old-fashioned. Just say that you have received it.
  example: We are in receipt of your letter.
  corrected: We have received your letter.
  counterExample: Keep the receipt of your order.

- id: beg-to
  patternId: datedPhrase
  match: 'i|we [beg to] inform|state|say|request|submit|remind'
  suggestion: would like to
  message: “Beg to” is very old-fashioned.
  example: I beg to inform you of a change.
  corrected: I would like to inform you of a change.
  counterExample: I beg to differ.

- id: esteemed-company
  patternId: datedPhrase
  match: 'your [esteemed|prestigious|reputed|honorable] company|organization|firm|institution|university|journal'
  suggestion: ''
  message: Flattery like this sounds dated. Say something specific about them instead.
  example: I want to join your esteemed company.
  corrected: I want to join your company.
  counterExample: She is an esteemed scientist.

- id: your-good-self
  patternId: datedPhrase
  match:
    - 'your good self'
    - 'your goodself'
  suggestion: you
  message: “You” is polite enough.
  example: I would like to meet your good self.
  corrected: I would like to meet you.
  counterExample: Thanks for your good work.

- id: thanking-you
  patternId: datedPhrase
  match: '^ [thanking you] $|,|in'
  suggestion: thank you
  message: “Thanking you” is a dated close. “Thank you” is enough.
  example: Thanking you.
  corrected: Thank you.
  counterExample: I keep thanking you.

- id: awaiting-your-reply
  patternId: datedPhrase
  match: '^ [awaiting|waiting for? your prompt|kind|early|quick|positive? reply|response|answer] $|,'
  suggestion: I look forward to hearing from you
  message: This close sounds impatient and a little dated.
  phrase:
    term: I look forward to hearing from you
    definition: a polite way to end an email that needs a reply
  example: Awaiting your prompt reply.
  corrected: I look forward to hearing from you.
  counterExample: We are awaiting your reply.

- id: kind-perusal
  patternId: datedPhrase
  rewrites:
    'for your [kind? perusal]': review
    'for your [kind] information|consideration|attention|reference': ''
  message: This is old office language. A plainer phrase sounds more confident.
  example: Here is the draft for your kind perusal.
  corrected: Here is the draft for your review.
  counterExample: Thanks for your kind words.

- id: undersigned
  patternId: datedPhrase
  match: 'contact|call [the undersigned]'
  suggestion: me
  message: In an email, just say “me”.
  example: Please contact the undersigned.
  corrected: Please contact me.
  counterExample: We, the undersigned, object.

- id: above-mentioned
  patternId: datedPhrase
  match: 'the [above-mentioned|abovementioned|aforementioned|aforesaid|captioned] :canBeNoun&!be~'
  suggestion: ''
  draftTypes: [email]
  message: This sounds legal in an email. The reader will know which one you mean.
  example: Please review the above-mentioned file.
  corrected: Please review the file.
  counterExample: Please review the file above.

- id: pursuant-to
  patternId: datedPhrase
  match: '[pursuant to] our|your call|conversation|meeting|email|discussion|request'
  suggestion: following
  message: “Pursuant to” is legal language.
  example: Pursuant to our call, here is the plan.
  corrected: Following our call, here is the plan.
  counterExample: It was filed pursuant to section 5.

- id: at-your-earliest
  patternId: datedPhrase
  match: 'at your earliest convenience'
  suggestion: as soon as you can
  message: This is polite but stiff and vague. A date is better still.
  example: Please reply at your earliest convenience.
  corrected: Please reply as soon as you can.
  counterExample: Come at your convenience.

- id: do-not-hesitate
  patternId: datedPhrase
  match: '[do not hesitate to] contact|call|ask|reach|email'
  suggestion: feel free to
  unless: '@subjectPronoun do'
  audiences: [colleague, friend, manager]
  message: This is correct, but a little worn. “Feel free to” sounds warmer.
  phrase:
    term: feel free to
    definition: you are welcome to
  example: Please do not hesitate to contact me.
  corrected: Please feel free to contact me.
  counterExample: I did not hesitate to call.

- id: noted-with-thanks
  patternId: datedPhrase
  rewrites:
    '^ [well noted] $|,': got it
    '^ [well? noted with thanks] $|,': got it, thank you
  message: This can sound cold or mechanical to many readers.
  example: Noted with thanks.
  corrected: Got it, thank you.
  counterExample: It is well noted in the report.

- id: well-received
  patternId: datedPhrase
  match: '^ [your email|message|file be~ well received] $|,'
  suggestion: thank you for your message
  message: “Well received” means that people liked it. To confirm arrival, say thank you.
  example: Your email is well received.
  corrected: Thank you for your message.
  counterExample: The talk was well received.
