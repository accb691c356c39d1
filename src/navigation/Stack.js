import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { NativeStackView } from '@react-navigation/native-stack';

/**
 * Extends the stack router so that an action applies to the screen that dispatched it, and is
 * ignored once that screen has closed. By default it applies to the top screen, so a slow request
 * that ends after the user has gone back would close or replace another screen, even Home.
 */
function createSourceBoundRouter(routerOptions) {
  const router = StackRouter(routerOptions);
  return {
    ...router,
    getStateForAction(state, action, options) {
      const isSourceClosed =
        action.source && !state.routes.some(({ key }) => key === action.source);
      return isSourceClosed
        ? state
        : router.getStateForAction(state, { ...action, target: state.key }, options);
    },
  };
}

function StackNavigator(props) {
  const { state, navigation, descriptors, describe, render } = useNavigationBuilder(
    createSourceBoundRouter,
    props,
  );
  return render(
    <NativeStackView
      state={state}
      navigation={navigation}
      descriptors={descriptors}
      describe={describe}
    />,
  );
}

export const Stack = createNavigatorFactory(StackNavigator)();
