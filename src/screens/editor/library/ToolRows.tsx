import type { ConnectionKind, ElementKind } from '@terrace/dmn';
import type { Point } from '@terrace/layout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Command } from '../../../commands/command';
import { ELEMENT_TOOL_ENTRIES, findMissingVersion } from '../../../commands/diagram/toolCommands';
import { ConnectionGlyph } from '../../../components/scene/ConnectionGlyph';
import { ElementGlyph } from '../../../components/scene/ElementGlyph';
import { useCommand } from '../../../hooks/useCommand';
import { SPACING } from '../../../theme';
import { SELECT_TOOL, setTool } from '../canvas/canvasStore';
import { createElement } from '../canvas/elementActions';
import { ListRow } from '../panels/ListRow';
import { Tile, TileGrid } from '../panels/Tile';
import { useLibraryDrag, type LibraryDrag } from './useLibraryDrag';

interface ToolProps<Kind> {
  readonly kind: Kind;
  readonly command: Command;
}

interface ElementTool extends LibraryDrag {
  readonly label: string;
  readonly shortLabel: string;
  readonly isEnabled: boolean;
  readonly isActive: boolean | undefined;
  readonly disabledNote: string | undefined;
}

/** Unlike its shortcut, which waits for a position, the library adds the element at once. */
function useElementTool({ kind, command }: ToolProps<ElementKind>, direction: 'horizontal' | 'any'): ElementTool {
  const { t } = useTranslation();
  const { label, shortLabel, isEnabled, isActive } = useCommand(command);
  const firstVersion = findMissingVersion(kind);
  const drag = useLibraryDrag({
    kind,
    direction,
    isEnabled,
    onAdd(center?: Point) {
      setTool(SELECT_TOOL);
      createElement(kind, center);
    },
  });
  const disabledNote = firstVersion && t('editor.library.needsVersion', { firstVersion });
  return { ...drag, label, shortLabel, isEnabled, isActive, disabledNote };
}

export function ElementToolRow(props: ToolProps<ElementKind>): ReactNode {
  const { gesture, pressHandlers, ...tool } = useElementTool(props, 'horizontal');
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <ListRow
          {...pressHandlers}
          label={tool.label}
          title={tool.shortLabel}
          note={tool.disabledNote}
          accessibilityHint={tool.disabledNote}
          glyph={<ElementGlyph kind={props.kind} />}
          isSelected={tool.isActive}
          disabled={!tool.isEnabled}
        />
      </View>
    </GestureDetector>
  );
}

function ElementTile(props: ToolProps<ElementKind>): ReactNode {
  const { gesture, pressHandlers, ...tool } = useElementTool(props, 'any');
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.tile}>
        <Tile
          {...pressHandlers}
          label={tool.label}
          caption={tool.shortLabel}
          note={tool.disabledNote}
          accessibilityHint={tool.disabledNote}
          disabled={!tool.isEnabled}
        >
          <ElementGlyph kind={props.kind} width={40} />
        </Tile>
      </View>
    </GestureDetector>
  );
}

export function ElementTiles(): ReactNode {
  return (
    <View style={styles.tiles}>
      <TileGrid columnCount={4}>
        {ELEMENT_TOOL_ENTRIES.map(({ kind, command }) => (
          <ElementTile key={kind} kind={kind} command={command} />
        ))}
      </TileGrid>
    </View>
  );
}

/** Switches the connection's tool on, and with a second press off. */
export function ConnectionToolRow({ kind, command }: ToolProps<ConnectionKind>): ReactNode {
  const { label, shortLabel, isActive, onPress } = useCommand(command);
  return (
    <ListRow
      label={label}
      title={shortLabel}
      glyph={<ConnectionGlyph kind={kind} />}
      isSelected={isActive}
      onPress={isActive ? () => setTool(SELECT_TOOL) : onPress}
    />
  );
}

const styles = StyleSheet.create({
  tiles: { padding: SPACING.sm, paddingBottom: SPACING.xs },
  tile: { flexGrow: 1 },
});
