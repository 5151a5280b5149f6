import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import {
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
  type NativeStackTypeBag,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenBoundary } from '@/components/ScreenBoundary';
import { sizes, themedStyles, useLayout } from '@/theme';
import { BesideListContext, OpenClusterContext, ShownListContext } from './paneContexts';
import { createPaneRouter, type StackState } from './paneRouter';
import { StackView } from './StackView';
import { usePopToTopOnTabPress } from './usePopToTopOnTabPress';

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // iOS 26 defaults to true, which takes right swipes away from swipe rows and web views.
  fullScreenGestureEnabled: false,
};

type PaneNavigatorProps = NativeStackNavigatorProps & {
  /** False while another tab or Sign-in covers it. */
  shown?: boolean;
  isList?: (routeName: string) => boolean;
  /** Fills the second pane while nothing is open. Without it there is one pane. */
  placeholder?: (listName?: string) => ReactNode;
};

/**
 * A native stack that a tablet draws as two panes. Its state is the same in either layout, so
 * rotating or resizing keeps the list and the open article.
 */
function PaneNavigator({
  shown = true,
  isList = () => false,
  placeholder,
  ...options
}: PaneNavigatorProps): ReactNode {
  const styles = useStyles();
  const layout = useLayout();
  const { state, describe, descriptors, navigation, render } = useNavigationBuilder<
    StackState,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, {
    ...options,
    screenOptions: SCREEN_OPTIONS,
    screenLayout: (screen) => (
      <ScreenBoundary navigation={screen.navigation}>{screen.children}</ScreenBoundary>
    ),
    UNSTABLE_router: createPaneRouter,
  });
  usePopToTopOnTabPress(navigation);

  const split = layout !== 'phone' && placeholder !== undefined;
  const lastList = state.routes.findLastIndex(({ name }) => isList(name));
  const listRoutes = split ? state.routes.filter(({ name }) => isList(name)) : state.routes;
  const besideRoutes = split ? state.routes.slice(lastList + 1) : [];
  const opened = besideRoutes[0]?.params as { clusterId?: string } | undefined;

  const renderStack = (routes: StackState['routes']): ReactNode => (
    <StackView
      shown={shown}
      state={{ ...state, routes, index: routes.length - 1 }}
      navigation={navigation}
      descriptors={descriptors}
      describe={describe}
    />
  );

  return render(
    <View style={styles.panes}>
      <View style={split ? [styles.list, styles[layout]] : styles.fill}>
        <OpenClusterContext value={opened?.clusterId}>
          <ShownListContext value={split && shown ? listRoutes.at(-1)?.key : undefined}>
            {renderStack(listRoutes)}
          </ShownListContext>
        </OpenClusterContext>
      </View>
      {split && (
        <View style={styles.fill}>
          <BesideListContext value>
            {besideRoutes.length > 0
              ? renderStack(besideRoutes)
              : placeholder(listRoutes.at(-1)?.name)}
          </BesideListContext>
        </View>
      )}
    </View>,
  );
}

type PaneTypes = Omit<NativeStackTypeBag<ParamListBase, undefined>, 'Navigator'> & {
  Navigator: typeof PaneNavigator;
};

export const Panes: TypedNavigator<PaneTypes> = createNavigatorFactory(PaneNavigator)();

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  fill: { flex: 1 },
  list: { borderRightWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  tabletNarrow: { width: sizes.narrowListPane },
  tabletWide: { width: sizes.listPane },
}));
