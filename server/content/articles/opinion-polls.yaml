slug: opinion-polls
title: How a thousand people can speak for millions
source: news
cefr: C1
publishedAt: '2027-01-05'
paragraphs:
  - >-
    There is something faintly preposterous about an opinion poll. A firm interviews a thousand
    strangers, none of whom you have ever met, and then announces with a straight face what an
    entire nation thinks. The standard defence is culinary: provided the soup has been thoroughly
    stirred, a single spoonful will tell you whether it needs salt, regardless of the size of the
    pot.
  - >-
    Everything hinges on the stirring. In 1936, an American magazine, the Literary Digest,
    collected more than two million responses and confidently predicted that Franklin Roosevelt
    would lose the presidency. He won by a landslide, carrying all but two states. The magazine’s
    mailing lists were skewed towards the well-off and, more damagingly, the president’s opponents
    were keener to reply. George Gallup, working with a fraction of the sample, called the winner
    correctly.
  - >-
    With a genuinely random sample of a thousand, the mathematics is reassuring: nineteen times
    out of twenty, the estimate will fall within about three percentage points of the truth. That
    caveat, however, is routinely glossed over in the coverage. A party that edges up from 41% to
    43% is said to be gaining momentum, and commentators duly rush to account for a shift that may
    be nothing more than statistical noise.
  - >-
    Worse still, the advertised margin of error captures only the luck of the draw. Response rates
    to telephone surveys have plummeted into single figures, and the obliging minority who pick up
    are, almost by definition, unusual. Pollsters compensate by weighting, so that respondents
    from under-represented groups count for more, but they can only correct for the differences
    that have occurred to them. In 2016, many American state polls failed to adjust for education,
    and consequently understated support for Donald Trump.
  - >-
    Wording is another minefield. Americans have long been markedly more enthusiastic about
    spending on “assistance to the poor” than on “welfare”, although the two overlap considerably.
    Election polls face the additional hurdle of describing a population that does not yet exist,
    namely the people who will actually turn out on the day, as opposed to those who merely intend
    to.
  - >-
    None of this is a reason to write polls off, since the alternative is to fall back on anecdote
    and wishful thinking. It is a reason to take any single one with a pinch of salt. Check who
    commissioned it, read the question verbatim, and pay more attention to averages than to
    outliers. As a rule of thumb, the more astonishing a poll is, the more likely it is both to
    make the headlines and to be wrong.
