# Comma-separated lowercase phrases, matched as whole words.

# Words that signal a subordinate clause, a modal, a perfect or a passive.
complexGrammar: >-
  if, unless, because, since, although, though, while, whereas, when, whenever, once, until, before,
  after, which, who, whose, whom, where, whether, that, what, how, why, as, than, could, would, might,
  may, should, shall, been, being, had, were, by, without, despite, i'd, we'd, you'd, i've, we've,
  you've, i'll, we'll, it'll, wouldn't, couldn't, haven't, hasn't

vagueWords: >-
  good, bad, nice, big, very, really, thing, things, stuff, a lot, lots, happy, sad, important,
  interesting, beautiful, fun, many, i like, i want, i think

secondPerson: you, your, you're, you've, you'll

courtesy: >-
  please, thanks, thank you, could, would, i'd, we'd, appreciate, grateful, sorry, apologise,
  apologize, apologies, hope, let me know, let us know, happy to, glad, pleased, delighted,
  look forward, looking forward, wondering, congratulations, welcome, feel free, can you, can we

# Words that tie a sentence to the writer, the reader or an earlier sentence.
linkingWords: >-
  i, we, you, he, she, it, they, me, us, him, her, them, my, our, your, his, this, these, those, such,
  i'm, i'll, i've, i'd, we're, we'll, we've, it's, that's, you're, they're, please, thanks, thank,
  however, therefore, instead, also, but, so, then, yet

# A word class, then the classes that rarely follow it without punctuation between them.
wordClasses:
  determiner: the, an, my, your, our, their, its, every
  article: a
  subject: i, we, he, she, they
  object: me, us, him, them
  preposition: of, at, from, with, into, during, among
  infinitiveMarker: to
  conjunction: and, but, or, because, although, if
  auxiliary: is, are, was, were, has, had, would, could, should, been
unlikelySuccessors:
  determiner:
    [determiner, article, subject, object, preposition, infinitiveMarker, conjunction, auxiliary]
  article: [determiner, article, subject, object, preposition, infinitiveMarker]
  subject: [determiner, article, subject, object, preposition, infinitiveMarker]
  preposition: [subject, preposition, infinitiveMarker, conjunction, auxiliary]
  infinitiveMarker: [subject, preposition, infinitiveMarker, auxiliary]
  auxiliary: [object]

functionWords: >-
  the, a, an, my, your, our, their, his, her, its, this, that, these, those, some, any, all, no, each,
  i, we, you, he, she, it, they, me, us, him, them, there, who, which, what, when, where, how, of, at,
  from, with, into, to, in, on, for, by, about, as, than, up, out, over, after, before, and, but, or,
  so, if, because, not, am, is, are, was, were, be, been, have, has, had, do, does, did, will, would,
  can, could, should, may, might, must, i'm, i'll, i've, i'd, we're, we'll, we've, it's, that's,
  you're, don't, can't, won't, isn't, didn't, doesn't, more, most
