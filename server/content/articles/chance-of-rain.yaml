slug: chance-of-rain
title: What a 30% chance of rain really means
source: news
cefr: B1
publishedAt: '2026-12-25'
paragraphs:
  - >-
    You check your phone before you leave home. It says there is a 30% chance of rain. Do you take
    an umbrella? Most of us decide in a second, but we don’t all read the number in the same way.
  - >-
    Some people think it will rain for 30% of the day. Others think it will rain in 30% of the
    city. Both ideas sound right, and both are wrong. The real meaning is simpler. Think of ten
    days that look just like today. On about three of them, you will get some rain where you are.
    On the other seven, you will stay dry.
  - >-
    So how do weather experts come up with the number? First, they find out what the air is doing
    right now. They get this information from ships, planes, balloons and satellites. Then a
    powerful computer works out what will happen next.
  - >-
    The trouble is that nobody can measure everything. There are always small gaps, and a small
    mistake today can turn into a big one by the weekend. To deal with this, the experts run the
    computer many times. Each time, they change the starting numbers a little. If it rains in
    almost every result, they can be fairly sure. If it rains in only a few, the chance is low.
  - >-
    This is why a single wet day doesn’t prove that they got it wrong. If they say 30%, it should
    rain now and then. You can only judge them in the long run, and in the long run they do very
    well. A five-day forecast today is about as good as a two-day forecast was in 1980.
  - >-
    Keep in mind that the number leaves out a lot. It doesn’t tell you how hard it will rain, or
    for how long. A 90% chance may turn out to be ten minutes of light rain. A 20% chance may be a
    storm that you will talk about for years.
  - >-
    In the end, the choice is up to you, and it depends on what you have to lose. If you are just
    going to the shop, you can take the risk. If you are getting married in the garden, put up a
    tent, just in case.
