- id: friend-writing-to-inform
  patternId: tooFormal
  match:
    - 'i be~ writing to inform you'
    - 'i would like to inform you'
  suggestion: I just wanted to tell you
  draftTypes: [email]
  audiences: [friend]
  message: To a friend, this sounds like a letter from the bank.
  example: I am writing to inform you that I have moved.
  corrected: I just wanted to tell you that I have moved.
  counterExample: I am writing a book.

- id: friend-regret-to-inform
  patternId: tooFormal
  match: 'i regret to inform|tell you'
  suggestion: I'm sorry to say
  draftTypes: [email]
  audiences: [friend]
  message: This is how companies send rejections. Be yourself.
  example: I regret to inform you that I can’t come.
  corrected: I’m sorry to say that I can’t come.
  counterExample: I regret leaving early.

- id: friend-grateful-if
  patternId: tooFormal
  match: 'i would be very|most? grateful if you could'
  suggestion: it'd be great if you could
  draftTypes: [email]
  audiences: [friend]
  message: This is very formal between friends.
  example: I would be grateful if you could bring a chair.
  corrected: It’d be great if you could bring a chair.
  counterExample: I am grateful for your help.

- id: friend-yours-sincerely
  patternId: tooFormal
  match:
    - '^ [yours sincerely|faithfully] ,|$'
    - '^ [sincerely|respectfully yours?] ,|$'
    - '^ [best|kind regards] ,|$'
  suggestion: take care
  draftTypes: [email]
  audiences: [friend]
  message: This sign-off feels distant to a friend.
  phrase:
    term: take care
    definition: a warm, informal goodbye
  example: Yours sincerely,
  corrected: Take care,
  counterExample: I sincerely hope so.

- id: friend-apologies
  patternId: tooFormal
  rewrites:
    'please accept my sincere|sincerest? apologies': I'm really sorry
    'i sincerely? apologize': I'm sorry
  draftTypes: [email]
  audiences: [friend]
  message: Between friends, a plain “sorry” sounds more heartfelt.
  example: Please accept my apologies for missing dinner.
  corrected: I’m really sorry for missing dinner.
  counterExample: He never apologises.

- id: friend-furthermore
  patternId: tooFormal
  rewrites:
    '^ [furthermore|moreover|additionally] ,': also
    '^ [nevertheless|nonetheless] ,': still
  draftTypes: [email]
  audiences: [friend]
  message: This linking word belongs in an essay.
  example: Furthermore, I have a new flat.
  corrected: Also, I have a new flat.
  counterExample: Also, I have a new flat.

- id: friend-purchase
  patternId: tooFormal
  rewrites:
    'i|we have? [purchase~]': buy~
    'i|we [reside~]': live~
  draftTypes: [email]
  audiences: [friend]
  message: The everyday verb sounds friendlier.
  example: I purchased a new bike.
  corrected: I bought a new bike.
  counterExample: It was a good purchase.

- id: friend-assistance
  patternId: tooFormal
  match: 'your|some|any [assistance]'
  suggestion: help
  draftTypes: [email]
  audiences: [friend]
  message: With a friend, just say “help”.
  example: Thanks for your assistance.
  corrected: Thanks for your help.
  counterExample: She works in roadside assistance.

- id: friend-cordially
  patternId: tooFormal
  match:
    - 'you be~ cordially invited to'
    - 'i would like to request your presence at'
  suggestion: I'd love you to come to
  unless: 'to VERB'
  draftTypes: [email]
  audiences: [friend]
  message: This sounds like a printed invitation.
  example: You are cordially invited to my party.
  corrected: I’d love you to come to my party.
  counterExample: You are invited to my party.

- id: friend-enquire
  patternId: tooFormal
  match:
    - 'i be~ writing to inquire|enquire'
    - 'i would like to inquire|enquire'
  suggestion: I wanted to ask
  draftTypes: [email]
  audiences: [friend]
  message: “Enquire” is for offices. With friends, you “ask”.
  example: I am writing to enquire about your plans.
  corrected: I wanted to ask about your plans.
  counterExample: I am writing to say hello.

- id: friend-finds-you-well
  patternId: tooFormal
  match: 'i hope|trust this email|message|letter finds you well'
  suggestion: hope you're doing well
  draftTypes: [email]
  audiences: [friend]
  message: This is a business opener. A friend expects something warmer.
  example: I hope this email finds you well.
  corrected: Hope you’re doing well.
  counterExample: I hope you like it.

- id: friend-regarding
  patternId: tooFormal
  match: '!with&!in [regarding|concerning] the|our|your|my'
  suggestion: about
  draftTypes: [email]
  audiences: [friend]
  message: “About” is the natural word between friends.
  example: I have a question regarding our trip.
  corrected: I have a question about our trip.
  counterExample: The news is concerning.

- id: friend-should-you
  patternId: tooFormal
  rewrites:
    '^ [should you require]': if you need
    '^ [should you have]': if you have
  unlessSentenceHas: '?'
  draftTypes: [email]
  audiences: [friend]
  message: This is the language of hotels and lawyers.
  example: Should you require a lift, call me.
  corrected: If you need a lift, call me.
  counterExample: Should you have told her?

- id: colleague-honored
  patternId: tooFormal
  match: 'it would be my great? honor to'
  suggestion: I would be glad to
  draftTypes: [email]
  audiences: [colleague, friend]
  message: Between colleagues, this sounds ceremonial.
  example: It would be my honour to review your slides.
  corrected: I would be glad to review your slides.
  counterExample: It was an honour to win.
