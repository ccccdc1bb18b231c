import { Body, Controller, Get, HttpCode, Post, Query, UseInterceptors } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { Bundle } from '@raseef/shared';
import type { ContentChange, HistoryPage, Preview, PublishResult } from '@raseef/shared/publishing';
import { z } from 'zod';
import { JsonBodyInterceptor } from '../../common/http/json-body.interceptor';
import { PublisherName, RequirePublisherKey } from '../../common/security/publisher.guard';
import { ReleaseStore } from '../releases/release-store';
import { changeSchema, versionSchema } from './change.dto';
import { PublishingService } from './publishing.service';

@RequirePublisherKey()
@Controller('publishing')
export class PublishingController {
  constructor(
    private readonly publishingService: PublishingService,
    private readonly releases: ReleaseStore,
  ) {}

  @Get('publisher')
  @ApiOperation({ summary: 'The name that the key belongs to' })
  getPublisher(@PublisherName() name: string): { name: string } {
    return { name };
  }

  @Get('content')
  @ApiOperation({ summary: 'The newest release, past every cache' })
  getContent(): Promise<Bundle> {
    return this.releases.getLatestBundle();
  }

  @Post('preview')
  @HttpCode(200)
  @UseInterceptors(JsonBodyInterceptor)
  @ApiOperation({ summary: 'Check a change and describe it, without publishing' })
  previewChange(
    @Body({ schema: changeSchema }) change: ContentChange,
    @PublisherName() publisher: string,
  ): Promise<Preview> {
    return this.publishingService.previewChange(change, publisher);
  }

  @Post('releases')
  @UseInterceptors(JsonBodyInterceptor)
  @ApiOperation({ summary: 'Publish a change as a new release' })
  publishChange(
    @Body({ schema: changeSchema }) change: ContentChange,
    @PublisherName() publisher: string,
  ): Promise<PublishResult> {
    return this.publishingService.publishChange(change, publisher);
  }

  @Get('releases')
  @ApiOperation({ summary: 'Who published what and when, newest first' })
  getHistory(
    @Query('before', { schema: z.coerce.number().pipe(versionSchema).optional() }) before?: number,
  ): Promise<HistoryPage> {
    return this.releases.getHistoryPage(before);
  }
}
