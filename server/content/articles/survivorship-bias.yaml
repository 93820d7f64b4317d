slug: survivorship-bias
title: The evidence that never comes back
source: academic
cefr: C1
publishedAt: '2026-12-30'
paragraphs:
  - >-
    During the Second World War, the American military confronted a grim optimisation problem.
    Armour protects an aircraft, but it also weighs it down, so it has to be applied sparingly.
    Planes returning from combat offered an apparently straightforward guide, since the damage was
    distributed unevenly, and intuition suggests reinforcing whichever parts come back riddled
    with holes.
  - >-
    Abraham Wald, a mathematician who had fled Austria for New York, approached the question from
    the opposite direction. The available data described only those aircraft that had made it
    home. If enemy fire struck more or less at random, then a scarcity of holes around the engines
    did not imply that engines were rarely hit; it implied that planes hit there rarely returned.
    Popular retellings have embellished the episode, but his memoranda survive, and they set out
    how to estimate the vulnerability of each part from the survivors alone.
  - >-
    The trap he sidestepped is known as survivorship bias, and once you have got your head around
    it, you come across it everywhere. Old buildings seem sturdier and more graceful than new
    ones, partly because the flimsy and the hideous were torn down long ago. The music of bygone
    decades benefits from the same merciful editing, the forgettable majority having been, by
    definition, forgotten.
  - >-
    In finance, the distortion carries a price tag. Investment firms habitually wind up their
    underperforming funds or merge them into healthier ones, so the average return of those still
    on offer flatters the industry as a whole. Business bestsellers fall into a similar trap when
    they single out a handful of triumphant companies and distil their common traits. The winners
    may well have been audacious and single-minded, but so, in all likelihood, were countless
    bankrupt competitors whom nobody bothered to interview.
  - >-
    The same goes for the billionaire who dropped out of university and urges graduates to throw
    caution to the wind. The advice may be perfectly sincere, yet it carries about as much weight
    as a lottery winner’s endorsement of lottery tickets. Those who took an identical gamble and
    came unstuck are seldom invited to deliver speeches, and their absence from the podium is
    precisely what makes the strategy look infallible.
  - >-
    What renders the bias so insidious is that every individual fact can be impeccably accurate,
    and gathering more of the same data merely entrenches the error. The only antidote is a habit
    of mind. Before taking a pattern at face value, ask what each case had to go through in order
    to reach your attention, and what became of those that fell by the wayside.
