introduction: I’ll play the doctor. It’s only language practice, so I won’t give medical advice.
cues:
  - doctor
  - gp
  - dentist
  - clinic
  - symptoms
  - pharmacist
  - pharmacy
stages:
  - subject: a medical appointment
    questionCount: 1
    questions:
      - text: What brings you in today?
        probe: Can you describe how it feels?
        phrase:
          term: under the weather
          definition: slightly ill
          example: I’ve been feeling under the weather for a few days.
      - text: What can I do for you today?
        probe: What have you noticed?
        phrase:
          term: come down with
          definition: start to have an illness
          example: I think I’ve come down with something.
  - subject: how to describe symptoms
    questionCount: 5
    questions:
      - text: How long have you had this?
        expects: figure
        probe: Did it start suddenly?
        phrase:
          term: on and off
          definition: sometimes, but not all the time
          example: I’ve had it on and off for about two weeks.
      - text: Does anything make it better or worse?
        probe: Is it different at night?
        phrase:
          term: flare up
          definition: suddenly get worse
          example: It tends to flare up in the evening.
      - text: How is it affecting your daily life?
        probe: What can’t you do at the moment?
        phrase:
          term: run down
          definition: tired and not quite well
          example: I feel run down. Yesterday I had to leave work early.
      - text: Have you taken anything for it?
        probe: What else have you tried?
        phrase:
          term: wear off
          definition: gradually stop having an effect
          example: I’ve tried painkillers, but they wear off quickly.
      - text: Have you had anything like this before?
        probe: Has anything changed recently?
        phrase:
          term: clear up
          definition: get better and disappear
          example: I had it last year, but it cleared up by itself.
      - text: Is there anything in particular that you’re worried about?
        probe: What would reassure you?
        phrase:
          term: rule out
          definition: show that something is not the cause
          example: I’d just like to rule out anything serious.
      - text: Suppose I use a word that you don’t know. How would you ask me about it?
        probe: How would you check that you’ve understood?
        phrase:
          term: in plain English
          definition: in simple words
          example: Sorry, could you say that in plain English?
