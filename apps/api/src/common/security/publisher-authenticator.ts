import { Inject, Injectable } from '@nestjs/common';
import { PublishingError } from '@raseef/shared/publishing';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { APP_CONFIG, type AppConfig } from '../config/app-config';
import { findPublisherName } from './publisher-key';

const MAX_FAILURES_PER_MINUTE = 10;

@Injectable()
export class PublisherAuthenticator {
  private readonly failures = new RateLimiterMemory({
    points: MAX_FAILURES_PER_MINUTE,
    duration: 60,
  });
  private readonly lastAddressByPublisher = new Map<string | undefined, string>();

  constructor(@Inject(APP_CONFIG) private readonly config: AppConfig) {}

  /** Returns the name of the publisher who holds `key`, or throws. */
  async authenticateKey(key: string, address: string): Promise<string> {
    if (this.config.publishers.length === 0) throw new PublishingError('publishingDisabled');
    const name = findPublisherName(this.config.publishers, key);

    // Editors share an office's address, and one's wrong keys must not lock out another at work.
    const isSignedIn = this.lastAddressByPublisher.get(name) === address;
    const failureCount = (await this.failures.get(address))?.consumedPoints ?? 0;
    if (failureCount >= MAX_FAILURES_PER_MINUTE && !isSignedIn) {
      throw new PublishingError('tooManyAttempts');
    }
    if (name === undefined) {
      await this.failures.penalty(address);
      throw new PublishingError('invalidKey');
    }
    this.lastAddressByPublisher.set(name, address);
    return name;
  }
}
