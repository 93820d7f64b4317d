- id: base-after-modal
  patternId: verbForm
  match:
    - '@modal&AUX not? @midAdverb? [(:thirdPerson|:past|:participle|:gerund)]'
    - '^|, @whWord? @modal @subjectPronoun please|@midAdverb? [(:thirdPerson&VERB|:past|:gerund&VERB)]'
    - 'it|that|he|she|we|they|i|you will|can|must|might [(:thirdPerson&!is)]'
    - '^ @modal you please|kindly [(:thirdPerson&!is)]'
  suggestion: '$1.base'
  unless:
    - '@modal not? @midAdverb? :base|@modal'
    - '@modal not? @midAdverb? @subjectPronoun please|@midAdverb? :base|@modal'
    - '@determiner&!that&!this ADJ? can|will|might|must'
    - '@whWord @modal :gerund'
    - '^ @modal :gerund|:thirdPerson'
    - '!@subjectPronoun can|could|may|will|should is|was|has|depends'
    - 'would&:contracted not? ADV? :participle'
    - '@modal not? ADV? lay|found|ground|wound|saw|bore|fell'
    - '@modal not? @midAdverb? been|done|known|gone|seen|taken|given|written|located|based|used|allowed|required|needed|interested|held|shown'
    - '@whWord @modal :plural be|look|have|cost'
    - 'ADP this|that can|will'
    - '@whWord|NOUN|all|everything|best|whatever|as @subjectPronoun @modal is|was|has|depends'
    - '@documentNoun|form|payment|work|order|file @modal not? :participle&!:base&!@intransitiveParticiple $|by|before|today|tomorrow'
    - 'will going to :base'
  message: After a modal verb such as “can”, “will” or “should”, use the base form of the verb.
  example: The new version will includes dark mode.
  corrected: The new version will include dark mode.
  counterExample: We will put it on the agenda.

- id: be-after-modal
  patternId: verbForm
  rewrites:
    '@modal&AUX not? @midAdverb? [(done|known|seen|taken|given|written|located|based|allowed|required|needed|interested|held|shown)]': 'be $1'
    '@modal&AUX not? @midAdverb? [(able|available|ready|happy|possible|useful|helpful|difficult|easy|late|aware|responsible|careful|glad|grateful|necessary|successful|important|interesting)] !NOUN': 'be $1'
    '@modal&AUX not? [been]': be
    '@modal&AUX not? @midAdverb? [(:participle&!:base&VERB&!happened&!arrived)] by|to&ADP': 'be $1'
    '@documentNoun|form|payment|work|order|file @modal not? [(:participle&!:base&VERB&!@intransitiveParticiple)] $|by|before|today|tomorrow': 'be $1'
  unless:
    - '@determiner ADJ? can|will|might|must'
    - '^ @modal'
    - 'could|can not? able'
    - 'would&:contracted not? ADV? :participle'
  message: This sentence needs “be” after the modal verb.
  example: I will available after three.
  corrected: I will be available after three.
  counterExample:
    - Will available staff please reply?
    - I'd been waiting for an hour.

- id: no-to-after-modal
  patternId: verbForm
  match:
    - 'can|could|may|might|must|shall|should|will|would not? @midAdverb? [to] :base'
    - '^ can|could|would|should|will @subjectPronoun please? [to] :base'
    - 'had|would better not? [to] :base'
    - 'would rather not? [to] :base'
    - 'can|could|must|should|will not? [to] ADV :base'
  suggestion: ''
  unless:
    - '@determiner|free|political ADJ? can|will|might|must'
    - 'all|everything|what|best|whatever|anything|as _? _? can|could to'
    - ':name to'
  message: Modal verbs such as “must”, “can” and “should” are followed by the base verb, with no “to”.
  example: We must to finish this today.
  corrected: We must finish this today.
  counterExample: We do all we can to help.

