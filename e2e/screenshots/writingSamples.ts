import type { SeededWord } from '../wordbookSteps';

export const SAMPLE_PHRASES: SeededWord[] = [
  { term: 'trade-off', definition: 'A balance between two things that you cannot both have.' },
  {
    term: 'take into account',
    definition: 'To consider when you decide.',
    example: 'Take the delay into account.',
  },
  {
    term: 'corroborate',
    definition: 'To support with evidence.',
    example: 'The data corroborate their forecasts.',
  },
  {
    term: 'bring about',
    definition: 'To cause a change.',
    example: 'The law brought about real change.',
  },
];

export const SAMPLE_ESSAY = {
  title: 'Should universities record every lecture and publish it online?',
  body: `Nowadays, a lot of universities records their lectures. This has brought about a big change in how students learn, and many researches show that attendance depends of the recordings being available.

In my opinion, recordings are very very useful for international students, because they can listen again the difficult parts and they can stop the video when they don't understand a word and they can make notes in their own speed, which is not possible in a big room where the professor is speaking fast and nobody wants to interrupt him for asking a question.

On the other hand, some professors are afraid that nobody will come. According to me, this is not a so big problem. In conclusion, universities should to record all lectures.`,
};
