- term: game changer
  kind: idiom
  partOfSpeech: noun
  definition: something that changes a situation completely
  example: Same-day delivery was a game changer.
  register: neutral
  level: B2
  goals: [work]

- term: cutting-edge
  variants: [bleeding edge, leading edge]
  kind: idiom
  partOfSpeech: adjective
  definition: the most advanced
  example: The lab uses cutting-edge equipment.
  register: neutral
  level: B2
  goals: [work, study]

- term: state-of-the-art
  kind: idiom
  partOfSpeech: adjective
  definition: using the newest and best methods
  example: They built a state-of-the-art factory.
  register: neutral
  level: B2
  goals: [work, study]

- term: ahead of the curve
  variants: [ahead of the game]
  kind: idiom
  partOfSpeech: adjective
  definition: more advanced than others
  example: Research keeps us ahead of the curve.
  register: neutral
  level: C1
  goals: [work]

- term: raise the bar
  variants: [set the bar high]
  kind: idiom
  partOfSpeech: verb
  definition: to set a higher standard
  example: Their new app raises the bar for everyone.
  register: neutral
  level: B2
  goals: [work]

- term: push the envelope
  kind: idiom
  partOfSpeech: verb
  definition: to go beyond the usual limits
  example: Our designers like to push the envelope.
  register: neutral
  level: C1
  goals: [work]

- term: competitive edge
  variants: [competitive advantage]
  kind: collocation
  partOfSpeech: noun
  definition: something that makes you better than rivals
  example: Fast support gives us a competitive edge.
  register: neutral
  level: B2
  goals: [work]

- term: unique selling point
  variants: [USP, selling point]
  kind: jargon
  partOfSpeech: noun
  definition: a feature that makes a product attractive or different
  example: Battery life is our unique selling point.
  register: neutral
  level: B2
  goals: [work]

- term: value proposition
  kind: jargon
  partOfSpeech: noun
  definition: the reason a customer should choose your product
  example: 'Our value proposition is simple: we save you time.'
  register: formal
  level: C1
  goals: [work]

- term: value-add
  variants: [added value]
  kind: jargon
  partOfSpeech: noun
  definition: an extra benefit
  example: The training is a real value-add.
  register: neutral
  level: C1
  goals: [work]

- term: add value
  kind: collocation
  partOfSpeech: verb
  definition: to make something more useful or worth more
  example: Does this meeting add any value?
  register: neutral
  level: B2
  goals: [work]

- term: pain point
  kind: jargon
  partOfSpeech: noun
  definition: a problem that keeps troubling customers or staff
  example: Slow checkout is a major pain point.
  register: neutral
  level: B2
  goals: [work]

- term: use case
  kind: jargon
  partOfSpeech: noun
  definition: a situation in which a product is used
  example: The main use case is booking travel.
  register: neutral
  level: B2
  goals: [work]

- term: business case
  kind: jargon
  partOfSpeech: noun
  definition: the reasons why something is worth the money
  example: You’ll need a business case for the new role.
  register: neutral
  level: C1
  goals: [work]

- term: target audience
  variants: [target market]
  kind: collocation
  partOfSpeech: noun
  definition: the people that something is made for
  example: Our target audience is young parents.
  register: neutral
  level: B1
  goals: [work]

- term: market share
  kind: collocation
  partOfSpeech: noun
  definition: a company’s part of all sales in a market
  example: We gained market share in Asia.
  register: neutral
  level: B2
  goals: [work]

- term: gap in the market
  kind: collocation
  partOfSpeech: noun
  definition: a need that no product meets yet
  example: They spotted a gap in the market.
  register: neutral
  level: B2
  goals: [work]

- term: corner the market
  kind: idiom
  partOfSpeech: verb
  definition: to control most sales of a product
  example: One firm has cornered the market.
  register: neutral
  level: C1
  goals: [work]

- term: gain traction
  variants: [get traction]
  kind: collocation
  partOfSpeech: verb
  definition: to start to become popular or accepted
  example: The idea is gaining traction.
  register: neutral
  level: C1
  goals: [work]

