import { intersectsBounds } from '@terrace/layout';
import { mergePaths } from './mergePaths';
import type { SceneBatch, SceneItem, ScenePath } from './types';

/** Bounds the overlap tests per item, and the length of a merged path. */
const MAX_BATCH_ITEM_COUNT = 100;

/** Edges have one color, so their order does not show. That of shapes shows where they overlap. */
function canJoinBatch(item: SceneItem, batchItems: readonly SceneItem[]): boolean {
  return (
    batchItems.length < MAX_BATCH_ITEM_COUNT &&
    batchItems[0]?.isEdge === item.isEdge &&
    (item.isEdge || !batchItems.some(({ bounds }) => intersectsBounds(bounds, item.bounds)))
  );
}

/** Merges the first paths of all items, then the second ones, and so on, which keeps each marker above its shape. */
function mergeItemPaths(items: readonly SceneItem[]): ScenePath[] {
  const pathsByIndex: ScenePath[][] = [];
  for (const item of items) {
    item.getPaths().forEach((path, index) => (pathsByIndex[index] ??= []).push(path));
  }
  return pathsByIndex.flatMap(mergePaths);
}

/** Splits `items`, which are in painting order, into batches that paint the same picture with far fewer paths. */
export function createBatches(items: readonly SceneItem[]): SceneBatch[] {
  const itemGroups: SceneItem[][] = [];
  for (const item of items) {
    const lastGroup = itemGroups.at(-1);
    if (lastGroup && canJoinBatch(item, lastGroup)) lastGroup.push(item);
    else itemGroups.push([item]);
  }
  return itemGroups.map((group) => ({
    paths: mergeItemPaths(group),
    labeledItems: group.filter((item) => item.getTextLines().length > 0),
  }));
}
