import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ProgressBar, Screen, ScreenHeader, Text } from '#shared/components';
import { confirmSignOut } from '../services/confirmSignOut';
import { StepHeading } from './StepHeading';

const STEPS = ['identity', 'interests', 'preferences'] as const;

interface OnboardingLayoutProps {
  step: (typeof STEPS)[number];
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingLayout({ step, footer, children }: OnboardingLayoutProps): ReactElement {
  const { t } = useTranslation('accounts');
  const stepNumber = STEPS.indexOf(step) + 1;
  const isFirstStep = stepNumber === 1;
  const progressLabel = t('onboarding.progress', { stepNumber, stepCount: STEPS.length });

  const header = (
    <ScreenHeader
      leading={isFirstStep ? 'none' : 'back'}
      actions={
        isFirstStep && (
          <Button
            label={t('signOut.action')}
            variant="plain"
            size="small"
            onPress={confirmSignOut}
          />
        )
      }
    >
      <View className="gap-1.5 pr-3">
        <Text aria-hidden variant="overline" color="muted">
          {progressLabel}
        </Text>
        <ProgressBar progress={stepNumber / STEPS.length} label={progressLabel} />
      </View>
    </ScreenHeader>
  );

  return (
    <Screen isScrollable header={header} footer={footer}>
      <StepHeading
        title={t(`onboarding.${step}.title`)}
        description={t(`onboarding.${step}.description`)}
      />
      {children}
    </Screen>
  );
}
