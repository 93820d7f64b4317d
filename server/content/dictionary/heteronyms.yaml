# Words whose part of speech decides their vowel or stress by no general rule. Each value is the
# CMUdict transcription of the base form. Another part of speech takes the usual variant.
content: { adjective: K AH0 N T EH1 N T }
lead: { verb: L IY1 D, noun: L IY1 D, adjective: L IY1 D }
live: { verb: L IH1 V }
minute: { adjective: M AY0 N UW1 T }
read: { verb: R IY1 D, noun: R IY1 D }
wind: { noun: W IH1 N D }
wound: { noun: W UW1 N D, verb: W UW1 N D }
