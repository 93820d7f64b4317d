- id: heavy-rain
  patternId: adjectiveCollocation
  match: '[strong|big|hard] rain|snow|snowfall|rainfall @phraseEnd|VERB|AUX'
  suggestion: heavy
  message: Rain and snow are “heavy”. Wind is “strong”.
  phrase:
    term: heavy rain
    definition: a lot of rain
  example: We were delayed by strong rain.
  corrected: We were delayed by heavy rain.
  counterExample: Bring a strong rain jacket.

- id: heavy-traffic
  patternId: adjectiveCollocation
  match:
    - '[big|strong|crowded|intense|hard] traffic @phraseEnd|VERB|AUX'
    - 'traffic be~ ADV? [crowded|big|strong]'
  suggestion: heavy
  message: Traffic is “heavy”. Places are crowded.
  phrase:
    term: heavy traffic
    definition: a lot of vehicles on the road
  example: I was late because of big traffic.
  corrected: I was late because of heavy traffic.
  counterExample: There was a big traffic jam.

- id: heavy-workload
  patternId: adjectiveCollocation
  match: '[strong|hard] workload|smoker|drinker'
  suggestion: heavy
  message: A workload is “heavy”, and so is a smoker.
  phrase:
    term: a heavy workload
    definition: a lot of work to do
  example: I have a strong workload this month.
  corrected: I have a heavy workload this month.
  counterExample: It is hard work.

- id: high-price
  patternId: adjectiveCollocation
  match:
    - '[expensive] price~|cost~|fee~|salary|salaries @phraseEnd|AUX'
    - 'price~|cost~|salary|salaries be~ ADV? [expensive]'
    - 'price~|cost~|rent|fee~|salary of|for <nounPhrase> be~ ADV? [expensive]'
    - 'fee~|rent~|tuition be~ ADV? [expensive]'
  suggestion: high
  message: Products are expensive. Prices and costs are “high”.
  example: The price is too expensive.
  corrected: The price is too high.
  counterExample: The hotel is too expensive.

- id: low-price
  patternId: adjectiveCollocation
  match:
    - 'price~|cost~|salary|salaries|wages be~ ADV? [cheap]'
    - '[cheap] salary|salaries|cost~ @phraseEnd'
    - 'price~|cost~|rent|fee~|salary of|for <nounPhrase> be~ ADV? [cheap]'
  suggestion: low
  message: Products are cheap. Prices and salaries are “low”.
  example: Their prices are very cheap.
  corrected: Their prices are very low.
  counterExample: Their tickets are very cheap.

- id: low-level
  patternId: adjectiveCollocation
  match: 'a [small|little] level|temperature|speed|quality @phraseEnd'
  suggestion: low
  message: Levels and temperatures are “low”.
  example: We saw a small level of interest.
  corrected: We saw a low level of interest.
  counterExample: We saw a small quality gap.

- id: great-importance
  patternId: adjectiveCollocation
  match: '[big] importance|pleasure|respect|detail|care|pride @phraseEnd'
  suggestion: great
  message: With abstract nouns like this, “great” sounds more natural than “big”.
  phrase:
    term: of great importance
    definition: very important
  example: This is of big importance to us.
  corrected: This is of great importance to us.
  counterExample: It is a big care home.

- id: large-number
  patternId: adjectiveCollocation
  match: 'a [big] number|amount|quantity|proportion|percentage of'
  suggestion: large
  message: Numbers and amounts are usually “large”.
  phrase:
    term: a large number of
    definition: many
  example: We received a big number of replies.
  corrected: We received a large number of replies.
  counterExample: That is a big number.

- id: extensive-experience
  patternId: adjectiveCollocation
  match: 'have~ [a? big|large|rich|abundant] experience|knowledge in|of|with'
  suggestion: extensive
  message: For a lot of experience or knowledge, say “extensive”, with no “a”.
  phrase:
    term: extensive experience
    definition: a lot of experience
  example: I have a big experience in sales.
  corrected: I have extensive experience in sales.
  counterExample: It was a big experience for me.

