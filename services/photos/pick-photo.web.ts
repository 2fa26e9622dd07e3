import { files } from '@/services/files';

import type { PickPhoto } from './types';

export const pickPhoto: PickPhoto = async () => {
  const file = await files.pick({ mimeTypes: ['image/jpeg', 'image/png', 'image/webp'] });
  if (!file) return null;

  return {
    ...file,
    async redraw(longestSide) {
      const image = await createImageBitmap(new Blob([await file.readBytes()]));
      const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
      const [width, height] = [Math.ceil(image.width * scale), Math.ceil(image.height * scale)];
      const context = new OffscreenCanvas(width, height).getContext('2d');
      if (!context) throw new Error('This browser cannot draw a picture');
      // JPEG would turn a transparent background black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, width, height);
      image.close();

      const copy = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
      return {
        name: file.name,
        size: copy.size,
        appendTo: (form, field) => form.append(field, copy, 'photo.jpg'),
        discard: file.discard,
      };
    },
  };
};
