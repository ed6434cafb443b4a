import { Module, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import { CarParksModule } from '../car-parks/car-parks.module';
import { PlacesModule } from '../places/places.module';
import { CsvImportsController } from './csv-imports.controller';
import { CsvImportsService } from './csv-imports.service';
import { ImportedPlacesController } from './imported-places.controller';
import { ImportedPlacesService } from './imported-places.service';

@Module({
  imports: [CarParksModule, PlacesModule],
  controllers: [CsvImportsController, ImportedPlacesController],
  providers: [CsvImportsService, ImportedPlacesService],
})
export class CsvImportsModule implements OnModuleInit {
  constructor(private readonly adapterHost: HttpAdapterHost<FastifyAdapter>) {}

  /** Passes a CSV body on as bytes, so that the import can refuse text that is not UTF-8. */
  onModuleInit(): void {
    this.adapterHost.httpAdapter.useBodyParser('text/csv', false, {}, (_request, body, done) =>
      done(null, body),
    );
  }
}
