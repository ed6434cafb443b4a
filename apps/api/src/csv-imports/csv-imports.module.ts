import { Module, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import { CarParksModule } from '../car-parks/car-parks.module';
import { PlacesModule } from '../places/places.module';
import { acceptFileBodies } from '../uploads/file-body';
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

  onModuleInit(): void {
    acceptFileBodies(this.adapterHost.httpAdapter, 'text/csv');
  }
}
