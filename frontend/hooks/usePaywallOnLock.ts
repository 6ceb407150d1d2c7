// Opens the Paywall, once, when a paid part turns out to be locked as it opens.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAccess } from './useSubscription';

/** A free pupil who arrives by an address, without having `tapped`, only gets the preview. */
export function usePaywallOnLock(status: string, tapped: boolean): void {
  const navigation = useNavigation();
  const access = useAccess();
  const expectsContent = useRef(tapped || access === 'premium');
  useEffect(() => {
    if (status === 'loading' || !expectsContent.current) return;
    expectsContent.current = false;
    if (status === 'locked' && access !== 'unverified' && navigation.isFocused())
      navigation.navigate('Paywall');
  }, [status, access, navigation]);
}
