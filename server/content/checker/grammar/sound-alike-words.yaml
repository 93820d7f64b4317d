- id: modal-have
  patternId: soundAlikeWord
  match: 'could|should|would|must|might not? [of] :participle|been'
  suggestion: have
  unless:
    - '@determiner ADJ? might'
    - 'of course'
  message: This sounds like “of” in speech, but the word is “have”.
  example: We should of asked first.
  corrected: We should have asked first.
  counterExample: You could of course ask.

- id: they-are
  patternId: soundAlikeWord
  rewrites:
    '<clauseStart> [their] not|going|already|still|always|being !NOUN': "they're"
    'ADP&!@subordinator [they are&:contracted] own': their
  message: “They’re” means “they are”. “Their” means “belonging to them”.
  example: I think their not ready.
  corrected: I think they're not ready.
  counterExample: Their going rate is high.

- id: allowed-aloud
  patternId: soundAlikeWord
  match: 'be~ not? [aloud] to'
  suggestion: allowed
  message: “Allowed” means “permitted”. “Aloud” means “so that people can hear”.
  example: We are not aloud to park here.
  corrected: We are not allowed to park here.
  counterExample: She read it aloud to us.

- id: seem-seam
  patternId: soundAlikeWord
  match: '@subjectPronoun|this|not [seam~] to|like|that|ADJ'
  suggestion: seem~
  message: The verb is “seem”. A “seam” is a line of stitches.
  example: It seams to work.
  corrected: It seems to work.
  counterExample: The seam is torn.

- id: waste-waist
  patternId: soundAlikeWord
  match: '[waist~] of? @possessive? time|money'
  suggestion: waste~
  message: You “waste” time or money. Your “waist” is part of your body.
  example: It is a waist of time.
  corrected: It is a waste of time.
  counterExample: It is tight at the waist.

- id: does-dose
  patternId: confusedWord
  match:
    - 'he|she|it [dose]'
    - '!DET&!ADJ&!NOUN [dose] not'
  suggestion: does
  message: The verb is “does”. A “dose” is an amount of medicine.
  example: It dose not work.
  corrected: It does not work.
  counterExample: Take this dose twice.

- id: extent-extend
  patternId: confusedWord
  match: 'to some|what|certain|large|great|the|that [extend]'
  suggestion: extent
  message: The noun is “extent”. “Extend” is a verb.
  example: I agree to some extend.
  corrected: I agree to some extent.
  counterExample: We want to extend it.

- id: safe-save
  patternId: confusedWord
  rewrites:
    '@modal|to [safe] time|money|@determiner': save
    'be|is|are|feel~|stay~ not? @degreeAdverb? [save] $|,|to|and': safe
  message: “Save” is the verb, and “safe” is the adjective.
  example: This will safe time.
  corrected: This will save time.
  counterExample: Move it to safe storage.

- id: rely-relay
  patternId: confusedWord
  match: '@subjectPronoun|@modal|to|not [relay~] on|upon'
  suggestion: rely~
  message: You “rely on” something that you need. To “relay” is to pass a message on.
  example: We relay on your help.
  corrected: We rely on your help.
  counterExample: Check the relay on the board.

- id: worse-worst
  patternId: confusedWord
  rewrites:
    '[worst] than': worse
    'the [worse] case|thing|part': worst
    'the [worse] day|time|experience|mistake|idea|job|week|year|film|option of|in|i|we|ever': worst
  message: Use “worse” to compare two things, and “the worst” for the bottom of all.
  example: It is worst than before.
  corrected: It is worse than before.
  counterExample: It is the worst result.

- id: too-to
  patternId: soundAlikeWord
  match:
    - 'look~|seem~|sound~|far|way|much [to] :mostlyAdjective&!:base $|,|to|for'
    - 'VERB @objectPronoun [to] much $|,'
  suggestion: too
  message: “Too” means “more than enough”.
  example: The plan looks to expensive.
  corrected: The plan looks too expensive.
  counterExample: We are looking to expand.

- id: many-may
  patternId: confusedWord
  match: 'ADP|are|so|too|how [may&:lowercase] @pluralNoun|people'
  suggestion: many
  message: “Many” means “a lot of”. “May” is a verb or a month.
  example: It happens in may countries.
  corrected: It happens in many countries.
  counterExample: It may take weeks.

- id: lose-lost-losses
  patternId: confusedWord
  rewrites:
    '@possessive|heavy|financial|big|huge [loses]': losses
    'a|big|huge|financial [lose] of|$|,': loss
  message: The noun is “loss”. “Lose” is the verb.
  example: We had heavy loses.
  corrected: We had heavy losses.
  counterExample: The team loses money.

- id: patience-patients
  patternId: soundAlikeWord
  match:
    - 'thanks|you for your [patients] $|,|and|while|with'
    - 'time and [patients] $|,'
  suggestion: patience
  message: “Patience” is the ability to wait. “Patients” see a doctor.
  example: Thank you for your patients.
  corrected: Thank you for your patience.
  counterExample: Care for your patients.

- id: passed-past
  patternId: soundAlikeWord
  rewrites:
    'in|over|for|during the [passed] @timeUnit|few|NUM|$|,': past
    'have~ [past] the|my|@possessive ADJ? exam~|test~|deadline': passed
  message: “Passed” is a form of the verb “pass”. “Past” refers to earlier time.
  example: It grew in the passed year.
  corrected: It grew in the past year.
  counterExample: We passed the test.

- id: piece-peace
  patternId: soundAlikeWord
  rewrites:
    'a|one|this ADJ? [peace] of advice|information|paper|work|code|cake': piece
    '!a&!the&!@determiner&!ADJ [piece] of mind': peace
  message: A “piece” is a part of something. “Peace” is calm.
  example: Here is a peace of advice.
  corrected: Here is a piece of advice.
  counterExample: It gives me peace of mind.

- id: bear-in-mind
  patternId: fixedPhrase
  match:
    - '[bare] in mind'
    - 'please [bare] with me|us'
  suggestion: bear
  message: The verb is “bear”. “Bare” means “not covered”.
  example: Please bare in mind the cost.
  corrected: Please bear in mind the cost.
  counterExample: The shelves are bare in winter.

- id: set-phrase-wording
  patternId: fixedPhrase
  rewrites:
    'all of [the] sudden': a
    'as [follow] :|$': follows
    'as [oppose] to': opposed
    'at all [cost] $|,': costs
    'most of the [times] $|,|@subjectPronoun': time
    'once [a|in] while $|,': in a
    '[point of views]': points of view
    '[rule of thumbs]': rules of thumb
    'behind the [scene] $|,': scenes
    'in due [coarse|cause]': course
    '[per say] $|,': per se
    '[vise|visa versa]': vice versa
    'sneak [peak]': peek
    'a [mute] point': moot
    '[peak~] @possessive interest|curiosity': pique~
    'be~ [(out of) question] $|,': '$1 the question'
    '[do] to the fact': due
  message: This is a set phrase, and its usual wording is slightly different.
  example: All of the sudden, it stopped.
  corrected: All of a sudden, it stopped.
  counterExample: Most of the times listed are wrong.
