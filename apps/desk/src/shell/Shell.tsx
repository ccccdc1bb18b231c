import { ActionIcon, Stack, Text } from '@mantine/core';
import { useDisclosure, useNetwork } from '@mantine/hooks';
import { Menu, WifiOff, X } from 'lucide-react';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { useSession } from '../api/session';
import { Callout } from '../components/tone';
import { SignInPage } from '../features/session/SignInPage';
import { useLocale } from '../i18n/i18n';
import { Header } from './Header';
import { Navigation } from './Navigation';

export function Shell(): ReactElement {
  const { t } = useLocale();
  const [session] = useSession();
  const [isMenuOpen, menu] = useDisclosure();
  const { online } = useNetwork();
  return (
    <div className="shell">
      <Header>
        {session && (
          <ActionIcon
            hiddenFrom="md"
            aria-label={t('shell.menu')}
            aria-expanded={isMenuOpen}
            onClick={menu.toggle}
          >
            {isMenuOpen ? <X /> : <Menu />}
          </ActionIcon>
        )}
      </Header>
      {session ? (
        <div className="shell-body">
          <Navigation
            publisherName={session.publisherName}
            isOpen={isMenuOpen}
            onNavigate={menu.close}
          />
          <Stack component="main" gap="lg">
            {!online && (
              <Callout tone="warning" icon={WifiOff} role="alert" title={t('shell.offline')}>
                <Text size="sm">{t('shell.offlineHint')}</Text>
              </Callout>
            )}
            <Outlet />
          </Stack>
        </div>
      ) : (
        <SignInPage />
      )}
    </div>
  );
}
