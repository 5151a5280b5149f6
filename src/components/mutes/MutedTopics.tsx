import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { InitialsDisc } from '@/components/InitialsDisc';
import { RowGroup } from '@/components/RowGroup';
import { SearchField } from '@/components/SearchField';
import { useFoundTopics } from '@/components/topics/useFoundTopics';
import { muteStrings, topicStrings } from '@/i18n/en/library';
import { useCatalogueStore } from '@/store/catalogueStore';
import { toggleTopicMute, useMuteStore } from '@/store/muteStore';
import { MuteRow } from './MuteRow';

const MAX_SUGGESTIONS = 5;

/** The muted topics or, during a search, the topics that match it. */
export function MutedTopics(): ReactNode {
  const [query, setQuery] = useState('');
  const mutedIds = useMuteStore(({ mutes }) => mutes.topicIds);
  const topics = useCatalogueStore((state) => state.topics);
  const found = useFoundTopics(query);
  const searching = query.trim() !== '';
  const shown = searching
    ? found.filter(({ id, retired }) => !retired || mutedIds.includes(id)).slice(0, MAX_SUGGESTIONS)
    : mutedIds.map((id) => topics.get(id) ?? { id, name: id });

  return (
    <>
      <SearchField label={muteStrings.findTopic} value={query} onChange={setQuery} />
      {searching && shown.length === 0 && (
        <AppText ink="muted" centered>
          {topicStrings.noMatch(query.trim())}
        </AppText>
      )}
      {shown.length > 0 && (
        <RowGroup>
          {shown.map(({ id, name }) => (
            <MuteRow
              key={id}
              name={name}
              muted={mutedIds.includes(id)}
              leading={<InitialsDisc name={name} />}
              onToggle={() => {
                toggleTopicMute(id);
                setQuery('');
              }}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
