import type { Variable } from '@terrace/dmn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { addParameterCommand, editParametersCommand } from '../../../commands/table/parameterCommands';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useCommand } from '../../../hooks/useCommand';
import { createThemedStyles, SPACING } from '../../../theme';
import { formatParameters } from './formatParameters';

interface ParameterListProps {
  readonly parameters: readonly Variable[];
  readonly isEditable: boolean;
}

/** The strip above the body of a BKM. */
export function ParameterList({ parameters, isEditable }: ParameterListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEmpty = parameters.length === 0;
  const { label, shortLabel, onPress } = useCommand(isEmpty ? addParameterCommand : editParametersCommand);
  if (isEmpty && !isEditable) {
    return null;
  }
  return (
    <View style={styles.strip}>
      <ScrollView style={styles.list} contentContainerStyle={styles.content}>
        <AppText variant="codeSmall" selectable>
          <AppText variant="captionStrong">{t('logic.parameters.title')} </AppText>
          {formatParameters(parameters)}
        </AppText>
      </ScrollView>
      {isEditable && <Button variant="text" label={shortLabel} accessibilityHint={label} onPress={onPress} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.bkmFill,
  },
  list: { flex: 1, maxHeight: 88 },
  content: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
}));
