# Comma-separated lowercase phrases, matched as whole words.
greetings: >-
  hi, hello, hey, hiya, dear, dearest, greetings, good morning, good afternoon, good evening,
  good day, morning, afternoon, to whom it may concern, respected, my dear, happy new year,
  happy birthday, welcome

signOffs: >-
  regards, best wishes, all the best, warm wishes, good wishes, sincerely, faithfully, yours truly,
  respectfully, thanks, thank you, cheers, take care, see you, speak soon, talk soon, chat soon,
  write soon, lots of love, hugs, warmly, cordially, bye, have a good, have a great, have a lovely,
  have a nice, with gratitude, with appreciation

# A request, a next step, thanks, an apology, an invitation or news.
purposes: >-
  please, could you, could we, could i, can you, can we, would you, would it, would like, i'd like,
  we'd like, would love, i'd love, we'd love, grateful, appreciate, let me know, let us know, let's,
  wondering, wanted to, want to, writing to, writing about, writing because, writing in,
  writing with, writing regarding, ask, asking, request, need, needs, must, should, have to, suggest,
  propose, recommend, invite, join, come, thanks, thank you, congratulations, well done, sorry,
  apologise, apologize, apologies, unfortunately, i'm afraid, regret, update, heads up, heads-up,
  reminder, fyi, news, summary, status, on track, attached, attaching, enclosed, here is, here are,
  here's, confirm, confirming, confirmed, following up, let you know, tell you, inform you,
  introduce, pleased to, delighted to, happy to, no action, next step, next steps, i'll, we'll,
  will, won't, can't, cannot, from monday, is now, are now, feel free, note

connectors: >-
  however, although, though, while, whereas, yet, despite, in spite of, nevertheless, nonetheless,
  even so, still, instead, rather than, by contrast, in contrast, on the other hand, admittedly,
  because, since, therefore, thus, hence, as a result, consequently, so that, which means, this means,
  that is why, for this reason, for example, for instance, such as, in particular, in fact, indeed,
  moreover, furthermore, in addition, additionally, besides, what is more, also, similarly, likewise,
  first, firstly, second, secondly, finally, then, meanwhile, if, unless, when, once, overall,
  in conclusion, in short, in other words, ultimately, on balance

additiveConnectors: moreover, furthermore, in addition, additionally, besides, what is more, also

conclusions: >-
  in conclusion, to conclude, to sum up, to summarise, to summarize, in summary, in sum, in short,
  in brief, overall, on balance, all in all, on the whole, all things considered, ultimately,
  in the end, finally, therefore, thus, hence, so, then, for these reasons, for this reason,
  that is why, this is why, clearly, in my view, in my opinion, for me, i believe, i think, i would,
  i prefer, i agree, i disagree, should, must, ought to, need to, the answer, the question, the lesson,
  the best, worth, what matters, taken together
