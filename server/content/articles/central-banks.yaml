slug: central-banks
title: Why central banks move so slowly
source: business
cefr: C1
publishedAt: '2027-01-03'
paragraphs:
  - >-
    Anyone who has wrestled with the shower in an old hotel already understands the central
    dilemma of monetary policy. You turn the tap, nothing happens, so you impatiently turn it
    further, and half a minute later you are scalded. Central bankers face much the same
    predicament, except that their delay is measured in years and an entire economy is standing
    under the water.
  - >-
    Their principal lever is a short-term interest rate. Raising it makes borrowing dearer and
    saving more attractive, which dampens spending and eventually discourages firms from putting
    up prices. But the effect filters through unevenly: households on fixed-rate mortgages feel
    nothing until their deals expire, and companies seldom abandon a half-built factory. A rate
    rise can take well over a year to rein in prices, so each decision is a bet on a future that
    nobody can see.
  - >-
    The present is scarcely any clearer. Official statistics arrive weeks in arrears and are often
    substantially revised, sometimes to the point where a recession vanishes from the record
    altogether. Policymakers are reluctant to act until the data corroborate their forecasts.
    Given such uncertainty, the prudent course is usually to feel one’s way in increments of a
    quarter of a percentage point, pausing periodically to take stock.
  - >-
    Credibility supplies a further motive for caution. Inflation is partly self-fulfilling, since
    workers who anticipate higher prices hold out for higher wages, and employers pass on the
    cost. A bank that lurched from one stance to another would squander its ability to anchor
    those expectations. Hence the notoriously guarded prose of its announcements, which analysts
    comb through for the addition or omission of a single adjective.
  - >-
    Gradualism has its pitfalls, however. When prices began accelerating in 2021, several leading
    central banks judged the surge to be transitory and sat tight. Having fallen behind the curve,
    they were obliged to make up for lost time, and in 2022 the Federal Reserve raised its rate by
    three-quarters of a point at four consecutive meetings. Nor do they drag their feet in a
    panic: in 2008 and again in 2020, rates were slashed with remarkable speed.
  - >-
    The job, in short, is a thankless one. William McChesney Martin, who chaired the Federal
    Reserve for nearly two decades, likened the institution to a chaperone who has the punch bowl
    removed just as the party is warming up. If the timing is impeccable, the hangover never
    materialises, and the guests go home convinced that the whole intervention was unnecessary.
