import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

export function RouterRoot(): ReactElement {
  return <ExpoRoot context={require.context('../../app')} />;
}
