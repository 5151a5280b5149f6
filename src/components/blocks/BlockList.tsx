import type { ReactNode } from 'react';
import { compareText, fold } from '@domain/text';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ScrollingEmptyState } from '@/components/EmptyState';
import { FormScroll } from '@/components/FormScroll';
import type { IconName } from '@/components/Icon';
import { InitialsDisc } from '@/components/InitialsDisc';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { blockStrings } from '@/i18n/en/library';

interface BlockListProps {
  /** Names by id. */
  blocked: ReadonlyMap<string, string>;
  strings: typeof blockStrings.sources;
  emptyIcon: IconName;
  onUnblock: (id: string) => void;
}

export function BlockList({ blocked, strings, emptyIcon, onUnblock }: BlockListProps): ReactNode {
  if (blocked.size === 0) {
    return <ScrollingEmptyState icon={emptyIcon} title={strings.empty} hint={strings.emptyHint} />;
  }

  const byName = [...blocked].sort(([, a], [, b]) => compareText(fold(a), fold(b)));
  return (
    <FormScroll>
      <AppText ink="muted">{strings.effect}</AppText>
      <RowGroup>
        {byName.map(([id, name]) => (
          <ListRow
            key={id}
            label={name}
            leading={<InitialsDisc name={name} />}
            trailing={
              <Button
                compact
                variant="tinted"
                label={blockStrings.unblock}
                aria-label={blockStrings.unblockName(name)}
                onPress={() => onUnblock(id)}
              />
            }
          />
        ))}
      </RowGroup>
    </FormScroll>
  );
}
