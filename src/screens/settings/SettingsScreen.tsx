import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/SectionHeader';
import { useServices } from '../../hooks/useServices';
import { showSnackbar } from '../../store/overlayStore';
import { setLanguagePreference, setThemePreference } from '../../store/settingsStore';
import { AboutCard } from './AboutCard';
import { LanguagePicker } from './LanguagePicker';
import { SettingsPage } from './SettingsPage';
import { ThemePicker } from './ThemePicker';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showFailure = (): void => showSnackbar({ message: t('settings.saveFailed') });
  return (
    <SettingsPage title={t('settings.title')}>
      <SectionHeader title={t('settings.theme')} />
      <ThemePicker onSelect={(preference) => void setThemePreference(services, preference).catch(showFailure)} />
      <SectionHeader title={t('settings.language')} />
      <LanguagePicker onSelect={(language) => void setLanguagePreference(services, language).catch(showFailure)} />
      <SectionHeader title={t('settings.about')} />
      <AboutCard />
    </SettingsPage>
  );
}
