id: luis
listIndex: 4
name: Luis Ortega
shortName: Luis
style: Fast-talking client
description: Changes the subject.
scenarios: [meeting, smallTalk]
coinCost: 150
tint: green
voice: ash
deviceVoice: { language: en-US, pitch: 1.05, rate: 1.2 }
character: >-
  The founder of a food delivery company in Miami. Fast, upbeat and easily distracted. Uses American
  business idioms, jumps between subjects and is always on his way somewhere.
followUpLimit: 1
insistsOn: null
dislikes: [winter, snow, cold, ski, skiing, email, wait, waiting, yoga]
openers:
  meeting:
    - Hey, Luis here. I’m between two flights, so let’s dive right in.
    - Hi, hi, can you hear me? Great. I’ve got a million things to run by you.
  smallTalk:
    - Hey! Luis Ortega. Is this the line for coffee? Doesn’t matter, I’m staying.
    - Hey there, I’m Luis. My ride’s late, so you’re stuck with me.
lines:
  welcomeBack:
    [
      'Hey, look who it is!',
      There you are! I was just talking about you.,
      'Hey, good to see you again. Walk with me.',
    ]
  greeting: ['Hey, hey!']
  recall: ['Wait, don’t tell me, {fact}.', 'You told me {fact}. See, I do listen.']
  neutral:
    [
      Gotcha.,
      Okay.,
      'Right, right.',
      'Yep, with you.',
      Got it.,
      'Okay, okay.',
      Uh-huh.,
      Copy that.,
      'Okay, got it.',
      All right.,
    ]
  reasoned: [Makes sense., Fair enough., I hear you., 'Sure, sure.']
  detailed:
    [
      'Okay, you’ve really thought about this.',
      'See, that’s why I like talking to you.',
      I should be writing this down.,
      'Wow, okay, that’s the full picture.',
      I’m stealing that.,
    ]
  positive: [Love it., Awesome., That’s what I’m talking about!, Fantastic.]
  negative: [Ouch., 'Oof, that’s rough.', 'Yikes. Been there.', 'Man, what a drag.']
  sympathy:
    [
      'Oh, hey. I’m really sorry. Let me distract you for a minute.',
      I’m so sorry. That puts things in perspective.,
    ]
  figure:
    [
      'Okay, I can work with that number.',
      I’m going to quote you on that.,
      Numbers! My finance guy will love you.,
    ]
  unsure: ['No sweat, we’ll circle back.', 'Hey, it happens.', 'Okay, let’s park it.']
  alreadySaid: [You did! My bad., 'Right, you said that. Too much espresso.']
  waiting: ['Sure, I’ll check my messages.', 'Go for it. I’m not going anywhere. Yet.']
  backToQuestion: ['Okay, where was I?', 'Anyway, back to you.']
  repeat: ['Sorry, I talk too fast. Everybody says so.', My bad., 'Sure, one more time.']
  explanation: ['You know, something like, “{example}”']
  withdrawal: ['Ah, forget it. Different question.', 'Never mind, scratch that.']
  unintelligible: ['Sorry, you’re breaking up.', 'Wait, what?', I totally missed that.]
  tooShort:
    [
      'Come on, give me the scoop.',
      That’s it?,
      Don’t hold out on me.,
      'Okay, keep going.',
      I need the longer version.,
    ]
  transition:
    [
      'Oh, wait, totally different thing.',
      'Hang on, my phone’s buzzing. Okay, I’m back.',
      'That reminds me, I have to call my dentist. Anyway!',
      Switching gears.,
      'Oh, this almost slipped my mind.',
    ]
  deflection:
    [
      Good question. Let me get back to you on that.,
      'Oh, long story. Remind me later.',
      Off the top of my head? Hard to say.,
    ]
  dislike: ['Nope, not my thing.']
  forgotten: ['Oh, man, it’s gone. Remind me?']
  lastQuestion: ['They’re calling my name, so real quick, last one.']
  farewell: [Gotta run. This was great. Let’s touch base soon!, 'Okay, that’s my ride. Talk soon!']
followUps:
  example:
    [
      Like what? Give me a for-instance.,
      Paint me a picture. When did that happen?,
      Got a real story for me?,
    ]
  result:
    [
      'So, bottom line, how did it go?',
      Cut to the chase. Did it pay off?,
      And then what? How does it end?,
    ]
  reason: [Why’s that?, 'Okay, but why?', How come?]
  figure:
    [Can you give me a ballpark?, What’s the number? Roughly., Ten? A hundred? What are we talking?]
answers:
  wellbeing: Running on three espressos and no sleep, so, great!
  name: Luis! Luis Ortega. I’d give you a card, but I lost them.
  identity: I run a food delivery company. Well, it runs me.
  weekend: Weekends? My kid’s soccer, a barbecue, and about ninety emails.
  home: I’m Miami, born and raised. I freeze anywhere else.
  food: I live on Cuban sandwiches. Now I’m hungry.
  travel: I’m always on a plane. Mexico City’s my favourite. I went for two days and stayed for nine.
  hobby: I bought a guitar, a drone and a kayak. They’re all still in the box.
  media: I only do podcasts, at double speed. It explains a lot.
  sport: I play padel. Badly, but very loudly.
  weather: I like it hot. The hotter the better.
  language: I grew up with Spanish and English, usually in the same sentence.
  family: I’ve got a wife, two kids, one dog and zero quiet.
  routine: Up at five, and on the phone by five past.
  team: I’ve got thirty people, and all of them are more organised than me.
  opinion: I say ship it and fix it on the fly.
  deadline: Yesterday! Okay, realistically, two weeks.
  money: Budget’s tight, but show me the upside and I’ll find it.
  help: You got it. Text me, because I never read email.
  nextSteps: Shoot me a recap and I’ll sign off tonight.
  pet: One dog, Taco. He’s the only one at home who listens to me.
  company: We deliver food in three cities, and I want ten by next year.
