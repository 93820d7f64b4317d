- name: coordination
  input: The shop opened early on Monday, but nobody came before noon.
  output: The shop opened early on Monday. But nobody came before noon.
- name: a semicolon
  input: The north had a dry summer; the south had heavy rain.
  output: The north had a dry summer. The south had heavy rain.
- name: a leading concession
  input: Although the test was long, most students passed it in May.
  output: The test was long. But most students passed it in May.
- name: a reason
  input: The bank closed the old branch because the rent was too high.
  output: The bank closed the old branch. This was because the rent was too high.
- name: a second predicate
  input: The nurses left the ward at six and took the last bus home.
  output: The nurses left the ward at six. They took the last bus home.
- name: a final relative clause
  input: The bank cut its rates in May, which helps people with loans.
  output: The bank cut its rates in May. This helps people with loans.
- name: a relative clause in the subject
  input: The bridge, which opened in 1932, carries two lines of trains.
  output: The bridge opened in 1932. It carries two lines of trains.
- name: an appositive in the subject
  input: Ada Ray, a teacher from Leeds, runs the club on Fridays.
  output: Ada Ray is a teacher from Leeds. Ada Ray runs the club on Fridays.
- name: a final appositive
  input: The police later spoke to Ada Ray, a teacher from Leeds.
  output: The police later spoke to Ada Ray. Ada Ray was a teacher from Leeds.
- name: an appositive after a name
  input: We spoke to Ada Ray, a local teacher, on the first day.
  output: We spoke to Ada Ray on the first day. Ada Ray was a local teacher.
- name: a parenthesis in the subject
  input: The tower (built in 1410) is the oldest part of the town.
  output: The tower was built in 1410. It is the oldest part of the town.
- name: life dates
  input: Ada Ray (1 May 1901 – 2 June 1980) was a Welsh painter.
  output: Ada Ray was a Welsh painter. Ada Ray lived from 1 May 1901 to 2 June 1980.
- name: an abbreviation
  input: The World Trade Organization (WTO) met in the city last week.
  output: The World Trade Organization met in the city last week. WTO is short for World Trade Organization.
- name: a unit conversion
  input: The children walked 5 miles (8 km) to school every day.
  output: The children walked 5 miles to school every day. Here, 5 miles is 8 km.
- name: a native name
  input: 'Munich (German: München) is the home of a famous beer festival.'
  output: Munich is the home of a famous beer festival. In German, the name is München.
- name: examples in the subject
  input: Some birds, such as owls and nightjars, are active at night.
  output: Some birds are active at night. These birds include owls and nightjars.
- name: a relative clause after an object
  input: They sold the house, which had no roof, to a local builder.
  output: They sold the house to a local builder. The house had no roof.
- name: a description after a speaker
  input: “It was a good year,” said Ada Ray, head of sales.
  output: “It was a good year,” said Ada Ray. Ada Ray is head of sales.
- name: a description before a quotation
  input: 'Ada Ray, a local teacher, said: “It was a good year.”'
  output: 'Ada Ray said: “It was a good year.” Ada Ray is a local teacher.'
- name: a second passive
  input: The book was written in a month and published in the spring.
  output: The book was written in a month. It was published in the spring.
- name: a participle of result
  input: Snow closed the only road, leaving the village short of food.
  output: Snow closed the only road. This left the village short of food.
- name: a participle under a modal
  input: The strike could close the port, leaving the island short of food.
  output: The strike could close the port. This could leave the island short of food.
- name: a leading participle
  input: Built in 1410, the tower is the oldest part of the town.
  output: The tower was built in 1410. It is the oldest part of the town.
- name: an absolute phrase
  input: The match ended in a draw, with the visitors scoring twice.
  output: The match ended in a draw. The visitors scored twice.
- name: an earlier action
  input: After leaving school in 1990, she sold cars in her home town.
  output: She left school in 1990. Then she sold cars in her home town.
- name: a later action
  input: She sold cars in her home town before moving to Leeds.
  output: She sold cars in her home town. Then she moved to Leeds.
- name: examples
  input: The shop sells many kinds of drinks, including tea and coffee.
  output: The shop sells many kinds of drinks. These include tea and coffee.
- name: a classification
  input: Avonby is a small town that has a market on Fridays.
  output: Avonby is a small town. It has a market on Fridays.
- name: a new referent
  input: The town built a dam that holds enough water for two years.
  output: The town built a dam. This dam holds enough water for two years.
