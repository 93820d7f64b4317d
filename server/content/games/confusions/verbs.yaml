# A sample sentence that holds `natural` becomes an item. Each distractor must be wrong in every
# sentence; the first is the one to fix. `~` marks a verb that is inflected to match.

- natural: depend~ on
  distractors: [depend~ of, depend~ from]
  patternId: verbPreposition
  explanation: “Depend” goes with “on”.
  definition: to be decided by

- natural: rely~ on
  distractors: [rely~ in, rely~ of]
  patternId: verbPreposition
  explanation: “Rely” goes with “on”.
  definition: to need or trust

- natural: focus~ on
  distractors: [focus~ at, focus~ over]
  patternId: verbPreposition
  explanation: “Focus” goes with “on”.
  definition: to give most attention to

- natural: consist~ of
  distractors: [consist~ on, consist~ from]
  patternId: verbPreposition
  explanation: A whole “consists of” its parts.
  definition: to be made from

- natural: belong~ to
  distractors: [belong~ at, belong~ of]
  patternId: verbPreposition
  explanation: “Belong” goes with “to”.
  definition: to be owned by, or be part of

- natural: apply~ for
  distractors: [apply~ of, apply~ about]
  patternId: verbPreposition
  explanation: You apply “for” something that you want.
  definition: to ask formally for

- natural: get~ rid of
  distractors: [get~ rid from, make~ rid of]
  patternId: fixedExpression
  explanation: The phrase is “get rid of”.
  definition: to remove or throw away

- natural: get~ in touch
  distractors: [get~ on touch, put~ in touching]
  patternId: fixedExpression
  explanation: The phrase is “get in touch”.
  definition: to contact someone

- natural: keep~ in touch
  distractors: [keep~ on touch, hold~ in touch]
  patternId: fixedExpression
  explanation: The phrase is “keep in touch”.
  definition: to continue to write or call

- natural: keep~ track of
  distractors: [hold~ track of, keep~ trace on]
  patternId: fixedExpression
  explanation: The phrase is “keep track of”.
  definition: to stay informed about

- natural: look~ forward to
  distractors: [look~ forward for, see~ forward to]
  patternId: verbPreposition
  explanation: The phrase is “look forward to”.
  definition: to feel happy about something that will happen

- natural: make~ a decision
  distractors: [do~ a decision, put~ a decision]
  patternId: verbCollocation
  explanation: You “make” a decision.
  definition: to decide

- natural: make~ a mistake
  distractors: [do~ a mistake, take~ a mistake]
  patternId: verbCollocation
  explanation: You “make” a mistake.
  definition: to do something wrong

- natural: make~ mistakes
  distractors: [do~ mistakes, take~ mistakes]
  patternId: verbCollocation
  explanation: You “make” mistakes.
  definition: to do things wrong

- natural: make~ an effort
  distractors: [do~ an effort, work~ an effort]
  patternId: verbCollocation
  explanation: You “make” an effort.
  definition: to try hard

- natural: make~ a difference
  distractors: [do~ a difference, give~ a difference]
  patternId: verbCollocation
  explanation: Something useful “makes” a difference.
  definition: to have an effect

- natural: make~ an appointment
  distractors: [do~ an appointment, put~ an appointment]
  patternId: verbCollocation
  explanation: You “make” an appointment.
  definition: to arrange a time to meet

- natural: make~ an offer
  distractors: [do~ an offer, say~ an offer]
  patternId: verbCollocation
  explanation: You “make” an offer.
  definition: to say what you will give or pay

- natural: make~ a profit
  distractors: [do~ a profit, win~ a profit]
  patternId: verbCollocation
  explanation: A business “makes” a profit.
  definition: to earn more than you spend

- natural: make~ a living
  distractors: [do~ a living, win~ a living]
  patternId: verbCollocation
  explanation: You “make” or “earn” a living.
  definition: to earn enough money to live

- natural: make~ progress
  distractors: [do~ progress, take~ progress]
  patternId: verbCollocation
  explanation: You “make” progress.
  definition: to move closer to a goal

- natural: make~ sense
  distractors: [have~ sense, do~ sense]
  patternId: verbCollocation
  explanation: Something that is clear “makes” sense.
  definition: to be easy to understand

- natural: make~ sure
  distractors: [do~ sure, put~ sure]
  patternId: verbCollocation
  explanation: The phrase is “make sure”.
  definition: to check that something is true

- natural: take~ a break
  distractors: [make~ a break, do~ a break]
  patternId: verbCollocation
  explanation: You “take” a break.
  definition: to stop and rest

- natural: take~ notes
  distractors: [catch~ notes, pull~ notes]
  patternId: verbCollocation
  explanation: You “take” or “make” notes.
  definition: to write down the main points

- natural: take~ place
  distractors: [have~ place, make~ place]
  patternId: verbCollocation
  explanation: An event “takes” place.
  definition: to happen

- natural: take~ part
  distractors: [make~ part, do~ part]
  patternId: verbCollocation
  explanation: You “take” part in an activity.
  definition: to join in

- natural: pay~ attention
  distractors: [put~ attention, make~ attention]
  patternId: verbCollocation
  explanation: You “pay” attention.
  definition: to watch or listen carefully

- natural: catch~ a cold
  distractors: [grab~ a cold, hold~ a cold]
  patternId: verbCollocation
  explanation: You “catch” a cold.
  definition: to become ill with a cold

- natural: reach~ an agreement
  distractors: [arrive~ an agreement, touch~ an agreement]
  patternId: verbCollocation
  explanation: You “reach” an agreement.
  definition: to agree after a discussion

- natural: raise~ concerns
  distractors: [lift~ concerns, rise~ concerns]
  patternId: verbCollocation
  explanation: You “raise” concerns.
  definition: to say that you are worried

- natural: draw~ conclusions
  distractors: [pull~ conclusions, take~ conclusions]
  patternId: verbCollocation
  explanation: You “draw” conclusions.
  definition: to decide what the facts mean
