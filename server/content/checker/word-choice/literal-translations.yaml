- id: have-years
  patternId: literalTranslation
  rewrites:
    '[have~] NUM years old': be~
    'i [have~ (NUM) years] $': be~ $1
  unlessSentenceHas: 'left|contract|experience|visa|finish|complete'
  message: In English you “are” an age.
  example: I have 29 years old.
  corrected: I am 29 years old.
  counterExample: I have 29 years of experience.

- id: have-reason
  patternId: literalTranslation
  match: 'you|he|she|they [have~ reason] $|,|about'
  suggestion: be~ right
  message: When someone is correct, they “are right”.
  example: I think you have reason.
  corrected: I think you are right.
  counterExample: You have reason to worry.

- id: have-hurry
  patternId: literalTranslation
  match: '[have~ a? hurry]'
  suggestion: be~ in a hurry
  message: You “are in a hurry”.
  phrase:
    term: in a hurry
    definition: needing to be quick
  example: Sorry, I have hurry.
  corrected: Sorry, I am in a hurry.
  counterExample: I have to hurry.

- id: have-luck
  patternId: literalTranslation
  match: 'i|we|you|he|she|they [have~ luck] to|that|because'
  suggestion: be~ lucky
  message: You “are lucky” to do something.
  example: We had luck to find a room.
  corrected: We were lucky to find a room.
  counterExample: We had no luck.

- id: have-fear
  patternId: literalTranslation
  match: 'i|we|you|he|she|they|people [have~ fear] of|that|to'
  suggestion: be~ afraid
  message: You “are afraid” of something.
  example: I have fear of flying.
  corrected: I am afraid of flying.
  counterExample: I have a fear of flying.

- id: have-success
  patternId: literalTranslation
  match: 'it|event|launch|product|campaign|film|book|party|project [have~ a big|great success]'
  suggestion: be~ a great success
  message: An event or a product “is” a success.
  example: The launch had a big success.
  corrected: The launch was a great success.
  counterExample: We had great success with it.

- id: have-the-possibility
  patternId: literalTranslation
  match:
    - 'have~|get~ the [possibility] to'
    - 'give~|offer~ <object> the [possibility] to'
  suggestion: opportunity
  message: You have the “opportunity” or the “chance” to do something.
  phrase:
    term: have the opportunity to
    definition: to get a chance to
  example: I had the possibility to work abroad.
  corrected: I had the opportunity to work abroad.
  counterExample: There is the possibility of rain.

- id: according-to-me
  patternId: literalTranslation
  match: 'according to me'
  suggestion: in my opinion
  message: “According to” is for other people’s views. For your own, say “in my opinion”.
  phrase:
    term: in my opinion
    definition: used to give your own view
  example: According to me, the plan is risky.
  corrected: In my opinion, the plan is risky.
  counterExample: According to Ana, the plan is risky.

- id: in-my-point-of-view
  patternId: literalTranslation
  match: '^|, [in|on|under|to] my|our|his|her|their point of view'
  suggestion: from
  message: You see things “from” a point of view.
  phrase:
    term: from my point of view
    definition: as I see it
  example: In my point of view, it is fair.
  corrected: From my point of view, it is fair.
  counterExample: She is interested in my point of view.

- id: we-are-five
  patternId: literalTranslation
  match: '^ [we be~ (NUM) people|persons] in|at|on'
  suggestion: there are $1 of us
  unless: 'we were'
  message: To count your group, say “there are five of us”.
  phrase:
    term: there are five of us
    definition: our group has five people
  example: We are five people in the team.
  corrected: There are five of us in the team.
  counterExample: We are five minutes away.

- id: since-always
  patternId: literalTranslation
  match: 'have~ VERB <object>? [since always|ever] $|,'
  suggestion: for as long as I can remember
  message: “Since always” isn’t used in English.
  example: I have loved music since always.
  corrected: I have loved music for as long as I can remember.
  counterExample: I have loved it ever since.

- id: each-time-more
  patternId: literalTranslation
  match: 'be~ [each|every time|day more] ADJ'
  suggestion: increasingly
  message: For a growing trend, say “increasingly” or “more and more”.
  phrase:
    term: increasingly
    definition: more and more
  example: Housing is each time more expensive.
  corrected: Housing is increasingly expensive.
  counterExample: Each time, more people come.

