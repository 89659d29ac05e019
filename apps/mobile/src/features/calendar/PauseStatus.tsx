import type { LocalDate, Pause } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { resumeTraining } from '../../actions/plan';
import { Button } from '../../ui';
import { formatDate } from '../../utils/format';
import { useAccount, useAction } from '../data';

const DATE_FORMAT = 'ddd D MMM';

/** "Paused from Mon 8 Jun until you resume" */
export function describePause({ firstDay, lastDay }: Pause, today: LocalDate): string {
  const start = firstDay > today ? ` from ${formatDate(firstDay, DATE_FORMAT)}` : '';
  const end = lastDay ? `through ${formatDate(lastDay, DATE_FORMAT)}` : 'until you resume';
  return `Paused${start} ${end}`;
}

interface EndPauseButtonProps {
  pause: Pause;
  grow?: boolean;
  onEnded?(): void;
}

export function EndPauseButton({ pause, grow, onEnded }: EndPauseButtonProps): ReactNode {
  const resume = useAction(resumeTraining, onEnded);
  const label = pause.firstDay > useAccount().today() ? 'Cancel pause' : 'Resume training';
  return <Button label={label} grow={grow} busy={resume.busy} onPress={resume.run} />;
}
