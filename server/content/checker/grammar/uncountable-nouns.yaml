- id: uncountable-plural
  patternId: uncountableNoun
  rewrites:
    '[(@uncountablePlural&!researches)] !@finiteBe&!have': '$1.singular'
    '@determiner|ADJ|of|many|do~|make~ [(researches|progresses|staffs)] !@determiner': '$1.singular'
    '[(@uncountablePlural)] is|was': '$1.singular'
    'years|lot|lots|much of? ADJ? [experiences] in|as|with|working': experience
    'work|professional|previous|relevant [experiences] in|as': experience
    'more|some|staff|attend~|provide~|offer~ [trainings]': training
    'public [(transports|transportations)]': '$1.singular'
    'cause~|do~|did|serious|environmental [damages]': damage
    '@possessive [(cooperations|supports|helps|assistances|patiences|understandings)] $|,|and': '$1.singular'
    'keep~|stay~|lose~|be~ in? [contacts] with': contact
    '[(healths|happinesses|funs|musics)] $|,|and': '$1.singular'
    'years|months of ADJ? [experiences] $|,|and': experience
    'have~ long|short|dark|blond|blonde|brown|curly [hairs] $|,|and': hair
  unless:
    - 'several|few|various|numerous|@pluralNumber ADJ* !@timePlural'
    - 'researches have|are|were|show|suggest|indicate'
    - 'food stuffs'
    - 'many ADJ* progresses'
  message: This noun is uncountable in English, so it has no plural form.
  example: Thanks for the feedbacks.
  corrected: Thanks for the feedback.
  counterExample: Thanks for the comments.

- id: uncountable-with-plural-words
  patternId: uncountableNoun
  rewrites:
    '[many (ADJ*) (@uncountablePlural) have]': 'a lot of $1 $2.singular has'
    '[many (ADJ*) (@uncountablePlural) (show|suggest|indicate|prove)]': 'a lot of $1 $2.singular $3.thirdPerson'
    '[many (ADJ*) (@uncountablePlural)] !@finiteBe': 'a lot of $1 $2.singular'
    '[these (ADJ*) (@uncountablePlural|@uncountable) are]': 'this $1 $2.singular is'
    '[these (ADJ*) (@uncountablePlural|@uncountable)] !NOUN': 'this $1 $2.singular'
    '[those (ADJ*) (@uncountablePlural|@uncountable)] !NOUN': 'that $1 $2.singular'
    '[(@uncountablePlural) are]': '$1.singular is'
    '[(@uncountablePlural) were]': '$1.singular was'
    '[(@uncountablePlural) have]': '$1.singular has'
    '[many (ADJ*) progresses]': 'a lot of $1 progress'
    'there [are many (ADJ*) (@uncountablePlural)]': 'is a lot of $1 $2.singular'
  unless: 'several|few|various|numerous|previous|recent|other|@pluralNumber ADJ* researches'
  message: This noun is uncountable, so the words around it are singular too.
  example: These informations are confidential.
  corrected: This information is confidential.
  counterExample: These research projects are confidential.

- id: uncountable-with-a
  patternId: uncountableNoun
  rewrites:
    '[a|an] @takesSome !@compoundContinuation': some
    '[a|an] @degreeAdverb? ADJ+ @takesSome&!research|weather|traffic !@compoundContinuation': ''
    'is|was [a|an] @degreeAdverb? hard|good|great|excellent|difficult|tiring work $|,|to': ''
    'need~|find~|book~|for [an] accommodation !NOUN': ''
    'with|have~ [a|an] extensive|considerable|significant|vast|broad experience in|of|with': ''
    '[a] good|bad|great news and': ''
    '[a|an] @degreeAdverb? ADJ+ research $|,|ADP': ''
    '[a (ADJ+) research] showed|shows|found|suggests|says': 'a $1 study'
    '[a (good|bad|great) new] $|,|for': '$1 news'
    'have~|get~|need~|give~ [a|an] access|permission $|,|to|but|and': ''
    '[a|an] ADJ? public transport|transportation $|,|AUX|ADP|to': ''
    'have~|is|was [a] great|good|real fun': ''
    'need~|want~|for|get~ [a] help $|,|with|from': some
  unless:
    - 'a little|few'
    - 'weather|news|research|software|traffic|progress|information update|report|release'
    - 'research|software|information|feedback|equipment :canBeNoun&!@timeNoun VERB|AUX'
    - 'research grant|project|paper|question|group|proposal|post|position'
  message: This noun is uncountable, so it does not take “a” or “an”.
  example: Can you give me an advice?
  corrected: Can you give me some advice?
  counterExample:
    - We hired a research assistant.
    - A research grant came.
    - She won a research grant.

