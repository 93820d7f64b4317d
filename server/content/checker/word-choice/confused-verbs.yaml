- id: tell-say-greeting
  patternId: confusedWords
  match: '[tell~] hello|goodbye|sorry|thanks to|$'
  suggestion: say~
  message: You “say” hello, sorry and thanks.
  example: Please tell hello to the team.
  corrected: Please say hello to the team.
  counterExample: Please tell the team hello.

- id: borrow-lend
  patternId: confusedWords
  match: '[borrow~] me|him|us|them DET|@possessive|some|NUM|money'
  suggestion: lend~
  message: The owner “lends”. The other person “borrows”.
  phrase:
    term: lend
    definition: to let someone use something for a while
  example: Could you borrow me your charger?
  corrected: Could you lend me your charger?
  counterExample: Could I borrow your charger?

- id: lend-borrow
  patternId: confusedWords
  rewrites:
    '[lend~] <object> from': borrow~
    'can|could|may i [lend] your': borrow
  message: When you take something for a while, you “borrow” it.
  phrase:
    term: borrow
    definition: to use something of someone else’s for a while
  example: I lent a laptop from IT.
  corrected: I borrowed a laptop from IT.
  counterExample: I lent a laptop to Ana.

- id: learn-teach
  patternId: confusedWords
  match:
    - '[learn~] me|us|him how|to|a|the|english|that|many'
    - '[learn~] me|us|him :name|@language'
  suggestion: teach~
  message: You “learn” something yourself. Another person “teaches” you.
  example: My mentor learned me how to negotiate.
  corrected: My mentor taught me how to negotiate.
  counterExample: I learned how to negotiate.

- id: hear-listen
  patternId: confusedWords
  rewrites:
    'like|love to [hear] music|podcasts @phraseEnd': listen to
    'like|love|enjoy [hearing] music|podcasts @phraseEnd': listening to
  message: You “hear” by chance. When you choose to, you “listen to” something.
  example: I like to hear music while I work.
  corrected: I like to listen to music while I work.
  counterExample: I could hear music next door.

- id: see-watch
  patternId: confusedWords
  match: '[see~|look~] tv|television @phraseEnd'
  suggestion: watch~
  message: You “watch” television.
  example: We see TV every evening.
  corrected: We watch TV every evening.
  counterExample: We see TV adverts everywhere.

- id: rise-raise
  patternId: confusedWords
  rewrites:
    '[rise~] the|@possessive|a <adjectives>? price~|salary|salaries|tax~|question~|issue~|hand~|rate~|concern~|standard~|quality|level|awareness|bar|fee~ @phraseEnd': raise~
    'to [rise] prices|money|taxes|funds|salaries|wages': raise
  unless: 'DET|ADJ rise'
  message: Things “rise” by themselves. You “raise” them.
  phrase:
    term: raise an issue
    definition: to mention a problem for discussion
  example: We had to rise our prices.
  corrected: We had to raise our prices.
  counterExample: Prices rise every year.

- id: raise-rise
  patternId: confusedWords
  match: 'prices|costs|sales|temperatures|unemployment|inflation|demand have|has|had? [raise~] by|sharply|steadily|significantly|again|$'
  suggestion: rise~
  unless: 'prices|costs raised by'
  message: When something goes up by itself, it “rises”.
  example: Prices have raised sharply.
  corrected: Prices have risen sharply.
  counterExample: Prices were raised by the board.

- id: arise-raise
  patternId: confusedWords
  match: '[arise~] a|an|some|many|several|the <adjectives>? question~|issue~|concern~|doubts @phraseEnd'
  suggestion: raise~
  message: Questions “arise”. Something “raises” them.
  example: This arises an important question.
  corrected: This raises an important question.
  counterExample: A question arises here.

- id: lay-lie
  patternId: confusedWords
  match: 'to|will|should|must [lay] down $|,|for|on|and'
  suggestion: lie
  message: You “lie” down yourself. You “lay” something else down.
  example: I need to lay down for a bit.
  corrected: I need to lie down for a bit.
  counterExample: We need to lay down some rules.

