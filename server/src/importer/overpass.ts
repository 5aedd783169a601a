import { z } from 'zod';

import { coordinateSchema } from '../../../src/lib/geo';

const positionSchema = z.object({
  lat: coordinateSchema.shape.lat,
  lon: coordinateSchema.shape.lng,
});

const elementSchema = z
  .object({
    type: z.enum(['node', 'way', 'relation']),
    id: z.int(),
    ...positionSchema.partial().shape,
    center: positionSchema.optional(),
    tags: z.record(z.string(), z.string()).default({}),
  })
  .transform((element) => {
    const { lat, lon } = element.center ?? element;
    return {
      placeRef: `osm:${element.type}/${element.id}`,
      position: lat === undefined || lon === undefined ? undefined : { lat, lng: lon },
      tags: element.tags,
    };
  });

export type OsmElement = z.infer<typeof elementSchema>;

export type OsmTags = OsmElement['tags'];

export const overpassResponseSchema = z.object({
  // When a query runs out of time or memory, Overpass answers 200 with partial data and a remark.
  remark: z
    .never({ error: ({ input }) => `The Overpass query did not complete: ${input}` })
    .optional(),
  elements: z.array(elementSchema).min(1, 'The Overpass response is empty'),
});
