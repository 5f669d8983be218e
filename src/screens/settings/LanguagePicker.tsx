import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../i18n/languages';
import { useSettingsStore } from '../../store/settingsStore';
import { SettingsRow } from './SettingsRow';

export function LanguagePicker({ onSelect }: { onSelect(language: Language | null): void }): ReactNode {
  const { t } = useTranslation();
  const languagePreference = useSettingsStore((state) => state.languagePreference);
  return (
    <Card role="radiogroup" aria-label={t('settings.language')}>
      {[null, ...LANGUAGES].map((language) => (
        <Fragment key={language ?? 'system'}>
          {language !== null && <Divider />}
          <SettingsRow
            role="radio"
            aria-checked={language === languagePreference}
            accessibilityLanguage={language ?? undefined}
            label={language === null ? t('settings.systemLanguage') : LANGUAGE_NAMES[language]}
            onPress={() => onSelect(language)}
          >
            {language === languagePreference && <Icon name="check-circle" color="primary" size={20} />}
          </SettingsRow>
        </Fragment>
      ))}
    </Card>
  );
}
