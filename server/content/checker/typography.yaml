- id: capital-i
  patternId: capitalLetter
  regex: '(?<=^|[ “"])(?<!\b(?:[Ll]et|each|every|the|index|row|variable) )i(?! [=<>+])(?=[ ,]|''[mvld])'
  replacement: I
  message: The pronoun “I” is always a capital letter.
  example: Yesterday i sent it.
  corrected: Yesterday I sent it.
  counterExample: See part (i) first, i.e. the summary.
- id: capital-after-full-stop
  patternId: capitalLetter
  regex: '(?=[a-z])(?<=(?:\b[a-z]{2,}|\b[A-Z][a-z]{4,}|\d{4}) ?[.?!] +)(?<!(?:\b(?:etc|vs|approx|al|cf|incl|no|pp|fig|min|max|dept|est|ca|ft|hrs?|mins|esp)|\.\.)\. +)([a-z]+)(?![\w.-])'
  replacement: $1
  isCapitalized: true
  message: Start a new sentence with a capital letter.
  example: We met today. it went well.
  corrected: We met today. It went well.
  counterExample: Bring pens, paper, etc. to the room.
- id: capital-at-paragraph-start
  patternId: capitalLetter
  regex: "^([a-z]+)(?=[ ,'][^.?!]{12,}[.?!] +\\S|(?:,? \\S+){3,}[.?!] *$)"
  replacement: $1
  isCapitalized: true
  message: Start a sentence with a capital letter.
  example: we sent the report today.
  corrected: We sent the report today.
  counterExample: milk and eggs
- id: space-before-punctuation
  patternId: spacing
  regex: '(?<![\p{L}\p{N}])([\p{L}\p{N}]+) +([,;:?!]|\.(?!\.| \.))(?= |$)'
  replacement: $1$2
  message: In English there is no space before this punctuation mark.
  example: Can we meet today ?
  corrected: Can we meet today?
  counterExample: Well ... we could try :)
- id: space-after-comma
  patternId: spacing
  regex: '(?<!\p{L})(\p{L}+) ?([,;])(?=\p{L})'
  replacement: '$1$2 '
  message: Put a space after this punctuation mark, and none before it.
  example: Thanks,that helps.
  corrected: Thanks, that helps.
  counterExample: It costs 3,000 euros.
- id: space-after-sentence
  patternId: spacing
  regex: '(?<![\p{L}.])(\p{L}\p{Ll}+) ?([.?!])(?=\p{Lu}\p{Ll}|[IA] )'
  replacement: '$1$2 '
  message: Put a space between two sentences.
  example: It is ready.Please check it.
  corrected: It is ready. Please check it.
  counterExample: She has a Ph.D. in physics.
- id: space-inside-brackets
  patternId: spacing
  regex: '(?<= )(\() +(?=\p{L})|(?<=\p{L}) +(\))'
  replacement: $1$2
  message: Brackets sit next to the words inside them, with no space.
  example: Read the summary ( page two ) first.
  corrected: Read the summary (page two) first.
  counterExample: Read the summary (page two) first.
- id: doubled-punctuation
  patternId: spacing
  regex: '(?<=\p{L})([,.])\1(?![,.])'
  replacement: $1
  message: This punctuation mark is typed twice.
  example: Thanks,, that helps.
  corrected: Thanks, that helps.
  counterExample: Well... maybe.
