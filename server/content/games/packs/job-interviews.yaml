- level: B1
  patternId: tenseChoice
  situation: You describe your career.
  sentence: I [am working] in marketing since 2019.
  corrections: [have been working, have worked, have been]
  explanation: “Since” needs the present perfect.
  phrase: { term: work in, definition: to have a job in a field }

- level: B1
  patternId: missingArticle
  situation: You introduce yourself.
  sentence: I [am engineer] with a background in robotics.
  corrections: [am an engineer]
  explanation: A job title needs “a” or “an”.
  phrase: { term: a background in, definition: experience or training in }

- level: B1
  patternId: adjectivePreposition
  situation: You describe your role.
  sentence: I am [responsible of] a team of eight people.
  corrections: [responsible for, in charge of]
  explanation: You are responsible “for” something.
  phrase: { term: in charge of, definition: responsible for }

- level: B1
  patternId: wordForm
  situation: You say why you applied.
  sentence: I am very [interesting in] this position.
  corrections: [interested in]
  explanation: You are “interested”. The job is “interesting”.
  phrase: { term: interested in, definition: wanting to know more about }

- level: B1
  patternId: verbPreposition
  situation: You mention your application.
  sentence: I [applied on] this job because I enjoy working with customers.
  corrections: [applied for]
  explanation: You apply “for” a job and “to” a company.
  phrase: { term: apply for, definition: to ask formally for a job }

- level: B1
  patternId: verbCollocation
  situation: You talk about your studies.
  sentence: I [made an internship] at a bank last summer.
  corrections: [did an internship, completed an internship, had an internship]
  explanation: You “do” an internship.
  phrase: { term: do an internship, definition: to work for a short time in order to learn }

- level: B1
  patternId: confusedWords
  situation: You answer a salary question.
  sentence: In my last job I [won] about forty thousand a year.
  corrections: [earned, made]
  explanation: You “earn” a salary. You “win” a prize.
  phrase: { term: earn a salary, definition: to be paid regularly for work }

- level: B1
  patternId: uncountableNoun
  situation: You explain your search.
  sentence: I am looking for [a work] with more responsibility.
  corrections: [a job, a role, a position, work]
  explanation: “Work” is uncountable. One position is “a job”.
  phrase: { term: take on responsibility, definition: to accept more duties }

- level: B1
  patternId: gerundOrInfinitive
  situation: You describe your strengths.
  sentence: I [enjoy to solve] difficult problems with other people.
  corrections: [enjoy solving, like solving, like to solve]
  explanation: “Enjoy” takes the -ing form.
  phrase: { term: solve a problem, definition: to find an answer to a difficulty }

- level: B1
  patternId: indirectQuestion
  situation: You ask about the next step.
  sentence: Could you tell me when [will you make] a decision?
  corrections: [you will make, you expect to make]
  explanation: After “Could you tell me”, the subject comes first.
  phrase: { term: make a decision, definition: to decide }

- level: B2
  patternId: uncountableNoun
  situation: You sum up your career.
  sentence: I have [many experiences] in project management.
  corrections: [a lot of experience, extensive experience, plenty of experience]
  explanation: Skill from work is “experience”, with no plural.
  phrase: { term: extensive experience, definition: a lot of knowledge from doing a job }

- level: B2
  patternId: verbPreposition
  situation: You describe your education.
  sentence: I [graduated Leeds] University with a degree in law.
  corrections: [graduated from Leeds]
  explanation: In careful English you graduate “from” a university.
  phrase: { term: graduate from, definition: to finish a degree at }

- level: B2
  patternId: falseFriend
  situation: You mention a course.
  sentence: My employer paid for [a formation] in data analysis.
  corrections: [training, a course, a training course]
  explanation: Learning for a job is “training” or “a course”.
  phrase: { term: on-the-job training, definition: learning while you work }

- level: B2
  patternId: gerundOrInfinitive
  situation: You describe a success.
  sentence: We [succeeded to cut] costs by a third.
  corrections: [succeeded in cutting, managed to cut, were able to cut]
  explanation: You “succeed in” doing something, or “manage to” do it.
  phrase: { term: manage to, definition: to succeed in doing something hard }

- level: B2
  patternId: fixedExpression
  situation: You describe how you work.
  sentence: I stay calm when I work [below pressure].
  corrections: [under pressure]
  explanation: You work “under” pressure.
  phrase: { term: under pressure, definition: in a stressful situation }

