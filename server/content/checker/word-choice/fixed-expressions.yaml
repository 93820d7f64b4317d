- id: on-the-contrary
  patternId: fixedExpression
  match: '^ [in|at|by] the contrary ,'
  suggestion: on
  message: The phrase is “on the contrary”.
  phrase:
    term: on the contrary
    definition: the opposite is true
  example: In the contrary, sales rose.
  corrected: On the contrary, sales rose.
  counterExample: There is no evidence to the contrary.

- id: in-contrast
  patternId: fixedExpression
  match: '^ [on|at] contrast ,'
  suggestion: in
  message: The phrase is “in contrast” or “by contrast”.
  example: On contrast, rents fell.
  corrected: In contrast, rents fell.
  counterExample: The photo relies on contrast.

- id: in-other-words
  patternId: fixedExpression
  match:
    - '^ [with|on|by other words] ,'
    - '^ [in another|other word] ,'
    - '^ [in another words]'
  suggestion: in other words
  message: The phrase is “in other words”.
  phrase:
    term: in other words
    definition: said more simply
  example: With other words, it failed.
  corrected: In other words, it failed.
  counterExample: Replace it with other words.

- id: last-but-not-least
  patternId: fixedExpression
  match:
    - 'last but not [the least]'
    - 'last but not [less|last] ,'
  suggestion: least
  message: The phrase is “last but not least”.
  example: Last but not the least, thank you.
  corrected: Last but not least, thank you.
  counterExample: Last but not least, thank you.

- id: first-of-all
  patternId: fixedExpression
  match:
    - 'firstly of all'
    - '^ [first at all]'
  suggestion: first of all
  message: The phrase is “first of all”.
  example: Firstly of all, thank you.
  corrected: First of all, thank you.
  counterExample: Firstly, thank you.

- id: all-in-all
  patternId: fixedExpression
  match: '^ [all and|on all] ,'
  suggestion: all in all
  message: The phrase is “all in all”.
  phrase:
    term: all in all
    definition: considering everything
  example: All and all, it went well.
  corrected: All in all, it went well.
  counterExample: All in all, it went well.

- id: to-sum-up
  patternId: fixedExpression
  match:
    - '^ [in|for sum up]'
    - '^ [to sum] ,'
  suggestion: to sum up
  message: The phrase is “to sum up”.
  example: In sum up, we need more data.
  corrected: To sum up, we need more data.
  counterExample: In sum, we need more data.

- id: as-far-as-concerned
  patternId: fixedExpression
  rewrites:
    'as far as i [concern|concerned]': am concerned
    'as far as i am [concern|concerning]': concerned
  message: The phrase is “as far as I am concerned”.
  phrase:
    term: as far as I’m concerned
    definition: in my opinion
  example: As far as I concern, it is settled.
  corrected: As far as I am concerned, it is settled.
  counterExample: As far as I know, it is settled.

- id: as-far-as-i-know
  patternId: fixedExpression
  match: '^ as [long|much] as i know ,'
  suggestion: far
  message: The phrase is “as far as I know”.
  phrase:
    term: as far as I know
    definition: I think so, but I may be wrong
  example: As long as I know, it is free.
  corrected: As far as I know, it is free.
  counterExample: I can help as long as I know the date.

- id: with-regard-to
  patternId: fixedExpression
  rewrites:
    'in|with [regards] to': regard
    '[regarding to]': regarding
  message: Write “with regard to”, or just “regarding”.
  phrase:
    term: with regard to
    definition: about
  example: I am writing with regards to your order.
  corrected: I am writing with regard to your order.
  counterExample: Give my regards to Ana.

- id: in-terms-of
  patternId: fixedExpression
  match: 'in [term] of'
  suggestion: terms
  message: The phrase is “in terms of”.
  phrase:
    term: in terms of
    definition: as far as one aspect is concerned
  example: It is better in term of cost.
  corrected: It is better in terms of cost.
  counterExample: It was his second term of office.

- id: on-behalf-of
  patternId: fixedExpression
  rewrites:
    '[in] behalf of': on
    'on [the behalf] of': behalf
  message: The phrase is “on behalf of”.
  phrase:
    term: on behalf of
    definition: as the representative of
  example: I am writing in behalf of my team.
  corrected: I am writing on behalf of my team.
  counterExample: She signed on my behalf.

- id: to-some-extent
  patternId: fixedExpression
  rewrites:
    '[in|at|on] some|a certain? extent': to
    'to some|certain|what|large|great [extend]': extent
  message: The phrase is “to some extent”.
  phrase:
    term: to some extent
    definition: partly
  example: I agree in some extent.
  corrected: I agree to some extent.
  counterExample: We plan to extend it.

