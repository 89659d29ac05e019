import type { ReactNode } from 'react';

import { Button, Notice, Spinner } from '../../ui';

interface LoadedProps<View> {
  read: { data: View | undefined; isError: boolean; refetch(): unknown };
  children(view: View): ReactNode;
}

/** Draws what was read, or else its loading or error state. */
export function Loaded<View>({ read, children }: LoadedProps<View>): ReactNode {
  if (read.isError) {
    return (
      <Notice
        icon="alert-circle-outline"
        title="This could not be loaded"
        message="Nothing is lost. Try again, or restart Tokkun."
      >
        <Button label="Try again" variant="secondary" onPress={() => read.refetch()} />
      </Notice>
    );
  }
  return read.data === undefined ? <Spinner /> : children(read.data);
}
