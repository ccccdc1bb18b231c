import { isAllowedLink } from '@raseef/shared';
import { setStringAsync } from 'expo-clipboard';
import { openSettings, openURL } from 'expo-linking';
import { Share } from 'react-native';
import { didSucceed } from './did-succeed';

/** Hands something to another app. Each method resolves to false when that was not possible. */
export interface HandoffService {
  openLink(url: string): Promise<boolean>;
  openSettings(): Promise<boolean>;
  shareText(text: string): Promise<boolean>;
  copyText(text: string): Promise<boolean>;
}

export const deviceHandoff: HandoffService = {
  // canOpenURL reports false for installed apps that the manifest does not list, so it is not used.
  openLink: async (url) => isAllowedLink(url) && didSucceed(openURL(url)),
  openSettings: () => didSucceed(openSettings()),
  shareText: (message) => didSucceed(Share.share({ message })),
  copyText: (text) => setStringAsync(text).catch(() => false),
};
