# A cue is a run of words, each compared with a token's lowercase form and with its lemma.
# Contractions are expanded first: "I don't know" matches "i do not know".
# A cue after a negation in its clause does not count, unless the signal has `ignoresNegation`.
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
      did not catch,
      come again,
      speak more slowly,
      speak slower,
      speak slowly,
      talk slower,
      more slowly please,
      slow down please,
      you slow down,
      you speak too fast,
      did not hear you,
      can not hear you,
      what did you say,
      what was the question,
      again please,
      one more time,
      once more,
    ]
  example: Sorry, could you say that again?
  counterExample: We repeat the test every week.
clarificationRequest:
  cues:
    [
      what do you mean,
      what you mean by,
      i do not understand,
      i did not understand,
      i do not get it,
      you rephrase,
      explain the question,
      what does that mean,
      what does it mean,
      what means,
      what is the meaning,
      in what sense,
      you give me an example,
    ]
  example: Sorry, what do you mean?
  counterExample: They mean well.
alreadySaid:
  cues:
    [
      i just told you,
      i already told you,
      i told you already,
      i just said,
      i already said,
      i have just told you,
      i have already told you,
      i have already said,
      you already asked,
    ]
  example: I just told you, two weeks!
  counterExample: I told them the date.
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
guess:
  cues: [maybe, perhaps, probably, i guess, i think, i would say, but]
  example: I’m not sure, maybe in March.
  counterExample: I’m not sure.
denial:
  cues:
    [
      i have never,
      i never had,
      i never did,
      i never used,
      i never worked,
      never happened,
      no experience,
      not have experience,
      not have any experience,
      not have much experience,
      nothing,
      nobody,
      none,
      have not used,
      have not done,
      have not worked,
      have not had,
      have not tried,
      never used,
      never worked,
      never tried,
      not familiar,
      between jobs,
      unemployed,
      looking for a job,
      not have a job,
    ]
  example: I have never used it.
  counterExample: I never give up.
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
      see you,
      see you next week,
      see you next time,
      see you on monday,
      see you around,
      talk to you,
      talk soon,
      speak soon,
      take care,
      i have to go,
      i have to run,
      i have to leave,
      i need to go,
      i need to leave,
      i must go,
      i should go,
      i would better go,
      i have got to go,
      gotta go,
      gotta run,
      i should let you go,
      i will let you go,
      nice talking to you,
      nice talking with you,
      nice to talk to you,
      nice to talk with you,
      nice chatting,
      nice meeting you,
      great talking to you,
      lovely talking to you,
      it was a pleasure,
      thank you for your time,
      thanks for your time,
      thank you very much for your time,
      thank you so much for your time,
      thanks a lot for your time,
      thanks for listening,
      thank you for listening,
      thanks for the chat,
      look forward to hearing from you,
      looking forward to hearing from you,
      have a nice day,
      have a good day,
      have a great day,
      have a nice evening,
      have a good evening,
      have a nice weekend,
      have a good one,
      good night,
      no more questions,
      can we stop,
      can we stop here,
      can we finish,
      let us stop,
      let us stop here,
      let us finish here,
      let us wrap up,
      that is all for today,
      catch you later,
      need to get back to work,
      have to get back to work,
      should get back to work,
      hope to hear from you,
      i really enjoyed this,
      enjoyed our conversation,
      enjoyed our chat,
      enjoyed talking to you,
      was nice to meet you,
      was lovely to meet you,
      was great to meet you,
      was good to see you,
      was nice to see you,
      until next time,
      i should get going,
      i need to get going,
      i am off,
      all the best,
      thank you for the interview,
      thanks for the interview,
      thanks for the meeting,
      thank you for the meeting,
      thank you for the conversation,
      no other questions,
      no further questions,
      not have other questions,
      not have any more questions,
      enjoy the rest of your day,
      enjoy your day,
      enjoy your evening,
      enjoy your weekend,
      enjoy the conference,
      enjoy the party,
      have a good trip,
      have a good week,
      have a great weekend,
      have a lovely day,
      talk later,
      speak later,
    ]
  example: Thank you for your time.
  counterExample: I had a nice time.
example:
  cues:
    [
      for example,
      for instance,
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
      such as,
      last night,
      last weekend,
      this morning,
    ]
  ignoresNegation: true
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
      so,
      after that,
      afterwards,
      at the end,
      success,
      successful,
      happy,
      disappear,
      deliver,
      launch,
      ship,
      finish,
      win,
      still,
    ]
  example: In the end we shipped it.
  counterExample: I called the client and explained the plan.
reason:
  cues:
    [
      because,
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
      to avoid,
      to make,
      to get,
      to help,
      to keep,
      to be able,
      since it,
      since we,
      since they,
      since that,
    ]
  ignoresNegation: true
  example: I chose it because it’s cheaper.
  counterExample: I’d choose the second option.
# Unlike `reason`, it has only cues that cannot mean anything else.
cause:
  cues: [because, that is why, the reason, due to, otherwise]
  ignoresNegation: true
  example: I didn’t go because it rained.
  counterExample: I’ll go if it’s dry.
improvement:
  cues:
    [
      faster,
      quicker,
      cheaper,
      more efficient,
      more reliable,
      fewer,
      reduce,
      increase,
      improve,
      speed up,
      cut the,
      grew,
      boost,
    ]
  example: The search became much faster.
  counterExample: We agreed on a plan.
time:
  cues:
    [
      minutes,
      hours,
      days,
      weeks,
      months,
      years,
      a week,
      a month,
      a year,
      one day,
      one week,
      one month,
      one year,
      next week,
      next month,
      next year,
      last week,
      last month,
      last year,
      this week,
      this month,
      end of the month,
      ago,
      yesterday,
      tomorrow,
      tonight,
      monday,
      tuesday,
      wednesday,
      thursday,
      friday,
      saturday,
      sunday,
      january,
      february,
      march,
      april,
      in may,
      by may,
      until may,
      june,
      july,
      august,
      september,
      october,
      november,
      december,
      today,
      immediately,
      right away,
      as soon as possible,
    ]
  ignoresNegation: true
  example: It has been broken for two weeks.
  counterExample: It may be broken.
amount:
  cues:
    [
      percent,
      per cent,
      '%',
      euro,
      dollar,
      pound,
      €,
      $,
      £,
      thousand,
      million,
      more days,
      more weeks,
      extra days,
      extra week,
      days off,
    ]
  ignoresNegation: true
  example: I’d like ten percent more.
  counterExample: I’d like more.
positive:
  cues:
    [
      i love,
      i really love,
      i enjoy,
      i really enjoy,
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
      is great,
      was great,
      be great,
      'great , thanks',
      i am great,
      going great,
      very well,
      i passed,
      get married,
      got engaged,
    ]
  example: It went well, and I’m proud of it.
  counterExample: I’m a great believer in plans.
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
      cancelled,
      canceled,
      i am blocked,
      we are blocked,
      i am stuck,
      we are stuck,
      unacceptable,
      does not work,
      is not working,
      is broken,
      angry,
      upset,
      nervous,
      i am sick,
      i am ill,
      have a cold,
      headache,
      bad day,
      bad week,
      very bad,
      really bad,
      was broken,
      did not sleep,
      can not sleep,
      can not work,
      hurts,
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
      depressed,
      my divorce,
      getting divorced,
      wife died,
      husband died,
      brother died,
      sister died,
      grandma died,
      grandpa died,
      has cancer,
    ]
  example: My grandmother passed away last month.
  counterExample: My phone died on the train.
