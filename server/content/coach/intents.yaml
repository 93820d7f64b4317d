# The first intent with a matching cue wins. A cue is a list of elements separated by spaces:
#   word, a|b, @className   one word; a final ? makes it optional, and a final * repeats it
#   *                       up to five words
#   {term}, {sentence}      what the question is about
#   ^ and $                 the start and the end, ignoring @preamble and @closing words
# The test asks every example, and expects its intent.

# These questions look like a sentence to check, so they come first.
- id: pace
  cues: ['^ is|check my speaking? @pace']
  examples:
    - Is my pace natural?

- id: progress
  cues: ['^ check my @progress|streak']
  examples:
    - I want to check my progress

- id: mistakes
  cues: ['^ @check my @mistake $']
  examples:
    - fix my mistakes

- id: help
  cues: ['^ can i say|ask you? something|anything $']
  examples:
    - Can I say something?

- id: email
  cues:
    - '^ is it @acceptable to * in a|an|my @email'
  examples:
    - Is it ok to write Dear Sir in an email?

- id: compareSentences
  cues:
    - '^ which|what one? is|sounds more? @correct|better {sentence} or {sentence} $'
    - '^ is|do|should it|i|you|we say|write {sentence} or {sentence} $'
    - '^ {sentence} or {sentence} which one? is|sounds more? @correct|better $'
  examples:
    - Which is correct, "it depends of you" or "it depends on you"?
    - should i say make a mistake or do a mistake

- id: checkSentence
  cues:
    - '^ is|are|does|do @this|my? @text? sound|sounds? @correct|@acceptable @correct? english? $'
    - '^ @check @this|my|a|the @text? for? me? $'
    - '^ is|are|does|do @this @text? sound|sounds? @correct|@acceptable @correct? english? to? say|write? {sentence} $'
    - '^ @this @text? is|sounds @correct {sentence} $'
    - '^ @check|improve @this|my|the @text for? me? {sentence} $'
    - '^ @check @this|me? {sentence} $'
    - '^ can|could|should|do|would i|we|you|natives|people say {sentence} $'
    - '^ do|does|would a? native speaker|speakers? say {sentence} $'
    - '^ what is wrong with|in @this? @text? {sentence} $'
    - '^ any mistake|mistakes|errors in? @this? @text? {sentence} $'
    - '^ {sentence} is|does @this @text? sound? @correct|@acceptable $'
    - '^ is|does {sentence} sound? @correct english? $'
  examples:
    - Is this sentence natural?
    - 'is this corect: I am agree with you'
    - is this sentance naturel "we discussed about it"
    - Does it sound ok to say we discussed about the plan?
    - Can I say “I did a mistake”?
    - She go to work every day. Is that right?
    - Hi, please check this sentence - I look forward to hear from you
    - Is "I have 30 years" correct?
    - What's wrong with I am living here since 2019

- id: compareTerms
  cues:
    - 'difference between|of? {term} and|or|vs {term} $'
    - '^ {term} vs|versus {term} $'
  examples:
    - What's the diference between affect and effect?
    - lend vs borrow

- id: defineTerm
  cues:
    - 'meaning|definition of|for the? @termKind* {term} $'
    - 'said|says|wrote|writes|heard|saw {term} what does? @this @mean $'
    - '^ {term} what does? @this @mean $'
    - 'what does? @this|a @termKind? @mean $'
    - 'what does|do|is? it? @mean|stands of|by|to|for? the? @termKind* {term} $'
    - 'what does|do|is? the? @termKind* {term} @mean'
    - '^ define|meaning the? @termKind* {term} $'
    - 'know|explain|understand the @termKind {term} $'
    - '^ how do|to|can i|you? use the @termKind @termKind? {term} $'
    - '^ {term} meaning|means|definition $'
  examples:
    - What does “touch base” mean?
    - what means push back
    - whats the meening of the idiom cut corners
    - wat does ballpark mean in a meeting?
    - circle back meaning
    - do you know the word resilient
    - My boss said on the same page, what does it mean?
    - What does this phrase mean?

