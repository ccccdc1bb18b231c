import { Global, Module, type DynamicModule } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { APP_CONFIG, type AppConfig } from './common/config/app-config';
import { PublisherAuthenticator } from './common/security/publisher-authenticator';
import { connectDatabase } from './database/data-source';

/** What both the server and the command line need: configuration and a migrated database. */
@Global()
@Module({})
export class CoreModule {
  static register(config: AppConfig): DynamicModule {
    return {
      module: CoreModule,
      imports: [
        TypeOrmModule.forRootAsync({
          useFactory: () => ({ type: 'postgres', retryAttempts: 1 }),
          dataSourceFactory: () => connectDatabase(config.databaseUrl),
        }),
      ],
      providers: [{ provide: APP_CONFIG, useValue: config }, PublisherAuthenticator],
      exports: [APP_CONFIG, PublisherAuthenticator],
    };
  }
}
