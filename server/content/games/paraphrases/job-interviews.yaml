I am working in marketing since 2019.:
  - I have had a career in marketing since 2019.
  - I started working in marketing in 2019 and still work in it.
  - I went into marketing in 2019 and still work in it.
  - I have been employed in marketing since 2019.
  - I have been doing marketing work since 2019.
  - I’ve been in the marketing field since 2019.
I am engineer with a background in robotics.:
  - I am an engineer with experience in robotics.
  - I am an engineer who has worked in robotics.
  - I am an engineer specialising in robotics.
  - I work as an engineer, and my background is in robotics.
  - I am an engineer and I have a robotics background.
  - I am an engineer by training with robotics experience.
  - I am an engineer whose background is in robotics.
I am responsible of a team of eight people.:
  - I manage a team of eight.
  - I lead an eight-person team.
  - I am in charge of a team of eight.
  - I supervise an eight-person team.
  - A team of eight people reports to me.
  - I oversee a team of eight people.
  - I run a team of eight employees.
  - I head a team of eight staff.
  - I head up a team of eight people.
I am very interesting in this position.:
  - This position really interests me.
  - This role appeals to me.
  - This job is of great interest to me.
  - I am very keen on this role.
  - I have a strong interest in this role.
  - I am really excited about this position.
  - I would love to have this opportunity.
  - I am very enthusiastic about this position.
  - I’m really drawn to this position.
I applied on this job because I enjoy working with customers.:
  - I like working with customers, so I applied for this job.
  - I love dealing with clients, which is why I applied for this position.
  - I like helping customers, so I applied for this role.
  - I put in an application for this job as I enjoy customer-facing work.
  - The reason I applied for this job is that I enjoy working with customers.
  - I went for this position because I love interacting with customers.
  - I applied for this job because working with customers is something I enjoy.
I made an internship at a bank last summer.:
  - I interned at a bank last summer.
  - I was an intern at a bank last summer.
  - I worked as an intern at a bank last summer.
  - I did a placement at a bank last summer.
  - I spent last summer interning at a bank.
  - Last summer I completed an internship at a bank.
  - Last summer I did work experience with a bank.
In my last job I won about forty thousand a year.:
  - My salary in my last job was around forty thousand a year.
  - My previous job paid roughly forty thousand per year.
  - In my previous role I made approximately forty thousand annually.
  - I was paid about 40,000 a year in my last position.
  - I used to earn about forty thousand a year at my previous job.
  - I earned around forty thousand a year in my old job.
  - I was making about forty thousand a year at my previous job.
I am looking for a work with more responsibility.:
  - I am seeking a role that offers more responsibility.
  - I want a position with greater responsibility.
  - I would like to find a job that gives me more responsibility.
  - I am searching for a role that offers more responsibility.
  - I am looking for work where I can take on more responsibility.
  - I am hoping to find a more responsible position.
  - I am looking for a role that carries more responsibility.
  - I’m after a job with greater responsibility.
I enjoy to solve difficult problems with other people.:
  - I like working with others to solve difficult problems.
  - I love tackling tough problems with others.
  - I like working through challenging problems as part of a team.
  - I love collaborating on hard problems with colleagues.
  - Solving difficult problems together with other people is something I enjoy.
  - I really enjoy teaming up with others to crack tricky problems.
  - I enjoy working with other people on complex problems.
  - I get a lot of satisfaction from solving hard problems with others.
Could you tell me when will you make a decision?:
  - Could you let me know when you will decide?
  - Do you know when a decision will be made?
  - May I ask when I can expect a decision?
  - Could you let me know when you expect to reach a decision?
  - When do you expect to decide?
  - Could you tell me when you plan to make your decision?
  - Could you tell me when I will hear your decision?
  - Could you tell me how soon you will decide?
I have many experiences in project management.:
  - I have plenty of experience managing projects.
  - I have a great deal of project management experience.
  - I have considerable experience managing projects.
  - I have a wealth of project management experience.
  - I am very experienced in project management.
  - I am highly experienced in project management.
  - I have lots of experience in project management.
  - I have extensive experience as a project manager.
  - I have significant experience in project management.
  - I have solid experience as a project manager.
  - I’ve built up a lot of experience in project management.
