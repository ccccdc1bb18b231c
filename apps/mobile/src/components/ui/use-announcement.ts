import { createContext, useContext, useEffect } from 'react';
import { useServices } from '../../services/services';

interface ScreenFocus {
  isFocused(): boolean;
  addListener(type: 'focus', listener: () => void): () => void;
}

/** The enclosing screen, if any. Screens stay mounted behind the one in front. */
export const ScreenFocusContext = createContext<ScreenFocus | undefined>(undefined);

/** Speaks each new `message` once through the screen reader, when its screen is in front. */
export function useAnnouncement(message: string | undefined): void {
  const { feedback } = useServices();
  const screen = useContext(ScreenFocusContext);
  useEffect(() => {
    if (message === undefined) return;
    if (!screen || screen.isFocused()) return void feedback.announce(message);
    const unsubscribe = screen.addListener('focus', () => {
      unsubscribe();
      feedback.announce(message);
    });
    return unsubscribe;
  }, [feedback, message, screen]);
}
