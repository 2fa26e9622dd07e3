import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/button';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { ConfirmSheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useProfile } from '@/hooks/use-profile';
import { useSession } from '@/hooks/use-session';
import { errorText } from '@/services/error-text';

import { useChatStyles } from './chat.styles';
import { ReplyCredit } from './reply-credit';

function ClearSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { api, sync } = useSession();
  const profileId = useProfile().id;
  const clear = useMutation({
    async mutationFn() {
      await api.delete('/companion/messages', { params: { profileId } });
      await sync.now();
    },
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t('companion.clear.title')}
      text={t('companion.clear.text')}
      confirmLabel={t('companion.clear.confirm')}
      busy={clear.isPending}
      onConfirm={clear.mutate}
      onClose={onClose}
    >
      {clear.isError && <Notice kind="error" title={errorText(clear.error)} />}
    </ConfirmSheet>
  );
}

export function ChatDisclaimer({ canClear }: { canClear: boolean }) {
  const styles = useChatStyles();
  const { t } = useTranslation();
  const [clearing, setClearing] = useState(false);
  return (
    <Row style={styles.disclaimer}>
      <Icon name="information-circle" tone="action" />
      <Column fill>
        <Text variant="small" tone="supporting" maxFontSizeMultiplier={1.4}>
          {t('companion.disclaimer')}
        </Text>
        <ReplyCredit />
      </Column>
      {canClear && (
        <IconButton
          plain
          icon="trash-outline"
          tone="supporting"
          label={t('companion.clear.button')}
          onPress={() => setClearing(true)}
        />
      )}
      {clearing && <ClearSheet onClose={() => setClearing(false)} />}
    </Row>
  );
}
