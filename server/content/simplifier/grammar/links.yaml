# The link after a clause, and the opener of the new sentence. The first match wins.
# BE stands for “is” or “was”.
clauseLinks:
  and so: so
  and yet: but
  and therefore: so
  and thus: so
  and ,: ''
  but ,: but
  and: ''
  but: but
  yet: but
  so that: that way,
  so: so
  even though: but
  although: but
  though: but
  whereas: but
  however ,: but
  while: meanwhile,
  whilst: meanwhile,
  partly because: this BE partly because
  mainly because: this BE mainly because
  largely because: this BE mostly because
  mostly because: this BE mostly because
  probably because: this BE probably because
  possibly because: this BE possibly because
  perhaps because: this BE perhaps because
  in part because: this BE partly because
  since: this BE because
  because: this BE because
  after which: after that,
  after: this BE after
  at which point: at that point,
  during which time: during this time,
  during which: during this time,
  as: this BE because
  where: there,
  in which: in it,
  when: this was when
  before: this was before

# The link before a phrase, and the opener of the new sentence.
phraseLinks:
  because of: this BE because of
  due to: this BE because of
  owing to: this BE because of
  on account of: this BE because of
  in light of: this BE because of
  in the light of: this BE because of
  with the help of: this BE with the help of
  in return for: this BE in return for
  in exchange for: this BE in exchange for
  in preparation for: this BE in preparation for
  in recognition of: this BE in recognition of
  as a result of: this BE because of
  thanks to: this BE thanks to
  despite: this BE despite
  in spite of: this BE despite
  in response to: this BE in response to
  as part of: this BE part of
  in the wake of: this BE after
  after: this BE after
  following the: this BE after the
  following a: this BE after a
  in the hope that: the hope BE that
  on the grounds that: the reason given BE that
  in support of: this BE in support of
  in breach of: this BE against
  in violation of: this BE against
  in contravention of: this BE against
  at the request of: this BE at the request of
  at a cost of: the cost BE

# The same, for phrases that stand alone only after a comma or a dash.
asideLinks:
  followed by: this BE followed by
  up from: this BE up from
  down from: this BE down from
  compared with: this compares with
  compared to: this compares with
  equivalent to: this BE equal to
  enough to: this BE enough to
  more than double: this BE more than double
  more than twice: this BE more than twice
  in line with: this BE in line with
  especially in: this BE especially true in
  especially for: this BE especially true for
  especially among: this BE especially true among
  especially when: this BE especially true when
  especially as: this BE especially true as
  particularly in: this BE especially true in
  particularly for: this BE especially true for
  particularly among: this BE especially true among
  particularly when: this BE especially true when
  mainly in: this BE mainly in
  mostly in: this BE mostly in
  primarily in: this BE mainly in
  mainly for: this BE mainly for
  mostly for: this BE mostly for
  similar to: this BE similar to
  partly due to: this BE partly because of
  mainly due to: this BE mainly because of
  largely due to: this BE mostly because of
  partly because of: this BE partly because of
  mainly because of: this BE mainly because of
  largely because of: this BE mostly because of
  evidence that: this BE evidence that
  a sign that: this BE a sign that

# The same, for phrases that stand alone only if they open the sentence.
comparisonLinks:
  like: this BE also true of
  in common with: this BE also true of
  as with: this BE also true of
  based on: this BE based on
  contrary to: this BE contrary to
  unlike: this BE not true of
  in addition to: this BE in addition to
  instead of: this BE instead of

purposeLinks:
  in order to: the aim BE to
  in an effort to: the aim BE to
  in an attempt to: the aim BE to
  in a bid to: the aim BE to
  so as to: the aim BE to

# The link before an -ing phrase, and the opener of the clause that replaces it.
participleLinks:
  before: then
  after: this was after
  while: at the same time,
  despite: this was even though

# The link before the first clause, and the opener of the second sentence.
leadingClauseLinks:
  even though: but
  although: but
  though: but
  whereas: but
  because: so
  while: at the same time,
  whilst: at the same time,
  after: then
  when: at that point,
  once: then
  as: at the same time,
  since: so

# The link before a second predicate, and the opener of the new sentence.
predicateLinks:
  and then: then
  and so: so
  and thus: so
  and therefore: so
  and in doing so: in doing so,
  and yet: but
  and: ''
  but: but
  yet: but
  then: then
