- id: on-with-days
  patternId: timePreposition
  rewrites:
    "[in|at] @weekday !'s&!NOUN|morning|afternoon|evening|night": 'on'
    '[in|at] @month NUM&!:year': 'on'
    '[in|at] the? NUM&!:year|:ordinal of? @month': 'on'
    '[in] the weekend $|,': at
    '[in] weekends|weekdays': 'on'
    '[in|at] that|this day $|,': 'on'
    'call|meeting|meet|free|available|come|start [the] @weekday $|,|at|morning|afternoon': 'on'
    '[in|at] mondays|tuesdays|wednesdays|thursdays|fridays|saturdays|sundays !NOUN': 'on'
  unless: 'look~|hand~|send~|come~|check~|log~|turn~|get~|fill~ _? in|at'
  message: Use “on” with days and dates.
  example: The workshop is in Monday.
  corrected: The workshop is on Monday.
  counterExample: The workshop is in March.

- id: in-with-months
  patternId: timePreposition
  match:
    - "[on|at] @month !NUM&!:ordinal&!'s&!the&!NOUN&!PROPN"
    - '[on|at] @month :year'
    - '[on] :year $|,'
    - '[at] the morning|afternoon|evening !NOUN'
    - '[on] the morning|afternoon|evening $|,'
    - '[at|on] the past|future $|,'
    - '[on|at] summer|winter|spring|autumn $|,'
    - 'there|back|ready|start~|arrive~|leave~|you [on] NUM minutes|hours|days|weeks $'
  suggestion: in
  unless:
    - 'look~|focus~|agree~|decide~|based|depend~|impact|effect~|report~|reflect~|bet~|eye|data|information|view~|perspective~ _? on|at'
    - 'work~ on'
  message: Use “in” with months, years, seasons and parts of the day.
  example: We launched on March.
  corrected: We launched in March.
  counterExample: We launched on March 3.

- id: at-with-times
  patternId: timePreposition
  match:
    - '[in|on] :clockTime|noon|midnight !NOUN'
    - "[in|on] NUM o'clock|am|pm|a.m.|p.m."
    - '[in|on] night $|,'
    - '[in] the same time'
    - '[in] the moment ,'
    - '[in] the end of the|this|next|last|@month|each|every'
    - '[in] the beginning of the|this|next|last|@month|each|every'
    - '[in|on] the age of NUM'
  suggestion: at
  unless:
    - 'agree~|decide~ on'
    - 'in the same time zone|frame|period|slot'
  message: Use “at” with clock times and points in time.
  example: Let's meet in 3pm.
  corrected: Let's meet at 3pm.
  counterExample: Let's meet in three hours.

- id: no-preposition-before-next
  patternId: timePreposition
  match:
    - "[in|on|at] next|last @timeUnit&:singular|@weekday|weekend !'s&!NOUN&!of"
    - "[in|on|at] tomorrow|yesterday|today !'s&!NOUN|morning|afternoon|evening"
    - '[in|on|at] every day|week|month|year|morning|@weekday $|,'
    - '[in|at] this morning|afternoon|evening|week|month|year $|,'
    - '[in] nowadays'
    - '[in] someday|recently'
    - '^ [in] these days ,'
    - '[on] yesterday|tomorrow ,'
  suggestion: ''
  unless:
    - 'look~|focus~|agree~|decide~|based|depend~|work~|hand~|come~|check~|go~|move~|turn~|log~|carry~|up|down|% _? in|on|at'
    - 'fill~|be~|call~|drop~|stay~|get~|pop~ not? in|on'
    - 'improve~|build~|reflect~|comment~|report~ on'
    - 'fit~|squeeze~|hand~|fill~|let~ @objectPronoun|this|that in'
    - 'from|since _* on tomorrow'
    - 'interested|involved|put~|believe~|invest~|live~ in|on'
  message: Use no preposition before “next”, “last”, “every”, “today” or “tomorrow”.
  example: I will send it on next Monday.
  corrected: I will send it next Monday.
  counterExample:
    - I will send it on Monday.
    - I can’t fit this in today.

- id: by-for-deadlines
  patternId: timePreposition
  match:
    - 'send~|submit~|finish~|complete~|deliver~|return~|reply|confirm|pay|ready|done|finished|completed|submitted !ADP&!not&!VERB&!AUX&!,&!CCONJ|to* [until|till] next|this|the? @weekday|tomorrow|noon|end|:clockTime|NUM|@month|tonight'
    - 'send~ me|us <nounPhrase> <prepositionalPhrase> [until|till] @weekday|tomorrow|noon|tonight'
    - 'need~|want~ <object> [until|till] @weekday|tomorrow|noon at the latest'
  suggestion: by
  unless: 'can|may submit|pay|reply|confirm|return|send'
  unlessSentenceHas: 'not|never|no|keep~|continue~|wait~'
  message: Use “by” for a deadline. “Until” says how long something continues.
  example: Please send the report until Friday.
  corrected: Please send the report by Friday.
  counterExample: We will not send the report until Friday.

- id: ago-and-in
  patternId: timePreposition
  rewrites:
    ':past !VERB* [before (NUM @timePlural)] $|,': '$1 ago'
    'will :base !VERB&!ADP* [after] NUM @timePlural from now': in
  message: Count back from now with “ago”, and forward with “in”.
  example: I joined the company before two years.
  corrected: I joined the company two years ago.
  counterExample: I joined the company before the merger.

- id: from-with-future-start
  patternId: timePreposition
  match:
    - 'will !,&!VERB|:base|:participle+ [since] next|tomorrow'
    - 'available|start|begin|join _? _? [since] next|tomorrow'
    - 'available to start|begin|join [since] @month|@weekday'
  suggestion: from
  unless: 'since next|tomorrow _? AUX|VERB'
  message: “Since” looks back to the past. For a start in the future, use “from”.
  example: It will be effective since next month.
  corrected: It will be effective from next month.
  counterExample: It will be hard since next week is busy.

- id: for-without-ago
  patternId: timePreposition
  match: 'have|has !,&!CCONJ* for NUM|several|many @timePlural [ago]'
  suggestion: ''
  message: Use “for” with a length of time, or “ago” with the past simple, but not both.
  example: I have worked here for two years ago.
  corrected: I have worked here for two years.
  counterExample: I moved here two years ago.

- id: times-without-for
  patternId: timePreposition
  match: 'VERB <object>? [for] two|three|four|five|several|many times $|,'
  suggestion: ''
  message: To say how often, use “three times” with no “for”.
  example: We tried it for three times.
  corrected: We tried it three times.
  counterExample: We tried it for three days.
