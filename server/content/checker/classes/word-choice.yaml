# What can stand between a verb and the noun that it collocates with.
premodifier: >-
  a an the this these those another some any no many much more several few lot lots couple of
  very too so such really quite my your his her its our their own ADJ NUM

# What follows a noun that ends its phrase. It excludes “research easier” and “decision tree”.
phraseEnd: >-
  $ , ; : ADP CCONJ SCONJ to that which when where i we yesterday today tomorrow tonight last next
  every this each first again now later soon together here there twice quickly immediately
  carefully regularly early already yet recently

# After these, “do” is an auxiliary and not a main verb.
questionOpener: ^ , what how why when where so as than nor neither only

requestVerb: >-
  send give tell call check confirm fix finish review sign approve pay reply answer explain provide
  update correct change submit forward return extend prepare complete write do make help

# The result in “makes research in medicine possible”, where “make” is the right verb.
resultAdjective: >-
  possible impossible easy easier hard harder difficult simple simpler cheap cheaper expensive
  quicker faster slower safer better worse available accessible necessary unnecessary useful
  useless enjoyable fun worthwhile

# Nouns by meaning, for the verbs and adjectives that go with a whole kind of noun.
event: >-
  meeting~ conference~ class~ lecture~ event~ course~ workshop~ seminar~ webinar~ training session~
  party wedding talk~ presentation~ concert~ congress ceremony summit fair meetup~
freeTime: >-
  time holiday~ vacation~ weekend~ day~ week~ hour~ month~ year~ night~ evening~ afternoon~ morning~
  summer winter childhood
currency: euros dollars pounds yen rupees
amount: number amount quantity volume proportion percentage population
typedInput: password pin code username data details name address number credentials email date amount
clothing: jacket coat shoes hat shirt sweater glasses clothes boots mask gloves
facility: gym pool kitchen garden terrace lift elevator restaurant laboratory library sauna balcony
