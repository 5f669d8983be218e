import { createOverview } from '@terrace/render';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { SceneFrame } from '../../components/scene/SceneFrame';
import { SceneItemsView } from '../../components/scene/SceneItemsView';
import { ScenePaths } from '../../components/scene/ScenePaths';
import { useTheme } from '../../theme';
import type { PngStageRequest } from './useExportJob';

const MIN_STROKE_WIDTH_PX = 0.5;

/** The full-size picture that the export service captures. It is mounted beside the screen, out of sight. */
export const PngStage = memo(function PngStage({ picture, onPainted }: PngStageRequest): ReactNode {
  const { colors } = useTheme();
  const viewRef = useRef<View>(null);
  const width = picture.widthPx / PixelRatio.get();
  const height = picture.heightPx / PixelRatio.get();
  const pointsPerPixel = picture.bounds.width / picture.widthPx;

  useEffect(() => {
    // The first frame creates the native views, and the second one follows their drawing.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => viewRef.current && onPainted(viewRef.current));
    });
    return () => cancelAnimationFrame(frame);
  }, [onPainted]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      aria-hidden
      style={[styles.stage, { width, height, left: -2 * width, backgroundColor: colors.surface }]}
    >
      <SceneFrame viewBox={picture.bounds} width={width} height={height}>
        {picture.hasLabels ? (
          <SceneItemsView items={picture.scene.items} />
        ) : (
          <ScenePaths
            paths={createOverview(picture.diagram).paths}
            minStrokeWidth={MIN_STROKE_WIDTH_PX * pointsPerPixel}
          />
        )}
      </SceneFrame>
    </View>
  );
});

const styles = StyleSheet.create({ stage: { position: 'absolute', top: 0 } });