- name: a means
  input: The workers saved a lot of money by sharing one car every day.
  output: The workers saved a lot of money. They did this by sharing one car every day.
- name: a purpose
  input: The city closed the old coast road to protect the birds on the beach.
  output: The city closed the old coast road. The aim was to protect the birds on the beach.
- name: two reported claims
  input: She said that the plan was late and that the cost was high.
  output: She said that the plan was late. She also said that the cost was high.
- name: a finding
  input: The second trial showed that a short walk after every meal lowers the level of sugar in the blood of most older people.
  output: A short walk after every meal lowers the level of sugar in the blood of most older people. This is what the second trial showed.
- name: a quotation, inside its marks
  input: “The shop opened early on Monday, but nobody came before noon,” she said.
  output: “The shop opened early on Monday. But nobody came before noon,” she said.
- name: a reported claim, attributing each part
  input: The minister said the plan was late and the cost was too high.
  output: The minister said that the plan was late. The minister also said that the cost was too high.
- name: a claim before its attribution
  input: The plan was late, but the cost was still quite low, she said.
  output: She said that the plan was late. But she said that the cost was still quite low.
- name: a source
  input: According to a new study, most people are short of sleep.
  output: Most people are short of sleep. This is according to a new study.
- name: a second infinitive
  input: The town plans to close the old road and build a new bridge.
  output: The town plans to close the old road. It plans to build a new bridge.
- name: a series of verbs
  input: The storm reached the coast, closed the port and flooded the main road.
  output: The storm reached the coast. It closed the port. It flooded the main road.
- name: a correlative
  input: The firm sells not only tea and cake but also fresh bread.
  output: The firm sells tea and cake. It also sells fresh bread.
- name: a noun subject after and
  input: The road is closed at night and the buses are often late.
  output: The road is closed at night. The buses are often late.
- name: a link before an opener
  input: The mine did well for years but, in 1974, it closed.
  output: The mine did well for years. But in 1974, it closed.
- name: a leading time clause
  input: When the rain stopped at noon, the players came back out.
  output: The rain stopped at noon. At that point, the players came back out.
- name: a verbless concession
  input: Although very small, the town has two schools and a bank.
  output: The town is very small. But it has two schools and a bank.
- name: a leading circumstance
  input: However, despite the heavy rain and wind all week, the team finished the new roof on time in May.
  output: But the team finished the new roof on time in May. This was despite the heavy rain and wind all week.
- name: a comparison
  input: The shop sold 900 bikes last year, up from 600 the year before.
  output: The shop sold 900 bikes last year. This was up from 600 the year before.
- name: a list after a colon
  input: 'The course has three parts: reading lists, a test and a talk.'
  output: The course has three parts. These are reading lists, a test and a talk.
- name: a list in the subject
  input: Two towns (Avonby and Rayford) have closed their old schools.
  output: Two towns have closed their old schools. They are Avonby and Rayford.
- name: a clause between dashes
  input: The new bikes – they cost £900 – are too heavy for children.
  output: The new bikes are too heavy for children. They cost £900.
- name: a name after a role
  input: The head of the sales team, Ada Ray, runs the club on Fridays.
  output: Ada Ray runs the club on Fridays. Ada Ray is the head of the sales team.
- name: a possessive relative clause
  input: The prize went to Ada Ray, whose book is about birds.
  output: The prize went to Ada Ray. Ada Ray’s book is about birds.
- name: a citation
  input: Most birds sleep at night (Ray et al., 2004).
  output: Most birds sleep at night. See Ray et al., 2004.
- name: bracketed examples
  input: Some birds (including owls and nightjars) fly at night.
  output: Some birds fly at night. These birds include owls and nightjars.
- name: another name
  input: The World Trade Organization, or WTO, has its home in Geneva.
  output: The World Trade Organization is also called WTO. It has its home in Geneva.
- name: a repeated infinitive
  input: The tax is likely to raise the price of fuel and to slow the growth of trade.
  output: The tax is likely to raise the price of fuel. It is likely to slow the growth of trade.
- name: an interval
  input: Two days after the big storm, the town opened a new shelter for all the families on the coast.
  output: The town opened a new shelter for all the families on the coast. This was two days after the big storm.
- name: a leading comparison
  input: Like most small towns, Avonby has lost a lot of shops and banks over the last twenty years.
  output: Avonby has lost a lot of shops and banks over the last twenty years. This is also true of most small towns.
