import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Persona } from '@/api/personas';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { LockIndicator } from '@/components/LockIndicator';
import { PersonaPortrait } from '@/components/PersonaPortrait';
import { PressableSurface } from '@/components/PressableSurface';
import { RowContent } from '@/components/RowContent';
import { Row } from '@/components/Stack';
import { FONTS, MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';
import { SCENARIO_LABELS } from '@/wording/labels';

import { formatPersonaStyle } from '../speakWording';

interface PersonaCardProps {
  persona: Persona;
  onPress(): void;
  onMemoryPress(): void;
}

export function PersonaCard({ persona, onPress, onMemoryPress }: PersonaCardProps): ReactElement {
  const { name, scenarios, memoryPreview } = persona;

  return (
    <Card style={styles.card}>
      <PressableSurface isFlat onPress={() => onPress()} style={styles.profile}>
        <RowContent
          leading={<PersonaPortrait persona={persona} size={60} />}
          title={name}
          subtitle={formatPersonaStyle(persona)}
          trailing={<LockIndicator item={persona} />}
        />
        <Row gap="tight" isWrapping>
          {scenarios.map((scenario) => (
            <Badge key={scenario} tint="blue" label={SCENARIO_LABELS[scenario]} />
          ))}
        </Row>
      </PressableSurface>
      {memoryPreview && (
        <>
          <Divider />
          <PressableSurface isFlat onPress={() => onMemoryPress()} style={styles.memory}>
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              style={styles.memoryText}
            >
              <Text style={styles.memoryLabel}>Remembers:</Text> {memoryPreview}
            </AppText>
            <Icon name="ellipsis-horizontal" size={18} color="textMuted" />
          </PressableSurface>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: SPACING.screen },
  profile: { gap: SPACING.sibling, paddingVertical: SPACING.screen },
  memory: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sibling,
    paddingVertical: SPACING.sibling,
  },
  memoryText: { flex: 1 },
  memoryLabel: { fontFamily: FONTS.bold },
});
