- term: go live
  kind: expression
  partOfSpeech: verb
  definition: to become available for real use
  example: The new site goes live on Monday.
  register: neutral
  level: B2
  goals: [work]

- term: roll back
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to return to an earlier version
  example: We rolled back the update within an hour.
  register: neutral
  level: C1
  goals: [work]

- term: spin up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to start a server, team or project quickly
  example: I’ll spin up a test server.
  register: informal
  level: C1
  goals: [work]

- term: log in
  variants: [log on, sign in]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to enter a system with your name and password
  example: I can’t log in to my account.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: sign up
  variants: [sign up for]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to register for something
  example: Two hundred people signed up.
  register: neutral
  level: B1
  goals: [work, study, dailyLife]

- term: shut down
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to stop a machine or business
  example: They shut the old system down.
  register: neutral
  level: B1
  goals: [work]

- term: plug in
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to connect something to power or a device
  example: Have you plugged it in?
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: lock out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to stop someone from getting in
  example: Three wrong passwords will lock you out.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: act up
  variants: [play up]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to work or behave badly
  example: My laptop is acting up again.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: kick in
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to start to have an effect
  example: The backup kicks in automatically.
  register: informal
  level: C1
  goals: [work, dailyLife]

- term: track down
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to find something after a search
  example: It took a day to track down the bug.
  register: neutral
  level: B2
  goals: [work]

- term: dig into
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to examine something closely
  example: I’ll dig into the logs after lunch.
  register: informal
  level: B2
  goals: [work, study]

- term: play around with
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to try something out in different ways
  example: Play around with the settings and see.
  register: informal
  level: B2
  goals: [work]

- term: try out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to test something by using it
  example: We’re trying out a new chat tool.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: mock up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to make a simple model of a design
  example: Can you mock up two versions?
  register: neutral
  level: C1
  goals: [work]

- term: technical debt
  variants: [tech debt]
  kind: jargon
  partOfSpeech: noun
  definition: future work caused by quick, messy solutions
  example: We spent a month paying down technical debt.
  register: neutral
  level: C1
  goals: [work]

- term: edge case
  variants: [corner case]
  kind: jargon
  partOfSpeech: noun
  definition: a rare situation that may cause problems
  example: The code misses one edge case.
  register: neutral
  level: C1
  goals: [work]

- term: proof of concept
  kind: jargon
  partOfSpeech: noun
  definition: a small test to show that an idea can work
  example: We built a proof of concept in a week.
  register: neutral
  level: C1
  goals: [work]

- term: minimum viable product
  variants: [MVP]
  kind: jargon
  partOfSpeech: noun
  definition: the simplest version that customers can use
  example: Let’s ship a minimum viable product first.
  register: neutral
  level: C1
  goals: [work]

- term: sanity check
  kind: jargon
  partOfSpeech: noun
  definition: a quick check that something makes sense
  example: Can you do a sanity check on these totals?
  register: informal
  level: C1
  goals: [work]

- term: under the hood
  kind: idiom
  partOfSpeech: adverb
  definition: in the hidden inner workings
  example: It looks the same, but a lot changed under the hood.
  literalUse:
    cues: [car, engine, mechanic]
    example: The mechanic looked under the hood.
  register: informal
  level: C1
  goals: [work]

- term: out of the box
  kind: idiom
  partOfSpeech: adverb
  definition: working at once, with no changes needed
  example: It supports French out of the box.
  literalUse:
    cues: [take, toy, shoe]
    example: She took the shoes out of the box.
  register: neutral
  level: C1
  goals: [work]

- term: user-friendly
  kind: expression
  partOfSpeech: adjective
  definition: easy to use
  example: The new form is more user-friendly.
  register: neutral
  level: B1
  goals: [work]

- term: single source of truth
  variants: [source of truth]
  kind: jargon
  partOfSpeech: noun
  definition: the one place that holds the correct information
  example: The wiki is our single source of truth.
  register: neutral
  level: C1
  goals: [work]

- term: single point of failure
  kind: jargon
  partOfSpeech: noun
  definition: one part whose failure stops everything
  example: That server is a single point of failure.
  register: neutral
  level: C1
  goals: [work]

- term: legacy system
  variants: [legacy code]
  kind: jargon
  partOfSpeech: noun
  definition: old technology that is still in use
  example: Payroll runs on a legacy system.
  register: neutral
  level: C1
  goals: [work]

