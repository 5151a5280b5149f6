import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MUTE_SET_IDS, type MuteSetId } from '@domain/library/muteSets';
import { AppText } from '@/components/AppText';
import { FormScroll } from '@/components/FormScroll';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { MutedTopics } from '@/components/mutes/MutedTopics';
import { MutedWords } from '@/components/mutes/MutedWords';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { Toggle } from '@/components/Toggle';
import { muteStrings } from '@/i18n/en/library';
import { screenTitles } from '@/i18n/en/navigation';
import { setMuted, useMuteStore } from '@/store/muteStore';
import { spacing } from '@/theme';

const SET_ICONS: Record<MuteSetId, IconName> = { betting: 'dice' };

export function MutedScreen(): ReactNode {
  const mutedSets = useMuteStore(({ mutes }) => mutes.sets);
  return (
    <Screen title={screenTitles.Muted}>
      <FormScroll>
        <AppText ink="muted">{muteStrings.effect}</AppText>
        <RowGroup>
          {MUTE_SET_IDS.map((id) => (
            <ListRow
              key={id}
              {...muteStrings.sets[id]}
              icon={SET_ICONS[id]}
              trailing={
                <Toggle
                  label={muteStrings.muteName(muteStrings.sets[id].label)}
                  value={mutedSets.includes(id)}
                  onChange={(muted) => void setMuted({ kind: 'set', value: id }, muted)}
                />
              }
            />
          ))}
        </RowGroup>
        <View style={styles.section}>
          <SectionHeading title={muteStrings.topics} />
          <MutedTopics />
        </View>
        <View style={styles.section}>
          <SectionHeading title={muteStrings.words} />
          <MutedWords />
        </View>
      </FormScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md, paddingTop: spacing.md } });
