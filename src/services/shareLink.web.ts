import { setStringAsync } from 'expo-clipboard';

/** Many browsers have no share sheet, and all can copy. */
export async function shareLink(_title: string, url: string): Promise<'offered' | 'copied'> {
  if (!(await setStringAsync(url))) throw new Error('The browser refused to copy.');
  return 'copied';
}
