import { Controller, Post, Query, Req } from '@nestjs/common';
import { ApiConsumes, ApiOperation } from '@nestjs/swagger';
import { MEDIA_ROLES, type MediaRole, type StoredMedia } from '@raseef/shared/publishing';
import type { Request } from 'express';
import { z } from 'zod';
import { readBody } from '../../common/http/read-body';
import { RequirePublisherKey } from '../../common/security/publisher.guard';
import { MediaService } from './media.service';

@RequirePublisherKey()
@Controller('publishing/media')
export class MediaUploadController {
  constructor(private readonly mediaService: MediaService) {}

  @Post()
  @ApiOperation({ summary: 'Store the request body as a picture or file, for a record to name' })
  @ApiConsumes('application/octet-stream')
  uploadMedia(
    @Query('role', { schema: z.enum(MEDIA_ROLES) }) role: MediaRole,
    @Req() request: Request,
  ): Promise<StoredMedia> {
    return this.mediaService.storeUpload(readBody(request, role), role);
  }
}
