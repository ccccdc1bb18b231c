import { Divider, Text } from '@mantine/core';
import { PART_LABELS } from '@raseef/shared/publishing';
import { History, LogOut, Megaphone, Table2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link, NavLink } from 'react-router';
import { COLLECTION_ICONS, EDITORIAL_COLLECTIONS } from '../features/records/collections';
import { useLocale } from '../i18n/i18n';

interface NavigationProps {
  publisherName: string;
  /** Applies on narrow screens only. */
  isOpen: boolean;
  onNavigate: () => void;
}

export function Navigation({ publisherName, isOpen, onNavigate }: NavigationProps): ReactElement {
  const { t, language } = useLocale();
  const sections = [
    { path: 'notices', label: PART_LABELS.notices[language], Icon: Megaphone },
    ...EDITORIAL_COLLECTIONS.map((collection) => ({
      path: collection,
      label: PART_LABELS[collection][language],
      Icon: COLLECTION_ICONS[collection],
    })),
    { path: 'tables', label: t('tables.title'), Icon: Table2 },
    { path: 'history', label: t('history.title'), Icon: History },
  ];
  return (
    <nav className="card navigation" data-open={isOpen}>
      {sections.map(({ path, label, Icon }) => (
        <NavLink key={path} to={`/${path}`} className="navigation-link" onClick={onNavigate}>
          <Icon />
          {label}
        </NavLink>
      ))}
      <Divider my="xs" color="var(--border)" />
      <Text size="sm" c="dimmed" px="md">
        {t('session.signedInAs')} <bdi>{publisherName}</bdi>
      </Text>
      <Link to="/sign-out" className="navigation-link" onClick={onNavigate}>
        <LogOut className="mirrored" />
        {t('session.signOut')}
      </Link>
    </nav>
  );
}
