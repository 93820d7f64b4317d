- id: ask-for-more-time
  type: email
  title: Ask for time
  text: Ask for one more week on a project. Say why, and what will be ready.
  audience: manager
  goals: [work]
  level: B2

- id: report-sick-day
  type: email
  title: Call in sick
  text: You are ill today. Say who can cover your two meetings.
  audience: manager
  goals: [work]
  level: B1

- id: move-a-meeting
  type: email
  title: Move a meeting
  text: You can’t make Tuesday’s meeting. Suggest two other times.
  audience: colleague
  goals: [work]
  level: B1

- id: request-days-off
  type: email
  title: Request days off
  text: Ask for three days off next month. Explain what happens to your work.
  audience: manager
  goals: [work]
  level: B1

- id: thank-a-colleague
  type: email
  title: Say thank you
  text: A colleague stayed late to help you. Tell them what difference it made.
  audience: colleague
  goals: [work, dailyLife]
  level: B1

- id: ask-about-homework
  type: email
  title: Missed a class
  text: You missed Monday’s class. Say sorry and ask what you need to do.
  audience: professor
  goals: [study]
  level: B1

- id: invite-to-dinner
  type: email
  title: Invite a friend
  text: Invite a friend to dinner at your new home. Say when, and how to get there.
  audience: friend
  goals: [dailyLife, exams]
  level: B1

- id: cancel-weekend-plans
  type: email
  title: Change of plan
  text: You can’t go on Saturday’s trip. Explain why and suggest another day.
  audience: friend
  goals: [dailyLife, exams]
  level: B1

- id: chase-an-invoice
  type: email
  title: Chase an invoice
  text: A good client’s payment is two weeks late. Remind them and keep it friendly.
  audience: client
  goals: [work]
  level: B2

- id: follow-up-on-silence
  type: email
  title: Follow up politely
  text: You asked for some figures last week and heard nothing. Ask again.
  audience: colleague
  goals: [work]
  level: B2

- id: hand-over-work
  type: email
  title: Hand over work
  text: You are away for two weeks. Explain what is urgent and what can wait.
  audience: colleague
  goals: [work]
  level: B2

- id: explain-late-delivery
  type: email
  title: Explain a delay
  text: An order will arrive five days late. Apologise once and offer a solution.
  audience: client
  goals: [work]
  level: B2

- id: ask-for-extension
  type: email
  title: Get an extension
  text: Your essay is due on Friday, but your data came late. Ask for three more days.
  audience: professor
  goals: [study]
  level: B2

- id: ask-for-reference
  type: email
  title: Request a reference
  text: Ask a professor who taught you two years ago for a reference letter.
  audience: professor
  goals: [study, work]
  level: B2

- id: advise-a-visitor
  type: email
  title: Give travel tips
  text: A friend has two days in your home town. Say what to see and what to skip.
  audience: friend
  goals: [dailyLife, exams]
  level: B2

- id: ask-for-money-back
  type: email
  title: An awkward reminder
  text: A friend still owes you for concert tickets. Bring it up lightly.
  audience: friend
  goals: [dailyLife]
  level: B2

- id: push-back-on-scope
  type: email
  title: Push back kindly
  text: A client wants three extra features at the same price. Say no and offer options.
  audience: client
  goals: [work]
  level: C1

- id: make-case-for-raise
  type: email
  title: Discuss your pay
  text: Your role has grown but your salary hasn’t. Make your case and ask to meet.
  audience: manager
  goals: [work]
  level: C1

- id: give-hard-feedback
  type: email
  title: Give honest feedback
  text: A colleague’s slides won’t convince the board. Say why, and offer to help.
  audience: colleague
  goals: [work]
  level: C1

- id: explain-an-outage
  type: email
  title: Own a mistake
  text: Your team’s error took a client’s site offline for three hours. Rebuild their trust.
  audience: client
  goals: [work]
  level: C1

- id: query-a-grade
  type: email
  title: Query a grade
  text: Your mark doesn’t seem to match the comments. Ask for a second look.
  audience: professor
  goals: [study]
  level: C1

- id: approach-a-supervisor
  type: email
  title: Pitch your research
  text: Ask a professor you have never met to supervise your thesis.
  audience: professor
  goals: [study]
  level: C1

- id: decline-a-wedding
  type: email
  title: Decline with warmth
  text: You can’t attend a close friend’s wedding abroad. Break the news.
  audience: friend
  goals: [dailyLife]
  level: C1

- id: reconnect-with-friend
  type: email
  title: Get back in touch
  text: Write to a friend after three years of silence, without making it awkward.
  audience: friend
  goals: [dailyLife, exams]
  level: C1

- id: city-or-countryside
  type: essay
  title: City or countryside
  text: Is it better to live in a city or in the countryside? Give two reasons.
  audience: null
  goals: [exams, dailyLife]
  level: B1

- id: phones-in-class
  type: essay
  title: Phones in class
  text: Should students use phones in class? Give your opinion and an example.
  audience: null
  goals: [exams, study]
  level: B1

- id: study-alone-or-together
  type: essay
  title: Alone or together
  text: Do you learn more alone or in a group? Explain why.
  audience: null
  goals: [exams, study]
  level: B1

- id: pay-or-enjoyment
  type: essay
  title: A good job
  text: 'What matters more in a job: good pay or good colleagues?'
  audience: null
  goals: [exams, work]
  level: B1

