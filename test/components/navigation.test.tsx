import { CommonActions, StackActions, StackRouter } from '@react-navigation/native';
import { createPaneRouter } from '@/navigation/paneRouter';

const stackRouter = StackRouter({});
const router = createPaneRouter(stackRouter);
const options = {
  routeNames: ['Feed', 'Article', 'Comments', 'TopicStories'],
  routeParamList: {},
  routeGetIdList: { Article: ({ params }) => params.clusterId },
};
const openArticle = CommonActions.navigate('Article', { clusterId: 'trade' });
const openTopic = CommonActions.navigate('TopicStories');

const applyActions = (...actions) =>
  actions.reduce(
    (state, action) => router.getStateForAction(state, action, options),
    stackRouter.getInitialState(options),
  );
const getRouteNames = (state) => state.routes.map(({ name }) => name);

test('reopening an article that is lower in the stack pushes a new route', () => {
  const state = applyActions(openArticle, openTopic, openArticle);
  expect(getRouteNames(state)).toEqual(['Feed', 'Article', 'TopicStories', 'Article']);
});

test('a double tap opens an article once', () => {
  expect(getRouteNames(applyActions(openArticle, openArticle))).toEqual(['Feed', 'Article']);
});

test('navigating with pop returns to the existing article', () => {
  const state = applyActions(
    openArticle,
    CommonActions.navigate('Comments'),
    CommonActions.navigate('Article', { clusterId: 'trade' }, { pop: true }),
  );
  expect(getRouteNames(state)).toEqual(['Feed', 'Article']);
});

test('swiping back in the list pane also closes the article beside it', () => {
  const state = applyActions(openTopic, openArticle);
  const swipeBack = { ...StackActions.pop(), source: state.routes[1].key, target: state.key };
  expect(getRouteNames(router.getStateForAction(state, swipeBack, options))).toEqual(['Feed']);
});
