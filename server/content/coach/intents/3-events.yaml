# Dates that the Coach keeps. events.yaml says which words name an event.

# The event is someone else's.
- id: unknown
  requires: [eventName, date]
  cues:
    - 'has @determiner _? @event'
    - '^ they have @determiner _? @event'
    - 'my _? @acquaintance have? @determiner? _? @event'
    - 'his|her|their _? @event'
  exceptions: ['with me|us', 'i|we|team|company|class has|have', 'my job|final|next|own? @event']
  examples:
    - my sister has an interview on Monday

- id: cancelEvent
  requires: [eventName]
  cues:
    - '@cancel about? @determiner|that _? @event'
    - '@event * * cancelled|canceled|scrapped'
    - '@event * * called it? off'
    - 'called off? @determiner _? @event off? $'
    - '@event is off'
    - '@event * not happening on? @calendar? anymore? $'
    - '@event * no longer happening|on|needed'
    - 'not|longer have @determiner|any _? @event'
    - 'no more? @event'
  # The message asks for wording or advice, supposes or denies a change, or is about someone else.
  exceptions: &notAReport
    - 'how * say|ask|tell|write|word|spell|explain|@move|@cancel * * @event|it'
    - 'write|writing|send * @email|message * * @event'
    - '^ should|shall i|we @move|@cancel'
    - '^ what? if * @event|it'
    - 'not|never been? moved|rescheduled|postponed|cancelled|canceled'
    - 'not|never|always|often @cancel'
    - '@event * but|and|so|because my|the|our _ is|was|got cancelled|canceled'
    - 'his|her|their _? @event'
  examples:
    - my exam got cancelled
    - I don't have the meeting on Friday anymore

- id: moveEvent
  requires: [eventName]
  cues:
    - '@event * moved|rescheduled|postponed|delayed|extended|shifted|changed|pushed|brought'
    - '@move back|forward? my|the|our _? @event'
  exceptions: *notAReport
  examples:
    - The interview was pushed to Tuesday
    - my presentation is postponed

- id: moveEvent
  requires: [date]
  cues: ['@move it', '^ it? is|was|got|has? been? @move', '@move the date', 'got an extension']
  exceptions: *notAReport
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
      'it|that|they * cancelled|canceled',
      '^ cancelled|canceled $',
      'called * off',
      'not happening',
      'not going to? go? anymore',
    ]
  exceptions: *notAReport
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
    - 'missed @determiner _? @event'
    - 'not pass * @event'
  exceptions: *notAReport
  examples:
    - My exam went badly
    - I totally messed up the interview

- id: eventWentWell
  requires: [eventName]
  cues: ['@event * went|was _? @good', 'passed|nailed|aced * @event']
  exceptions: *notAReport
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
  exceptions: *notAReport
  examples:
    - I had my interview yesterday

# After a verb in the past tense, a weekday or a day of the month is in the past too.
- id: pastEvent
  requires: [eventName, date]
  cues:
    - '@pastAttendance to|in|at? @determiner _? _? _? @event on|this? the? @calendar|#'
    - '^ on? @calendar|# @calendar|#? i|we @pastAttendance to|in|at? @determiner _? _? _? @event'
  examples:
    - I went to a long meeting on Monday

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
  exceptions: *notAReport
  examples:
    - My essay is due on Monday

- id: addEvent
  requires: [eventName, laterDate]
  cues: ['_']
  # The message asks for wording, proposes practice, or says that the learner will not attend.
  exceptions: &notAnEvent
    - 'how * say|write|word|translate * @event'
    - 'write|writing|send * @email|message * * @move|@cancel'
    - '^ we|let us? @practise|rehearse a|an|some? _? @event'
    - 'not go|going|attend|attending|join|joining to? @determiner _? @event'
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
  exceptions: *notAnEvent
  examples:
    - I've got a client meeting this afternoon