- id: double-modal
  patternId: verbForm
  rewrites:
    'will|would|might|may|should not? [can] :base': be able to
    'will|would [must] :base': have to
    'to [can] :base&VERB': be able to
    'glad|happy|able|like|hope|want to [could] :base': be able to
  message: English does not put two modal verbs together. Use “be able to” or “have to” for the second.
  example: We will can ship on Friday.
  corrected: We will be able to ship on Friday.
  counterExample: We can ship on Friday.

- id: base-after-do
  patternId: verbForm
  match:
    - 'do~ not @midAdverb? [(:thirdPerson&!is|:past|:participle)]'
    - 'did|does not? @subjectPronoun [(:thirdPerson&VERB|:past|has)]'
    - '^ @whWord? did|does not? <nounPhrase> [(:past&VERB|:thirdPerson&:mostlyVerb&!is)] @determiner|@objectPronoun|?'
    - '@subjectPronoun did [(:past&:mostlyVerb)] @determiner|@objectPronoun'
    - '@subjectPronoun do~ not @midAdverb? [(:gerund&VERB)]'
    - '^|, @whWord? do not? you|we|they|i [(:thirdPerson&!is|:past&!:base)]'
    - '^ @whWord did @subjectPronoun [(:past&!:base)]'
    - '^ @whWord? does|did not? the|@possessive|this NOUN&:singular [(:thirdPerson&VERB&:mostlyVerb&!is)] ADP|ADV|to'
  suggestion: '$1.base'
  unless:
    - 'do~ not? @subjectPronoun? @midAdverb? :base'
    - '@subjectPronoun did|does @subjectPronoun'
    - '!^ what|who|those _? did'
    - 'who|that|which|what _? do~ not is|was|are|were'
    - '^ what|who _ did'
  message: “Do”, “does” and “did” already show the tense, so the main verb keeps its base form.
  example: We didn't received your invoice.
  corrected: We didn't receive your invoice.
  counterExample: We didn't put it in writing.

- id: participle-after-have
  patternId: verbForm
  match:
    - 'have~ not? @midAdverb* [(:past&!:participle&!was&!were&!proved)]'
    - '@subjectPronoun|@modal have~ not? @midAdverb* [(:base&!:participle&!:canBeNoun&!@modal&!like&VERB|be)]'
    - 'have~ not? @midAdverb* [(@baseVerb&!have)] a|an|the|@possessive|@objectPronoun|that|to&PART|some|all'
    - 'have~ not? already|just|never|recently [(:base&!:participle&VERB&!@modal)]'
    - '^ have|has not? @subjectPronoun @midAdverb? [(:base&!:participle&:mostlyVerb&!@modal|:past&!:participle)]'
    - 'have~ not? [(attach|finish|complete|review|update|change|work|discuss|check|schedule)] a|an|the|@possessive|it|them|here'
    - '^ had @subjectPronoun [(:past&!:participle)]'
    - 'NOUN|PROPN|@subjectPronoun has|have not? @midAdverb* [(:base&!:participle&VERB&:mostlyVerb&!@modal&!like&!have)] ADP|$|,|ADJ|:plural|ADV|NUM|many|more'
    - 'NOUN|PROPN|@subjectPronoun has|have|had not? @midAdverb* [(:base&!:participle&VERB&!@modal&!like&!have&!access&!contact&!help&!experience&!work&!support&!control&!trouble)] a|an|the|@possessive|me|us|them|him'
    - 'has|have [(pay)] for'
    - '^ i|we|you|they have not? @midAdverb+ [(:base&!:participle&VERB&!@modal&!like&!have)]'
    - '^ i|we|you|they have&:contracted not? [(:base&!:participle&VERB&!@modal&!like)]'
    - '^ i|we|you|they @midAdverb? @modal? not? have not? @midAdverb* [(:base&!:participle&VERB&:mostlyVerb&!@modal&!like&!have&!help&!go&!leave&!wait&!be&!think&!do&!pay)]'
    - 'have|has ever|never [(:base&!:participle&!@modal&!like&!ADJ&!ADV&!:mostlyNoun)] with|in|at|on|for|to|a|the|so|such'
    - 'NOUN&:plural have [(double|increase|decrease|rise|change|improve|drop)] $|since|by|in|ADV'
    - 'NOUN|@indefinitePronoun has|have ADV [(:base&!:participle&VERB&!@modal&!like&!:canBeNoun)]'
  suggestion: '$1.participle'
  unless:
    - 'do~ not? @subjectPronoun? have~ :canBeNoun'
    - 'what|that|all|NOUN @subjectPronoun have~ :past'
    - 'have~ :canBeNoun the|a|an ADJ* @timeNoun|way'
    - 'have~ not? never|ever? herd'
    - 'have~ cover for'
  message: 'After “have”, “has” or “had”, use the past participle: have gone, has written.'
  example: I have already send the file.
  corrected: I have already sent the file.
  counterExample:
    - I have work to do.
    - I had help the first time.

