import 'reflect-metadata';
import type { DynamicModule } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule, type Adapters } from './app.module';
import type { AppConfig } from './config/app-config';
import { createHttpAdapter } from './http/create-http-adapter';
import { ErrorFilter } from './http/error.filter';
import { serveOpenApiDocument } from './http/openapi';
import { validationPipe } from './http/validation';

/** Builds the API. The entry point listens, starts the job timers, and closes `adapters` after the application. */
export async function createApp(
  config: AppConfig,
  adapters: Adapters,
  extraModules: DynamicModule[] = [],
): Promise<NestFastifyApplication> {
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(config, adapters, extraModules),
    await createHttpAdapter(config, adapters.logger),
    { logger: false, abortOnError: false },
  );
  app.useGlobalPipes(validationPipe);
  app.useGlobalFilters(new ErrorFilter(adapters.logger));
  serveOpenApiDocument(app);
  return app.init();
}
