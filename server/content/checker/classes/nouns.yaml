# Nouns that take neither "a" nor a plural ending in everyday English.
uncountable: >-
  advice information feedback equipment furniture luggage baggage homework housework software
  hardware evidence research progress knowledge news machinery jewelry
  traffic money guidance garbage rubbish scenery stuff weather slang clothing coursework paperwork
  teamwork
massNoun: >-
  @uncountable time work help water pollution pressure stress attention experience effort support
  fun energy space documentation patience
# Singular in form, but often used with a plural verb or a plural quantifier.
collective: >-
  team staff police family government committee company management board audience crew group
  public class couple majority minority number lot rest half percent data media personnel youth
  council department faculty jury panel band club army population community variety range series
  total pair set bunch handful dozen hundred thousand million billion plenty part kind type sort
  third quarter portion proportion percentage host fish sheep deer aircraft cattle folk poor rich
  young elderly following former latter other one none english french british chinese japanese
  offspring generation party leadership crowd most many few more
singularInS: >-
  news series species means economics mathematics maths physics politics statistics ethics analytics
  logistics electronics linguistics athletics diabetes headquarters thanks data media sales
  crossroads savings sports is was has does its his us as
profession: >-
  engineer developer programmer designer teacher student doctor nurse lawyer accountant architect
  analyst consultant researcher scientist journalist dentist pilot writer translator economist
  intern freelancer employee expert beginner specialist tester pharmacist artist musician
  photographer waiter mechanic marketer recruiter trainer coach freshman
personNoun: >-
  @profession person people man men woman women child children applicant~ patient~ respondent~
  volunteer~ member~ author~ expert~ doctor~ nurse~ designer~ analyst~ consultant~ intern~
  colleague~ manager~ boss friend~ client~ customer~ student~ teacher~ employee~ professor~
  candidate~ user~ worker~ engineer~ developer~ researcher~ participant~ supervisor~ parent~ team
  someone anyone everyone father mother brother~ sister~ wife husband son~ daughter~ teenager~
  adult~ tourist~ visitor~ consumer~ citizen~ scientist~ director~ leader~ player~ driver~ kid~
  boy~ girl~ actor~ singer~ partner~ owner~ guest~ passenger~ fan~ neighbor~ stranger~ cousin
  classmate~ landlord employer~ buyer~ seller~ investor~
language: >-
  english spanish french german italian portuguese russian chinese japanese korean arabic hindi
  dutch turkish ukrainian vietnamese thai greek swedish mandarin
country: >-
  germany france spain italy china japan korea india brazil mexico canada russia poland england
  britain australia portugal turkey egypt vietnam thailand europe asia africa america london paris
  berlin madrid tokyo
uncountablePlural: >-
  advices informations feedbacks equipments furnitures luggages homeworks softwares evidences
  knowledges researches stuffs baggages houseworks hardwares machineries guidances slangs traffics
  courseworks paperworks pollutions sceneries garbages jewelries clothings documentations seafoods
pluralNoun: NOUN&:plural&!@singularInS
takesSome: >-
  advice information feedback equipment evidence research homework luggage furniture software
  guidance progress news
# After a noun, a sign that the noun only modifies another: "a research assistant".
compoundContinuation: NOUN PROPN ADJ and or :gerund :mostlyNoun
# Takes no article when it means the thing in general.
generalNoun: >-
  technology society nature life science unemployment poverty globalization tourism happiness love
  health progress inflation obesity corruption patience honesty creativity teamwork mankind humanity
  advertising
# Can be a singular subject with no determiner.
singularMassNoun: >-
  @uncountable @generalNoun transport transportation internet music water energy experience success
  stress communication pollution education
unitSymbol: >-
  am pm km kg cm mm ml mg min sec hr ft lb mph gb mb kb ms hz percent degree o'clock yen yuan won m
  p g k h l s mn bn quid grand
# A thing, which takes “that” or “which” and never “who”.
physicalThing: >-
  sofa table chair bed desk car bus train phone laptop printer machine tool app building room
  house flat book film report software equipment furniture food
documentNoun: report contract invoice email letter article form application proposal document bill
