import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, DoubleTapGuard, IconButton, Row } from '../../ui';
import { useSettings } from '../data';
import { useReminderSettings } from '../settings/useReminderSettings';

/** Render it during a rest. It shows until it is answered, unless notifications are already decided. */
export function RestReminderOffer(): ReactNode {
  const { restReminder } = useSettings();
  const { permission, setRestReminder } = useReminderSettings();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  if (restReminder !== 'unasked' || permission !== 'unasked' || isTyping) return null;

  return (
    <DoubleTapGuard>
      <Row gap="xs">
        <Button
          small
          grow
          variant="secondary"
          icon="notifications-outline"
          label="Remind me when a rest ends"
          onPress={() => setRestReminder.run(true)}
        />
        <IconButton
          icon="close"
          tone="muted"
          label="No rest reminder"
          onPress={() => setRestReminder.run(false)}
        />
      </Row>
    </DoubleTapGuard>
  );
}
