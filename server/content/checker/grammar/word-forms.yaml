- id: adverb-after-verb
  patternId: wordForm
  rewrites:
    'work~|speak~|write~|drive~|run~|perform~|respond~|communicate~|explain~|grow~|change~|increase~|decrease~|behave~|react~|listen~|read~ it|this|@language? @degreeAdverb|more? [(@mannerAdjective)] $|,|ADP|because|when|enough': '$1.adverb'
    'speak~|play~|work~|perform~|went|sleep~|know~ it|him|her|them|@language? @degreeAdverb? [good] $|,|ADP&!for|and|because': well
    'be~|have~ [(complete|extreme|absolute|total|high|real|significant|relative|particular|incredible|slight|entire|full|strong|deep|wide|careful|successful|proper|correct|automatic)] ADJ&!:canBeNoun&!:comparative|VERB&:participle&!:canBeNoun $|,|ADP|to|and|that': '$1.adverb'
    '@modal|to [(easy|quick|careful|successful|proper|significant|automatic|efficient|effective|immediate)] :base&:mostlyVerb @determiner|@objectPronoun': '$1.adverb'
    'i|we [(strong|real|complete|total|sincere|full|high)] agree|believe|recommend|disagree|apologize|appreciate|support|understand|hope': '$1.adverb'
    '^ [(unfortunate|fortunate|basic|actual|obvious|hopeful|personal|additional|consequent|recent|honest|general)] , @subjectPronoun|the|there': '$1.adverb'
    'take~ <object> @degreeAdverb|more? [serious] $|,': seriously
    'do~|handle~|manage~|explain~ <object> very|really|so|quite [good] $|,': well
    'increase~|decrease~|grow~|change~|improve~|drop~|rise~|fall~|reduce~ [(rapid|significant|dramatic|considerable|gradual|slight|steady)] $|,|ADP': '$1.adverb'
    '@modal|to :base&VERB&!be&!make&!keep&!find&!become&!feel&!get&!stay&!look&!seem&!consider&!have&!remain&!leave <object> @degreeAdverb|more? [(easy|quick|clear|correct|proper|fluent|efficient|careful)] $': '$1.adverb'
    'go~|went|going|doing @degreeAdverb? [good] $|,|so|and|for': well
    'recover~|know~|understand~|sell~|cook~|sing~|drive~|write~|function~|handle~ it|them? very|really|so|quite [good] $|,|ADP&!for|and': well
    '^ <subject> :thirdPerson|:past&VERB in|up|out|off [(automatic|immediate|quick|slow|gradual|sudden)] $': '$1.adverb'
    'VERB&!be~&!make~&!keep~&!stay~&!seem~&!look~&!remain~&!become~&!get~&!feel~&!sound~ as [(quick|clear|careful|slow|quiet|efficient)] as possible': '$1.adverb'
    'act~|decide~|reply~|answer~|learn~|finish~|move~|walk~|talk~|type~ @degreeAdverb|more? [(careful|immediate|polite|clear|quiet|efficient|independent|fluent|regular|rapid)] $|,|because|and': '$1.adverb'
    'read~|check~|handle~|explain~|answer~|do~|solve~|review~ <object> @degreeAdverb|more? [(careful|professional|polite|quick|efficient|thorough|proper)] $': '$1.adverb'
  unless:
    - '@determiner|ADJ|NOUN&:singular|@possessive|of work|change|changes|increase|increases|decrease|decreases|run|drive|play|sleep'
    - 'make~|keep~|find~|is|was _? _? work|change~|writing|reading|speaking'
    - 'grow~ @degreeAdverb|more? ADJ&!rapid&!quick&!significant&!steady&!slow&!dramatic'
    - 'be~ doing good'
    - '@modal|to sound|appear|prove|turn|want|like|need'
    - '^ AUX _* ADJ ?'
    - 'make~|keep~|find~ :gerund ADJ'
  message: To describe a verb or an adjective, use an adverb.
  example: Sales increased significant in May.
  corrected: Sales increased significantly in May.
  counterExample: The increase was significant in May.

