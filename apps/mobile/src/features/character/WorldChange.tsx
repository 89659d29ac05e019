import type { World } from '@tokkun/contract';
import { useState, type ReactNode } from 'react';

import { changeTheme } from '../../actions/game/changeTheme';
import { Button, ConfirmSheet } from '../../ui';
import { useAction } from '../data';

interface WorldChangeProps {
  from: World;
  to: World;
  onChanged(): void;
}

/** The button that moves the character to another world, once they have been told the cost. */
export function WorldChange({ from, to, onChanged }: WorldChangeProps): ReactNode {
  const [asking, setAsking] = useState(false);
  const change = useAction(changeTheme, onChanged);
  const staying = from.id === to.id;

  return (
    <>
      <Button
        label={staying ? `You are in ${from.name}` : `Enter ${to.name}`}
        disabled={staying}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={`Leave ${from.name}?`}
          message={`The story restarts at chapter 1 in ${to.name}, and it will restart again if you come back. You keep your XP, rank, stats and titles, and the damage dealt this week.`}
          confirmLabel="Change world"
          busy={change.busy}
          onConfirm={() => change.run(to.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
