import { expandBounds, intersectsBounds, type Bounds } from './bounds';

/** Returns `preferredBounds`, moved down as little as needed to stay `gap` away from all `obstacles`. */
export function findFreeBounds(preferredBounds: Bounds, obstacles: readonly Bounds[], gap: number): Bounds {
  const blockedAreas = obstacles.map((bounds) => expandBounds(bounds, gap)).sort((first, second) => first.y - second.y);
  let freeBounds = preferredBounds;
  for (const area of blockedAreas) {
    if (intersectsBounds(area, freeBounds)) freeBounds = { ...freeBounds, y: area.y + area.height };
  }
  return freeBounds;
}