- id: rob-steal
  patternId: confusedWords
  rewrites:
    '[rob~] @possessive phone|wallet|bag|laptop|bike|car|money|passport|idea~': steal~
    'phone|wallet|bag|laptop|bike|passport be~ [robbed]': stolen
  message: Thieves “rob” people and places, but they “steal” things.
  example: Someone robbed my phone.
  corrected: Someone stole my phone.
  counterExample: Someone robbed the bank.

- id: win-beat
  patternId: confusedWords
  match: '[win~] our|their|the|his|her|my competitor~|rival~|opponent~ @phraseEnd&!over'
  suggestion: beat~
  message: You “win” a game, but you “beat” an opponent.
  example: We must win our competitors.
  corrected: We must beat our competitors.
  counterExample: We must win our competitors over.

- id: bring-take-away
  patternId: confusedWords
  match: '[bring~] me|us to the airport|station|hospital'
  suggestion: take~
  message: For movement away from here, most speakers use “take”.
  example: Can you bring me to the airport?
  corrected: Can you take me to the airport?
  counterExample: Can you bring me the file?

- id: wear-put-on
  patternId: confusedWords
  match: '[use~|carry~] a? glasses|uniform|tie|jeans|suit to|at work|school'
  suggestion: wear~
  message: You “wear” clothes and glasses.
  example: I have to use a tie at work.
  corrected: I have to wear a tie at work.
  counterExample: I use a laptop at work.

- id: wish-hope
  patternId: confusedWords
  match: 'i|we [wish] that? you are|will|can|have|enjoy|like|feel'
  suggestion: hope
  rewrites:
    '^ [wish] you have|are|will|can|enjoy': I hope
  message: For something that may really happen, use “hope”.
  example: I wish you are doing well.
  corrected: I hope you are doing well.
  counterExample: I wish you were here.

- id: hope-wish
  patternId: confusedWords
  match:
    - 'i|we [hope] you a|an <adjectives>? day|weekend|trip|holiday|year|week'
    - 'i|we [hope] you good luck'
    - 'i|we [hope] you all the best'
  suggestion: wish
  message: You “wish” someone a good day.
  example: I hope you a nice weekend.
  corrected: I wish you a nice weekend.
  counterExample: I hope you have a nice weekend.

- id: wait-expect
  patternId: confusedWords
  match:
    - 'i|we do not? [wait~] that @subjectPronoun|the|this'
    - '[wait~] such a'
  suggestion: expect~
  message: To think something will happen is to “expect” it.
  example: We didn’t wait such a big response.
  corrected: We didn’t expect such a big response.
  counterExample: We didn’t wait long.

- id: expect-hope-well
  patternId: confusedWords
  match: 'i [expect] that? you are well|fine|ok|okay'
  suggestion: hope
  message: “Expect” sounds like a prediction. For a good wish, use “hope”.
  example: I expect you are well.
  corrected: I hope you are well.
  counterExample: I expect you are busy.

- id: know-find-out
  patternId: confusedWords
  match: 'i|we just|only [knew] that|about'
  suggestion: found out
  ifSentenceHas: 'yesterday|today|morning|ago'
  message: “Know” is a state. The moment you get the news, you “find out”.
  phrase:
    term: find out
    definition: to get information for the first time
  example: I just knew about the change yesterday.
  corrected: I just found out about the change yesterday.
  counterExample: I just knew that it would work.

- id: forget-leave
  patternId: confusedWords
  match:
    - '[forget~] @possessive NOUN at home|work'
    - '[forget~] @possessive NOUN in|on the|my office|car|train|bus|taxi|desk'
  suggestion: leave~
  message: When you name the place, use “leave”.
  example: I forgot my laptop at home.
  corrected: I left my laptop at home.
  counterExample: I forgot my laptop.

- id: avoid-prevent
  patternId: confusedWords
  match: '[avoid~] <object> from :gerund'
  suggestion: prevent~
  message: You “avoid” something yourself, but you “prevent” others from doing it.
  phrase:
    term: prevent someone from
    definition: to stop someone doing something
  example: This avoids users from losing data.
  corrected: This prevents users from losing data.
  counterExample: This avoids data loss.

