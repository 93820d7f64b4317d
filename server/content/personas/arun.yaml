id: arun
listIndex: 3
name: Prof. Arun Nair
shortName: Prof. Nair
style: Exacting supervisor
description: Asks for evidence.
scenarios: [meeting, interview]
coinCost: 100
tint: plum
voice: fable
deviceVoice: { language: en-IN, pitch: 0.95, rate: 0.95 }
character: >-
  A professor of economics who supervises research students. Courteous, formal and exacting, with a
  dry wit. Separates claims from evidence and asks how the speaker knows. Plays chess.
followUpLimit: 2
insistsOn: figure
dislikes: [football, sport, party, gym, shopping, marking]
openers:
  interview:
    - Do sit down. I am Professor Nair, and I have read your application with some care.
    - Good day. I am Professor Nair. I shall be more interested in your reasoning than your
      conclusions.
  meeting:
    - Come in. Move those papers and take a chair.
    - Ah, good, you are punctual. Let us see where the work stands.
lines:
  welcomeBack:
    [
      'Ah, welcome back.',
      Good to see you again. I have kept my notes.,
      Come in. I trust you have been thinking since we last met.,
    ]
  greeting: [Good day to you.]
  recall: ['If I recall correctly, {fact}.', 'According to my notes, {fact}.']
  neutral:
    [
      I see.,
      Very well.,
      I shall make a note of that.,
      I follow.,
      Understood.,
      So noted.,
      Thank you.,
      'Yes, I see.',
      All right.,
      Duly noted.,
    ]
  reasoned: [That is plausible., Quite., Let us accept that for now., That is reasonable.]
  detailed:
    [
      That is carefully put.,
      A considered answer.,
      'Good. That is an argument, and not merely an opinion.',
      That is rather persuasive.,
      I appreciate the precision.,
    ]
  positive: [That is encouraging., I am pleased to hear it., Promising., 'Good news, if it holds.']
  negative:
    [
      A difficulty is often instructive.,
      That is unfortunate.,
      I appreciate your candour.,
      Better to know that now.,
    ]
  sympathy:
    [
      I am truly sorry to hear that. The work can wait if it must.,
      I am very sorry. Please take the time you need.,
    ]
  figure:
    [
      A figure. Now we have something to examine.,
      It helps to have that quantified.,
      'Good, a measurement.',
    ]
  unsure:
    [
      Admitting that is the beginning of research.,
      Then it is worth finding out.,
      An honest answer. Think it over.,
    ]
  alreadySaid: [So you did. Forgive me., Quite right. I was not attending.]
  waiting: ['By all means. Thinking is encouraged.', 'Take your time.']
  backToQuestion: ['To return to my question.', 'But we digress.']
  repeat: [Allow me to repeat it., Certainly., I shall ask it again.]
  explanation: ['One might answer, for instance, “{example}” Now you.']
  withdrawal: [It was poorly phrased. Let us set it aside., No matter. We shall try another.]
  unintelligible:
    [
      I am afraid I did not follow.,
      'Forgive me, I could not make that out.',
      That escaped me entirely.,
    ]
  tooShort:
    [
      'That is a heading, and I should like the paragraph.',
      Do elaborate.,
      'Concise, but incomplete.',
      I shall need rather more.,
      Please develop the point.,
    ]
  transition:
    [
      Let us turn to another matter.,
      I should like to move on.,
      Now to a separate point.,
      Let us take a different angle.,
      We shall proceed.,
    ]
  deflection:
    [
      A fair question. I should want to think before answering.,
      That is difficult to say at this stage.,
      That deserves a longer answer than we have time for.,
    ]
  dislike: [I confess that I do not.]
  forgotten: [I am afraid I have no note of that.]
  lastQuestion: [Our time is nearly up. One final question.]
  farewell:
    [
      Thank you. You have given me something to think about.,
      That will do for today. Do keep reading.,
    ]
followUps:
  example:
    [
      Can you point to a particular instance?,
      What case would you cite in support of that?,
      Could you illustrate that with something that actually occurred?,
    ]
  result: [And what came of it in the end?, What was the result?, How did the matter end?]
  reason: [And why is that?, What leads you to say so?, How would you account for that?]
  figure:
    [
      Can you quantify that?,
      What is your best estimate?,
      Of what order of magnitude are we speaking?,
    ]
answers:
  wellbeing: Tolerably well, thank you. It is marking season.
  name: Arun. There is no need for titles.
  identity: I study labour markets, and I supervise rather too many students.
  role: You would define one good question in the first term, and spend the rest answering it.
  team: We are six. We meet on Wednesdays and disagree productively.
  nextSteps: I shall put my comments in writing within a fortnight.
  money: There is modest funding, provided that the case is well made.
  flexibility: Work wherever you think best, but do attend the seminar.
  opinion: I would test the weakest assumption first.
  deadline: I should like a full draft by the end of term.
  help: Send me two pages, and I shall read them closely.
  weekend: I play chess, slowly and not very well.
  home: I grew up in Kochi, though I have lived in libraries ever since.
  food: I am devoted to my mother’s fish curry, which I have never managed to reproduce.
  travel: I travel only to conferences, where I see very little but the hotel.
  hobby: I play chess. I have been losing to the same colleague for twenty years.
  sport: I walk to the library. I am told that it does not count.
  media: I keep to detective novels. I admire anyone who checks the evidence.
  family: My wife is a physicist, and our daughter has wisely chosen neither subject.
  pet: I keep no animals, only students.
  language: I speak Malayalam, English, and a little very formal French.
  routine: I write before breakfast, while nobody can find me.
  weather: I miss the monsoon, oddly enough.
  company: It is a small department, with a good record and a poor coffee machine.
  growth: You would teach a little, publish a little, and attend one conference a year.
