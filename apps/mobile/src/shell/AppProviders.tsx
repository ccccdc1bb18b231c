import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../i18n/i18n';
import { LocaleContext, type Locale } from '../i18n/locale';
import { ServicesContext, type Services } from '../services/services';
import { StoresContext, usePreference } from '../stores/hooks';
import type { Stores } from '../stores/stores';
import { AppThemeProvider } from './AppThemeProvider';

interface AppProvidersProps {
  services: Services;
  stores: Stores;
  children: ReactNode;
}

export function AppProviders({ services, stores, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <AppThemeProvider>
          <AppLocaleProvider>{children}</AppLocaleProvider>
        </AppThemeProvider>
      </StoresContext>
    </ServicesContext>
  );
}

function AppLocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const language = usePreference('language');
  const { t: translate } = useTranslation(undefined, { i18n, lng: language, useSuspense: false });
  const locale = useMemo(
    (): Locale => ({ language, direction: language === 'ar' ? 'rtl' : 'ltr', translate }),
    [language, translate],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
