- id: emailGreeting
  title: Opening an email
  category: structure

- id: emailSignOff
  title: Closing an email
  category: structure

- id: emailPurpose
  title: Making your purpose clear
  category: structure

- id: paragraphing
  title: Paragraphs
  category: structure

- id: linkingIdeas
  title: Linking ideas
  category: structure

- id: essayConclusion
  title: Conclusions
  category: structure

- id: sentenceLength
  title: Sentence length
  category: structure

- id: repeatedOpeners
  title: Varying sentence openings
  category: structure