I graduated Leeds University with a degree in law.:
  - I have a law degree from Leeds University.
  - I hold a law degree from the University of Leeds.
  - I earned a law degree from Leeds University.
  - I got a law degree from the University of Leeds.
  - I studied law at Leeds University.
  - I graduated in law from Leeds University.
  - I completed my law degree at Leeds University.
  - I received my law degree at Leeds University.
  - I obtained my law degree at Leeds University.
My employer paid for a formation in data analysis.:
  - My employer funded a data analysis course.
  - My company covered the cost of my training in data analysis.
  - My employer sponsored a data analysis course.
  - My employer paid for me to take a course in data analysis.
  - My employer paid for me to be trained in data analysis.
We succeeded to cut costs by a third.:
  - We successfully reduced costs by a third.
  - We were able to lower our expenses by one third.
  - We managed to bring down costs by a third.
  - We were successful in cutting costs by a third.
  - We cut our costs by a third.
  - We achieved a cost reduction of a third.
  - We were able to trim costs by a third.
I stay calm when I work below pressure.:
  - I remain calm under pressure.
  - I keep a cool head when working under pressure.
  - I keep my cool in stressful situations.
  - I don’t panic when the pressure is on.
  - I keep calm even under pressure.
  - I stay composed in high-pressure situations.
  - I stay level-headed even under pressure.
  - Even when I’m under pressure, I remain composed.
I always respect my deadlines, even in busy periods.:
  - I always deliver on time, even when things are busy.
  - I always stick to deadlines, even during busy times.
  - I always hit my deadlines, even when it gets hectic.
  - I always finish my work on time, even when things are busy.
  - I never miss a deadline, even when I am busy.
  - Even when I’m very busy, I always meet my deadlines.
  - Even at peak times, I always get things done on time.
After two years I got promoted as team leader.:
  - After two years, I became team leader.
  - Two years later, I was made team leader.
  - After two years, I moved up to team leader.
  - Two years later, I earned a promotion to team leader.
  - They promoted me to team leader after two years.
  - I was promoted to the position of team leader after two years.
  - I was promoted to a team leader role after two years.
  - I was given a promotion to team leader after two years.
I must give my employer a preadvice of one month.:
  - I have to give my current employer a month’s notice.
  - I need to give my company one month of notice.
  - I am required to give my current employer a month’s notice.
  - My notice period is one month.
  - I have a one-month notice period.
  - I must notify my employer a month in advance.
  - I am obliged to give my employer one month’s notice.
  - I am contractually required to give my employer one month’s notice.
I am familiar to most accounting software.:
  - I know how to use most accounting software.
  - I have experience with most accounting programs.
  - I am comfortable with most accounting packages.
  - I have worked with most accounting tools.
  - I know my way around most accounting software.
  - I have a good knowledge of most accounting software.
  - I am proficient in most accounting software packages.
  - I am experienced with most accounting applications.
  - I can use most accounting software packages.
My manager always let me to choose my own projects.:
  - My boss always gave me the freedom to pick my own projects.
  - My manager always allowed me to select my own projects.
  - I was always allowed to choose my own projects under my manager.
  - I was always free to choose my own projects under my manager.
  - My manager always lets me pick my projects myself.
  - My manager always let me decide which projects to work on.
  - My manager always left the choice of projects to me.
  - My manager always trusted me to pick my own projects.
The project helped me win experience in negotiation.:
  - I gained negotiation experience through the project.
  - I built up negotiating experience thanks to the project.
  - I got negotiation experience from the project.
  - The project gave me experience in negotiating.
  - The project allowed me to develop my negotiation skills.
  - Thanks to the project, I gained valuable experience in negotiation.
  - The project allowed me to get hands-on experience in negotiation.
  - Working on the project helped me build experience in negotiation.
