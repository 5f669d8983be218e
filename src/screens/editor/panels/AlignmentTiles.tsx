import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../../commands/command';
import { ALIGN_COMMANDS, DISTRIBUTE_COMMANDS } from '../../../commands/diagram/arrangeCommands';
import { Icon } from '../../../components/Icon';
import { useCommand } from '../../../hooks/useCommand';
import { FieldGroup } from './FieldGroup';
import { Tile, TileGrid } from './Tile';

interface AlignmentTilesProps {
  /** Called before the pressed command runs. */
  onChoose?(): void;
}

function CommandTile({ command, onChoose }: AlignmentTilesProps & { readonly command: Command }): ReactNode {
  const { label, shortLabel, isEnabled, onPress } = useCommand(command);
  return (
    <Tile
      label={label}
      caption={shortLabel}
      disabled={!isEnabled}
      onPress={() => {
        onChoose?.();
        onPress();
      }}
    >
      <Icon name={command.icon} />
    </Tile>
  );
}

/** The six alignments and the two distributions. */
export function AlignmentTiles({ onChoose }: AlignmentTilesProps): ReactNode {
  const { t } = useTranslation();
  const renderTile = (command: Command): ReactNode => (
    <CommandTile key={command.id} command={command} onChoose={onChoose} />
  );
  return (
    <>
      <FieldGroup label={t('editor.arrange.align')}>
        <TileGrid columnCount={3}>{ALIGN_COMMANDS.map(renderTile)}</TileGrid>
      </FieldGroup>
      <FieldGroup label={t('editor.arrange.distribute')}>
        <TileGrid columnCount={2}>{DISTRIBUTE_COMMANDS.map(renderTile)}</TileGrid>
      </FieldGroup>
    </>
  );
}
