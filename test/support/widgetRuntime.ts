import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import vm from 'node:vm';

const WIDGETS = 'node_modules/expo-widgets';

/** Builds the JavaScript that the widget extension runs, and loads a layout into it as iOS does. */
export function loadInWidgetRuntime(layoutSource) {
  execFileSync('node', [`${WIDGETS}/scripts/build-bundle.mjs`], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  const extension = vm.createContext({});
  vm.runInContext(readFileSync(`${WIDGETS}/bundle/build/ExpoWidgets.bundle`, 'utf8'), extension);
  vm.runInContext(`__expoWidgetLayout = (${layoutSource})`, extension);

  const throughJson = (value) => JSON.parse(JSON.stringify(value));
  return (props, environment) =>
    throughJson(extension.__expoWidgetRender(throughJson(props), environment));
}

export const nodesOf = (node) => [
  node,
  ...[node.props.children].flat().filter(Boolean).flatMap(nodesOf),
];
export const textsOf = (view) => nodesOf(view).flatMap((node) => node.props.text ?? []);
export const timerOf = (view) => nodesOf(view).find((node) => node.props.timerInterval);
export const modifierOf = (node, type) => node.props.modifiers?.find(({ $type }) => $type === type);