- id: tight-deadline
  patternId: adjectiveCollocation
  match: '[narrow] deadline~|schedule|budget @phraseEnd'
  suggestion: tight
  message: When there is little time or money to spare, it is “tight”.
  phrase:
    term: a tight deadline
    definition: very little time to finish
  example: We are working to a narrow deadline.
  corrected: We are working to a tight deadline.
  counterExample: It is a narrow street.

- id: busy-schedule
  patternId: adjectiveCollocation
  match: '[crowded|charged|occupied] day|week|agenda $|,|today|tomorrow|and|this'
  suggestion: busy
  message: A day with a lot to do is “busy”.
  example: I have a very charged week.
  corrected: I have a very busy week.
  counterExample: It was a crowded train.

- id: serious-illness
  patternId: adjectiveCollocation
  match: '[heavy|hard|strong] illness|disease|injury|accident|mistake @phraseEnd'
  suggestion: serious
  message: Illnesses, accidents and mistakes are “serious”.
  example: He had a heavy accident last year.
  corrected: He had a serious accident last year.
  counterExample: It is a heavy box.

- id: bad-headache
  patternId: adjectiveCollocation
  match:
    - '[strong|heavy|big] toothache|cough @phraseEnd'
    - '[strong|heavy] headache @phraseEnd'
  suggestion: bad
  message: People usually say a “bad” headache or cough.
  example: I have a strong headache.
  corrected: I have a bad headache.
  counterExample: The merger is a big headache.

- id: strong-accent
  patternId: adjectiveCollocation
  match: '[hard|big] accent @phraseEnd'
  suggestion: strong
  message: An accent is “strong”.
  example: He has a hard accent.
  corrected: He has a strong accent.
  counterExample: He has a strong accent.

- id: fierce-competition
  patternId: adjectiveCollocation
  match: '[hard|big] competition between|among|from'
  suggestion: fierce
  unless: 'a|the hard|big'
  message: Competition is “fierce”, “tough” or “strong”.
  phrase:
    term: fierce competition
    definition: a hard fight to win customers or places
  example: There is hard competition between airlines.
  corrected: There is fierce competition between airlines.
  counterExample: She won a big competition in May.

- id: close-friend
  patternId: adjectiveCollocation
  match:
    - '[near|intimate|narrow] collaboration|cooperation'
    - 'a|@possessive [near] friend~|colleague~|relationship'
  suggestion: close
  message: Friends and working relationships are “close”.
  phrase:
    term: work closely with
    definition: to cooperate a lot with
  example: She is a near friend of mine.
  corrected: She is a close friend of mine.
  counterExample: I live near friends.

- id: wide-range
  patternId: adjectiveCollocation
  match: 'a [big|long] range|variety of'
  suggestion: wide
  message: A range or variety is “wide”.
  phrase:
    term: a wide range of
    definition: many different kinds of
  example: We offer a big range of services.
  corrected: We offer a wide range of services.
  counterExample: We saw a big pile of boxes.

- id: tall-person
  patternId: adjectiveCollocation
  match: '[high] man|woman|boy|girl|person @phraseEnd'
  suggestion: tall
  message: People are “tall”.
  example: He is a high man.
  corrected: He is a tall man.
  counterExample: It is a high wall.

- id: elder-older
  patternId: adjectiveCollocation
  match: '[elder] than'
  suggestion: older
  message: Before “than”, use “older”.
  example: She is elder than me.
  corrected: She is older than me.
  counterExample: She is my elder sister.

- id: quick-question
  patternId: adjectiveCollocation
  match:
    - 'a [fast] question|look|call|chat|update|reminder|note @phraseEnd'
    - 'your [fast] reply|answer'
  suggestion: quick
  message: Something that takes little time is “quick”. “Fast” is about speed.
  phrase:
    term: a quick question
    definition: a question that will not take long
  example: I have a fast question.
  corrected: I have a quick question.
  counterExample: It is a fast train.

