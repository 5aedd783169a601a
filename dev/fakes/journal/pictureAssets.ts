import { Asset } from 'expo-asset';

import type { PictureName } from './pictures';

const pictureModules = require.context('../samplePictures/jpeg');

export function getPictureAsset(name: PictureName): Asset {
  return Asset.fromModule(pictureModules(`./${name}.jpg`));
}