- id: in-the-last-time
  patternId: literalTranslation
  match:
    - '[in the last time|times] $|,|@subjectPronoun'
    - '^ [last time|times] i|we have'
  suggestion: recently
  message: For the period up to now, say “recently” or “lately”.
  example: I have been busy in the last time.
  corrected: I have been busy recently.
  counterExample: It was in the last time slot.

- id: in-the-next-days
  patternId: literalTranslation
  rewrites:
    'in the [next] days|weeks @phraseEnd': next few
    'in|over|during the [last] days|weeks|months ,|$|@subjectPronoun': last few
  unless: 'days|weeks|months of'
  message: Add “few” when you don’t give a number.
  phrase:
    term: in the next few days
    definition: soon, within about a week
  example: I will reply in the next days.
  corrected: I will reply in the next few days.
  counterExample: It was in the last days of May.

- id: today-morning
  patternId: literalTranslation
  rewrites:
    '[today] morning|afternoon|evening': this
    'today in the (morning|afternoon|evening)': this $1
  message: Most speakers say “this morning”, “this afternoon” and “this evening”.
  example: I sent it today morning.
  corrected: I sent it this morning.
  counterExample: I will send it tomorrow morning.

- id: yesterday-night
  patternId: literalTranslation
  rewrites:
    'yesterday at? night': last night
    'today at? night': tonight
  message: The usual forms are “last night” and “tonight”.
  example: The server failed yesterday night.
  corrected: The server failed last night.
  counterExample: It failed yesterday evening.

- id: overtomorrow
  patternId: literalTranslation
  match:
    - 'overtomorrow'
    - '!day [after tomorrow] $'
  suggestion: the day after tomorrow
  unless: 'until|free|anytime|time after'
  message: 'English needs the long form: “the day after tomorrow”.'
  example: See you overtomorrow.
  corrected: See you the day after tomorrow.
  counterExample: See you the day after tomorrow.

- id: in-this-moment
  patternId: literalTranslation
  match:
    - '^ [in this moment] ,|@subjectPronoun'
    - 'am|is|are _ _? _? [in this moment] $'
  suggestion: at the moment
  unless: 'live~|stay~|present in this moment'
  message: For “now”, say “at the moment”.
  phrase:
    term: at the moment
    definition: now
  example: In this moment, we have no openings.
  corrected: At the moment, we have no openings.
  counterExample: Try to live in the moment.

- id: nowadays-adjective
  patternId: literalTranslation
  match: 'in|of [nowadays] society|world|life|economy|market'
  suggestion: today's
  message: Before a noun, say “today’s”.
  example: Speed matters in nowadays world.
  corrected: Speed matters in today’s world.
  counterExample: Nowadays society expects speed.

- id: with-the-development
  patternId: literalTranslation
  match: '^ [with the development of society] ,'
  suggestion: as society changes
  message: This opener is very common in learner essays. Name the change, or keep it short.
  example: With the development of society, people move more.
  corrected: As society changes, people move more.
  counterExample: With the development of vaccines, deaths fell.

- id: every-coin
  patternId: literalTranslation
  match: 'every coin have~ two sides'
  suggestion: there are two sides to this
  message: This proverb is rare in English essays. State the point directly.
  phrase:
    term: a double-edged sword
    definition: something with both good and bad effects
  example: Every coin has two sides.
  corrected: There are two sides to this.
  counterExample: They are two sides of the same coin.

- id: as-we-all-know
  patternId: literalTranslation
  match: '^ [as be~ known to all|everyone|us all?] ,'
  suggestion: as is well known
  message: The usual phrase is “as is well known”. Often you can leave it out.
  example: As is known to all, sleep matters.
  corrected: As is well known, sleep matters.
  counterExample: She is known to all of us.

- id: in-a-word
  patternId: literalTranslation
  match: '^ [in a|one word] , _ _ _ _ _'
  suggestion: in short
  message: “In a word” promises a single word. Before a whole sentence, say “in short”.
  phrase:
    term: in short
    definition: used before a brief summary
  example: In a word, the plan is too expensive for us.
  corrected: In short, the plan is too expensive for us.
  counterExample: In a word, no.

