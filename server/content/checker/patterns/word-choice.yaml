- id: verbCollocation
  title: Verbs that go with nouns
  category: wordChoice

- id: adjectiveCollocation
  title: Adjectives and adverbs that fit
  category: wordChoice

- id: falseFriend
  title: False friends
  category: wordChoice

- id: literalTranslation
  title: Word-for-word translations
  category: wordChoice

- id: confusedWords
  title: Easily confused words
  category: wordChoice

- id: fixedExpression
  title: Fixed expressions
  category: wordChoice

- id: wordiness
  title: Extra words
  category: wordChoice

- id: datedPhrase
  title: Dated office phrases
  category: wordChoice

- id: regionalPhrase
  title: Regional phrases
  category: wordChoice
