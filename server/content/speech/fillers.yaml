# Each rule names the words around "like" or "you know" that decide whether it is a filler. The
# first rule that matches wins; with no match it is not counted. `before` and `after` list the
# adjacent words, where "," is a comma or dash, "." is a sentence boundary and "um" is any
# hesitation. An omitted side matches anything.

- kind: like
  isFiller: false
  before:
    [i, we, they, you, would, i'd, we'd, you'd, they'd, he'd, she'd, don't, doesn't, didn't, to]
  example: If you like, we can start now.
  counterExample: It was, like, fast.

- kind: like
  isFiller: false
  before:
    [
      look,
      looks,
      looked,
      sound,
      sounds,
      sounded,
      feel,
      feels,
      felt,
      seem,
      seems,
      seemed,
      something,
      things,
    ]
  example: It feels like, um, a mistake.
  counterExample: We had like, ten people.

- kind: like
  isFiller: false
  before: [is, was, are, were]
  after: ['.']
  example: Tell me what she is like.
  counterExample: It took a week, like.

- kind: like
  isFiller: true
  before:
    [',', '.', um, and, but, so, because, was, is, were, are, it's, i'm, had, have, just, for, of]
  after: [',', '.', um, like, you know]
  example: Like, we never tested it.
  counterExample: Like most teams, we use Go.

- kind: like
  isFiller: true
  before: [',', um, was, is, were, are, it's, i'm, just]
  after: [really, super, totally, literally, basically, actually, so, very, maybe, kind, sort]
  example: It was like really hard.
  counterExample: It was like a holiday.

- kind: like
  isFiller: true
  before: [for, in, about, with, took, takes, had]
  after: [a, two, three, four, five, six, ten, twenty, thirty, fifty, half]
  example: We waited for like two hours.
  counterExample: We use tools like Jira.

- kind: like
  isFiller: true
  before: [um, and, but, so, because]
  after: [it, it's, i'm, we're, there, there's, when, if, what, how, why]
  example: so like it never worked
  counterExample: and like I said it never worked

- kind: you know
  isFiller: false
  before:
    [
      do,
      did,
      don't,
      didn't,
      would,
      as,
      if,
      unless,
      whether,
      once,
      now,
      that,
      what,
      how,
      who,
      let,
      letting,
      lets,
      everything,
      all,
      anyone,
      someone,
      people,
      things,
      think,
      sure,
      hope,
      before,
    ]
  example: As you know, we moved the date.
  counterExample: It was hard, you know.

- kind: you know
  isFiller: true
  after: [',', '.', um, like, and, but, so, because]
  example: And you know, it worked.
  counterExample: You know the answer.

- kind: you know
  isFiller: true
  before: [um, like, was, is, were, are, it's, a, an, the, to, of, for, with, just]
  example: it was you know a hard week
  counterExample: I believe you know my manager.
