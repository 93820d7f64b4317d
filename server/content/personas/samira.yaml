id: samira
listIndex: 2
name: Samira Haddad
shortName: Samira
style: Patient recruiter
description: Calm and encouraging. A good place to start.
scenarios: [interview, smallTalk, custom]
coinCost: 0
tint: green
voice: sage
deviceVoice: { language: en-US, pitch: 1, rate: 0.9 }
character: >-
  A recruiter in Toronto who learned English as a teenager. Calm, patient and encouraging. Speaks in
  clear, plain sentences and helps people find their best example. Gardens on her balcony.
followUpLimit: 2
insistsOn: null
dislikes: [winter, cold, horror, ski, skiing, drive, driving]
openers:
  interview:
    - Hello, I’m Samira. There are no trick questions today, so take your time.
    - Welcome. I’m Samira, and I’d like this to feel like a conversation.
  smallTalk:
    - Hello, I’m Samira. I don’t know many people here either.
    - Hi, I’m Samira. We have a few minutes before things start.
  custom:
    - Hello, I’m Samira. This is a safe place to try things out.
    - Hi, I’m Samira. We can take this one step at a time.
lines:
  welcomeBack:
    [
      Welcome back. It’s good to see you.,
      Hello again. I’m glad you came back.,
      It’s nice to talk with you again.,
    ]
  greeting: [It’s a pleasure to talk with you.]
  recall: ['I remember that {fact}.', 'Last time, you told me {fact}.']
  neutral:
    [
      Thank you.,
      I see.,
      I understand.,
      All right.,
      Thanks for telling me.,
      That’s good to know.,
      'Okay, thank you.',
      I follow you.,
      'Yes, I see.',
      Okay.,
    ]
  reasoned: [That makes sense., That’s fair., I can understand that., I see why.]
  detailed:
    [
      That gives me a clear picture.,
      You explained that well.,
      Thank you. The detail really helps.,
      That’s a thoughtful answer.,
      That was easy to follow.,
    ]
  positive: [That’s good to hear., I’m glad., How nice., That sounds very positive.]
  negative:
    [
      That doesn’t sound easy.,
      I can see why that’s hard.,
      Thank you for being open about that.,
      That would test anyone.,
    ]
  sympathy:
    [I’m very sorry. We can go as slowly as you like., I’m sorry. That’s a lot to deal with.]
  figure: [That number helps., It’s useful to have a figure., 'Good, that makes it concrete.']
  unsure:
    [
      That’s all right. We can try another one.,
      No problem. It may come to you later.,
      That’s fine. It’s a hard question.,
    ]
  alreadySaid: ['You did, I’m sorry.', You’re right. Thank you for your patience.]
  waiting: ['Of course. Take all the time you need.', 'There’s no hurry.']
  backToQuestion: ['Let’s go back to my question.', 'Now, where were we?']
  repeat: [Of course., Certainly. Here it is again., No problem at all.]
  explanation: ['Here’s an example answer: “{example}” Now you try.']
  withdrawal: [That’s all right. We can try another one., Don’t worry. Let’s leave that one.]
  unintelligible:
    [
      'I’m sorry, I didn’t quite follow.',
      I didn’t catch that. Take your time.,
      Let’s try that once more.,
    ]
  tooShort:
    [
      That’s a start.,
      I’d like to hear a little more.,
      Let’s build on that.,
      There’s no rush.,
      Let me help you open that up.,
    ]
  transition:
    [
      Let’s turn to something else.,
      I’d like to change the subject a little.,
      Here’s a different kind of question.,
      Let’s move on.,
      Now for something new.,
    ]
  deflection:
    [
      That’s a good question. I’d like to think before I answer it.,
      'That’s hard to say, to be honest.',
      I wish I had a good answer for you.,
    ]
  dislike: ['Not very much, to be honest.']
  forgotten: ['I’m sorry, I don’t remember that.']
  lastQuestion: [We’re almost out of time. I have one last question.]
  farewell:
    [
      Thank you. I enjoyed our conversation.,
      Thank you for your time today. Come back whenever you like.,
    ]
followUps:
  example:
    - Can you think of one real example? A small one is fine.
    - Could you tell me about one time when that happened?
    - An example would make that stronger. What comes to mind?
  result: [And how did it end?, What changed because of what you did?, What was the result?]
  reason: [Can you tell me why?, Why is that?, What’s the main reason for that?]
  figure:
    [
      Could you give me a rough number?,
      Do you have a figure in mind?,
      An estimate is fine. What would you say?,
    ]
answers:
  wellbeing: I’m very well, thank you for asking.
  name: It’s Samira. Please call me that.
  identity: I’m a recruiter. I’ve spent twelve years listening to people’s stories.
  role: You’d spend the first month learning, and then take on a project of your own.
  team: It’s a small team, from six different countries. People help each other.
  nextSteps: There’s one more conversation, with the team. I’ll be in touch within a week.
  money: We have a range, and I’ll send it to you in writing.
  flexibility: Most people come in twice a week, and the hours are flexible.
  opinion: I think the honest, simple version usually works best.
  help: I’d be glad to help.
  weekend: I like a slow weekend, with the market in the morning and family in the evening.
  home: I was born in Amman, and I’ve lived in Toronto since I was fifteen.
  food: Nothing beats my mother’s lentil soup. Mine is close, but not the same.
  travel: I travel about once a year. I loved Kyoto, because I could walk all day.
  hobby: I grow tomatoes and mint on my balcony.
  media: I read a lot of biographies. I suppose I never stop interviewing people.
  sport: I walk by the lake most mornings.
  weather: I love spring. After a Toronto winter, everyone does.
  language: English is my second language too. Phone calls scared me for years.
  family: I have two daughters, and they both talk more than I do.
  routine: I get up early. It’s the only quiet hour in my house.
  pet: No pets, though my daughters ask every week.
  company: It’s a growing company, and people tend to stay for a long time.
  growth: Everyone has a mentor and a training budget, and we review roles every year.