- id: adjective-not-adverb
  patternId: wordForm
  rewrites:
    'a|an|the [(significantly|dramatically|slightly|quickly|rapidly|carefully|clearly|successfully|completely|seriously|greatly|sharply|steadily)] NOUN&!:gerund&!:canBeAdjective|increase|decrease|change|rise|drop|response|reply': '$1.adjective'
    'look~|sound~|seem~|feel~|smell~|taste~ @degreeAdverb? [(nicely|perfectly|greatly|strangely|beautifully|professionally|comfortably|confidently|correctly)] $|,|to': '$1.adjective'
    'sounds|looks [well] $|,|to': good
    '@possessive [(quickly|promptly|kindly|rapidly|carefully)] response|reply|answer|help|attention|support|feedback': '$1.adjective'
    'english|french|german|spanish|work|result~ is|are not? @degreeAdverb? [well] $|,': good
    'is|was @degreeAdverb? [(kindly|nicely)] of you|him|her|them': '$1.adjective'
  message: This word describes a noun or a state, so it is an adjective and takes no -ly.
  example: We saw a significantly increase in sales.
  corrected: We saw a significant increase in sales.
  counterExample: We saw a significantly higher figure.

- id: feeling-adjective
  patternId: wordForm
  rewrites:
    'i|we am|are|was|were|feel|felt|got @degreeAdverb|not? [(interesting|boring|confusing|exciting|surprising|disappointing|tiring|frustrating|satisfying|embarrassing|shocking|annoying|worrying|frightening|relaxing)] in|about|with|by|because|to|that|$|,': '$1.participle'
    'he|she|they|you|people|students be~ @degreeAdverb|not? [(interesting|exciting|confusing|satisfying)] in|about|with': '$1.participle'
    'meeting|lecture|presentation|film|movie|book|topic|job|task|news|result~|instructions|idea|project|course be~ @degreeAdverb? [(interested|bored|excited|tired|surprised|disappointed|frustrated)] $|,|and|for|because': '$1.gerund'
    'a|an very? [(interested|bored|excited)] idea|topic|book|project|job|opportunity|question|article|experience': '$1.gerund'
    'a|an very|really? [(amazed|interested|bored|excited|surprised|tired|disappointed|embarrassed)] experience|day|trip|film|movie|story|result|journey|place|city|situation|holiday|week|meeting': '$1.gerund'
    'instructions|explanation|directions|website|form|menu be~ @degreeAdverb [(confused)] $|,': '$1.gerund'
  unless: 'ADP @determiner? ADJ* NOUN+ be~'
  message: An -ed adjective says how someone feels. An -ing adjective describes what causes the feeling.
  example: I am confusing about the new policy.
  corrected: I am confused about the new policy.
  counterExample: The new policy is confusing.