- id: be-with-base-verb
  patternId: verbForm
  rewrites:
    '@baseFormSubject [am|are (@midAdverb?) (agree|disagree|think|believe|need|want|know|have|belong|depend|understand|hope|prefer)]': '$1 $2'
    'he|she|it [is&!:contracted (@midAdverb?) (agree~|disagree|depend|depends|belong|belongs|means|seems|consist|consists|need|needs|want|wants)] !that&!to|to&PART': '$1 $2.thirdPerson'
    '@baseFormSubject [am|are not (agree|disagree|understand|know|think|believe|have)]': do not $1
    'NOUN&:plural|people [are (@midAdverb?) (agree|disagree|belong|depend)]': '$1 $2'
    'he|she [is not (agree|understand|know)]': does not $1
    '[are] you agree': do
    '[was|were (agree|disagree)]': '$1.past'
    ':plural|they|we [are (make|give|help|show|use|cause|bring|provide|take|create)] @determiner|@objectPronoun|:plural': '$1'
    '@modal not? [be (decrease|increase|grow|rise|fall|disappear|exist|become|come|go)] $|,|in|to|more|ADV|ADJ': '$1'
  unless:
    - 'is @midAdverb? agreed|agreeing'
    - 'be go live'
  message: This word is already a verb, so it does not need “be” before it.
  example: I am agree with your plan.
  corrected: I agree with your plan.
  counterExample: It is agreed that we start in May.