- id: assure-ensure
  patternId: confusedWords
  match: 'to|will|must|please|should [assure] that|quality|safety'
  suggestion: ensure
  message: You “assure” a person. To make certain of something is to “ensure” it.
  phrase:
    term: ensure
    definition: to make certain
  example: Please assure that the door is locked.
  corrected: Please ensure that the door is locked.
  counterExample: I want to assure the team that we are fine.

- id: ensure-assure
  patternId: confusedWords
  match: 'i|we can? [ensure] you that|of'
  suggestion: assure
  message: When you promise a person something, you “assure” them.
  phrase:
    term: I can assure you
    definition: I promise that this is true
  example: I can ensure you that it is safe.
  corrected: I can assure you that it is safe.
  counterExample: We ensure you get a refund.

- id: adapt-adopt
  patternId: confusedWords
  match: '[adopt~] to the|a|new|this|change|changes|life|different'
  suggestion: adapt~
  unless: 'adopted'
  message: To adjust to something is to “adapt”.
  example: We must adopt to the new system.
  corrected: We must adapt to the new system.
  counterExample: We must adopt the new system.

- id: accept-agree
  patternId: confusedWords
  match: '[accept~] to VERB&:base'
  suggestion: agree~
  unless: 'be~|get~ ADV? accepted'
  message: You “accept” a thing, but you “agree” to do something.
  example: She accepted to join us.
  corrected: She agreed to join us.
  counterExample: She was accepted to study law.

- id: deny-refuse
  patternId: confusedWords
  match: '@subjectPronoun|client|company|manager|bank have~? [deny~] to VERB&:base'
  suggestion: refuse~
  message: To say no to doing something is to “refuse”.
  example: They denied to pay the invoice.
  corrected: They refused to pay the invoice.
  counterExample: They denied the claim.

- id: deny-decline
  patternId: confusedWords
  match: 'i|we have|had to [deny] the|your|this invitation|offer'
  suggestion: decline
  message: The polite verb for saying no is “decline”.
  phrase:
    term: decline an invitation
    definition: to say no politely
  example: I have to deny your invitation.
  corrected: I have to decline your invitation.
  counterExample: I have to deny the rumour.

- id: notice-notify
  patternId: confusedWords
  match: 'please|will [notice] me|us if|when|about|of|before'
  suggestion: notify
  message: “Notice” means see. To inform someone is to “notify” them.
  example: Please notice me when it arrives.
  corrected: Please notify me when it arrives.
  counterExample: Did you notice me there?

- id: notice-note
  patternId: confusedWords
  match: 'please [notice] that'
  suggestion: note
  message: To draw attention to a fact, write “please note”.
  phrase:
    term: please note
    definition: used to point out something important
  example: Please notice that the office is closed.
  corrected: Please note that the office is closed.
  counterExample: Did you notice that?

- id: remark-notice
  patternId: confusedWords
  match: 'i|we have? [remark~] a|an|some mistake~|error~|problem~|difference'
  suggestion: notice~
  rewrites:
    'important|necessary|worth|interesting to [remark] that': note
  message: “Remark” means say. To see something is to “notice” it.
  example: I remarked an error in the table.
  corrected: I noticed an error in the table.
  counterExample: She remarked that it was late.

- id: grow-up-grow
  patternId: confusedWords
  match:
    - 'sales|economy|company|business|market|population|prices|number|revenue|profits be~|have~? grow~ [up] !to'
    - 'grow~ [up] @possessive|the sales|business|revenue|company|team|profits|market'
  suggestion: ''
  message: Children “grow up”. Businesses and numbers just “grow”.
  example: Our sales grew up by ten percent.
  corrected: Our sales grew by ten percent.
  counterExample: I grew up in Lima.

- id: grow-raise-children
  patternId: confusedWords
  match:
    - '[grow~ up?] @possessive|two|three children|kids @phraseEnd|alone'
    - '@modal|to|people|parents|they [grow~ up?] children|kids @phraseEnd'
  suggestion: raise~
  message: Parents “raise” or “bring up” children.
  phrase:
    term: bring up
    definition: to care for a child until adulthood
  example: It is hard to grow up two children alone.
  corrected: It is hard to raise two children alone.
  counterExample: They grow their vegetables.

