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
