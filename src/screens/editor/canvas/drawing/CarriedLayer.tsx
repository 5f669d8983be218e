import type { GeometryChange } from '@terrace/dmn';
import { translateBounds } from '@terrace/layout';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreviewStore } from '../previewStore';
import { OVERSCAN_PT, toDiagramBounds } from '../viewport/viewport';
import { cullGeometry } from './cullGeometry';
import { GeometryView } from './GeometryView';
import { Outlines } from './marks';
import type { LayerProps } from './SceneLayer';
import { SvgLayer } from './SvgLayer';

interface CarriedDrawingProps extends LayerProps {
  readonly geometry: GeometryChange;
  /** How far the painted area lies from `paintArea`, on screen. */
  readonly shiftX: number;
  readonly shiftY: number;
}

const CarriedDrawing = memo(function CarriedDrawing(props: CarriedDrawingProps): ReactNode {
  const { document, geometry, viewport, paintArea, shiftX, shiftY } = props;
  const area = translateBounds(paintArea, { x: shiftX, y: shiftY });
  const visible = cullGeometry(geometry, toDiagramBounds(viewport, area));
  return (
    <SvgLayer viewport={viewport} area={area}>
      <GeometryView document={document} geometry={visible} zoom={viewport.zoom} isOverlay />
      <Outlines shapes={visible.shapes} zoom={viewport.zoom} emphasis="selection" />
    </SvgLayer>
  );
});

/** Many shapes that move as one. They are painted again only each time the drag has used up the overscan. */
export function CarriedLayer(props: LayerProps): ReactNode {
  const carried = usePreviewStore(({ preview }) => preview?.carried);
  if (carried === undefined) return null;
  const translateX = carried.offset.x * props.viewport.zoom;
  const translateY = carried.offset.y * props.viewport.zoom;
  const getShift = (translation: number): number => Math.round(-translation / OVERSCAN_PT) * OVERSCAN_PT + 0;
  return (
    <View style={[StyleSheet.absoluteFill, { transform: [{ translateX }, { translateY }] }]}>
      <CarriedDrawing
        {...props}
        geometry={carried.geometry}
        shiftX={getShift(translateX)}
        shiftY={getShift(translateY)}
      />
    </View>
  );
}
