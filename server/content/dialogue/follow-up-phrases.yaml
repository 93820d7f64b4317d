# The hint for a follow-up question, by what the persona asked for.
example:
  term: come to mind
  definition: be the first thing that you think of
  example: One example that comes to mind is a project from last year.
result:
  term: turn out
  definition: end in a particular way
  example: It turned out well in the end.
reason:
  term: come down to
  definition: have as its main cause
  example: It really comes down to time and money.
figure:
  term: give or take
  definition: a little more or a little less
  example: About three weeks, give or take.
subject:
  term: come to think of it
  definition: used when you have just realised something
  example: Come to think of it, I’ve never been asked that before.
recall:
  term: funny you should ask
  definition: used when a question comes at just the right time
  example: Funny you should ask. A lot has happened since we last spoke.
