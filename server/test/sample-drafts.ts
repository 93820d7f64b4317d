import type { DraftText } from '../src/language/checker/structure/draft-outline';

/** Natural drafts, which must receive no style advice and high scores. */
export const GOOD_DRAFTS = {
  request: {
    type: 'email',
    audience: 'manager',
    body: 'Hi Dana,\n\nCould we move the launch to the 14th? Testing turned up two payment bugs, and I’d rather fix them properly than rush out a patch. If that works for you, I’ll update the plan and let the client know this afternoon.\n\nThanks,\nLuis',
  },
  thankYou: {
    type: 'email',
    audience: 'colleague',
    body: 'Priya,\n\nThank you for staying late yesterday. The demo went far better than I expected, mostly because you spotted the broken link before the client did. I owe you a coffee, and probably lunch as well.\n\nBest,\nTom',
  },
  status: {
    type: 'email',
    audience: 'manager',
    body: 'Subject: Migration\n\nHi all,\n\nThe migration is on track for Thursday. Here’s where we are:\n\n- We moved the billing data.\n- We moved the user accounts.\n- We moved the audit logs.\n\nThe only open risk is the reporting service, which Ken is testing today. I’ll send another update once he’s done.\n\nMei',
  },
  singleLine: {
    type: 'email',
    audience: 'client',
    body: 'Hello Ms Okafor, I’m sorry that your order arrived late. Our courier had a strike last week, which held up several deliveries. We have refunded the shipping fee, and you should see it within three days. Please let me know if anything is missing. Kind regards, Jonas',
  },
  professor: {
    type: 'email',
    audience: 'professor',
    body: 'Dear Professor Lindqvist,\n\nI’m writing to ask whether I could submit my essay on Monday instead of Friday. The survey data arrived a week late, so I haven’t had time to analyse it properly. I have attached my current draft to show how far I’ve got.\n\nThank you for considering this.\n\nKind regards,\nAmira Haddad',
  },
  friend: {
    type: 'email',
    audience: 'friend',
    body: 'Hey Sam!\n\nWe’ve finally unpacked the last box, so you’ve got no excuse not to visit. Are you free on Saturday? I’m making that curry you liked, and the spare room’s yours if you want to stay over.\n\nLove,\nNoor',
  },
  essay: {
    type: 'essay',
    body: 'The four-day week has moved from a fringe idea to a serious policy proposal. Its supporters promise healthier staff at no cost to output, while critics see a luxury that few employers can afford.\n\nThe early evidence is encouraging. In several trials, companies kept their revenue steady by cutting meetings and protecting time for focused work. Staff turnover also fell, which saved money on recruitment.\n\nHowever, those firms volunteered, and most were offices. A hospital cannot treat five days of patients in four, so it would have to hire more nurses or accept longer queues. There is also a risk that the same workload is simply squeezed into fewer, more exhausting days.\n\nOn balance, a shorter week is worth trying wherever results matter more than hours. Governments should encourage such experiments, but it would be premature to impose a single model on every industry before we understand who pays for it.',
  },
} satisfies Record<string, DraftText>;

/** Drafts that are weak although few rules, or none, match them. */
export const WEAK_DRAFTS = {
  simplistic: {
    type: 'essay',
    body: 'I like my job. My job is good. The people are nice. The office is big. I work every day. It is very important. Money is good too. I am very happy. Work is a good thing. Many people like work.',
  },
  vague: {
    type: 'essay',
    body: 'Technology is a very important thing for many people because it is very good for a lot of things. I think technology is really good, but some things about technology are bad. Many people think that it is very interesting, and I think it is very important too.',
  },
  repetitive: {
    type: 'email',
    body: `Hi Dana,\n\n${'Could you please review the quarterly report before Friday? '.repeat(6)}\n\nThanks,\nLuis`,
  },
  scrambled: {
    type: 'prompt',
    body: 'Launch the of we to could the move. Bugs and two up testing them rather the I properly patch than a out. For that the works if plan update you afternoon client the and this of know let.',
  },
  wordList: {
    type: 'prompt',
    body: 'Strategy window banana deliver purple quarterly mountain. Synergy table running ocean budget elephant quickly. Paradigm coffee analyse bridge yellow stakeholder river pencil.',
  },
  fewWords: {
    type: 'prompt',
    body: 'The work is the plan and the plan is work. A plan for work is a team plan, and team work is the plan for a team. Work the plan. If the team is a plan, work is a team for the work plan that is team work.',
  },
  fluentNonsense: {
    type: 'prompt',
    body: 'The committee of anxious teapots has postponed gravity until further notice. When a staircase forgives the weather, most pencils migrate towards jazz. Honest carpets rarely digest the parliament of Tuesday. A transparent violin was promoted after swallowing three deadlines. Nobody expected the lighthouse to marry an equation.',
  },
  runOn: {
    type: 'prompt',
    body: 'yesterday i went to the office and i saw my boss and he told me to do the report and i did the report and then i went home and i was very tired and then i had dinner and my friend called me and we talked about many things and then i went to bed and today i went to the office again and it was good',
  },
} satisfies Record<string, DraftText>;
