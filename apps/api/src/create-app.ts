import { StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import helmet from 'helmet';
import { AppModule } from './app.module';
import type { AppConfig } from './common/config/app-config';
import { HttpAdapter } from './common/http/http-adapter';
import { trackRequest } from './common/logger/track-request';

/** Long enough for a 100 MB tender file on a slow office line. */
const REQUEST_TIMEOUT_MS = 30 * 60 * 1000;

function serveOpenApi(app: NestExpressApplication): void {
  const description = new DocumentBuilder()
    .setTitle('Raseef API')
    .setDescription('Public content for the Raseef app, and publishing for its editors.')
    .setVersion('1')
    .addBearerAuth({ type: 'http', bearerFormat: 'Publisher key' })
    .build();
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, description), {
    jsonDocumentUrl: 'openapi.json',
    swaggerOptions: { validatorUrl: null },
  });
}

/** The application with all its production middleware, not yet listening. */
export async function createApp(config: AppConfig): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(config),
    new HttpAdapter(),
    {
      abortOnError: false,
      logger: false,
      // Bodies are read only after the publisher key has been checked.
      bodyParser: false,
    },
  );
  app.set('trust proxy', config.trustedProxyCount);
  app.getHttpServer().requestTimeout = REQUEST_TIMEOUT_MS;
  app.use(trackRequest);
  app.use(
    helmet({
      // The browser preview shows our images from another origin.
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      // The desk must also load over plain HTTP, on a developer's network.
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
      // Only Internet Explorer and Flash read these, and every rider's refresh would carry them.
      xDownloadOptions: false,
      xPermittedCrossDomainPolicies: false,
      xXssProtection: false,
    }),
  );
  app.enableCors({
    origin: config.corsOrigins,
    methods: ['GET', 'HEAD'],
    allowedHeaders: ['If-None-Match', 'Range'],
    exposedHeaders: ['ETag', 'Content-Range'],
    maxAge: 7200,
  });
  app.useGlobalPipes(new StandardSchemaValidationPipe());
  serveOpenApi(app);
  return app;
}
