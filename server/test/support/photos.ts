import sharp from 'sharp';

export const plainPicture = (width: number, height: number, background = 'green') =>
  sharp({ create: { width, height, channels: 3, background } });

export const aPhoto = await plainPicture(40, 30).jpeg().toBuffer();