- name: a comma splice
  input: We left the hotel very early, we had a long way to go.
  output: We left the hotel very early. We had a long way to go.
- name: a purpose before a pronoun
  input: To help the poorest families in the town, they opened a new shelter near the old station.
  output: They opened a new shelter near the old station. The aim was to help the poorest families in the town.
- name: a present verb that ends in -ed
  input: The farmers need more water because the summer is very dry.
  output: The farmers need more water. This is because the summer is very dry.
- name: a final date and its event
  input: The family kept the farm until 1990, when the river flooded it.
  output: The family kept the farm until 1990. This was when the river flooded it.
- name: a list in the subject of a leading clause
  input: Although bread, milk and tea are cheap now, most shops are full.
  output: Bread, milk and tea are cheap now. But most shops are full.
- name: a clause after a known fact
  input: We know that the road is bad but the town has no money.
  output: We know that the road is bad. But the town has no money.
- name: a clause with a gerund subject
  input: Fixing the old roof took a year, and the cost was high.
  output: Fixing the old roof took a year. The cost was high.
- name: a predicate after then
  input: She worked in a bank for ten years, then moved to Leeds.
  output: She worked in a bank for ten years. Then she moved to Leeds.
- name: a predicate after a relative clause of the complement
  input: Owls are birds that can see at night and are hard to see.
  output: Owls are birds that can see at night. They are hard to see.
- name: a participle after a past tense with no ending
  input: A truck hit a wall near the school, causing a long wait.
  output: A truck hit a wall near the school. This caused a long wait.
- name: an absolute phrase in the progressive
  input: The town is growing fast, with two banks moving to the main street.
  output: The town is growing fast. Two banks are moving to the main street.
- name: a leading absolute phrase
  input: With prices rising fast, many young people are leaving home.
  output: Prices are rising fast. Many young people are leaving home.
- name: a leading appositive
  input: A keen dancer, she teaches a class at the club on Fridays.
  output: She is a keen dancer. She teaches a class at the club on Fridays.
- name: an affiliation
  input: Dr Ada Ray of the University of Leeds says the water is safe.
  output: Dr Ada Ray says the water is safe. Ada Ray is from the University of Leeds.
- name: an affiliation between commas
  input: Ada Ray, from the Avon Farmers Club, says the water is safe.
  output: Ada Ray says the water is safe. Ada Ray is from the Avon Farmers Club.
- name: an adjective phrase in the subject
  input: The town, famous for its old bridge, has two small hotels.
  output: The town is famous for its old bridge. It has two small hotels.
- name: an aside after a counted subject
  input: Two of the dogs, called Max and Rex, are in the barn.
  output: Two of the dogs are called Max and Rex. They are in the barn.
- name: an aside before a relative clause
  input: They found a bird—called the sand owl—that is new to the island.
  output: They found a bird. This bird is new to the island. The bird is called the sand owl.
- name: examples with no comma
  input: The shop sells many hot drinks such as tea and coffee.
  output: The shop sells many hot drinks. Examples include tea and coffee.
- name: a second object
  input: The course covers the history of the town, and the story of its old port.
  output: The course covers the history of the town. The course also covers the story of its old port.
- name: an object after as well as
  input: The firm sells tea and cake, as well as fresh bread from local farms.
  output: The firm sells tea and cake. It also sells fresh bread from local farms.
- name: a probable finding, keeping its hedge
  input: The second trial suggests that a short walk after every meal lowers the level of sugar in the blood of most older people.
  output: A short walk after every meal lowers the level of sugar in the blood of most older people. At least, this is what the second trial suggests.
- name: a scientific name
  input: The barn owl (Tyto alba) is a species of owl.
  output: The barn owl is a species of owl. Its scientific name is Tyto alba.
- name: a clause in brackets
  input: The club meets in the old school (the hall is too small).
  output: The club meets in the old school. The hall is too small.
- name: a leading contrast
  input: Unlike most small towns, Avonby has kept its two shops and its three banks on the main street.
  output: Avonby has kept its two shops and its three banks on the main street. This is not true of most small towns.
- name: a former name
  input: She works for Avon Bank (formerly Ray Bank) in the city.
  output: She works for Avon Bank in the city. Avon Bank was once called Ray Bank.