- term: gain momentum
  variants: [build momentum]
  kind: collocation
  partOfSpeech: verb
  definition: to develop faster and more strongly
  example: The campaign is gaining momentum.
  register: neutral
  level: C1
  goals: [work, exams]

- term: take off
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to suddenly become successful
  example: Sales took off after the review.
  otherSenses:
    - definition: to leave the ground
      example: The plane took off an hour late.
    - definition: to remove clothing
      example: Please take your shoes off.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: catch on
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to become popular
  example: The feature never really caught on.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: branch out
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to start doing something new and different
  example: The café is branching out into catering.
  register: neutral
  level: C1
  goals: [work]

- term: break into
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to start to succeed in a new market or career
  example: We hope to break into the German market.
  otherSenses:
    - definition: to enter a building by force
      example: Thieves broke into the house.
  register: neutral
  level: B2
  goals: [work]

- term: tap into
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to make use of a source of something
  example: We want to tap into the student market.
  register: neutral
  level: C1
  goals: [work]

- term: team up
  variants: [team up with]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to join others to do something
  example: We teamed up with a local charity.
  register: neutral
  level: B2
  goals: [work]

- term: spin off
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to turn part of a company into a separate one
  example: They spun off the software unit.
  register: neutral
  level: C1
  goals: [work]

- term: buy out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to buy someone’s share of a business
  example: She bought out her partner.
  register: neutral
  level: C1
  goals: [work]

- term: turn around
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to make something that was failing succeed
  example: The new chief turned the company around.
  otherSenses:
    - definition: to face the opposite way
      example: He turned around and waved.
  register: neutral
  level: B2
  goals: [work]

- term: shake up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to make big changes to an organisation
  example: The new director shook things up.
  register: neutral
  level: C1
  goals: [work]

- term: stand out
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to be easy to notice or clearly better
  example: Her application really stood out.
  register: neutral
  level: B1
  goals: [work, study, dailyLife]

- term: set apart
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to make something different and better
  example: Service is what sets us apart.
  register: neutral
  level: C1
  goals: [work]

- term: live up to
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to be as good as expected
  example: The product lived up to the hype.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: fall short
  variants: [fall short of]
  kind: idiom
  partOfSpeech: verb
  definition: to fail to reach a standard
  example: Sales fell short of our forecast.
  register: neutral
  level: B2
  goals: [work, exams]

- term: lean into
  variants: [lean in]
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to accept something fully and make the most of it
  example: We should lean into our strengths.
  register: neutral
  level: C1
  goals: [work]

- term: paradigm shift
  kind: jargon
  partOfSpeech: noun
  definition: a complete change in how people think or work
  example: Cloud computing was a paradigm shift.
  register: formal
  level: C1
  goals: [work, study]

- term: synergy
  kind: jargon
  partOfSpeech: noun
  definition: the extra benefit of working together
  example: The merger should create synergies.
  register: formal
  level: C1
  goals: [work]

- term: leverage
  kind: jargon
  partOfSpeech: verb
  definition: to use something you have to get a result
  example: We can leverage our existing network.
  register: formal
  level: C1
  goals: [work]

- term: pivot
  kind: jargon
  partOfSpeech: verb
  definition: to change business direction
  example: The startup pivoted to software.
  register: neutral
  level: C1
  goals: [work]

- term: core competency
  variants: [core competence]
  kind: jargon
  partOfSpeech: noun
  definition: something a company or person does especially well
  example: Logistics is our core competency.
  register: formal
  level: C1
  goals: [work]

- term: north star
  kind: jargon
  partOfSpeech: noun
  definition: the main goal that guides all decisions
  example: Customer trust is our north star.
  literalUse:
    cues: [sky, night, sailor]
    example: The North Star shines in the night sky.
  register: neutral
  level: C1
  goals: [work]

