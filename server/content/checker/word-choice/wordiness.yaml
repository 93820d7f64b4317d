- id: due-to-the-fact
  patternId: wordiness
  match: '[due|owing to the fact that]'
  suggestion: because
  unless:
    - 'be~ ADV? due'
    - 'not due'
  draftTypes: [email, essay, prompt]
  message: One word does the same job here.
  example: We waited due to the fact that it was raining.
  corrected: We waited because it was raining.
  counterExample: We waited due to the rain.

- id: in-spite-of-the-fact
  patternId: wordiness
  match: 'in spite of the fact that'
  suggestion: although
  draftTypes: [email, essay, prompt]
  message: “Although” says this in one word.
  example: In spite of the fact that it rained, we went.
  corrected: Although it rained, we went.
  counterExample: We went in spite of the rain.

- id: at-this-point-in-time
  patternId: wordiness
  match:
    - 'at this|the point|moment in time'
    - 'at the present moment'
  suggestion: at the moment
  draftTypes: [email, essay, prompt]
  message: A shorter phrase sounds more natural.
  example: We have no plans at this point in time.
  corrected: We have no plans at the moment.
  counterExample: At this point, we stopped.

- id: in-the-event-that
  patternId: wordiness
  match: 'in the event that'
  suggestion: if
  draftTypes: [email]
  message: Outside contracts, “if” is enough.
  example: Call me in the event that it fails.
  corrected: Call me if it fails.
  counterExample: In the event of fire, leave.

- id: for-the-purpose-of
  patternId: wordiness
  match: 'for the purpose of (:gerund)'
  suggestion: to $1.base
  unlessSentenceHas: 'and|or :gerund'
  draftTypes: [email, essay, prompt]
  message: A simple “to” is clearer.
  example: We met for the purpose of discussing prices.
  corrected: We met to discuss prices.
  counterExample: That defeats the purpose of meeting.

- id: with-the-aim-to
  patternId: wordiness
  match: 'with the aim|purpose|objective|goal to (:base)'
  suggestion: to $1
  draftTypes: [email, essay, prompt]
  message: A simple “to” says this. The longer form would be “with the aim of”.
  example: We called with the aim to find a solution.
  corrected: We called to find a solution.
  counterExample: We called with the aim of helping.

- id: has-the-capability-of
  patternId: wordiness
  match: '[have~ the capability|capacity of] :gerund'
  suggestion: be~ capable of
  draftTypes: [email, essay, prompt]
  message: “Is capable of” is shorter and more usual.
  example: The tool has the capability of reading PDFs.
  corrected: The tool is capable of reading PDFs.
  counterExample: The hall has a capacity of 200.

- id: on-a-daily-basis
  patternId: wordiness
  rewrites:
    'on a daily basis': every day
    'on a weekly basis': every week
    'on a monthly basis': every month
  draftTypes: [email]
  message: A plain time phrase is lighter.
  example: We meet on a weekly basis.
  corrected: We meet every week.
  counterExample: We decide on a case-by-case basis.

- id: in-my-opinion-i-think
  patternId: wordiness
  match: '^ [in my personal? opinion ,? i think|believe that?] !so&!about&!of&!in'
  suggestion: I think
  message: “In my opinion” and “I think” say the same thing. Keep one.
  example: In my opinion, I think that we should wait.
  corrected: I think we should wait.
  counterExample: In my opinion, we should wait.

- id: return-back
  patternId: wordiness
  match: 'return~ <object>? [back] @phraseEnd'
  suggestion: ''
  message: “Return” already means go back or give back.
  example: I will return back on Monday.
  corrected: I will return on Monday.
  counterExample: I will come back on Monday.

- id: reply-back
  patternId: wordiness
  match: 'reply~|respond~ [back]'
  suggestion: ''
  message: “Reply” already includes “back”.
  example: Please reply back by Friday.
  corrected: Please reply by Friday.
  counterExample: Please write back by Friday.

- id: repeat-again
  patternId: wordiness
  match: 'repeat~ <object>? [again] $|,'
  suggestion: ''
  unless: 'again and'
  message: “Repeat” already means say or do again.
  example: Could you repeat that again?
  corrected: Could you repeat that?
  counterExample: Could you say that again?

- id: join-together
  patternId: wordiness
  match: 'combine~|merge~|collaborate~|cooperate~ <object>? [together]'
  suggestion: ''
  message: The verb already includes the idea of “together”.
  example: We collaborate together on many projects.
  corrected: We collaborate on many projects.
  counterExample: We work together on many projects.

