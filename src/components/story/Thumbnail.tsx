import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { radius, themedStyles } from '@/theme';
import { upgradeToHttps } from '@/utils/links';

interface ThumbnailProps {
  url: string | null;
  size: number;
}

/** A story's picture. Without one, or with one that fails, it takes no room. */
export function Thumbnail({ url, size }: ThumbnailProps): ReactNode {
  const styles = useStyles();
  const [brokenUrl, setBrokenUrl] = useState<string | null>(null);
  if (url === null || url === brokenUrl) return null;
  return (
    <Image
      source={upgradeToHttps(url)}
      recyclingKey={url}
      accessibilityLabel=""
      onError={() => setBrokenUrl(url)}
      style={[styles.picture, { width: size, height: size }]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  picture: { borderRadius: radius.field, backgroundColor: colors.sunken },
}));
