import { PortalProvider } from '@gorhom/portal';
import without from 'lodash/without';
import { createContext, useEffect, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useProvided } from '../utils/useProvided';
import { Stack } from './Stack';

const TAP_GUARD_MS = 500;
const TAP_GUARD_RADIUS = 56;

interface Position {
  left: number;
  top: number;
}

interface SheetStack {
  /** The open sheets, from the bottom to the top. */
  sheetIds: string[];
  lastTouch: Position | null;
  /** Where touches are blocked, because a tap there has just opened or closed a sheet. */
  guardPosition: Position | null;
}

const SheetStackContext = createContext<StoreApi<SheetStack> | null>(null);

/** Draws sheets over its children, and hides those from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() =>
    createStore<SheetStack>(() => ({ sheetIds: [], lastTouch: null, guardPosition: null })),
  );
  const hasOpenSheet = useStore(store, ({ sheetIds }) => sheetIds.length > 0);

  function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
    store.setState({ lastTouch: { left: nativeEvent.pageX, top: nativeEvent.pageY } });
    return false;
  }

  return (
    <SheetStackContext value={store}>
      <View style={styles.host} onStartShouldSetResponderCapture={recordTouch}>
        <PortalProvider>
          {/* If collapsable, each change of aria-hidden would re-parent the native screen stack. */}
          <Stack grow collapsable={false} aria-hidden={hasOpenSheet}>
            {children}
          </Stack>
        </PortalProvider>
        <TapGuard store={store} />
      </View>
    </SheetStackContext>
  );
}

/** Absorbs the second tap of a double tap. The rest of the screen responds at once. */
function TapGuard({ store }: { store: StoreApi<SheetStack> }): ReactNode {
  const position = useStore(store, ({ guardPosition }) => guardPosition);
  useEffect(() => {
    if (!position) return;
    const timer = setTimeout(() => store.setState({ guardPosition: null }), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [store, position]);
  return (
    position && (
      <View style={styles.guardLayer}>
        <View collapsable={false} style={[styles.guard, position]} />
      </View>
    )
  );
}

/** Keeps the calling sheet on the stack while it is mounted. */
export function useSheetStackEntry(): { isCovered: boolean } {
  const store = useProvided(SheetStackContext);
  const sheetId = useId();

  // A layout effect, so that the guard is in the same frame as the sheet's arrival or removal.
  useLayoutEffect(() => {
    const updateStack = (getSheetIds: (sheetIds: string[]) => string[]): void =>
      store.setState(({ sheetIds, lastTouch }) => ({
        sheetIds: getSheetIds(sheetIds),
        // A new object restarts the guard's timer.
        guardPosition: lastTouch && { ...lastTouch },
      }));
    updateStack((sheetIds) => [...sheetIds, sheetId]);
    return () => updateStack((sheetIds) => without(sheetIds, sheetId));
  }, [store, sheetId]);

  const isCovered = useStore(
    store,
    ({ sheetIds }) => sheetIds.includes(sheetId) && sheetIds.at(-1) !== sheetId,
  );
  return { isCovered };
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  guardLayer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  guard: {
    position: 'absolute',
    width: 2 * TAP_GUARD_RADIUS,
    height: 2 * TAP_GUARD_RADIUS,
    margin: -TAP_GUARD_RADIUS,
  },
});
