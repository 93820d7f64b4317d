# The early drafts misuse uncountable nouns and the later ones do not, so that pattern shows as fixed.
- daysAgo: 24
  type: email
  audience: colleague
  title: Questions about the migration
  body: |-
    Hi Priya,

    Thank you for the informations about the migration. I would like to discuss about the timeline with you, because I am not sure we can finish it in March. I made a research on our old invoices and found two formats that we do not support. Can you give me some advices? I look forward to hear from you.

    Best regards,
    Ana
- daysAgo: 21
  type: email
  audience: manager
  title: One more week
  body: |-
    Hi Daniel,

    We found two serious problems in the payment flow yesterday. The new date depends of the security review, and we did a mistake in the first estimate. You must give us one more week. The feedbacks from the pilot customers are good, so the delay should not worry them. I will revert to you by Friday with a plan.

    Best regards,
    Ana
- daysAgo: 17
  type: prompt
  audience: null
  title: A project I am proud of
  body: |-
    I am working in payments since 2019. Last year my team moved forty thousand customers to a new billing system with no downtime. We had very little equipments for testing, so we copied real traffic every night.

    The hardest part was to explain the managers why it took so long. In the end, we did a good progress every week, and I learned to share bad news early.
- daysAgo: 13
  type: email
  audience: client
  title: Notes from our call
  body: |-
    Dear Ms Okafor,

    Thank you for your time today. As we agreed, we will roll out the new invoices to ten customers first. We can discuss about the price after that trial. I am responsible of the schedule, so please send any questions to me. I will follow up next Tuesday, and I look forward to work with your team.

    Kind regards,
    Ana Ribeiro
- daysAgo: 10
  type: essay
  audience: null
  title: Should meetings be optional?
  body: |-
    Many people complain that meetings take up most of their week. In my opinion, most meetings should be optional, but a few should not.

    First, a written update is often clearer than a call. People can read it when they have time, and they can check the details later. However, a difficult decision depends of trust, and trust grows faster when people talk. For example, my team did a decision in twenty minutes after a week of emails. This method is more easier for new colleagues, too.

    In conclusion, teams should meet to decide and write to inform.
- daysAgo: 6
  type: email
  audience: colleague
  title: Handover before my holiday
  body: |-
    Hi Tom,

    I am away next week, so here is a short handover. The export is finished, and Priya will sign off on it tomorrow. The only open question is the refund report. Could you discuss about it with the finance team on Wednesday? If anything is urgent, Daniel can take a decision for me. Please keep me in the loop about the rest.

    Thanks,
    Ana
- daysAgo: 4
  type: email
  audience: manager
  title: Budget for a second tester
  body: |-
    Hi Daniel,

    I am writing to ask about the budget for a second tester. Testing has become our main bottleneck, and each release now waits about four days. A contractor for three months would let us catch up before the summer. I have attached a short estimate with two options. I look forward to hear what you think.

    Best regards,
    Ana
- daysAgo: 2
  type: email
  audience: client
  title: The trial starts on Monday
  body: |-
    Dear Ms Okafor,

    I am pleased to confirm that the trial starts on Monday. Your ten customers will receive the new invoices that morning, and our support team will watch the first payments closely. The date of the full launch depends of their comments, so I will send you a summary on Friday. Please let me know if you would like a short call before then.

    Kind regards,
    Ana Ribeiro
- daysAgo: 1
  type: email
  audience: colleague
  title: Ideas for the team day
  isChecked: false
  body: |-
    Hi everyone,

    I have been thinking about our team day. What do you think about
