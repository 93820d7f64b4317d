- context: afterBe
  example:
    input: The mill is situated in Kent.
    output: The mill is in Kent.
  counterExample: They situated the mill well.
  replacements:
    also known as: also called
    associated with: linked to
    best known for: most famous for
    capable of being: able to be
    commonly known as: often called
    comprised of: made up of
    considered a: seen as a
    considered an: seen as an
    considered one: seen as one
    considered the: seen as the
    considered to be: seen as
    currently: now
    deemed to be: seen as
    formerly known as: once called
    founded in: started in
    generally considered: usually seen as
    headquartered in: based in
    in a position to: able to
    in attendance: present
    in close proximity to: close to
    in operation: running
    in opposition to: against
    in the vicinity of: near
    initially a: at first a
    initially an: at first an
    known as: called
    largely due to: mostly because of
    located about: about
    located along: along
    located approximately: about
    located at: at
    located between: between
    located in: in
    located inside: inside
    located near: near
    located next to: next to
    located on: 'on'
    located outside: outside
    located within: in
    mainly due to: mainly because of
    notable for: known for
    noted for: known for
    now known as: now called
    of assistance: helpful
    of benefit: helpful
    of great importance: very important
    of importance: important
    of significance: important
    often considered: often seen as
    opposed to: against
    originally a: at first a
    originally an: at first an
    otherwise known as: also called
    partly due to: partly because of
    primarily due to: mainly because of
    referred to as: called
    regarded as: seen as
    required for: needed for
    similar to: like
    situated about: about
    situated along: along
    situated at: at
    situated between: between
    situated in: in
    situated near: near
    situated on: 'on'
    situated within: in
    sometimes known as: sometimes called
    under construction: being built
    used for the purpose of: used for
    used to refer to: used to mean
    well known for: famous for
    widely considered: often seen as
    widely regarded as: often seen as

- context: opener
  example:
    input: However, prices fell.
    output: But prices fell.
  counterExample: It may, however, fall.
  replacements:
    accordingly ,: so
    additionally ,: also,
    alas ,: sadly,
    alternatively ,: or
    as a consequence ,: so
    as a result ,: so
    at present ,: now,
    be that as it may ,: even so,
    by the same token ,: in the same way,
    concurrently ,: at the same time,
    consequently ,: so
    conversely ,: on the other hand,
    crucially ,: importantly,
    despite this ,: even so,
    eventually ,: in the end,
    firstly ,: first,
    for this reason ,: so
    formerly ,: in the past,
    fortunately ,: luckily,
    furthermore ,: also,
    generally ,: in general,
    having said that ,: even so,
    hence ,: so
    henceforth ,: from now on,
    historically ,: in the past,
    hitherto ,: until now,
    however ,: but
    in actual fact ,: in fact,
    in addition ,: also,
    in conclusion ,: to sum up,
    in essence ,: basically,
    in order to: to
    in spite of this ,: even so,
    in summary ,: in short,
    in the interim ,: meanwhile,
    initially: at first
    initially ,: at first,
    it is important to note that: note that
    it is worth noting that: note that
    it should be noted that: note that
    lastly ,: finally,
    likewise ,: in the same way,
    moreover ,: also,
    nevertheless ,: still,
    nonetheless ,: still,
    normally ,: usually,
    notwithstanding ,: even so,
    nowadays ,: today,
    originally ,: at first,
    previously ,: before that,
    regrettably ,: sadly,
    secondly ,: second,
    simultaneously ,: at the same time,
    subsequently ,: later,
    that being said ,: even so,
    thereafter ,: after that,
    therefore ,: so
    thirdly ,: third,
    thus ,: so
    thus far ,: so far,
    to date ,: so far,
    ultimately ,: in the end,
    unfortunately ,: sadly,

- context: conjunction
  example:
    input: We left due to the fact that it rained.
    output: We left because it rained.
  counterExample: It sold well in the event.
  replacements:
    at such time as: when
    by virtue of the fact that: because
    despite the fact that: although
    due to the fact that: because
    during the time that: while
    for the reason that: because
    in light of the fact that: because
    in order that: so that
    in spite of the fact that: although
    in the event that: if
    in view of the fact that: because
    inasmuch as: since
    insofar as: as far as
    notwithstanding the fact that: although
    on condition that: if
    on the condition that: if
    on the grounds that: because
    owing to the fact that: because
    until such time as: until
    whereas: while
    whereupon: and then

