import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { Screen } from '../../components/Screen';
import { useDocumentStore } from '../../store/documentStore';
import { CanvasArea } from './CanvasArea';
import { DiagramTabs } from './DiagramTabs';
import { EditorHeader } from './EditorHeader';
import { DragPreview } from './library/DragPreview';
import { EditorModals } from './panels/EditorModals';
import { LibraryPane, PropertiesPane } from './panels/Panes';
import { usePanelLifecycle } from './panels/usePanelLifecycle';

/** A component of its own, so that its subscriptions do not render the screen again. */
function PanelLifecycle(): null {
  usePanelLifecycle();
  return null;
}

/** Each part subscribes to what it shows, so an edit renders only the parts that it concerns. */
export function EditorScreen(): ReactNode {
  const version = useDocumentStore((state) => state.document?.version);
  if (version === undefined) {
    return <Screen />;
  }
  return (
    <View style={styles.column}>
      <PanelLifecycle />
      <Screen>
        <EditorHeader version={version} />
        <ReadOnlyNotice />
        <View style={styles.row}>
          <LibraryPane />
          <View style={styles.column}>
            <DiagramTabs />
            <CanvasArea />
          </View>
          <PropertiesPane />
        </View>
      </Screen>
      <DragPreview />
      <EditorModals />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
});
