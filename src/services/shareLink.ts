import { Platform, Share } from 'react-native';

export async function shareLink(title: string, url: string): Promise<'offered' | 'copied'> {
  // iOS needs `url` for its link preview. Android ignores `url`, so the message must contain it.
  await Share.share(
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
  );
  return 'offered';
}
