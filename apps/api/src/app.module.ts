import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER } from '@nestjs/core';
import type { AppConfig } from './common/config/app-config';
import { ApiExceptionFilter } from './common/http/api-exception.filter';
import { ConnectionDrainer } from './common/http/connection-drainer';
import { CoreModule } from './core.module';
import { BundleModule } from './modules/bundle/bundle.module';
import { DeskModule } from './modules/desk/desk.module';
import { HealthModule } from './modules/health/health.module';
import { MediaModule } from './modules/media/media.module';
import { PublishingModule } from './modules/publishing/publishing.module';
import { TablesModule } from './modules/tables/tables.module';

@Module({
  imports: [BundleModule, MediaModule, PublishingModule, TablesModule, DeskModule, HealthModule],
  providers: [{ provide: APP_FILTER, useClass: ApiExceptionFilter }, ConnectionDrainer],
})
export class AppModule {
  static register(config: AppConfig): DynamicModule {
    return { module: AppModule, imports: [CoreModule.register(config)] };
  }
}