- id: wait-your-reply
  patternId: literalTranslation
  match:
    - 'i|we [wait~] your reply|answer|response|feedback|news'
    - 'i|we [stay~|remain~ waiting for] your'
  suggestion: look~ forward to
  message: To close an email, say that you “look forward to” the reply.
  phrase:
    term: look forward to
    definition: to wait for with pleasure
  example: I wait your reply.
  corrected: I look forward to your reply.
  counterExample: I will wait for your reply.

- id: stay-at-disposal
  patternId: literalTranslation
  rewrites:
    'i|we [stay|remain at your entire|full? disposal|disposition for] any|further|more': would be happy to help with
    'i|we [stay|remain at your entire|full? disposal|disposition] $|if|should': would be happy to help
  message: This is a translated formula. English emails just offer help.
  phrase:
    term: happy to help
    definition: a friendly offer of help
  example: I remain at your disposal if you have questions.
  corrected: I would be happy to help if you have questions.
  counterExample: A car is at your disposal.

- id: stay-attentive
  patternId: literalTranslation
  match: 'i|we [stay|remain attentive to] your'
  suggestion: look forward to
  message: This is a translated formula. Say “I look forward to your comments”.
  example: I remain attentive to your comments.
  corrected: I look forward to your comments.
  counterExample: Stay attentive to detail.

- id: without-more
  patternId: literalTranslation
  match: '^ [without more|further for the moment] ,'
  suggestion: that is all for now
  message: This closing formula isn’t used in English.
  example: Without more for the moment, thank you.
  corrected: That is all for now, thank you.
  counterExample: Without more data, we can’t decide.

- id: pray-ask
  patternId: literalTranslation
  match: 'i|we [pray] you to'
  suggestion: ask
  message: “Pray” is religious in modern English. Just “ask”.
  example: I pray you to confirm the date.
  corrected: I ask you to confirm the date.
  counterExample: I pray you are safe.

- id: thanks-to-imperative
  patternId: literalTranslation
  match: '^ [thanks|thank you? to] confirm|send|check|fill|reply|let|sign'
  suggestion: please
  unless: 'to sign|check|reply NOUN'
  message: To make a request, use “please”. “Thanks to” means “because of”.
  example: Thanks to confirm your arrival time.
  corrected: Please confirm your arrival time.
  counterExample: Thanks to Ana, we finished.

- id: thanks-by-advance
  patternId: literalTranslation
  match: 'thanks|you [by|on|for] advance'
  suggestion: in
  unless: 'advance NOUN'
  message: The phrase is “thanks in advance”.
  example: Thanks by advance for your help.
  corrected: Thanks in advance for your help.
  counterExample: Thanks for advance notice.

- id: come-back-to-you
  patternId: literalTranslation
  match: 'i|we [come~ back to you] concerning|regarding|about'
  suggestion: be~ following up with you
  unless: 'came'
  message: To reopen a topic, say that you are “following up”.
  phrase:
    term: follow up
    definition: to contact someone again about something
  example: I come back to you regarding the quote.
  corrected: I am following up with you regarding the quote.
  counterExample: I will come back to you about the quote.

- id: keep-me-informed
  patternId: literalTranslation
  match: '[maintain~|hold~] @objectPronoun informed|updated|posted'
  suggestion: keep~
  message: You “keep” someone informed.
  phrase:
    term: keep someone posted
    definition: to give someone regular news
  example: I will maintain you informed.
  corrected: I will keep you informed.
  counterExample: We maintain informed consent records.

- id: take-contact
  patternId: literalTranslation
  match: '[take~ up? contact with]'
  suggestion: get~ in touch with
  message: You “get in touch with” someone, or simply “contact” them.
  phrase:
    term: get in touch
    definition: to contact someone
  example: I will take contact with the supplier.
  corrected: I will get in touch with the supplier.
  counterExample: We lost contact with them.

- id: give-me-news
  patternId: literalTranslation
  match: 'give~ me|us [some? news] about|on'
  suggestion: an update
  message: For news about progress, ask for “an update”.
  example: Could you give me news about my order?
  corrected: Could you give me an update about my order?
  counterExample: It gave me good news.

