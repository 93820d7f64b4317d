- level: B2
  patternId: verbCollocation
  situation: You present your findings.
  sentence: We [made a research] on how customers use the app.
  corrections: [did some research, did research, carried out research, conducted a study]
  explanation: You “do” or “carry out” research, and the word is uncountable.
  phrase: { term: carry out research, definition: to study a subject carefully }

- level: B2
  patternId: verbPattern
  situation: You give a colleague some advice.
  sentence: I [suggest you to talk] to the finance team first.
  corrections: [suggest that you talk, suggest you talk, suggest talking, advise you to talk]
  explanation: “Suggest” takes “that” or an -ing form, never a person and “to”.
  phrase: { term: I suggest, definition: used to offer an idea politely }

- level: B2
  patternId: falseFriend
  situation: You describe your present job.
  sentence: I am [actually] working on two projects, but that will change in May.
  corrections: [currently, now]
  explanation: “Actually” means in fact. For the present time, say “currently”.
  phrase: { term: currently, definition: at the present time }

- level: B2
  patternId: linkingWord
  situation: You report on a release.
  sentence: '[Despite of] the delay, the client was happy with the result.'
  corrections: [Despite, In spite of]
  explanation: It is “despite” or “in spite of”, never a mix of the two.
  phrase: { term: in spite of, definition: without being stopped by }

- level: B2
  patternId: confusedWords
  situation: You set a deadline.
  sentence: Please send me your comments [until Thursday].
  corrections: [by Thursday, no later than Thursday]
  explanation: “By” gives a deadline. “Until” says how long something continues.
  phrase: { term: no later than, definition: at or before a time }

- level: B2
  patternId: falseFriend
  situation: You explain an absence.
  sentence: I could not [assist to] the conference because I was ill.
  corrections: [attend, go to, make it to]
  explanation: “Assist” means help. To be present is to “attend”.
  phrase: { term: attend, definition: to be present at an event }

- level: B2
  patternId: gerundOrInfinitive
  situation: You talk about your new job.
  sentence: I am not [used to work] from home every day.
  corrections: [used to working, accustomed to working]
  explanation: “Be used to” takes the -ing form.
  phrase: { term: be used to, definition: to find something normal through experience }

- level: B2
  patternId: uncountableNoun
  situation: You thank your supervisor.
  sentence: Thank you for [all the feedbacks] on my first chapter.
  corrections: [all the feedback, all your feedback, all the comments]
  explanation: “Feedback” is uncountable, so it has no plural.
  phrase: { term: give feedback, definition: to say how good someone’s work is }

- level: B2
  patternId: adjectiveCollocation
  situation: You explain a late delivery.
  sentence: The driver was delayed by [strong traffic] near the airport.
  corrections: [heavy traffic, bad traffic, traffic]
  explanation: Traffic is “heavy” or “light”.
  phrase: { term: heavy traffic, definition: many vehicles moving slowly }

- level: B2
  patternId: conditional
  situation: You look back on a project.
  sentence: If we [would have known] about the bug, we would have delayed the launch.
  corrections: [had known]
  explanation: The “if” part of a past condition takes “had”, not “would have”.
  phrase: { term: if we had known, definition: used to imagine a different past }

- level: B2
  patternId: confusedWords
  situation: You ask a favour.
  sentence: Please [remember me to] book the room for Monday.
  corrections: [remind me to]
  explanation: You “remind” someone else. You “remember” by yourself.
  phrase: { term: remind someone to, definition: to help a person remember a task }

- level: B2
  patternId: verbPattern
  situation: You describe a new feature.
  sentence: The update [allows to export] reports as spreadsheets.
  corrections:
    [allows you to export, allows users to export, lets you export, makes it possible to export]
  explanation: “Allow” needs a person before “to”.
  phrase: { term: allow someone to, definition: to make something possible for a person }

- level: B2
  patternId: literalTranslation
  situation: You introduce your team.
  sentence: '[We are five] in the design team.'
  corrections: [There are five of us, There are five people, We have five people]
  explanation: To count a group that includes you, say “there are five of us”.
  phrase: { term: there are five of us, definition: our group has five people }

- level: B2
  patternId: nounPreposition
  situation: You comment on a chart.
  sentence: There was a sharp [increase of sales] in March.
  corrections: [increase in sales, rise in sales]
  explanation: An increase is “in” the thing that grows and “of” the amount.
  phrase: { term: a sharp increase in, definition: 'a sudden, large rise in' }

- level: B2
  patternId: stativeVerb
  situation: You talk about an old friend.
  sentence: I [am knowing] Daniel since university.
  corrections: [have known]
  explanation: “Know” is rarely continuous, and “since” needs the present perfect.
  phrase: { term: go back a long way, definition: to have known each other for a long time }

- level: B2
  patternId: verbCollocation
  situation: You warn a new colleague.
  sentence: You should [put attention to] the details in the contract.
  corrections: [pay attention to, pay close attention to, focus on]
  explanation: You “pay” attention.
  phrase: { term: pay attention to, definition: to watch or read carefully }

- level: B2
  patternId: confusedWords
  situation: You discuss next year’s prices.
  sentence: The landlord plans to [rise the rent] in January.
  corrections: [raise the rent, increase the rent, put up the rent]
  explanation: Things “rise” by themselves. Someone “raises” them.
  phrase: { term: raise the rent, definition: to ask for more rent }

- level: B2
  patternId: passiveVoice
  situation: You report an incident.
  sentence: The outage [was happened] during the night.
  corrections: [happened, occurred, took place]
  explanation: “Happen” has no object, so it has no passive.
  phrase: { term: take place, definition: to happen }

- level: B2
  patternId: falseFriend
  situation: You ask about a discount.
  sentence: Is there [a possibility to pay] in three instalments?
  corrections: [an option to pay, any way to pay, a way to pay]
  explanation: For something that you are allowed to do, use “option” or “way”.
  phrase: { term: pay in instalments, definition: to pay in several smaller parts }

- level: B2
  patternId: linkingWord
  situation: You sum up an experiment.
  sentence: Although the sample was [small, but the] results were clear.
  corrections: ['small, the']
  explanation: Use “although” or “but”, not both.
  phrase: { term: even though, definition: despite the fact that }
