import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '@/i18n/en/common';
import { feedStrings as strings } from '@/i18n/en/feed';
import { useCatalogueStore } from '@/store/catalogueStore';
import { setFeedView, useFeedViewStore } from '@/store/feedViewStore';
import { useScoresStore } from '@/store/scoresStore';
import { spacing } from '@/theme';
import { IconButton } from '../IconButton';
import { Masthead } from '../Masthead';
import { ScoreStrip } from '../scores/ScoreStrip';
import { Segments } from '../Segments';
import { MastheadEdge } from './MastheadEdge';

const ORDERS = [
  { value: 'latest', label: strings.latest },
  { value: 'top', label: strings.top },
] as const;

interface FeedMastheadProps {
  /** Absent for a list that keeps itself current. */
  onRefresh?: () => void;
}

export const FeedMasthead = memo(function FeedMasthead({
  onRefresh,
}: FeedMastheadProps): ReactNode {
  const navigation = useNavigation();
  const nickname = useCatalogueStore((state) => state.catalogue?.team.nickname);
  const order = useFeedViewStore((state) => state.order);
  const hasGame = useScoresStore(({ teamGame }) => Boolean(teamGame?.game));

  const orders = (
    <Segments
      label={strings.order}
      options={ORDERS}
      value={order}
      onChange={(next) => setFeedView({ order: next })}
    />
  );
  const actions = (
    <>
      {onRefresh && (
        <IconButton variant="glass" icon="refresh" label={strings.refresh} onPress={onRefresh} />
      )}
      <IconButton
        variant="glass"
        icon="search"
        label={strings.search}
        onPress={() => navigation.navigate('Search')}
      />
    </>
  );
  return (
    <Masthead
      title={nickname ?? commonStrings.appName}
      subtitle={strings.tagline}
      actions={actions}
    >
      <MastheadEdge collapsible={order === 'latest'}>
        <ScoreStrip />
        {!hasGame && orders}
      </MastheadEdge>
      {hasGame && <View style={styles.orders}>{orders}</View>}
    </Masthead>
  );
});

const styles = StyleSheet.create({
  orders: { marginTop: spacing.md, paddingHorizontal: spacing.lg },
});