- term: downtime
  kind: jargon
  partOfSpeech: noun
  definition: time when a system is not working, or time to rest
  example: The upgrade needs an hour of downtime.
  register: neutral
  level: B2
  goals: [work]

- term: quick fix
  kind: collocation
  partOfSpeech: noun
  definition: a fast solution that may not last
  example: There’s no quick fix for this.
  register: neutral
  level: B2
  goals: [work]

- term: band-aid solution
  variants: [band-aid fix]
  kind: idiom
  partOfSpeech: noun
  definition: a temporary solution that ignores the cause
  example: Restarting it is only a band-aid solution.
  register: informal
  level: C1
  goals: [work]

- term: trial and error
  kind: idiom
  partOfSpeech: noun
  definition: trying different ways until one works
  example: We found the right setting by trial and error.
  register: neutral
  level: B2
  goals: [work, study]

- term: learning curve
  kind: idiom
  partOfSpeech: noun
  definition: how hard something is to learn at first
  example: The tool has a steep learning curve.
  register: neutral
  level: B2
  goals: [work, study]

- term: on call
  kind: expression
  partOfSpeech: adjective
  definition: ready to work if needed
  example: I’m on call this weekend.
  register: neutral
  level: B2
  goals: [work]

- term: pull request
  kind: jargon
  partOfSpeech: noun
  definition: a request to review and add changes to code
  example: Could you review my pull request?
  register: neutral
  level: C1
  goals: [work]

- term: feature creep
  kind: jargon
  partOfSpeech: noun
  definition: adding so many features that a product suffers
  example: Feature creep made the app confusing.
  register: neutral
  level: C1
  goals: [work]

- term: eat your own dog food
  kind: idiom
  partOfSpeech: verb
  definition: to use your own product
  example: We eat our own dog food before every release.
  register: informal
  level: C1
  goals: [work]

- term: happy path
  kind: jargon
  partOfSpeech: noun
  definition: the normal route through a system when nothing goes wrong
  example: The demo only covers the happy path.
  register: neutral
  level: C1
  goals: [work]

- term: end-to-end
  kind: expression
  partOfSpeech: adjective
  definition: covering every stage
  example: We offer an end-to-end service.
  register: neutral
  level: C1
  goals: [work]

- term: high-level
  kind: expression
  partOfSpeech: adjective
  definition: general, without details
  example: Here’s a high-level summary.
  register: neutral
  level: B2
  goals: [work]

- term: nice-to-have
  kind: jargon
  partOfSpeech: noun
  definition: something useful but not necessary
  example: Dark mode is a nice-to-have.
  register: neutral
  level: B2
  goals: [work]

- term: must-have
  kind: jargon
  partOfSpeech: noun
  definition: something that is essential
  example: Offline access is a must-have.
  register: neutral
  level: B2
  goals: [work]

- term: future-proof
  kind: jargon
  partOfSpeech: adjective
  definition: designed to stay useful as things change
  example: We want a future-proof design.
  register: neutral
  level: C1
  goals: [work]

- term: rabbit hole
  kind: idiom
  partOfSpeech: noun
  definition: a topic that draws you in and wastes time
  example: I went down a rabbit hole reading old tickets.
  register: informal
  level: C1
  goals: [work, study]

- term: black box
  kind: idiom
  partOfSpeech: noun
  definition: a system whose inner workings are unknown
  example: The pricing model is a black box.
  register: neutral
  level: C1
  goals: [work]

- term: fine-tune
  kind: jargon
  partOfSpeech: phrase
  definition: to make small changes so that something works better
  example: We still need to fine-tune the wording.
  register: neutral
  level: B2
  goals: [work, study]

- term: troubleshoot
  kind: jargon
  partOfSpeech: verb
  definition: to find and fix the cause of a problem
  example: I’ll help you troubleshoot the printer.
  register: neutral
  level: B2
  goals: [work]

- term: iterate
  kind: jargon
  partOfSpeech: verb
  definition: to improve something through repeated versions
  example: We’ll launch early and iterate.
  register: neutral
  level: C1
  goals: [work]

- term: data breach
  kind: collocation
  partOfSpeech: noun
  definition: an event in which private data is exposed
  example: The data breach affected a thousand users.
  register: neutral
  level: B2
  goals: [work]

- term: up to date
  kind: expression
  partOfSpeech: adjective
  definition: including the latest information
  example: Keep your software up to date.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: out of date
  kind: expression
  partOfSpeech: adjective
  definition: old and no longer correct
  example: This guide is out of date.
  register: neutral
  level: B1
  goals: [work, dailyLife]
