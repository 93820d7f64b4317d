reportingVerb: >-
  think~ believe~ say~ know~ feel~ hope~ show~ mean~ notice~ realize~ agree~ confirm~ find~
  indicate~ argue~ claim~ seem~ understand~ see~ note~ reveal~ prove~ conclude~
# A verb after these, and after their object, keeps its base form.
bareInfinitiveVerb: >-
  let~ make~ help~ see~ watch~ hear~ suggest~ recommend~ insist~ demand~ request~ require~ propose~
  ask~ suggestion recommendation requirement essential important vital necessary imperative crucial
takesGerund: >-
  avoid~ enjoy~ finish~ risk~ deny~ postpone~ delay~ practice~ practise~ quit~ miss~ imagine~
  dislike~ appreciate~ mind
takesInfinitive: >-
  want~ decide~ hope~ agree~ promise~ refuse~ afford manage~ fail~ expect~ tend~ intend~ pretend~
  hesitate~ plan~ aim~ wish~
takesObjectAndInfinitive: >-
  allow~ enable~ encourage~ force~ persuade~ advise~ ask~ want~ tell~ invite~ convince~ remind~
  permit~ urge~ expect~
intransitiveParticiple: >-
  happened occurred appeared disappeared arrived existed died belonged consisted depended remained
  emerged arisen seemed
# A base form that is unlikely to be a noun or a participle.
baseVerb: ':base&:mostlyVerb&!:participle&!@modal&!like'
# A form that can only be the present tense without -s, when it follows a subject.
presentVerb: ':base&!:past&!be&!@modal'
# Its object, if countable and singular, needs a determiner.
transitiveVerb: >-
  have~ need~ want~ get~ got find~ buy~ make~ send~ write~ book~ schedule~ arrange~ attend~ create~
  receive~ prepare~ give~ offer~ propose~ submit~ conduct~ reach~ take~ face~ sign~ hire~ open~
  start~ launch~ develop~ build~ provide~ add~ design~ choose~ use~ become~ see~ rent~ organize~
  suggest~ introduce~ present~ require~
# Also a noun, but after “be” and with no determiner only the participle or -ing form fits.
nounLikeVerb: >-
  repair fix review update change release cancel replace test check ship book schedule post delay
  focus base design plan finish answer install launch process charge print record report sign
  publish promote hire fire damage cause limit link form store measure collect
# A base form that the tagger reads as a verb, and that cannot be a participle or an adjective.
bareVerb: ':base&VERB&:oftenVerb&!:participle&!:past&!:canBeAdjective&!@modal&!like&!please'
# Has no passive, so after “be” it needs the -ing form.
intransitiveVerb: >-
  go come wait listen talk arrive travel sleep sit stand stay laugh smile rain happen fall
  rise work
stativeVerb: >-
  agree disagree believe need want know understand prefer belong depend consist exist seem mean
  contain appear occur
# Can be the object of “have” with no determiner.
nounAfterHave: help access contact experience work support control trouble cause use hope doubt