- id: joined-attached
  patternId: literalTranslation
  rewrites:
    '[join~] my|the cv|resume|invoice|file|document to this|the email|message': attach~
    'find [joined]': attached
    'find [in attachment|annex|attach]': attached
    'be~ [in attachment|annex|attach] $|,|and': attached
  message: A file sent with an email is “attached”.
  example: The invoice is in attachment.
  corrected: The invoice is attached.
  counterExample: The details are in annex B.

- id: put-in-copy
  patternId: literalTranslation
  match: '[put~ (@objectPronoun) in copy]'
  suggestion: copy~ $1 in
  message: To add someone to an email is to “copy them in”.
  phrase:
    term: copy someone in
    definition: to send someone a copy of an email
  example: Please put me in copy.
  corrected: Please copy me in.
  counterExample: Please put it in the copy room.

- id: put-in-evidence
  patternId: literalTranslation
  match: '[put~ in evidence] the|that|a|how'
  suggestion: highlight~
  message: To draw attention to something is to “highlight” it.
  phrase:
    term: highlight
    definition: to draw attention to
  example: We want to put in evidence the risks.
  corrected: We want to highlight the risks.
  counterExample: The letter was put in evidence.

- id: make-a-point-situation
  patternId: literalTranslation
  match: '[make~|do~ a|the point on] the|this|our project|situation|progress'
  suggestion: review~
  message: To check where things stand is to “review” or “take stock of” them.
  phrase:
    term: take stock
    definition: to stop and think about progress
  example: Let’s make a point on the project.
  corrected: Let’s review the project.
  counterExample: She made a point about cost.

- id: equal-to-me
  patternId: literalTranslation
  match: '^ [it be~ equal to|for me] $'
  suggestion: it makes no difference to me
  message: If you don’t mind either way, say “it makes no difference to me”.
  example: It is equal to me.
  corrected: It makes no difference to me.
  counterExample: It is equal to ten.

- id: count-with
  patternId: literalTranslation
  match: 'you|we|they can always? [count with] @objectPronoun|@possessive'
  suggestion: count on
  message: To rely on someone is to “count on” them.
  phrase:
    term: count on
    definition: to rely on
  example: You can count with me.
  corrected: You can count on me.
  counterExample: Children count with their fingers.

- id: count-with-have
  patternId: literalTranslation
  match: 'company|team|hotel|city|office|university [count~ with]'
  suggestion: have~
  message: To say what something has, just use “have”.
  example: Our company counts with ten offices.
  corrected: Our company has ten offices.
  counterExample: The company counts on us.

- id: know-a-place
  patternId: literalTranslation
  rewrites:
    'want|like|love|hope to [know] new places|countries|cities|cultures': discover
    'nice|pleasure|glad|pleased to [know] you $|,': meet
  message: For the first time, you “meet” people and “discover” places.
  example: I love to know new places.
  corrected: I love to discover new places.
  counterExample: I know this place well.

- id: know-new-people
  patternId: literalTranslation
  match: 'to [know] new people|friends'
  suggestion: meet
  unless: 'get~ to know'
  message: The first time, you “meet” people. After that, you get to know them.
  phrase:
    term: get to know
    definition: to become familiar with
  example: It is a good way to know new people.
  corrected: It is a good way to meet new people.
  counterExample: It takes time to get to know new people.

- id: pass-by-office
  patternId: literalTranslation
  match: '[pass~ by|from] my|your|our office|desk tomorrow|today|later|at|if|when'
  suggestion: stop~ by
  message: For a short visit, say “stop by”. “Pass by” means go past.
  phrase:
    term: stop by
    definition: to visit briefly
  example: Can you pass by my office tomorrow?
  corrected: Can you stop by my office tomorrow?
  counterExample: Trains pass by our office.

- id: until-now-so-far
  patternId: literalTranslation
  match: '^ [until now] ,? i|we have received|sold|completed|finished|collected'
  suggestion: so far
  message: “Until now” suggests that things have just changed. If they haven’t, say “so far”.
  phrase:
    term: so far
    definition: up to this point
  example: Until now, we have received ten replies.
  corrected: So far, we have received ten replies.
  counterExample: Nobody knew until now.

