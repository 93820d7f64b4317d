- id: depend-on
  patternId: verbPreposition
  rewrites:
    'depend~ ADV? [of|from|in|to|at]': on
    'depend~ [(the|@possessive)]': on $1
  unless:
    - 'depend~ in part|large'
    - 'depend~ to a|some'
  message: The verb “depend” takes “on”.
  phrase:
    term: depend on
    definition: to be decided or affected by something
  example: The price depends of the volume.
  corrected: The price depends on the volume.
  counterExample: It depends in part on the volume.

- id: verb-takes-on
  patternId: verbPreposition
  match:
    - 'rely~|insist~|concentrate~&!concentrated ADV? [in|of|to|at] !:base&VERB|NOUN|DET|PRON|:gerund'
    - 'focus~&VERB more|mainly|only? [in|to|at] NOUN|DET|PRON|:gerund|ADJ'
    - 'be~ based [in|of|from] the|a|an|@possessive|this|these ADJ* data|results|research|evidence|feedback|experience|fact~|assumption~|idea~|survey|analysis|findings|information|story|theory'
    - 'be~ based [in|of] data|results|research|evidence|feedback|experience|facts'
    - 'spend~ @determiner|much|more|less|too|so? much|lot? of? money [for|in] !:name&!the&!a'
    - 'congratulate~ <object> [for|with]'
    - 'congratulations [for|with]'
    - 'comment~&VERB [about]'
    - 'count~&VERB [with] @personObject|@possessive'
    - 'work~&VERB [in] a|the|this|that ADJ* report|presentation|task|fix|solution|proposal|problem $|,|ADP'
    - 'work~ [in] this|the|that|a|our ADJ* project !NOUN'
    - 'decide~ [about] a|the date|name|venue'
    - 'have~ an? ADJ* effect|impact|influence [in|to|at|for] NOUN|DET|ADJ|PRON'
    - 'keep~ an eye [in|at|to]'
    - 'should|must|to|will|@subjectPronoun focus [in] :gerund|:base|DET'
    - 'work~ [in] the|a|this|our new? NOUN? module|feature|design|prototype|paper|thesis|draft $|,|ADP|and'
    - 'influence|effect~|impact of <nounPhrase> [to] the|@possessive'
    - 'NOUN|PRON|to|@modal focus~ [in] NUM ADJ? :plural'
  suggestion: 'on'
  unless:
    - 'in particular|part|general|turn|fact'
    - 'to a|some ADJ? extent|degree'
    - 'earlier|later|early|late in'
    - 'impact|effect|influence in the :name'
    - 'congratulate~ <object> for and|,'
  message: 'This word takes “on”: rely on, focus on, based on, spend money on.'
  example: We should focus in the main risk.
  corrected: We should focus on the main risk.
  counterExample: The team is based in Lisbon.

- id: verb-takes-in
  patternId: verbPreposition
  rewrites:
    'participate~ ADV? [to|at|on|of] DET|NOUN|ADJ|@possessive&!@timeNoun': in
    'take~ part [to|at|on|of] DET|@possessive': in
    'participate~ [(the|this|a|an|@possessive)] ADJ* NOUN&!@timeNoun': 'in $1'
    'invest~ money|heavily|more|time? [on|to|at] NOUN|DET|ADJ': in
    'succeed~ [on|with] :gerund': in
    'specialize~ [on|at]': in
    'believe~ [on|at] @possessive|this|that|@reflexive|god': in
    'major~&VERB [on|at]': in
    'involved [on|at] the|this|a|@possessive ADJ* project|process|decision|discussion': in
    'result~&VERB [to|into|on]': in
    'arrive~ [to] @country|:name': in
    'invest~ more|much|some|a? lot? of? money|time [on] NOUN|DET|ADJ': in
    'arrive~ [at] @country $|,|late|early|at|on|yesterday|last': in
  unless:
    - 'take~ part of'
    - 'on @weekday|time|average'
    - 'the|a|this|ADJ|NOUN result~'
    - 'invest~ on behalf'
    - 'to the best|extent|full'
  message: 'This verb takes “in”: participate in, invest in, result in.'
  example: Ten teams participated to the workshop.
  corrected: Ten teams participated in the workshop.
  counterExample: Ten teams participated on Monday.

