# Words and senses that are newer than WordNet 3.1 or that it defines poorly.
- term: bank
  partOfSpeech: noun
  definition: a business that keeps, lends and pays interest on money
  example: The bank approved our loan.

- term: app
  partOfSpeech: noun
  definition: a program for a phone or computer
  example: I downloaded a banking app.

- term: smartphone
  partOfSpeech: noun
  definition: a mobile phone that runs apps and uses the internet
  example: Most people pay by smartphone.

- term: podcast
  partOfSpeech: noun
  definition: a series of audio programmes on the internet
  example: I listen to a podcast on the bus.

- term: webinar
  partOfSpeech: noun
  definition: a talk or class held online
  example: Sign up for our free webinar.

- term: livestream
  partOfSpeech: noun
  definition: a video sent over the internet as it happens
  example: The livestream starts at noon.

- term: streaming
  partOfSpeech: noun
  definition: playing video or music directly from the internet
  example: Streaming has replaced discs.

- term: social media
  partOfSpeech: noun
  definition: websites and apps where people share posts
  example: The story spread on social media.

- term: hashtag
  partOfSpeech: noun
  definition: 'a word after the # sign that labels an online post'
  example: The hashtag was used all week.

- term: influencer
  partOfSpeech: noun
  definition: a person whose online posts affect what others buy or think
  example: The brand paid an influencer.

- term: selfie
  partOfSpeech: noun
  definition: a photo that you take of yourself
  example: We took a selfie.

- term: emoji
  partOfSpeech: noun
  definition: a small picture used in a message
  example: She replied with an emoji.

- term: inbox
  partOfSpeech: noun
  definition: the place where your new emails arrive
  example: My inbox is full.

- term: login
  partOfSpeech: noun
  definition: the name and password that let you use a system
  example: I forgot my login.

- term: chatbot
  partOfSpeech: noun
  definition: a program that holds a conversation
  example: A chatbot answered my question.

- term: dataset
  partOfSpeech: noun
  definition: a collection of data for study
  example: The dataset covers ten years.

- term: algorithmic
  partOfSpeech: adjective
  definition: done or decided by a set of computer rules
  example: The feed is algorithmic.

- term: analytics
  partOfSpeech: noun
  definition: the study of data to find patterns
  example: Our analytics show more visitors.

- term: cybersecurity
  partOfSpeech: noun
  definition: the protection of computers and data
  example: Banks invest in cybersecurity.

- term: ransomware
  partOfSpeech: noun
  definition: software that locks data until money is paid
  example: Ransomware shut the hospital’s systems.

- term: blockchain
  partOfSpeech: noun
  definition: a shared digital record that is very hard to change
  example: The payment is stored on a blockchain.

- term: cryptocurrency
  partOfSpeech: noun
  definition: digital money that no bank or state controls
  example: He trades cryptocurrency.

- term: fintech
  partOfSpeech: noun
  definition: technology for banking and payments
  example: She works in fintech.

- term: crowdfunding
  partOfSpeech: noun
  definition: raising money online from many people
  example: They paid for the film through crowdfunding.

- term: e-commerce
  partOfSpeech: noun
  definition: buying and selling online
  example: E-commerce keeps growing.

- term: platform
  partOfSpeech: noun
  definition: a website, app or system on which others build, sell or publish online
  example: The platform has a million users.

- term: drone
  partOfSpeech: noun
  definition: an aircraft with no pilot on board
  example: A drone filmed the flood.

- term: lockdown
  partOfSpeech: noun
  definition: a period when people must stay at home or indoors
  example: Shops closed during the lockdown.

- term: coronavirus
  partOfSpeech: noun
  definition: a type of virus that causes illnesses such as COVID-19
  example: The coronavirus spread quickly.

- term: wellbeing
  partOfSpeech: noun
  definition: the state of being healthy and happy
  example: Sleep matters for your wellbeing.

- term: mindset
  partOfSpeech: noun
  definition: a person’s usual way of thinking
  example: She has a positive mindset.

- term: sustainability
  partOfSpeech: noun
  definition: the ability to continue without harming the environment or using up resources
  example: Sustainability guides our design.

- term: renewables
  partOfSpeech: noun
  definition: energy sources that do not run out, such as wind and sun
  example: Renewables supply half our power.

- term: decarbonize
  partOfSpeech: verb
  definition: to stop or reduce the release of carbon gases
  example: We must decarbonize transport.

- term: policymaker
  partOfSpeech: noun
  definition: a person who decides the plans of a government or organisation
  example: Policymakers disagree on rates.

- term: governance
  partOfSpeech: noun
  definition: the way an organisation or country is controlled
  example: Good governance builds trust.

- term: resilience
  partOfSpeech: noun
  definition: the ability to recover from difficulty
  example: The economy showed resilience.

- term: timeline
  partOfSpeech: noun
  definition: a plan or record of when things happen
  example: What’s the timeline for the move?

- term: timeframe
  partOfSpeech: noun
  definition: the period in which something should happen
  example: Two weeks is a tight timeframe.

- term: workflow
  partOfSpeech: noun
  definition: the series of steps in a piece of work
  example: The tool speeds up our workflow.

- term: workspace
  partOfSpeech: noun
  definition: a place or area for working
  example: I keep my workspace tidy.

- term: skillset
  partOfSpeech: noun
  definition: the range of skills that someone has
  example: The role needs a broad skillset.

- term: mentorship
  partOfSpeech: noun
  definition: guidance from a more experienced person
  example: New staff get mentorship.

- term: incentivize
  partOfSpeech: verb
  definition: to give someone a reason or reward to do something
  example: Bonuses incentivize staff.

- term: impactful
  partOfSpeech: adjective
  definition: having a strong effect
  example: It was an impactful talk.

- term: proactively
  partOfSpeech: adverb
  definition: by acting before a problem appears
  example: We contact clients proactively.

- term: transformative
  partOfSpeech: adjective
  definition: causing a major change, usually for the better
  example: The course was transformative.

- term: underway
  partOfSpeech: adjective
  definition: already started
  example: The work is underway.

- term: upfront
  partOfSpeech: adjective
  definition: honest and direct; paid in advance
  example: Be upfront about the cost.
