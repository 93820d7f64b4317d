- id: adjective-takes-of
  patternId: adjectivePreposition
  match:
    - 'afraid|proud|aware|unaware|capable|jealous|fond [from|about|for|on|with] !me&!now&!a&!@timeNoun'
    - 'be~ @degreeAdverb? full [with]'
    - 'be~ @degreeAdverb? typical [for]'
    - 'independent [on]'
    - 'in charge [for|on] the|:gerund|@possessive|this'
    - 'in charge [for|on|about] NOUN&!@timeNoun'
  suggestion: of
  unless: 'afraid for'
  message: 'This adjective takes “of”: proud of, aware of, capable of.'
  example: We are aware about the problem.
  corrected: We are aware of the problem.
  counterExample: We are worried about the problem.

- id: adjective-takes-in-or-at
  patternId: adjectivePreposition
  rewrites:
    'interested [on|for|about|at|of|with|by] !@weekday&!all&!first&!the|the': in
    'be~ @degreeAdverb|not? good|bad|better|excellent|terrible [in|on] :gerund|math~|@language|sports|numbers': at
    'experienced|fluent|proficient [on|of] !@weekday': in
    'be~ @degreeAdverb|not? good|bad [in|on] tennis|football|basketball|sport|chess|languages|science|art': at
    'be~ @degreeAdverb|not? good|bad|better|excellent [in|on] @possessive job $|,|and|but': at
  unless: 'experienced on|of DET|NUM'
  message: 'This adjective takes a different preposition: interested in, good at, fluent in.'
  example: I am interested on the analyst role.
  corrected: I am interested in the analyst role.
  counterExample: I was interested at first.

- id: adjective-takes-for
  patternId: adjectivePreposition
  match:
    - 'responsible [of|about|on|in] !@weekday&!part'
    - 'famous [by|of|with] its|his|her|their'
    - 'suitable|eligible [of|with]'
    - 'grateful|thankful [of|about]'
    - 'be~ @degreeAdverb? late [at|on] the|@possessive|work|class ADJ? meeting|class|interview|$'
    - 'ready [to] the|@possessive|a ADJ* NOUN'
    - 'sorry [of]'
    - 'famous [about] its|his|her|their'
    - 'dangerous|harmful|bad|good [on] the|your|our|their|my heart|health|body|eyes'
    - 'be~ not? responsible [to] the|this|our ADJ* budget|project|design|report|delay|mistake|schedule|work'
  suggestion: for
  unless: 'responsible of @personObject'
  message: 'This adjective takes “for”: responsible for, famous for, ready for.'
  example: She is responsible of hiring.
  corrected: She is responsible for hiring.
  counterExample: That was responsible of you.

- id: adjective-takes-to-or-with
  patternId: adjectivePreposition
  rewrites:
    'be~ @degreeAdverb|not? similar|identical [with|as|than|like] !@subjectPronoun': to
    'related|addicted|accustomed|allergic [with|of|at]': to
    'superior|inferior [than]': to
    '!be~ according [with|of]': to
    'due [of]': to
    'be~ @degreeAdverb? kind|polite|rude|nice [with] @personObject|customers|clients': to
    'satisfied|dissatisfied|familiar|unfamiliar [of|about|from]': with
    '@baseFormSubject|he|she be~ not? @degreeAdverb? familiar [to] the|this|these|it': with
    'associated|compatible|consistent [to] NOUN|DET|ADJ|PRON': with
    'be~ @degreeAdverb? angry|annoyed|upset [on|to|against] @personObject': with
    'disappointed [of|from]': with
    'fed up [from|about]': with
    'different [of] the|@possessive|what|that|those|mine|ours': from
    'dependent [of|from|to]': 'on'
    'keen [of|in|at] :gerund': 'on'
    'worried|concerned|excited|curious|enthusiastic|passionate [of|on] !@weekday&!behalf': about
    'be~ [according with]': consistent with
  unless:
    - 'similar with respect|regard'
    - 'no|not|any related'
  message: 'This adjective takes a different preposition: similar to, satisfied with, different from.'
  example: Our approach is similar with yours.
  corrected: Our approach is similar to yours.
  counterExample: Our approach is the same as yours.

