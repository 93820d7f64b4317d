# The first rule with a matching cue wins, in the order of the file names. A cue is a list of
# elements separated by spaces:
#   word, a|b, @className, #     one word or number; a final ? makes it optional, a final * repeats it
#   _, _? and *                  any one word, at most one, and up to five
#   {word}, {term}, {sentence}   what the question is about; {@className} is one word of that class
#   ^ and $                      the start and the end, ignoring @preamble and @closing words
# `requires` limits a rule to a message that has a `date`, a `laterDate` than today, an `eventName`,
# a `quotation` or only `familiarWords` (cue words and the commonest words of English), or that
# follows a reply with a `lastSubject`, a `lastCard` or a `lastEvent`, or an `outcomeQuestion`.
# A rule is skipped if one of its `exceptions`, which are cues too, matches.
# The test asks every example, and expects its rule.

- id: moveEvent
  requires: [lastEvent, date]
  cues: ['^ @calendar|@dateLink|#* $']
  examples:
    - next Tuesday
    - no wait, it's on the 28th

- id: eventWentWell
  requires: [outcomeQuestion]
  cues: ['not so|too|that? bad']
  examples:
    - not too bad

- id: eventWentBadly
  requires: [outcomeQuestion]
  cues: ['not * @good|pass|get', '@bad']
  # The learner has changed the subject, or the event has not taken place.
  exceptions: &notAnOutcome
    - '^ what|how|why|which|is|does|should _'
    - 'i am @good|@bad at'
    - 'was|got|been|is @move|@cancel'
  examples:
    - it didn't go so well

- id: eventWentWell
  requires: [outcomeQuestion]
  cues: ['^ * @good', 'got the job']
  exceptions: *notAnOutcome
  examples:
    - pretty good I think

- id: pastEvent
  requires: [outcomeQuestion]
  cues:
    [
      '^ ok|okay|so|meh|hard|difficult|tough so? i? guess|think? $',
      '^ it was|went',
      'not sure|know yet|honestly? $',
      'not sure|know * yet|went|did|passed|result|results',
      'submitted|handed|waiting',
    ]
  exceptions: *notAnOutcome
  examples:
    - so so

- id: why
  cues:
    - '^ why not? @this? one? $'
    - '^ how come|so $'
    - '^ why is|was|does|do|should|did * @this|i|you _? @correct|@acceptable|better|@this? one? $'
    - '^ why do|did|should you|i * @this one? $'
    - 'how will|does|would|can @this help|useful'
    - '^ what is the point|rule|reason|benefit $'
    - '^ what for $'
    - '^ i? still? do not get|understand @this|why? explain? $'
    - '^ explain @this? more|why|better? $'
  examples:
    - why this?
    - but why is that better
    - can you explain more
    - I still don't understand

- id: why
  requires: [lastCard]
  cues: ['^ why should|must|do i|we|you', '^ why not|this|that|it', '^ why _ $']
  examples:
    - why do I need a game

- id: example
  cues:
    - '^ * example|examples sentence|sentences? of|with|for? @this? $'
    - 'use|put @this in a|an sentence|example|context $'
    - '^ how do|to|can|would i|you? use @this $'
    - '^ in a? sentence|context $'
  examples:
    - got an example?
    - how do I use it

- id: formalWording
  requires: [lastSubject]
  cues:
    - '^ what|how? about? in|for|to|with|at @determiner? formal|work|business? @email|@essay|@interview|@meeting|@superior|work|writing $'
    - '^ is|does|would @this sound|be? too|very? @formal|@casual|@abrupt'
    - '^ is|would @this be? @acceptable in|for|to|with|at * $'
    - '^ can|could|should i say|use|write @this in|to|with|at * $'
    - '^ make|say? @this? a? more? @formal version|way? $'
    - '^ formal or informal|casual $'
    - '^ do people|natives * say|use @this * $'
    - '^ is @this common $'
  examples:
    - what about in an essay?
    - does it sound rude?
    - can I use that with a client
    - make it more polite

- id: casualWording
  requires: [lastSubject]
  cues:
    - '^ make|say? @this? a? more? @casual version|way? $'
    - '^ make|say? @this? less formal $'
    - '^ what|how? about? for|to|with @determiner? friend|friends $'
  examples:
    - and to a friend?

- id: pronounceTerm
  requires: [lastSubject]
  cues: ['^ how * pronounce|say @this $', '^ how is @this pronounced $', '^ the? pronunciation $']
  examples:
    - how do you say it?

- id: synonyms
  requires: [lastSubject]
  cues:
    [
      '^ any? synonym|synonyms for|of? @this? $',
      '^ another|other way|ways|word|words to|for say? @this $',
    ]
  examples:
    - any synonyms?

- id: sameQuestion
  requires: [lastSubject, quotation]
  cues: ['^ what|how about', '^ and|or _ * $']
  examples:
    - what about “I agree”?

- id: another
  cues:
    - '^ give|show|teach? me? a|one|any|some? another|more|different|next one $'
    - '^ give|show|teach? me? one|any|some? another|more|others $'
    - '^ what|anything else $'
    - '^ i? already? know @this one? already? $'
  examples:
    - one more
    - give me another
    - anything else?

- id: another
  requires: [lastSubject]
  cues: ['^ next $']
  examples:
    - next please

- id: alternative
  requires: [lastCard]
  cues:
    - 'not want|like|feel like? to? @speaking|@writing|@reading|play|games|review'
    - 'can not @speaking|@writing now|here|today|right'
    - '^ no|not @speaking|@writing|@reading|game|games $'
    - '^ @this? is? too long|boring|much $'
    - 'not interested'
  examples:
    - I can't talk right now
    - no writing please

- id: alternative
  cues:
    - 'something|anything else|different'
    - 'another|other|different idea|ideas|suggestion|suggestions|option|options|activity|exercise|thing'
    - '^ no|not not? @this? one? $'
    - '^ no? i? do not want|like|feel like|to? do? @this one? $'
    - '^ no? i? have? already? did|done|finished @this one? already? $'
    - '^ skip|boring @this? $'
  examples:
    - Give me something else
    - I don't feel like it
    - already done that

- id: accept
  requires: [lastCard]
  cues:
    - '^ yes|sure|ok|okay|alright|fine|deal $'
    - '^ yes|sure? that? sounds good|great|fine $'
    - '^ yes|sure|alright? let us do|try @this? $'
    - '^ yes|sure? good idea $'
    - '^ yes|sure? i? will do|try @this? $'
  examples:
    - sure
    - ok I will try it
