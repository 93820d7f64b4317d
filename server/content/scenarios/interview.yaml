roleIntroduction: You’re here about the {role} role.
stages:
  - subject: your background
    questionCount: 1
    questions:
      - text: Tell me a little about yourself.
        probe: What do you do at the moment, and how did you get there?
        phrase:
          term: in a nutshell
          definition: in very few words
          example: In a nutshell, I’m an analyst who loves turning messy data into decisions.
      - text: Walk me through your career so far.
        probe: Where did you start, and what came next?
        phrase:
          term: work your way up
          definition: move step by step to a more senior job
          example: I started in support and worked my way up to team lead.
      - text: How would you describe what you do to someone outside your field?
        probe: What does a normal day involve?
        phrase:
          term: boil down to
          definition: have as its main point
          example: My job boils down to making sure that customers get paid on time.
      - text: What should I know about you that isn’t obvious from your CV?
        probe: How does that show in your work?
        phrase:
          term: on paper
          definition: judging only by what is written down
          example: On paper I’m an engineer, but I spend half my time teaching.
  - subject: what you want from a job
    questionCount: 2
    questions:
      - text: Why are you interested in this position?
        probe: Which part of it appeals to you most?
        phrase:
          term: be drawn to
          definition: feel attracted to something
          example: I was drawn to the role because it combines research and real customers.
      - text: What are you looking for in your next role?
        expects: reason
        probe: What would make you turn an offer down?
        phrase:
          term: take on
          definition: accept new work or responsibility
          example: I’d like to take on more responsibility, because I’m ready to lead.
      - text: What made you choose your field?
        probe: Was there a moment when you knew?
        phrase:
          term: fall into
          definition: start doing something by chance
          example: I fell into it after a summer job, and I never looked back.
      - text: Which part of your work do you find most rewarding?
        expects: reason
        probe: When did you last feel that way?
        phrase:
          term: get a kick out of
          definition: really enjoy
          example: I get a kick out of seeing people use something that I built.
      - text: Where would you like to be in five years?
        probe: What would you need to learn to get there?
        phrase:
          term: down the line
          definition: at a later time
          example: Down the line, I’d like to run a small team of my own.
      - text: What kind of workplace brings out the best in you?
        expects: reason
        probe: And what kind doesn’t suit you?
        phrase:
          term: thrive on
          definition: enjoy something and do well because of it
          example: I thrive on honest feedback, because it helps me improve quickly.
  - subject: your achievements
    questionCount: 3
    questions:
      - text: Tell me about a piece of work that you’re proud of.
        expects: result
        probe: What was your own part in it?
        phrase:
          term: from scratch
          definition: from the very beginning, with nothing prepared
          example: I built our reporting tool from scratch, and it saved us a day a week.
      - text: What would you say is your greatest strength?
        expects: example
        probe: How does that help the people around you?
        phrase:
          term: have a knack for
          definition: be naturally good at
          example: I have a knack for explaining things. Last month I trained our whole sales team.
      - text: Describe a difficult problem that you solved.
        expects: result
        probe: What did you try first?
        phrase:
          term: get to the bottom of
          definition: find the real cause of
          example: It took a week to get to the bottom of it, but the errors stopped.
      - text: Tell me about a time when you had to learn something quickly.
        expects: result
        probe: How did you go about it?
        phrase:
          term: get up to speed
          definition: learn enough to work well
          example: I had two weeks to get up to speed, and in the end I ran the demo myself.
      - text: How do you decide what to do first when everything is urgent?
        expects: example
        probe: What do you say to the people who have to wait?
        phrase:
          term: on the back burner
          definition: left until later
          example: Last week I put a report on the back burner so that I could help a client.
      - text: Tell me about something that you improved without being asked.
        expects: result
        probe: How did you notice that it was needed?
        phrase:
          term: take the initiative
          definition: act before anyone asks you to
          example: I took the initiative and rewrote the guide, which halved the questions we got.
      - text: What’s the biggest responsibility that you’ve had?
        probe: Who was depending on you?
        phrase:
          term: be in charge of
          definition: have control of and responsibility for
          example: I was in charge of six people and a budget of half a million.
      - text: Describe a decision that you made without all the facts.
        expects: result
        probe: What was the risk?
        phrase:
          term: make a judgement call
          definition: decide using your own sense when there is no clear rule
          example: I made a judgement call and delayed the launch, which turned out to be right.
  - subject: working with other people
    questionCount: 2
    questions:
      - text: Tell me about a time when you disagreed with a colleague.
        expects: result
        probe: What did you actually say to them?
        phrase:
          term: see eye to eye
          definition: agree with someone
          example: We didn’t see eye to eye at first, but in the end we tested both ideas.
      - text: How do you react to criticism?
        expects: example
        probe: What’s the most useful feedback that you’ve had?
        phrase:
          term: take on board
          definition: accept an idea and act on it
          example: I try to take it on board. Last year, for example, I changed how I run meetings.
      - text: How do you persuade someone who doesn’t want to change?
        expects: example
        probe: What do you do if that fails?
        phrase:
          term: win over
          definition: persuade someone to support you
          example: I once won over a sceptical manager by running a small trial.
      - text: What role do you usually take in a team?
        expects: example
        probe: How would your teammates describe you?
        phrase:
          term: step up
          definition: take responsibility when it is needed
          example: I step up when things are unclear. Last spring I ran a project that had no owner.
      - text: How do you give someone bad news?
        expects: example
        probe: How do you start that conversation?
        phrase:
          term: be upfront
          definition: be honest and direct from the start
          example: I prefer to be upfront. When we missed a date last year, I rang the client myself.
      - text: Tell me about a time when you helped someone else succeed.
        expects: result
        probe: What did they need from you?
        phrase:
          term: show someone the ropes
          definition: teach someone how a job is done
          example: I showed a new colleague the ropes, and now she leads her own project.
  - subject: how you handle setbacks
    questionCount: 2
    questions:
      - text: Tell me about a mistake that you made, and what you did next.
        expects: result
        probe: What would you do differently now?
        phrase:
          term: own up to
          definition: admit that you did something wrong
          example: I owned up to it straight away, and as a result we fixed it the same day.
      - text: What’s a weakness that you’re working on?
        expects: example
        probe: What are you doing about it?
        phrase:
          term: spread yourself too thin
          definition: try to do too many things at once
          example: I tend to spread myself too thin, so last year I started saying no more often.
      - text: How do you cope with pressure?
        expects: example
        probe: How can you tell when it’s getting too much?
        phrase:
          term: keep a cool head
          definition: stay calm in a difficult situation
          example: I keep a cool head. When our site went down last year, I made a list and worked through it.
      - text: Describe a time when a plan fell apart.
        expects: result
        probe: What was the first thing that you did?
        phrase:
          term: fall through
          definition: fail to happen as planned
          example: Our main deal fell through, but we ended up finding a better partner.
      - text: What do you do when you realise that you’ll miss a deadline?
        expects: example
        probe: Who do you tell first?
        phrase:
          term: give someone a heads-up
          definition: warn someone in advance
          example: I give people a heads-up early. Last time, we agreed a new date within an hour.
      - text: What’s the hardest lesson that your work has taught you?
        expects: example
        probe: How has it changed the way you work?
        phrase:
          term: in hindsight
          definition: looking back, with what you know now
          example: In hindsight, I should have asked for help much sooner on my first project.
  - subject: what you would bring to the job
    questionCount: 2
    questions:
      - text: Why should we choose you over the other candidates?
        expects: example
        probe: What would we be missing without you?
        phrase:
          term: bring to the table
          definition: offer as a useful skill or quality
          example: What I bring to the table is experience. I did exactly this in my last job.
      - text: What would you do in your first three months here?
        probe: Who would you want to talk to first?
        phrase:
          term: hit the ground running
          definition: start working well immediately
          example: I’d meet the team in the first week so that I could hit the ground running.
      - text: What are your salary expectations?
        expects: figure
        probe: What matters to you besides the pay?
        phrase:
          term: in the region of
          definition: approximately
          example: I’m looking for something in the region of sixty thousand.
      - text: How do you keep your skills up to date?
        expects: example
        probe: What’s the last thing that you learned?
        phrase:
          term: brush up on
          definition: improve a skill that you have not used for a while
          example: I recently took a course to brush up on statistics.
      - text: What do you need from a manager?
        expects: reason
        probe: What did your best manager do well?
        phrase:
          term: sounding board
          definition: a person you test your ideas on
          example: I mainly need a sounding board, because I think best out loud.
  - subject: your own questions
    questionCount: 2
    questions:
      - text: What would you like to ask me?
        phrase:
          term: day to day
          definition: as part of the normal daily routine
          example: What would the role involve day to day?
      - text: Is there anything that we haven’t covered?
        phrase:
          term: touch on
          definition: mention briefly
          example: We only touched on my volunteering, which taught me a lot about leading people.
      - text: If I remember one thing about you, what should it be?
        phrase:
          term: see something through
          definition: continue until something is finished
          example: When I start something, I see it through.
      - text: If we made you an offer, when could you start?
        phrase:
          term: notice period
          definition: the time you must work after resigning
          example: My notice period is one month, so I could start in March.
contextQuestions:
  - text: Let’s talk about {term}. What’s your experience there?
    expects: example
    probe: How confident do you feel about it?
    phrase:
      term: hands-on
      definition: gained by doing something yourself
      example: I have three years of hands-on experience, mostly from my last job.
  - text: The description mentions {term}. How has that come up in your work?
    expects: example
    probe: What have you done that comes closest?
    phrase:
      term: draw on
      definition: use knowledge that you already have
      example: I can draw on a project that I ran last year.
  - text: Suppose you had to take on {term} in your first week. Where would you start?
    probe: What would you want to find out first?
    phrase:
      term: get a feel for
      definition: begin to understand through experience
      example: I’d start by getting a feel for how things work today.
  - text: What do people most often get wrong about {term}?
    expects: reason
    probe: What would you do differently?
    phrase:
      term: lose sight of
      definition: forget something important
      example: People lose sight of the user, because the details take over.
