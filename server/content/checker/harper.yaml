# The Harper rules that are on, besides its dictionary. Every other rule is off.
- patternId: wordBoundary
  message: Check the spaces. English writes this as a different number of words.
  example: We should there fore wait.
  corrected: We should therefore wait.
  rules: >-
    AllThough Alongside Anybody Anywhere Beforehand Everybody Everywhere Furthermore Instead Itself
    Laptop Meanwhile Misunderstand Misunderstood Myself Nonetheless Nowadays Nowhere OpenCompounds
    Somebody Somehow Someone Somewhere Straightforward Therefore Whereas Widespread Without
    Worldwide Yourself ShutdownVerb LayoutVerb Shortcoming Shortcomings
- patternId: fixedPhrase
  message: This is a set phrase, and its usual wording is slightly different.
  example: All of the sudden, it stopped.
  corrected: All of a sudden, it stopped.
  rules: >-
    AllIntentsAndPurposes AllOfASudden AsFarBackAs AsFollows AsOpposedTo AtAllCosts AtFaceValue
    AtTheExpenseOf BareInMind BehindTheScenes BesideThePoint ByAccident CaseInPoint DayAndAge
    DoubleEdgedSword DueDiligence EachAndEveryOne ForTheMostPart FreeRein GetRidOf HalfAnHour
    InAHurry InDueCourse InHindsight InTheSameVein LastButNotLeast LetAlone MakeDoWith
    MootPoint MostOfTheTimes OnceInAWhile OneAndTheSame PeaceOfMind PerSe PiqueInterest
    PluralWrongWordOfPhrase PointsOfView RulesOfThumb SneakPeekPreview SoonerOrLater TrialAndError
    ViceVersa WorstCaseScenario
- patternId: soundAlikeWord
  message: These words sound alike, but this sentence needs the other one.
  example: Their is a better way.
  corrected: There is a better way.
  rules: >-
    TheirToThere TheirToTheyre TheyreToTheir ThereOwn ModalOf
    ToLoseTooLoose WasAloud SeamToSeem WaistWaste TheWhetherWeather PrincipleToPrincipalRoleNoun
    DoToDueTo ExtendOrExtent
- patternId: confusedWord
  message: These words look alike, but this sentence needs the other one.
  example: It dose not work.
  corrected: It does not work.
  rules: DoesOrDose SafeToSave SaveToSafe RelayOnForRely ThesesThese WorseOrWorst
- patternId: apostrophe
  message: Check the apostrophe. It shows who owns something, or where letters are left out.
  example: That is someone elses job.
  corrected: That is someone else's job.
  rules: ElsePossessive EachOthersPossessive WrongApostrophe
