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
  const renderGrid = (commands: readonly Command[], maxColumnCount: number): ReactNode => (
    <TileGrid
      maxColumnCount={maxColumnCount}
      captions={commands.map(({ shortLabelKey, labelKey }) => t(shortLabelKey ?? labelKey))}
    >
      {commands.map((command) => (
        <CommandTile key={command.id} command={command} onChoose={onChoose} />
      ))}
    </TileGrid>
  );
  return (
    <>
      <FieldGroup label={t('editor.arrange.align')}>{renderGrid(ALIGN_COMMANDS, 3)}</FieldGroup>
      <FieldGroup label={t('editor.arrange.distribute')}>{renderGrid(DISTRIBUTE_COMMANDS, 2)}</FieldGroup>
    </>
  );
}
