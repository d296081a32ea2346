import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { EmergencySheet } from './emergency-sheet';

const EmergencySheetContext = createContext<(() => void) | null>(null);

/**
 * The sheet is no route, so it opens offline, signed out and before consent. It is mounted above
 * the screens, so it stays open when a load, a 401 or a new consent version replaces one.
 */
export function EmergencySheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback(() => {
    Keyboard.dismiss();
    setIsOpen(true);
  }, []);

  return (
    <EmergencySheetContext value={openSheet}>
      {children}
      {isOpen && <EmergencySheet onClose={() => setIsOpen(false)} />}
    </EmergencySheetContext>
  );
}

export function useOpenEmergencySheet(): () => void {
  const openSheet = use(EmergencySheetContext);
  if (!openSheet) throw new Error('useOpenEmergencySheet requires an EmergencySheetProvider');
  return openSheet;
}