- id: participle-after-be
  patternId: passiveVoice
  match:
    - 'be|been|being @midAdverb? [(:base&!:participle&!:canBeAdjective&:mostlyVerb&!@modal&!be&!like&!have)] ADP|$|to|,|ADV'
    - '@finiteBe not? @midAdverb? [(:base&!:participle&!:canBeAdjective&:mostlyVerb&!@modal&!be&!like&!have)] by'
    - 'be~ not? @midAdverb? [(base|locate|suppose|allow|require|involve|attach|schedule|design|use|concern|relate|expect|include|satisfy|confuse|consider|call|delay|cancel|finish|publish|invite|interest|surprise|disappoint|excite)] on|in|to|for|with|by|about|as|$'
    - 'be|been|being [(:past&!:participle&!was&!were)]'
    - 'is|are|was|were not? [(wrote|took|gave|chose|broke|drove|forgot|spoke|stole|began|knew|threw|grew|drew)]'
    - '@modal not? @midAdverb? be @midAdverb? [(:base&!:participle&!:canBeAdjective&VERB&!@modal&!like&!back|:base&:mostlyVerb&!:participle&!:canBeAdjective&!like)] that|next|this|tomorrow|today|ADP|$|ADV|,'
    - 'has|have|had not? @midAdverb? been @midAdverb? [(:base&!:participle&!:canBeAdjective&VERB&!like&!work&!wait&!try&!live&!look&!study)] ADP|$|ADV|,|yet'
    - 'NOUN|it|they was|were not? @midAdverb? [(:base&!:participle&!:canBeAdjective&:mostlyVerb&!like&!@modal)] yesterday|last|ADP|to|$|ADV'
    - '@modal not? be [(fix|finish|ship|test|check|review|update|change|release|approve|cancel|replace|repair|use|close|complete&VERB)] $|,|by|soon|tomorrow|today|next|before|until'
    - '@subjectPronoun|NOUN @finiteBe not? @midAdverb? [(:base&!:participle&!:canBeAdjective&VERB&!@modal&!like&!transport&!travel)] by'
    - 'shop~|store~|office~|factory|museum|restaurant~|road~|school~|bank~ @modal? be~ [(close)] on|during|for|until|because|today|tomorrow'
    - 'which|that|it is|are|was|were @frequencyAdverb|not [(mention|discuss|describe|ignore|forget|explain|accept|recommend|consider|include|require)] $|,|ADP|is'
    - '@modal not? be [(:base&!:participle&!:canBeAdjective&:mostlyVerb&!@modal&!like&!have&!be)] if|when|because|and'
    - 'if|as|when [(require|need|expect|discuss)] $|,'
    - 'i|we|he|she|they @finiteBe not? @degreeAdverb? [(worry|surprise|disappoint|excite|confuse|concern|satisfy|shock|scare|please|convince)] that|about|by|with|to'
    - 'be [(relax|stress|tire|bore)] $|,|and|etc.|when'
    - '@modal|to not? be [(@nounLikeVerb)] $|,|by|soon|tomorrow|today|next|before|until|on|in|for|at'
    - 'NOUN|it|this|they|we|i @finiteBe not? @midAdverb? [(focus|base)] on'
    - 'NOUN|it|they @finiteBe|been not? @midAdverb? [(@nounLikeVerb&!change&!damage&!design&!fire&!form&!cause&!process)] by|until|yesterday|last|yet|every'
    - 'keep~ me|us|you|him|them [(inform|post|update)] $|,|on|about|if|of|when'
    - 'get~|have~ it|them [(repair|fix|replace|sign|check|approve|finish|print|deliver|install)] $|by|before|today|tomorrow'
    - 'NOUN&!@personNoun @finiteBe not? @midAdverb? [(@baseVerb&!:canBeNoun&!:canBeAdjective&!have&!do&!be&!agree&!suffer)] $|ADP'
    - '@subjectPronoun|NOUN was|were|been not? @midAdverb? [(:base&!:participle&VERB&:mostlyVerb&!@modal&!like&!:mostlyAdjective|elect)] by'
    - 'i|we|he|she|they|you @finiteBe not? @degreeAdverb? [(interest|impress|tire|bore|stress|embarrass|qualify|prepare|experience|marry|annoy)] in|about|by|with|of|for|to|$'
    - 'NOUN|PROPN|it|this @finiteBe|been not? @midAdverb|fully|closely|well? [(:base&!:participle&VERB&:mostlyVerb&!:mostlyAdjective&!@modal&!like&!be&!have&!do&!go&!come&!get&!work&!look&!agree&!disagree&!suffer&!depend&!belong&!consist&!wait&!try&!live&!exist&!happen&!occur&!appear&!seem&!grow&!rise&!fall&!play&!run&!listen&!talk&!think)] into|in|to&ADP|for|of|with|about|on|at|this|yesterday|last|up|down|$'
    - 'NOUN is|are|was|were [(do)] behind|by|in|$'
    - 'i|we @finiteBe fully|firmly|very|really|so? [(commit|dissatisfy|dedicate)] to|with'
  suggestion: '$1.participle'
  unless:
    - 'there _? be~'
    - 'do|did|does|done|to _? is|was'
    - 'what <subject> _? _? is|was'
    - 'there _? be~'
    - 'be~ not? ADV? lower|proved'
    - 'be torture'
    - 'close on foot'
    - 'are|is cover for'
    - 'been @intransitiveVerb'
    - 'step|stage|phase|focus|priority|part is|was :base&:canBeNoun $'
    - 'reaction|response|feeling is|was :base&:canBeNoun'
  message: 'The passive needs “be” and the past participle: is based, was written.'
  example: The report will be send on Monday.
  corrected: The report will be sent on Monday.
  counterExample:
    - All we can do is call for help.
    - Prices should be lower than last year.
    - The next step is launch.
    - My first reaction was surprise.

