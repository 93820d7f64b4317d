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
- name: an infinitive that completes a distant verb
  input: The one member who spoke last preferred at this meeting to raise the price of the tickets.
- name: a second verb of an inner clause
  input: The talks came as Ada Ray, the mayor, backed the plan and distanced herself from us.
- name: an aside before a complement
  input: Locals call the old dance, which takes an hour, good exercise.
- name: a symbol that is spelled like a link
  input: They agree that limits on lead, SO 2 and mercury are needed.
- name: a concession before a reporting tag
  input: Although the plan could help, she said, life will be hard for a time.
- name: a reason for a bare event
  input: This will happen because the roof is too weak for the snow.
- name: a relative clause after an adverb
  input: The shop must please the young crowd too, which expects low prices.
- name: a bare plural that says nothing without its clause
  input: The illness is often found with lumps that hold some of these salts.
- name: clauses that a last phrase sums up
  input: I was a nurse for years and now I am a pilot – both hard jobs.
- name: a role in a list of people
  input: They thanked Ada Ray, head of the school and Tom Osei.
- name: a topic after speaking
  input: Speaking of the launch in Leeds, she said the work was hard.
- name: a participle that modifies a second object
  input: The shop sold many new cars and used parts for trucks.
- name: one aim in two parts
  input: The purpose is to study the heat and to find a way to store it.
- name: an unwanted result
  input: The virus changes over time, so that patients need new drugs.
- name: a comment that lacks its comma
  input: The club is a charity which means that it pays no tax at all.
- name: a subject of two nouns in a clause with no pronoun
  input: It is the second time the owner of a shop and his wife have taken part.
- name: two capitalized modifiers
  input: A man suspected of stealing old Nepalese and Tibetan art was arrested at home.
- name: a name that is spelled like a modal
  input: The coach was without Ada Ray, Tom Osei and Will Greenwood for the match.
- name: a description of the subject
  input: Leeds United won their third Cup, the first club to do so.
- name: a singular description of a plural name
  input: The Mongols, a nomadic people, had united by the end of the century.
- name: a second phrase with a relative clause
  input: It served with one fleet in 1902, and with another until 1907, by which time it was old.
- name: a time clause with first
  input: When the museum was first opened, visitors from the region queued for hours outside.
