- id: very-urgent
  patternId: overstatement
  match:
    - 'be~ [very|super|extremely ,? very+] urgent'
    - 'be~ [super] urgent'
  suggestion: quite
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: Piling on urgency creates stress, not speed. Give the deadline and the reason.
  example: This is very very urgent.
  corrected: This is quite urgent.
  counterExample: This is urgent because we launch at noon.

- id: need-it-urgently
  patternId: bluntRequest
  match: '^ i|we need <object> [urgently|immediately] $'
  suggestion: as soon as possible
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: This puts pressure on the reader without helping them plan. Add a date if you can.
  example: I need it urgently.
  corrected: I need it as soon as possible.
  counterExample: I need it by noon.

- id: disaster
  patternId: overstatement
  match: 'be~ a [total|complete disaster|catastrophe|nightmare]'
  suggestion: serious problem
  draftTypes: [email]
  audiences: [manager, client, professor]
  message: Dramatic words can alarm the reader. State the facts calmly.
  example: The release was a total disaster.
  corrected: The release was a serious problem.
  counterExample: We have a disaster recovery plan.
