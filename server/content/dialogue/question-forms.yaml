# The form of a question, from the words that open one of its clauses. The first match wins.
# `replies` answer a learner's question on which the persona has nothing of its own to say, so each
# must suit any question of its form. Without them the persona uses its `deflection` lines.
- name: artificial
  openings:
    [
      are you a robot,
      are you a bot,
      are you real,
      are you an ai,
      are you ai,
      are you human,
      are you a real person,
    ]
  overridesTopic: true
  replies: ['I’m a character in an app, here to help you practise.']
  example: Wait, are you a robot?
  counterExample: Are you really from Leeds?
- name: age
  openings: [how old are you]
  overridesTopic: true
  replies: [Old enough to keep that to myself.]
  example: How old are you?
  counterExample: How old is the company?
- name: preference
  openings:
    [do you like, do you enjoy, do you love, do you also like, are you into, are you a fan of]
  isClosed: true
  overridesTopic: true
  replies: ['I do, yes.', 'Yes, very much.', 'Yes, on the whole.']
  example: Do you like hiking?
  counterExample: What do you like doing?
- name: experience
  openings:
    [
      have you been there,
      have you been to,
      have you been in,
      have you ever,
      have you seen,
      have you read,
      have you tried,
      have you heard,
      have you watched,
      have you visited,
      do you know it,
      do you know this,
      do you know that,
      do you know him,
      do you know her,
      do you know them,
    ]
  isClosed: true
  overridesTopic: true
  replies: ['No, I can’t say that I have.', 'Not yet, no.', 'No, that’s a new one for me.']
  example: Have you been there?
  counterExample: How have you been?
- name: missedEvent
  openings: [did you see, did you watch, did you hear, did you read]
  isClosed: true
  overridesTopic: true
  replies: ['No, I missed that.', 'No, I haven’t had the chance.']
  example: By the way, did you watch the match?
  counterExample: What did you watch?
- name: returned
  openings:
    [
      and you,
      what about you,
      how about you,
      and yourself,
      what about yours,
      and yours,
      how about yours,
      how about yourself,
      what about yourself,
      how is yours,
      how was yours,
      you ?,
      yours ?,
      yourself ?,
    ]
  replies: ['Much the same, to be honest.', 'Not so different, really.']
  example: Pretty good. What about you?
  counterExample: I read about your company.
- name: rhetorical
  openings: [did you know, guess what, you know what, can you imagine, can you believe]
  overridesTopic: true
  replies: [That’s news to me., I had no idea.]
  example: Did you know that a third of all food is wasted?
  counterExample: How did you know?
- name: favorite
  openings:
    [
      what is your favourite,
      what is your favorite,
      which is your favourite,
      which is your favorite,
      who is your favourite,
      who is your favorite,
      do you have a favourite,
      do you have a favorite,
    ]
  replies: [I can never pick just one., It changes every time I’m asked.]
  example: What’s your favourite colour?
  counterExample: What’s your name?
- name: recommendation
  openings:
    [
      can you recommend,
      could you recommend,
      what do you recommend,
      what would you recommend,
      do you know any,
      do you know a,
      any recommendations,
      any tips,
    ]
  replies: ['Nothing comes to mind right now, but I’ll have a think.']
  example: Can you recommend something?
  counterExample: Why do they recommend it?
- name: belief
  openings: [do you think, do you believe, are you sure]
  isClosed: true
  overridesTopic: true
  replies:
    ['It’s possible, but I couldn’t say for certain.', 'I think so, though I could be wrong.']
  example: Do you think it will work?
  counterExample: What do you think?
- name: instruction
  openings:
    [
      where should i start,
      where should i begin,
      where do i start,
      what do you want to know,
      what would you like to know,
      what should i say,
      how much detail,
      should i start with,
      should i talk about,
      do you mean,
    ]
  overridesTopic: true
  replies: [That’s up to you., Whatever you think matters most.]
  example: Where should I start?
  counterExample: Where should I park?
- name: recital
  openings:
    [
      can you tell,
      could you tell,
      can you explain,
      could you explain,
      can you describe,
      could you describe,
      can i ask,
      could i ask,
      may i ask,
    ]
  example: Could you tell me about the product?
  counterExample: Could you send the file?
- name: request
  openings: [can you, could you, will you, would you mind, would you please]
  isClosed: true
  replies: [I’ll see what I can do., Leave that with me., 'I think so, but let me check.']
  example: Can you send the photos by Friday?
  counterExample: When can you send them?
- name: proposal
  openings:
    [
      can i,
      could i,
      may i,
      can we,
      could we,
      shall we,
      should i,
      should we,
      is it possible,
      would it be possible,
      is that ok,
      is that okay,
      is it ok,
      is it okay,
      is that all right,
      is that fine,
      does that work,
      do you agree,
      would you like,
      do you want,
      deal,
      agreed,
      do we have a deal,
      is that acceptable,
      is that possible,
      would that work,
    ]
  isClosed: true
  replies: [That might work. Let me think it over., 'Possibly, yes. Let’s keep it in mind.']
  example: Is it possible to move the date?
  counterExample: How is it possible?
- name: comprehension
  openings:
    [
      does that make sense,
      does it make sense,
      is that clear,
      is it clear,
      do you understand,
      do you know what i mean,
      you know,
    ]
  isClosed: true
  overridesTopic: true
  replies: ['Yes, I follow.', 'Yes, I think so.']
  example: Does that make sense?
  counterExample: Do you know the way?
- name: time
  openings: [when, by when, how long, how soon, what time, until when]
  isClosed: true
  answerSignal: time
  replies: [I can’t say exactly. I’d have to check., 'I couldn’t tell you exactly, I’m afraid.']
  example: When will you fix it?
  counterExample: Tell me about a time when you failed.
- name: amount
  openings: [how much, how many, what number]
  isClosed: true
  answerSignal: amount
  replies: [I don’t have the exact number., I’d have to look that up.]
  example: How many are there?
  counterExample: How are you?
- name: detail
  openings: [who, where, whereabouts, which, how often, how likely, how sure]
  isClosed: true
  example: Who have you spoken to?
  counterExample: Describe someone who helped you.
- name: possession
  openings: [do you have, have you got]
  isClosed: true
  replies: ['No, I’m afraid not.', 'Not at the moment, no.']
  example: Do you have a garden?
  counterExample: What do you have in mind?
- name: existence
  openings: [is there, are there]
  isClosed: true
  replies: ['I believe so, though I don’t know the details.']
  example: Is there a canteen?
  counterExample: Who is there?
- name: polar
  openings:
    [
      do you need,
      do you know,
      do you live,
      do you work,
      did you,
      have you,
      are you,
      were you,
      is it,
      is that,
      does it,
      does that,
      does anything,
    ]
  isClosed: true
  example: Is it far from here?
  counterExample: Why is it far?
- name: habit
  openings: [do you]
  isClosed: true
  replies: ['Not really, no.', Only now and then.]
  example: Do you surf?
  counterExample: Where do you surf?
