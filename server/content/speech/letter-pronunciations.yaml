# Rough ARPAbet pronunciations for words that no dictionary holds, such as names and acronyms. They
# keep the alignment of the other words intact; such a word never gets a stress hint.

a: AE
b: B
c: K
d: D
e: EH
f: F
g: G
h: HH
i: IH
j: JH
k: K
l: L
m: M
n: N
o: OW
p: P
q: K
r: R
s: S
t: T
u: UW
v: V
w: W
x: K S
y: IY
z: Z
ai: EY
ch: CH
ck: K
ea: IY
ee: IY
er: ER
ng: NG
oo: UW
ou: AW
ph: F
qu: K W
sh: SH
th: TH
