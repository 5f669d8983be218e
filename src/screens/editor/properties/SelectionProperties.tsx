import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { CONTAINER_COMMANDS } from '../../../commands/diagram/containerCommands';
import { deleteCommand, duplicateCommand } from '../../../commands/diagram/editCommands';
import { AppText } from '../../../components/AppText';
import { ConnectionGlyph } from '../../../components/scene/ConnectionGlyph';
import { ElementGlyph } from '../../../components/scene/ElementGlyph';
import { selectIsReadOnly, type DocumentState } from '../../../store/documentStore';
import { SPACING } from '../../../theme';
import { ELEMENT_KIND_ORDER } from '../displayOrder';
import { AlignmentTiles } from '../panels/AlignmentTiles';
import { selectResolvedSelection } from '../selection';
import { useEditorState } from '../useEditorState';
import { PanelActions } from './PanelActions';

/** Counts the selected elements, in the order of `ELEMENT_KIND_ORDER`. */
function selectElementCounts(state: DocumentState): number[] {
  const { elements } = selectResolvedSelection(state);
  return ELEMENT_KIND_ORDER.map((kind) => elements.filter((element) => element.kind === kind).length);
}

interface CountRowProps {
  readonly glyph: ReactNode;
  readonly label: string;
  readonly count: number | undefined;
}

function CountRow({ glyph, label, count }: CountRowProps): ReactNode {
  if (!count) {
    return null;
  }
  return (
    <View accessible style={styles.row}>
      {glyph}
      <AppText style={styles.label}>{label}</AppText>
      <AppText variant="bodyStrong">{count}</AppText>
    </View>
  );
}

/** What a selection of several items holds, and what can be done with all of them. */
export function SelectionProperties(): ReactNode {
  const { t } = useTranslation();
  const isReadOnly = useEditorState(selectIsReadOnly);
  const elementCounts = useEditorState(useShallow(selectElementCounts));
  const connectionCount = useEditorState((state) => selectResolvedSelection(state).connections.length);
  return (
    <>
      <View style={styles.counts}>
        {ELEMENT_KIND_ORDER.map((kind, index) => (
          <CountRow
            key={kind}
            glyph={<ElementGlyph kind={kind} />}
            label={t(`common.elementKinds.${kind}`)}
            count={elementCounts[index]}
          />
        ))}
        <CountRow
          glyph={<ConnectionGlyph kind="information" />}
          label={t('editor.properties.connection')}
          count={connectionCount}
        />
      </View>
      {!isReadOnly && <AlignmentTiles />}
      <PanelActions commands={CONTAINER_COMMANDS} />
      <PanelActions commands={[duplicateCommand, deleteCommand]} />
    </>
  );
}

const styles = StyleSheet.create({
  counts: { gap: SPACING.sm, marginBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
