# Dates that the Coach keeps. events.yaml says which words name an event.

- id: cancelEvent
  requires: [eventName]
  cues:
    - '@cancel about? @determiner|that _? @event'
    - 'cancelled|canceled|scrapped'
    - 'called * off'
    - '@event is off'
    - 'not happening'
    - 'not have @determiner|any _? @event'
    - 'no more? @event'
    - 'no longer'
  examples:
    - my exam got cancelled
    - I don't have the meeting on Friday anymore

- id: moveEvent
  requires: [eventName]
  cues:
    - '@event * moved|rescheduled|postponed|delayed|extended|shifted|changed|pushed|brought'
    - '@move back|forward? my|the|our _? @event'
  examples:
    - The interview was pushed to Tuesday
    - my presentation is postponed

- id: moveEvent
  requires: [date]
  cues: ['@move it', '^ it? is|was|got|has? been? @move', '@move the date', 'got an extension']
  examples:
    - it got moved to next week

- id: moveEvent
  cues:
    [
      '^ it? is|was|got|has? been? postponed|rescheduled|delayed $',
      '^ they postponed|rescheduled|moved it $',
    ]
  examples:
    - they postponed it

- id: cancelEvent
  requires: [lastEvent]
  cues:
    [
      '@cancel about? it|that',
      'cancelled|canceled',
      'called * off',
      'not happening',
      '^ never mind $',
      'not going to? go? anymore',
    ]
  examples:
    - actually, cancel that

- id: cancelEvent
  cues: ['^ it? is|was|got|has? been? cancelled|canceled $', '^ they cancelled|canceled it? $']
  examples:
    - it's been cancelled

- id: eventWentBadly
  requires: [eventName]
  cues:
    - '@event * went|was _? @bad'
    - '@event * not go|went? so|very? well|good|great'
    - 'failed|blew|messed|froze * @event'
    - 'not pass * @event'
  examples:
    - My exam went badly
    - I totally messed up the interview

- id: eventWentWell
  requires: [eventName]
  cues: ['@event * went|was _? @good', 'passed|nailed|aced * @event']
  examples:
    - the meeting went great

- id: eventWentWell
  cues: ['got the job|offer', '^ i passed $']
  examples:
    - I got the job!

- id: eventWentBadly
  cues: ['rejected me', 'got|was rejected', 'not get the job|offer', '^ i failed $']
  examples:
    - I didn't get the job

- id: pastEvent
  requires: [eventName]
  cues:
    - 'had|finished|gave|took|submitted|handed in? @determiner _? @event'
    - '@event went|was'
    - 'back|out from|of @determiner _? @event'
    - '@event is over|done|finished'
  examples:
    - I had my interview yesterday

- id: listEvents
  cues:
    - 'when|day is my|the _? @event'
    - 'days|long * until|till|before|to my|the _? @event'
    - 'coming up $'
    - 'days|long * left $'
    - 'my upcoming? events|dates|deadlines|schedule|calendar'
    - 'remember|remind * my|the _? @event $'
  examples:
    - how many days until my exam?
    - what do I have coming up

- id: moveEvent
  requires: [eventName, date]
  cues: ['my|the|our job|final|english? @event exam|test|deadline? is|will|due']
  examples:
    - My essay is due on Monday

# The event is someone else's.
- id: unknown
  requires: [eventName, date]
  cues: ['^ he|she has', '^ my _ has @determiner _? @event']
  examples:
    - my sister has an interview on Monday

- id: addEvent
  requires: [eventName, laterDate]
  cues: ['_']
  examples:
    - I have an interview on Friday.
    - tomorow i have job intervew, help
    - I'm giving a presentaion next week
    - big meeting tomorrow and im nervous

# With today's date, "let's do an interview today" asks for practice.
- id: addEvent
  requires: [eventName, date]
  cues:
    [
      'have|got|giving|taking|my|there * @event',
      '@event * due|afternoon|evening|tonight|hour|hours|week|month',
    ]
  examples:
    - I've got a client meeting this afternoon
