- id: bluntRequest
  title: Blunt requests
  category: tone

- id: bluntReply
  title: Blunt replies
  category: tone

- id: blame
  title: Blame
  category: tone

- id: overApology
  title: Apologising too much
  category: tone

- id: hedging
  title: Too many hedges
  category: tone

- id: passiveAggression
  title: Sounding annoyed
  category: tone

- id: tooFormal
  title: Too formal for the reader
  category: tone

- id: tooCasual
  title: Too casual for the reader
  category: tone

- id: overstatement
  title: Overstatement
  category: tone

- id: formOfAddress
  title: Greetings and sign-offs that fit
  category: tone
