# Prefixes that explain an unlisted word. The first one that leaves a known stem is used.
anti: against
auto: self
bio: of living things
counter: in opposition
cyber: of computers and the internet
eco: of the environment
geo: of the earth
hyper: extremely
inter: between
intra: within
macro: large
micro: very small
mid: in the middle of
mis: wrongly
multi: many
nano: extremely small
neuro: of the nerves
non: not
over: too much
post: after
pre: before
semi: partly
sub: below or smaller
super: above or very
ultra: extremely
under: too little
co: together
de: removing or reversing
re: again
un: not, or reversing