- context: preposition
  example:
    input: We met prior to the vote.
    output: We met before the vote.
  counterExample: The delay was due to the vote.
  replacements:
    a majority of: most of
    adjacent to: next to
    akin to: like
    amidst: amid
    amongst: among
    as a consequence of: because of
    as a result of: because of
    as opposed to: rather than
    at the behest of: at the request of
    at the commencement of: at the start of
    at the conclusion of: at the end of
    at the outset of: at the start of
    atop: on top of
    beneath: under
    by means of: using
    by reason of: because of
    by virtue of: because of
    due to: because of
    during the course of: during
    for the duration of: throughout
    for the purposes of: for
    in accordance with: in line with
    in addition to: besides
    in advance of: before
    in close proximity to: close to
    in collaboration with: together with
    in comparison to: compared to
    in comparison with: compared with
    in compliance with: in line with
    in conjunction with: along with
    in cooperation with: together with
    in lieu of: instead of
    in light of: because of
    in place of: instead of
    in proximity to: near
    in spite of: despite
    in tandem with: along with
    in the absence of: without
    in the aftermath of: after
    in the course of: during
    in the direction of: towards
    in the light of: because of
    in the midst of: in the middle of
    in the vicinity of: near
    in the wake of: after
    inside of: inside
    irrespective of: regardless of
    notwithstanding: despite
    on account of: because of
    on the outskirts of: on the edge of
    on the subject of: about
    outside of: outside
    over the course of: over
    owing to: because of
    pertaining to: about
    previous to: before
    prior to: before
    pursuant to: under
    subsequent to: after
    the bulk of: most of
    the entirety of: all of
    the majority of: most of
    the remainder of: the rest of
    the vast majority of: almost all of
    under the auspices of: with the support of
    underneath: under
    upon: 'on'
    via: through
    vis-à-vis: in relation to
    with the aid of: with the help of
    with the exception of: except for
    within the confines of: inside

