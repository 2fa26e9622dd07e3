import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from './screen';
import { ConfirmSheet } from './sheet';
import { useBrowserExits } from './use-browser-exits';

/** Asks before a form with unsaved input is left. Render `question`; call `leave` after saving. */
export function useLeaveGuard(unsaved: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const free = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const browser = useBrowserExits(unsaved);

  usePreventRemove(unsaved, ({ data }) =>
    free.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  const leave = (go = goBack) => {
    free.current = true;
    go();
  };
  const stay = () => {
    setHeld(null);
    browser.stay();
  };
  const question = held && (
    <ConfirmSheet
      title={t('common.leave.title')}
      text={t('common.leave.text')}
      confirmLabel={t('common.leave.discard')}
      closeLabel={t('common.leave.stay')}
      onConfirm={() => navigation.dispatch(held)}
      onClose={stay}
    />
  );
  return { leave, question };
}
