import { errorBodySchema } from '@garbi/shared';
import { STAFF_SESSION_COOKIE } from '@garbi/shared/admin/session';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

export function serveOpenApiDocument(app: NestFastifyApplication): void {
  const description = new DocumentBuilder()
    .setTitle('Garbí API')
    .setVersion('1')
    .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'opaque' })
    .addCookieAuth(STAFF_SESSION_COOKIE)
    .addSecurityRequirements('bearer')
    .addGlobalResponse({
      description: 'An error, identified by `code`',
      standardSchema: errorBodySchema.meta({ id: 'Error' }),
    })
    .build();

  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, description), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
