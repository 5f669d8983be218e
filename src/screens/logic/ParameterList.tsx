import type { Variable } from '@terrace/dmn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createThemedStyles, SPACING } from '../../theme';

export function formatParameters(parameters: readonly Variable[]): string {
  return `(${parameters.map(({ name, typeRef }) => (typeRef ? `${name}: ${typeRef}` : name)).join(', ')})`;
}

/** The parameters of a BKM, which are read-only. */
export function ParameterList({ parameters }: { readonly parameters: readonly Variable[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.content}>
        <AppText variant="captionStrong">{t('logic.parameters')}</AppText>
        <AppText variant="codeSmall" selectable>
          {formatParameters(parameters)}
        </AppText>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.bkmFill },
  content: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
