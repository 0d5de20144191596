import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradientScreen } from '../../components/layout/GradientScreen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { Entrance } from '../../components/ui/Entrance';
import { enableLocationTagging } from '../../domain/location';
import { useBackButton } from '../../hooks/useBackButton';
import { useRuntime } from '../../hooks/useRuntime';
import { LanguageStep, VarietyStep } from './LanguageSteps';
import { LocationStep, MicrophoneStep } from './PermissionSteps';
import { ScriptStep } from './ScriptStep';
import { StepBar } from './StepBar';

const STEPS = [LanguageStep, VarietyStep, ScriptStep, MicrophoneStep, LocationStep];

export function OnboardingScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex] ?? LanguageStep;

  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useBackButton(showPreviousStep, stepIndex > 0);

  function showNextStep() {
    if (stepIndex + 1 < STEPS.length) setStepIndex(stepIndex + 1);
    else runtime.settingsStore.setState({ onboarded: true });
  }

  // Onboarding continues whatever the answer to a permission prompt.
  const microphoneRequest = useMutation({
    mutationFn: runtime.services.recorder.requestPermission,
    onSettled: showNextStep,
  });
  const locationRequest = useMutation({
    mutationFn: () => enableLocationTagging(runtime),
    onSettled: showNextStep,
  });

  return (
    <GradientScreen>
      <StepBar stepIndex={stepIndex} stepCount={STEPS.length} onBack={showPreviousStep} />
      <ScrollContent key={stepIndex} style={styles.content}>
        <Entrance style={styles.step}>
          <Step />
        </Entrance>
      </ScrollContent>
      <View style={styles.actions}>
        {Step === MicrophoneStep && (
          <Button
            label={t('onboarding.allowMicrophone')}
            isLoading={microphoneRequest.isPending}
            onPress={() => microphoneRequest.mutate()}
          />
        )}
        {Step === LocationStep && (
          <Button
            label={t('onboarding.allowLocation')}
            isLoading={locationRequest.isPending}
            onPress={() => locationRequest.mutate()}
          />
        )}
        {Step === MicrophoneStep || Step === LocationStep ? (
          <Button label={t('common.notNow')} variant="text" isCompact onPress={showNextStep} />
        ) : (
          <Button label={t('common.continue')} onPress={showNextStep} />
        )}
      </View>
    </GradientScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  step: { gap: 16 },
  actions: { gap: 4, paddingHorizontal: 20, paddingTop: 8, paddingBottom: 16 },
});
