import type { ReactElement } from 'react';

import type { CoachMessage } from '@/api/coach';
import { Chip, ChipScrollView } from '@/components/ChipGroup';
import { Row } from '@/components/Stack';

const STANDARD_QUESTIONS = [
  'How am I doing?',
  'What next?',
  'Teach me a phrase',
  'What’s due today?',
  'My common mistakes',
  'Is this sentence natural?',
];

interface QuickRepliesProps {
  lastMessage: CoachMessage;
  onSelect(text: string): void;
}

/** The follow-ups to the Coach's last message, then the questions that always apply. */
export function QuickReplies({ lastMessage, onSelect }: QuickRepliesProps): ReactElement {
  const texts = [...(lastMessage.followUps ?? []), ...STANDARD_QUESTIONS];

  // The key scrolls the row back to its start for each new message.
  return (
    <ChipScrollView key={lastMessage.id}>
      <Row gap="small">
        {texts.map((text) => (
          <Chip key={text} label={text} onPress={() => onSelect(text)} />
        ))}
      </Row>
    </ChipScrollView>
  );
}
