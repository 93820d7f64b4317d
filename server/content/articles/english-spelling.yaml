slug: english-spelling
title: Why English spelling is such a mess
source: academic
cefr: B2
publishedAt: '2027-01-01'
paragraphs:
  - >-
    Read these words aloud: though, through, tough, cough, bough. They all end in an identical
    sequence of four letters, and yet no two of them rhyme. If you have ever suspected that
    English spelling was designed to catch you out, it may be some comfort to learn that it was
    never designed at all.
  - >-
    A thousand years ago, the system was reasonably logical, and scribes wrote down more or less
    what they heard. Even a notoriously odd word such as “knight” once made perfect sense, because
    medieval speakers pronounced the first letter, and the pair in the middle stood for a rough
    sound at the back of the mouth, similar to the ending of the Scottish word “loch”.
  - >-
    Then, in 1066, the Normans invaded, and French took over as the language of the ruling class.
    Thousands of borrowed words poured in, along with unfamiliar spelling conventions. The Old
    English word “cwen”, for instance, ended up as “queen”, although the opening sound had not
    changed in the slightest.
  - >-
    The next complication was a case of unfortunate timing. William Caxton set up England’s first
    printing press in 1476, and over the following two centuries printers gradually settled on
    standard spellings. Meanwhile, pronunciation was going through a dramatic transformation, now
    known as the Great Vowel Shift. Before it, “bite” sounded roughly like the modern word “beet”.
    Speech moved on and the printed forms were left behind, preserved like fossils.
  - >-
    Scholars then made matters worse by showing off. Eager to remind readers of a word’s Latin
    ancestry, they inserted a silent letter into “debt” and another into “doubt”. Occasionally
    they got the wrong end of the stick, which is why “island” owes its silent letter to the Latin
    “insula”, a word to which it is not actually related.
  - >-
    Plenty of reformers have tried to sort out the confusion, but few have got anywhere. The
    American dictionary maker Noah Webster succeeded in popularising “color” and “center”, yet his
    readers drew the line at “tung” for “tongue”. Any reform also runs into an awkward question:
    if we are going to spell words the way they sound, whose accent should we choose?
  - >-
    Besides, the chaos has a silver lining, because spelling often preserves family connections
    that pronunciation hides, so the silent letter in “sign” comes back to life in “signal” and
    “signature”. And when you do slip up, bear in mind that native speakers struggle too. In the
    United States, spelling is considered challenging enough to be a televised competition.
