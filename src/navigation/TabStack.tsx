import { useIsFocused } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { StatusBarGround } from '@/components/StatusBarGround';
import { navigationStrings as strings, screenTitles } from '@/i18n/en/navigation';
import { Panes } from './PaneNavigator';
import type { ScreenName } from './routes';
import { SCREENS } from './screens';
import type { Tab } from './tabs';

const PLACEHOLDERS = {
  stories: { icon: 'newspaper-outline', title: strings.pickStory, hint: strings.pickStoryHint },
  settings: { icon: 'options-outline', title: strings.pickSetting, hint: strings.pickSettingHint },
} as const;

const isList = (name: string): boolean => SCREENS[name as ScreenName].isList === true;

function placeholder(listName?: string): ReactNode {
  return (
    <>
      <StatusBarGround />
      <EmptyState {...PLACEHOLDERS[listName === 'More' ? 'settings' : 'stories']} />
    </>
  );
}

interface TabStackProps {
  tab: Tab;
}

export function TabStack({ tab }: TabStackProps): ReactNode {
  return (
    <Panes.Navigator
      shown={useIsFocused()}
      isList={isList}
      placeholder={tab.twoPanes && placeholder}
    >
      {tab.screens.map((name) => (
        <Panes.Screen
          key={name}
          name={name}
          component={SCREENS[name].component as ComponentType}
          // Another story or topic is another screen, with none of the last one's state.
          getId={({ params }) => JSON.stringify(params)}
          options={{ title: screenTitles[name] }}
        />
      ))}
    </Panes.Navigator>
  );
}
