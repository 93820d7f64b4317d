# A topic's patterns are those of checker/patterns/, the most general first.
- words: preposition prepositions
  rule: 'Prepositions seldom translate, so learn each one with its word: “depend on”, “good at”, “a reason for”.'
  patternIds:
    [
      verbPreposition,
      timePreposition,
      adjectivePreposition,
      nounPreposition,
      phrasePreposition,
      extraPreposition,
    ]
- words: articles
  rule: 'Use “a” for one of many and “the” when your listener knows which one. Plural and uncountable nouns take neither when you mean them in general.'
  patternIds: [missingArticle, extraArticle, articleChoice]
- words: tense tenses perfect continuous simple
  rule: 'Use the past simple for a finished time (“I moved in 2019”), the present perfect for time up to now (“I’ve lived here since 2019”), and the continuous for something in progress.'
  patternIds: [tenseChoice, verbForm, irregularForm, stativeVerb]
- words: conditional conditionals
  rule: 'Keep “will” and “would” out of the “if” part: “If I have time, I’ll call.” “If I had time, I’d call.”'
  patternIds: [conditional]
- words: gerund gerunds infinitive infinitives
  rule: 'Use -ing after a preposition and after verbs such as “enjoy”, “avoid” and “suggest”. Use “to” after “want”, “decide” and “agree”.'
  patternIds: [gerundOrInfinitive]
- words: uncountable countable plural plurals
  rule: 'Nouns such as “advice”, “information” and “feedback” have no plural and take no “a”. Say “some advice” or “a piece of advice”.'
  patternIds: [uncountableNoun, nounNumber, quantifier]
- words: collocation collocations
  rule: 'Some words simply go together: you “make a decision”, “do research” and “take a risk”. Save the whole phrase, not the single word.'
  patternIds: [verbCollocation, adjectiveCollocation]
- words: passive
  rule: 'Use “be” and a past participle when who did it doesn’t matter: “The bug was fixed.” Otherwise, name the person.'
  patternIds: [passiveVoice]
- words: agreement singular
  rule: 'In the present simple, a verb takes -s after “he”, “she”, “it” or a singular noun. Look for the real subject: “The list of bugs is long.”'
  patternIds: [subjectVerbAgreement]
