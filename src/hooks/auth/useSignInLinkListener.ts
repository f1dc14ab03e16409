import { useLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../context/ServicesContext';

/** Calls `onLink` once for each sign-in link that starts the app or reaches it while it runs. */
export function useSignInLinkListener(onLink: (link: string) => void): void {
  const { auth } = useServices();
  const url = useLinkingURL();
  const handleLink = useEffectEvent(onLink);

  useEffect(() => {
    if (url && auth.claimLink(url)) handleLink(url);
  }, [auth, url]);
}
