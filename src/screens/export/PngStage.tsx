import { memo, useEffect, useRef, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { SceneFrame } from '../../components/scene/SceneFrame';
import { SceneItemsView } from '../../components/scene/SceneItemsView';
import { useTheme } from '../../theme';
import type { PngStageRequest } from './useExportJob';

/** The full-size picture that the export service captures. It is mounted beside the screen, out of sight. */
export const PngStage = memo(function PngStage({ picture, onPainted }: PngStageRequest): ReactNode {
  const { colors } = useTheme();
  const viewRef = useRef<View>(null);
  const width = picture.widthPx / PixelRatio.get();
  const height = picture.heightPx / PixelRatio.get();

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
        <SceneItemsView items={picture.scene.items} />
      </SceneFrame>
    </View>
  );
});

const styles = StyleSheet.create({ stage: { position: 'absolute', top: 0 } });
