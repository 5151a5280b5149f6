import { useState, type ReactNode } from 'react';
import { mutedWordFault, type MutedWordFault } from '@domain/library/mutes';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { TextField } from '@/components/TextField';
import { muteStrings } from '@/i18n/en/library';
import { setMuted, unmuteWord, useMuteStore } from '@/store/muteStore';
import { MuteRow } from './MuteRow';

/** The field that mutes a word, over the words already muted. */
export function MutedWords(): ReactNode {
  const { mutes, entries } = useMuteStore();
  const [text, setText] = useState('');
  const [fault, setFault] = useState<MutedWordFault | null>(null);
  const words = entries.filter(({ kind }) => kind === 'word');

  const submit = async (): Promise<void> => {
    const found = mutedWordFault(text, mutes);
    setFault(found);
    if (found) return;
    setText('');
    if (!(await setMuted({ kind: 'word', value: text.trim() }, true))) setText(text);
  };

  return (
    <>
      <TextField
        label={muteStrings.wordLabel}
        placeholder={muteStrings.wordExample}
        hint={muteStrings.wordHint}
        error={fault && muteStrings.wordFaults[fault]}
        value={text}
        onChangeText={(next) => {
          setText(next);
          setFault(null);
        }}
        onSubmitEditing={() => void submit()}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {text !== '' && (
        <Button compact icon="volume-mute" label={muteStrings.mute} onPress={() => void submit()} />
      )}
      {words.length > 0 && (
        <RowGroup>
          {words.map(({ value }) => (
            <MuteRow key={value} name={value} muted onToggle={() => unmuteWord(value)} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