- name: the year of a work
  input: He wrote about the novel Night Train (1937) and its hero.
  output: He wrote about the novel Night Train and its hero. Night Train is from 1937.
- name: an appositive after a common noun
  input: The text is written in ogham, an old script of Ireland.
  output: The text is written in ogham. This is an old script of Ireland.
- name: an appositive in a report
  input: The police said Ada Ray, the head of the school, had left the town.
  output: The police said Ada Ray had left the town. Ada Ray is the head of the school.
- name: a relative clause that starts with a date
  input: The prize went to Ada Ray, who in 1990 wrote a book about birds.
  output: The prize went to Ada Ray. Ada Ray wrote a book about birds in 1990.
- name: an inverted list of people
  input: Joining the club were Dr Ada Ray, Dr Tom Osei and Professor Li Wen.
  output: Several people joined the club. They were Dr Ada Ray, Dr Tom Osei and Professor Li Wen.
- name: the introduction of a quotation
  input: 'After the match, coach Ada Ray told Avon News: “We played well from the first minute to the last.”'
  output: 'Coach Ada Ray spoke to Avon News after the match. Ada Ray said: “We played well from the first minute to the last.”'
- name: a second adjective
  input: I am glad to be in the town again and keen to start work.
  output: I am glad to be in the town again. I am keen to start work.
- name: a role after as
  input: Ada Ray, as president of the club, signed the letter in May.
  output: Ada Ray was president of the club. Ada Ray signed the letter in May.
- name: a definition in brackets
  input: We saw an oncilla (a type of wild cat) near the river.
  output: We saw an oncilla near the river. “Oncilla” means a type of wild cat.
- name: a clause whose verb looks like an adjective
  input: The heat arrives, and most of the lakes dry up.
  output: The heat arrives. Most of the lakes dry up.
- name: a reason outside a negation
  input: She did not take the job, because the pay was too low.
  output: She did not take the job. This was because the pay was too low.
- name: a relative clause about an object
  input: Tall trees surround the field, which sits on top of a hill.
  output: Tall trees surround the field. The field sits on top of a hill.
- name: a final role
  input: On the first day they met Ada Ray, head of the village school.
  output: They met Ada Ray on the first day. Ada Ray was head of the village school.
- name: a date of birth
  input: Ada Ray (born 3 May 1960) is a Welsh chemist.
  output: Ada Ray is a Welsh chemist. Ada Ray was born on 3 May 1960.
- name: the speaker of a quotation that goes on
  input: 'Ada Ray, head of the school, said: “We are all very proud of what the class did this year.'
  output: 'Ada Ray is head of the school. Ada Ray said: “We are all very proud of what the class did this year.'
- name: the occasion of a speech
  input: Speaking at the launch in Leeds, she said the work was hard.
  output: She spoke at the launch in Leeds. She said the work was hard.
- name: two clauses after a date with a comma
  input: The find was made on May 3, 2010, and the shares rose on the news.
  output: The find was made on May 3, 2010. The shares rose on the news.
- name: the predicates of a partitive noun that stands alone
  input: The series opened in Leeds in May and took the top prize in June.
  output: The series opened in Leeds in May. It took the top prize in June.
- name: a second predicate with a bare object
  input: The storm moved north over warm water and reached land that night.
  output: The storm moved north over warm water. It reached land that night.
- name: a present predicate after a past one
  input: The church was built in 1620, and holds three old paintings.
  output: The church was built in 1620. It holds three old paintings.
- name: a person after a thing
  input: They read a new letter from Ada Ray, who is in Leeds.
  output: They read a new letter from Ada Ray. Ada Ray is in Leeds.
- name: a relative clause whose verb looks like a noun
  input: Mr Osei, who lives in Leeds, ran the race in May.
  output: Mr Osei lives in Leeds. Mr Osei ran the race in May.
- name: a predicate after a noun that looks like an adjective
  input: She played the role of a criminal, and was praised for it.
  output: She played the role of a criminal. She was praised for it.
- name: an aim as a second predicate
  input: The farmers are growing a new wheat, but hope to sell it next year.
  output: The farmers are growing a new wheat. But they hope to sell it next year.
- name: an aside in an attributed claim
  input: The bridge, which opened in 1932, will close for a year, says the council.
  output: The bridge opened in 1932. It will close for a year, says the council.
- name: a state of an object
  input: The new wall will protect the resort, which is surrounded by sand.
  output: The new wall will protect the resort. The resort is surrounded by sand.
