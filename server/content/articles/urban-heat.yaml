slug: urban-heat
title: Why cities stay hot after dark
source: news
cefr: B2
publishedAt: '2027-01-02'
paragraphs:
  - >-
    If you have ever cycled out of a city on a summer evening, you will know the moment when the
    air suddenly turns cool. You are not imagining it. Built-up areas are regularly a few degrees
    warmer than the surrounding countryside, and on calm, clear nights the gap can reach ten
    degrees Celsius.
  - >-
    Scientists call this the urban heat island, and it is far from a recent discovery. Luke
    Howard, the amateur weather observer who gave clouds their modern names, pointed it out in
    London in the early nineteenth century. What has changed is the number of people affected, now
    that more than half of humanity lives in towns and cities.
  - >-
    The explanation mostly comes down to materials. Brick, concrete and asphalt soak up sunshine
    all day and give off the heat slowly after sunset, rather like an oven that has just been
    switched off. Tall buildings make matters worse by blocking the breeze and trapping warmth in
    the streets. On top of that, engines and air conditioners pump out heat of their own.
  - >-
    What cities lack matters just as much. Plants draw water from the soil and release it through
    their leaves, which cools the air in the same way that sweating cools your skin. In a typical
    city centre, however, rain disappears down the drain before it has a chance to evaporate.
  - >-
    Warm nights may sound harmless, but they take a toll on the body, which relies on the cooler
    hours to recover. Elderly people and those who live alone are particularly at risk. The
    European heatwave of 2003 is estimated to have caused around 70,000 additional deaths, and it
    served as a wake-up call for governments across the continent.
  - >-
    Fortunately, many of the remedies are refreshingly simple. Pale roofs reflect sunlight instead
    of absorbing it, as villagers around the Mediterranean have long understood. Trees provide
    shade, and a shaded pavement can be dramatically cooler than one in direct sun. The catch is
    that a tree takes decades to mature, and somebody has to look after it in the meantime.
  - >-
    Air conditioning undoubtedly saves lives, but it involves a trade-off, since it cools one room
    by warming the street outside. It is also out of reach for many poorer households, whose
    neighbourhoods often have the fewest trees to begin with. A map of a city’s temperature, it
    turns out, can look remarkably like a map of its income.
