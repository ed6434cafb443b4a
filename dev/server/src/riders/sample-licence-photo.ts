import { formatDate, LICENCE_CATEGORIES, type LicenceCategory, type LicenceSide } from '@garbi/shared';
import Handlebars from 'handlebars';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { getSampleApproval } from './sample-approval';

interface LicenceDetails {
  fullName: string;
  birthDate: string;
  category: LicenceCategory;
  expiry: string;
}

export const SAMPLE_LICENCE: LicenceDetails = {
  fullName: 'Laia Serra',
  birthDate: '1991-04-23',
  category: 'A2',
  expiry: '2036-03-15',
};

const NAME_FONT_SIZE = 30;
/** The number of characters that fit on the card at `NAME_FONT_SIZE`. */
const NAME_CHARACTER_COUNT = 23;
const CATEGORY_ROW_HEIGHT = 80;

const renderSvg = Handlebars.compile(readFileSync(new URL('sample-licence.hbs', import.meta.url), 'utf8'));
const photosByKey = new Map<string, Promise<Buffer>>();

function drawPhoto(
  side: LicenceSide,
  { fullName, birthDate, category, expiry }: LicenceDetails,
): Promise<Buffer> {
  const { licenceNumber, issueDate } = getSampleApproval(birthDate);
  const svg = renderSvg({
    isFront: side === 'front',
    fullName: fullName.toUpperCase(),
    nameFontSize: NAME_FONT_SIZE * Math.min(1, NAME_CHARACTER_COUNT / fullName.length),
    birthDate: formatDate(birthDate, 'numeric', 'es'),
    issueDate: formatDate(issueDate, 'numeric', 'es'),
    expiry: formatDate(expiry, 'numeric', 'es'),
    licenceNumber,
    category,
    categoryRows: LICENCE_CATEGORIES.map((rowCategory, index) => ({
      category: rowCategory,
      isHeld: rowCategory === category,
      offsetY: index * CATEGORY_ROW_HEIGHT,
    })),
  });
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Returns a JPEG of a licence marked SPECIMEN. It is memoised, because nearly every test creates a rider. */
export function getSampleLicencePhoto(
  side: LicenceSide,
  details: LicenceDetails = SAMPLE_LICENCE,
): Promise<Buffer> {
  const key = JSON.stringify([side, details]);
  const photo = photosByKey.get(key) ?? drawPhoto(side, details);
  photosByKey.set(key, photo);
  return photo;
}
