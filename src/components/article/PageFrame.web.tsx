import type { CSSProperties, ReactNode } from 'react';
import { lightColors } from '@/theme';
import { ArticleBrief } from './ArticleBrief';
import type { PageFrameProps } from './PageFrame';

/** A site that refuses to be framed still reports a load, so the brief always stands above it. */
export function PageFrame({ article, onProgress }: PageFrameProps): ReactNode {
  return (
    <>
      <ArticleBrief article={article} />
      <iframe
        title={article.title}
        src={article.url}
        sandbox="allow-scripts allow-forms allow-popups allow-popups-to-escape-sandbox"
        referrerPolicy="origin"
        onLoad={() => onProgress(1)}
        style={frame}
      />
    </>
  );
}

// Pages that set no background expect a white one.
const frame: CSSProperties = {
  flex: 1,
  minHeight: 0,
  width: '100%',
  border: 0,
  background: lightColors.surface,
};
