import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionCard } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';

import { pickAttachment, type Attachment, type Refusal } from './pick-attachment';
import { useComposer } from './use-composer';

export const ATTACHMENT_LOOKS = {
  photo: { icon: 'image', hue: 'water' },
  document: { icon: 'document-text', hue: 'plum' },
} as const;

export function AttachSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const composer = useComposer();
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function pick(kind: Attachment['kind']) {
    setRefusal(null);
    const picked = await pickAttachment(kind);
    if (typeof picked === 'string') setRefusal(picked);
    else if (picked) {
      composer.edit({ attachment: picked });
      onClose();
    }
  }

  return (
    <Sheet title={t('companion.attach.button')} text={t('companion.attach.text')} onClose={onClose}>
      {(['photo', 'document'] as const).map((kind) => (
        <OptionCard
          key={kind}
          {...ATTACHMENT_LOOKS[kind]}
          title={t(`companion.attach.${kind}`)}
          note={t(`companion.attach.${kind}Note`)}
          onPress={() => void pick(kind)}
        />
      ))}
      {refusal && <Notice kind="error" title={t(`companion.attach.refused.${refusal}`)} />}
    </Sheet>
  );
}