- id: gerund-after-be
  patternId: verbForm
  match:
    - '@baseFormSubject am|are not? @midAdverb? [(write|look|work|try|go|wait|plan|do|get|make|study|live|take|send|contact|apply|face|prepare|reach|follow|ask|wonder)]'
    - 'he|she is|was not? @midAdverb? [(write|look|work|try|go|wait|plan|study|live)]'
    - 'have~ been [(work|wait|try|live|study|look)]'
    - '^ what|who is [(:base&!:participle&:mostlyVerb&!:canBeAdjective&!like|delay|cause|block)] the|@possessive|you|us|it'
    - '^ @whWord? are|were you|we|they @midAdverb? [(:base&!:participle&:mostlyVerb&!:canBeAdjective&!like&!@modal&!worry&!satisfy&!suppose&!allow)]'
    - 'i am not? @midAdverb? [(listen|learn|read|leave|come|call|think|talk|use|move|run|stay|hope|feel|start|meet|search|attach)] $|ADP|to|@determiner|@objectPronoun|ADJ|here'
    - '^ <nounPhrase> is|are not? @midAdverb? [(play|go|get|come|work|grow|try|look|wait|take|run|rise|fall)] ADP|ADV|ADJ|to|NOUN&:plural'
    - 'i|we|you|they am|are|was|were not? @midAdverb? [(:base&!:participle&VERB&:mostlyVerb&!:mostlyAdjective&!@modal&!like&!be&!have&!agree&!disagree&!think&!believe&!need&!want&!know&!understand&!hope&!prefer&!belong&!depend&!worry&!satisfy&!suppose&!allow&!please&!surprise&!excite&!confuse&!concern)] @particle|to|@objectPronoun&!me&!us&!him&!them'
    - 'we|i|they am|are [(run)] out|late'
    - '^ he|she is not? @midAdverb? [(:base&!:participle&VERB&:mostlyVerb&!:mostlyAdjective&!like)] @particle'
    - '^ who is [(go|come|work|take|do)]'
    - 'it is|was not? still? [(rain|snow)] $|,|outside|again|today|and|so|heavily'
    - 'better|best off [(:base&VERB&!:participle)]'
  suggestion: '$1.gerund'
  unless:
    - 'is|are work'
    - '@midAdverb? exist'
  message: After “am”, “is” or “are”, a continuing action takes the -ing form.
  example: I am write to ask about the role.
  corrected: I am writing to ask about the role.
  counterExample: I write to clients every day.

- id: intransitive-passive
  patternId: passiveVoice
  rewrites:
    '[was|were (@intransitiveParticiple)]': '$1'
    '[is (happened|occurred|arrived|died|disappeared|appeared|emerged|arisen)]': 'has $1'
    '[are (happened|occurred|arrived|died|disappeared|appeared|emerged|arisen)]': 'have $1'
    '[is (belonged|consisted|depended|existed|seemed|remained)]': '$1.thirdPerson'
    '[are (belonged|consisted|depended|existed|seemed|remained)]': '$1.base'
    'have~ [been (@intransitiveParticiple|risen|fallen)]': '$1'
    '@modal [be (@intransitiveParticiple)]': '$1.base'
    'i|we|he|she [was|were (graduated)]': '$1'
    '<nounPhrase> [was|were (risen|fallen)]': '$1.past'
    '@modal [be (happen|occur|arrive|depend|appear)]': '$1'
    'plan|project|attempt|deal|business|experiment [was (failed|succeeded)] $|,|because': '$1'
    '@personNoun|buyer|seller|supplier|investor [was|were (backed)] out': '$1'
  unless:
    - 'is&:contracted'
    - 'arrived at|by'
    - 'depended on|upon by|to|$'
  message: This verb has no object, so it cannot be passive.
  example: The outage was happened at midnight.
  corrected: The outage happened at midnight.
  counterExample: The outage was caused by a typo.

- id: was-born
  patternId: passiveVoice
  match:
    - 'i|he|she [born]'
    - 'i|he|she [am|is born] in :year|PROPN'
  suggestion: was born
  message: English says “was born” or “were born”.
  example: I born in Lima.
  corrected: I was born in Lima.
  counterExample: I was born in Lima.
