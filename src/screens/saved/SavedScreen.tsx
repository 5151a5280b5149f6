import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ListCell } from '@/components/ListCell';
import { SavedCard } from '@/components/saved/SavedCard';
import { Screen } from '@/components/Screen';
import { SkeletonCards } from '@/components/SkeletonCards';
import { savedStrings } from '@/i18n/en/library';
import { screenTitles } from '@/i18n/en/navigation';
import { useSavedStories } from '@/store/savedStore';
import { spacing } from '@/theme';

export function SavedScreen(): ReactNode {
  const navigation = useNavigation();
  const stories = useSavedStories();

  if (!stories?.length) {
    const browse = (): void => navigation.navigate('FeedTab');
    return (
      <Screen title={screenTitles.Saved}>
        <ScrollView contentContainerStyle={[styles.list, styles.filling]}>
          {stories ? (
            <EmptyState
              icon="bookmark-outline"
              title={savedStrings.empty}
              hint={savedStrings.emptyHint}
              action={{ label: savedStrings.browse, onPress: browse }}
            />
          ) : (
            <SkeletonCards />
          )}
        </ScrollView>
      </Screen>
    );
  }

  return (
    <Screen title={screenTitles.Saved} subtitle={savedStrings.count(stories.length)}>
      <FlashList
        data={stories}
        renderItem={({ item }) => <SavedCard story={item} />}
        keyExtractor={({ clusterId }) => clusterId}
        CellRendererComponent={ListCell}
        // Holding the position would put a story restored by Undo above the top edge.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.lg },
  filling: { flexGrow: 1 },
});
