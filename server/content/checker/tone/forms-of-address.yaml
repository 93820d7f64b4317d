- id: hey-senior
  patternId: formOfAddress
  match: '^ [hey|yo|hiya]'
  suggestion: hello
  draftTypes: [email]
  audiences: [professor, client]
  message: “Hey” is too familiar for this reader.
  example: Hey Professor Kim,
  corrected: Hello Professor Kim,
  counterExample: They said hey.

- id: dear-teacher
  patternId: formOfAddress
  match: '^ dear|hello|hi [teacher] ,|$'
  suggestion: Professor
  draftTypes: [email]
  audiences: [professor]
  message: English speakers don’t use “Teacher” as a name. Use their title and surname.
  example: Dear teacher,
  corrected: Dear Professor,
  counterExample: My teacher is kind.

- id: dear-sir-known
  patternId: formOfAddress
  match:
    - '^ [dear sir|madam] ,|$'
    - '^ [dear sir or|/ madam] ,|$'
    - '^ [to whom it may concern]'
  suggestion: hello
  draftTypes: [email]
  audiences: [manager, colleague, friend]
  message: You know this reader, so greet them by name.
  example: Dear Sir or Madam,
  corrected: Hello,
  counterExample: Dear Ms Rao,

- id: respected-sir
  patternId: formOfAddress
  match: '^ [respected|honorable|esteemed] sir|madam|professor|mr|ms|dr'
  suggestion: dear
  draftTypes: [email]
  message: This is usual in South Asia. Elsewhere, “Dear” is respectful enough.
  example: Respected Professor Rao,
  corrected: Dear Professor Rao,
  counterExample: She is a respected professor.

- id: dear-sirs
  patternId: formOfAddress
  match: '^ dear [sirs|gentlemen] ,|$|:'
  suggestion: Sir or Madam
  draftTypes: [email]
  message: This assumes that every reader is a man. A name is best of all.
  example: Dear Sirs,
  corrected: Dear Sir or Madam,
  counterExample: Dear Sir or Madam,

- id: dear-alone
  patternId: formOfAddress
  rewrites:
    '^ [hello|hi dear] ,|$': hello
    '^ [dear|dears] ,|$': hello
    'thanks|you [,? dear] $': ''
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: Without a name, “dear” sounds like talking to a partner or a child.
  example: Hello dear,
  corrected: Hello,
  counterExample: Dear Anna,

- id: my-dear
  patternId: formOfAddress
  match: '^ [my dear] professor|manager|client|colleague|customer|boss|mr|ms|dr'
  suggestion: dear
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: “My dear” is affectionate. “Dear” alone is the neutral greeting.
  example: My dear Professor Kim,
  corrected: Dear Professor Kim,
  counterExample: My dear friend is visiting.

- id: bro-dude
  patternId: formOfAddress
  match: 'hi|hey|hello|thanks ,? [bro|dude|buddy|mate]'
  suggestion: ''
  draftTypes: [email]
  audiences: [manager, client, professor]
  message: This is too familiar for this reader.
  example: Thanks bro.
  corrected: Thanks.
  counterExample: My buddy works there.

- id: kisses
  patternId: formOfAddress
  match:
    - '^ [kisses|hugs|xoxo] ,|$'
    - '^ [a big? hug|kiss] ,|$'
    - '^ [love] , $'
  suggestion: best wishes
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: In English, this sign-off is only for family and close friends.
  phrase:
    term: best wishes
    definition: a friendly sign-off for work
  example: A big hug,
  corrected: Best wishes,
  counterExample: She gave me a hug.

- id: greetings-sign-off
  patternId: formOfAddress
  match:
    - '^ [many|best|kind|friendly greetings] ,|$'
    - '^ [with friendly|best|kind greetings] ,|$'
    - '^ [cordially|salutations] , $'
  suggestion: best regards
  draftTypes: [email]
  message: This is a translated sign-off. “Best regards” is the usual one.
  phrase:
    term: best regards
    definition: a standard sign-off for work emails
  example: Many greetings,
  corrected: Best regards,
  counterExample: Send them my greetings.

- id: good-night-greeting
  patternId: formOfAddress
  match: '^ [good night] ,? :name|all|everyone|team'
  suggestion: good evening
  draftTypes: [email]
  audiences: [manager, client, professor, colleague]
  message: “Good night” only means goodbye. To greet someone, say “Good evening”.
  example: Good night Mr Silva,
  corrected: Good evening Mr Silva,
  counterExample: We had a good night.

- id: bye-bye
  patternId: formOfAddress
  match:
    - '^ [bye bye?] ,|$'
    - '^ [see ya] ,|$'
  suggestion: best regards
  draftTypes: [email]
  audiences: [manager, client, professor]
  message: This is a spoken goodbye, and too casual for this reader.
  example: Bye bye,
  corrected: Best regards,
  counterExample: I came to say bye.
