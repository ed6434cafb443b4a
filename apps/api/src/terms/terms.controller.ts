import { termsQuerySchema, termsSchema, type Terms, type TermsQuery } from '@garbi/shared';
import { Controller, Get, Query } from '@nestjs/common';
import { Public } from '../access/access.decorators';
import { ResponseSchema } from '../http/route-decorators';
import { TermsService } from './terms.service';

@Public()
@Controller('terms')
export class TermsController {
  constructor(private readonly terms: TermsService) {}

  @Get()
  @ResponseSchema(termsSchema)
  getTerms(@Query({ schema: termsQuerySchema }) { language }: TermsQuery): Promise<Terms> {
    return this.terms.getTerms(language);
  }
}
