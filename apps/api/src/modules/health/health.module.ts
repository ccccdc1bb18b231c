import { Module } from '@nestjs/common';
import { BundleModule } from '../bundle/bundle.module';
import { HealthController } from './health.controller';

@Module({ imports: [BundleModule], controllers: [HealthController] })
export class HealthModule {}
