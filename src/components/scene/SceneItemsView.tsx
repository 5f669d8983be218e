import { createBatches, type SceneItem } from '@terrace/render';
import { Fragment, memo, type ReactNode } from 'react';
import { Text } from 'react-native-svg';
import { FONT_FAMILIES, useTheme } from '../../theme';
import { ScenePaths } from './ScenePaths';

const ItemLabel = memo(function ItemLabel({ item }: { readonly item: SceneItem }): ReactNode {
  const { colors } = useTheme();
  return item.getTextLines().map((line, index) => (
    <Text
      key={index}
      x={line.x}
      y={line.y}
      textAnchor={line.anchor}
      fontFamily={FONT_FAMILIES[line.font]}
      fontSize={line.fontSize}
      fill={colors[line.color]}
    >
      {line.text}
    </Text>
  ));
});

/** Draws shapes and edges inside an `Svg`, in diagram coordinates. Each path is a native view, so they are merged. */
export function SceneItemsView({ items }: { readonly items: readonly SceneItem[] }): ReactNode {
  return createBatches(items).map(({ paths, labeledItems }, index) => (
    <Fragment key={index}>
      <ScenePaths paths={paths} />
      {labeledItems.map((item) => (
        <ItemLabel key={item.key} item={item} />
      ))}
    </Fragment>
  ));
}
