import type { Variable } from '@terrace/dmn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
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
    <ScrollView style={styles.strip} contentContainerStyle={styles.content}>
      <AppText variant="codeSmall" selectable>
        <AppText variant="captionStrong">{t('logic.parameters')} </AppText>
        {formatParameters(parameters)}
      </AppText>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: 88,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.bkmFill,
  },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));
