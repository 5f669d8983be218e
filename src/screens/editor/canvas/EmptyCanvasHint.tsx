import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ConnectionGlyph } from '../../../components/scene/ConnectionGlyph';
import { ElementGlyph } from '../../../components/scene/ElementGlyph';
import { SPACING } from '../../../theme';
import { useCanvasStore } from './canvasStore';
import { createElement } from './elementActions';
import type { Insets } from './viewport/viewport';

/** Says how to begin on a diagram without shapes. It makes way for the tap that an Add tool waits for. */
export function EmptyCanvasHint({
  insets,
  isReadOnly,
}: {
  readonly insets: Insets;
  readonly isReadOnly: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const isAdding = useCanvasStore(({ tool }) => tool.type === 'add');
  if (isAdding) return null;

  const illustration = (
    <View style={styles.illustration}>
      <ElementGlyph kind="inputData" width={72} />
      <ConnectionGlyph kind="information" width={44} />
      <ElementGlyph kind="decision" width={72} />
    </View>
  );
  return (
    <View style={[styles.hint, insets]}>
      {isReadOnly ? (
        <EmptyState
          illustration={illustration}
          title={t('canvas.empty.readOnlyTitle')}
          message={t('canvas.empty.readOnlyMessage')}
        />
      ) : (
        <EmptyState illustration={illustration} title={t('canvas.empty.title')} message={t('canvas.empty.message')}>
          <Button icon="plus" label={t('canvas.empty.addDecision')} onPress={() => createElement('decision')} />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute' },
  illustration: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
