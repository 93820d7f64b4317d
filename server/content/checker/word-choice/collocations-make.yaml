- id: make-a-mistake
  patternId: verbCollocation
  match: '[do~] @premodifier* mistake~|error~|typo~ @phraseEnd'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: Mistakes are something you “make”, even though you didn’t mean to.
  phrase:
    term: make a mistake
    definition: to get something wrong
  example: I did a few mistakes in the report.
  corrected: I made a few mistakes in the report.
  counterExample: Did the mistake in the report matter?

- id: commit-a-mistake
  patternId: verbCollocation
  match: '[commit~] @premodifier* mistake~'
  suggestion: make~
  message: You “commit” a crime, but you only “make” a mistake.
  example: We committed a serious mistake.
  corrected: We made a serious mistake.
  counterExample: He committed a serious crime.

- id: make-a-decision
  patternId: verbCollocation
  match: '[do~] @premodifier* decision~|choice~ @phraseEnd'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: In English you “make” a decision or a choice.
  phrase:
    term: make a decision
    definition: to decide
  example: We did a quick decision.
  corrected: We made a quick decision.
  counterExample: We do decision analysis.

- id: make-a-choice
  patternId: verbCollocation
  match: '[take~] a|an <adjectives>? choice @phraseEnd'
  suggestion: make~
  message: You can take a decision, but you always “make” a choice.
  example: You need to take a choice today.
  corrected: You need to make a choice today.
  counterExample: We took a choice cut of beef.

- id: make-progress
  patternId: verbCollocation
  match: '[do~] @premodifier* progress @phraseEnd'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: Progress is something you “make”.
  phrase:
    term: make progress
    definition: to move closer to a goal
  example: The team is doing good progress.
  corrected: The team is making good progress.
  counterExample: We do progress reviews.

- id: make-an-effort
  patternId: verbCollocation
  match: '[do~] @premodifier* effort~|attempt~ @phraseEnd'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: You “make” an effort or an attempt.
  phrase:
    term: make an effort
    definition: to try hard
  example: She did a real effort to help.
  corrected: She made a real effort to help.
  counterExample: Did the effort pay off?

- id: make-a-call
  patternId: verbCollocation
  match: '[do~] @premodifier+ phone call~ @phraseEnd'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: You “make” a phone call.
  example: I need to do a phone call.
  corrected: I need to make a phone call.
  counterExample: Let’s do a call on Friday.

- id: make-a-suggestion
  patternId: verbCollocation
  match: '[do~] @premodifier* suggestion~|recommendation~|comment~|remark~ @phraseEnd'
  suggestion: make~
  unless:
    - 'what|everything|anything|work _ do comments'
    - '@questionOpener do|does|did'
  message: Suggestions and comments go with “make”.
  phrase:
    term: make a suggestion
    definition: to offer an idea
  example: Can I do a suggestion?
  corrected: Can I make a suggestion?
  counterExample: Does the suggestion help?

- id: make-a-change
  patternId: verbCollocation
  match: '[do~] @premodifier* change~|adjustment~|modification~|correction~|improvement~|amendment~ @phraseEnd'
  suggestion: make~
  unless:
    - 'what|everything|anything|work _ do changes'
    - '@questionOpener do|does|did'
  message: Changes and improvements usually go with “make”.
  phrase:
    term: make changes to
    definition: to alter something
  example: I did some changes to the slides.
  corrected: I made some changes to the slides.
  counterExample:
    - We do change management.
    - What we do changes over time.

- id: make-a-complaint
  patternId: verbCollocation
  match: '[do~|put~] a|an <adjectives>? complaint @phraseEnd'
  suggestion: make~
  unless:
    - 'put~ a|an <adjectives>? complaint in|on|into|to'
    - '@questionOpener do|does|did'
  message: You “make” a complaint.
  phrase:
    term: make a complaint
    definition: to say formally that you are unhappy
  example: The customer did a formal complaint.
  corrected: The customer made a formal complaint.
  counterExample: She put a complaint in writing.

- id: make-a-payment
  patternId: verbCollocation
  match: '[do~|effectuate~] a|an|the|this|my|your ADJ? payment|purchase|deposit|investment @phraseEnd'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: Payments and purchases go with “make”.
  example: We did the payment on Monday.
  corrected: We made the payment on Monday.
  counterExample: We do payment processing.

- id: make-an-appointment
  patternId: verbCollocation
  match:
    - '[take~|do~] a|an appointment with|for|to|$'
    - '[do~] a reservation|booking with|at|for|$'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: When you arrange a time, you “make” an appointment or a reservation.
  phrase:
    term: make an appointment
    definition: to arrange a time to see someone
  example: I’d like to take an appointment with the dentist.
  corrected: I’d like to make an appointment with the dentist.
  counterExample: She took an appointment as dean.

- id: make-an-offer
  patternId: verbCollocation
  match: '[do~] @objectPronoun? a|an <adjectives>? offer|promise|request @phraseEnd'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: Offers, promises and requests go with “make”.
  example: They did us a generous offer.
  corrected: They made us a generous offer.
  counterExample: They did us a favour.

