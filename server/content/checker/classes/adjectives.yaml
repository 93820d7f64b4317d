shortAdjective: >-
  easy cheap fast big small high low hard good bad old young long short large strong quick slow
  happy busy early heavy safe rich poor smart nice weak tall great healthy
mannerAdjective: >-
  quick slow careful clear correct proper fluent efficient effective significant dramatic rapid
  perfect smooth bad easy different independent regular polite professional sharp steady slight
  gradual automatic immediate
