import type { ReactNode } from 'react';

import { Button, Row, Text } from '../../ui';
import { useAuthState, useBackend, useTask } from '../data';

/** Lets someone who mistyped their address leave before Settings is reachable. */
export function SignedInAs(): ReactNode {
  const email = useAuthState().signIn?.user.email;
  const signOut = useTask(useBackend().auth.signOut);
  return (
    <Row gap="sm">
      <Text variant="caption" grow>
        Signed in as {email}
      </Text>
      <Button label="Sign out" variant="plain" small onPress={signOut.run} />
    </Row>
  );
}
