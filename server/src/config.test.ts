import { describe, expect, it } from 'vitest';

import { parseConfig } from './config';

const ENVIRONMENT = { DATABASE_URL: 'postgres://localhost/offcuff', JWT_SECRET: 's'.repeat(32) };

describe('parseConfig', () => {
  it.each(['DATABASE_URL', 'JWT_SECRET'])('names %s when it is missing', (variableName) => {
    expect(() => parseConfig({ ...ENVIRONMENT, [variableName]: undefined })).toThrow(variableName);
  });

  it('refuses a short JWT_SECRET', () => {
    expect(() => parseConfig({ ...ENVIRONMENT, JWT_SECRET: 'short' })).toThrow('JWT_SECRET');
  });

  it('treats an empty provider URL as no provider', () => {
    expect(parseConfig({ ...ENVIRONMENT, LANGUAGE_MODEL_URL: '' }).languageModel).toBeNull();
  });

  it('requires a model name with a provider URL', () => {
    const environment = { ...ENVIRONMENT, LANGUAGE_MODEL_URL: 'http://127.0.0.1:8080/v1' };

    expect(() => parseConfig(environment)).toThrow('LANGUAGE_MODEL_NAME');
  });

  it('requires MAIL_FROM with SMTP_URL', () => {
    const environment = { ...ENVIRONMENT, SMTP_URL: 'smtp://127.0.0.1:2525' };

    expect(() => parseConfig(environment)).toThrow('MAIL_FROM');
  });

  it('reads SPEAKER_VOICES as a map', () => {
    const { speakerVoices } = parseConfig({ ...ENVIRONMENT, SPEAKER_VOICES: 'onyx=a, nova=b' });

    expect(Object.fromEntries(speakerVoices)).toEqual({ onyx: 'a', nova: 'b' });
  });

  it('refuses a SPEAKER_VOICES entry with no server voice', () => {
    expect(() => parseConfig({ ...ENVIRONMENT, SPEAKER_VOICES: 'onyx' })).toThrow('SPEAKER_VOICES');
  });
});
