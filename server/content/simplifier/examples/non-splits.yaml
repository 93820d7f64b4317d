# Each looks like a construction of splits.yaml, but a split would change its meaning.
- name: a claim that may have ended
  input: The minister said the plan was late, but the cost was low.
- name: a claim with a condition
  input: She said the match is off and we stay at home if it rains.
- name: a claim after a semicolon
  input: She said that the north was dry; the south had heavy rain.
- name: a claim before a described speaker
  input: Prices are up but pay is flat, said the group, which is in Leeds.
- name: a noun phrase after and
  input: The firm is making a new map – and one it hopes will help many users.
- name: a hedged opener
  input: Presumably, the shop opened early and it sold all the bread.
- name: two nouns before a verb
  input: The town helps to make sure teachers and parents are told first.
- name: a condition
  input: If it rains on Monday, the match is off and we stay at home.
- name: a negated reason
  input: She did not leave the team because the pay was too low.
- name: a list
  input: He left with some bread, an iron pot, and a knife taken from the cook.
- name: a restrictive clause
  input: We need a tool that works on every phone in the office.
- name: a subject with no referent
  input: Nobody left the ward at six and took the last bus home.
- name: a list of places
  input: It is a town where buses run late, where shops close at six.
- name: examples of the subject
  input: Many tests followed the crash, including a scan of the left knee.
- name: a simile
  input: Like ants leaving a nest, the workers pour out of the old steel plant at six every day.
- name: a base form that looks like a past tense
  input: He was told to hold the log and saw at the end.
- name: a purpose with so
  input: We put a map on the wall, so people can see the way out.
- name: a question
  input: Did the shop open early on Monday, and did anyone come?
- name: a time clause with no date
  input: The family left the farm in the hills when the river flooded it.
- name: the infinitive of use
  input: The team used a very old map to find the way to the lake.
- name: a schedule with due to
  input: They put a box of letters in the wall, due to be opened in a hundred years.
- name: a phrase before a second predicate
  input: The fires were fed by hot winds after years with no rain and spread fast.
- name: a list that looks like an appositive
  input: The plan was signed by Ada Ray, the town clerk and the head of the school.
- name: a clause that interrupts its subject
  input: A map of the heat in a city, it turns out, can look like a map of its homes.
- name: a relative clause in a list
  input: The shop sells bread, cake, which is made here, tea and milk.
- name: where after an idea
  input: The plan is an answer to local problems, where half of the waste is burned.
- name: a degree with so
  input: As the storm hit the coast that night, so strong was the wind that trees fell.
- name: a comment with as
  input: Pale roofs keep a house cool, as people in hot places have long known.
- name: examples that limit their noun
  input: Good writers avoid long words such as these three from the list.
- name: an object that may not exist
  input: The town plans to hire a cook who speaks both French and Welsh.
- name: a name that contains of
  input: The Royal Bank of the North of Wales says the water is safe.
- name: a predicate after a reporting tag
  input: The new pump will save water, the firm says, and will be cheap to run.
- name: a participle of a person
  input: He was a printer in the old town, producing maps and books for schools.
- name: a participle of the object
  input: The coin shows the king sitting on a chair, holding a sword in one hand.
- name: a purpose after a relative clause
  input: They have used old maps that are in the museum to find the lost road.
- name: two effects of one condition
  input: When the rain is heavy, the road is closed, and the buses are late.
