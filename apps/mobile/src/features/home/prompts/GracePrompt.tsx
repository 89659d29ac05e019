import type { ReactNode } from 'react';

import { useGraceEnd } from '../../paywall/useGraceEnd';
import { formatMoment } from '../../transfer/formatMoment';
import { PromptCard, type PromptProps } from './PromptCard';

export function GracePrompt({ fallback }: PromptProps): ReactNode {
  const graceEnd = useGraceEnd();
  if (graceEnd === null) return fallback;
  return (
    <PromptCard
      icon="cloud-offline"
      title="Go online to keep training"
      message={`Tokkun needs to check your subscription by ${formatMoment(graceEnd)}.`}
    />
  );
}