- id: checkSentence
  cues:
    - 'better|natural|nicer|correct way to|of say|saying|write {sentence} $'
    - 'how do|to|can|would i|you? say {sentence} more? naturally|correctly|better $'
  examples:
    - What is a more natural way to say "I have a doubt"?
    - how can i say it depends of you more naturally

- id: pronounceTerm
  cues:
    - 'how do|to|can|should i|you? pronounce the? @termKind* {term} $'
    - 'how is the? @termKind* {term} pronounced $'
    - 'pronunciation|stress of|in the? @termKind* {term} $'
  examples:
    - How do I pronounce colleague?
    - how is "hierarchy" pronounced

- id: tone
  cues:
    - 'say|ask|disagree|refuse|decline * politely|diplomatically|nicely'
    - 'less|too direct|blunt|rude|formal'
  examples:
    - How do I say no politely to my boss?
    - How can I sound less direct in emails?

- id: fillers
  cues: ['say|saying um|umm|uh|uhm|erm', 'stop|avoid|fewer|less * um|uh|like|filler|fillers']
  examples:
    - How do I stop saying um?

- id: translate
  cues:
    - 'translate|translation'
    - 'how do|to|can|would i|you|we? say'
  examples:
    - Translate this into Spanish
    - How do you say Feierabend in English?

- id: pastEvent
  cues:
    - 'i|we just|already? had|passed|failed|finished * @interview|@exam|@presentation'
    - '@interview|@exam|@presentation went|was'
  examples:
    - I had my interview yesterday
    - My exam went badly

- id: interview
  cues:
    [
      '@interview',
      'phone screen|screening',
      'applying|apply|applied|looking for|to * job|position|role',
    ]
  examples:
    - I have an interview on Friday.
    - tomorow i have job intervew, help
    - I’m applying for a new job

- id: exam
  cues: ['@exam', 'my|a|an|english|speaking|writing test']
  examples:
    - My IELTS is next month
    - how to prepare for exame

- id: email
  cues:
    [
      '@email',
      'write|reply|respond|message * boss|manager|client|customer|professor|colleague|landlord',
    ]
  examples:
    - I need to send an e-mail to my boss
    - help me write to my professor
    - I have to reply to an angry customer
    - i must write importent emial

- id: essay
  cues: ['@essay']
  examples:
    - My essay is due on Monday

- id: presentation
  cues: ['@presentation', 'have|need|going to talk|speak to|with']
  examples:
    - i have to talk to my landlord
    - I'm giving a presentaion next week

- id: meeting
  cues: ['@meeting']
  examples:
    - big meeting tomorrow and im nervous

- id: smallTalk
  cues: ['small talk', '@social']
  examples:
    - I never know what to say in small talk

- id: topic
  cues: ['@topic']
  examples:
    - I always get prepositons wrong
    - Can we practise the present perfect?

- id: mistakes
  cues:
    - '@mistake'
    - 'bad|worst at'
    - 'do i fail|struggle'
    - 'my * problem|problems|grammar'
    - 'i struggle|struggling with $'
  examples:
    - What are my common mistakes?
    - show my misstakes
    - what do i keep getting wrong
    - What am I bad at?

- id: tone
  cues: ['polite|politely|rude|blunt|formal|informal|casual|tone|diplomatic']
  examples:
    - how to be more polite

- id: settings
  cues:
    [
      'settings|password|account|notifications|microphone',
      'sign|log out',
      'change my level|goal|goals',
    ]
  examples:
    - How do I delete my account?
    - I want to change my level

- id: pronunciation
  cues: ['pronunciation|pronounce|accent|intonation']
  examples:
    - How is my pronounciation?

