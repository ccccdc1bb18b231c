import { createContext, useContext, type ComponentType } from 'react';
import type { CalendarService } from './calendar';
import type { ContentApi } from './content-api';
import type { FeedbackService } from './feedback';
import type { FileService } from './files';
import type { GraphicsService } from './graphics';
import type { HandoffService } from './handoff';
import type { LocationService } from './location';
import type { ProviderMapProps } from './ProviderMap';
import type { KeyValueStorage } from './storage';
import type { SystemService } from './system';
import type { WebPageProps } from './WebPage';

/** Everything the app needs from the device. The entry point provides it. */
export interface Services {
  calendar: CalendarService;
  contentApi: ContentApi;
  feedback: FeedbackService;
  files: FileService;
  graphics: GraphicsService;
  handoff: HandoffService;
  location: LocationService;
  storage: KeyValueStorage;
  system: SystemService;
  /** Undefined when this build cannot show a map. */
  ProviderMap: ComponentType<ProviderMapProps> | undefined;
  WebPage: ComponentType<WebPageProps>;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
