import { type ExclusionReason, findExclusionReason } from './findExclusionReason';
import type { Municipality, MunicipalityFinder } from './municipalities';
import { type PlaceNames, readNames } from './names';
import type { OsmElement, OsmTags } from './overpass';
import type { Coordinate } from '../../../src/lib/geo';

/** One OpenStreetMap element that the public can bathe in. */
export interface Bath extends Coordinate, PlaceNames {
  placeRef: string;
  tags: OsmTags;
  municipality: Municipality;
}

export interface BathSelection {
  /** Ordered by element type and id, whatever the order of the input. */
  baths: Bath[];
  /** One entry for each dropped element. */
  dropReasons: (ExclusionReason | 'no position' | 'outside the boundaries')[];
}

export function selectBaths(
  elements: OsmElement[],
  findMunicipality: MunicipalityFinder,
): BathSelection {
  const baths: Bath[] = [];
  const dropReasons: BathSelection['dropReasons'] = [];

  for (const { placeRef, position, tags } of elements) {
    const names = readNames(tags);
    const exclusionReason = findExclusionReason(tags, names.name);
    const municipality = position && findMunicipality(position, tags['addr:city']);

    if (exclusionReason) dropReasons.push(exclusionReason);
    else if (!position) dropReasons.push('no position');
    else if (!municipality) dropReasons.push('outside the boundaries');
    else baths.push({ placeRef, tags, municipality, ...position, ...names });
  }

  const collator = new Intl.Collator('en', { numeric: true });
  baths.sort((first, second) => collator.compare(first.placeRef, second.placeRef));
  return { baths, dropReasons };
}