- id: noun-preposition
  patternId: nounPreposition
  rewrites:
    'reason~ [of] the|this|that|@possessive|:gerund': for
    'an|the|a ADJ* increase|decrease|rise|drop|decline|fall|reduction [of] the? ADJ? sales|prices|price|costs|demand|revenue|productivity|unemployment|number|temperature|profits|traffic|complaints': in
    'solution~ [of] the|this|that|these|@possessive ADJ* problem~|issue~': to
    'the|an|@possessive answer~ [of|for|on] the|this|that|@possessive ADJ* question~': to
    'impact|effect~|influence [in|to|for] the|@possessive|people|society|children ADJ* NOUN|$': 'on'
    'the|a|growing|high demand|need [of] more|new|better|skilled|change': for
    'have~ ADJ? access [of|on|at] the|@possessive|this': to
    'interest [for] @possessive|this|our|the ADJ* product~|position|role|job|company|service~|course': in
    'have~ ADJ* experience [on|about] !@weekday&!the&!a': in
    'have~ @determiner? ADJ* knowledge [on|in]': of
    'lack [in] NOUN': of
    'advantage~|disadvantage~ [from] :gerund': of
    'difference~ [among|of] <nounPhrase> and': between
    'the cause [for] the|this ADJ* problem|outage|delay|error|accident': of
    'an|the invitation [for|at] the|a|your ADJ* meeting|conference|party|event': to
    'attitude~ [for|against] work|life|@possessive': towards
    'a|an|the ADJ? example [for] this|a|an|how|that': of
    'question~ [of|for] the|@possessive|this invoice|contract|report|order|schedule|assignment': about
    'in response|reply|addition [of|for|on|with]': to
    'with regard|respect|reference [of|for|on]': to
    'have~ a ADJ* problem~|trouble|difficulty|difficulties [of|about|on] the|@possessive|this': with
    'an? expert [of|about] NOUN|ADJ': in
    'a|the ADJ? key [of|for] success': to
    'a|the ADJ? threat|damage|alternative|approach|contribution|barrier|obstacle [for] the|@possessive|society|this': to
    'a|the|@possessive ADJ* degree [of|on] economics|engineering|marketing|physics|law|computer|business|biology|chemistry|psychology': in
    'advantage~ [than|on|against] @possessive|the|other ADJ? competitor~|rival~|method~': over
    'request|application|need|respect|responsibility [of] a|an ADJ* refund|visa|extension|job': for
    'reply|response|reaction [on|for] @possessive|the|this ADJ* email|question|request|message|letter': to
    'a|my|great|real|strong passion [in|of|to|about] NOUN|:gerund': for
    'a|an|active ADJ? member [in] the|a|this|our ADJ* team|club|group|family|committee|association': of
    'the|a|no ADJ? right [of] :base&VERB&:mostlyVerb': to
    'information|details [of] the|this|your course|product|job|trip|hotel|position $|,': about
    '@possessive|great|strong|an|no interest [to|on|about] NOUN|:gerund|the|this|your': in
    'have~ NUM|many|several years of experience [on] the|a NOUN|ADJ? market|field|industry|sector': in
    'an? important|essential|big|integral|major part [in] our|my|their|everyday|daily ADJ? life|lives': of
    'contribution~ [for] the area|field|literature': to
  unless:
    - '!have~&!ADJ&!an&!a&!no&!much _ impact|effect~|influence in|to|for'
    - 'in|into|take~|took effect'
    - 'by|for reason~'
    - 'effect~|impact|influence in|for the ADJ? @timeNoun|future|past|area|region|world|country'
    - 'in need of'
    - 'VERB|@subjectPronoun|@modal|not|to lack in'
    - 'experience on both|either|all|each'
    - 'play~|take~|took|has|have an? _ part in'
    - 'interest on the|your|this loan~|debt~|mortgage|balance|account|deposit|savings|amount'
  message: 'This noun takes a different preposition: reason for, increase in, solution to, impact on.'
  example: We found a solution of this problem.
  corrected: We found a solution to this problem.
  counterExample: We saw an increase of 5%.

