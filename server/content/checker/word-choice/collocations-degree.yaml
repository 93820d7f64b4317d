- id: great-deal
  patternId: adjectiveCollocation
  match: 'a [big|large|high] deal of'
  suggestion: great
  message: The phrase is “a great deal of”.
  phrase:
    term: a great deal of
    definition: a lot of
  example: It takes a big deal of time.
  corrected: It takes a great deal of time.
  counterExample: It is a big deal.

- id: vast-majority
  patternId: adjectiveCollocation
  match: 'the [big|high|huge|major|most] majority'
  suggestion: vast
  message: The usual phrase is “the vast majority”.
  phrase:
    term: the vast majority
    definition: nearly all
  example: The big majority agreed.
  corrected: The vast majority agreed.
  counterExample: They won a big majority.

- id: strong-interest
  patternId: adjectiveCollocation
  match: 'a [big|high|large|heavy] interest in'
  suggestion: strong
  message: An interest in something is “strong” or “keen”.
  phrase:
    term: a strong interest
    definition: a wish to learn or do more
  example: I have a big interest in design.
  corrected: I have a strong interest in design.
  counterExample: It has a high interest rate.

- id: high-demand
  patternId: adjectiveCollocation
  match: '[big|large|tall] demand|cost~|price~|salary|salaries|income|standard~|expectations $|,|for|of|on|and|AUX'
  suggestion: high
  message: This noun usually goes with “high”.
  phrase:
    term: high demand
    definition: a strong wish to buy something
  example: There is big demand for nurses.
  corrected: There is high demand for nurses.
  counterExample: It is a big price increase.

- id: strong-relationship
  patternId: adjectiveCollocation
  match: 'a [big|hard|heavy|high] relationship|connection|link|bond|commitment between|with|to'
  suggestion: strong
  message: A link or a commitment is “strong”.
  phrase:
    term: a strong link
    definition: a close connection
  example: There is a big link between them.
  corrected: There is a strong link between them.
  counterExample: It is a hard problem.

- id: heavy-losses
  patternId: adjectiveCollocation
  match: '[strong|hard] losses|fines|use|reliance|burden $|,|in|on|of|for'
  suggestion: heavy
  message: Losses, use and a burden are “heavy”.
  phrase:
    term: heavy losses
    definition: large losses
  example: They suffered strong losses.
  corrected: They suffered heavy losses.
  counterExample: They saw strong growth.

- id: severe-consequences
  patternId: adjectiveCollocation
  match: '[heavy|strong] consequences|problem~|shortage $|,|for|on|of|with'
  suggestion: serious
  message: Consequences and problems are “serious”.
  phrase:
    term: serious consequences
    definition: bad and important results
  example: It had strong consequences for us.
  corrected: It had serious consequences for us.
  counterExample: It had strong support.

- id: sharp-increase
  patternId: adjectiveCollocation
  match: 'a [hard|brutal|high] increase|rise|drop|fall|decrease|decline in|of'
  suggestion: sharp
  message: A large, sudden change is “sharp”.
  phrase:
    term: a sharp increase
    definition: a large and sudden rise
  example: We saw a brutal drop in sales.
  corrected: We saw a sharp drop in sales.
  counterExample: It is a high rise block.

- id: short-notice
  patternId: adjectiveCollocation
  match: 'at|on such? [little|small|brief|quick] notice $|,|but'
  suggestion: short
  message: The phrase is “at short notice”.
  phrase:
    term: at short notice
    definition: with little warning
  example: Sorry to ask at such small notice.
  corrected: Sorry to ask at such short notice.
  counterExample: It attracted little notice.

- id: broad-knowledge
  patternId: adjectiveCollocation
  match: '[big|large|high|huge] knowledge|expertise|vocabulary of|in|about'
  suggestion: extensive
  message: Knowledge is “broad”, “deep” or “extensive”.
  phrase:
    term: extensive knowledge
    definition: knowledge of many parts of a subject
  example: She has huge expertise in tax.
  corrected: She has extensive expertise in tax.
  counterExample: It is a large knowledge base.

