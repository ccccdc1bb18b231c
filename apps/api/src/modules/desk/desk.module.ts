import { Inject, Module, type NestModule } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { ExpressAdapter } from '@nestjs/platform-express';
import { APP_CONFIG, type AppConfig } from '../../common/config/app-config';

/** Serves the built desk. Its routes are in the URL fragment, so it needs no fallback page. */
@Module({})
export class DeskModule implements NestModule {
  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly adapterHost: HttpAdapterHost<ExpressAdapter>,
  ) {}

  configure(): void {
    const { deskDirectory } = this.config;
    if (!deskDirectory) return;
    this.adapterHost.httpAdapter.useStaticAssets(deskDirectory, { prefix: '/desk' });
  }
}
