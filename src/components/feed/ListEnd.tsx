import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { feedStrings } from '@/i18n/en/feed';
import type { ClusterList } from '@/store/clusterList';
import { useConnectionStore } from '@/store/connectionStore';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { MarkLoader } from '../MarkLoader';

interface ListEndProps {
  status: ClusterList['status'];
  onLoadMore: () => void;
}

/** What stands below the last story. */
export function ListEnd({ status, onLoadMore }: ListEndProps): ReactNode {
  const online = useConnectionStore((state) => state.online);
  const content = (): ReactNode => {
    if (status === 'ended' || !online) {
      return (
        <AppText variant="detail" ink="muted" centered>
          {status === 'ended' ? feedStrings.end : feedStrings.olderNeedConnection}
        </AppText>
      );
    }
    if (status === 'sparse' || status === 'failed') {
      return <Button compact variant="tinted" label={feedStrings.loadOlder} onPress={onLoadMore} />;
    }
    return status === 'idle' ? null : <MarkLoader size={24} />;
  };
  return <View style={styles.end}>{content()}</View>;
}

const styles = StyleSheet.create({
  end: {
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
