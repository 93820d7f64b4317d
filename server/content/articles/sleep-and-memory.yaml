slug: sleep-and-memory
title: What sleep does for a new memory
source: academic
cefr: B2
publishedAt: '2027-01-11'
paragraphs:
  - >-
    From the outside, sleep looks like a spectacular waste of time. For roughly a third of our
    lives we lie still, achieving nothing and noticing very little. It is tempting to cut back on
    it when an exam is coming up, but a century of research suggests that this is exactly the
    wrong place to economise.
  - >-
    One of the earliest clues came in 1924, when two American psychologists had a pair of students
    memorise lists of nonsense syllables. The students recalled considerably more after several
    hours asleep than after the same period awake. At the time, the explanation seemed obvious:
    nothing happens while you are asleep, so nothing gets in the way of what you have learned.
  - >-
    That turned out to be only half the story. In the 1990s, researchers recorded individual brain
    cells in rats as the animals explored their surroundings, with different cells firing in
    different locations. Later, when the rats dozed off, the same patterns of activity appeared
    again. Their brains seemed to be going over the route, and further experiments showed that the
    replay runs much faster than the original journey.
  - >-
    The cells in question belong to the hippocampus, a curved structure deep in the brain that
    picks up new information quickly. According to the leading theory, it works rather like a
    temporary notebook. During deep sleep, it repeats the day’s entries to the outer layers of the
    brain, where they are gradually woven into our long-term knowledge.
  - >-
    This process appears to matter for language learners in particular. In experiments with
    invented vocabulary, volunteers can recognise a new word straight away, but it often starts to
    interact with the words they already know only after a night’s sleep. In other words, there is
    some science behind the advice to sleep on it.
  - >-
    Before you get your hopes up, playing a recording of unfamiliar grammar under your pillow will
    not make you fluent. Sleep strengthens what you have already taken in, and it cannot make up
    for work that you never did. It is also worth bearing in mind that many sleep studies are
    small, and some striking results have not held up when repeated.
  - >-
    The practical advice, though, is fairly uncontroversial. Staying up all night tends to
    backfire, because an exhausted brain struggles both to store yesterday’s material and to
    absorb today’s. You are better off reviewing your notes in the evening, calling it a day, and
    letting the night shift take over.
