import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_PUSHES_PER_DAY } from '@domain/push/cap';
import { AppText } from '@/components/AppText';
import { FormScroll } from '@/components/FormScroll';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PermissionNote } from '@/components/push/PermissionNote';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Toggle } from '@/components/Toggle';
import { screenTitles } from '@/i18n/en/navigation';
import { pushStrings } from '@/i18n/en/push';
import { useFollowStore } from '@/store/followStore';
import {
  setBreakingNewsOn,
  setNotificationsOn,
  useNotificationsAvailable,
  useNotificationStore,
} from '@/store/notificationStore';
import { spacing } from '@/theme';

export function NotificationsScreen(): ReactNode {
  const navigation = useNavigation();
  const available = useNotificationsAvailable();
  const { settings, unsent } = useNotificationStore();
  const topicCount = useFollowStore(
    ({ follows }) => [...follows.values()].filter(({ notify }) => notify).length,
  );

  return (
    <Screen title={screenTitles.Notifications}>
      <FormScroll>
        <PermissionNote />
        <RowGroup>
          <ListRow
            icon="notifications"
            label={pushStrings.master}
            detail={pushStrings.masterDetail}
            trailing={
              <Toggle
                label={pushStrings.master}
                value={settings.enabled}
                disabled={!available}
                onChange={(on) => void setNotificationsOn(on)}
              />
            }
          />
        </RowGroup>
        <RowGroup title={pushStrings.notifyMeOf}>
          <ListRow
            icon="flash"
            label={pushStrings.breaking}
            detail={pushStrings.breakingDetail}
            trailing={
              <Toggle
                label={pushStrings.breaking}
                value={settings.enabled && settings.breaking}
                disabled={!available}
                onChange={(on) => void setBreakingNewsOn(on)}
              />
            }
          />
          <ListRow
            icon="star"
            label={pushStrings.topics}
            detail={pushStrings.topicsDetail(settings.enabled ? topicCount : 0)}
            leadsTo="screen"
            onPress={() => navigation.navigate('Topics')}
          />
        </RowGroup>
        {unsent && <Notice tone="warning" icon="time" message={pushStrings.unsent} />}
        {available && (
          <AppText variant="detail" ink="muted" style={styles.footnote}>
            {pushStrings.promise(MAX_PUSHES_PER_DAY)}
          </AppText>
        )}
      </FormScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: spacing.xs } });