- level: B2
  patternId: verbCollocation
  situation: You talk about reliability.
  sentence: I always [respect my deadlines], even in busy periods.
  corrections: [meet my deadlines, hit my deadlines, keep to my deadlines]
  explanation: You “meet” a deadline.
  phrase: { term: meet a deadline, definition: to finish on time }

- level: B2
  patternId: confusedWords
  situation: You describe a promotion.
  sentence: After two years I got [promoted as] team leader.
  corrections: [promoted to]
  explanation: You are promoted “to” a role.
  phrase: { term: be promoted to, definition: to be given a more senior job }

- level: B2
  patternId: literalTranslation
  situation: You give your start date.
  sentence: I must give my employer [a preadvice of one month].
  corrections: [one month’s notice, a month’s notice, one month of notice]
  explanation: The warning before you leave a job is “notice”.
  phrase: { term: give notice, definition: to tell your employer that you will leave }

- level: B2
  patternId: adjectivePreposition
  situation: You list your tools.
  sentence: I am [familiar to] most accounting software.
  corrections: [familiar with]
  explanation: You are familiar “with” a tool.
  phrase: { term: familiar with, definition: knowing something well }

- level: B2
  patternId: verbPattern
  situation: You describe a good manager.
  sentence: My manager always [let me to choose] my own projects.
  corrections: [let me choose, allowed me to choose]
  explanation: After “let”, the verb has no “to”.
  phrase: { term: a free hand, definition: freedom to decide }

- level: B2
  patternId: verbCollocation
  situation: You explain what you gained.
  sentence: The project helped me [win experience] in negotiation.
  corrections: [gain experience, get experience, build experience]
  explanation: You “gain” experience.
  phrase: { term: gain experience, definition: to learn by doing }

- level: C1
  patternId: adjectiveCollocation
  situation: You make your case.
  sentence: I have a [proved track record] in enterprise sales.
  corrections: [proven track record, strong track record, solid track record]
  explanation: The fixed phrase is “a proven track record”.
  phrase: { term: a proven track record, definition: a history of success }

- level: C1
  patternId: verbCollocation
  situation: You describe your part in a merger.
  sentence: I [made a key role] in merging the two departments.
  corrections: [played a key role, had a key role, played a major part]
  explanation: You “play” a role.
  phrase: { term: play a key role, definition: to be very important in something }

- level: C1
  patternId: falseFriend
  situation: You discuss pay.
  sentence: My salary [pretensions] are in line with the market.
  corrections: [expectations, requirements]
  explanation: “Pretensions” are false claims. Say “expectations”.
  phrase: { term: salary expectations, definition: the pay that you hope for }

- level: C1
  patternId: gerundOrInfinitive
  situation: You describe your duties.
  sentence: The role [involved to manage] suppliers in six countries.
  corrections: [involved managing, meant managing, required me to manage]
  explanation: “Involve” takes the -ing form.
  phrase: { term: involve, definition: to include as a necessary part }

- level: C1
  patternId: fixedExpression
  situation: You explain a career change.
  sentence: I wanted to step [out of my comfort area] and learn something new.
  corrections: [out of my comfort zone, outside my comfort zone]
  explanation: The phrase is “comfort zone”.
  phrase: { term: comfort zone, definition: the things that you find easy and safe }

- level: C1
  patternId: verbPreposition
  situation: You describe your field.
  sentence: I [specialise on] tax law for small businesses.
  corrections: [specialise in, focus on]
  explanation: You specialise “in” a field.
  phrase: { term: specialise in, definition: to be an expert in }

- level: C1
  patternId: conditional
  situation: You reflect on a failure.
  sentence: If I [would lead] that project again, I would test earlier.
  corrections: [led, were to lead, were leading]
  explanation: The “if” part takes a past form, not “would”.
  phrase: { term: with hindsight, definition: knowing what you know now }

- level: C1
  patternId: verbCollocation
  situation: You show that you act first.
  sentence: I [made the initiative] to redesign our onboarding process.
  corrections: [took the initiative]
  explanation: You “take” the initiative.
  phrase: { term: take the initiative, definition: to act before anyone asks you }

- level: C1
  patternId: adjectivePreposition
  situation: You close the interview.
  sentence: I am confident that I am [capable to lead] this team.
  corrections: [capable of leading, able to lead, ready to lead]
  explanation: You are “capable of” doing something, or “able to” do it.
  phrase: { term: capable of, definition: having the ability for }
