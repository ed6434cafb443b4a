import { Controller, Get, Header, StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { secondsInWeek } from 'date-fns/constants';
import { readFileSync } from 'node:fs';
import { Public } from '../access/access.decorators';
import { resolveResourcePath } from '../resource-path';

export const EMAIL_LOGO_PATH = '/email-logo.png';

const LOGO_PNG = readFileSync(resolveResourcePath('templates/email-logo.png'));

/** Serves the logo as a PNG that any origin can embed, because mail clients do not draw SVG. */
@Public()
@Controller(EMAIL_LOGO_PATH)
export class EmailLogoController {
  @Get()
  @Header('Cache-Control', `public, max-age=${secondsInWeek}`)
  @Header('Cross-Origin-Resource-Policy', 'cross-origin')
  @ApiProduces('image/png')
  getLogo(): StreamableFile {
    return new StreamableFile(LOGO_PNG, { type: 'image/png' });
  }
}
