# The feeds that `articles:import` reads when it is given no input. List only publishers whose
# licence allows adaptations: Simplify and the games rewrite their sentences.
- url: https://globalvoices.org/feed/
  source: news
  publisher: Global Voices
  license: CC-BY-3.0
- url: https://www.gov.uk/search/news-and-communications.atom
  source: news
  publisher: GOV.UK
  license: OGL-UK-3.0
- url: https://www.nasa.gov/news-release/feed/
  source: news
  publisher: NASA
  license: US-public-domain
- url: https://www.federalreserve.gov/feeds/speeches.xml
  source: business
  publisher: Federal Reserve Board
  license: US-public-domain
- url: https://ourworldindata.org/atom.xml
  source: academic
  publisher: Our World in Data
  license: CC-BY-4.0
- url: https://elifesciences.org/rss/digests.xml
  source: academic
  publisher: eLife
  license: CC-BY-4.0
