# Things that a learner may mention, and what to ask about them. The first match wins.
# `match` is how {mention} is found: the cue's noun phrase, the name after the cue, or not at all.
- match: name
  scenarios: [smallTalk]
  cues: [went to, been to, trip to, travel to, visited, flew to, holiday in]
  questions:
    [
      'What was the highlight of {mention} for you?',
      'What surprised you about {mention}?',
      'Would you go back to {mention}?',
    ]
  example: Last year I went to New Zealand.
  counterExample: I went to work early.
- match: name
  scenarios: [smallTalk]
  cues: [live in, living in, move to, grow up in, i am from, i come from]
  questions:
    [
      'What do you like most about {mention}?',
      'What do visitors get wrong about {mention}?',
      'Where would you take a friend in {mention}?',
    ]
  example: I live in Porto.
  counterExample: I live in a small flat.
- match: name
  scenarios: [interview]
  cues: [work at, work for, job at, years at, joined, internship at]
  questions:
    ['What has your time at {mention} taught you?', 'What would people at {mention} say about you?']
  example: I worked at Siemens for a while.
  counterExample: I worked at night.
- match: nounPhrase
  scenarios: [interview, meeting, custom]
  cues: [outage, bug, delay, incident, conflict, shortage, backlog, failure]
  questions:
    [
      'What was behind {mention}?',
      'How would you stop something like {mention} from happening again?',
      'Who was most affected by {mention}?',
    ]
  example: We had a database outage in May.
  counterExample: We had no delays at all.
- match: nounPhrase
  scenarios: [interview, meeting, custom]
  cues: [experiment, study, survey, thesis, dissertation, analysis, paper]
  questions:
    [
      'What question is {mention} meant to answer?',
      'What’s the weakest part of {mention}?',
      'Who will find {mention} most useful?',
    ]
  example: I’m finishing my thesis.
  counterExample: I want to study more.
- match: nounPhrase
  scenarios: [interview, meeting, custom]
  cues:
    [
      migration,
      launch,
      rollout,
      redesign,
      campaign,
      integration,
      platform,
      pipeline,
      dashboard,
      app,
      website,
      prototype,
      audit,
      merger,
      system,
      project,
    ]
  questions:
    [
      'You mentioned {mention}. What’s been the hardest part of that?',
      'Who benefits most from {mention}?',
      'What have you learned from {mention}?',
      'What would you change about {mention} if you could?',
    ]
  example: I lead the payments migration.
  counterExample: I’m a project manager.
- match: nounPhrase
  scenarios: [meeting, custom]
  cues: [supplier, vendor, contractor, agency, partner]
  questions: ['What exactly have you agreed with {mention}?', 'How much can you rely on {mention}?']
  example: We’re waiting for our supplier.
  counterExample: We don’t use an agency.
- match: cue
  scenarios: [interview]
  cues: [lead a team, manage a team, my team of, team leader, i mentor]
  questions:
    [
      'How would the people you lead describe your style?',
      'What’s the hardest part of being responsible for other people?',
    ]
  example: I lead a team of five.
  counterExample: I have never managed a team.
- match: cue
  scenarios: [interview, meeting]
  cues: [customer, client, user]
  questions:
    [
      'How do you find out what those people really need?',
      'What do your customers or users care about most?',
    ]
  example: I talk to customers every day.
  counterExample: I don’t meet clients.
- match: cue
  scenarios: [meeting]
  cues: [testing, tests]
  questions:
    [
      'Could the testing start any earlier?',
      'What happens if the testing turns up a serious problem?',
    ]
  example: We still have to finish testing.
  counterExample: It needs no testing.
- match: nounPhrase
  scenarios: [meeting]
  cues: [review, approval, inspection]
  questions: ['Could {mention} happen any earlier?', 'Who do we need to chase about {mention}?']
  example: We’re waiting for the security review.
  counterExample: I review the code.
- match: cue
  scenarios: [smallTalk]
  cues: [my dog, my cat, our dog, our cat, a dog, a cat, puppy, kitten]
  questions: ['What sort of character has your pet got?', 'Who’s really in charge, you or the pet?']
  example: I walked my dog.
  counterExample: I don’t have a dog.
- match: cue
  scenarios: [smallTalk]
  cues: [my son, my daughter, my kid, my child, our kid, our child]
  questions:
    [
      'What do you most enjoy doing together?',
      'What’s the funniest thing you’ve heard at home lately?',
    ]
  example: I took my kids to the park.
  counterExample: I was a quiet child.
- match: nounPhrase
  scenarios: [smallTalk]
  cues: [sister, brother, parents, grandmother, grandfather, cousin]
  questions:
    ['How often do you get to see {mention}?', 'What do you have in common with {mention}?']
  example: I’m visiting my sister.
  counterExample: I have no brother.
- match: cue
  scenarios: [smallTalk]
  cues: [cook, cooking, bake, baked, baking, recipe]
  questions:
    ['What would you make if I came round for dinner?', 'Who taught you your way around a kitchen?']
  example: I baked bread on Sunday.
  counterExample: I can’t cook.
- match: cue
  scenarios: [smallTalk]
  cues: [hike, hiking, cycling, go running, jogging, climbing, mountain, camping]
  questions:
    ['Where’s your favourite place to go for that?', 'Do you go on your own, or with other people?']
  example: We went hiking.
  counterExample: I don’t like camping.
- match: cue
  scenarios: [smallTalk]
  cues: [football, tennis, basketball, volleyball, cricket, badminton, yoga, gym, swimming, chess]
  questions: ['How did you first get into that?', 'How seriously do you take it?']
  example: I play tennis on Fridays.
  counterExample: I never go to the gym.
- match: cue
  scenarios: [smallTalk]
  cues: [guitar, piano, violin, drums, choir, painting, drawing, photography, knitting, gardening]
  questions: ['What got you interested in that?', 'What’s the hardest part to get right?']
  example: I play the guitar.
  counterExample: I can’t play the piano.
- match: cue
  scenarios: [smallTalk]
  cues: [film, movie, series, documentary, novel, podcast]
  questions:
    ['What keeps you hooked, the story or the people in it?', 'Which one should I start with?']
  example: I watched a documentary.
  counterExample: I don’t watch films.
- match: cue
  scenarios: [smallTalk]
  cues: [wedding, birthday, party, concert, festival]
  questions:
    [
      'What’s the best part of an occasion like that for you?',
      'Do you like a big crowd, or just a few people?',
    ]
  example: It’s my friend’s wedding.
  counterExample: I don’t go to parties.
- match: cue
  scenarios: [smallTalk]
  cues: [exam, deadline, meetings, overtime, busy]
  questions:
    ['When do you think things will calm down?', 'How will you treat yourself when it’s quieter?']
  example: I have an exam on Monday.
  counterExample: I’m not busy.
