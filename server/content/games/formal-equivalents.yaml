# A term of content/phrases/ and its formal equivalent. The term's example becomes a Tone shift
# item, so the equivalent must fit that example. `~` marks a verb that is inflected to match.
back~ out: withdraw~
bounce~ back: recover~
break~ up: separate~
brush~ up on: revise~
by the way: incidentally
carry~ on: continue~
carry~ out: conduct~
check~ out: view~
chill~ out: relax~
chip~ in: contribute~
come~ across: discover~
come~ up: arise~
come~ up with: devise~
count~ on: rely~ on
cut~ back: economise~
cut~ down on: reduce~ my consumption of
deal~ with: attend~ to
dig~ into: examine~
dive~ in: commence~
draw~ up: prepare~
drop~ by: visit~
drop~ out: withdraw~
every now and then: occasionally
fall~ through: collapse~
figure~ out: determine~
fill~ in for: substitute~ for
fill~ out: complete~
find~ out: discover~
get~ back to: respond~ to
get~ in touch: make~ contact
get~ over: recover~ from
get~ rid of: dispose~ of
get~ together: convene~
give~ in: concede~
give~ up: abstain~ from
go~ ahead: proceed~
go~ over: review~
go~ through: examine~
hand~ in: submit~
hand~ out: distribute~
hang~ out: socialise~
hear~ back: receive~ a response
hold~ up: delay~
jot~ down: record~
jump~ in: interject~
lay~ out: present~
leave~ out: omit~
line~ up: secure~
look~ after: care~ for
look~ into: investigate~
look~ over: review~
mess~ up: mishandle~
mix~ up: confuse~
move~ on: proceed~
pitch~ in: contribute~
point~ out: identify~
pros and cons: advantages and disadvantages
pull~ out: withdraw~
put~ together: prepare~
put~ up with: tolerate~
run~ into: encounter~
run~ out of: exhaust~ our supply of
run~ through: outline~
scale~ back: reduce~
set~ up: arrange~
shoot~ up: rise~ sharply
show~ up: arrive~
sign~ up: register~
sooner or later: eventually
sort~ out: attend~ to
spell~ out: specify~
step~ down: resign~
step~ in: intervene~
stick~ to: adhere~ to
sum~ up: summarise~
take~ on: undertake~
take~ over: assume~ responsibility for
team~ up: collaborate~
track~ down: locate~
try~ out: evaluate~
weigh~ up: evaluate~
work~ out: establish~
wrap~ up: conclude~
