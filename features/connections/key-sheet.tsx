import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/button';
import { FormText } from '@/components/form-fields';
import { Sheet } from '@/components/sheet';
import { providerKeySchema, type ProviderId } from '@/core/schemas';
import { useZodForm } from '@/hooks/use-zod-form';
import { errorCodeOf } from '@/services/api/api-error';

import { refusalText } from './refusal-text';
import { useConnect } from './use-connection-calls';

const formSchema = z.object({ key: providerKeySchema });

export function KeySheet({ provider, onClose }: { provider: ProviderId; onClose: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useZodForm(formSchema, { key: '' });
  const connect = useConnect();
  const name = t(`connections.providers.${provider}.name`);
  const hints: Partial<Record<ProviderId, string>> = t('connections.key.hints', {
    returnObjects: true,
  });

  const onError = (error: unknown) =>
    setError('key', {
      message:
        errorCodeOf(error) === 'provider_refused'
          ? t('connections.key.refused', { name })
          : refusalText(error),
    });
  const submit = handleSubmit(({ key }) =>
    connect.mutate({ provider, key }, { onSuccess: onClose, onError }),
  );

  return (
    <Sheet
      title={t('connections.key.title', { name })}
      text={t('connections.key.text')}
      onClose={onClose}
    >
      <FormText
        control={control}
        name="key"
        label={t('connections.key.label')}
        hint={hints[provider]}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button label={t('connections.connect')} busy={connect.isPending} onPress={submit} />
    </Sheet>
  );
}
