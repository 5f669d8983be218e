import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import type { ListedRecentFile } from '../../store/fileStore';
import { SPACING } from '../../theme';
import { RecentFileItem } from './RecentFileItem';

const MIN_TILE_WIDTH_PT = 232;
const TILE_GAP_PT = SPACING.lg;
const CARD_BORDERS_PT = 2;

interface RecentFileListProps {
  readonly recentFiles: readonly ListedRecentFile[];
  /** Shows the files as a grid of tiles that fills this width, instead of as rows. */
  readonly gridWidth?: number;
}

export function RecentFileList({ recentFiles, gridWidth }: RecentFileListProps): ReactNode {
  if (gridWidth === undefined) {
    return (
      <Card>
        {recentFiles.map((recentFile, index) => (
          <Fragment key={recentFile.file.uri}>
            {index > 0 && <Divider />}
            <RecentFileItem recentFile={recentFile} />
          </Fragment>
        ))}
      </Card>
    );
  }
  const columnCount = Math.floor((gridWidth + TILE_GAP_PT) / (MIN_TILE_WIDTH_PT + TILE_GAP_PT));
  const cardWidth = Math.floor((gridWidth + TILE_GAP_PT) / columnCount) - TILE_GAP_PT;
  return (
    <View style={[styles.grid, { width: gridWidth }]}>
      {recentFiles.map((recentFile) => (
        <Card key={recentFile.file.uri} style={{ width: cardWidth }}>
          <RecentFileItem recentFile={recentFile} tileWidth={cardWidth - CARD_BORDERS_PT} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP_PT } });
