import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ClusterArticle } from '@domain/news/cluster';
import { isWebUrl } from '@domain/urls';
import { commonStrings } from '@/i18n/en/common';
import { storyStrings as strings } from '@/i18n/en/story';
import { useConnectionStore } from '@/store/connectionStore';
import { themedStyles } from '@/theme';
import { EmptyState } from '../EmptyState';
import { ArticleBrief } from './ArticleBrief';
import { PageFrame } from './PageFrame';

const FIRST_PROGRESS = 0.15;

interface PublisherPageProps {
  article: ClusterArticle;
}

/** The publisher's page under a progress line, or what we know of it when it can't be had. */
export function PublisherPage({ article }: PublisherPageProps): ReactNode {
  const styles = useStyles();
  const online = useConnectionStore((state) => state.online);
  const [progress, setProgress] = useState(FIRST_PROGRESS);
  const [failed, setFailed] = useState(false);

  // A page that failed for want of a connection is tried again when there is one.
  if (failed && !online) setFailed(false);
  const fail = (): void => {
    setProgress(FIRST_PROGRESS);
    setFailed(true);
  };

  // A page that has begun to show stays, as when a train enters a tunnel.
  const waiting = !online && progress === FIRST_PROGRESS;
  if (waiting || failed || !isWebUrl(article.url)) {
    return (
      <ScrollView>
        <ArticleBrief article={article} whole />
        {waiting ? (
          <EmptyState
            icon="cloud-offline-outline"
            title={strings.pageOffline}
            hint={strings.pageOfflineHint}
          />
        ) : (
          <EmptyState
            icon="alert-circle-outline"
            title={strings.pageFailed}
            hint={strings.pageFailedHint}
            action={{ label: commonStrings.retry, onPress: () => setFailed(false) }}
          />
        )}
      </ScrollView>
    );
  }

  return (
    <View style={styles.page}>
      <PageFrame article={article} onProgress={setProgress} onFail={fail} />
      {progress < 1 && (
        <View
          role="progressbar"
          aria-label={commonStrings.loading}
          style={[styles.progress, { width: `${progress * 100}%` }]}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1 },
  progress: { position: 'absolute', height: 2, backgroundColor: colors.brand },
}));
