- id: job-interviews
  title: Job interviews
  description: Polish the answers that you will give in your next interview.
  game: fixSentence
  coinCost: 30

- id: office-idioms
  title: Office idioms
  description: The sayings that colleagues use and textbooks skip.
  game: pickNatural
  coinCost: 60

- id: tricky-messages
  title: Tricky messages
  description: Chase, refuse, complain and apologise in the right tone.
  game: toneShift
  coinCost: 80