- id: noun-or-verb-form
  patternId: wordForm
  rewrites:
    '@modal|to|please|i|we|you [advice] @personObject|@determiner|that|me': advise
    'please|@modal [advice]': advise
    '@possessive|some|any|good|for|of|an [advise] !@personObject': advice
    '@modal|i|we|not [(success)] !ADP&!AUX&!VERB|in': succeed
    'to [success] in @possessive|life': succeed
    '@modal|to|i|we [analysis] the|this|these|@possessive': analyze
    '@modal|i|we|please [response] !NOUN&!AUX': respond
    'to [response] to|quickly': respond
    '@possessive|quick|prompt|a [respond]': response
    '@modal|i|we [choice] !AUX': choose
    'to [choice] a|the|between': choose
    'a|@possessive|good|best|right [choose]': choice
    '@modal|i|we|they [belief] that|in|it': believe
    '@modal|to [proof] that|it': prove
    '@modal|i|we|to [complaint] about': complain
    'a|@possessive [complain]': complaint
    '@modal|i|we [loss] @determiner|money|time': lose
    'a|big|huge|the [lost] of': loss
    '@modal|to [growth] @possessive|the|quickly': grow
    'i|we|to|must [apology|apologies] for': apologize
    'my|our|sincere [apologize|apologizes]': apologies
    '@modal|to [emphasis] the|that': emphasize
    '@modal|i|we [(discussion)] the|it|this': discuss
    '@modal|to|i|we [breath] deeply|in|$': breathe
    '@possessive|daily|real|everyday [live] $|,|AUX': life
    'our|their [lifes]': lives
    '@modal|i|we|they [life] in|with': live
    '@possessive [understand]': understanding
    'the|economic|rapid [grow] of|in|$': growth
    'late|delayed|fast|slow [respond]': response
    'do~ not [response]': respond
    '@personNoun&:singular [complaint] that <subject> AUX|VERB': complained
    'many|some|several [inconvenient] $|,': drawbacks
    'many|some|several|few|no|any|customer|of [complains] from|about|$|,': complaints
    'our|their|@possessive [live] $|,|AUX|easier|better': life
    'way|quality|cost|standard|style|part|rest of [live]': life
    'on a daily|regular|weekly|monthly [base]': basis
  unless:
    - '^ @modal !@subjectPronoun'
    - '@determiner will|can'
    - 'key|road|path|way|due|route|contribute~|lead~|vital|essential|crucial|led to'
    - 'a|any|one|another @personNoun complaint that'
  message: 'The noun and the verb are different words here: advice and advise, choice and choose.'
  example: Could you advice me on this?
  corrected: Could you advise me on this?
  counterExample: Could you give me advice on this?

- id: noun-or-adjective-form
  patternId: wordForm
  rewrites:
    'be~|feel~ @degreeAdverb|more [confidence] !NOUN': confident
    'be~ very|so|too|really|extremely [success]': successful
    'be~ @degreeAdverb [importance]': important
    'the [important] of': importance
    'the [different] between': difference
    'a|an|big|no [different] between': difference
    'very|quite|totally|completely [difference]': different
    'be~ [difference] from': different
    'very|so|too [difficulty]': difficult
    'very|so|too [convenience]': convenient
    'very|so|too|more [health] $|,|food|lifestyle': healthy
    'be~ @degreeAdverb? [safety] to': safe
    'be~ @degreeAdverb|more? [patience] with|$': patient
    'for @possessive [patient] $|and': patience
    'have~|gain~|lack~|build~ more|no|the? [confident] $|,|to|in': confidence
    'for the|any [inconvenient]': inconvenience
    '@possessive|the [responsible] $|,|is|to|for': responsibility
    '@possessive [present] at': presence
    '@possessive [absent] !NOUN': absence
    'be~ [absence] from|$': absent
    'a|an|very [success] businessman|person|company|career|project|people|entrepreneur': successful
    'become~|be~|feel~ @degreeAdverb|more [independence]': independent
    'make~ <object> more [convenience]': convenient
    'tell~|told the [true] $|,|about|to': truth
    'for @possessive own? [healthy] $|,|and': health
    '[environment] problem~|issue~|pollution|protection|damage': environmental
    '[economy] problem~|growth|crisis|situation|development': economic
    '[music] instrument~': musical
    'be~ @degreeAdverb? [defect] $|,|and': defective
    '[oversea] experience|student~|market~|travel|office~|customer~|trip': overseas
    '[sport] activities|facilities|center|centre|club~|events|equipment': sports
    '@possessive [day] life|routine': daily
    'make~ it|this|life|things [convenience]': convenient
    'make~ it|this|life|things [inconvenience] for|to': inconvenient
    'i|we @finiteBe @degreeAdverb? [impressive] by|with': impressed
    'feel~|be~ very|so [pressure|stress] $|,': stressed
    'the|our|its [economic] is|was|has|will|$': economy
  unless:
    - 'there be~'
    - 'key|it|that|this|what is patience|safety'
    - 'key to _ is patience|safety'
  message: 'This sentence needs the other form of the word: the noun or the adjective.'
  example: What is the different between the two plans?
  corrected: What is the difference between the two plans?
  counterExample:
    - The two plans are different.
    - The key to success is patience.
