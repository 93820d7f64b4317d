# How the Coach prepares a learner for each kind of event.
#   names      what the Coach calls the event, with cues (see intents/). The first name is the
#              general one. If several match, the last in this file wins.
#   rehearsal  offered when the event is first mentioned, and on the day before it
#   finalStep  offered on the day
#   steps      offered on the other days, in turn

- names:
    meeting: ['meeting|standup|stand-up|retro|1:1|1-1|1on1|one-on-one|one-to-one', 'one on|to one']
    call: ['@determiner|client|team|video|zoom|phone|sales _? call']
    review: ['performance|annual review']
    negotiation: ['negotiation']
    appointment: ['appointment']
  rehearsal:
    activity: meeting
    headline: Rehearse the meeting
    advice: Let’s run through it. Give an update, and disagree once, politely.
  finalStep:
    activity: smallTalk
    headline: Warm up your English
    advice: A few minutes of easy talk first, so that it isn’t your first English of the day.
  steps:
    - activity: ownMistakes
      headline: Tidy up a few sentences
      advice: Fix your usual slips now, and you can think about the subject on the day.
    - activity: toneShift
      headline: Get the tone right
      advice: Practise saying the same thing more formally and more casually.
    - promptId: weekly-update
      headline: Write your update
      advice: Put your main points in writing, and they’ll come more easily aloud.

- names:
    essay: ['essay']
    deadline: ['@determiner deadline']
    assignment: ['assignment|coursework']
    report: ['@determiner _? report', 'report * due']
    paper: ['@determiner _? paper', 'paper * due|deadline']
    thesis: ['thesis']
    dissertation: ['dissertation']
  isDeadline: true
  rehearsal:
    activity: essay
    headline: Check your draft
    advice: Paste what you have, even one paragraph, for feedback on its structure and language.
  finalStep:
    activity: essay
    headline: Give it a last check
    advice: Paste the final text, and fix only the small things.
  steps:
    - promptId: write-an-abstract
      headline: Sum up your argument
      advice: Put the question and your answer in 150 words. Any gap in the argument will show.
    - activity: article
      headline: Borrow some good phrases
      advice: Notice how this writer links ideas, and save two phrases to use.
    - activity: essay
      headline: Check one section
      advice: Paste the part that you’re least sure of.
    - activity: ownMistakes
      headline: Sharpen your proofreading
      advice: Practise spotting slips here, and you’ll catch them in your own text.

- names:
    presentation: ['presentation|presenting', 'to|must|will|i|we present']
    talk: ['@determiner conference|short|big? talk', '@determiner speech']
    pitch: ['pitch']
    demo: ['demo']
    defence: ['defence|defense|viva']
  rehearsal:
    activity: ownSituation
    headline: Run through it aloud
    advice: Let’s run through it. Describe your subject, give your opening and take some questions.
  finalStep:
    activity: smallTalk
    headline: Warm up your voice
    advice: No more changes now. Just talk for a few minutes, and pause after each idea.
  steps:
    - promptId: explain-to-non-expert
      headline: Explain your main idea
      advice: Write it for a clever outsider. That’s usually your best opening.
    - activity: meeting
      headline: Handle the questions
      advice: Practise answering on the spot, with the short answer first.
    - activity: ownMistakes
      headline: Tidy up a few sentences
      advice: Fix your usual slips now, and you can think about your audience on the day.

- names:
    exam: ['exam|exams|finals', '@determiner|english|speaking|writing _? test']
    IELTS exam: ['ielts']
    TOEFL exam: ['toefl']
    English exam: ['toeic|cae|cpe|fce|pte']
  rehearsal:
    activity: examTask
    headline: Do a practice task
    advice: Try an exam-style task, and time yourself. I can’t predict a grade, but I can show you the mistakes to remove.
  finalStep:
    activity: pickNatural
    headline: Warm up lightly
    advice: Nothing new today. Five quick choices will get you thinking in English.
  steps:
    - activity: article
      headline: Read against the clock
      advice: Read this once, quickly, then say its main point in one sentence.
    - activity: ownMistakes
      headline: Stop losing easy marks
      advice: Small slips add up in an exam, so put a few right today.
    - activity: interview
      headline: Practise the speaking part
      advice: Give each answer a reason and an example.

- names:
    interview: ['interview|interviewing', 'phone screen|screening', 'final|second|next round']
  rehearsal:
    activity: interview
    headline: Rehearse the interview
    advice: Let’s rehearse it. Paste the job advert, and the questions will follow it.
  finalStep:
    activity: smallTalk
    headline: Warm up for the interview
    advice: It will open with small talk, so have a few easy minutes first. Good luck!
  steps:
    - activity: ownMistakes
      headline: Tidy up a few sentences
      advice: Fix your usual slips now, and you can think about your answers on the day.
    - activity: interview
      headline: Try some interview questions
      advice: Give each answer one real example, with its result.
    - promptId: tell-me-about-yourself
      headline: Prepare your opening answer
      advice: Most start with “Tell me about yourself”, so write your answer now.
    - promptId: describe-a-failure
      headline: Prepare a hard question
      advice: Have a story ready about a time that something went wrong.
