- id: a-lot-of
  patternId: quantifier
  match: 'a lot|couple [(NOUN&:plural&:mostlyNoun&!@timePlural&!things)]'
  suggestion: 'of $1'
  message: Before a noun, say “a lot of” or “a couple of”.
  example: We have a lot customers.
  corrected: We have a lot of customers.
  counterExample: It helps a lot.

- id: each-of
  patternId: quantifier
  match: '[every] of the|these|those|us|them|@possessive'
  suggestion: each
  message: “Every” goes straight before a noun. Before “of”, use “each”.
  example: Every of the rooms has a desk.
  corrected: Each of the rooms has a desk.
  counterExample: Every room has a desk.

- id: no-before-noun
  patternId: quantifier
  match: '^ [none] NOUN&:mostlyNoun AUX'
  suggestion: no
  message: Use “no” before a noun. “None” stands alone or goes before “of”.
  example: None student was late.
  corrected: No student was late.
  counterExample: None of them was late.

- id: enough-without-of
  patternId: quantifier
  match: 'have~|not [enough of] money|time|people|space|information|experience'
  suggestion: enough
  message: “Enough” goes straight before a noun, with no “of”.
  example: We do not have enough of money.
  corrected: We do not have enough money.
  counterExample: We have enough of the money.

- id: almost-for-most
  patternId: quantifier
  rewrites:
    '[almost] people|students|employees|companies|countries|users|customers': most
    '[almost of] the|@possessive|us|them': most of
    '[almost of] NOUN': most
  message: “Almost” means “nearly”. For the larger part of a group, use “most”.
  example: Almost people agree.
  corrected: Most people agree.
  counterExample: Almost all people agree.

- id: many-more
  patternId: quantifier
  match: 'are|were|have|has|need~ [much] more @pluralNoun&!@uncountablePlural !NOUN'
  suggestion: many
  message: Before a plural noun, say “many more”, not “much more”.
  example: There are much more jobs here.
  corrected: There are many more jobs here.
  counterExample: There is much more work here.

- id: work-as-uncountable
  patternId: uncountableNoun
  match: 'submit~|finish~|do~|hand~ in? @possessive [works]'
  suggestion: work
  message: “Work” is uncountable when it means tasks or study. “Works” are books or art.
  example: Students must submit their works.
  corrected: Students must submit their work.
  counterExample: We read his works.

- id: very-before-noun
  patternId: quantifier
  match: 'a|an [so] ADJ&!called NOUN'
  suggestion: very
  message: “So” cannot come between “a” and an adjective. Use “a very …” or “such a …”.
  example: It was a so big problem.
  corrected: It was a very big problem.
  counterExample: It was a so-called expert.
