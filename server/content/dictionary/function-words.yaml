# Words that WordNet leaves out or defines only as nouns.
- term: a
  partOfSpeech: determiner
  definition: one, or any one, of a kind
  example: I need a pen.

- term: an
  partOfSpeech: determiner
  definition: the form of “a” before a vowel sound
  example: It took an hour.

- term: the
  partOfSpeech: determiner
  definition: points to a particular person or thing that is already known
  example: Close the door.

- term: this
  partOfSpeech: determiner
  definition: the one that is near or was just mentioned
  example: This seat is free.

- term: that
  partOfSpeech: determiner
  definition: points to something further away or already mentioned; also links clauses
  example: I like that idea.

- term: these
  partOfSpeech: determiner
  definition: the plural of “this”
  example: These shoes are new.

- term: those
  partOfSpeech: determiner
  definition: the plural of “that”
  example: Those days are over.

- term: each
  partOfSpeech: determiner
  definition: every one, considered separately
  example: Each team has a budget.

- term: every
  partOfSpeech: determiner
  definition: all the members of a group
  example: We meet every week.

- term: either
  partOfSpeech: determiner
  definition: one or the other of two
  example: Either day suits me.

- term: neither
  partOfSpeech: determiner
  definition: not one and not the other of two
  example: Neither plan worked.

- term: 'no'
  partOfSpeech: determiner
  definition: not any; also used to refuse or disagree
  example: There is no time.

- term: another
  partOfSpeech: determiner
  definition: one more, or a different one
  example: Let’s try another way.

- term: whose
  partOfSpeech: determiner
  definition: belonging to which person or thing
  example: Whose coat is this?

- term: my
  partOfSpeech: determiner
  definition: belonging to me
  example: That’s my desk.

- term: your
  partOfSpeech: determiner
  definition: belonging to you
  example: Is this your bag?

- term: his
  partOfSpeech: determiner
  definition: belonging to him
  example: He lost his keys.

- term: her
  partOfSpeech: determiner
  definition: belonging to a woman or girl; also the object form of “she”
  example: She called her manager.

- term: its
  partOfSpeech: determiner
  definition: belonging to it
  example: The firm changed its name.

- term: our
  partOfSpeech: determiner
  definition: belonging to us
  example: Our office is upstairs.

- term: their
  partOfSpeech: determiner
  definition: belonging to them
  example: They sold their house.

- term: I
  partOfSpeech: pronoun
  definition: the person who is speaking or writing
  example: I agree.

- term: me
  partOfSpeech: pronoun
  definition: the object form of “I”
  example: Call me later.

- term: you
  partOfSpeech: pronoun
  definition: the person or people being spoken to; also people in general
  example: Can you help?

- term: he
  partOfSpeech: pronoun
  definition: a man or boy already mentioned
  example: He works here.

- term: him
  partOfSpeech: pronoun
  definition: the object form of “he”
  example: I met him once.

- term: she
  partOfSpeech: pronoun
  definition: a woman or girl already mentioned
  example: She leads the team.

- term: it
  partOfSpeech: pronoun
  definition: a thing, animal or situation already mentioned
  example: I read it twice.

- term: we
  partOfSpeech: pronoun
  definition: the speaker and one or more others
  example: We are ready.

- term: us
  partOfSpeech: pronoun
  definition: the object form of “we”
  example: Join us for lunch.

- term: they
  partOfSpeech: pronoun
  definition: people or things already mentioned; also one person of any gender
  example: They arrived early.

- term: them
  partOfSpeech: pronoun
  definition: the object form of “they”
  example: I thanked them.

- term: mine
  partOfSpeech: pronoun
  definition: the one that belongs to me
  example: That cup is mine.

- term: yours
  partOfSpeech: pronoun
  definition: the one that belongs to you
  example: The choice is yours.

- term: hers
  partOfSpeech: pronoun
  definition: the one that belongs to her
  example: The idea was hers.

- term: ours
  partOfSpeech: pronoun
  definition: the one that belongs to us
  example: Ours is the blue door.

- term: theirs
  partOfSpeech: pronoun
  definition: the one that belongs to them
  example: The fault was theirs.