- id: verb-takes-at
  patternId: verbPreposition
  match:
    - 'arrive~ late|early? [to] the|@possessive|a|work|school'
    - 'look~ [to|on] the|this|these|my|our ADJ* data|figure~|chart~|table|graph|report|numbers|results|picture|screen|document|code|slide~'
    - 'have~|take~ a ADJ? look [to|on|in] the|this|these|it|@possessive'
    - 'laugh~|smile~&VERB [of|on] @personObject'
  suggestion: at
  rewrites:
    'can|could you please? [(look)] it|this|them $': '$1 at'
    '@subjectPronoun|please|to|^ [(look~|stare~|glance~|shout~)] me|him|them|us $|,|and|when': '$1 at'
  unless:
    - 'look~ to the _+ for'
    - 'look in the mirror|fridge|box|folder|drawer'
    - 'arrive~ to the sound|news|sight'
  message: 'This verb takes “at”: arrive at, look at, laugh at.'
  example: We arrived to the office late.
  corrected: We arrived at the office late.
  counterExample: We came to the office late.

- id: verb-takes-for
  patternId: verbPreposition
  rewrites:
    'wait~ [(@personObject|@possessive|the|a|an)] !ADJ&!@timeNoun&!NUM&!few&!couple&!while&!bit&!moment&!little&!turn&!tables&!rest&!generation&!lifetime&!decade': 'for $1'
    'wait~ [to] @possessive|@personObject': for
    'apply~ [to|on|at] the|this|a|an|that ADJ* NOUN|PROPN* job|position|role|visa|scholarship|internship|vacancy|grant|loan !NOUN': for
    'apologize~ [about|of|on]': for
    'apologize~ [(the|any|@possessive)]': 'for $1'
    'pay~ [(the|@possessive|a)] ticket~|meal|dinner|lunch|course|hotel|trip|service|product~|software !NOUN': 'for $1'
    'search~ [(a|an)] ADJ* job|solution|way|answer|apartment|flat|alternative': 'for $1'
    'be~ looking [(a|an)] ADJ* NOUN? job|solution|way|role|position|opportunity|@profession': 'for $1'
    'ask~ [(help|advice|feedback|information|money)] $|,|from|about|when|if': 'for $1'
    'ask~ @personObject? [(a|an|more)] ADJ? refund|extension|raise|discount|time|information|day': 'for $1'
    'prepare~ [to] the|an|a|@possessive ADJ* exam~|interview~|meeting|presentation|test': for
    'thank~ you [about|of|by]': for
    'blame~ <person> [of|about|on]': for
    'account~&VERB [of] NUM': for
    'the ADJ* NOUN+ that|which? @baseFormSubject [(asked|applied|paid|waited)] $|yesterday|last|is|was': '$1 for'
    'vote~&VERB [to] the|a|@possessive ADJ* candidate|proposal|party': for
    'be~ waiting [(NOUN&:mostlyNoun&!@timeNoun|@personObject)] $|ADP': 'for $1'
    'information|document~|file~|data|details|report~|figures that|which|what? you [(asked)] ,|but|and': '$1 for'
    'be~|been waiting [(@possessive)] ADJ? answer|reply|response|feedback|confirmation': 'for $1'
    'search~&VERB [(information|answers|solutions|jobs)]': 'for $1'
    'ask~ [about] an extension|advance': for
    'ask~ [(a|an)] ADJ* salary|pay|raise|receipt|copy|refund|quote|break': 'for $1'
    'search~ [(@possessive)] keys|glasses everywhere|$': 'for $1'
  unless:
    - '@determiner|ADJ wait|search'
    - '@modal|that|which|rules|this|it also? apply~ to'
    - 'applies to'
    - 'way|time|price|amount|question~|money|fee~|reason|day|rule~|method~|bill|invoice~ that|which? @baseFormSubject'
    - 'rule~|method~|standard~ that? @baseFormSubject apply to'
    - 'pay~ the hotel directly'
    - 'search~ a flat :canBeNoun'
  message: 'This verb needs “for”: wait for, apply for, pay for, ask for.'
  example: I am still waiting your reply.
  corrected: I am still waiting for your reply.
  counterExample: Please wait a few minutes.