- id: much-and-many
  patternId: quantifier
  rewrites:
    'how|too|so|as [many] ADJ? @massNoun !NOUN&!ADJ&!:gerund&!and': much
    '!how&!too&!so&!as&!not [many] ADJ? @uncountable !NOUN&!ADJ&!:gerund&!and&!VERB': a lot of
    'how|too|so [much] ADJ? @pluralNoun&!@uncountablePlural !AUX&!VERB|do~|@finiteBe': many
    'have~|be~|not [much] @pluralNoun&!@uncountablePlural': many
    '[fewer] @massNoun !NOUN': less
    'a [few] @uncountable|time !NOUN&!ADJ': little
    '[less] @pluralNoun&!@uncountablePlural': fewer
    '[few] @uncountable|time|money|experience|interest|attention !NOUN&!ADJ': little
    'a [little] @pluralNoun&:mostlyNoun&!@uncountablePlural': few
    '@subjectPronoun have|has|had [much] time|work|money|experience $|,|to|in': a lot of
    '@subjectPronoun|to|@modal spend~|save~|waste~|lose~|earn~ [much] time|money': a lot of
    'very [less] time|money|experience|information|work': little
    'very [less] @pluralNoun': few
    '[too much] long|big|expensive|hard|difficult|high|slow|late $|,|to|for': too
    'save~|spend~|waste~|lose~|take~|took|have~|need~ [many] time !NOUN': a lot of
    'is|are|was|were [much] important|interesting|difficult|expensive|useful|happy|popular|easy $|,|to|for': very
    '[too much] ADJ&:mostlyAdjective&!:comparative $|,|to|for': too
    'too|so [much] cups|hours|things|times|people|cars !AUX': many
    '^ [much] ADJ&!:comparative? @pluralNoun&!@uncountablePlural': many
    'not [many] time|money|space|room !NOUN': much
    'have~|has|is|there|got [many] work|time|money|experience|fun to|$|,|ADP': a lot of
    'how|so|too [much] people|children|friends|students :past|VERB|AUX ?|$|ADP|to': many
  unless:
    - 'thank~ you? so much'
    - 'so many @massNoun @determiner'
    - 'not _? _? much'
    - 'thank~ you? so much'
    - 'how much @pluralNoun are|were :gerund'
    - 'too much good|red|green|blue|black|white'
    - 'been|done|tried|told|seen|visited|said|called there|it|you|this|that|him|her|them? many time'
  message: Use “many”, “few” and “fewer” with plural nouns, and “much”, “little” and “less” with uncountable ones.
  example: We had less errors this month.
  corrected: We had fewer errors this month.
  counterExample: We had less time this month.

- id: researches-studies
  patternId: uncountableNoun
  rewrites:
    'several|few|various|numerous|these|those|other|previous|recent|some|@pluralNumber ADJ* [researches] have|are|were|show|suggest|indicate': studies
    'several|few|various|numerous|@pluralNumber ADJ* [researches|research] !NOUN&!ADJ&!and': studies
    'several|few|various|numerous|@pluralNumber [(@uncountablePlural)]': pieces of $1.singular
  message: This noun cannot be counted. Count “studies” or “pieces of” it.
  example: We read three researches on the topic.
  corrected: We read three studies on the topic.
  counterExample: We read three research papers.