- id: in-the-long-run
  patternId: fixedExpression
  match:
    - '[on|at] the long|short run ,|$'
    - '[at] the long term ,|$'
  suggestion: in
  message: Say “in the long run” or “in the long term”.
  phrase:
    term: in the long run
    definition: over a long period
  example: It is cheaper on the long run.
  corrected: It is cheaper in the long run.
  counterExample: She went on a long run.

- id: pros-and-cons
  patternId: fixedExpression
  rewrites:
    'pros and [contras|con|contra]': cons
    'cons and pros': pros and cons
  message: The phrase is “pros and cons”.
  phrase:
    term: weigh the pros and cons
    definition: to compare advantages and disadvantages
  example: Let’s weigh the pros and contras.
  corrected: Let’s weigh the pros and cons.
  counterExample: Let’s weigh the pros and cons.

- id: sooner-or-later
  patternId: fixedExpression
  match: 'soon or late|later'
  suggestion: sooner or later
  message: The phrase is “sooner or later”.
  phrase:
    term: sooner or later
    definition: at some point, for certain
  example: It will break soon or later.
  corrected: It will break sooner or later.
  counterExample: It will break sooner or later.

- id: back-and-forth
  patternId: fixedExpression
  match: 'forth and back'
  suggestion: back and forth
  message: 'The order is fixed: “back and forth”.'
  phrase:
    term: back and forth
    definition: from one side to the other repeatedly
  example: We emailed forth and back all week.
  corrected: We emailed back and forth all week.
  counterExample: We emailed back and forth.

- id: trial-and-error
  patternId: fixedExpression
  match: 'try and error'
  suggestion: trial and error
  message: The phrase is “trial and error”.
  phrase:
    term: trial and error
    definition: trying things until one works
  example: We learned by try and error.
  corrected: We learned by trial and error.
  counterExample: Try and see.

- id: step-by-step
  patternId: fixedExpression
  match:
    - 'step [for|after] step $|,'
    - 'little [to|a] little'
  suggestion: by
  message: 'These phrases use “by”: “step by step”, “little by little”.'
  phrase:
    term: step by step
    definition: one stage at a time
  example: We will do it step for step.
  corrected: We will do it step by step.
  counterExample: We went step by step.

- id: from-time-to-time
  patternId: fixedExpression
  rewrites:
    'from time [in|on] time': to
    '!from [time to time] ,': from time to time
  message: The phrase is “from time to time”.
  phrase:
    term: from time to time
    definition: occasionally
  example: We meet from time in time.
  corrected: We meet from time to time.
  counterExample: We meet from time to time, usually online.

- id: as-soon-as-possible
  patternId: fixedExpression
  rewrites:
    '[the soonest|sooner possible] $|,': as soon as possible
    'as [soonest|sooner] as possible': soon
    '[the most soon|quickly|fast possible]': as soon as possible
  message: The phrase is “as soon as possible”.
  example: I will reply the soonest possible.
  corrected: I will reply as soon as possible.
  counterExample: Choose the soonest possible date.

- id: keep-in-mind
  patternId: fixedExpression
  rewrites:
    'keep~|bear~ <object>? in [the|your|my|our mind] that': mind
    '[take~] in mind': keep~
    '[bare] in mind': bear
  message: The phrase is “keep in mind” or “bear in mind”.
  phrase:
    term: bear in mind
    definition: to remember when deciding
  example: Please take in mind that we close at five.
  corrected: Please keep in mind that we close at five.
  counterExample: I have a plan in mind.

- id: change-my-mind
  patternId: fixedExpression
  match: 'change~ @possessive [idea] $|,|and|about'
  suggestion: mind
  message: When you decide differently, you “change your mind”.
  phrase:
    term: change your mind
    definition: to make a different decision
  example: I changed my idea about the trip.
  corrected: I changed my mind about the trip.
  counterExample: They changed my idea into a product.

- id: make-up-mind
  patternId: fixedExpression
  match: '[make~] @possessive mind~ $|,|about|by|soon'
  suggestion: make~ up
  message: To decide is to “make up your mind”.
  phrase:
    term: make up your mind
    definition: to decide
  example: I can’t make my mind.
  corrected: I can’t make up my mind.
  counterExample: It makes my mind wander.

- id: come-to-mind
  patternId: fixedExpression
  match: 'come~ [in|on] my? mind'
  suggestion: to
  message: Ideas “come to mind”.
  phrase:
    term: come to mind
    definition: to be thought of
  example: Two options come in mind.
  corrected: Two options come to mind.
  counterExample: Keep it in mind.

