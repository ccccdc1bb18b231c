import { readSessionStorageValue, useSessionStorage } from '@mantine/hooks';

export interface Session {
  key: string;
  publisherName: string;
}

// Session storage ends with the tab, so a key is not left behind on a shared computer.
const STORAGE_OPTIONS = { key: 'raseef-desk-session', defaultValue: null };

export function readSession(): Session | null {
  return readSessionStorageValue<Session | null>(STORAGE_OPTIONS);
}

export function useSession(): [Session | null, (session: Session | null) => void] {
  const [session, setSession] = useSessionStorage<Session | null>({
    ...STORAGE_OPTIONS,
    getInitialValueInEffect: false,
  });
  return [session, setSession];
}
