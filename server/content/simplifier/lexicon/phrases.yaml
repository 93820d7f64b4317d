- context: phrase
  examples:
    We meet on a daily basis.: We meet every day.
    Milk is the major source of calcium.: Milk is the main source of calcium.
  counterExamples:
    - They read On a Daily Basis.
    - They make choices that impact on our homes.
  replacements:
    ', most notably': ', especially'
    ', notably': ', especially'
    a combination of: a mix of
    a decade ago: ten years ago
    a decade earlier: ten years earlier
    a decade later: ten years later
    a decline in: a fall in
    a decrease in: a fall in
    a decrease of: a fall of
    a different location: a different place
    a fortnight: two weeks
    a genre of: a kind of
    a good deal more: a lot more
    a good many: many
    a great deal: a lot
    a great many: many
    a great variety of: many different
    a host of other: many other
    a large part of: much of
    a large portion of: much of
    a large proportion of: a large part of
    a large range of: many different
    a large variety of: many different
    a lengthy period: a long time
    a long period of time: a long time
    a major factor: an important factor
    a major impact: a big effect
    a major role: an important role
    a major source: an important source
    a method to: a way to
    a negative impact: a bad effect
    a new form of: a new kind of
    a new method to: a new way to
    a new type of: a new kind of
    a number of different: several
    a number of other: several other
    a number of reasons: several reasons
    a number of ways: several ways
    a period of several: several
    a period of time: a time
    a portion of: part of
    a positive impact: a good effect
    a prolonged period: a long time
    a range of different: different
    a range of other: other
    a reduced risk: a lower risk
    a reduction in: a drop in
    a sense of:
      a feeling of: achievement, belonging, fear, frustration, guilt, hope, loss, pride, relief, urgency
    a series of:
      several:
        article, attack, book, change, event, experiment, explosion, injury, interview, letter,
        measure, meeting, problem, question, raid, report, scandal, step, study, talk, test, trial
    a short period of time: a short time
    a shortage of: a lack of
    a significant impact: a big effect
    a significant portion of: much of
    a similar number of: about the same number of
    a small fraction of: a small part of
    a small proportion of: a small share of
    a substantial proportion of: a large part of
    a succession of: a series of
    a sum of money: an amount of money
    a tiny fraction of: a tiny part of
    a type of: a kind of
    a variety of different: different
    a variety of other: other
    a variety of ways: different ways
    a victory: a win
    a wide range of different: many different
    a wide range of other: many other
    a wide variety of: many different
    absolutely essential: essential
    across the globe: around the world
    ad infinitum: forever
    added bonus: bonus
    advance planning: planning
    after her death: after she died
    after his death: after he died
    alcohol consumption: drinking
    all across: across
    all of a sudden: suddenly
    all of the: all the
    all over the globe: all over the world
    almost a decade: almost ten years
    also known as: also called
    also referred to as: also called
    also termed: also called
    alternatively known as: also called
    am able to: can
    am unable to: cannot
    amongst: among
    an absence of: a lack of
    an extended period: a long time
    an increase in: a rise in
    an increase of: a rise of
    an increased risk: a higher risk
    an individual who: a person who
    an integral part: a key part
    an opportunity: a chance
    an opportunity for: a chance for
    an opportunity to: a chance to
    and also: and
    and consequently: and so
    and hence: and so
    and television: and TV
    and thereby: and so
    and therefore: and so
    and thus: and so
    any and all: all
    any type of: any kind of
    are able to: can
    are also able to: can also
    are capable of being: can be
    are currently: are now
    are currently being: are being
    are dependent on: depend on
    are no longer able to: can no longer
    are not able to: cannot
    are now able to: can now
    are obliged to: have to
    are only able to: can only
    are permitted to: are allowed to
    are required to be: must be
    are unable to: cannot
    around the globe: around the world
    as anticipated: as expected
    as to how: how
    as to whether: whether
    as to why: why
    as well as being: besides being
    as well as this: also
    as yet: so far
    at a later date: later
    at a later stage: later
    at a rapid pace: quickly
    at an earlier date: earlier
    at an increasing rate: faster and faster
    at first glance: at first
    at increased risk: at higher risk
    at present: now
    at that point in time: then
    at the beginning of: at the start of
    at the moment: now
    at the outset: at the start
    at the present moment: now
    at the present time: now
    at the time of her death: when she died
    at the time of his death: when he died
    at this moment in time: now
    at this point in time: now
    at times: sometimes
    at which point: and then
    before her death: before she died
    before his death: before he died
    both of the: both
    but rather: but
    by and large: mostly
    by the use of: by using
    came to be called: was later called
    closely resemble: look a lot like
    closely resembles: looks a lot like
    collectively known as: together called
    combined together: combined
    'commented :': 'said:'
    commonly known as: often called
    commonly referred to as: often called
    completely destroyed: destroyed
    component parts: parts
    consisting of: made up of
    consists of: is made up of
    constituent parts: parts
    continues to be: is still
    conventional wisdom: popular belief
    critically important: very important
    currently known as: now called
    days previously: days earlier
    during her childhood: as a child
    during her lifetime: during her life
    during his childhood: as a child
    during his lifetime: during his life
    during their lifetime: during their life
    each and every: every
    each one of: each of
    educational institutions: schools and colleges
    electricity consumption: electricity use
    en route to: on the way to
    end result: result
    energy consumption: energy use
    ever since then: since then
    every single: every
    exactly identical: exactly the same
    final outcome: result
    financial assistance: financial help
    firms: companies
    first began: began
    first ever: first
    first started: started
    five decades: fifty years
    five different: five
    flora and fauna: plants and animals
    for a considerable time: for a long time
    for a decade: for ten years
    for a long period: for a long time
    for a number of years: for years
    for a period of time: for a while
    for a short period: for a short time
    for a variety of reasons: for different reasons
    for decades: for many years
    for instance: for example
    for millennia: for thousands of years
    for some considerable time: for a long time
    for the construction of: for building
    for the creation of: for creating
    for the detection of: for finding
    for the development of: for developing
    for the establishment of: for setting up
    for the first time ever: for the first time
    for the manufacture of: for making
    for the most part: mostly
    for the preparation of: for preparing
    for the prevention of: for preventing
    for the production of: for making
    for the promotion of: for promoting
    for the protection of: for protecting
    for the purchase of: for buying
    for the removal of: for removing
    for the storage of: for storing
    for the time being: for now
    for the transportation of: for carrying
    for the treatment of: for treating
    formerly called: once called
    formerly known as: once called
    forthwith: at once
    four decades: forty years
    four different: four
    four separate: four
    free of charge: free
    from all over the globe: from all over the world
    from the outset: from the start
    from time to time: sometimes
    fuel consumption: fuel use
    full-time employment: full-time work
    further details: more details
    further information: more information
    further research: more research
    future plans: plans
    general consensus: agreement
    generally negative:
      mostly bad: review
    generally positive:
      mostly good: review
    global economy: world economy
    had previously: had earlier
    had yet to be: had not yet been
    has the ability to: can
    has the capability to: can
    has the potential to: could
    has yet to be: has not yet been
    have the ability to: can
    have the potential to: could
    have yet to be: have not yet been
    he was required to: he had to
    health care professionals: health workers
    healthcare professionals: health workers
    her numerous: her many
    highly likely: very likely
    highly unlikely: very unlikely
    his numerous: his many
    human beings: people
    if necessary: if needed
    if required: if needed
    immediately after: right after
    immediately before: just before
    immediately following: right after
    impact on: effect on
    in a bid to: to try to
    in a matter of: in
    in a similar fashion: in a similar way
    in a similar manner: in a similar way
    in a variety of ways: in different ways
    in addition to this: also
    in all likelihood: very probably
    in all probability: very probably
    in amongst: among
    in an attempt to: to try to
    in an effort to: to try to
    in between the: between the
    in case of emergency: in an emergency
    in certain circumstances: in some cases
    in contravention of: against
    in due course: in time
    in her youth: when she was young
    in his youth: when he was young
    in its entirety: in full
    in jeopardy: in danger
    in many cases: often
    in many instances: in many cases
    in modern times: today
    in most cases: usually
    in most instances: in most cases
    in numerous ways: in many ways
    in order for: for
    in order to: to
    in peril: in danger
    in perpetuity: forever
    in recent days: in the last few days
    in recent decades: in the last few decades
    in recent months: in the last few months
    in recent times: recently
    in recent weeks: in the last few weeks
    in recent years: in the last few years
    in some cases: sometimes
    in some circumstances: in some cases
    in some instances: in some cases
    in spite of this: even so
    in subsequent years: in later years
    in such a manner: in such a way
    in such circumstances: in such cases
    in that instance: in that case
    in that same year: that year
    in the central part of: in the middle of
    in the coming days: in the next few days
    in the coming months: in the next few months
    in the coming weeks: in the next few weeks
    in the coming years: in the next few years
    in the early part of: early in
    in the eastern part of: in the east of
    in the final analysis: in the end
    in the first instance: first
    in the foreseeable future: in the near future
    in the initial stages: at first
    in the later part of: late in
    in the latter part of: late in
    in the majority of cases: usually
    in the meantime: meanwhile
    in the near future: soon
    in the near term: in the short term
    in the northern part of: in the north of
    in the not too distant future: soon
    in the present day: today
    in the process of being: being
    in the same manner: in the same way
    in the same year: that year
    in the southern part of: in the south of
    in the surrounding area: in the area around
    in the vicinity: nearby
    in the western part of: in the west of
    in their entirety: in full
    in these circumstances: in this situation
    in this instance: in this case
    in this manner: in this way
    in various ways: in different ways
    in violation of: against
    increases in: rises in
    increasingly more: more and more
    individuals who: people who
    initially known as: first called
    intends to: plans to
    inter alia: among other things
    into the atmosphere: into the air
    is able to: can
    is also able to: can also
    is capable of being: can be
    is currently: is now
    is currently being: is being
    is dependent on: depends on
    is dependent upon: depends on
    is in need of: needs
    is no longer able to: can no longer
    is not able to: cannot
    is now able to: can now
    is obliged to: has to
    is only able to: can only
    is permitted to: is allowed to
    is presently: is now
    is required to be: must be
    is unable to: cannot
    is yet to be: has not yet been
    its numerous: its many
    joined together: joined
    large sums of money: a lot of money
    law enforcement officers: police officers
    less significant: less important
    living organisms: living things
    local residents: local people
    may be required to: may have to
    means of transportation: way to travel
    medical practitioners: doctors
    merged together: merged
    mixed together: mixed
    months previously: months earlier
    more commonly: more often
    more commonly known as: more often called
    more difficult: harder
    more effectively: better
    more frequently: more often
    more quickly: faster
    more rapid: faster
    more rapidly: faster
    more readily: more easily
    more significant: more important
    more wealthy: richer
    mortality rate: death rate
    mortality rates: death rates
    most commonly: most often
    most difficult: hardest
    most frequently: most often
    most notably: especially
    most prominent: best-known
    most significant: most important
    most well known: best known
    most well-known: best-known
    nearly a decade: almost ten years
    no further: no more
    null and void: invalid
    of their own accord: by choice
    of vital importance: very important
    off of: off
    often referred to as: often called
    on a case-by-case basis: case by case
    on a daily basis: every day
    on a monthly basis: every month
    on a number of occasions: several times
    on a permanent basis: permanently
    on a regular basis: regularly
    on a temporary basis: temporarily
    on a voluntary basis: by choice
    on a weekly basis: every week
    on a yearly basis: every year
    on an annual basis: every year
    on an unprecedented scale: on a scale never seen before
    on many occasions: many times
    on numerous occasions: many times
    on several occasions: several times
    on television: on TV
    on the brink of: close to
    on the verge of: close to
    on two occasions: twice
    once again: again
    one another: each other
    one of a number of: one of several
    one of the largest: one of the biggest
    one of the most well-known: one of the best-known
    opportunities to: chances to
    originally called: first called
    originally known as: first called
    other organisms: other living things
    our requirements: our needs
    over a decade: over ten years
    over recent months: over the last few months
    over recent years: over the last few years
    over the past decade: over the past ten years
    paid employment: paid work
    past experience: experience
    past history: history
    per annum: per year
    per capita: per person
    per day: a day
    per hour: an hour
    per minute: a minute
    per month: a month
    per night: a night
    per second: a second
    per week: a week
    per year: a year
    period of time: period
    periods of time: periods
    persons: people
    pharma industry: drug industry
    pharmaceutical companies: drug companies
    pharmaceutical company: drug company
    pharmaceutical firms: drug companies
    pharmaceutical industry: drug industry
    place of employment: workplace
    place of residence: home
    popularly known as: often called
    power consumption: power use
    previously known as: once called
    prior to that: before that
    regardless of how: no matter how
    regardless of what: no matter what
    regardless of where: no matter where
    regardless of whether: no matter whether
    relatively easily: fairly easily
    relatively quickly: fairly quickly
    relatively recently: fairly recently
    'remarked :': 'said:'
    resulting in: leading to
    second largest: second biggest
    senior citizens: older people
    she was required to: she had to
    shortly after: soon after
    shortly afterwards: soon after
    shortly before: just before
    shortly thereafter: soon after
    six different: six
    so as to: to
    some form of: some kind of
    some of the time: sometimes
    some sort of: some kind of
    sometimes referred to as: sometimes called
    soon afterwards: soon after
    soon thereafter: soon after
    'stated :': 'said:'
    still continue: continue
    still continues: continues
    television and: TV and
    television channel: TV channel
    television channels: TV channels
    television drama: TV drama
    television dramas: TV dramas
    television film: TV film
    television network: TV network
    television presenter: TV presenter
    television program: TV program
    television programme: TV programme
    television programmes: TV programmes
    television programs: TV programs
    television series: TV series
    television sets: TVs
    television show: TV show
    television shows: TV shows
    television station: TV station
    television stations: TV stations
    than a decade: than ten years
    than anticipated: than expected
    that same day: that day
    that same month: that month
    that same year: that year
    the absence of: the lack of
    the assumption that: the idea that
    the beginning of: the start of
    the best opportunity: the best chance
    the decline in: the fall in
    the decrease in: the fall in
    the eastern portion of: the east of
    the elderly: older people
    the entire: the whole
    the establishment of: the creation of
    the exact same: the same
    the first ever: the first
    the following day: the next day
    the following month: the next month
    the following morning: the next morning
    the following season: the next season
    the following spring: the next spring
    the following summer: the next summer
    the following week: the next week
    the following winter: the next winter
    the following year: the next year
    the general public: the public
    the greater part of: most of
    the hypothesis that: the idea that
    the impact of: the effect of
    the impacts of: the effects of
    the increase in: the rise in
    the latter half: the second half
    the latter part: the later part
    the legislation: the law
    the major cause: the main cause
    the major factor: the main factor
    the major reason: the main reason
    the major source: the main source
    the majority of the: most of the
    the manner in which: how
    the next decade: the next ten years
    the northern portion of: the north of
    the notion that: the idea that
    the numerous: the many
    the only opportunity: the only chance
    the onset of: the start of
    the opportunity to: the chance to
    the optimal: the best
    the optimum: the best
    the outbreak of war: the start of war
    the past decade: the past ten years
    the past few: the last few
    the preceding year: the year before
    the premise that: the idea that
    the previous day: the day before
    the previous evening: the evening before
    the previous month: the month before
    the previous night: the night before
    the previous season: the season before
    the previous week: the week before
    the previous year: the year before
    the probability of: the chance of
    the probability that: the chance that
    the reason why: the reason
    the remainder: the rest
    the same exact: the same
    the same location: the same place
    the same time period: the same period
    the second-largest: the second-biggest
    the southern portion of: the south of
    the subsequent year: the next year
    the third-largest: the third-biggest
    the time period: the period
    the utilization of: the use of
    the very first: the first
    the very same: the same
    the western portion of: the west of
    the whole of the: the whole
    their numerous: their many
    their requirements: their needs
    these organisms: these living things
    these particular: these
    third largest: third biggest
    this hypothesis: this idea
    this legislation: this law
    this location: this place
    this particular: this
    this type of: this kind of
    three decades: thirty years
    three different: three
    three separate: three
    through the use of: by using
    throughout her life: all her life
    throughout his life: all his life
    throughout history: all through history
    throughout the country: across the country
    throughout the world: around the world
    throughout the year: all year
    thus far: so far
    to a certain extent: partly
    to a considerable extent: largely
    to a great extent: largely
    to a large extent: largely
    to all intents and purposes: in effect
    to no avail: without success
    to some extent: partly
    to the fullest extent: fully
    toward the end of: near the end of
    towards the end of: near the end of
    two decades: twenty years
    two separate: two
    under certain circumstances: in some cases
    until her death: until she died
    until his death: until he died
    up until: until
    urban areas: towns and cities
    varieties of: kinds of
    various different: different
    various other: other
    vast sums of money: a lot of money
    very unique: unique
    vitally important: very important
    was forced to: had to
    was formerly: was once
    was no longer able to: could no longer
    was not able to: could not
    was obliged to: had to
    was required to be: had to be
    was unable to: could not
    water consumption: water use
    we are required to: we must
    went on to be: was later
    went on to play: later played
    went on to win: later won
    were forced to: had to
    were no longer able to: could no longer
    were not able to: could not
    were obliged to: had to
    were required to be: had to be
    were unable to: could not
    when necessary: when needed
    when required: when needed
    whenever possible: when possible
    where necessary: where needed
    wherever possible: where possible
    whilst: while
    widely known: well known
    will be required to: will have to
    with ease: easily
    with the intention of: with the aim of
    with the objective of: with the aim of
    within a decade: within ten years
    within a matter of: within
    within the: in the
    without delay: at once
    would be required to: would have to
    years previously: years earlier
    you are required to: you must
    young individuals: young people
    your requirements: your needs
  exceptions:
    a great deal: for, of, on, with
    a method to: her, his, the, their
    a portion of: in
    a series of: first, in, of, the
    a victory: for
    all of the: and, of
    at present: level, price, rate, value
    at the moment: a, he, i, it, of, she, that, the, they, we, when, you
    at times: all, certain, like, of, other, such, that, when
    at which point: in, the
    but rather: than
    consisting of: nonspecific
    firms: accountancy, accounting, law, legal, up
    had previously: been
    impact on: can, could, may, might, not, that, they, to, which, who, will, would
    increases in: it
    less significant: statistically
    more difficult: a, and
    more frequently: applied, used
    more significant: statistically
    most commonly: the
    most significant: statistically
    no further: go, purpose, than
    one another: to
    per day: mg
    persons: displaced, interested, missing
    shortly after: very
    the absence of: in
    the elderly: couple, lady, man, patient, people, population, woman
    the entire: entire
    the following day: on
    the impact of: asteroid, blast, bullet, collision, comet, crash, eliminate, meteorite
    the legislation: of
    varieties of: and
    within the:
      and, bound, budget, century, confines, couple, day, deadline, decade, distance, few, first,
      foot, fortnight, framework, from, generation, grasp, hour, inch, kilometer, kilometre, km,
      last, law, lifetime, limit, margin, mean, means, meter, metre, mile, minute, moment, month,
      next, or, own, past, period, point, power, radius, range, reach, remit, right, scope, second,
      sight, space, time, week, yard, year

- context: beforeGerund
  examples:
    It is a new method of saving fuel.: It is a new way of saving fuel.
  counterExamples:
    - Choose a method of payment.
  replacements:
    a means of: a way of
    for the purpose of: for
    for the purposes of: for
    in addition to: besides
    method for: way of
    method of: way of
    methods for: ways of
    methods of: ways of
    prior to: before
    subsequent to: after
  exceptions:
    method for: the
    method of: her, his, its, my, our, the, their
    methods for: the
    methods of: her, his, its, my, our, the, their

- context: afterNumber
  examples:
    The wall is ten metres in length.: The wall is ten metres long.
  counterExamples:
    - The shots vary in length.
  replacements:
    in depth: deep
    in height: high
    in length: long
    in width: wide
    years of age: years old
  exceptions:
    years of age: at, by, from, of, over, to, under