- id: preposition-in-set-phrase
  patternId: phrasePreposition
  rewrites:
    '[in] the one hand': 'on'
    '[on|at|for|to|by|from] my opinion ,': in
    '^ [on|at|for|to|by|from] my opinion': in
    '[according to] my opinion': in
    '[in|on|for|to] my point of view': from
    '[in] purpose $|,': 'on'
    '[in] average !NOUN&!ADJ': 'on'
    '[in] the internet|phone|radio|website|agenda|web !NOUN': 'on'
    '[in] our|your|their|my website|homepage !NOUN': 'on'
    '[in] tv|television|facebook|linkedin|instagram|youtube|slack&:name|zoom&:name $|,|and': 'on'
    '[in] social media $|,': 'on'
    '[in] vacation|holiday $|,|and|until|next|from|this': 'on'
    '[in] a business trip': 'on'
    '[in] sick|maternity|parental|annual leave': 'on'
    '[in] page|slide NUM': 'on'
    '[in|at] the first|second|third|ground|top floor': 'on'
    '[by] foot': 'on'
    '[on] the picture|photo !NOUN': in
    '[on] the meeting $|,|yesterday|today|tomorrow|last': at
    '[at] the other side of the? argument|debate': 'on'
    '[by] @possessive own $|,': 'on'
    '[on|at] conclusion|addition|general|summary ,': in
    '[in] the first sight|glance': at
    '[at the] first sight|glance': at
    '[by] the phone $': 'on'
    '[per|with] email $|,|ADP': by
    '[in|on] my expense|disposal': at
    '[in] pressure $|,': under
    'work~ [in] pressure': under
    '[by] example ,': for
    '[in] a ADJ? daily|regular|weekly|monthly basis': 'on'
    '[in] a large|small|global scale': 'on'
    '[until] a|some certain? extent': to
    '[in] risk of': at
    '[in] least NUM': at
    'be~|sit~|work~ [in] the train|bus|plane $|,|now|to': 'on'
    '[in regards|regard of]': with regard to
    '[more in detail] $|,|ADP': in more detail
    '[per] accident|chance|mistake $|,|a|the': by
    '[with] a large|wide|small|narrow|significant margin $|,': by
    'travel~|go~|went|come~|commute~ _? _? _? by [(cars|buses|trains|planes|bikes|taxis)] $|,|or|and': '$1.singular'
    '^ [through] this way ,': in
    'be~ [of] holiday|vacation $|,': 'on'
    'is|are|not|am :gerund|work~|available|busy [in] the moment $': at
    '[along] the years|decades|centuries': over
    'in relation [with] the|your|this|our|my': to
    'be~ not? [at] holiday|vacation|leave $|,|until|this|next': 'on'
  unless:
    - 'increase~|rise~|change~|drop|interest~|invest~|involved|believe~|difference~|role|work~|career|job|degree in'
    - 'comment~|feedback|report~|notes|update~|decide~|agree~|focus~|based|depend~|click~|thoughts|word|up|work~|impact|effect|rely~ on|at'
    - 'lead~|led|learn~|teach~ by example'
    - 'cost|price|NUM|:plural per email'
    - 'sit~|wait~|stand~|stay~ by the phone'
    - 'by the? own'
    - 'typo~|error~|mistake~|text|bug~|chart|figure|table|item~ in page|slide|the'
    - 'profit~|business~|product~|sell~|sold|sale~|company _? _? with a _ margin'
    - 'log~|sign~ in'
    - 'live~|work~|deal~|problem~|do~ with email'
  message: This set phrase takes a different preposition.
  example: She is in vacation.
  corrected: She is on vacation.
  counterExample: We saw a rise in average costs.

- id: according-to
  patternId: phrasePreposition
  match:
    - '[(according)] the|@possessive|this|these|a'
    - '[(due)] the|@possessive|this|a ADJ* NOUN&!@timeNoun'
  suggestion: '$1 to'
  unless:
    - 'be~ due'
  message: 'This phrase ends in “to”: according to, due to.'
  example: They were grouped according their age.
  corrected: They were grouped according to their age.
  counterExample: It is due this week.

- id: advice-on-how
  patternId: nounPreposition
  match: 'advice|tips|information|instructions|guidance|ideas [(how)] to'
  suggestion: 'on $1'
  message: This noun needs “on” before “how to”.
  example: She gave me advice how to apply.
  corrected: She gave me advice on how to apply.
  counterExample: She showed me how to apply.

- id: at-home
  patternId: phrasePreposition
  match: '[in] home $|,|and|because'
  suggestion: at
  unless:
    - 'in home and NOUN'
  message: The phrase is “at home”.
  example: I prefer to work in home.
  corrected: I prefer to work at home.
  counterExample: She works in home design.
