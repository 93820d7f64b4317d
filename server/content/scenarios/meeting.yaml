stages:
  - subject: the progress of your project
    questionCount: 1
    questions:
      - text: What are you working on at the moment, and where does it stand?
        probe: What’s finished, and what’s still open?
        phrase:
          term: on track
          definition: likely to finish as planned
          example: I’m working on the new website, and we’re on track for June.
      - text: Give me a quick update on your main project.
        probe: What’s changed in the last week?
        phrase:
          term: make headway
          definition: make progress
          example: We’ve made good headway on the design, but testing hasn’t started.
      - text: Bring me up to date. What’s been taking most of your time?
        probe: What is that work meant to achieve?
        phrase:
          term: be tied up with
          definition: be very busy with
          example: I’ve been tied up with the annual report for most of the week.
      - text: Which project should we talk about today, and how is it going?
        probe: What stage has it reached?
        phrase:
          term: up and running
          definition: working and in use
          example: It’s the booking system, and the first version is up and running.
  - subject: goals and timing
    questionCount: 2
    questions:
      - text: How long will the rest of the work take?
        expects: figure
        probe: What does that depend on?
        phrase:
          term: all being well
          definition: if there are no problems
          example: All being well, we’ll be finished in three weeks.
      - text: What’s gone better than you expected?
        expects: reason
        probe: Can we repeat that elsewhere?
        phrase:
          term: pay off
          definition: bring a good result after effort
          example: The early testing paid off, because we found the big problems first.
      - text: How will we know that this has been a success?
        expects: figure
        probe: What would you measure?
        phrase:
          term: move the needle
          definition: make a difference that can be measured
          example: If complaints fall by twenty per cent, we’ve moved the needle.
      - text: What’s the top priority for this week?
        expects: reason
        probe: What can wait?
        phrase:
          term: first and foremost
          definition: more than anything else
          example: First and foremost, we need the contract, because everything depends on it.
      - text: What feedback have you had so far?
        probe: Who haven’t you heard from yet?
        phrase:
          term: by and large
          definition: in general
          example: By and large it’s positive. One customer said it saved her an hour.
      - text: What’s the last thing that you finished, and what difference did it make?
        expects: result
        probe: Who noticed?
        phrase:
          term: wrap up
          definition: finish
          example: We wrapped up the survey last week, and it showed us what to build next.
  - subject: the risks to your project
    questionCount: 2
    questions:
      - text: What’s the biggest risk right now?
        expects: reason
        probe: How likely is it to happen?
        phrase:
          term: bottleneck
          definition: the step that slows everything else
          example: Approval is the bottleneck, because only one person can give it.
      - text: What’s slowing you down?
        probe: What have you tried so far?
        phrase:
          term: hold up
          definition: delay
          example: We’re being held up by a supplier who hasn’t replied.
      - text: What’s your plan B if this doesn’t work?
        probe: At what point would you switch?
        phrase:
          term: fall back on
          definition: use when other things have failed
          example: We can always fall back on the old process for a month.
      - text: Which of your assumptions are you least sure about?
        expects: reason
        probe: How could you test it?
        phrase:
          term: take for granted
          definition: assume without checking
          example: We’ve taken it for granted that people want this, since nobody has complained.
      - text: What could we be overlooking?
        probe: Who would be most likely to spot it?
        phrase:
          term: slip through the cracks
          definition: be missed or forgotten
          example: I’m worried that training could slip through the cracks.
      - text: Tell me about the last thing that went wrong. How did you handle it?
        expects: result
        probe: Could it happen again?
        phrase:
          term: iron out
          definition: solve small problems
          example: We had some billing errors, but we ironed them out in two days.
  - subject: difficult choices
    questionCount: 3
    questions:
      - text: Suppose the deadline moved two weeks earlier. What would you cut?
        expects: reason
        probe: Who would be unhappy about that?
        phrase:
          term: scale back
          definition: make a plan smaller
          example: I’d scale back the first release, because the reports can wait.
      - text: If you had to choose between speed and quality here, which would it be?
        expects: reason
        probe: What would we lose?
        phrase:
          term: trade-off
          definition: a balance in which you give up one thing to get another
          example: It’s a trade-off, but I’d choose quality, because mistakes cost more later.
      - text: What would you do with one more person on this?
        probe: What would they do first?
        phrase:
          term: free up
          definition: make time or people available
          example: I’d give them the support work, which would free me up for planning.
      - text: Imagine that the budget is cut by a fifth. What changes?
        expects: reason
        probe: What would you protect at all costs?
        phrase:
          term: make do with
          definition: manage with less than you would like
          example: We’d make do with the current tools, so that we could keep the team.
      - text: If you were starting again, what would you do differently?
        expects: reason
        probe: Is it too late to change that?
        phrase:
          term: from the outset
          definition: from the beginning
          example: I’d involve customers from the outset, because we guessed too much.
      - text: Is there a simpler way to get the same result?
        expects: reason
        probe: What’s the smallest version that would be useful?
        phrase:
          term: reinvent the wheel
          definition: waste time making something that already exists
          example: We could buy a tool, since there’s no need to reinvent the wheel.
      - text: What would it take to finish a month early?
        probe: What would that cost us?
        phrase:
          term: a tall order
          definition: something very hard to do
          example: That’s a tall order. We’d need at least two more people.
      - text: Which part of this could someone else take over?
        expects: reason
        probe: What would they need to know?
        phrase:
          term: hand over
          definition: give responsibility to someone else
          example: I could hand over the weekly report, because it’s well documented.
  - subject: defending your plan
    questionCount: 2
    questions:
      - text: Some people think that we should pause this project. What would you tell them?
        expects: reason
        probe: What would we lose by waiting?
        phrase:
          term: push back
          definition: disagree with a plan or request
          example: I’d push back on that, because stopping now would waste three months.
      - text: I’m not convinced that the timeline is realistic. Why should I believe it?
        probe: How much slack have you allowed?
        phrase:
          term: factor in
          definition: include when you calculate or plan
          example: I see your point, but we’ve factored in two weeks for delays.
      - text: I’d like to add one more thing to the scope. Can you fit it in?
        expects: reason
        probe: What would have to give?
        phrase:
          term: have a lot on your plate
          definition: have a lot of work to deal with
          example: We have a lot on our plate, so something else would have to move.
      - text: Another group says that they could do this faster. What’s your response?
        expects: reason
        probe: What do you know that they don’t?
        phrase:
          term: cut corners
          definition: save time by doing something badly
          example: They might, but only by cutting corners on testing.
      - text: What’s the strongest argument against your approach?
        probe: And how would you answer it?
        phrase:
          term: play devil’s advocate
          definition: argue the opposite side to test an idea
          example: To play devil’s advocate, you could say that we’re solving the wrong problem.
      - text: Suppose we can’t agree on this. Where could you compromise?
        probe: And where won’t you move?
        phrase:
          term: meet halfway
          definition: each give up something in order to agree
          example: I could meet you halfway and deliver the main part first.
  - subject: next steps
    questionCount: 2
    questions:
      - text: What do you need from me?
        probe: By when do you need it?
        phrase:
          term: sign off on
          definition: approve officially
          example: I need you to sign off on the budget by Thursday.
      - text: Who else needs to know about this?
        expects: reason
        probe: How will you tell them?
        phrase:
          term: keep someone in the loop
          definition: keep someone informed
          example: We should keep sales in the loop, because they talk to customers every day.
      - text: What’s the very next step, and who owns it?
        probe: When will it be done?
        phrase:
          term: get the ball rolling
          definition: start something happening
          example: I’ll get the ball rolling by booking a call tomorrow.
      - text: When should we check progress again?
        expects: figure
        probe: What will you have to show by then?
        phrase:
          term: touch base
          definition: talk briefly to share news
          example: Let’s touch base in two weeks, once the results are in.
      - text: What can you promise by the end of the month?
        probe: How sure are you?
        phrase:
          term: a hard deadline
          definition: a date that cannot move
          example: I can promise a first draft, and I’ll treat that as a hard deadline.
  - subject: what you agreed
    questionCount: 2
    questions:
      - text: Can you sum up what we’ve agreed?
        phrase:
          term: on the same page
          definition: sharing the same understanding
          example: Just so we’re on the same page, I’ll send the plan and you’ll review it.
      - text: Is there anything else that we should cover?
        phrase:
          term: bring up
          definition: start talking about a subject
          example: I’d like to bring up holiday cover before we finish.
      - text: What’s the one message that I should pass on?
        phrase:
          term: the bottom line
          definition: the most important fact
          example: The bottom line is that we’re on schedule, but there’s no slack.
      - text: What should be first on the agenda next time?
        phrase:
          term: follow up on
          definition: check or do more about something
          example: Let’s follow up on the budget first.
contextQuestions:
  - text: Next on my list is {term}. Where are we with that?
    probe: What’s still to do there?
    phrase:
      term: in the pipeline
      definition: being planned or prepared
      example: The first part is done, and the rest is in the pipeline.
  - text: What worries you most about {term}?
    expects: reason
    probe: How could we reduce that risk?
    phrase:
      term: knock-on effect
      definition: an indirect result of something
      example: Any delay would have a knock-on effect, because other teams are waiting.
  - text: What do you recommend that we do about {term}?
    expects: reason
    probe: What’s the alternative?
    phrase:
      term: weigh up
      definition: compare the good and bad points of
      example: I’ve weighed up the options, and I’d start small because it’s safer.
  - text: Who should make the final decision on {term}?
    expects: reason
    probe: Who else should have a say?
    phrase:
      term: have the final say
      definition: be the person who decides
      example: The team should have the final say, since they do the work.
