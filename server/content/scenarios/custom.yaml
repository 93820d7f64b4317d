termIntroduction: So this is about {term}.
rolePlayEnding: Let’s step out of the role play and plan the real conversation.
stages:
  - subject: a situation you wanted to rehearse
    questionCount: 1
    questions:
      - text: Set the scene for me. Who will you be talking to, and what about?
        probe: What led up to this?
        phrase:
          term: fill someone in
          definition: give someone the facts they are missing
          example: Let me fill you in. I’m meeting my manager about a new project.
      - text: Tell me about the situation in your own words.
        probe: Who else is involved?
        phrase:
          term: the thing is
          definition: used to introduce the main point or problem
          example: The thing is, I’ve never had to do this in English before.
      - text: What’s the conversation that you want to get ready for?
        probe: When is it likely to happen?
        phrase:
          term: come up
          definition: be about to happen
          example: I’ve got a difficult call coming up next week.
  - subject: what you hoped to achieve
    questionCount: 3
    questions:
      - text: What do you want to come away with?
        expects: reason
        probe: What’s the least that you’d accept?
        phrase:
          term: ideally
          definition: if everything went as you wished
          example: Ideally, I’d get a clear answer, because I need to plan ahead.
      - text: Why does this matter to you now?
        probe: What happens if nothing changes?
        phrase:
          term: at stake
          definition: able to be won or lost
          example: There’s a lot at stake, because I won’t get another chance this year.
      - text: What do you think the other person wants?
        expects: reason
        probe: Where do your interests overlap?
        phrase:
          term: put yourself in someone’s shoes
          definition: imagine being in their position
          example: If I put myself in their shoes, I’d want no surprises, since they’re busy.
      - text: Which part are you least sure about?
        expects: reason
        probe: What would make it easier?
        phrase:
          term: put on the spot
          definition: force someone to answer without time to think
          example: I hate being put on the spot, because my mind goes blank.
      - text: Have you been in a situation like this before?
        expects: result
        probe: What’s the closest that you’ve come?
        phrase:
          term: know the drill
          definition: know what usually happens
          example: I did it once last year and it went well, so I know the drill.
      - text: What background would a stranger need?
        probe: What’s the most important fact?
        phrase:
          term: the big picture
          definition: the whole situation, without the details
          example: The big picture is that things have changed a lot since we last spoke.
  - subject: how to make your point
    questionCount: 4
    questions:
      - text: Imagine that I’m the other person. How do you open?
        probe: And what comes straight after that?
        phrase:
          term: have a word
          definition: talk briefly, often in private
          example: Thanks for making time. I wanted to have a word about next month.
      - text: Give me your main point in two sentences.
        probe: What should I do about it?
        phrase:
          term: get to the point
          definition: say the important thing directly
          example: I’ll get to the point. The current plan isn’t working for me.
      - text: Suppose I say, “I don’t see why that matters.” What do you tell me?
        expects: reason
        probe: How does it affect me?
        phrase:
          term: make a difference
          definition: have an important effect
          example: It makes a real difference, because it saves us both time.
      - text: What’s your best example?
        expects: example
        probe: What does it show?
        phrase:
          term: a case in point
          definition: a good example of what you mean
          example: Last month is a case in point. We lost two days waiting.
      - text: Suppose I interrupt you halfway through. How do you get back in?
        probe: And if I do it again?
        phrase:
          term: bear with me
          definition: please be patient
          example: Bear with me a second. I’m nearly there.
      - text: Suppose I ask something that you can’t answer. What do you say?
        probe: How would you follow up afterwards?
        phrase:
          term: off the top of my head
          definition: from memory, without checking
          example: I don’t know off the top of my head, but I’ll find out today.
      - text: Now say your main point again, as you would to a close friend.
        probe: What would you add for a friend?
        phrase:
          term: to be honest
          definition: used before saying what you really think
          example: To be honest, I just want to get it sorted.
      - text: Suppose I say, “Let me think about it.” How do you respond?
        probe: How would you agree on a date?
        phrase:
          term: get back to someone
          definition: reply later
          example: Of course. Could you get back to me by Friday?
  - subject: what could go wrong
    questionCount: 3
    questions:
      - text: What’s the hardest question that you could be asked?
        probe: And how would you answer it?
        phrase:
          term: catch someone off guard
          definition: surprise someone who is not ready
          example: A question about money would catch me off guard.
      - text: How would you disagree without sounding rude?
        probe: What exact words would you use?
        phrase:
          term: see where someone is coming from
          definition: understand why someone thinks something
          example: I see where you’re coming from, but I look at it differently.
      - text: What will you do if it doesn’t go your way?
        probe: Who else could help?
        phrase:
          term: back to the drawing board
          definition: starting again after a plan fails
          example: Then it’s back to the drawing board, and I’ll ask for advice.
      - text: Suppose that I’ve misunderstood you. How do you put it right?
        probe: How would you check that I’ve got it?
        phrase:
          term: clear up
          definition: explain something that was confusing
          example: Sorry, let me clear that up. I meant next week.
      - text: If things got tense, how would you calm them down?
        probe: What would you avoid saying?
        phrase:
          term: take a step back
          definition: pause to think about the whole situation
          example: Let’s take a step back and look at what we both want.
      - text: What could you offer in return?
        probe: What would that cost you?
        phrase:
          term: give and take
          definition: willingness on both sides to compromise
          example: There has to be some give and take, so I could be flexible on dates.
  - subject: how to finish well
    questionCount: 2
    questions:
      - text: How would you bring the conversation to a close?
        phrase:
          term: leave it there
          definition: stop discussing something for now
          example: Let’s leave it there for today. Thanks for hearing me out.
      - text: What will you do differently after this rehearsal?
        phrase:
          term: bear in mind
          definition: remember and consider
          example: I’ll bear in mind that shorter answers work better.
      - text: What’s the one sentence that you want to remember?
        phrase:
          term: get across
          definition: make an idea understood
          example: The main thing to get across is that I’m ready.
      - text: How do you feel about it now?
        phrase:
          term: get the hang of
          definition: learn how to do something
          example: Better, thanks. I think I’m getting the hang of it.
contextQuestions:
  - text: You mentioned {term}. What do I need to know about that?
    probe: Why does it matter here?
    phrase:
      term: in short
      definition: used before a summary
      example: In short, it’s the reason that we need to talk.
  - text: How would you explain the situation with {term} to an outsider?
    probe: What would you compare it to?
    phrase:
      term: in plain English
      definition: in simple words
      example: In plain English, it’s the part that everything else depends on.
  - text: What would you like to happen with {term}?
    expects: reason
    probe: How soon?
    phrase:
      term: sort out
      definition: deal with a problem successfully
      example: I’d like to sort it out this week, because it’s holding everything up.
  - text: What might the other person say about {term}?
    probe: How would you reply?
    phrase:
      term: have a point
      definition: be right about something
      example: They might say that it’s too soon, and they’d have a point.
  - text: What’s the one fact about {term} that people should remember?
    probe: Why that one?
    phrase:
      term: above all
      definition: most importantly
      example: Above all, people should know that it affects everyone.
