import { zodResolver } from '@hookform/resolvers/zod';
import { CONVERSATION_LIMITS, type Scenario, SCENARIOS } from '@offcuff/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import type { Persona } from '@/api/personas';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { IconBox } from '@/components/IconBox';
import { OfflineNotice } from '@/components/Notice';
import { OptionCard } from '@/components/OptionCard';
import { PersonaPortrait } from '@/components/PersonaPortrait';
import { RowContent } from '@/components/RowContent';
import { FormScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { useCapabilities } from '@/hooks/useCapabilities';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme/tokens';
import { formatNumber } from '@/wording/formatCount';
import { SCENARIO_LABELS } from '@/wording/labels';

import { PersonaLoader } from '../PersonaLoader';
import { formatPersonaStyle } from '../speakWording';
import { ReuseAdvertButton } from './ReuseAdvertButton';
import { SCENARIO_OPTIONS } from './scenarioOptions';

const { maxScenarioContextLength } = CONVERSATION_LIMITS;

const scenarioFormSchema = z.object({
  scenario: z.enum(SCENARIOS),
  scenarioContext: z
    .string()
    .trim()
    .max(
      maxScenarioContextLength,
      `Keep it under ${formatNumber(maxScenarioContextLength)} characters.`,
    ),
});

export function ScenarioPickerScreen({
  route: { params },
}: ScreenProps<'ScenarioPicker'>): ReactElement {
  return (
    <PersonaLoader personaId={params.personaId}>
      {(persona) => <ScenarioForm persona={persona} suggestedScenario={params.scenario} />}
    </PersonaLoader>
  );
}

interface ScenarioFormProps {
  persona: Persona;
  suggestedScenario: Scenario | undefined;
}

function ScenarioForm({ persona, suggestedScenario }: ScenarioFormProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { control, handleSubmit, setValue } = useForm<z.infer<typeof scenarioFormSchema>>({
    resolver: zodResolver(scenarioFormSchema),
    mode: 'onChange',
    defaultValues: {
      scenario:
        persona.scenarios.find((scenario) => scenario === suggestedScenario) ??
        persona.scenarios[0],
      scenarioContext: '',
    },
  });
  const { value: selectedScenario, onChange: selectScenario } = useController({
    control,
    name: 'scenario',
  }).field;
  const isContextEmpty = useWatch({ control, name: 'scenarioContext' }) === '';
  const { contextLabel, contextPlaceholder } = SCENARIO_OPTIONS[selectedScenario];

  const startConversation = handleSubmit(({ scenario, scenarioContext }) => {
    const params = {
      personaId: persona.id,
      scenario,
      scenarioContext: scenarioContext || undefined,
    };
    navigation.dispatch(StackActions.replace('Conversation', params));
  });

  const footer = (
    <>
      {!isOnline && <OfflineNotice message="Go online to start talking." />}
      <Button
        label="Start conversation"
        isDisabled={!isOnline}
        onPress={() => void startConversation()}
      />
    </>
  );

  return (
    <FormScreen header={<ScreenHeader title="Choose a scenario" />} footer={footer}>
      <RowContent
        leading={<PersonaPortrait persona={persona} size={60} />}
        title={persona.name}
        subtitle={formatPersonaStyle(persona)}
      />
      <Column role="radiogroup" aria-label="Scenario">
        {persona.scenarios.map((scenario) => (
          <ScenarioCard
            key={scenario}
            scenario={scenario}
            isSelected={scenario === selectedScenario}
            onPress={() => selectScenario(scenario)}
          />
        ))}
      </Column>
      <FormTextField
        control={control}
        name="scenarioContext"
        label={contextLabel}
        placeholder={contextPlaceholder}
        multiline
        style={styles.context}
      />
      {selectedScenario === 'interview' && isContextEmpty && (
        <ReuseAdvertButton onSelect={(advert) => setValue('scenarioContext', advert)} />
      )}
      <ConversationModeNote personaName={persona.shortName} />
    </FormScreen>
  );
}

interface ScenarioCardProps {
  scenario: Scenario;
  isSelected: boolean;
  onPress(): void;
}

function ScenarioCard({ scenario, ...optionProps }: ScenarioCardProps): ReactElement {
  const { icon, tint, description } = SCENARIO_OPTIONS[scenario];

  return (
    <OptionCard
      {...optionProps}
      role="radio"
      leading={<IconBox icon={icon} tint={tint} />}
      title={SCENARIO_LABELS[scenario]}
      subtitle={description}
    />
  );
}

function ConversationModeNote({ personaName }: { personaName: string }): ReactElement | null {
  const capabilities = useCapabilities();
  if (!capabilities) {
    return null;
  }
  return (
    <AppText variant="caption" color="textMuted" style={styles.note}>
      {capabilities.hasLanguageModel
        ? `Open conversation: ${personaName} improvises around what you say.`
        : `Guided conversation: ${personaName} follows a plan and picks up on your answers.`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  context: { minHeight: 92, maxHeight: 180 },
  note: { marginHorizontal: SPACING.tight },
});
