import { useEffect, useRef } from 'react';

import { holdPage } from '@/services/hold-page';

/** Guards the ways out of a form that the navigator cannot hold back: Back, reload and close. */
export function useBrowserExits(unsaved: boolean): { stay: () => void } {
  const formPath = useRef<string>(null);

  useEffect(() => {
    if (!unsaved) return;
    formPath.current = location.pathname;
    return holdPage();
  }, [unsaved]);

  return {
    stay() {
      // Back has moved the history already. Left there, the next Back would go one page too far.
      if (location.pathname !== formPath.current) history.forward();
    },
  };
}
