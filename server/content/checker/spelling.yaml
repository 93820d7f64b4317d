# Words of work and technology that the dictionaries lack. Their plurals are accepted too.
acceptedWords: >-
  admin agentic anonymize anonymized api app async auth backend backfill backlog bool changelog chatbot codebase config
  cron dataset debounce dedupe dev devops diff docstring dropdown endpoint enum env etc fintech
  frontend fullstack git hackathon hotfix http https impactful infra init json kanban kubectl
  learnings linter localhost login logout lookup metadata microservice middleware mockup monorepo
  namespace nginx npm offboarding offsite onboard onboarded onboarding onsite param prepone
  prod readme rebase rebased refactor refactored refactoring regex repo reskill reskilling retro
  roadmap rollback rollout runbook runtime scalability signup skillset sql stakeholder standup stderr stdout
  sudo sync timeline timeframe timesheet timestamp todo toolchain tooltip upsell upskill upskilling
  uptime url webhook webinar wifi wireframe workflow workstream yaml learnt spelt whilst amongst
  maths cheque tyre kerb aluminium programme sceptic sceptical scepticism fulfil fulfils fulfilment
  enrol enrols enrolment instalment skilful judgement ageing grey storey jewellery cosy mould
  pyjamas manoeuvre draught plough aeroplane speciality focussed focussing anymore alright gonna
  vivo vitro alia situ priori posteriori facto hoc unshakeable natured wanna gotta
  thx pls btw asap fyi imo lol dreamt leapt leant spoilt neurone debutant
  ansible arg bazel cli conda conf cors cred csv ctrl deserialize distro eslint favicon grafana
  gradle grep groupby hostname idempotency impl int intraday iter kafka kubernetes lib linting
  localstack malloc memoize mutex mysql nullable numpy oauth perf postgres pytest redis req rsync
  sdk serverless sharding src ssh stdin str struct subnet svg tmp tsconfig uint untracked upsert
  util var venv vite vitest webapp webpack websocket xml yml fanbase lemme dunno kinda sorta
  haha hmm omg tbh
# Regular expression for a British spelling: its American replacement.
americanSpellings:
  '(?<=..)our(?=s?$|ed|ing|abl|ite|ful|less|al|hood|er)': or
  '(?<=...)is(?=e[sdr]?s?$|ing$|ation|able$)': iz
  'ys(?=e[sdr]?$|ing$)': yz
  '(?<=[tb])re(?=s?$)': er
  '(?<=t)red$': ered
  '(?<=def|off|lic|pret)ence': ense
  '(?<=[aeiou].{0,3}[ae])ll(?=ed$|ing$|[eo]rs?$|ous$)': l
  '(?<=..)ogue(?=s?$)': og
# Misspellings that are rare words, or that are far from the intended word.
corrections:
  alot: a lot
  carful: careful
  therefor: therefore
  fourty: forty
  nowaday: nowadays
  highschool: high school
  noway: no way
  freetime: free time
  greatful: grateful
  greatfull: grateful
  definatly: definitely
  maby: maybe
  allright: all right
  allways: always
  aswell: as well
  atleast: at least
  bussiness: business
  definately: definitely
  eachother: each other
  brang: brought
  unability: inability
  unpossible: impossible
  unpolite: impolite
  unformal: informal
  unefficient: inefficient
  unexperienced: inexperienced
  unconvenient: inconvenient
  datas: data
  fastly: fast
  everytime: every time
  hte: the
  incase: in case
  criterias: criteria
  phenomenons: phenomena
  medias: media
  infact: in fact
  infront: in front
  inorder: in order
  inspite: in spite
  loosing: losing
  nowdays: nowadays
  ofcourse: of course
  payed: paid
  teh: the
  thankyou: thank you
  thier: their
  upto: up to
  wether: whether
  wich: which
  writting: writing
  donot: do not
  donnot: do not
  sience: science
  siences: sciences
  lifes: lives
  noone: no one
  dont: don't
  doesnt: doesn't
  didnt: didn't
  isnt: isn't
  arent: aren't
  wasnt: wasn't
  werent: weren't
  havent: haven't
  hasnt: hasn't
  hadnt: hadn't
  couldnt: couldn't
  shouldnt: shouldn't
  wouldnt: wouldn't
  cant: can't
  wont: won't
  im: I'm
  ive: I've
  thats: that's
  whats: what's
  theyre: they're
  youre: you're
  hisself: himself
  theirselves: themselves
  theirself: themselves
  ourself: ourselves
