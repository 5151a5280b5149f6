import type { ReactNode } from 'react';
import { Linking, Platform, View } from 'react-native';
import { pushStrings } from '@/i18n/en/push';
import { useNotificationsAvailable, useNotificationStore } from '@/store/notificationStore';
import { radius, spacing, themedStyles } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';

/** Says why the notify switches stay off, if something keeps them so. */
export function PermissionNote(): ReactNode {
  const styles = useStyles();
  const available = useNotificationsAvailable();
  const denied = useNotificationStore(({ settings }) => settings.denied);
  if (available && !denied) return null;

  const inBrowser = Platform.OS === 'web';
  const remedy = inBrowser ? pushStrings.deniedInBrowser : pushStrings.deniedOnPhone;
  return (
    <View role={denied ? 'alert' : 'note'} style={[styles.note, denied && styles.denied]}>
      <Icon name="notifications-off" size={20} ink={denied ? 'warning' : 'muted'} />
      <View style={styles.words}>
        <AppText variant="control">
          {denied ? pushStrings.deniedTitle : pushStrings.unavailableTitle}
        </AppText>
        <AppText variant="detail">{denied ? remedy : pushStrings.unavailable}</AppText>
        {denied && !inBrowser && (
          <Button
            compact
            label={pushStrings.openSettings}
            onPress={() => void Linking.openSettings()}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  note: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  denied: { backgroundColor: colors.warningTint },
  words: { flex: 1, gap: spacing.xxs },
  button: { alignSelf: 'flex-start', marginTop: spacing.sm },
}));
