- id: one-word
  patternId: wordBoundary
  rewrites:
    '[(there) (fore)]': '$1$2'
    '[(some|any|every|no) (where)] !@subjectPronoun&!DET&!NOUN': '$1$2'
    '[(some|any|every|no) (body)] AUX|VERB&!:gerund|else|who': '$1$2'
    '[(some|every) (one)] AUX|VERB|else|who|to': '$1$2'
    '[(some|any|every) (thing)] !NOUN': '$1$2'
    '[(some) (how)] !many&!much&!to': '$1$2'
    '[(with) (out)] NOUN|DET|:gerund|@possessive': '$1$2'
    '[(mean) (while)] ,': '$1$2'
    '^ [(further) (more)]': '$1$2'
    '[(now) (a) (days)]': '$1$2$3'
    '[(never|none) (the) (less)]': '$1$2$3'
    '[(in) (stead|deed)] !and': '$1$2'
    '[(before) (hand)] $|,': '$1$2'
    '[(straight) (forward)] $|,|and|NOUN': '$1$2'
    '[(world) (wide)] !web': '$1$2'
    '[(wide) (spread)] !of': '$1$2'
    '[(short) (coming~)] of|$|,': '$1$2'
    '@possessive|the|do~ [(home|house) (work)] !NOUN&!ADV': '$1$2'
    '[(feed) (back)] AUX|from|on|$': '$1$2'
    'a|@possessive|the [(lap) (top~)]': '$1$2'
    '[(green) (house)] effect~|gas~': '$1$2'
    '[(life) (style~)]': '$1$2'
    '^|, [(where) (as)] <subject> AUX|VERB': '$1$2'
    '^ [all though]': although
    '[(what|when|where|who|how) (ever)] @subjectPronoun|the|,': '$1$2'
    '[(basket|foot|volley|base) (ball)]': '$1$2'
    'a|the|@possessive [(time) (table~)]': '$1$2'
    '@possessive [(class|team|room) (mate~)]': '$1$2'
    'at|on|for|last|next|nice|good the? [(week) (end)] $|,|and': '$1$2'
    '[(web) (site~)]': '$1$2'
    '[(grand) (mother~|father~|parent~|child~)]': '$1$2'
    '[(through) (out)] the|@possessive': '$1$2'
    'take~|took|divide~|turn~|translate~|put~ <object>? [(in) (to)] account|consideration|practice|NUM|a|an|the': '$1$2'
  unless:
    - 'to|@modal|@subjectPronoun feed back'
    - 'look~|go~|walk~|drive~|move~ straight forward'
    - 'word and? in deed'
    - 'world&:name wide'
    - 'the|a|this|that|next|last|per|each NUM? week end~ ADP'
    - 'turn~ <object>? in to'
  message: English writes this as one word.
  example: We should there fore wait.
  corrected: We should therefore wait.
  counterExample: Every one of them agreed.

- id: two-word-verb
  patternId: wordBoundary
  rewrites:
    '@modal|please [shutdown]': shut down
    'to [shutdown] @determiner': shut down
    '@modal|please|to [backup] @determiner': back up
    '@modal|please|to [rollback] @determiner|to': roll back
    '@modal|please|to [rollout] @determiner': roll out
    '@modal|please|to [checkout] @determiner': check out
    '@modal|please|to [layout] @determiner': lay out
    '@modal|please|to [signup] for': sign up
  message: 'The noun is one word, but the verb is two: a backup, to back up.'
  example: Please backup the database.
  corrected: Please back up the database.
  counterExample: We switched to backup power.

- id: possessive-after-pronoun
  patternId: apostrophe
  rewrites:
    '@indefinitePronoun [elses]': else's
    'each [others] NOUN': other's
    'a|one|another [(persons)] ADJ? NOUN': '$1.possessive'
  message: Use an apostrophe to show who something belongs to.
  example: That is someone elses job.
  corrected: That is someone else's job.
  counterExample: We help each other.