- term: key performance indicator
  variants: [KPI]
  kind: jargon
  partOfSpeech: noun
  definition: a number used to measure success
  example: Response time is a key performance indicator.
  register: neutral
  level: B2
  goals: [work]

- term: OKR
  kind: jargon
  partOfSpeech: noun
  definition: 'objectives and key results: a goal with measures of success'
  example: We set our OKRs every quarter.
  register: neutral
  level: C1
  goals: [work]

- term: benchmark
  kind: jargon
  partOfSpeech: noun
  definition: a standard that others are compared with
  example: Last year’s results are our benchmark.
  register: neutral
  level: B2
  goals: [work]

- term: actionable
  kind: jargon
  partOfSpeech: adjective
  definition: clear enough to act on
  example: Give feedback that is actionable.
  register: neutral
  level: C1
  goals: [work]

- term: scalable
  kind: jargon
  partOfSpeech: adjective
  definition: able to grow without problems
  example: Manual checks aren’t scalable.
  register: neutral
  level: C1
  goals: [work]

- term: at scale
  kind: expression
  partOfSpeech: adverb
  definition: in very large amounts or numbers
  example: The method is hard to use at scale.
  register: neutral
  level: C1
  goals: [work]

- term: in-house
  kind: expression
  partOfSpeech: adjective
  definition: done inside the company
  example: We do all our design in-house.
  register: neutral
  level: B2
  goals: [work]

- term: off-the-shelf
  kind: idiom
  partOfSpeech: adjective
  definition: ready-made rather than specially built
  example: An off-the-shelf tool will do.
  literalUse:
    cues: [book, take, jar]
    example: She took a book off the shelf.
  register: neutral
  level: C1
  goals: [work]

- term: one-size-fits-all
  kind: idiom
  partOfSpeech: adjective
  definition: meant to suit everyone, and so often suiting few
  example: There’s no one-size-fits-all answer.
  register: neutral
  level: B2
  goals: [work, exams]

- term: silver bullet
  variants: [magic bullet]
  kind: idiom
  partOfSpeech: noun
  definition: a simple solution to a hard problem
  example: New software isn’t a silver bullet.
  register: neutral
  level: C1
  goals: [work, exams]

- term: secret sauce
  kind: idiom
  partOfSpeech: noun
  definition: the special thing that brings success
  example: Our secret sauce is the data.
  register: informal
  level: C1
  goals: [work]

- term: sweet spot
  kind: idiom
  partOfSpeech: noun
  definition: the point that gives the best result
  example: Ten pounds a month is the sweet spot.
  register: informal
  level: C1
  goals: [work]

- term: table stakes
  kind: jargon
  partOfSpeech: noun
  definition: the minimum needed to compete
  example: Free delivery is table stakes now.
  register: neutral
  level: C1
  goals: [work]

- term: bells and whistles
  kind: idiom
  partOfSpeech: noun
  definition: attractive extra features
  example: We don’t need all the bells and whistles.
  register: informal
  level: C1
  goals: [work]

- term: bread and butter
  kind: idiom
  partOfSpeech: noun
  definition: the main source of income
  example: Repairs are our bread and butter.
  literalUse:
    cues: [eat, breakfast, jam, tea]
    example: We ate bread and butter.
  register: neutral
  level: C1
  goals: [work]

- term: cash cow
  kind: idiom
  partOfSpeech: noun
  definition: a product that earns steady, large profits
  example: Printer ink is their cash cow.
  register: neutral
  level: C1
  goals: [work]

- term: elevator pitch
  kind: jargon
  partOfSpeech: noun
  definition: a very short, persuasive summary
  example: Give me your elevator pitch.
  register: neutral
  level: B2
  goals: [work]

- term: sales pitch
  kind: collocation
  partOfSpeech: noun
  definition: a talk meant to persuade someone to buy
  example: His sales pitch lasted five minutes.
  register: neutral
  level: B2
  goals: [work]

- term: cold call
  kind: jargon
  partOfSpeech: noun
  definition: a sales call to someone who does not expect it
  example: I made forty cold calls today.
  register: neutral
  level: B2
  goals: [work]

