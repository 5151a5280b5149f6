import { createNavigationContainerRef } from '@react-navigation/native';
import { Keyboard } from 'react-native';

/** For navigating from outside a screen. */
export const rootNavigation = createNavigationContainerRef();

function whenReady(go: () => void): void {
  if (rootNavigation.isReady()) return go();
  const stop = rootNavigation.addListener('ready', () => {
    stop();
    go();
  });
}

export function openSignIn(): void {
  // Sign-in's KeyboardAvoidingView does not detect a keyboard that opened before it mounted.
  Keyboard.dismiss();
  whenReady(() => rootNavigation.navigate('SignIn'));
}

/** Opens a story above the Feed, wherever the fan is, and also while the app is starting. */
export function openArticle(clusterId: string, articleId?: string): void {
  const article = { screen: 'Article', initial: false, params: { clusterId, articleId } } as const;
  whenReady(() =>
    rootNavigation.navigate('Tabs', { screen: 'FeedTab', params: article }, { pop: true }),
  );
}
