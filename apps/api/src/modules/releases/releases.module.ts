import { Module } from '@nestjs/common';
import { ReleaseEvents } from './release-events';
import { ReleaseStore } from './release-store';

@Module({ providers: [ReleaseStore, ReleaseEvents], exports: [ReleaseStore, ReleaseEvents] })
export class ReleasesModule {}
