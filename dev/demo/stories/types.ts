import type { OutletId } from '../outlets';
import type { Picture } from '../pictures';

/** One event, which should become one card. */
export interface DemoStory {
  /** When its first report appears, in hours from the start of the demo. */
  hour: number;
  /** Whether its outlets report within minutes of each other. */
  breaking?: boolean;
  picture?: Picture;
  summary: string;
  /** In order of publication. */
  titles: Partial<Record<OutletId, string>>;
}

export interface DemoSection {
  name: string;
  /** Paragraphs that follow the summary on each of its article pages. */
  background: string[];
  stories: DemoStory[];
}
