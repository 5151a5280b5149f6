import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { muteStrings } from '@/i18n/en/library';

interface MuteRowProps {
  name: string;
  muted: boolean;
  leading?: ReactNode;
  onToggle: () => void;
}

export function MuteRow({ name, muted, leading, onToggle }: MuteRowProps): ReactNode {
  return (
    <ListRow
      label={name}
      leading={leading}
      trailing={
        <Button
          compact
          variant={muted ? 'tinted' : 'outlined'}
          label={muted ? muteStrings.unmute : muteStrings.mute}
          aria-label={muted ? muteStrings.unmuteName(name) : muteStrings.muteName(name)}
          onPress={() => onToggle()}
        />
      }
    />
  );
}
