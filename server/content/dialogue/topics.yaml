# What a learner's question is about. The first matching topic selects one of the persona's answers.
# A topic with `isPersonal` matches only a question that says “you” or “your”.
- { topic: pet, cues: [pet, dog, cat, animal], example: What’s the dog’s name? }
- { topic: name, cues: [your name, call you], example: What’s your name again? }
- {
    topic: weekend,
    cues: [weekend, your plan, any plan, on saturday, on sunday],
    example: What did you do at the weekend?,
  }
- {
    topic: money,
    cues: [salary, pay, budget, funding, benefit, bonus, cost, the range, compensation],
    example: What is the salary range?,
  }
- {
    topic: nextSteps,
    cues: [next step, hear from, hear back, happen next, hiring process, the process],
    example: What are the next steps?,
  }
- {
    topic: flexibility,
    cues: [remote, remotely, from home, office, working hours, flexible, hybrid],
    example: Can I work from home?,
  }
- { topic: team, cues: [team, colleague, culture, group, lab], example: How big is the team? }
- {
    topic: role,
    cues: [role, position, typical day, responsibility, expect, success],
    example: What does the role involve?,
  }
- {
    topic: deadline,
    cues: [deadline, by when, when do you need, when do you want, due, how soon],
    example: When do you need it?,
  }
- {
    topic: help,
    cues: [help, support, can we get, could we get, more people],
    example: Could you help me with that?,
  }
- {
    topic: growth,
    cues: [training, promotion, career, mentor, mentoring, opportunity],
    example: Is there any training?,
  }
- {
    topic: company,
    cues: [company, business, department, firm],
    example: What is the company like?,
  }
- {
    topic: food,
    isPersonal: true,
    cues: [food, eat, cook, dish, restaurant],
    example: Do you cook?,
  }
- {
    topic: travel,
    isPersonal: true,
    cues: [travel, trip, holiday, vacation, abroad, visit, ever been],
    example: Do you travel much?,
  }
- {
    topic: media,
    isPersonal: true,
    cues: [film, movie, series, watch, book, read, music, listen],
    example: What are you reading?,
  }
- {
    topic: sport,
    isPersonal: true,
    cues: [sport, exercise, football, gym],
    example: Do you do any sport?,
  }
- {
    topic: hobby,
    isPersonal: true,
    cues: [hobby, free time, spare time, for fun, relax, like doing],
    example: What do you do for fun?,
  }
- { topic: weather, isPersonal: true, cues: [weather, season], example: Which season do you like? }
- {
    topic: language,
    isPersonal: true,
    cues: [language, do you speak, can you speak],
    example: Do you speak other languages?,
  }
- {
    topic: family,
    isPersonal: true,
    cues: [family, kid, child, married, wife, husband],
    example: Do you have children?,
  }
- {
    topic: routine,
    isPersonal: true,
    cues: [morning, get up, wake up, routine],
    example: When do you get up?,
  }
- {
    topic: home,
    cues: [are you from, you come from, you live, grow up, home town, hometown],
    example: Where are you from?,
  }
- {
    topic: opinion,
    cues:
      [
        you think,
        your opinion,
        your view,
        what would you do,
        you suggest,
        you recommend,
        your advice,
      ],
    example: What would you do?,
  }
- {
    topic: identity,
    cues:
      [
        what do you do,
        your job,
        who are you,
        for a living,
        you work,
        are you a,
        are you an,
        you been a,
        you been working,
      ],
    example: What do you do?,
  }
- {
    topic: wellbeing,
    cues: [how are you, your day, your week, how is it going, how have you been],
    example: How are you?,
  }
