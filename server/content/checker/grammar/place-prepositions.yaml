- id: on-transport-and-places
  patternId: phrasePreposition
  match:
    - 'people|passengers|be~|sit~|read~|sleep~|travel~ [in] public transport|transportation $|,|and'
    - 'spend~ <object>? _? _? [in] @possessive|the phone~|computer~|laptop~ $|,|and'
    - 'life|people|place~|animals|creatures|species [in] the? earth $|,|and'
    - 'lie~|lying|walk~|relax~|sit~|day~|time|play~ [in] the beach'
    - 'work~|live~ [in] a|the farm|island'
    - '[in] the left|right $|,|side'
    - '[in] @possessive own $|,'
    - '[in] the other hand'
  suggestion: 'on'
  message: English uses “on” here.
  example: He spends hours in his phone.
  corrected: He spends hours on his phone.
  counterExample: There is a fault in his phone.

- id: in-places
  patternId: phrasePreposition
  match:
    - 'NOUN|live~ [on] the world|countryside|sky $|,'
    - '[on] the north|south|east|west of'
    - "read~|saw|see~|said|mentioned|advertised|published it|this|that? [on] the|a|your newspaper~|magazine~|advertisement|article !'s"
    - '^ [on] my last|previous|current|first job|role|position ,? i'
  suggestion: in
  unless: 'effect~|impact~|influence|depend~|focus~|view~|perspective~|mark|based|down|out|eye~|window|take~|took|turn~|back|opinion~|outlook|bear _? on'
  message: English uses “in” here.
  example: It is the tallest tower on the world.
  corrected: It is the tallest tower in the world.
  counterExample: It had an effect on the world.

- id: at-events-and-points
  patternId: phrasePreposition
  match:
    - 'study~|student~|teach~|professor|lecturer|course|degree _? [in] the? university|college $|,|and|of|in'
    - '[in] that moment ,'
    - '[in] a young|early age'
    - '[in] an early age'
    - 'appointment [to] the dentist|doctor|bank|hospital|embassy'
  suggestion: at
  message: English uses “at” here.
  example: I studied law in the University of Lima.
  corrected: I studied law at the University of Lima.
  counterExample: There is a café in the university library.
