- id: revert-to-you
  patternId: regionalPhrase
  rewrites:
    '[revert~ back?] to you|me|us': get~ back
    'please|kindly|will|shall [revert back?] by|soon|shortly|asap|$|with|at': reply
  unlessSentenceHas: 'commit|change~|version|rights|ownership|deploy~|fail~|break~'
  region: Indian English
  message: Elsewhere “revert” means change back, so many readers expect “get back to you”.
  phrase:
    term: get back to someone
    definition: to reply to someone later
  example: I will revert to you by Friday.
  corrected: I will get back to you by Friday.
  counterExample: We will revert to the old design.

- id: do-the-needful
  patternId: regionalPhrase
  match: 'do~ the needful'
  suggestion: take~ care of this
  unless: '@questionOpener do|does|did'
  region: Indian English
  message: Other readers may not know it, so say what you need.
  phrase:
    term: take care of
    definition: to deal with
  example: Please do the needful.
  corrected: Please take care of this.
  counterExample: Please do the necessary checks.

- id: prepone
  patternId: regionalPhrase
  rewrites:
    'prepone|prepones': bring forward
    'preponed': brought forward
  unless: 'prepone|preponed it|them'
  region: Indian English
  message: Elsewhere, people say “bring forward” or “move up”.
  phrase:
    term: bring forward
    definition: to move to an earlier time
  example: Can we prepone the meeting?
  corrected: Can we bring forward the meeting?
  counterExample: Can we postpone the meeting?

- id: out-of-station
  patternId: regionalPhrase
  match: 'out of station'
  suggestion: out of town
  region: Indian English
  message: Elsewhere, people say “out of town” or “away”.
  phrase:
    term: out of town
    definition: away from where you live
  example: I am out of station this week.
  corrected: I am out of town this week.
  counterExample: He ran out of the station.

- id: pass-out-graduate
  patternId: regionalPhrase
  match:
    - '[pass~ out] from the|my? college|university|school'
    - '[pass~ out] from PROPN+ university|college|institute'
    - 'i [pass~ out] from PROPN'
  suggestion: graduate~
  region: Indian English
  message: Elsewhere “pass out” means faint, so say “graduate”.
  example: I passed out from college in 2019.
  corrected: I graduated from college in 2019.
  counterExample: I passed out from the heat.

- id: give-an-exam
  patternId: regionalPhrase
  match: 'i|we am|are|have|will? to? [give~] my|our|the|an? final|entrance? exam~ @phraseEnd'
  suggestion: take~
  unlessSentenceHas: 'students|class'
  region: Indian English
  message: Elsewhere the teacher “gives” an exam and students “take” it.
  example: I will give my exam on Monday.
  corrected: I will take my exam on Monday.
  counterExample: The teacher will give an exam.

- id: good-name
  patternId: regionalPhrase
  match: 'your [good] name ?'
  suggestion: ''
  region: Indian English
  message: Elsewhere, people just ask for “your name”.
  example: What is your good name?
  corrected: What is your name?
  counterExample: It will harm your good name.

- id: intimate-inform
  patternId: regionalPhrase
  match: 'please|will|to|kindly [intimate] me|us|you|them'
  suggestion: inform
  region: Indian English
  message: Elsewhere “intimate” means hint, so say “inform” or “tell”.
  example: Please intimate me of the date.
  corrected: Please inform me of the date.
  counterExample: It was an intimate dinner.

- id: the-same-pronoun
  patternId: regionalPhrase
  match: 'review|confirm|approve|sign|attached|check|send|share|acknowledge [the same] $|and|by|at'
  suggestion: it
  region: Indian English
  message: Elsewhere, people use “it” or “them”.
  example: I wrote a draft, so please review the same.
  corrected: I wrote a draft, so please review it.
  counterExample: We all feel the same.

- id: updation
  patternId: regionalPhrase
  rewrites:
    'updation': update
    'upgradation': upgrade
  region: Indian English
  message: Elsewhere, the noun is simply “update” or “upgrade”.
  example: The updation is complete.
  corrected: The update is complete.
  counterExample: The update is complete.

- id: years-back
  patternId: regionalPhrase
  match: 'NUM|few @timePlural [back] $|,|but|and|i|we'
  suggestion: ago
  unless: 'set~|go~|put~|date~|look~ @objectPronoun? NUM @timePlural'
  draftTypes: [essay]
  region: Indian English
  message: In formal writing elsewhere, “ago” is more usual.
  example: I joined five years back.
  corrected: I joined five years ago.
  counterExample: It set us five years back.

- id: avail-use
  patternId: regionalPhrase
  match: 'to|can|may [avail] the|this|a|our|your discount|offer|service~|facility|benefit~|leave'
  suggestion: use
  region: Indian and Philippine English
  message: Elsewhere, people “use” or “take advantage of” an offer.
  example: You can avail this discount until May.
  corrected: You can use this discount until May.
  counterExample: We tried, to no avail.

- id: shift-house
  patternId: regionalPhrase
  match: '[shift~] to a|my|our new house|flat|apartment'
  suggestion: move~
  region: Indian English
  message: Elsewhere, people “move” to a new home.
  example: We shifted to a new flat.
  corrected: We moved to a new flat.
  counterExample: We shifted to a new strategy.

- id: take-leave-days
  patternId: regionalPhrase
  match: 'take~|need~|apply~ for? NUM|a few? [leaves] @phraseEnd'
  suggestion: days off
  region: Indian English
  message: Elsewhere “leave” has no plural, so count “days off”.
  phrase:
    term: a day off
    definition: a day when you do not work
  example: I need three leaves in May.
  corrected: I need three days off in May.
  counterExample: I need three days of leave.

- id: mail-id
  patternId: regionalPhrase
  match: 'mail|email id'
  suggestion: email address
  region: Indian English
  message: Elsewhere, people say “email address”.
  example: Please share your mail ID.
  corrected: Please share your email address.
  counterExample: Please share your staff ID.

- id: fresher-graduate
  patternId: regionalPhrase
  match: 'hire~|recruit~ [freshers]'
  suggestion: recent graduates
  region: Indian English
  message: In Britain, freshers are first-year students. Say “recent graduates”.
  example: We are hiring freshers.
  corrected: We are hiring recent graduates.
  counterExample: The freshers arrive in autumn.

- id: lakh
  patternId: regionalPhrase
  match: 'NUM [lakh|lakhs|crore|crores]'
  region: South Asian English
  message: Readers elsewhere may not know this unit. Give the number in thousands or millions.
  example: It costs 5 lakh rupees.
  corrected: It costs 500,000 rupees.
  counterExample: It costs five million rupees.

- id: only-emphasis
  patternId: regionalPhrase
  match: 'today|tomorrow|yesterday|now [itself]'
  suggestion: ''
  region: Indian English
  message: Elsewhere, “itself” isn’t used to stress a time.
  example: I will send it today itself.
  corrected: I will send it today.
  counterExample: The plan itself is fine.

- id: send-lift
  patternId: regionalPhrase
  match: 'can|will|could i|you? [send] you|me home $|after|tonight'
  suggestion: take
  ifSentenceHas: 'dinner|car|party|drive'
  region: Singapore and Malaysia
  message: Elsewhere, to “send” someone home is to order them to leave. Say “take”.
  example: I can send you home after dinner.
  corrected: I can take you home after dinner.
  counterExample: I can send you the file.
