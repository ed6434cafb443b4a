import type { LicenceSide } from '@garbi/shared';
import sharp from 'sharp';

export function getSampleLicencePhoto(_side: LicenceSide): Promise<Buffer> {
  return sharp({ create: { width: 64, height: 40, channels: 3, background: '#FBDDE3' } })
    .jpeg()
    .toBuffer();
}
