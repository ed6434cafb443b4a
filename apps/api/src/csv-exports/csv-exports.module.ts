import { Module } from '@nestjs/common';
import { CsvExportsController } from './csv-exports.controller';
import { CsvExportsService } from './csv-exports.service';

@Module({ controllers: [CsvExportsController], providers: [CsvExportsService] })
export class CsvExportsModule {}
