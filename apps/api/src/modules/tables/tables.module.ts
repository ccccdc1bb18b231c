import { Module } from '@nestjs/common';
import { PublishingModule } from '../publishing/publishing.module';
import { ReleasesModule } from '../releases/releases.module';
import { TablesController } from './tables.controller';
import { TablesService } from './tables.service';

@Module({
  imports: [ReleasesModule, PublishingModule],
  controllers: [TablesController],
  providers: [TablesService],
})
export class TablesModule {}
