import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickedFileAt } from '@/services/files/files';

import type { PickPhoto } from './types';

export const pickPhoto: PickPhoto = async () => {
  const asset = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0];
  if (!asset) return null;
  const name = asset.fileName ?? 'photo';
  // JPEG would turn a transparent background black.
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const fileAt = (uri: string) => pickedFileAt({ uri, name, mimeType: `image/${format}` });

  return {
    ...fileAt(asset.uri),
    async redraw(longestSide) {
      const context = ImageManipulator.manipulate(asset.uri);
      const side = asset.width > asset.height ? 'width' : 'height';
      if (asset[side] > longestSide) context.resize({ [side]: longestSide });
      const image = await context.renderAsync();
      const { uri } = await image.saveAsync({ format, compress: 0.85 });
      context.release();
      image.release();
      return fileAt(uri);
    },
  };
};
