import { useIsFocused } from '@react-navigation/native';
import { Activity, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type ScrollView } from 'react-native';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

import { InsightCards } from './insight-cards';
import { useRecentWeeksAhead } from './use-recent-weeks-ahead';

export function InsightScreen() {
  const { t } = useTranslation();
  const still = useReducedMotion();
  const page = useRef<ScrollView>(null);
  const [savedOpen, setSavedOpen] = useState(false);
  // A phone freezes a hidden tab. A browser keeps it running, and would redraw it at every entry.
  const hidden = !useIsFocused() && Platform.OS === 'web';

  useRecentWeeksAhead();

  return (
    <Screen
      tab
      title={t('common.tabs.insight')}
      scrollRef={page}
      actions={
        <Button
          compact
          variant="soft"
          icon="bookmark-outline"
          label={t('insight.saved.open')}
          onPress={() => setSavedOpen(true)}
        />
      }
    >
      <Activity mode={hidden ? 'hidden' : 'visible'}>
        <InsightCards
          savedOpen={savedOpen}
          onCloseSaved={() => setSavedOpen(false)}
          onShowChart={() => page.current?.scrollTo({ y: 0, animated: !still })}
        />
      </Activity>
    </Screen>
  );
}