- id: slight-increase
  patternId: adjectiveCollocation
  match: 'a [light|soft] increase|decrease|delay|difference|improvement|decline @phraseEnd'
  suggestion: slight
  message: A small change is “slight”.
  phrase:
    term: a slight increase
    definition: a small rise
  example: There was a light increase in May.
  corrected: There was a slight increase in May.
  counterExample: We had a light lunch.

- id: rise-sharply
  patternId: adjectiveCollocation
  match: 'increase~|decrease~|rise~|fall~|drop~ [highly] @phraseEnd'
  suggestion: sharply
  message: Figures rise or fall “sharply”.
  phrase:
    term: rise sharply
    definition: to go up quickly and by a lot
  example: Costs increased highly last year.
  corrected: Costs increased sharply last year.
  counterExample: We need to increase highly skilled migration.

- id: strongly-believe
  patternId: adjectiveCollocation
  match: '[highly] believe~|agree~|disagree~|oppose~'
  suggestion: strongly
  message: You “strongly” believe, agree or advise.
  phrase:
    term: strongly disagree
    definition: to disagree completely
  example: I highly agree with this view.
  corrected: I strongly agree with this view.
  counterExample: I highly recommend it.

- id: highly-likely
  patternId: adjectiveCollocation
  match: '[strongly|deeply] likely|unlikely|qualified|skilled|successful'
  suggestion: highly
  message: “Highly” is the usual partner for this adjective.
  phrase:
    term: highly unlikely
    definition: very probably not going to happen
  example: A delay is strongly unlikely.
  corrected: A delay is highly unlikely.
  counterExample: I strongly disagree.

- id: very-extreme-adjective
  patternId: adjectiveCollocation
  match: '[very] essential|perfect|impossible|amazing|fantastic|excellent|wonderful|terrible|exhausted|furious|delicious|awesome|crucial'
  suggestion: absolutely
  unless: 'not|the|this very'
  message: This adjective is already strong, so it takes “absolutely” instead of “very”.
  example: The workshop was very fantastic.
  corrected: The workshop was absolutely fantastic.
  counterExample: The workshop was very useful.

- id: very-like
  patternId: adjectiveCollocation
  match:
    - 'i|we|they [very] like|love|want|enjoy|appreciate|hope|need|miss|agree'
    - 'NOUN|he|she|i|we|they [very] support~|agree~|recommend~|believe~ !NOUN'
  suggestion: really
  message: “Very” can’t go straight before a verb. Use “really”.
  example: I very appreciate your help.
  corrected: I really appreciate your help.
  counterExample: I very much appreciate it.

- id: fully-booked
  patternId: adjectiveCollocation
  match: '[very|totally] booked @phraseEnd'
  suggestion: fully
  message: When no places are left, something is “fully” booked.
  phrase:
    term: fully booked
    definition: with no places left
  example: The hotel is very booked.
  corrected: The hotel is fully booked.
  counterExample: The hotel is very busy.

- id: closely-related
  patternId: adjectiveCollocation
  match: '[tightly|nearly|narrowly|very] related to'
  suggestion: closely
  message: Things are “closely” related.
  phrase:
    term: closely related
    definition: strongly connected
  example: Diet is very related to health.
  corrected: Diet is closely related to health.
  counterExample: They are very closely related to us.

- id: limited-english
  patternId: adjectiveCollocation
  match:
    - '@possessive english be~ ADV? [low|short] @phraseEnd'
    - 'a [low|small] english level'
  suggestion: limited
  message: A language skill is “limited” or “basic”.
  example: My English is still low.
  corrected: My English is still limited.
  counterExample: My battery is low.

- id: convenient-person
  patternId: adjectiveCollocation
  match: 'if|when|whenever [you be~ convenient]'
  suggestion: it is convenient for you
  message: A time is convenient, not a person.
  phrase:
    term: if it is convenient for you
    definition: if it suits your plans
  example: Call me when you are convenient.
  corrected: Call me when it is convenient for you.
  counterExample: Call me when you are free.