- id: verb-takes-to
  patternId: verbPreposition
  rewrites:
    'listen~ [(the|@possessive|music|this|a|it|podcasts|what|them|her|people|others)] !@timeNoun': 'to $1'
    'listen~ [at] the|@possessive|@personObject': to
    'reply~|respond~ [(the|@possessive|this|all)] ADJ* email~|message~|question~|request~|letter~|comment~|complaint~': 'to $1'
    'reply~|respond~ [on|at|for] the|@possessive|this ADJ* email~|message~|question~|request~|letter~': to
    'belong~ [at|of|for] @personObject|@possessive|the': to
    'refer~&VERB [at|on]': to
    'contribute~ ADV? [in|for|on] the|@possessive|this|society': to
    'lead~ [in|at] a|an ADJ* increase|decrease|loss|rise': to
    'adapt~ [with|at|in] the|a|new|@possessive': to
    'pay~ ADJ|more? attention [on|in|at|for]': to
    'be~|get~ married [with] !NUM&!children&!kids': to
    'go~|went|come~|travel~|move~ [in|at] @country': to
    'go~|went [in|at] the? office|university|school|work|cinema|gym|conference|meeting|bed $|,|ADP|by': to
    'happen~ [with] @personObject': to
    'prefer~ <nounPhrase> [than] <nounPhrase> $|,': to
    'prefer~ :gerund <nounPhrase>? ADP? NOUN? [than] :gerund': to
    'compared [than]': to
    'welcome [in|at] the|our|@country': to
    'have|has never|ever|already? been [in|at] @country $|,|before|twice': to
    'postponed|delayed [for|at] next|tomorrow|@weekday|@month': until
    'attach~ <object>? [with|in] this|the|my email|message|letter': to
    'invite~ <object> [at|in] the|a|our|my ADJ* meeting|conference|party|event|workshop': to
    'object~&VERB [against|at]': to
    'react~ [on|at] the|this|@possessive': to
    'apologize~ [with] @personObject|the|@possessive': to
    'speak~|talk~ [at] @personObject about': to
    'get~ used [with]': to
    'subscribe~ [for|on|in|at] the|our|a ADJ* newsletter|service|channel|list': to
    'report~&VERB [(him|her|me|them|us)] every|directly|weekly|daily': 'to $1'
    'go~|went|travel~|move~|return~|fly~ [(@country)] $|,|and|last|next|in|for|with|by': 'to $1'
    'get~ back [at] you @timeNoun|soon|with|about|by|later|shortly': to
  unless:
    - '@determiner|ADJ reply|listen'
    - 'be~ not? ADV? welcome'
    - 'travel~|move~ in'
    - 'attention in|for|on|at class|school|meetings|lectures|a|NUM'
    - 'attention for not'
    - 'be~ adapted in'
    - 'travel~ europe|asia|africa|america'
  message: 'This verb needs “to”: listen to, reply to, pay attention to.'
  example: Sorry that I didn't reply your email.
  corrected: Sorry that I didn't reply to your email.
  counterExample: Sorry that I didn't answer your email.

