introduction: I’ll play the person who can say yes or no.
cues:
  - negotiate
  - negotiation
  - negotiating
  - a raise
  - pay rise
  - my salary
  - higher salary
  - salary increase
  - promotion
  - discount
  - extension
  - day off
  - time off
stages:
  - subject: a request you wanted to make
    questionCount: 1
    questions:
      - text: You wanted to see me. What’s this about?
        probe: What exactly are you asking for?
        phrase:
          term: make the case for
          definition: give the reasons for
          example: I’d like to make the case for changing our arrangement.
      - text: I hear that you have a request. What is it?
        probe: What would that mean in practice?
        phrase:
          term: run something by someone
          definition: tell someone an idea to get their opinion
          example: I wanted to run something by you.
  - subject: how to negotiate
    questionCount: 5
    questions:
      - text: Why should I agree to that?
        probe: What’s in it for me?
        phrase:
          term: track record
          definition: what someone has achieved so far
          example: I think that my track record speaks for itself, because I’ve always delivered.
      - text: What number do you have in mind?
        expects: figure
        probe: How did you arrive at that?
        phrase:
          term: ballpark figure
          definition: a rough number
          example: As a ballpark figure, I was thinking of ten per cent.
      - text: This isn’t a good time. Why can’t it wait?
        probe: What changes if it does wait?
        phrase:
          term: put off
          definition: delay until later
          example: I’d rather not put it off, because we’ve delayed it once already.
      - text: Suppose I can only give you half of that. What do you say?
        probe: What would make up the difference?
        phrase:
          term: wiggle room
          definition: freedom to change an offer a little
          example: I appreciate that. Is there any wiggle room on the rest?
      - text: If I do this for you, everyone will ask. How is your case different?
        probe: What can I tell the others?
        phrase:
          term: go the extra mile
          definition: do more than is expected
          example: I’ve gone the extra mile. Last spring, for example, I covered two roles.
      - text: What will you do if I say no?
        probe: Is there anything else that would work for you?
        phrase:
          term: keep your options open
          definition: avoid deciding too early
          example: I’d be disappointed, and I’d have to keep my options open.
      - text: Say that we have a deal. How would you sum it up?
        probe: When does it start?
        phrase:
          term: put in writing
          definition: record in a letter or email
          example: So we’ve agreed on the amount. Could we put that in writing?