- id: pace
  cues:
    - '@pace'
    - 'how is|was my @speaking'
  examples:
    - Do I speak too fast?
    - hows my speaking

- id: writingProgress
  cues: ['how is|are|was my @writing', 'is|has my @writing']
  examples:
    - Is my writing getting better?

- id: coins
  cues: ['coin|coins|unlock|shop|balance']
  examples:
    - How do I earn coins?

- id: streak
  cues: ['streak', 'days in a row']
  examples:
    - whats my streak

- id: discouraged
  cues:
    - 'frustrated|tired|bored|demotivated|unmotivated|hopeless|stuck|motivation|motivate|discouraged'
    - 'give|giving up'
    - 'my english is * bad|terrible|awful|poor'
    - 'am not improving|progressing'
  examples:
    - I feel stuck and want to give up
    - my english is so bad

- id: words
  cues: ['due|review|revise|revision', '@vocabulary']
  examples:
    - What’s due today?
    - how many words do i know
    - i want to learn vocab

- id: progress
  cues:
    - 'how am|i i|am doing|going|getting'
    - 'how have|did i done|do|been'
    - 'am i * good|ok|well|better'
    - 'how good? is my english|week'
    - 'my|any|making|show|the @progress'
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

- id: alternative
  cues:
    [
      'something|anything else|different',
      'another|other one|idea|ideas|suggestion|option|activity',
      '^ no|nope|not that? $',
    ]
  examples:
    - Give me something else

- id: speaking
  cues: ['@practise|want|like|us|help|better * @speaking', '^ @speaking']
  examples:
    - I want to practise speeking

- id: writing
  cues: ['@practise|want|like|us|help|better * @writing', '^ @writing']
  examples:
    - how can i improve my writting

- id: reading
  cues: ['@reading']
  examples:
    - Give me something to read

- id: game
  cues: ['game|games|play|quiz|grammar', 'test me']
  examples:
    - Let's play a game

- id: help
  cues:
    - 'what can|do you do'
    - 'what can i ask'
    - 'who|what are you'
    - 'are you * real|human|person|bot|robot|ai'
    - 'how can|do|does you|this|it help|work'
    - '^ help me? $'
  examples:
    - What can you do?

- id: next
  cues:
    - 'what|which|where|how * should|shall|can|could|to|must|do|need * @practise'
    - 'what|which is? * next|now $'
    - 'recommend|recommendation|suggest|suggestion|suggestions|advice|plan|homework|exercise|exercises|task'
    - 'next step|activity|lesson'
    - 'i only|just? have|got * minutes|min|mins'
    - 'sound|be more? natural|native'
    - 'want|like|us|something|ready to? @practise'
    - '^ next|start|yes|yeah|sure|ok|okay $'
  examples:
    - What should I work on this week?
    - wat shud i do now
    - what next?
    - I have 5 minutes
    - I only have ten minutes
    - How can I sound more natural?
    - any sugestions

# These cues are loose, so they come last.
- id: progress
  cues: ['my english|week|month', 'how|was * this|last week|month', 'how is it going']
  examples:
    - what do you think about my english
    - was this week good?

- id: checkSentence
  cues: ['^ {sentence} correct|natural|right|ok|okay $']
  examples:
    - I am living here since 2019. correct?

- id: thanks
  cues: ['thanks|thank|cheers|bye|goodbye', '^ great|cool|nice|perfect $']
  examples:
    - thx!

- id: greeting
  cues:
    ['^ hi|hello|hey|hiya there? $', '^ good morning|afternoon|evening $', '^ how are you today? $']
  examples:
    - Hello coach

- id: possibleTerm
  cues:
    - '^ explain? what is a|an? {term} $'
    - 'not|no understand the? @termKind* {term} $'
    - '^ explain {term} $'
    - '^ how do|to|can i|you? use {term} $'
    - '^ {term} $'
  examples:
    - What is a ballpark figure?
    - bite the bullet
    - I don’t understand cut corners
