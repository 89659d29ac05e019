import type { ReactNode } from 'react';

import type { SessionSource } from '../../actions/workout';
import { Button, type ButtonProps } from '../../ui';
import { useAccess } from '../data';
import { useStartSession } from './useStartSession';

interface StartButtonProps extends Pick<ButtonProps, 'spokenLabel' | 'variant' | 'small' | 'grow'> {
  source: SessionSource;
  label?: string;
}

export function StartButton({ source, label = 'Start', ...look }: StartButtonProps): ReactNode {
  const start = useStartSession();
  return (
    <Button
      label={label}
      icon={useAccess() === 'active' ? 'play' : 'lock-closed'}
      onPress={() => start.run(source)}
      {...look}
    />
  );
}
