import { createNativeDependencies } from '@/adapters/createNativeDependencies';
import { registerApp } from '@/registerApp';

import { applyDevOptions, devOptionsSchema } from '../fakes/applyDevOptions';
import { getPictureAsset } from '../fakes/journal/pictureAssets';

const options = devOptionsSchema.parse({
  seed: process.env.EXPO_PUBLIC_SEED || undefined,
  search: process.env.EXPO_PUBLIC_SEARCH || undefined,
});

registerApp(() =>
  applyDevOptions(createNativeDependencies(), options, async (name) => {
    const asset = await getPictureAsset(name).downloadAsync();
    return asset.localUri ?? asset.uri;
  }),
);
