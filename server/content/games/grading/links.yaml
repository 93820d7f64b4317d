# Linking words that order two parts of a sentence. Each comes before the first or the second part.
- kind: cause, then effect
  beforeFirst: because, due to, owing to, thanks to, as a result of
  beforeSecond: so, therefore, consequently, which is why, that is why
- kind: earlier, then later
  beforeFirst: after, following, once, when, as soon as
  beforeSecond: before, prior to
- kind: condition, then result
  beforeFirst: if, provided, as long as
- kind: chosen, then rejected
  beforeSecond: instead of, rather than
- kind: compared, then standard
  beforeSecond: than
- kind: origin, then destination
  beforeFirst: from
