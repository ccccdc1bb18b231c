import { buffer } from 'node:stream/consumers';
import { Controller, Get, HttpCode, Post, Query, Req, StreamableFile } from '@nestjs/common';
import { ApiConsumes, ApiOperation } from '@nestjs/swagger';
import { LANGUAGES, type Language } from '@raseef/shared';
import type { ReviewedChange } from '@raseef/shared/publishing';
import type { Request } from 'express';
import { z } from 'zod';
import { readBody } from '../../common/http/read-body';
import { PublisherName, RequirePublisherKey } from '../../common/security/publisher.guard';
import { ReleaseStore } from '../releases/release-store';
import { TablesService } from './tables.service';
import { formatVersionTag } from './workbook-version';
import { writeWorkbook } from './write-workbook';

@RequirePublisherKey()
@Controller('publishing/tables')
export class TablesController {
  constructor(
    private readonly tablesService: TablesService,
    private readonly releases: ReleaseStore,
  ) {}

  @Get()
  @ApiOperation({ summary: 'The tables of the newest release as an .xlsx workbook' })
  async downloadWorkbook(
    @Query('language', { schema: z.enum(LANGUAGES).default('en') }) language: Language,
  ): Promise<StreamableFile> {
    const bundle = await this.releases.getLatestBundle();
    return new StreamableFile(await writeWorkbook(bundle, language), {
      type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      disposition: `attachment; filename="${formatVersionTag(bundle.bundleVersion)}.xlsx"`,
    });
  }

  @Post()
  @HttpCode(200)
  @ApiOperation({
    summary: 'Turn the request body, a workbook or CSV file, into a previewed change',
  })
  @ApiConsumes('application/octet-stream')
  async reviewFile(
    @Query('fileName', { schema: z.string().default('CSV') }) fileName: string,
    @Req() request: Request,
    @PublisherName() publisher: string,
  ): Promise<ReviewedChange> {
    const bytes = await buffer(readBody(request, 'workbook'));
    return this.tablesService.reviewFile(bytes, fileName, publisher);
  }
}