- context: phrase
  example:
    input: We meet on a daily basis.
    output: We meet every day.
  counterExample: They read On a Daily Basis.
  replacements:
    a fortnight: two weeks
    a large part of: much of
    a large portion of: much of
    a number of different: several
    a number of other: several other
    a portion of: part of
    a range of different: different
    a significant portion of: much of
    a total of: ''
    a variety of different: different
    a variety of other: other
    a victory: a win
    a wide variety of: many different
    across the globe: around the world
    ad infinitum: forever
    advance planning: planning
    afterward: later
    afterwards: later
    albeit: though
    all of a sudden: suddenly
    all of the: all the
    also known as: also called
    also referred to as: also called
    also termed: also called
    alternatively known as: also called
    amongst: among
    an innovation: a new idea
    and also: and
    and consequently: and so
    and hence: and so
    and therefore: and so
    and thus: and so
    any and all: all
    are able to: can
    are currently: are now
    are unable to: cannot
    around the globe: around the world
    as yet: so far
    at a later stage: later
    at an earlier date: earlier
    at that point in time: then
    at the beginning of: at the start of
    at the present moment: now
    at the present time: now
    at this moment in time: now
    at this point in time: now
    at times: sometimes
    both of the: both
    but rather: but
    by and large: mostly
    by the use of: by using
    collectively known as: together called
    combined together: combined
    commonly known as: often called
    commonly referred to as: often called
    completely destroyed: destroyed
    consisting of: made up of
    consists of: is made up of
    days previously: days earlier
    each and every: every
    en masse: all together
    en route to: on the way to
    end result: result
    final outcome: result
    first and foremost: above all
    for a long period: for a long time
    for a number of years: for years
    for a period of time: for a while
    for a short period: for a short time
    for instance: for example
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
    for the provision of: for providing
    for the purchase of: for buying
    for the purpose of: for
    for the removal of: for removing
    for the storage of: for storing
    for the time being: for now
    for the transportation of: for carrying
    for the treatment of: for treating
    formerly called: once called
    formerly known as: once called
    forthwith: at once
    future plans: plans
    had previously: had earlier
    has the ability to: can
    has the capacity to: can
    has the potential to: could
    heretofore: until now
    immediately after: right after
    immediately before: just before
    immediately following: right after
    impact on: effect on
    impacts on: effects on
    in a bid to: to try to
    in a similar fashion: in a similar way
    in a similar manner: in a similar way
    in a timely fashion: on time
    in a timely manner: on time
    in all likelihood: very probably
    in all probability: very probably
    in an attempt to: to try to
    in an effort to: to try to
    in case of emergency: in an emergency
    in due course: in time
    in its entirety: in full
    in many cases: often
    in many instances: in many cases
    in most cases: usually
    in most instances: in most cases
    in order for: for
    in order to: to
    in perpetuity: forever
    in some cases: sometimes
    in some instances: in some cases
    in such a manner: in such a way
    in that same year: that year
    in the beginning of: at the start of
    in the central part of: in the middle of
    in the early part of: early in
    in the eastern part of: in the east of
    in the field of: in
    in the final analysis: in the end
    in the later part of: late in
    in the latter part of: late in
    in the majority of cases: usually
    in the meantime: meanwhile
    in the near future: soon
    in the northern part of: in the north of
    in the not too distant future: soon
    in the process of being: being
    in the realm of: in
    in the same manner: in the same way
    in the same year: that year
    in the southern part of: in the south of
    in the sphere of: in
    in the western part of: in the west of
    in their entirety: in full
    in this manner: in this way
    initially known as: first called
    inter alia: among other things
    is able to: can
    is currently: is now
    is dependent on: depends on
    is dependent upon: depends on
    is in need of: needs
    is indicative of: shows
    is not able to: cannot
    is presently: is now
    is unable to: cannot
    joined together: joined
    later on: later
    many different: many
    members of the public: people
    merged together: merged
    method of: way of
    methods of: ways of
    mixed together: mixed
    months previously: months earlier
    more commonly: more often
    more commonly known as: more often called
    more difficult: harder
    more frequently: more often
    more numerous: more common
    more quickly: faster
    more rapid: faster
    more rapidly: faster
    more severe: worse
    more wealthy: richer
    most commonly: most often
    most difficult: hardest
    most frequently: most often
    most notably: especially
    most severe: worst
    much of the time: often
    null and void: invalid
    often referred to as: often called
    on a daily basis: every day
    on a monthly basis: every month
    on a number of occasions: several times
    on a permanent basis: permanently
    on a regular basis: regularly
    on a temporary basis: temporarily
    on a weekly basis: every week
    on a yearly basis: every year
    on an annual basis: every year
    on many occasions: many times
    on numerous occasions: many times
    on several occasions: several times
    on the basis that: because
    on two occasions: twice
    one another: each other
    originally called: first called
    originally known as: first called
    past history: history
    per annum: a year
    per capita: per person
    per day: a day
    per diem: per day
    per hour: an hour
    per minute: a minute
    per month: a month
    per second: a second
    per week: a week
    per year: a year
    period of time: period
    periods of time: periods
    persons: people
    point in time: point
    popularly known as: often called
    previously known as: once called
    resulting in: leading to
    several different: several
    shortly after: soon after
    shortly afterwards: soon after
    shortly before: just before
    shortly thereafter: soon after
    so as to: to
    some of the time: sometimes
    sometimes referred to as: sometimes called
    soon thereafter: soon after
    that same day: that day
    that same month: that month
    that same year: that year
    the beginning of: the start of
    the degree to which: how far
    the eastern portion of: the east of
    the entire: the whole
    the extent to which: how far
    the first ever: the first
    the following day: the next day
    the following month: the next month
    the following morning: the next morning
    the following season: the next season
    the following week: the next week
    the following year: the next year
    the general public: the public
    the majority of the: most of the
    the manner in which: how
    the northern portion of: the north of
    the same exact: the same
    the southern portion of: the south of
    the western portion of: the west of
    through the use of: by using
    throughout her life: all her life
    throughout his life: all his life
    throughout the country: across the country
    throughout the world: around the world
    throughout the year: all year
    thus far: so far
    to a certain extent: partly
    to a great extent: largely
    to a large extent: largely
    to all intents and purposes: in effect
    to some extent: partly
    toward the end of: near the end of
    towards the end of: near the end of
    under the name of: under the name
    up until: until
    various different: different
    various other: other
    was formerly: was once
    was not able to: could not
    was previously: was once
    was unable to: could not
    were previously: were once
    were unable to: could not
    whereby: by which
    wherein: where
    whilst: while
    with a view to: with the aim of
    with the intention of: with the aim of
    with the objective of: with the aim of
    with the result that: so
    with the use of: using
    within its: in its
    within the: in the
    within their: in their
    within these: in these
    within this: in this
    years previously: years earlier

