import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectIsReadOnly, useDocumentStore } from '../store/documentStore';
import { Banner } from './Banner';

/** A strip for below the header. It renders nothing while the open document is editable. */
export function ReadOnlyNotice(): ReactNode {
  const { t } = useTranslation();
  const isReadOnly = useDocumentStore(selectIsReadOnly);
  if (!isReadOnly) {
    return null;
  }
  return (
    <Banner
      icon="lock-outline"
      title={t('files.readOnly.title')}
      message={t('files.readOnly.message')}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { borderRadius: 0 } });
