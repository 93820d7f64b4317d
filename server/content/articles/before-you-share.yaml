slug: before-you-share
title: Before you share that photo
source: news
cefr: B1
publishedAt: '2026-12-31'
paragraphs:
  - >-
    A friend sends you a photo. It shows a shark swimming down a street after a big storm. It
    looks real, and you want to pass it on right away. But hang on a moment. A picture just like
    this has been going around since 2011. It comes back after almost every big storm, and it has
    always been a fake.
  - >-
    False stories travel fast because they make us feel something. They make us angry, afraid or
    excited, and then we forget to think. So a strong feeling is your first sign to slow down.
    People who check facts for a living have a few simple habits, and anyone can pick them up.
  - >-
    First, find out where the story comes from. Who posted it first? Were they really there? If
    you have never heard of the website, don’t spend long on it. Open a new page and see what
    other people say about it. Any site can look serious, and any site can say nice things about
    itself.
  - >-
    Second, check the date. Many false stories don’t use fake pictures at all. They use real
    pictures from another year or another country. You can look up a photo online in the same way
    that you look up a word. If it turns up in a story from five years ago, you have your answer.
  - >-
    Third, see if anyone else is telling the same story. Really big news is never in just one
    place for long. If only one account has it, wait. An hour is often enough for the truth to
    catch up.
  - >-
    You may think that you can spot a fake just by looking at it. Don’t count on it. Computers can
    now make pictures that fool almost everyone, and they get better every year. It is much safer
    to ask where a picture came from than to count the fingers in it.
  - >-
    And what if you have already shared something false? It happens to all of us. Take it down,
    say that you made a mistake, and move on. If a friend gets it wrong, let them know in private.
    Nobody likes to look silly in front of the whole family, and people change their minds more
    easily when you are kind.
