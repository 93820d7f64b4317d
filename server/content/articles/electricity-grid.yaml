slug: electricity-grid
title: The balancing act behind every light switch
source: news
cefr: C1
publishedAt: '2026-12-28'
paragraphs:
  - >-
    Most commodities can be stockpiled against a rainy day, but electricity is awkwardly
    perishable. The power reaching your nearest socket was generated a fraction of a second ago,
    and the network that delivered it stores next to nothing. Supply must therefore match demand
    continuously, across entire continents, even though none of the millions of consumers involved
    gives any notice before switching on an appliance.
  - >-
    Operators keep tabs on this equilibrium by watching a single number. The current in the grid
    alternates at a fixed frequency, fifty cycles per second in Europe and sixty in North America,
    and conventional generators spin in step with it. When demand outstrips supply, they labour
    and slow down, much as a cyclist does on meeting a hill, and the frequency sags. A deviation
    of just one per cent counts as a serious incident.
  - >-
    If the shortfall is not swiftly made good, equipment begins disconnecting to protect itself,
    which shifts the burden onto whatever remains and can set off a cascade of failures. In August
    2003, overloaded lines brushing against trees in Ohio, compounded by a software fault that
    silenced the control room’s alarms, left some fifty million people in the United States and
    Canada without power.
  - >-
    Forecasting demand is consequently as much sociology as engineering. British operators learned
    to pore over television schedules, because the end of a gripping programme would send the
    nation to the kitchen in unison. After England’s penalty shoot-out at the 1990 World Cup,
    demand surged by 2,800 megawatts, the equivalent of more than a million kettles. One Welsh
    power station copes with such spikes by releasing water from a mountain reservoir, and can
    ramp up in a matter of seconds.
  - >-
    Wind and solar power have moved the goalposts. Their output fluctuates with the weather, and
    they lack the massive synchronised turbines whose sheer momentum has traditionally cushioned
    sudden shocks. On bright, blustery weekends, some markets are now so awash with electricity
    that wholesale prices turn negative, whereas a still, overcast week in midwinter poses
    precisely the opposite problem.
  - >-
    There is no silver bullet, but the toolkit is expanding. Batteries, which have tumbled in
    price, respond almost instantaneously, and long-distance cables allow one region’s surplus to
    offset another’s deficit. Perhaps the most intriguing option is to turn the old logic on its
    head and coax demand into following supply. An electric car, after all, is indifferent to
    whether it charges at midnight or at four, so long as it is ready by breakfast.
