# What a learner's question is about. The first matching topic selects one of the persona's answers.
- { topic: name, cues: [your name, call you], example: What’s your name again? }
- { topic: weekend, cues: [weekend, your plan, any plan], example: What did you do at the weekend? }
- {
    topic: money,
    cues: [salary, pay, budget, funding, benefit, bonus, cost],
    example: What is the salary range?,
  }
- {
    topic: nextSteps,
    cues: [next step, hear from, hear back, happen next, process],
    example: What are the next steps?,
  }
- {
    topic: flexibility,
    cues: [remote, remotely, from home, office, hours, flexible, hybrid],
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
- { topic: food, cues: [food, eat, cook, dish, restaurant], example: Do you cook? }
- {
    topic: travel,
    cues: [travel, trip, holiday, vacation, abroad, visit, ever been],
    example: Do you travel much?,
  }
- {
    topic: media,
    cues: [film, movie, series, watch, book, read, music, listen],
    example: What are you reading?,
  }
- { topic: sport, cues: [sport, exercise, football, gym], example: Do you do any sport? }
- {
    topic: hobby,
    cues: [hobby, free time, spare time, for fun, relax, like doing],
    example: What do you do for fun?,
  }
- { topic: weather, cues: [weather, season], example: Which season do you like? }
- { topic: language, cues: [language, speak], example: Do you speak other languages? }
- { topic: family, cues: [family, kid, child, married, pet], example: Do you have children? }
- { topic: routine, cues: [morning, get up, wake up, routine], example: When do you get up? }
- {
    topic: home,
    cues: [are you from, you come from, you live, grow up, home town, hometown],
    example: Where are you from?,
  }
- {
    topic: opinion,
    cues: [you think, your opinion, your view, would you, you suggest, you recommend, you agree],
    example: What would you do?,
  }
- {
    topic: identity,
    cues: [what do you do, your job, who are you, for a living, you work],
    example: What do you do?,
  }
- {
    topic: wellbeing,
    cues: [how are you, your day, your week, how is it going, how have you been],
    example: How are you?,
  }
