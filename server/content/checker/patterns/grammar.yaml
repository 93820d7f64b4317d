- id: subjectVerbAgreement
  title: Subject and verb agreement
  category: grammar
- id: nounNumber
  title: Singular and plural
  category: grammar
- id: uncountableNoun
  title: Uncountable nouns
  category: grammar
- id: missingArticle
  title: Missing articles
  category: grammar
- id: extraArticle
  title: Unnecessary articles
  category: grammar
- id: articleChoice
  title: A, an or the
  category: grammar
- id: quantifier
  title: Much, many and other quantifiers
  category: grammar
- id: verbForm
  title: Verb forms after auxiliaries
  category: grammar
- id: irregularForm
  title: Irregular forms
  category: grammar
- id: gerundOrInfinitive
  title: Gerund or infinitive
  category: grammar
- id: verbPattern
  title: Verb patterns
  category: grammar
- id: passiveVoice
  title: Active and passive
  category: grammar
- id: tenseChoice
  title: Choosing the tense
  category: grammar
- id: stativeVerb
  title: Verbs that avoid the continuous
  category: grammar
- id: conditional
  title: Conditionals and wishes
  category: grammar
- id: verbPreposition
  title: Prepositions after verbs
  category: grammar
- id: adjectivePreposition
  title: Prepositions after adjectives
  category: grammar
- id: nounPreposition
  title: Prepositions after nouns
  category: grammar
- id: timePreposition
  title: Prepositions of time
  category: grammar
- id: phrasePreposition
  title: Prepositions in set phrases
  category: grammar
- id: extraPreposition
  title: Unnecessary prepositions
  category: grammar
- id: wordOrder
  title: Word order
  category: grammar
- id: questionForm
  title: Forming questions
  category: grammar
- id: indirectQuestion
  title: Indirect questions
  category: grammar
- id: comparison
  title: Comparisons
  category: grammar
- id: relativeClause
  title: Relative clauses
  category: grammar
- id: pronoun
  title: Pronouns
  category: grammar
- id: missingWord
  title: Missing subject or verb
  category: grammar
- id: negation
  title: Negatives
  category: grammar
- id: linkingWord
  title: Linking words
  category: grammar
- id: wordForm
  title: Noun, adjective or adverb
  category: grammar
- id: confusedWord
  title: Easily confused words
  category: grammar
- id: soundAlikeWord
  title: Words that sound alike
  category: grammar
- id: fixedPhrase
  title: Set phrases
  category: grammar
- id: spelling
  title: Spelling
  category: grammar
- id: wordBoundary
  title: One word or two
  category: grammar
- id: apostrophe
  title: Apostrophes
  category: grammar
- id: capitalLetter
  title: Capital letters
  category: grammar
- id: spacing
  title: Spaces and punctuation
  category: grammar
- id: missingComma
  title: Missing commas
  category: grammar
- id: extraComma
  title: Unnecessary commas
  category: grammar
- id: commaSplice
  title: Sentences joined by a comma
  category: grammar
- id: questionMark
  title: Question marks
  category: grammar
- id: repeatedWord
  title: Repeated words
  category: grammar
