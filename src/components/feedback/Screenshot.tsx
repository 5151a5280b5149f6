import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { feedbackStrings as strings } from '@/i18n/en/feedback';
import { appServices } from '@/platform/appServices';
import { radius, themedStyles } from '@/theme';
import { AppText } from '../AppText';

interface ScreenshotProps {
  id: string;
}

export function Screenshot({ id }: ScreenshotProps): ReactNode {
  const styles = useStyles();
  const [url, setUrl] = useState<string | null>();
  useEffect(() => {
    appServices()
      .media?.urlFor(id)
      .then(setUrl, () => setUrl(null));
  }, [id]);

  return url === null ? (
    <AppText variant="detail" ink="muted">
      {strings.screenshotMissing}
    </AppText>
  ) : (
    <Image
      source={url}
      contentFit="contain"
      accessibilityLabel={strings.screenshot}
      style={styles.picture}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  picture: { height: 200, borderRadius: radius.field, backgroundColor: colors.sunken },
}));
