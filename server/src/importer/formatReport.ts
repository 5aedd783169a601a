import { findTaggedKind, inferKindFromName } from './kind';
import type { BathSelection } from './selectBaths';
import { facilityKindSchema } from '../../../src/lib/facilityKind';
import type { StoredPlace } from '../placesFile';

export function formatReport({ baths, dropReasons }: BathSelection, places: StoredPlace[]): string {
  const dropLines = [...new Set(dropReasons)]
    .sort()
    .map((reason) => `  ${reason}: ${dropReasons.filter((other) => other === reason).length}`);
  const kindLines = facilityKindSchema.options.map(
    (kind) => `  ${kind}: ${places.filter((place) => place.kind === kind).length}`,
  );
  const nameRuleLines = facilityKindSchema.options.map((kind) => {
    const taggedBaths = baths.filter((bath) => findTaggedKind(bath.tags) === kind);
    const matchingBaths = taggedBaths.filter(
      (bath) => inferKindFromName(bath.name, bath.municipality, bath) === kind,
    );
    return `  ${kind}: ${matchingBaths.length} of ${taggedBaths.length}`;
  });

  return [
    `Elements read: ${baths.length + dropReasons.length}`,
    `Dropped: ${dropReasons.length}`,
    ...dropLines,
    `Merged as duplicates: ${baths.length - places.length}`,
    `Places: ${places.length}`,
    ...kindLines,
    'Name rule agrees with the tagged kind:',
    ...nameRuleLines,
  ].join('\n');
}
