# Each name lists alternative patterns, longest first.
nounPhrase:
  - "@determiner|DET? ADJ|NUM* NOUN|PROPN+ 's ADJ* NOUN+"
  - '@determiner|DET? @degreeAdverb? ADJ|NUM* NOUN|PROPN+'
adjectives:
  - '@degreeAdverb|more? ADJ ADJ?'
object:
  - '<nounPhrase>'
  - '@objectPronoun|@indefinitePronoun|this|that'
subject:
  - '<nounPhrase>'
  - '@subjectPronoun|@indefinitePronoun|this|there'
person:
  - '@personObject'
  - '@determiner? ADJ* NOUN? @personNoun'
  - 'PROPN+'
# What may come directly before the subject of a clause.
clauseStart:
  - '^'
  - '@subordinator|but|;'
  - '^ <opener> ,'
  - '^ nowadays|today|now|also|so|and|then|sometimes|@sentenceAdverb|first|second'
  - '^ <opener> , <opener> ,'
  - '^ first of all ,'
  - '^ of course ,'
  - ', so'
  - 'NOUN|ADJ so'
  - 'and|but|so|because|that @sentenceAdverb|then|now|sometimes ,?'
  - '@reportingVerb|sure|fact|clear|true|so|afraid|opinion|doubt|obvious|is|mention~|explain~|state~|told|forget|remember that'
  - 'i|we|^ think|believe|hope|guess'
  - 'mind|reminder|heard|evidence|given|assured that'
opener:
  - 'ADV ADV?'
  - 'ADP ADP? <nounPhrase> <prepositionalPhrase>?'
  - 'for example|instance'
  - 'last|next|this|every @timeNoun'
  - 'yesterday|today|tomorrow|first|second|overall'
  - '@subordinator|as|since|after|before|once !,+ !,* !,*'
prepositionalPhrase:
  - '@preposition <nounPhrase>'
modifiers:
  - "ADJ|NUM* NOUN|PROPN+ 's ADJ* NOUN&:singular*"
  - 'ADJ* NOUN&:singular|PROPN*'
singularSubject:
  - 'the|a|an|this|each|every|another|@possessive <modifiers> NOUN&:singular&!@collective&!@timeNoun'
  - '@uncountable|@indefinitePronoun'
  - 'ADJ? @singularMassNoun'
pluralSubject:
  - 'the|these|those|some|many|most|all|several|both|@possessive|@pluralNumber? <modifiers> NOUN&:plural&!@singularInS&!@timePlural&!@uncountablePlural'
pastTime:
  - 'yesterday'
  - 'last @timeUnit|@weekday|@month|night|weekend|summer|winter|spring|autumn|term'
  - '@timeUnit ago'
  - 'in :pastYear'
duration:
  - 'more|less than NUM @timePlural'
  - 'almost|nearly|about|over|around? NUM|many|several|some @timePlural'
  - 'a few @timePlural'
  - 'a long time'
  - 'almost|nearly|about|over? a|an|one @timeUnit'
  - '@timePlural'
startTime:
  - ':year|@month|@weekday|yesterday|then|childhood|:clockTime'
  - 'last|this @timeNoun|@month'
  - 'the beginning|start'
  - 'i|we was|were|joined|graduated|moved|started'
# What turns the following question into an indirect one.
asking:
  - 'tell~|ask~|show~|remind~ me|us|him|her|them|you'
  - 'ask~|examine~|investigate~|explore~|discuss~|show~|determine~|describe~|learn~|consider~|question~&VERB'
  - 'know~|wonder~|understand~|explain~|sure|unclear|clear|idea|remember~|clarify|confirm|check|see|decide~'
  - 'explain~ to me|us'
  - 'find~|figure~ out'
  - 'research|study|information|data|report|question~|depend~|talk~|think~|advice on|about|into'
questionWord:
  - 'how much|many|long|often|far NOUN?'
  - 'what|which NOUN?'
  - 'where|when|why|how|who'
# The words of a clause after its verb, up to anything that could start another clause.
clauseRest:
  - '@clauseWord* @clauseWord*'
clauseOpener:
  - 'even though|if'
  - 'as soon|long as'
  - 'if|when|although|though|because|while|unless|once|whenever|since|after|before|as'
# At least twelve words with no comma.
longClause:
  - '<fourWords> <fourWords> <fourWords> <upToComma>'
fourWords:
  - '!,&!SCONJ !,&!SCONJ !,&!SCONJ !,&!SCONJ'
# A finished clause and the “and” that starts the next one.
afterClause:
  - '^|, <subject> @midAdverb? AUX|VERB&!@reportingVerb <clauseRest> ,? and'
# What may come before a clause that opens a sentence.
sentenceLeadIn:
  - '^ and|but|so? even?'
  - 'but|because even?'
  - '^ @sentenceAdverb|then ,?'
  - '^ for example|instance ,?'
  - '^ in addition|fact|conclusion ,?'
  - '^ in my opinion|view|case ,?'
  - ', so|but|because'
upToComma:
  - '!,* !,*'
# The end of a sentence that has no further verb.
verblessEnd:
  - '@nonVerb* @nonVerb* $'
# What can be followed by “to” and an infinitive, but not by “to” and an -ing form.
infinitiveLead:
  - 'want~|need~|decide~|try~|refuse~|manage~|fail~|tend~|struggle~|continue~|aim~|hope~|forget~|promise~|afford|neglect~|intend~|hesitate~'
  - 'would|should like|love'
  - 'have~ got'
  - 'able|unable|willing|supposed|determined|ought|allowed|expected|happy|glad|sorry|ready|keen|needless'
  - 'feel~ free'
  - 'am|are writing'
  - 'be~ going'
  - 'it|this be~ not? @degreeAdverb|more? easy|easier|hard|harder|difficult|possible|impossible|nice|good|great|better|best|polite|rude|safe|early|late|time|premature|useful|helpful|necessary'
  - 'it|this @modal not? be @degreeAdverb|more? easy|easier|hard|difficult|possible|impossible|nice|good|great|better|best|premature|useful|helpful'
  - 'have~|get~ @determiner? ADJ? chance|opportunity|ability|permission|time'
  - 'a good|bad|great idea|time'
  - '@takesObjectAndInfinitive|need~ @personObject'
  - 'how|whether'
  - 'too ADJ for? @personObject?'
  - 'can not wait'
  - 'make~|find~ it @degreeAdverb|more? easy|easier|hard|harder|difficult|possible|impossible'
  - 'it @modal? take~ @personObject? a|an|NUM? @timeUnit|while|time|ages'
  - '@takesObjectAndInfinitive @determiner? @personNoun'
  - '@subjectPronoun|not happen~|seem~|appear~|like~|love~|hate~'
  - 'be~ not? afraid|lucky|prepared|about'
  - 'in order'
# The start of a short sentence, up to where its verb belongs.
openingSingular:
  - '^ the|@possessive|this|that|every ADJ* NOUN&:singular? NOUN&:singular&!@collective&!@timeNoun'
openingPlural:
  - '^ the|@possessive|these|those ADJ* NOUN&:singular? @pluralNoun&:mostlyNoun&!@timePlural'
