introduction: I’ll be your audience, and I’ll have questions.
cues:
  - presentation
  - presenting
  - pitch
  - conference
  - demo
  - viva
  - defence
  - defense
  - keynote
  - investors
  - give a talk
stages:
  - subject: a presentation you were preparing
    questionCount: 1
    questions:
      - text: The floor is yours. How do you begin?
        probe: What will I learn from you today?
        phrase:
          term: walk someone through
          definition: explain step by step
          example: Today I’ll walk you through what we found and why it matters.
      - text: You have thirty seconds. What’s the big idea?
        probe: Who is it for?
        phrase:
          term: in a nutshell
          definition: in very few words
          example: In a nutshell, we’ve found a faster way to do an everyday job.
  - subject: questions from an audience
    questionCount: 5
    questions:
      - text: Why should this audience care?
        probe: What changes for them?
        phrase:
          term: shed light on
          definition: help to explain
          example: It sheds light on a problem that matters, because it costs us all time.
      - text: What’s your strongest piece of evidence?
        probe: Where does it come from?
        phrase:
          term: back up
          definition: support with evidence
          example: We have data from two hundred people to back that up.
      - text: How is this different from what already exists?
        probe: Why has nobody done it before?
        phrase:
          term: set apart
          definition: make different and better
          example: What sets it apart is how simple it is.
      - text: What are the limitations?
        probe: How much do they matter?
        phrase:
          term: with a pinch of salt
          definition: without believing it completely
          example: The sample is small, so take the exact figures with a pinch of salt.
      - text: I got lost in the middle. Can you put it more simply?
        probe: What would you compare it to?
        phrase:
          term: break down
          definition: explain in smaller parts
          example: Of course. Let me break it down into three steps.
      - text: Can you give me a real example of it in practice?
        expects: example
        probe: What happened there?
        phrase:
          term: a case in point
          definition: a good example of what you mean
          example: Our first customer is a case in point.
      - text: What should I take away from all this?
        probe: What do you want me to do next?
        phrase:
          term: takeaway
          definition: the main point to remember
          example: The key takeaway is that small changes add up.
