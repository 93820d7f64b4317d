# Base forms in American spelling, separated by commas.

# Words that frame a message, or are too general to carry its meaning.
framing: >-
  able, absolutely, actually, afraid, already, also, anyone, anything, anyway, appear, appreciate,
  aware, be, believe, bit, certain, certainly, chance, come, completely, could, currently, dear,
  definitely, do, entirely, even, ever, extremely, fairly, feel, fyi, get, give, glad, go, gonna,
  gotta, grateful, guess, guy, happen, happy, have, hello, hey, hi, honestly, hope, inform, just,
  kind, kindly, know, let, like, little, look, lot, make, mate, matter, may, maybe, mind, much, must,
  need, note, now, oh, ok, okay, one, perhaps, please, possible, possibly, pretty, put, quick,
  quickly, quite, rather, really, regard, regret, regrettably, right, sadly, seem, shall, simply,
  sincerely, slightly, so, someone, something, somewhat, sorry, sound, still, stuff, super, sure,
  take, thank, thanks, then, there, thing, think, too, totally, truly, unable, unfortunately, very,
  wanna, want, way, well, whether, wish, wonder, write, yeah, yes, yet

negations: >-
  not, no, never, nobody, none, nothing, neither, nope, dunno, without, unable, unlikely, impossible,
  unclear, unsure, unknown, unavailable, unpaid, unconvinced, unhappy, dissatisfied, incorrect,
  inaccurate, fail, lack, miss, doubt, decline, refuse, disagree, avoid

# Changing or dropping one of these changes the facts, as it does for a name or a number.
times: >-
  monday, tuesday, wednesday, thursday, friday, saturday, sunday, january, february, march, april,
  june, july, august, september, october, november, december, today, tonight, tomorrow, yesterday,
  noon, morning, afternoon, evening, weekend, spring, summer, autumn, winter, hour, day, week, month,
  year

# Matched as written, with contractions expanded.
casual: >-
  ages, ain't, asap, awesome, awful, a bit, a ton, anyway, bet, bloody, boss, bro, btw, bucks,
  buddy, bummer, bunch, busted, cash, cheers, chill, come on, congrats, cool, cos, crap, crazy, cuz,
  damn, dodgy, dude, dunno, fancy, folks, freaking, gimme, gonna, gotta, grab, guy, guys, heck, hell,
  hey, hiya, honestly, hurry up, insane, junk, kid, kids, kinda, lame, lemme, loads, lol, lousy, man,
  mate, mess, messed, my bad, nah, no way, nope, nuts, ok, okay, omg, oops, outta, pal, ping, pls,
  pricey, quid, reckon, ridiculous, rubbish, screwed, sec, seriously, sorta, stuff, stupid, sucks,
  super, swamped, thanks, thx, tons, totally, u, ugh, wanna, way too, what is up, whatever, whoops,
  wow, ya, yeah, yep, yo, yup
formal: >-
  accordingly, advise, aforementioned, apologies, apprised, ascertain, assistance, at present, cease,
  commence, commences, concerning, concur, consequently, convey, cordially, depart, dispatch,
  endeavor, endeavour, enclosed, enquire, exceedingly, expenditure, feasible, forthwith, furthermore,
  gratitude, henceforth, hereby, herewith, however, in due course, inform, inquire, kindly, moreover,
  nevertheless, notify, notwithstanding, obliged, obtain, pertaining, prior to, procure, purchase,
  purchased, pursuant, regarding, regret, regrettably, remain, request, requested, require, reside,
  respectfully, shall, sincere, sincerely, subsequently, sufficient, terminate, therefore, thus,
  unable, undertake, utilise, utilize, whom, wish to, would be grateful
