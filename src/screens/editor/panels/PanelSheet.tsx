import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListActivity } from '../../../components/ListActivity';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { selectIsReadOnly, useDocumentStore } from '../../../store/documentStore';
import { LibraryPanel } from '../library/LibraryPanel';
import { PropertiesHeading } from '../properties/PropertiesHeading';
import { PropertiesPanel } from '../properties/PropertiesPanel';
import { PanelHeading } from './PanelHeading';
import { closeSheet, type Panel } from './panelStore';
import { useIsSheetDocked } from './useIsSheetDocked';

export const DOCKED_SHEET_WIDTH_PT = 360;

interface PanelSheetProps {
  readonly panel: Panel;
  onHeightChange(heightPt: number): void;
}

function LibraryHeading(): ReactNode {
  const { t } = useTranslation();
  return useDocumentStore(selectIsReadOnly) ? (
    <PanelHeading title={t('editor.library.elements')} />
  ) : (
    <PanelHeading title={t('editor.library.sheetTitle')} subtitle={t('editor.library.sheetHint')} />
  );
}

/** Hosts a panel on a phone. The canvas stays usable beside it. */
export function PanelSheet({ panel, onHeightChange }: PanelSheetProps): ReactNode {
  const { t } = useTranslation();
  const isDocked = useIsSheetDocked();
  const isLibrary = panel === 'library';
  return (
    <View
      role="region"
      aria-label={t(`editor.commands.${panel}`)}
      style={[styles.area, isDocked ? styles.docked : styles.fullWidth]}
    >
      <BottomSheet
        header={isLibrary ? <LibraryHeading /> : <PropertiesHeading />}
        maxHeight={isDocked ? '98%' : '62%'}
        isFullHeight={isLibrary}
        onHeightChange={onHeightChange}
        onClose={closeSheet}
      >
        {isLibrary ? (
          <ListActivity>
            <LibraryPanel variant="sheet" />
          </ListActivity>
        ) : (
          <PropertiesPanel horizontalPadding={20} />
        )}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  fullWidth: { left: 0 },
  docked: { width: DOCKED_SHEET_WIDTH_PT },
});
