- id: a-before-plural
  patternId: extraArticle
  match:
    - '!is&!was&!as&!am [a|an] ADJ+ @pluralNoun&!people&!@uncountablePlural&:mostlyNoun $|,|ADP|AUX|that|to'
    - '[a|an] many|several|both ADJ? :plural'
  suggestion: ''
  unless:
    - 'few|good|great|couple|dozen|hundred|thousand|million many|:plural'
    - 'a|an ADJ* few|NUM _? _? :plural'
    - 'and a half'
    - 'a|an top-ten|top-five|so-called'
    - 'a long ways'
  message: “A” and “an” mean “one”, so they do not go with a plural noun. Drop the article, or make the noun singular.
  example: We work with an international clients.
  corrected: We work with international clients.
  counterExample: We work with a few clients.

- id: plural-adjective
  patternId: nounNumber
  match: 'the|@possessive|many|some|several|these|NUM|ADP [(mains|futures|negatives|positives|principals|actuals|generals)] @pluralNoun'
  suggestion: '$1.singular'
  unless:
    - 'futures contracts|markets|prices|traders|exchanges|positions'
    - 'mains sockets|cables|supplies'
  message: English adjectives have no plural form.
  example: These are the mains causes.
  corrected: These are the main causes.
  counterExample: She trades futures contracts.

- id: people-possessive
  patternId: apostrophe
  rewrites:
    'of|in|on|for|to|change~|improve~|affect~|save~ [(people|children)] lives|health|opinions|minds|behavior|attitudes $|,|ADP|and': "$1's"
    'of|in|on|change~|improve~|affect~|save~ [(people|children) life] $|,|ADP|and': "$1's lives"
  message: 'To show whose it is, add “’s”: “people’s lives”.'
  example: Phones have changed people lives.
  corrected: Phones have changed people's lives.
  counterExample: The app gives people ideas.

- id: hyphen-in-compound
  patternId: wordBoundary
  match:
    - '[(part|full) (time)] job~|work|position~|role~|student~|employee~|staff|contract'
    - '[(self) (driving|confidence|confident|esteem|study|employed|discipline|control|service|motivated|sufficient)]'
    - '[(time) (consuming)] !NOUN&!@determiner|task~|process'
    - 'a|an [(well) (known|paid|written|organized|established|educated)] NOUN|ADJ'
    - '[(twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety) (one|two|three|four|five|six|seven|eight|nine)]'
    - 'a|an [(@pluralNumber) (@timeUnit&:singular)] course|trip|break|program|programme|contract|period|internship|delay|meeting|project|holiday|visit'
    - 'wear~|wore|of|no|without [(make) (up)] $|,|and'
  suggestion: '$1-$2'
  unless: 'spend~|spent _? _? _? time consuming'
  message: These words work as one, so join them with a hyphen.
  example: She has a part time job.
  corrected: She has a part-time job.
  counterExample: She works part time.

- id: more-after-number
  patternId: wordOrder
  match: 'need~|have~|give~|wait~|for|take~ @personObject? [more (@pluralNumber)] @timePlural'
  suggestion: '$1 more'
  message: 'The number comes before “more”: “two more days”.'
  example: We need more two days.
  corrected: We need two more days.
  counterExample: We need more than two days.

- id: this-before-number
  patternId: nounNumber
  match:
    - 'ADP|^|VERB [this] @pluralNumber ADJ? @pluralNoun&!@timePlural&!times'
    - 'ADP|^ [this] people|things|children'
  suggestion: these
  unless:
    - 'do~|did|say~|tell~|read~|send~|with|after|like|of this people|things|children|@pluralNumber'
    - 'this @pluralNumber ways'
  message: Use “these” before a plural noun.
  example: I compared this two offers.
  corrected: I compared these two offers.
  counterExample: I said this two days ago.

- id: plural-possessive-apostrophe
  patternId: apostrophe
  match: 'the|@possessive|these|both|all|other [(universities|companies|students|customers|clients|employees|teachers|users|managers|colleagues|participants|countries|workers|patients|competitors|parents)] records|names|needs|opinions|policies|websites|data|feedback|expectations|permission|salaries|behavior|prices|reputation|house'
  suggestion: "$1'"
  unless:
    - 'tell~|told|give~|send~|show~|offer~|ask~|pay~|teach~|charge~ _ :plural'
    - 'one|each|none of _ :plural needs|records|names'
  message: A noun that owns something takes an apostrophe. After a plural -s, it comes last.
  example: We checked the universities records.
  corrected: We checked the universities' records.
  counterExample: We gave the students feedback.

- id: apostrophe-in-plural
  patternId: apostrophe
  match: "@pluralNumber|many|several|few|these|those|some ADJ* [(NOUN&:singular&!@timeNoun) 's] $|,|ADP|are|were|have"
  suggestion: '$1.plural'
  message: A plural takes no apostrophe.
  example: We collected the data from ten school's.
  corrected: We collected the data from ten schools.
  counterExample: Two weeks is one month's rent.