- term: myself
  partOfSpeech: pronoun
  definition: refers back to “I”
  example: I taught myself to code.

- term: yourself
  partOfSpeech: pronoun
  definition: refers back to “you”
  example: Please introduce yourself.

- term: himself
  partOfSpeech: pronoun
  definition: refers back to “he”
  example: He blames himself.

- term: herself
  partOfSpeech: pronoun
  definition: refers back to “she”
  example: She built it herself.

- term: itself
  partOfSpeech: pronoun
  definition: refers back to “it”
  example: The door locks itself.

- term: ourselves
  partOfSpeech: pronoun
  definition: refers back to “we”
  example: We enjoyed ourselves.

- term: themselves
  partOfSpeech: pronoun
  definition: refers back to “they”
  example: They paid for it themselves.

- term: who
  partOfSpeech: pronoun
  definition: which person; also adds information about a person
  example: Who is calling?

- term: whom
  partOfSpeech: pronoun
  definition: the formal object form of “who”
  example: To whom should I write?

- term: what
  partOfSpeech: pronoun
  definition: asks for information; the thing that
  example: What do you need?

- term: which
  partOfSpeech: pronoun
  definition: asks about a choice; also adds information about a thing
  example: Which is cheaper?

- term: whatever
  partOfSpeech: pronoun
  definition: anything that; no matter what
  example: Take whatever you need.

- term: whichever
  partOfSpeech: pronoun
  definition: any one that
  example: Choose whichever suits you.

- term: whoever
  partOfSpeech: pronoun
  definition: any person who
  example: Whoever wrote this did well.

- term: something
  partOfSpeech: pronoun
  definition: a thing that is not named or known
  example: Something is wrong.

- term: anything
  partOfSpeech: pronoun
  definition: any thing at all
  example: Do you need anything?

- term: everything
  partOfSpeech: pronoun
  definition: all things
  example: Everything is ready.

- term: someone
  partOfSpeech: pronoun
  definition: a person who is not named or known
  example: Someone left a message.

- term: anyone
  partOfSpeech: pronoun
  definition: any person at all
  example: Has anyone seen Jo?

- term: anybody
  partOfSpeech: pronoun
  definition: any person at all
  example: Anybody can apply.

- term: everyone
  partOfSpeech: pronoun
  definition: all the people
  example: Everyone agreed.

- term: everybody
  partOfSpeech: pronoun
  definition: all the people
  example: Everybody is here.

- term: others
  partOfSpeech: pronoun
  definition: other people or things
  example: Some stayed and others left.

- term: about
  partOfSpeech: preposition
  definition: on the subject of; also approximately
  example: We talked about money.

- term: against
  partOfSpeech: preposition
  definition: opposing or touching
  example: They voted against the plan.

- term: amid
  partOfSpeech: preposition
  definition: during or surrounded by
  example: Prices rose amid fears of a shortage.

- term: among
  partOfSpeech: preposition
  definition: in or part of a group
  example: She is among the best.

- term: amongst
  partOfSpeech: preposition
  definition: in or part of a group
  example: You are amongst friends.

- term: as
  partOfSpeech: preposition
  definition: in the role of; also while, or because
  example: He works as a nurse.

- term: at
  partOfSpeech: preposition
  definition: shows an exact place or time
  example: Meet me at six.

- term: behind
  partOfSpeech: preposition
  definition: at the back of; responsible for
  example: Who is behind the idea?

- term: beside
  partOfSpeech: preposition
  definition: next to
  example: Sit beside me.

- term: between
  partOfSpeech: preposition
  definition: in the space or time separating two things
  example: Call between two and four.

- term: beyond
  partOfSpeech: preposition
  definition: further than; outside the limits of
  example: It is beyond our budget.

- term: by
  partOfSpeech: preposition
  definition: shows who does something or how; not later than
  example: Send it by Friday.

- term: despite
  partOfSpeech: preposition
  definition: even though something is true
  example: We went despite the rain.

- term: during
  partOfSpeech: preposition
  definition: through or within a period of time
  example: I slept during the flight.

- term: except
  partOfSpeech: preposition
  definition: not including
  example: We open daily except Sunday.

