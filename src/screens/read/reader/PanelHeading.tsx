import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ListenButton } from '@/components/ListenButton';
import { Column, Row } from '@/components/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface PanelHeadingProps {
  title: string;
  caption?: string;
  /** Adds a button that reads this text aloud. */
  spokenText?: string;
  /** What a screen reader says when the panel opens or changes. Defaults to `title`. */
  announcement?: string;
  onClose(): void;
}

export function PanelHeading({
  title,
  caption,
  spokenText,
  announcement = title,
  onClose,
}: PanelHeadingProps): ReactElement {
  // A docked panel takes no focus, so a screen reader would not notice that it opened.
  useAnnouncement(announcement);

  return (
    <Row gap="tight">
      <Column gap="none" isFlexible>
        <AppText role="heading" variant="statistic">
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        ) : null}
      </Column>
      {spokenText && <ListenButton text={spokenText} />}
      <IconButton variant="plain" icon="close" label="Close" onPress={onClose} />
    </Row>
  );
}
