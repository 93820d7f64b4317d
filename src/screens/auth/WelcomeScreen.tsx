import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { Notice } from '@/components/Notice';
import { Reveal } from '@/components/Reveal';
import { ScrollScreen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme/tokens';

import { CorrectionExample } from './CorrectionExample';
import { PersonaPreview } from './PersonaPreview';

const MIN_DISPLAY_TYPE_WIDTH = 375;

const SESSION_END_MESSAGES = {
  expired: 'You’ve been signed out. Sign in again to carry on where you left off.',
  accountDeleted: 'Your account and all its data have been deleted.',
};

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { endReason } = useSession();
  const isWide = useWindowDimensions().width >= MIN_DISPLAY_TYPE_WIDTH;

  const footer = (
    <>
      {endReason && (
        <Notice
          tint="blue"
          icon="information-circle-outline"
          message={SESSION_END_MESSAGES[endReason]}
        />
      )}
      <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
      <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
      <AppText variant="caption" color="textSecondary" align="center">
        Free. No ads. No card.
      </AppText>
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <Column gap="large" style={styles.content}>
        <Row>
          <Logo size={44} />
          <AppText variant="statistic">Offcuff</AppText>
        </Row>
        <Column gap="section">
          <AppText role="heading" variant={isWide ? 'display' : 'title'}>
            You know English.{'\n'}Now sound like you.
          </AppText>
          <AppText color="textSecondary" style={styles.tagline}>
            Practise the emails, interviews and small talk that your week is made of.
          </AppText>
        </Column>
        <Reveal order={1}>
          <CorrectionExample />
        </Reveal>
        <Reveal order={2}>
          <PersonaPreview />
        </Reveal>
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.screen },
  tagline: { fontSize: 16, lineHeight: 24 },
});
