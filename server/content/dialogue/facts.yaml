# Statements that a persona remembers. A note is `notePrefix` plus the phrase after the cue, so it is
# grammatical even where the learner's verb was not. A new note replaces one with the same prefix.
- kind: name
  cues: [my name is, call me]
  object: name
  notePrefix: Your name is
  example: { text: 'Hi, my name is Mina.', note: Your name is Mina. }
  counterExample: My name is hard to spell.
- kind: occupation
  cues: [i am, i work as, i am working as, i have been working as, i have been]
  object: occupation
  notePrefix: You work as
  questions: [How has work been since then?, What’s been keeping you busy at work?]
  example: { text: I am data engineer at a bank., note: You work as a data engineer. }
  counterExample: I am a bit tired.
- kind: employer
  cues: [i work at, i work for, i am working at, i am working for]
  object: nounPhrase
  notePrefix: You work for
  questions: [How are things there?, What’s new there?]
  example: { text: I’m working for a small bank since 2020., note: You work for a small bank. }
  counterExample: I work at night.
- kind: residence
  cues: [i live in, i am living in, we live in, i moved to, i am based in]
  object: nounPhrase
  notePrefix: You live in
  questions: [How’s life there at the moment?, Have you discovered anything new nearby?]
  example: { text: I live in Berlin with my wife., note: You live in Berlin. }
  counterExample: I lived in Paris, and if I live in Berlin, I’ll cycle.
- kind: origin
  cues: [i am from, i come from, i grew up in, i was born in]
  object: name
  notePrefix: You’re from
  questions: [When were you last there?, What do you think of first when you picture it?]
  example: { text: I’m originally from São Paulo., note: You’re from São Paulo. }
  counterExample: I am not from Spain.
- kind: study
  cues:
    [
      i study,
      i am studying,
      i am doing a phd in,
      i am a phd student in,
      i am a student of,
      i am majoring in,
    ]
  object: nounPhrase
  notePrefix: You study
  questions: [How are your studies going?, What have you been learning lately?]
  example: { text: I’m studying marine biology in Lisbon., note: You study marine biology. }
  counterExample: I study every day.
- kind: leadership
  cues: [i lead, i am leading, i manage, i am managing, i am in charge of, i am responsible for]
  object: nounPhrase
  notePrefix: You lead
  questions: [How is that going?, What’s changed there since we spoke?]
  example: { text: I lead the payments migration., note: You lead the payments migration. }
  counterExample: I manage to sleep well.
- kind: project
  cues:
    [
      i am working on,
      we are working on,
      i work on,
      i am building,
      we are building,
      i am preparing,
      i am writing,
    ]
  object: nounPhrase
  notePrefix: You’re working on
  questions: [How is that coming along?, What’s the latest on that?]
  example:
    { text: We are working on our new mobile app., note: You’re working on your new mobile app. }
  counterExample: I’m working on it.
- kind: hobby
  cues: [i love, i enjoy, i like, i am into, my hobby is]
  object: activity
  notePrefix: You enjoy
  questions: [Have you had much time for that lately?, When did you last get to do that?]
  example: { text: I really love playing tennis with friends., note: You enjoy playing tennis. }
  counterExample: I like your question.
- kind: pastime
  cues: [i play]
  object: nounPhrase
  notePrefix: You play
  questions: [Have you played much lately?, Are you getting any better?]
  example: { text: I play the guitar in a band., note: You play the guitar. }
  counterExample: I play a key role there.
- kind: plan
  cues:
    [
      i am going to,
      we are going to,
      i am flying to,
      i am travelling to,
      i am traveling to,
      i am planning a trip to,
    ]
  object: name
  notePrefix: You have plans to go to
  questions: [Has that happened yet?, How are those plans coming along?]
  example: { text: I’m going to Rome next month., note: You have plans to go to Rome. }
  counterExample: I’m going to sleep.
- kind: field
  cues: [i work in, i am working in]
  object: nounPhrase
  notePrefix: You work in
  questions: [How has work been lately?, What’s been going on there?]
  example: { text: I work in marketing., note: You work in marketing. }
  counterExample: I work in the morning.
- kind: learning
  cues: [i am learning]
  object: name
  notePrefix: You’re learning
  questions: [How are you getting on with it?, What’s the hardest part so far?]
  example: { text: I’m learning Japanese., note: You’re learning Japanese. }
  counterExample: I’m learning a lot.
- kind: training
  cues: [i am training for, i am preparing for, i am studying for]
  object: nounPhrase
  notePrefix: You’re preparing for
  questions: [How is the preparation going?, How ready do you feel now?]
  example: { text: I’m training for a marathon., note: You’re preparing for a marathon. }
  counterExample: I’m preparing for tomorrow.
- kind: household
  cues: [i have, i have got, we have]
  object: nounPhrase
  headNouns: [dog, cat, puppy, kitten, son, daughter, baby]
  notePrefix: You have
  questions: [How is everyone at home?, What’s the latest from home?]
  example: { text: I have a dog called Max., note: You have a dog. }
  counterExample: I have a deadline.
