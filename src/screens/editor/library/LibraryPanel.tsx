import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { listElements, listElementsNotOnDiagram, listImportedElements, type DmnElement } from '@terrace/dmn';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../../components/AppText';
import { useScrollDivider } from '../../../hooks/useScrollDivider';
import { selectIsReadOnly, type DocumentState } from '../../../store/documentStore';
import { SPACING } from '../../../theme';
import { sortElements } from '../elementLabels';
import { useEditorState } from '../useEditorState';
import { AbsentElementRow, ElementRow } from './ElementRows';
import { listLibraryItems, type LibraryItem, type LibraryVariant } from './libraryItems';
import { LibrarySection } from './LibrarySection';
import { ElementTiles, ToolRows } from './ToolRows';

const NO_ELEMENTS: readonly DmnElement[] = [];
/** How far beyond its edges the list mounts rows. */
const DRAW_DISTANCE_PT = 150;

function selectAbsentElements({ document, diagramIndex }: DocumentState): readonly DmnElement[] {
  return document === null ? NO_ELEMENTS : listElementsNotOnDiagram(document, diagramIndex);
}

const LibraryRow = memo(function LibraryRow({ item }: { readonly item: LibraryItem }): ReactNode {
  const { t } = useTranslation();
  switch (item.type) {
    case 'section':
      return <LibrarySection name={item.name} />;
    case 'toolRows':
      return <ToolRows />;
    case 'elementTiles':
      return <ElementTiles />;
    case 'element':
      return <ElementRow element={item.element} />;
    case 'absentElement':
      return <AbsentElementRow element={item.element} />;
    case 'emptyModel':
      return (
        <AppText variant="caption" color="textSecondary" style={styles.emptyMessage}>
          {t('editor.library.empty')}
        </AppText>
      );
  }
});

function renderItem({ item }: ListRenderItemInfo<LibraryItem>): ReactElement {
  return <LibraryRow item={item} />;
}

/** The kinds of element and connection to add, and the model's elements to go to. A geometry edit does not render it. */
export const LibraryPanel = memo(function LibraryPanel({ variant }: { readonly variant: LibraryVariant }): ReactNode {
  const isReadOnly = useEditorState(selectIsReadOnly);
  const ownElements = useEditorState(({ document }) => (document ? listElements(document) : NO_ELEMENTS));
  const importedElements = useEditorState(({ document }) => (document ? listImportedElements(document) : NO_ELEMENTS));
  const absentElements = useEditorState(useShallow(selectAbsentElements));
  const items = useMemo(() => {
    const elements = sortElements([...ownElements, ...importedElements]);
    return listLibraryItems({ variant, isReadOnly, elements, absentElements });
  }, [variant, isReadOnly, ownElements, importedElements, absentElements]);
  const { divider, scrollProps } = useScrollDivider();
  return (
    <>
      {divider}
      <FlashList
        {...scrollProps}
        data={items}
        drawDistance={DRAW_DISTANCE_PT}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles[variant]}
      />
    </>
  );
});

const styles = StyleSheet.create({
  pane: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  sheet: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  emptyMessage: { paddingHorizontal: SPACING.sm },
});
