import { Injectable } from '@nestjs/common';

/** Tells this process about its own releases at once. Other processes find them by polling. */
@Injectable()
export class ReleaseEvents {
  private readonly listeners: (() => Promise<void>)[] = [];

  addListener(listener: () => Promise<void>): void {
    this.listeners.push(listener);
  }

  async announceRelease(): Promise<void> {
    await Promise.all(this.listeners.map((listener) => listener()));
  }
}
