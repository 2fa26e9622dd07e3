import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Inset } from '@/components/card';
import { Text } from '@/components/text';
import { RADIUS, SPACE } from '@/constants/theme';
import type { CheckedReply } from '@/core/companion';
import { themedStyles } from '@/hooks/use-theme';

const useStyles = themedStyles((theme) => ({
  marked: { backgroundColor: theme.hues.caution.wash, textDecorationLine: 'underline' },
  warning: { gap: 2, padding: SPACE.sm, borderRadius: RADIUS.tile },
}));

interface Props {
  reply: CheckedReply & { hadAttachment?: boolean };
}

/** What the AI wrote, with every figure marked that the journal does not hold. */
export function ReplyText({ reply: { text, unverified, hadAttachment } }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const figures = [...new Set(unverified.map((figure) => figure.text))];
  return (
    <>
      <Text selectable>
        {text.slice(0, unverified[0]?.at)}
        {unverified.map((figure, index) => (
          <Fragment key={figure.at}>
            <Text tone="caution" style={styles.marked}>
              {figure.text}
            </Text>
            {text.slice(figure.at + figure.text.length, unverified[index + 1]?.at)}
          </Fragment>
        ))}
      </Text>
      {figures.length > 0 && (
        <Inset hue="caution" style={styles.warning}>
          <Text variant="label" tone="caution">
            {t('companion.unverified.title', { figures: figures.join(', ') })}
          </Text>
          <Text variant="small">
            {t(`companion.unverified.${hadAttachment ? 'withFile' : 'text'}`, {
              count: figures.length,
            })}
          </Text>
        </Inset>
      )}
    </>
  );
}
