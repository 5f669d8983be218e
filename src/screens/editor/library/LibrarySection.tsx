import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../components/SectionHeader';
import { SPACING } from '../../../theme';

interface LibrarySectionProps {
  readonly name: 'elements' | 'connections' | 'inModel' | 'notOnDiagram';
}

export function LibrarySection({ name }: LibrarySectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <SectionHeader title={t(`editor.library.${name}`)} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { paddingHorizontal: SPACING.xs } });
