import { Controller, Get, Header } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { BundleService } from '../bundle/bundle.service';

interface Readiness {
  status: 'ok';
  bundleVersion: number;
  database: 'up' | 'down';
}

@ApiTags('health')
@Controller()
export class HealthController {
  constructor(private readonly bundleService: BundleService) {}

  @Get('health')
  @Header('Cache-Control', 'no-store')
  @ApiOperation({ summary: 'Whether the process is running' })
  getHealth(): { status: 'ok' } {
    return { status: 'ok' };
  }

  /** Stays 200 without the database, or a load balancer would take the bundle away from riders. */
  @Get('ready')
  @Header('Cache-Control', 'no-store')
  @ApiOperation({ summary: 'Whether the process holds a release, and the state of its database' })
  getReadiness(): Readiness {
    return {
      status: 'ok',
      bundleVersion: this.bundleService.getRelease().version,
      database: this.bundleService.isUpToDate() ? 'up' : 'down',
    };
  }
}
