slug: goodharts-law
title: When a measure becomes a target
source: business
cefr: C1
publishedAt: '2027-01-10'
paragraphs:
  - >-
    In 1902, the French colonial authorities in Hanoi had a problem: their prestigious new sewers
    were teeming with rats. They hit upon what seemed an elegant solution, offering a bounty for
    every tail handed in, and the tails duly arrived by the thousand. Before long, however,
    officials began spotting perfectly healthy rats with no tails. Enterprising residents had
    worked out that a live rat, free to breed, was a renewable source of income.
  - >-
    The episode neatly illustrates a principle later named after the economist Charles Goodhart,
    who observed in 1975 that statistical regularities tend to collapse once they are used for
    control. Its popular formulation is pithier: when a measure becomes a target, it ceases to be
    a good measure. Tails were an excellent proxy for dead rats right up until the moment somebody
    started paying for them.
  - >-
    Modern organisations are in no position to sneer. What they ultimately care about, be it
    loyalty, ingenuity or sound judgement, is maddeningly hard to pin down, so they settle for
    whatever can be counted. Assess a call centre on the brevity of its calls, and agents will
    find pretexts to hang up on anyone with a complicated grievance. Reward programmers by the
    line, and you will be rewarded in turn with magnificently bloated software.
  - >-
    When the stakes are high enough, cutting corners shades into outright misconduct. Under
    relentless pressure to meet sales quotas, employees of the American bank Wells Fargo opened
    millions of accounts that customers had never authorised. The number of products per household
    was supposed to signify a flourishing relationship. After the scandal came to light in 2016,
    it cost the bank billions of dollars in penalties, along with its chief executive.
  - >-
    It is tempting to put such fiascos down to a few bad apples, but that lets the architects of
    the incentive off the hook. Most people who game the system are responding rationally to what
    their superiors evidently value. Nor is abandoning measurement a viable alternative, since
    management by gut feeling is a notorious breeding ground for favouritism and complacency.
  - >-
    The wiser course is to handle metrics as one would any potent medicine, watching out for side
    effects. Pair each indicator with a counterweight, such as speed with accuracy, and think
    twice before tying it to anyone’s pay. Above all, before rolling out a new target, play
    devil’s advocate and ask how a clever, unscrupulous employee would hit it without doing
    anything useful. If an answer springs to mind within five minutes, rest assured that your
    staff will get there in three.
