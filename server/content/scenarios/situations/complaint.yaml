introduction: I’ll play the person you’re complaining to.
cues:
  - complain
  - complaint
  - complaining
  - refund
  - landlord
  - faulty
  - broken
  - repair
  - overcharged
  - damaged
  - customer service
stages:
  - subject: a complaint you wanted to make
    questionCount: 1
    questions:
      - text: What seems to be the problem?
        probe: What exactly is wrong?
        phrase:
          term: play up
          definition: fail to work properly
          example: I’m afraid it’s been playing up since last week.
      - text: How can I help you today?
        probe: Can you describe what happened?
        phrase:
          term: not up to scratch
          definition: not good enough
          example: I’m calling because the service hasn’t been up to scratch.
  - subject: how to get a problem fixed
    questionCount: 5
    questions:
      - text: When did the problem start?
        expects: figure
        probe: What did you do when you noticed it?
        phrase:
          term: on and off
          definition: sometimes, but not all the time
          example: It’s been happening on and off for three weeks.
      - text: I can’t find any record of that. Who have you spoken to?
        probe: Do you have anything in writing?
        phrase:
          term: chase up
          definition: remind someone to do something
          example: I emailed on Monday, and I’ve chased it up twice since.
      - text: Are you sure that it wasn’t something you did?
        probe: How can you tell?
        phrase:
          term: with respect
          definition: used before disagreeing politely
          example: With respect, it can’t be, because it was like that from the start.
      - text: How has this affected you?
        probe: Has it cost you anything?
        phrase:
          term: out of pocket
          definition: having lost money
          example: It’s been stressful, and it’s left me out of pocket.
      - text: What would you like me to do about it?
        probe: By when?
        phrase:
          term: put right
          definition: fix a mistake or problem
          example: I’d like you to put it right by Friday, or give me a refund.
      - text: The earliest I can do anything is next month. Is that all right?
        expects: reason
        probe: What would be acceptable?
        phrase:
          term: take it further
          definition: complain to someone more senior
          example: I’m afraid not, because it’s urgent. I’d rather not have to take it further.
      - text: That isn’t our usual policy. Why should I make an exception?
        probe: What would you consider fair?
        phrase:
          term: gesture of goodwill
          definition: something given to keep a good relationship
          example: I’ve been with you for years, so I’d hope for a gesture of goodwill.
