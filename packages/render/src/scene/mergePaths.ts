import type { PathStyle, ScenePath } from './types';

/** Joins the paths that share a style object. Styles are painted in the order in which they first appear. */
export function mergePaths(paths: readonly ScenePath[]): ScenePath[] {
  const dataByStyle = new Map<PathStyle, string[]>();
  for (const { data, style } of paths) {
    const styleData = dataByStyle.get(style);
    if (styleData) styleData.push(data);
    else dataByStyle.set(style, [data]);
  }
  return Array.from(dataByStyle, ([style, data]) => ({ data: data.join(''), style }));
}