- id: verb-takes-with
  patternId: verbPreposition
  rewrites:
    'agree~|disagree~ [to] @personObject': with
    'agree~|disagree~ [(you|him|them|me)] $|,|on|about|that': with $1
    'agree~|disagree~ [(this|the|your|that)] opinion|statement|idea|view|point': with $1
    'disagree~ [to] @determiner': with
    'deal~|cope~ [(the|this|these|@possessive)] ADJ* problem~|issue~|situation~|stress|pressure|complaint~|customer~': with $1
    'comply~ [to]': with
    'cope~ [up] with': ''
    'collaborate~|cooperate~ [to] @personObject|@determiner': with
    'share~ <object> [to] @personObject|the|@possessive': with
    'provide~ @personObject [of]': with
    'help~ @personObject [in|for] @possessive|this ADJ? homework|task|problem|issue|report': with
    'keep~|stay~|get~ in touch [to] @personObject': with
  unless:
    - '@determiner|ADJ deal~|share~'
    - 'share~ <object> to the|@possessive ADJ? story|feed|page|channel'
    - 'agree~ this|the|your|that _ AUX'
  message: 'This verb needs “with”: agree with, comply with, share with.'
  example: All suppliers must comply to the rules.
  corrected: All suppliers must comply with the rules.
  counterExample: They agreed to the terms.

- id: verb-takes-of-or-from
  patternId: verbPreposition
  rewrites:
    'consist~ [in|on|from|with] NUM|several|many|a|an|the': of
    'be~ composed [by|from] NUM|several|many': of
    'take~ ADJ? care [about|for]': of
    'take~ ADJ? advantage [from|on]': of
    'accuse~ <object> [for|with|about]': of
    'approve~ [about]': of
    'remind~ @personObject [to] @possessive|the|a': of
    'think~ [in|on] :gerund|it|you': about
    'dream~&VERB [with]': of
    'suffer~ [of]': from
    'benefit~&VERB [of]': from
    'graduate~&VERB [at|of|in] the? university|college': from
    'differ~ [of|than|to] NOUN|DET|PRON': from
    'borrow~ <object> [to|of] @personObject': from
    'protect~|prevent~ <object> [of] :gerund': from
    'recover~ [of]': from
    'worry~ [of|on]': about
    'complain~ [for|on] the|@possessive|this': about
    'graduate~&VERB [(the? university|college)]': 'from $1'
    'resign~ [of]': from
    'result~&VERB [of]': from
    'rid [from]': of
    'run~ out [from]': of
    'hear~ [of] you soon': from
    'be~ accused|suspected|convicted [for|with|in] NOUN&!@timeNoun|:gerund': of
    'graduate~ in PROPN|NOUN [by] the? university': from
    'feedback [of] the|our users|customers|clients|team': from
    'dispose~&VERB [(the|it|them|@possessive)]': 'of $1'
  unless:
    - 'the|a|ADJ|DET|NOUN|of|@possessive benefit~|graduate~|worry~|dream~'
    - 'graduate~ in @month'
    - 'differ~ to a|some'
    - 'composed by several|many|NUM composers|musicians'
    - 'on the phone|internet'
    - 'the|@possessive|ADJ|much suffering of'
  message: 'This verb takes a different preposition: consist of, suffer from, worry about.'
  example: The course consists in six modules.
  corrected: The course consists of six modules.
  counterExample: The benefit of the course is clear.

- id: verb-takes-into
  patternId: verbPreposition
  match:
    - 'divide~|split~ <object>? [in] NUM|several|smaller|small ADJ? :plural'
    - 'translate~ <object>? [in|on] @language'
  suggestion: into
  message: 'Use “into” when something changes form: divide into, translate into.'
  example: The report is divided in three parts.
  corrected: The report is divided into three parts.
  counterExample: The report is written in English.

- id: change-by-amount
  patternId: verbPreposition
  match:
    - 'increase~|decrease~|rise~|fall~|drop~|grow~|decline~|reduce~|improve~ <object>? [of|in|with|for] about|almost|nearly|over|around? NUM %|percent'
    - 'increased|decreased|rose|fell|dropped|grew|reduced [of] NUM'
  suggestion: by
  unless:
    - '!@auxiliary&!NOUN&!@subjectPronoun&!to&!ADV&!PROPN increase|increases|decrease|rise|fall|drop|decline'
    - 'a|an|the ADJ* NOUN? increase|decrease|rise|fall|drop|decline'
    - 'in _? NUM %|percent of'
  message: Use “by” for the size of a change.
  example: Sales increased of 10% last year.
  corrected: Sales increased by 10% last year.
  counterExample: We saw an increase of 10% last year.
