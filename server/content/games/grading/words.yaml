# Base forms in American spelling, separated by commas.

# Words that frame a message, or are too general to carry its meaning.
framing: >-
  able, absolutely, actually, afraid, already, also, anymore, anyone, anything, anyway, apologize, ask, finally, lately, recently, terribly, exceptionally, incredibly, greatly, genuinely, deeply,
  apology, apparently, appear, appreciate, aware, basically, be, believe, bit, certain, certainly,
  chance, clearly, come, completely, could, currently, dear, definitely, do, entire, entirely, even,
  ever, extremely, fairly, far, feel, fyi, generally, get, give, glad, go, gonna, gotta, grateful, guess,
  guy, happen, happy, have, hello, hey, hi, honestly, hope, indeed, inform, just, kind, kindly,
  know, let, like, little, look, lot, make, many, mate, matter, may, maybe, mean, mind, more, much, must,
  note, now, oh, ok, okay, one, others, people, perhaps, presently, person, personally, please, possible, possibly, pretty, probably,
  put, quick, quickly, quite, rather, really, regard, regret, regrettably, right, sadly, seem, several,
  shall, simply, sincerely, slightly, so, someone, something, somewhat, sorry, sound, still, stuff,
  super, sure, take, thank, thanks, then, there, thing, think, too, totally, truly, unable,
  unfortunately, very, wanna, want, way, well, whether, whole, wish, wonder, write, yeah, yes, yet

negations: >-
  not, no, never, nobody, none, nothing, neither, nope, dunno, without, unable, unlikely, impossible,
  unclear, unsure, unknown, unavailable, unpaid, unconvinced, unhappy, unaware, displeased, stumped, dissatisfied, incorrect,
  unfair, unacceptable, unnecessary, unrealistic, unreasonable, unsuitable, unsuccessful, uncertain,
  inconvenient, insufficient, inadequate, irrelevant, inaccurate, fail, failure, forget, neglect, lack, doubt, decline, refuse, disagree, avoid

# Words that a negation can replace: `is broken`, `is not working`.
implicitNegations: >-
  absent, badly, break, bust, difficulty, faulty, malfunction, miss, outstanding, poorly, prevent, behind, short, stop, instead, rude,
  rather, refrain, trouble, unreliable, unwell, untenable, wrong

# Polite formulas and fillers, which are left out of the comparison. Matched as written.
formulas: >-
  a number of, as far as i am concerned, as i see it, from my perspective, from my point of view,
  if you ask me, in my opinion, in my view, to my mind, accept my apologies, accept my sincere apologies, accept our apologies, at the moment, at your
  convenience, at your earliest convenience, bring to your attention, by mistake, heads up, oh no,
  no later than, without delay, without further ado, these days, to be honest, why do not we, why do not you, why not

# Words that turn a statement around. An answer may use one only where a reference has its like.
reversals: >-
  abandon, avoid, barely, cancel, damage, delete, deny, despite, destroy, dread,
  someone else, discard, drop out, few, forget, hardly, hate, hide, ignore, less, leave out, lose, nobody, none, only, postpone, prevent, quit, rarely, refuse,
  reject, remove, resign, rule out, scrap, seldom, skip, steal, stop, tear up, turn down, waste, unless, withdraw, worse

# One of these after a verb gives it a new meaning: `turn down`.
particles: away, back, down, off, out, over, through, up

# Changing or dropping one of these changes the facts, as it does for a name or a number.
times: >-
  monday, tuesday, wednesday, thursday, friday, saturday, sunday, january, february, march, april,
  june, july, august, september, october, november, december, today, tonight, tomorrow, yesterday,
  noon, morning, afternoon, evening, weekend, spring, summer, autumn, winter, hour, day, week, month,
  year

numbers: >-
  two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen, fourteen, fifteen,
  sixteen, seventeen, eighteen, nineteen, twenty, thirty, forty, fifty, sixty, seventy, eighty,
  ninety, hundred, thousand, million, billion, dozen, half, third, fourth, fifth

# Wordings of the same number or time.
sameFacts:
  - two, couple, both, pair, twice, few
  - day, daily, today, everyday
  - week, weekly
  - month, monthly
  - year, yearly, annual, annually, age
  - hour, hourly
  - tonight, evening
  - noon, midday, twelve
  - autumn, fall

# Words that a sentence cannot gain or lose while both of their neighbours stay.
grammar: a, am, an, are, at, be, been, for, from, in, is, of, on, the, to, was, were, with

# Words that sound alike, matched as written.
homophones:
  - your, you're
  - its, it's
  - their, there, they're
  - were, we're
  - whose, who's
  - lets, let's
  - than, then

