import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Sheet } from '@/components/sheet';
import { useBrowserExits } from '@/components/use-browser-exits';

/** A sheet that asks before it drops what was entered. The form's state lives above it. */
export function FormSheet({
  unsaved,
  onClose,
  ...sheet
}: ComponentProps<typeof Sheet> & { unsaved: boolean }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const navigation = useNavigation();
  const browser = useBrowserExits(unsaved);
  usePreventRemove(unsaved, ({ data: { action } }) => {
    // A reset is the browser's Back, which here means the sheet, as Back does on Android.
    if (action.type !== 'RESET') return navigation.dispatch(action);
    browser.stay();
    setAsking(true);
  });

  return asking ? (
    <ConfirmSheet
      title={t('common.leave.title')}
      text={t('common.leave.text')}
      confirmLabel={t('common.leave.discard')}
      closeLabel={t('common.leave.stay')}
      onConfirm={onClose}
      onClose={() => setAsking(false)}
    />
  ) : (
    <Sheet {...sheet} onClose={unsaved ? () => setAsking(true) : onClose} />
  );
}
