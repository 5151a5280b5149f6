import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { AccountActions } from '@/components/account/AccountActions';
import { AccountCard } from '@/components/account/AccountCard';
import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { KeyboardAwareScrollView } from '@/components/KeyboardAwareScrollView';
import { ListRow } from '@/components/ListRow';
import { Masthead } from '@/components/Masthead';
import { MastheadScreen } from '@/components/MastheadScreen';
import { RowGroup } from '@/components/RowGroup';
import { moreStrings as strings } from '@/i18n/en/more';
import { screenTitles } from '@/i18n/en/navigation';
import type { PlainScreenName, ScreenProps } from '@/navigation/routes';
import { useBlockStore } from '@/store/blockStore';
import { useFollowStore } from '@/store/followStore';
import { useMuteStore } from '@/store/muteStore';
import { sellsAdRemoval } from '@/store/purchaseStore';
import { useSavedCount } from '@/store/savedStore';
import { useIsModerator } from '@/store/staffStore';
import { spacing, type Tone } from '@/theme';
import { appVersion } from '@/utils/appVersion';
import { openSitePage, type SitePage } from '@/utils/links';

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactNode {
  const moderator = useIsModerator();
  const saved = useSavedCount();
  const follows = useFollowStore((state) => state.follows.size);
  const mutes = useMuteStore((state) => state.entries.length);
  const blocks = useBlockStore();

  const screenRow = (
    name: PlainScreenName,
    icon: IconName,
    look: { count?: number; tone?: Tone } = {},
  ): ReactNode => (
    <ListRow
      {...look}
      icon={icon}
      label={screenTitles[name]}
      leadsTo="screen"
      onPress={() => navigation.navigate(name)}
    />
  );
  const pageRow = (page: SitePage, icon: IconName): ReactNode => (
    <ListRow
      tone="neutral"
      icon={icon}
      label={strings.pages[page]}
      leadsTo="outside"
      onPress={() => openSitePage(page)}
    />
  );

  return (
    <MastheadScreen>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <KeyboardAwareScrollView>
          <Masthead title={screenTitles.More} subtitle={strings.tagline}>
            <AccountCard />
          </Masthead>
          <View style={styles.groups}>
            <RowGroup title={strings.yourNews}>
              {screenRow('Saved', 'bookmark', { count: saved })}
              {screenRow('Topics', 'star', { count: follows })}
              {screenRow('Notifications', 'notifications')}
            </RowGroup>
            <RowGroup title={strings.hidden}>
              {screenRow('Muted', 'volume-mute', { count: mutes })}
              {screenRow('BlockedSources', 'ban', { count: blocks.sourceIds.size })}
              {screenRow('BlockedUsers', 'person-remove', { count: blocks.users.size })}
            </RowGroup>
            {moderator && (
              <RowGroup title={strings.staff}>
                {screenRow('Moderation', 'shield-checkmark', { tone: 'success' })}
                {screenRow('SourceHealth', 'pulse', { tone: 'success' })}
                {screenRow('Jobs', 'time', { tone: 'success' })}
                {screenRow('FeedbackInbox', 'file-tray', { tone: 'success' })}
              </RowGroup>
            )}
            <RowGroup title={strings.support}>
              {sellsAdRemoval() && screenRow('RemoveAds', 'sparkles')}
              {screenRow('Feedback', 'chatbox-ellipses')}
            </RowGroup>
            <RowGroup title={strings.about}>
              {pageRow('terms', 'people')}
              {pageRow('privacy', 'lock-closed')}
              {pageRow('contact', 'mail')}
              {pageRow('delete-account', 'document-text')}
            </RowGroup>
            <AccountActions />
            <AppText variant="detail" ink="muted" centered>
              {strings.version(appVersion)}
            </AppText>
          </View>
        </KeyboardAwareScrollView>
      </KeyboardAvoidingView>
    </MastheadScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  groups: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
