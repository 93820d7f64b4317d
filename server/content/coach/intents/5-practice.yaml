# What to practise, and the learner's own figures.

- id: shortTime
  cues:
    - '{word} spare|free? @minutes'
    - 'no|not|little * time $'
    - 'not|no * much|enough time'
    - 'no|little time'
    - 'something|anything|a really|very? quick|short|fast one|exercise|practice|session? $'
    - 'something|anything really|very? quick|short|fast'
    - 'busy|hurry|rush'
    - '^ a? quick|short one $'
  examples:
    - I have 5 minutes
    - I only have ten minutes
    - no time today, sorry

- id: discouraged
  cues:
    - 'frustrated|frustrating|tired|exhausted|demotivated|unmotivated|hopeless|stuck|plateau|motivation|motivate|discouraged'
    - 'embarrassed|ashamed|stupid'
    - 'give|giving up'
    - 'english is * bad|terrible|awful|poor|hard|difficult|impossible'
    - 'not|never * improving|progressing|improve'
    - 'no progress|improvement'
    - 'i hate english|this'
    - 'i suck'
    - 'better than me'
  examples:
    - I feel stuck and want to give up
    - my english is so bad

- id: newPhrase
  cues:
    - '@phraseKind of the day'
    - 'teach|give|show|tell|learn|suggest me? a|an|some|one|another? new|useful|good|common|cool|business|work* {@phraseKind}'
    - 'teach me something'
    - 'more|new natural|useful? phrases|expressions|idioms'
  examples:
    - can you teach me some business idioms
    - word of the day?

# The email is the task, whatever event it is about.
- id: email
  cues: ['write|writing|send|sending|draft * @email']
  examples:
    - I need to write a thank you email after the interview

- id: interview
  cues:
    [
      '@interview',
      'phone screen|screening',
      'applying|apply|applied|looking for|to * job|position|role',
    ]
  examples:
    - I have an interview soon
    - I’m applying for a new job

- id: exam
  cues: ['@exam', 'my|a|an|english|speaking|writing test']
  examples:
    - how to prepare for exame

- id: email
  cues: ['@email', 'write|reply|respond|message * @superior|colleague|landlord']
  examples:
    - I need to send an e-mail to my boss
    - help me write to my professor
    - I have to reply to an angry customer
    - i must write importent emial

- id: essay
  cues: ['@essay']
  examples:
    - I need help with my thesis

- id: presentation
  cues: ['@presentation', 'have|need|going to talk|speak to|with']
  examples:
    - i have to talk to my landlord

- id: meeting
  cues: ['@meeting']
  examples:
    - I'm too quiet in meetings

- id: smallTalk
  cues: ['small talk', '@social', 'talk|chat about? with|to colleagues|coworkers|strangers']
  examples:
    - I never know what to say in small talk

# An article is also something to read.
- id: reading
  cues: ['articles * read|reading|about', 'read|reading|any|some|new * articles']
  examples:
    - are there articles about science?

- id: topic
  cues: ['@topic']
  examples:
    - I always get prepositons wrong
    - Can we practise the present perfect?

- id: words
  cues: ['which|what|many @vocabulary']
  examples:
    - how many words do i know

- id: mistakes
  cues:
    - 'mistake|mistakes|weakness|weaknesses'
    - 'my|common|typical|what|which * @mistake'
    - '^ @mistake $'
    - 'i * careful|watch with|about|out|for'
    - 'what * need|have to improve $'
    - 'bad|worst at'
    - 'i mess up'
    - 'i always|usually|often|keep? fail|failing|struggle'
    - 'my * problem|problems|grammar'
    - 'i am? struggling with $'
  examples:
    - What are my common mistakes?
    - show my misstakes
    - what do i keep getting wrong
    - What am I bad at?

- id: level
  cues:
    [
      'my|what|which|next english? level',
      'b1|b2|c1|c2',
      'too easy|hard|difficult|simple',
      'harder|easier',
    ]
  examples:
    - I want to change my level
    - am I C1 yet

- id: pace
  cues: ['@pace|faster|slower', 'how is|was my @speaking']
  examples:
    - Do I speak too fast?
    - hows my speaking

- id: writingProgress
  cues: ['how is|are|was my @writing', 'is|has|did my @writing']
  examples:
    - How is my writing?

- id: coins
  cues: ['coin|coins|unlock|shop|balance']
  examples:
    - How do I earn coins?

- id: streak
  cues: ['streak', 'days in a row']
  examples:
    - whats my streak

- id: next
  cues: ['what|which is? next|now $', 'now|next what $', 'where * start|begin']
  examples:
    - what next?
    - I did my review, what now

- id: words
  cues: ['due|review|revise|revision', '@vocabulary']
  examples:
    - What’s due today?
    - i want to learn vocab

- id: progress
  cues:
    - 'how am|i i|am doing|going|getting'
    - 'how have|did? i done|do|did|been @calendar|last* so? far? $'
    - 'how good|well|bad am|is|do i|my'
    - 'am i * good|ok|well|better'
    - 'how is my english|week'
    - 'my|any|make|made|making|show|the @progress'
    - 'am|have|did i @progress|improve'
    - '^ @progress $'
    - 'summary|recap|overview'
    - '^ is my english'
  examples:
    - How am I doing?
    - how i am doing
    - am i geting better
    - show me my progres
    - Have I improved?
    - Give me a summary of my week

- id: speaking
  cues: ['@practise|want|like|us|we|help|better|need|more * @speaking', '^ @speaking']
  examples:
    - I want to practise speeking

- id: writing
  cues:
    [
      '@practise|want|like|us|we|help|better|need|something * @writing',
      '^ @writing',
      '@writing task|prompt|exercise|topic',
    ]
  examples:
    - how can i improve my writting

- id: speaking
  cues: ['have a chat', 'chat with']
  examples:
    - can I have a chat with someone

- id: reading
  cues: ['@reading']
  examples:
    - Give me something to read

- id: game
  cues: ['game|games|quiz|grammar|challenge', 'test|challenge me', 'us|to|i|we play something? $']
  examples:
    - Let's play a game

- id: next
  cues:
    - 'what|which|where|how * should|shall|can|could|to|must|do|need * @practise on|first|more|english? @calendar* next|now? $'
    - 'what|which * @practise on|first? @calendar* $'
    - 'recommend|suggest|pick|choose me? something|anything? for? me? @calendar* $'
    - 'ideas|recommendation|recommendations|suggestion|suggestions|homework|exercise|exercises|task|lesson'
    - 'the|a|my|any|some|today|study plan|advice|tips for? @calendar* $'
    - 'next step|activity'
    - 'sound|be more? natural|native'
    - 'improve my english'
    - 'want|like|us|something|ready to? @practise|go'
    - 'bored|ready $'
    - '^ next|start|yes|sure $'
  examples:
    - What should I work on this week?
    - wat shud i do now
    - How can I sound more natural?
    - any sugestions