- id: great-success
  patternId: adjectiveCollocation
  match: '[high|large|strong] success|difficulty|enthusiasm|honor $|,|in|with|to|for'
  suggestion: great
  message: This noun usually goes with “great”.
  phrase:
    term: great difficulty
    definition: a lot of trouble
  example: We had high difficulty with it.
  corrected: We had great difficulty with it.
  counterExample: It has a high success rate.

- id: close-attention
  patternId: adjectiveCollocation
  match: 'pay~ [big|high|strong|near|deep|large] attention'
  suggestion: close
  message: You pay “close” or “careful” attention.
  phrase:
    term: pay close attention
    definition: to watch or listen carefully
  example: Pay big attention to the dates.
  corrected: Pay close attention to the dates.
  counterExample: Pay more attention.

- id: large-population
  patternId: adjectiveCollocation
  match: 'a [numerous|much|many|tall] population|audience|family|team|group'
  suggestion: large
  message: A population or an audience is “large”.
  phrase:
    term: a large audience
    definition: many listeners or viewers
  example: It has a numerous population.
  corrected: It has a large population.
  counterExample: It has numerous parks.

- id: low-cost
  patternId: adjectiveCollocation
  match: '[little|small] salary|salaries|wages|prices|unemployment|inflation $|,|and|AUX'
  suggestion: low
  message: Prices and salaries are “low”.
  phrase:
    term: low wages
    definition: little pay
  example: They offer little salaries.
  corrected: They offer low salaries.
  counterExample: It is a small price to pay.

- id: deeply-sorry
  patternId: adjectiveCollocation
  match: 'be~ [highly|strongly|hardly] sorry|grateful|disappointed|worried|saddened'
  suggestion: deeply
  message: This feeling goes with “deeply” or “very”.
  phrase:
    term: deeply grateful
    definition: very thankful
  example: I am strongly grateful.
  corrected: I am deeply grateful.
  counterExample: It is highly likely.

- id: fully-prepared
  patternId: adjectiveCollocation
  match: 'be~ [highly|strongly|deeply] prepared|equipped|operational for|to|with|$'
  suggestion: fully
  message: This adjective goes with “fully”.
  phrase:
    term: fully prepared
    definition: completely ready
  example: We are strongly prepared for it.
  corrected: We are fully prepared for it.
  counterExample: She is highly skilled.

- id: widely-used
  patternId: adjectiveCollocation
  match: 'be~ [vastly|highly] used|known|available|spoken $|,|in|by|as|for'
  suggestion: widely
  message: Something common is “widely” used or known.
  phrase:
    term: widely used
    definition: used by many people
  example: It is vastly used in Asia.
  corrected: It is widely used in Asia.
  counterExample: It is largely unknown.

- id: strongly-recommend
  patternId: adjectiveCollocation
  match: '[deeply|hardly|heavily|very|hotly] recommend~|advise~|encourage~|suggest~ that|you|it|this|:gerund'
  suggestion: strongly
  message: You “strongly” recommend or advise.
  phrase:
    term: strongly recommend
    definition: to advise with confidence
  example: I deeply recommend this book.
  corrected: I strongly recommend this book.
  counterExample: I highly recommend it.

- id: greatly-appreciate
  patternId: adjectiveCollocation
  match: 'i|we would? [strongly|very|heavily] appreciate'
  suggestion: greatly
  message: You “greatly” or “really” appreciate something.
  phrase:
    term: greatly appreciate
    definition: to be very grateful for
  example: We strongly appreciate your help.
  corrected: We greatly appreciate your help.
  counterExample: We really appreciate it.

- id: rely-heavily
  patternId: adjectiveCollocation
  match: 'rely~|depend~|invest~ [highly|hardly|deeply] on|in'
  suggestion: heavily
  message: You rely, depend or invest “heavily”.
  phrase:
    term: rely heavily on
    definition: to need very much
  example: We rely highly on exports.
  corrected: We rely heavily on exports.
  counterExample: We care deeply about it.
