import { Box, Button, Stack, Text, TextInput, Title } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { normalizeTypedValue } from '@raseef/shared/publishing';
import { useMutation } from '@tanstack/react-query';
import { KeyRound } from 'lucide-react';
import type { ReactElement } from 'react';
import { createSession } from '../../api/client';
import { useSession } from '../../api/session';
import { describeError } from '../../components/ErrorCallout';
import { IconTile } from '../../components/tone';
import { useLocale } from '../../i18n/i18n';

export function SignInPage(): ReactElement {
  const { t, language } = useLocale();
  const [, setSession] = useSession();
  const signIn = useMutation({ mutationFn: createSession, onSuccess: setSession });
  const form = useForm({ initialValues: { key: '' }, validate: { key: isNotEmpty() } });
  const requestError = signIn.error && describeError(signIn.error, t, language);
  return (
    <Box component="main" maw="28rem" mx="auto" mt="8vh">
      <form onSubmit={form.onSubmit(({ key }) => signIn.mutate(normalizeTypedValue(key)))}>
        <Stack className="card" gap="lg" py="xl">
          <IconTile tone="accent" icon={KeyRound} />
          <div>
            <Title>{t('session.title')}</Title>
            <Text c="dimmed">{t('session.intro')}</Text>
          </div>
          <TextInput
            type="password"
            autoComplete="current-password"
            label={t('session.key')}
            description={t('session.keyHint')}
            {...form.getInputProps('key')}
            error={form.errors.key ? t('session.keyRequired') : requestError}
            errorProps={{ role: 'alert' }}
          />
          <Button type="submit" mih="56px" loading={signIn.isPending}>
            {t('session.signIn')}
          </Button>
        </Stack>
      </form>
    </Box>
  );
}
