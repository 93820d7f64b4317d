slug: shipping-container
title: The box that shrank the world
source: business
cefr: B2
publishedAt: '2026-12-29'
paragraphs:
  - >-
    Ask people to name the inventions that shaped the modern economy, and they will probably bring
    up the computer or the jet engine, while hardly anyone mentions a plain steel box. Yet without
    the shipping container, most of the things in your home would cost more, and some would never
    have reached you at all.
  - >-
    Until the 1950s, loading a ship was exhausting, dangerous and painfully slow. Dock workers
    handled sacks, barrels and crates one by one, fitting them into the hold like pieces of a
    giant puzzle. A vessel could spend as long in port as it did at sea, and a fair amount of the
    cargo went missing along the way.
  - >-
    The man who shook things up was an outsider called Malcom McLean. He ran an American trucking
    company and saw no point in unpacking goods every time they changed vehicles. In April 1956,
    his converted oil tanker, the Ideal X, set off from Newark for Houston with 58 containers on
    deck. By one widely quoted calculation, the cost of loading a ton of cargo dropped from almost
    six dollars to about sixteen cents.
  - >-
    Despite these spectacular savings, the idea took years to catch on, because the real challenge
    was persuading an entire industry to adopt the same box. Rival companies had invested heavily
    in incompatible designs, and they were understandably reluctant to back down. Only after
    lengthy negotiations in the 1960s did the industry settle on standard dimensions and corner
    fittings, so that any crane could lift any container.
  - >-
    The knock-on effects were enormous. Once transport became cheap and reliable, manufacturers no
    longer needed to be close to their customers or even to their suppliers. A single product
    could be designed on one continent, assembled on another and sold on a third. The largest
    ships now carry the equivalent of more than 20,000 small containers, with a crew of around two
    dozen.
  - >-
    Not everyone came out ahead. Huge numbers of dock workers were laid off, and historic
    waterfronts in London and New York fell silent as trade moved to deeper, more spacious ports.
    The system also leaves little room for error. In 2021, a single ship blocked the Suez Canal
    for six days and held up hundreds of others.
  - >-
    The takeaway for any business is that a breakthrough doesn’t have to be sophisticated.
    Sometimes the hard part is simply getting everyone on the same page.