# Small words that are easily confused. An answer may not swap two of a line in an accepted wording…
rivals:
  - about, as, at, by, during, for, from, in, into, like, of, on, since, than, that, to, until, with
  - who, which, what, whom
  - much, many
  - this, these
  - that, those
  - i, me, my, mine
  - we, us, our
  - you, your, yours
  - he, him, his
  - she, her
  - they, them, their, there
  - are, have
  - am, have
  - of, off
  - rise, raise
  - rose, raised
  - risen, raised
  - say, tell
  - said, told
  - lend, borrow

# …unless they are on one of these lines too.
interchangeable:
  - about, on, into
  - about, of
  - in, during
  - since, as
  - in, into
  - about, for

# Nouns that take a singular or a plural verb, or whose form hides their number.
collectiveNouns: >-
  audience, class, committee, company, couple, data, economics, family, government, group, lot,
  majority, management, maths, means, media, news, people, physics, police, politics, public,
  series, staff, statistics, team, thanks, children, men, women

# Verbs and adjectives that need `to` before another verb.
beforeInfinitive: >-
  able, afford, agree, aim, decide, expect, fail, forget, hope, intend, like, manage, need, offer,
  plan, pledge, prefer, promise, refuse, seem, try, unable, volunteer, want, wish

# Verbs whose tense shows politeness, and not the time of an event: `I was wondering`.
timelessVerbs: apologize, appreciate, thank, believe, hope, regret, think, want, wonder, write

modals: can, could, may, might, must, shall, should, will, would

possessives: my, your, his, its, our, their

# The pronouns of each person: the speaker, the listener, and then the others.
persons:
  - i, me, my, mine, myself, we, us, our, ours, ourselves
  - you, your, yours, yourself
  - he, him, his, himself
  - she, her, hers, herself
  - they, them, their, themselves

# Verbs whose subject may be the object of a synonym: `I got it from her`, `she gave it to me`.
converses: >-
  be, borrow, come, do, follow, get, go, have, hear, know, learn, let, like, look, make, mean, need, owe,
  receive, require, result, see, take, think, use

# After one of these, `to` is a preposition and takes the -ing form: `used to working`.
beforePrepositionTo: >-
  accustomed, addition, alternative, approach, back, close, comes, commit, commitment, committed,
  contribute, contributed, dedicated, down, due, forward, key, lead, leads, led, object, open,
  opposed, owing, prior, regard, similar, thanks, up, used, view, way, myself, ourselves

# After one of these, `if` or `when` opens a question and may take `will`: `tell me when you will`.
beforeQuestion: ask, check, confirm, know, me, see, sure, us, wonder, wondering

# Matched as written, with contractions expanded.
casual: >-
  a bit, a ton, ain't, anyway, haha, get cracking, asap, awesome, awful, bloody, boss, bro, btw, bucks, buddy, bummer,
  bunch, busted, cash, cheers, chill, congrats, cool, cos, crap, crazy, cuz, damn, dodgy, dude,
  dunno, fancy, folks, for ages, freaking, gimme, gonna, gotta, grab, guy, guys, heck, hell, hey,
  hiya, honestly, hurry up, insane, junk, kid, kids, kinda, lame, lemme, loads, lol, lousy, mate,
  mess, messed, my bad, nah, no way, nope, nuts, ok, okay, omg, oops, outta, pal, ping, pls, pricey,
  quid, reckon, ridiculous, rubbish, screwed, sec, seriously, sorta, stuff, stupid, sucks, super, swing by, pop by, pop in, come round, threw together, thrown together, throw together, quick little,
  swamped, thanks, thx, tons, totally, u, ugh, wanna, way too, what is up, whatever, things like that, whoops, wow,
  ya, yeah, yep, yo, yup
formal: >-
  accordingly, aforementioned, apologies, apprised, ascertain, assistance, at present, cease,
  commence, commences, concerning, concur, consequently, convey, cordially, depart, dispatch,
  enclosed, endeavor, endeavour, enquire, exceedingly, expenditure, feasible, forthwith,
  furthermore, gratitude, henceforth, hereby, herewith, however, in due course, inform, inquire,
  kindly, moreover, nevertheless, notify, notwithstanding, obliged, obtain, pertaining, prior to,
  proceed, procure, purchase, purchased, pursuant, regarding, regret, regrettably, request, requested,
  require, reside, respectfully, sincere, sincerely, subsequently, sufficient, terminate, therefore,
  thus, unable, undertake, utilise, utilize, whom, wish to, would be grateful

# Any other phrasal verb is too casual for a formal rewrite, unless an accepted answer has it.
formalPhrasalVerbs: >-
  be away, straight away, be off, be over, break down, carry out, day off, time off, shut down, draw up, follow up, phase out, point out, rule out, set out,
  take over, take up
