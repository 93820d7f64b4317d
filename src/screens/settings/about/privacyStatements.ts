import type { Schema } from '@/api/types';
import type { IconName } from '@/components/Icon';
import type { TintName } from '@/theme/colors';

export interface PrivacyStatement {
  title: string;
  text: string;
  icon: IconName;
  tint: TintName;
}

export const STORAGE_STATEMENTS: PrivacyStatement[] = [
  {
    title: 'In your account',
    text: 'Your email, level, goals and time zone; your words, drafts, feedback and pasted texts; your conversations, Coach chat and what each speaking partner remembers; your games, streak and coins. Your password is kept only as a one-way hash.',
    icon: 'person-outline',
    tint: 'blue',
  },
  {
    title: 'On this phone',
    text: 'A copy of your words, drafts, feedback, progress and recent reading, so that they work offline. It stays when you sign out, and goes when you delete your data.',
    icon: 'phone-portrait-outline',
    tint: 'green',
  },
  {
    title: 'Never kept',
    text: 'Recordings of your voice. Our server analyses them, then discards them. There are no ads, and we never ask for a card.',
    icon: 'shield-checkmark-outline',
    tint: 'plum',
  },
];

/** Returns where text and audio go with the providers that `capabilities` reports. */
export function listTransferStatements(capabilities: Schema<'Capabilities'>): PrivacyStatement[] {
  const { hasLanguageModel, hasTranscriber, hasSpeaker, hasMailer } = capabilities;
  return [
    {
      title: 'Your text',
      text: hasLanguageModel
        ? 'Our server passes it to an AI language model to review drafts, explain words, simplify sentences, grade answers, hold conversations and coach you. Your level, persona notes and practice history can go with it. Your account’s email doesn’t.'
        : 'It’s checked on our own server, and isn’t sent to any AI service.',
      icon: 'create-outline',
      tint: 'blue',
    },
    {
      title: 'Your voice',
      text: hasTranscriber
        ? 'Our server passes what you say in a conversation to a speech recognition service, which turns it into text. Pronunciation practice stays on our server.'
        : 'Pronunciation practice is analysed on our own server, and isn’t sent anywhere else.',
      icon: 'mic-outline',
      tint: 'red',
    },
    {
      title: 'Spoken replies',
      text: hasSpeaker
        ? 'A persona’s reply, which can repeat your words, goes to a voice service to be read aloud.'
        : 'Your phone’s own text-to-speech voice reads them aloud.',
      icon: 'volume-medium-outline',
      tint: 'plum',
    },
    {
      title: 'Your email',
      text: hasMailer
        ? 'It goes to a mail service only to send you a password reset code.'
        : 'It’s used only to sign you in.',
      icon: 'mail-outline',
      tint: 'green',
    },
    {
      title: 'Crash reports',
      text: 'If the app fails, Google’s Firebase Crashlytics gets the type of error, its place in our code, details of your phone and a random installation ID. A report never holds your text, voice or email.',
      icon: 'bug-outline',
      tint: 'gold',
    },
  ];
}
