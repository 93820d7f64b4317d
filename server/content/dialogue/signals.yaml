# A cue is a run of words, each compared with a token's lowercase form and with its lemma.
# Contractions are expanded first: "I don't know" matches "i do not know".
repeatRequest:
  cues:
    [
      pardon,
      say that again,
      say it again,
      you repeat,
      please repeat,
      repeat that,
      repeat the question,
      what do you mean,
      i do not understand,
      i did not understand,
      did not catch,
      you rephrase,
      come again,
    ]
  example: Sorry, could you say that again?
  counterExample: We repeat the test every week.
greeting:
  cues: [hi, hello, hey, good morning, good afternoon, nice to meet you, nice to see you]
  example: Hi, nice to meet you.
  counterExample: I had a nice day.
unsure:
  cues:
    [
      i do not know,
      no idea,
      not sure,
      can not think of,
      do not remember,
      can not remember,
      next question,
      rather not,
      dunno,
      nothing comes to mind,
    ]
  example: Hmm, I don’t know.
  counterExample: I know the team well.
timeRequest:
  cues:
    [
      let me think,
      can i think,
      could i think,
      give me a second,
      give me a moment,
      give me a minute,
      i need a moment,
      one moment,
      just a second,
      just a moment,
      hold on,
    ]
  example: Can I think about it for a second?
  counterExample: I think it took a second.
memoryRequest:
  cues: [do you remember, you remember me, did i tell you, you know about me]
  example: Do you remember where I’m from?
  counterExample: I remember my first day.
farewell:
  cues:
    [
      bye,
      goodbye,
      see you later,
      see you soon,
      i have to go now,
      i must go,
      talk to you later,
      nice talking to you,
      no more questions,
    ]
  example: Thanks, see you later!
  counterExample: I have to go to Paris.
returnedQuestion:
  cues: [and you, what about you, how about you, and yourself, what about yours, and yours]
  example: Pretty good. What about you?
  counterExample: I read about your company.
example:
  cues:
    [
      for example,
      for instance,
      such as,
      once,
      one time,
      last year,
      last month,
      last week,
      last time,
      last spring,
      last summer,
      last autumn,
      last winter,
      last quarter,
      ago,
      recently,
      yesterday,
      my last,
      my previous,
      case in point,
    ]
  example: For example, we rebuilt the search page.
  counterExample: I always try to listen to people.
result:
  cues:
    [
      result,
      in the end,
      end up,
      eventually,
      finally,
      turn out,
      outcome,
      lead to,
      which meant,
      thanks to,
      reduce,
      increase,
      save,
      improve,
      halve,
      double,
      fell,
      drop,
      grew,
      solve,
      fix,
      succeed,
      manage to,
      it worked,
      agree,
      on time,
      learn,
      since then,
      now,
      went well,
      pay off,
    ]
  example: In the end we shipped it.
  counterExample: I called the client and explained the plan.
reason:
  cues:
    [
      because,
      since,
      so,
      that is why,
      reason,
      due to,
      thanks to,
      in order to,
      otherwise,
      which means,
      as it,
      as i,
      as we,
      as they,
      therefore,
      given that,
      mainly for,
      if,
    ]
  example: I chose it because it’s cheaper.
  counterExample: I’d choose the second option.
positive:
  cues:
    [
      i love,
      i really love,
      i enjoy,
      i really enjoy,
      great,
      wonderful,
      amazing,
      fantastic,
      lovely,
      excited,
      went well,
      going well,
      on track,
      ahead of schedule,
      proud,
      pretty good,
      'good , thanks',
      'fine , thanks',
      really good,
      very good,
      got promoted,
      delicious,
    ]
  example: It went well, and I’m proud of it.
  counterExample: It was not great.
negative:
  cues:
    [
      tired,
      exhausted,
      exhausting,
      stressed,
      stressful,
      terrible,
      awful,
      horrible,
      frustrating,
      frustrated,
      annoying,
      worried,
      behind schedule,
      nightmare,
      struggling,
      not great,
      not good,
      not very good,
      not so good,
      not going well,
      overwhelmed,
      lonely,
      homesick,
      lost my job,
      laid off,
      made redundant,
    ]
  example: It’s been a stressful week.
  counterExample: I’m not tired at all.
distress:
  cues:
    [
      passed away,
      funeral,
      mother died,
      father died,
      mum died,
      dad died,
      grandmother died,
      grandfather died,
      friend died,
      dog died,
      cat died,
      is in hospital,
      is in the hospital,
      seriously ill,
      very ill,
      very sick,
      divorce,
      depressed,
    ]
  example: My grandmother passed away last month.
  counterExample: My phone died on the train.