- term: for
  partOfSpeech: preposition
  definition: shows a purpose, receiver or length of time
  example: This is for you.

- term: from
  partOfSpeech: preposition
  definition: shows where something starts
  example: She is from Peru.

- term: in
  partOfSpeech: preposition
  definition: inside a place or period
  example: We met in May.

- term: into
  partOfSpeech: preposition
  definition: to the inside of; to a new state
  example: Come into the office.

- term: of
  partOfSpeech: preposition
  definition: belonging to, part of or about
  example: It’s the end of the day.

- term: 'on'
  partOfSpeech: preposition
  definition: touching a surface; about; at a day or date
  example: It’s on the desk.

- term: onto
  partOfSpeech: preposition
  definition: to a position on
  example: Load it onto the truck.

- term: over
  partOfSpeech: preposition
  definition: above; more than; during
  example: It costs over ten pounds.

- term: per
  partOfSpeech: preposition
  definition: for each
  example: It costs five pounds per person.

- term: regarding
  partOfSpeech: preposition
  definition: about
  example: I am writing regarding your order.

- term: since
  partOfSpeech: preposition
  definition: from a past time until now; also because
  example: I’ve lived here since June.

- term: through
  partOfSpeech: preposition
  definition: from one side or end to the other; by means of
  example: We drove through the town.

- term: throughout
  partOfSpeech: preposition
  definition: in every part of; during all of
  example: It rained throughout the day.

- term: to
  partOfSpeech: preposition
  definition: in the direction of; also marks the infinitive
  example: I walk to work.

- term: toward
  partOfSpeech: preposition
  definition: in the direction of
  example: She walked toward us.

- term: towards
  partOfSpeech: preposition
  definition: in the direction of
  example: We are moving towards a deal.

- term: under
  partOfSpeech: preposition
  definition: below; less than; controlled by
  example: It took under an hour.

- term: unlike
  partOfSpeech: preposition
  definition: different from
  example: Unlike me, he loves mornings.

- term: until
  partOfSpeech: preposition
  definition: up to the time of
  example: Wait until Monday.

- term: upon
  partOfSpeech: preposition
  definition: a formal word for “on”
  example: Pay upon arrival.

- term: versus
  partOfSpeech: preposition
  definition: against; compared with
  example: It’s speed versus quality.

- term: via
  partOfSpeech: preposition
  definition: by way of; using
  example: Send it via email.

- term: with
  partOfSpeech: preposition
  definition: together, having or using
  example: Come with us.

- term: within
  partOfSpeech: preposition
  definition: inside; before the end of
  example: We reply within a day.

- term: without
  partOfSpeech: preposition
  definition: not having or doing
  example: He left without a word.

- term: and
  partOfSpeech: conjunction
  definition: joins words or ideas
  example: We need time and money.

- term: or
  partOfSpeech: conjunction
  definition: introduces another possibility
  example: Tea or coffee?

- term: but
  partOfSpeech: conjunction
  definition: introduces a contrast
  example: It’s small but useful.

- term: nor
  partOfSpeech: conjunction
  definition: and not
  example: It’s neither cheap nor fast.

- term: so
  partOfSpeech: conjunction
  definition: for that reason; also very
  example: It was late, so we left.

- term: if
  partOfSpeech: conjunction
  definition: on the condition that; whether
  example: Call me if you can.

- term: because
  partOfSpeech: conjunction
  definition: for the reason that
  example: I left because I was tired.

- term: although
  partOfSpeech: conjunction
  definition: despite the fact that
  example: Although it rained, we walked.

- term: though
  partOfSpeech: conjunction
  definition: despite the fact that; however
  example: I like it, though it’s dear.

- term: albeit
  partOfSpeech: conjunction
  definition: although
  example: It worked, albeit slowly.

- term: unless
  partOfSpeech: conjunction
  definition: except if
  example: I’ll go unless it rains.

- term: whether
  partOfSpeech: conjunction
  definition: if one thing or another is true
  example: Ask whether she agrees.

- term: while
  partOfSpeech: conjunction
  definition: during the time that; although
  example: Read this while you wait.

- term: whilst
  partOfSpeech: conjunction
  definition: a formal word for “while”
  example: He sang whilst he cooked.

