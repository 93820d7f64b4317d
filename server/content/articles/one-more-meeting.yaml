slug: one-more-meeting
title: The hidden cost of one more meeting
source: business
cefr: B1
publishedAt: '2027-01-08'
paragraphs:
  - >-
    It takes about ten seconds to set up a meeting. You pick a time, add a few names and press a
    button. It seems to cost nothing. But if you invite eight people for one hour, you have just
    spent a whole working day.
  - >-
    Most companies are careful with money. If you want to buy a new chair, you may need to fill in
    a form and wait for your boss to say yes. Time is different. Almost anyone can take up an hour
    of your day, and nobody sends them a bill.
  - >-
    The real cost is even higher than it looks. Hard work needs long, quiet hours. It takes a
    while to get into a problem, and it takes a while to get back to it after a break. A meeting
    at eleven can cut your morning in two. You don’t start anything big before it, because you
    know that you will have to stop. After it, it is nearly time for lunch.
  - >-
    Of course, we can’t get rid of meetings altogether. Sometimes ten minutes of talking can sort
    out a problem that twenty emails only made worse. Meetings are good for making a hard
    decision, giving bad news or getting to know each other. They are a slow way to share simple
    facts, because most of us read faster than other people speak.
  - >-
    So before you send the next invitation, try to finish this sentence: “By the end, we will have
    decided…” If you can’t, a short message will probably do the job. If you can, invite only the
    people you really need, and tell them the question ahead of time. Everyone else can catch up
    later by reading the notes.
  - >-
    Think about the length, too. Many meetings last an hour only because the calendar suggests it.
    Try twenty-five minutes instead. People get to the point much faster when time is running out.
    Before you wrap up, make sure that everyone knows who will do what, and by when.
  - >-
    And what if you are the one who is invited? You can turn down a meeting without being rude.
    Just ask, “Do you need me for this one, or can I read the notes?” Quite often, the answer will
    give you back an hour of your life.
