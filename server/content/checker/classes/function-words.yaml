subjectPronoun: i you he she it we they
objectPronoun: me you him her it us them
personObject: me you him her us them
reflexive: myself yourself himself herself itself ourselves yourselves themselves
indefinitePronoun: >-
  everyone everybody everything someone somebody something anyone anybody anything nobody nothing
possessive: my your his her its our their
determiner: a an the this that these those some any no each every another @possessive
number: NUM
pluralNumber: >-
  two three four five six seven eight nine ten eleven twelve fifteen twenty thirty forty fifty
  2 3 4 5 6 7 8 9 10 11 12 14 15 18 20 24 25 30 40 45 48 50 60 90
modal: can could may might must shall should will would
auxiliary: '@modal be~ have~ do~'
finiteBe: am is are was were
whWord: what where when why how who which
subordinator: >-
  if when whenever because although though while unless whereas whether where why how
# Prepositions that never introduce a clause or an infinitive.
preposition: >-
  of in on at for with from by about between among into without through during within across
  against toward towards regarding under
frequencyAdverb: always never often usually sometimes rarely seldom
midAdverb: >-
  @frequencyAdverb also already just still really only actually probably definitely even ever
  simply currently generally normally recently finally certainly clearly strongly completely
  totally fully easily
degreeAdverb: very really so too quite extremely rather pretty fairly
weekday: monday tuesday wednesday thursday friday saturday sunday
month: >-
  january february march&:name april may&:name june july august&:name september october november
  december
timeUnit: second~ minute~ hour~ day~ week~ month~ quarter~ year~ decade~ semester~
timePlural: seconds minutes hours days weeks months years decades centuries ages
timeNoun: >-
  @timeUnit @weekday time~ morning~ afternoon~ evening~ night~ weekend~ today tomorrow yesterday
  tonight summer winter spring autumn term century
clauseWord: '!PUNCT&!SCONJ&!i&!we&!he&!she&!they&!@whWord&!CCONJ that&DET'
personSubject: i you he she we they
baseFormSubject: i you we they
# A word that neither is a verb nor starts another clause.
nonVerb: '!,&!CCONJ&!SCONJ&!VERB&!AUX'
# A word that can stand between a verb and a time expression that dates that verb.
beforePastTime: '@nonVerb&!since&!that&!which&!who&!from&!for&!than&!of'
sentenceAdverb: >-
  however therefore moreover furthermore nevertheless nonetheless consequently meanwhile
  additionally firstly secondly thirdly lastly finally unfortunately fortunately actually besides
  otherwise similarly likewise personally honestly obviously hopefully basically overall also
  nowadays anyway luckily sadly surprisingly interestingly generally indeed instead thus hence
particle: up out off down back
# Can follow a complete noun phrase, and cannot continue a compound noun.
afterNoun: $ , ADP to that because tomorrow today yesterday tonight soon now here first