- term: thought leader
  variants: [thought leadership]
  kind: jargon
  partOfSpeech: noun
  definition: an expert whose ideas influence a field
  example: She’s a thought leader in retail.
  register: neutral
  level: C1
  goals: [work]

- term: early adopter
  kind: jargon
  partOfSpeech: noun
  definition: someone who uses a new product before most people
  example: Early adopters forgive a few bugs.
  register: neutral
  level: C1
  goals: [work]

- term: go-to-market
  kind: jargon
  partOfSpeech: adjective
  definition: about how a product will be launched and sold
  example: What’s our go-to-market plan?
  register: neutral
  level: C1
  goals: [work]

- term: churn rate
  variants: [customer churn]
  kind: jargon
  partOfSpeech: noun
  definition: the share of customers who leave
  example: Our churn rate fell to two per cent.
  register: neutral
  level: C1
  goals: [work]

- term: touchpoint
  kind: jargon
  partOfSpeech: noun
  definition: a moment of contact with a customer
  example: Every touchpoint should feel the same.
  register: neutral
  level: C1
  goals: [work]

- term: customer-facing
  variants: [client-facing]
  kind: expression
  partOfSpeech: adjective
  definition: dealing directly with customers
  example: It’s a customer-facing role.
  register: neutral
  level: C1
  goals: [work]

- term: across the board
  kind: idiom
  partOfSpeech: adverb
  definition: affecting everyone or everything
  example: Costs rose across the board.
  register: neutral
  level: C1
  goals: [work]

- term: business as usual
  kind: idiom
  partOfSpeech: phrase
  definition: things continuing in the normal way
  example: It’s business as usual during the move.
  register: neutral
  level: B2
  goals: [work]

- term: status quo
  kind: idiom
  partOfSpeech: noun
  definition: the way things are now
  example: She likes to challenge the status quo.
  register: formal
  level: C1
  goals: [work, exams]

- term: rule of thumb
  kind: idiom
  partOfSpeech: noun
  definition: a rough practical guide
  example: As a rule of thumb, allow a week for testing.
  register: neutral
  level: B2
  goals: [work, study]

- term: tip of the iceberg
  kind: idiom
  partOfSpeech: noun
  definition: a small visible part of a much bigger problem
  example: These complaints are the tip of the iceberg.
  register: neutral
  level: B2
  goals: [work, exams]

- term: uphill battle
  variants: [uphill struggle]
  kind: idiom
  partOfSpeech: noun
  definition: a very difficult task
  example: Changing habits is an uphill battle.
  register: neutral
  level: C1
  goals: [work]

- term: double-edged sword
  kind: idiom
  partOfSpeech: noun
  definition: something with both good and bad effects
  example: Fast growth is a double-edged sword.
  register: neutral
  level: C1
  goals: [work, exams]

- term: wake-up call
  kind: idiom
  partOfSpeech: noun
  definition: an event that shows you must change
  example: Losing that client was a wake-up call.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: tipping point
  kind: idiom
  partOfSpeech: noun
  definition: the moment when a change becomes unstoppable
  example: Electric cars have reached a tipping point.
  register: neutral
  level: C1
  goals: [work, exams]

- term: knock-on effect
  variants: [ripple effect, domino effect]
  kind: collocation
  partOfSpeech: noun
  definition: an indirect result that spreads
  example: The delay had a knock-on effect on sales.
  register: neutral
  level: C1
  goals: [work, exams]

- term: grey area
  variants: [gray area]
  kind: idiom
  partOfSpeech: noun
  definition: a situation where the rules are unclear
  example: Using personal phones is a grey area.
  register: neutral
  level: B2
  goals: [work, study]

- term: can of worms
  kind: idiom
  partOfSpeech: noun
  definition: a matter that creates many new problems
  example: Changing job titles would open a can of worms.
  register: informal
  level: C1
  goals: [work]

