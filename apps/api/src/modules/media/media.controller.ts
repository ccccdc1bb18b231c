import { Controller, Get, Param, Res } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import type { Response } from 'express';
import { MediaService } from './media.service';

@ApiTags('content')
@Controller('media')
export class MediaController {
  constructor(private readonly mediaService: MediaService) {}

  @Get(':name')
  @ApiOperation({ summary: 'A picture or file, with ranges. Its content never changes.' })
  async getMedia(@Param('name') name: string, @Res() response: Response): Promise<void> {
    await this.mediaService.ensureCached(name);
    const root = this.mediaService.cacheDirectory;
    // The default validators come from the cached copy's date, which differs between processes.
    response.set('ETag', `"${name}"`);
    response.sendFile(name, { root, maxAge: '1y', immutable: true, lastModified: false });
  }
}