- id: learning-online
  type: essay
  title: Learning online
  text: Compare online lessons with lessons in a classroom. Which do you prefer?
  audience: null
  goals: [study, exams]
  level: B1

- id: four-day-week
  type: essay
  title: The four-day week
  text: Should companies move to a four-day week? Weigh both sides, then decide.
  audience: null
  goals: [work, exams]
  level: B2

- id: free-university
  type: essay
  title: Free university
  text: Should university be free for everyone? Support your view with examples.
  audience: null
  goals: [study, exams]
  level: B2

- id: car-free-centres
  type: essay
  title: Car-free centres
  text: Some cities are banning cars from the centre. Do the benefits outweigh the costs?
  audience: null
  goals: [exams, dailyLife]
  level: B2

- id: exams-or-coursework
  type: essay
  title: Exams or coursework
  text: 'Which is the fairer way to assess students: exams or coursework?'
  audience: null
  goals: [study, exams]
  level: B2

- id: too-much-tourism
  type: essay
  title: Too many tourists
  text: What problems does mass tourism cause, and what can towns do about them?
  audience: null
  goals: [exams]
  level: B2

- id: ai-in-assessment
  type: essay
  title: AI and authorship
  text: Where should universities draw the line on AI tools in assessed work?
  audience: null
  goals: [study, exams]
  level: C1

- id: remote-work-and-juniors
  type: essay
  title: Learning the ropes
  text: “Remote work suits senior staff at the expense of juniors.” How far do you agree?
  audience: null
  goals: [work, exams]
  level: C1

- id: funding-basic-research
  type: essay
  title: Funding curiosity
  text: Should public money fund research with no clear use? Answer the strongest objection to your view.
  audience: null
  goals: [study, exams]
  level: C1

- id: price-of-convenience
  type: essay
  title: Privacy for convenience
  text: Have we traded too much privacy for convenience? Argue your case.
  audience: null
  goals: [exams, dailyLife]
  level: C1

- id: limits-of-metrics
  type: essay
  title: What numbers miss
  text: Do performance targets improve work or distort it? Use a field you know.
  audience: null
  goals: [work, study]
  level: C1

- id: introduce-yourself
  type: prompt
  title: Meet the team
  text: It’s your first day. Write a short hello for the team chat.
  audience: null
  goals: [work]
  level: B1

- id: describe-your-course
  type: prompt
  title: Your favourite subject
  text: Describe a subject you enjoy and one thing you learned recently.
  audience: null
  goals: [study]
  level: B1

- id: review-a-cafe
  type: prompt
  title: Review a café
  text: Review a café you know. Say what is good and what could be better.
  audience: null
  goals: [dailyLife, exams]
  level: B1

- id: note-to-neighbour
  type: prompt
  title: Ask a neighbour
  text: You will be away for a week. Ask a neighbour to water your plants.
  audience: null
  goals: [dailyLife]
  level: B1

- id: memorable-journey
  type: prompt
  title: A difficult journey
  text: Tell the story of a journey that didn’t go to plan.
  audience: null
  goals: [dailyLife, exams]
  level: B1

- id: weekly-update
  type: prompt
  title: Weekly update
  text: Tell your team what you finished, what is next and where you are stuck.
  audience: null
  goals: [work]
  level: B2

- id: tell-me-about-yourself
  type: prompt
  title: Your career story
  text: Answer the interview question “Tell me about yourself” in about 120 words.
  audience: null
  goals: [work]
  level: B2

- id: summarise-a-lecture
  type: prompt
  title: Sum it up
  text: Summarise a talk or article for a classmate who missed it.
  audience: null
  goals: [study]
  level: B2

- id: report-broken-heating
  type: prompt
  title: Message your landlord
  text: The heating has been broken for a week. Be polite but firm about a repair date.
  audience: null
  goals: [dailyLife]
  level: B2

- id: recommend-a-series
  type: prompt
  title: No spoilers
  text: Recommend a book or series without giving away the plot.
  audience: null
  goals: [dailyLife, exams]
  level: B2

- id: explain-to-non-expert
  type: prompt
  title: Explain it simply
  text: Explain a technical idea from your field to a clever outsider.
  audience: null
  goals: [work, study]
  level: C1

- id: write-an-abstract
  type: prompt
  title: Write an abstract
  text: In 150 words, give the question, method and main finding of a study you know.
  audience: null
  goals: [study]
  level: C1

- id: describe-a-failure
  type: prompt
  title: A useful failure
  text: An interviewer asks about a time you got it wrong. What happened, and what changed?
  audience: null
  goals: [work]
  level: C1

- id: farewell-toast
  type: prompt
  title: Raise a glass
  text: Write a warm, funny toast for a friend who is moving abroad.
  audience: null
  goals: [dailyLife]
  level: C1

- id: dispute-a-charge
  type: prompt
  title: Dispute a charge
  text: An airline has refused your refund twice. Set out the facts and what you expect.
  audience: null
  goals: [dailyLife, exams]
  level: C1

- id: propose-local-change
  type: prompt
  title: Make a proposal
  text: Propose a new use for an empty building near you. Anticipate one objection.
  audience: null
  goals: [exams, dailyLife]
  level: C1

- id: changed-my-mind
  type: prompt
  title: A change of mind
  text: Describe something you used to believe, and what changed your mind.
  audience: null
  goals: [dailyLife, exams]
  level: B2