- id: make-a-difference
  patternId: verbCollocation
  match: '[do~] a|an|the|no|any ADJ? difference @phraseEnd'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: Something that matters “makes” a difference.
  phrase:
    term: make a difference
    definition: to have a real effect
  example: Your help did a big difference.
  corrected: Your help made a big difference.
  counterExample: Does the difference matter?

- id: make-sense
  patternId: verbCollocation
  match: '[have~] no|any|much|more|perfect? sense $|,|to|for|because'
  suggestion: make~
  unless: '@subjectPronoun&!it|people ADV? have~'
  message: An idea “makes” sense. Only people “have” sense.
  phrase:
    term: make sense
    definition: to be logical or sensible
  example: This plan doesn’t have sense.
  corrected: This plan doesn’t make sense.
  counterExample: She has a sense of humour.

- id: make-an-exception
  patternId: verbCollocation
  match: '[do~] a|an <adjectives>? exception|excuse|announcement|statement @phraseEnd'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: Exceptions, excuses and announcements all go with “make”.
  phrase:
    term: make an exception
    definition: to not apply a rule for once
  example: Could you do an exception this time?
  corrected: Could you make an exception this time?
  counterExample: We do an exception report weekly.

- id: make-an-impression
  patternId: verbCollocation
  match: '[do~|cause~] a|an <adjectives>? impression on|at|in|during|$'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: You “make” an impression on someone.
  phrase:
    term: make a good impression
    definition: to cause people to think well of you
  example: She caused a good impression on the panel.
  corrected: She made a good impression on the panel.
  counterExample: He does an impression of the boss.

- id: make-a-contribution
  patternId: verbCollocation
  match: '[do~|give~|bring~] a|an <adjectives>? contribution @phraseEnd'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: You “make” a contribution to something.
  phrase:
    term: make a contribution
    definition: to add something useful
  example: This study gives an important contribution to the field.
  corrected: This study makes an important contribution to the field.
  counterExample: We gave a contribution form to everyone.

- id: make-an-assumption
  patternId: verbCollocation
  match: '[do~] @premodifier* assumption~|prediction~|comparison~|distinction~|observation~ @phraseEnd'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: Assumptions, predictions and comparisons go with “make”.
  example: We did two assumptions about demand.
  corrected: We made two assumptions about demand.
  counterExample: Do the assumptions hold?

- id: make-a-profit
  patternId: verbCollocation
  match: '[do~|win~|gain~] a|an <adjectives>? profit @phraseEnd'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: A business “makes” a profit.
  phrase:
    term: make a profit
    definition: to earn more than you spend
  example: The shop gained a small profit last year.
  corrected: The shop made a small profit last year.
  counterExample: We did a profit forecast.

- id: make-friends
  patternId: verbCollocation
  match: '[do~|get~] new friends @phraseEnd'
  suggestion: make~
  unless:
    - 'have~ got'
    - '@questionOpener do|does|did'
  message: You “make” new friends.
  phrase:
    term: make friends
    definition: to become friends with people
  example: It is hard to get new friends here.
  corrected: It is hard to make new friends here.
  counterExample: I got new shoes.

- id: make-noise
  patternId: verbCollocation
  match: '[do~] @premodifier* noise~|mess @phraseEnd'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: Noise and mess go with “make”.
  example: The printer is doing a strange noise.
  corrected: The printer is making a strange noise.
  counterExample: We do noise testing.

- id: make-plans
  patternId: verbCollocation
  match: '[do~] @premodifier* plans|arrangements|preparations @phraseEnd'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: You “make” plans and arrangements.
  phrase:
    term: make arrangements
    definition: to organise the details
  example: Have you done any plans for the weekend?
  corrected: Have you made any plans for the weekend?
  counterExample: Do the plans include parking?

- id: make-a-sacrifice
  patternId: verbCollocation
  match: '[do~] a|an <adjectives>? effort|sacrifice|commitment|compromise by|for|to|on|$'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: Sacrifices, commitments and compromises go with “make”.
  example: My parents did a big sacrifice for us.
  corrected: My parents made a big sacrifice for us.
  counterExample: We did a commitment review.

- id: make-use-of
  patternId: verbCollocation
  match: '[do~] good|better|full|more use of'
  suggestion: make~
  unless: '@questionOpener do|does|did'
  message: The phrase is “make use of”.
  phrase:
    term: make use of
    definition: to use something that is available
  example: We should do better use of our time.
  corrected: We should make better use of our time.
  counterExample: We do use this tool.

- id: mistake-was-made
  patternId: verbCollocation
  match: 'mistake~|decision~|progress|effort~|improvements have~? be~ ADV? [done]'
  suggestion: made
  message: Mistakes, decisions and progress are “made”, in the passive too.
  example: Good progress has been done this month.
  corrected: Good progress has been made this month.
  counterExample: The work has been done.

- id: mistakes-you-make
  patternId: verbCollocation
  match: 'mistake~|progress|effort~|decision~ that|which? @subjectPronoun have~? [did|done]'
  suggestion: made
  unless: 'did not|VERB|ADV'
  message: Mistakes, efforts and progress are things you “make”.
  example: I learn from the mistakes I have done.
  corrected: I learn from the mistakes I have made.
  counterExample: It was a decision I did not like.
