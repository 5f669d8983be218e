import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../theme';
import { packages, texts } from './licenses.json';
import { SettingsPage } from './SettingsPage';
import { SettingsRow } from './SettingsRow';

/** Joins the lines that license files wrap at about 80 columns, and keeps paragraphs and list items apart. */
function unwrapLines(text: string): string {
  return text.replace(/^[ \t]+/gm, '').replace(/(?<=[^\n]{50})\n(?=[^\n*\-\d])/g, ' ');
}

function PackageRow({ name, license, textIndex }: (typeof packages)[number]): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <SettingsRow
        label={name}
        accessibilityHint={license}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <AppText variant="caption" color="textSecondary" style={styles.license}>
          {license}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </SettingsRow>
      {isExpanded && (
        <AppText variant="caption" color="textSecondary" selectable style={styles.text}>
          {unwrapLines(texts[textIndex] ?? '') || t('settings.licenseWithoutText', { license })}
        </AppText>
      )}
    </>
  );
}

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('settings.licenses')} subtitle={t('settings.licenseCount', { count: packages.length })}>
      <Card style={styles.card}>
        {packages.map((licensedPackage, index) => (
          <Fragment key={licensedPackage.name}>
            {index > 0 && <Divider />}
            <PackageRow {...licensedPackage} />
          </Fragment>
        ))}
      </Card>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.lg },
  license: { maxWidth: '35%', textAlign: 'right' },
  text: { padding: SPACING.lg, paddingTop: SPACING.sm },
});
