slug: planning-fallacy
title: Why projects always run late
source: business
cefr: B2
publishedAt: '2027-01-06'
paragraphs:
  - >-
    When work began on the Sydney Opera House, it was expected to open in 1963 and to cost seven
    million Australian dollars. It eventually opened in 1973, and the bill came to 102 million.
    Your own projects are probably more modest, but if you have ever promised a report by Friday
    and handed it in the following Wednesday, you are in good company.
  - >-
    The psychologists Daniel Kahneman and Amos Tversky coined the term “planning fallacy” for our
    persistent tendency to underestimate how long a task will take. We do it even when we know
    perfectly well that similar tasks have dragged on in the past, although we are curiously far
    more realistic about other people’s deadlines than about our own.
  - >-
    In one well-known study, Canadian students were asked to predict when they would finish their
    final-year thesis. Their average estimate was 34 days, whereas the actual figure turned out to
    be about 55. They were also asked how long they would need if everything went as badly as it
    possibly could, and on average they overshot even that gloomy prediction.
  - >-
    The root of the problem is that a plan is a kind of story, and in the story each step leads
    smoothly to the next. Nobody falls ill, no supplier lets us down, and the client never has
    second thoughts. Each of these setbacks is unlikely on its own, so we leave it out of our
    calculations. However, the potential obstacles are so numerous that we are almost bound to run
    into one of them.
  - >-
    Office politics plays a part as well, since an optimistic proposal is more likely to get the
    go-ahead than a cautious one, and accuracy is seldom rewarded. By the time the team has
    clearly fallen behind schedule, too much of the budget has been invested for anybody to pull
    the plug.
  - >-
    The most reliable remedy is to set aside the details temporarily and consult your track
    record. If your last three website launches each took four months, the next one is unlikely to
    take six weeks, however straightforward it appears. Treat four months as your starting point,
    and adjust it only when you have solid evidence.
  - >-
    Another useful technique is to gather your colleagues before the project kicks off and pretend
    that it has already failed, asking everyone to jot down a plausible explanation for the
    disaster. People who would normally keep their doubts to themselves suddenly have permission
    to speak up, and you get to hear the bad news while there is still time to act on it.
