import { Controller, Get, HttpStatus, NotFoundException, Param, Res } from '@nestjs/common';
import { ApiOperation, ApiResponse, ApiTags } from '@nestjs/swagger';
import type { Response } from 'express';
import { BundleService, type ServedRelease } from './bundle.service';
import type { JsonPayload } from './json-payload';

/** Phones always revalidate, and a CDN may answer them for 30 seconds. */
const CACHE_CONTROL = 'public, max-age=0, s-maxage=30';

function getOpaqueTag({ sha256 }: ServedRelease): string {
  return `"${sha256.slice(0, 32)}"`;
}

// Express's `request.fresh` is false under `Cache-Control: no-cache`, which fetch() adds to every
// request that sets its own If-None-Match.
function isHeldByClient(response: Response, release: ServedRelease): boolean {
  return response.req.headers['if-none-match']?.includes(getOpaqueTag(release)) === true;
}

function setCacheHeaders(response: Response, release: ServedRelease): void {
  // Weak, because the compressed and the plain body share it.
  response.setHeader('ETag', `W/${getOpaqueTag(release)}`);
  response.setHeader('Cache-Control', CACHE_CONTROL);
  response.vary('Accept-Encoding');
}

function sendNotModified(response: Response, release: ServedRelease): void {
  setCacheHeaders(response, release);
  response.status(HttpStatus.NOT_MODIFIED).end();
}

function sendPayload(response: Response, release: ServedRelease, payload: JsonPayload): void {
  const acceptsGzip = response.req.acceptsEncodings('gzip') !== false;
  const body = acceptsGzip ? payload.gzip : payload.identity;
  setCacheHeaders(response, release);
  if (acceptsGzip) response.setHeader('Content-Encoding', 'gzip');
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', body.length);
  response.end(body);
}

@ApiTags('content')
@ApiResponse({ status: 304, description: 'If-None-Match names the newest release.' })
@Controller('bundle')
export class BundleController {
  constructor(private readonly bundleService: BundleService) {}

  @Get()
  @ApiOperation({ summary: 'The newest content bundle' })
  @ApiResponse({ status: 200, description: 'The bundle as JSON, with no envelope.' })
  getBundle(@Res() response: Response): void {
    const release = this.bundleService.getRelease();
    if (isHeldByClient(response, release)) return sendNotModified(response, release);
    sendPayload(response, release, release.payload);
  }

  @Get('patch/:fromVersion')
  @ApiOperation({ summary: 'An RFC 6902 patch from a recent release to the newest' })
  @ApiResponse({ status: 200, description: '`{ sha256, operations }`' })
  @ApiResponse({ status: 404, description: 'No patch is available: fetch /bundle.' })
  async getPatch(
    @Param('fromVersion') fromVersion: string,
    @Res() response: Response,
  ): Promise<void> {
    const release = this.bundleService.getRelease();
    if (isHeldByClient(response, release)) return sendNotModified(response, release);
    const patch = await this.bundleService.findPatch(release, Number(fromVersion));
    if (!patch) throw new NotFoundException('No patch exists for fromVersion. Fetch /bundle.');
    sendPayload(response, release, patch);
  }
}
