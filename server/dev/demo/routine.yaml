# Days are counted back from today. Every day from 6 to 1 has some practice, which is the streak.
signUpDaysAgo: 25
reviewDaysAgo: [23, 22, 20, 17, 16, 13, 12, 10, 9, 6, 5, 3, 2]
readingDaysAgo: [24, 20, 16, 12, 8, 3]

rounds:
  - { daysAgo: 22, game: pickNatural, correctCount: 3 }
  - { daysAgo: 16, game: fixSentence, correctCount: 3 }
  - { daysAgo: 12, game: toneShift, correctCount: 4 }
  - { daysAgo: 3, game: pickNatural, correctCount: 5 }

savedTerms:
  - daysAgo: 24
    sourceType: reading
    terms: [roll out, bottleneck, trade-off, follow up, catch up]
  - daysAgo: 20
    sourceType: reading
    terms: [cut corners, in the long run, phase out, scrutiny]
  - daysAgo: 17
    sourceType: writing
    terms: [get back to, make progress, sign off on]
  - daysAgo: 14
    sourceType: speaking
    terms: [on track, ballpark figure, keep in the loop, rule out]
  - daysAgo: 12
    sourceType: reading
    terms: [rein in, feasible, a steep learning curve, come up with]
  - daysAgo: 8
    sourceType: manual
    terms: [touch base, play it by ear, iron out, workaround]
  - daysAgo: 3
    sourceType: reading
    terms: [on the same page, bring up, take on, push back]

coachMessages:
  - { daysAgo: 2, text: What are my common mistakes? }
  - { daysAgo: 1, text: I have an interview on Friday. }
