import { Module } from '@nestjs/common';
import { MediaStore } from './media-store';
import { MediaUploadController } from './media-upload.controller';
import { MediaController } from './media.controller';
import { MediaService } from './media.service';

@Module({
  controllers: [MediaController, MediaUploadController],
  providers: [MediaService, MediaStore],
})
export class MediaModule {}