- term: whereas
  partOfSpeech: conjunction
  definition: but in contrast
  example: I save, whereas he spends.

- term: whereby
  partOfSpeech: conjunction
  definition: by which
  example: It’s a system whereby all can vote.

- term: than
  partOfSpeech: conjunction
  definition: introduces the second part of a comparison
  example: It’s bigger than mine.

- term: when
  partOfSpeech: conjunction
  definition: at what time; at the time that
  example: Call when you arrive.

- term: whenever
  partOfSpeech: conjunction
  definition: at any or every time that
  example: Come whenever you like.

- term: where
  partOfSpeech: conjunction
  definition: in or to which place
  example: I know where it is.

- term: wherever
  partOfSpeech: conjunction
  definition: in or to any place that
  example: Sit wherever you like.

- term: why
  partOfSpeech: adverb
  definition: for what reason
  example: Why did you leave?

- term: how
  partOfSpeech: adverb
  definition: in what way; to what degree
  example: How does it work?

- term: else
  partOfSpeech: adverb
  definition: other, or in addition
  example: Is there anything else?

- term: can
  partOfSpeech: verb
  definition: be able or allowed to
  example: She can drive.

- term: cannot
  partOfSpeech: verb
  definition: be unable or not allowed to
  example: I cannot attend.

- term: could
  partOfSpeech: verb
  definition: was able to; also shows a possibility or polite request
  example: Could you help?

- term: may
  partOfSpeech: verb
  definition: shows possibility or permission
  example: It may rain.

- term: might
  partOfSpeech: verb
  definition: shows a possibility
  example: I might be late.

- term: must
  partOfSpeech: verb
  definition: shows that something is necessary or very likely
  example: You must sign here.

- term: shall
  partOfSpeech: verb
  definition: used for suggestions, offers and formal rules
  example: Shall we start?

- term: should
  partOfSpeech: verb
  definition: shows what is right, wise or expected
  example: You should rest.

- term: ought
  partOfSpeech: verb
  definition: used with “to” for what is right or expected
  example: We ought to tell her.

- term: will
  partOfSpeech: verb
  definition: shows the future or willingness
  example: I will call you.

- term: would
  partOfSpeech: verb
  definition: shows an imagined result, past habit or polite request
  example: I would love to come.

- term: 'yes'
  partOfSpeech: interjection
  definition: used to agree or accept
  example: Yes, that’s right.

- term: oh
  partOfSpeech: interjection
  definition: shows surprise or a new understanding
  example: Oh, I see.

- term: don’t
  partOfSpeech: contraction
  definition: short for “do not”
  example: I don’t know.

- term: doesn’t
  partOfSpeech: contraction
  definition: short for “does not”
  example: It doesn’t matter.

- term: didn’t
  partOfSpeech: contraction
  definition: short for “did not”
  example: We didn’t wait.

- term: isn’t
  partOfSpeech: contraction
  definition: short for “is not”
  example: It isn’t ready.

- term: aren’t
  partOfSpeech: contraction
  definition: short for “are not”
  example: They aren’t here.

- term: wasn’t
  partOfSpeech: contraction
  definition: short for “was not”
  example: It wasn’t easy.

- term: weren’t
  partOfSpeech: contraction
  definition: short for “were not”
  example: We weren’t told.

- term: hasn’t
  partOfSpeech: contraction
  definition: short for “has not”
  example: She hasn’t replied.

- term: haven’t
  partOfSpeech: contraction
  definition: short for “have not”
  example: I haven’t decided.

- term: hadn’t
  partOfSpeech: contraction
  definition: short for “had not”
  example: He hadn’t noticed.

- term: can’t
  partOfSpeech: contraction
  definition: short for “cannot”
  example: I can’t come.

- term: couldn’t
  partOfSpeech: contraction
  definition: short for “could not”
  example: We couldn’t hear.

- term: won’t
  partOfSpeech: contraction
  definition: short for “will not”
  example: It won’t take long.

- term: wouldn’t
  partOfSpeech: contraction
  definition: short for “would not”
  example: I wouldn’t worry.

- term: shouldn’t
  partOfSpeech: contraction
  definition: short for “should not”
  example: You shouldn’t wait.