- id: by-the-other-hand
  patternId: literalTranslation
  rewrites:
    '[in|by|at|from] the other hand ,|@subjectPronoun': on
    '^ [on|in|from the other side] ,': on the other hand
  unless: 'VERB <object> in the other hand'
  message: The linking phrase is “on the other hand”.
  phrase:
    term: on the other hand
    definition: used to give a contrasting point
  example: In the other hand, it costs less.
  corrected: On the other hand, it costs less.
  counterExample: She held a pen in the other hand.

- id: on-one-side
  patternId: literalTranslation
  match:
    - '^ [in|by|from the? one hand] ,'
    - '^ [from|in one side] ,'
  suggestion: on the one hand
  message: The linking phrase is “on the one hand”.
  example: From one side, it saves time.
  corrected: On the one hand, it saves time.
  counterExample: She held it in one hand.

- id: as-conclusion
  patternId: literalTranslation
  rewrites:
    '^ [as a? conclusion] ,': in conclusion
    '^ [for conclude|concluding] ,': to conclude
  message: The usual phrase is “in conclusion”.
  example: As a conclusion, the plan works.
  corrected: In conclusion, the plan works.
  counterExample: It serves as a conclusion.

- id: by-consequence
  patternId: literalTranslation
  match: '^ [by|as consequence] ,?'
  suggestion: as a result
  unless: 'consequence of'
  message: To introduce a result, say “as a result”.
  phrase:
    term: as a result
    definition: because of this
  example: By consequence, sales fell.
  corrected: As a result, sales fell.
  counterExample: As a consequence, sales fell.

- id: in-first-place
  patternId: literalTranslation
  rewrites:
    '^ [in a first time] ,': first
    '^ [in|at first place] ,': first
    '^ [in a second time] ,': second
  message: To order your points, “first” and “second” are enough.
  example: In a first time, we collected the data.
  corrected: First, we collected the data.
  counterExample: She finished in first place.

- id: in-function-of
  patternId: literalTranslation
  match: 'in function of'
  suggestion: depending on
  message: Say “depending on”.
  phrase:
    term: depending on
    definition: changing according to
  example: Prices vary in function of demand.
  corrected: Prices vary depending on demand.
  counterExample: Price is a function of demand.

- id: in-the-frame-of
  patternId: literalTranslation
  match: '[in the frame of] this|the|our|my|a project|program|study|course|thesis|research'
  suggestion: as part of
  message: Say “as part of”.
  phrase:
    term: as part of
    definition: within a larger activity
  example: We met in the frame of this project.
  corrected: We met as part of this project.
  counterExample: He is in the frame of the photo.

- id: for-the-moment-being
  patternId: literalTranslation
  rewrites:
    'for the [moment] being': time
    '[by] the moment ,|$': for
  message: The phrases are “for the moment” and “for the time being”.
  phrase:
    term: for the time being
    definition: for now, but not for ever
  example: Let’s wait for the moment being.
  corrected: Let’s wait for the time being.
  counterExample: Let’s wait for the moment.

- id: all-the-world
  patternId: literalTranslation
  match: '^|,|and|but|so [all the world] know~|want~|like~|use~'
  suggestion: everyone
  message: For all people, say “everyone”.
  example: All the world knows the rule.
  corrected: Everyone knows the rule.
  counterExample: She travelled all over the world.

- id: we-with-friend
  patternId: literalTranslation
  match: '^ [we with my (NOUN)] VERB'
  suggestion: my $1 and I
  message: In English, name the other person first, then “and I”.
  example: We with my colleague finished the report.
  corrected: My colleague and I finished the report.
  counterExample: We agree with my colleague.

- id: what-about-me
  patternId: literalTranslation
  match: '^ [what about] me ,'
  suggestion: as for
  message: To turn to yourself, say “as for me”. “What about” asks a question.
  example: What about me, I prefer trains.
  corrected: As for me, I prefer trains.
  counterExample: What about me?

- id: what-concerns
  patternId: literalTranslation
  rewrites:
    '^ [what|as concerns] the|my|our|your _ _? ,': as for
    'in what concerns': regarding
  message: To introduce a topic, say “as for” or “regarding”.
  phrase:
    term: as for
    definition: used to move to a new topic
  example: What concerns the budget, we need more time.
  corrected: As for the budget, we need more time.
  counterExample: What concerns me is the budget.

- id: in-case-if
  patternId: literalTranslation
  match: 'in case if'
  suggestion: if
  message: Use “if” alone. “In case” means “as a precaution”.
  example: Call me in case if you need help.
  corrected: Call me if you need help.
  counterExample: Take an umbrella in case it rains.

