import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

// The address that opened the app stays the same for its whole life, so this remembers that it has been served.
let followed = false;

/** True while a visitor who opened the public deletion address has yet to sign in. The navigator then takes them there. */
export function useCameToDelete(): boolean {
  const [came, setCame] = useState(false);
  useEffect(() => {
    void Linking.getInitialURL().then((url) => setCame(!followed && /\/delete-account\b/.test(url ?? '')));
  }, []);
  return came;
}

export function useMarkDeletionLinkFollowed(): void {
  useEffect(() => {
    followed = true;
  }, []);
}
