shortAdjective: >-
  easy cheap fast big small high low hard good bad old young long short large strong quick slow
  happy busy early heavy safe rich poor smart nice weak tall great healthy
mannerAdjective: >-
  quick slow careful clear correct proper fluent efficient effective significant dramatic rapid
  perfect smooth bad easy different independent regular polite professional sharp steady slight
  gradual automatic immediate normal safe quiet serious honest frequent constant accurate successful
  comfortable confident calm active positive negative natural
# Takes “the” or no article, so “a” is the wrong repair before it.
definiteAdjective: >-
  same first second third last next only :superlative main other most more enough less little much
  own following many few several such above previous attached whole final current certain
mannerAdverb: >-
  quickly slowly carefully clearly correctly efficiently effectively perfectly easily differently
  politely professionally safely quietly seriously honestly accurately successfully comfortably
  confidently unfairly fairly beautifully nicely happily expensively importantly usefully reasonably