- id: funny-fun
  patternId: literalTranslation
  rewrites:
    'have~ a? lot? of? [funny] $|,|with|at': fun
    'trip|party|weekend|holiday|game be~ very|really|so? [funny] @phraseEnd': enjoyable
    'a|very [funny] way|activity|sport|trip|holiday|weekend|hobby to|$|for|and': fun
  unless: 'in a very? funny way'
  message: “Funny” makes you laugh. Something you enjoy is “fun” or “enjoyable”.
  example: The trip was very funny.
  corrected: The trip was very enjoyable.
  counterExample: The joke was very funny.

- id: near-to-future
  patternId: literalTranslation
  rewrites:
    'in [the? nearest|closest] future': the near
    'in the nearest time': soon
  message: The phrase is “in the near future”.
  phrase:
    term: in the near future
    definition: soon
  example: We will call you in the nearest future.
  corrected: We will call you in the near future.
  counterExample: Go to the nearest station.

- id: body-health
  patternId: literalTranslation
  match: 'good|bad for @possessive [body health|healthy] $|,|and'
  suggestion: health
  message: “Health” is the noun, and it is enough alone.
  example: Walking is good for your body health.
  corrected: Walking is good for your health.
  counterExample: It is good for your healthy cells.

- id: living-level
  patternId: literalTranslation
  match:
    - '[living|life level] @phraseEnd|AUX|VERB'
    - 'level of life|living'
  suggestion: standard of living
  message: The phrase is “standard of living”.
  phrase:
    term: standard of living
    definition: how much money and comfort people have
  example: Their living level has improved.
  corrected: Their standard of living has improved.
  counterExample: We studied life at sea level.

- id: life-quality
  patternId: literalTranslation
  match: '@possessive|the|better [life quality]'
  suggestion: quality of life
  message: The usual order is “quality of life”.
  phrase:
    term: quality of life
    definition: how good and healthy daily life is
  example: Parks improve our life quality.
  corrected: Parks improve our quality of life.
  counterExample: Parks improve air quality.

- id: work-place-job
  patternId: literalTranslation
  match:
    - 'create~|lose~ new|many|more|NUM [work|working places]'
    - 'create~ new|many|more|NUM [workplaces]'
  suggestion: jobs
  message: A “workplace” is a building. Positions are “jobs”.
  example: The factory will create 200 work places.
  corrected: The factory will create 200 jobs.
  counterExample: We create safe workplaces.

- id: find-a-work
  patternId: literalTranslation
  match:
    - 'find~|get~|have~|want~|need~ a new|good|better|part-time|full-time? [work] @phraseEnd'
    - 'look~|apply~ for a new|good|better? [work] @phraseEnd'
  suggestion: job
  unless: 'work of|by'
  message: A position is “a job”. “Work” is uncountable.
  example: She found a new work in Leeds.
  corrected: She found a new job in Leeds.
  counterExample: She found a new work of art.

- id: go-to-travel
  patternId: literalTranslation
  match: 'a|my|your|our ADJ? business? [travel] to|$'
  suggestion: trip
  message: One journey is a “trip”. “Travel” is the activity in general.
  phrase:
    term: a business trip
    definition: a journey for work
  example: How was your travel to Rome?
  corrected: How was your trip to Rome?
  counterExample: Air travel to Rome is cheap.

- id: free-place-room
  patternId: literalTranslation
  match: 'there be~ no|enough|not enough? [place] for|in|on the|my|our|a car|desk|table|sofa|bag|suitcase|fridge'
  suggestion: room
  message: Empty space is “room” or “space”.
  example: There is no place in the car.
  corrected: There is no room in the car.
  counterExample: There is no place for rudeness.

- id: strong-and-weak-sides
  patternId: literalTranslation
  rewrites:
    'strong and weak sides': strengths and weaknesses
    '@possessive [strong sides]': strengths
    '@possessive [weak sides]': weaknesses
  message: Say “strengths” and “weaknesses”.
  example: I know my strong and weak sides.
  corrected: I know my strengths and weaknesses.
  counterExample: The box has strong sides.

