import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClusterArticle } from '@domain/news/cluster';
import { storyStrings } from '@/i18n/en/story';
import { spacing, themedStyles } from '@/theme';
import { openExternally } from '@/utils/links';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Byline } from '../story/Byline';

interface ArticleBriefProps {
  article: ClusterArticle;
  /** Uncut, when there is no page below it. */
  whole?: boolean;
}

/** The headline, the summary and the way to the original. */
export function ArticleBrief({ article, whole = false }: ArticleBriefProps): ReactNode {
  const styles = useStyles();
  const lines = whole ? undefined : 2;
  return (
    <View style={styles.brief}>
      <AppText
        role="heading"
        aria-level={2}
        variant={whole ? 'heading' : 'strong'}
        numberOfLines={lines}
      >
        {article.title}
      </AppText>
      {article.summary !== '' && (
        <AppText variant={whole ? 'body' : 'detail'} ink="muted" numberOfLines={lines}>
          {article.summary}
        </AppText>
      )}
      <View style={styles.footer}>
        <View style={styles.byline}>
          <Byline article={article} />
        </View>
        <Chip
          tone="brand"
          icon="open-outline"
          label={storyStrings.openOriginal}
          onPress={() => openExternally(article.url)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  brief: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  byline: { flexGrow: 1, flexBasis: 120 },
}));