- id: found-find
  patternId: confusedWords
  match: 'i|we have? [founded] a|an|the|some|that mistake~|error~|bug~|solution|problem~'
  suggestion: found
  message: The past of “find” is “found”. “Founded” means started an organisation.
  example: We founded a bug in the code.
  corrected: We found a bug in the code.
  counterExample: We founded a company.

- id: fall-feel
  patternId: confusedWords
  match:
    - 'i|we|he|she [felt] asleep'
    - 'i|we|he|she [felt] in love'
  suggestion: fell
  message: The past of “fall” is “fell”. “Felt” comes from “feel”.
  example: I felt asleep on the train.
  corrected: I fell asleep on the train.
  counterExample: I felt sleepy on the train.

- id: live-leave
  patternId: confusedWords
  match: 'i|we [leave~] in :name with|for|since'
  suggestion: live~
  unless: 'in @month'
  message: Your home is where you “live”.
  example: I leave in Berlin with my family.
  corrected: I live in Berlin with my family.
  counterExample: I leave in June for Berlin.

- id: fit-suit
  patternId: confusedWords
  match: 'time|date|@weekday|slot [fit~] you|me|us @phraseEnd|best|better|well'
  suggestion: suit~
  message: Clothes “fit”. A time “suits” you.
  phrase:
    term: suit someone
    definition: to be convenient for someone
  example: Tell me which time fits you best.
  corrected: Tell me which time suits you best.
  counterExample: That jacket fits you well.

- id: intervene-speak
  patternId: confusedWords
  match: '[intervene~] in|at the|a conference|seminar as'
  suggestion: speak~
  message: “Intervene” means step in to stop something. At a conference you “speak”.
  example: She will intervene at the conference as a guest.
  corrected: She will speak at the conference as a guest.
  counterExample: She intervened in the dispute.

- id: invite-treat
  patternId: confusedWords
  match: 'i will [invite] you $|,'
  suggestion: treat
  ifSentenceHas: 'wallet|pay|bill|money'
  message: To offer to pay, say “I’ll treat you” or “It’s on me”.
  phrase:
    term: it’s on me
    definition: I will pay
  example: Put your wallet away, I will invite you.
  corrected: Put your wallet away, I will treat you.
  counterExample: I will invite you to the call.

- id: prove-try
  patternId: confusedWords
  match: '[prove~] the|this|that|a new? food|dish|cake|wine|dress|jacket @phraseEnd'
  suggestion: try~
  message: “Prove” means show to be true. You “try” food or clothes.
  example: You should prove this cake.
  corrected: You should try this cake.
  counterExample: You should prove this claim.

- id: comment-mention
  patternId: confusedWords
  match: 'as i|we [comment~] before|earlier|yesterday'
  suggestion: mention~
  message: To refer to something you said, use “mention”.
  example: As I commented earlier, we need more time.
  corrected: As I mentioned earlier, we need more time.
  counterExample: I commented on the draft.

- id: communicate-inform
  patternId: confusedWords
  match: '[communicate~] you|me|us that|the|about'
  suggestion: tell~
  message: You can’t “communicate someone”. Use “tell” or “let you know”.
  example: I will communicate you the result.
  corrected: I will tell you the result.
  counterExample: I will communicate the result.

- id: inform-oneself
  patternId: confusedWords
  match: '[inform~ myself|ourselves] about'
  suggestion: find~ out
  message: To get information is to “find out”.
  example: I want to inform myself about the course.
  corrected: I want to find out about the course.
  counterExample: I want to inform my team about it.

- id: postpone-move
  patternId: confusedWords
  match: '[report~] the|our meeting|call|appointment to|until next|tomorrow|@weekday'
  suggestion: move~
  message: To change the date, you “move” or “postpone” a meeting.
  phrase:
    term: push back a meeting
    definition: to move it to a later time
  example: Can we report the meeting to Monday?
  corrected: Can we move the meeting to Monday?
  counterExample: I will report the result to Ana.

- id: be-rising
  patternId: confusedWords
  match: 'cost~|price~|sales|demand|unemployment|inflation|temperature~|number <prepositionalPhrase>? be~ [raising] $|,|every|fast|quickly|rapidly|again|by'
  suggestion: rising
  message: Things “rise” by themselves. Someone “raises” them.
  example: Prices are raising every year.
  corrected: Prices are rising every year.
  counterExample: They are raising prices.
