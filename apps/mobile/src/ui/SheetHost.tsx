import { PortalProvider } from '@gorhom/portal';
import without from 'lodash/without';
import { createContext, useEffect, useId, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useProvided } from '../utils/useProvided';
import { Stack } from './Stack';

interface SheetStack {
  /** The open sheets, from the bottom to the top. */
  sheetIds: string[];
}

const SheetStackContext = createContext<StoreApi<SheetStack> | null>(null);

/** Draws sheets over its children, and hides those from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore<SheetStack>(() => ({ sheetIds: [] })));
  const hasOpenSheet = useStore(store, ({ sheetIds }) => sheetIds.length > 0);
  return (
    <SheetStackContext value={store}>
      <PortalProvider>
        {/* If collapsable, each change of aria-hidden would re-parent the native screen stack. */}
        <Stack grow collapsable={false} aria-hidden={hasOpenSheet}>
          {children}
        </Stack>
      </PortalProvider>
    </SheetStackContext>
  );
}

/** Keeps the calling sheet on the stack while it is mounted. */
export function useSheetStackEntry(): { isCovered: boolean } {
  const store = useProvided(SheetStackContext);
  const sheetId = useId();

  useEffect(() => {
    store.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () => store.setState(({ sheetIds }) => ({ sheetIds: without(sheetIds, sheetId) }));
  }, [store, sheetId]);

  const isCovered = useStore(
    store,
    ({ sheetIds }) => sheetIds.includes(sheetId) && sheetIds.at(-1) !== sheetId,
  );
  return { isCovered };
}
