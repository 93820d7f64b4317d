slug: peer-review
title: How a result survives peer review
source: academic
cefr: C1
publishedAt: '2027-01-07'
paragraphs:
  - >-
    Few phrases confer as much authority as “published in a peer-reviewed journal”. It conjures up
    a panel of eminent specialists painstakingly repeating every experiment before bestowing their
    seal of approval. The reality is humbler: two or three overstretched academics, generally
    unpaid and anonymous, reading a manuscript in whatever time they can carve out of an evening.
  - >-
    Many submissions never get even that far, because editors at prestigious journals reject the
    majority out of hand. The survivors are sent to referees, who weigh up whether the methods are
    sound, whether the conclusions follow from the evidence and whether anybody ought to care.
    Outright acceptance is vanishingly rare. The best an author can realistically hope for is an
    invitation to revise and resubmit, accompanied by pages of objections, some penetrating and
    others mutually contradictory.
  - >-
    What follows is an exercise in strenuous diplomacy. Authors thank the reviewers for their
    insightful comments, often through gritted teeth, and then address them one by one, conceding
    a point here and standing their ground there. Sweeping claims are toned down and hedged with
    qualifications. The process can drag on for a year, although most researchers grudgingly
    acknowledge that their papers emerge the better for it.
  - >-
    For all its air of antiquity, the system became standard practice only in the second half of
    the twentieth century. When an American journal sent one of Albert Einstein’s papers to a
    referee in 1936, he was so affronted that he withdrew it and published elsewhere. The referee,
    as it happens, had put his finger on a genuine error, and the version that eventually appeared
    reached a substantially different conclusion.
  - >-
    Its shortcomings are well documented. Referees seldom scrutinise the raw data, so outright
    fabrication can slip through the net, and when researchers have deliberately planted mistakes
    in manuscripts, most have gone undetected by the typical reviewer. Journals also have a soft
    spot for novelty, which leaves inconclusive findings languishing in drawers. In 2015, a large
    collaboration reported its attempts to replicate a hundred published psychology studies; fewer
    than half yielded a statistically significant result the second time around.
  - >-
    Such revelations have spurred reform. Some journals now evaluate a study’s design before any
    results exist, committing to publish however things pan out, and sharing data is increasingly
    the norm. Meanwhile, the lay reader would do well to regard peer review as a preliminary
    hurdle rather than a final verdict. Publication means that a claim deserves to be taken
    seriously. Whether it stands the test of time is settled later, by rivals who would dearly
    love to prove it wrong.
