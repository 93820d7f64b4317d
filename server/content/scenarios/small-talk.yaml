stages:
  - subject: how your week was going
    questionCount: 1
    questions:
      - text: How’s your day going?
        topic: wellbeing
        probe: What have you been up to so far?
        phrase:
          term: can’t complain
          definition: things are fine
          example: Can’t complain! It’s been busy, but in a good way.
      - text: How’s your week been?
        topic: wellbeing
        probe: What’s been the best bit?
        phrase:
          term: fly by
          definition: pass very quickly
          example: It’s flown by. I can’t believe it’s nearly over.
      - text: What have you been up to lately?
        topic: wellbeing
        probe: What’s been keeping you busy?
        phrase:
          term: nothing much
          definition: a casual way to say that little has happened
          example: Nothing much, really. I’ve mostly been working and catching up on sleep.
      - text: How are things with you?
        topic: wellbeing
        probe: What’s on your mind this week?
        phrase:
          term: hectic
          definition: very busy and rushed
          example: A bit hectic, to be honest, but I’m getting there.
  - subject: everyday life
    questionCount: 3
    questions:
      - text: Have you got any plans for the weekend?
        topic: weekend
        probe: What would your ideal weekend look like?
        phrase:
          term: play it by ear
          definition: decide as things happen
          example: Nothing fixed. I’ll probably play it by ear.
      - text: What did you get up to last weekend?
        topic: weekend
        probe: Is that a typical weekend for you?
        phrase:
          term: have a lie-in
          definition: stay in bed later than usual
          example: I had a lie-in and then met some friends for lunch.
      - text: What do you do for a living?
        topic: identity
        skipIfKnown: occupation
        probe: What’s the best thing about it?
        phrase:
          term: line of work
          definition: the kind of job that someone does
          example: I’m in marketing, which is a fun line of work most days.
      - text: Whereabouts do you live?
        topic: home
        skipIfKnown: residence
        probe: What’s the area like?
        phrase:
          term: on the outskirts
          definition: at the edge of a town
          example: I live on the outskirts, about half an hour from the centre.
      - text: Are you a morning person or a night owl?
        topic: routine
        probe: What does your morning usually look like?
        phrase:
          term: at the crack of dawn
          definition: very early in the morning
          example: I’m up at the crack of dawn, even at weekends.
      - text: What’s the weather been like where you are?
        topic: weather
        probe: What’s your favourite time of year?
        phrase:
          term: chilly
          definition: rather cold
          example: It’s been a bit chilly, but at least it’s dry.
      - text: How do you usually unwind after a long day?
        topic: hobby
        probe: What helps when it’s been a really bad one?
        phrase:
          term: switch off
          definition: stop thinking about work
          example: A long walk usually helps me switch off.
      - text: Have you found any good places to eat recently?
        topic: food
        probe: What do you usually order when you eat out?
        phrase:
          term: hidden gem
          definition: an excellent place that few people know
          example: There’s a tiny noodle bar near me that’s a real hidden gem.
  - subject: your interests
    questionCount: 3
    questions:
      - text: What do you like doing in your free time?
        topic: hobby
        skipIfKnown: hobby
        probe: How did you get into that?
        phrase:
          term: be into
          definition: be very interested in
          example: I’m really into photography at the moment.
      - text: Have you watched anything good lately?
        topic: media
        probe: What sort of thing do you usually go for?
        phrase:
          term: be hooked on
          definition: enjoy something so much that you cannot stop
          example: I’m hooked on a Korean crime series.
      - text: Do you do much cooking?
        topic: food
        probe: What do you eat when you can’t be bothered?
        phrase:
          term: whip up
          definition: make a meal quickly
          example: I can whip up a decent curry, but that’s about it.
      - text: What kind of music do you listen to?
        topic: media
        probe: What have you had on repeat lately?
        phrase:
          term: grow on someone
          definition: become more enjoyable over time
          example: Mostly pop, though jazz is starting to grow on me.
      - text: Do you play or follow any sport?
        topic: sport
        probe: How do you like to keep active?
        phrase:
          term: keep in shape
          definition: stay fit
          example: I go running twice a week, mainly to keep in shape.
      - text: Is there a book that you keep recommending to people?
        topic: media
        probe: What kind of stories do you enjoy?
        phrase:
          term: page-turner
          definition: a book that is too exciting to put down
          example: There’s a thriller I read last year that’s a real page-turner.
      - text: Is there anything that you’ve always wanted to learn?
        expects: reason
        topic: hobby
        probe: What would you try if you had a free month?
        phrase:
          term: take up
          definition: start a new hobby
          example: I’d love to take up the piano, because my grandmother played.
      - text: What’s something that everyone seems to love, but you don’t?
        expects: reason
        probe: Is there a food or a film that you just don’t get?
        phrase:
          term: not my cup of tea
          definition: not something that I enjoy
          example: Camping isn’t my cup of tea, because I like a real bed.
  - subject: places you know
    questionCount: 2
    questions:
      - text: Where did you grow up?
        topic: home
        skipIfKnown: origin
        probe: What was it like there?
        phrase:
          term: born and raised
          definition: having spent your whole childhood in a place
          example: I was born and raised in a small town by the sea.
      - text: What’s the best trip that you’ve ever taken?
        expects: reason
        topic: travel
        probe: What do you remember most about it?
        phrase:
          term: off the beaten track
          definition: far from where most people go
          example: Probably Georgia, because we went right off the beaten track.
      - text: If I had one day in your home town, what should I do?
        topic: home
        probe: And where should I eat?
        phrase:
          term: tourist trap
          definition: a crowded place that overcharges visitors
          example: Skip the main square, which is a tourist trap, and head for the river.
      - text: Where would you go if you could leave tomorrow?
        expects: reason
        topic: travel
        probe: What would you do first when you got there?
        phrase:
          term: bucket list
          definition: the things you want to do in your life
          example: Japan’s top of my bucket list, mainly because of the food.
      - text: Which food reminds you of home?
        topic: food
        probe: Who makes it best?
        phrase:
          term: comfort food
          definition: simple food that makes you feel better
          example: My mum’s dumplings are my ultimate comfort food.
      - text: Are you more of a city person or a country person?
        expects: reason
        topic: home
        probe: What would you miss if you had to swap?
        phrase:
          term: hustle and bustle
          definition: busy, noisy activity
          example: The city, because I love the hustle and bustle.
  - subject: some of your stories
    questionCount: 3
    questions:
      - text: What’s the best advice that anyone’s given you?
        probe: Do you manage to follow it?
        phrase:
          term: stick with someone
          definition: stay in someone’s memory
          example: My teacher once told me to ask the silly question, and it stuck with me.
      - text: What did you want to be when you were little?
        probe: What happened to that plan?
        phrase:
          term: have your heart set on
          definition: want something very much
          example: I had my heart set on being a vet.
      - text: Have you ever had a funny misunderstanding in English?
        topic: language
        probe: Which English words still trip you up?
        phrase:
          term: get the wrong end of the stick
          definition: misunderstand completely
          example: I once got the wrong end of the stick and turned up a day early.
      - text: What’s a small thing that always cheers you up?
        probe: When did that last happen?
        phrase:
          term: make someone’s day
          definition: make someone very happy
          example: A message from an old friend always makes my day.
      - text: Have you tried anything new recently?
        topic: hobby
        probe: What’s next on your list to try?
        phrase:
          term: give something a go
          definition: try something
          example: I gave climbing a go, and I ended up loving it.
      - text: Who do you call first when you’ve got good news?
        expects: reason
        topic: family
        probe: What are they like?
        phrase:
          term: get on well with
          definition: have a friendly relationship with
          example: My sister, because we’ve always got on well with each other.
      - text: What’s a habit that you’d love to break?
        topic: routine
        probe: Have you ever tried?
        phrase:
          term: cut down on
          definition: do or use less of
          example: I really need to cut down on scrolling at night.
  - subject: your plans
    questionCount: 2
    questions:
      - text: What are you looking forward to at the moment?
        topic: weekend
        phrase:
          term: around the corner
          definition: coming soon
          example: My holiday’s just around the corner, and I can’t wait.
      - text: What does the rest of your day look like?
        topic: routine
        phrase:
          term: run errands
          definition: make short trips to do small jobs
          example: I’ve got to run a few errands, and then I’m free.
      - text: What should we talk about next time?
        phrase:
          term: pick someone’s brain
          definition: ask someone for ideas or advice
          example: I’d love to pick your brain about places to visit.
      - text: Have you got a recommendation for me before I go?
        topic: media
        phrase:
          term: check out
          definition: look at or try something
          example: You should check out the new bakery by the station.
contextQuestions:
  - text: I hear we should talk about {term}. What’s the story there?
    probe: How did that come about?
    phrase:
      term: long story short
      definition: leaving out the details
      example: Long story short, a friend talked me into it.
  - text: What’s your take on {term}?
    expects: reason
    probe: Have you always felt that way?
    phrase:
      term: have mixed feelings
      definition: feel both good and bad about something
      example: I have mixed feelings, because it’s exciting but tiring.
  - text: What would surprise me about {term}?
    probe: What surprised you at first?
    phrase:
      term: believe it or not
      definition: used before a surprising fact
      example: Believe it or not, it’s much easier than it looks.