- term: put all your eggs in one basket
  kind: idiom
  partOfSpeech: verb
  definition: to depend completely on one thing
  example: Don’t put all your eggs in one basket.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: miss the boat
  kind: idiom
  partOfSpeech: verb
  definition: to lose a chance by being too slow
  example: We missed the boat on video.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: miss the mark
  kind: idiom
  partOfSpeech: verb
  definition: to fail to achieve what was intended
  example: The advert missed the mark.
  register: neutral
  level: C1
  goals: [work]

- term: jump on the bandwagon
  kind: idiom
  partOfSpeech: verb
  definition: to join something because it is popular
  example: Every brand jumped on the bandwagon.
  register: informal
  level: C1
  goals: [work]

- term: pave the way
  kind: idiom
  partOfSpeech: verb
  definition: to make something possible later
  example: The pilot paved the way for a full launch.
  register: neutral
  level: C1
  goals: [work, study, exams]

- term: lay the groundwork
  kind: idiom
  partOfSpeech: verb
  definition: to do the early work that something needs
  example: This year we laid the groundwork for growth.
  register: neutral
  level: C1
  goals: [work, study]

- term: switch gears
  variants: [shift gears, change gears]
  kind: idiom
  partOfSpeech: verb
  definition: to change topic or way of working
  example: Let’s switch gears and talk about hiring.
  register: neutral
  level: C1
  goals: [work]

- term: weather the storm
  kind: idiom
  partOfSpeech: verb
  definition: to survive a difficult period
  example: Our savings helped us weather the storm.
  register: neutral
  level: C1
  goals: [work]

- term: hit the nail on the head
  kind: idiom
  partOfSpeech: verb
  definition: to describe something exactly right
  example: You hit the nail on the head.
  register: informal
  level: B2
  goals: [work, dailyLife]

- term: apples to apples
  variants: [apples-to-apples comparison]
  kind: idiom
  partOfSpeech: phrase
  definition: comparing things that are truly alike
  example: Use the same month so we compare apples to apples.
  register: neutral
  level: C1
  goals: [work]

- term: apples and oranges
  variants: [apples to oranges]
  kind: idiom
  partOfSpeech: phrase
  definition: things too different to compare
  example: Comparing the two markets is apples and oranges.
  literalUse:
    cues: [buy, eat, fruit, kilo]
    example: We bought apples and oranges.
  register: neutral
  level: C1
  goals: [work]

- term: connect the dots
  variants: [join the dots]
  kind: idiom
  partOfSpeech: verb
  definition: to see how separate facts are related
  example: Nobody connected the dots until sales fell.
  register: neutral
  level: C1
  goals: [work]

- term: drink the Kool-Aid
  kind: idiom
  partOfSpeech: verb
  definition: to believe in something without question; some find the phrase tasteless
  example: He has really drunk the Kool-Aid.
  register: informal
  level: C1
  goals: [work]

- term: run it up the flagpole
  kind: idiom
  partOfSpeech: verb
  definition: to suggest an idea to see how people react
  example: Let’s run it up the flagpole and see what they say.
  register: informal
  level: C1
  goals: [work]

- term: where the rubber meets the road
  variants: [rubber meets the road]
  kind: idiom
  partOfSpeech: phrase
  definition: the point where an idea is tested in practice
  example: Delivery is where the rubber meets the road.
  register: informal
  level: C1
  goals: [work]

- term: the writing is on the wall
  variants: [writing on the wall]
  kind: idiom
  partOfSpeech: phrase
  definition: there are clear signs that something will fail
  example: With sales this low, the writing is on the wall.
  register: neutral
  level: C1
  goals: [work]

- term: think on your feet
  kind: idiom
  partOfSpeech: verb
  definition: to react and decide quickly
  example: In sales you have to think on your feet.
  register: neutral
  level: C1
  goals: [work]

- term: due diligence
  kind: jargon
  partOfSpeech: noun
  definition: careful checks before a deal
  example: We did our due diligence before investing.
  register: formal
  level: C1
  goals: [work]
