export const PAPER_TITLE =
  'Interruptions and the consolidation of procedural knowledge in distributed software teams';

/** An invented paper as a PDF viewer copies it: wrapped lines, split words and ligatures. */
export const PAPER_TEXT = `${PAPER_TITLE}
Abstract
Although interruptions are ubiquitous in knowledge work, their eﬀect on the con-
solidation of newly acquired skills remains poorly understood. We followed 214
engineers (see Fig. 2) for twelve weeks and found that uninterrupted practice was
associated with substantially better retention, notwithstanding diﬀerences in tenure.
1 Introduction
Previous research has tended to conﬂate the frequency of interruptions with their
duration, which makes it diﬃcult to ascertain whether the impairment stems from
the interruption itself or from the time that elapses before work resumes. Osei et
al. (2019) set out to disentangle the two, but their sample was too homogeneous to
rule out a selection eﬀect.
2 Methods
Participants were recruited from three companies and completed a weekly exercise
in an unfamiliar programming language. Half of them were asked to turn oﬀ all no-
tiﬁcations for the duration of the exercise, while the remainder carried on as usual.
Retention was measured with an unannounced test at the end of the twelfth week.
3 Results
Engineers in the uninterrupted group outperformed their peers on every measure
(p < 0.01). The advantage was most pronounced among novices, which corroborates
the hypothesis that fragile memories are disproportionately vulnerable to interference.
Experienced engineers, by contrast, appeared to compensate by taking brief notes.
4 Discussion and directions for future work on hybrid teams
These ﬁndings should be interpreted with caution, since participants knew which
group they were in. Nevertheless, they suggest that teams that want to bring new
members up to speed would do well to protect short periods of focused practice.`;
