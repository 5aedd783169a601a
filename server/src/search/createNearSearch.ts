import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { Coordinate } from '../../../src/lib/geo';

const KD_TREE_NODE_SIZE = 16;

/** Returns the items within `radiusKm` of `origin`, nearest first. */
type NearSearch<Item> = (origin: Coordinate, radiusKm: number, maxCount?: number) => Item[];

export function createNearSearch<Item extends Coordinate>(items: Item[]): NearSearch<Item> {
  const tree = new KDBush(items.length, KD_TREE_NODE_SIZE);
  for (const item of items) tree.add(item.lng, item.lat);
  tree.finish();

  return ({ lat, lng }, radiusKm, maxCount) =>
    around(tree, lng, lat, maxCount, radiusKm)
      .map((index) => items[index])
      .filter((item) => item !== undefined);
}