- term: mustn’t
  partOfSpeech: contraction
  definition: short for “must not”
  example: We mustn’t forget.

- term: ain’t
  partOfSpeech: contraction
  definition: very informal for “am not”, “is not”, “are not” or “have not”
  example: It ain’t over.

- term: I’m
  partOfSpeech: contraction
  definition: short for “I am”
  example: I’m ready.

- term: it’s
  partOfSpeech: contraction
  definition: short for “it is” or “it has”
  example: It’s late.

- term: he’s
  partOfSpeech: contraction
  definition: short for “he is” or “he has”
  example: He’s on leave.

- term: she’s
  partOfSpeech: contraction
  definition: short for “she is” or “she has”
  example: She’s my tutor.

- term: that’s
  partOfSpeech: contraction
  definition: short for “that is” or “that has”
  example: That’s fine.

- term: there’s
  partOfSpeech: contraction
  definition: short for “there is” or “there has”
  example: There’s a problem.

- term: here’s
  partOfSpeech: contraction
  definition: short for “here is”
  example: Here’s the plan.

- term: what’s
  partOfSpeech: contraction
  definition: short for “what is” or “what has”
  example: What’s next?

- term: who’s
  partOfSpeech: contraction
  definition: short for “who is” or “who has”
  example: Who’s there?

- term: let’s
  partOfSpeech: contraction
  definition: short for “let us”, used to suggest something
  example: Let’s begin.

- term: gonna
  partOfSpeech: contraction
  definition: informal for “going to”
  example: It’s gonna rain.

- term: wanna
  partOfSpeech: contraction
  definition: informal for “want to”
  example: I wanna try.

- term: gotta
  partOfSpeech: contraction
  definition: informal for “have got to”
  example: I gotta go.

- term: I’ve
  partOfSpeech: contraction
  definition: short for “I have”
  example: I’ve finished.

- term: you’ve
  partOfSpeech: contraction
  definition: short for “you have”
  example: You’ve finished.

- term: you’re
  partOfSpeech: contraction
  definition: short for “you are”
  example: You’re early.

- term: we’ve
  partOfSpeech: contraction
  definition: short for “we have”
  example: We’ve finished.

- term: we’re
  partOfSpeech: contraction
  definition: short for “we are”
  example: We’re early.

- term: they’ve
  partOfSpeech: contraction
  definition: short for “they have”
  example: They’ve finished.

- term: they’re
  partOfSpeech: contraction
  definition: short for “they are”
  example: They’re early.

- term: I’ll
  partOfSpeech: contraction
  definition: short for “I will”
  example: I’ll be there soon.

- term: I’d
  partOfSpeech: contraction
  definition: short for “I would” or “I had”
  example: I’d be a great help.

- term: you’ll
  partOfSpeech: contraction
  definition: short for “you will”
  example: You’ll be there soon.

- term: you’d
  partOfSpeech: contraction
  definition: short for “you would” or “you had”
  example: You’d be a great help.

- term: he’ll
  partOfSpeech: contraction
  definition: short for “he will”
  example: He’ll be there soon.

- term: he’d
  partOfSpeech: contraction
  definition: short for “he would” or “he had”
  example: He’d be a great help.

- term: she’ll
  partOfSpeech: contraction
  definition: short for “she will”
  example: She’ll be there soon.

- term: she’d
  partOfSpeech: contraction
  definition: short for “she would” or “she had”
  example: She’d be a great help.

- term: it’ll
  partOfSpeech: contraction
  definition: short for “it will”
  example: It’ll be there soon.

- term: it’d
  partOfSpeech: contraction
  definition: short for “it would” or “it had”
  example: It’d be a great help.

- term: we’ll
  partOfSpeech: contraction
  definition: short for “we will”
  example: We’ll be there soon.

- term: we’d
  partOfSpeech: contraction
  definition: short for “we would” or “we had”
  example: We’d be a great help.

- term: they’ll
  partOfSpeech: contraction
  definition: short for “they will”
  example: They’ll be there soon.

- term: they’d
  partOfSpeech: contraction
  definition: short for “they would” or “they had”
  example: They’d be a great help.
