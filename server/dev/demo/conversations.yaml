- daysAgo: 23
  personaId: samira
  scenario: interview
  wpm: 98
  answers:
    - Um, I am a backend engineer, and I work at a payments company in Lisbon.
    - I lead the billing migration, and I have, like, four people in my team.
    - The biggest problem was that we had not enough informations about the old system.
    - Uh, I talked to each customer and wrote down what they really needed.
    - I would like to lead a bigger team and learn more about product decisions.
    - Yes, could you tell me how the team plans its work?
- daysAgo: 19
  personaId: thea
  scenario: smallTalk
  wpm: 109
  answers:
    - Pretty good, thanks. Um, I went hiking with my sister at the weekend.
    - We walked along the coast for five hours, and it was, like, really windy.
    - I love cooking, especially fish. My grandmother taught me when I was small.
    - It depends of the weather, but I usually cycle to work.
    - I am planning a trip to Scotland in the summer. Have you been there?
    - That sounds lovely. I will ask you for some tips before I go.
- daysAgo: 14
  personaId: daniel
  scenario: meeting
  wpm: 116
  answers:
    - We finished the import last week, and now we are testing the refunds.
    - Um, the main risk is the security review, because it has not started yet.
    - I am agree that the date matters, but we cannot skip the tests.
    - We could move the reports to the second release and save a week.
    - I will talk to the security team today and ask for a date.
    - I will send you a short update on Thursday morning.
- daysAgo: 9
  personaId: daniel
  scenario: interview
  wpm: 127
  answers:
    - I have spent six years building payment systems, and I lead a team of four.
    - Last year we moved forty thousand customers to a new system with no downtime.
    - I once underestimated a project by a month, so now I share risks early.
    - Um, I listen first, and then I suggest a small test to settle the question.
    - I want to work on a product that people use every day.
    - What would success look like after the first six months?
- daysAgo: 5
  personaId: thea
  scenario: smallTalk
  wpm: 131
  answers:
    - Busy but good. We finally sent the new invoices to a real client.
    - I tried a new Korean restaurant near the office, and it was excellent.
    - I have started running in the mornings, although I am still quite slow.
    - I am reading a novel about a family who run a small hotel.
    - Nothing special, you know. I will probably visit my parents on Sunday.
    - It was nice to catch up. Let us have lunch next week.
- daysAgo: 1
  personaId: daniel
  scenario: meeting
  wpm: 138
  answers:
    - The trial starts on Monday, and the support team is ready.
    - Um, the full launch depends of the first week's comments.
    - We have one risk left, which is the refund report for the finance team.
    - I would rather drop the dashboard than shorten the testing.
    - Tom will own the report, and I will check it on Wednesday.
    - You will have a summary with the first figures by Friday.
