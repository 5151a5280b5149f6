import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import type { Video } from '@domain/videos/video';
import { watchUrl } from '@domain/videos/youTubeLinks';
import { commonStrings } from '@/i18n/en/common';
import { videosStrings as strings } from '@/i18n/en/videos';
import { spacing, themedStyles } from '@/theme';
import { openExternally } from '@/utils/links';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { useScreenWidth } from '../CardGrid';
import { EmbeddedPlayer } from './EmbeddedPlayer';
import type { PlayerFailure } from './playerSetup';

/** YouTube's terms allow no smaller player. */
const MIN_HEIGHT = 200;
const MAX_SHARE_OF_WINDOW = 0.6;

interface PlayerStageProps {
  video: Video;
}

/** The player on black. A video that it refuses opens in YouTube instead. */
export function PlayerStage({ video }: PlayerStageProps): ReactNode {
  const styles = useStyles();
  const focused = useIsFocused();
  const tallest = useWindowDimensions().height * MAX_SHARE_OF_WINDOW;
  const height = Math.max(MIN_HEIGHT, Math.min((useScreenWidth() * 9) / 16, tallest));
  const [failure, setFailure] = useState<PlayerFailure | null>(video.embeddable ? null : 'refused');

  const handleFailure = (reason: PlayerFailure): void => {
    setFailure(reason);
    if (reason === 'refused') openExternally(watchUrl(video.id));
  };

  return (
    <View style={[styles.stage, { height }]}>
      {focused && !failure && <EmbeddedPlayer videoId={video.id} onFailure={handleFailure} />}
      {failure && (
        <View role="alert" style={styles.failure}>
          <AppText variant="strong" ink="onMasthead" centered>
            {strings.playerFailure[failure]}
          </AppText>
          {failure === 'unreachable' && (
            <Button
              compact
              variant="tinted"
              label={commonStrings.retry}
              onPress={() => setFailure(null)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { backgroundColor: colors.stage },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
}));
