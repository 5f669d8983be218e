import type { ConnectionKind, ElementKind } from '@terrace/dmn';
import type { Point } from '@terrace/layout';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Command } from '../../../commands/command';
import {
  CONNECTION_TOOL_ENTRIES,
  ELEMENT_TOOL_ENTRIES,
  findMissingVersion,
} from '../../../commands/diagram/toolCommands';
import { AppText } from '../../../components/AppText';
import { ConnectionGlyph } from '../../../components/scene/ConnectionGlyph';
import { ElementGlyph } from '../../../components/scene/ElementGlyph';
import { useCommand } from '../../../hooks/useCommand';
import { useTooltip } from '../../../hooks/useTooltip';
import { SPACING } from '../../../theme';
import { SELECT_TOOL, setTool } from '../canvas/canvasStore';
import { createElement } from '../canvas/elementActions';
import { ListRow, type ListRowProps } from '../panels/ListRow';
import { Tile, TileGrid } from '../panels/Tile';
import { useIsSheetDocked } from '../panels/useIsSheetDocked';
import { LibrarySection } from './LibrarySection';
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
}

/** Unlike its shortcut, which waits for a position, the library adds the element at once. */
function useElementTool({ kind, command }: ToolProps<ElementKind>, direction: 'horizontal' | 'any'): ElementTool {
  const { label, shortLabel, isEnabled, isActive } = useCommand(command);
  const drag = useLibraryDrag({
    kind,
    direction,
    isEnabled,
    onAdd(center?: Point) {
      setTool(SELECT_TOOL);
      createElement(kind, center);
    },
  });
  return { ...drag, label, shortLabel, isEnabled, isActive };
}

/** Shows the tool's shortcut on hover. */
function ToolRow({ command, ...rowProps }: ListRowProps & { readonly command: Command }): ReactNode {
  const viewRef = useRef<View>(null);
  const { onHoverIn, onHoverOut } = useTooltip(viewRef, rowProps.label, command.shortcut);
  return <ListRow {...rowProps} ref={viewRef} onHoverIn={onHoverIn} onHoverOut={onHoverOut} onPressIn={onHoverOut} />;
}

function ElementToolRow({ kind, command }: ToolProps<ElementKind>): ReactNode {
  const { t } = useTranslation();
  const tool = useElementTool({ kind, command }, 'horizontal');
  const firstVersion = findMissingVersion(kind);
  return (
    <GestureDetector gesture={tool.gesture} touchAction="pan-y">
      <View collapsable={false}>
        <ToolRow
          command={command}
          label={tool.label}
          title={tool.shortLabel}
          glyph={<ElementGlyph kind={kind} />}
          isSelected={tool.isActive}
          disabled={!tool.isEnabled}
          onPress={tool.onPress}
        />
        {firstVersion && (
          <AppText variant="caption" color="textSecondary" style={styles.rowNote}>
            {t('editor.library.needsVersion', { firstVersion })}
          </AppText>
        )}
      </View>
    </GestureDetector>
  );
}

/** Switches the connection's tool on, and with a second press off. */
function ConnectionToolRow({ kind, command }: ToolProps<ConnectionKind>): ReactNode {
  const { label, shortLabel, isActive, onPress } = useCommand(command);
  return (
    <ToolRow
      command={command}
      label={label}
      title={shortLabel}
      glyph={<ConnectionGlyph kind={kind} />}
      isSelected={isActive}
      onPress={isActive ? () => setTool(SELECT_TOOL) : onPress}
    />
  );
}

export function ToolRows(): ReactNode {
  return (
    <>
      <LibrarySection name="elements" />
      {ELEMENT_TOOL_ENTRIES.map(({ kind, command }) => (
        <ElementToolRow key={kind} kind={kind} command={command} />
      ))}
      <LibrarySection name="connections" />
      {CONNECTION_TOOL_ENTRIES.map(({ kind, command }) => (
        <ConnectionToolRow key={kind} kind={kind} command={command} />
      ))}
    </>
  );
}

function ElementTile(props: ToolProps<ElementKind>): ReactNode {
  // A docked sheet has the canvas beside it, and its tiles may fill the list, which must still scroll.
  const isDocked = useIsSheetDocked();
  const tool = useElementTool(props, isDocked ? 'horizontal' : 'any');
  return (
    <GestureDetector gesture={tool.gesture} touchAction={isDocked ? 'pan-y' : 'none'}>
      <View collapsable={false} style={styles.tile}>
        <Tile label={tool.label} caption={tool.shortLabel} disabled={!tool.isEnabled} onPress={tool.onPress}>
          <ElementGlyph kind={props.kind} width={40} />
        </Tile>
      </View>
    </GestureDetector>
  );
}

function VersionNote({ kind }: { readonly kind: ElementKind }): ReactNode {
  const { t } = useTranslation();
  const firstVersion = findMissingVersion(kind);
  if (firstVersion === undefined) {
    return null;
  }
  return (
    <AppText variant="caption" color="textSecondary">
      {t('editor.library.kindNeedsVersion', { kind: t(`common.elementKinds.${kind}`), firstVersion })}
    </AppText>
  );
}

export function ElementTiles(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.tiles}>
      <TileGrid maxColumnCount={4} captions={ELEMENT_TOOL_ENTRIES.map(({ kind }) => t(`common.elementKinds.${kind}`))}>
        {ELEMENT_TOOL_ENTRIES.map(({ kind, command }) => (
          <ElementTile key={kind} kind={kind} command={command} />
        ))}
      </TileGrid>
      {ELEMENT_TOOL_ENTRIES.map(({ kind }) => (
        <VersionNote key={kind} kind={kind} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.sm, padding: SPACING.sm, paddingBottom: 0 },
  tile: { flexGrow: 1 },
  // Beneath the row's title, and outside the row so that it is not dimmed with it.
  rowNote: { marginTop: -SPACING.md, marginLeft: 50, marginBottom: SPACING.xs },
});
