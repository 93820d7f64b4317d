slug: how-bees-give-directions
title: How bees give directions in the dark
source: academic
cefr: B1
publishedAt: '2027-01-04'
paragraphs:
  - >-
    Imagine that you have found a wonderful restaurant on the other side of town. You want to tell
    your friends how to get there. But you can’t speak, you have no map, and the lights are off.
    Honey bees deal with this problem every day. They solve it by dancing.
  - >-
    When a bee comes across a good field of flowers, she flies home and climbs onto one of the
    walls inside. Other bees crowd around her. She runs forward in a straight line and shakes her
    body from side to side. Then she turns, goes back to the start and does it all over again.
  - >-
    People had seen this dance for a very long time, but nobody could make sense of it. The man
    who figured it out was an Austrian scientist, Karl von Frisch. He put out dishes of sugar
    water and marked the visiting bees with paint. Then he moved the dishes and watched how the
    dance changed. The work took years, but it paid off. In 1973, he shared a Nobel Prize.
  - >-
    It turns out that the dance answers two questions. The first is how far to fly. The longer the
    bee shakes, the further away the food is. One second means very roughly one kilometre.
  - >-
    The second question is which way to go, and this is the clever part. The bees can’t see the
    sun from inside their home, so they use “up” to stand for the sun. If the dancer runs straight
    up the wall, the message is to fly towards the sun. If she runs straight down, the message is
    to fly away from it. If she runs a little to the left, the food is a little to the left of the
    sun.
  - >-
    Of course, the sun doesn’t stay in one place. Bees keep track of that, too. If a bee dances
    for a long time, she slowly changes her direction to keep up with it.
  - >-
    Bees even use the dance to make decisions. When a group needs a new home, some of them go out
    to look around. Each one that finds a good place comes back and dances for it. Better places
    get longer dances, so more bees go and check them out. In the end, one place wins, and
    thousands of bees take off together. Not many human meetings end so well.