- id: learn-by-heart
  patternId: fixedExpression
  match: 'learn~|know~ <object>? [by memory]'
  suggestion: by heart
  message: When you memorise something, you learn it “by heart”.
  phrase:
    term: learn by heart
    definition: to memorise exactly
  example: We learned the poem by memory.
  corrected: We learned the poem by heart.
  counterExample: She played it from memory.

- id: on-purpose
  patternId: fixedExpression
  match: 'do~ it|this|that [by|in] purpose $|,'
  suggestion: on
  unless: '@questionOpener do|does|did'
  message: The phrase is “on purpose”.
  phrase:
    term: on purpose
    definition: deliberately
  example: I didn’t do it by purpose.
  corrected: I didn’t do it on purpose.
  counterExample: She spoke with purpose.

- id: by-mistake
  patternId: fixedExpression
  match:
    - '[for|per|on] mistake $|,|and|to'
    - '[on|for] accident $|,'
  suggestion: by
  message: Say “by mistake” and “by accident”.
  phrase:
    term: by mistake
    definition: without meaning to
  example: I deleted it for mistake.
  corrected: I deleted it by mistake.
  counterExample: We pay for mistakes.

- id: in-person
  patternId: fixedExpression
  rewrites:
    'presentially': in person
    '[presential] meeting~|class~|course~|event~': in-person
  message: Not online is “in person”.
  phrase:
    term: in person
    definition: face to face
  example: We prefer presential meetings.
  corrected: We prefer in-person meetings.
  counterExample: We prefer to meet in person.

- id: keep-in-touch
  patternId: fixedExpression
  rewrites:
    'keep~|stay~ [the touch]': in touch
    'keep~|stay~ [on] touch': in
  message: The phrase is “keep in touch”.
  phrase:
    term: keep in touch
    definition: to stay in contact
  example: Let’s keep on touch.
  corrected: Let’s keep in touch.
  counterExample: Let’s keep on trying.

- id: worth-it
  patternId: fixedExpression
  rewrites:
    'it [do~ not worth] it|the': be~ not worth
    'it [worths]': is worth
  message: “Worth” isn’t a verb. Say “it is worth”.
  phrase:
    term: be worth it
    definition: to be good enough to justify the effort
  example: It worths the effort.
  corrected: It is worth the effort.
  counterExample: It is worth the effort.

- id: same-page
  patternId: fixedExpression
  match: 'we|everyone|everybody|all be~ all? [in] the same page'
  suggestion: 'on'
  message: People who agree are “on the same page”.
  phrase:
    term: on the same page
    definition: having the same understanding
  example: Let’s check we are in the same page.
  corrected: Let’s check we are on the same page.
  counterExample: We are in the same boat.

- id: up-to-date
  patternId: fixedExpression
  match: 'keep~ @objectPronoun [up to dated|day]'
  suggestion: up to date
  message: The phrase is “up to date”.
  phrase:
    term: keep someone up to date
    definition: to give someone the latest news
  example: I will keep you up to dated.
  corrected: I will keep you up to date.
  counterExample: I will keep you updated.

- id: take-for-granted
  patternId: fixedExpression
  match: 'take~ <object> [as] granted'
  suggestion: for
  message: The phrase is “take something for granted”.
  phrase:
    term: take for granted
    definition: to not value something because it is always there
  example: We take clean water as granted.
  corrected: We take clean water for granted.
  counterExample: We take it as given.

- id: matter-of-fact
  patternId: fixedExpression
  match: 'as [the? matter of the? fact|facts] ,'
  suggestion: a matter of fact
  message: The phrase is “as a matter of fact”.
  example: As matter of fact, I agree.
  corrected: As a matter of fact, I agree.
  counterExample: As a matter of fact, I agree.

- id: generally-speaking
  patternId: fixedExpression
  rewrites:
    '^ [general] speaking ,': generally
    '^ [honestly|frankly saying] ,': frankly
  message: Say “generally speaking” or just “frankly”.
  example: General speaking, it works.
  corrected: Generally speaking, it works.
  counterExample: Generally speaking, it works.

- id: whole-world
  patternId: fixedExpression
  rewrites:
    '!the [all over world]': all over the world
    '[in all over] the world|country': all over
  message: The phrase is “all over the world”, with no “in”.
  example: We sell in all over the world.
  corrected: We sell all over the world.
  counterExample: We sell all over the world.

- id: in-my-case
  patternId: fixedExpression
  match: '^ [on|for] my case ,'
  suggestion: in
  message: The phrase is “in my case”.
  example: On my case, it took a week.
  corrected: In my case, it took a week.
  counterExample: She is working on my case.