- id: but-however
  patternId: wordiness
  match: '[but however] ,|@subjectPronoun'
  suggestion: however
  ifSentenceHas: '^ but however'
  message: “But” and “however” do the same job. Keep one.
  example: But however, it costs more.
  corrected: However, it costs more.
  counterExample: But however hard we try, it fails.

- id: so-therefore
  patternId: wordiness
  match: '[so therefore]'
  suggestion: so
  message: “So” and “therefore” do the same job. Keep one.
  example: It rained, so therefore we left.
  corrected: It rained, so we left.
  counterExample: It rained, so we left.

- id: and-etc
  patternId: wordiness
  match: ', [and] etc|etc.'
  suggestion: ''
  message: “Etc.” already means “and so on”.
  example: We sell pens, paper, and etc.
  corrected: We sell pens, paper, etc.
  counterExample: We sell pens, paper, etc.

- id: such-as-for-example
  patternId: wordiness
  match:
    - 'such as [,? for example|instance ,?]'
    - 'like [for example ,?]'
  suggestion: ''
  message: This already introduces an example, so “for example” can go.
  example: Try a sport such as for example tennis.
  corrected: Try a sport such as tennis.
  counterExample: Try a sport such as tennis.

- id: approximately-about
  patternId: wordiness
  match:
    - '[approximately|around about] NUM'
    - '[about approximately]'
  suggestion: about
  message: One word for “roughly” is enough.
  example: It takes approximately about two hours.
  corrected: It takes about two hours.
  counterExample: It takes about two hours.

- id: free-of-cost
  patternId: wordiness
  match:
    - 'free of cost'
    - 'for free of charge'
  suggestion: free of charge
  message: The usual phrase is “free of charge”, or just “free”.
  phrase:
    term: free of charge
    definition: costing nothing
  example: Delivery is free of cost.
  corrected: Delivery is free of charge.
  counterExample: Delivery is for free.

- id: more-and-more-increasingly
  patternId: wordiness
  rewrites:
    'increasingly more and more': more and more
    'more and more increasingly': increasingly
  message: These mean the same. Keep one.
  example: It is increasingly more and more common.
  corrected: It is more and more common.
  counterExample: It is more and more common.

- id: in-color
  patternId: wordiness
  match: 'red|blue|green|black|white|yellow [in? color] $|,|and'
  suggestion: ''
  ifSentenceHas: 'be~ red|blue|green|black|white|yellow in? color'
  draftTypes: [email, essay, prompt]
  message: The colour word is enough by itself.
  example: The box is red in colour.
  corrected: The box is red.
  counterExample: It has a deep red colour.

- id: period-of-time
  patternId: wordiness
  match: 'a long|short [period of time] @phraseEnd'
  suggestion: time
  draftTypes: [email]
  message: “Time” is enough here.
  example: We waited for a long period of time.
  corrected: We waited for a long time.
  counterExample: It was a long period of growth.

- id: the-month-of
  patternId: wordiness
  match: 'in|during [the month of] @month'
  suggestion: ''
  draftTypes: [email]
  message: The name of the month is enough.
  example: We launch in the month of June.
  corrected: We launch in June.
  counterExample: It is the month of exams.

- id: true-fact
  patternId: wordiness
  match: 'a|the [true|real] fact that'
  suggestion: ''
  draftTypes: [email, essay, prompt]
  message: A fact is already true.
  example: It is a true fact that prices rose.
  corrected: It is a fact that prices rose.
  counterExample: It is a true story.

- id: as-of-yet
  patternId: wordiness
  rewrites:
    'as of yet': yet
    'as yet still': still
  unless: '^ as'
  ifSentenceHas: 'not'
  draftTypes: [email, essay, prompt]
  message: “Yet” is enough.
  example: We have not heard as of yet.
  corrected: We have not heard yet.
  counterExample: As of Monday, we are open.

- id: most-favorite
  patternId: wordiness
  match: '@possessive [most] favorite'
  suggestion: ''
  message: “Favourite” already means liked most.
  example: It is my most favourite city.
  corrected: It is my favourite city.
  counterExample: It is my least favourite city.

- id: can-possibly-able
  patternId: wordiness
  match: '[can be able to]'
  suggestion: can
  message: “Can” and “be able to” mean the same. Keep one.
  example: We can be able to finish today.
  corrected: We can finish today.
  counterExample: We will be able to finish.

- id: enter-inside
  patternId: wordiness
  match: 'enter~ [inside|in] the room|building|office|house'
  suggestion: ''
  message: “Enter” already means go in.
  example: He entered inside the building.
  corrected: He entered the building.
  counterExample: He went inside the building.
