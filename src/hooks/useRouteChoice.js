import { useNavigation, useRoute } from '@react-navigation/native';

/** Like `useState` for a key of `options`, by default the first. It is the route's `param`, so a link can set it. */
export function useRouteChoice(param, options) {
  const navigation = useNavigation();
  const asked = useRoute().params?.[param];
  const chosen = Object.hasOwn(options, asked) ? asked : Object.keys(options)[0];
  return [chosen, (next) => navigation.setParams({ [param]: next })];
}
