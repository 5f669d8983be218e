import { parseThumbnail } from '@terrace/render';
import { useMemo, type ReactNode } from 'react';
import { EmptyDiagramView } from './EmptyDiagramView';
import { OverviewView } from './OverviewView';

interface DiagramThumbnailProps {
  /** From `serializeThumbnail`. An icon stands in for an empty diagram and for text that cannot be read. */
  readonly thumbnail: string;
  readonly width: number;
  readonly height: number;
}

export function DiagramThumbnail({ thumbnail, width, height }: DiagramThumbnailProps): ReactNode {
  const overview = useMemo(() => parseThumbnail(thumbnail), [thumbnail]);
  if (overview === undefined || overview.paths.length === 0) {
    return <EmptyDiagramView width={width} height={height} />;
  }
  return <OverviewView overview={overview} width={width} height={height} />;
}
