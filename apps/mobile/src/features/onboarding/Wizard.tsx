import { useState, type ReactNode } from 'react';

import { Button, PageTitle, ProgressBar, Row, Screen, Stack, Text, useBackButton } from '../../ui';

export interface WizardStep {
  title: string;
  subtitle: string;
  answered: boolean;
  /** Above the progress bar. */
  header?: ReactNode;
  content: ReactNode;
  /** Stays in view above the buttons. */
  summary?: ReactNode;
}

interface WizardProps {
  steps: WizardStep[];
  busy: boolean;
  onFinish(): void;
}

export function Wizard({ steps, busy, onFinish }: WizardProps): ReactNode {
  const [index, setIndex] = useState(0);
  const goBack = (): void => setIndex(index - 1);
  useBackButton(goBack, index > 0);
  const step = steps[index];
  if (!step) return null;
  const isLast = index === steps.length - 1;

  return (
    <Screen
      key={index}
      footer={
        <>
          {step.summary}
          <Row gap="sm">
            {index > 0 && <Button label="Back" variant="secondary" onPress={goBack} />}
            <Button
              label={isLast ? 'Finish' : 'Next'}
              grow
              busy={busy}
              disabled={!step.answered}
              onPress={isLast ? onFinish : () => setIndex(index + 1)}
            />
          </Row>
        </>
      }
    >
      {step.header}
      <Row gap="sm">
        {steps.map(({ title }, position) => (
          <Stack key={title} grow>
            <ProgressBar fraction={position <= index ? 1 : 0} height={4} />
          </Stack>
        ))}
      </Row>
      <Stack>
        <Text variant="label">
          Step {index + 1} of {steps.length}
        </Text>
        <PageTitle title={step.title} subtitle={step.subtitle} />
      </Stack>
      {step.content}
    </Screen>
  );
}
