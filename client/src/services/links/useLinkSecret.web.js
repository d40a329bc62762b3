import {useEffect, useState} from 'react';

const secretIn = url => new URL(url).hash.slice(1);

// The secret is the address's fragment. A second link, opened in the same tab,
// changes only that and loads no page.
export function useLinkSecret() {
  const [secret, setSecret] = useState(() => secretIn(window.location.href));
  useEffect(() => {
    const follow = ({newURL}) => setSecret(secretIn(newURL));
    window.addEventListener('hashchange', follow);
    return () => window.removeEventListener('hashchange', follow);
  }, []);
  return secret;
}
