import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CoachMessage, CoachSuggestion } from '@/api/coach';
import { AppText } from '@/components/AppText';
import { PartnerBubble, UserBubble } from '@/components/ChatBubble';
import { IconBox } from '@/components/IconBox';
import { LinkCard } from '@/components/LinkCard';
import { PersonaPortrait } from '@/components/PersonaPortrait';
import { Column } from '@/components/Stack';
import { useOpenPractice } from '@/hooks/useOpenPractice';
import { usePersona } from '@/hooks/usePersonas';
import { PRACTICE_ICONS } from '@/theme/semanticTints';

/** Keeps a title on one line on the narrowest phones. */
const MIN_LINK_WIDTH = 280;

export function MessageRow({
  message: { role, text, suggestion },
}: {
  message: CoachMessage;
}): ReactElement {
  if (role === 'user') {
    return <UserBubble text={text} />;
  }
  return (
    <Column>
      <PartnerBubble>
        <Column gap="small">
          {text.split('\n\n').map((paragraph, index) => (
            <AppText
              key={index}
              selectable
              aria-label={index === 0 ? `Coach: ${paragraph}` : undefined}
            >
              {paragraph}
            </AppText>
          ))}
        </Column>
      </PartnerBubble>
      {suggestion && <SuggestionLink suggestion={suggestion} />}
    </Column>
  );
}

function SuggestionLink({ suggestion }: { suggestion: CoachSuggestion }): ReactElement {
  const { title, subtitle, target } = suggestion;
  const openPractice = useOpenPractice();
  const leading =
    target.practiceType === 'speaking' ? (
      <PartnerPortrait personaId={target.personaId} />
    ) : (
      <IconBox {...PRACTICE_ICONS[target.practiceType]} />
    );

  return (
    <View style={styles.link}>
      <LinkCard
        title={title}
        subtitle={subtitle}
        leading={leading}
        onPress={() => openPractice(target)}
      />
    </View>
  );
}

function PartnerPortrait({ personaId }: { personaId: string }): ReactElement {
  const persona = usePersona(personaId);
  return persona ? (
    <PersonaPortrait persona={persona} size={40} />
  ) : (
    <IconBox {...PRACTICE_ICONS.speaking} />
  );
}

const styles = StyleSheet.create({
  link: { width: '85%', minWidth: MIN_LINK_WIDTH },
});
