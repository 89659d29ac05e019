import {
  createContext,
  useContext,
  useLayoutEffect,
  type Dispatch,
  type SetStateAction,
} from 'react';

interface SheetBusyState {
  isBusy: boolean;
  setBusyCount: Dispatch<SetStateAction<number>>;
}

export const SheetBusyContext = createContext<SheetBusyState | null>(null);

/** Locks the enclosing sheet while `isBusy`. Returns true while any of its controls locks it. */
export function useSheetBusy(isBusy = false): boolean {
  const sheet = useContext(SheetBusyContext);
  const setBusyCount = sheet?.setBusyCount;
  useLayoutEffect(() => {
    if (!isBusy || !setBusyCount) return;
    setBusyCount((count) => count + 1);
    return () => setBusyCount((count) => count - 1);
  }, [isBusy, setBusyCount]);
  return sheet?.isBusy ?? false;
}
