import { describe, expect, it } from 'vitest';

import { getPronunciation } from './pronunciation';

describe('getPronunciation', () => {
  it.each([
    ['mitigate', 'verb', 'ˈmɪtəˌɡeɪt'],
    ['explain', 'verb', 'ɪkˈspleɪn'],
    ['record', 'noun', 'ˈrɛkɚd'],
    ['record', 'verb', 'rəˈkɔrd'],
    ['use', 'verb', 'juz'],
    ['use', 'noun', 'jus'],
    ['estimate', 'verb', 'ˈɛstəˌmeɪt'],
    ['separate', 'adjective', 'ˈsɛpɚɪt'],
    ['last', 'adjective', 'læst'],
    ['read', 'verb', 'rid'],
    ['live up to', 'verb', 'lɪv ʌp tu'],
    ['live', 'adjective', 'laɪv'],
    ['push back', 'verb', 'pʊʃ bæk'],
    ['prioritise', 'verb', 'praɪˈɔrəˌtaɪz'],
  ] as const)('transcribes “%s” as a %s', (term, partOfSpeech, ipa) => {
    expect(getPronunciation(term, partOfSpeech)).toBe(ipa);
  });

  it('returns null if one word is unknown', () => {
    expect(getPronunciation('push zzyzzx', 'verb')).toBeNull();
  });
});
