import type { ClusterArticle } from '@domain/news/cluster';
import { storyStrings } from '@/i18n/en/story';
import { shareLink } from '@/services/shareLink';
import { showError, showToast } from './toastStore';

export async function shareArticle({ title, url }: ClusterArticle): Promise<void> {
  try {
    if ((await shareLink(title, url)) === 'copied') showToast(storyStrings.linkCopied);
  } catch {
    showError(storyStrings.shareFailed);
  }
}