I have a proved track record in enterprise sales.:
  - I have a strong record of success in enterprise sales.
  - I have a solid history of results in enterprise sales.
  - I have a demonstrated record of success in enterprise sales.
  - My track record in enterprise sales is well established.
  - I have a proven record of success in enterprise sales.
  - I have consistently delivered results in enterprise sales.
  - I have an excellent track record in enterprise sales.
I made a key role in merging the two departments.:
  - I was instrumental in merging the two departments.
  - I played a major part in the merger of the two departments.
  - I had a central role in combining the two departments.
  - I was a key player in merging the two departments.
  - I was central to bringing the two departments together.
  - I played a crucial role in the merger of the two departments.
  - I was heavily involved in the merger of the two departments.
  - I made a major contribution to the merger of the two departments.
My salary pretensions are in line with the market.:
  - The salary I expect matches the market rate.
  - The pay I am asking for is consistent with market rates.
  - My expected salary reflects the market rate.
  - I am looking for a salary in line with the market.
  - My salary expectations are aligned with current market rates.
  - My salary requirements match the going rate.
  - My salary expectations are in keeping with industry standards.
  - What I’m expecting in terms of salary is in line with the market.
The role involved to manage suppliers in six countries.:
  - In this role I managed suppliers across six different countries.
  - I was responsible for managing suppliers in six countries.
  - The job required me to manage suppliers across six different countries.
  - The position entailed overseeing suppliers in six countries.
  - Managing suppliers in six countries was part of the role.
  - As part of the role, I had to manage suppliers in six countries.
  - The job included dealing with suppliers in six countries.
I wanted to step out of my comfort area and learn something new.:
  - I wanted to leave my comfort zone and learn something new.
  - I was keen to get out of my comfort zone and pick up new skills.
  - I wanted to push myself beyond my comfort zone and learn something new.
  - I was keen to move outside my comfort zone and pick up new skills.
  - I wanted to challenge myself and learn new things.
  - I wanted to stretch myself and learn new things.
  - I wanted to break out of my comfort zone and try something new.
  - I wanted to go beyond my comfort zone and learn a new skill.
I specialise on tax law for small businesses.:
  - My speciality is tax law for small businesses.
  - My area of expertise is small business tax law.
  - My focus is tax law for small businesses.
  - My specialism is small business tax law.
  - I am a specialist in tax law for small companies.
  - I am an expert in tax law for small firms.
  - I specialise in advising small businesses on tax law.
  - I concentrate on tax law for small enterprises.
  - I focus mainly on tax law for small businesses.
If I would lead that project again, I would test earlier.:
  - If I were to lead that project again, I would start testing sooner.
  - If I could run that project again, I would test at an earlier stage.
  - If I were leading that project again, I would begin testing earlier.
  - If I had the chance to manage that project again, I would start testing sooner.
  - Were I to lead that project again, I would do the testing sooner.
  - If I were in charge of that project again, I would run tests earlier.
  - If I could do that project over, I would start the testing earlier.
I made the initiative to redesign our onboarding process.:
  - I redesigned our onboarding process on my own initiative.
  - I overhauled our onboarding process without being asked.
  - I reworked our onboarding process on my own initiative.
  - I took it upon myself to redesign our onboarding process.
  - It was my idea to redesign our onboarding process.
  - I volunteered to redesign our onboarding process.
  - I initiated the redesign of our onboarding process.
  - I took the lead on the redesign of our onboarding process.
  - I took the initiative and redesigned our onboarding process.
  - I proactively revamped our onboarding process.
  - I decided on my own to redesign our onboarding process.
  - I stepped up and redesigned our onboarding process myself.
I am confident that I am capable to lead this team.:
  - I am sure that I can lead this team.
  - I am confident that I have the ability to manage this team.
  - I believe that I have what it takes to lead this team.
  - I have no doubt that I have the skills to manage this team.
  - I am confident in my ability to lead this team.
  - I feel confident about leading this team.
  - I know that I am able to lead this team.
  - I am certain that I am ready to lead this team.
  - I’m certain I’m up to leading this team.
