# Words that a cue of intents/ or events.yaml can name as @className.
wordClasses:
  preamble: ah ooh oops wow really hi hello hey coach please ok okay so and also sorry can could you tell me i want to know wonder if quick question but um hmm oh well wait just actually would like
  closing: please thanks coach exactly here then now again though actually really lol
  this: this it that these
  text: sentence sentences phrase one text line wording english
  correct: correct natural naturally right grammatical grammatically correctly wrong incorrect native weird strange
  acceptable: ok okay good fine well alright normal appropriate acceptable possible
  check: check correct fix proofread rephrase rewrite
  mean: mean means meaning meant
  termKind: word phrase expression idiom term verb phrasal slang saying
  interview: interview interviews interviewing interviewer recruiter
  exam: exam exams ielts toefl toeic cae cpe fce pte cambridge
  presentation: presentation presentations pitch demo conference viva defence defense speech negotiation negotiate appointment presenting
  meeting: meeting meetings standup stand-up call calls retro
  event: interview exam test ielts toefl toeic presentation talk pitch demo viva defence defense meeting call essay thesis paper report assignment dissertation deadline appointment negotiation standup
  determiner: a an my the our another this
  calendar: today tonight tomorrow monday tuesday wednesday thursday friday saturday sunday january february march april may june july august september october november december morning afternoon evening day days week weeks month next this coming one two three four five six ten
  dateLink: oops i wait it is will be on in at by for the of a after due not no instead mean meant now maybe probably sorry actually am pm
  move: move moved moving reschedule rescheduled postpone postponed delayed extended shifted change changed push pushed brought
  cancel: cancel cancelled canceled scrapped forget remove delete
  pastAttendance: had did gave took wrote sat attended went was were
  acquaintance: friend friends sister sisters brother brothers wife wifes husband husbands son sons daughter daughters kids children student students colleague colleagues
  good: good well great fine amazing awesome brilliant perfect excellent fantastic passed nailed aced smoothly success happy offer hired accepted
  bad: bad badly terrible terribly awful horrible disaster failed poorly rejected froze blew messed nightmare
  formal: formal formally polite politely professional professionally diplomatic diplomatically softer nicer nicely academic
  casual: casual casually informal informally friendly friendlier relaxed
  abrupt: rude blunt direct harsh impolite slang
  superior: boss manager client clients customer professor teacher supervisor interviewer
  phraseKind: idiom idioms phrase phrases expression expressions phrasal collocation collocations word words slang
  minutes: minute minutes min mins
  email: email emails e-mail e-mails mail letter
  essay: essay essays thesis paper report assignment dissertation academic coursework
  social: party networking neighbour neighbours neighbor neighbors friends smalltalk chitchat coffee lunch
  mistake: mistake mistakes error errors weakness weaknesses weak weakest wrong faults
  pace: pace speed fast slow slowly quickly wpm fluency fluent fluently filler fillers
  speaking: speak speaking spoken talk talking conversation conversations
  writing: write writing draft drafts
  reading: read reading news article
  vocabulary: word words vocabulary wordbook phrases idioms flashcards cards idiom expressions
  practise: practise practice practising practicing learn study train improve work focus start begin do try prepare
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
  rn: now
  wdym: what do you mean
  tmrw: tomorrow
  tmr: tomorrow
  tmw: tomorrow
  tonite: tonight
  smth: something
  sth: something
  abt: about
  y: why
  k: ok
  yep: yes
  yup: yes
  yeah: yes
  nah: no
  nope: no
  thats: that is
  theres: there is
  whens: when is
  didnt: did not
  doesnt: does not
  wasnt: was not
  havent: have not
  wont: will not
  diff: difference
  wich: which
  heyy: hey
  hii: hi
  thanx: thanks
  tnx: thanks
  mtg: meeting