- context: beforeName
  example:
    input: They read a book entitled Emma.
    output: They read a book called Emma.
  counterExample: They felt entitled to more.
  replacements:
    are named: are called
    by the name of: called
    dubbed: called
    entitled: called
    is named: is called
    known as: called
    referred to as: called
    termed: called
    titled: called

- context: mainVerb
  example:
    input: The bank remains open.
    output: The bank is still open.
  counterExample: It remains to be seen.
  replacements:
    acts as: works as
    announced that: said that
    appeared to be: seemed to be
    are derived from: come from
    are equipped with: have
    argued that: said that
    became involved in: got involved in
    boasts: has
    came to be known as: became known as
    ceased to exist: ended
    collided with: hit
    commenced: started
    commented: said
    commented that: said that
    comprises: includes
    concluded with: ended with
    consists mainly of: is mostly
    consists mostly of: is mostly
    consists primarily of: is mostly
    constitutes: is
    debuted: first appeared
    denotes: means
    departed: left
    developed into: became
    emerged: appeared
    emerged as: became
    encompasses: covers
    evolved into: became
    explained that: said that
    features: has
    founded: started
    gave birth to: had
    has a tendency to: tends to
    is believed to: is thought to
    is composed of: is made of
    is derived from: comes from
    is equipped with: has
    is in possession of: has
    is intended to: is meant to
    is regarded as: is seen as
    lacked: did not have
    lacks: does not have
    lies at: is at
    lies between: is between
    lies in: is in
    lies near: is near
    lies on: is on
    made her debut: first appeared
    made his debut: first appeared
    made its debut: first appeared
    occurred: happened
    occurs when: happens when
    originated: started
    originates from: comes from
    passed away: died
    persists: continues
    played a part in: had a part in
    played a role in: had a part in
    possesses: has
    proved to be: turned out to be
    proves to be: turns out to be
    remained: stayed
    remains: is still
    remarked: said
    reported that: said that
    represents a: is a
    represents an: is an
    represents one: is one
    resided: lived
    resides: lives
    served as: was
    serves as: is
    sought refuge: looked for safety
    stated: said
    suffered from: had
    suffers from: has
    takes place: happens
    took place: happened
    was derived from: came from
    was equipped with: had
    was established: was set up
    went on to become: later became

- context: betweenNouns
  example:
    input: We grow crops such as rice.
    output: We grow crops like rice.
  counterExample: The noise was such as to wake us.
  replacements:
    as opposed to: rather than
    associated with: linked to
    composed of: made of
    comprised of: made up of
    comprising: made up of
    concerning: about
    consisting of: made up of
    containing: with
    derived from: taken from
    featuring: with
    in conjunction with: with
    located at: at
    located in: in
    located near: near
    located on: 'on'
    located within: in
    most notably: especially
    notably: especially
    originating from: coming from
    originating in: from
    regarded as: seen as
    regarding: about
    residing in: living in
    situated at: at
    situated in: in
    situated near: near
    situated on: 'on'
    such as: like
    that is called: called
    that is known as: called
    that is located in: in
    which is called: called
    which is known as: called
    which is located in: in
    who are aged: aged

- context: inObjectList
  example:
    input: We sell tea as well as coffee.
    output: We sell tea and coffee.
  counterExample: She sings as well as her sister.
  replacements:
    as well as: and

- context: restrictivePronoun
  example:
    input: It is a law which protects birds.
    output: It is a law that protects birds.
  counterExample: It is a law, which is good.
  replacements:
    which: that
