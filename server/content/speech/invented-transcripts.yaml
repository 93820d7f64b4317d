# Subtitle credits that Whisper models produce from noise. A transcript that starts with one of
# these is discarded.
- thanks for watching
- thank you for watching
- thank you so much for watching
- please subscribe
- like and subscribe
- subtitles by
- transcribed by
- transcription by
- captions by
