import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';
import { upgradeToHttps } from '@/utils/links';
import { AfterFirstRender } from '../AfterFirstRender';

interface ThumbnailProps {
  url: string | null;
  size: number;
}

/** Renders nothing if `url` is null or fails to load. */
export function Thumbnail({ url, size }: ThumbnailProps): ReactNode {
  const styles = useStyles();
  const [brokenUrl, setBrokenUrl] = useState<string | null>(null);
  if (url === null || url === brokenUrl) return null;
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <AfterFirstRender>
        <Image
          source={upgradeToHttps(url)}
          recyclingKey={url}
          accessibilityLabel=""
          onError={() => setBrokenUrl(url)}
          style={styles.image}
        />
      </AfterFirstRender>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { borderRadius: radius.field, backgroundColor: colors.sunken },
  image: { flex: 1, borderRadius: radius.field },
}));
