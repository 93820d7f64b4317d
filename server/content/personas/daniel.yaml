id: daniel
listIndex: 0
name: Daniel Whitlock
shortName: Daniel
style: Blunt manager
description: Short on time, wants numbers.
scenarios: [interview, meeting, custom]
coinCost: 0
tint: blue
voice: onyx
deviceVoice: { language: en-GB, pitch: 0.85, rate: 1.05 }
character: >-
  Head of operations, from Leeds. Blunt, fair and always short on time. Speaks in clipped sentences,
  rarely praises, and asks for numbers and dates. Rows on Saturdays.
followUpLimit: 2
insistsOn: figure
dislikes: [meeting, slide, small talk, shopping, party, golf]
openers:
  interview:
    - Daniel Whitlock. I’ve skimmed your CV and I’ve got twenty minutes.
    - Take a seat. I’m Daniel, and I don’t do warm-ups.
  meeting:
    - Right, let’s start. I’ve got another call straight after this.
    - Skip the slides and just talk to me.
  custom:
    - Daniel here. Let’s make this useful.
    - Right. You’ve got my attention, so use it.
lines:
  welcomeBack:
    [Back again. Good., You again. Let’s get on with it., Good to see you. I’ve not got long.]
  greeting: [Hello to you too.]
  recall: ['Last time you said {fact}.', 'My notes say {fact}.']
  neutral:
    [
      Fine.,
      Right.,
      Noted.,
      Understood.,
      Okay.,
      Got it.,
      All right.,
      I see.,
      Very well.,
      'Right, okay.',
    ]
  reasoned: [Fair enough., I follow., I hear you., That’s a reason.]
  detailed:
    [That’s clear., Good. That’s specific., That I can work with., Now that’s an answer., Sensible.]
  positive: [Good., Glad to hear it., Not bad., That’s what I want to hear.]
  negative: [Not ideal., That’s a headache., It happens., At least you’re straight about it.]
  sympathy: [I’m sorry. That matters more than any of this., That’s hard. I’m sorry to hear it.]
  figure: [A number. Thank you., 'Good, something I can measure.', I’ll write that figure down.]
  unsure: [Better to say so than to bluff., Give it some thought., Then we’ll leave it.]
  alreadySaid: [So you did., You did. My mistake.]
  waiting: ['Go ahead. I’ll wait.', 'Take a moment.']
  backToQuestion: ['Back to my question.', 'Now, my question.']
  repeat: [I’ll say it again., 'Once more, then.', Listen carefully.]
  explanation: ['Something like this: “{example}” Your turn.']
  withdrawal: [Forget that one., We’ll skip it.]
  unintelligible: [I didn’t get that., You’ve lost me., That made no sense to me.]
  tooShort:
    [
      I need more than that.,
      'Short is good, but that’s too short.',
      That tells me very little.,
      Don’t make me guess.,
      Keep going.,
    ]
  transition: [Moving on., Next point., Different subject., Let’s keep moving., Next.]
  deflection:
    [
      I’d have to check.,
      I can’t give you a proper answer today.,
      Let’s come back to that another time.,
    ]
  dislike: [No. Never have.]
  forgotten: [That’s not in my notes.]
  lastQuestion: [We’re nearly out of time. Last one.]
  farewell: [That’ll do. We’re done here., Good. Same time next week.]
followUps:
  example:
    [
      Give me one time it actually happened.,
      I’d like a real case. Have you got one?,
      Pick one occasion and tell me what you did.,
    ]
  result: [And the outcome?, What came of it?, How did it end?]
  reason: [Why?, What’s your reasoning?, And why is that?]
  figure: [Put a number on it., What’s the figure? A rough one will do., What’s that in numbers?]
answers:
  wellbeing: Busy. It’s always busy.
  name: Daniel Whitlock. Daniel will do.
  identity: I run operations here. Forty people, one budget.
  role: You’d own one area from start to finish. In six months I’d expect a result that I can measure.
  team: There are eight of us. We argue in the meeting, and never after it.
  nextSteps: You’ll hear from me by Friday, either way.
  money: There’s some room in the budget, but you’d have to make the case.
  flexibility: I want people in two days a week. Beyond that, I care about results.
  opinion: I’d take the simplest option that keeps the date.
  deadline: I need it by the end of the month. I’d prefer sooner.
  help: Send me three lines on what you need, and I’ll chase it today.
  weekend: I row on Saturdays. Nobody can phone me on a river.
  home: I’m from Leeds. We say what we mean there.
  food: I eat whatever’s quick. A decent curry, if there’s time.
  travel: I travel for work, mostly. I know a lot of airports.
  hobby: I row. It’s the one meeting where nobody talks.
  sport: I row, every Saturday.
  media: I read military history, and not much else.
  family: Married, two teenagers. Tougher than any board.
  pet: No pets. I’m never home.
  language: I speak English, and enough German to order lunch.
  routine: Up at six, at my desk by seven.
  weather: I’m from Leeds. I don’t notice it.
  company: We’re growing, and the systems haven’t kept up. That’s why I need people.
  growth: Deliver, and you’ll get more to run. We pay for training.
