import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PushMessage } from '@domain/push/message';
import { SECOND } from '@domain/time';
import { pushStrings } from '@/i18n/en/push';
import { openArticle } from '@/navigation/rootNavigation';
import { appServices } from '@/platform/appServices';
import { radius, sizes, spacing, themedStyles } from '@/theme';
import { AppText } from '../AppText';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';

const BANNER_MS = 10 * SECOND;

/** Shows the pushes that arrive while the app is open, in turn, and opens any that is tapped. */
export function PushBanner(): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const [received, setReceived] = useState<PushMessage[]>([]);
  const [turn, setTurn] = useState(0);
  const message = received[turn];

  useEffect(() => appServices().push?.onOpen(openArticle), []);
  useEffect(
    () =>
      appServices().push?.onReceive((next) =>
        setReceived((all) => (all.some(({ id }) => id === next.id) ? all : [...all, next])),
      ),
    [],
  );
  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body}`);
    const timer = setTimeout(() => setTurn(turn + 1), BANNER_MS);
    return () => clearTimeout(timer);
  }, [message, turn]);

  if (!message) return null;

  const dismiss = (): void => setTurn(turn + 1);
  const open = (): void => {
    dismiss();
    openArticle(message.clusterId, message.articleId);
  };

  return (
    <DoubleTapGuard style={[styles.layer, { top, left, right }]}>
      <Animated.View key={message.id} role="alert" entering={FadeInUp} style={styles.banner}>
        <Touchable onPress={open} style={styles.story}>
          <IconTile
            icon={message.breaking ? 'flash' : 'notifications'}
            tone={message.breaking ? 'alarm' : 'solid'}
          />
          <View style={styles.words}>
            <AppText
              variant="detailStrong"
              ink={message.breaking ? 'danger' : 'brand'}
              numberOfLines={1}
            >
              {message.title}
            </AppText>
            <AppText variant="strong" numberOfLines={3}>
              {message.body}
            </AppText>
          </View>
        </Touchable>
        <IconButton icon="close" ink="muted" label={pushStrings.dismiss} onPress={dismiss} />
      </Animated.View>
    </DoubleTapGuard>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: {
    position: 'absolute',
    padding: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: sizes.form,
    flexDirection: 'row',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: colors.raisedEdge,
  },
  story: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.md, paddingRight: 0 },
  words: { flex: 1 },
}));
