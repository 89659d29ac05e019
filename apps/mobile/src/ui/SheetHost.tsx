import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { useProvided } from '../utils/useProvided';
import { Stack } from './Stack';

const OpenSheetsContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws sheets over its children, and hides those from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [openSheets, setOpenSheets] = useState(0);
  return (
    <OpenSheetsContext value={setOpenSheets}>
      <PortalProvider>
        <Stack grow aria-hidden={openSheets > 0}>
          {children}
        </Stack>
      </PortalProvider>
    </OpenSheetsContext>
  );
}

export function useCoverApp(): void {
  const setOpenSheets = useProvided(OpenSheetsContext);
  useEffect(() => {
    setOpenSheets((count) => count + 1);
    return () => setOpenSheets((count) => count - 1);
  }, [setOpenSheets]);
}
