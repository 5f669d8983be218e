import type { DmnElement } from '@terrace/dmn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { addElementToDiagram } from '../../../commands/diagram/editCommands';
import { ElementGlyph } from '../../../components/scene/ElementGlyph';
import { selectIsReadOnly } from '../../../store/documentStore';
import { revealElement } from '../canvas/revealElement';
import { describeElement, getElementLabel } from '../elementLabels';
import { ListRow } from '../panels/ListRow';
import { closeSheet } from '../panels/panelStore';
import { TextButton } from '../panels/TextButton';
import { useEditorState } from '../useEditorState';
import { useLibraryDrag } from './useLibraryDrag';

interface ElementRowProps {
  readonly element: DmnElement;
}

/** Goes to the element, on another diagram if necessary. */
export function ElementRow({ element }: ElementRowProps): ReactNode {
  const isSelected = useEditorState((state) => state.selection.includes(element.key));
  return (
    <ListRow
      label={describeElement(element)}
      title={getElementLabel(element)}
      note={element.importName}
      glyph={<ElementGlyph kind={element.kind} />}
      isSelected={isSelected}
      onPress={() => {
        closeSheet();
        revealElement(element.key);
      }}
    />
  );
}

/** An element that has no shape on the current diagram. Its Add button is pressed, or dragged onto the canvas. */
export function AbsentElementRow({ element }: ElementRowProps): ReactNode {
  const { t } = useTranslation();
  const isReadOnly = useEditorState(selectIsReadOnly);
  const { gesture, onPress } = useLibraryDrag({
    kind: element.kind,
    direction: 'horizontal',
    isEnabled: !isReadOnly,
    onAdd: (center) => addElementToDiagram(element.key, center),
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.row}>
        <View style={styles.element}>
          <ElementRow element={element} />
        </View>
        {!isReadOnly && (
          <TextButton
            onPress={onPress}
            caption={t('editor.library.add')}
            label={t('editor.library.addLabel', { name: getElementLabel(element) })}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  element: { flex: 1 },
});
