import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

import { InsightCards } from './insight-cards';

export function InsightScreen() {
  const { t } = useTranslation();
  const still = useReducedMotion();
  const page = useRef<ScrollView>(null);
  const [savedOpen, setSavedOpen] = useState(false);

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
      <InsightCards
        savedOpen={savedOpen}
        onCloseSaved={() => setSavedOpen(false)}
        onShowChart={() => page.current?.scrollTo({ y: 0, animated: !still })}
      />
    </Screen>
  );
}
