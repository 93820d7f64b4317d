# Words that a cue of intents.yaml can name as @className.
wordClasses:
  preamble: hi hello hey coach please ok okay so and also sorry can could you tell me i want to know wonder if quick question
  closing: please thanks coach exactly here then now again
  this: this it that these
  text: sentence sentences phrase one text line wording english
  correct: correct natural naturally right grammatical grammatically correctly wrong incorrect native weird strange
  acceptable: ok okay good fine well alright normal
  check: check correct fix proofread rephrase rewrite
  mean: mean means meaning meant
  termKind: word phrase expression idiom term verb phrasal
  interview: interview interviews interviewing interviewer recruiter
  exam: exam exams ielts toefl toeic cae cpe fce pte cambridge
  presentation: presentation presentations pitch demo conference viva defence defense speech negotiation negotiate appointment
  meeting: meeting meetings standup stand-up call calls
  email: email emails e-mail e-mails mail letter
  essay: essay essays thesis paper report assignment dissertation
  social: party networking neighbour neighbours neighbor neighbors friends smalltalk chitchat
  mistake: mistake mistakes error errors weakness weaknesses weak weakest wrong faults
  pace: pace speed fast slow slowly quickly wpm fluency fluent fluently filler fillers
  speaking: speak speaking spoken talk talking conversation conversations
  writing: write writing draft drafts
  reading: read reading news article
  vocabulary: word words vocabulary wordbook phrases idioms flashcards cards
  practise: practise practice practising practicing learn study train improve work focus start begin do try
  progress: progress progressing improving improved improvement better stats statistics results score scores level performance

# Chat abbreviations and contractions, written without apostrophes.
expansions:
  u: you
  ur: your
  r: are
  im: i am
  ive: i have
  id: i would
  whats: what is
  hows: how is
  its: it is
  dont: do not
  cant: can not
  cannot: can not
  isnt: is not
  lets: let us
  wanna: want to
  gonna: going to
  gotta: got to
  wat: what
  wht: what
  wot: what
  hw: how
  shud: should
  shld: should
  dose: does
  pls: please
  plz: please
  thx: thanks
  ty: thanks
  idk: i do not know
  vocab: vocabulary
  nxt: next
  2day: today

# A topic's patterns are those of checker/patterns/, the most general first.
topics:
  - words: preposition prepositions
    rule: 'Prepositions seldom translate, so learn each one with its word: “depend on”, “good at”, “a reason for”.'
    patternIds:
      [
        verbPreposition,
        timePreposition,
        adjectivePreposition,
        nounPreposition,
        phrasePreposition,
        extraPreposition,
      ]
  - words: articles
    rule: 'Use “a” for one of many and “the” when your listener knows which one. Plural and uncountable nouns take neither when you mean them in general.'
    patternIds: [missingArticle, extraArticle, articleChoice]
  - words: tense tenses perfect continuous
    rule: 'Use the past simple for a finished time (“I moved in 2019”), the present perfect for time up to now (“I’ve lived here since 2019”), and the continuous for something in progress.'
    patternIds: [tenseChoice, verbForm, irregularForm, stativeVerb]
  - words: conditional conditionals
    rule: 'Keep “will” and “would” out of the “if” part: “If I have time, I’ll call.” “If I had time, I’d call.”'
    patternIds: [conditional]
  - words: gerund gerunds infinitive infinitives
    rule: 'Use -ing after a preposition and after verbs such as “enjoy”, “avoid” and “suggest”. Use “to” after “want”, “decide” and “agree”.'
    patternIds: [gerundOrInfinitive]
  - words: uncountable countable plural plurals
    rule: 'Nouns such as “advice”, “information” and “feedback” have no plural and take no “a”. Say “some advice” or “a piece of advice”.'
    patternIds: [uncountableNoun, nounNumber, quantifier]
  - words: collocation collocations
    rule: 'Some words simply go together: you “make a decision”, “do research” and “take a risk”. Save the whole phrase, not the single word.'
    patternIds: [verbCollocation, adjectiveCollocation]
  - words: passive
    rule: 'Use “be” and a past participle when who did it doesn’t matter: “The bug was fixed.” Otherwise, name the person.'
    patternIds: [passiveVoice]
