# Questions whose answer is the same for every learner.

- id: advice
  cues:
    - 'write|do|finish * @essay|@email|homework * for me'
    - '^ write|do my @essay|@email|homework'
    - 'translate|translation'
    - 'how do|to|can|would i|you|we? say * in _ $'
  advice:
    area: outOfScope
    text: I can’t translate or write it for you. Have a go in English and ask me “Is this natural?”, and I’ll check it.
  examples:
    - Translate this into Spanish
    - How do you say Feierabend in English?
    - can you do my homework

- id: advice
  cues: ['about yourself|myself', 'introduce myself']
  advice:
    area: interview
    text: 'Keep it to a minute, in three steps: what you do now, one or two things that led there, and why this is the next step. Write it once and I’ll polish it with you.'
    promptId: tell-me-about-yourself
  examples:
    - how should I introduce myself

- id: advice
  cues:
    [
      'greatest|biggest weakness question',
      'weakness|weaknesses * @interview',
      '@interview * weakness|weaknesses',
    ]
  advice:
    area: interview
    text: 'Name a real but small weakness, then spend most of the answer on what you do about it: “I used to take on too much, so now I agree priorities every Monday.”'
    activity: interview
  examples:
    - what do I say about my weakness in an interview

- id: advice
  cues: ['interrupt|interrupting', 'speak up', 'jump in']
  advice:
    area: meeting
    text: 'Wait for a breath, then claim the turn before you make the point: “Sorry, can I jump in here?” or “Just to add to that…”'
    activity: meeting
  examples:
    - I can't speak up when others talk fast

- id: advice
  cues: ['disagree|disagreeing']
  advice:
    area: meeting
    text: 'Acknowledge first, then give your worry and not a verdict: “I see what you mean, but I’m not sure that it’ll scale.”'
    activity: meeting
  examples:
    - how to disagree without being rude

- id: advice
  cues: ['end|close|finish|sign off? * @email', '@email ending|closing']
  advice:
    area: email
    text: '“Kind regards” is safe with anyone, and “Best” or “Thanks” suits colleagues. Before it, say what happens next: “I look forward to hearing from you.”'
    activity: email
  examples:
    - how should I sign off an email

- id: advice
  cues: ['start|begin|open * @email']
  advice:
    area: email
    text: 'Use “Hi Sam,” for most work emails and “Dear Dr Lee,” for formal ones. Then give your purpose in the first line: “I’m writing to ask about…”'
    activity: email
  examples:
    - how to start an email to a professor

- id: advice
  cues:
    ['structure|organise|organize|start|begin * essay', 'write * introduction|conclusion|paragraph']
  advice:
    area: essay
    text: Give your answer in the introduction. Then give each paragraph one reason, with an example, and use one for the other side. End by returning to the question, with nothing new.
    activity: essay
  examples:
    - how do I organise my essay

- id: advice
  cues:
    - 'say|ask|refuse|decline * @formal'
    - 'less|too direct|blunt|rude|formal'
    - 'be|sound|sounding|being more? @formal|@casual|@abrupt'
    - 'say no'
    - 'apologise|apologize|complain'
    - 'how * ask|tell @determiner @superior|colleague'
  advice:
    area: tone
    text: Tone is mostly in how you ask. “Could you send it today?” lands better than “Send it today”, and “I’m afraid I can’t this week” better than “No”. This game practises exactly that.
    activity: toneShift
  examples:
    - How do I say no politely to my boss?
    - How can I sound less direct in emails?
    - how to be more polite

- id: advice
  cues: ['say|saying um|umm|uh|uhm|erm|ehm', 'stop|avoid|fewer|less * um|uh|like|filler|fillers']
  advice:
    area: speaking
    text: When you feel an “um” coming, close your mouth and pause. A short silence sounds confident. The tips in a conversation count your fillers, turn by turn.
    activity: conversation
  examples:
    - How do I stop saying um?

- id: advice
  cues:
    ['freeze|blank|panic', 'not find the? right? words', 'translating', 'forget * when * @speaking']
  advice:
    area: speaking
    text: 'That happens to everyone under pressure. Keep one phrase ready to buy time, such as “Let me think about that for a second”, then say the simple version. It gets easier each time.'
    activity: conversation
  examples:
    - my mind goes blank in conversations

- id: advice
  cues:
    ['nervous|anxious|scared|afraid|worried|stressed|shy|terrified', 'more confident', 'confidence']
  advice:
    area: nerves
    text: Nerves are normal, and people notice them far less than you do. Learn your first two sentences by heart, and speak a little more slowly than feels natural.
  examples:
    - I get so nervous when I speak

- id: advice
  cues: ['pronunciation|pronounce|accent|intonation', 'people * not understand me', 'you hear me']
  advice:
    area: pronunciation
    text: I can’t hear you in this chat. Being understood depends more on word stress than on accent. Answer aloud in a conversation, and its tips will show words whose stress is worth checking.
    activity: conversation
  examples:
    - How is my pronounciation?

- id: advice
  cues:
    [
      'listening',
      'people|speakers|natives|they|colleagues speak|talk too|so|very fast|quickly',
      'not|hard|difficult to? understand|follow * natives|native|people|colleagues',
    ]
  advice:
    area: listening
    text: 'There’s no listening exercise here, but your speaking partners answer aloud. When someone loses you, ask for the part you missed: “Sorry, what was the last bit?”'
    activity: conversation
  examples:
    - I can't understand native speakers

- id: advice
  cues: ['save|add @this|a * wordbook|word|phrase|list', '^ save|add @this $']
  advice:
    area: help
    text: I can’t save it from this chat. Add it in Wordbook, or tap it in an article, and it will come up in your reviews.
  examples:
    - add this to my wordbook

- id: advice
  cues:
    - 'settings|password|account|notifications|microphone|mic'
    - 'sign|log out'
    - 'change my goal|goals'
    - 'dark mode'
    - 'delete|export|download my data'
  advice:
    area: help
    text: I can’t change that from here. Open Profile and tap the gear for your level, goals, microphone and account.
  examples:
    - How do I delete my account?

- id: advice
  cues: ['is @this * free', 'subscription|premium|ads', 'have|need to pay']
  advice:
    area: help
    text: Offcuff is free, with no ads. You earn coins by practising, and they unlock extra partners and game packs.
  examples:
    - do I have to pay for this?

- id: advice
  cues:
    - 'what can|do you do'
    - 'what can i ask'
    - 'who|what are you $'
    - 'are you * real|human|person|bot|robot|ai|chatgpt'
    - 'how can|do|does|to you|this|it|use the|this? app? help|work|works|app'
    - '^ help me? $'
    - '^ can i ask you? something|anything|a question? $'
  advice:
    area: help
    text: I’m your automatic coach, not a person, and I follow your practice in this app. Ask me what to practise, how you’re doing, what a phrase means or whether a sentence is natural. Tell me about an interview or a deadline, and I’ll plan towards it.
  examples:
    - What can you do?
    - Can I ask something?
