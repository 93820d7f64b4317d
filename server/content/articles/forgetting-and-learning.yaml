slug: forgetting-and-learning
title: Why forgetting helps you learn
source: academic
cefr: B1
publishedAt: '2026-12-27'
paragraphs:
  - >-
    You learn twenty new words on Monday. By Friday, most of them are gone. It is easy to think
    that you have a bad memory and give up. In fact, your brain is working just as it should.
  - >-
    In the 1880s, a German scientist called Hermann Ebbinghaus set out to measure forgetting. He
    did the tests on himself. He learned long lists of short, made-up words by heart. Then he
    waited, and checked how long it took to learn them again. He found that we forget very fast at
    first. Much of the work is lost within a day. After that, the loss slows down.
  - >-
    He also noticed something more useful. He did better when he spread his practice over several
    days than when he did it all at once. Since then, hundreds of studies have backed him up. Ten
    minutes a day for six days will usually beat one hour on Sunday night.
  - >-
    Why does waiting help? Scientists still don’t agree on every detail, but effort seems to be
    part of the answer. If you saw a word a moment ago, it comes back with no work at all. If you
    have almost forgotten it, you have to search for it. That search makes the word easier to find
    next time.
  - >-
    This is also why testing yourself works better than going over your notes. Reading a page
    again feels good, because everything on it looks familiar. But knowing a word when you see it
    is one thing. Coming up with it in the middle of a conversation is another. So close the book
    and try to remember. If you get it wrong, check the answer and carry on. You will still learn
    from trying.
  - >-
    You can put all this together in a simple plan. Test yourself on a new word the next day. If
    you know it, wait a few days. If you still know it, wait a week, and then a month. When you
    forget it, start over. Little by little, the easy words get out of the way, and you spend your
    time on the hard ones.
  - >-
    The strange thing is that good practice often feels worse than bad practice. It is slower, and
    you make more mistakes. So the next time a word is on the tip of your tongue, take your time.
    That feeling is often the feeling of learning.
