- id: object-pronoun-form
  patternId: pronoun
  rewrites:
    '@preposition|to|VERB&!@reportingVerb [i] $': me
    '@preposition|to [he] $|,|ADP|this|today|yesterday|tomorrow': him
    '@preposition|to [she] $|,|ADP|this|today|yesterday|tomorrow': her
    'take~|give~|tell~|ask~|call~|help~|meet~|send~|invite~|thank~|let~ [he] $|ADP|to|@determiner|NOUN|NUM|know': him
    'take~|give~|tell~|ask~|call~|help~|meet~|send~|invite~|thank~|let~ [she] $|ADP|to|@determiner|NOUN|NUM|know': her
    'take~|give~|tell~|ask~|call~|help~|meet~|send~|invite~|thank~|let~ [we] $|ADP|to|@determiner|NUM': us
    'take~|call~|meet~|send~|invite~|thank~ [they] $|ADP|to|@determiner|NUM': them
  unless:
    - ':name&!i'
    - 'am|do|did|was|have|as|than|and i'
    - 'he|she|we|they NOUN&!:mostlyNoun'
  message: 'After a verb or a preposition, use the object form: “me”, “him”, “her”, “us” or “them”.'
  example: I spoke with she this morning.
  corrected: I spoke with her this morning.
  counterExample: So do I.

- id: subject-pronoun-form
  patternId: pronoun
  rewrites:
    '^ [him] is|was|has|will|can|VERB&!:gerund': he
    '^ [her] is|was|has|does|did': she
    '^ [them] AUX|VERB&!:gerund': they
    '^ [us] are|were|have|will|can': we
    '^ [me] am|was|have|will|can|think|need|want|like': I
  message: The subject of a verb is “I”, “he”, “she”, “we” or “they”.
  example: Him is my manager.
  corrected: He is my manager.
  counterExample: Her manager is away.

- id: possessive-form
  patternId: pronoun
  rewrites:
    'is|are|VERB|ADP|^ [ours] ADJ|NOUN&!@timeNoun NOUN': our
    'ADP|^ [hers] NOUN&!@timeNoun': her
    'ADP|^ [him] ADJ? @alwaysCountable|name|email|office|team|wife': his
    '^|ADP [me] ADJ? @alwaysCountable|name|email|office|team|opinion @afterNoun|is|was': my
    '^ [you] ADJ? @alwaysCountable&:mostlyNoun|name|order is|was|has': your
    '^|ADP [they] ADJ? NOUN&:mostlyNoun is|are|was|were|$': their
    'VERB&:mostlyVerb&!go~&!get~&!live~&!stay~&!exist~&!remain~&!come~&!arrive~&!stand~&!sit~&!appear~&!seem~&!follow~&!wait~ [there] @pluralNoun&!@timePlural&:mostlyNoun @afterNoun': their
    'is|was|are|not [my] $': mine
    'is|was|are|not|than [your] $': yours
    'is|was|are|not|than [our] $': ours
    'his or [hers] NOUN': her
    '^ is|are this|that|these|those|it NOUN? [your] ?': yours
    'is|are|was|were [mine] ADJ? NOUN&!@timeNoun $': my
    'check~|forget~|enjoy~|update~|lose~|use~ [you] @alwaysCountable|email|holiday|phone|weekend|keys $|,|ADP': your
    'please bring [you] @alwaysCountable|phone $': your
    '^ what|where|how is|was [you] NOUN&:mostlyNoun': your
  message: Use “my”, “your” or “our” before a noun, and “mine”, “yours” or “ours” alone.
  example: They forgot there passports.
  corrected: They forgot their passports.
  counterExample: The choice is yours.