- id: mother-language
  patternId: literalTranslation
  match: '@possessive [mother|maternal] language'
  suggestion: first
  message: Say “first language” or “mother tongue”.
  phrase:
    term: mother tongue
    definition: the first language you learned
  example: Polish is my mother language.
  corrected: Polish is my first language.
  counterExample: Polish is my mother tongue.

- id: make-me-know
  patternId: literalTranslation
  match: '[make~] me|us know @phraseEnd|what|how'
  suggestion: let~
  unless: 'made|makes'
  message: To ask for information, say “let me know”.
  phrase:
    term: let someone know
    definition: to tell someone
  example: Please make me know if it works.
  corrected: Please let me know if it works.
  counterExample: It made me think.

- id: teach-me-information
  patternId: literalTranslation
  match:
    - '[teach~] me|us your|the|his|her email|phone? address|number|schedule|price|password @phraseEnd'
    - '[teach~] me|us the reason|date|time|result|status|deadline|details'
  suggestion: tell~
  message: You “teach” a skill. For a fact, use “tell”.
  example: Could you teach me your address?
  corrected: Could you tell me your address?
  counterExample: Could you teach me your method?

- id: please-understand
  patternId: literalTranslation
  match: '^ [please understand my|our situation] $'
  suggestion: thank you for understanding
  message: This can sound like an order in English. Thank the reader instead.
  example: Please understand our situation.
  corrected: Thank you for understanding.
  counterExample: Please understand our situation before you decide.

- id: fighting-cheer
  patternId: literalTranslation
  match: '^ [fighting] !'
  suggestion: good luck
  message: As a cheer, “Fighting!” isn’t used in English.
  phrase:
    term: you’ve got this
    definition: you can do it
  example: Fighting!
  corrected: Good luck!
  counterExample: Fighting is not allowed.

- id: take-a-rest
  patternId: literalTranslation
  rewrites:
    '[take~ a? rest] well': rest~
    '[take~ rest] @phraseEnd': get~ some rest
  message: The everyday phrase is “get some rest”.
  phrase:
    term: get some rest
    definition: to relax or sleep
  example: You should take rest today.
  corrected: You should get some rest today.
  counterExample: Take the rest of the day off.

- id: expect-look-forward
  patternId: literalTranslation
  match: 'i|we be~ [expecting] to see|meet you'
  suggestion: hoping
  message: “Expecting” can sound like a demand. “Hoping” is warmer.
  example: I am expecting to see you soon.
  corrected: I am hoping to see you soon.
  counterExample: I am expecting a parcel.

- id: go-down-from-bus
  patternId: literalTranslation
  match: '[get~|go~|come~ down from] the bus|train|plane|tram'
  suggestion: get~ off
  region: Indian English
  message: Most speakers “get off” a bus or a train.
  example: I got down from the bus at the bank.
  corrected: I got off the bus at the bank.
  counterExample: I got down from the ladder.

- id: cousin-brother
  patternId: regionalPhrase
  match: 'cousin brother|sister'
  suggestion: cousin
  region: Indian English
  message: Elsewhere, “cousin” is used alone.
  example: My cousin brother lives in Pune.
  corrected: My cousin lives in Pune.
  counterExample: My cousin’s brother lives in Pune.

- id: do-my-possible
  patternId: literalTranslation
  match: 'do~ @possessive [possible] $|,|to'
  suggestion: best
  message: The English phrase is “do your best”.
  phrase:
    term: do your best
    definition: to try as hard as you can
  example: I did my possible.
  corrected: I did my best.
  counterExample: I listed my possible dates.

- id: going-on-well
  patternId: literalTranslation
  match: 'project|work|everything|things|it be~ going [on] well|fine|smoothly|badly'
  suggestion: ''
  message: Things “go well”. “Go on” means “happen” or “continue”.
  example: The project is going on well.
  corrected: The project is going well.
  counterExample: What is going on here?

- id: ahead-of-time
  patternId: literalTranslation
  match: 'finish~|reach~|complete~|deliver~ <object>? [before the? time] $|,'
  suggestion: ahead of schedule
  message: Earlier than planned is “ahead of schedule”.
  phrase:
    term: ahead of schedule
    definition: earlier than planned
  example: We finished before the time.
  corrected: We finished ahead of schedule.
  counterExample: It was before the time of email.
